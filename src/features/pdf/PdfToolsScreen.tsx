import { useTranslation } from 'react-i18next';
import { DocumentList } from '../../common/documents/DocumentList';
import { usePdfImport } from '../../common/documents/usePdfImport';
import { formatByteCount } from '../../domain/formatByteCount';
import { MAX_PDF_BYTE_COUNT, MAX_PDF_PAGE_COUNT } from '../../domain/pdf/pdfLimits';
import { useNavigation } from '../../navigation/useNavigation';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FixedScreen } from '../../ui/Screen';

const PDF_KINDS = ['pdf'] as const;

export function PdfToolsScreen() {
  const { t } = useTranslation('pdf');
  const navigation = useNavigation();
  const importPdf = usePdfImport({ shouldRecognizeText: false, canDeferText: true });

  async function openPickedPdf() {
    const documentId = await importPdf();
    if (documentId !== null) navigation.openRoute({ name: 'pdfEditor', documentId });
  }

  return (
    <FixedScreen
      title={t('title')}
      subtitle={t('limits', {
        maxSize: formatByteCount(MAX_PDF_BYTE_COUNT),
        maxPageCount: MAX_PDF_PAGE_COUNT,
      })}
      footer={<Button icon="upload" label={t('open')} onPress={openPickedPdf} />}
    >
      <DocumentList
        kinds={PDF_KINDS}
        emptyState={
          <EmptyState icon="file-pen-line" title={t('empty.title')} text={t('empty.text')} />
        }
      />
    </FixedScreen>
  );
}
