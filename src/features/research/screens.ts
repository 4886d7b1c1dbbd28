import type { ResearchRoute } from '../../navigation/routes/research';
import type { ScreenRegistry } from '../../navigation/screenRegistry';

// SKELETON: write `export const researchScreens: ScreenRegistry<ResearchRoute> = { name: createLazyScreen(() => import('./XScreen'), 'XScreen') }`
export const researchScreens = {} as ScreenRegistry<ResearchRoute>;
