/** One version of a record, as the cloud holds it. */
export interface SyncRecord {
  /** `<table>.<id>` */
  name: string;
  body: string;
}

/** An original or a recording. Its content never changes, and several records may name it. */
export interface SyncFile {
  /** Its path in the document folder, which is the same on every device. */
  path: string;
  /** The name of a record that names it. */
  owner: string;
}

/** A file, and the address on this device to read it from or write it to. */
export type FileTransfer = SyncFile & { uri: string };

export interface Pulled {
  /** One record may come in several versions, in any order. */
  records: SyncRecord[];
  /** The paths of files that some device has removed. Another may still need them. */
  removedFiles: string[];
  /** Where the next pull starts. */
  cursor: string;
  /** These are all that the cloud holds, not only its changes. */
  complete: boolean;
}

export type CloudName = 'iCloud' | 'Google Drive';

/** The owner's private cloud. Every call rejects with a `SyncPause` when the cloud can't serve it, or stays silent. */
export interface SyncStore {
  cloudName: CloudName;
  /** A pulled tombstone doesn't prove that the record's words are gone. Pushing it clears all that this device can see. */
  keepsOldVersions?: boolean;
  /** Opens the system's own question, if the cloud needs the owner's consent. False if they decline. */
  askConsent?(): Promise<boolean>;
  /** Starts a run of sync. Once the signal aborts, every call under way ends and no other is made. */
  connect(signal: AbortSignal): void;
  /** Says whose cloud it is. */
  status(): Promise<{ account: string }>;
  /**
   * Stores the records, losing no edit that the cloud already holds: a store either combines two versions or keeps
   * both. After a failure, the records stored are the first so many.
   */
  push(records: SyncRecord[]): Promise<void>;
  /**
   * What was stored after a cursor that an earlier pull handed out. It is the store's own mark of time, never
   * `updatedAt`: an edit may be pushed days after it was made.
   */
  pull(sinceTimestamp: string | null): Promise<Pulled>;
  /** Those of these files that the cloud doesn't hold. */
  missingFiles(files: SyncFile[]): Promise<SyncFile[]>;
  /** Never replaces a file that the cloud holds. */
  upload(files: FileTransfer[]): Promise<void>;
  /** Writes nothing for a file that the cloud doesn't hold. */
  download(files: FileTransfer[]): Promise<void>;
  removeFiles(paths: string[]): Promise<void>;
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

export const unreachable = (): SyncPause => new SyncPause('unreachable');
