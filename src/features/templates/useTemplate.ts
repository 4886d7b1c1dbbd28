import { useCallback } from 'react';
import { useAsyncValue } from '../../common/useAsyncValue';
import { type LoadedTemplate, loadTemplate } from '../../domain/templates/catalog';

/** Returns undefined while the template's module loads. */
export function useTemplate(templateId: string): LoadedTemplate | undefined {
  return useAsyncValue(useCallback(() => loadTemplate(templateId), [templateId]));
}
