import { z } from 'zod';
import { formatRange } from './cellRange';
import { NUMBER_FORMATS } from './numberFormats';
import { parseLiteral } from './parseLiteral';
import { DEFAULT_COLUMN_WIDTH, findOrAddStyle, getWidthForTexts } from './styleCells';
import { type Cell, createSheet, createWorkbook, DEFAULT_STYLE, type Workbook } from './Workbook';

const MAX_COLUMN_COUNT = 8;
const MAX_ROW_COUNT = 30;

export const tableDraftSchema = z.object({
  title: z.string(),
  columns: z
    .array(
      z.object({
        heading: z.string(),
        type: z.enum(['text', 'number', 'chf', 'percent', 'date']),
        hasTotal: z.boolean(),
      }),
    )
    .min(1)
    .max(MAX_COLUMN_COUNT),
  rows: z.array(z.array(z.string()).max(MAX_COLUMN_COUNT)).min(1).max(MAX_ROW_COUNT),
});

export type TableDraft = z.infer<typeof tableDraftSchema>;
type DraftColumn = TableDraft['columns'][number];

function getColumnFormat({ type }: DraftColumn): string {
  return type === 'text' || type === 'number' ? NUMBER_FORMATS.general : NUMBER_FORMATS[type];
}

function parseDraftValue(text: string, { type }: DraftColumn): Cell['value'] {
  if (type === 'text') return text || null;
  return parseLiteral(type === 'percent' && /^[\d.,]+$/.test(text) ? `${text}%` : text).value;
}

function isSummed({ type, hasTotal }: DraftColumn): boolean {
  return hasTotal && (type === 'chf' || type === 'number');
}

/** The model supplies only texts, which never become formulas. The totals are written here. */
export function createDraftedWorkbook(
  { columns, rows }: TableDraft,
  labels: { sheetName: string; total: string },
): Workbook {
  const styles = [DEFAULT_STYLE];
  const getStyle = (numberFormat: string, isBold: boolean) =>
    findOrAddStyle(styles, 0, { numberFormat, isBold });

  const headerCells = columns.map(({ heading }) => ({
    value: heading,
    styleIndex: getStyle(NUMBER_FORMATS.general, true),
  }));
  const dataRows = rows.map(texts =>
    columns.map((column, index) => ({
      value: parseDraftValue(texts[index] ?? '', column),
      styleIndex: getStyle(getColumnFormat(column), false),
    })),
  );
  const totalCells = columns.map((column, index): Cell => {
    const styleIndex = getStyle(getColumnFormat(column), true);
    if (!isSummed(column)) return { value: index === 0 ? labels.total : null, styleIndex };
    return {
      formula: `SUM(${formatRange({ top: 1, bottom: rows.length, left: index, right: index })})`,
      styleIndex,
    };
  });
  const sheet = {
    ...createSheet(labels.sheetName),
    rows: [headerCells, ...dataRows, ...(columns.some(isSummed) ? [totalCells] : [])].map(
      cells => ({ cells }),
    ),
    columns: columns.map(({ heading }, index) => ({
      width: getWidthForTexts(
        [heading, ...rows.map(texts => texts[index] ?? '')],
        DEFAULT_COLUMN_WIDTH,
      ),
    })),
  };
  return { ...createWorkbook(labels.sheetName), sheets: [sheet], styles };
}
