import './src/adapters/polyfills';
import { createNativeEntitlementService } from './src/adapters/createNativeEntitlementService';
import { createNativePorts } from './src/adapters/createNativePorts';
import { registerApp } from './src/app/registerApp';
import { createBackendWeatherSource } from './src/research/createBackendWeatherSource';

const nativePorts = createNativePorts();

registerApp({
  ports: {
    ...nativePorts,
    entitlementService: createNativeEntitlementService(nativePorts),
    weatherSource: createBackendWeatherSource(nativePorts),
  },
});
