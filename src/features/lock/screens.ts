import type { LockRoute } from '../../navigation/routes/lock';
import { createLazyScreen, type ScreenRegistry } from '../../navigation/screenRegistry';

export const lockScreens: ScreenRegistry<LockRoute> = {
  lockSettings: createLazyScreen(() => import('./LockSettingsScreen'), 'LockSettingsScreen'),
  newPassword: createLazyScreen(() => import('./NewPasswordScreen'), 'NewPasswordScreen'),
};
