import type { HttpClient } from '../ports/HttpClient';

export const fetchHttpClient: HttpClient = {
  async sendRequest({ url, timeoutMs, signal, ...init }) {
    // React Native has neither AbortSignal.any nor AbortSignal.timeout.
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) abortRequest();
    try {
      const response = await fetch(url, {
        ...init,
        credentials: 'omit',
        signal: controller.signal,
      });
      const headers: Record<string, string> = {};
      response.headers.forEach((value: string, name: string) => {
        headers[name] = value;
      });
      return { status: response.status, headers, body: await response.text() };
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  },
};
