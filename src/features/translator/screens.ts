import type { TranslatorRoute } from '../../navigation/routes/translator';
import { createLazyScreen, type ScreenRegistry } from '../../navigation/screenRegistry';

export const translatorScreens: ScreenRegistry<TranslatorRoute> = {
  translator: createLazyScreen(() => import('./TranslatorScreen'), 'TranslatorScreen'),
  translation: createLazyScreen(() => import('./TranslationScreen'), 'TranslationScreen'),
};
