import {
  PDFCheckBox,
  PDFDict,
  type PDFDocument,
  PDFDropdown,
  type PDFField,
  PDFHexString,
  PDFName,
  PDFOptionList,
  type PDFPage,
  PDFRadioGroup,
  PDFSignature,
  PDFString,
  PDFTextField,
  AnnotationFlags,
} from '@cantoo/pdf-lib';
import type { FieldInput, FormField } from '../../domain/pdf/formFields';
import { normalizeUserRectangle } from '../../domain/pdf/pageGeometry';
import { orderCorners, readPageGeometry } from './readPageGeometry';

/** Unlike getForm, this adds no empty form to a document without one. */
export function listFields(pdf: PDFDocument): PDFField[] {
  return pdf.catalog.AcroForm() ? pdf.getForm().getFields() : [];
}

export function listAnnotations(page: PDFPage): PDFDict[] {
  const entries = page.node.Annots()?.asArray() ?? [];
  return entries
    .map(entry => page.doc.context.lookup(entry))
    .filter(annotation => annotation instanceof PDFDict);
}

export function hasDigitalSignature(pdf: PDFDocument): boolean {
  return listFields(pdf).some(
    field => field instanceof PDFSignature && field.acroField.V() !== undefined,
  );
}

/** Returns the visible, writable fields. */
export function readFormFields(pdf: PDFDocument): FormField[] {
  const locations = new Map(
    pdf
      .getPages()
      .flatMap((page, pageIndex) =>
        listAnnotations(page).map(annotation => [annotation, { page, pageIndex }] as const),
      ),
  );
  return listFields(pdf).flatMap(field => {
    const input = field.isReadOnly() ? null : readFieldInput(field);
    const optionValues = field instanceof PDFRadioGroup ? field.getOptions() : [];
    const widgets = field.acroField.getWidgets().flatMap((widget, widgetIndex) => {
      const location = locations.get(widget.dict);
      if (!location || widget.hasFlag(AnnotationFlags.Hidden)) return [];
      const box = normalizeUserRectangle(
        orderCorners(widget.getRectangle()),
        readPageGeometry(location.page),
      );
      return { pageIndex: location.pageIndex, box, optionValue: optionValues[widgetIndex] };
    });
    return input && widgets.length > 0
      ? { ...input, name: field.getName(), label: readLabel(field), widgets }
      : [];
  });
}

function readLabel({ acroField }: PDFField): string {
  const tooltip = acroField.dict.lookup(PDFName.of('TU'));
  const tooltipText =
    tooltip instanceof PDFString || tooltip instanceof PDFHexString ? tooltip.decodeText() : '';
  return tooltipText.trim() || (acroField.getPartialName() ?? '');
}

function readFieldInput(field: PDFField): FieldInput | null {
  if (field instanceof PDFTextField) {
    // getText throws for an empty rich text field.
    const value = field.acroField.getValue()?.decodeText() ?? '';
    return {
      type: 'text',
      value,
      isMultiline: field.isMultiline(),
      maxLength: field.getMaxLength() || undefined,
    };
  }
  if (field instanceof PDFCheckBox) return { type: 'checkbox', value: field.isChecked() };
  if (field instanceof PDFRadioGroup) {
    const options = [...new Set(field.getOptions())].map(value => ({ value, label: value }));
    const selectedValue = field.getSelected();
    return {
      type: 'choice',
      value: selectedValue === undefined ? [] : [selectedValue],
      options,
      isMultiple: false,
    };
  }
  if (field instanceof PDFDropdown || field instanceof PDFOptionList) {
    return {
      type: 'choice',
      value: field.getSelected(),
      options: readChoiceOptions(field),
      isMultiple: field.isMultiselect(),
    };
  }
  return null;
}

export function readChoiceOptions(
  field: PDFDropdown | PDFOptionList,
): { value: string; label: string }[] {
  return field.acroField
    .getOptions()
    .map(({ value, display }) => ({ value: value.decodeText(), label: display.decodeText() }));
}
