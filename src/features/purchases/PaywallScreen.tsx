// SKELETON
import { Screen } from '../../ui/Screen';

export function PaywallScreen(_props: { onComplete?: () => void }) {
  return <Screen title="PaywallScreen" />;
}
