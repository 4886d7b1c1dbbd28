import type { LockRoute } from '../../navigation/routes/lock';
import type { ScreenRegistry } from '../../navigation/screenRegistry';

// SKELETON: write `export const lockScreens: ScreenRegistry<LockRoute> = { name: createLazyScreen(() => import('./XScreen'), 'XScreen') }`
export const lockScreens = {} as ScreenRegistry<LockRoute>;
