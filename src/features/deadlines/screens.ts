import type { DeadlinesRoute } from '../../navigation/routes/deadlines';
import type { ScreenRegistry } from '../../navigation/screenRegistry';

// SKELETON: write `export const deadlinesScreens: ScreenRegistry<DeadlinesRoute> = { name: createLazyScreen(() => import('./XScreen'), 'XScreen') }`
export const deadlinesScreens = {} as ScreenRegistry<DeadlinesRoute>;
