import { useTranslation } from 'react-i18next';
import { AccessNotice } from '../../../common/access/AccessNotice';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Markdown } from '../../../ui/Markdown';
import { Text } from '../../../ui/Text';
import { GapNotice } from './GapNotice';
import { NotesEditor } from './NotesEditor';
import type { RecordingEditor } from './useRecordingEditor';

interface NotesViewProps {
  editor: RecordingEditor;
  isEditing: boolean;
  onMakeSlides: () => void;
}

export function NotesView({ editor, isEditing, onMakeSlides }: NotesViewProps) {
  const { t } = useTranslation('recorder');
  const { notes } = editor.content;
  if (isEditing) return <NotesEditor initialMarkdown={notes} onChange={editor.setNotes} />;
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
      <Button variant="link" icon="presentation" label={t('makeSlides')} onPress={onMakeSlides} />
    </>
  );
}
