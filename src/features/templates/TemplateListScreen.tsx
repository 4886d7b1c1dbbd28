// SKELETON
import { Screen } from '../../ui/Screen';

export function TemplateListScreen() {
  return <Screen title="TemplateListScreen" />;
}
