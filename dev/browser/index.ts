import { AppRegistry } from 'react-native';
import { APP_KEY, registerApp } from '../../src/app/registerApp';
import { completeSetup } from '../completeSetup';
import { createBrowserPorts } from './createBrowserPorts';

// ?skipSetup starts on the home tabs, and ?memoryGb=4 simulates a phone too small for the model.
const parameters = new URLSearchParams(location.search);

registerApp({
  ports: await createBrowserPorts(Number(parameters.get('memoryGb') ?? 8) * 1e9),
  onServicesOpen: parameters.has('skipSetup') ? completeSetup : undefined,
});
AppRegistry.runApplication(APP_KEY, { rootTag: document.getElementById('root') });
