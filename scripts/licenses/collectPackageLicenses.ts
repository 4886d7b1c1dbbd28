import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { LicenseNotice } from '../../src/domain/LicenseNotice';

const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;
const README_FILE_PATTERN = /^readme/i;
const README_LICENSE_SECTION_PATTERN = /^#+ *licen[cs]e\b.*\n((?:(?!#).*\n?)*)/im;

interface PackageManifest {
  name: string;
  version: string;
  license?: string | { type: string };
  dependencies?: Record<string, string>;
}

/** Returns a notice for each direct and transitive entry of `dependencies`, sorted by name. */
export function collectPackageLicenses(projectDirectory: string): LicenseNotice[] {
  // Iterating a Set also visits the values that are added meanwhile.
  const directories = new Set([projectDirectory]);
  for (const directory of directories) {
    for (const packageName of Object.keys(readManifest(directory).dependencies ?? {})) {
      directories.add(resolvePackageDirectory(packageName, directory));
    }
  }
  directories.delete(projectDirectory);
  const noticeByName = new Map([...directories].map(readNotice).map(item => [item.name, item]));
  return [...noticeByName.values()].sort((first, second) => (first.name < second.name ? -1 : 1));
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

/** require.resolve cannot be used: `exports` hides the package.json of many packages. */
function resolvePackageDirectory(packageName: string, startDirectory: string): string {
  const candidate = join(startDirectory, 'node_modules', packageName);
  if (existsSync(candidate)) return candidate;
  const parentDirectory = dirname(startDirectory);
  if (parentDirectory === startDirectory) {
    throw new Error(`packageName=${packageName} is not installed`);
  }
  return resolvePackageDirectory(packageName, parentDirectory);
}

function readNotice(directory: string): LicenseNotice {
  const { name, version, license = '' } = readManifest(directory);
  return {
    name: `${name} ${version}`,
    licenseId: typeof license === 'string' ? license : license.type,
    text: readMatchingFiles(directory, LICENSE_FILE_PATTERN) || readReadmeLicense(directory),
  };
}

function readReadmeLicense(directory: string): string {
  const readme = readMatchingFiles(directory, README_FILE_PATTERN);
  return README_LICENSE_SECTION_PATTERN.exec(readme)?.[1]?.trim() ?? '';
}

function readMatchingFiles(directory: string, fileNamePattern: RegExp): string {
  return readdirSync(directory, { withFileTypes: true })
    .filter(entry => entry.isFile() && fileNamePattern.test(entry.name))
    .map(entry => readFileSync(join(directory, entry.name), 'utf8').trim())
    .join('\n\n');
}
