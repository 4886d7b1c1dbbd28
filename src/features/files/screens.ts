import type { FilesRoute } from '../../navigation/routes/files';
import { createLazyScreen, type ScreenRegistry } from '../../navigation/screenRegistry';

export const filesScreens: ScreenRegistry<FilesRoute> = {
  documentText: createLazyScreen(() => import('./DocumentTextScreen'), 'DocumentTextScreen'),
};
