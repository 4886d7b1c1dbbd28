import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Layout';

interface PageToolbarProps {
  pageIndex: number;
  pageCount: number;
  canDelete: boolean;
  onMove: (newIndex: number) => void;
  onRotate: () => void;
  onDelete: () => void;
}

/** Moves, rotates and deletes the selected page of a scan or PDF. */
export function PageToolbar({
  pageIndex,
  pageCount,
  canDelete,
  onMove,
  onRotate,
  onDelete,
}: PageToolbarProps) {
  const { t } = useTranslation('pdf');
  const promptPageIndex = usePageNumberPrompt();

  async function moveToPosition() {
    const newIndex = await promptPageIndex(t('pages.moveTo'), pageCount);
    if (newIndex !== null) onMove(newIndex);
  }

  return (
    <Row style={{ justifyContent: 'space-between' }}>
      <IconButton
        icon="arrow-left"
        label={t('pages.moveEarlier')}
        isDisabled={pageIndex === 0}
        onPress={() => onMove(pageIndex - 1)}
      />
      <IconButton
        icon="arrow-right"
        label={t('pages.moveLater')}
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => onMove(pageIndex + 1)}
      />
      <IconButton
        icon="list-ordered"
        label={t('pages.moveTo')}
        isDisabled={pageCount === 1}
        onPress={moveToPosition}
      />
      <IconButton icon="rotate-cw" label={t('pages.rotate')} onPress={onRotate} />
      <IconButton
        icon="trash-2"
        label={t('pages.delete')}
        isDisabled={!canDelete}
        onPress={onDelete}
      />
    </Row>
  );
}

/** Returns a function that asks for a page number and resolves to its index, or to null. */
export function usePageNumberPrompt(): (
  title: string,
  pageCount: number,
) => Promise<number | null> {
  const { t } = useTranslation('pdf');
  const { t: tCommon } = useTranslation('common');
  const dialogs = useDialogs();
  return async (title, pageCount) => {
    const isValid = (text: string) =>
      /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= pageCount;
    const input = await dialogs.promptText({
      title,
      label: t('pageNumber.label'),
      keyboard: 'integer',
      confirmLabel: tCommon('ok'),
      validateText: text => (isValid(text) ? undefined : t('pageNumber.invalid', { pageCount })),
    });
    return input === null ? null : Number(input) - 1;
  };
}
