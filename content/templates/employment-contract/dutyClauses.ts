import { FINAL_PROVISIONS } from '../common/contract';
import { type Clauses, fields } from './fields';

export const dutyClauses: Clauses = [
  {
    clause: [
      'Care, loyalty and secrecy',
      'Sorgfalt, Treue und Geheimhaltung',
      'Diligence, fidélité et confidentialité',
      'Diligenza, fedeltà e segreto',
      'Добросовестность, лояльность и тайна',
      'Pažnja, lojalnost i čuvanje tajne',
    ],
    content: [
      [
        '{TheEmployee} performs the work with care, follows the Employer’s reasonable instructions and safeguards its legitimate interests. Paid work for others must be reported in advance and is not permitted if it breaches the duty of loyalty, in particular by competing with the Employer.',
        '{TheEmployee} führt die Arbeit sorgfältig aus, befolgt die Weisungen der Arbeitgeberin nach Treu und Glauben und wahrt deren berechtigte Interessen. Bezahlte Arbeit für Dritte ist vorgängig zu melden. Sie ist unzulässig, soweit sie die Treuepflicht verletzt, insbesondere die Arbeitgeberin konkurrenziert.',
        '{TheEmployee} exécute le travail avec soin, suit de bonne foi les instructions de l’employeur et sauvegarde ses intérêts légitimes. Tout travail rémunéré pour un tiers doit être annoncé au préalable. Il est interdit s’il viole le devoir de fidélité, notamment en faisant concurrence à l’employeur.',
        '{TheEmployee} esegue il lavoro con diligenza, osserva in buona fede le istruzioni del datore di lavoro e ne salvaguarda gli interessi legittimi. Il lavoro rimunerato per terzi va annunciato in anticipo. È vietato se lede il dovere di fedeltà, in particolare facendo concorrenza al datore di lavoro.',
        '{TheEmployee} тщательно выполняет работу, добросовестно следует указаниям работодателя и соблюдает его законные интересы. Об оплачиваемой работе на других нужно сообщать заранее. Она запрещена, если нарушает обязанность лояльности, в частности составляет конкуренцию.',
        '{TheEmployee} pažljivo obavlja posao, savesno sledi uputstva poslodavca i štiti njegove opravdane interese. Plaćeni rad za druge prijavljuje se unapred. Nije dozvoljen ako krši obavezu lojalnosti, naročito ako konkuriše poslodavcu.',
      ],
      [
        'Manufacturing and business secrets may not be exploited or disclosed. This continues after the employment to the extent that the Employer’s legitimate interests require (Art. 321a CO).',
        'Fabrikations- und Geschäftsgeheimnisse dürfen weder verwertet noch anderen mitgeteilt werden. Dies gilt auch nach dem Ende des Arbeitsverhältnisses, soweit es die berechtigten Interessen der Arbeitgeberin erfordern (Art. 321a OR).',
        'Les secrets de fabrication et d’affaires ne doivent être ni utilisés ni révélés. Cette obligation subsiste après la fin du contrat dans la mesure où les intérêts légitimes de l’employeur l’exigent (art. 321a CO).',
        'I segreti di fabbricazione e d’affari non possono essere utilizzati né rivelati. L’obbligo sussiste dopo la fine del rapporto nella misura richiesta dagli interessi legittimi del datore di lavoro (art. 321a CO).',
        'Производственные и коммерческие тайны нельзя использовать или разглашать. Это действует и после окончания договора, насколько требуют законные интересы работодателя (ст. 321a OR).',
        'Proizvodne i poslovne tajne ne smeju se koristiti ni otkrivati. To važi i po prestanku radnog odnosa, koliko zahtevaju opravdani interesi poslodavca (čl. 321a OR).',
      ],
    ],
  },
  {
    clause: [
      'Results of the work',
      'Arbeitsergebnisse',
      'Résultats du travail',
      'Risultati del lavoro',
      'Результаты работы',
      'Rezultati rada',
    ],
    content: [
      [
        'Inventions and designs made in the course of the work and in performance of the contractual duties belong to the Employer (Art. 332 CO). To the same extent, {theEmployee} assigns the transferable rights in software and other works to the Employer. The pay covers this.',
        'Erfindungen und Designs, die bei der dienstlichen Tätigkeit und in Erfüllung der vertraglichen Pflichten entstehen, gehören der Arbeitgeberin (Art. 332 OR). Im gleichen Umfang überträgt ihr {theEmployee} die übertragbaren Rechte an Software und anderen Werken. Dies ist mit dem Lohn abgegolten.',
        'Les inventions et designs réalisés dans l’exercice de l’activité et conformément aux obligations contractuelles appartiennent à l’employeur (art. 332 CO). Dans la même mesure, {theEmployee} lui cède les droits cessibles sur les logiciels et autres œuvres. Le salaire couvre cette cession.',
        'Le invenzioni e i design realizzati nello svolgimento dell’attività e nell’adempimento degli obblighi contrattuali appartengono al datore di lavoro (art. 332 CO). Nella stessa misura {theEmployee} gli cede i diritti trasferibili su software e altre opere. Il salario copre tale cessione.',
        'Изобретения и промышленные образцы, созданные на работе при исполнении договорных обязанностей, принадлежат работодателю (ст. 332 OR). В том же объёме {theEmployee} передаёт ему отчуждаемые права на программы и другие произведения. Это покрывается зарплатой.',
        'Pronalasci i dizajni nastali u radu i pri ispunjavanju ugovornih obaveza pripadaju poslodavcu (čl. 332 OR). U istom obimu {theEmployee} mu ustupa prenosiva prava na softveru i drugim delima. To je obuhvaćeno platom.',
      ],
    ],
  },
  {
    clause: [
      'Protection of personality and data',
      'Persönlichkeits- und Datenschutz',
      'Protection de la personnalité et des données',
      'Protezione della personalità e dei dati',
      'Защита личности и данных',
      'Zaštita ličnosti i podataka',
    ],
    content: [
      [
        'The Employer respects and protects the personality and health of the Employee and tolerates no harassment or discrimination. It processes personal data only as far as they concern suitability for the job or are needed to perform this contract (Art. 328 and 328b CO).',
        'Die Arbeitgeberin achtet und schützt die Persönlichkeit und die Gesundheit {gender|der Arbeitnehmerin|des Arbeitnehmers} und duldet weder Belästigung noch Diskriminierung. Sie bearbeitet Personendaten nur, soweit diese die Eignung für die Stelle betreffen oder zur Durchführung dieses Vertrags erforderlich sind (Art. 328 und 328b OR).',
        'L’employeur respecte et protège la personnalité et la santé de {theEmployee} et ne tolère ni harcèlement ni discrimination. Il ne traite des données personnelles que si elles portent sur l’aptitude à l’emploi ou sont nécessaires à l’exécution du contrat (art. 328 et 328b CO).',
        'Il datore di lavoro rispetta e protegge la personalità e la salute {gender|della lavoratrice|del lavoratore} e non tollera molestie né discriminazioni. Tratta dati personali solo se riguardano l’idoneità all’impiego o sono necessari all’esecuzione del contratto (art. 328 e 328b CO).',
        'Работодатель уважает и защищает личность и здоровье работника и не допускает домогательств и дискриминации. Он обрабатывает персональные данные, только если они касаются пригодности к работе или нужны для исполнения договора (ст. 328 и 328b OR).',
        'Poslodavac poštuje i štiti ličnost i zdravlje {gender|zaposlene|zaposlenog} i ne toleriše uznemiravanje ni diskriminaciju. Lične podatke obrađuje samo ako se tiču podobnosti za posao ili su potrebni za izvršenje ugovora (čl. 328 i 328b OR).',
      ],
    ],
  },
  {
    when: { hasNonCompete: true },
    clause: fields.hasNonCompete.label,
    content: [
      [
        '{TheEmployee} gains insight into the clientele or into business secrets whose use could seriously harm the Employer, and therefore undertakes not to run, work for or hold an interest in a competing business for {nonCompeteMonths} {nonCompeteMonths|month|months} after the employment ends. The prohibition is limited as follows:',
        '{TheEmployee} erhält Einblick in den Kundenkreis oder in Geschäftsgeheimnisse, deren Verwendung die Arbeitgeberin erheblich schädigen könnte, und verpflichtet sich deshalb, während {nonCompeteMonths} {nonCompeteMonths|Monat|Monaten} nach dem Ende des Arbeitsverhältnisses kein Konkurrenzgeschäft zu betreiben, in keinem solchen tätig zu sein und sich an keinem zu beteiligen. Das Verbot ist wie folgt begrenzt:',
        '{TheEmployee} a connaissance de la clientèle ou de secrets d’affaires dont l’utilisation pourrait causer un préjudice sensible à l’employeur et s’engage donc, pendant {nonCompeteMonths} mois après la fin du contrat, à ne pas exploiter une entreprise concurrente, y travailler ou s’y intéresser. La prohibition est limitée comme suit :',
        '{TheEmployee} ha cognizione della clientela o di segreti d’affari il cui uso potrebbe danneggiare considerevolmente il datore di lavoro e si obbliga pertanto, per {nonCompeteMonths} {nonCompeteMonths|mese|mesi} dopo la fine del rapporto, a non esercitare un’azienda concorrente, lavorarvi o parteciparvi. Il divieto è limitato come segue:',
        '{TheEmployee} получает доступ к клиентуре или коммерческим тайнам, использование которых может существенно навредить работодателю, и поэтому обязуется {nonCompeteMonths} {nonCompeteMonths|месяц|месяца|месяцев} после окончания договора не вести конкурирующее дело, не работать и не участвовать в нём. Запрет ограничен так:',
        '{TheEmployee} stiče uvid u krug klijenata ili poslovne tajne čije bi korišćenje moglo znatno naštetiti poslodavcu i zato se obavezuje da {nonCompeteMonths} {nonCompeteMonths|mesec|meseca|meseci} po prestanku radnog odnosa neće voditi konkurentski posao, raditi ni učestvovati u njemu. Zabrana je ograničena ovako:',
      ],
      {
        rows: [
          { label: fields.nonCompeteBusiness.label, value: '{nonCompeteBusiness}' },
          { label: fields.nonCompeteRegion.label, value: '{nonCompeteRegion}' },
        ],
      },
      {
        when: { nonCompetePenalty: true },
        text: [
          'A breach incurs a contractual penalty of {nonCompetePenalty}. Paying it lifts the prohibition; any further loss must still be compensated (Art. 340b CO).',
          'Bei einer Übertretung ist eine Konventionalstrafe von {nonCompetePenalty} geschuldet. Ihre Bezahlung befreit vom Verbot; weiterer Schaden bleibt zu ersetzen (Art. 340b OR).',
          'Toute contravention entraîne une peine conventionnelle de {nonCompetePenalty}. Son paiement libère de la prohibition ; le dommage supplémentaire reste dû (art. 340b CO).',
          'In caso di contravvenzione è dovuta una pena convenzionale di {nonCompetePenalty}. Il pagamento libera dal divieto; il maggior danno resta da risarcire (art. 340b CO).',
          'За нарушение уплачивается неустойка {nonCompetePenalty}. Её уплата снимает запрет; убытки сверх неё подлежат возмещению (ст. 340b OR).',
          'Za kršenje se duguje ugovorna kazna od {nonCompetePenalty}. Njeno plaćanje oslobađa zabrane; dalja šteta se nadoknađuje (čl. 340b OR).',
        ],
      },
      [
        'The prohibition lapses in the cases of Art. 340c CO, in particular if the Employer gives notice without justified cause.',
        'Das Verbot fällt in den Fällen von Art. 340c OR dahin, namentlich wenn die Arbeitgeberin ohne begründeten Anlass kündigt.',
        'La prohibition cesse dans les cas de l’art. 340c CO, notamment si l’employeur résilie sans motif justifié.',
        'Il divieto cessa nei casi dell’art. 340c CO, in particolare se il datore di lavoro dà disdetta senza motivo giustificato.',
        'Запрет прекращается в случаях ст. 340c OR, в частности если работодатель расторгает договор без обоснованного повода.',
        'Zabrana prestaje u slučajevima iz čl. 340c OR, naročito ako poslodavac da otkaz bez opravdanog povoda.',
      ],
    ],
  },
  {
    clause: [
      'End of the employment',
      'Ende des Arbeitsverhältnisses',
      'Fin des rapports de travail',
      'Fine del rapporto di lavoro',
      'Окончание трудовых отношений',
      'Prestanak radnog odnosa',
    ],
    content: [
      [
        'When the employment ends, all claims arising from it fall due, and each party returns what it received from the other for its duration, in particular keys, equipment and documents (Art. 339 and 339a CO). {TheEmployee} may ask for a reference at any time (Art. 330a CO).',
        'Mit dem Ende des Arbeitsverhältnisses werden alle Forderungen daraus fällig. Jede Partei gibt zurück, was sie für dessen Dauer von der anderen erhalten hat, insbesondere Schlüssel, Geräte und Unterlagen (Art. 339 und 339a OR). {TheEmployee} kann jederzeit ein Arbeitszeugnis verlangen (Art. 330a OR).',
        'À la fin du contrat, toutes les créances qui en découlent deviennent exigibles et chaque partie restitue ce qu’elle a reçu de l’autre pour sa durée, notamment les clés, les appareils et les documents (art. 339 et 339a CO). {TheEmployee} peut demander en tout temps un certificat de travail (art. 330a CO).',
        'Con la fine del rapporto tutti i crediti che ne derivano diventano esigibili e ogni parte restituisce quanto ha ricevuto dall’altra per la sua durata, in particolare chiavi, apparecchi e documenti (art. 339 e 339a CO). {TheEmployee} può chiedere in ogni momento un attestato di lavoro (art. 330a CO).',
        'С окончанием договора наступает срок по всем требованиям из него, и каждая сторона возвращает полученное на время работы, в частности ключи, технику и документы (ст. 339 и 339a OR). {TheEmployee} может в любое время потребовать характеристику (ст. 330a OR).',
        'Prestankom radnog odnosa dospevaju sva potraživanja iz njega i svaka strana vraća ono što je primila za vreme njegovog trajanja, naročito ključeve, opremu i dokumente (čl. 339 i 339a OR). {TheEmployee} može u svako doba tražiti svedočanstvo o radu (čl. 330a OR).',
      ],
    ],
  },
  { when: { specialTerms: true }, clause: fields.specialTerms.label, content: ['{specialTerms}'] },
  {
    clause: FINAL_PROVISIONS,
    content: [
      {
        when: { collectiveAgreement: true },
        text: [
          'The following collective agreement applies: {collectiveAgreement}.',
          'Es gilt folgender Gesamtarbeitsvertrag: {collectiveAgreement}.',
          'La convention collective suivante s’applique : {collectiveAgreement}.',
          'Si applica il seguente contratto collettivo: {collectiveAgreement}.',
          'Применяется коллективный договор: {collectiveAgreement}.',
          'Primenjuje se kolektivni ugovor: {collectiveAgreement}.',
        ],
      },
      [
        'Changes to this contract must be made in writing. Swiss law applies, in particular Art. 319 ff. CO. Mandatory provisions of the law and of any applicable collective or standard employment contract take precedence. The court at the defendant’s domicile or seat, or at the usual place of work, has jurisdiction (Art. 34 CPC). Each party receives a signed copy.',
        'Änderungen dieses Vertrags bedürfen der Schriftform. Es gilt schweizerisches Recht, insbesondere Art. 319 ff. OR. Zwingende Bestimmungen des Gesetzes und eines anwendbaren Gesamt- oder Normalarbeitsvertrags gehen vor. Zuständig ist das Gericht am Wohnsitz oder Sitz der beklagten Partei oder am gewöhnlichen Arbeitsort (Art. 34 ZPO). Jede Partei erhält ein unterzeichnetes Exemplar.',
        'Toute modification du contrat requiert la forme écrite. Le droit suisse s’applique, en particulier les art. 319 ss CO. Les dispositions impératives de la loi, d’une convention collective ou d’un contrat-type applicable l’emportent. Le tribunal du domicile ou du siège du défendeur ou celui du lieu de travail habituel est compétent (art. 34 CPC). Chaque partie reçoit un exemplaire signé.',
        'Le modifiche del contratto richiedono la forma scritta. Si applica il diritto svizzero, in particolare gli art. 319 segg. CO. Prevalgono le disposizioni imperative della legge e di un contratto collettivo o normale applicabile. È competente il giudice del domicilio o della sede del convenuto o del luogo di lavoro abituale (art. 34 CPC). Ogni parte riceve un esemplare firmato.',
        'Изменения договора вносятся письменно. Применяется швейцарское право, в частности ст. 319 и след. OR. Обязательные нормы закона и применимого коллективного или типового договора имеют приоритет. Споры рассматривает суд по месту жительства или нахождения ответчика либо по обычному месту работы (ст. 34 ZPO). Каждая сторона получает подписанный экземпляр.',
        'Izmene ugovora vrše se u pisanom obliku. Primenjuje se švajcarsko pravo, naročito čl. 319 i dalje OR. Prinudne odredbe zakona i važećeg kolektivnog ili tipskog ugovora imaju prednost. Nadležan je sud u prebivalištu ili sedištu tuženog ili u uobičajenom mestu rada (čl. 34 ZPO). Svaka strana dobija potpisan primerak.',
      ],
    ],
  },
];
