// SKELETON
import type { HttpClient } from '../../src/ports/HttpClient';
export const browserHttpClient: HttpClient = {
  sendRequest: () => Promise.reject(new Error('offline')),
};
