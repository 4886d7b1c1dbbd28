import type { LocalizedText } from '../../../src/domain/forms/localizedText';
import { OFFICIAL_LANGUAGES } from '../../../src/domain/templates/documentLanguage';
import { defineTemplate } from '../../../src/domain/templates/Template';
import { CHECK_AUTHORITY_ADDRESS, KEEP_COPY_AND_RECEIPT, SIGN_IN_INK } from '../common/nextSteps';
import {
  checkDecisionDates,
  computeObjectionDeadline,
  KEEP_ENVELOPE_STEP,
  POST_OBJECTION_STEP,
  UNKNOWN_RECEIPT_WARNING,
} from '../common/objection';
import { content } from './content';
import { fields, IS_SOCIAL_INSURANCE, IS_TAX } from './fields';

const LEGAL_BASES = {
  both: [
    'Art. 132 DBG and cantonal tax law',
    'Art. 132 DBG und kantonales Steuerrecht',
    'art. 132 LIFD et droit fiscal cantonal',
    'art. 132 LIFD e diritto tributario cantonale',
    'ст. 132 DBG и налоговое право кантона',
    'čl. 132 DBG i kantonalno poresko pravo',
  ],
  cantonal: [
    'under cantonal tax law',
    'nach kantonalem Steuerrecht',
    'selon le droit fiscal cantonal',
    'secondo il diritto tributario cantonale',
    'по налоговому праву кантона',
    'po kantonalnom poreskom pravu',
  ],
  federal: [
    'Art. 132 DBG',
    'Art. 132 DBG',
    'art. 132 LIFD',
    'art. 132 LIFD',
    'ст. 132 DBG',
    'čl. 132 DBG',
  ],
  socialInsurance: [
    'Art. 52 ATSG',
    'Art. 52 ATSG',
    'art. 52 LPGA',
    'art. 52 LPGA',
    'ст. 52 ATSG',
    'čl. 52 ATSG',
  ],
} as const satisfies Record<string, LocalizedText>;

export const template = defineTemplate({
  languages: OFFICIAL_LANGUAGES,
  fields,
  checkValues: checkDecisionDates,
  computeValues: (values, today) => ({
    ...computeObjectionDeadline(values.deadlineType, values, today),
    taxNames: values.taxScope && fields.taxScope.options[values.taxScope],
    legalBasis: LEGAL_BASES[values.taxScope ?? 'socialInsurance'],
  }),
  rules: [
    {
      field: 'receiptMethod',
      severity: 'warning',
      when: { isLate: true },
      text: [
        'The deadline probably ended on {deadlineDate:date}. Get advice at once. If a serious reason such as illness prevented you, object within 30 days after it ends, ask for restoration and prove the reason ({deadlineType|Art. 133 DBG|Art. 41 ATSG}).',
        'Die Frist ist voraussichtlich am {deadlineDate:date} abgelaufen. Lassen Sie sich sofort beraten. Waren Sie etwa durch Krankheit verhindert, müssen Sie innert 30 Tagen nach Wegfall Einsprache erheben, die Wiederherstellung verlangen und den Grund belegen ({deadlineType|Art. 133 DBG|Art. 41 ATSG}).',
        'Le délai a probablement expiré le {deadlineDate:date}. Demandez vite conseil. Après un empêchement sérieux, comme une maladie, agissez dans les 30 jours dès sa fin, demandez la restitution et prouvez le motif ({deadlineType|art. 133 LIFD|art. 41 LPGA}).',
        'Il termine è probabilmente scaduto il {deadlineDate:date}. Chieda subito consulenza. Dopo un impedimento serio, come una malattia, agisca entro 30 giorni dalla sua cessazione, chieda la restituzione e provi il motivo ({deadlineType|art. 133 LIFD|art. 41 LPGA}).',
        'Срок, вероятно, истёк {deadlineDate:date}. Срочно обратитесь за консультацией. Если помешала серьёзная причина, например болезнь, за 30 дней после её устранения подайте возражение, попросите восстановить срок и докажите причину ({deadlineType|ст. 133 DBG|ст. 41 ATSG}).',
        'Rok je verovatno istekao {deadlineDate:date}. Odmah potražite savet. Ako vas je sprečio ozbiljan razlog, poput bolesti, u roku od 30 dana od njegovog prestanka uložite prigovor, zatražite vraćanje roka i dokažite razlog ({deadlineType|čl. 133 DBG|čl. 41 ATSG}).',
      ],
    },
    {
      field: 'taxScope',
      severity: 'warning',
      when: { taxScope: ['cantonal', 'federal'] },
      text: [
        'The tax that you do not name can become final. If the error affects both the federal and the cantonal tax, contest both.',
        'Die nicht genannte Steuer kann rechtskräftig werden. Betrifft der Fehler Bundes- und Kantonssteuer, fechten Sie beide an.',
        'L’impôt non mentionné peut entrer en force. Si l’erreur touche l’impôt fédéral et l’impôt cantonal, contestez les deux.',
        'L’imposta non indicata può passare in giudicato. Se l’errore riguarda l’imposta federale e quella cantonale, le contesti entrambe.',
        'Решение по неуказанному налогу может вступить в силу. Если ошибка касается и федерального, и кантонального налога, оспорьте оба.',
        'Porez koji ne navedete može postati pravnosnažan. Ako se greška tiče i saveznog i kantonalnog poreza, osporite oba.',
      ],
    },
    {
      field: 'isDiscretionary',
      severity: 'warning',
      when: { isDiscretionary: true },
      text: [
        'Enclose the complete, signed tax return with all documents within the 30 days. Otherwise the office may refuse to examine the objection.',
        'Legen Sie innert der 30 Tage die vollständige, unterzeichnete Steuererklärung mit allen Belegen bei. Sonst droht ein Nichteintreten.',
        'Joignez dans les 30 jours la déclaration complète et signée avec tous les justificatifs. Sinon, la réclamation risque d’être irrecevable.',
        'Alleghi entro i 30 giorni la dichiarazione completa e firmata con tutti i giustificativi. Altrimenti il reclamo rischia di essere irricevibile.',
        'В те же 30 дней приложите полную подписанную декларацию со всеми документами. Иначе возражение могут не рассмотреть.',
        'U roku od 30 dana priložite potpunu, potpisanu prijavu sa svom dokumentacijom. Inače prigovor može biti odbačen.',
      ],
    },
  ],
  warnings: [
    UNKNOWN_RECEIPT_WARNING,
    { when: IS_SOCIAL_INSURANCE, text: fields.remedyNotice.label },
  ],
  content,
  nextSteps: [
    { text: SIGN_IN_INK },
    {
      text: [
        'Add every document that the letter lists as an enclosure.',
        'Legen Sie alle im Brief genannten Beilagen bei.',
        'Joignez toutes les annexes citées dans la lettre.',
        'Accluda tutti gli allegati indicati nella lettera.',
        'Вложите все приложения, перечисленные в письме.',
        'Priložite sve priloge navedene u pismu.',
      ],
    },
    { text: CHECK_AUTHORITY_ADDRESS },
    POST_OBJECTION_STEP,
    {
      when: IS_TAX,
      articleIds: ['DBG 119', 'DBG 132', 'DBG 133'],
      text: [
        'Do not count on court holidays. If the federal and the cantonal assessment have different dates, write one objection for each.',
        'Rechnen Sie nicht mit Gerichtsferien. Tragen die Veranlagungen von Bund und Kanton verschiedene Daten, schreiben Sie für jede eine Einsprache.',
        'Ne comptez pas sur les féries. Si les taxations fédérale et cantonale portent des dates différentes, rédigez une réclamation pour chacune.',
        'Non conti sulle ferie giudiziarie. Se le tassazioni federale e cantonale hanno date diverse, scriva un reclamo per ciascuna.',
        'Не рассчитывайте на судебные каникулы. Если у федерального и кантонального решений разные даты, напишите возражение на каждое.',
        'Ne računajte na sudski odmor. Ako savezno i kantonalno rešenje imaju različite datume, napišite prigovor za svako.',
      ],
    },
    { text: KEEP_COPY_AND_RECEIPT },
    KEEP_ENVELOPE_STEP,
    {
      when: IS_TAX,
      articleIds: ['DBG 135', 'DBG 164'],
      text: [
        'The office reviews the whole assessment and, after hearing you, can also raise it. Pay on time all the same to avoid default interest.',
        'Das Amt prüft die ganze Veranlagung und kann sie nach Ihrer Anhörung auch erhöhen. Zahlen Sie trotzdem rechtzeitig, um Verzugszins zu vermeiden.',
        'L’autorité revoit toute la taxation et peut aussi l’augmenter après vous avoir consulté. Payez malgré tout à temps pour éviter l’intérêt moratoire.',
        'L’autorità riesamina l’intera tassazione e, dopo averLa sentita, può anche aumentarla. Paghi comunque per tempo per evitare gli interessi di mora.',
        'Ведомство проверит всё решение и, выслушав вас, может и повысить налог. Всё же заплатите вовремя, чтобы избежать процентов за просрочку.',
        'Organ preispituje celo rešenje i, pošto vas sasluša, može i da poveća porez. Ipak platite na vreme da izbegnete zateznu kamatu.',
      ],
    },
    {
      when: IS_SOCIAL_INSURANCE,
      text: [
        'The procedure is free of charge. You receive a reasoned ruling that says how to appeal to the court (Art. 52 ATSG).',
        'Das Verfahren ist kostenlos. Sie erhalten einen begründeten Einspracheentscheid mit Rechtsmittelbelehrung (Art. 52 ATSG).',
        'La procédure est gratuite. Vous recevrez une décision motivée indiquant les voies de recours (art. 52 LPGA).',
        'La procedura è gratuita. Riceverà una decisione motivata con l’indicazione dei rimedi giuridici (art. 52 LPGA).',
        'Процедура бесплатна. Вы получите мотивированное решение с порядком обжалования (ст. 52 ATSG).',
        'Postupak je besplatan. Dobićete obrazloženu odluku sa poukom o pravnom leku (čl. 52 ATSG).',
      ],
    },
  ],
});
