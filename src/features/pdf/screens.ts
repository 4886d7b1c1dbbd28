import type { PdfRoute } from '../../navigation/routes/pdf';
import type { ScreenRegistry } from '../../navigation/screenRegistry';

// SKELETON: write `export const pdfScreens: ScreenRegistry<PdfRoute> = { name: createLazyScreen(() => import('./XScreen'), 'XScreen') }`
export const pdfScreens = {} as ScreenRegistry<PdfRoute>;
