import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { listArtworks } from '../library/artworks';
import { ALBUM } from '../library/collections';
import type { Artwork } from '../storage/records';
import type { Snapshot } from '../storage/snapshot';

/** The ids of the pieces that match, in the order that they were made. */
export const oldestFirst = (records: Snapshot, matches: (artwork: Artwork) => boolean): string[] =>
  sortBy(listArtworks(records).filter(matches), 'madeOn', 'createdAt').map(({ id }) => id);

/** The ids of the albums' pieces, each album in its own order, and each piece once. */
export const piecesOfAlbums = (records: Snapshot, albumIds: string[]): string[] =>
  uniq(albumIds.flatMap((id) => ALBUM.items(records, id).map(({ artworkId }) => artworkId)));
