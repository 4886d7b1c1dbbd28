export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  /** Receives the response body, whatever the status. Relative to the data directory. */
  destinationPath: string;
  signal: AbortSignal;
  /** contentLength is -1 if the response declares none. */
  onProgress: (receivedByteCount: number, contentLength: number) => void;
}

export interface DownloadResponse {
  status: number;
  contentRange: string | null;
}

/** Moves large files without passing their bytes through JavaScript. */
export interface FileDownloader {
  /** Resolves for every HTTP status. Rejects on a network failure or an abort. */
  downloadFile(request: DownloadRequest): Promise<DownloadResponse>;
  /** Creates destinationPath if it is missing. On a full disk it may append a prefix and resolve. */
  appendFile(sourcePath: string, destinationPath: string): Promise<void>;
}
