import type { Entry, UncheckedEntry } from './entries';

/** An entry, with the address of its file on this device if it has one. */
export type Parcel = Entry & { fileUri?: string };

export interface Pulled {
  entries: UncheckedEntry[];
  /** Where the next pull starts. */
  cursor: string;
  /** These are all that the cloud holds, not only its changes. */
  complete: boolean;
  /** Downloads these entries' files to their addresses. Pauses as `busy` if one has been replaced meanwhile. */
  fetchFiles(parcels: Parcel[]): Promise<void>;
}

/** The owner's private cloud. Every call rejects with a `SyncPause` when the cloud can't serve it. */
export interface SyncStore {
  /** Says whose cloud it is. */
  status(): Promise<{ account: string }>;
  /**
   * Stores each record with its file, unless the cloud holds a version at least as new. After a failure, the
   * records stored are the first so many.
   */
  push(records: Parcel[]): Promise<void>;
  /**
   * What was stored after a cursor that an earlier pull handed out. It is the store's own mark of time, never
   * `updatedAt`: an edit may be pushed days after it was made.
   */
  pull(sinceTimestamp: string | null): Promise<Pulled>;
}

export type PauseReason =
  | 'signedOut'
  | 'unreachable'
  | 'busy'
  | 'quota'
  | 'accountChanged'
  /** The owner removed Pegline's data from the cloud. */
  | 'erased'
  | 'newerVersion';

export class SyncPause extends Error {
  constructor(
    readonly reason: PauseReason,
    /** How long the cloud asked to be left alone. */
    readonly retryAfterMs?: number,
  ) {
    super(`Sync is paused: ${reason}`);
  }
}
