import { getYear } from '../../../src/domain/calculators/periods';
import { defineTemplate } from '../../../src/domain/templates/Template';
import { LETTER_HEAD, PLACE_AND_DATE } from '../common/letter';
import { fields, IS_EMAIL } from './fields';

export const template = defineTemplate({
  fields,
  computeValues: ({ signingDate }) => {
    const signingYear = getYear(signingDate);
    // A letter dated in the first quarter looks back on the previous year.
    const hasYearEnded = signingDate < `${signingYear}-04-01`;
    return { hasYearEnded, newYear: hasYearEnded ? signingYear : signingYear + 1 };
  },
  rules: [
    {
      field: 'hasPermission',
      severity: 'error',
      when: { ...IS_EMAIL, hasPermission: false },
      text: [
        'Electronic mass advertising is otherwise unlawful (Art. 3 para. 1 let. o UCA). Write to the other recipients by post.',
        'Elektronische Massenwerbung ist sonst unlauter (Art. 3 Abs. 1 Bst. o UWG). Schreiben Sie den übrigen per Post.',
        'Sinon, la publicité électronique de masse est déloyale (art. 3 al. 1 let. o LCD). Écrivez aux autres par la poste.',
        'Altrimenti la pubblicità elettronica di massa è sleale (art. 3 cpv. 1 lett. o LCSl). Scriva agli altri per posta.',
        'Иначе массовая электронная реклама незаконна (ст. 3 ч. 1 п. o UWG). Остальным напишите по почте.',
        'Inače je masovno elektronsko oglašavanje nedozvoljeno (čl. 3 st. 1 t. o UWG). Ostalima pišite poštom.',
      ],
    },
    {
      field: 'lastClosedDate',
      severity: 'error',
      when: ({ firstClosedDate, lastClosedDate }) =>
        firstClosedDate !== undefined &&
        lastClosedDate !== undefined &&
        lastClosedDate < firstClosedDate,
      text: [
        'The last day cannot be before the first.',
        'Der letzte Tag kann nicht vor dem ersten liegen.',
        'Le dernier jour ne peut pas précéder le premier.',
        'L’ultimo giorno non può precedere il primo.',
        'Последний день не может быть раньше первого.',
        'Poslednji dan ne može biti pre prvog.',
      ],
    },
    {
      field: 'changeDate',
      severity: 'warning',
      when: ({ changeDate, signingDate }) => changeDate !== undefined && changeDate < signingDate,
      text: [
        'This date is before the date of the letter. Changes do not apply retroactively.',
        'Dieses Datum liegt vor dem Briefdatum. Änderungen gelten nicht rückwirkend.',
        'Cette date précède celle de la lettre. Les changements n’ont pas d’effet rétroactif.',
        'Questa data precede quella della lettera. Le modifiche non sono retroattive.',
        'Эта дата раньше даты письма. Изменения не имеют обратной силы.',
        'Ovaj datum je pre datuma pisma. Izmene ne važe unazad.',
      ],
    },
  ],
  warnings: [
    {
      when: { hasChanges: true },
      text: [
        'A letter does not change agreed prices. For a running contract you need the customer’s consent or a clause that allows it.',
        'Ein Brief ändert keine vereinbarten Preise. Bei laufenden Verträgen braucht es die Zustimmung der Kundschaft oder eine Anpassungsklausel.',
        'Une lettre ne modifie pas les prix convenus. Pour un contrat en cours, il faut l’accord du client ou une clause d’adaptation.',
        'Una lettera non modifica i prezzi pattuiti. Per i contratti in corso serve il consenso del cliente o una clausola di adeguamento.',
        'Письмо не меняет согласованных цен. Для действующего договора нужно согласие клиента или условие об их изменении.',
        'Pismo ne menja ugovorene cene. Za tekući ugovor potrebna je saglasnost klijenta ili odredba koja to dopušta.',
      ],
    },
  ],
  content: [
    { when: { recipient: true }, letterHead: LETTER_HEAD },
    { when: { recipient: false }, isLocked: true, content: ['{sender:lines}', PLACE_AND_DATE] },
    {
      heading: [
        'Thank you, and all the best for {newYear}',
        'Herzlichen Dank und alles Gute für {newYear}',
        'Merci et meilleurs vœux pour {newYear}',
        'Grazie e i migliori auguri per il {newYear}',
        'Спасибо и всего доброго в {newYear} году',
        'Hvala i sve najbolje u {newYear}. godini',
      ],
    },
    { when: { salutation: true }, text: '{salutation}' },
    {
      when: { salutation: false },
      text: [
        'Dear customer,',
        'Liebe Kundin, lieber Kunde',
        'Chère cliente, cher client,',
        'Gentile cliente,',
        'Уважаемые клиенты!',
        'Poštovani klijenti,',
      ],
    },
    [
      '{hasYearEnded|At the start of the new year|As the year draws to a close}, we would like to thank you for your trust. It has been a pleasure to work for you over the past months.',
      '{hasYearEnded|Zum Jahresbeginn|Zum Jahresende} danken wir Ihnen herzlich für Ihr Vertrauen. Es hat uns gefreut, in den vergangenen Monaten für Sie da zu sein.',
      '{hasYearEnded|En ce début d’année|En cette fin d’année}, nous vous remercions chaleureusement de votre confiance. Nous avons eu plaisir à être à votre service ces derniers mois.',
      '{hasYearEnded|all’inizio del nuovo anno|sul finire dell’anno} desideriamo ringraziarLa di cuore per la Sua fiducia. È stato un piacere essere al Suo servizio nei mesi scorsi.',
      '{hasYearEnded|В начале нового года|В конце года} мы сердечно благодарим вас за доверие. Нам было приятно работать для вас в прошедшие месяцы.',
      '{hasYearEnded|Na početku nove godine|Na kraju godine} srdačno vam zahvaljujemo na poverenju. Bilo nam je zadovoljstvo da proteklih meseci radimo za vas.',
    ],
    { when: { message: true }, text: '{message}' },
    {
      when: { hasClosingDays: true },
      text: [
        'We are **closed from {firstClosedDate} to {lastClosedDate}** inclusive. After that, we will be glad to serve you again.',
        'Unser Betrieb bleibt **vom {firstClosedDate} bis und mit {lastClosedDate} geschlossen**. Danach sind wir gerne wieder für Sie da.',
        'Notre entreprise sera **fermée du {firstClosedDate} au {lastClosedDate}** inclus. Nous serons ensuite de nouveau à votre disposition.',
        'Resteremo **chiusi dal {firstClosedDate} al {lastClosedDate}** compreso. In seguito saremo di nuovo volentieri a Sua disposizione.',
        'Мы **не работаем с {firstClosedDate} по {lastClosedDate}** включительно. Затем мы снова к вашим услугам.',
        '**Ne radimo od {firstClosedDate} zaključno sa {lastClosedDate}**. Posle toga vam ponovo stojimo na raspolaganju.',
      ],
    },
    {
      when: { hasChanges: true },
      content: [
        [
          '**New from {changeDate}:** {changes}',
          '**Neu ab {changeDate}:** {changes}',
          '**Nouveau dès le {changeDate} :** {changes}',
          '**Novità dal {changeDate}:** {changes}',
          '**Изменения с {changeDate}:** {changes}',
          '**Novo od {changeDate}:** {changes}',
        ],
        [
          'Confirmed orders and running contracts keep their agreed terms.',
          'Für bestätigte Aufträge und laufende Verträge gelten weiterhin die vereinbarten Konditionen.',
          'Les commandes confirmées et les contrats en cours restent soumis aux conditions convenues.',
          'Per gli ordini confermati e i contratti in corso restano valide le condizioni pattuite.',
          'Для подтверждённых заказов и действующих договоров сохраняются согласованные условия.',
          'Za potvrđene porudžbine i tekuće ugovore i dalje važe ugovoreni uslovi.',
        ],
      ],
    },
    [
      'We wish you {hasYearEnded||restful holidays and }a healthy and successful {newYear}, and look forward to working with you again.',
      'Wir wünschen Ihnen {hasYearEnded||erholsame Festtage und }ein gesundes, erfolgreiches {newYear} und freuen uns auf die weitere Zusammenarbeit.',
      'Nous vous souhaitons {hasYearEnded||de belles fêtes ainsi qu’}une année {newYear} heureuse et prospère, et nous réjouissons de poursuivre notre collaboration.',
      'Le auguriamo {hasYearEnded||serene festività e }un {newYear} ricco di salute e successo, lieti di proseguire la collaborazione.',
      'Желаем вам {hasYearEnded||приятных праздников, }здоровья и успехов в {newYear} году и будем рады дальнейшему сотрудничеству.',
      'Želimo vam {hasYearEnded||prijatne praznike, }zdravlje i uspeh u {newYear}. godini i radujemo se daljoj saradnji.',
    ],
    [
      'Kind regards,',
      'Herzliche Grüsse',
      'Avec nos cordiales salutations,',
      'Cordiali saluti',
      'С наилучшими пожеланиями',
      'Srdačan pozdrav',
    ],
    { when: { channel: 'letter' }, signatures: ['{sender.name}'] },
    { when: { channel: ['circular', 'email'] }, text: '{sender.name}' },
    {
      when: IS_EMAIL,
      isLocked: true,
      note: [
        'You can opt out of such messages at any time, free of charge, by writing to {optOutEmail}.',
        'Sie können solche Mitteilungen jederzeit kostenlos abbestellen: Eine Nachricht an {optOutEmail} genügt.',
        'Vous pouvez refuser ces messages en tout temps et sans frais en écrivant à {optOutEmail}.',
        'Può rinunciare a questi messaggi in ogni momento e gratuitamente scrivendo a {optOutEmail}.',
        'Вы можете в любое время бесплатно отказаться от таких сообщений, написав на {optOutEmail}.',
        'Od ovakvih poruka možete se u svako doba besplatno odjaviti porukom na {optOutEmail}.',
      ],
    },
  ],
  nextSteps: [
    {
      text: [
        'Send the letter to each customer individually, never with a visible list of recipients.',
        'Senden Sie den Brief einzeln, nie mit sichtbarer Empfängerliste.',
        'Envoyez la lettre individuellement, jamais avec une liste de destinataires visible.',
        'Invii la lettera singolarmente, mai con un elenco di destinatari visibile.',
        'Отправляйте письмо каждому клиенту отдельно, без видимого списка получателей.',
        'Šaljite pismo svakom klijentu posebno, nikada sa vidljivim spiskom primalaca.',
      ],
    },
    {
      when: IS_EMAIL,
      articleIds: ['UWG 3'],
      text: [
        'Use your true sender address, repeat the opt-out note in the e-mail and honour every opt-out. Without consent, advertise only your own similar goods or services.',
        'Verwenden Sie Ihre echte Absenderadresse, wiederholen Sie den Abmeldehinweis in der E-Mail und beachten Sie jede Abmeldung. Ohne Einwilligung dürfen Sie nur für eigene ähnliche Angebote werben.',
        'Utilisez votre véritable adresse, répétez la mention de désinscription dans l’e-mail et respectez chaque refus. Sans consentement, ne faites de publicité que pour vos propres offres analogues.',
        'Usi il Suo vero indirizzo, ripeta l’avviso di disiscrizione nell’e-mail e rispetti ogni rinuncia. Senza consenso può pubblicizzare solo offerte proprie analoghe.',
        'Укажите настоящий адрес отправителя, повторите в письме строку об отказе и учитывайте каждый отказ. Без согласия можно рекламировать только свои похожие товары и услуги.',
        'Koristite pravu adresu pošiljaoca, ponovite napomenu o odjavi u imejlu i poštujte svaku odjavu. Bez pristanka smete oglašavati samo svoje slične ponude.',
      ],
    },
  ],
});
