import { useTranslation } from 'react-i18next';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const TOPICS = ['errors', 'scope', 'review'] as const;

/** The legal disclaimer, as the content of a Screen. */
export function Disclaimer() {
  const { t } = useTranslation('onboarding');
  return (
    <>
      <Text role="heading" variant="title">
        {t('disclaimer.headline')}
      </Text>
      {TOPICS.map(topic => (
        <Section key={topic} title={t(`disclaimer.${topic}.title`)} gap="sm">
          <Text>{t(`disclaimer.${topic}.text`)}</Text>
        </Section>
      ))}
    </>
  );
}
