import type { HttpClient, HttpRequest } from '../../src/ports/HttpClient';

/** Records every request and passes it to upstream. Without one it fails, as in airplane mode. */
export class RecordingHttpClient implements HttpClient {
  readonly requests: HttpRequest[] = [];
  upstream: HttpClient | null = null;

  async sendRequest(request: HttpRequest) {
    this.requests.push(request);
    if (!this.upstream) throw new Error(`No upstream is set for url=${request.url}`);
    return this.upstream.sendRequest(request);
  }
}
