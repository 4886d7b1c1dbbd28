import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { GuidanceId } from '../../domain/letters/findSpecialCase';
import { Icon, type IconName } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

export function Guidance({ guidanceId }: { guidanceId: GuidanceId }) {
  const { t } = useTranslation('letters');
  return (
    <>
      <Section title={t('result.actions')} gap="md">
        <GuidanceItem icon="check" text={t(`guidance.${guidanceId}.firstAction`)} />
        <GuidanceItem icon="check" text={t(`guidance.${guidanceId}.secondAction`)} />
      </Section>
      <Section title={t('result.mistakes')} gap="md">
        <GuidanceItem icon="x" text={t(`guidance.${guidanceId}.mistake`)} />
      </Section>
    </>
  );
}

function GuidanceItem({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row style={styles.item}>
      <Icon name={icon} size={22} />
      <Text style={styles.text}>{text}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
