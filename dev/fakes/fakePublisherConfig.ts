import type { PublisherConfig } from '../../src/ports/PublisherConfig';

/** The reserved `.example` domain resolves nowhere. */
export const fakePublisherConfig: PublisherConfig = {
  model: null,
  backendUrl: 'https://backend.publisher.example',
  contactEmail: 'contact@publisher.example',
  termsUrl: 'https://publisher.example/terms',
  privacyUrl: 'https://publisher.example/privacy',
};
