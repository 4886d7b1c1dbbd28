import { useTranslation } from 'react-i18next';
import { useToday } from '../../common/deadlines/useToday';
import { useFormContext } from '../../common/forms/useFormField';
import { addDays, formatDate } from '../../domain/calendarDate';
import type { FormInputs } from '../../domain/forms/FormDefinition';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Layout';

/** Offers today and yesterday under the field at path, if that field asks when the letter arrived. */
export function ReceiptDateChips({ path }: { path: string }) {
  const { t } = useTranslation('letters');
  const { inputs, formik } = useFormContext().form;
  const today = useToday();
  const isDateField = path === 'deliveryDate' || path === 'attemptDate';
  // Only a payment order always counts from its handover. For any other letter, "received today"
  // could hide an earlier collection slip, so the user must choose the method first.
  const setsHandover =
    path === 'receiptMethod' &&
    inputs.letterType === 'payment-order' &&
    inputs.receiptMethod === 'unknown';
  if (!isDateField && !setsHandover) return null;

  const dateInputs = { today: formatDate(today), yesterday: formatDate(addDays(today, -1)) };
  const getChanges = (dateInput: string): FormInputs =>
    setsHandover ? { receiptMethod: 'handedOver', deliveryDate: dateInput } : { [path]: dateInput };
  return (
    <Row isWrapping gap="sm">
      {(['today', 'yesterday'] as const).map(day => (
        <Chip
          key={day}
          label={t(`confirmation.received.${day}`)}
          isSelected={inputs[path] === dateInputs[day]}
          onPress={() => void formik.setValues({ ...inputs, ...getChanges(dateInputs[day]) })}
        />
      ))}
    </Row>
  );
}
