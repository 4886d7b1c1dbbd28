import { OFFICIAL_LANGUAGES } from '../../../src/domain/templates/documentLanguage';
import { defineTemplate } from '../../../src/domain/templates/Template';
import { PLACE_AND_DATE_FIELDS, SENDER_FIELD } from '../common/fields';
import { CLOSING, REGISTERED_LETTER_HEAD, SALUTATION } from '../common/letter';
import { CHECK_AUTHORITY_ADDRESS, KEEP_COPY_AND_RECEIPT, SIGN_IN_INK } from '../common/nextSteps';
import {
  CASE_NUMBER_FIELD,
  checkDecisionDates,
  computeObjectionDeadline,
  DECISION_RECEIPT_FIELDS,
  KEEP_ENVELOPE_STEP,
  POST_OBJECTION_STEP,
  REFERENCE_ROWS,
  UNKNOWN_RECEIPT_WARNING,
} from '../common/objection';

export const template = defineTemplate({
  languages: OFFICIAL_LANGUAGES,
  fields: {
    caseNumber: {
      ...CASE_NUMBER_FIELD,
      section: [
        'Penalty order against you',
        'Strafbefehl gegen Sie',
        'Ordonnance pénale vous visant',
        'Decreto d’accusa nei Suoi confronti',
        'Приказ о наказании в отношении вас',
        'Kazneni nalog protiv vas',
      ],
    },
    ...DECISION_RECEIPT_FIELDS,
    requestsFile: {
      kind: 'boolean',
      initialValue: true,
      section: ['Requests', 'Anträge', 'Requêtes', 'Richieste', 'Ходатайства', 'Zahtevi'],
      label: [
        'Ask to see the case file',
        'Akteneinsicht verlangen',
        'Demander à consulter le dossier',
        'Chiedere di esaminare gli atti',
        'Запросить материалы дела',
        'Zatražiti uvid u spise',
      ],
    },
    interpreterLanguage: {
      kind: 'text',
      isOptional: true,
      label: [
        'I need an interpreter for',
        'Ich brauche eine Übersetzung auf',
        'J’ai besoin d’un interprète en',
        'Mi serve un interprete per',
        'Нужен переводчик на язык',
        'Potreban mi je tumač za',
      ],
      hint: [
        'Name your language in the language of the letter, such as “Englisch”.',
        'Nennen Sie Ihre Sprache in der Sprache des Briefs, etwa «Portugiesisch».',
        'Indiquez votre langue dans celle de la lettre, par exemple « portugais ».',
        'Indichi la Sua lingua in quella della lettera, per esempio «portoghese».',
        'Укажите свой язык на языке письма, например «Russisch».',
        'Navedite svoj jezik na jeziku pisma, na primer „Serbisch“.',
      ],
    },
    recipient: {
      kind: 'party',
      role: 'recipient',
      label: [
        'Issuing authority',
        'Ausstellende Behörde',
        'Autorité qui a rendu l’ordonnance',
        'Autorità che ha emesso il decreto',
        'Орган, вынесший приказ',
        'Organ koji je izdao nalog',
      ],
      hint: [
        'Usually the public prosecutor. Copy the address from the penalty order.',
        'Meist die Staatsanwaltschaft. Übernehmen Sie die Adresse vom Strafbefehl.',
        'En général le ministère public. Reprenez l’adresse sur l’ordonnance.',
        'Di regola il pubblico ministero. Riprenda l’indirizzo dal decreto.',
        'Обычно прокуратура. Перепишите адрес из приказа.',
        'Obično tužilaštvo. Prepišite adresu sa naloga.',
      ],
    },
    sender: SENDER_FIELD,
    ...PLACE_AND_DATE_FIELDS,
  },
  checkValues: checkDecisionDates,
  computeValues: (values, today) =>
    computeObjectionDeadline('penaltyOrderObjection', values, today),
  rules: [
    {
      field: 'receiptMethod',
      severity: 'warning',
      when: { isLate: true },
      text: [
        'The deadline probably ended on {deadlineDate:date}. Get advice at once. If you were prevented through no fault of your own, ask for restoration and object within 30 days after the obstacle ends (Art. 94 CrimPC).',
        'Die Frist ist voraussichtlich am {deadlineDate:date} abgelaufen. Lassen Sie sich sofort beraten. Bei unverschuldeter Verhinderung sind Wiederherstellungsgesuch und Einsprache innert 30 Tagen nach deren Wegfall einzureichen (Art. 94 StPO).',
        'Le délai a probablement expiré le {deadlineDate:date}. Demandez vite conseil. En cas d’empêchement non fautif, demandez la restitution et formez opposition dans les 30 jours dès sa fin (art. 94 CPP).',
        'Il termine è probabilmente scaduto il {deadlineDate:date}. Chieda subito consulenza. In caso di impedimento senza colpa, chieda la restituzione e faccia opposizione entro 30 giorni dalla sua cessazione (art. 94 CPP).',
        'Срок, вероятно, истёк {deadlineDate:date}. Срочно обратитесь за консультацией. Если он пропущен не по вашей вине, подайте просьбу о восстановлении и возражение за 30 дней после устранения препятствия (ст. 94 StPO).',
        'Rok je verovatno istekao {deadlineDate:date}. Odmah potražite savet. Ako ste bili sprečeni bez svoje krivice, zatražite vraćanje roka i uložite prigovor u roku od 30 dana od prestanka smetnje (čl. 94 StPO).',
      ],
    },
  ],
  warnings: [
    UNKNOWN_RECEIPT_WARNING,
    [
      'Add nothing about what happened. As the accused you need give no reasons, and what you write can be used against you.',
      'Ergänzen Sie nichts zum Vorfall. Als beschuldigte Person müssen Sie nichts begründen, und was Sie schreiben, kann gegen Sie verwendet werden.',
      'N’ajoutez rien sur les faits. Le prévenu n’a pas à motiver son opposition, et ce que vous écrivez peut être retenu contre vous.',
      'Non aggiunga nulla sui fatti. L’imputato non deve motivare l’opposizione, e ciò che scrive può essere usato contro di Lei.',
      'Ничего не добавляйте о случившемся. Обвиняемый не обязан приводить доводы, а написанное могут использовать против вас.',
      'Ne dodajte ništa o događaju. Okrivljeni ne mora da navodi razloge, a ono što napišete može se upotrebiti protiv vas.',
    ],
  ],
  content: [
    { letterHead: REGISTERED_LETTER_HEAD },
    {
      heading: [
        'Objection to the penalty order of {letterDate}',
        'Einsprache gegen den Strafbefehl vom {letterDate}',
        'Opposition à l’ordonnance pénale du {letterDate}',
        'Opposizione al decreto d’accusa del {letterDate}',
        'Возражение на приказ о наказании от {letterDate}',
        'Prigovor na kazneni nalog od {letterDate}',
      ],
    },
    { rows: REFERENCE_ROWS },
    SALUTATION,
    {
      isLocked: true,
      text: [
        '**I hereby object to the above penalty order in its entirety** (Art. 354 para. 1 let. a CrimPC).',
        '**Gegen den oben genannten Strafbefehl erhebe ich hiermit vollumfänglich Einsprache** (Art. 354 Abs. 1 Bst. a StPO).',
        '**Par la présente, je forme opposition à l’ordonnance pénale susmentionnée dans son intégralité** (art. 354 al. 1 let. a CPP).',
        '**con la presente interpongo opposizione integrale al decreto d’accusa sopra indicato** (art. 354 cpv. 1 lett. a CPP).',
        '**Настоящим я заявляю возражение на указанный приказ о наказании в полном объёме** (ст. 354 ч. 1 п. a StPO).',
        '**ovim ulažem prigovor na navedeni kazneni nalog u celosti** (čl. 354 st. 1 tač. a StPO).',
      ],
    },
    [
      'As the accused, I am not required to give reasons (Art. 354 para. 2 CrimPC). I reserve the right to make a statement and to request evidence.',
      'Als beschuldigte Person muss ich die Einsprache nicht begründen (Art. 354 Abs. 2 StPO). Eine Stellungnahme und Beweisanträge behalte ich mir vor.',
      'L’opposition du prévenu n’a pas à être motivée (art. 354 al. 2 CPP). Je me réserve de me déterminer et de requérir des preuves.',
      'L’opposizione dell’imputato non deve essere motivata (art. 354 cpv. 2 CPP). Mi riservo di presentare osservazioni e istanze probatorie.',
      'Возражение обвиняемого не требует обоснования (ст. 354 ч. 2 StPO). Оставляю за собой право дать объяснения и заявить ходатайства о доказательствах.',
      'Prigovor okrivljenog ne mora biti obrazložen (čl. 354 st. 2 StPO). Zadržavam pravo da se izjasnim i predložim dokaze.',
    ],
    {
      when: { requestsFile: true },
      text: [
        'I request access to the case file before any hearing (Art. 101 CrimPC). Please tell me when and how I can inspect it.',
        'Ich ersuche um Akteneinsicht vor einer allfälligen Einvernahme (Art. 101 StPO). Bitte teilen Sie mir mit, wann und wie ich die Akten einsehen kann.',
        'Je demande à consulter le dossier avant toute audition (art. 101 CPP) et vous prie de m’en indiquer les modalités.',
        'Chiedo di esaminare gli atti prima di un eventuale interrogatorio (art. 101 CPP) e vi prego di indicarmene le modalità.',
        'Прошу ознакомить меня с материалами дела до возможного допроса (ст. 101 StPO) и сообщить, когда и как это можно сделать.',
        'Tražim uvid u spise pre eventualnog saslušanja (čl. 101 StPO). Molim da mi javite kada i kako mogu da ih pregledam.',
      ],
    },
    {
      when: { interpreterLanguage: true },
      text: [
        'I do not have sufficient command of the language of the proceedings. I request an interpreter for every hearing and a translation of the essential content of the penalty order (Art. 68 CrimPC). My language: {interpreterLanguage}.',
        'Ich beherrsche die Verfahrenssprache nicht genügend. Ich beantrage eine Übersetzung bei allen Einvernahmen und Verhandlungen sowie des wesentlichen Inhalts des Strafbefehls (Art. 68 StPO). Meine Sprache: {interpreterLanguage}.',
        'Je ne maîtrise pas suffisamment la langue de la procédure. Je requiers un interprète à chaque audition et audience ainsi que la traduction du contenu essentiel de l’ordonnance (art. 68 CPP). Ma langue : {interpreterLanguage}.',
        'Non padroneggio a sufficienza la lingua del procedimento. Chiedo un interprete per ogni interrogatorio e udienza e la traduzione del contenuto essenziale del decreto (art. 68 CPP). La mia lingua: {interpreterLanguage}.',
        'Я недостаточно владею языком производства. Прошу обеспечить переводчика на всех допросах и заседаниях и перевести основное содержание приказа (ст. 68 StPO). Мой язык: {interpreterLanguage}.',
        'Ne vladam dovoljno jezikom postupka. Tražim tumača na svim saslušanjima i ročištima i prevod bitnog sadržaja naloga (čl. 68 StPO). Moj jezik: {interpreterLanguage}.',
      ],
    },
    CLOSING,
    { signatures: ['{sender.name}'] },
  ],
  nextSteps: [
    { text: SIGN_IN_INK },
    { text: CHECK_AUTHORITY_ADDRESS },
    POST_OBJECTION_STEP,
    {
      text: [
        'The 10 days also run during court holidays. Without a valid objection, the order becomes a final judgment (Art. 89 and 354 CrimPC).',
        'Die 10 Tage laufen auch während der Gerichtsferien. Ohne gültige Einsprache wird der Strafbefehl zum rechtskräftigen Urteil (Art. 89 und 354 StPO).',
        'Les 10 jours courent aussi pendant les féries. Sans opposition valable, l’ordonnance vaut jugement entré en force (art. 89 et 354 CPP).',
        'I 10 giorni decorrono anche durante le ferie giudiziarie. Senza valida opposizione il decreto diviene sentenza passata in giudicato (art. 89 e 354 CPP).',
        '10 дней идут и во время судебных каникул. Без действительного возражения приказ становится вступившим в силу приговором (ст. 89 и 354 StPO).',
        'Rok od 10 dana teče i tokom sudskog odmora. Bez valjanog prigovora nalog postaje pravnosnažna presuda (čl. 89 i 354 StPO).',
      ],
    },
    { text: KEEP_COPY_AND_RECEIPT },
    KEEP_ENVELOPE_STEP,
    {
      text: [
        'Collect your mail and attend every hearing. If you are absent without an excuse, your objection counts as withdrawn (Art. 355 and 356 CrimPC).',
        'Holen Sie Ihre Post ab und folgen Sie jeder Vorladung. Bleiben Sie unentschuldigt fern, gilt die Einsprache als zurückgezogen (Art. 355 und 356 StPO).',
        'Retirez votre courrier et répondez à chaque citation. En cas d’absence sans excuse, l’opposition est réputée retirée (art. 355 et 356 CPP).',
        'Ritiri la posta e dia seguito a ogni citazione. In caso di assenza ingiustificata l’opposizione è considerata ritirata (art. 355 e 356 CPP).',
        'Забирайте почту и являйтесь по каждому вызову. При неявке без уважительной причины возражение считается отозванным (ст. 355 и 356 StPO).',
        'Preuzimajte poštu i odazovite se svakom pozivu. Ako neopravdano izostanete, prigovor se smatra povučenim (čl. 355 i 356 StPO).',
      ],
    },
    {
      text: [
        'The prosecutor can drop the case, issue a new order, or take the case to court. The penalty and the costs can also rise (Art. 355 CrimPC).',
        'Die Staatsanwaltschaft kann das Verfahren einstellen, einen neuen Strafbefehl erlassen oder den Fall vor Gericht bringen. Strafe und Kosten können auch steigen (Art. 355 StPO).',
        'Le ministère public peut classer l’affaire, rendre une nouvelle ordonnance ou saisir le tribunal. La peine et les frais peuvent aussi augmenter (art. 355 CPP).',
        'Il pubblico ministero può abbandonare il procedimento, emettere un nuovo decreto o portare il caso in tribunale. Pena e spese possono anche aumentare (art. 355 CPP).',
        'Прокуратура может прекратить дело, вынести новый приказ или передать дело в суд. Наказание и расходы могут и вырасти (ст. 355 StPO).',
        'Tužilaštvo može da obustavi postupak, izda novi nalog ili iznese predmet pred sud. Kazna i troškovi mogu i da porastu (čl. 355 StPO).',
      ],
    },
    {
      text: [
        'If you are not a Swiss citizen, see a lawyer: a conviction can affect your residence permit. Send the objection first.',
        'Ohne Schweizer Bürgerrecht sollten Sie sich anwaltlich beraten lassen: Eine Verurteilung kann Ihre Bewilligung gefährden. Senden Sie zuerst die Einsprache.',
        'Si vous n’avez pas la nationalité suisse, consultez un avocat : une condamnation peut affecter votre permis de séjour. Envoyez d’abord l’opposition.',
        'Se non ha la cittadinanza svizzera, consulti un avvocato: una condanna può incidere sul permesso di soggiorno. Invii prima l’opposizione.',
        'Если у вас нет гражданства Швейцарии, обратитесь к адвокату: осуждение может повлиять на вид на жительство. Сначала отправьте возражение.',
        'Ako nemate švajcarsko državljanstvo, obratite se advokatu: osuda može uticati na boravišnu dozvolu. Prvo pošaljite prigovor.',
      ],
    },
  ],
});
