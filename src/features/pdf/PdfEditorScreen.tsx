import { useTranslation } from 'react-i18next';
import { DocumentLoader } from '../../common/documents/DocumentLoader';
import { useDocumentMenu } from '../../common/documents/useDocumentMenu';
import { useTextActions } from '../../common/pdf/useTextActions';
import { useFileExport } from '../../common/useFileExport';
import type { DocumentSummary } from '../../database/documents';
import type { OpenedPdf } from '../../domain/pdf/OpenedPdf';
import { useNavigation } from '../../navigation/useNavigation';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ChipSelector } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { LoadingIndicator } from '../../ui/Progress';
import { FixedScreen, Screen } from '../../ui/Screen';
import { useOpenedPdf } from './useOpenedPdf';
import { usePdfActions } from './usePdfActions';
import { PdfViewer } from './viewer/PdfViewer';
import { usePdfViewport } from './viewer/usePdfViewport';

export function PdfEditorScreen({ documentId }: { documentId: string }) {
  const { t } = useTranslation('pdf');
  const result = useOpenedPdf(documentId);
  const pdf = result && !('error' in result) ? result : undefined;

  return (
    <DocumentLoader documentId={documentId}>
      {document =>
        pdf ? (
          <PdfView document={document} pdf={pdf} />
        ) : (
          <Screen title={document.title}>
            {result ? <Banner tone="error" text={t('failure.damaged')} /> : <LoadingIndicator />}
          </Screen>
        )
      }
    </DocumentLoader>
  );
}

function PdfView({ document, pdf }: { document: DocumentSummary; pdf: OpenedPdf }) {
  const { title } = document;
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const { isExporting, exportFile } = useFileExport();
  const showDocumentMenu = useDocumentMenu();
  const viewport = usePdfViewport(pdf.pageSizes);
  const { showTools, runTextAction } = usePdfActions(pdf, title);
  const textOptions = Object.values(useTextActions(document.id)).map(action => ({
    ...action,
    value: action,
  }));

  return (
    <FixedScreen
      title={title}
      actions={
        <>
          <IconButton
            icon="share"
            label={t('share')}
            isDisabled={isExporting}
            onPress={() =>
              exportFile(async () => ({ title, extension: 'pdf', sourcePath: pdf.path }))
            }
          />
          <IconButton
            icon="ellipsis"
            label={t('more')}
            onPress={() => showDocumentMenu(document, { onDeleted: navigation.goBack })}
          />
        </>
      }
      toolbar={
        <ChipSelector label={title} options={textOptions} value={null} onChange={runTextAction} />
      }
      footer={<Button icon="pencil" label={t('edit')} onPress={showTools} />}
    >
      <PdfViewer pdf={pdf} viewport={viewport} />
    </FixedScreen>
  );
}
