import type { LawRoute } from '../../navigation/routes/law';
import { createLazyScreen, type ScreenRegistry } from '../../navigation/screenRegistry';

export const lawScreens: ScreenRegistry<LawRoute> = {
  lawBrowser: createLazyScreen(() => import('./LawBrowserScreen'), 'LawBrowserScreen'),
  lawTopic: createLazyScreen(() => import('./LawTopicScreen'), 'LawTopicScreen'),
  lawAct: createLazyScreen(() => import('./LawActScreen'), 'LawActScreen'),
  lawEntry: createLazyScreen(() => import('./LawEntryScreen'), 'LawEntryScreen'),
};
