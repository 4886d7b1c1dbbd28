import { createServer } from '../../../backend/src/createServer';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { fakePublisherConfig } from '../../../dev/fakes/fakePublisherConfig';
import { fetchHttpClient } from '../../../src/adapters/fetchHttpClient';
import {
  ENTITLEMENT_PATH,
  type Receipt,
  type StoreName,
  validationResponseSchema,
} from '../../../src/domain/entitlement/validationContract';
import { postToBackend } from '../../../src/ports/postToBackend';
import { removeTestDirectories } from '../../support/createTestDirectory';
import { RecordingHttpClient } from '../../support/RecordingHttpClient';
import { createTestConfig } from './createTestConfig';
import { startUpstreams } from './startUpstreams';
import { createTestEnvironment } from './testEnvironment';

export const START_TIME_MS = Date.parse('2027-01-08T11:20:00Z');
const TIMEOUT_MS = 50_000;

const teardowns: (() => Promise<unknown>)[] = [];

/** Starts the real server and its fake upstreams on loopback. Pair it with stopTestBackends. */
export async function startTestBackend(variables: Record<string, string> = {}) {
  const clock = new FakeClock();
  clock.timeMs = START_TIME_MS;
  const { upstreams, urls, stopUpstreams } = await startUpstreams(clock);
  const config = createTestConfig(
    { ...createTestEnvironment(), UPSTREAM_TIMEOUT_MS: String(TIMEOUT_MS), ...variables },
    urls,
  );
  const logLines: string[] = [];
  const logStream = { write: (line: string) => logLines.push(line) };
  const server = await createServer(config, { getTimeMs: clock.getTimeMs, logStream });
  const backendUrl = await server.listen({ host: config.host, port: config.port });
  teardowns.push(stopUpstreams, () => server.close());
  // Drops the startup line, which names the server's own address.
  logLines.length = 0;

  const httpClient = new RecordingHttpClient();
  httpClient.upstream = fetchHttpClient;
  const ports = { httpClient, publisherConfig: { ...fakePublisherConfig, backendUrl } };
  const postJson = (path: string, payload: object) =>
    postToBackend(ports, { path, payload, timeoutMs: TIMEOUT_MS });
  const postReceipts = (store: StoreName, ...receipts: Receipt[]) =>
    postJson(ENTITLEMENT_PATH, { store, receipts });
  const validateReceipts = async (store: StoreName, ...receipts: Receipt[]) =>
    validationResponseSchema.parse(JSON.parse((await postReceipts(store, ...receipts)).body));

  return {
    ...upstreams,
    clock,
    config,
    server,
    logLines,
    ports,
    postJson,
    postReceipts,
    validateReceipts,
  };
}

export async function stopTestBackends(): Promise<void> {
  await Promise.all(teardowns.splice(0).map(runTeardown => runTeardown()));
  removeTestDirectories();
}
