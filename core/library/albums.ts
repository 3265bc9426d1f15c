import { z } from 'zod';

import type { Storage } from '../pegline';
import { createLimited } from '../pro/limits';
import { derived } from '../storage/derived';
import type { Album } from '../storage/records';
import type { Snapshot } from '../storage/transaction';
import { existingId } from './artworks';
import { ALBUM, itemId } from './collections';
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

export function setAlbumCover({ store }: Storage, id: string, artworkId: string): Promise<void> {
  return store.write((tx) => {
    if (tx.get('albumItems', itemId(id, artworkId))) tx.update('albums', id, { coverArtworkId: artworkId });
  });
}
