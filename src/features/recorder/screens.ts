import type { RecorderRoute } from '../../navigation/routes/recorder';
import type { ScreenRegistry } from '../../navigation/screenRegistry';

// SKELETON: write `export const recorderScreens: ScreenRegistry<RecorderRoute> = { name: createLazyScreen(() => import('./XScreen'), 'XScreen') }`
export const recorderScreens = {} as ScreenRegistry<RecorderRoute>;
