/** Formats a size in decimal units, as both platforms' storage settings do: 2.3 GB, 15 MB, 4 KB. */
export function formatByteCount(byteCount: number): string {
  if (byteCount >= 1e9) return `${(byteCount / 1e9).toFixed(1)}\u00a0GB`;
  if (byteCount >= 1e6) return `${Math.round(byteCount / 1e6)}\u00a0MB`;
  return `${Math.ceil(byteCount / 1e3)}\u00a0KB`;
}
