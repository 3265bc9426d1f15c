import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';

import { yearOf } from '../base/made-on';
import { derived } from '../storage/derived';
import type { Artwork } from '../storage/records';
import type { Snapshot } from '../storage/snapshot';
import { albumPieceIds, albumsByPiece, listAlbums } from './albums';
import { listArtworks } from './artworks';
import { listChildren } from './children';
import { byCapture, compareText, ordering, type Ordering } from './ordering';
import { search } from './search';

export type Sort = 'newest' | 'oldest' | 'madeNewest' | 'madeOldest' | 'child' | 'album';

export interface Query {
  text: string;
  /** Null asks for the pieces with no child. */
  childId?: string | null;
  /** Null asks for the pieces in no album. */
  albumId?: string | null;
  /** The year in which they were made. */
  year?: number;
  favourites: boolean;
  sort: Sort;
}

export const EVERYTHING: Query = { text: '', favourites: false, sort: 'newest' };

export interface Section {
  title?: string;
  /** The child's crayon, in a section of their pieces. */
  colour?: string;
  ids: string[];
}

const TABLES = ['artworks', 'pictures', 'children', 'albums', 'albumItems'] as const;
type Tables = Pick<Snapshot, (typeof TABLES)[number]>;
type Divide = (pieces: Artwork[], tables: Tables) => Section[];

const idsOf = (pieces: Artwork[] = []): string[] => pieces.map(({ id }) => id);

const undivided: Divide = (pieces) => [{ ids: idsOf(pieces) }];

const byYear: Divide = (pieces) => {
  const sections: Section[] = [];
  let year: number | undefined;
  for (const { id, madeOn } of pieces) {
    if (yearOf(madeOn) !== year) {
      year = yearOf(madeOn);
      sections.push({ title: String(year), ids: [] });
    }
    sections[sections.length - 1].ids.push(id);
  }
  return sections;
};

const byChild: Divide = (pieces, tables) => {
  const theirs = groupBy(pieces, ({ childId }) => (childId && tables.children.has(childId) ? childId : ''));
  return [
    ...listChildren(tables).map(({ id, name, colour }) => ({ title: name, colour, ids: idsOf(theirs[id]) })),
    { title: 'No child', ids: idsOf(theirs['']) },
  ];
};

/** A piece shows under each of its albums. */
const byAlbum: Divide = (pieces, tables) => {
  const albumsOf = albumsByPiece(tables);
  const sections = new Map<string, Section>(
    listAlbums(tables).map(({ id, name }) => [id, { title: name, ids: [] }]),
  );
  sections.set('', { title: 'No album', ids: [] });
  for (const { id } of pieces) {
    for (const albumId of albumsOf.get(id) ?? ['']) sections.get(albumId)?.ids.push(id);
  }
  return [...sections.values()];
};

const inCaptureOrder = ordering(byCapture);
export const oldestMadeFirst = ordering((a, b) => compareText(a.madeOn, b.madeOn) || byCapture(a, b));

const SORTS: Record<Sort, [Ordering, Divide]> = {
  newest: [listArtworks, undivided],
  oldest: [inCaptureOrder, undivided],
  madeNewest: [ordering((a, b) => compareText(b.madeOn, a.madeOn) || byCapture(a, b)), byYear],
  madeOldest: [oldestMadeFirst, byYear],
  child: [inCaptureOrder, byChild],
  album: [inCaptureOrder, byAlbum],
};

export const isSort = (name: string): name is Sort => name in SORTS;

/** The years in which pieces were made, the latest first. */
export const listYears = derived(['artworks'], ({ artworks }) =>
  [...new Set(Array.from(artworks.values(), ({ madeOn }) => yearOf(madeOn)))].sort((a, b) => b - a),
);

/** A filter whose child or album has been deleted no longer applies. */
function filtered(tables: Tables, all: Artwork[], { childId, albumId, year, favourites }: Query): Artwork[] {
  let pieces = favourites ? all.filter((piece) => piece.favourite) : all;
  if (year !== undefined) pieces = pieces.filter(({ madeOn }) => yearOf(madeOn) === year);
  if (childId === null || (childId && tables.children.has(childId))) {
    pieces = pieces.filter((piece) => piece.childId === childId);
  }
  if (albumId === null) {
    const albumsOf = albumsByPiece(tables);
    pieces = pieces.filter(({ id }) => !albumsOf.has(id));
  } else if (albumId && tables.albums.has(albumId)) {
    const members = new Set(albumPieceIds(tables, albumId));
    pieces = pieces.filter(({ id }) => members.has(id));
  }
  return pieces;
}

/**
 * A live query for the pieces that match, in sections with none empty. It returns the very same result after
 * an edit that moved nothing, so a grid stays as it is.
 */
export function browse(query: Query, offers?: (id: string) => boolean): (tables: Tables) => Section[] {
  const [order, divide] = SORTS[query.sort];
  let sections: Section[] = [];
  return derived([...TABLES], (tables) => {
    const offered = offers ? order(tables).filter(({ id }) => offers(id)) : order(tables);
    const pieces = search(tables, filtered(tables, offered, query), query.text);
    const found = divide(pieces, tables).filter(({ ids }) => ids.length > 0);
    if (!isEqual(found, sections)) sections = found;
    return sections;
  });
}

/** Each piece once, in the order shown. */
export const idsIn = (sections: Section[]): string[] =>
  sections.length === 1 ? sections[0].ids : [...new Set(sections.flatMap(({ ids }) => ids))];
