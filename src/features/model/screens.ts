import type { ModelRoute } from '../../navigation/routes/model';
import type { ScreenRegistry } from '../../navigation/screenRegistry';

// SKELETON: write `export const modelScreens: ScreenRegistry<ModelRoute> = { name: createLazyScreen(() => import('./XScreen'), 'XScreen') }`
export const modelScreens = {} as ScreenRegistry<ModelRoute>;
