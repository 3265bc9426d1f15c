import { UserError } from '../base/errors';
import { safeFileName } from '../base/words';
import { childOf } from '../library/captions';
import type { Artwork } from '../storage/records';
import type { Snapshot } from '../storage/snapshot';
import type { WithPictures } from './picture-maker';

/** "Title by Name (2024-03-17).jpg", in the folder that the next launch empties. */
export function sharingPath(records: Snapshot, artwork: Artwork, ending: string = ''): string {
  const child = childOf(records, artwork);
  const name = safeFileName(`${artwork.title || 'Artwork'}${child ? ` by ${child.name}` : ''}`, 'Artwork');
  return `temp/${name} (${artwork.madeOn})${ending}.jpg`;
}

/**
 * Copies a piece's up-to-date picture to a name that its receiver can read, and returns the path. The copy stays
 * until the next start, since the receiving app may open it after the share sheet has closed.
 */
export async function copyForSharing(
  { store, fileKeeper, pictureMaker, services }: WithPictures,
  id: string,
): Promise<string> {
  const picture = await pictureMaker.finish(id);
  const artwork = store.getState().artworks.get(id);
  if (!picture || !artwork) throw new UserError('This piece has been deleted.');

  const path = sharingPath(store.getState(), artwork);
  const bytes = await services.files.read(picture.imagePath);
  await fileKeeper.withNewFiles(async (newFiles) =>
    services.files.move(await newFiles.write('temp', 'jpg', bytes), path),
  );
  return path;
}
