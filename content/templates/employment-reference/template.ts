import { addDays } from '../../../src/domain/calendarDate';
import type { LocalizedText } from '../../../src/domain/forms/localizedText';
import { defineTemplate } from '../../../src/domain/templates/Template';
import { SIGN_IN_INK } from '../common/nextSteps';
import { fields, HAS_ASSESSMENT, IS_ISSUED, IS_REQUEST, REFERENCE_TITLES } from './fields';
import { referenceContent, terms } from './referenceContent';
import { requestContent } from './requestContent';

/** A customary period; OR 330a sets none. */
const REPLY_DAY_COUNT = 14;

const ASSESSMENT_REQUIRED: LocalizedText = [
  'Write your assessment. A reference must cover both performance and conduct (Art. 330a CO).',
  'Schreiben Sie Ihre Beurteilung. Ein Zeugnis muss Leistung und Verhalten beurteilen (Art. 330a OR).',
  'Rédigez votre appréciation. Le certificat doit porter sur le travail et la conduite (art. 330a CO).',
  'Scriva la Sua valutazione. L’attestato deve valutare prestazioni e condotta (art. 330a CO).',
  'Напишите оценку. Характеристика должна оценивать и работу, и поведение (ст. 330a OR).',
  'Napišite ocenu. Svedočanstvo mora da oceni i učinak i ponašanje (čl. 330a OR).',
];

export const template = defineTemplate({
  fields,
  terms,
  computeValues: ({ purpose, endDate, confirmedEndDate, signingDate }) => {
    const lastDate = endDate ?? confirmedEndDate;
    const hasLeft = lastDate !== undefined && lastDate < signingDate;
    // A final reference is in the past tense even if it is signed before the last day.
    const isOngoing = purpose !== 'final' && !hasLeft;
    return {
      lastDate,
      hasLeft,
      isOngoing,
      replyDate: addDays(signingDate, REPLY_DAY_COUNT),
    };
  },
  rules: [
    {
      field: 'isConfirmationRequested',
      severity: 'error',
      when: { purpose: 'confirmation', isConfirmationRequested: false },
      text: [
        'A mere confirmation is allowed only at the employee’s request. Otherwise write a full reference (Art. 330a CO).',
        'Eine blosse Bestätigung ist nur auf Verlangen der Person zulässig. Stellen Sie sonst ein Vollzeugnis aus (Art. 330a OR).',
        'Une simple attestation n’est admise qu’à la demande de la personne. Sinon, établissez un certificat complet (art. 330a CO).',
        'Una semplice conferma è ammessa solo su richiesta della persona. Altrimenti rilasci un attestato completo (art. 330a CO).',
        'Простая справка допустима только по просьбе работника. Иначе составьте полную характеристику (ст. 330a OR).',
        'Obična potvrda je dozvoljena samo na zahtev zaposlenog. Inače izdajte potpuno svedočanstvo (čl. 330a OR).',
      ],
    },
    {
      field: 'startDate',
      severity: 'error',
      when: ({ birthDate, startDate, lastDate, signingDate }) =>
        birthDate !== undefined &&
        startDate !== undefined &&
        (startDate <= birthDate ||
          startDate > signingDate ||
          startDate > (lastDate ?? signingDate)),
      text: [
        'The start must be after the birth, and no later than the end of employment and the document’s date.',
        'Der Eintritt muss nach der Geburt liegen und darf nicht nach dem Austritt oder dem Dokumentdatum liegen.',
        'Le début doit suivre la naissance, sans dépasser la fin de l’emploi ni la date du document.',
        'L’inizio deve seguire la nascita, senza superare la fine dell’impiego né la data del documento.',
        'Начало работы должно быть позже даты рождения и не позже окончания работы и даты документа.',
        'Početak mora biti posle rođenja, a ne posle kraja radnog odnosa ili datuma dokumenta.',
      ],
    },
    {
      field: 'performanceDetails',
      severity: 'error',
      when: { performance: 'custom', performanceDetails: false },
      text: ASSESSMENT_REQUIRED,
    },
    {
      field: 'conductDetails',
      severity: 'error',
      when: { conduct: 'custom', conductDetails: false },
      text: ASSESSMENT_REQUIRED,
    },
  ],
  warnings: [
    {
      when: HAS_ASSESSMENT,
      text: [
        'Check every sentence: a reference must be true, complete and benevolent. Leave out private matters and anything unrelated to the job (Art. 328b CO).',
        'Prüfen Sie jeden Satz: Ein Zeugnis muss wahr, vollständig und wohlwollend sein. Privates und alles ohne Bezug zur Arbeit gehört nicht hinein (Art. 328b OR).',
        'Vérifiez chaque phrase : le certificat doit être véridique, complet et bienveillant. Omettez ce qui est privé ou sans lien avec le travail (art. 328b CO).',
        'Verifichi ogni frase: l’attestato deve essere veritiero, completo e benevolo. Ometta ciò che è privato o estraneo al lavoro (art. 328b CO).',
        'Проверьте каждую фразу: характеристика должна быть правдивой, полной и доброжелательной. Не пишите о личном и не связанном с работой (ст. 328b OR).',
        'Proverite svaku rečenicu: svedočanstvo mora biti istinito, potpuno i dobronamerno. Izostavite privatno i sve što nije vezano za posao (čl. 328b OR).',
      ],
    },
  ],
  content: [
    { when: IS_ISSUED, content: referenceContent },
    { when: IS_REQUEST, content: requestContent },
  ],
  nextSteps: [
    { when: IS_ISSUED, text: SIGN_IN_INK },
    {
      when: IS_ISSUED,
      articleIds: ['OR 330a'],
      text: [
        'Hand over the original and keep a copy. The employee can demand a full reference at any time.',
        'Übergeben Sie das Original und behalten Sie eine Kopie. Die Person kann jederzeit ein Vollzeugnis verlangen.',
        'Remettez l’original et gardez une copie. La personne peut exiger un certificat complet en tout temps.',
        'Consegni l’originale e ne conservi una copia. La persona può chiedere un attestato completo in ogni momento.',
        'Передайте оригинал и сохраните копию. Работник вправе в любое время потребовать полную характеристику.',
        'Predajte original i sačuvajte kopiju. Zaposleni može u svako doba tražiti potpuno svedočanstvo.',
      ],
    },
    {
      when: IS_REQUEST,
      articleIds: ['OR 330a'],
      text: [
        'Sign the letter, send it and keep a copy. You may ask at any time, without giving a reason.',
        'Unterschreiben und senden Sie den Brief und behalten Sie eine Kopie. Sie dürfen das Zeugnis jederzeit und ohne Begründung verlangen.',
        'Signez la lettre, envoyez-la et gardez une copie. Vous pouvez faire cette demande en tout temps, sans la motiver.',
        'Firmi la lettera, la invii e ne conservi una copia. Può fare la richiesta in ogni momento, senza motivarla.',
        'Подпишите и отправьте письмо, сохраните копию. Обратиться можно в любое время и без объяснения причин.',
        'Potpišite i pošaljite pismo i sačuvajte kopiju. Zahtev možete podneti u svako doba, bez obrazloženja.',
      ],
    },
    {
      when: IS_REQUEST,
      articleIds: ['ZPO 34', 'ZPO 197'],
      text: [
        'If nothing arrives or the text is wrong, write again by registered mail. After that, apply to the conciliation authority at your place of work or the employer’s seat.',
        'Kommt nichts oder stimmt der Text nicht, mahnen Sie per Einschreiben. Danach können Sie die Schlichtungsbehörde am Arbeitsort oder am Sitz des Arbeitgebers anrufen.',
        'Sans réponse ou si le texte est inexact, relancez par recommandé. Saisissez ensuite l’autorité de conciliation du lieu de travail ou du siège de l’employeur.',
        'Se non riceve nulla o il testo è inesatto, solleciti per raccomandata. Poi si rivolga all’autorità di conciliazione del luogo di lavoro o della sede del datore.',
        'Если ответа нет или текст неверен, напомните заказным письмом. Затем обратитесь в примирительный орган по месту работы или нахождения работодателя.',
        'Ako ništa ne stigne ili tekst nije tačan, opomenite preporučenim pismom. Zatim se obratite organu za mirenje u mestu rada ili sedištu poslodavca.',
      ],
      deadline: { dateKey: 'replyDate', title: REFERENCE_TITLES.final },
    },
  ],
});
