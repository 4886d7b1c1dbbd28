import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSettingsUpdate } from '../../common/useSettingsUpdate';
import { LANGUAGE_NAMES, LANGUAGES } from '../../domain/language';
import { useSetting } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';

const BENEFITS = [
  { id: 'answers', icon: 'scale' },
  { id: 'documents', icon: 'mail-open' },
  { id: 'privacy', icon: 'shield-check' },
] as const;

/** The languages are in the footer, so that they are visible without scrolling on any phone. */
export function WelcomeStep({ onContinue }: { onContinue: () => void }) {
  const { t } = useTranslation(['onboarding', 'common']);
  const colors = useColors();
  const footer = (
    <>
      <LanguageChips />
      <Button label={t('common:continue')} onPress={onContinue} />
    </>
  );
  return (
    <Screen title={t('common:appName')} footer={footer}>
      <Text variant="title">{t('welcome.headline')}</Text>
      <View style={[styles.rule, { backgroundColor: colors.text }]} />
      {BENEFITS.map(({ id, icon }) => (
        <Row key={id} gap="lg" style={styles.benefit}>
          <Icon name={icon} size={28} />
          <Column gap="xs" style={styles.benefitTexts}>
            <Text variant="heading">{t(`welcome.${id}.title`)}</Text>
            <Text color="secondaryText">{t(`welcome.${id}.text`)}</Text>
          </Column>
        </Row>
      ))}
    </Screen>
  );
}

function LanguageChips() {
  const uiLanguage = useSetting('uiLanguage');
  const updateSettings = useSettingsUpdate();
  return (
    <Row isWrapping>
      {LANGUAGES.map(language => (
        <View key={language} style={styles.language}>
          <Chip
            label={LANGUAGE_NAMES[language]}
            isSelected={language === uiLanguage}
            onPress={() => updateSettings({ uiLanguage: language })}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  rule: { height: 2 },
  benefit: { alignItems: 'flex-start' },
  benefitTexts: { flex: 1 },
  language: { flexGrow: 1, minWidth: '30%' },
});
