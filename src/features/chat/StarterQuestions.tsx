import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ExpertId } from '../../../content/experts/experts';
import { ListRow } from '../../ui/ListRow';

const STARTER_KEYS = ['first', 'second', 'third'] as const;

interface StarterQuestionsProps {
  expertId: ExpertId;
  hasAttachment?: boolean;
  isDisabled?: boolean;
  onSelect: (question: string) => void;
}

export function StarterQuestions({
  expertId,
  hasAttachment,
  isDisabled,
  onSelect,
}: StarterQuestionsProps) {
  const { t } = useTranslation('chat');
  const questions = STARTER_KEYS.map(key =>
    t(hasAttachment ? `attachment.starters.${key}` : `experts.${expertId}.starters.${key}`),
  );
  return (
    <View>
      {questions.map(question => (
        <ListRow
          key={question}
          title={question}
          isDisabled={isDisabled}
          onPress={() => onSelect(question)}
        />
      ))}
    </View>
  );
}
