import type { ScannerRoute } from '../../navigation/routes/scanner';
import { createLazyScreen, type ScreenRegistry } from '../../navigation/screenRegistry';

export const scannerScreens: ScreenRegistry<ScannerRoute> = {
  scanner: createLazyScreen(() => import('./ScannerScreen'), 'ScannerScreen'),
  scan: createLazyScreen(() => import('./ScanScreen'), 'ScanScreen'),
  scanText: createLazyScreen(() => import('./ScanTextScreen'), 'ScanTextScreen'),
};
