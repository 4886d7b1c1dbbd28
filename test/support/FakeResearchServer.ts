import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { respondAsResearchSource } from '../../dev/fakes/research/respondAsResearchSource';
import { fetchHttpClient } from '../../src/adapters/fetchHttpClient';
import type { HttpClient, HttpRequest, HttpResponse } from '../../src/ports/HttpClient';

/** Replaces the timeout of a request that will get no response, so that a test need not wait 10 s. */
const UNRESPONSIVE_TIMEOUT_MS = 50;

/**
 * Serves the fake sources on a loopback port. As an HttpClient, it sends each request there through
 * the release adapter: https://host/path becomes http://127.0.0.1:port/host/path.
 */
export class FakeResearchServer implements HttpClient {
  /** Replaces the responses of a host. */
  readonly responseByHost = new Map<string, HttpResponse | 'no-response'>();
  private readonly server = createServer((request, response) => {
    this.handleRequest(request, response).catch(() => response.writeHead(502).end());
  });

  async startServer(): Promise<void> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
  }

  async stopServer(): Promise<void> {
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }

  sendRequest(request: HttpRequest): Promise<HttpResponse> {
    const { port } = this.server.address() as AddressInfo;
    const { host, pathname, search } = new URL(request.url);
    const isUnresponsive = this.responseByHost.get(host) === 'no-response';
    return fetchHttpClient.sendRequest({
      ...request,
      url: `http://127.0.0.1:${port}/${host}${pathname}${search}`,
      timeoutMs: isUnresponsive ? UNRESPONSIVE_TIMEOUT_MS : request.timeoutMs,
    });
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const url = `https:/${request.url}`;
    const method = request.method === 'POST' ? 'POST' : 'GET';
    const reply =
      this.responseByHost.get(new URL(url).host) ??
      (await respondAsResearchSource({ url, method, body: await text(request), timeoutMs: 0 }));
    if (reply !== 'no-response') response.writeHead(reply.status, reply.headers).end(reply.body);
  }
}
