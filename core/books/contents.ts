import sortBy from 'lodash/sortBy';

import { turnedSize, type Size } from '../base/geometry';
import { counted } from '../base/words';
import { childOf } from '../library/captions';
import { BOOK } from '../library/collections';
import { pendingTurn } from '../pictures/picture-maker';
import { derived } from '../storage/derived';
import type { Artwork, Book, Child, Template } from '../storage/records';
import type { Snapshot } from '../storage/snapshot';

const MAX_PAGES = 200;
export const PIECES_PER_PAGE: Record<Template, number> = { minimal: 1, grid: 4, timeline: 1 };

export interface BookPiece {
  artwork: Artwork;
  child: Child | undefined;
  /** The picture's size as the user has turned it, even if its file awaits the rewrite. */
  pixels: Size;
  captioned: boolean;
}

export interface BookContents {
  book: Book;
  /** In the order that they print. */
  pieces: BookPiece[];
  coverPiece: BookPiece | undefined;
}

const pageCount = (template: Template, pieces: number): number =>
  Math.ceil(pieces / PIECES_PER_PAGE[template]);

export const pagesIn = ({ book, pieces }: BookContents): number => pageCount(book.template, pieces.length);

/** The page that a piece prints on, counted from 1. */
export const pageNumberOf = (template: Template, index: number): number => pageCount(template, index + 1);

/** Names one of a book's pieces in a message. */
export function nameOf({ book, pieces }: BookContents, artworkId: string): string {
  const index = pieces.findIndex(({ artwork }) => artwork.id === artworkId);
  return `“${pieces[index].artwork.title || 'Untitled'}” (page ${pageNumberOf(book.template, index)})`;
}

/** Why a book of this many pieces can't be exported, or null if it can. */
export function exportObstacle(template: Template, pieces: number): string | null {
  if (pieces === 0) return 'Add at least one piece before exporting.';
  const excess = pieces - MAX_PAGES * PIECES_PER_PAGE[template];
  if (excess <= 0) return null;
  const orGrid = pageCount('grid', pieces) <= MAX_PAGES ? ', or use the grid' : '';
  const pages = counted(pageCount(template, pieces), 'page');
  return `This book has ${pages}, and the most is ${MAX_PAGES}. Take out ${counted(excess, 'piece')}${orGrid}.`;
}

export const inPrintOrder = (template: Template, pieces: BookPiece[]): BookPiece[] =>
  template === 'timeline' ? sortBy(pieces, ({ artwork }) => artwork.madeOn) : pieces;

function gather(records: Snapshot, book: Book): BookContents {
  const pieces = BOOK.items(records, book.id).flatMap(({ artworkId, showCaption }) => {
    const artwork = records.artworks.get(artworkId);
    if (!artwork) return [];
    const picture = records.pictures.get(artworkId);
    // A piece that has just been synced or restored has no picture yet. An export waits for it.
    const pixels = picture
      ? turnedSize(picture, pendingTurn(artwork, picture))
      : { width: artwork.originalWidth, height: artwork.originalHeight };
    return { artwork, child: childOf(records, artwork), pixels, captioned: showCaption ?? book.showCaptions };
  });
  const coverPiece = pieces.find(({ artwork }) => artwork.id === book.coverArtworkId) ?? pieces[0];
  return { book, pieces: inPrintOrder(book.template, pieces), coverPiece };
}

const gathered = derived(
  ['bookPages', 'artworks', 'pictures', 'children'],
  () => new WeakMap<Book, BookContents>(),
);

/** A book with its pieces. The result is stable until one of them changes. */
export function contentsOf(records: Snapshot, bookId: string): BookContents | undefined {
  const book = records.books.get(bookId);
  if (!book) return undefined;
  const known = gathered(records);
  if (!known.has(book)) known.set(book, gather(records, book));
  return known.get(book);
}
