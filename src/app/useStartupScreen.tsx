import { type ReactElement, useState } from 'react';
import { useErrorReporter } from '../common/useErrorReporter';
import type { Settings } from '../database/settings';
import { hasMemoryForModel } from '../domain/deviceMemory';
import { ModelDownloadScreen } from '../features/model/ModelDownloadScreen';
import { OnboardingFlow } from '../features/onboarding/OnboardingFlow';
import { PaywallScreen } from '../features/purchases/PaywallScreen';
import { useServices, useSetting } from '../services/useServices';

/**
 * Returns the screen that precedes the home tabs, or null: onboarding, paywall and model download
 * after installation, and the paywall on each later launch without an entitlement.
 */
export function useStartupScreen(): ReactElement | null {
  const { device, entitlements, settings } = useServices();
  const reportError = useErrorReporter();
  const setupStep = useSetting('setupStep');
  const [isPaywallDue, setIsPaywallDue] = useState(
    () => setupStep === 'done' && !entitlements.isAllowed('edit'),
  );

  function goToStep(step: Settings['setupStep']) {
    settings.updateSettings({ setupStep: step }).catch(reportError);
  }

  function leavePaywall() {
    const canUseModel =
      hasMemoryForModel(device.getTotalMemoryBytes()) && entitlements.isAllowed('ai');
    goToStep(canUseModel ? 'download' : 'done');
  }

  switch (setupStep) {
    case 'onboarding':
      return <OnboardingFlow onComplete={() => goToStep('paywall')} />;
    case 'paywall':
      return <PaywallScreen onComplete={leavePaywall} />;
    case 'download':
      return <ModelDownloadScreen onComplete={() => goToStep('done')} />;
    case 'done':
      return isPaywallDue ? <PaywallScreen onComplete={() => setIsPaywallDue(false)} /> : null;
  }
}
