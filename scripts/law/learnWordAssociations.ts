import type { Language } from '../../src/domain/language';
import { splitContentWords } from '../../src/domain/retrieval/tokenizeText';
import {
  getAssociationKey,
  type WordAssociations,
} from '../../src/domain/retrieval/wordAssociations';
import type { SourceEntry } from './entryFiles';

const ITERATION_COUNT = 4;
const MAX_WORDS_PER_KEY = 5;
const MIN_WEIGHT = 0.03;
/** Added to each key's count, which lowers the weights of a key that was seen once or twice. */
const SMOOTHING_COUNT = 2;

/** Two texts about the same thing: one as a question would put it, one as the statute would. */
type TextPair = [questionText: string, statuteText: string];

interface Association {
  weight: number;
  count: number;
}

/**
 * Learns which statute words in textLanguage a word in questionLanguage stands for, from the
 * entries' sample questions and keywords against their titles and summaries (IBM Model 1).
 */
export function learnWordAssociations(
  sources: readonly SourceEntry[],
  questionLanguage: Language,
  textLanguage: Language,
): WordAssociations {
  const associationsByKey = new Map<string, Map<string, Association>>();
  function getAssociation(key: string, word: string): Association {
    const associations = associationsByKey.get(key) ?? new Map<string, Association>();
    const association = associations.get(word) ?? { weight: 1, count: 0 };
    associationsByKey.set(key, associations.set(word, association));
    return association;
  }

  // One group per occurrence of a statute word: the associations that could explain it.
  const groups = sources
    .flatMap(source => listTextPairs(source, questionLanguage, textLanguage))
    .flatMap(([questionText, statuteText]) => {
      const keys = [
        ...new Set(splitContentWords(questionText, questionLanguage).map(getAssociationKey)),
      ];
      const words = [...new Set(splitContentWords(statuteText, textLanguage))];
      return words.map(word => keys.map(key => getAssociation(key, word)));
    });
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    groups.forEach(distributeCount);
    for (const associations of associationsByKey.values())
      updateWeights([...associations.values()]);
  }
  return Object.fromEntries(
    [...associationsByKey]
      .map(([key, associations]) => [key, selectStrongestWords(associations)] as const)
      .filter(([, weightsByWord]) => Object.keys(weightsByWord).length > 0),
  );
}

function listTextPairs(
  { texts }: SourceEntry,
  questionLanguage: Language,
  textLanguage: Language,
): TextPair[] {
  const source = texts[questionLanguage];
  const target = texts[textLanguage];
  const layText = [...source.sampleQuestions, ...source.keywords].join(' ');
  const layPairs: TextPair[] = [
    [layText, target.summary],
    [layText, target.title],
  ];
  if (questionLanguage === textLanguage) return layPairs;
  return [
    ...layPairs,
    [source.title, target.title],
    [source.summary, target.summary],
    [source.keywords.join(' '), target.keywords.join(' ')],
    ...source.sampleQuestions.map((question, index): TextPair => [
      question,
      target.sampleQuestions[index] ?? '',
    ]),
  ];
}

function distributeCount(group: readonly Association[]): void {
  const weightSum = group.reduce((sum, { weight }) => sum + weight, 0);
  for (const association of group) association.count += association.weight / weightSum;
}

function updateWeights(associations: readonly Association[]): void {
  const countSum = associations.reduce((sum, { count }) => sum + count, SMOOTHING_COUNT);
  for (const association of associations) {
    association.weight = association.count / countSum;
    association.count = 0;
  }
}

/** The square root keeps a key's first word from outweighing its others. */
function selectStrongestWords(
  associations: ReadonlyMap<string, Association>,
): Record<string, number> {
  return Object.fromEntries(
    [...associations]
      .filter(([, { weight }]) => weight >= MIN_WEIGHT)
      .sort(([, first], [, second]) => second.weight - first.weight)
      .slice(0, MAX_WORDS_PER_KEY)
      .map(([word, { weight }]) => [word, Number(Math.sqrt(weight).toFixed(2))]),
  );
}
