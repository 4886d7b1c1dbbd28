import { defineTemplate } from '../../../src/domain/templates/Template';
import { LABELS } from '../../invoices/labels';
import { PAYMENT_RULES, SEND_PAYMENT_PART } from '../../invoices/payment';
import { AFTER_LETTER_DATE, CLAIM_RULES, DEBT_LABELS } from '../common/debt';
import { CLOSING, LETTER_HEAD, REGISTERED_LETTER_HEAD, SALUTATION } from '../common/letter';
import { computeValues } from './computeValues';
import { fields } from './fields';

export const template = defineTemplate({
  fields,
  computeValues,
  rules: [
    ...CLAIM_RULES,
    ...PAYMENT_RULES,
    {
      field: 'invoiceDate',
      severity: 'error',
      when: values => values.invoiceDate > values.signingDate,
      text: AFTER_LETTER_DATE,
    },
    {
      field: 'payments',
      severity: 'error',
      when: values => values.payments.some(({ date }) => date > values.signingDate),
      text: AFTER_LETTER_DATE,
    },
    {
      field: 'dueDate',
      severity: 'error',
      when: values => values.dueDate >= values.signingDate,
      text: [
        'The invoice is not overdue yet. Date the reminder after {dueDate}.',
        'Die Rechnung ist noch nicht überfällig. Datieren Sie die Mahnung nach dem {dueDate}.',
        'La facture n’est pas encore en retard. Datez le rappel après le {dueDate}.',
        'La fattura non è ancora scaduta. Dati il sollecito dopo il {dueDate}.',
        'Счёт ещё не просрочен. Дата напоминания должна быть позже {dueDate}.',
        'Račun još ne kasni. Opomena mora imati datum posle {dueDate}.',
      ],
    },
    {
      field: 'payments',
      severity: 'error',
      when: { isSettled: true },
      text: [
        'These payments cover the whole invoice.',
        'Diese Zahlungen decken die ganze Rechnung.',
        'Ces paiements couvrent toute la facture.',
        'Questi pagamenti coprono l’intera fattura.',
        'Эти платежи покрывают весь счёт.',
        'Ove uplate pokrivaju ceo račun.',
      ],
    },
  ],
  content: [
    { when: { stage: 'first' }, letterHead: LETTER_HEAD },
    { when: { stage: 'final' }, letterHead: REGISTERED_LETTER_HEAD },
    {
      heading: [
        '{stage|Payment reminder|Final reminder}: invoice {invoiceNumber} of {invoiceDate}',
        '{stage|Mahnung|Letzte Mahnung}: Rechnung {invoiceNumber} vom {invoiceDate}',
        '{stage|Rappel|Dernier rappel} : facture {invoiceNumber} du {invoiceDate}',
        '{stage|Sollecito|Ultimo sollecito}: fattura {invoiceNumber} del {invoiceDate}',
        '{stage|Напоминание об оплате|Последнее напоминание}: счёт {invoiceNumber} от {invoiceDate}',
        '{stage|Opomena|Poslednja opomena}: račun {invoiceNumber} od {invoiceDate}',
      ],
    },
    SALUTATION,
    {
      isLocked: true,
      text: [
        'This invoice fell due on {dueDate} and has not yet been settled{payments| in full|}. Please pay **{totalText}** by **{newDueDate:date}**.',
        'Diese Rechnung war am {dueDate} fällig und ist noch nicht {payments|vollständig |}beglichen. Bitte überweisen Sie **{totalText}** bis zum **{newDueDate:date}**.',
        'Cette facture, échue le {dueDate}, n’est pas encore {payments|entièrement |}soldée. Veuillez verser **{totalText}** d’ici au **{newDueDate:date}**.',
        'Questa fattura è scaduta il {dueDate} e non è ancora {payments|interamente |}saldata. Voglia versare **{totalText}** entro il **{newDueDate:date}**.',
        'Срок оплаты этого счёта истёк {dueDate}, но он ещё не погашен{payments| полностью|}. Просьба перечислить **{totalText}** до **{newDueDate:date}**.',
        'Ovaj račun je dospeo {dueDate} i još nije izmiren{payments| u celosti|}. Molimo da uplatite **{totalText}** do **{newDueDate:date}**.',
      ],
    },
    {
      when: { hasStatement: true },
      isTotals: true,
      rows: [
        { label: fields.principal.label, value: '{principalText}' },
        { when: { hasInterest: true }, label: DEBT_LABELS.interest, value: '{interestText}' },
        { when: { agreedFee: true }, label: fields.agreedFee.label, value: '{feeText}' },
        { when: { payments: true }, label: fields.payments.label, value: '{paidText}' },
        { label: LABELS.boldTotal, value: '**{totalText}**' },
      ],
    },
    {
      when: { hasInterest: true },
      text: [
        'Default interest of {ratePercent} % a year is calculated from {interestStartDate:date} to {signingDate} and runs until payment (Art. 104 CO).',
        'Der Verzugszins von {ratePercent} % pro Jahr ist vom {interestStartDate:date} bis zum {signingDate} berechnet und läuft bis zur Zahlung weiter (Art. 104 OR).',
        'L’intérêt moratoire de {ratePercent} % l’an est calculé du {interestStartDate:date} au {signingDate} et court jusqu’au paiement (art. 104 CO).',
        'Gli interessi di mora del {ratePercent} % annuo sono calcolati dal {interestStartDate:date} al {signingDate} e decorrono fino al pagamento (art. 104 CO).',
        'Проценты за просрочку, {ratePercent} % годовых, рассчитаны с {interestStartDate:date} по {signingDate} и начисляются до оплаты (ст. 104 OR).',
        'Zatezna kamata od {ratePercent} % godišnje obračunata je od {interestStartDate:date} do {signingDate} i teče do isplate (čl. 104 OR).',
      ],
    },
    {
      when: { defaultDate: false },
      text: [
        'Default interest of 5 % a year is owed from receipt of this reminder at the latest (Art. 102 and 104 CO).',
        'Spätestens ab Erhalt dieser Mahnung ist ein Verzugszins von 5 % pro Jahr geschuldet (Art. 102 und 104 OR).',
        'Un intérêt moratoire de 5 % l’an est dû au plus tard dès réception de ce rappel (art. 102 et 104 CO).',
        'Al più tardi dalla ricezione di questo sollecito sono dovuti interessi di mora del 5 % annuo (art. 102 e 104 CO).',
        'Не позднее получения этого напоминания начисляются проценты за просрочку, 5 % годовых (ст. 102 и 104 OR).',
        'Najkasnije od prijema ove opomene duguje se zatezna kamata od 5 % godišnje (čl. 102 i 104 OR).',
      ],
    },
    [
      '{stage|If you have paid in the meantime, please disregard this letter.|If payment does not arrive in time, debt enforcement will be started without further notice and at your expense.}',
      '{stage|Falls Sie inzwischen bezahlt haben, ist dieses Schreiben gegenstandslos.|Geht die Zahlung nicht rechtzeitig ein, wird ohne weitere Ankündigung und auf Ihre Kosten die Betreibung eingeleitet.}',
      '{stage|Si vous avez payé entre-temps, veuillez ne pas tenir compte de cette lettre.|Faute de paiement dans ce délai, une poursuite sera engagée à vos frais, sans autre avis.}',
      '{stage|Se nel frattempo ha già pagato, non tenga conto di questa lettera.|In mancanza di pagamento entro il termine sarà avviata l’esecuzione a Sue spese, senza ulteriore avviso.}',
      '{stage|Если вы уже заплатили, не обращайте внимания на это письмо.|Если оплата не поступит в срок, взыскание будет начато за ваш счёт без дальнейших уведомлений.}',
      '{stage|Ako ste u međuvremenu platili, zanemarite ovo pismo.|Ako uplata ne stigne na vreme, prinudna naplata biće pokrenuta o vašem trošku, bez daljeg obaveštenja.}',
    ],
    CLOSING,
    '{sender.name}',
    { when: { qrBill: true }, qrBill: 'qrBill' },
    {
      when: { qrBill: false, iban: true },
      isLocked: true,
      rows: [{ label: 'IBAN', value: '{iban}' }],
    },
  ],
  nextSteps: [
    { when: { qrBill: true }, text: SEND_PAYMENT_PART },
    {
      articleIds: ['OR 102'],
      text: [
        'A reminder needs no signature. {stage|E-mail is enough, but only registered mail proves that it arrived.|Send it by registered mail, and keep a copy and the postal receipt.}',
        'Eine Mahnung braucht keine Unterschrift. {stage|Eine E-Mail genügt, doch nur ein Einschreiben beweist den Empfang.|Senden Sie sie eingeschrieben und bewahren Sie Kopie und Postquittung auf.}',
        'Un rappel n’a pas à être signé. {stage|Un e-mail suffit, mais seul un recommandé prouve sa réception.|Envoyez-le en recommandé et gardez une copie et le récépissé.}',
        'Un sollecito non richiede firma. {stage|Basta un’e-mail, ma solo la raccomandata ne prova la ricezione.|Lo invii per raccomandata e conservi copia e ricevuta postale.}',
        'Напоминание не нужно подписывать. {stage|Достаточно эл. почты, но получение доказывает только заказное письмо.|Отправьте его заказным письмом, сохраните копию и квитанцию.}',
        'Opomena ne mora da se potpiše. {stage|Dovoljan je imejl, ali samo preporučeno pismo dokazuje prijem.|Pošaljite je preporučeno i sačuvajte kopiju i poštansku potvrdu.}',
      ],
    },
    {
      articleIds: ['SchKG 67'],
      text: [
        'If no money arrives, use the template “Debt enforcement request”. The law does not require three reminders.',
        'Bleibt das Geld aus, verwenden Sie die Vorlage «Betreibungsbegehren». Das Gesetz verlangt keine drei Mahnungen.',
        'Sans paiement, utilisez le modèle « Réquisition de poursuite ». La loi n’exige pas trois rappels.',
        'Se il denaro non arriva, usi il modello «Domanda d’esecuzione». La legge non richiede tre solleciti.',
        'Если деньги не придут, используйте шаблон «Заявление о взыскании долга». Закон не требует трёх напоминаний.',
        'Ako novac ne stigne, upotrebite šablon „Zahtev za prinudnu naplatu“. Zakon ne traži tri opomene.',
      ],
      deadline: {
        dateKey: 'newDueDate',
        title: [
          'Check payment of invoice {invoiceNumber}',
          'Zahlung der Rechnung {invoiceNumber} prüfen',
          'Vérifier le paiement de la facture {invoiceNumber}',
          'Verificare il pagamento della fattura {invoiceNumber}',
          'Проверить оплату счёта {invoiceNumber}',
          'Proveriti uplatu računa {invoiceNumber}',
        ],
      },
    },
    {
      articleIds: ['OR 135'],
      text: [
        'A reminder does not interrupt the limitation period. Debt enforcement does.',
        'Eine Mahnung unterbricht die Verjährung nicht, eine Betreibung schon.',
        'Un rappel n’interrompt pas la prescription, contrairement à une poursuite.',
        'Un sollecito non interrompe la prescrizione, un’esecuzione sì.',
        'Напоминание не прерывает срок давности, а взыскание прерывает.',
        'Opomena ne prekida zastarelost, a prinudna naplata je prekida.',
      ],
    },
  ],
});
