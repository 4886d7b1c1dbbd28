import { render, screen } from '@testing-library/react-native';
import { App } from '../../src/app/App';
import { DATABASE_PATH } from '../../src/database/openDatabase';
import { schema } from '../../src/database/schema';
import { TEMPORARY_DIRECTORY } from '../../src/ports/FileSystem';
import { openServices } from '../../src/services/openServices';
import { createTestPorts } from '../support/createTestPorts';
import { pressButton } from '../support/renderApp';
import { storeSampleData } from '../support/userData';

beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test('a newer database is refused with an explanation and stays byte-identical', async () => {
  const ports = createTestPorts();
  const { fileSystem } = ports;
  await storeSampleData(await openServices(ports), 'sample');
  await fileSystem.writeFile(`${DATABASE_PATH}.version`, String(schema.version + 1));
  const expectedBytes = await fileSystem.readBytes(DATABASE_PATH);

  render(<App ports={ports} />);

  expect(await screen.findByRole('heading', { name: 'Please update the app' })).toBeVisible();
  expect(Buffer.compare(await fileSystem.readBytes(DATABASE_PATH), expectedBytes)).toBe(0);
});

test('a launch that failed on a full disk can be retried', async () => {
  const ports = createTestPorts();
  jest.spyOn(ports.fileSystem, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
  render(<App ports={ports} />);
  await screen.findByRole('heading', { name: 'The app could not start' });

  await pressButton('Try again');

  expect(await screen.findByText('Know your rights in Switzerland.')).toBeVisible();
});

test('a launch removes the files that earlier exports left behind', async () => {
  const ports = createTestPorts();
  await ports.fileSystem.writeFile(`${TEMPORARY_DIRECTORY}/export/letter.pdf`, 'content');

  await openServices(ports);

  expect(await ports.fileSystem.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
});
