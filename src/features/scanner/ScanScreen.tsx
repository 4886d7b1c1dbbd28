import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccess } from '../../common/access/useAccess';
import { useDocumentMenu } from '../../common/documents/useDocumentMenu';
import { useTextActions } from '../../common/pdf/useTextActions';
import { useCopyText } from '../../common/useCopyText';
import { useFileExport } from '../../common/useFileExport';
import { getPageText, isRecognized } from '../../domain/scanning/scan';
import type { Route } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { LoadingIndicator } from '../../ui/Progress';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { KeyDetailsSection } from './KeyDetailsSection';
import { PageStrip } from './PageStrip';
import { ensureScanPdf, type ScanDocument } from '../../common/pdf/scanStorage';
import { useScanDocument } from './useScanDocument';

export function ScanScreen({ documentId }: { documentId: string }) {
  const { t } = useTranslation('common');
  const document = useScanDocument(documentId);
  if (document === undefined) return <LoadingIndicator />;
  return document ? <ScanView document={document} /> : <Screen title={t('document.missing')} />;
}

function ScanView({ document }: { document: ScanDocument }) {
  const { id: documentId, title, scan, body } = document;
  const { t } = useTranslation('scanner');
  const { t: tCommon } = useTranslation('common');
  const services = useServices();
  const navigation = useNavigation();
  const { requestAccess } = useAccess('edit');
  const { isExporting, exportFile } = useFileExport();
  const showDocumentMenu = useDocumentMenu();
  const { understand, translate, ask } = useTextActions(documentId);
  const isFinished = isRecognized(scan);
  const hasText = isFinished && body.trim() !== '';

  const openEditor = (route: Route) => requestAccess() && navigation.openRoute(route);
  const editPages = () => openEditor({ name: 'scanner', documentId });
  const exportPdf = () =>
    exportFile(async () => ({
      title,
      extension: 'pdf',
      sourcePath: await ensureScanPdf(services, documentId),
    }));
  const openPdf = () => navigation.openRoute({ name: 'pdfEditor', documentId });

  return (
    <Screen
      title={title}
      actions={
        <>
          <IconButton
            icon="share"
            label={t('result.sharePdf')}
            isDisabled={isExporting}
            onPress={exportPdf}
          />
          <IconButton
            icon="ellipsis"
            label={tCommon('more')}
            onPress={() => showDocumentMenu(document, { onDeleted: navigation.goBack })}
          />
        </>
      }
      footer={
        hasText ? (
          <Button icon={understand.icon} label={understand.label} onPress={understand.value} />
        ) : (
          <Button
            label={t(isFinished ? 'result.editPages' : 'result.continue')}
            onPress={editPages}
          />
        )
      }
    >
      <PageStrip documentId={documentId} pages={scan.pages} height={132} onPress={openPdf} />
      {!isFinished && <Banner text={t('result.unfinished')} />}
      {hasText && (
        <>
          <View>
            {[translate, ask].map(({ icon, label, value }) => (
              <ListRow key={label} icon={icon} title={label} onPress={value} />
            ))}
            <ListRow icon="files" title={t('result.editPages')} onPress={editPages} />
            <ListRow icon="file-pen-line" title={t('result.openPdf')} onPress={openPdf} />
          </View>
          {/* The key stops an extraction whose text has been corrected meanwhile. */}
          <KeyDetailsSection key={body} document={document} />
        </>
      )}
      {isFinished &&
        scan.pages.map((page, pageIndex) => (
          <PageText
            key={page.fileName}
            pageIndex={pageIndex}
            text={getPageText(page)}
            onEdit={() => openEditor({ name: 'scanText', documentId, pageIndex })}
          />
        ))}
    </Screen>
  );
}

function PageText({
  pageIndex,
  text,
  onEdit,
}: {
  pageIndex: number;
  text: string;
  onEdit: () => void;
}) {
  const { t } = useTranslation('scanner');
  const { t: tCommon } = useTranslation('common');
  const copyText = useCopyText();
  return (
    <Section title={t('text.title', { pageNumber: pageIndex + 1 })} gap="xs">
      <Row isWrapping gap="xl">
        <Button variant="link" icon="pencil" label={t('text.correct')} onPress={onEdit} />
        {text !== '' && (
          <Button
            variant="link"
            icon="copy"
            label={tCommon('copy')}
            onPress={() => copyText(text)}
          />
        )}
      </Row>
      {text === '' ? <Banner text={t('text.none')} /> : <Text selectable>{text}</Text>}
    </Section>
  );
}
