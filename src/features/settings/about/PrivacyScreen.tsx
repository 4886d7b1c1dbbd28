import { useTranslation } from 'react-i18next';
import { useErrorReporter } from '../../../common/useErrorReporter';
import { useServices } from '../../../services/useServices';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';

const TOPICS = ['device', 'network', 'purchases', 'research', 'speech', 'control'] as const;

export function PrivacyScreen() {
  const { t } = useTranslation('settings');
  const { publisherConfig, systemActions } = useServices();
  const { contactEmail, privacyUrl } = publisherConfig;
  const reportError = useErrorReporter();
  return (
    <Screen title={t('privacy.title')}>
      <Text role="heading" variant="title">
        {t('privacy.headline')}
      </Text>
      {TOPICS.map(topic => (
        <Section key={topic} title={t(`privacy.${topic}.title`)} gap="sm">
          <Text>{t(`privacy.${topic}.text`)}</Text>
        </Section>
      ))}
      {contactEmail ? (
        <Text selectable>{t('privacy.contact', { email: contactEmail })}</Text>
      ) : null}
      {privacyUrl ? (
        <Button
          variant="link"
          label={t('privacy.online')}
          onPress={() => systemActions.openUrl(privacyUrl).catch(reportError)}
        />
      ) : null}
    </Screen>
  );
}
