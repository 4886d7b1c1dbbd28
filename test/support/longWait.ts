/**
 * Options for a query that waits for text recognition or a PDF library. On a slow machine, a role
 * query takes longer than the default interval, so that polling would starve the awaited work.
 */
export const LONG_WAIT = { timeout: 120_000, interval: 500 };
