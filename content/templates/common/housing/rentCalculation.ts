import { calculateRentChange } from '../../../../src/domain/calculators/calculateRentChange';
import { formatPercentChange } from '../../../../src/domain/calculators/decimals';
import type { ContentNode, TemplateRule } from '../../../../src/domain/templates/Template';
import {
  createRentChangeInput,
  type RentChangeValues,
} from '../../../calculators/createRentChangeInput';
import { rentChangeForm } from '../../../calculators/rentChangeForm';
import referenceRates from '../../../rates/referenceRates.json';

/** Returns the values of RENT_CALCULATION_ROWS and RENT_CALCULATION_RULES. Rents are in cents. */
export function computeRentCalculation(values: RentChangeValues) {
  const input = createRentChangeInput(values);
  if (!input) return { rentRefusal: 'missingReferenceRate' };
  const change = calculateRentChange(input);
  if (change.status === 'unsupported') return { rentRefusal: change.reason };
  return {
    rentRefusal: null,
    baseReferenceRate: input.oldReferenceRate,
    rateDataDate: referenceRates.dataDate,
    rateChange: formatPercentChange(change.referenceRatePercent),
    inflationChange: formatPercentChange(change.inflationPercent),
    costChange: formatPercentChange(change.costPercent),
    totalChange: formatPercentChange(change.totalPercent),
    calculatedRent: convertToCents(change.newNetRent),
    flatCostRent: convertToCents(change.withFlatCosts.newNetRent),
    hasIndexBaseMismatch: change.warnings.some(({ code }) => code === 'priceIndexBase'),
  };
}

function convertToCents(francs: number | null): number | undefined {
  return francs === null ? undefined : Math.round(francs * 100);
}

export const RENT_CALCULATION_ROWS: ContentNode = {
  rows: [
    {
      label: [
        'Present net rent',
        'Nettomietzins bisher',
        'Loyer net actuel',
        'Pigione netta attuale',
        'Текущая плата',
        'Sadašnja zakupnina',
      ],
      value: [
        '{netRent} (fixed on {lastFixingDate})',
        '{netRent} (festgelegt am {lastFixingDate})',
        '{netRent} (fixé le {lastFixingDate})',
        '{netRent} (fissata il {lastFixingDate})',
        '{netRent} (установлена {lastFixingDate})',
        '{netRent} (utvrđena {lastFixingDate})',
      ],
    },
    {
      label: rentChangeForm.fields.oldReferenceRate.section,
      value: [
        '{rateChange} (from {baseReferenceRate} % to {newReferenceRate} %)',
        '{rateChange} (von {baseReferenceRate} % auf {newReferenceRate} %)',
        '{rateChange} (de {baseReferenceRate} % à {newReferenceRate} %)',
        '{rateChange} (da {baseReferenceRate} % a {newReferenceRate} %)',
        '{rateChange} (с {baseReferenceRate} % до {newReferenceRate} %)',
        '{rateChange} (sa {baseReferenceRate} % na {newReferenceRate} %)',
      ],
    },
    {
      when: { oldPriceIndex: true },
      label: [
        '40 % of inflation',
        '40 % der Teuerung',
        '40 % du renchérissement',
        '40 % del rincaro',
        '40 % инфляции',
        '40 % inflacije',
      ],
      value: [
        '{inflationChange} (index from {oldPriceIndex} to {newPriceIndex}{hasChangedIndexBase|, converted from base 2025 to base 2020|})',
        '{inflationChange} (Index von {oldPriceIndex} auf {newPriceIndex}{hasChangedIndexBase|, von Basis 2025 auf Basis 2020 umgerechnet|})',
        '{inflationChange} (indice de {oldPriceIndex} à {newPriceIndex}{hasChangedIndexBase|, converti de la base 2025 à la base 2020|})',
        '{inflationChange} (indice da {oldPriceIndex} a {newPriceIndex}{hasChangedIndexBase|, convertito dalla base 2025 alla base 2020|})',
        '{inflationChange} (индекс с {oldPriceIndex} до {newPriceIndex}{hasChangedIndexBase|, с пересчётом с базы 2025 на базу 2020|})',
        '{inflationChange} (indeks sa {oldPriceIndex} na {newPriceIndex}{hasChangedIndexBase|, preračunato sa baze 2025 na bazu 2020|})',
      ],
    },
    {
      when: { costPercentPerYear: true },
      label: [
        'Cost increase',
        'Kostensteigerung',
        'Hausse des coûts',
        'Aumento dei costi',
        'Рост расходов',
        'Rast troškova',
      ],
      value: [
        '{costChange} ({costPercentPerYear} % a year)',
        '{costChange} ({costPercentPerYear} % pro Jahr)',
        '{costChange} ({costPercentPerYear} % par an)',
        '{costChange} ({costPercentPerYear} % all’anno)',
        '{costChange} ({costPercentPerYear} % в год)',
        '{costChange} ({costPercentPerYear} % godišnje)',
      ],
    },
    {
      label: [
        'Resulting net rent',
        'Nettomietzins berechnet',
        'Loyer net calculé',
        'Pigione netta calcolata',
        'Плата по расчёту',
        'Obračunata zakupnina',
      ],
      value: '**{calculatedRent:money}** ({totalChange})',
    },
  ],
};

export const NET_RENT_RULE: TemplateRule = {
  field: 'netRent',
  severity: 'error',
  when: { netRent: false },
  text: [
    'Enter the monthly rent.',
    'Geben Sie den monatlichen Mietzins an.',
    'Indiquez le loyer mensuel.',
    'Indichi la pigione mensile.',
    'Укажите месячную плату.',
    'Unesite mesečnu zakupninu.',
  ],
};

export const RENT_CALCULATION_RULES: readonly TemplateRule[] = [
  NET_RENT_RULE,
  {
    field: 'rentType',
    severity: 'error',
    when: { rentRefusal: ['indexedRent', 'steppedRent', 'controlledRent', 'renovation'] },
    text: [
      'The reference rate calculation does not apply to this kind of rent. The conciliation authority can advise you.',
      'Für diese Art von Mietzins gilt die Berechnung nach Referenzzinssatz nicht. Die Schlichtungsbehörde berät Sie.',
      'Le calcul selon le taux de référence ne vaut pas pour ce type de loyer. L’autorité de conciliation vous conseille.',
      'Il calcolo secondo il tasso di riferimento non vale per questo tipo di pigione. L’autorità di conciliazione offre consulenza.',
      'Расчёт по базовой ставке к такой плате не применяется. Вас проконсультирует примирительный орган.',
      'Obračun po referentnoj stopi ne važi za ovu vrstu zakupnine. Savet daje organ za mirenje.',
    ],
  },
  {
    field: 'oldReferenceRate',
    severity: 'error',
    when: { rentRefusal: ['missingReferenceRate', 'referenceRateStep'] },
    text: [
      'Enter both rates in steps of 0.25, such as 1.75.',
      'Geben Sie beide Sätze in Schritten von 0.25 an, etwa 1.75.',
      'Indiquez les deux taux par paliers de 0.25, par exemple 1.75.',
      'Indichi entrambi i tassi a scatti di 0.25, ad esempio 1.75.',
      'Укажите обе ставки с шагом 0.25, например 1.75.',
      'Unesite obe stope u koracima od 0.25, na primer 1.75.',
    ],
  },
  {
    field: 'newReferenceRate',
    severity: 'warning',
    when: { calculatedRent: true },
    text: [
      'The app knows the reference rate up to {rateDataDate:date}. Check the current rate at bwo.admin.ch.',
      'Die App kennt den Referenzzinssatz bis {rateDataDate:date}. Prüfen Sie den aktuellen Satz auf bwo.admin.ch.',
      'L’app connaît le taux de référence jusqu’au {rateDataDate:date}. Vérifiez le taux actuel sur bwo.admin.ch.',
      'L’app conosce il tasso di riferimento fino al {rateDataDate:date}. Verifichi quello attuale su bwo.admin.ch.',
      'Приложению известна ставка по {rateDataDate:date}. Проверьте текущую на bwo.admin.ch.',
      'Aplikacija zna stopu do {rateDataDate:date}. Proverite važeću na bwo.admin.ch.',
    ],
  },
  {
    field: 'oldPriceIndex',
    severity: 'warning',
    when: { calculatedRent: true, oldPriceIndex: false },
    text: [
      'Inflation is left out. The landlord may add 40 % of it, so the permitted rent may be higher.',
      'Die Teuerung fehlt. Die Vermieterschaft darf 40 % davon anrechnen; der zulässige Mietzins kann also höher sein.',
      'Le renchérissement manque. Le bailleur peut en répercuter 40 % ; le loyer admissible peut donc être plus élevé.',
      'Manca il rincaro. Il locatore può computarne il 40 %; la pigione ammessa può quindi essere più alta.',
      'Инфляция не учтена. Наймодатель вправе добавить 40 % от неё, и допустимая плата может быть выше.',
      'Inflacija nije uračunata. Zakupodavac sme da doda 40 % inflacije, pa dozvoljena zakupnina može biti viša.',
    ],
  },
  {
    field: 'newPriceIndex',
    severity: 'warning',
    when: { hasIndexBaseMismatch: true },
    text: [
      'The index has fallen sharply. Check that both values have the same base.',
      'Der Index ist stark gefallen. Prüfen Sie, ob beide Werte dieselbe Basis haben.',
      'L’indice a fortement baissé. Vérifiez que les deux valeurs ont la même base.',
      'L’indice è sceso molto. Verifichi che i due valori abbiano la stessa base.',
      'Индекс сильно снизился. Проверьте, одна ли база у обоих значений.',
      'Indeks je znatno pao. Proverite da li obe vrednosti imaju istu bazu.',
    ],
  },
];
