import type { HttpRequest, HttpResponse } from '../../src/ports/HttpClient';

export function respondAsFedlex(_request: HttpRequest): HttpResponse {
  return { status: 404, headers: {}, body: '' };
}
