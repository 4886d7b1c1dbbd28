import { defineForm } from '../../src/domain/forms/FormDefinition';
import type { UnknownValues } from '../../src/domain/forms/condition';
import { readItems } from '../../src/domain/forms/formInputs';

const COUNT_FIELD = { kind: 'number', max: 20, initialValue: '0' } as const;

function hasNoDescendants({ livingChildCount, predeceasedChildren }: UnknownValues): boolean {
  return !livingChildCount && readItems(predeceasedChildren).length === 0;
}

export const inheritanceForm = defineForm({
  fields: {
    deathDate: {
      kind: 'date',
      isInitiallyToday: true,
      label: [
        'Date of death',
        'Todestag',
        'Date du décès',
        'Data del decesso',
        'Дата смерти',
        'Datum smrti',
      ],
      hint: [
        'To plan a will, keep today’s date.',
        'Für die Planung eines Testaments das heutige Datum lassen.',
        'Pour préparer un testament, gardez la date du jour.',
        'Per preparare un testamento lasci la data odierna.',
        'Для подготовки завещания оставьте сегодняшнюю дату.',
        'Za planiranje testamenta ostavite današnji datum.',
      ],
    },
    estateValue: {
      kind: 'money',
      isOptional: true,
      label: [
        'Value of the estate',
        'Wert des Nachlasses',
        'Valeur de la succession',
        'Valore della successione',
        'Стоимость наследства',
        'Vrednost zaostavštine',
      ],
    },
    hasSpouse: {
      kind: 'boolean',
      label: [
        'Spouse or registered partner',
        'Ehegatte oder eingetragene/r Partner/in',
        'Conjoint ou partenaire enregistré',
        'Coniuge o partner registrato',
        'Супруг или зарегистрированный партнёр',
        'Supružnik ili registrovani partner',
      ],
    },
    isQualifyingDivorcePending: {
      kind: 'boolean',
      when: { hasSpouse: true },
      label: [
        'Divorce proceedings are pending',
        'Scheidungsverfahren ist hängig',
        'Procédure de divorce pendante',
        'Procedura di divorzio pendente',
        'Идёт бракоразводный процесс',
        'Postupak razvoda je u toku',
      ],
      hint: [
        'On a joint petition, or after two years apart.',
        'Auf gemeinsames Begehren oder nach zwei Jahren Trennung.',
        'Sur requête commune ou après deux ans de séparation.',
        'Su richiesta comune o dopo due anni di separazione.',
        'По совместному заявлению или после двух лет раздельной жизни.',
        'Po zajedničkom zahtevu ili posle dve godine odvojenog života.',
      ],
    },
    livingChildCount: {
      ...COUNT_FIELD,
      label: [
        'Living children',
        'Lebende Kinder',
        'Enfants vivants',
        'Figli viventi',
        'Живые дети',
        'Živa deca',
      ],
      hint: [
        'Adopted children count; stepchildren do not.',
        'Adoptivkinder zählen, Stiefkinder nicht.',
        'Les enfants adoptés comptent, pas ceux du conjoint.',
        'I figli adottivi contano, i figliastri no.',
        'Усыновлённые учитываются, пасынки и падчерицы — нет.',
        'Usvojena deca se računaju, pastorčad ne.',
      ],
    },
    predeceasedChildren: {
      kind: 'group',
      isOptional: true,
      maxCount: 10,
      label: [
        'Deceased children who left children',
        'Verstorbene Kinder mit Nachkommen',
        'Enfants décédés laissant des descendants',
        'Figli defunti con discendenti',
        'Умершие дети, оставившие потомков',
        'Preminula deca sa potomcima',
      ],
      itemLabel: [
        'Deceased child',
        'Verstorbenes Kind',
        'Enfant décédé',
        'Figlio defunto',
        'Умерший ребёнок',
        'Preminulo dete',
      ],
      addLabel: [
        'Add a deceased child',
        'Verstorbenes Kind hinzufügen',
        'Ajouter un enfant décédé',
        'Aggiungi un figlio defunto',
        'Добавить умершего ребёнка',
        'Dodaj preminulo dete',
      ],
      fields: {
        childCount: {
          kind: 'number',
          min: 1,
          max: 12,
          label: [
            'Number of their children',
            'Anzahl seiner Kinder',
            'Nombre de ses enfants',
            'Numero dei suoi figli',
            'Число его детей',
            'Broj njegove dece',
          ],
        },
      },
    },
    isFatherAlive: {
      kind: 'boolean',
      when: hasNoDescendants,
      section: [
        'Parents and siblings',
        'Eltern und Geschwister',
        'Parents, frères et sœurs',
        'Genitori e fratelli',
        'Родители, братья и сёстры',
        'Roditelji, braća i sestre',
      ],
      label: [
        'Father is alive',
        'Vater lebt',
        'Le père est vivant',
        'Il padre è in vita',
        'Отец жив',
        'Otac je živ',
      ],
    },
    isMotherAlive: {
      kind: 'boolean',
      when: hasNoDescendants,
      label: [
        'Mother is alive',
        'Mutter lebt',
        'La mère est vivante',
        'La madre è in vita',
        'Мать жива',
        'Majka je živa',
      ],
    },
    fullSiblingCount: {
      ...COUNT_FIELD,
      when: hasNoDescendants,
      label: [
        'Siblings',
        'Geschwister',
        'Frères et sœurs',
        'Fratelli e sorelle',
        'Родные братья и сёстры',
        'Rođena braća i sestre',
      ],
      hint: [
        'Include those who died leaving children; the children share that part.',
        'Verstorbene mit Nachkommen mitzählen; diese teilen sich deren Anteil.',
        'Comptez les défunts laissant des descendants ; ceux-ci se partagent leur part.',
        'Conti anche i defunti con discendenti; questi si dividono la loro quota.',
        'Включая умерших, оставивших детей: дети делят их долю.',
        'Računajte i preminule sa decom; deca dele njihov deo.',
      ],
    },
    paternalHalfSiblingCount: {
      ...COUNT_FIELD,
      when: hasNoDescendants,
      label: [
        'Half-siblings on the father’s side',
        'Halbgeschwister väterlicherseits',
        'Demi-frères et demi-sœurs paternels',
        'Fratelli unilaterali paterni',
        'Братья и сёстры только по отцу',
        'Polubraća i polusestre po ocu',
      ],
    },
    maternalHalfSiblingCount: {
      ...COUNT_FIELD,
      when: hasNoDescendants,
      label: [
        'Half-siblings on the mother’s side',
        'Halbgeschwister mütterlicherseits',
        'Demi-frères et demi-sœurs maternels',
        'Fratelli unilaterali materni',
        'Братья и сёстры только по матери',
        'Polubraća i polusestre po majci',
      ],
    },
    hasGrandparentalLine: {
      kind: 'boolean',
      when: hasNoDescendants,
      label: [
        'Grandparents or their descendants are alive',
        'Grosseltern oder deren Nachkommen leben',
        'Des grands-parents ou leurs descendants sont vivants',
        'Nonni o loro discendenti sono in vita',
        'Живы дедушки, бабушки или их потомки',
        'Živi su babe, dede ili njihovi potomci',
      ],
    },
  },
});
