import { useTranslation } from 'react-i18next';
import type { RefusalReason } from '../../domain/calculators/explanation';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';

export function RefusalNotice({ reason }: { reason: RefusalReason }) {
  const { t } = useTranslation('calculators');
  return (
    <Column>
      <Text role="heading" variant="title">
        {t('refusalTitle')}
      </Text>
      <Text>{t(`refusals.${reason}`)}</Text>
    </Column>
  );
}
