import { MAX_COLUMN_INDEX } from '../../domain/spreadsheet/cellRange';
import { DEFAULT_COLUMN_WIDTH } from '../../domain/spreadsheet/styleCells';
import type { Column, Sheet } from '../../domain/spreadsheet/Workbook';
import { createElement, findChild, findChildren, isTrue, type XmlElement } from '../officeXml/xml';

export function readColumns(worksheet: XmlElement): Column[] {
  const columns: Column[] = [];
  for (const element of findChildren(findChild(worksheet, 'cols'), 'col')) {
    const { min, max, width, style, hidden, ...attributes } = element.attributes;
    const column = {
      width: Number(width) || undefined,
      styleIndex: Number(style) || undefined,
      isHidden: isTrue(hidden),
      attributes,
    };
    const lastIndex = Math.min(Number(max) - 1, MAX_COLUMN_INDEX);
    for (let index = Math.max(Number(min) - 1, 0); index <= lastIndex; index++)
      columns[index] = column;
  }
  return columns;
}

/** Adjacent columns that share one object become one element again. */
export function createColumnElements(columns: Sheet['columns']): XmlElement[] {
  const elements: XmlElement[] = [];
  columns.forEach((column, index) => {
    if (!column) return;
    const previous = elements.at(-1);
    if (previous && column === columns[index - 1]) {
      previous.attributes.max = String(index + 1);
      return;
    }
    elements.push(
      createElement('col', {
        ...column.attributes,
        min: index + 1,
        max: index + 1,
        width: column.width ?? DEFAULT_COLUMN_WIDTH,
        customWidth: 1,
        style: column.styleIndex,
        hidden: column.isHidden ? 1 : undefined,
      }),
    );
  });
  return elements;
}
