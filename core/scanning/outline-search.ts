import type { Bends } from '../base/bends';
import type { Crop, Recipe } from '../base/recipe';
import type { Storage } from '../storage/storage';

/** Searches a piece's original for all the pieces in it. */
export async function findPiecesIn({ services }: Storage, { originalPath }: Recipe): Promise<Crop[]> {
  return services.pixels.run('findPieces', { photo: await services.files.read(originalPath) });
}

/** Traces the sheet's sides between a recipe's corners. */
export async function findBendsIn(
  { services }: Storage,
  { originalPath, cropQuad }: Recipe,
): Promise<Bends | null> {
  return services.pixels.run('findBends', { photo: await services.files.read(originalPath), cropQuad });
}
