import type { Services } from '../src/services/Services';
import { grantEntitlement } from './grantEntitlement';
import { installModel } from './installModel';

/** Puts the app into the state after onboarding, a purchase and the model download. */
export async function completeSetup(services: Services): Promise<void> {
  await grantEntitlement(services);
  await installModel(services);
  await services.settings.updateSettings({ setupStep: 'done' });
}
