import type { InvoicesRoute } from '../../navigation/routes/invoices';
import { createLazyScreen, type ScreenRegistry } from '../../navigation/screenRegistry';

export const invoicesScreens: ScreenRegistry<InvoicesRoute> = {
  invoiceList: createLazyScreen(() => import('./InvoiceListScreen'), 'InvoiceListScreen'),
  newInvoice: createLazyScreen(() => import('./FormScreens'), 'NewInvoiceScreen'),
  invoice: createLazyScreen(() => import('./InvoiceScreen'), 'InvoiceScreen'),
  invoiceNextSteps: createLazyScreen(
    () => import('./InvoiceNextStepsScreen'),
    'InvoiceNextStepsScreen',
  ),
};
