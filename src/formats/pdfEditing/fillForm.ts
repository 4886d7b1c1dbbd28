import {
  PDFBool,
  PDFCheckBox,
  type PDFDocument,
  PDFDropdown,
  type PDFField,
  type PDFFont,
  PDFHexString,
  PDFName,
  PDFOptionList,
  PDFRadioGroup,
  PDFTextField,
  type PDFWidgetAnnotation,
} from '@cantoo/pdf-lib';
import type { FormValue, FormValues } from '../../domain/pdf/formFields';
import type { PdfFailure } from '../../domain/pdf/pdfLimits';
import { normalizeRotation, rotateSize } from '../../domain/scanning/geometry';
import { listFields, readChoiceOptions } from './readFormFields';
import { orderCorners } from './readPageGeometry';
import { checkCharacters, embedUnicodeFont } from './unicodeFont';

const NEED_APPEARANCES = PDFName.of('NeedAppearances');
const DEFAULT_FONT_SIZE = 11;
const MIN_FONT_SIZE = 3;
/** In points: the border and padding of a widget on both sides. */
const WIDGET_INSET = 6;
/** The share of a multiline field's line that text fills before a word wraps. */
const LINE_FILL_RATIO = 0.85;
/** In points: what pdf-lib clips above and below the text together. */
const VERTICAL_PADDING = 2;
/** In points. A lower widget has no room for legible text. */
const MIN_WIDGET_HEIGHT = 11;
const LINE_HEIGHT_RATIO = 1.35;

/** Sets the fields named in values. The form stays editable. */
export async function fillForm(pdf: PDFDocument, values: FormValues): Promise<PdfFailure | null> {
  const font = await embedUnicodeFont(pdf);
  const failure = checkCharacters(
    font,
    Object.values(values).filter(value => typeof value === 'string'),
  );
  if (failure) return failure;

  const valueByName = new Map(Object.entries(values));
  for (const field of listFields(pdf)) {
    const value = valueByName.get(field.getName());
    if (value !== undefined) setFieldValue(field, value);
  }
  for (const field of listStaleFields(pdf)) updateAppearance(field, font);
  const form = pdf.getForm();
  // Acrobat would show the XFA data with the old values instead of the fields.
  form.deleteXFA();
  // With this flag, readers redraw the fields in the form's own font and lose Đ and Cyrillic.
  form.acroForm.dict.delete(NEED_APPEARANCES);
  return null;
}

/** Returns the fields whose appearance stream may not show their value. */
export function listStaleFields(pdf: PDFDocument): PDFField[] {
  const areTextsStale = pdf.catalog.AcroForm()?.lookup(NEED_APPEARANCES) === PDFBool.True;
  return listFields(pdf).filter(field => {
    if (field.acroField.V() === undefined && !pdf.getForm().fieldIsDirty(field.ref)) return false;
    if (field instanceof PDFCheckBox || field instanceof PDFRadioGroup)
      return field.needsAppearancesUpdate();
    const hasText = field instanceof PDFTextField || isChoiceList(field);
    return hasText && (areTextsStale || field.needsAppearancesUpdate());
  });
}

export function updateAppearance(field: PDFField, font: PDFFont): void {
  if (field instanceof PDFDropdown) {
    // pdf-lib draws the export value ("ZH"), while readers show the option's label ("Zürich").
    const values = field.getSelected();
    const options = readChoiceOptions(field);
    setChoiceValues(
      field,
      values.map(value => options.find(option => option.value === value)?.label ?? value),
    );
    field.defaultUpdateAppearances(font);
    setChoiceValues(field, values);
  } else {
    if (field instanceof PDFTextField) fitFontSize(field, font);
    field.defaultUpdateAppearances(font);
  }
}

function isChoiceList(field: PDFField): field is PDFDropdown | PDFOptionList {
  return field instanceof PDFDropdown || field instanceof PDFOptionList;
}

function setFieldValue(field: PDFField, value: FormValue): void {
  if (field instanceof PDFTextField && typeof value === 'string') {
    field.disableRichFormatting();
    if (field.getMaxLength() === 0) field.removeMaxLength();
    field.setText(value);
  } else if (field instanceof PDFCheckBox) {
    if (value === true) field.check();
    else field.uncheck();
  } else if (field instanceof PDFRadioGroup && Array.isArray(value)) {
    if (value[0] === undefined) field.clear();
    else field.select(value[0]);
  } else if (isChoiceList(field) && Array.isArray(value)) {
    setChoiceValues(field, value);
    field.doc.getForm().markFieldAsDirty(field.ref);
  }
}

/** pdf-lib's select accepts only labels, but V must hold export values (ISO 32000-1, 12.7.4.4). */
function setChoiceValues(
  { acroField: { dict } }: PDFDropdown | PDFOptionList,
  values: string[],
): void {
  const strings = values.map(value => PDFHexString.fromText(value));
  dict.set(
    PDFName.of('V'),
    strings.length === 1 && strings[0] ? strings[0] : dict.context.obj(strings),
  );
  dict.delete(PDFName.of('I'));
}

function ensureMinHeight(widget: PDFWidgetAnnotation): void {
  const rectangle = orderCorners(widget.getRectangle());
  // A height of zero hides a widget on purpose.
  if (rectangle.height === 0 || rectangle.height >= MIN_WIDGET_HEIGHT) return;
  const y = rectangle.y - (MIN_WIDGET_HEIGHT - rectangle.height) / 2;
  widget.setRectangle({ ...rectangle, y, height: MIN_WIDGET_HEIGHT });
}

/** Reduces the field's font size until its text fits, since a widget clips what overflows. */
function fitFontSize(field: PDFTextField, font: PDFFont): void {
  const text = field.acroField.getValue()?.decodeText() ?? '';
  if (text === '') return;
  const unitWidths = text.split(/\r\n?|\n/).map(line => font.widthOfTextAtSize(line, 1));
  for (const widget of field.acroField.getWidgets()) {
    ensureMinHeight(widget);
    const rotationDegrees = normalizeRotation(
      widget.getAppearanceCharacteristics()?.getRotation() ?? 0,
    );
    const { width: outerWidth, height } = rotateSize(
      orderCorners(widget.getRectangle()),
      rotationDegrees,
    );
    const width = outerWidth - WIDGET_INSET;
    const isFitting = (size: number) => {
      if (size * LINE_HEIGHT_RATIO > height - VERTICAL_PADDING) return false;
      if (!field.isMultiline())
        return unitWidths.reduce((sum, unitWidth) => sum + unitWidth * size, 0) <= width;
      const lineCount = unitWidths.reduce(
        (sum, unitWidth) =>
          sum + Math.max(1, Math.ceil((unitWidth * size) / (width * LINE_FILL_RATIO))),
        0,
      );
      return lineCount * size * LINE_HEIGHT_RATIO <= height;
    };
    const appearance =
      widget.getDefaultAppearance() ?? field.acroField.getDefaultAppearance() ?? '';
    let fontSize = Number(/([\d.]+)\s+Tf/.exec(appearance)?.[1]) || DEFAULT_FONT_SIZE;
    while (fontSize > MIN_FONT_SIZE && !isFitting(fontSize)) fontSize *= 0.95;
    widget.setDefaultAppearance(`/${font.name} ${fontSize.toFixed(2)} Tf 0 g`);
  }
}
