import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../domain/calendarDate';
import { useNavigation } from '../../navigation/useNavigation';
import { ListRow } from '../../ui/ListRow';
import { useEntitlement } from './useEntitlement';

/** Shows the product, its status and its expiry date, and opens the subscription screen. */
export function SubscriptionRow() {
  const { t } = useTranslation('purchases');
  const navigation = useNavigation();
  const { entitlement, status } = useEntitlement();
  const statusText = t(`status.${status}`);
  return (
    <ListRow
      icon="credit-card"
      title={entitlement ? t(`products.${entitlement.type}.name`) : t('title')}
      subtitle={entitlement ? `${statusText} ${formatDateTime(entitlement.expiresAt)}` : statusText}
      onPress={() => navigation.openRoute({ name: 'subscription' })}
    />
  );
}
