/** The owner's private cloud. */
export interface SyncStore {
  /** Says whose cloud it is. */
  status(): Promise<{ account: string }>;
}
