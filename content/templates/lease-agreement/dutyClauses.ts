import type { ContentNode } from '../../../src/domain/templates/Template';
import { FINAL_PROVISIONS } from '../common/contract';
import { SPECIAL_TERMS } from './fields';

export const dutyClauses: readonly ContentNode[] = [
  {
    clause: ['Handover', 'Übergabe', 'Entrée en jouissance', 'Consegna', 'Передача', 'Predaja'],
    content: [
      [
        'The landlord hands over the premises clean and fit for use. The parties record their condition, the keys and any furniture in a joint report. On request, the landlord shows the previous tenant’s return report and states the previous rent (Art. 256a CO).',
        'Die Vermieterschaft übergibt das Mietobjekt gereinigt und in gebrauchstauglichem Zustand. Zustand, Schlüssel und allfälliges Mobiliar werden in einem gemeinsamen Protokoll festgehalten. Auf Verlangen legt die Vermieterschaft das letzte Rückgabeprotokoll vor und nennt den früheren Mietzins (Art. 256a OR).',
        'La partie bailleresse délivre l’objet nettoyé et propre à l’usage. Un état des lieux commun en constate l’état, les clés et le mobilier éventuel. Sur demande, elle présente le dernier état des lieux de sortie et communique le loyer précédent (art. 256a CO).',
        'La parte locatrice consegna l’ente pulito e idoneo all’uso. Stato, chiavi ed eventuale mobilio sono annotati in un verbale comune. Su richiesta presenta l’ultimo verbale di riconsegna e comunica la pigione precedente (art. 256a CO).',
        'Наймодатель передаёт помещение убранным и пригодным для проживания. Состояние, ключи и мебель фиксируются в совместном акте. По требованию он показывает прошлый акт возврата и называет прежнюю плату (ст. 256a OR).',
        'Zakupodavac predaje prostor očišćen i podoban za upotrebu. Stanje, ključevi i nameštaj unose se u zajednički zapisnik. Na zahtev pokazuje prethodni zapisnik o vraćanju i saopštava raniju zakupninu (čl. 256a OR).',
      ],
    ],
  },
  {
    clause: ['Use', 'Gebrauch', 'Usage', 'Uso', 'Пользование', 'Korišćenje'],
    content: [
      [
        'The tenant uses the premises with care, airs and heats them adequately, and shows consideration for other residents and neighbours (Art. 257f CO).',
        'Die Mieterschaft gebraucht das Mietobjekt sorgfältig, lüftet und heizt ausreichend und nimmt auf Hausbewohner und Nachbarn Rücksicht (Art. 257f OR).',
        'La partie locataire use de l’objet avec soin, l’aère et le chauffe suffisamment et a pour les habitants et les voisins les égards qui leur sont dus (art. 257f CO).',
        'La parte conduttrice usa l’ente con diligenza, lo arieggia e riscalda a sufficienza e ha riguardo per abitanti e vicini (art. 257f CO).',
        'Наниматель пользуется помещением бережно, достаточно проветривает и отапливает его и считается с жильцами и соседями (ст. 257f OR).',
        'Zakupac pažljivo koristi prostor, dovoljno ga provetrava i greje i ima obzira prema stanarima i susedima (čl. 257f OR).',
      ],
      [
        'Small pets are allowed in usual numbers. Cats and dogs {allowsPets|are allowed as long as they cause no nuisance|need the landlord’s consent}.',
        'Kleintiere sind in üblicher Zahl erlaubt. Katzen und Hunde {allowsPets|sind erlaubt, solange sie nicht stören|bedürfen der Zustimmung der Vermieterschaft}.',
        'Les petits animaux sont admis en nombre usuel. Les chats et les chiens {allowsPets|sont admis tant qu’ils ne gênent pas|requièrent l’accord de la partie bailleresse}.',
        'I piccoli animali sono ammessi in numero usuale. Cani e gatti {allowsPets|sono ammessi finché non disturbano|richiedono il consenso della parte locatrice}.',
        'Мелкие животные разрешены в обычном количестве. Кошки и собаки {allowsPets|разрешены, пока они не мешают|допускаются с согласия наймодателя}.',
        'Male životinje su dozvoljene u uobičajenom broju. Mačke i psi su dozvoljeni {allowsPets|dok ne smetaju|uz saglasnost zakupodavca}.',
      ],
    ],
  },
  {
    clause: [
      'Maintenance and defects',
      'Unterhalt und Mängel',
      'Entretien et défauts',
      'Manutenzione e difetti',
      'Содержание и недостатки',
      'Održavanje i nedostaci',
    ],
    content: [
      [
        'The landlord keeps the premises fit for use. The tenant bears the small cleaning jobs and repairs of ordinary upkeep, according to local custom, and reports other defects promptly. The tenant is liable for damage caused by a failure to report.',
        'Die Vermieterschaft erhält das Mietobjekt in gebrauchstauglichem Zustand. Kleine Reinigungen und Ausbesserungen des gewöhnlichen Unterhalts trägt nach Ortsgebrauch die Mieterschaft. Andere Mängel meldet sie umgehend; sonst haftet sie für den daraus entstehenden Schaden.',
        'La partie bailleresse maintient l’objet propre à l’usage. La partie locataire assume, selon l’usage local, les menus travaux de nettoyage et de réparation. Elle signale sans tarder les autres défauts, faute de quoi elle répond du dommage qui en résulte.',
        'La parte locatrice mantiene l’ente idoneo all’uso. La parte conduttrice assume, secondo gli usi locali, i piccoli lavori di pulitura e riparazione. Segnala subito gli altri difetti, altrimenti risponde del danno che ne deriva.',
        'Наймодатель поддерживает помещение в пригодном состоянии. Мелкую чистку и мелкий ремонт по местному обычаю оплачивает наниматель. О других недостатках он сразу сообщает, иначе отвечает за возникший ущерб.',
        'Zakupodavac održava prostor podobnim za upotrebu. Sitna čišćenja i popravke po mesnom običaju snosi zakupac. Ostale nedostatke odmah prijavljuje, inače odgovara za nastalu štetu.',
      ],
    ],
  },
  {
    clause: [
      'Works and inspections',
      'Arbeiten und Besichtigungen',
      'Travaux et visites',
      'Lavori e ispezioni',
      'Работы и осмотры',
      'Radovi i obilasci',
    ],
    content: [
      [
        'The tenant tolerates necessary repairs, and inspections needed for maintenance, sale or reletting. The landlord announces them in good time and has regard to the tenant’s interests (Art. 257h CO).',
        'Die Mieterschaft duldet notwendige Reparaturen sowie Besichtigungen, die für Unterhalt, Verkauf oder Wiedervermietung nötig sind. Die Vermieterschaft zeigt sie rechtzeitig an und nimmt auf die Interessen der Mieterschaft Rücksicht (Art. 257h OR).',
        'La partie locataire tolère les réparations nécessaires et les visites requises pour l’entretien, la vente ou la relocation. La partie bailleresse les annonce à temps et tient compte de ses intérêts (art. 257h CO).',
        'La parte conduttrice tollera le riparazioni necessarie e le ispezioni richieste per manutenzione, vendita o rilocazione. La parte locatrice le annuncia per tempo e tiene conto dei suoi interessi (art. 257h CO).',
        'Наниматель допускает необходимый ремонт и осмотры, нужные для содержания, продажи или новой сдачи. Наймодатель предупреждает о них заранее и учитывает интересы нанимателя (ст. 257h OR).',
        'Zakupac dopušta nužne popravke i obilaske potrebne radi održavanja, prodaje ili novog izdavanja. Zakupodavac ih najavljuje na vreme i vodi računa o interesima zakupca (čl. 257h OR).',
      ],
    ],
  },
  {
    clause: [
      'Alterations and subletting',
      'Änderungen und Untervermietung',
      'Modifications et sous-location',
      'Modifiche e sublocazione',
      'Переделки и сдача в поднаём',
      'Izmene i davanje u podzakup',
    ],
    content: [
      [
        'The tenant may renovate or alter the premises only with the landlord’s written consent (Art. 260a CO).',
        'Erneuerungen und Änderungen durch die Mieterschaft bedürfen der schriftlichen Zustimmung der Vermieterschaft (Art. 260a OR).',
        'La partie locataire ne peut rénover ou modifier l’objet qu’avec le consentement écrit de la partie bailleresse (art. 260a CO).',
        'Migliorie e modifiche della parte conduttrice richiedono il consenso scritto della parte locatrice (art. 260a CO).',
        'Обновлять и переделывать помещение наниматель может только с письменного согласия наймодателя (ст. 260a OR).',
        'Zakupac sme da obnavlja ili menja prostor samo uz pisanu saglasnost zakupodavca (čl. 260a OR).',
      ],
      [
        'Subletting needs the landlord’s consent, which may be refused only on the statutory grounds (Art. 262 CO).',
        'Eine Untervermietung bedarf der Zustimmung der Vermieterschaft, die nur aus den gesetzlichen Gründen verweigert werden darf (Art. 262 OR).',
        'La sous-location requiert le consentement de la partie bailleresse, qui ne peut le refuser que pour les motifs légaux (art. 262 CO).',
        'La sublocazione richiede il consenso della parte locatrice, che può negarlo solo per i motivi di legge (art. 262 CO).',
        'Для поднайма нужно согласие наймодателя; отказать можно только по основаниям, указанным в законе (ст. 262 OR).',
        'Za podzakup je potrebna saglasnost zakupodavca, koja se može uskratiti samo iz zakonskih razloga (čl. 262 OR).',
      ],
    ],
  },
  {
    clause: ['Return', 'Rückgabe', 'Restitution', 'Riconsegna', 'Возврат', 'Vraćanje'],
    content: [
      [
        'At the end of the lease, the tenant returns the premises cleared and clean, with all keys. The tenant is not liable for normal wear. The landlord inspects the premises on their return and at once reports any defects for which the tenant is liable (Art. 267–267a CO).',
        'Bei Mietende gibt die Mieterschaft das Mietobjekt geräumt, gereinigt und mit allen Schlüsseln zurück. Für normale Abnützung haftet sie nicht. Die Vermieterschaft prüft den Zustand bei der Rückgabe und meldet Mängel, für die die Mieterschaft einzustehen hat, sofort (Art. 267–267a OR).',
        'À la fin du bail, la partie locataire restitue l’objet libéré, nettoyé et avec toutes les clés. Elle ne répond pas de l’usure normale. La partie bailleresse en vérifie l’état et l’avise immédiatement des défauts dont elle répond (art. 267–267a CO).',
        'Alla fine della locazione la parte conduttrice riconsegna l’ente sgombero, pulito e con tutte le chiavi. Non risponde della normale usura. La parte locatrice ne verifica lo stato e notifica subito i difetti a carico della parte conduttrice (art. 267–267a CO).',
        'По окончании найма наниматель возвращает помещение освобождённым, убранным и со всеми ключами. За обычный износ он не отвечает. Наймодатель проверяет состояние и сразу сообщает о недостатках, за которые отвечает наниматель (ст. 267–267a OR).',
        'Po prestanku zakupa zakupac vraća prostor ispražnjen, očišćen i sa svim ključevima. Ne odgovara za redovno habanje. Zakupodavac proverava stanje i odmah prijavljuje nedostatke za koje zakupac odgovara (čl. 267–267a OR).',
      ],
    ],
  },
  { when: { specialTerms: true }, clause: SPECIAL_TERMS, content: ['{specialTerms}'] },
  {
    clause: FINAL_PROVISIONS,
    content: [
      {
        when: { coTenants: true },
        text: [
          'The tenants are jointly and severally liable and can give notice only together.',
          'Mehrere Mieterinnen und Mieter haften solidarisch und können nur gemeinsam kündigen.',
          'Les colocataires répondent solidairement et ne peuvent résilier qu’ensemble.',
          'I conduttori rispondono in solido e possono disdire solo congiuntamente.',
          'Наниматели отвечают солидарно и могут расторгнуть договор только совместно.',
          'Zakupci odgovaraju solidarno i mogu otkazati samo zajedno.',
        ],
      },
      [
        'Swiss law applies, in particular Art. 253 ff. CO. Disputes go first to the conciliation authority at the place of the premises. Each party receives a signed copy.',
        'Im Übrigen gilt schweizerisches Recht, insbesondere Art. 253 ff. OR. Bei Streitigkeiten ist zuerst die Schlichtungsbehörde am Ort des Mietobjekts anzurufen. Jede Partei erhält ein unterzeichnetes Exemplar.',
        'Le droit suisse s’applique pour le surplus, en particulier les art. 253 ss CO. Tout litige est d’abord porté devant l’autorité de conciliation du lieu de l’objet loué. Chaque partie reçoit un exemplaire signé.',
        'Per il resto si applica il diritto svizzero, in particolare gli art. 253 segg. CO. Le controversie sono sottoposte dapprima all’autorità di conciliazione del luogo dell’ente locato. Ogni parte riceve un esemplare firmato.',
        'В остальном действует право Швейцарии, в частности ст. 253 и след. OR. Споры сначала передаются в примирительный орган по месту нахождения помещения. Каждая сторона получает подписанный экземпляр.',
        'U ostalom važi švajcarsko pravo, naročito čl. 253 i dalje OR. Sporovi se prvo iznose pred organ za mirenje u mestu prostora. Svaka strana dobija potpisan primerak.',
      ],
    ],
  },
];
