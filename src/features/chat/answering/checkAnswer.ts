import type { Message } from '../../../database/conversations';
import { findUnsupportedFigures } from '../../../domain/figures/findUnsupportedFigures';
import type { LawLibrary } from '../../../law/createLawLibrary';
import type { Sources } from './findSources';

export type AnswerFindings = Pick<
  Message,
  'retrievedArticleIds' | 'isWeakMatch' | 'citations' | 'unverifiedCitations' | 'unsupportedFigures'
>;

/** Checks the citations of a whole or partial answer and, if it is legal or has sources, its figures. */
export async function checkAnswer(
  lawLibrary: LawLibrary,
  text: string,
  sources: Sources,
  userTexts: readonly string[],
): Promise<AnswerFindings> {
  const { citations, unverifiedCitations } = await lawLibrary.checkCitations(
    text,
    sources.articleIds,
  );
  const isLegalAnswer =
    sources.isLegalQuestion || citations.length + unverifiedCitations.length > 0;
  const areFiguresChecked = isLegalAnswer || sources.passages.length > 0;
  const sourceTexts = [...sources.passages.map(passage => passage.text), ...userTexts];
  return {
    retrievedArticleIds: sources.articleIds,
    isWeakMatch: isLegalAnswer && sources.isWeakMatch,
    citations,
    unverifiedCitations,
    unsupportedFigures: areFiguresChecked ? findUnsupportedFigures(text, sourceTexts) : [],
  };
}
