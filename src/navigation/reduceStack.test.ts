import { HOME_KEY, INITIAL_STACK, reduceStack, type StackAction } from './reduceStack';

const OPEN_NOTEBOOK: StackAction = {
  type: 'push',
  sourceKey: HOME_KEY,
  route: { name: 'notebook' },
};
const NOTEBOOK_KEY = INITIAL_STACK.nextKey;
const route = { name: 'paywall' } as const;

function getRouteNames(...actions: StackAction[]): string[] {
  return actions.reduce(reduceStack, INITIAL_STACK).entries.map(entry => entry.route.name);
}

test('push opens a screen above the source', () => {
  const names = getRouteNames(OPEN_NOTEBOOK, { type: 'push', sourceKey: NOTEBOOK_KEY, route });
  expect(names).toEqual(['notebook', 'paywall']);
});

test('a repeated push opens one screen', () => {
  expect(getRouteNames(OPEN_NOTEBOOK, OPEN_NOTEBOOK)).toEqual(['notebook']);
});

test('replace closes the source', () => {
  const names = getRouteNames(OPEN_NOTEBOOK, { type: 'replace', sourceKey: NOTEBOOK_KEY, route });
  expect(names).toEqual(['paywall']);
});

test('pop closes the source', () => {
  expect(getRouteNames(OPEN_NOTEBOOK, { type: 'pop', sourceKey: NOTEBOOK_KEY })).toEqual([]);
});

test('a closed screen cannot navigate', () => {
  const names = getRouteNames(
    OPEN_NOTEBOOK,
    { type: 'pop', sourceKey: NOTEBOOK_KEY },
    { type: 'push', sourceKey: NOTEBOOK_KEY, route },
  );
  expect(names).toEqual([]);
});
