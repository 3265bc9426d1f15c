import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';

import { UserError } from '../base/errors';
import { cropOf, lookOf, type Look } from '../base/recipe';
import { renderRecipe, writePicture } from '../pictures/picture-files';
import type { Storage } from '../storage/storage';
import { adjustPiece } from './adjustments';

const GONE = 'This piece has gone.';

/** The parts of a look that differ from before. A crop's fields go together. */
export function changesTo(before: Look, now: Look): Partial<Look> {
  const changed = pickBy(lookOf(now), (value, field) => !isEqual(value, before[field as keyof Look]));
  return isEqual(cropOf(now), cropOf(before)) ? changed : { ...changed, ...cropOf(now) };
}

/**
 * Keeps what was chosen in the corner editor. A saved piece gets its new recipe and picture in one step, so if the
 * picture can't be made or stored, this fails and the piece stays as it was.
 */
export async function recropPiece(storage: Storage, id: string, changes: Partial<Look>): Promise<void> {
  const { services, store, fileKeeper } = storage;
  const { drafts, artworks } = store.getState();
  if (drafts.has(id)) return adjustPiece(storage, id, () => ({ ...changes, doubtful: false }));
  const artwork = artworks.get(id);
  if (!artwork) throw new UserError(GONE);
  if (Object.keys(changes).length === 0) return;

  const recipe = { ...artwork, ...changes };
  const rendered = await renderRecipe(services, recipe);
  await fileKeeper.withNewFiles(async (newFiles) => {
    const picture = await writePicture(newFiles, recipe, rendered);
    await store.write((tx) => {
      if (!tx.get('artworks', id)) throw new UserError(GONE);
      tx.update('artworks', id, changes);
      tx.put('pictures', id, picture);
    });
  });
}
