import packageManifest from '../../package.json';
import { collectPackageLicenses } from './collectPackageLicenses';

const notices = collectPackageLicenses(process.cwd());

function findNotice(packageName: string) {
  return notices.find(notice => notice.name.startsWith(`${packageName} `));
}

test('covers every runtime dependency', () => {
  expect(Object.keys(packageManifest.dependencies).filter(name => !findNotice(name))).toEqual([]);
});

test('covers transitive dependencies', () => {
  expect(findNotice('scheduler')).toMatchObject({ licenseId: 'MIT' });
});

test('leaves out development dependencies', () => {
  expect(findNotice('prettier')).toBeUndefined();
});

test('holds the text of the licence file', () => {
  expect(findNotice('react')?.text).toContain('Copyright (c) Meta Platforms');
});
