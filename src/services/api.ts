import type { LocalFile } from './files';

export interface ApiRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  body?: unknown;
}

interface TransferRequest extends Pick<ApiRequest, 'url' | 'params'> {
  /** Reports the transferred fraction, from 0 to 1. It stays 0 while the size is unknown. */
  onProgress?(fraction: number): void;
  /** Replaces the default time that may pass without a transferred byte. */
  idleTimeoutMs?: number;
}

export interface UploadRequest extends TransferRequest {
  /** Sent as the multipart part `file`. */
  file: Omit<LocalFile, 'sizeBytes'>;
}

export interface DownloadRequest extends TransferRequest {
  /** The destination in `FileStorage`. */
  path: string;
  /** Cancels an unfinished download, which then rejects and stores nothing. */
  signal?: AbortSignal;
}

export interface RealtimeListener {
  onEvent(name: string, payload: unknown): void;
  /** Called on every connection. Events before it were missed. */
  onConnect(): void;
  /** Called when the server closes or rejects the socket, as it does when access changes. */
  onAccessChange(): void;
}

/** The server, as one user sees it in one company. Every method rejects with a `FailureError`. */
export interface Api {
  request<Response>(request: ApiRequest): Promise<Response>;
  upload<Response>(request: UploadRequest): Promise<Response>;
  download(request: DownloadRequest): Promise<void>;
  /** Returns a function that unsubscribes. */
  subscribe(listener: RealtimeListener): () => void;
}

export interface ApiOptions {
  userId: string | null;
  companyId: string | null;
  onSessionExpired(): void;
}
