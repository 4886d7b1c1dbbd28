import type { ContentNode } from '../../../src/domain/templates/Template';
import { PLACE_AND_DATE, REGISTERED_LETTER_HEAD } from '../common/letter';
import { fields } from './fields';

export const grantContent: readonly ContentNode[] = [
  {
    title: [
      '{scope|Power of attorney|General power of attorney}',
      '{scope|Vollmacht|Generalvollmacht}',
      '{scope|Procuration|Procuration générale}',
      '{scope|Procura|Procura generale}',
      '{scope|Доверенность|Генеральная доверенность}',
      '{scope|Punomoćje|Opšte punomoćje}',
    ],
  },
  {
    rows: [
      {
        label: [
          'Principal',
          'Vollmachtgebende Person',
          'Personne représentée',
          'Persona rappresentata',
          'Доверитель',
          'Davalac punomoćja',
        ],
        value: '{sender}\n{birthDateCaption} {birthDate}',
      },
      { label: fields.recipient.label, value: '{recipient}\n{birthDateCaption} {agentBirthDate}' },
    ],
  },
  {
    clause: fields.scope.section,
    content: [
      {
        when: { scope: 'specific' },
        content: [
          [
            'I authorise **{recipient.name}** to represent me in the following matter (Art. 32 ff. CO):',
            'Ich bevollmächtige **{recipient.name}**, mich in folgender Angelegenheit zu vertreten (Art. 32 ff. OR):',
            'Je donne à **{recipient.name}** le pouvoir de me représenter dans l’affaire suivante (art. 32 ss CO) :',
            'Conferisco a **{recipient.name}** il potere di rappresentarmi nel seguente affare (art. 32 segg. CO):',
            'Я уполномочиваю **{recipient.name}** представлять меня в следующем деле (ст. 32 и сл. OR):',
            'Dajem ovlašćenje da me **{recipient.name}** zastupa u sledećem poslu (čl. 32 i dalje OR):',
          ],
          '{matter}',
        ],
      },
      {
        when: { scope: 'general' },
        text: [
          'I authorise **{recipient.name}** to represent me before authorities, banks, insurers and private parties in all matters in which the law allows representation, and to manage my income and assets (Art. 32 ff. CO).',
          'Ich bevollmächtige **{recipient.name}**, mich gegenüber Behörden, Banken, Versicherungen und Privaten in allen Angelegenheiten zu vertreten, in denen eine Vertretung zulässig ist, und mein Einkommen und Vermögen zu verwalten (Art. 32 ff. OR).',
          'Je donne à **{recipient.name}** le pouvoir de me représenter envers les autorités, banques, assurances et particuliers dans toutes les affaires où la représentation est admise, et de gérer mes revenus et ma fortune (art. 32 ss CO).',
          'Conferisco a **{recipient.name}** il potere di rappresentarmi verso autorità, banche, assicurazioni e privati in tutti gli affari in cui la rappresentanza è ammessa e di amministrare il mio reddito e la mia sostanza (art. 32 segg. CO).',
          'Я уполномочиваю **{recipient.name}** представлять меня перед ведомствами, банками, страховщиками и частными лицами во всех делах, где допустимо представительство, и управлять моими доходами и имуществом (ст. 32 и сл. OR).',
          'Dajem ovlašćenje da me **{recipient.name}** zastupa pred organima, bankama, osiguravačima i privatnim licima u svim poslovima u kojima je zastupanje dopušteno i da upravlja mojim prihodima i imovinom (čl. 32 i dalje OR).',
        ],
      },
      [
        'Within this scope, the agent may make and receive declarations, sign contracts, make and accept payments, obtain information and inspect files. To that extent I release third parties from their duty of confidentiality.',
        'In diesem Rahmen darf die bevollmächtigte Person Erklärungen abgeben und entgegennehmen, Verträge unterzeichnen, Zahlungen leisten und annehmen, Auskünfte einholen und Akten einsehen. Insoweit entbinde ich Dritte von ihrer Schweigepflicht.',
        'Dans ce cadre, cette personne peut faire et recevoir des déclarations, signer des contrats, effectuer et recevoir des paiements, obtenir des renseignements et consulter des dossiers. Dans cette mesure, je délie les tiers de leur obligation de garder le secret.',
        'In tale ambito questa persona può rilasciare e ricevere dichiarazioni, firmare contratti, effettuare e ricevere pagamenti, ottenere informazioni e consultare atti. In tale misura svincolo i terzi dall’obbligo del segreto.',
        'В этих пределах представитель может делать и принимать заявления, подписывать договоры, совершать и принимать платежи, получать сведения и знакомиться с делами. В этой части я освобождаю третьих лиц от обязанности хранить тайну.',
        'U tom okviru punomoćnik može da daje i prima izjave, potpisuje ugovore, vrši i prima plaćanja, pribavlja podatke i pregleda spise. U toj meri oslobađam treća lica obaveze čuvanja tajne.',
      ],
    ],
  },
  {
    clause: fields.coversSettlements.section,
    content: [
      {
        when: { grantedPowers: true },
        text: [
          'Within this scope, I **expressly grant** the following powers:',
          'In diesem Rahmen erteile ich **ausdrücklich** folgende Befugnisse:',
          'Dans ce cadre, je confère **expressément** les pouvoirs suivants :',
          'In tale ambito conferisco **espressamente** i seguenti poteri:',
          'В этих пределах я **прямо предоставляю** следующие полномочия:',
          'U tom okviru **izričito dajem** sledeća ovlašćenja:',
        ],
      },
      { list: [{ forEach: 'grantedPowers', text: '{power}' }] },
      [
        'The following powers are **not** granted:',
        'Folgende Befugnisse werden **nicht** erteilt:',
        'Les pouvoirs suivants ne sont **pas** conférés :',
        'I seguenti poteri **non** sono conferiti:',
        'Следующие полномочия **не** предоставляются:',
        'Sledeća ovlašćenja se **ne** daju:',
      ],
      {
        list: [
          { forEach: 'excludedPowers', text: '{power}' },
          [
            'Enter into obligations under bills of exchange',
            'Wechselrechtliche Verbindlichkeiten eingehen',
            'Souscrire des engagements de change',
            'Contrarre obbligazioni cambiarie',
            'Принимать вексельные обязательства',
            'Preuzimanje meničnih obaveza',
          ],
        ],
      },
    ],
  },
  {
    clause: fields.expiryDate.section,
    content: [
      {
        when: { expiryDate: true },
        text: [
          'This power of attorney is valid up to and including {expiryDate}. I can restrict or revoke it at any time (Art. 34 CO).',
          'Die Vollmacht gilt bis und mit {expiryDate}. Ich kann sie jederzeit beschränken oder widerrufen (Art. 34 OR).',
          'La procuration vaut jusqu’au {expiryDate} inclus. Je peux la restreindre ou la révoquer en tout temps (art. 34 CO).',
          'La procura vale fino al {expiryDate} compreso. Posso limitarla o revocarla in ogni tempo (art. 34 CO).',
          'Доверенность действует по {expiryDate} включительно. Я могу в любое время ограничить или отозвать её (ст. 34 OR).',
          'Punomoćje važi zaključno sa {expiryDate}. Mogu ga u svako doba ograničiti ili opozvati (čl. 34 OR).',
        ],
      },
      {
        when: { expiryDate: false },
        text: [
          'This power of attorney has no time limit. I can restrict or revoke it at any time (Art. 34 CO).',
          'Die Vollmacht ist unbefristet. Ich kann sie jederzeit beschränken oder widerrufen (Art. 34 OR).',
          'La procuration est de durée indéterminée. Je peux la restreindre ou la révoquer en tout temps (art. 34 CO).',
          'La procura è di durata indeterminata. Posso limitarla o revocarla in ogni tempo (art. 34 CO).',
          'Доверенность бессрочна. Я могу в любое время ограничить или отозвать её (ст. 34 OR).',
          'Punomoćje je vremenski neograničeno. Mogu ga u svako doba ograničiti ili opozvati (čl. 34 OR).',
        ],
      },
      [
        'If I lose my capacity to act, the power of attorney {survivesIncapacity|continues|ends}. On my death, it {survivesDeath|continues|ends} (Art. 35 CO). Once it has ended, this document must be returned (Art. 36 CO). Swiss law applies.',
        'Verliere ich die Handlungsfähigkeit, so {survivesIncapacity|gilt die Vollmacht weiter|erlischt die Vollmacht}. {survivesDeath|Sie gilt über meinen Tod hinaus|Mit meinem Tod erlischt sie} (Art. 35 OR). Nach dem Erlöschen ist diese Urkunde zurückzugeben (Art. 36 OR). Es gilt schweizerisches Recht.',
        'Si je perds l’exercice des droits civils, la procuration {survivesIncapacity|subsiste|s’éteint}. À mon décès, elle {survivesDeath|subsiste|s’éteint} (art. 35 CO). Ce titre doit être restitué à la fin des pouvoirs (art. 36 CO). Le droit suisse s’applique.',
        'Se perdo l’esercizio dei diritti civili, la procura {survivesIncapacity|resta valida|si estingue}. Alla mia morte {survivesDeath|resta valida|si estingue} (art. 35 CO). Dopo l’estinzione questo documento va restituito (art. 36 CO). Si applica il diritto svizzero.',
        'При утрате мной дееспособности доверенность {survivesIncapacity|сохраняет силу|прекращается}. После моей смерти она {survivesDeath|сохраняет силу|прекращается} (ст. 35 OR). По её прекращении этот документ нужно вернуть (ст. 36 OR). Применяется швейцарское право.',
        'Ako izgubim poslovnu sposobnost, punomoćje {survivesIncapacity|ostaje na snazi|prestaje}. U slučaju moje smrti ono {survivesDeath|ostaje na snazi|prestaje} (čl. 35 OR). Po prestanku se ova isprava mora vratiti (čl. 36 OR). Primenjuje se švajcarsko pravo.',
      ],
    ],
  },
  PLACE_AND_DATE,
];

export const revocationContent: readonly ContentNode[] = [
  { letterHead: REGISTERED_LETTER_HEAD },
  {
    heading: [
      'Revocation of power of attorney',
      'Widerruf der Vollmacht',
      'Révocation de procuration',
      'Revoca della procura',
      'Отзыв доверенности',
      'Opoziv punomoćja',
    ],
  },
  [
    'Dear {recipient.name},',
    'Guten Tag {recipient.name}',
    'Bonjour {recipient.name},',
    'Gentile {recipient.name},',
    'Здравствуйте, {recipient.name}!',
    'Dobar dan, {recipient.name},',
  ],
  {
    when: { grantDate: true },
    isLocked: true,
    text: [
      '**I hereby revoke, with immediate effect, the power of attorney that I gave you on {grantDate}**, and any substitute powers based on it (Art. 34 CO).',
      '**Hiermit widerrufe ich die Ihnen am {grantDate} erteilte Vollmacht mit sofortiger Wirkung**, samt allfälligen Untervollmachten (Art. 34 OR).',
      '**Par la présente, je révoque avec effet immédiat la procuration que je vous ai donnée le {grantDate}**, y compris toute substitution (art. 34 CO).',
      '**con la presente revoco con effetto immediato la procura conferitaLe il {grantDate}**, comprese eventuali subdeleghe (art. 34 CO).',
      '**Настоящим я с немедленным действием отзываю доверенность, выданную вам {grantDate}**, включая передоверие (ст. 34 OR).',
      '**ovim sa trenutnim dejstvom opozivam punomoćje koje vam je dato {grantDate}**, uključujući preneta ovlašćenja (čl. 34 OR).',
    ],
  },
  {
    when: { grantDate: false },
    isLocked: true,
    text: [
      '**I hereby revoke, with immediate effect, all powers of attorney that I have given you**, and any substitute powers based on them (Art. 34 CO).',
      '**Hiermit widerrufe ich sämtliche Ihnen erteilten Vollmachten mit sofortiger Wirkung**, samt allfälligen Untervollmachten (Art. 34 OR).',
      '**Par la présente, je révoque avec effet immédiat toutes les procurations que je vous ai données**, y compris toute substitution (art. 34 CO).',
      '**con la presente revoco con effetto immediato tutte le procure conferiteLe**, comprese eventuali subdeleghe (art. 34 CO).',
      '**Настоящим я с немедленным действием отзываю все выданные вам доверенности**, включая передоверие (ст. 34 OR).',
      '**ovim sa trenutnim dejstvom opozivam sva punomoćja koja su vam data**, uključujući preneta ovlašćenja (čl. 34 OR).',
    ],
  },
  [
    'You may no longer act in my name on that basis. Please return every original document and copy to me without delay (Art. 36 CO), tell me to whom you have shown them, and confirm this revocation in writing.',
    'Sie dürfen gestützt darauf nicht mehr in meinem Namen handeln. Bitte geben Sie mir alle betreffenden Urkunden und Kopien umgehend zurück (Art. 36 OR), teilen Sie mir mit, wem Sie diese vorgelegt haben, und bestätigen Sie den Widerruf schriftlich.',
    'Vous ne pouvez plus agir en mon nom sur cette base. Veuillez me restituer sans délai tous les titres et copies (art. 36 CO), m’indiquer à qui vous les avez présentés et confirmer cette révocation par écrit.',
    'Su tale base non può più agire in mio nome. La prego di restituirmi senza indugio tutti gli originali e le copie (art. 36 CO), di indicarmi a chi li ha presentati e di confermare la revoca per scritto.',
    'На этом основании вы больше не вправе действовать от моего имени. Прошу немедленно вернуть все оригиналы и копии (ст. 36 OR), сообщить, кому вы их предъявляли, и письменно подтвердить отзыв.',
    'Po tom osnovu više ne smete da postupate u moje ime. Molim da mi odmah vratite sve originale i kopije (čl. 36 OR), javite kome ste ih pokazali i pismeno potvrdite opoziv.',
  ],
  [
    'Yours sincerely,',
    'Freundliche Grüsse',
    'Avec mes salutations distinguées.',
    'Distinti saluti',
    'С уважением',
    'S poštovanjem',
  ],
];
