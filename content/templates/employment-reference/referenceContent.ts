import type { ContentNode, Template } from '../../../src/domain/templates/Template';
import { PLACE_AND_DATE } from '../common/letter';
import { ORGANISATION_SIGNATURES } from '../common/signatories';
import { HAS_ASSESSMENT, REFERENCE_TITLES } from './fields';

const FIXED_RATINGS = ['veryGood', 'good', 'satisfactory'];

export const terms: Template['terms'] = {
  courtesyTitle: [
    '{gender|Ms|Mr}',
    '{gender|Frau|Herr}',
    '{gender|Madame|Monsieur}',
    '{gender|La signora|Il signor}',
    '{gender|Госпожа|Господин}',
    '{gender|Gospođa|Gospodin}',
  ],
  employee: [
    '{courtesyTitle} {firstName} {lastName}, born on {birthDate},',
    '{courtesyTitle} {firstName} {lastName}, geboren am {birthDate},',
    '{courtesyTitle} {firstName} {lastName}, {gender|née|né} le {birthDate},',
    '{courtesyTitle} {firstName} {lastName}, {gender|nata|nato} il {birthDate},',
    '{courtesyTitle} {firstName} {lastName}, дата рождения {birthDate},',
    '{courtesyTitle} {firstName} {lastName}, {gender|rođena|rođen} {birthDate},',
  ],
};

const employmentContent: readonly ContentNode[] = [
  {
    when: { isOngoing: true },
    text: [
      '{employee} has been working for us as **{jobTitle}** since {startDate}.',
      '{employee} ist seit dem {startDate} als **{jobTitle}** bei uns tätig.',
      '{employee} travaille à notre service depuis le {startDate} comme **{jobTitle}**.',
      '{employee} lavora alle nostre dipendenze dal {startDate} in qualità di **{jobTitle}**.',
      '{employee} работает у нас с {startDate} в должности **{jobTitle}**.',
      '{employee} radi kod nas od {startDate} na radnom mestu **{jobTitle}**.',
    ],
  },
  {
    when: { isOngoing: false },
    text: [
      '{employee} worked for us as **{jobTitle}** from {startDate} to {lastDate:date}.',
      '{employee} war vom {startDate} bis zum {lastDate:date} als **{jobTitle}** bei uns tätig.',
      '{employee} a travaillé à notre service du {startDate} au {lastDate:date} comme **{jobTitle}**.',
      '{employee} ha lavorato alle nostre dipendenze dal {startDate} al {lastDate:date} in qualità di **{jobTitle}**.',
      '{employee} {gender|работала|работал} у нас с {startDate} по {lastDate:date} в должности **{jobTitle}**.',
      '{employee} {gender|radila|radio} je kod nas od {startDate} do {lastDate:date} na radnom mestu **{jobTitle}**.',
    ],
  },
  {
    when: { isOngoing: true, confirmedEndDate: true },
    text: [
      'The employment ends on {confirmedEndDate}.',
      'Das Arbeitsverhältnis endet am {confirmedEndDate}.',
      'Les rapports de travail prendront fin le {confirmedEndDate}.',
      'Il rapporto di lavoro terminerà il {confirmedEndDate}.',
      'Трудовые отношения прекращаются {confirmedEndDate}.',
      'Radni odnos prestaje {confirmedEndDate}.',
    ],
  },
  {
    when: { workloadPercent: true },
    text: [
      'The workload {isOngoing|is|was} {workloadPercent} %.',
      'Das Arbeitspensum {isOngoing|beträgt|betrug} {workloadPercent} %.',
      'Son taux d’activité {isOngoing|est|était} de {workloadPercent} %.',
      'Il grado d’occupazione {isOngoing|è|era} pari a {workloadPercent} %.',
      'Занятость {isOngoing|составляет|составляла} {workloadPercent} %.',
      'Obim rada {isOngoing|iznosi|je iznosio} {workloadPercent} %.',
    ],
  },
];

const assessmentContent: readonly ContentNode[] = [
  [
    '{gender|Her|His} main duties {isOngoing|are|were}:',
    'Zu {gender|ihren|seinen} Hauptaufgaben {isOngoing|gehören|gehörten}:',
    'Ses tâches principales {isOngoing|sont|étaient} les suivantes :',
    'Le sue mansioni principali {isOngoing|sono|erano} le seguenti:',
    'В {gender|её|его} основные обязанности {isOngoing|входят|входили}:',
    '{gender|Njeni|Njegovi} glavni zadaci {isOngoing|su|bili su}:',
  ],
  { list: [{ forEach: 'duties', text: '{duty}' }] },
  {
    when: { performance: FIXED_RATINGS },
    text: [
      '{courtesyTitle} {lastName} {isOngoing|achieves|achieved} {performance|consistently very good|consistently good|satisfactory} results. In quality and quantity, {gender|her|his} work {isOngoing|is|was} {performance|well above|fully in line with|in line with} our requirements.',
      '{courtesyTitle} {lastName} {isOngoing|erbringt|erbrachte} {performance|stets sehr gute|stets gute|zufriedenstellende} Leistungen. {gender|Sie|Er} {isOngoing|erfüllt|erfüllte} unsere Anforderungen in qualitativer und quantitativer Hinsicht{performance| in hervorragender Weise| vollumfänglich|}.',
      '{courtesyTitle} {lastName} {isOngoing|fournit|a fourni} des prestations {performance|constamment excellentes|constamment bonnes|satisfaisantes}. Tant en qualité qu’en quantité, son travail {isOngoing|répond|a répondu} {performance|de manière remarquable |pleinement |}à nos exigences.',
      '{courtesyTitle} {lastName} {isOngoing|fornisce|ha fornito} prestazioni {performance|sempre ottime|sempre buone|soddisfacenti}. Per qualità e quantità, il suo lavoro {isOngoing|risponde|ha risposto} {performance|in modo eccellente |pienamente |}alle nostre esigenze.',
      'Результаты {gender|госпожи|господина} {lastName} {isOngoing|являются|были} {performance|неизменно очень хорошими|неизменно хорошими|удовлетворительными}. По качеству и объёму {gender|её|его} работа {performance|в высшей степени |полностью |}{isOngoing|отвечает|отвечала} нашим требованиям.',
      'Rezultati {gender|gospođe|gospodina} {lastName} {isOngoing|su|bili su} {performance|uvek vrlo dobri|uvek dobri|zadovoljavajući}. Po kvalitetu i obimu {gender|njen|njegov} rad {isOngoing|ispunjava|je ispunjavao} naše zahteve{performance| na izuzetan način| u potpunosti|}.',
    ],
  },
  { when: { performanceDetails: true }, text: '{performanceDetails}' },
  {
    when: { conduct: FIXED_RATINGS },
    text: [
      '{gender|Her|His} conduct towards superiors{hasCustomerContact|, colleagues and customers| and colleagues} {isOngoing|is|was} {conduct|always exemplary, friendly and obliging|always friendly and correct|correct}.',
      '{gender|Ihr|Sein} Verhalten gegenüber Vorgesetzten{hasCustomerContact|, Mitarbeitenden und der Kundschaft| und Mitarbeitenden} {isOngoing|ist|war} {conduct|stets vorbildlich, freundlich und zuvorkommend|stets freundlich und korrekt|korrekt}.',
      'Son comportement envers sa hiérarchie{hasCustomerContact|, ses collègues et la clientèle| et ses collègues} {isOngoing|est|a été} {conduct|en tout temps exemplaire, aimable et prévenant|en tout temps aimable et correct|correct}.',
      'Il suo comportamento verso superiori{hasCustomerContact|, colleghi e clienti| e colleghi} {isOngoing|è|è stato} {conduct|sempre esemplare, cordiale e premuroso|sempre cordiale e corretto|corretto}.',
      '{gender|Её|Его} поведение по отношению к руководству{hasCustomerContact|, коллегам и клиентам| и коллегам} {isOngoing|является|было} {conduct|неизменно образцовым, доброжелательным и предупредительным|неизменно доброжелательным и корректным|корректным}.',
      '{gender|Njeno|Njegovo} ponašanje prema nadređenima{hasCustomerContact|, kolegama i klijentima| i kolegama} {isOngoing|je|bilo je} {conduct|uvek uzorno, ljubazno i predusretljivo|uvek ljubazno i korektno|korektno}.',
    ],
  },
  { when: { conductDetails: true }, text: '{conductDetails}' },
  {
    when: { purpose: 'interim' },
    text: [
      'We thank {gender|Ms|Mr} {lastName} for {gender|her|his} work to date.',
      'Wir danken {gender|Frau|Herrn} {lastName} für {gender|ihren|seinen} bisherigen Einsatz.',
      'Nous remercions {gender|Madame|Monsieur} {lastName} du travail accompli à ce jour.',
      'Ringraziamo {gender|la signora|il signor} {lastName} per il lavoro svolto finora.',
      'Мы благодарим {gender|госпожу|господина} {lastName} за проделанную работу.',
      'Zahvaljujemo {gender|gospođi|gospodinu} {lastName} na dosadašnjem radu.',
    ],
  },
  {
    when: { purpose: 'final' },
    text: [
      '{courtesyTitle} {lastName} {hasLeft|left|leaves} us on {endDate}{leavingReason|| by personal choice| at the end of the agreed term| for economic reasons}. We {isLeavingRegretted|regret this departure, |}thank {gender|her|him} for {gender|her|his} work and wish {gender|her|him} all the best for the future.',
      '{courtesyTitle} {lastName} {hasLeft|verliess|verlässt} uns per {endDate}{leavingReason|| auf eigenen Wunsch| mit Ablauf der vereinbarten Vertragsdauer| aus wirtschaftlichen Gründen}. Wir {isLeavingRegretted|bedauern diesen Austritt, |}danken {gender|ihr|ihm} für die geleistete Arbeit und wünschen {gender|ihr|ihm} beruflich und privat alles Gute.',
      '{courtesyTitle} {lastName} nous {hasLeft|a quittés|quitte} le {endDate}{leavingReason|| de son plein gré| au terme de la durée convenue| pour des motifs économiques}. Nous {isLeavingRegretted|regrettons son départ, |}{gender|la|le} remercions de son travail et lui adressons nos meilleurs vœux pour son avenir.',
      '{courtesyTitle} {lastName} {hasLeft|ha concluso|conclude} l’attività presso di noi il {endDate}{leavingReason|| di sua volontà| al termine della durata pattuita| per motivi economici}. {isLeavingRegretted|Siamo dispiaciuti per la sua partenza. |}{gender|La|Lo} ringraziamo per il lavoro svolto e {gender|le|gli} auguriamo ogni bene per il futuro.',
      '{courtesyTitle} {lastName} больше не работает у нас после {endDate}{leavingReason|| по собственному желанию| в связи с истечением срока договора| по экономическим причинам}. Мы {isLeavingRegretted|сожалеем об этом, |}благодарим {gender|её|его} за работу и желаем {gender|ей|ему} всего наилучшего.',
      '{gender|Gospođi|Gospodinu} {lastName} radni odnos {hasLeft|je prestao|prestaje} {endDate}{leavingReason|| na lični zahtev| istekom ugovorenog roka| iz ekonomskih razloga}. {isLeavingRegretted|Žalimo zbog ovog odlaska. |}Zahvaljujemo {gender|joj|mu} na radu i želimo {gender|joj|mu} sve najbolje.',
    ],
  },
];

export const referenceContent: readonly ContentNode[] = [
  { isLocked: true, text: '{sender:lines}' },
  ...Object.entries(REFERENCE_TITLES).map(([purpose, title]) => ({ when: { purpose }, title })),
  ...employmentContent,
  { when: HAS_ASSESSMENT, content: assessmentContent },
  PLACE_AND_DATE,
  ORGANISATION_SIGNATURES,
];
