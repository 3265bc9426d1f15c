import { UserError } from '../errors';
import type { Storage } from '../pegline';
import { isConvex, isWholePhoto } from '../pictures/geometry';
import type { Draft, Recipe } from '../storage/records';
import type { Transaction } from '../storage/transaction';

/** How a picture is made from its original, which itself never changes. */
export type Adjustment = Partial<Pick<Recipe, 'cropQuad' | 'rotation' | 'brighten'>>;

/** An import in which a sheet was found, and which is still uncropped. */
export const isCropOffered = ({ source, foundQuad, cropQuad }: Draft): boolean =>
  source === 'import' && !!foundQuad && !isWholePhoto(foundQuad) && isWholePhoto(cropQuad);

/** An uncropped import can't have been cut into, however unsure the finder was. */
export const needsCheck = ({ doubtful, source, cropQuad }: Draft): boolean =>
  doubtful && (source === 'scan' || !isWholePhoto(cropQuad));

/** Adjusts drafts or saved pieces. A crop that the user chose needs no more checking. */
export function adjustPieces(
  { store }: Storage,
  ids: string[],
  { doubtful, ...adjustment }: Adjustment & { doubtful?: boolean },
): Promise<void> {
  return store.write(
    (tx) => {
      const { cropQuad } = adjustment;
      if (cropQuad && !isConvex(cropQuad)) throw new UserError('The corners can’t cross.');
      for (const id of ids) {
        const draft = tx.get('drafts', id);
        if (draft)
          tx.update('drafts', id, { ...adjustment, doubtful: doubtful ?? (draft.doubtful && !cropQuad) });
        else tx.update('artworks', id, adjustment);
      }
    },
    { showAtOnce: true },
  );
}

export function cropToFoundEdges({ store }: Storage, ids: string[]): Promise<void> {
  return store.write(
    (tx) => {
      for (const id of ids) {
        const cropQuad = tx.get('drafts', id)?.foundQuad;
        if (cropQuad) tx.update('drafts', id, { cropQuad });
      }
    },
    { showAtOnce: true },
  );
}

export function removeCards(tx: Transaction, ids: string[]): void {
  for (const id of ids) {
    // A card that has been saved meanwhile has handed its picture on.
    if (tx.get('drafts', id)) tx.remove('pictures', id);
    tx.remove('drafts', id);
    tx.remove('shots', id);
  }
}

export function emptyBin(tx: Transaction): void {
  removeCards(
    tx,
    tx.all('drafts').flatMap(({ id, binned }) => (binned ? id : [])),
  );
}

/** Deletes a draft. That can be undone until the next is deleted, the batch is saved or the app restarts. */
export function binDraft({ store }: Storage, id: string): Promise<void> {
  return store.write(
    (tx) => {
      if (tx.get('drafts', id)?.binned !== false) return;
      emptyBin(tx);
      tx.update('drafts', id, { binned: true });
    },
    { showAtOnce: true },
  );
}

export function restoreDraft({ store }: Storage, id: string): Promise<void> {
  return store.write((tx) => tx.update('drafts', id, { binned: false }));
}
