import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

interface UndoButtonsProps {
  canUndo: boolean;
  canRedo: boolean;
  undoChange: () => void;
  redoChange: () => void;
}

/** The undo and redo actions of an editor's header. */
export function UndoButtons({ canUndo, canRedo, undoChange, redoChange }: UndoButtonsProps) {
  const { t } = useTranslation('common');
  return (
    <>
      <IconButton icon="undo-2" label={t('undo')} isDisabled={!canUndo} onPress={undoChange} />
      <IconButton icon="redo-2" label={t('redo')} isDisabled={!canRedo} onPress={redoChange} />
    </>
  );
}
