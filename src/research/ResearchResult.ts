/** Why no request can be sent at the moment. */
export type ResearchBlocker = 'research-off' | 'offline';

/** `failed` covers network errors, timeouts, aborts, other HTTP statuses and malformed bodies. */
export type ResearchFailureCode =
  ResearchBlocker | 'host-not-allowed' | 'personal-data' | 'not-found' | 'rate-limited' | 'failed';

export type ResearchResult<Value> =
  { isOk: true; value: Value } | { isOk: false; code: ResearchFailureCode };

export function createSuccess<Value>(value: Value): ResearchResult<Value> {
  return { isOk: true, value };
}

export function createFailure(code: ResearchFailureCode): ResearchResult<never> {
  return { isOk: false, code };
}

/** Applies parseBody to a successful response. parseBody throws on a malformed body. */
export function parseResponse<Value>(
  response: ResearchResult<{ body: string }>,
  parseBody: (body: string) => Value,
): ResearchResult<Value> {
  if (!response.isOk) return response;
  try {
    return createSuccess(parseBody(response.value.body));
  } catch {
    return createFailure('failed');
  }
}
