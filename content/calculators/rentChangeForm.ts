import { checkDateOrder } from '../../src/domain/calculators/checkDateOrder';
import { findReferenceRate } from '../../src/domain/calculators/referenceRate';
import { formatDate } from '../../src/domain/calendarDate';
import { defineForm } from '../../src/domain/forms/FormDefinition';
import referenceRates from '../rates/referenceRates.json';

const RATE_DATE = formatDate(referenceRates.dataDate);
const RATE_FIELD = { kind: 'number', max: 20, maxDecimalCount: 2 } as const;
const INDEX_FIELD = { kind: 'number', min: 1, max: 2000, maxDecimalCount: 4 } as const;

export const rentChangeForm = defineForm({
  fields: {
    rentType: {
      kind: 'select',
      initialValue: 'ordinary',
      label: [
        'Kind of rent',
        'Art des Mietzinses',
        'Type de loyer',
        'Tipo di pigione',
        'Вид арендной платы',
        'Vrsta kirije',
      ],
      options: {
        ordinary: [
          'Ordinary rent',
          'Gewöhnlicher Mietzins',
          'Loyer ordinaire',
          'Pigione ordinaria',
          'Обычная',
          'Obična kirija',
        ],
        indexedRent: [
          'Indexed rent',
          'Indexmiete',
          'Loyer indexé',
          'Pigione indicizzata',
          'Индексируемая',
          'Indeksirana kirija',
        ],
        steppedRent: [
          'Stepped rent',
          'Staffelmiete',
          'Loyer échelonné',
          'Pigione scalare',
          'Ступенчатая',
          'Stepenasta kirija',
        ],
        controlledRent: [
          'State-controlled rent',
          'Behördlich kontrollierter Mietzins',
          'Loyer contrôlé par l’État',
          'Pigione controllata dallo Stato',
          'Регулируемая государством',
          'Kirija pod nadzorom države',
        ],
        renovation: [
          'Increase after a renovation',
          'Erhöhung nach Renovation',
          'Hausse après rénovation',
          'Aumento dopo una ristrutturazione',
          'Повышение после ремонта',
          'Povećanje posle renoviranja',
        ],
      },
    },
    netRent: {
      kind: 'money',
      label: [
        'Monthly rent without service charges',
        'Monatsmiete ohne Nebenkosten',
        'Loyer mensuel sans charges',
        'Pigione mensile senza spese',
        'Плата в месяц без коммунальных',
        'Mesečna kirija bez troškova',
      ],
    },
    lastFixingDate: {
      kind: 'date',
      label: [
        'Rent last fixed on',
        'Mietzins zuletzt festgelegt am',
        'Dernière fixation du loyer',
        'Ultima fissazione della pigione',
        'Дата последнего установления платы',
        'Kirija poslednji put utvrđena',
      ],
      hint: [
        'The date of the contract or of the last adjustment.',
        'Datum des Vertrags oder der letzten Anpassung.',
        'Date du bail ou de la dernière adaptation.',
        'Data del contratto o dell’ultimo adeguamento.',
        'Дата договора или последнего изменения.',
        'Datum ugovora ili poslednje izmene.',
      ],
    },
    calculationDate: {
      kind: 'date',
      isInitiallyToday: true,
      label: [
        'Calculate as of',
        'Berechnen per',
        'Calculer au',
        'Calcolare al',
        'Рассчитать на дату',
        'Obračun na dan',
      ],
    },
    oldReferenceRate: {
      ...RATE_FIELD,
      isOptional: true,
      section: [
        'Reference rate',
        'Referenzzinssatz',
        'Taux de référence',
        'Tasso di riferimento',
        'Базовая ставка',
        'Referentna stopa',
      ],
      label: [
        'Rate then, in %',
        'Satz damals, in %',
        'Taux d’alors, en %',
        'Tasso di allora, in %',
        'Прежняя ставка, %',
        'Tadašnja stopa, u %',
      ],
      hint: [
        'Stated in that document. If empty, the rate on that day is used.',
        'Steht in jenem Dokument. Ohne Angabe gilt der Satz jenes Tages.',
        'Figure dans ce document. Sans indication, le taux de ce jour est retenu.',
        'Figura in quel documento. Se vuoto, vale il tasso di quel giorno.',
        'Указана в том документе. Если не заполнено, берётся ставка на тот день.',
        'Piše u tom dokumentu. Ako je prazno, uzima se stopa tog dana.',
      ],
    },
    newReferenceRate: {
      ...RATE_FIELD,
      initialValue: String(findReferenceRate(referenceRates.dataDate)),
      label: [
        'Rate now, in %',
        'Satz heute, in %',
        'Taux actuel, en %',
        'Tasso attuale, in %',
        'Текущая ставка, %',
        'Sadašnja stopa, u %',
      ],
      hint: [
        `Prefilled as of ${RATE_DATE}. Check it at bwo.admin.ch.`,
        `Vorgabe mit Stand ${RATE_DATE}. Prüfen Sie sie auf bwo.admin.ch.`,
        `Valeur au ${RATE_DATE}. Vérifiez-la sur bwo.admin.ch.`,
        `Valore al ${RATE_DATE}. Lo verifichi su bwo.admin.ch.`,
        `Значение на ${RATE_DATE}. Проверьте на bwo.admin.ch.`,
        `Vrednost na dan ${RATE_DATE}. Proverite na bwo.admin.ch.`,
      ],
    },
    oldPriceIndex: {
      ...INDEX_FIELD,
      isOptional: true,
      section: [
        'Inflation and costs',
        'Teuerung und Kosten',
        'Renchérissement et coûts',
        'Rincaro e costi',
        'Инфляция и расходы',
        'Inflacija i troškovi',
      ],
      label: [
        'Consumer price index then',
        'Landesindex damals',
        'Indice des prix d’alors',
        'Indice dei prezzi di allora',
        'Прежний индекс цен',
        'Tadašnji indeks cena',
      ],
    },
    newPriceIndex: {
      ...INDEX_FIELD,
      when: { oldPriceIndex: true },
      label: [
        'Consumer price index now',
        'Landesindex heute',
        'Indice des prix actuel',
        'Indice dei prezzi attuale',
        'Текущий индекс цен',
        'Sadašnji indeks cena',
      ],
      hint: [
        'From bfs.admin.ch, on the same base as the old value.',
        'Von bfs.admin.ch, auf derselben Basis wie der alte Wert.',
        'Sur bfs.admin.ch, sur la même base que l’ancienne valeur.',
        'Da bfs.admin.ch, sulla stessa base del vecchio valore.',
        'С bfs.admin.ch, с той же базой, что и прежнее значение.',
        'Sa bfs.admin.ch, na istoj bazi kao stara vrednost.',
      ],
    },
    hasChangedIndexBase: {
      kind: 'boolean',
      when: { oldPriceIndex: true },
      label: [
        'Old value on base 2020, new value on base 2025',
        'Alter Wert auf Basis 2020, neuer auf Basis 2025',
        'Ancienne valeur en base 2020, nouvelle en base 2025',
        'Vecchio valore su base 2020, nuovo su base 2025',
        'Прежнее значение с базой 2020, новое — с базой 2025',
        'Stara vrednost na bazi 2020, nova na bazi 2025',
      ],
    },
    costPercentPerYear: {
      kind: 'number',
      max: 10,
      maxDecimalCount: 2,
      initialValue: '0',
      label: [
        'Cost increase per year, in %',
        'Kostensteigerung pro Jahr, in %',
        'Hausse des coûts par an, en %',
        'Aumento dei costi all’anno, in %',
        'Рост расходов в год, %',
        'Rast troškova godišnje, u %',
      ],
    },
  },
  checkValues: values =>
    checkDateOrder('calculationDate', values.calculationDate, values.lastFixingDate),
});
