import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { auth } from '@googleapis/androidpublisher';
import { z } from 'zod';
import type { AppStoreConfig } from './purchases/appStoreClients';
import type { GooglePlayConfig } from './purchases/createGooglePlayValidator';
import type { ForecastConfig } from './weather/createForecastClient';

export interface Config {
  host: string;
  port: number;
  logLevel: string;
  trustedProxies: string | undefined;
  rateLimitPerMinute: number;
  upstreamTimeoutMs: number;
  appStore: AppStoreConfig;
  googlePlay: GooglePlayConfig;
  forecast: ForecastConfig;
}

const positiveInteger = z.coerce.number().int().positive();
const requiredString = z.string().min(1);

const environmentSchema = z.object({
  HOST: requiredString.default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXIES: requiredString.optional(),
  RATE_LIMIT_PER_MINUTE: positiveInteger.default(60),
  UPSTREAM_TIMEOUT_MS: positiveInteger.default(5000),
  APPLE_BUNDLE_ID: requiredString,
  APPLE_APP_ID: positiveInteger,
  APPLE_ISSUER_ID: requiredString,
  APPLE_KEY_ID: requiredString,
  APPLE_SIGNING_KEY_PATH: createFileSchema('a PEM private key', parsePrivateKey),
  APPLE_ROOT_CERTIFICATE_PATH: createFileSchema('an X.509 certificate', parseCertificate),
  GOOGLE_PACKAGE_NAME: requiredString,
  GOOGLE_SERVICE_ACCOUNT_PATH: createFileSchema('a service account key', parseServiceAccount),
  CONTACT_EMAIL: z.email(),
  FORECAST_REQUESTS_PER_SECOND: positiveInteger.max(20).default(5),
});

/** On failure, errorMessage names every invalid variable and quotes no value. */
export function parseConfig(
  environment: Record<string, string | undefined>,
): { config: Config } | { errorMessage: string } {
  const { data: variables, error } = environmentSchema.safeParse(environment);
  if (error) return { errorMessage: z.prettifyError(error) };
  const config: Config = {
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    trustedProxies: variables.TRUSTED_PROXIES,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    upstreamTimeoutMs: variables.UPSTREAM_TIMEOUT_MS,
    appStore: {
      productionUrl: 'https://api.storekit.apple.com',
      sandboxUrl: 'https://api.storekit-sandbox.apple.com',
      bundleId: variables.APPLE_BUNDLE_ID,
      appId: variables.APPLE_APP_ID,
      issuerId: variables.APPLE_ISSUER_ID,
      keyId: variables.APPLE_KEY_ID,
      signingKey: variables.APPLE_SIGNING_KEY_PATH,
      rootCertificate: variables.APPLE_ROOT_CERTIFICATE_PATH,
    },
    googlePlay: {
      baseUrl: 'https://androidpublisher.googleapis.com',
      packageName: variables.GOOGLE_PACKAGE_NAME,
      authClient: new auth.JWT({
        ...variables.GOOGLE_SERVICE_ACCOUNT_PATH,
        scopes: 'https://www.googleapis.com/auth/androidpublisher',
        transporterOptions: { timeout: variables.UPSTREAM_TIMEOUT_MS },
      }),
    },
    forecast: {
      baseUrl: 'https://api.met.no',
      contactEmail: variables.CONTACT_EMAIL,
      requestsPerSecond: variables.FORECAST_REQUESTS_PER_SECOND,
    },
  };
  return { config };
}

/** Returns a schema that turns a path into the parsed content of that file. */
function createFileSchema<Content>(description: string, parseContent: (bytes: Buffer) => Content) {
  return requiredString.transform((path, context) => {
    try {
      return parseContent(readFileSync(path));
    } catch {
      context.addIssue(`Expected the path of a readable file that contains ${description}`);
      return z.NEVER;
    }
  });
}

function parsePrivateKey(pem: Buffer | string): string {
  return createPrivateKey(pem).export({ type: 'pkcs8', format: 'pem' }).toString();
}

function parseCertificate(bytes: Buffer): Buffer {
  return new X509Certificate(bytes).raw;
}

function parseServiceAccount(bytes: Buffer): { email: string; key: string } {
  const account = z
    .object({ client_email: z.string(), private_key: z.string() })
    .parse(JSON.parse(bytes.toString()));
  return { email: account.client_email, key: parsePrivateKey(account.private_key) };
}
