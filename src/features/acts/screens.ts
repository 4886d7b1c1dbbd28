import type { ActsRoute } from '../../navigation/routes/acts';
import { createLazyScreen, type ScreenRegistry } from '../../navigation/screenRegistry';

export const actsScreens: ScreenRegistry<ActsRoute> = {
  actDownloads: createLazyScreen(() => import('./ActDownloadsScreen'), 'ActDownloadsScreen'),
};
