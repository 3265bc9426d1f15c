import clamp from 'lodash/clamp';
import groupBy from 'lodash/groupBy';

import type { Storage } from '../pegline';
import { derived } from '../storage/derived';
import type { Records } from '../storage/records';
import type { Fields, Snapshot, Transaction } from '../storage/transaction';
import { compareText } from './ordering';

type OwnerTable = 'albums' | 'books' | 'exhibitions';
export type ItemTable = 'albumItems' | 'bookPages' | 'exhibitionItems';

/** Albums, books and exhibitions are each an ordered list of pieces, without repeats. */
export interface Collection<T extends ItemTable = ItemTable> {
  owners: OwnerTable;
  table: T;
  ownerIdOf(item: Records[T]): string;
  newItem(ownerId: string, placed: { artworkId: string; position: number }): Fields<T>;
  /** One owner's items in order. The array is stable until the table changes. */
  items(snapshot: Pick<Snapshot, T>, ownerId: string): Records[T][];
}

const NO_ITEMS: never[] = [];

const byPosition = (a: Records[ItemTable], b: Records[ItemTable]): number =>
  a.position - b.position || compareText(a.id, b.id);

function collection<T extends ItemTable>(kind: Omit<Collection<T>, 'items'>): Collection<T> {
  const byOwner = derived([kind.table], (snapshot) =>
    groupBy([...(snapshot as Snapshot)[kind.table].values()].sort(byPosition), kind.ownerIdOf),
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
  newItem: (bookId, placed) => ({ bookId, ...placed, showCaption: null }),
});

export const EXHIBITION = collection({
  owners: 'exhibitions',
  table: 'exhibitionItems',
  ownerIdOf: (item) => item.exhibitionId,
  newItem: (exhibitionId, placed) => ({ exhibitionId, ...placed }),
});

export const COLLECTIONS: Collection[] = [ALBUM, BOOK, EXHIBITION];

/** The same on every device, so adding one piece on two of them makes one item. */
export const itemId = (ownerId: string, artworkId: string): string => `${ownerId}_${artworkId}`;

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

/** Takes a piece out of a list, and off its cover. */
function removeItem(tx: Transaction, kind: Collection, ownerId: string, artworkId: string): void {
  tx.remove(kind.table, itemId(ownerId, artworkId));
  if (kind.owners !== 'exhibitions' && tx.get(kind.owners, ownerId)?.coverArtworkId === artworkId) {
    tx.update(kind.owners, ownerId, { coverArtworkId: null });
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

export function removePieces(
  { store }: Storage,
  kind: Collection,
  ownerId: string,
  artworkIds: string[],
): Promise<void> {
  return store.write((tx) => artworkIds.forEach((artworkId) => removeItem(tx, kind, ownerId, artworkId)));
}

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
      const others = items.filter((item) => item.id !== id);
      const place = clamp(toIndex, 0, others.length);
      if (!tx.get(kind.table, id) || items[place].id === id) return;

      const before = others[place - 1]?.position ?? others[place].position - 2;
      const after = others[place]?.position ?? before + 2;
      const between = (before + after) / 2;
      if (before < between && between < after) return tx.update(kind.table, id, { position: between });

      // No number is left between the two, or two devices gave them the same one.
      const order = others.map((item) => item.id);
      order.splice(place, 0, id);
      order.forEach((each, position) => tx.update(kind.table, each, { position }));
    },
    { showAtOnce: true },
  );
}

/** Deletes an album, book or exhibition. Its art stays. */
export function deleteCollection({ store }: Storage, kind: Collection, ownerId: string): Promise<void> {
  return store.write((tx) => {
    for (const item of itemsIn(tx, kind, ownerId)) tx.remove(kind.table, item.id);
    tx.remove(kind.owners, ownerId);
  });
}
