import { useTranslation } from 'react-i18next';
import { NextStepList } from '../../common/documents/NextStepList';
import { generateInvoice } from '../../domain/invoice/generateInvoice';
import { useNavigation } from '../../navigation/useNavigation';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { useInvoice } from './useInvoice';
import { useUiContext } from './useUiContext';

export function InvoiceNextStepsScreen({ documentId }: { documentId: string }) {
  const { t } = useTranslation(['templates', 'common']);
  const navigation = useNavigation();
  const uiContext = useUiContext();
  const invoice = useInvoice(documentId);
  const steps = invoice && generateInvoice(invoice, uiContext)?.nextSteps;
  return (
    <Screen
      title={t('nextSteps.title')}
      footer={<Button label={t('common:done')} onPress={navigation.goBack} />}
    >
      <NextStepList steps={steps ?? []} documentId={documentId} />
    </Screen>
  );
}
