import type { ContentNode } from '../../../src/domain/templates/Template';
import { CLOSING, SALUTATION } from '../common/letter';

const SUBJECT: ContentNode = {
  heading: [
    'Termination of employment',
    'Kündigung des Arbeitsverhältnisses',
    'Résiliation du contrat de travail',
    'Disdetta del rapporto di lavoro',
    'Расторжение трудового договора',
    'Otkaz ugovora o radu',
  ],
};

export const employeeLetter: readonly ContentNode[] = [
  SUBJECT,
  SALUTATION,
  {
    isLocked: true,
    text: [
      'I hereby **terminate my employment as of {noticeEndDate:date}**, observing the notice period{isInProbation| of 7 days during probation|}, or else as of the next possible date.',
      'Hiermit **kündige ich mein Arbeitsverhältnis** unter Einhaltung der Kündigungsfrist{isInProbation| von 7 Tagen während der Probezeit|} **auf den {noticeEndDate:date}**, andernfalls auf den nächstmöglichen Termin.',
      'Par la présente, **je résilie mon contrat de travail pour le {noticeEndDate:date}**, dans le respect du délai de congé{isInProbation| de 7 jours pendant le temps d’essai|}, ou à défaut pour le prochain terme possible.',
      'con la presente **disdico il mio rapporto di lavoro per il {noticeEndDate:date}**, nel rispetto del preavviso{isInProbation| di 7 giorni durante il tempo di prova|}, o altrimenti per la prossima scadenza possibile.',
      'Настоящим **расторгаю трудовой договор с {noticeEndDate:date}** с соблюдением срока предупреждения{isInProbation| в 7 дней во время испытания|}, а иначе с ближайшей возможной даты.',
      'ovim **otkazujem ugovor o radu sa danom {noticeEndDate:date}**, uz poštovanje otkaznog roka{isInProbation| od 7 dana tokom probnog rada|}, a u suprotnom za prvi mogući termin.',
    ],
  },
  [
    'Please issue me, by my last day, a full reference that covers my duties, performance and conduct (Art. 330a CO).',
    'Bitte stellen Sie mir auf den Austritt ein Arbeitszeugnis aus, das sich über Art und Dauer der Anstellung sowie über Leistung und Verhalten ausspricht (Art. 330a OR).',
    'Je vous prie de me remettre à mon départ un certificat de travail portant sur la nature et la durée de l’emploi, mon travail et ma conduite (art. 330a CO).',
    'Vi prego di rilasciarmi all’uscita un attestato di lavoro sulla natura e la durata dell’impiego, sulle prestazioni e sulla condotta (art. 330a CO).',
    'Прошу к последнему дню выдать мне полную характеристику с указанием обязанностей, результатов работы и поведения (ст. 330a OR).',
    'Molim vas da mi do odlaska izdate potpunu potvrdu o radu, sa opisom poslova, učinka i ponašanja (čl. 330a OR).',
  ],
  [
    'Please confirm the end date in writing, together with my balance of holidays and overtime. Thank you for the time we have worked together.',
    'Ich bitte Sie, mir das Austrittsdatum sowie mein Ferien- und Überstundenguthaben schriftlich zu bestätigen. Für die Zusammenarbeit danke ich Ihnen.',
    'Merci de me confirmer par écrit la date de fin ainsi que mon solde de vacances et d’heures supplémentaires. Je vous remercie de notre collaboration.',
    'Vogliate confermarmi per scritto la data di uscita e il saldo di vacanze e ore supplementari. Vi ringrazio per la collaborazione.',
    'Прошу письменно подтвердить дату окончания, а также остаток отпуска и сверхурочных. Благодарю за совместную работу.',
    'Molim vas da pisano potvrdite datum prestanka, kao i stanje odmora i prekovremenih sati. Hvala vam na saradnji.',
  ],
  CLOSING,
  { signatures: ['{sender.name}'] },
];

export const employerLetter: readonly ContentNode[] = [
  SUBJECT,
  [
    'Dear {recipient.name},',
    'Guten Tag {recipient.name}',
    'Bonjour {recipient.name},',
    'Gentile {recipient.name},',
    'Здравствуйте, {recipient.name}!',
    'Dobar dan, {recipient.name},',
  ],
  {
    isLocked: true,
    text: [
      'We hereby **terminate your employment as of {noticeEndDate:date}**, observing the notice period{isInProbation| of 7 days during probation|}, or else as of the next possible date.',
      'Hiermit **kündigen wir das Arbeitsverhältnis** mit Ihnen unter Einhaltung der Kündigungsfrist{isInProbation| von 7 Tagen während der Probezeit|} **auf den {noticeEndDate:date}**, andernfalls auf den nächstmöglichen Termin.',
      'Par la présente, **nous résilions votre contrat de travail pour le {noticeEndDate:date}**, dans le respect du délai de congé{isInProbation| de 7 jours pendant le temps d’essai|}, ou à défaut pour le prochain terme possible.',
      'con la presente **disdiciamo il Suo rapporto di lavoro per il {noticeEndDate:date}**, nel rispetto del preavviso{isInProbation| di 7 giorni durante il tempo di prova|}, o altrimenti per la prossima scadenza possibile.',
      'Настоящим **расторгаем трудовой договор с вами с {noticeEndDate:date}** с соблюдением срока предупреждения{isInProbation| в 7 дней во время испытания|}, а иначе с ближайшей возможной даты.',
      'ovim vam **otkazujemo ugovor o radu sa danom {noticeEndDate:date}**, uz poštovanje otkaznog roka{isInProbation| od 7 dana tokom probnog rada|}, a u suprotnom za prvi mogući termin.',
    ],
  },
  {
    when: { extendedEndDate: true },
    text: [
      'As far as we know today, a blocking period suspends the notice period, so that the employment is extended to **{extendedEndDate:date}** (Art. 336c CO).',
      'Nach heutigem Kenntnisstand wird die Kündigungsfrist durch eine Sperrfrist unterbrochen, sodass sich das Arbeitsverhältnis bis zum **{extendedEndDate:date}** verlängert (Art. 336c OR).',
      'À notre connaissance, une période de protection suspend le délai de congé, de sorte que le contrat se prolonge jusqu’au **{extendedEndDate:date}** (art. 336c CO).',
      'Per quanto ci è noto, un periodo di protezione sospende il termine di disdetta, per cui il rapporto si protrae fino al **{extendedEndDate:date}** (art. 336c CO).',
      'По имеющимся сведениям, срок предупреждения приостанавливается на защитный период, и договор продлевается до **{extendedEndDate:date}** (ст. 336c OR).',
      'Prema sadašnjim saznanjima, otkazni rok ne teče tokom zaštitnog perioda, pa se radni odnos produžava do **{extendedEndDate:date}** (čl. 336c OR).',
    ],
  },
  {
    when: { isReleasedFromWork: true },
    text: [
      'You are released from work from the receipt of this letter, on full pay. Remaining holidays are to be taken in this time as far as your job search allows. Earnings from other work must be reported and are deducted.',
      'Sie sind ab Erhalt dieses Schreibens bei vollem Lohn freigestellt. Restferien sind in dieser Zeit zu beziehen, soweit die Stellensuche es zulässt. Ein anderweitiger Verdienst ist zu melden und wird angerechnet.',
      'Dès réception de cette lettre, nous vous libérons de l’obligation de travailler, avec plein salaire. Le solde de vacances est à prendre pendant ce temps, dans la mesure où la recherche d’emploi le permet. Tout autre gain doit être annoncé et sera imputé.',
      'Dalla ricezione di questa lettera La esoneriamo dal lavoro a salario pieno. Le vacanze residue vanno prese in questo periodo, per quanto la ricerca d’impiego lo consenta. Altri guadagni vanno annunciati e sono dedotti.',
      'С момента получения письма вы освобождены от работы с полной оплатой. Остаток отпуска используется в это время, насколько позволяет поиск работы. О другом заработке нужно сообщить, он засчитывается.',
      'Od prijema ovog pisma oslobođeni ste rada uz punu zaradu. Preostali odmor koristi se u tom periodu, koliko to dozvoljava traženje posla. Drugu zaradu morate prijaviti i ona se uračunava.',
    ],
  },
  {
    when: { isReleasedFromWork: false },
    text: [
      'We will agree with you on remaining holidays and overtime, and give you the time that you need to look for a job (Art. 329 para. 3 CO).',
      'Restferien und Überstunden sprechen wir mit Ihnen ab. Für die Stellensuche gewähren wir Ihnen die erforderliche Zeit (Art. 329 Abs. 3 OR).',
      'Nous conviendrons avec vous du solde de vacances et des heures supplémentaires. Vous disposerez du temps nécessaire pour chercher un emploi (art. 329 al. 3 CO).',
      'Concorderemo con Lei vacanze residue e ore supplementari. Le concediamo il tempo necessario per cercare un impiego (art. 329 cpv. 3 CO).',
      'Остаток отпуска и сверхурочные мы согласуем с вами. Вам предоставят время, нужное для поиска работы (ст. 329 ч. 3 OR).',
      'Preostali odmor i prekovremene sate dogovorićemo sa vama. Dobićete vreme potrebno za traženje posla (čl. 329 st. 3 OR).',
    ],
  },
  [
    'Your cover for non-occupational accidents, if any, ends on the 31st day after your right to at least half your salary ceases. Before then, you can extend it by up to 6 months by agreement with the insurer. Without new cover, you must inform your health insurer (Art. 10 KVG).',
    'Eine bestehende Deckung für Nichtberufsunfälle endet mit dem 31. Tag, nachdem der Anspruch auf mindestens den halben Lohn aufhört. Sie können sie vorher durch Abrede um bis zu 6 Monate verlängern. Ohne neue Unfalldeckung müssen Sie dies Ihrer Krankenkasse melden (Art. 10 KVG).',
    'Votre éventuelle couverture des accidents non professionnels cesse le 31e jour suivant la fin du droit au demi-salaire au moins. Vous pouvez auparavant la prolonger par convention de 6 mois au plus. Sans nouvelle couverture, vous devez en aviser votre assureur-maladie (art. 10 LAMal).',
    'L’eventuale copertura degli infortuni non professionali termina il 31° giorno dopo la fine del diritto ad almeno metà salario. Prima può prolungarla per accordo fino a 6 mesi. Senza nuova copertura deve avvertire la Sua cassa malati (art. 10 LAMal).',
    'Страховка от бытовых несчастных случаев, если она есть, заканчивается на 31-й день после прекращения права хотя бы на половину зарплаты. До этого её можно продлить на срок до 6 месяцев. Без новой страховки вы обязаны известить больничную кассу (ст. 10 KVG).',
    'Postojeće osiguranje od nezgoda van rada prestaje 31. dana od prestanka prava na bar polovinu zarade. Pre toga ga možete sporazumno produžiti do 6 meseci. Bez novog pokrića morate obavestiti svog zdravstvenog osiguravača (čl. 10 KVG).',
  ],
  [
    'If you have collective daily sickness insurance, ask the insurer at once about the time limit for moving to an individual policy. Please tell the pension fund where to transfer your vested benefits. You will receive your final statement and your reference when you leave.',
    'Besteht eine kollektive Krankentaggeldversicherung, erkundigen Sie sich bitte umgehend beim Versicherer nach der Frist für den Übertritt in die Einzelversicherung. Teilen Sie der Pensionskasse mit, wohin die Austrittsleistung zu überweisen ist. Schlussabrechnung und Arbeitszeugnis erhalten Sie beim Austritt.',
    'S’il existe une assurance collective d’indemnités journalières, demandez sans tarder à l’assureur le délai de passage à l’assurance individuelle. Indiquez à la caisse de pension où verser votre prestation de sortie. Le décompte final et le certificat de travail vous seront remis à votre départ.',
    'Se esiste un’assicurazione collettiva d’indennità giornaliera, chieda subito all’assicuratore il termine per il passaggio a quella individuale. Comunichi alla cassa pensione dove versare la prestazione d’uscita. Riceverà il conteggio finale e l’attestato di lavoro all’uscita.',
    'Если есть коллективная страховка пособия по болезни, сразу узнайте у страховщика срок перехода на индивидуальную. Сообщите пенсионной кассе, куда перевести накопления. Окончательный расчёт и характеристику вы получите при уходе.',
    'Ako postoji kolektivno osiguranje dnevne naknade za bolest, odmah pitajte osiguravača za rok prelaska na individualno. Javite penzijskom fondu gde da prenese vaša sredstva. Konačni obračun i potvrdu o radu dobićete pri odlasku.',
  ],
  [
    'Yours sincerely,',
    'Freundliche Grüsse',
    'Veuillez agréer nos salutations distinguées.',
    'Distinti saluti',
    'С уважением',
    'S poštovanjem',
  ],
  {
    signatures: [
      { when: { signatory: false }, text: '{sender.name}' },
      { when: { signatory: true }, text: '{sender.name}\n{signatory}' },
      [
        '{recipient.name}\nDate and signature, for receipt only',
        '{recipient.name}\nDatum und Unterschrift, nur für den Empfang',
        '{recipient.name}\nDate et signature, pour réception seulement',
        '{recipient.name}\nData e firma, solo per ricevuta',
        '{recipient.name}\nДата и подпись, только о получении',
        '{recipient.name}\nDatum i potpis, samo za prijem',
      ],
    ],
  },
];
