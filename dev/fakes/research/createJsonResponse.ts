import type { HttpResponse } from '../../../src/ports/HttpClient';

export function createJsonResponse(payload: unknown, status = 200): HttpResponse {
  return { status, headers: { 'content-type': 'application/json' }, body: JSON.stringify(payload) };
}
