import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormContext, useFormField } from '../../common/forms/useFormField';
import { getPricing } from '../../domain/invoice/calculateTotals';
import { createEmptyLine } from '../../domain/invoice/createInvoice';
import { type InvoiceLine, MAX_LINE_COUNT } from '../../domain/invoice/Invoice';
import { priceLine } from '../../domain/invoice/priceLines';
import { useServices } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { FieldAnchor } from '../../ui/form/FormScreen';
import { Column } from '../../ui/Layout';
import { Section } from '../../ui/Section';
import { LineEditor } from './LineEditor';
import { LineRow } from './LineRow';

const PAGE_SIZE = 30;

interface LineListProps {
  lines: readonly InvoiceLine[];
  onChange: (lines: readonly InvoiceLine[]) => void;
  children: ReactNode;
}

/** One line at a time is an editor and the others are memoized rows, so typing renders only that line. */
export function LineList({ lines, onChange, children }: LineListProps) {
  const { t } = useTranslation(['invoices', 'common']);
  const { cryptography } = useServices();
  const dialogs = useDialogs();
  const { error, isReadOnly } = useFormField('lines');
  const { isVatRegistered } = getPricing(useFormContext().form.inputs);
  const isInvalid = (line: InvoiceLine) => priceLine(line, isVatRegistered) === null;
  const [editedId, setEditedId] = useState(() => lines.find(isInvalid)?.id);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visibleLines = lines.filter(
    (line, index) =>
      index >= lines.length - visibleCount || line.id === editedId || isInvalid(line),
  );
  const hiddenCount = lines.length - visibleLines.length;

  function addLine() {
    const line = createEmptyLine(cryptography.createUuid(), lines.at(-1)?.vatRate);
    onChange([...lines, line]);
    setEditedId(line.id);
  }

  async function removeLine({ id, description, unitPrice }: InvoiceLine) {
    const isConfirmed =
      (description === '' && unitPrice === '') ||
      (await dialogs.confirmAction({
        title: t('lines.removeTitle'),
        confirmLabel: t('common:remove'),
      }));
    if (isConfirmed) onChange(lines.filter(line => line.id !== id));
  }

  const replaceLine = (newLine: InvoiceLine) =>
    onChange(lines.map(line => (line.id === newLine.id ? newLine : line)));

  return (
    <FieldAnchor name="lines">
      <Column gap="sm">
        <Section title={t('lines.title')}>
          {error !== undefined && <Banner tone="error" text={error} />}
          {hiddenCount > 0 && (
            <Button
              variant="link"
              label={t('lines.showMore', { hiddenCount })}
              onPress={() => setVisibleCount(visibleCount * 2)}
            />
          )}
          {visibleLines.map(line =>
            line.id === editedId ? (
              <LineEditor
                key={line.id}
                line={line}
                isVatRegistered={isVatRegistered}
                onChange={replaceLine}
                onRemove={lines.length > 1 && !isReadOnly ? () => void removeLine(line) : undefined}
              />
            ) : (
              <LineRow
                key={line.id}
                line={line}
                isVatRegistered={isVatRegistered}
                onEdit={setEditedId}
              />
            ),
          )}
        </Section>
        {lines.length < MAX_LINE_COUNT ? (
          <Button
            variant="link"
            icon="plus"
            label={t('lines.add')}
            isDisabled={isReadOnly}
            onPress={addLine}
          />
        ) : (
          <Banner text={t('lines.limit', { limit: MAX_LINE_COUNT })} />
        )}
        {children}
      </Column>
    </FieldAnchor>
  );
}
