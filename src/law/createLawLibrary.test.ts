import fc from 'fast-check';
import { FakeClock } from '../../dev/fakes/FakeClock';
import type { Language } from '../domain/language';
import { createLawLibrary } from './createLawLibrary';

const lawLibrary = createLawLibrary({ clock: new FakeClock() });

function findLaw(question: string, previousQuestion?: string, uiLanguage: Language = 'en') {
  return lawLibrary.findLaw({ question, previousQuestion, uiLanguage });
}

async function findArticleIds(question: string, previousQuestion?: string): Promise<string[]> {
  return (await findLaw(question, previousQuestion)).passages.map(passage => passage.id);
}

describe('findLaw', () => {
  test.each([
    'Can my landlord raise rent?',
    'Darf mein Vermieter die Miete erhoehen?',
    'Mon bailleur peut-il augmenter le loyer ?',
    'Il padrone di casa può aumentare l’affitto?',
    'Может ли хозяин повысить аренду?',
    'Može li gazda da poveća kiriju?',
    'Може ли газда да повећа кирију?',
  ])('finds the article on rent increases for "%s"', async question => {
    expect(await findArticleIds(question)).toContain('OR 269d');
  });

  test('returns six passages', async () => {
    expect(await findArticleIds('Can my landlord raise rent?')).toHaveLength(6);
  });

  test("returns the question's language, not the UI's", async () => {
    expect((await findLaw('Mon bailleur peut-il augmenter le loyer ?')).language).toBe('fr');
  });

  test('keeps the language of the previous question for a one-word follow-up', async () => {
    expect((await findLaw('Probezeit?', 'Wie lange ist die Kündigungsfrist?')).language).toBe('de');
  });

  test('puts a cited article first', async () => {
    expect((await findArticleIds('Can my landlord raise rent under Art. 8 CC?'))[0]).toBe('ZGB 8');
  });

  test('searches a follow-up together with the previous question', async () => {
    expect(await findArticleIds('And how soon?', 'Can my landlord raise rent?')).toContain(
      'OR 269d',
    );
  });

  test.each([
    ['Und bis wann muss ich reagieren?', 'Darf mein Vermieter die Miete erhöhen?'],
    ['Et dans quel délai dois-je réagir ?', 'Mon bailleur peut-il augmenter le loyer ?'],
    ['E entro quando devo reagire?', 'Il padrone di casa può aumentare l’affitto?'],
    ['A koji je rok da reagujem?', 'Može li gazda da poveća kiriju?'],
  ])('finds no deadline of another topic for the follow-up "%s"', async (question, previous) => {
    const articleIds = await findArticleIds(question, previous);
    const entries = await lawLibrary.listEntries('en');
    const topics = entries.filter(({ id }) => articleIds.includes(id)).map(({ topic }) => topic);
    expect(new Set(topics)).toEqual(new Set(['tenancy']));
  });

  test('finds the article for a follow-up with a subject of its own', async () => {
    const articleIds = await findArticleIds(
      'Und wie viele Ferien habe ich?',
      'Darf mein Vermieter die Miete erhöhen?',
    );
    expect(articleIds).toContain('OR 329a');
  });

  test('keeps a cited article for a follow-up', async () => {
    expect((await findArticleIds('And why?', 'Explain Art. 8 CC'))[0]).toBe('ZGB 8');
  });

  test.each([
    ['Как испечь пирог?', 'Может ли хозяин повысить аренду?'],
    ['Wie backe ich Kuchen?', 'Darf mein Vermieter die Miete erhöhen?'],
    ['Tell me a joke', 'Can my landlord raise rent?'],
  ])('does not take the short question "%s" for a follow-up', async (question, previous) => {
    const { language, passages, isWeakMatch } = await findLaw(question, previous);
    expect({ passages, isWeakMatch }).toEqual({
      passages: (await findLaw(question, undefined, language)).passages,
      isWeakMatch: true,
    });
  });

  test.each(['Why?', 'How long?', 'Which deadline?', 'Explain in more detail'])(
    'takes the short question "%s" for a follow-up',
    async question => {
      expect(await findArticleIds(question, 'Can my landlord raise rent?')).toContain('OR 269d');
    },
  );

  test('follows a change of subject', async () => {
    const articleIds = await findArticleIds(
      'How many weeks of holiday must my employer give?',
      'Can my landlord raise rent?',
    );
    expect(articleIds).not.toContain('OR 269d');
  });

  test.each(['Can my landlord raise rent?', 'deposit', 'What does Art. 8 CC say?'])(
    'does not mark "%s" as a weak match',
    async question => {
      expect((await findLaw(question)).isWeakMatch).toBe(false);
    },
  );

  test('marks a non-legal question as a weak match', async () => {
    expect((await findLaw('Write a poem about autumn')).isWeakMatch).toBe(true);
  });

  test.each(['', '🏠😡'])('returns no passage for "%s"', async question => {
    expect(await findLaw(question)).toMatchObject({ passages: [], isWeakMatch: true });
  });

  test('finds the question at the end of 20,000 characters', async () => {
    expect(await findArticleIds(`${'xxxx '.repeat(4000)}Can my landlord raise rent?`)).toContain(
      'OR 269d',
    );
  });

  test('returns at most six distinct articles for any text', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.string({ unit: 'binary' }),
        fc.lorem(),
        async (question, previousQuestion) => {
          const articleIds = await findArticleIds(question, previousQuestion);
          expect([...new Set(articleIds)].slice(0, 6)).toEqual(articleIds);
        },
      ),
    );
  });

  test.each([
    ['OR 336c', '2027-06-30', false],
    ['OR 336c', '2027-07-01', true],
    ['MWSTG 25', '2027-12-31', false],
    ['MWSTG 25', '2028-01-01', true],
  ])('sets mayBeOutdated of %s on %s to %s', async (id, date, mayBeOutdated) => {
    const clock = new FakeClock();
    clock.timeMs = new Date(`${date}T12:00`).getTime();
    const { passages } = await createLawLibrary({ clock }).findLaw({
      question: id,
      uiLanguage: 'de',
    });
    expect(passages[0]).toMatchObject({ id, mayBeOutdated });
  });
});

describe('searchEntries', () => {
  test.each(['336c OR', 'or 336c', 'art. 336c CO', '336c'])(
    'puts OR 336c first for "%s"',
    async query => {
      expect((await lawLibrary.searchEntries(query, 'en')).matches[0]?.id).toBe('OR 336c');
    },
  );

  test('returns entries in the UI language for a query in another', async () => {
    const { matches } = await lawLibrary.searchEntries(
      'Darf mein Vermieter die Miete erhöhen?',
      'ru',
    );
    expect(matches.map(match => match.entry)).toContainEqual(
      expect.objectContaining({ id: 'OR 269d', language: 'ru' }),
    );
  });

  test('finds a term from a letter in another language', async () => {
    const { matches } = await lawLibrary.searchEntries('mainlevée', 'ru');
    expect(matches[0]?.entry?.act).toBe('SchKG');
  });

  test('returns only the id of a cited article that has no entry', async () => {
    expect(await lawLibrary.searchEntries('999 OR', 'en')).toMatchObject({
      matches: [],
      missingArticleIds: ['OR 999'],
    });
  });
});

describe('checkCitations', () => {
  test('separates articles with an entry from those without', async () => {
    expect(
      await lawLibrary.checkCitations('art. 269d CO, Art. 271 und 999 OR, § 573 BGB', []),
    ).toEqual({
      citations: ['OR 269d', 'OR 271'],
      unverifiedCitations: ['OR 999', 'BGB 573'],
    });
  });

  test('lists an article once, whatever paragraphs are cited', async () => {
    const { citations } = await lawLibrary.checkCitations('Art. 336c Abs. 1 und 2 OR', []);
    expect(citations).toEqual(['OR 336c']);
  });

  test('verifies an article without an entry if it was in the prompt', async () => {
    expect((await lawLibrary.checkCitations('Art. 999 OR', ['OR 999'])).citations).toEqual([
      'OR 999',
    ]);
  });

  test('does not verify an article without an act', async () => {
    expect((await lawLibrary.checkCitations('See Art. 336c.', [])).unverifiedCitations).toEqual([
      '336c',
    ]);
  });

  test('takes a missing act from the only passage with that article number', async () => {
    expect((await lawLibrary.checkCitations('See Art. 336c.', ['OR 336c'])).citations).toEqual([
      'OR 336c',
    ]);
  });
});
