import { useTranslation } from 'react-i18next';
import type { AnswerNote } from '../../database/conversations';
import { useSetting } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { EnableResearchButton } from './EnableResearchButton';
import { formatAnswerNote } from './formatAnswerNote';

interface ResearchNotesProps {
  notes: readonly AnswerNote[];
  onResearchEnabled?: () => void;
}

/** The research notes of an answer, with a way to turn research on where that would help. */
export function ResearchNotes({ notes, onResearchEnabled }: ResearchNotesProps) {
  const { i18n } = useTranslation();
  const uiLanguage = useSetting('uiLanguage');
  const isResearchEnabled = useSetting('researchEnabled');
  if (notes.length === 0) return null;
  const needsConsent =
    !isResearchEnabled && notes.some(note => note.code === 'needs-online-research');
  return (
    <Banner text={notes.map(note => formatAnswerNote(note, i18n, uiLanguage)).join('\n')}>
      {needsConsent && <EnableResearchButton variant="link" onEnabled={onResearchEnabled} />}
    </Banner>
  );
}
