import type { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const SAMPLE_TEXT = 'Preview sample';

/** Returns a value that conforms to schema. `pattern` and `$ref` are not supported. */
export function createSchemaSample(schema: JsonSchema | boolean | undefined): unknown {
  if (typeof schema !== 'object') return null;
  if (schema.const !== undefined) return schema.const;
  if (schema.enum) return schema.enum[0];
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return createSchemaSample(alternatives[0]);

  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([name, property]) => [
          name,
          createSchemaSample(property),
        ]),
      );
    case 'array':
      return createArraySample(schema);
    case 'string':
      if (schema.format === 'date') return '2027-01-01';
      return SAMPLE_TEXT.padEnd(schema.minLength ?? 0, '.').slice(0, schema.maxLength);
    case 'integer':
    case 'number':
      return clampNumber(1, schema.minimum, schema.maximum);
    case 'boolean':
      return false;
    default:
      return null;
  }
}

function createArraySample({ prefixItems, items, minItems, maxItems }: JsonSchema): unknown[] {
  if (prefixItems) return prefixItems.map(createSchemaSample);
  if (Array.isArray(items)) return items.map(createSchemaSample);
  const length = clampNumber(2, minItems, maxItems);
  return Array.from({ length }, () => createSchemaSample(items));
}

function clampNumber(value: number, minimum = -Infinity, maximum = Infinity): number {
  return Math.min(Math.max(value, minimum), maximum);
}
