import { OFFICIAL_LANGUAGES } from '../../../src/domain/templates/documentLanguage';
import { defineTemplate } from '../../../src/domain/templates/Template';
import {
  checkReceiptDates,
  computeChallengeDeadline,
  RECEIPT_RULES,
} from '../common/housing/challengeDeadline';
import { APPLICATION_STEPS } from '../common/housing/conciliation';
import { PARKING_SPACE_RULE } from '../common/housing/tenancy';
import { content } from './content';
import { fields } from './fields';

/** OR 272b I. */
const MAX_DWELLING_EXTENSION_MONTHS = 48;
const MAX_BUSINESS_EXTENSION_MONTHS = 72;

export const template = defineTemplate({
  languages: OFFICIAL_LANGUAGES,
  fields,
  checkValues: values => checkReceiptDates(values),
  computeValues(values, today) {
    const lacksSpouseService = values.isFamilyHome && !values.isSpouseIncluded;
    const isVoid = values.isNotInWriting || !values.usesOfficialForm || lacksSpouseService;
    const disputesValidity = isVoid || values.noticeType !== 'ordinary';
    const requestsAnnulment = values.challengeGround !== 'none';
    const maxMonths =
      values.propertyType === 'businessPremises'
        ? MAX_BUSINESS_EXTENSION_MONTHS
        : MAX_DWELLING_EXTENSION_MONTHS;
    return {
      ...computeChallengeDeadline('leaseTerminationChallenge', values, today),
      isVoid,
      disputesValidity,
      requestsAnnulment,
      contestsNotice: disputesValidity || requestsAnnulment,
      maxMonths,
      requestedMonths: values.extensionMonths ?? maxMonths,
    };
  },
  rules: [
    ...RECEIPT_RULES,
    PARKING_SPACE_RULE,
    {
      field: 'extensionMonths',
      severity: 'error',
      when: values => values.requestedMonths > values.maxMonths,
      text: [
        'The law allows at most {maxMonths} months (Art. 272b CO).',
        'Das Gesetz erlaubt höchstens {maxMonths} Monate (Art. 272b OR).',
        'La loi permet {maxMonths} mois au plus (art. 272b CO).',
        'La legge ammette al massimo {maxMonths} mesi (art. 272b CO).',
        'Закон допускает не более {maxMonths} месяцев (ст. 272b OR).',
        'Zakon dozvoljava najviše {maxMonths} {maxMonths|mesec|meseca|meseci} (čl. 272b OR).',
      ],
    },
    {
      field: 'noticeType',
      severity: 'warning',
      when: { noticeType: ['arrears', 'breach'] },
      text: [
        'No extension is possible after such a notice, and eviction can follow quickly. Get advice at once (Art. 272a CO).',
        'Nach einer solchen Kündigung gibt es keine Erstreckung, und die Ausweisung kann rasch folgen. Lassen Sie sich sofort beraten (Art. 272a OR).',
        'Aucune prolongation n’est possible après un tel congé, et l’expulsion peut suivre vite. Demandez conseil sans attendre (art. 272a CO).',
        'Dopo una simile disdetta la protrazione è esclusa e lo sfratto può seguire in fretta. Chieda subito consulenza (art. 272a CO).',
        'После такого расторжения продление невозможно, а выселить могут быстро. Срочно обратитесь за консультацией (ст. 272a OR).',
        'Posle takvog otkaza nema produženja, a iseljenje može brzo uslediti. Odmah potražite savet (čl. 272a OR).',
      ],
    },
    {
      field: 'challengeGround',
      severity: 'warning',
      when: { challengeGround: 'proceedings' },
      text: [
        'The 3 years apply only if the landlord largely lost, gave way or settled. This protection does not cover urgent own use or most extraordinary notices.',
        'Die 3 Jahre gelten nur, wenn die Vermieterschaft erheblich unterlag, nachgab oder sich einigte. Bei dringendem Eigenbedarf und den meisten ausserordentlichen Kündigungen entfällt dieser Schutz.',
        'Les 3 ans ne valent que si le bailleur a largement succombé, cédé ou transigé. Cette protection tombe en cas de besoin propre urgent et pour la plupart des congés extraordinaires.',
        'I 3 anni valgono solo se il locatore ha ampiamente perso, desistito o transatto. La protezione decade per fabbisogno personale urgente e per gran parte delle disdette straordinarie.',
        '3 года действуют, только если наймодатель в значительной части проиграл, уступил или заключил соглашение. При срочной личной нужде и большинстве досрочных расторжений защиты нет.',
        'Rok od 3 godine važi samo ako je zakupodavac znatnim delom izgubio, odustao ili se poravnao. Zaštite nema kod hitne lične potrebe i većine vanrednih otkaza.',
      ],
    },
  ],
  warnings: [
    {
      when: { attemptDate: true },
      text: [
        'The 30 days run from the first day on which you could collect the letter, even if you were away.',
        'Die 30 Tage laufen ab dem ersten möglichen Abholtag, auch wenn Sie abwesend waren.',
        'Les 30 jours courent dès le premier jour où le pli pouvait être retiré, même en votre absence.',
        'I 30 giorni decorrono dal primo giorno utile per il ritiro, anche se era assente.',
        '30 дней идут с первого дня, когда письмо можно было забрать, даже если вы были в отъезде.',
        'Rok od 30 dana teče od prvog dana kada se pismo moglo preuzeti, čak i ako ste bili odsutni.',
      ],
    },
  ],
  content,
  nextSteps: [
    ...APPLICATION_STEPS,
    {
      text: [
        'Keep paying the rent on time. Look for other premises now, and bring your applications and the refusals to the hearing.',
        'Zahlen Sie den Mietzins pünktlich weiter. Suchen Sie schon jetzt Ersatz und bringen Sie Bewerbungen und Absagen zur Verhandlung mit.',
        'Continuez à payer le loyer à temps. Cherchez dès maintenant à vous reloger et apportez candidatures et refus à l’audience.',
        'Continui a pagare puntualmente la pigione. Cerchi già ora un’alternativa e porti all’udienza candidature e rifiuti.',
        'Продолжайте платить вовремя. Уже сейчас ищите другое помещение и возьмите на заседание заявки и отказы.',
        'Nastavite da plaćate na vreme. Već sada tražite drugi prostor i ponesite prijave i odbijenice na ročište.',
      ],
      articleIds: ['OR 272', 'OR 273', 'OR 257d'],
    },
  ],
});
