import type { Clauses } from './fields';

export const payClauses: Clauses = [
  {
    clause: ['Pay', 'Lohn', 'Salaire', 'Salario', 'Оплата труда', 'Plata'],
    content: [
      [
        'The gross pay is **{grossPay} {payPeriod|a month|an hour}**. It is transferred at the end of each month, with a written payslip. Family allowances are paid in addition, as the law provides.',
        'Der Bruttolohn beträgt **{grossPay} pro {payPeriod|Monat|Stunde}**. Er wird Ende jedes Monats mit einer schriftlichen Abrechnung überwiesen. Familienzulagen werden nach Gesetz zusätzlich ausgerichtet.',
        'Le salaire brut est de **{grossPay} par {payPeriod|mois|heure}**. Il est versé à la fin de chaque mois, avec un décompte écrit. Les allocations familiales s’y ajoutent conformément à la loi.',
        'Il salario lordo è di **{grossPay} {payPeriod|al mese|all’ora}**. È versato alla fine di ogni mese con un conteggio scritto. Gli assegni familiari sono versati in aggiunta secondo la legge.',
        'Зарплата брутто составляет **{grossPay} в {payPeriod|месяц|час}**. Она перечисляется в конце каждого месяца с письменным расчётом. Семейные пособия выплачиваются дополнительно по закону.',
        'Bruto plata iznosi **{grossPay} {payPeriod|mesečno|po satu}**. Isplaćuje se krajem svakog meseca uz pisani obračun. Porodični dodaci isplaćuju se dodatno, po zakonu.',
      ],
      {
        when: { payPeriod: 'hour' },
        text: [
          'Holiday pay of {holidayPayPercent} % accrues in addition. It is shown separately on each payslip and paid when the holiday is taken.',
          'Hinzu kommt ein Ferienlohn von {holidayPayPercent} %. Er wird in jeder Lohnabrechnung gesondert ausgewiesen und beim Bezug der Ferien ausbezahlt.',
          'S’y ajoute un salaire afférent aux vacances de {holidayPayPercent} %. Il figure séparément sur chaque décompte et est versé lors de la prise des vacances.',
          'Si aggiunge un salario per le vacanze pari a {holidayPayPercent} %. È indicato separatamente in ogni conteggio e versato al momento delle vacanze.',
          'Дополнительно начисляются отпускные в размере {holidayPayPercent} %. Они указываются отдельно в каждом расчёте и выплачиваются при уходе в отпуск.',
          'Dodatno se obračunava naknada za odmor od {holidayPayPercent} %. Posebno se iskazuje u svakom obračunu i isplaćuje pri korišćenju odmora.',
        ],
      },
      {
        when: { hasThirteenthSalary: true },
        text: [
          'A 13th monthly salary, equal to one twelfth of the basic pay earned in the calendar year, is paid in December or, on leaving, with the last pay.',
          'Ein 13. Monatslohn in der Höhe eines Zwölftels des im Kalenderjahr verdienten Grundlohns wird im Dezember ausbezahlt, bei einem Austritt mit dem letzten Lohn.',
          'Un 13e salaire, égal à un douzième du salaire de base gagné pendant l’année civile, est versé en décembre ou, en cas de départ, avec le dernier salaire.',
          'Una tredicesima pari a un dodicesimo del salario base percepito nell’anno civile è versata in dicembre o, in caso di partenza, con l’ultimo salario.',
          '13-я зарплата в размере одной двенадцатой основного заработка за календарный год выплачивается в декабре, а при увольнении с последней зарплатой.',
          '13. plata u visini dvanaestine osnovne zarade u kalendarskoj godini isplaćuje se u decembru, a pri odlasku sa poslednjom platom.',
        ],
      },
      {
        when: { hasThirteenthSalary: false },
        text: [
          'No 13th monthly salary is owed.',
          'Ein 13. Monatslohn ist nicht geschuldet.',
          'Aucun 13e salaire n’est dû.',
          'Non è dovuta alcuna tredicesima.',
          '13-я зарплата не выплачивается.',
          '13. plata se ne duguje.',
        ],
      },
      {
        when: { supplements: true },
        text: [
          'The following supplements and allowances are agreed:\n{supplements}',
          'Vereinbart sind folgende Zuschläge und Zulagen:\n{supplements}',
          'Les suppléments et allocations suivants sont convenus :\n{supplements}',
          'Sono convenuti i seguenti supplementi e indennità:\n{supplements}',
          'Согласованы следующие надбавки и доплаты:\n{supplements}',
          'Ugovoreni su sledeći dodaci i naknade:\n{supplements}',
        ],
      },
    ],
  },
  {
    clause: [
      'Social insurance and deductions',
      'Sozialversicherungen und Abzüge',
      'Assurances sociales et retenues',
      'Assicurazioni sociali e deduzioni',
      'Социальное страхование и удержания',
      'Socijalno osiguranje i odbici',
    ],
    content: [
      [
        'The Employer deducts the employee contributions to old-age, disability, loss-of-earnings and unemployment insurance and, where they apply, to the occupational pension, non-occupational accident insurance and daily sickness benefit insurance, as well as tax at source. If the statutory conditions are met, {theEmployee} joins the Employer’s pension fund under its regulations.',
        'Die Arbeitgeberin zieht vom Bruttolohn die Arbeitnehmerbeiträge an AHV, IV, EO und ALV ab, gegebenenfalls auch jene an die berufliche Vorsorge, die Nichtberufsunfall- und die Krankentaggeldversicherung sowie die Quellensteuer. Sind die gesetzlichen Voraussetzungen erfüllt, wird {theEmployee} bei der Pensionskasse der Arbeitgeberin nach deren Reglement versichert.',
        'L’employeur retient la part salariale des cotisations AVS, AI, APG et AC et, le cas échéant, celles de la prévoyance professionnelle, de l’assurance contre les accidents non professionnels et de l’assurance d’indemnités journalières, ainsi que l’impôt à la source. Si les conditions légales sont remplies, {theEmployee} entre dans la caisse de pension de l’employeur selon son règlement.',
        'Il datore di lavoro deduce la quota salariale dei contributi AVS, AI, IPG e AD e, se del caso, quelli della previdenza professionale, dell’assicurazione contro gli infortuni non professionali e d’indennità giornaliera, nonché l’imposta alla fonte. Se le condizioni legali sono adempiute, {theEmployee} entra nella cassa pensioni del datore di lavoro secondo il suo regolamento.',
        'Работодатель удерживает взносы работника в AHV, IV, EO и ALV, а при наличии оснований также в пенсионную кассу, на страхование от несчастных случаев вне работы и на случай болезни, и налог у источника. При выполнении условий закона {theEmployee} страхуется в пенсионной кассе работодателя по её правилам.',
        'Poslodavac odbija doprinose zaposlenog za AHV, IV, EO i ALV, a po potrebi i za penzijsku kasu, osiguranje od nezgoda van rada i dnevnice za bolovanje, kao i porez po odbitku. Ako su ispunjeni zakonski uslovi, {theEmployee} se osigurava u penzijskoj kasi poslodavca prema njenom pravilniku.',
      ],
    ],
  },
  {
    clause: [
      'Expenses and equipment',
      'Spesen und Arbeitsmittel',
      'Frais et instruments de travail',
      'Spese e strumenti di lavoro',
      'Расходы и средства труда',
      'Troškovi i sredstva za rad',
    ],
    content: [
      [
        'The Employer provides the tools and materials for the work and reimburses all necessary expenses, against receipts, with the next pay (Art. 327 and 327a CO).',
        'Die Arbeitgeberin stellt die nötigen Geräte und das Material zur Verfügung und ersetzt alle notwendigen Auslagen gegen Beleg mit dem nächsten Lohn (Art. 327 und 327a OR).',
        'L’employeur fournit les instruments et le matériel nécessaires et rembourse tous les frais imposés par le travail, sur justificatifs, avec le salaire suivant (art. 327 et 327a CO).',
        'Il datore di lavoro fornisce gli utensili e il materiale necessari e rimborsa tutte le spese necessarie, su giustificativo, con il salario successivo (art. 327 e 327a CO).',
        'Работодатель предоставляет инструменты и материалы и возмещает все необходимые расходы по документам вместе со следующей зарплатой (ст. 327 и 327a OR).',
        'Poslodavac obezbeđuje alat i materijal i nadoknađuje sve neophodne troškove, uz račune, sa sledećom platom (čl. 327 i 327a OR).',
      ],
    ],
  },
  {
    clause: [
      'Illness and accident',
      'Krankheit und Unfall',
      'Maladie et accident',
      'Malattia e infortunio',
      'Болезнь и несчастный случай',
      'Bolest i nezgoda',
    ],
    content: [
      [
        '{TheEmployee} reports any absence at once. A medical certificate is required if the incapacity lasts more than 3 working days; the Employer may ask for one earlier.',
        '{TheEmployee} meldet jede Abwesenheit unverzüglich. Dauert die Arbeitsunfähigkeit länger als 3 Arbeitstage, ist ein Arztzeugnis einzureichen; die Arbeitgeberin kann es schon früher verlangen.',
        '{TheEmployee} annonce immédiatement toute absence. Un certificat médical est requis si l’incapacité dure plus de 3 jours de travail ; l’employeur peut l’exiger plus tôt.',
        '{TheEmployee} annuncia subito ogni assenza. Se l’incapacità dura più di 3 giorni lavorativi occorre un certificato medico; il datore di lavoro può chiederlo prima.',
        '{TheEmployee} немедленно сообщает о любом отсутствии. Если нетрудоспособность длится более 3 рабочих дней, нужна справка врача; работодатель может потребовать её раньше.',
        '{TheEmployee} odmah prijavljuje svako odsustvo. Ako nesposobnost traje duže od 3 radna dana, potrebno je lekarsko uverenje; poslodavac ga može tražiti i ranije.',
      ],
      {
        when: { hasSicknessInsurance: false },
        text: [
          'In case of incapacity without fault, the Employer continues to pay the full wage, provided that the employment has lasted or was entered into for more than 3 months: for 3 weeks in the first year of service, and afterwards for the longer period of the scale that the courts apply at the place of work (Art. 324a CO).',
          'Bei unverschuldeter Arbeitsverhinderung zahlt die Arbeitgeberin den vollen Lohn weiter, sofern das Arbeitsverhältnis mehr als 3 Monate gedauert hat oder für mehr als 3 Monate eingegangen ist: im ersten Dienstjahr während 3 Wochen, danach entsprechend länger nach der am Arbeitsort gerichtsüblichen Skala (Art. 324a OR).',
          'En cas d’empêchement non fautif, l’employeur continue de verser le plein salaire si les rapports de travail ont duré ou ont été conclus pour plus de 3 mois : pendant 3 semaines la première année de service, puis plus longtemps selon l’échelle appliquée par les tribunaux du lieu de travail (art. 324a CO).',
          'In caso di impedimento senza colpa, il datore di lavoro continua a versare l’intero salario se il rapporto è durato o è stato stipulato per più di 3 mesi: per 3 settimane nel primo anno di servizio, poi più a lungo secondo la scala applicata dai tribunali del luogo di lavoro (art. 324a CO).',
          'При нетрудоспособности без вины работодатель продолжает платить полную зарплату, если отношения длятся или заключены на срок более 3 месяцев: 3 недели в первый год работы, затем дольше по шкале, принятой судами по месту работы (ст. 324a OR).',
          'U slučaju sprečenosti bez krivice poslodavac nastavlja da isplaćuje punu platu ako radni odnos traje ili je zasnovan na duže od 3 meseca: 3 nedelje u prvoj godini rada, a zatim duže, po skali koju primenjuju sudovi u mestu rada (čl. 324a OR).',
        ],
      },
      {
        when: { hasSicknessInsurance: true },
        text: [
          'The Employer maintains daily sickness benefit insurance that pays at least 80 % of the wage for 720 days within 900 days, and bears at least half of the premium. During the policy’s waiting period, the Employer pays 80 % of the wage. These benefits replace the statutory continued pay (Art. 324a para. 4 CO). Where the insurance gives no cover, the statutory rule applies.',
          'Die Arbeitgeberin unterhält eine Krankentaggeldversicherung, die mindestens 80 % des Lohns während 720 innerhalb von 900 Tagen deckt, und trägt mindestens die Hälfte der Prämie. Während der Wartefrist zahlt sie 80 % des Lohns. Diese Leistungen treten an die Stelle der gesetzlichen Lohnfortzahlung (Art. 324a Abs. 4 OR). Besteht keine Deckung, gilt die gesetzliche Regelung.',
          'L’employeur maintient une assurance d’indemnités journalières couvrant au moins 80 % du salaire pendant 720 jours sur 900 et paie au moins la moitié de la prime. Pendant le délai d’attente, il verse 80 % du salaire. Ces prestations remplacent le maintien légal du salaire (art. 324a al. 4 CO). En l’absence de couverture, le régime légal s’applique.',
          'Il datore di lavoro mantiene un’assicurazione d’indennità giornaliera che copre almeno l’80 % del salario per 720 giorni su 900 e paga almeno la metà del premio. Durante il periodo d’attesa versa l’80 % del salario. Queste prestazioni sostituiscono l’obbligo legale di versare il salario (art. 324a cpv. 4 CO). In mancanza di copertura vale la regola legale.',
          'Работодатель обеспечивает страхование, покрывающее не менее 80 % зарплаты в течение 720 из 900 дней болезни, и платит не менее половины взноса. В период ожидания он выплачивает 80 % зарплаты. Эти выплаты заменяют сохранение зарплаты по закону (ст. 324a ч. 4 OR). При отсутствии покрытия действует закон.',
          'Poslodavac održava osiguranje koje pokriva najmanje 80 % plate tokom 720 od 900 dana bolovanja i snosi najmanje polovinu premije. Tokom perioda čekanja isplaćuje 80 % plate. Ta davanja zamenjuju zakonsku isplatu plate (čl. 324a st. 4 OR). Ako pokrića nema, važi zakon.',
        ],
      },
      {
        when: values => values.weeklyHours >= 8,
        text: [
          'The Employer provides insurance against occupational and non-occupational accidents and occupational diseases under the Accident Insurance Act. The Employer pays the premium for occupational cover; {theEmployee} pays that for non-occupational accidents. Pay after an accident follows Art. 324b CO.',
          'Die Arbeitgeberin sorgt für die Versicherung gegen Berufsunfälle, Berufskrankheiten und Nichtberufsunfälle nach UVG. Sie trägt die Prämie der Berufsunfallversicherung, {theEmployee} jene für Nichtberufsunfälle. Der Lohn nach einem Unfall richtet sich nach Art. 324b OR.',
          'L’employeur conclut l’assurance contre les accidents professionnels et non professionnels et les maladies professionnelles selon la LAA. Il paie la prime de la couverture professionnelle ; {theEmployee} paie celle des accidents non professionnels. Le salaire après un accident est régi par l’art. 324b CO.',
          'Il datore di lavoro stipula l’assicurazione contro gli infortuni professionali e non professionali e le malattie professionali secondo la LAINF. Paga il premio della copertura professionale; {theEmployee} paga quello per gli infortuni non professionali. Il salario dopo un infortunio è retto dall’art. 324b CO.',
          'Работодатель обеспечивает страхование от несчастных случаев на работе и вне её и от профзаболеваний по UVG. Он платит взнос за производственные риски, {theEmployee} платит за непроизводственные. Зарплата после несчастного случая определяется ст. 324b OR.',
          'Poslodavac obezbeđuje osiguranje od nezgoda na radu i van rada i od profesionalnih bolesti prema UVG. On plaća premiju za rizike na radu, a {theEmployee} za nezgode van rada. Platu posle nezgode uređuje čl. 324b OR.',
        ],
      },
      {
        when: values => values.weeklyHours < 8,
        text: [
          'The Employer pays for insurance against occupational accidents and diseases, including accidents on the way to work. At under 8 hours a week, non-occupational accidents are not covered; {theEmployee} arranges that cover.',
          'Die Arbeitgeberin trägt die Versicherung gegen Berufsunfälle und Berufskrankheiten, einschliesslich Unfälle auf dem Arbeitsweg. Bei weniger als 8 Wochenstunden sind Nichtberufsunfälle nicht gedeckt; {theEmployee} versichert sich dafür selbst.',
          'L’employeur paie l’assurance contre les accidents et maladies professionnels, y compris sur le trajet du travail. En dessous de 8 heures par semaine, les accidents non professionnels ne sont pas couverts ; {theEmployee} s’assure à ses frais.',
          'Il datore di lavoro paga l’assicurazione contro gli infortuni e le malattie professionali, compreso il tragitto casa-lavoro. Sotto le 8 ore settimanali gli infortuni non professionali non sono coperti; {theEmployee} si assicura da sé.',
          'Работодатель оплачивает страхование от несчастных случаев на работе и по пути на неё и от профзаболеваний. При занятости менее 8 часов в неделю случаи вне работы не покрываются; {theEmployee} страхуется самостоятельно.',
          'Poslodavac plaća osiguranje od nezgoda na radu i na putu do posla i od profesionalnih bolesti. Sa manje od 8 sati nedeljno nezgode van rada nisu pokrivene; {theEmployee} se za to osigurava o svom trošku.',
        ],
      },
    ],
  },
];
