import { type ComponentType, type ReactElement, Suspense, useState } from 'react';
import { useSettingsUpdate } from '../common/useSettingsUpdate';
import type { Settings } from '../database/settings';
import { hasMemoryForModel } from '../domain/deviceMemory';
import { ModelDownloadScreen } from '../features/model/ModelDownloadScreen';
import { PaywallScreen } from '../features/purchases/PaywallScreen';
import { createLazyScreen } from '../navigation/screenRegistry';
import { useServices, useSetting } from '../services/useServices';

const OnboardingFlow: ComponentType<{ onComplete: () => void }> = createLazyScreen(
  () => import('../features/onboarding/OnboardingFlow'),
  'OnboardingFlow',
);

/**
 * Returns the screen that precedes the home tabs, or null: onboarding, paywall and model download
 * after installation, and the paywall on each later launch without an entitlement.
 */
export function useStartupScreen(): ReactElement | null {
  const { device, entitlements, modelDownload } = useServices();
  const updateSettings = useSettingsUpdate();
  const setupStep = useSetting('setupStep');
  const [isPaywallDue, setIsPaywallDue] = useState(
    () => setupStep === 'done' && !entitlements.isAllowed('edit'),
  );

  function goToStep(step: Settings['setupStep']) {
    updateSettings({ setupStep: step });
  }

  function leavePaywall() {
    const canUseModel =
      hasMemoryForModel(device.getTotalMemoryBytes()) && entitlements.isAllowed('ai');
    const isModelReady = modelDownload.store.getState().modelState === 'ready';
    goToStep(canUseModel && !isModelReady ? 'download' : 'done');
  }

  // Erasing for a forgotten password repeats onboarding, but keeps the entitlement and the model.
  function leaveOnboarding() {
    if (entitlements.isAllowed('edit')) leavePaywall();
    else goToStep('paywall');
  }

  switch (setupStep) {
    case 'onboarding':
      return (
        <Suspense>
          <OnboardingFlow onComplete={leaveOnboarding} />
        </Suspense>
      );
    case 'paywall':
      return <PaywallScreen onComplete={leavePaywall} />;
    case 'download':
      return <ModelDownloadScreen onComplete={() => goToStep('done')} />;
    case 'done':
      return isPaywallDue ? <PaywallScreen onComplete={() => setIsPaywallDue(false)} /> : null;
  }
}
