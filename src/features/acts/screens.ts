import type { ActsRoute } from '../../navigation/routes/acts';
import type { ScreenRegistry } from '../../navigation/screenRegistry';

// SKELETON: write `export const actsScreens: ScreenRegistry<ActsRoute> = { name: createLazyScreen(() => import('./XScreen'), 'XScreen') }`
export const actsScreens = {} as ScreenRegistry<ActsRoute>;
