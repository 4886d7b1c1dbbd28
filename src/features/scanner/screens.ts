import type { ScannerRoute } from '../../navigation/routes/scanner';
import type { ScreenRegistry } from '../../navigation/screenRegistry';

// SKELETON: write `export const scannerScreens: ScreenRegistry<ScannerRoute> = { name: createLazyScreen(() => import('./XScreen'), 'XScreen') }`
export const scannerScreens = {} as ScreenRegistry<ScannerRoute>;
