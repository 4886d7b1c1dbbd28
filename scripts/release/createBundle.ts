import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { Script } from 'node:vm';

export interface Bundle {
  path: string;
  script: Script;
  /** Relative to the project root, and indexed by Metro's module id. The entry is the first. */
  modulePaths: string[];
}

interface BundleOptions {
  entryPath: string;
  platform: 'android' | 'ios';
  outputDirectory: string;
}

/** Runs Metro with the options of the native release builds. */
export function createBundle({ entryPath, platform, outputDirectory }: BundleOptions): Bundle {
  const path = join(outputDirectory, 'index.bundle');
  mkdirSync(outputDirectory, { recursive: true });
  const options = [
    `--platform=${platform}`,
    `--entry-file=${entryPath}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${path}`,
    `--sourcemap-output=${path}.map`,
    `--assets-dest=${outputDirectory}`,
  ];
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'bundle', ...options], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return {
    path,
    script: new Script(readFileSync(path, 'utf8'), { filename: path }),
    modulePaths: readModulePaths(`${path}.map`, entryPath),
  };
}

/** The source map lists Metro's polyfills, and then the modules in the order of their ids. */
function readModulePaths(sourceMapPath: string, entryPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const paths = sources.map(path => relative('.', path).replaceAll(sep, '/'));
  if (!paths.includes(entryPath)) throw new Error(`${sourceMapPath} lacks entryPath=${entryPath}`);
  return paths.slice(paths.indexOf(entryPath));
}
