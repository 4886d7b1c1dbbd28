import type { TemplatesRoute } from '../../navigation/routes/templates';
import type { ScreenRegistry } from '../../navigation/screenRegistry';

// SKELETON: write `export const templatesScreens: ScreenRegistry<TemplatesRoute> = { name: createLazyScreen(() => import('./XScreen'), 'XScreen') }`
export const templatesScreens = {} as ScreenRegistry<TemplatesRoute>;
