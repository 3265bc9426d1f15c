/** The values of `CKError.Code` that Pegline tells apart. */
export const CK_ERROR = {
  networkUnavailable: 3,
  networkFailure: 4,
  serviceUnavailable: 6,
  requestRateLimited: 7,
  notAuthenticated: 9,
  unknownItem: 11,
  serverRecordChanged: 14,
  changeTokenExpired: 21,
  batchRequestFailed: 22,
  zoneBusy: 23,
  quotaExceeded: 25,
  zoneNotFound: 26,
  limitExceeded: 27,
  userDeletedZone: 28,
  managedAccountRestricted: 32,
  serverResponseLost: 34,
  accountTemporarilyUnavailable: 36,
} as const;

/** The values of `CKAccountStatus`, but for those that all mean "signed out" here. */
export const CK_ACCOUNT = { couldNotDetermine: 0, available: 1 } as const;

export interface CloudError {
  /** A `CKError.Code`, or 0 for an error that isn't CloudKit's. */
  code: number;
  message: string;
  retryAfterSeconds?: number;
}

export interface CloudRecord {
  name: string;
  /** The field that isn't encrypted. */
  body: string;
  /** Absent from a record that version 1 wrote. */
  encryptedBody?: string;
  /** CloudKit's own fields, the change tag among them. */
  systemFields: string;
}

export interface RecordRequest {
  name: string;
  /** Where to put the record's asset. */
  fileUri?: string;
}

export interface RecordToSave {
  name: string;
  body: string;
  encryptedBody: string;
  /** Those of the version that it replaces. Absent for a new record. */
  systemFields?: string;
  /** Leaves the asset as it is. Otherwise it becomes the file at `fileUri`, or none. */
  keepFile: boolean;
  fileUri?: string;
}

/** Errors come as values, since a rejection could carry neither several of them nor the time to wait. */
export interface Reply<Value> {
  /** Absent if the whole request failed. */
  value?: Value;
  errors: CloudError[];
}

export interface ChangePage {
  records: CloudRecord[];
  token: string;
  moreComing: boolean;
}

/** `modules/private-cloud`: each function is one CloudKit call, on Pegline's zone in the private database. */
export interface CloudKit {
  accountStatus(): Promise<Reply<number>>;
  userName(): Promise<Reply<string>>;
  createZone(): Promise<Reply<true>>;
  /** Without assets. */
  fetchChanges(token: string | null): Promise<Reply<ChangePage>>;
  fetchRecords(requests: RecordRequest[], withFiles: boolean): Promise<Reply<CloudRecord[]>>;
  /** Saves all or none, and only over the versions whose system fields are given. */
  saveRecords(records: RecordToSave[]): Promise<Reply<true>>;
}
