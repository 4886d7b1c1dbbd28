import type { LettersRoute } from '../../navigation/routes/letters';
import { createLazyScreen, type ScreenRegistry } from '../../navigation/screenRegistry';

export const lettersScreens: ScreenRegistry<LettersRoute> = {
  letterAssistant: createLazyScreen(
    () => import('./LetterAssistantScreen'),
    'LetterAssistantScreen',
  ),
  letterText: createLazyScreen(() => import('./LetterTextScreen'), 'LetterTextScreen'),
  letterResult: createLazyScreen(() => import('./LetterResultScreen'), 'LetterResultScreen'),
};
