// SKELETON
import { Screen } from '../../ui/Screen';

export function ModelDownloadScreen(_props: { onComplete?: () => void }) {
  return <Screen title="ModelDownloadScreen" />;
}
