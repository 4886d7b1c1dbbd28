import fc from 'fast-check';
import { createActXml } from '../../../dev/fakes/respondAsFedlex';
import { isActDocument, parseArticles } from './parseAct';
import { parseArticleNumbers } from './parseArticleNumbers';

const ACT_XML = createActXml({ srNumber: '220' });

function parseBody(bodyXml: string) {
  return [...parseArticles(createActXml({ srNumber: '220' }, bodyXml), 'OR')];
}

function createArticle(contentXml = '<p>Text</p>', eId = 'art_1'): string {
  return `<article eId="${eId}"><num>Art. 1</num><paragraph><num>1</num><content>${contentXml}</content></paragraph></article>`;
}

function parseParagraphs(contentXml: string) {
  return parseBody(createArticle(contentXml))[0]?.paragraphs;
}

describe('parseArticles', () => {
  test('joins a number that is split over inline elements', () => {
    const xml = '<article eId="art_9"><num><b>Art. 9</b><i>g</i><sup>bis</sup></num></article>';
    expect(parseBody(xml)[0]?.article).toBe('9gbis');
  });

  test.each([
    ['drops a footnote', '<p>One<authorialNote><p>Note</p></authorialNote> two</p>', 'One two'],
    ['normalizes typesetting', '<p> Ver\u00adtrag\u00a0A\u2011B<br/>C </p>', 'Vertrag A-B C'],
    ['decodes entities', '<p>A &amp; B</p>', 'A & B'],
    ['joins table cells', '<table><tr><td><p>A</p></td><td/><td>B</td></tr></table>', 'A | B'],
    [
      'indents a nested list',
      `<blockList><listIntroduction>If:</listIntroduction><item><num>a. </num>
        <blockList><listIntroduction>A</listIntroduction><item><num>1. </num><p>B</p></item></blockList></item></blockList>`,
      'If:\na. A\n  1. B',
    ],
  ])('%s', (_name, contentXml, text) => {
    expect(parseParagraphs(contentXml)).toEqual([{ number: '1', text }]);
  });

  test('separates an inserted paragraph that has no element of its own', () => {
    expect(parseParagraphs('<p>A</p><p>1<sup>bis</sup>. B</p>')).toEqual([
      { number: '1', text: 'A' },
      { number: '1bis.', text: 'B' },
    ]);
  });

  test('keeps the numbers of repealed paragraphs out of the text', () => {
    const repealedXml = '<paragraph><num>2</num><content><p> et 3 …</p></content></paragraph>';
    const [article] = parseBody(createArticle().replace('</article>', `${repealedXml}</article>`));
    expect(article?.paragraphs[1]).toEqual({ number: '2-3', text: '…' });
  });

  test('separates marginal notes from divisions', () => {
    const [article] = parseBody(`<title><num>Title 1: </num><heading>Sale</heading>
      <level fedlex:role="marginal"><num>A. </num><heading>Closed</heading></level>
      <level fedlex:role="marginal"><num>B. </num><heading>Price</heading>${createArticle()}</level></title>`);
    expect(article).toMatchObject({ division: ['Title 1: Sale'], heading: ['B. Price'] });
  });

  test('marks an article without text as repealed', () => {
    expect(parseBody(createArticle('<p>…</p>'))).toMatchObject([
      { repealed: true, paragraphs: [] },
    ]);
  });

  test('omits final provisions', () => {
    expect(parseBody(createArticle('<p>Text</p>', 'disp_u2/art_1'))).toEqual([]);
  });

  test('keeps the first of two articles with one number', () => {
    expect(parseBody(createArticle('<p>A</p>') + createArticle('<p>B</p>'))).toMatchObject([
      { paragraphs: [{ text: 'A' }] },
    ]);
  });

  test('returns valid article numbers or throws an Error for a corrupted document', () => {
    fc.assert(
      fc.property(fc.nat(ACT_XML.length), fc.nat(50), fc.string(), (index, length, text) => {
        const xml = ACT_XML.slice(0, index) + text + ACT_XML.slice(index + length);
        try {
          return [...parseArticles(xml, 'OR')].every(({ article }) => /^\d+[a-z]*$/.test(article));
        } catch (error) {
          return error instanceof Error && !(error instanceof TypeError);
        }
      }),
      { numRuns: 2000 },
    );
  });
});

describe('parseArticleNumbers', () => {
  test.each([
    ['Art. 28d–28f', ['28d', '28e', '28f']],
    ['Art. 274–274b', ['274', '274a', '274b']],
    ['Art. 355fet 355g', ['355f', '355g']],
    ['Art. 61e 62', ['61', '62']],
    ['Art. 61a 63', ['61', '62', '63']],
    ['Art. 48bis–48quater', ['48bis', '48ter', '48quater']],
    ['Art. 1–999999999', ['1', '999999999']],
  ])('expands "%s"', (label, expected) => {
    expect(parseArticleNumbers(label)).toEqual(expected);
  });

  test('returns one number per article of a numeric range', () => {
    fc.assert(
      fc.property(fc.nat(1000), fc.integer({ min: 1, max: 100 }), (first, distance) => {
        expect(parseArticleNumbers(`Art. ${first}–${first + distance}`)).toHaveLength(distance + 1);
      }),
    );
  });
});

describe('isActDocument', () => {
  test('takes the number from docNumber if FRBRnumber is empty', () => {
    const xml = createActXml({ srNumber: '' }, '<docNumber>235.1 </docNumber>');
    expect(isActDocument(xml, '235.1')).toBe(true);
  });

  test('rejects another act', () => {
    expect(isActDocument(ACT_XML, '210')).toBe(false);
  });

  test('rejects a document that is truncated at any index', () => {
    fc.assert(
      fc.property(
        fc.nat(ACT_XML.length - 1),
        index => !isActDocument(ACT_XML.slice(0, index), '220'),
      ),
    );
  });
});
