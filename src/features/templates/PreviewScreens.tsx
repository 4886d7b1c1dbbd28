import { useNavigation } from '../../navigation/useNavigation';
import { DraftLoader } from './DraftLoader';
import { TemplatePreview } from './TemplatePreview';

/** A document opened from a list. */
export function StoredDocumentScreen(props: { documentId: string; showsForm?: boolean }) {
  const { documentId } = props;
  const navigation = useNavigation();
  const openForm = () =>
    navigation.replaceRoute({ name: 'templateDocument', documentId, showsForm: true });
  return (
    <DraftLoader {...props}>
      {document => <TemplatePreview {...document} onOpenForm={openForm} />}
    </DraftLoader>
  );
}

/** A preview over the form that generated it. */
export function PreviewScreen({ documentId }: { documentId: string }) {
  const navigation = useNavigation();
  return (
    <DraftLoader documentId={documentId}>
      {document => <TemplatePreview {...document} onOpenForm={navigation.goBack} />}
    </DraftLoader>
  );
}
