import type { SpreadsheetRoute } from '../../navigation/routes/spreadsheet';
import type { ScreenRegistry } from '../../navigation/screenRegistry';

// SKELETON: write `export const spreadsheetScreens: ScreenRegistry<SpreadsheetRoute> = { name: createLazyScreen(() => import('./XScreen'), 'XScreen') }`
export const spreadsheetScreens = {} as ScreenRegistry<SpreadsheetRoute>;
