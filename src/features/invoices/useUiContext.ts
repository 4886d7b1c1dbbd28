import { useMemo } from 'react';
import { useToday } from '../../common/deadlines/useToday';
import type { TemplateContext } from '../../domain/templates/Scope';
import { useSetting } from '../../services/useServices';

export function useUiContext(): TemplateContext {
  const language = useSetting('uiLanguage');
  const today = useToday();
  return useMemo(() => ({ language, today }), [language, today]);
}
