const DEVELOPMENT_SOURCE = /^(dev|test|scripts)\/|^(src|content)\/.*\.test\.tsx?$/;

/** sourcePaths are relative to the project root. */
export function findDevelopmentSources(sourcePaths: readonly string[]): string[] {
  return sourcePaths.filter(path => DEVELOPMENT_SOURCE.test(path));
}
