import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclaimer } from '../../common/Disclaimer';
import { PasswordSetupScreen } from '../../common/lock/PasswordSetupScreen';
import { useSetting } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { useBackPress } from '../../ui/useBackPress';
import { DeviceCheckStep } from './DeviceCheckStep';
import { WelcomeStep } from './WelcomeStep';

const STEPS = ['welcome', 'disclaimer', 'deviceCheck', 'password'] as const;

export function OnboardingFlow({ onComplete }: { onComplete: () => void }) {
  const { t } = useTranslation('onboarding');
  const lockEnabled = useSetting('lockEnabled');
  const [step, setStep] = useState<(typeof STEPS)[number]>('welcome');
  const goBack = () => setStep(STEPS[STEPS.indexOf(step) - 1] ?? step);
  useBackPress(goBack, step !== 'welcome');

  function leaveDeviceCheck() {
    // A password exists if the app was killed between saving it and completing onboarding.
    if (lockEnabled) onComplete();
    else setStep('password');
  }

  switch (step) {
    case 'welcome':
      return <WelcomeStep onContinue={() => setStep('disclaimer')} />;
    case 'disclaimer':
      return (
        <Screen
          title={t('disclaimer.title')}
          onBack={goBack}
          footer={<Button label={t('disclaimer.accept')} onPress={() => setStep('deviceCheck')} />}
        >
          <Disclaimer />
        </Screen>
      );
    case 'deviceCheck':
      return <DeviceCheckStep onBack={goBack} onContinue={leaveDeviceCheck} />;
    case 'password':
      return (
        <PasswordSetupScreen
          isFirstPassword
          onBack={goBack}
          onSaved={onComplete}
          onSkip={onComplete}
        />
      );
  }
}
