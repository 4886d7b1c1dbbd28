import type { PresentationRoute } from '../../navigation/routes/presentation';
import { createLazyScreen, type ScreenRegistry } from '../../navigation/screenRegistry';

export const presentationScreens: ScreenRegistry<PresentationRoute> = {
  presentations: createLazyScreen(
    () => import('./PresentationListScreen'),
    'PresentationListScreen',
  ),
  presentation: createLazyScreen(() => import('./PresentationScreen'), 'PresentationScreen'),
  presentationDraft: createLazyScreen(() => import('./draft/SlideDraftScreen'), 'SlideDraftScreen'),
};
