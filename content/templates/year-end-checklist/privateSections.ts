import { fields, IS_INDIVIDUAL } from './fields';
import type { TaskSection } from './TaskSection';

export const insuranceSection: TaskSection = {
  when: IS_INDIVIDUAL,
  heading: [
    'Insurance and pension',
    'Versicherung und Vorsorge',
    'Assurances et prévoyance',
    'Assicurazioni e previdenza',
    'Страхование и пенсия',
    'Osiguranje i penzija',
  ],
  tasks: [
    {
      articleIds: ['KVG 7'],
      deadline: {
        dateKey: 'healthInsuranceDate',
        delivery: 'arrive',
        title: [
          'Change of health insurer',
          'Wechsel der Krankenkasse',
          'Changement de caisse-maladie',
          'Cambio di cassa malati',
          'Смена больничной кассы',
          'Promena zdravstvenog osiguranja',
        ],
      },
      text: [
        'Compare health insurance premiums and deductibles. A notice for the basic cover must reach the insurer by {healthInsuranceDate:date}.',
        'Krankenkassenprämien und Franchise vergleichen. Eine Kündigung der Grundversicherung muss bis {healthInsuranceDate:date} bei der Kasse eintreffen.',
        'Comparer primes et franchises. La résiliation de l’assurance de base doit parvenir à la caisse d’ici au {healthInsuranceDate:date}.',
        'Confrontare premi e franchigie. La disdetta dell’assicurazione di base deve pervenire alla cassa entro il {healthInsuranceDate:date}.',
        'Сравнить взносы и франшизы медстраховки. Отказ от базовой страховки должен поступить в кассу до {healthInsuranceDate:date}.',
        'Uporediti premije i franšize. Otkaz osnovnog osiguranja mora stići osiguravaču do {healthInsuranceDate:date}.',
      ],
    },
    {
      articleIds: ['BVG 82'],
      deadline: {
        dateKey: 'yearEndDate',
        title: [
          'Pillar 3a payment',
          'Einzahlung Säule 3a',
          'Versement au pilier 3a',
          'Versamento nel pilastro 3a',
          'Взнос на пенсионный счёт 3a',
          'Uplata u stub 3a',
        ],
      },
      text: [
        'Pay into pillar 3a if you have earned income. The money must be credited by {yearEndDate:date}, so transfer it by mid-December.',
        'Bei Erwerbseinkommen in die Säule 3a einzahlen. Das Geld muss bis {yearEndDate:date} gutgeschrieben sein, daher bis Mitte Dezember überweisen.',
        'En cas de revenu d’une activité lucrative, cotiser au pilier 3a. Le montant doit être crédité d’ici au {yearEndDate:date} : le verser avant la mi-décembre.',
        'Con un reddito da lavoro, versare nel pilastro 3a. L’importo deve essere accreditato entro il {yearEndDate:date}: versarlo entro metà dicembre.',
        'При наличии заработка внести взнос на пенсионный счёт 3a. Деньги должны быть зачислены до {yearEndDate:date}, поэтому перевести их до середины декабря.',
        'Ako imate prihod od rada, uplatiti u stub 3a. Novac mora biti proknjižen do {yearEndDate:date}, zato ga uplatiti do sredine decembra.',
      ],
    },
    {
      when: { limitWithFund: true },
      text: [
        'Stay within the pillar 3a limit for {year}: {limitWithFund:money} with a pension fund; without one, 20 % of earned income up to {limitWithoutFund:money}. The amounts are calculated as 8 % and 40 % of the upper limit in Art. 8 BVG; have your bank confirm them.',
        'Höchstbetrag der Säule 3a für {year} einhalten: mit Pensionskasse {limitWithFund:money}; sonst 20 % des Erwerbseinkommens, höchstens {limitWithoutFund:money}. Die Beträge sind als 8 % und 40 % des oberen Grenzbetrags nach Art. 8 BVG berechnet; von der Bank bestätigen lassen.',
        'Respecter le plafond 3a pour {year} : {limitWithFund:money} avec caisse de pension ; sinon 20 % du revenu, au plus {limitWithoutFund:money}. Ces montants sont calculés à 8 % et 40 % de la limite supérieure de l’art. 8 LPP ; les faire confirmer par la banque.',
        'Rispettare il massimo 3a per il {year}: {limitWithFund:money} con cassa pensioni; senza, il 20 % del reddito fino a {limitWithoutFund:money}. Gli importi sono calcolati come 8 % e 40 % del limite superiore dell’art. 8 LPP; farli confermare dalla banca.',
        'Не превышать лимит 3a за {year} год: {limitWithFund:money} с пенсионной кассой; без неё 20 % заработка, но не более {limitWithoutFund:money}. Суммы рассчитаны как 8 % и 40 % верхнего предела по ст. 8 BVG; уточнить их в банке.',
        'Poštovati limit stuba 3a za {year}: {limitWithFund:money} uz penzijski fond; bez njega 20 % prihoda, najviše {limitWithoutFund:money}. Iznosi su izračunati kao 8 % i 40 % gornje granice iz čl. 8 BVG; proveriti ih u banci.',
      ],
    },
    {
      when: { limitWithFund: false },
      text: [
        'Ask your bank or insurer for the pillar 3a limit for {year}.',
        'Höchstbetrag der Säule 3a für {year} bei der Bank oder Versicherung erfragen.',
        'Demander à la banque ou à l’assureur le plafond 3a pour {year}.',
        'Chiedere alla banca o all’assicuratore il massimo 3a per il {year}.',
        'Узнать в банке или у страховщика лимит 3a за {year} год.',
        'Pitati banku ili osiguravača za limit stuba 3a za {year}.',
      ],
    },
    {
      text: [
        'Send open medical bills to the insurer, and ask the canton about a premium reduction and its deadline.',
        'Offene Arztrechnungen der Kasse einreichen und beim Kanton Anspruch und Frist für die Prämienverbilligung klären.',
        'Transmettre les factures médicales à la caisse et se renseigner auprès du canton sur la réduction de primes et son délai.',
        'Inviare le fatture mediche alla cassa e informarsi presso il Cantone sulla riduzione dei premi e sul relativo termine.',
        'Отправить в кассу счета врачей и узнать в кантоне о субсидии на взносы и сроке обращения.',
        'Poslati osiguravaču lekarske račune i raspitati se u kantonu o umanjenju premije i roku.',
      ],
    },
  ],
};

export const taxSection: TaskSection = {
  heading: ['Taxes', 'Steuern', 'Impôts', 'Imposte', 'Налоги', 'Porezi'],
  tasks: [
    {
      when: IS_INDIVIDUAL,
      text: [
        'Collect salary and pension statements, and the year-end statements of accounts, securities and debts.',
        'Lohn- und Rentenausweise sowie die Jahresendauszüge von Konten, Wertschriften und Schulden sammeln.',
        'Réunir les certificats de salaire et de rente et les relevés de fin d’année des comptes, titres et dettes.',
        'Raccogliere i certificati di salario e di rendita e gli estratti di fine anno di conti, titoli e debiti.',
        'Собрать справки о зарплате и пенсии и выписки по счетам, ценным бумагам и долгам на конец года.',
        'Prikupiti potvrde o plati i penziji i izvode računa, hartija od vrednosti i dugova na kraju godine.',
      ],
    },
    {
      when: IS_INDIVIDUAL,
      text: [
        'Collect receipts for deductions: work expenses, training, childcare, medical costs, donations and pension payments.',
        'Belege für Abzüge sammeln: Berufskosten, Weiterbildung, Kinderbetreuung, Krankheitskosten, Spenden und Vorsorge.',
        'Réunir les justificatifs des déductions : frais professionnels, formation, garde d’enfants, frais médicaux, dons et prévoyance.',
        'Raccogliere i giustificativi per le deduzioni: spese professionali, formazione, cura dei figli, spese mediche, donazioni e previdenza.',
        'Собрать документы для вычетов: рабочие расходы, обучение, уход за детьми, лечение, пожертвования и пенсионные взносы.',
        'Prikupiti dokaze za odbitke: troškovi rada, usavršavanje, čuvanje dece, lečenje, donacije i penzijske uplate.',
      ],
    },
    {
      when: { isTaxedAtSource: true },
      articleIds: ['DBG 89a', 'DBG 137', 'DBG 89'],
      deadline: {
        dateKey: 'sourceTaxDate',
        delivery: 'post',
        title: [
          'Source tax request',
          'Antrag zur Quellensteuer',
          'Demande relative à l’impôt à la source',
          'Richiesta sull’imposta alla fonte',
          'Заявление по налогу у источника',
          'Zahtev za porez po odbitku',
        ],
      },
      text: [
        'Check the source tax deducted. Request a correction or an ordinary assessment by {sourceTaxDate:date}, or on deregistering if you leave Switzerland earlier. An ordinary assessment can cost more and applies to later years too.',
        'Quellensteuerabzug prüfen. Korrektur oder nachträgliche ordentliche Veranlagung bis {sourceTaxDate:date} beantragen, bei früherem Wegzug ins Ausland mit der Abmeldung. Die ordentliche Veranlagung kann teurer sein und gilt auch für die Folgejahre.',
        'Vérifier l’impôt à la source retenu. Demander une rectification ou une taxation ordinaire ultérieure d’ici au {sourceTaxDate:date}, ou à l’annonce d’un départ antérieur de Suisse. La taxation ordinaire peut coûter plus cher et vaut aussi pour les années suivantes.',
        'Verificare l’imposta alla fonte trattenuta. Chiedere una correzione o la tassazione ordinaria ulteriore entro il {sourceTaxDate:date}, o alla notifica di una partenza anteriore dalla Svizzera. La tassazione ordinaria può costare di più e vale anche per gli anni seguenti.',
        'Проверить удержанный налог. Запросить исправление или обычное налогообложение до {sourceTaxDate:date}, а при более раннем отъезде из Швейцарии — при снятии с учёта. Обычное налогообложение может обойтись дороже и действует и в следующие годы.',
        'Proveriti obustavljeni porez. Zatražiti ispravku ili redovno oporezivanje do {sourceTaxDate:date}, a pri ranijem odlasku iz Švajcarske prilikom odjave. Redovno oporezivanje može biti skuplje i važi i za naredne godine.',
      ],
    },
    {
      when: { isTaxedAtSource: true },
      text: [
        'If you have income that is not taxed at source, ask for a tax return form by {sourceTaxDate:date}.',
        'Bei Einkünften ohne Quellensteuer bis {sourceTaxDate:date} das Formular für die Steuererklärung verlangen.',
        'En cas de revenus non imposés à la source, demander la formule de déclaration d’ici au {sourceTaxDate:date}.',
        'In caso di redditi non tassati alla fonte, chiedere il modulo di dichiarazione entro il {sourceTaxDate:date}.',
        'При доходах без налога у источника запросить бланк декларации до {sourceTaxDate:date}.',
        'Ako imate prihode bez poreza po odbitku, zatražiti obrazac poreske prijave do {sourceTaxDate:date}.',
      ],
    },
    {
      when: { legalForm: 'partnership' },
      text: [
        'Tell each partner their share of profit and assets for their own tax return.',
        'Allen Teilhabenden ihren Anteil an Gewinn und Vermögen für die eigene Steuererklärung mitteilen.',
        'Communiquer à chaque associé sa part au bénéfice et à la fortune pour sa propre déclaration.',
        'Comunicare a ogni socio la sua quota di utile e sostanza per la propria dichiarazione.',
        'Сообщить каждому участнику его долю прибыли и имущества для личной декларации.',
        'Saopštiti svakom ortaku njegov udeo u dobiti i imovini za ličnu poresku prijavu.',
      ],
    },
    {
      when: { taxReturnDate: true },
      articleIds: ['DBG 124'],
      deadline: { dateKey: 'taxReturnDate', title: fields.canton.section },
      text: [
        'File the tax return for {year} by {taxReturnDate}, or ask for an extension before then.',
        'Steuererklärung {year} bis {taxReturnDate} einreichen oder vorher eine Fristerstreckung beantragen.',
        'Déposer la déclaration d’impôt {year} d’ici au {taxReturnDate} ou demander une prolongation avant cette date.',
        'Inoltrare la dichiarazione d’imposta {year} entro il {taxReturnDate} o chiedere prima una proroga.',
        'Подать декларацию за {year} год до {taxReturnDate} или заранее попросить о продлении.',
        'Podneti poresku prijavu za {year} do {taxReturnDate} ili pre toga zatražiti produženje.',
      ],
    },
    {
      when: { taxReturnDate: false, isTaxedAtSource: false },
      text: [
        'Look up the canton’s deadline for the {year} tax return. File by then, or ask for an extension first.',
        'Kantonale Frist für die Steuererklärung {year} nachsehen. Bis dahin einreichen oder vorher eine Fristerstreckung beantragen.',
        'Vérifier le délai cantonal de la déclaration d’impôt {year}. La déposer à temps ou demander d’abord une prolongation.',
        'Verificare il termine cantonale per la dichiarazione d’imposta {year}. Inoltrarla in tempo o chiedere prima una proroga.',
        'Узнать кантональный срок подачи декларации за {year} год. Подать её в срок или заранее попросить о продлении.',
        'Proveriti kantonalni rok za poresku prijavu za {year}. Podneti je u roku ili pre toga zatražiti produženje.',
      ],
    },
  ],
};
