import type { ExpertId } from '../../../../content/experts/experts';
import type { DocumentPassage } from '../../../domain/documentQuestions/indexDocument';
import { rankPassages } from '../../../domain/documentQuestions/rankPassages';
import { translateWords } from '../../../domain/documentQuestions/translateWords';
import type { Language } from '../../../domain/language';
import { splitQueryWords } from '../../../domain/retrieval/tokenizeText';
import { detectLanguage } from '../../../domain/text/detectLanguage';
import type { LanguageModel } from '../../../inference/LanguageModel';
import { QUOTED_TEXT_RULE, quoteUntrustedText } from '../../../inference/quoteUntrustedText';
import type { LawLibrary, LawQuery } from '../../../law/createLawLibrary';
import { loadParallelIndexes } from '../../../law/loadParallelIndexes';
import { formatPassage, type Passage } from './buildPrompt';
import { findSources, type Sources } from './findSources';
import { countFreeTokens } from './fitHistory';
import type { Attachment } from './loadAttachment';

/** About two pages of a letter, and half a minute of prompt evaluation on a phone. */
const MAX_DOCUMENT_TOKEN_COUNT = 1400;
const MAX_ARTICLE_COUNT = 4;
/** A document with at most this many passages may fit the prompt whole. */
const MAX_SHORT_DOCUMENT_PASSAGE_COUNT = 10;
const MAX_QUERY_WORD_COUNT = 24;
/** A question with fewer content words is searched together with the previous one. */
const MIN_STANDALONE_WORD_COUNT = 3;
const TOPIC_PASSAGE_COUNT = 3;
const TOPIC_ENTRY_COUNT = 3;

const DOCUMENT_NOTE = `The sources in triple quotation marks are from the user's document. After each statement about it, give the label of its source in parentheses. ${QUOTED_TEXT_RULE}`;
export const EXCERPTS_NOTE =
  'You see only excerpts of the document. If they lack the answer, say that you did not find it in the excerpts.';

const LABEL_WORDS: Record<Language, { document: string; page: string }> = {
  de: { document: 'Dokument', page: 'Seite' },
  en: { document: 'Document', page: 'page' },
  fr: { document: 'Document', page: 'page' },
  it: { document: 'Documento', page: 'pagina' },
  ru: { document: 'Документ', page: 'страница' },
  'sr-Latn': { document: 'Dokument', page: 'strana' },
};

interface DocumentQuery {
  attachment: Attachment;
  expertId: ExpertId;
  systemPrompt: string;
  query: LawQuery;
}

/** Like findSources, with the passages of attachment that fit the context before the law's. */
export async function findDocumentSources(
  { languageModel, lawLibrary }: { languageModel: LanguageModel; lawLibrary: LawLibrary },
  { attachment, expertId, systemPrompt, query }: DocumentQuery,
): Promise<Sources> {
  const { question, previousQuestion = '', uiLanguage } = query;
  const language = detectLanguage(question, detectLanguage(previousQuestion, uiLanguage));
  const topic = await describeTopic(lawLibrary, attachment, language);
  const law = await findTopicalLaw(lawLibrary, expertId, { ...query, uiLanguage: language }, topic);

  const excerptNotes = [DOCUMENT_NOTE, EXCERPTS_NOTE, ...law.notes];
  const turn = { passages: law.passages, question, notes: excerptNotes };
  const freeTokenCount = await countFreeTokens(languageModel, systemPrompt, [], turn);
  let remainingTokenCount = Math.min(freeTokenCount, MAX_DOCUMENT_TOKEN_COUNT);
  const selectedPassages = new Set<DocumentPassage>();
  for (const passage of await listCandidates(attachment, query, language)) {
    const text = formatPassage(quotePassage(passage, language));
    remainingTokenCount -= await languageModel.countTokens(text);
    // Without room for even one passage, the prompt is refused as too long.
    if (remainingTokenCount < 0 && selectedPassages.size > 0) break;
    selectedPassages.add(passage);
  }

  const passages = attachment.passages.filter(passage => selectedPassages.has(passage));
  const isComplete = passages.length === attachment.passages.length;
  const pageNumbers = [...new Set(passages.flatMap(passage => passage.pageNumber ?? []))];
  return {
    ...law,
    passages: [...passages.map(passage => quotePassage(passage, language)), ...law.passages],
    notes: isComplete ? [DOCUMENT_NOTE, ...law.notes] : excerptNotes,
    documentExcerpts: isComplete ? null : { title: attachment.document.title, pageNumbers },
  };
}

/** Alternates the articles for the question with topic and, unless weak, those without it. */
async function findTopicalLaw(
  lawLibrary: LawLibrary,
  expertId: ExpertId,
  query: LawQuery,
  topic: string,
): Promise<Sources> {
  const topicalQuery = { ...query, question: `${query.question} ${topic}` };
  const topicalLaw = await findSources(lawLibrary, expertId, topicalQuery);
  // As a previous question, topic is ignored if the question has a subject of its own.
  const directQuery = { ...query, previousQuestion: `${query.previousQuestion ?? ''} ${topic}` };
  const directLaw = await findSources(lawLibrary, expertId, directQuery);
  const directPassages = directLaw.isWeakMatch ? [] : directLaw.passages;

  const passagesByLabel = new Map<string, Passage>();
  for (let rank = 0; rank < MAX_ARTICLE_COUNT; rank += 1) {
    for (const passage of [topicalLaw.passages[rank], directPassages[rank]]) {
      if (passage) passagesByLabel.set(passage.label, passage);
    }
  }
  const passages = [...passagesByLabel.values()].slice(0, MAX_ARTICLE_COUNT);
  const articleIds = passages.flatMap(passage => passage.articleId ?? []);
  return { ...(directLaw.isWeakMatch ? topicalLaw : directLaw), passages, articleIds };
}

/** Returns the titles, in language, of the law entries that match the start of the document. */
async function describeTopic(
  lawLibrary: LawLibrary,
  { passages }: Attachment,
  language: Language,
): Promise<string> {
  const texts = passages.slice(0, TOPIC_PASSAGE_COUNT).map(passage => passage.text);
  const { entries, isWeakMatch } = await lawLibrary.searchEntries(texts.join('\n'), language);
  const topicEntries = isWeakMatch ? [] : entries.slice(0, TOPIC_ENTRY_COUNT);
  return topicEntries.map(entry => entry.title).join('. ');
}

/** Returns the passages to offer to the token budget, most important first. */
async function listCandidates(
  attachment: Attachment,
  { question, previousQuestion = '' }: LawQuery,
  language: Language,
): Promise<Set<DocumentPassage>> {
  const isStandalone = splitQueryWords(question, language).length >= MIN_STANDALONE_WORD_COUNT;
  const queryText = isStandalone ? question : `${question} ${previousQuestion}`;
  const words = splitQueryWords(queryText, language).slice(0, MAX_QUERY_WORD_COUNT);
  if (language !== attachment.language) {
    const indexes = await loadParallelIndexes(language, attachment.language);
    words.push(...translateWords(words, indexes, attachment.index));
  }
  const isShort = attachment.passages.length <= MAX_SHORT_DOCUMENT_PASSAGE_COUNT;
  return new Set([
    ...rankPassages(attachment, question, words),
    ...(isShort ? attachment.passages : []),
  ]);
}

function quotePassage({ pageNumber, text }: DocumentPassage, language: Language): Passage {
  const { document, page } = LABEL_WORDS[language];
  return {
    label: pageNumber === null ? document : `${document}, ${page} ${pageNumber}`,
    text: quoteUntrustedText(text),
  };
}
