import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SaveDeadlineButton } from '../../common/deadlines/SaveDeadlineButton';
import { ArticleChips } from '../../common/law/ArticleChips';
import { formatDate } from '../../domain/calendarDate';
import { type FilledStep, generateGuidance } from '../../domain/templates/generateGuidance';
import { useNavigation } from '../../navigation/useNavigation';
import { useSetting } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Column, Divider, Row } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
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
      <Column gap="lg">
        {steps.map((step, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <StepView step={step} stepNumber={index + 1} documentId={summary.id} />
          </Fragment>
        ))}
      </Column>
    </Screen>
  );
}

interface StepViewProps {
  step: FilledStep;
  stepNumber: number;
  documentId: string;
}

function StepView({ step: { text, articleIds, deadline }, stepNumber, documentId }: StepViewProps) {
  return (
    <Row gap="lg" style={{ alignItems: 'flex-start' }}>
      <Text variant="heading">{stepNumber}</Text>
      <Column gap="sm" style={{ flex: 1 }}>
        <Text>{text}</Text>
        {deadline && (
          <>
            <View>
              <Text variant="label" color="secondaryText">
                {deadline.title}
              </Text>
              <Text variant="display">{formatDate(deadline.dueDate)}</Text>
            </View>
            <SaveDeadlineButton {...deadline} documentId={documentId} />
          </>
        )}
        <ArticleChips articleIds={articleIds} />
      </Column>
    </Row>
  );
}
