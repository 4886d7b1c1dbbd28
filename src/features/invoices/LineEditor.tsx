import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LINE_FIELDS } from '../../../content/invoices/fields';
import { VAT_RATES } from '../../../content/vat/vatRates';
import { TypedInput } from '../../common/forms/TypedInput';
import { useForm } from '../../common/forms/useForm';
import { FormContext, useFormContext, useFormField } from '../../common/forms/useFormField';
import { useTextLocalizer } from '../../common/forms/useTextLocalizer';
import type { FormInputs } from '../../domain/forms/FormDefinition';
import { readText } from '../../domain/forms/formInputs';
import type { InvoiceLine } from '../../domain/invoice/Invoice';
import { formatVatRate } from '../../domain/invoice/invoiceValues';
import { LINE_FORM } from '../../domain/invoice/priceLines';
import { Chip } from '../../ui/Chip';
import { Column, Divider, Row } from '../../ui/Layout';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';

interface LineEditorProps {
  line: InvoiceLine;
  isVatRegistered: boolean;
  onChange: (line: InvoiceLine) => void;
  onRemove?: () => void;
}

/** A form of its own inside the invoice's form. It reports every change and is never submitted. */
export function LineEditor({ line, isVatRegistered, onChange, onRemove }: LineEditorProps) {
  const { t } = useTranslation('invoices');
  const localize = useTextLocalizer();
  const { form: invoiceForm, isReadOnly } = useFormContext();
  const form = useForm({ definition: LINE_FORM, initialInputs: line, onSubmit: () => undefined });
  // Submitting the invoice reveals this line's errors.
  const formik = { ...form.formik, submitCount: invoiceForm.formik.submitCount };

  const reportInputs = useEffectEvent((inputs: FormInputs) => {
    const hasChanged = Object.entries(line).some(([key, value]) => inputs[key] !== value);
    if (hasChanged) onChange({ ...line, ...inputs });
  });
  useEffect(() => reportInputs(form.inputs), [form.inputs]);

  const renderDecimalInput = (key: 'qty' | 'unitPrice' | 'vatRate', flex: number) => (
    <View style={{ flex }}>
      <TypedInput path={key} label={localize(LINE_FIELDS[key].label)} keyboard="decimal" />
    </View>
  );

  return (
    <FormContext value={{ form: { ...form, formik }, isReadOnly }}>
      <Column style={{ paddingTop: SPACING.lg }}>
        <TypedInput
          multiline
          path="description"
          label={localize(LINE_FIELDS.description.label)}
          style={{ minHeight: MIN_TOUCH_SIZE }}
        />
        <Row style={{ alignItems: 'flex-start' }}>
          {renderDecimalInput('qty', 2)}
          {renderDecimalInput('unitPrice', 3)}
          {isVatRegistered && renderDecimalInput('vatRate', 2)}
        </Row>
        <Row isWrapping>
          {isVatRegistered && <VatRateChips />}
          <DiscountChip />
          {onRemove && <Chip icon="trash-2" label={t('lines.remove')} onPress={onRemove} />}
        </Row>
        <Divider />
      </Column>
    </FormContext>
  );
}

function VatRateChips() {
  const { t } = useTranslation('invoices');
  const { input, setInput } = useFormField('vatRate');
  const options = [
    ...VAT_RATES.map(({ percent }) => ({ percent, label: formatVatRate(percent) })),
    { percent: '0', label: t('lines.exempt') },
  ];
  return options.map(({ percent, label }) => (
    <Chip
      key={percent}
      label={label}
      isSelected={input === percent}
      onPress={() => setInput(percent)}
    />
  ));
}

/** Toggles the sign of the price, because iOS's decimal pad has no minus. */
function DiscountChip() {
  const { t } = useTranslation('invoices');
  const { input, setInput } = useFormField('unitPrice');
  const price = readText(input).trim();
  const isDiscount = price.startsWith('-');
  return (
    <Chip
      icon="minus"
      label={t('lines.discount')}
      isSelected={isDiscount}
      onPress={() => setInput(isDiscount ? price.slice(1) : `-${price}`)}
    />
  );
}
