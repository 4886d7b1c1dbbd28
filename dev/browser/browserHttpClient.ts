import type { HttpClient } from '../../src/ports/HttpClient';
import { respondAsResearchSource } from '../fakes/research/respondAsResearchSource';

/** Long enough to see loading states. */
const LATENCY_MS = 300;

/** Answers from the fake sources, so that the preview contacts no real host. */
export const browserHttpClient: HttpClient = {
  async sendRequest(request) {
    await new Promise<void>(resolve => setTimeout(resolve, LATENCY_MS));
    if (request.signal?.aborted) throw new Error('The request was aborted');
    return respondAsResearchSource(request);
  },
};
