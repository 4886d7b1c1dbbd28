import { useTranslation } from 'react-i18next';
import { useAccess } from '../../common/access/useAccess';
import { useTask } from '../../common/useTask';
import { MIME_TYPES } from '../../domain/fileTypes';
import { formatByteCount } from '../../domain/formatByteCount';
import { MAX_SLIDE_COUNT } from '../../domain/presentation/Presentation';
import {
  MAX_PPTX_BYTE_COUNT,
  MAX_XML_BYTE_COUNT,
  type PptxFailure,
} from '../../formats/pptx/readPptx';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { type ImportedPresentation, importPresentation } from './presentationStorage';

/** Picks a PPTX, stores its text and notes, says what was omitted and opens the editor. */
export function usePresentationImport() {
  const { t } = useTranslation('presentation');
  const services = useServices();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const { requestAccess } = useAccess('edit');
  const { isRunning, runTask } = useTask();

  function showFailure({ error }: PptxFailure) {
    const message = t(`import.${error}`, {
      fileSize: formatByteCount(MAX_PPTX_BYTE_COUNT),
      contentSize: formatByteCount(MAX_XML_BYTE_COUNT),
      slideCount: MAX_SLIDE_COUNT,
    });
    return dialogs.showMessage({ title: t('import.failed'), message });
  }

  function showOmissions({ omissions }: ImportedPresentation) {
    const lines = omissions.map(({ kind, slideNumbers }) =>
      t(slideNumbers.length === 1 ? 'import.onSlide' : 'import.onSlides', {
        content: t(`omissions.${kind}`),
        numbers: slideNumbers.join(', '),
      }),
    );
    const list = [t('omissions.formatting'), ...lines].map(line => `• ${line}`).join('\n');
    return dialogs.showMessage({
      title: t('import.done'),
      message: `${t('import.omitted')}\n${list}\n\n${t('import.originalUnchanged')}`,
    });
  }

  async function importPickedFile() {
    const file = await services.systemActions.pickFile([MIME_TYPES.pptx]);
    if (!file) return;
    const result = await importPresentation(services, file).finally(() =>
      services.fileSystem.removePath(file.path),
    );
    if ('error' in result) return showFailure(result);
    navigation.openRoute({ name: 'presentation', documentId: result.documentId });
    await showOmissions(result);
  }

  return { isImporting: isRunning, importFile: () => requestAccess() && runTask(importPickedFile) };
}
