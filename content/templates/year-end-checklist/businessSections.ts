import { IS_BUSINESS } from './fields';
import type { TaskSection } from './TaskSection';

const ACCOUNTS_HEADING = [
  'Annual accounts',
  'Jahresabschluss',
  'Comptes annuels',
  'Chiusura dei conti',
  'Годовая отчётность',
  'Završni račun',
] as const;

export const accountsSection: TaskSection = {
  when: IS_BUSINESS,
  heading: ACCOUNTS_HEADING,
  tasks: [
    {
      text: [
        'Invoice all completed work and send reminders for overdue invoices.',
        'Alle erbrachten Leistungen in Rechnung stellen und überfällige Rechnungen mahnen.',
        'Facturer toutes les prestations fournies et relancer les factures échues.',
        'Fatturare tutte le prestazioni fornite e sollecitare le fatture scadute.',
        'Выставить счета за всю выполненную работу и напомнить о просроченных.',
        'Fakturisati sve izvršene usluge i poslati opomene za dospele račune.',
      ],
    },
    {
      text: [
        'Book all receipts, and reconcile cash and bank accounts as at {yearEndDate:date}.',
        'Alle Belege verbuchen und Kasse und Bankkonten per {yearEndDate:date} abstimmen.',
        'Comptabiliser toutes les pièces et rapprocher caisse et comptes bancaires au {yearEndDate:date}.',
        'Registrare tutti i giustificativi e riconciliare cassa e conti bancari al {yearEndDate:date}.',
        'Провести все документы и сверить кассу и банковские счета на {yearEndDate:date}.',
        'Proknjižiti sve isprave i usaglasiti blagajnu i bankovne račune na dan {yearEndDate:date}.',
      ],
    },
    {
      when: { needsFullAccounts: false },
      text: [
        'List income and expenses, assets and debts, and private withdrawals and contributions. These simple accounts are enough (Art. 957 para. 2 CO).',
        'Einnahmen und Ausgaben, Vermögenslage sowie Privatentnahmen und -einlagen aufstellen. Diese vereinfachte Buchführung genügt (Art. 957 Abs. 2 OR).',
        'Dresser l’état des recettes et dépenses, du patrimoine et des prélèvements et apports privés. Cette comptabilité simplifiée suffit (art. 957 al. 2 CO).',
        'Allestire la distinta di entrate e uscite, del patrimonio e di prelevamenti e apporti privati. Questa contabilità semplificata basta (art. 957 cpv. 2 CO).',
        'Составить перечень доходов и расходов, имущества и долгов, личных изъятий и вложений. Такого упрощённого учёта достаточно (ст. 957 ч. 2 OR).',
        'Sastaviti pregled prihoda i rashoda, imovine i dugova, privatnih podizanja i ulaganja. To prosto knjigovodstvo je dovoljno (čl. 957 st. 2 OR).',
      ],
    },
    {
      when: { needsFullAccounts: true },
      text: [
        'Take an inventory, and book accruals, depreciation and provisions.',
        'Inventar aufnehmen sowie Abgrenzungen, Abschreibungen und Rückstellungen buchen.',
        'Dresser l’inventaire et comptabiliser régularisations, amortissements et provisions.',
        'Allestire l’inventario e registrare ratei, risconti, ammortamenti e accantonamenti.',
        'Провести инвентаризацию, отразить начисления, амортизацию и резервы.',
        'Izvršiti popis i proknjižiti razgraničenja, amortizaciju i rezervisanja.',
      ],
    },
    {
      when: { needsFullAccounts: true },
      articleIds: ['OR 957', 'OR 958'],
      deadline: { dateKey: 'annualReportDate', title: ACCOUNTS_HEADING },
      text: [
        'Prepare and sign the balance sheet, the income statement and any required notes, and submit them for approval by {annualReportDate:date} (Art. 958 CO).',
        'Bilanz, Erfolgsrechnung und, soweit verlangt, Anhang erstellen, unterzeichnen und bis {annualReportDate:date} zur Genehmigung vorlegen (Art. 958 OR).',
        'Établir et signer le bilan, le compte de résultat et, si elle est requise, l’annexe, puis les soumettre pour approbation d’ici au {annualReportDate:date} (art. 958 CO).',
        'Allestire e firmare bilancio, conto economico e, se richiesto, allegato, e sottoporli per approvazione entro il {annualReportDate:date} (art. 958 CO).',
        'Составить и подписать баланс, отчёт о прибылях и убытках и, если нужно, приложение и представить на утверждение до {annualReportDate:date} (ст. 958 OR).',
        'Sastaviti i potpisati bilans stanja, bilans uspeha i, ako se traže, napomene i podneti ih na usvajanje do {annualReportDate:date} (čl. 958 OR).',
      ],
    },
    {
      when: { legalForm: 'company' },
      text: [
        'Hold the ordinary general meeting by {annualReportDate:date} and take minutes (Art. 699 and 805 CO).',
        'Ordentliche General- oder Gesellschafterversammlung bis {annualReportDate:date} abhalten und protokollieren (Art. 699 und 805 OR).',
        'Tenir l’assemblée ordinaire d’ici au {annualReportDate:date} et en dresser le procès-verbal (art. 699 et 805 CO).',
        'Tenere l’assemblea ordinaria entro il {annualReportDate:date} e redigerne il verbale (art. 699 e 805 CO).',
        'Провести очередное общее собрание до {annualReportDate:date} и составить протокол (ст. 699 и 805 OR).',
        'Održati redovnu skupštinu do {annualReportDate:date} i sačiniti zapisnik (čl. 699 i 805 OR).',
      ],
    },
    {
      when: { legalForm: ['soleTrader', 'partnership'] },
      text: [
        'Tell the AHV compensation office if the profit differs markedly from the estimate behind your advance contributions.',
        'Der Ausgleichskasse melden, wenn der Gewinn deutlich von der Grundlage der Akontobeiträge abweicht.',
        'Aviser la caisse de compensation si le bénéfice s’écarte nettement de la base des acomptes.',
        'Avvisare la cassa di compensazione se l’utile si scosta nettamente dalla base degli acconti.',
        'Сообщить компенсационной кассе AHV, если прибыль заметно отличается от базы авансовых взносов.',
        'Javiti kompenzacionoj kasi AHV ako dobit znatno odstupa od osnovice za akontacije.',
      ],
    },
    {
      text: [
        'Archive books and receipts until at least {retentionEndDate:date} (Art. 958f CO).',
        'Bücher und Belege mindestens bis {retentionEndDate:date} aufbewahren (Art. 958f OR).',
        'Conserver livres et pièces au moins jusqu’au {retentionEndDate:date} (art. 958f CO).',
        'Conservare libri e giustificativi almeno fino al {retentionEndDate:date} (art. 958f CO).',
        'Хранить книги и документы как минимум до {retentionEndDate:date} (ст. 958f OR).',
        'Čuvati knjige i isprave najmanje do {retentionEndDate:date} (čl. 958f OR).',
      ],
    },
  ],
};

export const vatSection: TaskSection = {
  when: IS_BUSINESS,
  heading: ['VAT', 'Mehrwertsteuer', 'TVA', 'IVA', 'НДС', 'PDV'],
  tasks: [
    {
      when: { isVatRegistered: true },
      articleIds: ['MWSTG 71', 'MWSTG 86'],
      deadline: {
        dateKey: 'vatReturnDate',
        title: [
          'VAT return',
          'MWST-Abrechnung',
          'Décompte TVA',
          'Rendiconto IVA',
          'Декларация по НДС',
          'Prijava PDV-a',
        ],
      },
      text: [
        'File and pay the year’s last VAT return by {vatReturnDate:date}, to stay within the 60 days (Art. 71 and 86 VAT Act).',
        'Letzte Abrechnung des Jahres bis {vatReturnDate:date} einreichen und bezahlen; so sind die 60 Tage gewahrt (Art. 71 und 86 MWSTG).',
        'Remettre et payer le dernier décompte de l’année d’ici au {vatReturnDate:date} pour respecter les 60 jours (art. 71 et 86 LTVA).',
        'Presentare e pagare l’ultimo rendiconto dell’anno entro il {vatReturnDate:date}, per rispettare i 60 giorni (art. 71 e 86 LIVA).',
        'Подать последнюю декларацию за год и уплатить налог до {vatReturnDate:date}, чтобы уложиться в 60 дней (ст. 71 и 86 MWSTG).',
        'Podneti i platiti poslednji obračun za godinu do {vatReturnDate:date}, da bi se ispoštovao rok od 60 dana (čl. 71 i 86 MWSTG).',
      ],
    },
    {
      when: { isVatRegistered: true },
      articleIds: ['MWSTG 72'],
      deadline: {
        dateKey: 'vatCorrectionDate',
        title: [
          'VAT reconciliation',
          'MWST-Abstimmung',
          'Concordance TVA',
          'Riconciliazione IVA',
          'Сверка НДС',
          'Usaglašavanje PDV-a',
        ],
      },
      text: [
        'Reconcile the VAT returns with the accounts. Correct errors at the latest in the return for the period that contains {vatCorrectionDate:date} (Art. 72 VAT Act).',
        'Abrechnungen mit dem Jahresabschluss abstimmen. Fehler spätestens in der Abrechnung der Periode korrigieren, in die der {vatCorrectionDate:date} fällt (Art. 72 MWSTG).',
        'Rapprocher les décomptes des comptes annuels. Corriger les erreurs au plus tard dans le décompte de la période qui comprend le {vatCorrectionDate:date} (art. 72 LTVA).',
        'Riconciliare i rendiconti con i conti annuali. Correggere gli errori al più tardi nel rendiconto del periodo in cui cade il {vatCorrectionDate:date} (art. 72 LIVA).',
        'Сверить декларации с отчётностью. Исправить ошибки не позднее чем в декларации за период, на который приходится {vatCorrectionDate:date} (ст. 72 MWSTG).',
        'Usaglasiti obračune sa završnim računom. Greške ispraviti najkasnije u obračunu za period u koji pada {vatCorrectionDate:date} (čl. 72 MWSTG).',
      ],
    },
    {
      when: { isVatRegistered: false },
      text: [
        'Check whether turnover, without exempt supplies, has reached CHF 100,000. If so, register within 30 days of becoming liable (Art. 10 and 66 VAT Act).',
        'Prüfen, ob der Umsatz ohne ausgenommene Leistungen CHF 100’000 erreicht hat. Wenn ja, innert 30 Tagen nach Beginn der Steuerpflicht anmelden (Art. 10 und 66 MWSTG).',
        'Vérifier si le chiffre d’affaires, hors prestations exclues, a atteint CHF 100’000. Si oui, s’annoncer dans les 30 jours dès l’assujettissement (art. 10 et 66 LTVA).',
        'Verificare se la cifra d’affari, senza le prestazioni escluse, ha raggiunto CHF 100’000. Se sì, annunciarsi entro 30 giorni dall’assoggettamento (art. 10 e 66 LIVA).',
        'Проверить, достиг ли оборот без необлагаемых услуг CHF 100’000. Если да, встать на учёт в течение 30 дней с начала налоговой обязанности (ст. 10 и 66 MWSTG).',
        'Proveriti da li je promet bez izuzetih usluga dostigao CHF 100’000. Ako jeste, prijaviti se u roku od 30 dana od nastanka obaveze (čl. 10 i 66 MWSTG).',
      ],
    },
  ],
};

export const staffSection: TaskSection = {
  when: { hasEmployees: true },
  heading: ['Staff', 'Personal', 'Personnel', 'Personale', 'Персонал', 'Zaposleni'],
  tasks: [
    {
      deadline: {
        dateKey: 'salaryDeclarationDate',
        delivery: 'arrive',
        title: [
          'AHV salary declaration',
          'AHV-Lohndeklaration',
          'Déclaration des salaires AVS',
          'Dichiarazione dei salari AVS',
          'Отчёт о зарплатах для AHV',
          'Prijava zarada za AHV',
        ],
      },
      text: [
        'Declare the year’s salaries to the AHV compensation office by {salaryDeclarationDate:date}.',
        'Löhne des Jahres bis {salaryDeclarationDate:date} der Ausgleichskasse melden.',
        'Déclarer les salaires de l’année à la caisse de compensation d’ici au {salaryDeclarationDate:date}.',
        'Dichiarare i salari dell’anno alla cassa di compensazione entro il {salaryDeclarationDate:date}.',
        'Сообщить компенсационной кассе AHV о зарплатах за год до {salaryDeclarationDate:date}.',
        'Prijaviti godišnje zarade kompenzacionoj kasi AHV do {salaryDeclarationDate:date}.',
      ],
    },
    {
      text: [
        'Report the salaries to the accident insurer and to any sickness insurer and pension fund.',
        'Löhne der Unfallversicherung und gegebenenfalls der Krankentaggeldversicherung und der Pensionskasse melden.',
        'Annoncer les salaires à l’assureur-accidents et, le cas échéant, à l’assureur perte de gain et à la caisse de pension.',
        'Notificare i salari all’assicuratore infortuni ed eventualmente all’assicuratore d’indennità giornaliera e alla cassa pensioni.',
        'Сообщить о зарплатах страховщику от несчастных случаев, а при наличии — страховщику на случай болезни и пенсионной кассе.',
        'Prijaviti zarade osiguranju od nezgode i, ako postoje, osiguranju za bolovanje i penzijskom fondu.',
      ],
    },
    {
      text: [
        'Give each employee a salary statement (Art. 127 DBG), and record holiday and overtime balances.',
        'Allen Angestellten den Lohnausweis ausstellen (Art. 127 DBG) und Ferien- und Überstundensaldi festhalten.',
        'Remettre à chaque personne son certificat de salaire (art. 127 LIFD) et arrêter les soldes de vacances et d’heures supplémentaires.',
        'Rilasciare a ogni dipendente il certificato di salario (art. 127 LIFD) e fissare i saldi di vacanze e straordinari.',
        'Выдать каждому работнику справку о зарплате (ст. 127 DBG) и зафиксировать остатки отпусков и сверхурочных.',
        'Izdati svakom zaposlenom potvrdu o zaradi (čl. 127 DBG) i utvrditi stanje odmora i prekovremenih sati.',
      ],
    },
    {
      when: { withholdsSourceTax: true },
      articleIds: ['DBG 88', 'DBG 137'],
      deadline: {
        dateKey: 'sourceTaxDate',
        delivery: 'post',
        title: [
          'Source tax of staff',
          'Quellensteuer des Personals',
          'Impôt à la source du personnel',
          'Imposta alla fonte del personale',
          'Налог у источника за работников',
          'Porez po odbitku za zaposlene',
        ],
      },
      text: [
        'Settle the source tax with the canton and certify the deduction to each employee. Ask for a ruling on any error by {sourceTaxDate:date}.',
        'Quellensteuer mit dem Kanton abrechnen und den Angestellten den Abzug bescheinigen. Bei Fehlern bis {sourceTaxDate:date} eine Verfügung verlangen.',
        'Décompter l’impôt à la source avec le canton et attester la retenue au personnel. En cas d’erreur, exiger une décision d’ici au {sourceTaxDate:date}.',
        'Conteggiare l’imposta alla fonte con il Cantone e attestare la ritenuta ai dipendenti. In caso di errori chiedere una decisione entro il {sourceTaxDate:date}.',
        'Рассчитаться с кантоном по налогу у источника и выдать работникам справки об удержании. При ошибках запросить решение до {sourceTaxDate:date}.',
        'Obračunati porez po odbitku sa kantonom i zaposlenima potvrditi odbitak. U slučaju greške zatražiti rešenje do {sourceTaxDate:date}.',
      ],
    },
  ],
};
