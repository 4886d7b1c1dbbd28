import type { ColumnSchema } from '@nozbe/watermelondb/Schema';
import { z } from 'zod';

export interface Identified {
  id: string;
}

/** `user` rows are exported, imported and removed by delete-all. `device` rows are not. */
export type TableScope = 'user' | 'device';

interface Column extends ColumnSchema {
  fieldName: string;
  isJson: boolean;
}

export interface Table<Row extends Identified = Identified> {
  name: string;
  scope: TableScope;
  rowSchema: z.ZodType<Row>;
  columns: Column[];
}

interface TableOptions<Row extends Identified> {
  name: string;
  scope: TableScope;
  rowSchema: z.ZodType<Row> & { shape: z.ZodRawShape };
  indexedFields?: (keyof Row)[];
}

/**
 * Derives a table's columns from rowSchema, so that a field is declared once for SQLite, reading
 * and import. The field `createdAt` is the column `created_at`; objects and arrays are JSON text.
 */
export function defineTable<Row extends Identified>(options: TableOptions<Row>): Table<Row> {
  const { name, scope, rowSchema, indexedFields = [] } = options;
  const columns = Object.entries(rowSchema.shape)
    .filter(([fieldName]) => fieldName !== 'id')
    .map(([fieldName, fieldSchema]) => ({
      ...createColumn(fieldName, fieldSchema),
      isIndexed: indexedFields.some(indexedField => indexedField === fieldName),
    }));
  return { name, scope, rowSchema, columns };
}

function createColumn(fieldName: string, fieldSchema: z.core.$ZodType): Column {
  const isOptional = fieldSchema instanceof z.ZodNullable;
  const type = getScalarType(isOptional ? fieldSchema.unwrap() : fieldSchema);
  const name = fieldName.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
  return { name, fieldName, isOptional, type: type ?? 'string', isJson: type === null };
}

function getScalarType(schema: z.core.$ZodType): ColumnSchema['type'] | null {
  if (schema instanceof z.ZodString || schema instanceof z.ZodEnum) return 'string';
  if (schema instanceof z.ZodStringFormat) return 'string';
  if (schema instanceof z.ZodNumber) return 'number';
  if (schema instanceof z.ZodBoolean) return 'boolean';
  return null;
}

export type RawRow = Record<string, unknown>;

/** Returns the column values of those fields that are present. */
export function encodeFields(table: Table, fields: object): RawRow {
  const values: Record<string, unknown> = { ...fields };
  const rawRow: RawRow = {};
  for (const { name, fieldName, isJson } of table.columns) {
    const value = values[fieldName];
    if (value !== undefined) rawRow[name] = isJson ? JSON.stringify(value) : value;
  }
  return rawRow;
}

/** Returns null for a malformed row, so that one such row does not hide the others. */
export function decodeRow<Row extends Identified>(table: Table<Row>, rawRow: RawRow): Row | null {
  const fields: Record<string, unknown> = { id: rawRow.id };
  try {
    for (const column of table.columns) {
      fields[column.fieldName] = decodeValue(column, rawRow[column.name]);
    }
    return table.rowSchema.parse(fields);
  } catch {
    console.warn(`Skipped malformed row id=${String(rawRow.id)} in table=${table.name}`);
    return null;
  }
}

function decodeValue({ type, isJson }: Column, value: unknown): unknown {
  if (value === null) return null;
  if (isJson) return JSON.parse(String(value));
  // SQLite stores booleans as 0 and 1.
  return type === 'boolean' ? Boolean(value) : value;
}
