import { addDays } from '../../../src/domain/calendarDate';
import { OFFICIAL_LANGUAGES } from '../../../src/domain/templates/documentLanguage';
import { defineTemplate } from '../../../src/domain/templates/Template';
import { CLAIM_RULES, DEBT_LABELS } from '../common/debt';
import { CLOSING, REGISTERED_LETTER_HEAD, SALUTATION } from '../common/letter';
import { KEEP_COPY_AND_RECEIPT, SIGN_IN_INK } from '../common/nextSteps';
import { fields } from './fields';

export const template = defineTemplate({
  languages: OFFICIAL_LANGUAGES,
  fields,
  computeValues: ({ defaultDate }) => ({
    interestStartDate: defaultDate && addDays(defaultDate, 1),
  }),
  rules: [
    ...CLAIM_RULES,
    {
      field: 'debtor',
      severity: 'warning',
      when: values => values.debtor.countryCode !== 'CH',
      text: [
        'A debtor abroad can be pursued in Switzerland only in special cases. Get advice first.',
        'Wer im Ausland wohnt, kann nur ausnahmsweise in der Schweiz betrieben werden. Lassen Sie sich zuerst beraten.',
        'Un débiteur à l’étranger ne peut être poursuivi en Suisse qu’exceptionnellement. Demandez d’abord conseil.',
        'Un debitore all’estero può essere escusso in Svizzera solo in casi particolari. Chieda prima consiglio.',
        'С должника за границей можно взыскивать в Швейцарии лишь в особых случаях. Сначала проконсультируйтесь.',
        'Protiv dužnika u inostranstvu naplata je u Švajcarskoj moguća samo izuzetno. Prvo potražite savet.',
      ],
    },
    {
      field: 'sender',
      severity: 'warning',
      when: values => values.sender.countryCode !== 'CH',
      text: [
        'You live abroad: add an address in Switzerland to the text. Otherwise your mail stays at the enforcement office.',
        'Sie wohnen im Ausland: Ergänzen Sie im Text ein Zustelldomizil in der Schweiz. Sonst bleibt Ihre Post auf dem Betreibungsamt.',
        'Vous habitez à l’étranger : ajoutez au texte un domicile élu en Suisse. Sinon, votre courrier reste à l’office.',
        'Lei abita all’estero: aggiunga al testo un domicilio eletto in Svizzera. Altrimenti la Sua posta resta presso l’ufficio.',
        'Вы живёте за границей: добавьте в текст адрес в Швейцарии. Иначе ваша почта останется в ведомстве.',
        'Živite u inostranstvu: dodajte u tekst adresu u Švajcarskoj. Inače vaša pošta ostaje u uredu.',
      ],
    },
  ],
  content: [
    { letterHead: REGISTERED_LETTER_HEAD },
    {
      heading: [
        'Debt enforcement request (Art. 67 DEBA)',
        'Betreibungsbegehren (Art. 67 SchKG)',
        'Réquisition de poursuite (art. 67 LP)',
        'Domanda d’esecuzione (art. 67 LEF)',
        'Заявление о взыскании долга (ст. 67 SchKG)',
        'Zahtev za prinudnu naplatu (čl. 67 SchKG)',
      ],
    },
    SALUTATION,
    {
      isLocked: true,
      text: [
        'Please start debt enforcement for the following claim, plus costs, and serve the payment order.',
        'Bitte leiten Sie für die folgende Forderung zuzüglich Kosten die Betreibung ein und stellen Sie den Zahlungsbefehl zu.',
        'Veuillez engager la poursuite pour la créance suivante, frais en sus, et notifier le commandement de payer.',
        'Vogliate avviare l’esecuzione per il seguente credito, oltre alle spese, e notificare il precetto esecutivo.',
        'Прошу начать взыскание по следующему требованию, включая расходы, и вручить платёжный приказ.',
        'Molim da pokrenete prinudnu naplatu sledećeg potraživanja, uz troškove, i dostavite platni nalog.',
      ],
    },
    {
      isLocked: true,
      rows: [
        { label: DEBT_LABELS.debtor, value: '{debtor:lines}' },
        { when: { birthDate: true }, label: fields.birthDate.label, value: '{birthDate}' },
        { label: DEBT_LABELS.creditor, value: '{sender:lines}' },
        { label: fields.iban.label, value: '{iban}' },
        { label: DEBT_LABELS.claim, value: '**{principal}**' },
        {
          when: { ratePercent: true },
          label: DEBT_LABELS.interest,
          value: [
            '{ratePercent} % from {interestStartDate:date}',
            '{ratePercent} % seit {interestStartDate:date}',
            '{ratePercent} % dès le {interestStartDate:date}',
            '{ratePercent} % dal {interestStartDate:date}',
            '{ratePercent} % с {interestStartDate:date}',
            '{ratePercent} % od {interestStartDate:date}',
          ],
        },
        { label: fields.ground.label, value: '{ground}' },
      ],
    },
    [
      'Please confirm receipt of this request, which is free of charge (Art. 67 para. 3 DEBA).',
      'Bitte bescheinigen Sie den Eingang dieses Begehrens gebührenfrei (Art. 67 Abs. 3 SchKG).',
      'Veuillez délivrer gratuitement un reçu de la présente réquisition (art. 67 al. 3 LP).',
      'Vogliate rilasciare gratuitamente ricevuta della presente domanda (art. 67 cpv. 3 LEF).',
      'Прошу бесплатно подтвердить получение этого заявления (ст. 67 абз. 3 SchKG).',
      'Molim da besplatno potvrdite prijem ovog zahteva (čl. 67 st. 3 SchKG).',
    ],
    CLOSING,
    { signatures: ['{sender.name}'] },
  ],
  nextSteps: [
    { text: SIGN_IN_INK },
    {
      articleIds: ['SchKG 46', 'SchKG 67'],
      text: [
        'Check that this office is responsible for {debtor.town}, and send the request by registered mail. You need not enclose evidence.',
        'Prüfen Sie, ob dieses Amt für {debtor.town} zuständig ist, und senden Sie das Begehren eingeschrieben. Beweise müssen Sie nicht beilegen.',
        'Vérifiez que cet office est compétent pour {debtor.town} et envoyez la réquisition en recommandé. Aucune preuve n’est à joindre.',
        'Verifichi che questo ufficio sia competente per {debtor.town} e invii la domanda per raccomandata. Non occorre allegare prove.',
        'Проверьте, что это ведомство обслуживает {debtor.town}, и отправьте заявление заказным письмом. Доказательства прилагать не нужно.',
        'Proverite da li je ovaj ured nadležan za {debtor.town} i pošaljite zahtev preporučeno. Dokaze ne morate prilagati.',
      ],
    },
    { text: KEEP_COPY_AND_RECEIPT },
    {
      articleIds: ['SchKG 68'],
      text: [
        'You advance the office’s fees. You get them back only if the debtor pays.',
        'Die Gebühren des Amts schiessen Sie vor. Sie erhalten sie nur zurück, wenn der Schuldner zahlt.',
        'Vous avancez les frais de l’office. Vous ne les récupérez que si le débiteur paie.',
        'Lei anticipa le spese dell’ufficio. Le recupera solo se il debitore paga.',
        'Сборы ведомства вы оплачиваете вперёд. Они вернутся, только если должник заплатит.',
        'Takse ureda plaćate unapred. Vraćaju vam se samo ako dužnik plati.',
      ],
    },
    {
      articleIds: ['SchKG 79', 'SchKG 80', 'SchKG 82'],
      text: [
        'If the debtor objects, a court must set the objection aside. That is quick with a judgment or a signed acknowledgement of the debt. With only an invoice, you must sue.',
        'Erhebt der Schuldner Rechtsvorschlag, muss ein Gericht ihn beseitigen. Mit einem Urteil oder einer unterschriebenen Schuldanerkennung geht das rasch (Rechtsöffnung). Mit einer blossen Rechnung müssen Sie klagen.',
        'Si le débiteur fait opposition, un juge doit l’écarter. C’est rapide avec un jugement ou une reconnaissance de dette signée (mainlevée). Avec une simple facture, il faut agir en justice.',
        'Se il debitore fa opposizione, un giudice deve eliminarla. Con una sentenza o un riconoscimento di debito firmato è rapido (rigetto). Con una semplice fattura occorre fare causa.',
        'Если должник заявит возражение, снять его должен суд. С решением суда или подписанным признанием долга это быстро. Если есть только счёт, придётся подавать иск.',
        'Ako dužnik uloži prigovor, mora ga otkloniti sud. Uz presudu ili potpisano priznanje duga to ide brzo. Ako imate samo račun, morate da tužite.',
      ],
    },
    {
      articleIds: ['SchKG 88'],
      text: [
        'If the debtor neither pays nor objects, ask the office to continue: at the earliest 20 days and at the latest one year after the payment order was served.',
        'Zahlt der Schuldner nicht und erhebt er keinen Rechtsvorschlag, stellen Sie das Fortsetzungsbegehren: frühestens 20 Tage und spätestens ein Jahr nach Zustellung des Zahlungsbefehls.',
        'Sans paiement ni opposition, requérez la continuation de la poursuite : au plus tôt 20 jours et au plus tard un an après la notification du commandement de payer.',
        'Senza pagamento né opposizione, chieda la continuazione: al più presto 20 giorni e al più tardi un anno dopo la notificazione del precetto.',
        'Если нет ни оплаты, ни возражения, подайте заявление о продолжении: не раньше 20 дней и не позже года после вручения платёжного приказа.',
        'Ako nema ni uplate ni prigovora, zatražite nastavak: najranije 20 dana, a najkasnije godinu dana posle dostave platnog naloga.',
      ],
    },
  ],
});
