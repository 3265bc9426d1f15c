import { UserError } from '../base/errors';
import { safeFileName } from '../base/words';
import { childOf } from '../library/captions';
import type { WithPictures } from './picture-maker';

/** A picture of the caption, to be taken over, and the colour that it stands on. */
interface Card {
  captionUri: string;
  ground: string;
}

/**
 * Copies a piece's up-to-date picture, alone or on a card, to a name that its receiver can read, and returns the
 * path. The copy stays until the next start, since the receiving app may open it after the share sheet has closed.
 */
export async function copyForSharing(
  { store, fileKeeper, pictureMaker, services: { files, pixels } }: WithPictures,
  id: string,
  card?: Card,
): Promise<string> {
  const made = await pictureMaker.finish(id);
  const artwork = store.getState().artworks.get(id);
  if (!made || !artwork) throw new UserError('This piece has been deleted.');

  const child = childOf(store.getState(), artwork);
  const name = safeFileName(`${artwork.title || 'Artwork'}${child ? ` by ${child.name}` : ''}`, 'Artwork');
  const path = `temp/${name} (${artwork.madeOn})${card ? ' card' : ''}.jpg`;
  await fileKeeper.withNewFiles(async (newFiles) => {
    let picture = await files.read(made.imagePath);
    if (card) {
      const caption = await files.read(await newFiles.adopt('temp', 'png', card.captionUri));
      picture = (await pixels.run('drawCaptionCard', { picture, caption, ground: card.ground })).bytes;
    }
    await files.move(await newFiles.write('temp', 'jpg', picture), path);
  });
  return path;
}
