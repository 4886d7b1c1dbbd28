import { checkDateOrder } from '../../../src/domain/calculators/checkDateOrder';
import { OFFICIAL_LANGUAGES } from '../../../src/domain/templates/documentLanguage';
import { defineTemplate } from '../../../src/domain/templates/Template';
import { checkReceiptDates, RECEIPT_RULES } from '../common/housing/challengeDeadline';
import { APPLICATION_STEPS } from '../common/housing/conciliation';
import { RENT_CALCULATION_RULES } from '../common/housing/rentCalculation';
import { PARKING_SPACE_RULE } from '../common/housing/tenancy';
import { computeValues } from './computeValues';
import { content } from './content';
import { fields } from './fields';

export const template = defineTemplate({
  languages: OFFICIAL_LANGUAGES,
  fields,
  checkValues: values => [
    ...checkReceiptDates(values),
    ...checkDateOrder('calculationDate', values.calculationDate, values.lastFixingDate),
  ],
  computeValues,
  rules: [
    ...RECEIPT_RULES,
    PARKING_SPACE_RULE,
    {
      field: 'demandedRent',
      severity: 'error',
      when: values => values.demandedRent <= values.netRent,
      text: [
        'Enter the whole new rent. It must be above {netRent}.',
        'Geben Sie den ganzen neuen Mietzins an. Er muss über {netRent} liegen.',
        'Indiquez le nouveau loyer entier. Il doit dépasser {netRent}.',
        'Indichi l’intera nuova pigione. Deve superare {netRent}.',
        'Укажите новую плату целиком. Она должна быть выше {netRent}.',
        'Unesite celu novu zakupninu. Mora biti viša od {netRent}.',
      ],
    },
    {
      field: 'demandedRent',
      severity: 'warning',
      when: { calculatedRent: true, exceedsCalculation: false },
      text: [
        'The calculation allows up to {calculatedRent:money}, so the application leaves it out. You need another ground, such as a form defect or an excessive return.',
        'Die Berechnung erlaubt bis zu {calculatedRent:money} und steht deshalb nicht im Gesuch. Sie brauchen einen anderen Grund, etwa einen Formfehler oder übersetzten Ertrag.',
        'Le calcul admet jusqu’à {calculatedRent:money} et ne figure donc pas dans la requête. Il vous faut un autre motif, tel un vice de forme ou un rendement excessif.',
        'Il calcolo ammette fino a {calculatedRent:money} e non figura quindi nell’istanza. Le serve un altro motivo, come un vizio di forma o un reddito sproporzionato.',
        'Расчёт допускает до {calculatedRent:money}, поэтому в заявление он не включён. Нужно другое основание, например нарушение формы или чрезмерная доходность.',
        'Obračun dozvoljava do {calculatedRent:money}, pa nije unet u zahtev. Treba vam drugi osnov, na primer nedostatak forme ili preteran prinos.',
      ],
    },
    ...RENT_CALCULATION_RULES,
  ],
  content,
  nextSteps: [
    ...APPLICATION_STEPS,
    {
      text: [
        'Keep paying the present rent on time, and set the difference aside: if the increase is upheld, you owe it in arrears.',
        'Zahlen Sie den bisherigen Mietzins pünktlich weiter und legen Sie die Differenz zurück: Wird die Erhöhung bestätigt, ist sie nachzuzahlen.',
        'Continuez à payer le loyer actuel à temps et mettez la différence de côté : si la hausse est admise, elle est due rétroactivement.',
        'Continui a pagare puntualmente la pigione attuale e accantoni la differenza: se l’aumento è confermato, va versata a posteriori.',
        'Вовремя платите прежнюю сумму и откладывайте разницу: если повышение подтвердят, её придётся доплатить.',
        'Plaćajte dosadašnju zakupninu na vreme i odvajajte razliku: ako povećanje bude potvrđeno, moraćete da je doplatite.',
      ],
      articleIds: ['OR 270b', 'OR 269d'],
    },
  ],
});
