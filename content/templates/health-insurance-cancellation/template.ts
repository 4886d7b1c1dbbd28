import { OFFICIAL_LANGUAGES } from '../../../src/domain/templates/documentLanguage';
import { defineTemplate } from '../../../src/domain/templates/Template';
import { CLOSING, REGISTERED_LETTER_HEAD, SALUTATION } from '../common/letter';
import { KEEP_COPY_AND_RECEIPT } from '../common/nextSteps';
import { computeValues } from './computeValues';
import { fields } from './fields';

export const template = defineTemplate({
  languages: OFFICIAL_LANGUAGES,
  fields,
  computeValues,
  rules: [
    {
      field: 'model',
      severity: 'error',
      when: { model: ['higherDeductible', 'alternative'] },
      text: [
        'With this model or deductible you can change only at the end of the year (Art. 94, 97 and 100 KVV). Choose 31 December.',
        'Mit diesem Modell oder dieser Franchise können Sie nur auf Ende Jahr wechseln (Art. 94, 97 und 100 KVV). Wählen Sie den 31. Dezember.',
        'Avec ce modèle ou cette franchise, le changement n’est possible qu’à la fin de l’année (art. 94, 97 et 100 OAMal). Choisissez le 31 décembre.',
        'Con questo modello o questa franchigia può cambiare solo a fine anno (art. 94, 97 e 100 OAMal). Scelga il 31 dicembre.',
        'С такой моделью или франшизой перейти можно только в конце года (ст. 94, 97 и 100 KVV). Выберите 31 декабря.',
        'Sa tim modelom ili franšizom promena je moguća samo na kraju godine (čl. 94, 97 i 100 KVV). Izaberite 31. decembar.',
      ],
    },
    {
      field: 'premiumYear',
      severity: 'error',
      when: { isEndDatePast: true },
      text: [
        'The insurance would end on {endDate:date}, which has passed. Enter a later year.',
        'Die Versicherung würde am {endDate:date} enden, also rückwirkend. Geben Sie ein späteres Jahr ein.',
        'L’assurance prendrait fin le {endDate:date}, date déjà passée. Indiquez une année ultérieure.',
        'L’assicurazione terminerebbe il {endDate:date}, data già trascorsa. Indichi un anno successivo.',
        'Страховка закончилась бы {endDate:date}, а эта дата прошла. Укажите более поздний год.',
        'Osiguranje bi prestalo {endDate:date}, a taj datum je prošao. Unesite kasniju godinu.',
      ],
    },
    {
      field: 'endOfCover',
      severity: 'warning',
      when: { isLate: true, isEndDatePast: false },
      text: [
        'To end the insurance on {endDate:date}, the letter had to arrive by {deadlineDate:date}. It will probably take effect only on the next possible date.',
        'Für den {endDate:date} hätte der Brief bis am {deadlineDate:date} eintreffen müssen. Er wirkt voraussichtlich erst auf den nächstmöglichen Termin.',
        'Pour le {endDate:date}, la lettre devait arriver au plus tard le {deadlineDate:date}. Elle ne vaudra probablement que pour la prochaine échéance.',
        'Per il {endDate:date} la lettera doveva pervenire entro il {deadlineDate:date}. Avrà probabilmente effetto solo alla prossima scadenza.',
        'Для расторжения на {endDate:date} письмо должно было прийти до {deadlineDate:date}. Вероятно, оно подействует лишь на следующую возможную дату.',
        'Za prestanak {endDate:date} pismo je moralo da stigne do {deadlineDate:date}. Verovatno će važiti tek za sledeći mogući termin.',
      ],
    },
    {
      field: 'hasArrears',
      severity: 'warning',
      when: { hasArrears: true },
      text: [
        'Arrears for which you were sent a reminder block the change of the person concerned. Pay them now, with interest and enforcement costs (Art. 64a para. 6 KVG).',
        'Gemahnte Ausstände verhindern den Wechsel der betroffenen Person. Zahlen Sie diese jetzt samt Zinsen und Betreibungskosten (Art. 64a Abs. 6 KVG).',
        'Les arriérés ayant fait l’objet d’une sommation bloquent le changement de la personne concernée. Payez-les maintenant, intérêts et frais de poursuite compris (art. 64a al. 6 LAMal).',
        'Gli arretrati oggetto di diffida impediscono il cambio alla persona interessata. Li paghi ora, con interessi e spese d’esecuzione (art. 64a cpv. 6 LAMal).',
        'Долги, о которых вам напомнили, не дают этому человеку сменить страховщика. Оплатите их сейчас с процентами и расходами на взыскание (ст. 64a ч. 6 KVG).',
        'Dugovi za koje ste dobili opomenu sprečavaju prelazak te osobe. Platite ih sada, sa kamatom i troškovima naplate (čl. 64a st. 6 KVG).',
      ],
    },
    {
      field: 'cancelsSupplementary',
      severity: 'warning',
      when: { cancelsSupplementary: true },
      text: [
        'Keep supplementary cover until a new insurer has accepted you in writing: it may refuse you. The notice period is in your policy and often ends earlier.',
        'Behalten Sie die Zusatzversicherung, bis ein neuer Versicherer Sie schriftlich aufgenommen hat: Er darf Sie ablehnen. Die Kündigungsfrist steht in der Police und endet oft früher.',
        'Gardez vos complémentaires jusqu’à l’acceptation écrite d’un nouvel assureur : il peut vous refuser. Le délai figure dans la police et expire souvent plus tôt.',
        'Mantenga le complementari fino all’accettazione scritta di un nuovo assicuratore: può rifiutarLa. Il termine figura nella polizza e spesso scade prima.',
        'Сохраняйте дополнительную страховку, пока новый страховщик не примет вас письменно: он вправе отказать. Срок расторжения указан в полисе и часто истекает раньше.',
        'Zadržite dopunsko osiguranje dok vas novi osiguravač pismeno ne primi: sme da vas odbije. Otkazni rok piše u polisi i često ističe ranije.',
      ],
    },
  ],
  content: [
    { letterHead: REGISTERED_LETTER_HEAD },
    {
      heading: [
        'Cancellation of basic health insurance as of {endDate:date}',
        'Kündigung der Grundversicherung per {endDate:date}',
        'Résiliation de l’assurance de base pour le {endDate:date}',
        'Disdetta dell’assicurazione di base per il {endDate:date}',
        'Расторжение базовой медицинской страховки на {endDate:date}',
        'Otkaz osnovnog zdravstvenog osiguranja sa {endDate:date}',
      ],
    },
    SALUTATION,
    {
      isLocked: true,
      text: [
        '**The compulsory health insurance of each person named below is hereby cancelled as of {endDate:date}**, or else as of the next possible date (Art. 7 KVG).',
        '**Die obligatorische Krankenpflegeversicherung jeder unten genannten Person wird hiermit per {endDate:date} gekündigt**, andernfalls auf den nächstmöglichen Termin (Art. 7 KVG).',
        '**L’assurance obligatoire des soins de chaque personne désignée ci-dessous est résiliée par la présente pour le {endDate:date}**, à défaut pour la prochaine échéance possible (art. 7 LAMal).',
        '**l’assicurazione obbligatoria delle cure medico-sanitarie di ogni persona sotto indicata è disdetta con la presente per il {endDate:date}**, altrimenti per la prossima scadenza possibile (art. 7 LAMal).',
        '**Настоящим обязательная медицинская страховка каждого указанного ниже лица расторгается на {endDate:date}**, а если это невозможно, то на ближайшую возможную дату (ст. 7 KVG).',
        '**ovim se obavezno zdravstveno osiguranje svakog dole navedenog lica otkazuje sa {endDate:date}**, a u suprotnom sa prvim mogućim terminom (čl. 7 KVG).',
      ],
    },
    {
      table: 'insuredPersons',
      columns: [
        { header: fields.insuredPersons.itemLabel, cell: '{name}', weight: 3 },
        {
          header: fields.insuredPersons.fields.policyNumber.label,
          cell: '{policyNumber}',
          weight: 2,
        },
      ],
    },
    {
      when: { cancelsSupplementary: false },
      text: [
        'This notice concerns basic insurance only. Any supplementary insurance continues unchanged (Art. 7 paras. 7 and 8 KVG).',
        'Die Kündigung betrifft nur die Grundversicherung. Allfällige Zusatzversicherungen laufen unverändert weiter (Art. 7 Abs. 7 und 8 KVG).',
        'La résiliation ne concerne que l’assurance de base. Les éventuelles assurances complémentaires sont maintenues (art. 7 al. 7 et 8 LAMal).',
        'La disdetta riguarda solo l’assicurazione di base. Le eventuali assicurazioni complementari restano in vigore (art. 7 cpv. 7 e 8 LAMal).',
        'Расторгается только базовая страховка. Дополнительные страховки, если они есть, остаются в силе (ст. 7 ч. 7 и 8 KVG).',
        'Otkaz se odnosi samo na osnovno osiguranje. Eventualna dopunska osiguranja ostaju na snazi (čl. 7 st. 7 i 8 KVG).',
      ],
    },
    {
      when: { cancelsSupplementary: true },
      text: [
        '**All supplementary insurance (VVG) of each person named is also cancelled**, as of the same date or else the next date that the contract allows.',
        '**Gekündigt werden auch alle Zusatzversicherungen (VVG) jeder genannten Person**, auf denselben oder andernfalls den nächsten vertraglich möglichen Termin.',
        '**Toutes les assurances complémentaires (LCA) de chaque personne désignée sont également résiliées**, pour la même date ou, à défaut, la prochaine échéance contractuelle.',
        '**Sono disdette anche tutte le assicurazioni complementari (LCA) di ogni persona indicata**, per la stessa data o altrimenti per la prossima scadenza contrattuale.',
        '**Расторгаются и все дополнительные страховки (VVG) каждого указанного лица** на ту же или на ближайшую допустимую по договору дату.',
        '**Otkazuju se i sva dopunska osiguranja (VVG) svakog navedenog lica**, sa istim datumom ili prvim koji ugovor dopušta.',
      ],
    },
    [
      'The new insurer will notify you that cover continues without interruption (Art. 7 para. 5 KVG). Please confirm the receipt of this notice and the end date in writing.',
      'Der neue Versicherer wird Ihnen die lückenlose Weiterversicherung mitteilen (Art. 7 Abs. 5 KVG). Bitte bestätigen Sie den Eingang der Kündigung und das Versicherungsende schriftlich.',
      'Le nouvel assureur vous confirmera que la couverture se poursuit sans interruption (art. 7 al. 5 LAMal). Merci de confirmer par écrit la réception de cette résiliation et la date de fin.',
      'Il nuovo assicuratore vi comunicherà che la copertura prosegue senza interruzione (art. 7 cpv. 5 LAMal). Vogliate confermare per scritto la ricezione della disdetta e la data di fine.',
      'Новый страховщик сообщит вам о непрерывном продолжении страхования (ст. 7 ч. 5 KVG). Просьба письменно подтвердить получение этого письма и дату окончания страховки.',
      'Novi osiguravač će vas obavestiti da se osiguranje nastavlja bez prekida (čl. 7 st. 5 KVG). Molim da pismeno potvrdite prijem otkaza i datum prestanka.',
    ],
    CLOSING,
    { signatures: [{ forEach: 'signatories', text: '{name}' }] },
  ],
  nextSteps: [
    {
      text: [
        'Print the letter. Each adult signs it in ink, and a parent signs for a child.',
        'Drucken Sie den Brief aus. Jede erwachsene Person unterschreibt von Hand, für Kinder ein Elternteil.',
        'Imprimez la lettre. Chaque adulte la signe à la main, et un parent signe pour un enfant.',
        'Stampi la lettera. Ogni adulto la firma a mano; per i figli firma un genitore.',
        'Распечатайте письмо. Каждый взрослый подписывает его ручкой, за ребёнка подписывается родитель.',
        'Odštampajte pismo. Svaka odrasla osoba potpisuje svojeručno, a za dete roditelj.',
      ],
    },
    {
      articleIds: ['KVG 7'],
      text: [
        'Send it by registered mail by {endOfCover|mid-November|mid-March}. The day it arrives counts, not the postmark. If time is short, hand it in against a receipt.',
        'Senden Sie ihn bis Mitte {endOfCover|November|März} eingeschrieben. Es zählt der Eingang, nicht der Poststempel. Eilt es, geben Sie ihn gegen Quittung ab.',
        'Envoyez-la en recommandé avant la mi-{endOfCover|novembre|mars}. La réception compte, pas le cachet postal. Si le temps presse, déposez-la contre reçu.',
        'La invii per raccomandata entro metà {endOfCover|novembre|marzo}. Conta la ricezione, non il timbro postale. Se il tempo stringe, la consegni contro ricevuta.',
        'Отправьте его заказным до середины {endOfCover|ноября|марта}. Важен день получения, а не штемпель. Если времени мало, сдайте его лично под расписку.',
        'Pošaljite ga preporučeno do sredine {endOfCover|novembra|marta}. Važi dan prijema, a ne žig. Ako je hitno, predajte ga lično uz potvrdu.',
      ],
      deadline: {
        dateKey: 'deadlineDate',
        delivery: 'arrive',
        title: [
          'Cancellation must reach the insurer',
          'Kündigung muss bei der Kasse sein',
          'La résiliation doit parvenir à la caisse',
          'La disdetta deve pervenire alla cassa',
          'Письмо должно дойти до страховщика',
          'Otkaz mora stići osiguravaču',
        ],
      },
    },
    { text: KEEP_COPY_AND_RECEIPT },
    {
      articleIds: ['KVG 4', 'KVG 7', 'KVG 64a'],
      text: [
        'Enrol with the new insurer now, and pay all open bills. The change is complete only when the new insurer has confirmed it to the old one.',
        'Melden Sie sich jetzt bei der neuen Kasse an und zahlen Sie offene Rechnungen. Der Wechsel gilt erst, wenn die neue Kasse ihn der bisherigen bestätigt hat.',
        'Affiliez-vous dès maintenant à la nouvelle caisse et payez les factures ouvertes. Le changement n’est effectif qu’une fois confirmé par la nouvelle caisse à l’ancienne.',
        'Si annunci ora alla nuova cassa e paghi le fatture aperte. Il cambio è effettivo solo quando la nuova cassa lo conferma a quella attuale.',
        'Сразу подайте заявление новому страховщику и оплатите открытые счета. Переход состоится, только когда новый страховщик подтвердит его прежнему.',
        'Odmah se prijavite novom osiguravaču i platite otvorene račune. Prelazak važi tek kada ga novi osiguravač potvrdi dosadašnjem.',
      ],
    },
  ],
});
