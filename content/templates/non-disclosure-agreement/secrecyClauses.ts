import type { ContentNode } from '../../../src/domain/templates/Template';
import { fields } from './fields';

export const secrecyClauses: readonly ContentNode[] = [
  {
    clause: fields.purpose.label,
    content: [
      {
        when: { direction: 'mutual' },
        text: [
          'Each party is the “disclosing party” for its own information and the “receiving party” for that of the other. The parties exchange confidential information for this purpose:',
          'Jede Partei gilt für die eigenen Informationen als «offenlegende Partei» und für diejenigen der anderen als «empfangende Partei». Die Parteien tauschen vertrauliche Informationen zu folgendem Zweck aus:',
          'Chaque partie est « partie émettrice » pour ses propres informations et « partie destinataire » pour celles de l’autre. Les parties échangent des informations confidentielles dans le but suivant :',
          'Ciascuna parte è «parte divulgante» per le proprie informazioni e «parte ricevente» per quelle dell’altra. Le parti si scambiano informazioni riservate per il seguente scopo:',
          'Каждая сторона является «раскрывающей стороной» для своей информации и «получающей стороной» для информации другой. Стороны обмениваются конфиденциальной информацией со следующей целью:',
          'Svaka strana je „davalac“ svojih informacija i „primalac“ informacija druge strane. Strane razmenjuju poverljive informacije u sledeću svrhu:',
        ],
      },
      {
        when: { direction: ['outgoing', 'incoming'] },
        text: [
          '{discloserName} (“disclosing party”) gives {receiverName} (“receiving party”) access to confidential information for this purpose:',
          '{discloserName} («offenlegende Partei») macht {receiverName} («empfangende Partei») vertrauliche Informationen zu folgendem Zweck zugänglich:',
          '{discloserName} (« partie émettrice ») communique à {receiverName} (« partie destinataire ») des informations confidentielles dans le but suivant :',
          '{discloserName} («parte divulgante») comunica a {receiverName} («parte ricevente») informazioni riservate per il seguente scopo:',
          '{discloserName} («раскрывающая сторона») передаёт, а {receiverName} («получающая сторона») получает конфиденциальную информацию со следующей целью:',
          '{discloserName} („davalac“) daje, a {receiverName} („primalac“) prima poverljive informacije u sledeću svrhu:',
        ],
      },
      '{purpose}',
    ],
  },
  {
    clause: [
      'Confidential information',
      'Vertrauliche Informationen',
      'Informations confidentielles',
      'Informazioni riservate',
      'Конфиденциальная информация',
      'Poverljive informacije',
    ],
    content: [
      [
        'All commercial, technical, financial and personal information of the disclosing party that the receiving party learns in connection with the purpose is confidential. This applies in any form, whether or not it is marked, and to information disclosed before signing.',
        'Vertraulich sind alle geschäftlichen, technischen, finanziellen und personenbezogenen Informationen der offenlegenden Partei, von denen die empfangende Partei im Zusammenhang mit dem Zweck erfährt. Dies gilt unabhängig von Form und Kennzeichnung und auch für Informationen, die vor der Unterzeichnung offengelegt wurden.',
        'Sont confidentielles toutes les informations commerciales, techniques, financières et personnelles de la partie émettrice dont la partie destinataire a connaissance en lien avec ce but, quels qu’en soient la forme et le marquage, y compris celles communiquées avant la signature.',
        'Sono riservate tutte le informazioni commerciali, tecniche, finanziarie e personali della parte divulgante che la parte ricevente apprende in relazione allo scopo, indipendentemente da forma e contrassegno, comprese quelle comunicate prima della firma.',
        'Конфиденциальны все коммерческие, технические, финансовые и персональные сведения раскрывающей стороны, которые получающая сторона узнаёт в связи с этой целью, независимо от формы и пометок, в том числе раскрытые до подписания.',
        'Poverljive su sve poslovne, tehničke, finansijske i lične informacije davaoca koje primalac sazna u vezi sa ovom svrhom, bez obzira na oblik i oznaku, uključujući one otkrivene pre potpisivanja.',
      ],
      {
        when: { coveredInformation: true },
        text: [
          'It includes in particular: {coveredInformation}',
          'Dazu gehören insbesondere: {coveredInformation}',
          'Il s’agit notamment de : {coveredInformation}',
          'Vi rientrano in particolare: {coveredInformation}',
          'К ним относятся, в частности: {coveredInformation}',
          'Tu naročito spadaju: {coveredInformation}',
        ],
      },
    ],
  },
  {
    clause: ['Exceptions', 'Ausnahmen', 'Exceptions', 'Eccezioni', 'Исключения', 'Izuzeci'],
    content: [
      [
        'Information is not confidential if the receiving party proves that it',
        'Nicht vertraulich sind Informationen, für welche die empfangende Partei nachweist, dass sie',
        'Ne sont pas confidentielles les informations dont la partie destinataire prouve qu’elles',
        'Non sono riservate le informazioni per le quali la parte ricevente prova che',
        'Сведения не конфиденциальны, если получающая сторона докажет, что они',
        'Informacije nisu poverljive ako primalac dokaže da su',
      ],
      {
        list: [
          [
            'is public, or becomes public without a breach of this agreement;',
            'öffentlich bekannt sind oder es ohne Verletzung dieser Vereinbarung werden;',
            'sont publiques ou le deviennent sans violation du présent accord ;',
            'sono pubbliche o lo diventano senza violazione del presente accordo;',
            'общедоступны или стали такими без нарушения этого соглашения;',
            'javne ili su to postale bez povrede ovog ugovora;',
          ],
          [
            'was lawfully known to it before, or came from a third party with no duty of secrecy; or',
            'ihr bereits rechtmässig bekannt waren oder von Dritten ohne Geheimhaltungspflicht stammen; oder',
            'lui étaient déjà licitement connues ou proviennent d’un tiers non tenu au secret ; ou',
            'le erano già lecitamente note o provengono da terzi non tenuti al segreto; oppure',
            'были законно известны ей ранее или получены от третьего лица, не обязанного хранить тайну; или',
            'mu ranije bile zakonito poznate ili potiču od trećeg lica bez obaveze čuvanja tajne; ili',
          ],
          [
            'was developed by it independently.',
            'von ihr unabhängig entwickelt wurden.',
            'ont été développées par elle de manière indépendante.',
            'sono state da essa sviluppate in modo indipendente.',
            'разработаны ею самостоятельно.',
            'rezultat njegovog samostalnog rada.',
          ],
        ],
      },
      {
        when: { furtherExceptions: true },
        text: [
          'Also excepted: {furtherExceptions}',
          'Ebenfalls ausgenommen: {furtherExceptions}',
          'Sont aussi exceptés : {furtherExceptions}',
          'Sono inoltre esclusi: {furtherExceptions}',
          'Также исключаются: {furtherExceptions}',
          'Izuzeto je i: {furtherExceptions}',
        ],
      },
      [
        'A disclosure required by law, a court or an authority is permitted. The receiving party limits it to what is necessary and, where allowed, informs the disclosing party beforehand.',
        'Eine Offenlegung, die ein Gesetz, ein Gericht oder eine Behörde verlangt, ist erlaubt. Die empfangende Partei beschränkt sie auf das Nötige und informiert die offenlegende Partei vorgängig, soweit dies zulässig ist.',
        'La divulgation exigée par la loi, un tribunal ou une autorité est permise. La partie destinataire la limite au nécessaire et, si cela est licite, en avise d’abord la partie émettrice.',
        'La divulgazione imposta dalla legge, da un tribunale o da un’autorità è consentita. La parte ricevente la limita al necessario e, se lecito, ne informa prima la parte divulgante.',
        'Раскрытие по требованию закона, суда или ведомства разрешено. Получающая сторона ограничивает его необходимым и, если это допустимо, заранее извещает раскрывающую сторону.',
        'Otkrivanje koje nalaže zakon, sud ili organ je dozvoljeno. Primalac ga svodi na neophodno i, ako je dopušteno, prethodno obaveštava davaoca.',
      ],
    ],
  },
  {
    clause: [
      'Duty of secrecy',
      'Geheimhaltungspflicht',
      'Obligation de confidentialité',
      'Obbligo di riservatezza',
      'Обязанность хранить тайну',
      'Obaveza čuvanja tajne',
    ],
    content: [
      [
        'The receiving party keeps the confidential information secret, uses it only for the purpose and protects it with appropriate measures. It complies with data protection law and reports any loss or unauthorised access at once.',
        'Die empfangende Partei hält die vertraulichen Informationen geheim, verwendet sie nur für den Zweck und schützt sie mit angemessenen Massnahmen. Sie hält das Datenschutzrecht ein und meldet jeden Verlust und jeden unbefugten Zugriff sofort.',
        'La partie destinataire garde secrètes les informations confidentielles, ne les utilise que dans le but convenu et les protège par des mesures appropriées. Elle respecte le droit de la protection des données et signale sans délai toute perte ou tout accès non autorisé.',
        'La parte ricevente mantiene segrete le informazioni riservate, le usa solo per lo scopo e le protegge con misure adeguate. Rispetta il diritto sulla protezione dei dati e segnala subito ogni perdita o accesso non autorizzato.',
        'Получающая сторона хранит конфиденциальную информацию в тайне, использует её только для указанной цели и защищает надлежащими мерами. Она соблюдает закон о защите данных и сразу сообщает о любой утрате или несанкционированном доступе.',
        'Primalac čuva poverljive informacije u tajnosti, koristi ih samo u ugovorenu svrhu i štiti ih primerenim merama. Poštuje propise o zaštiti podataka i odmah prijavljuje svaki gubitak ili neovlašćen pristup.',
      ],
      [
        'It may share the information only with employees and advisers who need it for the purpose and are bound to equivalent secrecy, and it answers for their conduct. Any other disclosure needs prior written consent.',
        'Sie darf die Informationen nur Mitarbeitenden und Beratenden zugänglich machen, die sie für den Zweck benötigen und gleichwertig zur Geheimhaltung verpflichtet sind, und steht für deren Verhalten ein. Jede andere Weitergabe bedarf der vorgängigen schriftlichen Zustimmung.',
        'Elle ne peut les transmettre qu’aux membres du personnel et aux conseils qui en ont besoin dans ce but et sont tenus à une confidentialité équivalente ; elle répond de leur comportement. Toute autre transmission requiert un accord écrit préalable.',
        'Può comunicarle solo a collaboratori e consulenti che ne hanno bisogno per lo scopo e sono tenuti a un segreto equivalente, e risponde del loro comportamento. Ogni altra trasmissione richiede il previo consenso scritto.',
        'Она вправе передавать её только работникам и консультантам, которым она нужна для этой цели и которые так же обязаны хранить тайну, и отвечает за их действия. Иная передача требует предварительного письменного согласия.',
        'Sme da ih podeli samo sa zaposlenima i savetnicima kojima su potrebne za tu svrhu i koji su jednako obavezani na tajnost, i odgovara za njihovo postupanje. Svako drugo prosleđivanje zahteva prethodnu pisanu saglasnost.',
      ],
    ],
  },
  {
    clause: [
      'Return and deletion',
      'Rückgabe und Löschung',
      'Restitution et effacement',
      'Restituzione e cancellazione',
      'Возврат и удаление',
      'Vraćanje i brisanje',
    ],
    content: [
      [
        'On request, and at the latest when the cooperation ends, the receiving party returns or deletes all documents and copies within 10 days and confirms this in writing. What it must retain by law remains confidential.',
        'Auf Verlangen, spätestens aber bei Ende der Zusammenarbeit, gibt die empfangende Partei alle Unterlagen und Kopien innert 10 Tagen zurück oder löscht sie und bestätigt dies schriftlich. Was sie von Gesetzes wegen aufbewahren muss, bleibt vertraulich.',
        'Sur demande, et au plus tard à la fin de la collaboration, la partie destinataire restitue ou efface tous les documents et copies dans les 10 jours et le confirme par écrit. Ce que la loi l’oblige à conserver reste confidentiel.',
        'Su richiesta, e al più tardi alla fine della collaborazione, la parte ricevente restituisce o cancella tutti i documenti e le copie entro 10 giorni e lo conferma per scritto. Ciò che deve conservare per legge resta riservato.',
        'По требованию, но не позднее окончания сотрудничества получающая сторона в течение 10 дней возвращает или удаляет все документы и копии и письменно это подтверждает. То, что она обязана хранить по закону, остаётся конфиденциальным.',
        'Na zahtev, a najkasnije po završetku saradnje, primalac u roku od 10 dana vraća ili briše sva dokumenta i kopije i to pismeno potvrđuje. Ono što po zakonu mora da čuva ostaje poverljivo.',
      ],
    ],
  },
];
