import type { ContentNode } from '../../../src/domain/templates/Template';
import { FINAL_PROVISIONS } from '../common/contract';
import { fields } from './fields';

/** Short, because the principal copies it by hand. It has no signature line (ZGB 361 II). */
export const content: readonly ContentNode[] = [
  {
    title: [
      'Incapacity mandate',
      'Vorsorgeauftrag',
      'Mandat pour cause d’inaptitude',
      'Mandato precauzionale',
      'Поручение на случай недееспособности',
      'Nalog za slučaj nesposobnosti',
    ],
  },
  [
    'I, {sender.name}, born on {birthDate}, resident in {sender.town}, give the following mandate in case I lose my capacity of judgement (Art. 360 ff. CC):',
    'Ich, {sender.name}, geboren am {birthDate}, wohnhaft in {sender.town}, erteile für den Fall meiner Urteilsunfähigkeit folgenden Vorsorgeauftrag (Art. 360 ff. ZGB):',
    'Moi, {sender.name} (date de naissance : {birthDate}, domicile : {sender.town}), je constitue le mandat suivant pour le cas où je deviendrais incapable de discernement (art. 360 ss CC) :',
    'Io, {sender.name} (data di nascita: {birthDate}, domicilio: {sender.town}), conferisco il seguente mandato per il caso in cui divenga incapace di discernimento (art. 360 segg. CC):',
    'Я, {sender.name} (дата рождения: {birthDate}, место жительства: {sender.town}), на случай утраты способности к суждению даю следующее поручение (ст. 360 и сл. ZGB):',
    'Ja, {sender.name} (datum rođenja: {birthDate}, prebivalište: {sender.town}), za slučaj gubitka sposobnosti rasuđivanja dajem sledeći nalog (čl. 360 i dalje ZGB):',
  ],
  {
    clause: fields.appointeeName.section,
    content: [
      [
        'I appoint {appointeeName}, born on {appointeeBirthDate}, resident in {appointeeTown}.',
        'Ich beauftrage {appointeeName}, geboren am {appointeeBirthDate}, wohnhaft in {appointeeTown}.',
        'Je désigne {appointeeName} (date de naissance : {appointeeBirthDate}, domicile : {appointeeTown}).',
        'Incarico {appointeeName} (data di nascita: {appointeeBirthDate}, domicilio: {appointeeTown}).',
        'Я назначаю: {appointeeName} (дата рождения: {appointeeBirthDate}, место жительства: {appointeeTown}).',
        'Određujem: {appointeeName} (datum rođenja: {appointeeBirthDate}, prebivalište: {appointeeTown}).',
      ],
      {
        when: { substituteName: true },
        text: [
          'If this person is unable or unsuitable, declines or resigns, I appoint {substituteName}, born on {substituteBirthDate}, resident in {substituteTown}.',
          'Ist diese Person verhindert oder nicht geeignet, lehnt sie ab oder kündigt sie, so beauftrage ich {substituteName}, geboren am {substituteBirthDate}, wohnhaft in {substituteTown}.',
          'Si cette personne est empêchée ou inapte, refuse le mandat ou le résilie, je désigne {substituteName} (date de naissance : {substituteBirthDate}, domicile : {substituteTown}).',
          'Se questa persona è impedita o non idonea, rifiuta o disdice il mandato, incarico {substituteName} (data di nascita: {substituteBirthDate}, domicilio: {substituteTown}).',
          'Если это лицо не сможет действовать, не подойдёт или откажется, я назначаю: {substituteName} (дата рождения: {substituteBirthDate}, место жительства: {substituteTown}).',
          'Ako je to lice sprečeno ili nepodobno, odbije ili otkaže nalog, određujem: {substituteName} (datum rođenja: {substituteBirthDate}, prebivalište: {substituteTown}).',
        ],
      },
    ],
  },
  {
    clause: fields.coversPersonalCare.section,
    content: [
      [
        'The mandate covers:',
        'Der Auftrag umfasst:',
        'Le mandat comprend :',
        'Il mandato comprende:',
        'Поручение охватывает:',
        'Nalog obuhvata:',
      ],
      {
        list: [
          {
            when: { coversPersonalCare: true },
            text: [
              'Personal care: housing, care and medical decisions. An advance directive takes precedence.',
              'Personensorge: Wohnen, Betreuung, Pflege und medizinische Entscheide. Eine Patientenverfügung geht vor.',
              'Assistance personnelle : logement, soins et décisions médicales. Les directives anticipées prévalent.',
              'Cura della persona: alloggio, assistenza e decisioni mediche. Le direttive del paziente prevalgono.',
              'Личная забота: жильё, уход и медицинские решения. Распоряжение пациента имеет приоритет.',
              'Lična briga: stanovanje, nega i medicinske odluke. Izjava volje pacijenta ima prednost.',
            ],
          },
          {
            when: { coversAssets: true },
            text: [
              'Assets: managing my income and assets, operating my accounts and safe-deposit boxes, payments and taxes.',
              'Vermögenssorge: Verwaltung von Einkommen und Vermögen, Verfügung über Konten, Depots und Schliessfächer, Zahlungen und Steuern.',
              'Gestion du patrimoine : administration des revenus et de la fortune, disposition des comptes, dépôts et coffres, paiements et impôts.',
              'Interessi patrimoniali: amministrazione di reddito e sostanza, disposizione di conti, depositi e cassette di sicurezza, pagamenti e imposte.',
              'Имущество: управление доходами и имуществом, распоряжение счетами и сейфами, платежи и налоги.',
              'Imovina: upravljanje prihodima i imovinom, raspolaganje računima i sefovima, plaćanja i porezi.',
            ],
          },
          {
            when: { coversRealEstate: true },
            text: [
              'Real estate: buying, selling and mortgaging it, including applications to the land register.',
              'Grundstücke: Erwerb, Veräusserung und Belastung samt Anmeldungen beim Grundbuchamt.',
              'Immeubles : acquisition, aliénation et constitution de gages ou d’autres charges, réquisitions au registre foncier comprises.',
              'Fondi: acquisto, alienazione e aggravio, comprese le richieste al registro fondiario.',
              'Недвижимость: приобретение, отчуждение и обременение, включая заявления в земельный реестр.',
              'Nepokretnosti: sticanje, otuđenje i opterećenje, uključujući prijave zemljišnoj knjizi.',
            ],
          },
          {
            when: { coversRepresentation: true },
            text: [
              'Legal representation: before authorities, courts, banks, insurers and private parties, including contracts and settlements.',
              'Vertretung im Rechtsverkehr: gegenüber Behörden, Gerichten, Banken, Versicherungen und Privaten, einschliesslich Verträgen und Vergleichen.',
              'Représentation juridique : envers les autorités, tribunaux, banques, assurances et particuliers, contrats et transactions compris.',
              'Rappresentanza giuridica: verso autorità, tribunali, banche, assicurazioni e privati, compresi contratti e transazioni.',
              'Представительство: перед ведомствами, судами, банками, страховщиками и частными лицами, включая договоры и мировые соглашения.',
              'Pravno zastupanje: pred organima, sudovima, bankama, osiguravačima i privatnim licima, uključujući ugovore i poravnanja.',
            ],
          },
        ],
      },
      [
        'For these tasks, the person appointed may open my mail and use assistants. I release everyone bound by professional, official or banking secrecy from it towards that person.',
        'Für diese Aufgaben darf die beauftragte Person meine Post öffnen und Hilfspersonen beiziehen. Ihr gegenüber entbinde ich alle vom Berufs-, Amts- und Bankgeheimnis.',
        'Pour ces tâches, la personne désignée peut ouvrir mon courrier et recourir à des auxiliaires. Je lève à son égard le secret professionnel, de fonction et bancaire.',
        'Per questi compiti la persona incaricata può aprire la mia posta e avvalersi di ausiliari. Nei suoi confronti svincolo tutti dal segreto professionale, d’ufficio e bancario.',
        'Для этих задач поверенный может вскрывать мою почту и привлекать помощников. По отношению к нему я освобождаю всех от профессиональной, служебной и банковской тайны.',
        'Za te zadatke ovlašćeno lice sme da otvara moju poštu i angažuje pomoćnike. Prema njemu sve oslobađam profesionalne, službene i bankarske tajne.',
      ],
    ],
  },
  { when: { instructions: true }, clause: fields.instructions.label, content: ['{instructions}'] },
  {
    clause: fields.compensation.label,
    content: [
      {
        when: { compensation: 'expensesOnly' },
        text: [
          'The mandate is unpaid. Necessary expenses are reimbursed.',
          'Der Auftrag ist unentgeltlich. Notwendige Spesen werden ersetzt.',
          'Le mandat est gratuit. Les frais nécessaires sont remboursés.',
          'Il mandato è gratuito. Le spese necessarie sono rimborsate.',
          'Поручение безвозмездно. Необходимые расходы возмещаются.',
          'Nalog je bez naknade. Nužni troškovi se nadoknađuju.',
        ],
      },
      {
        when: { compensation: 'hourly' },
        text: [
          'The compensation is {hourlyRate} an hour, plus necessary expenses.',
          'Die Entschädigung beträgt {hourlyRate} pro Stunde, zuzüglich notwendiger Spesen.',
          'La rémunération est de {hourlyRate} par heure, frais nécessaires en sus.',
          'Il compenso è di {hourlyRate} all’ora, oltre alle spese necessarie.',
          'Вознаграждение составляет {hourlyRate} в час плюс необходимые расходы.',
          'Naknada iznosi {hourlyRate} po satu, uz nužne troškove.',
        ],
      },
      {
        when: { compensation: 'setByAuthority' },
        text: [
          'The adult protection authority decides on appropriate compensation (Art. 366 CC).',
          'Über eine angemessene Entschädigung entscheidet die Erwachsenenschutzbehörde (Art. 366 ZGB).',
          'L’autorité de protection de l’adulte décide d’une indemnisation appropriée (art. 366 CC).',
          'L’autorità di protezione degli adulti decide su un compenso adeguato (art. 366 CC).',
          'Соразмерное вознаграждение определяет ведомство по защите взрослых (ст. 366 ZGB).',
          'O primerenoj naknadi odlučuje organ za zaštitu odraslih (čl. 366 ZGB).',
        ],
      },
    ],
  },
  {
    clause: FINAL_PROVISIONS,
    content: [
      [
        'I revoke all earlier incapacity mandates. Swiss law applies.',
        'Ich widerrufe alle früheren Vorsorgeaufträge. Es gilt schweizerisches Recht.',
        'Je révoque tout mandat pour cause d’inaptitude antérieur. Le droit suisse s’applique.',
        'Revoco ogni mandato precauzionale precedente. Si applica il diritto svizzero.',
        'Я отменяю все прежние поручения на случай недееспособности. Применяется швейцарское право.',
        'Opozivam sve ranije naloge za slučaj nesposobnosti. Primenjuje se švajcarsko pravo.',
      ],
    ],
  },
  {
    isLocked: true,
    note: [
      'A signed printout is invalid. Copy the text by hand without this note and the header, add the place and date, and sign your copy.',
      'Ein unterschriebener Ausdruck ist ungültig. Schreiben Sie den Text ohne diesen Hinweis und die Kopfzeile von Hand ab, ergänzen Sie Ort und Datum und unterschreiben Sie die Abschrift.',
      'Un imprimé signé n’est pas valable. Recopiez le texte à la main sans cette remarque ni l’en-tête, ajoutez le lieu et la date, puis signez votre copie.',
      'Una stampa firmata non è valida. Ricopi il testo a mano senza questa nota e l’intestazione, aggiunga luogo e data e firmi la copia.',
      'Подписанная распечатка недействительна. Перепишите текст от руки без этого примечания и колонтитула, укажите место и дату и подпишите рукопись.',
      'Potpisan odštampani primerak ne važi. Prepišite tekst rukom bez ove napomene i zaglavlja, dodajte mesto i datum i potpišite prepis.',
    ],
  },
];
