// SKELETON
import { Screen } from '../../ui/Screen';

export function FilesScreen() {
  return <Screen title="FilesScreen" />;
}
