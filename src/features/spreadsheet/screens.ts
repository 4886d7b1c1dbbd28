import type { SpreadsheetRoute } from '../../navigation/routes/spreadsheet';
import { createLazyScreen, type ScreenRegistry } from '../../navigation/screenRegistry';

export const spreadsheetScreens: ScreenRegistry<SpreadsheetRoute> = {
  spreadsheets: createLazyScreen(() => import('./SpreadsheetListScreen'), 'SpreadsheetListScreen'),
  spreadsheet: createLazyScreen(() => import('./SpreadsheetScreen'), 'SpreadsheetScreen'),
  spreadsheetDraft: createLazyScreen(() => import('./TableDraftScreen'), 'TableDraftScreen'),
};
