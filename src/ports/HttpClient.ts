export interface HttpRequest {
  url: string;
  method?: 'GET' | 'POST';
  headers?: Record<string, string>;
  body?: string;
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  /** Header names are lower case. */
  headers: Record<string, string>;
  body: string;
}

export interface HttpClient {
  /** Resolves for every HTTP status. Rejects on a network failure, timeout or abort. */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
}
