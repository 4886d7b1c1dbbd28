import { appendFileSync, writeFileSync } from 'node:fs';

const GGUF_VERSION = 3;
const ALIGNMENT_BYTES = 32;
const VALUE_TYPES = { uint32: 4, int32: 5, float32: 6, boolean: 7, string: 8, array: 9 };

/** A plain number is written as uint32. */
export type MetadataValue =
  string | boolean | number | { float32: number } | { strings: string[] } | { int32s: number[] };

export interface Tensor {
  name: string;
  dimensions: number[];
  /** A value of llama.cpp's enum ggml_type. */
  typeId: number;
  byteCount: number;
  createData: () => Uint8Array;
}

/** Writes a little-endian GGUF file, holding one tensor in memory at a time. */
export function writeGguf(
  path: string,
  metadata: Record<string, MetadataValue>,
  tensors: Tensor[],
): void {
  const entries = Object.entries(metadata);
  const header = [
    Buffer.from('GGUF'),
    encodeUint32(GGUF_VERSION),
    encodeUint64(tensors.length),
    encodeUint64(entries.length),
    ...entries.flatMap(([key, value]) => [encodeString(key), ...encodeValue(value)]),
  ];
  let dataOffset = 0;
  for (const { name, dimensions, typeId, byteCount } of tensors) {
    header.push(encodeString(name), encodeUint32(dimensions.length));
    header.push(...dimensions.map(encodeUint64), encodeUint32(typeId), encodeUint64(dataOffset));
    dataOffset += alignByteCount(byteCount);
  }
  writeFileSync(path, padBytes(Buffer.concat(header)));
  for (const tensor of tensors) appendFileSync(path, padBytes(tensor.createData()));
}

function encodeValue(value: MetadataValue): Buffer[] {
  if (typeof value === 'string') return [encodeUint32(VALUE_TYPES.string), encodeString(value)];
  if (typeof value === 'number') return [encodeUint32(VALUE_TYPES.uint32), encodeUint32(value)];
  if (typeof value === 'boolean') {
    return [encodeUint32(VALUE_TYPES.boolean), Buffer.of(Number(value))];
  }
  if ('float32' in value) {
    return [encodeUint32(VALUE_TYPES.float32), Buffer.from(Float32Array.of(value.float32).buffer)];
  }
  return 'strings' in value
    ? encodeArray(VALUE_TYPES.string, value.strings.map(encodeString))
    : encodeArray(VALUE_TYPES.int32, value.int32s.map(encodeUint32));
}

function encodeArray(elementType: number, elements: Buffer[]): Buffer[] {
  const types = [VALUE_TYPES.array, elementType].map(encodeUint32);
  return [...types, encodeUint64(elements.length), Buffer.concat(elements)];
}

function encodeString(text: string): Buffer {
  return Buffer.concat([encodeUint64(Buffer.byteLength(text)), Buffer.from(text)]);
}

function encodeUint32(value: number): Buffer {
  return Buffer.from(Uint32Array.of(value).buffer);
}

function encodeUint64(value: number): Buffer {
  return Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
}

function alignByteCount(byteCount: number): number {
  return Math.ceil(byteCount / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
}

function padBytes(bytes: Uint8Array): Buffer {
  return Buffer.concat([bytes], alignByteCount(bytes.length));
}
