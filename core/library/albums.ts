import { z } from 'zod';

import type { Storage } from '../pegline';
import { createLimited } from '../pro/limits';
import { derived } from '../storage/derived';
import type { Album } from '../storage/records';
import { existingId } from './artworks';
import { checked, textRule } from './rules';

/** Two album names are the same if their keys are. */
export const albumNameKey = (name: string): string => name.trim().normalize().toLowerCase();

export interface AlbumInput {
  name: string;
  childId: string | null;
}

/** `ownId` is the album being edited, which may keep its name. */
export function albumRule(albums: Album[], ownId?: string): z.ZodType<AlbumInput, AlbumInput> {
  const isFree = (name: string): boolean =>
    albums.every((album) => album.id === ownId || albumNameKey(album.name) !== albumNameKey(name));
  return z.object({
    name: textRule(60, 'Enter a name.').refine(isFree, 'You already have an album with this name.'),
    childId: z.string().nullable(),
  });
}

export const listAlbums = derived(['albums'], ({ albums }) =>
  [...albums.values()].sort((a, b) => a.name.localeCompare(b.name)),
);

export function createAlbum(storage: Storage, input: AlbumInput): Promise<Album> {
  return storage.store.write((tx) => {
    const { name, childId } = checked(albumRule(tx.all('albums')), input);
    return createLimited(storage, tx, 'albums', {
      name,
      childId: existingId(tx, 'children', childId),
      coverArtworkId: null,
    });
  });
}

export function updateAlbum({ store }: Storage, id: string, input: AlbumInput): Promise<void> {
  return store.write((tx) => {
    const { name, childId } = checked(albumRule(tx.all('albums'), id), input);
    tx.update('albums', id, { name, childId: existingId(tx, 'children', childId) });
  });
}
