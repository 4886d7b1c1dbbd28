import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Readable } from 'node:stream';
import type { ModelConfig } from '../../src/ports/PublisherConfig';

/** A prime, so that bytes read at a wrapped 32-bit offset differ from the expected ones. */
const PATTERN_PERIOD = 251;
const PATTERN = Uint8Array.from(
  { length: PATTERN_PERIOD * 1024 },
  (_, index) => index % PATTERN_PERIOD,
);

/** Yields the generated file's bytes from startOffset up to, but excluding, endOffset. */
export function* generateModelBytes(startOffset: number, endOffset: number): Generator<Uint8Array> {
  let offset = startOffset;
  while (offset < endOffset) {
    const chunk = PATTERN.subarray(offset % PATTERN_PERIOD).subarray(0, endOffset - offset);
    offset += chunk.length;
    yield chunk;
  }
}

export type HostFault =
  'disconnect' | 'stall' | 'ignore-range' | 'wrong-range' | 'html' | 'unavailable';

/** A static file host for one generated file of any size, which it never holds in memory. */
export class FakeModelHost {
  /** The first offset of each request so far. */
  readonly requestedOffsets: number[] = [];
  selectFault: (requestIndex: number) => HostFault | null = () => null;
  private readonly byteCount: number;
  private readonly server = createServer((request, response) =>
    this.handleRequest(request, response),
  );

  constructor(byteCount: number) {
    this.byteCount = byteCount;
  }

  /** Listens on a free loopback port and returns the file's URL. */
  async startServer(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}/model.gguf`;
  }

  async stopServer(): Promise<void> {
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }

  createModelConfig(url: string): ModelConfig {
    const hash = createHash('sha256');
    for (const chunk of generateModelBytes(0, this.byteCount)) hash.update(chunk);
    return { url, byteCount: this.byteCount, sha256: hash.digest('hex') };
  }

  handleRequest(request: IncomingMessage, response: ServerResponse): void {
    const fault = this.selectFault(this.requestedOffsets.length);
    const range = /^bytes=(\d+)-(\d+)$/.exec(request.headers.range ?? '');
    const startOffset = Number(range?.[1] ?? 0);
    this.requestedOffsets.push(startOffset);

    if (fault === 'html' || fault === 'unavailable') {
      response.writeHead(fault === 'html' ? 200 : 503, { 'Content-Type': 'text/html' });
      response.end('<html><body>Sign in to this network</body></html>');
    } else if (!range || fault === 'ignore-range') {
      response.writeHead(200, { 'Content-Length': this.byteCount });
      Readable.from(generateModelBytes(0, this.byteCount)).pipe(response);
    } else {
      const rangeByteCount = Math.min(Number(range[2]) + 1, this.byteCount) - startOffset;
      this.sendRange(response, fault === 'wrong-range' ? 0 : startOffset, rangeByteCount, fault);
    }
  }

  private sendRange(
    response: ServerResponse,
    offset: number,
    rangeByteCount: number,
    fault: HostFault | null,
  ): void {
    response.writeHead(206, {
      'Content-Length': rangeByteCount,
      'Content-Range': `bytes ${offset}-${offset + rangeByteCount - 1}/${this.byteCount}`,
    });
    if (fault === 'disconnect') response.write('x', () => response.destroy());
    else if (fault === 'stall') response.write('x');
    else Readable.from(generateModelBytes(offset, offset + rangeByteCount)).pipe(response);
  }
}
