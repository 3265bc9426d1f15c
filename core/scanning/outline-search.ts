import type { Crop, Recipe } from '../base/recipe';
import type { Storage } from '../storage/storage';

/** Searches a piece's original for all the pieces in it. */
export async function findPiecesIn({ services }: Storage, { originalPath }: Recipe): Promise<Crop[]> {
  return services.pixels.run('findPieces', { photo: await services.files.read(originalPath) });
}
