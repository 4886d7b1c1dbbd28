import { openServices } from '../../src/services/openServices';
import type { Services } from '../../src/services/Services';
import { createTestPorts, type TestPorts } from './createTestPorts';
import { FakeResearchServer } from './FakeResearchServer';

const runningServers: FakeResearchServer[] = [];

afterEach(() => Promise.all(runningServers.splice(0).map(server => server.stopServer())));

/** Routes the requests of ports to fake sources on a loopback port, until the current test ends. */
export async function startResearchServer(
  ports: Pick<TestPorts, 'httpClient'>,
): Promise<FakeResearchServer> {
  const server = new FakeResearchServer();
  await server.startServer();
  runningServers.push(server);
  ports.httpClient.upstream = server;
  return server;
}

export function enableResearch({
  settings,
  clock,
}: Pick<Services, 'settings' | 'clock'>): Promise<void> {
  return settings.updateSettings({ researchEnabled: true, researchConsentAt: clock.getTimeMs() });
}

/** Returns services with research on and the fake sources running. */
export async function openResearchServices() {
  const ports = createTestPorts();
  const server = await startResearchServer(ports);
  const services = await openServices(ports);
  await enableResearch(services);
  return { ...services, ...ports, server };
}
