import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface UpstreamRequest {
  url: URL;
  headers: IncomingHttpHeaders;
}

export interface UpstreamResponse {
  status: number;
  headers?: Record<string, string>;
  body?: unknown;
}

/** A JSON server on loopback. Its subclasses' responses are synthetic. */
export abstract class FakeUpstream {
  requests: UpstreamRequest[] = [];
  /** Runs before each request. A response that it returns replaces the regular one. */
  interceptRequest?: () => Promise<UpstreamResponse | undefined>;

  private readonly server = createServer(async ({ url = '', headers }, response) => {
    const request = { url: new URL(url, 'http://127.0.0.1'), headers };
    this.requests.push(request);
    const result = (await this.interceptRequest?.()) ?? this.handleRequest(request);
    response.writeHead(result.status, { 'Content-Type': 'application/json', ...result.headers });
    response.end(JSON.stringify(result.body));
  });

  protected abstract handleRequest(request: UpstreamRequest): UpstreamResponse;

  /** Resolves to the base URL. */
  async startServer(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async stopServer(): Promise<void> {
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }

  /** undefined restores the regular responses. */
  overrideResponse(response: UpstreamResponse | undefined): void {
    this.interceptRequest = async () => response;
  }

  stopResponding(): void {
    this.interceptRequest = () => new Promise(() => {});
  }
}
