import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessNotice } from '../../common/access/AccessNotice';
import { useAccess } from '../../common/access/useAccess';
import { DocumentLoader } from '../../common/documents/DocumentLoader';
import { useDocumentPicker } from '../../common/documents/useDocumentPicker';
import { useDiscardGuard } from '../../common/useDiscardGuard';
import { useTask } from '../../common/useTask';
import { LANGUAGE_OPTIONS } from '../../common/voice/languageOptions';
import { getDocument, type StoredDocument } from '../../database/documents';
import { groupDigits } from '../../domain/money';
import { convertNoteBodyToText } from '../../domain/notes/noteLines';
import { splitPageTexts } from '../../domain/scanning/pageTexts';
import { MAX_SOURCE_LENGTH } from '../../domain/translation/translationParts';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices, useSetting } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { Column, Row } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { SelectField } from '../../ui/SelectField';
import { TextField } from '../../ui/TextField';
import { SourceControls } from './SourceControls';

const SOURCE_FIELD_STYLE = { minHeight: 160, maxHeight: 280 };

export function TranslatorScreen({ documentId }: { documentId?: string }) {
  if (documentId === undefined) return <SourceForm />;
  return (
    <DocumentLoader documentId={documentId}>
      {document => <SourceForm initialDocument={document} />}
    </DocumentLoader>
  );
}

function getSourceText({ kind, body }: StoredDocument): string {
  const isMarkdown = kind === 'note' || kind === 'transcript';
  return isMarkdown ? convertNoteBodyToText(body) : splitPageTexts(body).join('\n\n');
}

function SourceForm({ initialDocument }: { initialDocument?: StoredDocument }) {
  const { t } = useTranslation('translator');
  const { database } = useServices();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const pickDocument = useDocumentPicker();
  const { denial, requestAccess } = useAccess('ai');
  const { runTask } = useTask();
  const [targetLanguage, setTargetLanguage] = useState(useSetting('uiLanguage'));
  const [source, setSource] = useState(() => ({
    title: initialDocument?.title ?? '',
    text: initialDocument ? getSourceText(initialDocument) : '',
    isEdited: false,
  }));
  const isBlank = source.text.trim() === '';
  const hasTypedText = source.isEdited && !isBlank;
  const lengthError =
    source.text.length > MAX_SOURCE_LENGTH
      ? t('source.tooLong', {
          length: groupDigits(String(source.text.length)),
          limit: groupDigits(String(MAX_SOURCE_LENGTH)),
        })
      : undefined;
  useDiscardGuard(hasTypedText);

  function changeText(text: string) {
    setSource(({ title }) => ({ title: text === '' ? '' : title, text, isEdited: true }));
  }

  async function applyDocument(document: StoredDocument | null) {
    if (!document) return;
    const texts = { title: t('source.replaceTitle'), confirmLabel: t('source.replace') };
    if (hasTypedText && !(await dialogs.confirmAction(texts))) return;
    setSource({ title: document.title, text: getSourceText(document), isEdited: false });
  }

  function openScanner() {
    navigation.openRoute({
      name: 'scanner',
      onScanned: documentId =>
        void runTask(async () => applyDocument(await getDocument(database, documentId))),
    });
  }

  function openTranslation() {
    if (!requestAccess()) return;
    navigation.openRoute({
      name: 'translation',
      sourceText: source.text,
      sourceTitle: source.title,
      targetLanguage,
    });
  }

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          icon="languages"
          label={t('translate')}
          isDisabled={isBlank || lengthError !== undefined || denial !== null}
          onPress={openTranslation}
        />
      }
    >
      <AccessNotice action="ai" />
      <SelectField
        label={t('targetLanguage')}
        options={LANGUAGE_OPTIONS}
        value={targetLanguage}
        onChange={setTargetLanguage}
      />
      <Column gap="sm">
        <Row isWrapping>
          <Chip icon="camera" label={t('source.scan')} onPress={openScanner} />
          <Chip
            icon="paperclip"
            label={t('source.file')}
            onPress={async () => applyDocument(await pickDocument())}
          />
        </Row>
        <TextField
          multiline
          label={t('source.label')}
          placeholder={t('source.placeholder')}
          error={lengthError}
          value={source.text}
          onChangeText={changeText}
          style={SOURCE_FIELD_STYLE}
        />
        <SourceControls text={source.text} onChangeText={changeText} />
      </Column>
    </Screen>
  );
}
