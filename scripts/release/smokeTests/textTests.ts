import encodeQR from 'qr';
import { z } from 'zod';
import { createActXml } from '../../../dev/fakes/respondAsFedlex';
import { convertMarkdownToBlocks } from '../../../src/domain/document/convertMarkdown';
import { type Language, LANGUAGES } from '../../../src/domain/language';
import { analyzeLetter } from '../../../src/domain/letters/analyzeLetter';
import { containsPersonalData } from '../../../src/domain/personalData/containsPersonalData';
import { decodeQrCode } from '../../../src/domain/scanning/decodeQrCode';
import { parseArticles } from '../../../src/formats/akomaNtoso/parseAct';
import { createI18n } from '../../../src/i18n/createI18n';
import { createLawLibrary } from '../../../src/law/createLawLibrary';
import { getLetterText } from '../../../test/support/letters';
import { ORDINARY_IBAN } from '../../../test/support/qrBills';
import { TIME_MS } from '../../../test/support/workbooks';
import { SAMPLE_TEXT } from './samples';
import type { SmokeTest } from './SmokeTest';

const QUESTIONS: Record<Language, string> = {
  de: 'Habe ich Anspruch auf ein Arbeitszeugnis?',
  en: 'Am I entitled to an employment reference?',
  fr: 'Ai-je droit à un certificat de travail ?',
  it: 'Ho diritto a un certificato di lavoro?',
  ru: 'Обязан ли работодатель выдать мне рекомендацию с места работы?',
  'sr-Latn': 'Da li poslodavac mora da mi izda potvrdu o radu?',
};

const lawLibrary = createLawLibrary({ clock: { getTimeMs: () => TIME_MS } });

export const TEXT_TESTS: SmokeTest[] = [
  ...LANGUAGES.map(uiLanguage => ({
    name: `searches the law index of ${uiLanguage}`,
    async getActual() {
      const { passages } = await lawLibrary.findLaw({
        question: QUESTIONS[uiLanguage],
        uiLanguage,
      });
      return passages.some(passage => passage.id === 'OR 330a');
    },
    expected: true,
  })),
  {
    name: 'checks citations',
    getActual: () => lawLibrary.checkCitations('Siehe Art. 336c OR und Art. 9999 ZGB.', []),
    expected: { citations: ['OR 336c'], unverifiedCitations: ['ZGB 9999'] },
  },
  {
    name: 'parses Akoma Ntoso',
    async getActual() {
      const bodyXml = `<article eId="art_1"><num>Art. 1</num><paragraph><num>1</num><content><p>A &amp; B</p></content></paragraph></article>`;
      const [article] = parseArticles(createActXml({ srNumber: '220' }, bodyXml), 'OR');
      return article?.paragraphs;
    },
    expected: [{ number: '1', text: 'A & B' }],
  },
  {
    name: 'classifies a letter',
    getActual: async () => analyzeLetter(getLetterText('de-payment-order-served')).letterType,
    expected: 'payment-order',
  },
  {
    name: 'detects personal data',
    getActual: async () => containsPersonalData(`Mein Konto ist ${ORDINARY_IBAN}`),
    expected: true,
  },
  {
    name: 'selects Russian plural forms',
    async getActual() {
      const { pluralResolver } = (await createI18n('ru')).services;
      return [21, 22, 25].map(count => pluralResolver.getSuffix('ru', count));
    },
    expected: ['_one', '_few', '_many'],
  },
  {
    name: 'converts Markdown',
    getActual: async () => convertMarkdownToBlocks('**«Договор»**'),
    expected: [{ type: 'paragraph', text: [{ text: '«Договор»', isBold: true }] }],
  },
  {
    name: 'converts a zod schema to JSON Schema',
    getActual: async () => z.toJSONSchema(z.object({ title: z.string().max(80) })).properties,
    expected: { title: { type: 'string', maxLength: 80 } },
  },
  {
    name: 'validates with zod',
    async getActual() {
      const schema = z.object({ email: z.email(), url: z.url() });
      const { error } = schema.safeParse({ email: 'ana', url: 'https://example.com' });
      return error?.issues.map(issue => issue.path);
    },
    expected: [['email']],
  },
  {
    name: 'decodes a QR code',
    async getActual() {
      const rows = encodeQR(SAMPLE_TEXT, 'raw', { scale: 4 });
      const channels = rows
        .flat()
        .flatMap(isDark => (isDark ? [0, 0, 0, 255] : [255, 255, 255, 255]));
      const bitmap = { width: rows.length, height: rows.length, data: Uint8Array.from(channels) };
      return decodeQrCode(bitmap, 60_000);
    },
    expected: SAMPLE_TEXT,
  },
];
