import type { ContentNode } from '../../../src/domain/templates/Template';
import { FINAL_PROVISIONS } from '../common/contract';

export const closingClauses: readonly ContentNode[] = [
  {
    clause: [
      'No further rights',
      'Keine weiteren Rechte',
      'Absence d’autres droits',
      'Nessun altro diritto',
      'Отсутствие иных прав',
      'Bez drugih prava',
    ],
    content: [
      [
        'All rights in the information remain with the disclosing party. This agreement grants no licence, obliges nobody to disclose anything or to conclude a further contract, and is not a non-compete agreement.',
        'Alle Rechte an den Informationen verbleiben bei der offenlegenden Partei. Diese Vereinbarung gewährt keine Lizenz, verpflichtet weder zur Offenlegung noch zum Abschluss eines weiteren Vertrags und begründet kein Konkurrenzverbot.',
        'La partie émettrice conserve tous les droits sur les informations. Le présent accord ne confère aucune licence, n’oblige ni à communiquer des informations ni à conclure un autre contrat et ne crée aucune prohibition de concurrence.',
        'Tutti i diritti sulle informazioni restano alla parte divulgante. Il presente accordo non concede licenze, non obbliga a comunicare informazioni né a concludere altri contratti e non costituisce un divieto di concorrenza.',
        'Все права на информацию остаются у раскрывающей стороны. Соглашение не даёт лицензии, не обязывает раскрывать сведения или заключать другой договор и не устанавливает запрета конкуренции.',
        'Sva prava na informacijama ostaju davaocu. Ovaj ugovor ne daje licencu, ne obavezuje na otkrivanje niti na zaključenje drugog ugovora i ne uspostavlja zabranu konkurencije.',
      ],
    ],
  },
  {
    clause: ['Term', 'Dauer', 'Durée', 'Durata', 'Срок', 'Trajanje'],
    content: [
      [
        'This agreement takes effect on signing. Its duties continue for {termYearCount} {termYearCount|year|years} after {isEmployment|the employment has|the talks and any cooperation have} ended. Statutory duties of secrecy are unaffected{isEmployment| (Art. 321a para. 4 CO)|}.',
        'Diese Vereinbarung tritt mit der Unterzeichnung in Kraft. Ihre Pflichten gelten noch {termYearCount} {termYearCount|Jahr|Jahre} über das Ende {isEmployment|des Arbeitsverhältnisses|der Gespräche und einer allfälligen Zusammenarbeit} hinaus. Gesetzliche Geheimhaltungspflichten bleiben vorbehalten{isEmployment| (Art. 321a Abs. 4 OR)|}.',
        'Le présent accord entre en vigueur à sa signature. Ses obligations subsistent {termYearCount} {termYearCount|an|ans} après la fin {isEmployment|des rapports de travail|des pourparlers et d’une éventuelle collaboration}. Les obligations légales de garder le secret sont réservées{isEmployment| (art. 321a al. 4 CO)|}.',
        'Il presente accordo entra in vigore con la firma. I suoi obblighi restano validi per {termYearCount} {termYearCount|anno|anni} dopo la fine {isEmployment|del rapporto di lavoro|delle trattative e di un’eventuale collaborazione}. Sono salvi gli obblighi legali di segreto{isEmployment| (art. 321a cpv. 4 CO)|}.',
        'Соглашение вступает в силу с момента подписания. Обязанности по нему действуют ещё {termYearCount} {termYearCount|год|года|лет} после окончания {isEmployment|трудовых отношений|переговоров и возможного сотрудничества}. Установленные законом обязанности хранить тайну сохраняются{isEmployment| (ст. 321a ч. 4 OR)|}.',
        'Ugovor stupa na snagu potpisivanjem. Obaveze iz njega važe još {termYearCount} {termYearCount|godinu|godine|godina} po okončanju {isEmployment|radnog odnosa|pregovora i eventualne saradnje}. Zakonske obaveze čuvanja tajne ostaju na snazi{isEmployment| (čl. 321a st. 4 OR)|}.',
      ],
    ],
  },
  {
    clause: [
      'Consequences of a breach',
      'Folgen einer Verletzung',
      'Conséquences d’une violation',
      'Conseguenze di una violazione',
      'Последствия нарушения',
      'Posledice povrede',
    ],
    content: [
      {
        when: { penalty: true },
        text: [
          'For each breach, the receiving party owes a contractual penalty of **{penalty}**, unless it proves that it was not at fault. Payment does not release it from this agreement: performance may be demanded in addition to the penalty (Art. 160 para. 1 CO).',
          'Für jede Verletzung schuldet die empfangende Partei eine Konventionalstrafe von **{penalty}**, sofern sie nicht beweist, dass sie kein Verschulden trifft. Die Zahlung befreit nicht von dieser Vereinbarung: Die Erfüllung kann zusätzlich zur Strafe verlangt werden (Art. 160 Abs. 1 OR).',
          'Pour chaque violation, la partie destinataire doit une peine conventionnelle de **{penalty}**, sauf si elle prouve n’avoir commis aucune faute. Le paiement ne la libère pas du présent accord : l’exécution peut être exigée en plus de la peine (art. 160 al. 1 CO).',
          'Per ogni violazione la parte ricevente deve una pena convenzionale di **{penalty}**, salvo che provi di non avere colpa. Il pagamento non la libera dal presente accordo: l’adempimento può essere chiesto oltre alla pena (art. 160 cpv. 1 CO).',
          'За каждое нарушение получающая сторона уплачивает неустойку **{penalty}**, если не докажет отсутствие вины. Уплата не освобождает от соглашения: исполнения можно требовать наряду с неустойкой (ст. 160 ч. 1 OR).',
          'Za svaku povredu primalac duguje ugovornu kaznu od **{penalty}**, osim ako dokaže da nije kriv. Plaćanje ga ne oslobađa ovog ugovora: ispunjenje se može tražiti pored kazne (čl. 160 st. 1 OR).',
        ],
      },
      [
        'The disclosing party may demand that a breach stop, apply for interim measures and claim compensation for its loss{hasPenalty| in excess of the penalty|}.',
        'Die offenlegende Partei kann die Unterlassung verlangen, vorsorgliche Massnahmen beantragen und Ersatz des {hasPenalty|die Strafe übersteigenden |}Schadens fordern.',
        'La partie émettrice peut exiger la cessation de la violation, requérir des mesures provisionnelles et demander réparation du dommage{hasPenalty| qui dépasse la peine|}.',
        'La parte divulgante può esigere la cessazione della violazione, chiedere provvedimenti cautelari e il risarcimento del danno{hasPenalty| eccedente la pena|}.',
        'Раскрывающая сторона вправе требовать прекращения нарушения, обеспечительных мер и возмещения убытков{hasPenalty| сверх неустойки|}.',
        'Davalac može tražiti prestanak povrede, privremene mere i naknadu štete{hasPenalty| koja premašuje kaznu|}.',
      ],
    ],
  },
  {
    clause: FINAL_PROVISIONS,
    content: [
      [
        'Amendments must be in writing. If a provision is invalid, the others remain in force. Each party receives a signed copy.',
        'Änderungen bedürfen der Schriftform. Ist eine Bestimmung ungültig, bleiben die übrigen wirksam. Jede Partei erhält ein unterzeichnetes Exemplar.',
        'Toute modification requiert la forme écrite. La nullité d’une clause n’affecte pas les autres. Chaque partie reçoit un exemplaire signé.',
        'Le modifiche richiedono la forma scritta. La nullità di una clausola non tocca le altre. Ogni parte riceve un esemplare firmato.',
        'Изменения вносятся письменно. Недействительность одного положения не затрагивает остальные. Каждая сторона получает подписанный экземпляр.',
        'Izmene zahtevaju pisanu formu. Ako je neka odredba nevažeća, ostale ostaju na snazi. Svaka strana dobija potpisan primerak.',
      ],
      {
        when: { isEmployment: false },
        text: [
          'Swiss law applies. The exclusive place of jurisdiction is **{venue}**, subject to mandatory places of jurisdiction.',
          'Es gilt schweizerisches Recht. Ausschliesslicher Gerichtsstand ist **{venue}**; zwingende Gerichtsstände bleiben vorbehalten.',
          'Le droit suisse s’applique. Le for exclusif est à **{venue}**, sous réserve des fors impératifs.',
          'Si applica il diritto svizzero. Il foro esclusivo è **{venue}**, fatti salvi i fori imperativi.',
          'Применяется швейцарское право. Исключительное место рассмотрения споров: **{venue}**, если закон не предписывает иное.',
          'Primenjuje se švajcarsko pravo. Isključivo je nadležan sud u mestu **{venue}**, osim ako zakon nalaže drugačije.',
        ],
      },
      // ZPO 35: an employee cannot waive the statutory venues in advance.
      {
        when: { isEmployment: true },
        text: [
          'Swiss law applies. The court at the defendant’s domicile or seat, or at the usual place of work, has jurisdiction (Art. 34 CPC).',
          'Es gilt schweizerisches Recht. Zuständig ist das Gericht am Wohnsitz oder Sitz der beklagten Partei oder am gewöhnlichen Arbeitsort (Art. 34 ZPO).',
          'Le droit suisse s’applique. Est compétent le tribunal du domicile ou du siège de la partie défenderesse ou du lieu de travail habituel (art. 34 CPC).',
          'Si applica il diritto svizzero. È competente il giudice del domicilio o della sede della parte convenuta o del luogo di lavoro abituale (art. 34 CPC).',
          'Применяется швейцарское право. Споры рассматривает суд по месту жительства или нахождения ответчика либо по обычному месту работы (ст. 34 ZPO).',
          'Primenjuje se švajcarsko pravo. Nadležan je sud u prebivalištu ili sedištu tuženog ili u uobičajenom mestu rada (čl. 34 ZPO).',
        ],
      },
    ],
  },
];
