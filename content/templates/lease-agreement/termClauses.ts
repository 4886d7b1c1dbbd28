import type { ContentNode } from '../../../src/domain/templates/Template';
import { PREMISES } from '../common/housing/tenancy';
import { IS_OPEN_ENDED, TERM } from './fields';

export const termClauses: readonly ContentNode[] = [
  {
    clause: PREMISES,
    content: [
      [
        'The landlord lets the following {propertyType|premises|furnished room} to the tenant for residential use: **{premises}**.',
        'Die Vermieterschaft überlässt der Mieterschaft zum Wohnen das folgende {propertyType|Mietobjekt|möblierte Zimmer}: **{premises}**.',
        'La partie bailleresse loue à la partie locataire, à usage d’habitation, {propertyType|l’objet suivant|la chambre meublée suivante} : **{premises}**.',
        'La parte locatrice concede alla parte conduttrice, a uso abitativo, {propertyType|il seguente ente|la seguente camera mobiliata}: **{premises}**.',
        'Наймодатель передаёт нанимателю для проживания {propertyType|следующее помещение|следующую меблированную комнату}: **{premises}**.',
        'Zakupodavac daje zakupcu na stanovanje {propertyType|sledeći prostor|sledeću nameštenu sobu}: **{premises}**.',
      ],
      {
        list: [
          {
            when: { includedRooms: true },
            text: [
              'Also let: {includedRooms}',
              'Mitvermietet: {includedRooms}',
              'Dépendances louées : {includedRooms}',
              'Locato insieme: {includedRooms}',
              'Также сдаётся: {includedRooms}',
              'Izdaje se i: {includedRooms}',
            ],
          },
          {
            when: { sharedRooms: true },
            text: [
              'For shared use: {sharedRooms}',
              'Zur Mitbenützung: {sharedRooms}',
              'À usage commun : {sharedRooms}',
              'In uso comune: {sharedRooms}',
              'В общем пользовании: {sharedRooms}',
              'Za zajedničko korišćenje: {sharedRooms}',
            ],
          },
        ],
      },
      [
        '{isFamilyHome|The premises serve as the family home. |}The tenant reports changes of civil status and of the address for service without delay.',
        '{isFamilyHome|Das Mietobjekt dient als Wohnung der Familie. |}Die Mieterschaft meldet Änderungen des Zivilstands und der Zustelladresse umgehend.',
        '{isFamilyHome|L’objet loué sert de logement à la famille. |}La partie locataire annonce sans délai tout changement d’état civil ou d’adresse de notification.',
        '{isFamilyHome|L’ente locato è adibito ad abitazione familiare. |}La parte conduttrice comunica senza indugio i cambiamenti di stato civile e di recapito.',
        '{isFamilyHome|Помещение служит семейным жильём. |}Наниматель незамедлительно сообщает об изменении семейного положения и почтового адреса.',
        '{isFamilyHome|Prostor služi kao porodični stan. |}Zakupac bez odlaganja prijavljuje promenu bračnog stanja i adrese za dostavu.',
      ],
    ],
  },
  {
    when: { isSublease: true },
    clause: ['Sublease', 'Untermiete', 'Sous-location', 'Sublocazione', 'Поднаём', 'Podzakup'],
    content: [
      {
        when: { consentDate: true },
        text: [
          'The landlord rents the premises under a head lease. The head landlord consented to this sublease on {consentDate} (Art. 262 CO).',
          'Die Vermieterschaft hat das Mietobjekt selbst gemietet. Die Hauptvermieterschaft hat der Untermiete am {consentDate} zugestimmt (Art. 262 OR).',
          'La partie bailleresse est elle-même locataire. Le bailleur principal a consenti à la sous-location le {consentDate} (art. 262 CO).',
          'La parte locatrice è a sua volta conduttrice. Il locatore principale ha acconsentito alla sublocazione il {consentDate} (art. 262 CO).',
          'Наймодатель сам снимает помещение. Основной наймодатель дал согласие на поднаём {consentDate} (ст. 262 OR).',
          'Zakupodavac je i sam zakupac prostora. Glavni zakupodavac je dao saglasnost za podzakup {consentDate} (čl. 262 OR).',
        ],
      },
      {
        when: { consentDate: false },
        text: [
          'The landlord rents the premises under a head lease. This contract takes effect only once the head landlord has consented to it (Art. 262 CO).',
          'Die Vermieterschaft hat das Mietobjekt selbst gemietet. Dieser Vertrag wird erst wirksam, wenn die Hauptvermieterschaft ihm zugestimmt hat (Art. 262 OR).',
          'La partie bailleresse est elle-même locataire. Le présent contrat ne prend effet qu’avec le consentement du bailleur principal (art. 262 CO).',
          'La parte locatrice è a sua volta conduttrice. Il contratto ha effetto solo con il consenso del locatore principale (art. 262 CO).',
          'Наймодатель сам снимает помещение. Договор вступает в силу только после согласия основного наймодателя (ст. 262 OR).',
          'Zakupodavac je i sam zakupac prostora. Ugovor stupa na snagu tek uz saglasnost glavnog zakupodavca (čl. 262 OR).',
        ],
      },
      [
        'The tenant uses the premises only as the head lease permits, and receives a copy of its rules of use. If the head lease is terminated, the landlord informs the tenant at once. The sublease cannot be extended beyond the head lease (Art. 273b CO).',
        'Die Mieterschaft gebraucht das Mietobjekt nur so, wie es der Hauptmietvertrag erlaubt, und erhält eine Kopie seiner Benützungsregeln. Wird der Hauptmietvertrag gekündigt, teilt die Vermieterschaft dies sofort mit. Die Untermiete kann nicht über die Hauptmiete hinaus erstreckt werden (Art. 273b OR).',
        'La partie locataire n’use de l’objet que dans les limites du bail principal, dont elle reçoit les règles d’usage. La partie bailleresse l’informe aussitôt de toute résiliation de ce bail. La sous-location ne peut être prolongée au-delà du bail principal (art. 273b CO).',
        'La parte conduttrice usa l’ente solo nei limiti del contratto principale, di cui riceve le regole d’uso. La parte locatrice la informa subito di una sua disdetta. La sublocazione non può essere protratta oltre la locazione principale (art. 273b CO).',
        'Наниматель пользуется помещением лишь в пределах основного договора и получает копию его правил. О расторжении основного договора наймодатель сообщает сразу. Поднаём нельзя продлить дольше основного найма (ст. 273b OR).',
        'Zakupac koristi prostor samo u granicama glavnog ugovora i dobija kopiju njegovih pravila. O otkazu glavnog ugovora zakupodavac ga odmah obaveštava. Podzakup se ne može produžiti preko trajanja glavnog zakupa (čl. 273b OR).',
      ],
    ],
  },
  {
    clause: TERM,
    content: [
      {
        when: { fixedEndDate: true },
        text: [
          'The lease begins on **{leaseStartDate}** and ends without notice on **{fixedEndDate}**. If it is tacitly continued, it becomes open-ended (Art. 266 CO).',
          'Die Miete beginnt am **{leaseStartDate}** und endet ohne Kündigung am **{fixedEndDate}**. Wird sie stillschweigend fortgesetzt, gilt sie als unbefristet (Art. 266 OR).',
          'Le bail commence le **{leaseStartDate}** et prend fin sans congé le **{fixedEndDate}**. Reconduit tacitement, il devient de durée indéterminée (art. 266 CO).',
          'La locazione inizia il **{leaseStartDate}** e termina senza disdetta il **{fixedEndDate}**. Se è ricondotta tacitamente, diventa a tempo indeterminato (art. 266 CO).',
          'Наём начинается **{leaseStartDate}** и заканчивается без уведомления **{fixedEndDate}**. При молчаливом продолжении он становится бессрочным (ст. 266 OR).',
          'Zakup počinje **{leaseStartDate}** i prestaje bez otkaza **{fixedEndDate}**. Ako se prećutno nastavi, važi na neodređeno vreme (čl. 266 OR).',
        ],
      },
      {
        when: IS_OPEN_ENDED,
        text: [
          'The lease begins on **{leaseStartDate}** and is open-ended. Either party may terminate it to {endDates|the end of March or September|the end of March, June or September|the end of any month except December|the end of any month}.',
          'Die Miete beginnt am **{leaseStartDate}** und ist unbefristet. Jede Partei kann auf {endDates|Ende März oder September|Ende März, Juni oder September|jedes Monatsende ausser Ende Dezember|jedes Monatsende} kündigen.',
          'Le bail commence le **{leaseStartDate}** pour une durée indéterminée. Chaque partie peut le résilier pour {endDates|fin mars ou fin septembre|fin mars, fin juin ou fin septembre|la fin de chaque mois, sauf décembre|la fin de chaque mois}.',
          'La locazione inizia il **{leaseStartDate}** ed è a tempo indeterminato. Ciascuna parte può disdirla per {endDates|fine marzo o fine settembre|fine marzo, giugno o settembre|la fine di ogni mese, salvo dicembre|la fine di ogni mese}.',
          'Наём начинается **{leaseStartDate}** и является бессрочным. Каждая сторона может расторгнуть его к концу {endDates|марта или сентября|марта, июня или сентября|любого месяца, кроме декабря|любого месяца}.',
          'Zakup počinje **{leaseStartDate}** i traje neodređeno vreme. Svaka strana ga može otkazati za kraj {endDates|marta ili septembra|marta, juna ili septembra|svakog meseca osim decembra|svakog meseca}.',
        ],
      },
      {
        when: { noticeMonths: true },
        text: [
          'The notice period is {noticeMonths} {noticeMonths|month|months}.',
          'Die Kündigungsfrist beträgt {noticeMonths} {noticeMonths|Monat|Monate}.',
          'Le délai de congé est de {noticeMonths} mois.',
          'Il preavviso è di {noticeMonths} {noticeMonths|mese|mesi}.',
          'Срок предупреждения составляет {noticeMonths} {noticeMonths|месяц|месяца|месяцев}.',
          'Otkazni rok je {noticeMonths} {noticeMonths|mesec|meseca|meseci}.',
        ],
      },
      {
        when: { ...IS_OPEN_ENDED, noticeMonths: false },
        text: [
          'The notice period is {propertyType|3 months|2 weeks}.',
          'Die Kündigungsfrist beträgt {propertyType|3 Monate|2 Wochen}.',
          'Le délai de congé est de {propertyType|3 mois|2 semaines}.',
          'Il preavviso è di {propertyType|3 mesi|2 settimane}.',
          'Срок предупреждения составляет {propertyType|3 месяца|2 недели}.',
          'Otkazni rok je {propertyType|3 meseca|2 nedelje}.',
        ],
      },
      {
        when: { minimumTermEndDate: true },
        text: [
          'The lease can first be terminated to {minimumTermEndDate}.',
          'Der Vertrag ist erstmals auf den {minimumTermEndDate} kündbar.',
          'Le bail est résiliable la première fois pour le {minimumTermEndDate}.',
          'Il contratto può essere disdetto la prima volta per il {minimumTermEndDate}.',
          'Впервые договор можно расторгнуть с {minimumTermEndDate}.',
          'Ugovor se prvi put može otkazati za {minimumTermEndDate}.',
        ],
      },
      [
        'The statutory rights of extraordinary termination remain. The tenant gives notice in writing, for a family home with the express consent of the spouse or registered partner. The landlord uses the official form and, for a family home, serves it on each partner separately (Art. 266l–266o CO).',
        'Die gesetzlichen ausserordentlichen Kündigungsrechte bleiben vorbehalten. Die Mieterschaft kündigt schriftlich, bei einer Familienwohnung mit ausdrücklicher Zustimmung des Ehegatten oder eingetragenen Partners. Die Vermieterschaft kündigt mit dem amtlichen Formular, das sie bei einer Familienwohnung beiden Partnern separat zustellt (Art. 266l–266o OR).',
        'Les congés extraordinaires prévus par la loi sont réservés. La partie locataire résilie par écrit, pour le logement de la famille avec le consentement exprès du conjoint ou partenaire enregistré. La partie bailleresse utilise la formule officielle et, pour le logement de la famille, la notifie séparément à chaque partenaire (art. 266l–266o CO).',
        'Sono riservate le disdette straordinarie previste dalla legge. La parte conduttrice disdice per scritto, per l’abitazione familiare con il consenso espresso del coniuge o partner registrato. La parte locatrice usa il modulo ufficiale e, per l’abitazione familiare, lo notifica separatamente a ciascun partner (art. 266l–266o CO).',
        'Законные права на досрочное расторжение сохраняются. Наниматель расторгает договор письменно, для семейного жилья с прямого согласия супруга или партнёра. Наймодатель использует официальный бланк и для семейного жилья вручает его каждому супругу отдельно (ст. 266l–266o OR).',
        'Zakonska prava na vanredni otkaz ostaju. Zakupac otkazuje pisano, za porodični stan uz izričitu saglasnost supružnika ili partnera. Zakupodavac koristi zvanični obrazac i za porodični stan ga dostavlja svakom partneru posebno (čl. 266l–266o OR).',
      ],
    ],
  },
];
