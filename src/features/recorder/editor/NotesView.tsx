import { useTranslation } from 'react-i18next';
import { AccessNotice } from '../../../common/access/AccessNotice';
import { EmptyState } from '../../../ui/EmptyState';
import { Markdown } from '../../../ui/Markdown';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { GapNotice } from './GapNotice';
import type { RecordingEditor } from './useRecordingEditor';

export function NotesView({ editor, isEditing }: { editor: RecordingEditor; isEditing: boolean }) {
  const { t } = useTranslation('recorder');
  const { notes } = editor.content;
  if (isEditing)
    return (
      <TextField multiline label={t('notes.title')} value={notes} onChangeText={editor.setNotes} />
    );
  if (!editor.hasNotes) {
    return (
      <>
        <AccessNotice action="ai" />
        <EmptyState icon="list-checks" title={t('notes.emptyTitle')} text={t('notes.emptyText')} />
      </>
    );
  }
  return (
    <>
      <GapNotice editor={editor} isEditing={isEditing} />
      <Markdown text={notes} />
      <Text variant="caption" color="secondaryText">
        {t('notes.notice')}
      </Text>
    </>
  );
}
