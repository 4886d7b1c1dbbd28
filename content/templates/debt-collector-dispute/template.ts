import { defineTemplate } from '../../../src/domain/templates/Template';
import { LABELS } from '../../invoices/labels';
import { AFTER_LETTER_DATE } from '../common/debt';
import { CLOSING, REGISTERED_LETTER_HEAD, SALUTATION } from '../common/letter';
import { KEEP_COPY_AND_RECEIPT } from '../common/nextSteps';
import { fields } from './fields';

export const template = defineTemplate({
  fields,
  // Undisputed items are not printed: a signed list of them could count as an acknowledgement.
  computeValues({ items, scope }) {
    const disputedItems = items
      .filter(item => scope === 'whole' || item.isDisputed)
      .map(item => ({ ...item, itemName: fields.items.fields.itemType.options[item.itemType] }));
    return {
      disputedItems,
      disputedTotal: disputedItems.reduce((sum, item) => sum + item.amount, 0),
      disputesFees: disputedItems.some(
        ({ itemType }) => itemType !== 'principal' && itemType !== 'interest',
      ),
    };
  },
  rules: [
    {
      field: 'letterDate',
      severity: 'error',
      when: values => values.letterDate > values.signingDate,
      text: AFTER_LETTER_DATE,
    },
    {
      field: 'items',
      severity: 'error',
      when: { disputedTotal: false },
      text: [
        'At least one disputed item needs an amount above 0.',
        'Mindestens ein bestrittener Posten braucht einen Betrag über 0.',
        'Il faut au moins un poste contesté d’un montant supérieur à 0.',
        'Serve almeno una voce contestata con un importo superiore a 0.',
        'Нужна хотя бы одна оспариваемая сумма больше 0.',
        'Potrebna je bar jedna osporena stavka sa iznosom većim od 0.',
      ],
    },
  ],
  content: [
    { letterHead: REGISTERED_LETTER_HEAD },
    {
      heading: [
        'Claim disputed: your file {caseNumber}',
        'Bestreitung der Forderung: Ihr Dossier {caseNumber}',
        'Contestation de la créance : votre dossier {caseNumber}',
        'Contestazione del credito: vostra pratica {caseNumber}',
        'Оспаривание требования: ваше дело {caseNumber}',
        'Osporavanje potraživanja: vaš predmet {caseNumber}',
      ],
    },
    SALUTATION,
    {
      isLocked: true,
      text: [
        'In your letter of {letterDate} you assert an alleged claim of {creditor}. **I dispute {scope|it in full|the following items}:**',
        'Mit Schreiben vom {letterDate} machen Sie eine angebliche Forderung von {creditor} geltend. **Ich bestreite {scope|sie vollumfänglich|die folgenden Posten}:**',
        'Par lettre du {letterDate}, vous faites valoir une prétendue créance de {creditor}. **Je {scope|la conteste intégralement|conteste les postes suivants} :**',
        'Con lettera del {letterDate} fate valere un presunto credito di {creditor}. **{scope|Lo contesto integralmente|Contesto le seguenti voci}:**',
        'В письме от {letterDate} вы заявляете предполагаемое требование от {creditor}. **Я оспариваю {scope|его полностью|следующие суммы}:**',
        'U pismu od {letterDate} ističete navodno potraživanje poverioca {creditor}. **Osporavam {scope|ga u celosti|sledeće stavke}:**',
      ],
    },
    {
      table: 'disputedItems',
      columns: [
        { header: fields.items.itemLabel, cell: '{itemName}', weight: 3 },
        { header: LABELS.amount, cell: '{amount:money}', alignment: 'right' },
      ],
    },
    { isTotals: true, rows: [{ label: LABELS.boldTotal, value: '**{disputedTotal:money}**' }] },
    { when: { reasons: true }, text: '{reasons}' },
    {
      when: { isTimeBarred: true },
      isLocked: true,
      text: [
        'I also expressly plead that the claim is time-barred (Art. 127 ff. CO).',
        'Zudem erhebe ich ausdrücklich die Einrede der Verjährung (Art. 127 ff. OR).',
        'En outre, je soulève expressément l’exception de prescription (art. 127 ss CO).',
        'Sollevo inoltre espressamente l’eccezione di prescrizione (art. 127 segg. CO).',
        'Кроме того, я прямо заявляю об истечении срока давности (ст. 127 и след. OR).',
        'Pored toga, izričito ističem prigovor zastarelosti (čl. 127 i dalje OR).',
      ],
    },
    {
      when: { disputesFees: true },
      text: [
        'Any loss beyond default interest must be proved in detail (Art. 106 CO). The costs of representation before the debt enforcement office cannot be charged to the other party (Art. 27 para. 2 DEBA).',
        'Ein Schaden, der den Verzugszins übersteigt, ist im Einzelnen nachzuweisen (Art. 106 OR). Die Kosten einer Vertretung vor dem Betreibungsamt dürfen nicht der Gegenpartei überbunden werden (Art. 27 Abs. 2 SchKG).',
        'Tout dommage supérieur à l’intérêt moratoire doit être prouvé en détail (art. 106 CO). Les frais de représentation devant l’office des poursuites ne peuvent être mis à la charge de la partie adverse (art. 27 al. 2 LP).',
        'Un danno che ecceda gli interessi di mora va provato in dettaglio (art. 106 CO). Le spese di rappresentanza davanti all’ufficio d’esecuzione non possono essere accollate alla controparte (art. 27 cpv. 2 LEF).',
        'Ущерб сверх процентов за просрочку должен быть подробно доказан (ст. 106 OR). Расходы на представительство в ведомстве по взысканию нельзя возлагать на другую сторону (ст. 27 абз. 2 SchKG).',
        'Šteta koja premašuje zateznu kamatu mora se detaljno dokazati (čl. 106 OR). Troškovi zastupanja pred uredom za prinudnu naplatu ne smeju se prebaciti na drugu stranu (čl. 27 st. 2 SchKG).',
      ],
    },
    [
      'If you maintain your demand, please send me within 30 days the contract and the invoice, proof of each disputed item, and your authority to collect or the deed of assignment. Otherwise, please confirm in writing that you withdraw it.',
      'Halten Sie daran fest, senden Sie mir bitte innert 30 Tagen den Vertrag und die Rechnung, Belege für jeden bestrittenen Posten sowie Ihre Inkassovollmacht oder die Abtretungserklärung. Andernfalls bestätigen Sie mir bitte schriftlich Ihren Verzicht.',
      'Si vous maintenez votre demande, veuillez m’envoyer dans les 30 jours le contrat et la facture, les justificatifs de chaque poste contesté ainsi que votre procuration ou l’acte de cession. À défaut, veuillez confirmer par écrit que vous y renoncez.',
      'Se mantenete la richiesta, vogliate inviarmi entro 30 giorni il contratto e la fattura, i giustificativi di ogni voce contestata e la vostra procura d’incasso o l’atto di cessione. Altrimenti vogliate confermarmi per iscritto la vostra rinuncia.',
      'Если вы настаиваете на требовании, пришлите мне в течение 30 дней договор и счёт, подтверждение каждой оспариваемой суммы, а также вашу доверенность или документ об уступке. В противном случае письменно подтвердите отказ от него.',
      'Ako ostajete pri zahtevu, pošaljite mi u roku od 30 dana ugovor i račun, dokaze za svaku osporenu stavku i vaše punomoćje ili ispravu o ustupanju. U suprotnom mi pisano potvrdite da od njega odustajete.',
    ],
    {
      isLocked: true,
      text: [
        'This letter is not an acknowledgement of any debt. Please mark the claim as disputed in your records.',
        'Dieses Schreiben ist keine Schuldanerkennung. Bitte vermerken Sie die Bestreitung in Ihren Daten.',
        'Cette lettre ne constitue aucune reconnaissance de dette. Veuillez mentionner la contestation dans vos données.',
        'Questa lettera non costituisce alcun riconoscimento di debito. Vogliate annotare la contestazione nei vostri dati.',
        'Это письмо не является признанием долга. Прошу отметить в ваших данных, что требование оспорено.',
        'Ovo pismo nije priznanje duga. Molim da u svojoj evidenciji zabeležite osporavanje.',
      ],
    },
    CLOSING,
    { signatures: ['{sender.name}'] },
  ],
  nextSteps: [
    {
      text: [
        'Sign the letter and send it by registered mail.',
        'Unterschreiben Sie den Brief und senden Sie ihn eingeschrieben.',
        'Signez la lettre et envoyez-la en recommandé.',
        'Firmi la lettera e la invii per raccomandata.',
        'Подпишите письмо и отправьте его заказным.',
        'Potpišite pismo i pošaljite ga preporučeno.',
      ],
    },
    { text: KEEP_COPY_AND_RECEIPT },
    {
      when: { scope: 'part' },
      articleIds: ['OR 104', 'OR 142'],
      text: [
        'Pay what you owe and what is not time-barred, and state what the payment is for. Fees that your contract provides for may be owed.',
        'Bezahlen Sie, was Sie schulden und was nicht verjährt ist, und geben Sie an, wofür die Zahlung gilt. Vertraglich vereinbarte Gebühren können geschuldet sein.',
        'Payez ce qui est dû et non prescrit, en précisant l’objet du paiement. Des frais prévus par le contrat peuvent être dus.',
        'Paghi ciò che è dovuto e non prescritto, indicando a che cosa si riferisce il pagamento. Le spese previste dal contratto possono essere dovute.',
        'Оплатите то, что должны и по чему не истекла давность, и укажите назначение платежа. Сборы, предусмотренные договором, могут подлежать оплате.',
        'Platite ono što dugujete i što nije zastarelo i navedite svrhu uplate. Troškovi predviđeni ugovorom mogu se dugovati.',
      ],
    },
    {
      articleIds: ['OR 135', 'SchKG 82'],
      text: [
        'Sign no instalment plan and pay nothing towards a disputed amount. Both restart the limitation period, and a signature makes enforcement easier.',
        'Unterschreiben Sie keine Ratenvereinbarung und zahlen Sie nichts an einen bestrittenen Betrag. Beides lässt die Verjährung neu beginnen, und eine Unterschrift erleichtert die Betreibung.',
        'Ne signez aucun plan de paiement et ne versez aucun acompte sur un montant contesté. Les deux font repartir la prescription, et une signature facilite la poursuite.',
        'Non firmi piani rateali e non versi acconti su un importo contestato. Entrambi fanno ripartire la prescrizione, e una firma facilita l’esecuzione.',
        'Не подписывайте рассрочку и ничего не платите по оспариваемой сумме. И то и другое запускает срок давности заново, а подпись облегчает взыскание.',
        'Ne potpisujte plan otplate i ne plaćajte ništa za osporeni iznos. Oboje iznova pokreće rok zastarelosti, a potpis olakšava naplatu.',
      ],
    },
    {
      articleIds: ['SchKG 74'],
      text: [
        'If a payment order follows, you have 10 days to object: this letter does not count as an objection. Use the template “Objection to a payment order”.',
        'Folgt ein Zahlungsbefehl, haben Sie 10 Tage Zeit für den Rechtsvorschlag: Dieser Brief ersetzt ihn nicht. Verwenden Sie die Vorlage «Rechtsvorschlag».',
        'Si un commandement de payer suit, vous avez 10 jours pour faire opposition : cette lettre ne la remplace pas. Utilisez le modèle « Opposition au commandement de payer ».',
        'Se segue un precetto esecutivo, ha 10 giorni per fare opposizione: questa lettera non la sostituisce. Usi il modello «Opposizione al precetto esecutivo».',
        'Если придёт платёжный приказ, на возражение у вас 10 дней: это письмо его не заменяет. Используйте шаблон «Возражение на платёжный приказ».',
        'Ako stigne platni nalog, imate 10 dana za prigovor: ovo pismo ga ne zamenjuje. Upotrebite šablon „Prigovor na platni nalog“.',
      ],
    },
  ],
});
