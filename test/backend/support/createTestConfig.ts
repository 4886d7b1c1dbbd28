import { auth } from '@googleapis/androidpublisher';
import { type Config, parseConfig } from '../../../backend/src/config';
import { GOOGLE_ACCESS_TOKEN } from './FakeGooglePlayApi';

export interface UpstreamUrls {
  productionUrl: string;
  sandboxUrl: string;
  googlePlayUrl: string;
  forecastUrl: string;
}

/** Returns the configuration for environment, with every upstream replaced by one of urls. */
export function createTestConfig(environment: Record<string, string>, urls: UpstreamUrls): Config {
  const result = parseConfig(environment);
  if ('errorMessage' in result) throw new Error(result.errorMessage);
  const { config } = result;
  // With a fixed access token, Google's library contacts no OAuth or metadata server.
  const authClient = new auth.OAuth2();
  authClient.setCredentials({ access_token: GOOGLE_ACCESS_TOKEN });
  const { productionUrl, sandboxUrl, googlePlayUrl, forecastUrl } = urls;
  return {
    ...config,
    appStore: { ...config.appStore, productionUrl, sandboxUrl },
    googlePlay: { ...config.googlePlay, baseUrl: googlePlayUrl, authClient },
    forecast: { ...config.forecast, baseUrl: forecastUrl },
  };
}
