import { useTranslation } from 'react-i18next';
import { NextStepList } from '../../common/documents/NextStepList';
import { generateGuidance } from '../../domain/templates/generateGuidance';
import { useNavigation } from '../../navigation/useNavigation';
import { useSetting } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { DraftLoader, type GeneratedDocument } from './DraftLoader';

export function NextStepsScreen({ documentId }: { documentId: string }) {
  return (
    <DraftLoader documentId={documentId}>{document => <NextSteps {...document} />}</DraftLoader>
  );
}

function NextSteps({ summary, template, output, values }: GeneratedDocument) {
  const { t } = useTranslation(['templates', 'common']);
  const navigation = useNavigation();
  const context = { language: useSetting('uiLanguage'), today: output.generatedDate };
  const steps = values ? generateGuidance(template, values, context).nextSteps : [];
  return (
    <Screen
      title={t('nextSteps.title')}
      subtitle={summary.title}
      footer={<Button label={t('common:done')} onPress={navigation.goHome} />}
    >
      {values === null && <Banner text={t('nextSteps.unavailable')} />}
      <NextStepList steps={steps} documentId={summary.id} />
    </Screen>
  );
}
