import { calculateDeadline } from '../../../src/domain/calculators/calculateDeadline';
import { addDays, addMonths } from '../../../src/domain/calendarDate';
import { OFFICIAL_LANGUAGES } from '../../../src/domain/templates/documentLanguage';
import { defineTemplate } from '../../../src/domain/templates/Template';
import { PLACE_AND_DATE_FIELDS, SENDER_FIELD } from '../common/fields';
import { CLOSING, REGISTERED_LETTER_HEAD, SALUTATION } from '../common/letter';
import { CHECK_AUTHORITY_ADDRESS, KEEP_COPY_AND_RECEIPT, SIGN_IN_INK } from '../common/nextSteps';

export const template = defineTemplate({
  languages: OFFICIAL_LANGUAGES,
  fields: {
    deliveryDate: {
      kind: 'date',
      section: [
        'Payment order',
        'Zahlungsbefehl',
        'Commandement de payer',
        'Precetto esecutivo',
        'Платёжный приказ',
        'Platni nalog',
      ],
      label: [
        'Date of service',
        'Zugestellt am',
        'Notifié le',
        'Notificato il',
        'Дата вручения',
        'Datum uručenja',
      ],
      hint: [
        'The day it was handed to you, to an adult of your household or to an employee.',
        'Der Tag der Übergabe an Sie, an eine erwachsene Person im Haushalt oder an Angestellte.',
        'Le jour de la remise à vous-même, à un adulte du ménage ou à un employé.',
        'Il giorno della consegna a Lei, a un adulto convivente o a un impiegato.',
        'День, когда его вручили вам, взрослому члену семьи или вашему работнику.',
        'Dan kada je uručen vama, odraslom članu domaćinstva ili zaposlenom.',
      ],
    },
    caseNumber: {
      kind: 'text',
      keyboard: 'code',
      label: [
        'Enforcement number',
        'Betreibungsnummer',
        'Numéro de la poursuite',
        'Numero dell’esecuzione',
        'Номер дела (Betreibung Nr.)',
        'Broj predmeta (Betreibung Nr.)',
      ],
    },
    creditor: {
      kind: 'text',
      keyboard: 'name',
      label: ['Creditor', 'Gläubiger', 'Créancier', 'Creditore', 'Кредитор', 'Poverilac'],
    },
    scope: {
      kind: 'select',
      initialValue: 'whole',
      label: [
        'What do you dispute?',
        'Was bestreiten Sie?',
        'Que contestez-vous ?',
        'Che cosa contesta?',
        'Что вы оспариваете?',
        'Šta osporavate?',
      ],
      options: {
        whole: [
          'The whole claim',
          'Die ganze Forderung',
          'Toute la créance',
          'L’intero credito',
          'Всё требование',
          'Celo potraživanje',
        ],
        part: ['A part of it', 'Einen Teil', 'Une partie', 'Una parte', 'Его часть', 'Jedan deo'],
      },
    },
    disputedAmount: {
      kind: 'money',
      when: { scope: 'part' },
      label: [
        'Disputed amount (CHF)',
        'Bestrittener Betrag (CHF)',
        'Montant contesté (CHF)',
        'Importo contestato (CHF)',
        'Оспариваемая сумма (CHF)',
        'Osporeni iznos (CHF)',
      ],
    },
    hasNoNewAssets: {
      kind: 'boolean',
      label: [
        'No new assets since my bankruptcy',
        'Kein neues Vermögen seit meinem Konkurs',
        'Pas de retour à meilleure fortune depuis ma faillite',
        'Nessun ritorno a miglior fortuna dopo il mio fallimento',
        'После банкротства нет нового имущества',
        'Nemam novu imovinu od stečaja',
      ],
      hint: [
        'Only for a debt from before the bankruptcy. You lose this defence unless you raise it now.',
        'Nur bei Schulden aus der Zeit vor dem Konkurs. Später ist diese Einrede verwirkt.',
        'Seulement pour une dette antérieure à la faillite. Plus tard, ce moyen est perdu.',
        'Solo per un debito anteriore al fallimento. Più tardi l’eccezione è perenta.',
        'Только для долга, возникшего до банкротства. Позже заявить об этом нельзя.',
        'Samo za dug nastao pre stečaja. Kasnije se na to ne možete pozvati.',
      ],
    },
    recipient: {
      kind: 'party',
      role: 'recipient',
      label: [
        'Enforcement office',
        'Betreibungsamt',
        'Office des poursuites',
        'Ufficio d’esecuzione',
        'Ведомство по взысканию долгов',
        'Služba za prinudnu naplatu',
      ],
      hint: [
        'Copy the address of the office from the payment order, not that of the creditor.',
        'Übernehmen Sie die Adresse des Amts vom Zahlungsbefehl, nicht die des Gläubigers.',
        'Reprenez l’adresse de l’office sur le commandement de payer, pas celle du créancier.',
        'Riprenda dal precetto l’indirizzo dell’ufficio, non quello del creditore.',
        'Перепишите из приказа адрес ведомства (Betreibungsamt), а не кредитора.',
        'Prepišite sa naloga adresu službe (Betreibungsamt), a ne poverioca.',
      ],
    },
    sender: SENDER_FIELD,
    ...PLACE_AND_DATE_FIELDS,
  },
  computeValues({ deliveryDate, signingDate }, today) {
    const deadline = calculateDeadline({ deadlineType: 'paymentOrderObjection', deliveryDate });
    const deadlineDate = deadline.status === 'valid' ? deadline.deadlineDate : null;
    return {
      deadlineDate,
      isLate: deadlineDate !== null && (today > deadlineDate || signingDate > deadlineDate),
      nonDisclosureDate: addDays(addMonths(deliveryDate, 3), 1),
    };
  },
  rules: [
    {
      field: 'deliveryDate',
      severity: 'error',
      when: values => values.deliveryDate > values.signingDate,
      text: [
        'This is after the date of your letter. Check both dates.',
        'Das liegt nach dem Datum Ihres Briefs. Prüfen Sie beide Daten.',
        'Cette date suit celle de votre lettre. Vérifiez les deux dates.',
        'Questa data è successiva a quella della lettera. Verifichi entrambe.',
        'Эта дата позже даты вашего письма. Проверьте обе даты.',
        'Ovaj datum je posle datuma vašeg pisma. Proverite oba.',
      ],
    },
    {
      field: 'deliveryDate',
      severity: 'warning',
      when: { isLate: true },
      text: [
        'The deadline probably ended on {deadlineDate:date}. Get advice at once: it can be restored only if you were prevented through no fault of your own.',
        'Die Frist ist voraussichtlich am {deadlineDate:date} abgelaufen. Lassen Sie sich sofort beraten: Sie wird nur bei unverschuldeter Verhinderung wiederhergestellt.',
        'Le délai a probablement expiré le {deadlineDate:date}. Demandez conseil sans attendre : il n’est restitué qu’en cas d’empêchement non fautif.',
        'Il termine è probabilmente scaduto il {deadlineDate:date}. Chieda subito consulenza: è restituito solo in caso di impedimento senza colpa.',
        'Срок, вероятно, истёк {deadlineDate:date}. Срочно обратитесь за консультацией: его восстановят, только если он пропущен не по вашей вине.',
        'Rok je verovatno istekao {deadlineDate:date}. Odmah potražite savet: vraća se samo ako ste bili sprečeni bez svoje krivice.',
      ],
    },
    {
      field: 'disputedAmount',
      severity: 'error',
      when: values => values.disputedAmount === 0,
      text: [
        'Enter the exact amount that you dispute.',
        'Geben Sie den bestrittenen Betrag genau an.',
        'Indiquez exactement le montant contesté.',
        'Indichi con precisione l’importo contestato.',
        'Укажите точную оспариваемую сумму.',
        'Navedite tačan osporeni iznos.',
      ],
    },
  ],
  warnings: [
    {
      when: { scope: 'part' },
      text: [
        'The enforcement can continue for the amount that you do not dispute.',
        'Für den unbestrittenen Betrag kann die Betreibung fortgesetzt werden.',
        'La poursuite peut continuer pour le montant non contesté.',
        'L’esecuzione può proseguire per l’importo non contestato.',
        'Взыскание неоспоренной суммы может быть продолжено.',
        'Naplata neosporenog iznosa može da se nastavi.',
      ],
    },
  ],
  content: [
    { letterHead: REGISTERED_LETTER_HEAD },
    {
      heading: [
        'Objection in debt enforcement no. {caseNumber}',
        'Rechtsvorschlag in der Betreibung Nr. {caseNumber}',
        'Opposition dans la poursuite n° {caseNumber}',
        'Opposizione nell’esecuzione n. {caseNumber}',
        'Возражение по делу о взыскании № {caseNumber}',
        'Prigovor u postupku naplate br. {caseNumber}',
      ],
    },
    SALUTATION,
    [
      'The payment order in the above enforcement (creditor: {creditor}) was served on me on {deliveryDate}.',
      'Der Zahlungsbefehl in der oben genannten Betreibung (Gläubiger: {creditor}) wurde mir am {deliveryDate} zugestellt.',
      'Le commandement de payer dans la poursuite susmentionnée (créancier : {creditor}) m’a été notifié le {deliveryDate}.',
      'il precetto esecutivo nell’esecuzione sopra indicata (creditore: {creditor}) mi è stato notificato il {deliveryDate}.',
      'Платёжный приказ по указанному делу (кредитор: {creditor}) вручён мне {deliveryDate}.',
      'platni nalog u navedenom postupku (poverilac: {creditor}) uručen mi je {deliveryDate}.',
    ],
    {
      when: { scope: 'whole' },
      isLocked: true,
      text: [
        '**I hereby object to the entire claim**, including interest and costs (Art. 74 DEBA).',
        '**Ich erhebe hiermit Rechtsvorschlag gegen die gesamte Forderung** samt Zinsen und Kosten (Art. 74 SchKG).',
        '**Par la présente, je forme opposition totale**, intérêts et frais compris (art. 74 LP).',
        '**Con la presente faccio opposizione all’intero credito**, compresi interessi e spese (art. 74 LEF).',
        '**Настоящим я заявляю возражение против всего требования**, включая проценты и расходы (ст. 74 SchKG).',
        '**Ovim ulažem prigovor na celo potraživanje**, uključujući kamatu i troškove (čl. 74 SchKG).',
      ],
    },
    {
      when: { scope: 'part' },
      isLocked: true,
      text: [
        '**I hereby object to the claim in the amount of {disputedAmount}**, including the interest and costs on that amount (Art. 74 para. 2 DEBA).',
        '**Ich erhebe hiermit Rechtsvorschlag für den Teilbetrag von {disputedAmount}** samt den darauf entfallenden Zinsen und Kosten (Art. 74 Abs. 2 SchKG).',
        '**Par la présente, je forme opposition partielle pour le montant de {disputedAmount}**, intérêts et frais y relatifs compris (art. 74 al. 2 LP).',
        '**Con la presente faccio opposizione parziale per l’importo di {disputedAmount}**, compresi i relativi interessi e spese (art. 74 cpv. 2 LEF).',
        '**Настоящим я заявляю возражение в части суммы {disputedAmount}**, включая проценты и расходы по ней (ст. 74 ч. 2 SchKG).',
        '**Ovim ulažem prigovor za iznos od {disputedAmount}**, uključujući kamatu i troškove na taj iznos (čl. 74 st. 2 SchKG).',
      ],
    },
    {
      when: { hasNoNewAssets: true },
      isLocked: true,
      text: [
        'I also expressly raise the defence that I have acquired **no new assets** since my bankruptcy (Art. 75 para. 2 and Art. 265a DEBA).',
        'Zusätzlich erhebe ich ausdrücklich die Einrede, seit meinem Konkurs **nicht zu neuem Vermögen** gekommen zu sein (Art. 75 Abs. 2 und Art. 265a SchKG).',
        'J’invoque en outre expressément le **non-retour à meilleure fortune** depuis ma faillite (art. 75 al. 2 et art. 265a LP).',
        'Sollevo inoltre espressamente l’eccezione di **non ritorno a miglior fortuna** dopo il mio fallimento (art. 75 cpv. 2 e art. 265a LEF).',
        'Кроме того, я прямо заявляю, что после банкротства у меня **не появилось нового имущества** (ст. 75 ч. 2 и ст. 265a SchKG).',
        'Pored toga, izričito ističem da od stečaja **nemam novu imovinu** (čl. 75 st. 2 i čl. 265a SchKG).',
      ],
    },
    [
      'Please confirm this objection to me in writing, free of charge (Art. 74 para. 3 DEBA).',
      'Ich bitte Sie, mir den Rechtsvorschlag gebührenfrei zu bescheinigen (Art. 74 Abs. 3 SchKG).',
      'Je vous prie de me donner gratuitement acte de cette opposition (art. 74 al. 3 LP).',
      'Vi prego di darmi gratuitamente atto dell’opposizione (art. 74 cpv. 3 LEF).',
      'Прошу бесплатно выдать мне подтверждение этого возражения (ст. 74 ч. 3 SchKG).',
      'Molim vas da mi besplatno izdate potvrdu o ovom prigovoru (čl. 74 st. 3 SchKG).',
    ],
    CLOSING,
    { signatures: ['{sender.name}'] },
  ],
  nextSteps: [
    { text: SIGN_IN_INK },
    { text: CHECK_AUTHORITY_ADDRESS },
    {
      text: [
        'Hand it in at the office’s counter or send it by registered mail, best today. The Swiss postmark counts. Do not use e-mail, and do not send it to the creditor.',
        'Geben Sie den Brief am Schalter des Amts ab oder senden Sie ihn eingeschrieben, am besten heute. Es gilt der Schweizer Poststempel. Nicht per E-Mail und nicht an den Gläubiger.',
        'Déposez la lettre au guichet de l’office ou envoyez-la en recommandé, si possible aujourd’hui. Le cachet de la Poste suisse fait foi. Ni par e-mail, ni au créancier.',
        'Consegni la lettera allo sportello dell’ufficio o la invii per raccomandata, meglio oggi. Fa stato il timbro della Posta svizzera. Non per e-mail e non al creditore.',
        'Сдайте письмо в ведомство или отправьте заказным, лучше сегодня. Считается штемпель швейцарской почты. Не отправляйте его по e-mail или кредитору.',
        'Predajte pismo na šalteru službe ili ga pošaljite preporučeno, najbolje danas. Važi žig švajcarske pošte. Ne šaljite ga e-poštom niti poveriocu.',
      ],
      articleIds: ['SchKG 74', 'SchKG 75'],
      deadline: {
        dateKey: 'deadlineDate',
        delivery: 'post',
        title: [
          'Last day for the objection',
          'Letzter Tag für den Rechtsvorschlag',
          'Dernier jour pour l’opposition',
          'Ultimo giorno per l’opposizione',
          'Последний день для возражения',
          'Poslednji dan za prigovor',
        ],
      },
    },
    { text: KEEP_COPY_AND_RECEIPT },
    {
      text: [
        'The office has not checked the claim. To continue, the creditor must have your objection set aside. Give no reasons and sign no acknowledgement of the disputed debt.',
        'Das Amt hat die Forderung nicht geprüft. Um fortzufahren, muss der Gläubiger den Rechtsvorschlag beseitigen lassen. Begründen Sie nichts und anerkennen Sie die bestrittene Schuld nicht.',
        'L’office n’a pas examiné la créance. Pour continuer, le créancier doit faire lever l’opposition. Ne motivez rien et ne reconnaissez pas la dette contestée.',
        'L’ufficio non ha verificato il credito. Per proseguire, il creditore deve far rigettare l’opposizione. Non dia motivazioni e non riconosca il debito contestato.',
        'Ведомство не проверяло требование. Чтобы продолжить, кредитор должен добиться снятия возражения. Ничего не объясняйте и не признавайте спорный долг.',
        'Služba nije proverila potraživanje. Da bi nastavio, poverilac mora da izdejstvuje uklanjanje prigovora. Ništa ne obrazlažite i ne priznajte osporeni dug.',
      ],
      articleIds: ['SchKG 78', 'SchKG 79', 'SchKG 82'],
    },
    {
      when: { scope: 'whole' },
      text: [
        'If the creditor has done nothing 3 months after service, ask the office to stop showing the entry to third parties.',
        'Hat der Gläubiger 3 Monate nach der Zustellung nichts unternommen, können Sie verlangen, dass Dritte den Eintrag nicht mehr sehen.',
        'Si le créancier n’a rien entrepris 3 mois après la notification, demandez à l’office de ne plus communiquer la poursuite aux tiers.',
        'Se 3 mesi dopo la notifica il creditore non ha agito, chieda all’ufficio di non comunicare più l’esecuzione a terzi.',
        'Если за 3 месяца после вручения кредитор ничего не предпринял, попросите ведомство не показывать запись третьим лицам.',
        'Ako poverilac ništa ne preduzme 3 meseca od uručenja, zatražite da služba više ne prikazuje upis trećim licima.',
      ],
      articleIds: ['SchKG 8a'],
      deadline: {
        dateKey: 'nonDisclosureDate',
        title: [
          'Ask to hide the entry',
          'Nichtbekanntgabe beantragen',
          'Demander la non-divulgation',
          'Chiedere la non comunicazione',
          'Попросить скрыть запись',
          'Zatražiti skrivanje upisa',
        ],
      },
    },
  ],
});
