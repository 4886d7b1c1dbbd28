import { createFormulaMover } from '../../domain/formulas/rewriteReferences';
import {
  type CellRange,
  formatRange,
  getBoundingRange,
  parseRange,
  type Shift,
  shiftRange,
} from '../../domain/spreadsheet/cellRange';
import { shiftIndex } from './shiftAnchors';
import {
  findChild,
  findChildren,
  findDescendants,
  getLocalName,
  getText,
  isElement,
  removeChildren,
  type XmlElement,
} from '../officeXml/xml';

/** Their formulas are relative to the first cell of their range. Inserted cells inherit them. */
const RULE_NAMES = ['conditionalFormatting', 'dataValidation'];
const FORMULA_NAMES = [
  'f',
  'formula',
  'formula1',
  'formula2',
  'calculatedColumnFormula',
  'totalsRowFormula',
];
/** Elements that the schema forbids to be empty. */
const LIST_NAMES = [
  'hyperlinks',
  'dataValidations',
  'conditionalFormattings',
  'protectedRanges',
  'ignoredErrors',
  'sparklines',
  'sparklineGroups',
  'ext',
  'extLst',
];

/** Rewrites every formula in the rules, links, chart series and table columns below root. */
export function rewriteFormulas(
  root: XmlElement,
  rewriteFormula: (formula: string) => string,
): void {
  for (const element of findDescendants(root, ...FORMULA_NAMES)) {
    if (!element.children.some(isElement)) element.children = [rewriteFormula(getText(element))];
  }
  for (const { attributes } of findDescendants(root, 'cfvo', 'hyperlink', 'sp')) {
    // A hyperlink with a relationship points into another file.
    if (attributes['r:id']) continue;
    for (const name of ['val', 'location', 'textlink']) {
      const formula = attributes[name];
      if (formula) attributes[name] = rewriteFormula(formula);
    }
  }
}

function readRanges(element: XmlElement): CellRange[] {
  const text =
    element.attributes.sqref ?? element.attributes.ref ?? getText(findChild(element, 'sqref'));
  return text.split(' ').flatMap(part => parseRange(part) ?? []);
}

function writeRanges(element: XmlElement, ranges: CellRange[]): void {
  const text = ranges.map(formatRange).join(' ');
  const child = findChild(element, 'sqref');
  if (child) child.children = [text];
  else element.attributes[element.attributes.sqref ? 'sqref' : 'ref'] = text;
}

/** Extends the conditional formats and validations that mapRange changes. */
export function mapRuleRanges(root: XmlElement, mapRange: (range: CellRange) => CellRange): void {
  for (const rule of findDescendants(root, ...RULE_NAMES))
    writeRanges(rule, readRanges(rule).map(mapRange));
}

/** Adjusts each element below parent that applies to a range, and removes it with its last cell. */
export function shiftRangeElements(parent: XmlElement, shift: Shift): void {
  const deletedElements = new Set<XmlElement>();
  for (const element of parent.children.filter(isElement)) {
    // A selection must stay where its active cell is.
    if (element.tagName === 'sheetViews') continue;
    shiftRangeElements(element, shift);
    if (!shiftElement(element, shift) || isIncomplete(element)) deletedElements.add(element);
  }
  if (deletedElements.size === 0) return;
  removeChildren(parent, element => deletedElements.has(element));
  if (parent.attributes.count)
    parent.attributes.count = String(parent.children.filter(isElement).length);
}

function isIncomplete(element: XmlElement): boolean {
  const name = getLocalName(element);
  if (name === 'sparklineGroup') return !findChild(element, 'sparklines');
  return LIST_NAMES.includes(name) && !element.children.some(isElement);
}

/** Returns false if shift deletes all cells of element. */
function shiftElement(element: XmlElement, shift: Shift): boolean {
  const ranges = readRanges(element);
  const [firstRange] = ranges;
  if (!firstRange) return true;
  const isRule = RULE_NAMES.includes(getLocalName(element));
  const newRanges = ranges.flatMap(
    range => (isRule ? shiftRuleRange(range, shift) : shiftRange(range, shift)) ?? [],
  );
  if (newRanges.length === 0) return false;
  writeRanges(element, newRanges);
  if (isRule && shift.count < 0)
    reanchorRule(
      element,
      ranges.reduce(getBoundingRange),
      newRanges.reduce(getBoundingRange),
      shift,
    );
  if (element.tagName === 'autoFilter' && shift.axis === 'column')
    shiftFilterColumns(element, firstRange, shift);
  return true;
}

function shiftRuleRange(range: CellRange, shift: Shift): CellRange | null {
  const side = shift.axis === 'row' ? 'bottom' : 'right';
  const isInherited = shift.count > 0 && range[side] === shift.index - 1;
  return isInherited ? { ...range, [side]: range[side] + shift.count } : shiftRange(range, shift);
}

/** Makes the formulas relative to the first cell that survives a deletion. */
function reanchorRule(
  rule: XmlElement,
  oldBounds: CellRange,
  newBounds: CellRange,
  deletion: Shift,
): void {
  const survivors = shiftRange(newBounds, { ...deletion, count: -deletion.count }) ?? oldBounds;
  rewriteFormulas(rule, formula =>
    createFormulaMover(formula)(survivors.top - oldBounds.top, survivors.left - oldBounds.left),
  );
}

function shiftFilterColumns(autoFilter: XmlElement, oldRange: CellRange, shift: Shift): void {
  for (const { attributes } of findChildren(autoFilter, 'filterColumn')) {
    const columnIndex = oldRange.left + Number(attributes.colId);
    const column = shiftRange({ ...oldRange, left: columnIndex, right: columnIndex }, shift);
    attributes.colId = column && String(column.left - shiftIndex(oldRange.left, shift));
  }
  removeChildren(autoFilter, child => child.attributes.colId === null);
}
