import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccess } from '../../common/access/useAccess';
import { DocumentList } from '../../common/documents/DocumentList';
import { ArticleChips } from '../../common/law/ArticleChips';
import { createRecording, getRecentLanguage } from '../../common/recording/recordingStorage';
import { useLiveQuery } from '../../common/useLiveQuery';
import { useTask } from '../../common/useTask';
import { LANGUAGE_OPTIONS } from '../../common/voice/languageOptions';
import { useVoiceAlerts } from '../../common/voice/useVoiceAlerts';
import { documentsTable } from '../../database/documents';
import { formatDateTime } from '../../domain/calendarDate';
import type { Language } from '../../domain/language';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices, useSetting } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/Layout';
import { FixedScreen } from '../../ui/Screen';
import { SelectField } from '../../ui/SelectField';
import { SPACING } from '../../ui/theme';

const RECORDING_KINDS = ['transcript'] as const;
const CONSENT_ARTICLE_IDS = ['StGB 179bis', 'StGB 179ter'];
/** Three hours of audio, and the copy that joining its parts needs. */
const MIN_FREE_MEGABYTE_COUNT = 100;

export function RecorderScreen() {
  const { t } = useTranslation('recorder');
  const services = useServices();
  const { audioRecorder, clock, cryptography, device, speechRecognizer } = services;
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const { requestAccess } = useAccess('edit');
  const { explainFailure } = useVoiceAlerts();
  const { isRunning, runTask } = useTask();
  const uiLanguage = useSetting('uiLanguage');
  const recentLanguage = useLiveQuery(documentsTable, getRecentLanguage);
  const [selectedLanguage, setSelectedLanguage] = useState<Language | null>(null);
  const language = selectedLanguage ?? recentLanguage ?? uiLanguage;

  async function startRecording() {
    if (!requestAccess()) return;
    if ((await device.getFreeStorageBytes()) < MIN_FREE_MEGABYTE_COUNT * 1e6) {
      const message = t('lowStorage.message', { megabyteCount: MIN_FREE_MEGABYTE_COUNT });
      return dialogs.showMessage({ title: t('lowStorage.title'), message });
    }
    const permission = await audioRecorder.requestPermission();
    if (permission === 'denied') return explainFailure('denied');
    const id = cryptography.createUuid();
    const title = t('defaultTitle', { dateTime: formatDateTime(clock.getTimeMs()) });
    await createRecording(services, { id, title, language });
    navigation.openRoute({
      name: 'recordingSession',
      documentId: id,
      continuesInBackground: permission === 'granted',
    });
  }

  return (
    <FixedScreen
      title={t('title')}
      footer={
        <Button
          icon="mic"
          label={t('start')}
          isBusy={isRunning}
          onPress={() => void runTask(startRecording)}
        />
      }
    >
      <DocumentList
        kinds={RECORDING_KINDS}
        header={
          <Column gap="lg" style={styles.header}>
            <Column gap="xs">
              <Banner title={t('consent.title')} text={t('consent.text')} />
              <ArticleChips articleIds={CONSENT_ARTICLE_IDS} />
            </Column>
            {speechRecognizer.canRecognizeFiles() ? (
              <SelectField
                label={t('spokenLanguage')}
                hint={language === 'de' ? t('dialectHint') : undefined}
                options={LANGUAGE_OPTIONS}
                value={language}
                onChange={setSelectedLanguage}
              />
            ) : (
              <Banner text={t('oldAndroid')} />
            )}
          </Column>
        }
        emptyState={<EmptyState icon="mic" title={t('empty.title')} text={t('empty.text')} />}
      />
    </FixedScreen>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: SPACING.md } });
