import type { ChatRoute } from '../../navigation/routes/chat';
import type { ScreenRegistry } from '../../navigation/screenRegistry';

// SKELETON: write `export const chatScreens: ScreenRegistry<ChatRoute> = { name: createLazyScreen(() => import('./XScreen'), 'XScreen') }`
export const chatScreens = {} as ScreenRegistry<ChatRoute>;
