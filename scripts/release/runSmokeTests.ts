import { deepStrictEqual } from 'node:assert';
import { inspect } from 'node:util';
import type { SmokeTest } from './smokeTests/SmokeTest';

/** Runs tests in sequence and returns one message for each failure. */
export async function runSmokeTests(tests: readonly SmokeTest[]): Promise<string[]> {
  const failures: string[] = [];
  for (const { name, getActual, expected } of tests) {
    try {
      deepStrictEqual(await getActual(), expected);
    } catch (error) {
      failures.push(`${name}: ${inspect(error)}`);
    }
  }
  return failures;
}
