import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import { turned } from '../base/geometry';
import { isMadeOn } from '../base/made-on';
import { checked, textRule } from '../base/rules';
import { derived } from '../storage/derived';
import type { VoiceNote } from '../storage/records';
import type { Snapshot } from '../storage/snapshot';
import type { Storage } from '../storage/storage';
import type { Table } from '../storage/tables';
import type { Transaction } from '../storage/transaction';
import { byCapture, ordering } from './ordering';
import { removeWithUndo, type Removal } from './recently-deleted';

export const LONGEST_TAG = 40;

export const distinctTags = (tags: string[]): string[] => uniqBy(tags, (tag) => tag.toLowerCase());

export const artworkRule = z.object({
  title: textRule(80),
  note: textRule(1000),
  tags: z.array(textRule(LONGEST_TAG, 'Enter a tag.')).transform(distinctTags),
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

/** Turns pieces or drafts a quarter clockwise. The picture maker rewrites their files afterwards. */
export function rotatePieces({ store }: Storage, table: 'artworks' | 'drafts', ids: string[]): Promise<void> {
  return store.write(
    (tx) => {
      for (const id of ids) tx.update(table, id, { rotation: turned(tx.get(table, id)?.rotation ?? 0, 90) });
    },
    { showAtOnce: true },
  );
}

/** Moves pieces to Recently Deleted. Their list places, covers and voice notes wait with them. */
export const deleteArtworks = (storage: Storage, ids: string[]): Promise<Removal> =>
  removeWithUndo(storage, (tx) => ids.forEach((id) => tx.remove('artworks', id)));

const notesByPiece = derived(
  ['voiceNotes'],
  ({ voiceNotes }) => new Map([...voiceNotes.values()].map((note) => [note.artworkId, note])),
);

export const voiceNoteOf = (
  snapshot: Pick<Snapshot, 'voiceNotes'>,
  artworkId: string,
): VoiceNote | undefined => notesByPiece(snapshot).get(artworkId);
