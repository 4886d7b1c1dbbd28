export interface ModelConfig {
  url: string;
  byteCount: number;
  /** Lower-case hex. */
  sha256: string;
}

/** The values of publisher.json. A release build fails while one of them is null. */
export interface PublisherConfig {
  model: ModelConfig | null;
  backendUrl: string | null;
  contactEmail: string | null;
  termsUrl: string | null;
  privacyUrl: string | null;
}
