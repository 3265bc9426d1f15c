import clamp from 'lodash/clamp';
import groupBy from 'lodash/groupBy';

import { derived } from '../storage/derived';
import { itemId } from '../storage/relations';
import type { Snapshot } from '../storage/snapshot';
import type { Storage } from '../storage/storage';
import type { NewFields, Records } from '../storage/tables';
import type { Transaction } from '../storage/transaction';
import { compareText } from './ordering';
import { positionsAfterMove } from './positions';
import { removeWithUndo, type Removal } from './recently-deleted';

type OwnerTable = 'albums' | 'books' | 'exhibitions';
export type ItemTable = 'albumItems' | 'bookPages' | 'exhibitionItems';

/** Albums, books and exhibitions are each an ordered list of pieces, without repeats. */
export interface Collection<T extends ItemTable = ItemTable> {
  owners: OwnerTable;
  table: T;
  ownerIdOf(item: Records[T]): string;
  newItem(ownerId: string, placed: { artworkId: string; position: number }): NewFields<T>;
  /** One owner's items in order. The array is stable until the table changes. */
  items(snapshot: Pick<Snapshot, T>, ownerId: string): Records[T][];
}

const NO_ITEMS: never[] = [];

const byPosition = (a: Records[ItemTable], b: Records[ItemTable]): number =>
  a.position - b.position || compareText(a.id, b.id);

function collection<T extends ItemTable>(kind: Omit<Collection<T>, 'items'>): Collection<T> {
  const byOwner = derived([kind.table], (snapshot) =>
    groupBy(([...snapshot[kind.table].values()] as Records[T][]).sort(byPosition), kind.ownerIdOf),
  );
  return { ...kind, items: (snapshot, ownerId) => byOwner(snapshot)[ownerId] ?? NO_ITEMS };
}

export const ALBUM = collection({
  owners: 'albums',
  table: 'albumItems',
  ownerIdOf: (item) => item.albumId,
  newItem: (albumId, placed) => ({ albumId, ...placed }),
});

export const BOOK = collection({
  owners: 'books',
  table: 'bookPages',
  ownerIdOf: (page) => page.bookId,
  newItem: (bookId, placed) => ({ bookId, ...placed }),
});

export const EXHIBITION = collection({
  owners: 'exhibitions',
  table: 'exhibitionItems',
  ownerIdOf: (item) => item.exhibitionId,
  newItem: (exhibitionId, placed) => ({ exhibitionId, ...placed }),
});

export const COLLECTIONS: Collection[] = [ALBUM, BOOK, EXHIBITION];

const itemsIn = (tx: Transaction, kind: Collection, ownerId: string): Records[ItemTable][] =>
  tx
    .all(kind.table)
    .filter((item) => kind.ownerIdOf(item) === ownerId)
    .sort(byPosition);

/** Appends the pieces that aren't in the list yet. */
export function appendItems(tx: Transaction, kind: Collection, ownerId: string, artworkIds: string[]): void {
  if (!tx.get(kind.owners, ownerId)) return;
  let position = Math.floor(itemsIn(tx, kind, ownerId).at(-1)?.position ?? -1);
  for (const artworkId of artworkIds) {
    const id = itemId(ownerId, artworkId);
    if (!tx.get('artworks', artworkId) || tx.get(kind.table, id)) continue;
    tx.put(kind.table, id, kind.newItem(ownerId, { artworkId, position: ++position }));
  }
}

export function addPieces(
  { store }: Storage,
  kind: Collection,
  ownerId: string,
  artworkIds: string[],
): Promise<void> {
  return store.write((tx) => appendItems(tx, kind, ownerId, artworkIds));
}

/** Takes pieces out of a list, and off its cover. */
export const removePieces = (
  storage: Storage,
  kind: Collection,
  ownerId: string,
  artworkIds: string[],
): Promise<Removal> =>
  removeWithUndo(storage, (tx) => artworkIds.forEach((id) => tx.remove(kind.table, itemId(ownerId, id))));

/** Writes only the moved item, at a position between its new neighbours. */
export function movePiece(
  { store }: Storage,
  kind: Collection,
  ownerId: string,
  artworkId: string,
  toIndex: number,
): Promise<void> {
  return store.write(
    (tx) => {
      const id = itemId(ownerId, artworkId);
      const items = itemsIn(tx, kind, ownerId);
      const [from, to] = [items.findIndex((item) => item.id === id), clamp(toIndex, 0, items.length - 1)];
      if (from < 0 || from === to) return;
      items.splice(to, 0, ...items.splice(from, 1));
      for (const [each, position] of positionsAfterMove(items, id)) tx.update(kind.table, each, { position });
    },
    { showAtOnce: true },
  );
}

/** Moves an album, book or exhibition to Recently Deleted. Its art stays. */
export const deleteCollection = (storage: Storage, kind: Collection, ownerId: string): Promise<Removal> =>
  removeWithUndo(storage, (tx) => tx.remove(kind.owners, ownerId));
