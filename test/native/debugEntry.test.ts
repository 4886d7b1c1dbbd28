import { readFileSync } from 'node:fs';

test('restores the bundle loader that was installed at import', async () => {
  const reactNativeLoader = jest.fn();
  Reflect.set(globalThis, '__loadBundleAsync', reactNativeLoader);
  const { restoreBundleLoader } = await import('../../dev/restoreBundleLoader');
  Reflect.set(globalThis, '__loadBundleAsync', jest.fn());
  restoreBundleLoader();
  expect(Reflect.get(globalThis, '__loadBundleAsync')).toBe(reactNativeLoader);
});

test('imports restoreBundleLoader before any other module', () => {
  const firstImport = /^import .*$/m.exec(readFileSync('dev/index.ts', 'utf8'))?.[0];
  expect(firstImport).toContain('./restoreBundleLoader');
});

test.each(['index.ts', 'dev/index.ts'])(
  '%s imports the polyfills before any app module',
  entryPath => {
    const firstAppImport = /^import .*\/src\/.*$/m.exec(readFileSync(entryPath, 'utf8'))?.[0];
    expect(firstAppImport).toContain('adapters/polyfills');
  },
);
