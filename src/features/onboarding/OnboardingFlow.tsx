// SKELETON
import { Screen } from '../../ui/Screen';

export function OnboardingFlow(_props: { onComplete: () => void }) {
  return <Screen title="OnboardingFlow" />;
}
