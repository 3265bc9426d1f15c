import sortBy from 'lodash/sortBy';

import { existingId } from '../library/artworks';
import { ALBUM, appendItems } from '../library/collections';
import type { MadeOn } from '../library/made-on';
import type { Pegline, Storage } from '../pegline';
import type { WorkOptions } from '../services';
import { derived } from '../storage/derived';
import type { Transaction } from '../storage/transaction';

export interface BatchDetails {
  childId: string | null;
  albumId: string | null;
  madeOn: MadeOn;
}

/** Everything in Review, in the order that it was taken. */
export const listCards = derived(['shots', 'drafts'], ({ shots, drafts }) =>
  sortBy([...shots.values(), ...drafts.values()], 'position'),
);

export function discardCards({ store }: Storage, ids: string[]): Promise<void> {
  return store.write((tx) => {
    for (const id of ids) for (const table of ['shots', 'drafts', 'pictures'] as const) tx.remove(table, id);
  });
}

/** The artwork takes over the draft's id, original and picture, so no file moves. */
function keepDraft(
  tx: Transaction,
  id: string,
  { childId, albumId, madeOn }: BatchDetails,
  createdAt: number,
): void {
  const draft = tx.get('drafts', id);
  if (!draft) return;
  const { originalPath, originalWidth, originalHeight, cropQuad, rotation, brighten, source } = draft;
  tx.remove('drafts', id);
  tx.put('artworks', id, {
    ...{
      originalPath,
      originalWidth,
      originalHeight,
      cropQuad,
      rotation,
      brighten,
      source,
      madeOn,
      createdAt,
    },
    childId: existingId(tx, 'children', childId),
    title: '',
    note: '',
    tags: [],
    favourite: false,
  });
  if (albumId) appendItems(tx, ALBUM, albumId, [id]);
}

/** Saves piece by piece, and returns their ids. After a failure, the unsaved ones are still drafts. */
export async function saveBatch(
  pegline: Pegline,
  details: BatchDetails,
  { onProgress }: WorkOptions = {},
): Promise<string[]> {
  const { store, intake, darkroom, settings, services } = pegline;
  await intake.settled();
  const ids = sortBy([...store.getState().drafts.values()], 'position').map(({ id }) => id);
  const startedAt = services.now();
  await settings.update({ lastChildId: details.childId });
  for (const [index, id] of ids.entries()) {
    onProgress?.(index, ids.length);
    await darkroom.finish(id);
    // A millisecond apart, so that `createdAt` holds the capture order.
    await store.write((tx) => keepDraft(tx, id, details, startedAt + index));
  }
  return ids;
}

export function cropToFoundEdges({ store }: Storage, ids: string[]): Promise<void> {
  return store.write((tx) => {
    for (const id of ids) {
      const cropQuad = tx.get('drafts', id)?.foundQuad;
      if (cropQuad) tx.update('drafts', id, { cropQuad });
    }
  });
}
