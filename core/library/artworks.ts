import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import type { Storage } from '../pegline';
import { turned } from '../pictures/geometry';
import type { Table } from '../storage/records';
import type { Transaction } from '../storage/transaction';
import { COLLECTIONS } from './collections';
import { isMadeOn } from './made-on';
import { byCapture, ordering } from './ordering';
import { checked, textRule } from './rules';

export const distinctTags = (tags: string[]): string[] => uniqBy(tags, (tag) => tag.toLowerCase());

export const artworkRule = z.object({
  title: textRule(80),
  note: textRule(1000),
  tags: z.array(textRule(40, 'Enter a tag.')).transform(distinctTags),
  madeOn: z.string().refine(isMadeOn, 'Choose a date.'),
  childId: z.string().nullable(),
  favourite: z.boolean(),
});

export type ArtworkEdit = Partial<z.infer<typeof artworkRule>>;

/** The pieces that have a picture to show, newest first. */
export const listArtworks = ordering((a, b) => byCapture(b, a));

/** The id, or null if its record has gone since the user chose it. */
export const existingId = (tx: Transaction, table: Table, id: string | null): string | null =>
  id && tx.get(table, id) ? id : null;

export function editArtworks({ store }: Storage, ids: string[], edit: ArtworkEdit): Promise<void> {
  return store.write(
    (tx) => {
      const patch = checked(artworkRule.partial(), edit);
      if (patch.childId) patch.childId = existingId(tx, 'children', patch.childId);
      for (const id of ids) tx.update('artworks', id, patch);
    },
    { showAtOnce: true },
  );
}

/** Turns pieces or drafts a quarter clockwise. The darkroom rewrites their files afterwards. */
export function rotatePieces({ store }: Storage, table: 'artworks' | 'drafts', ids: string[]): Promise<void> {
  return store.write(
    (tx) => {
      for (const id of ids) tx.update(table, id, { rotation: turned(tx.get(table, id)?.rotation ?? 0, 90) });
    },
    { showAtOnce: true },
  );
}

/** Removes pieces with all that hangs on them: list items, covers, voice notes and files. */
export function removeArtworks(tx: Transaction, ids: string[]): void {
  const removed = new Set(ids);
  for (const kind of COLLECTIONS) {
    for (const item of tx.all(kind.table)) {
      if (removed.has(item.artworkId)) tx.remove(kind.table, item.id);
    }
  }
  for (const table of ['albums', 'books'] as const) {
    for (const { id, coverArtworkId } of tx.all(table)) {
      if (coverArtworkId && removed.has(coverArtworkId)) tx.update(table, id, { coverArtworkId: null });
    }
  }
  for (const id of ids) {
    for (const table of ['voiceNotes', 'pictures', 'artworks'] as const) tx.remove(table, id);
  }
}

export function deleteArtworks({ store }: Storage, ids: string[]): Promise<void> {
  return store.write((tx) => removeArtworks(tx, ids));
}
