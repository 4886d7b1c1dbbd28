import type { Ports, Services } from '../../src/services/Services';
import { launchApp } from './renderApp';

/** Launches the whole app as a fresh install whose onboarding has just been completed. */
export function launchPaywall(ports: Ports): Promise<Services> {
  return launchApp(ports, ({ settings }) => settings.updateSettings({ setupStep: 'paywall' }));
}
