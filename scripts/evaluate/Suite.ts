import { readFileSync } from 'node:fs';

export interface SuiteOptions {
  filePath: string;
  /** A directory of official articles to treat as downloaded acts. */
  actsDirectory?: string;
}

export interface SuiteReport {
  metrics: Record<string, string | number>;
  /** One line per failing case. */
  failures: string[];
}

/** What a module in suites/ exports as `suite`. */
export interface Suite {
  /** Returns one prediction per case, in order, without reading labels, which may be absent. */
  predictCases(options: SuiteOptions): Promise<unknown[]>;
  scoreCases(options: SuiteOptions): Promise<SuiteReport>;
}

export function readJsonLines(filePath: string): unknown[] {
  const lines = readFileSync(filePath, 'utf8')
    .split('\n')
    .map(line => line.trim());
  return lines.filter(line => line !== '').map(line => JSON.parse(line));
}

/** Formats a share as "0.950 (19/20)". */
export function formatShare(count: number, totalCount: number): string {
  return `${totalCount === 0 ? 'n/a' : (count / totalCount).toFixed(3)} (${count}/${totalCount})`;
}
