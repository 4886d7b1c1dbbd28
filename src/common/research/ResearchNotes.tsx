import { useTranslation } from 'react-i18next';
import type { ResearchNote } from '../../domain/research/researchNote';
import { useSetting } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { EnableResearchButton } from './EnableResearchButton';
import { formatResearchNote } from './formatResearchNote';

/** The research notes of an answer, with a way to turn research on where that would help. */
export function ResearchNotes({ notes }: { notes: readonly ResearchNote[] }) {
  const { t } = useTranslation('research');
  const isResearchEnabled = useSetting('researchEnabled');
  if (notes.length === 0) return null;
  const needsConsent =
    !isResearchEnabled && notes.some(note => note.code === 'needs-online-research');
  return (
    <Banner text={notes.map(note => formatResearchNote(t, note)).join('\n')}>
      {needsConsent && <EnableResearchButton variant="link" />}
    </Banner>
  );
}
