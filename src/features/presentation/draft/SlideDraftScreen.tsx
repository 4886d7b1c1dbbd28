import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessNotice } from '../../../common/access/AccessNotice';
import { DOCUMENT_ICONS } from '../../../common/documents/DocumentList';
import { DocumentLoader } from '../../../common/documents/DocumentLoader';
import { useDocumentPicker } from '../../../common/documents/useDocumentPicker';
import { useDiscardGuard } from '../../../common/useDiscardGuard';
import type { StoredDocument } from '../../../database/documents';
import { groupDigits } from '../../../domain/money';
import { getNotesOrTranscript } from '../../../domain/recording/formatRecording';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { ProgressBar } from '../../../ui/Progress';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { MAX_SOURCE_LENGTH } from './generateSlides';
import { useSlideDraft } from './useSlideDraft';

export function SlideDraftScreen({ sourceDocumentId }: { sourceDocumentId?: string }) {
  if (sourceDocumentId === undefined) return <SlideDraftForm />;
  return (
    <DocumentLoader documentId={sourceDocumentId}>
      {document => <SlideDraftForm initialSource={document} />}
    </DocumentLoader>
  );
}

/** A recording whose transcript is too long for the model is drafted from its notes. */
function getModelText({ kind, body }: StoredDocument): string {
  return kind === 'transcript' && body.length > MAX_SOURCE_LENGTH
    ? getNotesOrTranscript(body)
    : body;
}

function SlideDraftForm({ initialSource }: { initialSource?: StoredDocument }) {
  const { t } = useTranslation(['presentation', 'common']);
  const pickDocument = useDocumentPicker();
  const draft = useSlideDraft();
  const [topic, setTopic] = useState('');
  const [source, setSource] = useState(initialSource ?? null);
  const text = source ? getModelText(source) : topic;
  const isTooLong = text.length > MAX_SOURCE_LENGTH;
  const canUseModel = draft.isModelAvailable && !isTooLong;
  useDiscardGuard(topic.trim() !== '');

  const progress = (
    <>
      <Text variant="label">{t('draft.progress')}</Text>
      <ProgressBar label={t('draft.progress')} fraction={draft.progressFraction} />
      <Button variant="secondary" label={t('common:stop')} onPress={draft.stopGeneration} />
    </>
  );
  const actions = (
    <>
      {(canUseModel || !source) && (
        <Button
          label={t('draft.withModel')}
          icon="sparkles"
          isDisabled={!canUseModel || text.trim() === '' || draft.isOutlining}
          onPress={() => draft.draftWithModel({ sourceKind: source ? 'document' : 'topic', text })}
        />
      )}
      {source && (
        <Button
          variant={canUseModel ? 'secondary' : 'primary'}
          label={t('draft.fromOutline')}
          isBusy={draft.isOutlining}
          onPress={() => draft.draftFromOutline(source)}
        />
      )}
    </>
  );

  return (
    <Screen title={t('draft.title')} footer={draft.isGenerating ? progress : actions}>
      {source ? (
        <ListRow
          icon={DOCUMENT_ICONS[source.kind]}
          title={source.title || t('common:untitled')}
          subtitle={t(`common:document.kinds.${source.kind}`)}
          control={
            <IconButton
              icon="x"
              label={t('draft.removeFile')}
              isDisabled={draft.isGenerating}
              onPress={() => setSource(null)}
            />
          }
        />
      ) : (
        <>
          <TextField
            multiline
            label={t('draft.topic')}
            placeholder={t('draft.example')}
            value={topic}
            editable={!draft.isGenerating}
            onChangeText={setTopic}
          />
          <Button
            variant="secondary"
            icon="folder-open"
            label={t('draft.chooseFile')}
            isDisabled={draft.isGenerating}
            onPress={async () => setSource(await pickDocument())}
          />
        </>
      )}
      <AccessNotice action="ai" />
      {draft.isModelAvailable && isTooLong && (
        <Banner
          tone="warning"
          text={t('draft.tooLong', { characterCount: groupDigits(String(MAX_SOURCE_LENGTH)) })}
        />
      )}
      <Text variant="caption" color="secondaryText">
        {t(canUseModel ? 'draft.modelHint' : 'draft.outlineHint')}
      </Text>
    </Screen>
  );
}
