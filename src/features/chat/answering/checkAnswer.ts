import type { Message } from '../../../database/conversations';
import { findUnsupportedDecisions } from '../../../domain/citations/courtDecisions';
import { findUnsupportedFigures } from '../../../domain/figures/findUnsupportedFigures';
import type { LawLibrary } from '../../../law/createLawLibrary';
import type { Sources } from './findSources';

export type AnswerFindings = Pick<
  Message,
  'retrievedArticleIds' | 'isWeakMatch' | 'citations' | 'unverifiedCitations' | 'unsupportedFigures'
>;

/**
 * Checks the citations of a whole or partial answer and, if it is legal or has sources, its figures.
 * unverifiedCitations holds article ids, and court decisions as written.
 */
export async function checkAnswer(
  lawLibrary: LawLibrary,
  text: string,
  sources: Sources,
  userTexts: readonly string[],
): Promise<AnswerFindings> {
  const sourceTexts = [...sources.passages.map(passage => passage.text), ...userTexts];
  const { citations, unverifiedCitations: unverifiedArticleIds } = await lawLibrary.checkCitations(
    text,
    sources.articleIds,
  );
  const unverifiedCitations = [
    ...unverifiedArticleIds,
    ...findUnsupportedDecisions(text, sourceTexts),
  ];
  const isLegalAnswer =
    sources.isLegalQuestion || citations.length + unverifiedCitations.length > 0;
  const areFiguresChecked = isLegalAnswer || sources.passages.length > 0;
  return {
    retrievedArticleIds: sources.articleIds,
    isWeakMatch: isLegalAnswer && sources.isWeakMatch,
    citations,
    unverifiedCitations,
    unsupportedFigures: areFiguresChecked ? findUnsupportedFigures(text, sourceTexts) : [],
  };
}
