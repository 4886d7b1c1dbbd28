import { useTranslation } from 'react-i18next';
import { useSetting } from '../../services/useServices';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { useConnectionStatus } from '../useConnectionStatus';

/** Shown while answers use local data only: research is off, or the device has no connection. */
export function OfflineBadge() {
  const { t } = useTranslation('research');
  const isResearchEnabled = useSetting('researchEnabled');
  const isOffline = useConnectionStatus() === 'offline';
  if (isResearchEnabled && !isOffline) return null;
  return (
    <Row gap="xs" accessible>
      <Icon name="wifi-off" color="secondaryText" size={14} />
      <Text variant="caption" color="secondaryText" style={{ flexShrink: 1 }}>
        {t(isResearchEnabled ? 'badge.offline' : 'badge.research-off')}
      </Text>
    </Row>
  );
}
