import type { ContentNode } from '../../../src/domain/templates/Template';
import { fields } from './fields';

/** Short, because the testator copies it by hand. It has no signature line (ZGB 505). */
export const content: readonly ContentNode[] = [
  { title: ['Last will', 'Testament', 'Testament', 'Testamento', 'Завещание', 'Testament'] },
  [
    'I, {sender.name}, born on {birthDate}, resident in {sender.town}, make the following last will:',
    'Ich, {sender.name}, geboren am {birthDate}, wohnhaft in {sender.town}, verfüge letztwillig:',
    'Je {gender|soussignée|soussigné}, {sender.name}, {gender|née|né} le {birthDate}, {gender|domiciliée|domicilié} à {sender.town}, prends les dispositions de dernière volonté suivantes :',
    'Io {gender|sottoscritta|sottoscritto}, {sender.name}, {gender|nata|nato} il {birthDate}, {gender|domiciliata|domiciliato} a {sender.town}, dispongo quanto segue:',
    'Я, {sender.name}, {gender|родившаяся|родившийся} {birthDate}, место жительства {sender.town}, выражаю свою последнюю волю:',
    'Ja, {sender.name}, {gender|rođena|rođen} {birthDate}, sa prebivalištem u mestu {sender.town}, izjavljujem svoju poslednju volju:',
  ],
  {
    clause: ['Revocation', 'Widerruf', 'Révocation', 'Revoca', 'Отмена', 'Opoziv'],
    content: [
      [
        'I revoke all my earlier wills.',
        'Ich widerrufe alle meine früheren letztwilligen Verfügungen.',
        'Je révoque tous mes testaments antérieurs.',
        'Revoco tutti i miei testamenti precedenti.',
        'Я отменяю все свои прежние завещания.',
        'Opozivam sve svoje ranije testamente.',
      ],
    ],
  },
  {
    clause: [
      'Heirs',
      'Erbeinsetzung',
      'Institution d’héritier',
      'Istituzione d’erede',
      'Наследники',
      'Naslednici',
    ],
    content: [
      [
        'I appoint as {hasSoleHeir|sole heir|heirs} to my estate:',
        'Meinen Nachlass {hasSoleHeir|erbt allein|erben}:',
        '{hasSoleHeir|Hérite|Héritent} de toute ma succession :',
        'Istituisco {hasSoleHeir|erede universale|miei eredi}:',
        'Всё моё имущество {hasSoleHeir|наследует|наследуют}:',
        'Celu moju zaostavštinu {hasSoleHeir|nasleđuje|nasleđuju}:',
      ],
      {
        forEach: 'heirs',
        list: [
          { when: { hasSoleHeir: true, heirBirthDate: false }, text: '{name}' },
          { when: { hasSoleHeir: false, heirBirthDate: false }, text: '{name}: {share}' },
          { when: { hasSoleHeir: true, heirBirthDate: true }, text: '{name} ({born})' },
          { when: { hasSoleHeir: false, heirBirthDate: true }, text: '{name} ({born}): {share}' },
        ],
      },
      {
        forEach: 'heirs',
        when: { substitute: true },
        text: [
          'If {name} dies before me or disclaims the inheritance, {substitute} inherits that share.',
          'Falls {name} vor mir stirbt oder die Erbschaft ausschlägt, erbt {substitute} diesen Anteil.',
          'Si {name} décède avant moi ou répudie la succession, {substitute} hérite de cette part.',
          'Se {name} muore prima di me o rinuncia all’eredità, {substitute} eredita tale quota.',
          'Если {name} умрёт раньше меня или откажется от наследства, эту долю наследует {substitute}.',
          'Ako {name} umre pre mene ili se odrekne nasleđa, taj udeo nasleđuje {substitute}.',
        ],
      },
      {
        when: { isQualifyingDivorcePending: true },
        text: [
          'If I die while the divorce proceedings are pending, my spouse receives only what this will expressly provides.',
          'Sterbe ich während des Scheidungsverfahrens, so erhält die mit mir verheiratete Person nur, was ihr dieses Testament ausdrücklich zuwendet.',
          'Si je décède pendant la procédure de divorce, mon conjoint ne reçoit que ce que ce testament lui attribue expressément.',
          'Se muoio durante la procedura di divorzio, il mio coniuge riceve solo quanto questo testamento gli attribuisce espressamente.',
          'Если я умру во время бракоразводного процесса, супруг получит только то, что прямо предусмотрено этим завещанием.',
          'Ako umrem tokom postupka razvoda, supružnik dobija samo ono što mu ovaj testament izričito ostavlja.',
        ],
      },
    ],
  },
  {
    when: { legacies: true },
    clause: ['Legacies', 'Vermächtnisse', 'Legs', 'Legati', 'Завещательные отказы', 'Legati'],
    content: [
      {
        list: [
          {
            forEach: 'legacies',
            text: [
              '{name} receives as a legacy: {asset}',
              '{name} erhält als Vermächtnis: {asset}',
              '{name} reçoit à titre de legs : {asset}',
              '{name} riceve a titolo di legato: {asset}',
              '{name} получает по завещательному отказу: {asset}',
              '{name} dobija kao legat: {asset}',
            ],
          },
        ],
      },
    ],
  },
  {
    when: { executor: true },
    clause: fields.executor.section,
    content: [
      [
        'I appoint as executor: {executor}.',
        'Mit der Willensvollstreckung beauftrage ich: {executor}.',
        'Je désigne comme exécuteur testamentaire : {executor}.',
        'Nomino quale esecutore testamentario: {executor}.',
        'Исполнителем завещания назначаю: {executor}.',
        'Za izvršioca testamenta određujem: {executor}.',
      ],
    ],
  },
  {
    isLocked: true,
    note: [
      'Do not copy this note or the header. End your handwritten copy with the place, day, month and year, and sign it. Do not sign this printout.',
      'Diesen Hinweis und die Kopfzeile nicht abschreiben. Schliessen Sie Ihre Abschrift mit Ort, Tag, Monat und Jahr und unterschreiben Sie diese. Unterschreiben Sie nicht diesen Ausdruck.',
      'Ne recopiez ni cette remarque ni l’en-tête. Terminez votre copie manuscrite par le lieu, le jour, le mois et l’année, puis signez-la. Ne signez pas cet imprimé.',
      'Non ricopi questa nota né l’intestazione. Concluda la copia manoscritta con luogo, giorno, mese e anno e la firmi. Non firmi questa stampa.',
      'Не переписывайте это примечание и колонтитул. В конце рукописного текста укажите место, день, месяц и год и подпишитесь. Эту распечатку не подписывайте.',
      'Ne prepisujte ovu napomenu ni zaglavlje. Na kraju prepisa navedite mesto, dan, mesec i godinu i potpišite se. Ne potpisujte ovaj odštampani primerak.',
    ],
  },
];
