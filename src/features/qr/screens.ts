import type { QrRoute } from '../../navigation/routes/qr';
import type { ScreenRegistry } from '../../navigation/screenRegistry';

// SKELETON: write `export const qrScreens: ScreenRegistry<QrRoute> = { name: createLazyScreen(() => import('./XScreen'), 'XScreen') }`
export const qrScreens = {} as ScreenRegistry<QrRoute>;
