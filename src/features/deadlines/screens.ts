import type { DeadlinesRoute } from '../../navigation/routes/deadlines';
import { createLazyScreen, type ScreenRegistry } from '../../navigation/screenRegistry';

export const deadlinesScreens: ScreenRegistry<DeadlinesRoute> = {
  deadlines: createLazyScreen(() => import('./DeadlinesScreen'), 'DeadlinesScreen'),
  deadlineEditor: createLazyScreen(() => import('./DeadlineEditorScreen'), 'DeadlineEditorScreen'),
};
