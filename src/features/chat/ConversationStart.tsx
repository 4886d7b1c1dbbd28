import { useTranslation } from 'react-i18next';
import { EXPERT_IDS, type ExpertId } from '../../../content/experts/experts';
import { Chip } from '../../ui/Chip';
import { Column, Row } from '../../ui/Layout';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { StarterQuestions } from './StarterQuestions';

interface ConversationStartProps {
  expertId: ExpertId;
  hasAttachment: boolean;
  canAsk: boolean;
  onSelectExpert: (expertId: ExpertId) => void;
  onSelectQuestion: (question: string) => void;
}

/** The content of a conversation without messages. */
export function ConversationStart({
  expertId,
  hasAttachment,
  canAsk,
  onSelectExpert,
  onSelectQuestion,
}: ConversationStartProps) {
  const { t } = useTranslation('chat');
  return (
    <Column gap="xl">
      <Section title={t('expert')} gap="sm">
        <Row isWrapping>
          {EXPERT_IDS.map(id => (
            <Chip
              key={id}
              label={t(`experts.${id}.name`)}
              isSelected={id === expertId}
              onPress={() => onSelectExpert(id)}
            />
          ))}
        </Row>
        <Text variant="caption" color="secondaryText">
          {t(`experts.${expertId}.description`)}
        </Text>
      </Section>
      <Section title={t('starterTitle')}>
        <StarterQuestions
          expertId={expertId}
          hasAttachment={hasAttachment}
          isDisabled={!canAsk}
          onSelect={onSelectQuestion}
        />
      </Section>
    </Column>
  );
}
