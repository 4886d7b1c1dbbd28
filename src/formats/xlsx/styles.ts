import { getFormatFromId, isValidFormat } from 'numfmt';
import { NUMBER_FORMATS } from '../../domain/spreadsheet/numberFormats';
import { type CellStyle, DEFAULT_STYLE } from '../../domain/spreadsheet/Workbook';
import type { OfficePackage } from '../officeXml/OfficePackage';
import {
  createElement,
  findChild,
  findChildren,
  findDescendants,
  findOrInsertChild,
  isElement,
  isTrue,
  SPREADSHEET_NAMESPACE,
  type XmlElement,
} from '../officeXml/xml';
import { addWorkbookPart } from './addWorkbookPart';
import { createColorReader } from './colors';

/** Built-in formats that follow the reader's regional settings, as Swiss Excel shows them. */
const REGIONAL_FORMATS: Record<string, string> = {
  5: '"CHF" #,##0',
  6: '"CHF" #,##0',
  7: NUMBER_FORMATS.chf,
  8: NUMBER_FORMATS.chf,
  14: NUMBER_FORMATS.date,
  22: `${NUMBER_FORMATS.date} hh:mm`,
};
const FIRST_CUSTOM_FORMAT_ID = 164;
const ALIGNMENTS = ['left', 'center', 'right'] as const;

const BLANK_STYLES_XML = [
  `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">`,
  '<fonts count="1"><font><sz val="11"/><name val="Calibri"/><family val="2"/></font></fonts>',
  '<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>',
  '<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>',
  '<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>',
  '<cellXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/></cellXfs>',
  '<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>',
  '</styleSheet>',
].join('');

function findStylesPath(xlsx: OfficePackage): string | undefined {
  return xlsx.findTargetPaths(xlsx.getMainPartPath(), 'styles')[0];
}

export function readStyles(xlsx: OfficePackage): CellStyle[] {
  const path = findStylesPath(xlsx);
  const root = path === undefined ? undefined : xlsx.readXml(path);
  const fonts = findChildren(findChild(root, 'fonts'), 'font');
  const fills = findChildren(findChild(root, 'fills'), 'fill');
  const readColor = createColorReader(xlsx);
  const customFormats = new Map(
    findChildren(findChild(root, 'numFmts'), 'numFmt').map(({ attributes }) => [
      attributes.numFmtId,
      attributes.formatCode,
    ]),
  );
  const styles = findChildren(findChild(root, 'cellXfs'), 'xf').map(
    (xf, sourceIndex): CellStyle => {
      const formatId = xf.attributes.numFmtId ?? '0';
      const code =
        customFormats.get(formatId) ??
        REGIONAL_FORMATS[formatId] ??
        getFormatFromId(Number(formatId));
      const font = fonts[Number(xf.attributes.fontId ?? 0)];
      const bold = findChild(font, 'b');
      const pattern = findChild(fills[Number(xf.attributes.fillId ?? 0)], 'patternFill');
      const isSolid = pattern?.attributes.patternType === 'solid';
      const horizontal = findChild(xf, 'alignment')?.attributes.horizontal;
      return {
        sourceIndex,
        numberFormat:
          code && isValidFormat(code) && !/^general$/i.test(code) ? code : NUMBER_FORMATS.general,
        isBold: bold !== undefined && isTrue(bold.attributes.val ?? '1'),
        alignment: ALIGNMENTS.find(alignment => alignment === horizontal),
        fillColor: isSolid ? readColor(findChild(pattern, 'fgColor')) : undefined,
        fontColor: readColor(findChild(font, 'color')),
      };
    },
  );
  return styles.length > 0 ? styles : [DEFAULT_STYLE];
}

/** Appends the styles that were added since the file was read, each as a copy of its source. */
export function writeStyles(xlsx: OfficePackage, styles: readonly CellStyle[]): void {
  const path = findStylesPath(xlsx) ?? addWorkbookPart(xlsx, 'styles', BLANK_STYLES_XML).targetPath;
  const addedStyles = styles.filter((style, index) => style.sourceIndex !== index);
  if (addedStyles.length === 0) return;

  const root = xlsx.editXml(path);
  const list = findOrInsertChild(root, 'cellXfs', [
    'numFmts',
    'fonts',
    'fills',
    'borders',
    'cellStyleXfs',
  ]);
  if (!findChild(list, 'xf')) appendToList(list, createElement('xf'));
  const sourceXfs = findChildren(list, 'xf');
  for (const { sourceIndex, numberFormat, isBold } of addedStyles) {
    const xf = createElement(
      'xf',
      sourceXfs[sourceIndex]?.attributes,
      sourceXfs[sourceIndex]?.children,
    );
    if (numberFormat !== styles[sourceIndex]?.numberFormat) {
      xf.attributes.numFmtId = findOrAddFormat(root, numberFormat);
      xf.attributes.applyNumberFormat = '1';
    }
    if (isBold !== styles[sourceIndex]?.isBold) {
      xf.attributes.fontId = String(addFont(root, Number(xf.attributes.fontId ?? 0), isBold));
      xf.attributes.applyFont = '1';
    }
    appendToList(list, xf);
  }
}

/** Returns the index of the appended item. */
function appendToList(list: XmlElement, item: XmlElement): number {
  list.children.push(item);
  const count = list.children.filter(isElement).length;
  list.attributes.count = String(count);
  return count - 1;
}

function findOrAddFormat(root: XmlElement, formatCode: string): string {
  if (formatCode === NUMBER_FORMATS.general) return '0';
  const list = findOrInsertChild(root, 'numFmts', []);
  const existingId = findChildren(list, 'numFmt').find(
    ({ attributes }) => attributes.formatCode === formatCode,
  )?.attributes.numFmtId;
  if (existingId) return existingId;
  // Conditional formats define further ids outside the list.
  const usedIds = findDescendants(root, 'numFmt').map(({ attributes }) =>
    Number(attributes.numFmtId),
  );
  const numFmtId = String(Math.max(FIRST_CUSTOM_FORMAT_ID - 1, ...usedIds) + 1);
  appendToList(list, createElement('numFmt', { numFmtId, formatCode }));
  return numFmtId;
}

function addFont(root: XmlElement, sourceIndex: number, isBold: boolean): number {
  const list = findOrInsertChild(root, 'fonts', ['numFmts']);
  const source = findChildren(list, 'font')[sourceIndex];
  const properties =
    source?.children.filter(isElement).filter(({ tagName }) => tagName !== 'b') ?? [];
  return appendToList(
    list,
    createElement('font', {}, isBold ? [createElement('b'), ...properties] : properties),
  );
}
