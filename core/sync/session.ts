import type { WorkOptions } from '../base/work';
import { SyncPause, type SyncStore } from '../services/sync-store';
import type { Storage } from '../storage/storage';
import { bookmark, setBookmark } from './marks';

/** One run of sync. */
export interface Session extends WorkOptions {
  storage: Storage;
  cloud: SyncStore;
}

/** Files cross a few at a time, so a dropped connection costs little. */
export const FILES_PER_STEP = 20;

export async function requireSameAccount({ storage: { store }, cloud }: Session): Promise<void> {
  const { account } = await cloud.status();
  const known = bookmark(store, 'account');
  if (known === null) await store.write((tx) => setBookmark(tx, 'account', account));
  else if (known !== account) throw new SyncPause('accountChanged');
}
