import { z } from 'zod';

import { checked } from '../base/rules';
import { createLimited } from '../pro/limits';
import { derived } from '../storage/derived';
import type { Album } from '../storage/records';
import { itemId } from '../storage/relations';
import type { Snapshot } from '../storage/snapshot';
import type { Storage } from '../storage/storage';
import { albumNameKey, albumNameRule } from './album-names';
import { existingId } from './artworks';
import { ALBUM } from './collections';

export interface AlbumInput {
  name: string;
  childId: string | null;
}

/** `ownId` is the album being edited, which may keep its name. */
export function albumRule(albums: Album[], ownId?: string): z.ZodType<AlbumInput, AlbumInput> {
  const isFree = (name: string): boolean =>
    albums.every((album) => album.id === ownId || albumNameKey(album.name) !== albumNameKey(name));
  return z.object({
    name: albumNameRule.refine(isFree, 'You already have an album with this name.'),
    childId: z.string().nullable(),
  });
}

/** Pads numbers, so that "Year 2" comes before "Year 10". */
const sortName = ({ name }: Album): string => name.replace(/\d+/g, (digits) => digits.padStart(8, '0'));

export const listAlbums = derived(['albums'], ({ albums }) =>
  [...albums.values()].sort((a, b) => sortName(a).localeCompare(sortName(b))),
);

/** The album's pieces that have a picture to show, in its order. */
export const albumPieceIds = (snapshot: Pick<Snapshot, 'albumItems' | 'pictures'>, id: string): string[] =>
  ALBUM.items(snapshot, id)
    .map((item) => item.artworkId)
    .filter((artworkId) => snapshot.pictures.has(artworkId));

/** The ids of each piece's albums. A piece that is in none has no entry. */
export const albumsByPiece = derived(['albumItems'], ({ albumItems }) => {
  const albumIds = new Map<string, string[]>();
  for (const { artworkId, albumId } of albumItems.values()) {
    albumIds.set(artworkId, albumIds.get(artworkId)?.concat(albumId) ?? [albumId]);
  }
  return albumIds;
});

export function createAlbum(storage: Storage, input: AlbumInput): Promise<Album> {
  return storage.store.write((tx) => {
    const { name, childId } = checked(albumRule(tx.all('albums')), input);
    return createLimited(storage, tx, 'albums', {
      name,
      childId: existingId(tx, 'children', childId),
    });
  });
}

export function updateAlbum({ store }: Storage, id: string, input: AlbumInput): Promise<void> {
  return store.write((tx) => {
    const { name, childId } = checked(albumRule(tx.all('albums'), id), input);
    tx.update('albums', id, { name, childId: existingId(tx, 'children', childId) });
  });
}

export function setAlbumCover({ store }: Storage, id: string, artworkId: string): Promise<void> {
  return store.write((tx) => {
    if (tx.get('albumItems', itemId(id, artworkId))) tx.update('albums', id, { coverArtworkId: artworkId });
  });
}
