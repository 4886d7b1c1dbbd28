import type { TemplatesRoute } from '../../navigation/routes/templates';
import { createLazyScreen, type ScreenRegistry } from '../../navigation/screenRegistry';

export const templatesScreens: ScreenRegistry<TemplatesRoute> = {
  templateForm: createLazyScreen(() => import('./NewDocumentScreen'), 'NewDocumentScreen'),
  templateDocument: createLazyScreen(() => import('./PreviewScreens'), 'StoredDocumentScreen'),
  templatePreview: createLazyScreen(() => import('./PreviewScreens'), 'PreviewScreen'),
  templateText: createLazyScreen(() => import('./TextEditorScreen'), 'TextEditorScreen'),
  templateNextSteps: createLazyScreen(() => import('./NextStepsScreen'), 'NextStepsScreen'),
};
