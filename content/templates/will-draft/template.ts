import type { RuleIssue } from '../../../src/domain/forms/FormDefinition';
import type { LocalizedText } from '../../../src/domain/forms/localizedText';
import { LANGUAGES } from '../../../src/domain/language';
import { checkWillShares, isValidShare } from '../../../src/domain/templates/checkWillShares';
import { defineTemplate } from '../../../src/domain/templates/Template';
import { isMinorOn } from '../common/representation';
import { content } from './content';
import { fields } from './fields';

const INVALID_SHARE: LocalizedText = [
  'Write each share as a fraction (1/2) or with a percent sign (25 %).',
  'Schreiben Sie jeden Anteil als Bruch (1/2) oder mit Prozentzeichen (25 %).',
  'Écrivez chaque part en fraction (1/2) ou avec le signe pour cent (25 %).',
  'Scriva ogni quota come frazione (1/2) o con il segno di percentuale (25 %).',
  'Запишите каждую долю дробью (1/2) или со знаком процента (25 %).',
  'Napišite svaki udeo kao razlomak (1/2) ili sa znakom procenta (25 %).',
];

export const template = defineTemplate({
  isHandwrittenDraft: true,
  // A will must be in a language that the testator understands.
  languages: LANGUAGES,
  fields,
  terms: {
    born: [
      'born {heirBirthDate}',
      'geb. {heirBirthDate}',
      'date de naissance : {heirBirthDate}',
      'data di nascita: {heirBirthDate}',
      'род. {heirBirthDate}',
      'rođ. {heirBirthDate}',
    ],
  },
  computeValues(values, today) {
    const countHeirs = (relation: string) =>
      values.heirs.filter(heir => heir.relation === relation).length;
    return {
      ...checkWillShares(values, today),
      isMinor: isMinorOn(today, values.birthDate),
      hasSoleHeir: values.heirs.length === 1,
      hasUnmarriedPartner: countHeirs('partner') > 0,
      contradictsFamily:
        countHeirs('spouse') > Number(values.hasSpouse) || countHeirs('child') > values.childCount,
    };
  },
  checkValues: ({ heirs }) =>
    heirs.flatMap(({ share }, index): RuleIssue[] =>
      isValidShare(share)
        ? []
        : [{ path: `heirs.${index}.share`, severity: 'error', message: INVALID_SHARE }],
    ),
  rules: [
    {
      field: 'birthDate',
      severity: 'error',
      when: { isMinor: true },
      text: [
        'You must be 18 to make a will.',
        'Ein Testament können Sie erst mit 18 Jahren errichten.',
        'Il faut avoir 18 ans pour faire un testament.',
        'Per fare testamento occorre avere 18 anni.',
        'Завещание можно составить только с 18 лет.',
        'Testament možete sačiniti tek sa 18 godina.',
      ],
    },
    {
      field: 'heirs',
      severity: 'error',
      when: values => !values.hasInvalidShare && values.totalShare !== '1',
      text: [
        'The shares add up to {totalShare}. They must make up the whole estate.',
        'Die Anteile ergeben {totalShare}. Sie müssen den ganzen Nachlass ergeben.',
        'Les parts totalisent {totalShare}. Elles doivent couvrir exactement la succession.',
        'Le quote ammontano a {totalShare}. Devono corrispondere all’intera successione.',
        'Сумма долей равна {totalShare}. Вместе они должны составлять всё наследство.',
        'Zbir udela je {totalShare}. Zajedno moraju činiti celu zaostavštinu.',
      ],
    },
    {
      field: 'heirs',
      severity: 'error',
      when: { contradictsFamily: true },
      text: [
        'The heirs include a spouse or child that is missing under “Family”.',
        'Hier steht ein Ehepartner oder Kind, das unter «Familie» fehlt.',
        'Un conjoint ou un enfant cité ici manque sous « Famille ».',
        'Un coniuge o un figlio indicato qui manca sotto «Famiglia».',
        'Среди наследников есть супруг или ребёнок, не указанный в разделе «Семья».',
        'Među naslednicima je supružnik ili dete kojih nema pod „Porodica“.',
      ],
    },
    {
      field: 'heirs',
      severity: 'warning',
      when: { isSpouseBelowPortion: true },
      text: [
        'Your spouse or registered partner gets less than the compulsory portion of {spousePortion} and can claim it in court.',
        'Der Pflichtteil von {spousePortion} aus Ehe oder eingetragener Partnerschaft ist verletzt und kann eingeklagt werden.',
        'Votre conjoint ou partenaire enregistré reçoit moins que sa réserve de {spousePortion} et peut la réclamer en justice.',
        'Il coniuge o partner registrato riceve meno della legittima di {spousePortion} e può chiederla in giudizio.',
        'Супруг или зарегистрированный партнёр получает меньше обязательной доли {spousePortion} и может потребовать её через суд.',
        'Supružnik ili registrovani partner dobija manje od nužnog dela od {spousePortion} i može ga tražiti na sudu.',
      ],
    },
    {
      field: 'heirs',
      severity: 'warning',
      when: { isChildBelowPortion: true },
      text: [
        'At least one child gets less than the compulsory portion of {childPortion} and can claim it in court.',
        'Mindestens ein Kind erhält weniger als den Pflichtteil von {childPortion} und kann ihn einklagen.',
        'Au moins un enfant reçoit moins que sa réserve de {childPortion} et peut la réclamer en justice.',
        'Almeno un figlio riceve meno della legittima di {childPortion} e può chiederla in giudizio.',
        'Хотя бы один ребёнок получает меньше обязательной доли {childPortion} и может потребовать её через суд.',
        'Bar jedno dete dobija manje od nužnog dela od {childPortion} i može ga tražiti na sudu.',
      ],
    },
    {
      field: 'legacies',
      severity: 'warning',
      when: values =>
        values.legacies.length > 0 && (values.spousePortion !== '0' || values.childCount > 0),
      text: [
        'Legacies reduce what the heirs get. The check of the compulsory portions does not include their value.',
        'Vermächtnisse schmälern die Erbteile. Ihr Wert ist in der Prüfung der Pflichtteile nicht enthalten.',
        'Les legs diminuent la part des héritiers. Le contrôle des réserves ne tient pas compte de leur valeur.',
        'I legati riducono le quote degli eredi. La verifica delle legittime non ne considera il valore.',
        'Завещательные отказы уменьшают доли наследников. При проверке обязательных долей их стоимость не учтена.',
        'Legati umanjuju udele naslednika. Provera nužnih delova ne obuhvata njihovu vrednost.',
      ],
    },
    {
      field: 'hasInheritanceContract',
      severity: 'warning',
      when: { hasInheritanceContract: true },
      text: [
        'A will that conflicts with an inheritance contract can be contested. Ask a notary first.',
        'Ein Testament, das einem Erbvertrag widerspricht, ist anfechtbar. Fragen Sie zuerst ein Notariat.',
        'Un testament contraire à un pacte successoral peut être attaqué. Consultez d’abord un notaire.',
        'Un testamento in contrasto con un contratto successorio è contestabile. Consulti prima un notaio.',
        'Завещание, противоречащее наследственному договору, можно оспорить. Сначала обратитесь к нотариусу.',
        'Testament suprotan ugovoru o nasleđivanju može se pobijati. Prvo pitajte notara.',
      ],
    },
  ],
  warnings: [
    [
      'A printout is not a valid will, even if you sign it. Copy the whole text by hand.',
      'Ein Ausdruck ist kein gültiges Testament, auch nicht mit Unterschrift. Schreiben Sie den ganzen Text von Hand ab.',
      'Un texte imprimé n’est pas un testament valable, même signé. Recopiez tout le texte à la main.',
      'Una stampa non è un testamento valido, nemmeno se firmata. Ricopi tutto il testo a mano.',
      'Распечатка не является действительным завещанием, даже с подписью. Перепишите весь текст от руки.',
      'Odštampan tekst nije punovažan testament, čak ni potpisan. Prepišite ceo tekst rukom.',
    ],
  ],
  content,
  nextSteps: [
    {
      text: [
        'Copy the text by hand from start to end, in a language that you understand. Nobody else may write any of it.',
        'Schreiben Sie den Text von Anfang bis Ende selbst von Hand ab, in einer Sprache, die Sie verstehen.',
        'Recopiez vous-même le texte à la main, du début à la fin, dans une langue que vous comprenez.',
        'Ricopi personalmente il testo a mano dall’inizio alla fine, in una lingua che comprende.',
        'Сами перепишите текст от руки с начала до конца на языке, который вы понимаете.',
        'Sami prepišite tekst rukom od početka do kraja, na jeziku koji razumete.',
      ],
      articleIds: ['ZGB 505'],
    },
    {
      text: [
        'Under the text, write the place, day, month and year by hand, then sign.',
        'Schreiben Sie unter den Text von Hand Ort, Tag, Monat und Jahr und unterschreiben Sie.',
        'Sous le texte, écrivez à la main le lieu, le jour, le mois et l’année, puis signez.',
        'Sotto il testo scriva a mano luogo, giorno, mese e anno, poi firmi.',
        'Под текстом от руки напишите место, день, месяц и год, затем подпишитесь.',
        'Ispod teksta rukom napišite mesto, dan, mesec i godinu, pa se potpišite.',
      ],
    },
    {
      text: [
        'Each person writes their own will. A binding joint arrangement needs a notarised inheritance contract.',
        'Jede Person schreibt ihr eigenes Testament. Eine bindende gemeinsame Regelung braucht einen öffentlich beurkundeten Erbvertrag.',
        'Chaque personne écrit son propre testament. Un règlement commun contraignant exige un pacte successoral notarié.',
        'Ogni persona scrive il proprio testamento. Un accordo comune vincolante richiede un contratto successorio notarile.',
        'Каждый пишет своё завещание. Для совместного обязывающего распоряжения нужен нотариальный наследственный договор.',
        'Svako piše svoj testament. Za obavezujući zajednički dogovor potreban je notarski ugovor o nasleđivanju.',
      ],
      articleIds: ['ZGB 512'],
    },
    {
      when: { hasForeignNationality: true },
      text: [
        'With a foreign nationality you may be able to choose that country’s inheritance law. Ask a notary, above all if you own property abroad.',
        'Mit ausländischer Staatsangehörigkeit können Sie unter Umständen Ihr Heimatrecht wählen. Fragen Sie ein Notariat, besonders bei Vermögen im Ausland.',
        'Avec une nationalité étrangère, vous pouvez éventuellement choisir votre droit national. Consultez un notaire, surtout si vous avez des biens à l’étranger.',
        'Con una cittadinanza straniera può eventualmente scegliere il Suo diritto nazionale. Consulti un notaio, soprattutto se ha beni all’estero.',
        'С иностранным гражданством вы, возможно, вправе выбрать право своей страны. Спросите нотариуса, особенно если есть имущество за рубежом.',
        'Sa stranim državljanstvom možda možete izabrati pravo svoje države. Pitajte notara, naročito ako imate imovinu u inostranstvu.',
      ],
    },
    {
      when: { hasUnmarriedPartner: true },
      text: [
        'In many cantons an unmarried partner pays high inheritance tax. Ask your cantonal tax office.',
        'Im Konkubinat fällt in vielen Kantonen eine hohe Erbschaftssteuer an. Fragen Sie Ihr kantonales Steueramt.',
        'Dans de nombreux cantons, les concubins paient un impôt successoral élevé. Renseignez-vous auprès du fisc cantonal.',
        'In molti Cantoni il convivente paga un’imposta di successione elevata. Si informi presso l’ufficio cantonale delle imposte.',
        'Во многих кантонах партнёр без брака платит высокий налог на наследство. Уточните в налоговой службе кантона.',
        'U mnogim kantonima vanbračni partner plaća visok porez na nasleđe. Pitajte kantonalnu poresku upravu.',
      ],
    },
    {
      text: [
        'Deposit the handwritten original with the office that your canton designates, so that it is found. Review it when your family changes.',
        'Hinterlegen Sie das handschriftliche Original bei der zuständigen Amtsstelle Ihres Kantons, damit es gefunden wird. Prüfen Sie es, wenn sich Ihre Familie verändert.',
        'Déposez l’original manuscrit auprès de l’autorité désignée par votre canton, afin qu’il soit retrouvé. Revoyez-le si votre famille change.',
        'Depositi l’originale manoscritto presso l’ufficio designato dal Suo Cantone, affinché venga trovato. Lo riveda se la famiglia cambia.',
        'Сдайте рукописный оригинал на хранение в уполномоченное ведомство кантона, чтобы его нашли. Пересмотрите его при переменах в семье.',
        'Predajte rukom pisani original na čuvanje nadležnoj službi kantona, da bi bio pronađen. Preispitajte ga kada se porodica promeni.',
      ],
      articleIds: ['ZGB 505', 'ZGB 471'],
    },
  ],
});
