import type { NotebookRoute } from '../../navigation/routes/notebook';
import type { ScreenRegistry } from '../../navigation/screenRegistry';

// SKELETON: write `export const notebookScreens: ScreenRegistry<NotebookRoute> = { name: createLazyScreen(() => import('./XScreen'), 'XScreen') }`
export const notebookScreens = {} as ScreenRegistry<NotebookRoute>;
