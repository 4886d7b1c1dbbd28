import type { ResearchRoute } from '../../navigation/routes/research';
import { createLazyScreen, type ScreenRegistry } from '../../navigation/screenRegistry';

export const researchScreens: ScreenRegistry<ResearchRoute> = {
  researchSettings: createLazyScreen(
    () => import('./ResearchSettingsScreen'),
    'ResearchSettingsScreen',
  ),
  companyLookup: createLazyScreen(() => import('./CompanyLookupScreen'), 'CompanyLookupScreen'),
  company: createLazyScreen(() => import('./CompanyScreen'), 'CompanyScreen'),
  currencyConverter: createLazyScreen(
    () => import('./CurrencyConverterScreen'),
    'CurrencyConverterScreen',
  ),
};
