/** Phones sold with 6 GB report about 5.9e9 bytes, and those with 4 GB about 3.9e9. */
const MIN_MODEL_MEMORY_BYTES = 5e9;

export function hasMemoryForModel(totalMemoryBytes: number): boolean {
  return totalMemoryBytes >= MIN_MODEL_MEMORY_BYTES;
}
