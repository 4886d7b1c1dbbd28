import type { PublisherConfig } from '../../src/ports/PublisherConfig';

/** The reserved `.example` domain resolves nowhere. */
export const fakePublisherConfig: PublisherConfig = {
  model: { url: 'https://publisher.example/model.gguf', byteCount: 1000, sha256: '0'.repeat(64) },
  backendUrl: 'https://backend.publisher.example',
  contactEmail: 'contact@publisher.example',
  termsUrl: 'https://publisher.example/terms',
  privacyUrl: 'https://publisher.example/privacy',
};
