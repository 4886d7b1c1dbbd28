import type { LawRoute } from '../../navigation/routes/law';
import type { ScreenRegistry } from '../../navigation/screenRegistry';

// SKELETON: write `export const lawScreens: ScreenRegistry<LawRoute> = { name: createLazyScreen(() => import('./XScreen'), 'XScreen') }`
export const lawScreens = {} as ScreenRegistry<LawRoute>;
