import type { Clauses } from './fields';

export const jobClauses: Clauses = [
  {
    clause: [
      'Function and place of work',
      'Funktion und Arbeitsort',
      'Fonction et lieu de travail',
      'Funzione e luogo di lavoro',
      'Должность и место работы',
      'Funkcija i mesto rada',
    ],
    content: [
      [
        '{TheEmployee} is employed as **{jobTitle}**. The place of work is {workplace}. Where the business requires it, the Employer may temporarily assign other reasonable work.',
        '{TheEmployee} wird als **{jobTitle}** angestellt. Arbeitsort ist {workplace}. Wenn es der Betrieb erfordert, kann die Arbeitgeberin vorübergehend andere zumutbare Arbeiten zuweisen.',
        '{TheEmployee} est {gender|engagée|engagé} comme **{jobTitle}**. Le lieu de travail est {workplace}. Si l’exploitation l’exige, l’employeur peut lui confier temporairement d’autres tâches raisonnablement exigibles.',
        '{TheEmployee} è {gender|assunta|assunto} in qualità di **{jobTitle}**. Il luogo di lavoro è {workplace}. Se l’azienda lo richiede, il datore di lavoro può assegnare temporaneamente altri lavori ragionevolmente esigibili.',
        '{TheEmployee} принимается на должность **{jobTitle}**. Место работы: {workplace}. При производственной необходимости работодатель может временно поручать другую приемлемую работу.',
        '{TheEmployee} se prima na radno mesto **{jobTitle}**. Mesto rada je {workplace}. Kada poslovanje to zahteva, poslodavac može privremeno dodeliti druge primerene poslove.',
      ],
      {
        when: { duties: true },
        text: [
          'The main duties are:\n{duties}',
          'Zu den Hauptaufgaben gehören:\n{duties}',
          'Les tâches principales sont les suivantes :\n{duties}',
          'Le mansioni principali sono:\n{duties}',
          'Основные обязанности:\n{duties}',
          'Glavni zadaci su:\n{duties}',
        ],
      },
    ],
  },
  {
    clause: [
      'Start and duration',
      'Beginn und Dauer',
      'Début et durée',
      'Inizio e durata',
      'Начало и срок',
      'Početak i trajanje',
    ],
    content: [
      {
        when: { isFixedTerm: false },
        text: [
          'The employment starts on **{startDate}** and is open-ended.',
          'Das Arbeitsverhältnis beginnt am **{startDate}** und ist unbefristet.',
          'Les rapports de travail débutent le **{startDate}** pour une durée indéterminée.',
          'Il rapporto di lavoro inizia il **{startDate}** ed è di durata indeterminata.',
          'Трудовые отношения начинаются **{startDate}** и не ограничены сроком.',
          'Radni odnos počinje **{startDate}** i zasniva se na neodređeno vreme.',
        ],
      },
      {
        when: { isFixedTerm: true },
        text: [
          'The employment starts on **{startDate}** and ends without notice on **{endDate}**. Either party may end it earlier by notice under this contract. If it is tacitly continued, it becomes open-ended (Art. 334 CO).',
          'Das Arbeitsverhältnis beginnt am **{startDate}** und endet ohne Kündigung am **{endDate}**. Jede Partei kann es nach diesem Vertrag vorher kündigen. Wird es stillschweigend fortgesetzt, gilt es als unbefristet (Art. 334 OR).',
          'Les rapports de travail débutent le **{startDate}** et prennent fin sans congé le **{endDate}**. Chaque partie peut les résilier plus tôt selon le présent contrat. Reconduits tacitement, ils sont réputés de durée indéterminée (art. 334 CO).',
          'Il rapporto di lavoro inizia il **{startDate}** e cessa senza disdetta il **{endDate}**. Ogni parte può disdirlo prima secondo il presente contratto. Se continua tacitamente, è considerato di durata indeterminata (art. 334 CO).',
          'Трудовые отношения начинаются **{startDate}** и прекращаются без уведомления **{endDate}**. Каждая сторона может расторгнуть их раньше по правилам договора. При молчаливом продолжении они становятся бессрочными (ст. 334 OR).',
          'Radni odnos počinje **{startDate}** i prestaje bez otkaza **{endDate}**. Svaka strana ga može ranije otkazati prema ovom ugovoru. Ako se prećutno nastavi, smatra se odnosom na neodređeno vreme (čl. 334 OR).',
        ],
      },
      [
        'If a work permit is required, work may start only once it has been granted.',
        'Ist eine Arbeitsbewilligung erforderlich, darf die Arbeit erst nach deren Erteilung aufgenommen werden.',
        'Si une autorisation de travail est nécessaire, l’activité ne peut débuter qu’après son octroi.',
        'Se è necessario un permesso di lavoro, l’attività può iniziare solo dopo il suo rilascio.',
        'Если требуется разрешение на работу, приступить к ней можно только после его выдачи.',
        'Ako je potrebna radna dozvola, rad može početi tek po njenom izdavanju.',
      ],
    ],
  },
  {
    clause: [
      'Probation',
      'Probezeit',
      'Temps d’essai',
      'Tempo di prova',
      'Испытательный срок',
      'Probni rad',
    ],
    content: [
      {
        when: { probationMonths: false },
        text: [
          'There is no probation period.',
          'Die Parteien verzichten auf eine Probezeit.',
          'Les parties renoncent à un temps d’essai.',
          'Le parti rinunciano a un tempo di prova.',
          'Испытательный срок не устанавливается.',
          'Probni rad se ne ugovara.',
        ],
      },
      {
        when: { probationMonths: true },
        text: [
          'The probation period is {probationMonths} {probationMonths|month|months}. During it, either party may give 7 days’ notice at any time. It is extended by any time lost through illness, accident or a statutory duty that was not assumed voluntarily (Art. 335b CO).',
          'Die Probezeit beträgt {probationMonths} {probationMonths|Monat|Monate}. Während dieser Zeit kann jede Partei jederzeit mit einer Frist von 7 Tagen kündigen. Wird die Probezeit durch Krankheit, Unfall oder eine nicht freiwillig übernommene gesetzliche Pflicht verkürzt, verlängert sie sich entsprechend (Art. 335b OR).',
          'Le temps d’essai est de {probationMonths} mois. Pendant cette période, chaque partie peut résilier le contrat à tout moment moyennant un délai de 7 jours. Il est prolongé d’autant en cas de maladie, d’accident ou d’obligation légale non assumée volontairement (art. 335b CO).',
          'Il tempo di prova è di {probationMonths} {probationMonths|mese|mesi}. In questo periodo ogni parte può dare disdetta in ogni momento con un preavviso di 7 giorni. In caso di malattia, infortunio o obbligo legale non assunto volontariamente, è prolungato di un periodo equivalente (art. 335b CO).',
          'Испытательный срок составляет {probationMonths} {probationMonths|месяц|месяца|месяцев}. В это время каждая сторона может расторгнуть договор, уведомив за 7 дней. Срок продлевается на время болезни, несчастного случая или исполнения недобровольной обязанности по закону (ст. 335b OR).',
          'Probni rad traje {probationMonths} {probationMonths|mesec|meseca|meseci}. Za to vreme svaka strana može dati otkaz uz rok od 7 dana. Produžava se za vreme bolesti, nezgode ili zakonske obaveze koja nije dobrovoljno preuzeta (čl. 335b OR).',
        ],
      },
    ],
  },
  {
    clause: ['Termination', 'Kündigung', 'Résiliation', 'Disdetta', 'Расторжение', 'Otkaz'],
    content: [
      {
        when: { noticeMonths: false },
        text: [
          'Outside any probation period, either party may give notice to the end of a month. The notice period is 1 month in the first year of service, 2 months from the second to the ninth, and 3 months thereafter (Art. 335c CO).',
          'Ausserhalb einer Probezeit kann jede Partei auf das Ende eines Monats kündigen. Die Frist beträgt im ersten Dienstjahr 1 Monat, vom zweiten bis und mit dem neunten Dienstjahr 2 Monate und danach 3 Monate (Art. 335c OR).',
          'Hors temps d’essai, chaque partie peut résilier le contrat pour la fin d’un mois. Le délai est de 1 mois pendant la première année de service, de 2 mois de la deuxième à la neuvième et de 3 mois ensuite (art. 335c CO).',
          'Al di fuori del tempo di prova, ogni parte può dare disdetta per la fine di un mese. Il preavviso è di 1 mese nel primo anno di servizio, di 2 mesi dal secondo al nono incluso e di 3 mesi in seguito (art. 335c CO).',
          'Вне испытательного срока каждая сторона может расторгнуть договор на конец месяца. Срок уведомления: 1 месяц в первый год работы, 2 месяца со второго по девятый год, далее 3 месяца (ст. 335c OR).',
          'Van probnog rada svaka strana može dati otkaz za kraj meseca. Rok iznosi 1 mesec u prvoj godini rada, 2 meseca od druge do devete godine, a zatim 3 meseca (čl. 335c OR).',
        ],
      },
      {
        when: { noticeMonths: true },
        text: [
          'Outside any probation period, either party may give notice of {noticeMonths} {noticeMonths|month|months} to the end of a month.',
          'Ausserhalb einer Probezeit kann jede Partei mit einer Frist von {noticeMonths} {noticeMonths|Monat|Monaten} auf das Ende eines Monats kündigen.',
          'Hors temps d’essai, chaque partie peut résilier le contrat pour la fin d’un mois moyennant un délai de {noticeMonths} mois.',
          'Al di fuori del tempo di prova, ogni parte può dare disdetta per la fine di un mese con un preavviso di {noticeMonths} {noticeMonths|mese|mesi}.',
          'Вне испытательного срока каждая сторона может расторгнуть договор на конец месяца, уведомив за {noticeMonths} {noticeMonths|месяц|месяца|месяцев}.',
          'Van probnog rada svaka strana može dati otkaz za kraj meseca, uz rok koji iznosi {noticeMonths} {noticeMonths|mesec|meseca|meseci}.',
        ],
      },
      [
        'Notice must be given in writing and reach the other party before the notice period begins. Written reasons are given on request. The statutory protection against dismissal (Art. 336 ff. CO) and immediate termination for good cause (Art. 337 CO) are reserved.',
        'Die Kündigung erfolgt schriftlich und muss der anderen Partei vor Beginn der Kündigungsfrist zugehen. Sie wird auf Verlangen schriftlich begründet. Der gesetzliche Kündigungsschutz (Art. 336 ff. OR) und die fristlose Auflösung aus wichtigem Grund (Art. 337 OR) bleiben vorbehalten.',
        'Le congé est donné par écrit et doit parvenir à l’autre partie avant le début du délai. Il est motivé par écrit sur demande. La protection légale contre les congés (art. 336 ss CO) et la résiliation immédiate pour justes motifs (art. 337 CO) sont réservées.',
        'La disdetta è data per scritto e deve pervenire all’altra parte prima dell’inizio del termine. Su richiesta è motivata per scritto. Sono riservate la protezione legale dalla disdetta (art. 336 segg. CO) e la risoluzione immediata per cause gravi (art. 337 CO).',
        'Уведомление даётся письменно и должно поступить другой стороне до начала срока. По требованию причины излагаются письменно. Сохраняются защита от увольнения (ст. 336 и след. OR) и право немедленного расторжения по важной причине (ст. 337 OR).',
        'Otkaz se daje pisanim putem i mora stići drugoj strani pre početka roka. Na zahtev se pisano obrazlaže. Zakonska zaštita od otkaza (čl. 336 i dalje OR) i trenutni raskid iz važnog razloga (čl. 337 OR) ostaju na snazi.',
      ],
    ],
  },
  {
    clause: [
      'Working hours',
      'Arbeitszeit',
      'Durée du travail',
      'Orario di lavoro',
      'Рабочее время',
      'Radno vreme',
    ],
    content: [
      [
        'The working time is **{weeklyHours} {weeklyHours|hour|hours} a week**. The Employer sets the schedule in good time and with regard to personal circumstances. Hours and breaks are recorded. Night and Sunday work is permitted only within the limits of the law.',
        'Die Arbeitszeit beträgt **{weeklyHours} {weeklyHours|Stunde|Stunden} pro Woche**. Die Arbeitgeberin legt die Einsatzzeiten rechtzeitig fest und nimmt dabei auf die persönlichen Verhältnisse Rücksicht. Arbeitszeit und Pausen werden erfasst. Nacht- und Sonntagsarbeit ist nur im gesetzlichen Rahmen zulässig.',
        'La durée du travail est de **{weeklyHours} {weeklyHours|heure|heures} par semaine**. L’employeur fixe l’horaire suffisamment tôt en tenant compte de la situation personnelle. Les heures et les pauses sont enregistrées. Le travail de nuit et du dimanche n’est admis que dans les limites de la loi.',
        'La durata del lavoro è di **{weeklyHours} {weeklyHours|ora|ore} alla settimana**. Il datore di lavoro fissa l’orario per tempo, tenendo conto della situazione personale. Le ore e le pause sono registrate. Il lavoro notturno e domenicale è ammesso solo nei limiti della legge.',
        'Рабочее время составляет **{weeklyHours} {weeklyHours|час|часа|часов} в неделю**. Работодатель заблаговременно устанавливает график с учётом личных обстоятельств. Часы работы и перерывы учитываются. Ночная и воскресная работа допускается только в рамках закона.',
        'Radno vreme iznosi **{weeklyHours} {weeklyHours|sat|sata|sati} nedeljno**. Poslodavac blagovremeno utvrđuje raspored, vodeći računa o ličnim prilikama. Radni sati i pauze se evidentiraju. Rad noću i nedeljom dozvoljen je samo u okviru zakona.',
      ],
    ],
  },
  {
    clause: [
      'Overtime',
      'Überstunden',
      'Heures supplémentaires',
      'Ore supplementari',
      'Сверхурочная работа',
      'Prekovremeni rad',
    ],
    content: [
      [
        '{TheEmployee} works necessary overtime to the extent that this is possible and can be expected in good faith (Art. 321c CO).',
        '{TheEmployee} leistet notwendige Überstunden, soweit dies möglich und nach Treu und Glauben zumutbar ist (Art. 321c OR).',
        '{TheEmployee} effectue les heures supplémentaires nécessaires dans la mesure où cela est possible et exigible de bonne foi (art. 321c CO).',
        '{TheEmployee} presta le ore supplementari necessarie nella misura in cui ciò sia possibile ed esigibile in buona fede (art. 321c CO).',
        '{TheEmployee} выполняет необходимую сверхурочную работу, насколько это возможно и добросовестно ожидаемо (ст. 321c OR).',
        '{TheEmployee} obavlja neophodan prekovremeni rad u meri u kojoj je to moguće i može se savesno očekivati (čl. 321c OR).',
      ],
      {
        when: { overtime: ['statutory', 'noSupplement'] },
        text: [
          'By agreement, overtime is compensated within a reasonable period by time off of equal length. Otherwise it is paid at the normal rate {overtime|plus 25 %|without a supplement}.',
          'Überstunden werden im gegenseitigen Einverständnis innert angemessener Zeit durch Freizeit von gleicher Dauer ausgeglichen. Andernfalls werden sie zum Normallohn {overtime|mit einem Zuschlag von 25 %|ohne Zuschlag} ausbezahlt.',
          'D’un commun accord, elles sont compensées dans un délai approprié par un congé de même durée. À défaut, elles sont payées au salaire normal {overtime|majoré de 25 %|sans majoration}.',
          'Di comune accordo sono compensate entro un periodo adeguato con un congedo di pari durata. Altrimenti sono pagate al salario normale {overtime|con un supplemento del 25 %|senza supplemento}.',
          'По взаимному согласию она в разумный срок компенсируется отгулом той же продолжительности. Иначе она оплачивается по обычной ставке {overtime|с надбавкой 25 %|без надбавки}.',
          'Po dogovoru se u primerenom roku nadoknađuje slobodnim vremenom istog trajanja. U suprotnom se plaća po redovnoj ceni {overtime|uvećanoj za 25 %|bez uvećanja}.',
        ],
      },
      {
        when: { overtime: 'included' },
        text: [
          'The salary covers overtime. It gives no right to time off, further pay or a supplement.',
          'Überstunden sind mit dem Lohn abgegolten. Es besteht kein Anspruch auf Freizeit, zusätzlichen Lohn oder Zuschlag.',
          'Les heures supplémentaires sont comprises dans le salaire. Elles ne donnent droit ni à un congé, ni à une rétribution, ni à une majoration.',
          'Le ore supplementari sono comprese nel salario. Non danno diritto a congedo, retribuzione o supplemento.',
          'Сверхурочная работа включена в оклад и не даёт права на отгул, доплату или надбавку.',
          'Prekovremeni rad je uračunat u platu i ne daje pravo na slobodno vreme, doplatu ili uvećanje.',
        ],
      },
      [
        'Hours above the statutory weekly maximum are governed by the mandatory rules of the Employment Act (Art. 12 and 13 ArG).',
        'Für Überzeit über der gesetzlichen wöchentlichen Höchstarbeitszeit gelten die zwingenden Vorschriften des Arbeitsgesetzes (Art. 12 und 13 ArG).',
        'Le travail dépassant la durée hebdomadaire maximale est régi par les règles impératives de la loi sur le travail (art. 12 et 13 LTr).',
        'Al lavoro che supera la durata massima settimanale si applicano le norme imperative della legge sul lavoro (art. 12 e 13 LL).',
        'К работе сверх установленного законом недельного максимума применяются обязательные нормы Закона о труде (ст. 12 и 13 ArG).',
        'Na rad iznad zakonskog nedeljnog maksimuma primenjuju se prinudne odredbe Zakona o radu (čl. 12 i 13 ArG).',
      ],
    ],
  },
  {
    clause: [
      'Holidays and leave',
      'Ferien und Urlaub',
      'Vacances et congés',
      'Vacanze e congedi',
      'Отпуск и свободные дни',
      'Odmor i odsustva',
    ],
    content: [
      [
        '{TheEmployee} has **{holidayWeeks} weeks** of paid holiday for each year of service, and pro rata for part of a year. At least 2 weeks are taken together. The Employer sets the dates and takes wishes into account as far as the business allows. Holidays may not be replaced by money during the employment (Art. 329a, 329c and 329d CO).',
        '{TheEmployee} hat pro Dienstjahr Anspruch auf **{holidayWeeks} Wochen** bezahlte Ferien, für ein unvollständiges Jahr anteilmässig. Mindestens 2 Wochen müssen zusammenhängen. Die Arbeitgeberin bestimmt den Zeitpunkt und berücksichtigt Wünsche, soweit es der Betrieb erlaubt. Während des Arbeitsverhältnisses dürfen Ferien nicht durch Geld abgegolten werden (Art. 329a, 329c und 329d OR).',
        '{TheEmployee} a droit à **{holidayWeeks} semaines** de vacances payées par année de service, au prorata pour une année incomplète. Au moins 2 semaines sont consécutives. L’employeur en fixe la date en tenant compte des souhaits exprimés dans la mesure où l’exploitation le permet. Pendant les rapports de travail, les vacances ne peuvent pas être remplacées par de l’argent (art. 329a, 329c et 329d CO).',
        '{TheEmployee} ha diritto a **{holidayWeeks} settimane** di vacanze pagate per anno di servizio, in proporzione per un anno incompleto. Almeno 2 settimane sono consecutive. Il datore di lavoro ne stabilisce la data considerando i desideri espressi, per quanto l’azienda lo permetta. Durante il rapporto di lavoro le vacanze non possono essere compensate con denaro (art. 329a, 329c e 329d CO).',
        'Оплачиваемый отпуск составляет **{holidayWeeks} {holidayWeeks|неделю|недели|недель}** за год работы, за неполный год пропорционально. Не менее 2 недель предоставляются подряд. Даты определяет работодатель с учётом пожеланий, насколько позволяет работа. Во время действия договора отпуск нельзя заменять деньгами (ст. 329a, 329c и 329d OR).',
        '{TheEmployee} ima pravo na **{holidayWeeks} {holidayWeeks|nedelju|nedelje|nedelja}** plaćenog odmora po godini rada, a za nepunu godinu srazmerno. Najmanje 2 nedelje koriste se bez prekida. Poslodavac određuje termin i uvažava želje koliko poslovanje dozvoljava. Tokom radnog odnosa odmor se ne sme zameniti novcem (čl. 329a, 329c i 329d OR).',
      ],
      [
        'The public holidays of the place of work apply. The customary time off is granted for events such as a wedding, a death in the family, moving house or a medical appointment. Leave for maternity, for the other parent, for adoption and for the care of relatives follows the law.',
        'Es gelten die gesetzlichen Feiertage am Arbeitsort. Für Anlässe wie Heirat, Todesfall in der Familie, Umzug oder Arztbesuch wird die übliche freie Zeit gewährt. Mutterschaftsurlaub, Urlaub des andern Elternteils, Adoptionsurlaub und Urlaub für die Betreuung von Angehörigen richten sich nach dem Gesetz.',
        'Les jours fériés du lieu de travail s’appliquent. Les congés usuels sont accordés notamment en cas de mariage, de décès dans la famille, de déménagement ou de rendez-vous médical. Les congés de maternité, de l’autre parent, d’adoption et de prise en charge de proches sont régis par la loi.',
        'Valgono i giorni festivi del luogo di lavoro. Il tempo libero usuale è concesso per eventi quali matrimonio, lutto in famiglia, trasloco o visita medica. I congedi di maternità, per l’altro genitore, di adozione e di assistenza ai familiari sono retti dalla legge.',
        'Действуют праздничные дни по месту работы. Для свадьбы, похорон родственника, переезда или визита к врачу предоставляется обычное свободное время. Отпуска по материнству, для второго родителя, при усыновлении и по уходу за близкими определяются законом.',
        'Važe praznici u mestu rada. Uobičajeno slobodno vreme odobrava se za venčanje, smrt u porodici, selidbu ili odlazak lekaru. Porodiljsko odsustvo, odsustvo drugog roditelja, odsustvo zbog usvojenja i nege članova porodice uređuje zakon.',
      ],
    ],
  },
];
