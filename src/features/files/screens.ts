import type { FilesRoute } from '../../navigation/routes/files';
import type { ScreenRegistry } from '../../navigation/screenRegistry';

// SKELETON: write `export const filesScreens: ScreenRegistry<FilesRoute> = { name: createLazyScreen(() => import('./XScreen'), 'XScreen') }`
export const filesScreens = {} as ScreenRegistry<FilesRoute>;
