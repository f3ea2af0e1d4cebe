import type { Api } from '../../services/api';
import type { FileStorage } from '../../services/files';
import type { Failure } from '../api/failure';
import type { AppStore, RootState } from '../store';
import type { WritePayloads } from './writeHandlers';

export type WriteKind = keyof WritePayloads;

/** A write as a form submits it. */
export type NewWrite<Kind extends WriteKind = WriteKind> = {
  [K in Kind]: {
    kind: K;
    /** The item, task, submission or document. Writes of one record are sent in order. */
    recordId: string;
    payload: WritePayloads[K];
    /** The write in the users' words. It is stored, because it must outlive the cache. */
    summary: { title: string; detail: string };
  };
}[Kind];

export type QueuedWrite<Kind extends WriteKind = WriteKind> = NewWrite<Kind> & {
  id: string;
  sequence: number;
  createdAt: string;
  /**
   * - `pending`: sent automatically, with backoff.
   * - `rejected`: `isRejection` holds for its failure, so it can be retried, edited or discarded.
   * - `failed`: an upload that ran out of attempts. Its outcome is unknown, so it can only be retried.
   */
  status: 'pending' | 'rejected' | 'failed';
  failure?: Failure;
  /** Whether `payload` holds the result of its handler's `predictResult`. */
  hasPrediction?: boolean;
};

export interface SendContext<Payload> {
  recordId: string;
  /** When the user made the write. A correction keeps the time of the write that it replaces. */
  at: string;
  store: AppStore;
  api: Api;
  fileStorage: FileStorage;
  /** Stores progress that a later attempt must know about, such as an uploaded file's fileRef. */
  savePayload(payload: Payload): Promise<void>;
  reportProgress(fraction: number): void;
}

export interface WriteHandler<Payload> {
  /** Sends the write and puts the result in the store. It is repeated after an unknown outcome. */
  send(payload: Payload, context: SendContext<Payload>): Promise<void>;
  /**
   * Adds to `payload` the total that the write will produce. It runs before the first attempt, and
   * the record then shows that total, so an event that overtakes the response cannot count it twice.
   */
  predictResult?(payload: Payload, state: RootState, recordId: string): Payload;
  /** The paths in `FileStorage` that the write uploads. The queue removes them with the write. */
  getFilePaths?(payload: Payload): string[];
}

export type WriteHandlers<Payloads> = { [Kind in keyof Payloads]: WriteHandler<Payloads[Kind]> };
