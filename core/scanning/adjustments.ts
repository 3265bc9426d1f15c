import { UserError } from '../base/errors';
import { isConvex, turned, type Quad, type Rotation } from '../base/geometry';
import { UNCROPPED, type Crop, type Look, type Recipe } from '../base/recipe';
import type { Draft } from '../storage/local-records';
import type { Storage } from '../storage/storage';
import { everyCard, updateCard } from './cards';

/** How a picture is made from its original, which itself never changes. */
export type Adjustment = Partial<Look & Pick<Draft, 'doubtful'>>;

/** A crop with straight sides. */
export const cropAt = (cropQuad: Quad): Crop => ({ ...UNCROPPED, cropQuad });

export const foundCropOf = ({ foundQuad, foundBends }: Draft): Crop | null =>
  foundQuad && { ...cropAt(foundQuad), bends: foundBends };

/**
 * Adjusts a draft or a saved piece. `adjust` is given the piece as the write finds it, so quick taps add up. New
 * corners drop the bends and cut-out that don't come with them. What the user chose needs no more checking or tidying.
 */
export function adjustPiece(
  { store }: Storage,
  id: string,
  adjust: (piece: Recipe) => Adjustment,
): Promise<void> {
  return store.write(
    (tx) => {
      const draft = tx.get('drafts', id);
      const piece = draft ?? tx.get('artworks', id);
      if (!piece) return;
      const { doubtful, ...change } = adjust(piece);
      if (change.cropQuad && !isConvex(change.cropQuad)) throw new UserError('The corners can’t cross.');
      const look = { ...(change.cropQuad && cropAt(change.cropQuad)), ...change };
      if (!draft) return tx.update('artworks', id, look);
      const isCropped = !!(change.cropQuad ?? change.bends ?? change.cutOut);
      tx.update('drafts', id, {
        ...look,
        doubtful: doubtful ?? (draft.doubtful && !isCropped),
        cropChosen: draft.cropChosen || isCropped,
        colourChosen: draft.colourChosen || (change.colour ?? draft.colour) !== draft.colour,
      });
    },
    { showAtOnce: true },
  );
}

export function rotateAll({ store }: Storage, by: Rotation): Promise<void> {
  return store.write(
    (tx) =>
      everyCard(tx).forEach(({ id, rotation }) => updateCard(tx, id, { rotation: turned(rotation, by) })),
    { showAtOnce: true },
  );
}
