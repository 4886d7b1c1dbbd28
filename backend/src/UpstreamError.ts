/**
 * A store or MET Norway gave no usable response. It keeps no cause, because the libraries' errors
 * quote request URLs, which contain purchase tokens and coordinates.
 */
export class UpstreamError extends Error {
  override name = 'UpstreamError';

  /** reason is an HTTP status or a fixed identifier. */
  constructor(upstream: 'appStore' | 'googlePlay' | 'metNorway', reason: number | string) {
    super(`upstream=${upstream} failed with reason=${reason}`);
  }
}

export function getErrorName(error: unknown): string {
  return error instanceof Error ? error.name : typeof error;
}
