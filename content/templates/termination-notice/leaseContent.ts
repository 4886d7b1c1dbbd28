import type { ContentNode } from '../../../src/domain/templates/Template';
import { TENANT_CLOSING, TENANT_SIGNATURES } from '../common/housing/tenancy';
import { SALUTATION } from '../common/letter';

export const NEEDS_OFFICIAL_FORM = {
  noticeGivenBy: 'landlord',
  propertyType: ['dwelling', 'businessPremises', 'furnishedRoom'],
};

export const tenantLetter: readonly ContentNode[] = [
  {
    heading: [
      'Termination of the lease: {premises}',
      'Kündigung des Mietvertrags: {premises}',
      'Résiliation du bail : {premises}',
      'Disdetta del contratto di locazione: {premises}',
      'Расторжение договора найма: {premises}',
      'Otkaz ugovora o zakupu: {premises}',
    ],
  },
  SALUTATION,
  {
    isLocked: true,
    text: [
      '{coTenants|We|I} hereby **terminate the lease of the above premises as of {noticeEndDate:date}**, observing the notice period, or else as of the next possible date.',
      'Hiermit **{coTenants|kündigen wir|kündige ich} den Mietvertrag** für das oben genannte Mietobjekt unter Einhaltung der Kündigungsfrist **auf den {noticeEndDate:date}**, andernfalls auf den nächstmöglichen Termin.',
      'Par la présente, **{coTenants|nous résilions|je résilie} le bail** de l’objet susmentionné **pour le {noticeEndDate:date}**, dans le respect du délai de congé, ou à défaut pour le prochain terme possible.',
      'con la presente **{coTenants|disdiciamo|disdico} il contratto di locazione** dell’ente sopra indicato **per il {noticeEndDate:date}**, nel rispetto del preavviso, o altrimenti per la prossima scadenza possibile.',
      'Настоящим **{coTenants|расторгаем|расторгаю} договор найма** указанного помещения **с {noticeEndDate:date}** с соблюдением срока предупреждения, а иначе с ближайшей возможной даты.',
      'ovim **{coTenants|otkazujemo|otkazujem} ugovor o zakupu** navedenog prostora **sa danom {noticeEndDate:date}**, uz poštovanje otkaznog roka, a u suprotnom za prvi mogući termin.',
    ],
  },
  {
    when: { earlyReturnDate: true },
    content: [
      {
        isLocked: true,
        text: [
          '{coTenants|We|I} will **return the premises early, on {earlyReturnDate}**, and ask to be released from the lease from that day (Art. 264 CO).',
          '{coTenants|Wir geben|Ich gebe} das Mietobjekt **vorzeitig am {earlyReturnDate} zurück** und {coTenants|ersuchen|ersuche} um Entlassung aus dem Vertrag auf diesen Tag (Art. 264 OR).',
          '{coTenants|Nous restituerons|Je restituerai} l’objet loué **de manière anticipée le {earlyReturnDate}** et {coTenants|demandons notre|demande ma} libération du bail pour cette date (art. 264 CO).',
          '{coTenants|Restituiremo|Restituirò} l’ente locato **anticipatamente il {earlyReturnDate}** e {coTenants|chiediamo|chiedo} la liberazione dal contratto per tale data (art. 264 CO).',
          'Помещение будет **возвращено досрочно, {earlyReturnDate}**. {coTenants|Просим|Прошу} с этого дня освободить {coTenants|нас|меня} от обязательств по договору (ст. 264 OR).',
          'Prostor {coTenants|vraćamo|vraćam} **pre roka, {earlyReturnDate}**, i {coTenants|tražimo|tražim} oslobođenje od ugovora od tog dana (čl. 264 OR).',
        ],
      },
      {
        when: { replacementTenants: true },
        text: [
          '{coTenants|We|I} propose the following solvent replacement, who is willing to take over the lease on the same terms:\n{replacementTenants}',
          'Als zahlungsfähige Nachmieterschaft, die den Vertrag zu den gleichen Bedingungen übernehmen will, {coTenants|schlagen wir|schlage ich} vor:\n{replacementTenants}',
          'Comme locataire de remplacement solvable et disposé à reprendre le bail aux mêmes conditions, {coTenants|nous proposons|je propose} :\n{replacementTenants}',
          'Quale subentrante solvibile e disposto a riprendere il contratto alle stesse condizioni {coTenants|proponiamo|propongo}:\n{replacementTenants}',
          'В качестве платёжеспособного нанимателя, готового принять договор на тех же условиях, {coTenants|предлагаем|предлагаю}:\n{replacementTenants}',
          'Kao platežno sposobnog zakupca, spremnog da preuzme ugovor pod istim uslovima, {coTenants|predlažemo|predlažem}:\n{replacementTenants}',
        ],
      },
      {
        when: { replacementTenants: false },
        text: [
          '{coTenants|We|I} will propose an acceptable, solvent replacement separately.',
          'Eine zumutbare und zahlungsfähige Nachmieterschaft {coTenants|schlagen wir|schlage ich} Ihnen separat vor.',
          'Un locataire de remplacement acceptable et solvable vous sera proposé séparément.',
          'Un subentrante idoneo e solvibile Vi sarà proposto separatamente.',
          'Приемлемый и платёжеспособный новый наниматель будет предложен отдельно.',
          'Prihvatljiv i platežno sposoban novi zakupac biće vam naknadno predložen.',
        ],
      },
    ],
  },
  {
    when: { spouseName: true },
    isLocked: true,
    text: [
      'The premises are the family home. By signing, {spouseName} expressly consents to this termination (Art. 266m CO).',
      'Das Mietobjekt dient als Wohnung der Familie. {spouseName} stimmt dieser Kündigung mit der Unterschrift ausdrücklich zu (Art. 266m OR).',
      'L’objet loué sert de logement à la famille. Par sa signature, {spouseName} consent expressément à cette résiliation (art. 266m CO).',
      'L’ente locato è l’abitazione familiare. Con la propria firma, {spouseName} acconsente espressamente alla disdetta (art. 266m CO).',
      'Помещение является семейным жильём. {spouseName} своей подписью прямо даёт согласие на расторжение (ст. 266m OR).',
      'Prostor služi kao porodični stan. {spouseName} svojim potpisom izričito pristaje na ovaj otkaz (čl. 266m OR).',
    ],
  },
  [
    'Please confirm the end of the lease in writing and propose a date for the handover. After the handover, please release any deposit with its interest.',
    'Bitte bestätigen Sie das Mietende schriftlich und schlagen Sie einen Termin für die Rückgabe vor. Eine allfällige Kaution wollen Sie danach samt Zins freigeben.',
    'Merci de confirmer la fin du bail par écrit et de proposer une date pour l’état des lieux. Veuillez ensuite libérer l’éventuelle garantie, intérêts compris.',
    'Vogliate confermare per scritto la fine della locazione e proporre una data per la riconsegna. In seguito vogliate liberare l’eventuale garanzia con gli interessi.',
    'Пожалуйста, письменно подтвердите окончание найма и предложите дату передачи. После неё разблокируйте залог с процентами, если он вносился.',
    'Pisano potvrdite prestanak zakupa i predložite termin primopredaje. Posle nje oslobodite eventualni depozit sa kamatom.',
  ],
  TENANT_CLOSING,
  {
    signatures: [
      ...TENANT_SIGNATURES,
      { when: { hasSeparateSpouseSignature: true }, text: '{spouseName}' },
    ],
  },
];

export const landlordChecklist: readonly ContentNode[] = [
  {
    title: [
      'Checklist for a landlord’s notice',
      'Checkliste: Kündigung als Vermieter/in',
      'Liste de contrôle : congé du bailleur',
      'Lista di controllo: disdetta del locatore',
      'Памятка: расторжение наймодателем',
      'Kontrolna lista: otkaz zakupodavca',
    ],
  },
  [
    '**This checklist is not a notice. Do not send it to the tenant.**',
    '**Diese Checkliste ist keine Kündigung. Senden Sie sie nicht an die Mieterschaft.**',
    '**Cette liste n’est pas un congé. Ne l’envoyez pas au locataire.**',
    '**Questa lista non è una disdetta. Non la invii al conduttore.**',
    '**Эта памятка не является уведомлением. Не отправляйте её нанимателю.**',
    '**Ova lista nije otkaz. Ne šaljite je zakupcu.**',
  ],
  {
    rows: [
      {
        label: [
          'Planned arrival',
          'Geplanter Empfang',
          'Réception prévue',
          'Ricezione prevista',
          'Планируемое получение',
          'Planirani prijem',
        ],
        value: '{noticeReceiptDate}',
      },
      {
        label: [
          'Must arrive by',
          'Empfang spätestens',
          'Réception au plus tard',
          'Ricezione al più tardi',
          'Получение не позднее',
          'Prijem najkasnije',
        ],
        value: '**{arrivalDate:date}**',
      },
      {
        label: [
          'End of the lease',
          'Mietende',
          'Fin du bail',
          'Fine della locazione',
          'Окончание найма',
          'Prestanak zakupa',
        ],
        value: '**{noticeEndDate:date}**',
      },
    ],
  },
  {
    style: 'check',
    list: [
      {
        when: NEEDS_OFFICIAL_FORM,
        text: [
          'Get the form approved by the canton of the premises, from the commune or the conciliation authority. Notice by an ordinary letter is void (Art. 266l para. 2 CO).',
          'Besorgen Sie bei der Gemeinde oder der Schlichtungsbehörde das Formular, das der Kanton des Mietobjekts genehmigt hat. Eine Kündigung per Brief ist nichtig (Art. 266l Abs. 2 OR).',
          'Procurez-vous auprès de la commune ou de l’autorité de conciliation la formule agréée par le canton de l’objet loué. Un congé par simple lettre est nul (art. 266l al. 2 CO).',
          'Si procuri dal Comune o dall’autorità di conciliazione il modulo approvato dal Cantone dell’ente locato. Una disdetta per lettera è nulla (art. 266l cpv. 2 CO).',
          'Возьмите в общине или примирительном органе бланк, утверждённый кантоном, где находится помещение. Расторжение обычным письмом ничтожно (ст. 266l ч. 2 OR).',
          'U opštini ili kod organa za mirenje uzmite obrazac koji je odobrio kanton u kome je prostor. Otkaz običnim pismom je ništav (čl. 266l st. 2 OR).',
        ],
      },
      {
        when: { propertyType: 'parkingSpace' },
        text: [
          'A separately let parking space needs no official form; observe the form in the contract. If it is let together with a home or business premises, their rules apply (Art. 253a CO).',
          'Ein separat vermieteter Einstellplatz braucht kein amtliches Formular; beachten Sie die Form laut Vertrag. Gehört er zu Wohn- oder Geschäftsräumen, gelten deren Regeln (Art. 253a OR).',
          'Une place de parc louée séparément n’exige pas de formule officielle ; respectez la forme du contrat. Louée avec un logement ou un local commercial, elle en suit les règles (art. 253a CO).',
          'Un posteggio locato separatamente non richiede il modulo ufficiale; osservi la forma del contratto. Se è locato con un’abitazione o un locale commerciale, ne segue le regole (art. 253a CO).',
          'Для отдельно сданной парковки бланк не нужен; соблюдайте форму по договору. Если она сдана вместе с помещением, действуют его правила (ст. 253a OR).',
          'Za posebno izdato parking mesto obrazac nije potreban; poštujte formu iz ugovora. Ako je izdato uz stan ili poslovni prostor, važe njihova pravila (čl. 253a OR).',
        ],
      },
      [
        'State the premises and the end date, {noticeEndDate:date}. All landlords sign by hand.',
        'Nennen Sie das Mietobjekt und den Termin {noticeEndDate:date}. Alle Vermietenden unterschreiben von Hand.',
        'Indiquez l’objet loué et le terme du {noticeEndDate:date}. Tous les bailleurs signent à la main.',
        'Indichi l’ente locato e la scadenza del {noticeEndDate:date}. Tutti i locatori firmano a mano.',
        'Укажите объект и дату окончания {noticeEndDate:date}. Все наймодатели подписывают от руки.',
        'Navedite predmet zakupa i termin {noticeEndDate:date}. Svi zakupodavci potpisuju svojeručno.',
      ],
      [
        'Address the notice to every tenant named in the lease.',
        'Richten Sie die Kündigung an alle im Vertrag genannten Mietenden.',
        'Adressez le congé à tous les locataires figurant au bail.',
        'Indirizzi la disdetta a tutti i conduttori indicati nel contratto.',
        'Адресуйте уведомление всем нанимателям по договору.',
        'Uputite otkaz svim zakupcima iz ugovora.',
      ],
      {
        when: { propertyType: 'dwelling' },
        text: [
          '{isFamilyHome|Serve|If the tenant has since married or registered a partnership, serve} a form on each partner in a separate envelope, even if only one is on the lease. Otherwise the notice is void (Art. 266n CO).',
          '{isFamilyHome|Stellen|Besteht inzwischen eine Ehe oder eingetragene Partnerschaft, stellen} Sie beiden Partnern je ein Formular in einem eigenen Umschlag zu, auch wenn nur eine Person im Vertrag steht. Sonst ist die Kündigung nichtig (Art. 266n OR).',
          '{isFamilyHome|Notifiez|En cas de mariage ou de partenariat enregistré, notifiez} une formule à chaque partenaire sous pli séparé, même si un seul figure au bail. Sinon le congé est nul (art. 266n CO).',
          '{isFamilyHome|Notifichi|In caso di matrimonio o unione registrata, notifichi} un modulo a ciascun partner in busta separata, anche se uno solo figura nel contratto. Altrimenti la disdetta è nulla (art. 266n CO).',
          '{isFamilyHome|Отправьте|Если наниматель состоит в браке или партнёрстве, отправьте} каждому из супругов бланк в отдельном конверте, даже если в договоре указан один. Иначе расторжение ничтожно (ст. 266n OR).',
          '{isFamilyHome|Dostavite|Ako je zakupac u braku ili registrovanom partnerstvu, dostavite} svakom partneru obrazac u posebnoj koverti, i kada je samo jedan u ugovoru. Inače je otkaz ništav (čl. 266n OR).',
        ],
      },
      [
        'Send it by registered mail at least a week before {arrivalDate:date}. A late notice takes effect on the next end date (Art. 266a para. 2 CO).',
        'Senden Sie die Kündigung mindestens eine Woche vor dem {arrivalDate:date} eingeschrieben. Trifft sie zu spät ein, gilt sie für den nächsten Termin (Art. 266a Abs. 2 OR).',
        'Envoyez le congé en recommandé au moins une semaine avant le {arrivalDate:date}. Tardif, il vaut pour le terme suivant (art. 266a al. 2 CO).',
        'Invii la disdetta per raccomandata almeno una settimana prima del {arrivalDate:date}. Se tardiva, vale per la scadenza successiva (art. 266a cpv. 2 CO).',
        'Отправьте его заказным хотя бы за неделю до {arrivalDate:date}. При опоздании оно действует со следующей даты (ст. 266a ч. 2 OR).',
        'Pošaljite otkaz preporučeno bar nedelju dana pre {arrivalDate:date}. Ako zakasni, važi za sledeći termin (čl. 266a st. 2 OR).',
      ],
      {
        when: NEEDS_OFFICIAL_FORM,
        text: [
          'Give your true reason on request. Notice in retaliation, during proceedings or within 3 years of a dispute that you lost or settled can be annulled (Art. 271a CO).',
          'Nennen Sie auf Verlangen den wahren Grund. Anfechtbar ist eine Kündigung aus Rache, während eines Verfahrens oder innert 3 Jahren nach einem verlorenen oder verglichenen Streit (Art. 271a OR).',
          'Donnez le vrai motif sur demande. Un congé de représailles, donné pendant une procédure ou dans les 3 ans après un litige perdu ou transigé est annulable (art. 271a CO).',
          'Su richiesta indichi il vero motivo. È contestabile la disdetta per ritorsione, durante un procedimento o entro 3 anni da una vertenza persa o transatta (art. 271a CO).',
          'По требованию назовите истинную причину. Расторжение в отместку, во время разбирательства или в течение 3 лет после проигранного или улаженного спора можно оспорить (ст. 271a OR).',
          'Na zahtev navedite pravi razlog. Otkaz iz odmazde, tokom postupka ili u roku od 3 godine od izgubljenog ili poravnatog spora može se pobijati (čl. 271a OR).',
        ],
      },
      {
        when: NEEDS_OFFICIAL_FORM,
        text: [
          'Before letting again, wait out the 30 days in which the tenant can contest the notice or ask for an extension (Art. 273 CO).',
          'Warten Sie vor einer Neuvermietung die 30 Tage ab, in denen die Mieterschaft anfechten oder eine Erstreckung verlangen kann (Art. 273 OR).',
          'Avant de relouer, attendez les 30 jours durant lesquels le locataire peut contester le congé ou demander une prolongation (art. 273 CO).',
          'Prima di rilocare attenda i 30 giorni in cui il conduttore può contestare la disdetta o chiedere una protrazione (art. 273 CO).',
          'Прежде чем сдавать снова, выждите 30 дней, в которые наниматель может оспорить расторжение или просить о продлении (ст. 273 OR).',
          'Pre novog izdavanja sačekajte 30 dana u kojima zakupac može da ospori otkaz ili traži produženje (čl. 273 OR).',
        ],
      },
    ],
  },
  {
    note: [
      'These dates are for an ordinary notice. Notice for arrears first needs a written payment period with a warning (Art. 257d CO).',
      'Diese Daten gelten für die ordentliche Kündigung. Bei Zahlungsrückstand braucht es zuerst eine schriftliche Zahlungsfrist mit Kündigungsandrohung (Art. 257d OR).',
      'Ces dates valent pour un congé ordinaire. En cas de retard de paiement, il faut d’abord un délai écrit avec menace de résiliation (art. 257d CO).',
      'Queste date valgono per la disdetta ordinaria. In caso di mora serve prima un termine scritto con comminatoria di disdetta (art. 257d CO).',
      'Эти даты относятся к обычному расторжению. При долге сначала нужен письменный срок оплаты с предупреждением (ст. 257d OR).',
      'Ovi datumi važe za redovan otkaz. Kod duga je prvo potreban pisani rok za plaćanje sa upozorenjem (čl. 257d OR).',
    ],
  },
  {
    when: NEEDS_OFFICIAL_FORM,
    note: [
      'A rent increase also needs an official form (Art. 269d CO).',
      'Auch eine Mietzinserhöhung braucht ein amtliches Formular (Art. 269d OR).',
      'Une hausse de loyer exige elle aussi une formule officielle (art. 269d CO).',
      'Anche un aumento della pigione richiede un modulo ufficiale (art. 269d CO).',
      'Для повышения платы тоже нужен официальный бланк (ст. 269d OR).',
      'I za povećanje zakupnine potreban je zvanični obrazac (čl. 269d OR).',
    ],
  },
];
