import type { TranslatorRoute } from '../../navigation/routes/translator';
import type { ScreenRegistry } from '../../navigation/screenRegistry';

// SKELETON: write `export const translatorScreens: ScreenRegistry<TranslatorRoute> = { name: createLazyScreen(() => import('./XScreen'), 'XScreen') }`
export const translatorScreens = {} as ScreenRegistry<TranslatorRoute>;
