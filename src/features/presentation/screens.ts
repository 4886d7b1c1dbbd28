import type { PresentationRoute } from '../../navigation/routes/presentation';
import type { ScreenRegistry } from '../../navigation/screenRegistry';

// SKELETON: write `export const presentationScreens: ScreenRegistry<PresentationRoute> = { name: createLazyScreen(() => import('./XScreen'), 'XScreen') }`
export const presentationScreens = {} as ScreenRegistry<PresentationRoute>;
