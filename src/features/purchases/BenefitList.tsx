import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasMemoryForModel } from '../../domain/deviceMemory';
import { useServices } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';

/** Lists what a purchase unlocks on this device. With too little RAM, a notice replaces the AI. */
export function BenefitList() {
  const { t } = useTranslation(['purchases', 'common']);
  const { device } = useServices();
  return (
    <Column gap="sm">
      {hasMemoryForModel(device.getTotalMemoryBytes()) ? (
        <Benefit text={t('paywall.benefits.ai')} />
      ) : (
        <Banner
          tone="warning"
          title={t('common:access.low-memory.title')}
          text={t('common:access.low-memory.text')}
        />
      )}
      <Benefit text={t('paywall.benefits.documents')} />
      <Benefit text={t('paywall.benefits.tools')} />
    </Column>
  );
}

function Benefit({ text }: { text: string }) {
  return (
    <Row gap="md" style={styles.row}>
      <Icon name="check" size={22} />
      <Text style={styles.text}>{text}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' }, text: { flex: 1 } });
