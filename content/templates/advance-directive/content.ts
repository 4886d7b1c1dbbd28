import type { LocalizedText } from '../../../src/domain/forms/localizedText';
import type { ContentNode } from '../../../src/domain/templates/Template';
import { PLACE_AND_DATE } from '../common/letter';
import { fields } from './fields';

const DELEGATED_DECISION: LocalizedText = [
  'The person entitled to represent me is to decide this according to my presumed wishes.',
  'Darüber soll die zu meiner Vertretung berechtigte Person nach meinem mutmasslichen Willen entscheiden.',
  'La personne habilitée à me représenter en décidera selon ma volonté présumée.',
  'In merito deciderà la persona autorizzata a rappresentarmi, secondo la mia volontà presumibile.',
  'Это должно решить лицо, имеющее право представлять меня, исходя из моей предполагаемой воли.',
  'O tome treba da odluči lice ovlašćeno da me zastupa, prema mojoj pretpostavljenoj volji.',
];

export const content: readonly ContentNode[] = [
  {
    title: [
      'Advance directive',
      'Patientenverfügung',
      'Directives anticipées',
      'Direttive del paziente',
      'Распоряжение пациента',
      'Izjava volje pacijenta',
    ],
  },
  {
    rows: [
      {
        label: [
          'Made by',
          'Errichtet von',
          'Établies par',
          'Redatte da',
          'Составитель',
          'Davalac izjave',
        ],
        value: '{sender}',
      },
      { label: fields.birthDate.label, value: '{birthDate}' },
    ],
  },
  [
    'Having capacity of judgement, of my own free will and after careful thought, I direct the following in case illness or an accident leaves me unable to decide (Art. 370 ff. CC).',
    'Ich bin urteilsfähig und verfüge aus freiem Willen und nach reiflicher Überlegung Folgendes für den Fall, dass ich wegen Krankheit oder Unfall urteilsunfähig werde (Art. 370 ff. ZGB).',
    'Capable de discernement, librement et après mûre réflexion, je prends les dispositions suivantes pour le cas où une maladie ou un accident me priverait de mon discernement (art. 370 ss CC).',
    'Capace di discernimento, liberamente e dopo attenta riflessione, dispongo quanto segue per il caso in cui una malattia o un infortunio mi privi del discernimento (art. 370 segg. CC).',
    'В здравом уме, по своей воле и всё обдумав, я даю следующие указания на случай, если из-за болезни или несчастного случая утрачу способность к суждению (ст. 370 и сл. ZGB).',
    'Pri punoj sposobnosti rasuđivanja, slobodnom voljom i posle zrelog razmišljanja određujem sledeće za slučaj da zbog bolesti ili nesreće tu sposobnost izgubim (čl. 370 i dalje ZGB).',
  ],
  {
    clause: fields.resuscitation.label,
    content: [
      {
        when: { resuscitation: 'accepted' },
        text: [
          'If my heart or breathing stops, **I wish resuscitation to be attempted**, provided that it is medically indicated.',
          'Bei einem Herz-Kreislauf- oder Atemstillstand **wünsche ich einen Reanimationsversuch**, sofern er medizinisch angezeigt ist.',
          'En cas d’arrêt cardiaque ou respiratoire, **je souhaite une tentative de réanimation** si elle est médicalement indiquée.',
          'In caso di arresto cardiaco o respiratorio **desidero un tentativo di rianimazione**, se indicato dal profilo medico.',
          'При остановке сердца или дыхания **я хочу, чтобы меня реанимировали**, если есть медицинские показания.',
          'U slučaju zastoja srca ili disanja **želim da se pokuša reanimacija**, ako je medicinski opravdana.',
        ],
      },
      {
        when: { resuscitation: 'refused' },
        text: [
          'If my heart or breathing stops, whatever the cause, **I refuse any attempt at resuscitation**.',
          'Bei einem Herz-Kreislauf- oder Atemstillstand **lehne ich jeden Reanimationsversuch ab**, unabhängig von der Ursache.',
          'En cas d’arrêt cardiaque ou respiratoire, quelle qu’en soit la cause, **je refuse toute tentative de réanimation**.',
          'In caso di arresto cardiaco o respiratorio, qualunque ne sia la causa, **rifiuto ogni tentativo di rianimazione**.',
          'При остановке сердца или дыхания по любой причине **я отказываюсь от любых попыток реанимации**.',
          'U slučaju zastoja srca ili disanja, bez obzira na uzrok, **odbijam svaki pokušaj reanimacije**.',
        ],
      },
      { when: { resuscitation: 'delegated' }, text: DELEGATED_DECISION },
    ],
  },
  {
    clause: fields.lifeSupport.label,
    content: [
      {
        when: { lifeSupport: 'accepted' },
        text: [
          '**I consent to all medically indicated life-sustaining treatment**, even if the outlook is poor.',
          '**Ich stimme allen medizinisch angezeigten lebenserhaltenden Massnahmen zu**, auch bei ungünstiger Prognose.',
          '**Je consens à toutes les mesures de maintien en vie médicalement indiquées**, même si le pronostic est défavorable.',
          '**Acconsento a tutte le misure di sostegno vitale indicate dal profilo medico**, anche con prognosi sfavorevole.',
          '**Я даю согласие на все показанные меры поддержания жизни**, даже при неблагоприятном прогнозе.',
          '**Pristajem na sve medicinski opravdane mere održavanja života**, i kada je prognoza nepovoljna.',
        ],
      },
      {
        when: { lifeSupport: 'conditional' },
        text: [
          '**I consent to life-sustaining treatment only while there is a realistic prospect** that I will regain my capacity of judgement. If careful medical assessment shows that this is unlikely, or if I am dying, it is to be withheld or stopped.',
          '**Lebenserhaltenden Massnahmen stimme ich nur zu, solange eine realistische Aussicht besteht**, dass ich wieder urteilsfähig werde. Ist dies nach sorgfältiger ärztlicher Abklärung unwahrscheinlich oder liege ich im Sterben, so sind sie zu unterlassen oder abzubrechen.',
          '**Je ne consens aux mesures de maintien en vie que tant qu’il existe une perspective réaliste** que je recouvre mon discernement. Si un examen médical approfondi montre que c’est improbable, ou si je suis en fin de vie, il faut y renoncer ou les interrompre.',
          '**Acconsento alle misure di sostegno vitale solo finché vi è una prospettiva realistica** che io riacquisti il discernimento. Se dopo un accurato esame medico ciò è improbabile, o se sto morendo, vanno omesse o interrotte.',
          '**Я даю согласие на меры поддержания жизни, только пока есть реальная перспектива** вернуть способность к суждению. Если по итогам тщательного обследования это маловероятно или я умираю, их не следует начинать или продолжать.',
          '**Na mere održavanja života pristajem samo dok postoje realni izgledi** da povratim sposobnost rasuđivanja. Ako to posle pažljive lekarske procene nije verovatno ili ako umirem, treba ih izostaviti ili prekinuti.',
        ],
      },
      {
        when: { lifeSupport: 'refused' },
        text: [
          '**I refuse life-sustaining treatment**, even if I could recover. I understand that I may die as a result.',
          '**Ich lehne lebenserhaltende Massnahmen ab**, auch wenn ich mich erholen könnte. Mir ist bewusst, dass dies zu meinem Tod führen kann.',
          '**Je refuse les mesures de maintien en vie**, même si je pouvais me rétablir. Je sais que cela peut entraîner ma mort.',
          '**Rifiuto le misure di sostegno vitale**, anche se potessi riprendermi. So che ciò può causare la mia morte.',
          '**Я отказываюсь от мер поддержания жизни**, даже если выздоровление возможно. Я понимаю, что это может привести к моей смерти.',
          '**Odbijam mere održavanja života**, čak i ako je oporavak moguć. Razumem da to može dovesti do moje smrti.',
        ],
      },
      { when: { lifeSupport: 'delegated' }, text: DELEGATED_DECISION },
      [
        'This concerns in particular intensive care, ventilation, dialysis, and artificial nutrition and hydration.',
        'Das betrifft insbesondere Intensivbehandlung, künstliche Beatmung, Dialyse sowie künstliche Ernährung und Flüssigkeitszufuhr.',
        'Cela vise notamment les soins intensifs, la ventilation, la dialyse ainsi que l’alimentation et l’hydratation artificielles.',
        'Ciò riguarda in particolare cure intense, ventilazione, dialisi, alimentazione e idratazione artificiali.',
        'Это касается, в частности, интенсивной терапии, вентиляции лёгких, диализа, искусственного питания и введения жидкости.',
        'To se naročito odnosi na intenzivno lečenje, veštačko disanje, dijalizu i veštačku ishranu i hidrataciju.',
      ],
    ],
  },
  {
    clause: fields.painRelief.label,
    content: [
      {
        when: { painRelief: 'comfort' },
        text: [
          '**Effective relief of pain, breathlessness and anxiety comes first.** I accept that it may cloud my consciousness or shorten my life.',
          '**Die wirksame Linderung von Schmerzen, Atemnot und Angst hat Vorrang.** Ich nehme in Kauf, dass sie mein Bewusstsein trübt oder mein Leben verkürzt.',
          '**Le soulagement efficace des douleurs, de la détresse respiratoire et de l’angoisse prime.** J’accepte qu’il puisse altérer ma conscience ou abréger ma vie.',
          '**Il sollievo efficace da dolore, affanno e angoscia ha la priorità.** Accetto che possa offuscare la mia coscienza o abbreviare la mia vita.',
          '**Главное – действенное облегчение боли, одышки и страха.** Я допускаю, что оно может затуманить сознание или сократить жизнь.',
          '**Delotvorno ublažavanje bola, gušenja i straha ima prednost.** Prihvatam da mi to može pomutiti svest ili skratiti život.',
        ],
      },
      {
        when: { painRelief: 'alertness' },
        text: [
          '**Staying conscious and able to communicate comes first.** For this I accept bearable discomfort. Unbearable suffering is to be relieved in any case.',
          '**Wachheit und die Fähigkeit, mich mitzuteilen, haben Vorrang.** Dafür nehme ich erträgliche Beschwerden in Kauf. Unerträgliches Leiden ist in jedem Fall zu lindern.',
          '**Rester lucide et capable de communiquer prime.** J’accepte pour cela des symptômes supportables. Une souffrance insupportable doit être soulagée dans tous les cas.',
          '**La lucidità e la capacità di comunicare hanno la priorità.** Per questo accetto disturbi sopportabili. Una sofferenza insopportabile va alleviata in ogni caso.',
          '**Главное – ясное сознание и возможность общаться.** Ради этого я допускаю терпимые симптомы. Невыносимые страдания нужно облегчать в любом случае.',
          '**Očuvana svest i mogućnost sporazumevanja imaju prednost.** Zato prihvatam podnošljive tegobe. Nepodnošljivu patnju treba ublažiti u svakom slučaju.',
        ],
      },
      { when: { painRelief: 'delegated' }, text: DELEGATED_DECISION },
      [
        'In every case I wish to receive dignified nursing and palliative care.',
        'In jedem Fall wünsche ich eine würdevolle Pflege und palliative Betreuung.',
        'Je souhaite dans tous les cas des soins dignes et un accompagnement palliatif.',
        'In ogni caso desidero un’assistenza dignitosa e cure palliative.',
        'В любом случае я хочу достойного ухода и паллиативной помощи.',
        'U svakom slučaju želim dostojanstvenu negu i palijativno zbrinjavanje.',
      ],
    ],
  },
  {
    clause: fields.organDonation.label,
    content: [
      {
        when: { organDonation: 'all' },
        text: [
          '**I consent to the removal of all organs, tissues and cells** for transplantation after my death.',
          'Nach meinem Tod dürfen **alle Organe, Gewebe und Zellen** zur Transplantation entnommen werden.',
          '**Je consens au prélèvement de tous mes organes, tissus et cellules** après ma mort, en vue d’une transplantation.',
          '**Acconsento al prelievo di tutti gli organi, tessuti e cellule** dopo la mia morte, a scopo di trapianto.',
          '**Я даю согласие на изъятие всех органов, тканей и клеток** после моей смерти для трансплантации.',
          '**Pristajem na uzimanje svih organa, tkiva i ćelija** posle moje smrti radi presađivanja.',
        ],
      },
      {
        when: { organDonation: 'some' },
        text: [
          'After my death, **only the following** may be removed for transplantation: {donatedOrgans}',
          'Nach meinem Tod darf zur Transplantation **nur Folgendes** entnommen werden: {donatedOrgans}',
          'Après ma mort, **seul ce qui suit** peut être prélevé en vue d’une transplantation : {donatedOrgans}',
          'Dopo la mia morte può essere prelevato a scopo di trapianto **solo quanto segue**: {donatedOrgans}',
          'После моей смерти для трансплантации можно изъять **только следующее**: {donatedOrgans}',
          'Posle moje smrti radi presađivanja sme se uzeti **samo sledeće**: {donatedOrgans}',
        ],
      },
      {
        when: { organDonation: ['all', 'some'] },
        text: [
          'I consent to the preparatory medical measures that the donation requires. For this purpose alone, treatment may be continued for a short time.',
          'Den für die Spende nötigen vorbereitenden medizinischen Massnahmen stimme ich zu. Allein zu diesem Zweck darf eine Behandlung kurzzeitig weitergeführt werden.',
          'Je consens aux mesures médicales préliminaires nécessaires au don. À cette seule fin, un traitement peut être brièvement poursuivi.',
          'Acconsento ai provvedimenti medici preparatori necessari alla donazione. Solo a tale scopo un trattamento può proseguire per breve tempo.',
          'Я даю согласие на необходимые для донорства подготовительные медицинские меры. Только с этой целью лечение можно ненадолго продолжить.',
          'Pristajem na pripremne medicinske mere potrebne za doniranje. Samo u tu svrhu lečenje se sme nakratko nastaviti.',
        ],
      },
      {
        when: { organDonation: 'refused' },
        text: [
          '**I object to any removal of organs, tissues or cells.**',
          '**Ich widerspreche jeder Entnahme von Organen, Geweben oder Zellen.**',
          '**Je m’oppose à tout prélèvement d’organes, de tissus ou de cellules.**',
          '**Mi oppongo a ogni prelievo di organi, tessuti o cellule.**',
          '**Я возражаю против любого изъятия органов, тканей или клеток.**',
          '**Protivim se svakom uzimanju organa, tkiva ili ćelija.**',
        ],
      },
      { when: { organDonation: 'delegated' }, text: DELEGATED_DECISION },
    ],
  },
  {
    when: { personalWishes: true },
    clause: fields.personalWishes.label,
    content: ['{personalWishes}'],
  },
  {
    when: { representativeName: true },
    clause: fields.representativeName.section,
    content: [
      [
        '**{representativeName}** ({representativeContact}) is to discuss medical measures with my doctors and decide in my name (Art. 370 para. 2 CC).',
        '**{representativeName}** ({representativeContact}) soll die medizinischen Massnahmen mit dem Behandlungsteam besprechen und in meinem Namen entscheiden (Art. 370 Abs. 2 ZGB).',
        '**{representativeName}** ({representativeContact}) s’entretiendra des soins avec les médecins et décidera en mon nom (art. 370 al. 2 CC).',
        '**{representativeName}** ({representativeContact}) discuterà i provvedimenti con i medici e deciderà in mio nome (art. 370 cpv. 2 CC).',
        '**{representativeName}** ({representativeContact}) обсуждает лечение с врачами и решает от моего имени (ст. 370 ч. 2 ZGB).',
        '**{representativeName}** ({representativeContact}) razgovara sa lekarima o merama i odlučuje u moje ime (čl. 370 st. 2 ZGB).',
      ],
      {
        when: { substituteName: true },
        text: [
          'If this person cannot or will not act, I appoint **{substituteName}** ({substituteContact}).',
          'Kann oder will diese Person mich nicht vertreten, so bezeichne ich **{substituteName}** ({substituteContact}).',
          'Si cette personne ne peut ou ne veut pas me représenter, je désigne **{substituteName}** ({substituteContact}).',
          'Se questa persona non può o non vuole rappresentarmi, designo **{substituteName}** ({substituteContact}).',
          'Если это лицо не может или не хочет меня представлять, я назначаю: **{substituteName}** ({substituteContact}).',
          'Ako to lice ne može ili neće da me zastupa, određujem: **{substituteName}** ({substituteContact}).',
        ],
      },
      [
        'My representative is bound by this directive and may see my medical records. I release the care team from professional secrecy towards that person.',
        'Meine Vertretung ist an diese Verfügung gebunden und darf mein Patientendossier einsehen. Ihr gegenüber entbinde ich das Behandlungsteam vom Berufsgeheimnis.',
        'La personne qui me représente est liée par ces directives et peut consulter mon dossier médical. Je délie l’équipe soignante du secret professionnel à son égard.',
        'Chi mi rappresenta è vincolato a queste direttive e può consultare la mia cartella clinica. Nei suoi confronti svincolo i curanti dal segreto professionale.',
        'Мой представитель связан этим распоряжением и может знакомиться с историей болезни. По отношению к нему я освобождаю медиков от врачебной тайны.',
        'Moj zastupnik je vezan ovom izjavom i sme da pregleda moju medicinsku dokumentaciju. Prema njemu oslobađam medicinsko osoblje profesionalne tajne.',
      ],
    ],
  },
  {
    clause: ['Validity', 'Geltung', 'Validité', 'Validità', 'Действие', 'Važenje'],
    content: [
      [
        'This directive replaces all earlier ones and applies until I revoke it. Where it gives no answer, my presumed wishes and my interests decide.',
        'Diese Patientenverfügung ersetzt alle früheren und gilt bis zu ihrem Widerruf. Wo sie keine Antwort gibt, sind mein mutmasslicher Wille und meine Interessen massgebend.',
        'Ces directives remplacent toutes les précédentes et valent jusqu’à leur révocation. Là où elles sont muettes, ma volonté présumée et mes intérêts sont déterminants.',
        'Queste direttive sostituiscono tutte le precedenti e valgono fino alla revoca. Dove non danno risposta, fanno stato la mia volontà presumibile e i miei interessi.',
        'Это распоряжение заменяет все прежние и действует до отмены. Где оно не даёт ответа, решают моя предполагаемая воля и мои интересы.',
        'Ova izjava zamenjuje sve ranije i važi do opoziva. Gde ne daje odgovor, merodavni su moja pretpostavljena volja i moji interesi.',
      ],
    ],
  },
  { isLocked: true, text: PLACE_AND_DATE },
  { signatures: ['{sender.name}'] },
];
