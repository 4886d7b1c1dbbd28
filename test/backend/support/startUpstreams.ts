import { Environment } from '@apple/app-store-server-library';
import type { Clock } from '../../../src/ports/Clock';
import type { UpstreamUrls } from './createTestConfig';
import { FakeAppStoreApi } from './FakeAppStoreApi';
import { FakeForecastApi } from './FakeForecastApi';
import { FakeGooglePlayApi } from './FakeGooglePlayApi';

export async function startUpstreams(clock: Clock) {
  const upstreams = {
    appStore: new FakeAppStoreApi(clock),
    appStoreSandbox: new FakeAppStoreApi(clock, Environment.SANDBOX),
    googlePlay: new FakeGooglePlayApi(clock),
    forecast: new FakeForecastApi(clock),
  };
  const urls: UpstreamUrls = {
    productionUrl: await upstreams.appStore.startServer(),
    sandboxUrl: await upstreams.appStoreSandbox.startServer(),
    googlePlayUrl: await upstreams.googlePlay.startServer(),
    forecastUrl: await upstreams.forecast.startServer(),
  };
  const stopUpstreams = () =>
    Promise.all(Object.values(upstreams).map(upstream => upstream.stopServer()));
  return { upstreams, urls, stopUpstreams };
}
