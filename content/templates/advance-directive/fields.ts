import type { Fields } from '../../../src/domain/forms/FormDefinition';
import type { LocalizedText } from '../../../src/domain/forms/localizedText';
import { BIRTH_DATE_FIELD, PLACE_AND_DATE_FIELDS, SENDER_FIELD } from '../common/fields';
import { FULL_NAME_FIELD } from '../common/representation';

const CONTACT_FIELD = {
  kind: 'text',
  label: [
    'Phone and address',
    'Telefon und Adresse',
    'Téléphone et adresse',
    'Telefono e indirizzo',
    'Телефон и адрес',
    'Telefon i adresa',
  ],
} as const;

const DELEGATED: LocalizedText = [
  'Let my representative decide',
  'Meine Vertretung soll entscheiden',
  'Laisser décider qui me représente',
  'Decida chi mi rappresenta',
  'Пусть решает мой представитель',
  'Neka odluči moj zastupnik',
];

/** No medical choice has an initialValue, because a default would decide for the user. */
export const fields = {
  sender: SENDER_FIELD,
  birthDate: BIRTH_DATE_FIELD,
  resuscitation: {
    kind: 'select',
    section: ['Treatment', 'Behandlung', 'Traitement', 'Trattamento', 'Лечение', 'Lečenje'],
    label: [
      'Resuscitation',
      'Reanimation',
      'Réanimation',
      'Rianimazione',
      'Реанимация',
      'Reanimacija',
    ],
    hint: [
      'Applies to every cardiac arrest, even if you were healthy until then.',
      'Gilt bei jedem Herzstillstand, auch wenn Sie bis dahin gesund waren.',
      'Vaut pour tout arrêt cardiaque, même si vous étiez jusque-là en bonne santé.',
      'Vale per ogni arresto cardiaco, anche se fino ad allora era in buona salute.',
      'Относится к любой остановке сердца, даже если до этого вы были здоровы.',
      'Važi za svaki srčani zastoj, čak i ako ste do tada bili zdravi.',
    ],
    options: {
      accepted: [
        'Attempt resuscitation',
        'Wiederbelebung versuchen',
        'Tenter une réanimation',
        'Tentare la rianimazione',
        'Проводить реанимацию',
        'Pokušati reanimaciju',
      ],
      refused: [
        'Do not resuscitate',
        'Nicht wiederbeleben',
        'Ne pas réanimer',
        'Non rianimare',
        'Не реанимировать',
        'Ne reanimirati',
      ],
      delegated: DELEGATED,
    },
  },
  lifeSupport: {
    kind: 'select',
    label: [
      'Life-sustaining treatment',
      'Lebenserhaltende Massnahmen',
      'Mesures de maintien en vie',
      'Misure di sostegno vitale',
      'Поддержание жизни',
      'Mere održavanja života',
    ],
    hint: [
      'Such as intensive care, ventilation, dialysis or artificial feeding.',
      'Etwa Intensivstation, Beatmung, Dialyse oder künstliche Ernährung.',
      'Par exemple soins intensifs, ventilation, dialyse ou alimentation artificielle.',
      'Per esempio cure intense, ventilazione, dialisi o alimentazione artificiale.',
      'Например, интенсивная терапия, вентиляция лёгких, диализ или искусственное питание.',
      'Na primer intenzivna nega, respirator, dijaliza ili veštačka ishrana.',
    ],
    options: {
      accepted: [
        'All that is medically indicated',
        'Alles, was medizinisch angezeigt ist',
        'Tout ce qui est médicalement indiqué',
        'Tutto ciò che è indicato dal profilo medico',
        'Всё, что показано по медицинским причинам',
        'Sve što je medicinski opravdano',
      ],
      conditional: [
        'Only while recovery is realistic',
        'Nur solange Erholung realistisch ist',
        'Tant qu’un rétablissement est réaliste',
        'Solo finché un recupero è realistico',
        'Только пока реально восстановление',
        'Samo dok je oporavak realan',
      ],
      refused: [
        'None, even if I could recover',
        'Keine, auch wenn ich mich erholen könnte',
        'Aucune, même si je pouvais me rétablir',
        'Nessuna, anche se potessi riprendermi',
        'Никаких мер, даже при шансе на выздоровление',
        'Nikakve, čak i ako je oporavak moguć',
      ],
      delegated: DELEGATED,
    },
  },
  painRelief: {
    kind: 'select',
    label: [
      'Relief of pain and symptoms',
      'Linderung von Schmerzen und Beschwerden',
      'Soulagement des douleurs et des symptômes',
      'Sollievo da dolori e sintomi',
      'Облегчение боли и симптомов',
      'Ublažavanje bola i tegoba',
    ],
    options: {
      comfort: [
        'Relief comes first',
        'Linderung hat Vorrang',
        'Le soulagement prime',
        'Prima di tutto il sollievo',
        'Главное – облегчение',
        'Ublažavanje je najvažnije',
      ],
      alertness: [
        'Staying conscious comes first',
        'Wachheit hat Vorrang',
        'La lucidité prime',
        'Prima di tutto la lucidità',
        'Главное – ясное сознание',
        'Očuvana svest je najvažnija',
      ],
      delegated: DELEGATED,
    },
  },
  organDonation: {
    kind: 'select',
    label: [
      'Organ donation',
      'Organspende',
      'Don d’organes',
      'Donazione di organi',
      'Донорство органов',
      'Doniranje organa',
    ],
    options: {
      all: [
        'All organs, tissues and cells',
        'Alle Organe, Gewebe und Zellen',
        'Tous les organes, tissus et cellules',
        'Tutti gli organi, tessuti e cellule',
        'Все органы, ткани и клетки',
        'Svi organi, tkiva i ćelije',
      ],
      some: [
        'Only those that I name',
        'Nur die von mir genannten',
        'Seulement ceux que j’indique',
        'Solo quelli che indico',
        'Только указанные мной',
        'Samo oni koje navedem',
      ],
      refused: [
        'No donation',
        'Keine Spende',
        'Aucun don',
        'Nessuna donazione',
        'Отказ от донорства',
        'Bez doniranja',
      ],
      delegated: DELEGATED,
    },
  },
  donatedOrgans: {
    kind: 'text',
    when: { organDonation: 'some' },
    label: [
      'Which organs or tissues?',
      'Welche Organe oder Gewebe?',
      'Quels organes ou tissus ?',
      'Quali organi o tessuti?',
      'Какие органы или ткани?',
      'Koji organi ili tkiva?',
    ],
  },
  personalWishes: {
    kind: 'multiline',
    isOptional: true,
    label: [
      'My values and further wishes',
      'Meine Werte und weitere Wünsche',
      'Mes valeurs et autres souhaits',
      'I miei valori e altri desideri',
      'Мои ценности и другие пожелания',
      'Moje vrednosti i druge želje',
    ],
    hint: [
      'What makes life worth living for you, where you wish to be cared for, spiritual support.',
      'Was Ihr Leben lebenswert macht, wo Sie betreut werden möchten, Seelsorge.',
      'Ce qui donne sa valeur à votre vie, le lieu de soins souhaité, l’accompagnement spirituel.',
      'Ciò che dà valore alla Sua vita, il luogo di cura desiderato, l’assistenza spirituale.',
      'Что для вас ценно в жизни, где вы хотите получать уход, духовная поддержка.',
      'Šta vaš život čini vrednim, gde želite negu, duhovna podrška.',
    ],
  },
  representativeName: {
    ...FULL_NAME_FIELD,
    isOptional: true,
    section: [
      'Representative',
      'Vertretung',
      'Représentation thérapeutique',
      'Rappresentante terapeutico',
      'Представитель',
      'Zastupnik',
    ],
  },
  representativeContact: { ...CONTACT_FIELD, when: { representativeName: true } },
  substituteName: {
    ...FULL_NAME_FIELD,
    isOptional: true,
    when: { representativeName: true },
    label: [
      'Name of a substitute',
      'Name einer Ersatzperson',
      'Nom d’une personne de remplacement',
      'Nome di una persona sostituta',
      'Имя запасного представителя',
      'Ime zamenika',
    ],
  },
  substituteContact: { ...CONTACT_FIELD, when: { substituteName: true } },
  ...PLACE_AND_DATE_FIELDS,
} as const satisfies Fields;
