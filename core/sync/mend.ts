import sortBy from 'lodash/sortBy';

import { albumNameKey, albumRule } from '../library/albums';
import { COLLECTIONS, itemId } from '../library/collections';
import type { Records, SyncedTable } from '../storage/records';
import type { Transaction } from '../storage/transaction';

/**
 * A repair keeps `updatedAt` and adds its label to `updatedBy`. So it beats the version that it mends but no
 * later edit, and devices that make the same repair make the same version.
 */
function repair<T extends SyncedTable>(
  tx: Transaction,
  table: T,
  record: Records[T],
  label: string,
  patch: Partial<Records[T]>,
): void {
  tx.place(table, { ...record, ...patch, updatedBy: `${record.updatedBy}+${label}` });
}

function mendLinks(tx: Transaction): void {
  const isGone = (table: SyncedTable, id: string | null): boolean => id !== null && !tx.get(table, id);

  for (const kind of COLLECTIONS) {
    for (const item of tx.all(kind.table)) {
      if (isGone(kind.owners, kind.ownerIdOf(item)) || isGone('artworks', item.artworkId))
        repair(tx, kind.table, item, 'gone', { deleted: true });
    }
  }
  for (const note of tx.all('voiceNotes')) {
    if (isGone('artworks', note.artworkId)) repair(tx, 'voiceNotes', note, 'gone', { deleted: true });
  }
  for (const table of ['artworks', 'albums'] as const) {
    for (const record of tx.all(table)) {
      if (isGone('children', record.childId)) repair(tx, table, record, 'child', { childId: null });
    }
  }
  for (const { owners, table } of COLLECTIONS) {
    if (owners === 'exhibitions') continue;
    for (const owner of tx.all(owners)) {
      const cover = owner.coverArtworkId;
      // Only a tombstone says that the piece has left the list. An item that is absent may be on its way.
      if (cover && (isGone('artworks', cover) || tx.version(table, itemId(owner.id, cover))?.deleted))
        repair(tx, owners, owner, 'cover', { coverArtworkId: null });
    }
  }
}

/** "Name (2)", with the name cut short if the whole would be too long. */
function numbered(name: string, number: number): string {
  const rule = albumRule([]);
  for (const letters = [...name]; ; letters.pop()) {
    const candidate = `${letters.join('').trim()} (${number})`;
    if (rule.safeParse({ name: candidate, childId: null }).success) return candidate;
  }
}

/** Of albums with one name, the oldest keeps it. */
function mendAlbumNames(tx: Transaction): void {
  const albums = sortBy(tx.all('albums'), 'createdAt', 'id');
  const taken = new Set(albums.map(({ name }) => albumNameKey(name)));
  const seen = new Set<string>();
  for (const album of albums) {
    if (seen.has(albumNameKey(album.name))) {
      let number = 2;
      while (taken.has(albumNameKey(numbered(album.name, number)))) number++;
      const name = numbered(album.name, number);
      taken.add(albumNameKey(name));
      repair(tx, 'albums', album, `name${number}`, { name });
    }
    seen.add(albumNameKey(album.name));
  }
}

/** Settles what record-by-record merging can leave behind: links to deleted records, and albums with one name. */
export function mend(tx: Transaction): void {
  mendLinks(tx);
  mendAlbumNames(tx);
}
