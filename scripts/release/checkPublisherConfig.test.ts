import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fakePublisherConfig } from '../../dev/fakes/fakePublisherConfig';
import { createTestDirectory } from '../../test/support/createTestDirectory';
import { findPublisherConfigErrors } from './findPublisherConfigErrors';

function runScript(config: object) {
  const configPath = join(createTestDirectory(), 'publisher.json');
  writeFileSync(configPath, JSON.stringify(config));
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/release/checkPublisherConfig.ts', configPath],
    { encoding: 'utf8' },
  );
}

test('exits with 0 for a complete configuration', () => {
  expect(runScript(fakePublisherConfig).status).toBe(0);
});

test('fails naming every missing value', () => {
  const { status, stderr } = runScript({
    ...fakePublisherConfig,
    model: null,
    termsUrl: undefined,
  });
  expect(status).toBe(1);
  expect(stderr.match(/\w+(?= is missing)/g)).toEqual(['model', 'termsUrl']);
});

test.each([
  ['url', 'http://publisher.example/model.gguf', 'an https URL'],
  ['byteCount', 2.3, 'a positive integer'],
  ['byteCount', '2300000000', 'a positive integer'],
  ['sha256', 'A'.repeat(64), '64 lower-case hex digits'],
])('rejects model.%s = %p', (name, value, expectation) => {
  const model = { ...fakePublisherConfig.model, [name]: value };
  expect(findPublisherConfigErrors({ ...fakePublisherConfig, model })).toEqual([
    `model.${name} is ${JSON.stringify(value)}; expected ${expectation}`,
  ]);
});
