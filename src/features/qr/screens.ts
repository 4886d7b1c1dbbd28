import type { QrRoute } from '../../navigation/routes/qr';
import { createLazyScreen, type ScreenRegistry } from '../../navigation/screenRegistry';

export const qrScreens: ScreenRegistry<QrRoute> = {
  qrScanner: createLazyScreen(() => import('./QrScannerScreen'), 'QrScannerScreen'),
  qrResult: createLazyScreen(() => import('./QrResultScreen'), 'QrResultScreen'),
};
