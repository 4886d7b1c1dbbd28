const DEVELOPMENT_SOURCE = /^(dev|test|scripts)\/|^(src|content)\/.*\.test\.tsx?$/;
const RELEASE_ENTRY = 'index.ts';

/** sourcePaths are the `sources` of a bundle's source map, relative to the project root. */
export function findDevelopmentSources(sourcePaths: readonly string[]): string[] {
  // With another path format, the filter would match nothing and every bundle would pass.
  if (!sourcePaths.includes(RELEASE_ENTRY)) {
    throw new Error(`sourcePaths lacks ${RELEASE_ENTRY}; its first path is ${sourcePaths[0]}`);
  }
  return sourcePaths.filter(path => DEVELOPMENT_SOURCE.test(path));
}
