import { FakeModelHost } from '../../dev/server/FakeModelHost';

const runningHosts: FakeModelHost[] = [];

afterEach(() => Promise.all(runningHosts.splice(0).map(host => host.stopServer())));

/** Starts a loopback host for a generated model file. It stops after the current test. */
export async function startModelHost(byteCount: number) {
  const host = new FakeModelHost(byteCount);
  const url = await host.startServer();
  runningHosts.push(host);
  return { host, url };
}
