// SKELETON
import { Screen } from '../../ui/Screen';

export function ConversationListScreen(_props: { notice: React.ReactNode }) {
  return <Screen title="ConversationListScreen" />;
}
