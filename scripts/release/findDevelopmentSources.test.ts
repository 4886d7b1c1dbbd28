import { findDevelopmentSources } from './findDevelopmentSources';

test.each(['dev/fakes/FakeClock.ts', 'test/support/renderApp.tsx', 'src/domain/money.test.ts'])(
  'reports %s',
  path => {
    expect(findDevelopmentSources(['index.ts', 'src/app/App.tsx', path])).toEqual([path]);
  },
);

test('ignores a dev directory inside a library', () => {
  expect(findDevelopmentSources(['index.ts', 'node_modules/library/dev/index.js'])).toEqual([]);
});
