import { SYNCED_TABLES, type Versioned } from '../storage/records';
import type { Store } from '../storage/store';
import type { Transaction } from '../storage/transaction';
import { entriesIn, keyOf, type Entry } from './entries';

type Bookmark = 'account' | 'cursor';

const stampOf = ({ updatedAt, updatedBy }: Versioned): string => `${updatedAt} ${updatedBy}`;

function mark(tx: Transaction, id: string, value: string): void {
  if (tx.get('syncMarks', id)?.value !== value) tx.put('syncMarks', id, { value });
}

export const bookmark = (store: Store, name: Bookmark): string | null =>
  store.getState().syncMarks.get(name)?.value ?? null;

export const setBookmark: (tx: Transaction, name: Bookmark, value: string) => void = mark;

export function markAsInCloud(tx: Transaction, entries: Entry[]): void {
  for (const entry of entries) mark(tx, keyOf(entry), stampOf(entry.record));
}

/** Forgets what the cloud holds, which puts every record back in the queue. */
export function forgetCloud(tx: Transaction, keep?: Bookmark): void {
  for (const { id } of tx.all('syncMarks')) if (id !== keep) tx.remove('syncMarks', id);
}

/**
 * The queue is every record whose version the cloud isn't known to hold, so an edit is queued by the very
 * commit that saves it. Parents come first: the cloud never holds a link without its ends.
 */
export function* queued(store: Store): Generator<Entry> {
  const records = store.getState();
  for (const table of SYNCED_TABLES) {
    for (const entry of [...entriesIn(store.tombstones(), table), ...entriesIn(records, table)]) {
      if (records.syncMarks.get(keyOf(entry))?.value !== stampOf(entry.record)) yield entry;
    }
  }
}
