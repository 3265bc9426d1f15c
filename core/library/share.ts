import { UserError } from '../errors';
import type { Pegline } from '../pegline';
import { safeFileName } from '../words';
import { childOf } from './captions';

/**
 * Copies a piece's up-to-date picture to a name that its receiver can read, and returns the path. The copy stays
 * until the next start, since the receiving app may open it after the share sheet has closed.
 */
export async function copyForSharing(
  { store, vault, darkroom, services }: Pegline,
  id: string,
): Promise<string> {
  const picture = await darkroom.finish(id);
  const artwork = store.getState().artworks.get(id);
  if (!picture || !artwork) throw new UserError('This piece has been deleted.');

  const child = childOf(store.getState(), artwork);
  const name = safeFileName(`${artwork.title || 'Artwork'}${child ? ` by ${child.name}` : ''}`, 'Artwork');
  const path = `temp/${name} (${artwork.madeOn}).jpg`;
  const bytes = await services.files.read(picture.imagePath);
  await vault.withNewFiles(async (newFiles) =>
    services.files.move(await newFiles.write('temp', 'jpg', bytes), path),
  );
  return path;
}
