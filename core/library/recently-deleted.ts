import orderBy from 'lodash/orderBy';

import { isLimited, requireRoom } from '../pro/limits';
import { derived } from '../storage/derived';
import { SYNCED_TABLES } from '../storage/records';
import type { Storage } from '../storage/storage';
import { isLive, keyOf, type RecordEntry } from '../storage/tables';
import { NOT_DELETED, type Transaction } from '../storage/transaction';
import { numberTwinAlbums } from './album-names';
import { startCountdowns } from './countdown';

const LISTED = ['children', 'artworks', 'voiceNotes', 'albums', 'books', 'exhibitions'] as const;

export type DeletedItem = Extract<RecordEntry, { table: (typeof LISTED)[number] }>;

/** The records that one delete or removal took, for Undo. */
export type Removal = RecordEntry[];

/** What waits in Recently Deleted, the latest first. A piece that was only taken out of a list isn't among it. */
export const listDeleted = derived(['deleted'], ({ deleted }) =>
  orderBy(
    [...deleted.values()].filter((entry): entry is DeletedItem =>
      LISTED.some((table) => table === entry.table),
    ),
    [
      ({ record }) => record.deletedAt,
      ({ table }) => LISTED.indexOf(table),
      ({ record }) => record.createdAt,
    ],
    ['desc', 'asc', 'desc'],
  ),
);

/** Commits a write that removes records, starts their 30 days, and returns what Undo needs. */
export function removeWithUndo({ store }: Storage, remove: (tx: Transaction) => void): Promise<Removal> {
  return store.write((tx) => {
    remove(tx);
    const removal = SYNCED_TABLES.flatMap((table) =>
      [...(tx.changes[table]?.values() ?? [])].flatMap((record) => (isLive(record) ? [] : { table, record })),
    ) as Removal;
    if (removal.length > 0) startCountdowns(tx, removal);
    return removal;
  });
}

/** The items, and the pieces that were deleted together with a child among them. */
function withTheirArt(tx: Transaction, items: RecordEntry[]): RecordEntry[] {
  const ids = new Set<string | null>(items.map(({ record }) => record.id));
  return [...items, ...[...tx.before.deleted.values()].filter(({ record }) => ids.has(record.deletedWith))];
}

const isWaiting = (tx: Transaction, { table, record }: RecordEntry): boolean =>
  typeof tx.stored(table, record.id)?.deletedAt === 'number';

/** Makes a note its piece's only one. Any other goes to Recently Deleted. */
export function makeOnlyNote(tx: Transaction, { id, artworkId }: { id: string; artworkId: string }): void {
  for (const other of tx.allStored('voiceNotes')) {
    if (other.artworkId === artworkId && other.id !== id && isLive(other))
      tx.setDeletion('voiceNotes', other.id, { deletedAt: tx.now, deletedWith: null });
  }
}

function bringBack(tx: Transaction, entry: RecordEntry): void {
  if (!isWaiting(tx, entry)) return;
  tx.setDeletion(entry.table, entry.record.id, NOT_DELETED);
  tx.remove('countdowns', keyOf(entry));
  if (entry.table === 'albums') numberTwinAlbums(tx);
  if (entry.table !== 'voiceNotes') return;
  makeOnlyNote(tx, entry.record);
  const piece = tx.stored('artworks', entry.record.artworkId);
  if (piece) bringBack(tx, { table: 'artworks', record: piece });
}

/** Takes a slip back, whatever the free limits. */
export function undoRemoval({ store }: Storage, removal: Removal): Promise<void> {
  return store.write((tx) => removal.forEach((entry) => bringBack(tx, entry)));
}

/** Brings back all that went with the items. Over a free limit it throws, and they stay where they are. */
export function restoreDeleted(storage: Storage, items: RecordEntry[]): Promise<void> {
  return storage.store.write((tx) => {
    for (const entry of withTheirArt(tx, items)) {
      if (isLimited(entry.table) && isWaiting(tx, entry))
        requireRoom(storage, entry.table, tx.all(entry.table).length);
      bringBack(tx, entry);
    }
  });
}

/** Delete now. */
export function purgeDeleted({ store }: Storage, items: RecordEntry[]): Promise<void> {
  return store.write((tx) => {
    for (const entry of withTheirArt(tx, items))
      if (isWaiting(tx, entry)) tx.purge(entry.table, entry.record.id);
  });
}
