import type { CalculatorsRoute } from '../../navigation/routes/calculators';
import type { ScreenRegistry } from '../../navigation/screenRegistry';

// SKELETON: write `export const calculatorsScreens: ScreenRegistry<CalculatorsRoute> = { name: createLazyScreen(() => import('./XScreen'), 'XScreen') }`
export const calculatorsScreens = {} as ScreenRegistry<CalculatorsRoute>;
