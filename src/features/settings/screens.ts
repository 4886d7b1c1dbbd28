import type { SettingsRoute } from '../../navigation/routes/settings';
import type { ScreenRegistry } from '../../navigation/screenRegistry';

// SKELETON: write `export const settingsScreens: ScreenRegistry<SettingsRoute> = { name: createLazyScreen(() => import('./XScreen'), 'XScreen') }`
export const settingsScreens = {} as ScreenRegistry<SettingsRoute>;
