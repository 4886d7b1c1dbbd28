import { useTranslation } from 'react-i18next';
import { useNavigation } from '../../navigation/useNavigation';
import type { MenuAction } from '../documents/useDocumentMenu';

/** Returns the actions that hand the text of a scan or PDF to another feature. */
export function useTextActions(
  documentId: string,
): Record<'understand' | 'translate' | 'ask', MenuAction> {
  const { t } = useTranslation('pdf');
  const { openRoute } = useNavigation();
  return {
    understand: {
      label: t('text.understand'),
      icon: 'mail-open',
      value: () => openRoute({ name: 'letterAssistant', documentId }),
    },
    translate: {
      label: t('text.translate'),
      icon: 'languages',
      value: () => openRoute({ name: 'translator', documentId }),
    },
    ask: {
      label: t('text.ask'),
      icon: 'message-square',
      value: () => openRoute({ name: 'conversation', attachedDocumentId: documentId }),
    },
  };
}
