import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { DOCUMENT_ICONS } from '../../common/documents/DocumentList';
import { getDocumentRoute } from '../../common/documents/getDocumentRoute';
import { useDocumentPicker } from '../../common/documents/useDocumentPicker';
import { useTask } from '../../common/useTask';
import { useNavigation } from '../../navigation/useNavigation';
import { Banner } from '../../ui/Banner';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import type { ChatSession } from './answering/ChatSession';

interface AttachmentProps {
  session: ChatSession;
  isDisabled: boolean;
}

export function AttachButton({ session, isDisabled }: AttachmentProps) {
  const { t } = useTranslation('chat');
  const { openRoute } = useNavigation();
  const { runTask } = useTask();
  const attachDocument = (id: string) => void runTask(() => session.attachDocument(id));
  const pickDocument = useDocumentPicker({
    onScan: () => openRoute({ name: 'scanner', onScanned: attachDocument }),
  });

  async function attachPickedDocument() {
    const document = await pickDocument();
    if (document) attachDocument(document.id);
  }

  return (
    <IconButton
      icon="paperclip"
      label={t('attachment.add')}
      isDisabled={isDisabled}
      onPress={() => void attachPickedDocument()}
    />
  );
}

/** The attached document, which opens on a press, or why it could not be attached. */
export function AttachmentRow({ session, isDisabled }: AttachmentProps) {
  const { t } = useTranslation(['chat', 'common']);
  const { openRoute } = useNavigation();
  const document = useStore(session.store, state => state.attachment?.document);
  if (!document) return <Banner text={t('attachment.missing')} />;
  return (
    <ListRow
      icon={DOCUMENT_ICONS[document.kind]}
      title={document.title || t('common:untitled')}
      maxLineCount={1}
      onPress={() => openRoute(getDocumentRoute(document))}
      control={
        <IconButton
          icon="x"
          label={t('attachment.remove')}
          isDisabled={isDisabled}
          onPress={() => session.detachDocument()}
        />
      }
    />
  );
}
