import { useTranslation } from 'react-i18next';
import { useAccess } from '../../common/access/useAccess';
import type { MenuAction } from '../../common/documents/useDocumentMenu';
import { usePageTask } from '../../common/pdf/usePageTask';
import { usePdfFailureMessage } from '../../common/pdf/usePdfFailureMessage';
import { useScriptChoice } from '../../common/pdf/useScriptChoice';
import { useTask } from '../../common/useTask';
import { getDocument, updateDocument } from '../../database/documents';
import type { OpenedPdf } from '../../domain/pdf/OpenedPdf';
import { MAX_REDACTED_PAGE_COUNT } from '../../domain/pdf/pdfLimits';
import { joinPageTexts } from '../../domain/scanning/pageTexts';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { createSearchableCopy } from './operations/createSearchableCopy';
import { ensurePageTexts } from './operations/ensurePageTexts';
import { useSaveCopy } from './useSaveCopy';

/** The actions of the viewer. A saved copy replaces the original on the screen. */
export function usePdfActions(pdf: OpenedPdf, title: string) {
  const { t } = useTranslation('pdf');
  const { t: tCommon } = useTranslation('common');
  const services = useServices();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const { requestAccess } = useAccess('edit');
  const { runTask } = useTask();
  const runPageTask = usePageTask();
  const showFailure = usePdfFailureMessage();
  const chooseScript = useScriptChoice();
  const onSaved = (documentId: string) =>
    navigation.replaceRoute({ name: 'pdfEditor', documentId });
  const saveCopy = useSaveCopy(onSaved);

  function chooseTool() {
    const hasFields = pdf.fields.length > 0;
    return dialogs.chooseOption({
      title: tCommon('edit'),
      options: [
        {
          value: 'pdfForm',
          label: t('form.title'),
          icon: 'text-cursor-input',
          isDisabled: !hasFields,
          description: hasFields ? undefined : t('form.noFields'),
        },
        { value: 'pdfSign', label: t('sign.title'), icon: 'signature' },
        { value: 'pdfPages', label: t('pages.title'), icon: 'files' },
        { value: 'pdfRedact', label: t('redact.title'), icon: 'eraser' },
        { value: 'searchable', label: t('searchable.title'), icon: 'scan-search' },
      ],
    });
  }

  function confirmSignatureLoss() {
    return dialogs.confirmAction({
      title: t('digitalSignature.title'),
      message: t('digitalSignature.message'),
      confirmLabel: tCommon('continue'),
    });
  }

  /** Resolves to pdf with its page texts, or to undefined if the user cancels the wait. */
  async function waitForPageTexts(): Promise<OpenedPdf | undefined> {
    if (!pdf.isTextPending) return pdf;
    return runPageTask(t('import.progress'), () => ensurePageTexts(services, pdf));
  }

  async function makeSearchable(source: OpenedPdf) {
    const script = await chooseScript();
    if (script)
      await saveCopy(t('searchable.copyTitle', { title }), reportProgress =>
        createSearchableCopy(services, source, script, reportProgress),
      );
  }

  async function openTool() {
    const name = requestAccess() ? await chooseTool() : null;
    if (name === null || (pdf.isDigitallySigned && !(await confirmSignatureLoss()))) return;
    const source = await waitForPageTexts();
    if (!source) return;
    if (name === 'searchable') await makeSearchable(source);
    else if (name === 'pdfRedact' && pdf.pageSizes.length > MAX_REDACTED_PAGE_COUNT)
      await showFailure({ error: 'too-many-pages', maxPageCount: MAX_REDACTED_PAGE_COUNT });
    else navigation.openRoute({ name, pdf: source, title, onSaved });
  }

  /** Recognizes the body of a scanned PDF that has none. Resolves to whether the PDF has text. */
  async function ensureBody(): Promise<boolean> {
    if (!(await waitForPageTexts())) return false;
    if ((await getDocument(services.database, pdf.documentId))?.body.trim()) return true;
    const script = requestAccess() ? await chooseScript() : null;
    const copy =
      script &&
      (await runPageTask(t('import.progress'), reportProgress =>
        createSearchableCopy(services, pdf, script, reportProgress),
      ));
    if (!copy) return false;
    if ('error' in copy) {
      await showFailure(copy);
      return false;
    }
    await updateDocument(services, pdf.documentId, { body: joinPageTexts(copy.pageTexts) });
    return true;
  }

  return {
    showTools: () => runTask(openTool),
    runTextAction: (action: MenuAction) =>
      runTask(async () => (await ensureBody()) && action.value()),
  };
}
