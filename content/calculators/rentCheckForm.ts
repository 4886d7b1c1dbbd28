import { defineForm } from '../../src/domain/forms/FormDefinition';
import { rentChangeForm } from './rentChangeForm';

const { rentType, netRent, ...calculationFields } = rentChangeForm.fields;

/** The calculator's form: the fields that templates share, and the rent to compare with the result. */
export const rentCheckForm = defineForm({
  fields: {
    rentType,
    netRent,
    demandedRent: {
      kind: 'money',
      isOptional: true,
      label: [
        'Higher net rent that the landlord demands',
        'Verlangter höherer Nettomietzins',
        'Loyer net majoré demandé',
        'Pigione netta aumentata richiesta',
        'Повышенная чистая плата, которую требуют',
        'Zahtevana viša neto kirija',
      ],
    },
    ...calculationFields,
  },
  checkValues: rentChangeForm.checkValues,
});
