import { addDays, addMonths } from '../../../src/domain/calendarDate';
import { defineTemplate } from '../../../src/domain/templates/Template';
import { PLACE_AND_DATE } from '../common/letter';
import { dutyClauses } from './dutyClauses';
import { fields } from './fields';
import { jobClauses } from './jobClauses';
import { payClauses } from './payClauses';

const WEEKS_PER_YEAR = 52;

export const template = defineTemplate({
  fields,
  terms: {
    employeeRole: [
      'Employee',
      '{gender|Arbeitnehmerin|Arbeitnehmer}',
      '{gender|Employée|Employé}',
      '{gender|Lavoratrice|Lavoratore}',
      'Работник',
      '{gender|Zaposlena|Zaposleni}',
    ],
    employerRole: fields.employer.label,
    TheEmployee: [
      'The Employee',
      '{gender|Die Arbeitnehmerin|Der Arbeitnehmer}',
      '{gender|L’employée|L’employé}',
      '{gender|La lavoratrice|Il lavoratore}',
      'Работник',
      '{gender|Zaposlena|Zaposleni}',
    ],
    theEmployee: [
      'the Employee',
      '{gender|die Arbeitnehmerin|der Arbeitnehmer}',
      '{gender|l’employée|l’employé}',
      '{gender|la lavoratrice|il lavoratore}',
      'работник',
      '{gender|zaposlena|zaposleni}',
    ],
  },
  computeValues({ birthDate, startDate, holidayWeeks, probationMonths }) {
    const isYoungerThan = (age: number) => addMonths(birthDate, age * 12) > startDate;
    return {
      isUnder15: isYoungerThan(15),
      isUnder18: isYoungerThan(18),
      isUnder20: isYoungerThan(20),
      holidayPayPercent: ((100 * holidayWeeks) / (WEEKS_PER_YEAR - holidayWeeks)).toFixed(2),
      probationEndDate: addDays(addMonths(startDate, probationMonths), -1),
    };
  },
  rules: [
    {
      field: 'birthDate',
      severity: 'error',
      when: { isUnder15: true },
      text: [
        'This contract is for employees aged 15 or over. Check the date.',
        'Dieser Vertrag gilt für Angestellte ab 15 Jahren. Prüfen Sie das Datum.',
        'Ce contrat vaut pour les personnes de 15 ans et plus. Vérifiez la date.',
        'Questo contratto vale dai 15 anni. Verifichi la data.',
        'Этот договор для работников от 15 лет. Проверьте дату.',
        'Ovaj ugovor je za zaposlene od 15 godina. Proverite datum.',
      ],
    },
    {
      field: 'birthDate',
      severity: 'warning',
      when: { isUnder18: true, isUnder15: false },
      text: [
        'Under 18, the legal representative must consent, and the rules that protect young workers apply.',
        'Unter 18 Jahren muss die gesetzliche Vertretung zustimmen, und es gilt der Jugendarbeitsschutz.',
        'Avant 18 ans, le représentant légal doit consentir et la protection des jeunes travailleurs s’applique.',
        'Sotto i 18 anni occorre il consenso del rappresentante legale e vale la protezione dei giovani lavoratori.',
        'До 18 лет нужно согласие законного представителя, и действуют нормы охраны труда молодёжи.',
        'Do 18 godina potrebna je saglasnost zakonskog zastupnika i važi zaštita mladih radnika.',
      ],
    },
    {
      field: 'endDate',
      severity: 'error',
      when: ({ startDate, endDate }) => endDate !== undefined && endDate < startDate,
      text: [
        'The last day is before the first day.',
        'Der letzte Tag liegt vor dem Stellenantritt.',
        'Le dernier jour précède l’entrée en fonction.',
        'L’ultimo giorno precede l’entrata in servizio.',
        'Последний день раньше первого.',
        'Poslednji dan je pre prvog dana.',
      ],
    },
    {
      field: 'weeklyHours',
      severity: 'warning',
      when: values => values.weeklyHours > 45,
      text: [
        'In industry, offices, technical jobs and large retailers, the legal maximum is 45 hours a week.',
        'In Industrie, Büro, technischen Berufen und Grossbetrieben des Detailhandels sind höchstens 45 Wochenstunden erlaubt.',
        'Dans l’industrie, les bureaux, les métiers techniques et la grande distribution, le maximum légal est de 45 heures par semaine.',
        'Nell’industria, negli uffici, nelle professioni tecniche e nella grande distribuzione il massimo legale è di 45 ore settimanali.',
        'В промышленности, офисах, технических профессиях и крупной рознице максимум составляет 45 часов в неделю.',
        'U industriji, kancelarijama, tehničkim zanimanjima i velikoj maloprodaji maksimum je 45 sati nedeljno.',
      ],
    },
    {
      field: 'overtime',
      severity: 'error',
      when: { overtime: 'included', payPeriod: 'hour' },
      text: [
        'With an hourly wage every hour is paid. Choose another option.',
        'Im Stundenlohn wird jede Stunde bezahlt. Wählen Sie eine andere Regelung.',
        'Avec un salaire horaire, chaque heure est payée. Choisissez une autre option.',
        'Con il salario orario ogni ora è pagata. Scelga un’altra opzione.',
        'При почасовой оплате оплачивается каждый час. Выберите другой вариант.',
        'Kod satnice se plaća svaki sat. Izaberite drugu mogućnost.',
      ],
    },
    {
      field: 'holidayWeeks',
      severity: 'error',
      when: values => values.isUnder20 && values.holidayWeeks < 5,
      text: [
        'Employees under 20 have at least 5 weeks.',
        'Bis zum 20. Geburtstag sind es mindestens 5 Wochen.',
        'Jusqu’à 20 ans révolus, le minimum est de 5 semaines.',
        'Fino ai 20 anni compiuti il minimo è di 5 settimane.',
        'До 20 лет положено не менее 5 недель.',
        'Do 20. rođendana pripada najmanje 5 nedelja.',
      ],
    },
    {
      field: 'grossPay',
      severity: 'error',
      when: { grossPay: false },
      text: [
        'Enter the agreed pay.',
        'Geben Sie den vereinbarten Lohn an.',
        'Indiquez le salaire convenu.',
        'Indichi il salario convenuto.',
        'Укажите согласованную зарплату.',
        'Unesite ugovorenu platu.',
      ],
    },
    {
      field: 'hasNonCompete',
      severity: 'error',
      when: { hasNonCompete: true, isUnder18: true },
      text: [
        'A minor cannot agree to a non-compete clause.',
        'Minderjährige können kein Konkurrenzverbot eingehen.',
        'Une personne mineure ne peut pas s’engager à ne pas faire concurrence.',
        'Un minorenne non può assumere un divieto di concorrenza.',
        'Несовершеннолетний не может принять запрет конкуренции.',
        'Maloletnik ne može prihvatiti zabranu konkurencije.',
      ],
    },
    {
      field: 'hasNonCompete',
      severity: 'warning',
      when: { hasNonCompete: true },
      text: [
        'A non-compete clause binds only someone who really knows the clientele or business secrets. A court can narrow it.',
        'Ein Konkurrenzverbot bindet nur, wer wirklich Einblick in Kundenkreis oder Geschäftsgeheimnisse hat. Das Gericht kann es einschränken.',
        'La prohibition de concurrence ne lie que la personne qui connaît réellement la clientèle ou des secrets d’affaires. Le juge peut la réduire.',
        'Il divieto di concorrenza vincola solo chi conosce davvero la clientela o segreti d’affari. Il giudice può restringerlo.',
        'Запрет конкуренции обязывает лишь того, кто действительно знает клиентуру или коммерческие тайны. Суд может его сузить.',
        'Zabrana konkurencije obavezuje samo onoga ko zaista poznaje klijente ili poslovne tajne. Sud je može suziti.',
      ],
    },
  ],
  content: [
    {
      title: [
        'Employment contract',
        'Arbeitsvertrag',
        'Contrat de travail',
        'Contratto di lavoro',
        'Трудовой договор',
        'Ugovor o radu',
      ],
    },
    {
      rows: [
        { label: '{employerRole}', value: '{employer:lines}' },
        { label: '{employeeRole}', value: '{employee:lines}' },
        { label: fields.birthDate.label, value: '{birthDate}' },
      ],
    },
    ...jobClauses,
    ...payClauses,
    ...dutyClauses,
    PLACE_AND_DATE,
    {
      signatures: [
        '{employer.name}\n{employerRole}',
        '{employee.name}\n{employeeRole}',
        {
          when: { isUnder18: true },
          text: [
            'Legal representative',
            'Gesetzliche Vertretung',
            'Représentant légal',
            'Rappresentante legale',
            'Законный представитель',
            'Zakonski zastupnik',
          ],
        },
      ],
    },
  ],
  nextSteps: [
    {
      text: [
        'Check whether a collective agreement, a standard employment contract or the canton sets a minimum wage or better terms.',
        'Prüfen Sie, ob ein Gesamt- oder Normalarbeitsvertrag oder der Kanton einen Mindestlohn oder bessere Bedingungen vorschreibt.',
        'Vérifiez si une convention collective, un contrat-type ou le canton impose un salaire minimum ou de meilleures conditions.',
        'Verifichi se un contratto collettivo o normale o il Cantone impone un salario minimo o condizioni migliori.',
        'Проверьте, не устанавливает ли коллективный или типовой договор либо кантон минимальную зарплату или лучшие условия.',
        'Proverite da li kolektivni ili tipski ugovor ili kanton propisuje minimalnu platu ili bolje uslove.',
      ],
      articleIds: ['OR 357', 'OR 360a'],
    },
    {
      text: [
        'Print two copies. Both parties sign each by hand, in ink; a signature drawn on a screen does not count.',
        'Drucken Sie zwei Exemplare. Beide Parteien unterschreiben von Hand; eine am Bildschirm gezeichnete Unterschrift genügt nicht.',
        'Imprimez deux exemplaires. Les deux parties signent à la main ; une signature tracée sur un écran ne suffit pas.',
        'Stampi due esemplari. Le due parti firmano a mano; una firma tracciata sullo schermo non basta.',
        'Распечатайте два экземпляра. Обе стороны подписывают их ручкой; подписи на экране недостаточно.',
        'Odštampajte dva primerka. Obe strane potpisuju svojeručno; potpis na ekranu nije dovoljan.',
      ],
      articleIds: ['OR 14', 'OR 330b'],
    },
    {
      text: [
        'Before the first day, check that a foreign employee is allowed to work in Switzerland.',
        'Prüfen Sie vor dem Stellenantritt, ob ausländische Angestellte in der Schweiz arbeiten dürfen.',
        'Avant l’entrée en fonction, vérifiez qu’une personne étrangère est autorisée à travailler en Suisse.',
        'Prima dell’entrata in servizio verifichi che una persona straniera possa lavorare in Svizzera.',
        'До первого рабочего дня проверьте, вправе ли иностранный работник работать в Швейцарии.',
        'Pre prvog radnog dana proverite da li strani radnik sme da radi u Švajcarskoj.',
      ],
      articleIds: ['AIG 91'],
    },
    {
      text: [
        'Register the employee with your compensation office, accident insurer and, above the entry threshold, pension fund. Register for tax at source if it applies.',
        'Melden Sie die Anstellung der Ausgleichskasse, der Unfallversicherung und ab der Eintrittsschwelle der Pensionskasse, wenn nötig auch dem Quellensteueramt.',
        'Annoncez l’engagement à la caisse de compensation, à l’assureur-accidents et, dès le seuil d’entrée, à la caisse de pension, ainsi qu’à l’impôt à la source si nécessaire.',
        'Annunci l’assunzione alla cassa di compensazione, all’assicuratore infortuni e, oltre la soglia d’entrata, alla cassa pensioni; se necessario anche all’ufficio delle imposte alla fonte.',
        'Зарегистрируйте работника в компенсационной кассе, у страховщика от несчастных случаев и, выше порога дохода, в пенсионной кассе; при необходимости и для налога у источника.',
        'Prijavite zaposlenog kompenzacionoj kasi, osiguranju od nezgode i, iznad praga prihoda, penzijskoj kasi; po potrebi i za porez po odbitku.',
      ],
      articleIds: ['AHVG 14', 'BVG 2', 'DBG 83'],
    },
    {
      when: { probationMonths: true },
      text: [
        'Hold a review before the probation ends. The short notice period applies only to a notice that arrives by then.',
        'Führen Sie vor dem Ende der Probezeit ein Gespräch. Die kurze Frist gilt nur für eine Kündigung, die bis dahin eintrifft.',
        'Faites un bilan avant la fin du temps d’essai. Le délai court ne vaut que pour un congé reçu d’ici là.',
        'Faccia un colloquio prima della fine della prova. Il preavviso breve vale solo per una disdetta ricevuta entro tale data.',
        'Подведите итоги до конца испытательного срока. Короткий срок действует, только если уведомление получено до этой даты включительно.',
        'Obavite razgovor pre kraja probnog rada. Kratak rok važi samo za otkaz koji stigne do tada.',
      ],
      articleIds: ['OR 335b'],
      deadline: {
        dateKey: 'probationEndDate',
        title: [
          'End of probation: {employee.name}',
          'Ende der Probezeit: {employee.name}',
          'Fin du temps d’essai : {employee.name}',
          'Fine della prova: {employee.name}',
          'Конец испытательного срока: {employee.name}',
          'Kraj probnog rada: {employee.name}',
        ],
      },
    },
  ],
});
