// The entry of debug builds on a phone, which need neither store products nor a backend.
import { restoreBundleLoader } from './restoreBundleLoader';

import '../src/adapters/polyfills';
import { createNativePorts } from '../src/adapters/createNativePorts';
import { registerApp } from '../src/app/registerApp';
import { FakeEntitlementService } from './fakes/FakeEntitlementService';
import { FakeWeatherSource } from './fakes/FakeWeatherSource';

restoreBundleLoader();

const nativePorts = createNativePorts();

registerApp({
  ports: {
    ...nativePorts,
    entitlementService: new FakeEntitlementService(nativePorts),
    weatherSource: new FakeWeatherSource(),
  },
});
