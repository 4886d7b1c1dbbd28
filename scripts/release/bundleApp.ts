import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { findDevelopmentSources } from './findDevelopmentSources';

const OUTPUT_DIRECTORY = 'build/release';
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Runs Metro with the options of the native release builds and returns the bundle's path. */
function createBundle(platform: string): string {
  const platformDirectory = join(OUTPUT_DIRECTORY, platform);
  const bundlePath = join(platformDirectory, 'index.bundle');
  mkdirSync(platformDirectory, { recursive: true });
  const options = [
    `--platform=${platform}`,
    '--entry-file=index.ts',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${platformDirectory}`,
  ];
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'bundle', ...options], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return bundlePath;
}

function checkBundleSources(bundlePath: string): void {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const sourcePaths = sources.map(path => relative('.', path).replaceAll(sep, '/'));
  const developmentSources = findDevelopmentSources(sourcePaths);
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains development code: ${developmentSources.join(', ')}`);
  }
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

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = createBundle(platform);
  checkBundleSources(bundlePath);
  const bytecodePath = compileBytecode(bundlePath);
  const sizeMb = statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(1)} MB of Hermes bytecode in ${bytecodePath}`);
}
