import type { MenuAction } from '../../../common/documents/useDocumentMenu';
import { useTask } from '../../../common/useTask';
import { useDialogs } from '../../../ui/dialogs/useDialogs';

/** Returns a function that shows actions in a sheet and runs the chosen one. */
export function useActionMenu(): (title: string, actions: MenuAction[]) => Promise<void> {
  const dialogs = useDialogs();
  const { runTask } = useTask();
  return async (title, actions) => {
    const runAction = await dialogs.chooseOption({ title, options: actions });
    if (runAction) await runTask(async () => runAction());
  };
}
