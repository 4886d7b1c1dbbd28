import { Fragment } from 'react';
import { View } from 'react-native';
import { formatDate } from '../../domain/calendarDate';
import type { FilledStep } from '../../domain/templates/generateGuidance';
import { Column, Divider, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { SaveDeadlineButton } from '../deadlines/SaveDeadlineButton';
import { ArticleChips } from '../law/ArticleChips';

export function NextStepList({
  steps,
  documentId,
}: {
  steps: readonly FilledStep[];
  documentId: string;
}) {
  return (
    <Column gap="lg">
      {steps.map((step, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <StepView step={step} stepNumber={index + 1} documentId={documentId} />
        </Fragment>
      ))}
    </Column>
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
