import type { ColourChoice } from '../base/colour';
import { UserError } from '../base/errors';
import { isConvex, isWholePhoto, turned, type Quad, type Rotation } from '../base/geometry';
import type { Look, Recipe } from '../base/recipe';
import type { Draft } from '../storage/local-records';
import type { Storage } from '../storage/storage';
import type { Transaction } from '../storage/transaction';

/** How a picture is made from its original, which itself never changes. */
export type Adjustment = Partial<Look & Pick<Draft, 'doubtful'>>;

/** An import in which a sheet was found, and which is still uncropped. */
export const isCropOffered = ({ source, foundQuad, cropQuad }: Draft): boolean =>
  source === 'import' && !!foundQuad && !isWholePhoto(foundQuad) && isWholePhoto(cropQuad);

/** An uncropped import can't have been cut into, however unsure the finder was. */
export const needsCheck = ({ doubtful, source, cropQuad }: Draft): boolean =>
  doubtful && (source === 'scan' || !isWholePhoto(cropQuad));

/**
 * Adjusts a draft or a saved piece. `adjust` is given the piece as the write finds it, so quick taps add up. A crop
 * that the user chose needs no more checking.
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
      const { doubtful, ...recipe } = adjust(piece);
      if (recipe.cropQuad && !isConvex(recipe.cropQuad)) throw new UserError('The corners can’t cross.');
      if (draft)
        tx.update('drafts', id, { ...recipe, doubtful: doubtful ?? (draft.doubtful && !recipe.cropQuad) });
      else tx.update('artworks', id, recipe);
    },
    { showAtOnce: true },
  );
}

function cropToSheet(tx: Transaction, id: string): void {
  const cropQuad = tx.get('drafts', id)?.foundQuad;
  if (cropQuad) tx.update('drafts', id, { cropQuad });
}

export function cropToFoundEdges({ store }: Storage, id: string): Promise<void> {
  return store.write((tx) => cropToSheet(tx, id), { showAtOnce: true });
}

export function cropAllImports({ store }: Storage): Promise<void> {
  return store.write((tx) => {
    for (const { id } of tx.all('shots')) tx.update('shots', id, { autoCrop: true });
    for (const { id } of tx.all('drafts').filter(isCropOffered)) cropToSheet(tx, id);
  });
}

type Finish = Pick<Recipe, 'rotation' | 'colour'>;

function changeAll({ store }: Storage, change: (card: Finish) => Partial<Finish>): Promise<void> {
  return store.write(
    (tx) => {
      for (const table of ['shots', 'drafts'] as const)
        for (const card of tx.all(table)) tx.update(table, card.id, change(card));
    },
    { showAtOnce: true },
  );
}

export const rotateAll = (storage: Storage, by: Rotation): Promise<void> =>
  changeAll(storage, ({ rotation }) => ({ rotation: turned(rotation, by) }));

export const colourAll = (storage: Storage, colour: ColourChoice): Promise<void> =>
  changeAll(storage, () => ({ colour }));

/** Searches a piece's original for its sheet. */
export async function findSheetIn({ services }: Storage, { originalPath }: Recipe): Promise<Quad | null> {
  const photo = await services.files.read(originalPath);
  return (await services.pixels.run('look', { photo, effort: 'still' })).finding.quad;
}
