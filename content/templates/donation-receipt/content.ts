import type { LocalizedText } from '../../../src/domain/forms/localizedText';
import type { ContentNode } from '../../../src/domain/templates/Template';
import { LABELS } from '../../invoices/labels';
import { LETTER_HEAD } from '../common/letter';
import { ORGANISATION_SIGNATURES } from '../common/signatories';
import { fields, IS_EXEMPT } from './fields';

export const MONEY_DESCRIPTION: LocalizedText = [
  'Money',
  'Geldspende',
  'Don en espèces',
  'In denaro',
  'Деньги',
  'Novac',
];
export const GOODS_DESCRIPTION: LocalizedText = [
  'Goods at market value: {goods}',
  'Sachspende zum Verkehrswert: {goods}',
  'Don en nature, à la valeur vénale : {goods}',
  'In natura, al valore venale: {goods}',
  'Вещи по рыночной стоимости: {goods}',
  'Stvari po tržišnoj vrednosti: {goods}',
];

export const content: readonly ContentNode[] = [
  { letterHead: LETTER_HEAD },
  {
    heading: [
      'Donation receipt {year}',
      'Spendenbescheinigung {year}',
      'Attestation de don {year}',
      'Attestazione di donazione {year}',
      'Справка о пожертвовании за {year} год',
      'Potvrda o donaciji za {year}. godinu',
    ],
  },
  [
    'We, {sender.name}, with our seat in {seat}, confirm that we received the following {hasSeveral|donations|donation} from **{recipient.name}**:',
    'Wir, {sender.name} mit Sitz in {seat}, bestätigen, von **{recipient.name}** folgende {hasSeveral|Spenden|Spende} erhalten zu haben:',
    'Nous, {sender.name}, dont le siège est à {seat}, attestons avoir reçu de **{recipient.name}** {hasSeveral|les dons suivants|le don suivant} :',
    'Noi, {sender.name}, con sede a {seat}, attestiamo di aver ricevuto da **{recipient.name}** {hasSeveral|le seguenti donazioni|la seguente donazione}:',
    'Мы, {sender.name} (местонахождение: {seat}), подтверждаем, что получили от **{recipient.name}** {hasSeveral|следующие пожертвования|следующее пожертвование}:',
    'Mi, {sender.name}, sa sedištem u mestu {seat}, potvrđujemo da smo od donatora **{recipient.name}** primili {hasSeveral|sledeće donacije|sledeću donaciju}:',
  ],
  {
    table: 'donationRows',
    columns: [
      { header: fields.donations.fields.receiptDate.label, cell: '{receiptDate:date}', weight: 2 },
      { header: fields.donations.itemLabel, cell: '{description}', weight: 6 },
      {
        header: fields.donations.fields.amount.label,
        cell: '{amount:money}',
        weight: 3,
        alignment: 'right',
      },
    ],
  },
  {
    when: { hasSeveral: true },
    isTotals: true,
    rows: [{ label: LABELS.boldTotal, value: '**{totalCents:money}**' }],
  },
  [
    '{hasSeveral|The donations were|The donation was} made voluntarily. We gave nothing in return, and no membership fee is included.',
    '{hasSeveral|Die Spenden erfolgten|Die Spende erfolgte} freiwillig und ohne Gegenleistung. Mitgliederbeiträge sind nicht enthalten.',
    '{hasSeveral|Ces dons ont été faits|Ce don a été fait} volontairement et sans contrepartie. Aucune cotisation de membre n’y est comprise.',
    '{hasSeveral|Le donazioni sono state fatte|La donazione è stata fatta} volontariamente e senza controprestazione. Non sono comprese quote sociali.',
    '{hasSeveral|Пожертвования сделаны|Пожертвование сделано} добровольно и безвозмездно. Членские взносы сюда не входят.',
    '{hasSeveral|Donacije su date|Donacija je data} dobrovoljno i bez protivusluge. Članarina nije uključena.',
  ],
  {
    when: { taxStatus: 'exempt' },
    text: [
      'By a decision of {decisionDate} ({taxAuthority}), we are exempt from tax because we pursue charitable or public purposes (Art. 56 let. g DBG).',
      'Wir sind gemäss Verfügung vom {decisionDate} ({taxAuthority}) wegen Verfolgung gemeinnütziger oder öffentlicher Zwecke von der Steuerpflicht befreit (Art. 56 Bst. g DBG).',
      'Par décision du {decisionDate} ({taxAuthority}), notre organisation est exonérée de l’impôt en raison de ses buts de service public ou d’utilité publique (art. 56 let. g LIFD).',
      'Con decisione del {decisionDate} ({taxAuthority}) la nostra organizzazione è esente dall’imposta per il suo scopo pubblico o di utilità pubblica (art. 56 lett. g LIFD).',
      'Решением от {decisionDate} ({taxAuthority}) мы освобождены от налога, так как преследуем общеполезные или публичные цели (ст. 56 п. g DBG).',
      'Rešenjem od {decisionDate} ({taxAuthority}) oslobođeni smo poreza zbog opštekorisnih ili javnih ciljeva (čl. 56 t. g DBG).',
    ],
  },
  {
    when: { taxStatus: 'publicBody' },
    text: [
      'As a public body, we are exempt from tax (Art. 56 let. a–c DBG).',
      'Als Gemeinwesen oder dessen Anstalt sind wir von der Steuerpflicht befreit (Art. 56 Bst. a–c DBG).',
      'En tant que collectivité ou établissement public, nous sommes exonérés de l’impôt (art. 56 let. a–c LIFD).',
      'In quanto ente pubblico siamo esenti dall’imposta (art. 56 lett. a–c LIFD).',
      'Как публичное учреждение мы освобождены от налога (ст. 56 п. a–c DBG).',
      'Kao javno telo oslobođeni smo poreza (čl. 56 t. a–c DBG).',
    ],
  },
  {
    when: IS_EXEMPT,
    text: [
      'For direct federal tax, individuals may deduct donations that total at least CHF 100 in the tax year, up to 20 % of their net income, and companies up to 20 % of their net profit (Art. 33a and 59 DBG). Cantonal limits may differ. Please keep this receipt for your tax return.',
      'Bei der direkten Bundessteuer können Privatpersonen Spenden ab insgesamt CHF 100 im Steuerjahr bis zu 20 % des Nettoeinkommens abziehen, juristische Personen bis zu 20 % des Reingewinns (Art. 33a und 59 DBG). Die kantonalen Grenzen können abweichen. Bitte bewahren Sie diese Bescheinigung für Ihre Steuererklärung auf.',
      'Pour l’impôt fédéral direct, les particuliers peuvent déduire leurs dons dès CHF 100 au total par année fiscale, jusqu’à 20 % du revenu net, et les personnes morales jusqu’à 20 % du bénéfice net (art. 33a et 59 LIFD). Les limites cantonales peuvent différer. Veuillez conserver cette attestation pour votre déclaration d’impôt.',
      'Per l’imposta federale diretta, i privati possono dedurre le donazioni da complessivi CHF 100 per anno fiscale fino al 20 % del reddito netto, le persone giuridiche fino al 20 % dell’utile netto (art. 33a e 59 LIFD). I limiti cantonali possono differire. Conservi questa attestazione per la dichiarazione d’imposta.',
      'По прямому федеральному налогу частные лица могут вычесть пожертвования на общую сумму от CHF 100 за год, но не более 20 % чистого дохода, а юридические лица — до 20 % чистой прибыли (ст. 33a и 59 DBG). Кантональные пределы могут отличаться. Сохраните справку для налоговой декларации.',
      'Kod direktnog saveznog poreza fizička lica mogu odbiti donacije od ukupno najmanje CHF 100 godišnje, do 20 % neto prihoda, a pravna lica do 20 % neto dobiti (čl. 33a i 59 DBG). Kantonalne granice mogu biti drugačije. Sačuvajte ovu potvrdu za poresku prijavu.',
    ],
  },
  [
    'Thank you very much for your support.',
    'Wir danken Ihnen herzlich für Ihre Unterstützung.',
    'Nous vous remercions chaleureusement de votre soutien.',
    'La ringraziamo di cuore per il Suo sostegno.',
    'Сердечно благодарим вас за поддержку.',
    'Srdačno vam zahvaljujemo na podršci.',
  ],
  ORGANISATION_SIGNATURES,
];
