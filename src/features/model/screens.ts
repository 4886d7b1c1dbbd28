import type { ModelRoute } from '../../navigation/routes/model';
import { createLazyScreen, type ScreenRegistry } from '../../navigation/screenRegistry';

export const modelScreens: ScreenRegistry<ModelRoute> = {
  modelDownload: createLazyScreen(() => import('./ModelDownloadScreen'), 'ModelDownloadScreen'),
};
