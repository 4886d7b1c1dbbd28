import type { LettersRoute } from '../../navigation/routes/letters';
import type { ScreenRegistry } from '../../navigation/screenRegistry';

// SKELETON: write `export const lettersScreens: ScreenRegistry<LettersRoute> = { name: createLazyScreen(() => import('./XScreen'), 'XScreen') }`
export const lettersScreens = {} as ScreenRegistry<LettersRoute>;
