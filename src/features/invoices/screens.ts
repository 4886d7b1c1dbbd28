import type { InvoicesRoute } from '../../navigation/routes/invoices';
import type { ScreenRegistry } from '../../navigation/screenRegistry';

// SKELETON: write `export const invoicesScreens: ScreenRegistry<InvoicesRoute> = { name: createLazyScreen(() => import('./XScreen'), 'XScreen') }`
export const invoicesScreens = {} as ScreenRegistry<InvoicesRoute>;
