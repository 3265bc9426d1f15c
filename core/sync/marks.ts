import { entriesIn, type Entry } from '../merge/entries';
import type { SyncRecord } from '../services/sync-store';
import { versionOf } from '../storage/stamps';
import type { Store } from '../storage/store';
import { keyOf, unlessPurged } from '../storage/tables';
import type { Transaction } from '../storage/transaction';

type Bookmark = 'account' | 'cursor' | 'unread';

const markIn = (store: Store, id: string): string | null =>
  unlessPurged(store.rows.syncMarks.get(id))?.value ?? null;

export function mark(tx: Transaction, id: string, value: string): void {
  if (tx.get('syncMarks', id)?.value !== value) tx.put('syncMarks', id, { value });
}

export const bookmark: (store: Store, name: Bookmark) => string | null = markIn;
export const setBookmark: (tx: Transaction, name: Bookmark, value: string) => void = mark;

/** What was pulled and not understood. It is kept, and read again by every sync, so the cursor may pass it. */
export const unreadRecords = (store: Store): SyncRecord[] =>
  JSON.parse(bookmark(store, 'unread') ?? '[]') as SyncRecord[];

export function markAsInCloud(tx: Transaction, entries: Entry[]): void {
  for (const entry of entries) mark(tx, keyOf(entry), versionOf(entry.record));
}

export function sharedVersion(store: Store, entry: Entry): 'current' | 'earlier' | 'none' {
  const shared = markIn(store, keyOf(entry));
  return shared === null ? 'none' : shared === versionOf(entry.record) ? 'current' : 'earlier';
}

/** Forgets what the cloud holds, which puts every record back in the queue. */
export function forgetCloud(tx: Transaction, keep?: Bookmark): void {
  for (const { id } of tx.all('syncMarks')) if (id !== keep) tx.remove('syncMarks', id);
}

/**
 * The queue is every record whose version the cloud isn't known to hold, so an edit is queued by the very
 * commit that saves it. Parents come first. A record whose cloud version isn't understood waits for an update.
 */
export function* queued(store: Store): Generator<Entry> {
  const unread = new Set(unreadRecords(store).map(({ name }) => name));
  for (const entry of entriesIn(store.rows)) {
    if (sharedVersion(store, entry) !== 'current' && !unread.has(keyOf(entry))) yield entry;
  }
}
