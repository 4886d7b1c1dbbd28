import { useTranslation } from 'react-i18next';
import { useAccess } from '../../common/access/useAccess';
import { getTemplateRoute } from '../../common/documents/getTemplateRoute';
import type { MenuAction } from '../../common/documents/useDocumentMenu';
import { useTask } from '../../common/useTask';
import { createReminderInputs } from '../../domain/invoice/createInvoice';
import type { InvoiceState } from '../../domain/invoice/describeInvoice';
import { type DocumentType, getDocumentType, type Invoice } from '../../domain/invoice/Invoice';
import { useNavigation } from '../../navigation/useNavigation';
import type { IconName } from '../../ui/Icon';

export type InvoiceChanges = Partial<Pick<Invoice, 'status' | 'language'>>;

interface InvoiceActions {
  menuActions: MenuAction[];
  /** The usual next actions in this state, which the preview shows as buttons. */
  suggestedActions: MenuAction[];
}

export function useInvoiceActions(
  invoice: Invoice,
  state: InvoiceState,
  updateInvoice: (changes: InvoiceChanges) => Promise<void>,
): InvoiceActions {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const { requestAccess } = useAccess('edit');
  const { runTask } = useTask();
  const documentType = getDocumentType(invoice);

  const createAction = (label: string, icon: IconName, runAction: () => unknown): MenuAction => ({
    label,
    icon,
    value() {
      if (requestAccess()) void runTask(async () => runAction());
    },
  });
  const openCopy = (templateId: DocumentType) =>
    navigation.replaceRoute({ name: 'newInvoice', templateId, sourceDocumentId: invoice.id });

  const duplicateAction = createAction(t('actions.duplicate'), 'copy', () =>
    openCopy(documentType),
  );
  const sendAction = createAction(t('actions.markSent'), 'check', () =>
    updateInvoice({ status: 'open' }),
  );
  const reopenAction = createAction(t('actions.reopen'), 'undo-2', () =>
    updateInvoice({ status: 'open' }),
  );
  const closeAction = createAction(t(`${documentType}.close`), 'circle-check', () =>
    updateInvoice({ status: 'closed' }),
  );
  const remindAction = createAction(t('actions.remind'), 'alarm-clock', () =>
    navigation.openRoute(getTemplateRoute('payment-reminder', createReminderInputs(invoice))),
  );
  const convertAction = createAction(t('actions.convert'), 'receipt-text', async () => {
    await updateInvoice({ status: 'closed' });
    openCopy('invoice');
  });

  const statusActions = {
    draft: [sendAction, closeAction],
    open: [closeAction],
    closed: [reopenAction],
  }[invoice.status];
  if (documentType === 'quote') {
    return {
      menuActions: [convertAction, ...statusActions, duplicateAction],
      suggestedActions: state === 'draft' ? [] : [convertAction],
    };
  }
  return {
    menuActions: [...statusActions, ...(state === 'closed' ? [] : [remindAction]), duplicateAction],
    suggestedActions: {
      draft: [],
      open: [closeAction],
      overdue: [remindAction, closeAction],
      closed: [],
    }[state],
  };
}
