import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAsyncValue } from '../../common/useAsyncValue';
import { hasMemoryForModel } from '../../domain/deviceMemory';
import { formatByteCount } from '../../domain/formatByteCount';
import { getRequiredStorageBytes } from '../../inference/download/downloadRules';
import { useServices } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

interface DeviceCheckStepProps {
  onBack: () => void;
  onContinue: () => void;
}

export function DeviceCheckStep({ onBack, onContinue }: DeviceCheckStepProps) {
  const { t } = useTranslation(['onboarding', 'common']);
  const { device, publisherConfig } = useServices();
  const freeBytes = useAsyncValue(useCallback(() => device.getFreeStorageBytes(), [device]));
  const memoryBytes = device.getTotalMemoryBytes();
  const hasMemory = hasMemoryForModel(memoryBytes);
  const requiredBytes = getRequiredStorageBytes(publisherConfig.model?.byteCount ?? 0);
  const lacksStorage = hasMemory && freeBytes !== undefined && freeBytes < requiredBytes;

  return (
    <Screen
      title={t('device.title')}
      onBack={onBack}
      footer={<Button label={t('common:continue')} onPress={onContinue} />}
    >
      <Column>
        <Text role="heading" variant="title">
          {hasMemory ? t('device.ready') : t('common:access.low-memory.title')}
        </Text>
        <Text>{hasMemory ? t('device.readyText') : t('common:access.low-memory.text')}</Text>
      </Column>
      <View>
        <CapacityRow title={t('device.memory')} byteCount={memoryBytes} isSufficient={hasMemory} />
        {freeBytes !== undefined && (
          <CapacityRow
            title={t('device.storage')}
            byteCount={freeBytes}
            isSufficient={!lacksStorage}
          />
        )}
      </View>
      {lacksStorage && (
        <Banner
          tone="warning"
          text={t('device.lowStorage', { size: formatByteCount(requiredBytes) })}
        />
      )}
    </Screen>
  );
}

interface CapacityRowProps {
  title: string;
  byteCount: number;
  isSufficient: boolean;
}

function CapacityRow({ title, byteCount, isSufficient }: CapacityRowProps) {
  const icon = isSufficient ? (
    <Icon name="circle-check" color="success" />
  ) : (
    <Icon name="triangle-alert" color="warningText" />
  );
  return <ListRow title={title} subtitle={formatByteCount(byteCount)} accessory={icon} />;
}
