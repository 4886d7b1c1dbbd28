import type { PurchasesRoute } from '../../navigation/routes/purchases';
import type { ScreenRegistry } from '../../navigation/screenRegistry';

// SKELETON: write `export const purchasesScreens: ScreenRegistry<PurchasesRoute> = { name: createLazyScreen(() => import('./XScreen'), 'XScreen') }`
export const purchasesScreens = {} as ScreenRegistry<PurchasesRoute>;
