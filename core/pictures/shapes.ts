import { turnedSize, type Size } from '../base/geometry';
import type { Snapshot } from '../storage/snapshot';
import { pendingTurn } from './picture-maker';

/** A piece's picture's size as the user has turned it, even if its file awaits the rewrite. */
export function shownSize(
  { artworks, pictures }: Pick<Snapshot, 'artworks' | 'pictures'>,
  id: string,
): Size | undefined {
  const [artwork, picture] = [artworks.get(id), pictures.get(id)];
  return artwork && picture && turnedSize(picture, pendingTurn(artwork, picture));
}
