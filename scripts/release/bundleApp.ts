import { execFileSync } from 'node:child_process';
import { rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { type Bundle, createBundle } from './createBundle';
import { findDeferredSources } from './findDeferredSources';
import { findDevelopmentSources } from './findDevelopmentSources';
import { runBundle, runBundleEagerly } from './runBundle';
import { runSmokeTests } from './runSmokeTests';

const OUTPUT_DIRECTORY = 'build/release';
const SMOKE_TEST_ENTRY_PATH = 'scripts/release/smokeTests/index.ts';
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function assertEmpty(items: readonly string[], message: string): void {
  if (items.length > 0) throw new Error(`${message}:\n${items.join('\n')}`);
}

function checkAppBundle(bundle: Bundle): void {
  assertEmpty(
    findDevelopmentSources(bundle.modulePaths),
    `${bundle.path} contains development code`,
  );
  assertEmpty(
    findDeferredSources(runBundle(bundle).evaluatedPaths),
    'The static imports of index.ts reach modules that only import() may load',
  );
  // On a phone, a module that throws as it loads terminates the app, even behind import().
  runBundleEagerly(bundle);
}

function compileBytecode(bundlePath: string): string {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath)
    throw new Error(`hermes-compiler has no binary for platform=${process.platform}`);
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    join('node_modules/hermes-compiler/hermesc', hermescPath),
    ['-emit-binary', '-O', '-w', '-max-diagnostic-width=80', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  return bytecodePath;
}

async function checkSmokeTestBundle(): Promise<void> {
  const bundle = createBundle({
    entryPath: SMOKE_TEST_ENTRY_PATH,
    platform: 'android',
    outputDirectory: join(OUTPUT_DIRECTORY, 'smokeTests'),
  });
  const entry = runBundle(bundle).requireModule(SMOKE_TEST_ENTRY_PATH);
  const { SMOKE_TESTS } = entry as typeof import('./smokeTests');
  assertEmpty(await runSmokeTests(SMOKE_TESTS), 'Smoke tests failed');
  console.log(`${SMOKE_TESTS.length} smoke tests passed with the globals of a phone`);
}

async function main(): Promise<void> {
  // If a smoke test never settles, the event loop empties and Node exits with this code.
  process.exitCode = 1;
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  for (const platform of ['ios', 'android'] as const) {
    const outputDirectory = join(OUTPUT_DIRECTORY, platform);
    const bundle = createBundle({ entryPath: 'index.ts', platform, outputDirectory });
    checkAppBundle(bundle);
    const bytecodePath = compileBytecode(bundle.path);
    const sizeMb = statSync(bytecodePath).size / 1e6;
    console.log(`${platform}: ${sizeMb.toFixed(1)} MB of Hermes bytecode in ${bytecodePath}`);
  }
  await checkSmokeTestBundle();
  process.exitCode = 0;
}

void main();
