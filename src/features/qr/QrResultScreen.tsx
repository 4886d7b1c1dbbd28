import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { logError } from '../../common/logError';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { Column } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { classifyQrCode, type QrContent } from './classifyQrCode';
import { CopyableField } from './CopyableField';
import { QrBillDetails } from './QrBillDetails';

export function QrResultScreen({ text }: { text: string }) {
  const { t } = useTranslation('qr');
  const { systemActions } = useServices();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const content = classifyQrCode(text);

  async function openUrl(url: string) {
    try {
      await systemActions.openUrl(url);
    } catch (error) {
      logError(error);
      await dialogs.showMessage({ title: t('link.failedTitle'), message: t('link.failedMessage') });
    }
  }

  return (
    <Screen
      title={t(`kinds.${content.kind}`)}
      footer={
        <>
          {'url' in content && (
            <Button
              icon="external-link"
              label={t('link.open')}
              onPress={() => void openUrl(content.url)}
            />
          )}
          <Button variant="secondary" label={t('scanAgain')} onPress={navigation.goBack} />
        </>
      }
    >
      <ContentDetails content={content} />
    </Screen>
  );
}

function ContentDetails({ content }: { content: QrContent }) {
  const { t } = useTranslation('qr');
  switch (content.kind) {
    case 'qrBill':
      return <QrBillDetails {...content} />;
    case 'webLink':
      return (
        <Column>
          <Text variant="title">{content.host}</Text>
          {content.isDisguised && <Banner tone="warning" text={t('link.disguised')} />}
          {!content.isEncrypted && <Banner tone="warning" text={t('link.unencrypted')} />}
          <CopyableField label={t('link.url')} value={content.url} />
        </Column>
      );
    case 'contactLink':
      return <CopyableField label={t('link.url')} value={content.url} />;
    case 'wifi':
      return (
        <View>
          <CopyableField label={t('wifi.networkName')} value={content.networkName} />
          <CopyableField label={t('wifi.password')} value={content.password} />
        </View>
      );
    case 'malformedQrBill':
    case 'text':
      return (
        <Column>
          {content.kind === 'malformedQrBill' && (
            <Banner tone="warning" text={t('bill.malformed')} />
          )}
          <CopyableField label={t('content')} value={content.text} />
        </Column>
      );
  }
}
