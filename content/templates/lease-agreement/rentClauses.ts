import type { LocalizedText } from '../../../src/domain/forms/localizedText';
import type { ContentNode } from '../../../src/domain/templates/Template';
import { ANCILLARY_COSTS, fields, RENT } from './fields';

const NET_RENT: LocalizedText = [
  'Net rent',
  'Nettomietzins',
  'Loyer net',
  'Pigione netta',
  'Чистая плата',
  'Neto zakupnina',
];
const { stepDate, increase } = fields.rentSteps.fields;

export const rentClauses: readonly ContentNode[] = [
  {
    clause: RENT,
    content: [
      {
        isTotals: true,
        rows: [
          { label: NET_RENT, value: '{netRent}' },
          {
            forEach: 'ancillaryCosts',
            label: [
              '{costName} ({billing|advance|flat rate})',
              '{costName} ({billing|akonto|pauschal})',
              '{costName} ({billing|acompte|forfait})',
              '{costName} ({billing|acconto|forfait})',
              '{costName} ({billing|аванс|твёрдая сумма})',
              '{costName} ({billing|akontacija|paušal})',
            ],
            value: '{amount}',
          },
          {
            label: [
              '**Total per month**',
              '**Total pro Monat**',
              '**Total par mois**',
              '**Totale al mese**',
              '**Итого в месяц**',
              '**Ukupno mesečno**',
            ],
            value: '**{grossRent:money}**',
          },
        ],
      },
      [
        'The total is payable in advance, on the first day of each month.',
        'Das Total ist im Voraus auf den Ersten jedes Monats zu bezahlen.',
        'Le total est payable d’avance, le premier de chaque mois.',
        'Il totale è pagabile in anticipo, il primo di ogni mese.',
        'Вся сумма вносится вперёд, первого числа каждого месяца.',
        'Ukupan iznos se plaća unapred, prvog u mesecu.',
      ],
      {
        when: { iban: true },
        text: [
          'Account: {iban}',
          'Konto: {iban}',
          'Compte : {iban}',
          'Conto: {iban}',
          'Счёт: {iban}',
          'Račun: {iban}',
        ],
      },
    ],
  },
  {
    clause: ANCILLARY_COSTS,
    content: [
      [
        '{ancillaryCosts|The tenant owes only the service charges listed above. All others|All service charges} are included in the net rent (Art. 257a para. 2 CO).',
        '{ancillaryCosts|Die Mieterschaft schuldet nur die oben aufgeführten Nebenkosten. Alle übrigen|Alle Nebenkosten} sind im Nettomietzins inbegriffen (Art. 257a Abs. 2 OR).',
        '{ancillaryCosts|La partie locataire ne doit que les frais accessoires énumérés ci-dessus. Tous les autres|Tous les frais accessoires} sont compris dans le loyer net (art. 257a al. 2 CO).',
        '{ancillaryCosts|La parte conduttrice deve solo le spese accessorie elencate sopra. Tutte le altre|Tutte le spese accessorie} sono comprese nella pigione netta (art. 257a cpv. 2 CO).',
        '{ancillaryCosts|Наниматель оплачивает только перечисленные выше расходы. Все прочие|Все коммунальные расходы} включены в чистую плату (ст. 257a ч. 2 OR).',
        '{ancillaryCosts|Zakupac duguje samo gore navedene sporedne troškove. Svi ostali|Svi sporedni troškovi} uključeni su u neto zakupninu (čl. 257a st. 2 OR).',
      ],
      {
        when: { hasAdvanceCosts: true },
        text: [
          'The landlord accounts for the advances at least once a year, at actual cost, and lets the tenant inspect the receipts. A balance is settled within 30 days.',
          'Über die Akontozahlungen rechnet die Vermieterschaft mindestens einmal jährlich nach den tatsächlichen Kosten ab und gewährt Einsicht in die Belege. Ein Saldo ist innert 30 Tagen auszugleichen.',
          'La partie bailleresse établit au moins une fois par an le décompte des frais effectifs et permet de consulter les justificatifs. Le solde est réglé dans les 30 jours.',
          'La parte locatrice conteggia gli acconti almeno una volta all’anno secondo i costi effettivi e dà visione dei giustificativi. Il saldo è regolato entro 30 giorni.',
          'Не реже раза в год наймодатель отчитывается по авансам исходя из фактических затрат и даёт ознакомиться с документами. Разница погашается в течение 30 дней.',
          'Zakupodavac bar jednom godišnje obračunava akontacije prema stvarnim troškovima i daje uvid u račune. Razlika se izmiruje u roku od 30 dana.',
        ],
      },
      {
        when: { hasFlatCosts: true },
        text: [
          'Flat rates are not accounted for. They are based on the average of three years (Art. 4 para. 2 VMWG).',
          'Über Pauschalen wird nicht abgerechnet. Sie beruhen auf dem Durchschnitt dreier Jahre (Art. 4 Abs. 2 VMWG).',
          'Les forfaits ne font pas l’objet d’un décompte. Ils reposent sur la moyenne de trois ans (art. 4 al. 2 OBLF).',
          'Per i forfait non si allestisce un conteggio. Essi si basano sulla media di tre anni (art. 4 cpv. 2 OLAL).',
          'По твёрдым суммам перерасчёта нет. Они основаны на среднем за три года (ст. 4 ч. 2 VMWG).',
          'Paušali se ne obračunavaju naknadno. Zasnivaju se na proseku tri godine (čl. 4 st. 2 VMWG).',
        ],
      },
    ],
  },
  {
    clause: [
      'Basis and adjustment of the rent',
      'Grundlagen und Anpassung des Mietzinses',
      'Bases et adaptation du loyer',
      'Basi e adeguamento della pigione',
      'Основа и изменение платы',
      'Osnova i izmena zakupnine',
    ],
    content: [
      [
        'The net rent is based on a mortgage reference rate of {referenceRate} %.',
        'Der Nettomietzins beruht auf einem hypothekarischen Referenzzinssatz von {referenceRate} %.',
        'Le loyer net repose sur un taux hypothécaire de référence de {referenceRate} %.',
        'La pigione netta si basa su un tasso ipotecario di riferimento pari a {referenceRate} %.',
        'Чистая плата основана на базовой ипотечной ставке {referenceRate} %.',
        'Neto zakupnina se zasniva na referentnoj hipotekarnoj stopi od {referenceRate} %.',
      ],
      {
        when: { priceIndex: true },
        text: [
          'The Swiss consumer price index stands at {priceIndex} points ({priceIndexBasis}).',
          'Der Landesindex der Konsumentenpreise steht bei {priceIndex} Punkten ({priceIndexBasis}).',
          'L’indice suisse des prix à la consommation est de {priceIndex} points ({priceIndexBasis}).',
          'L’indice nazionale dei prezzi al consumo è di {priceIndex} punti ({priceIndexBasis}).',
          'Швейцарский индекс потребительских цен равен {priceIndex} ({priceIndexBasis}).',
          'Švajcarski indeks potrošačkih cena iznosi {priceIndex} ({priceIndexBasis}).',
        ],
      },
      {
        when: { rentType: 'ordinary', fixedEndDate: false },
        text: [
          'Either party may request an adjustment from a termination date. An increase must be given with reasons on the official form, at least 10 days before the notice period begins (Art. 269d CO).',
          'Jede Partei kann auf einen Kündigungstermin eine Anpassung verlangen. Eine Erhöhung ist mindestens 10 Tage vor Beginn der Kündigungsfrist auf dem amtlichen Formular mitzuteilen und zu begründen (Art. 269d OR).',
          'Chaque partie peut demander une adaptation pour un terme de résiliation. Une hausse doit être notifiée et motivée sur la formule officielle, 10 jours au moins avant le début du délai de congé (art. 269d CO).',
          'Ciascuna parte può chiedere un adeguamento per una scadenza di disdetta. Un aumento va comunicato e motivato sul modulo ufficiale almeno 10 giorni prima dell’inizio del preavviso (art. 269d CO).',
          'Каждая сторона может требовать изменения с даты возможного расторжения. О повышении сообщают с обоснованием на официальном бланке не позднее чем за 10 дней до начала срока предупреждения (ст. 269d OR).',
          'Svaka strana može tražiti izmenu od otkaznog termina. Povećanje se saopštava i obrazlaže na zvaničnom obrascu bar 10 dana pre početka otkaznog roka (čl. 269d OR).',
        ],
      },
      {
        when: { rentType: 'ordinary', fixedEndDate: true },
        text: [
          'The net rent stays the same for the fixed term.',
          'Der Nettomietzins bleibt während der festen Dauer unverändert.',
          'Le loyer net reste inchangé pendant la durée déterminée.',
          'La pigione netta resta invariata per la durata determinata.',
          'В течение срока договора чистая плата не меняется.',
          'Neto zakupnina se ne menja tokom ugovorenog trajanja.',
        ],
      },
      {
        when: { rentType: 'indexedRent' },
        text: [
          'During the fixed or minimum term, the net rent follows only this index, both up and down. An increase is announced on the official form, with at least 30 days’ notice to the end of a month (Art. 269b CO).',
          'Während der festen Dauer bzw. Mindestdauer folgt der Nettomietzins allein diesem Index, nach oben wie nach unten. Eine Erhöhung wird auf dem amtlichen Formular mit einer Frist von mindestens 30 Tagen auf ein Monatsende angekündigt (Art. 269b OR).',
          'Pendant la durée fixe ou minimale, le loyer net suit uniquement cet indice, à la hausse comme à la baisse. Une hausse est notifiée sur la formule officielle, 30 jours au moins à l’avance pour la fin d’un mois (art. 269b CO).',
          'Durante la durata fissa o minima la pigione netta segue solo questo indice, al rialzo e al ribasso. Un aumento è annunciato sul modulo ufficiale con almeno 30 giorni di preavviso per la fine di un mese (art. 269b CO).',
          'В течение твёрдого или минимального срока чистая плата следует только этому индексу, вверх и вниз. О повышении сообщают на официальном бланке не менее чем за 30 дней к концу месяца (ст. 269b OR).',
          'Tokom određenog ili najkraćeg trajanja neto zakupnina prati samo ovaj indeks, naviše i naniže. Povećanje se najavljuje na zvaničnom obrascu bar 30 dana unapred za kraj meseca (čl. 269b OR).',
        ],
      },
      {
        when: { rentType: 'steppedRent' },
        content: [
          [
            'During the fixed or minimum term, the net rent rises only in the following steps. The landlord gives written notice of each step, at the earliest 4 months before it (Art. 269c CO).',
            'Während der festen Dauer bzw. Mindestdauer erhöht sich der Nettomietzins allein nach der folgenden Staffel. Die Vermieterschaft teilt jede Erhöhung frühestens 4 Monate vorher schriftlich mit (Art. 269c OR).',
            'Pendant la durée fixe ou minimale, le loyer net n’augmente que selon les échelons suivants. Chaque hausse est communiquée par écrit, au plus tôt 4 mois avant (art. 269c CO).',
            'Durante la durata fissa o minima la pigione netta aumenta solo secondo la scala seguente. Ogni aumento è comunicato per scritto, al più presto 4 mesi prima (art. 269c CO).',
            'В течение твёрдого или минимального срока чистая плата растёт только по следующему графику. О каждом повышении сообщают письменно не ранее чем за 4 месяца (ст. 269c OR).',
            'Tokom određenog ili najkraćeg trajanja neto zakupnina raste samo po sledećem planu. Svako povećanje se saopštava pisano, najranije 4 meseca unapred (čl. 269c OR).',
          ],
          {
            table: 'rentSchedule',
            columns: [
              { header: stepDate.label, cell: '{stepDate:date}', weight: 1 },
              { header: increase.label, cell: '{increase:money}', weight: 1, alignment: 'right' },
              { header: NET_RENT, cell: '{stepRent:money}', weight: 1, alignment: 'right' },
            ],
          },
        ],
      },
    ],
  },
  {
    when: { deposit: true },
    clause: ['Deposit', 'Sicherheitsleistung', 'Garantie', 'Garanzia', 'Залог', 'Depozit'],
    content: [
      [
        'Before the lease begins, the tenant provides a deposit of **{deposit}**. It is held in a bank savings account in the tenant’s name. The bank releases it only with both parties’ consent, or on a final payment order or judgment. If the landlord has taken no legal action within a year of the end of the lease, the tenant may demand it back (Art. 257e CO).',
        'Die Mieterschaft leistet vor Mietbeginn eine Sicherheit von **{deposit}**. Diese wird bei einer Bank auf einem Sparkonto hinterlegt, das auf den Namen der Mieterschaft lautet. Die Bank gibt sie nur mit Zustimmung beider Parteien oder gestützt auf einen rechtskräftigen Zahlungsbefehl oder Entscheid heraus. Macht die Vermieterschaft innert eines Jahres nach Mietende keinen Anspruch rechtlich geltend, kann die Mieterschaft die Rückerstattung verlangen (Art. 257e OR).',
        'Avant le début du bail, la partie locataire fournit une garantie de **{deposit}**, déposée sur un compte d’épargne bancaire à son nom. La banque ne la libère qu’avec l’accord des deux parties ou sur la base d’un commandement de payer ou d’un jugement exécutoires. Si la partie bailleresse n’a pas agi en justice ou en poursuite dans l’année qui suit la fin du bail, la partie locataire peut en exiger la restitution (art. 257e CO).',
        'Prima dell’inizio della locazione la parte conduttrice presta una garanzia di **{deposit}**, depositata su un conto di risparmio bancario a suo nome. La banca la libera solo con il consenso di entrambe le parti o in base a un precetto esecutivo o a una sentenza definitivi. Se entro un anno dalla fine della locazione la parte locatrice non ha fatto valere giuridicamente pretese, la parte conduttrice può chiederne la restituzione (art. 257e CO).',
        'До начала найма наниматель вносит залог **{deposit}**. Он хранится на сберегательном счёте в банке на имя нанимателя. Банк выдаёт его только с согласия обеих сторон либо по вступившему в силу платёжному приказу или решению. Если за год после окончания найма наймодатель не предъявил требований в правовом порядке, наниматель может истребовать залог (ст. 257e OR).',
        'Pre početka zakupa zakupac daje depozit od **{deposit}**. On se polaže na štedni račun u banci na ime zakupca. Banka ga isplaćuje samo uz saglasnost obe strane ili po pravnosnažnom platnom nalogu ili presudi. Ako zakupodavac u roku od godinu dana od prestanka zakupa ne pokrene postupak, zakupac može tražiti povraćaj (čl. 257e OR).',
      ],
    ],
  },
];
