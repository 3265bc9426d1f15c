import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';

import type { Size } from '../base/geometry';
import { childOf } from '../library/captions';
import { BOOK } from '../library/collections';
import { shownSize } from '../pictures/shapes';
import { derived } from '../storage/derived';
import type { Artwork, Book, BookItem, Child, TextPage } from '../storage/records';
import type { Snapshot } from '../storage/snapshot';
import { DEFAULTS, type NewFields } from '../storage/tables';
import { MAX_PAGES } from './binding';

/** The choices that a piece can make for itself. Null follows the book. */
export type PieceChoices = Pick<BookItem, 'showCaption' | 'showStory' | 'ownPage'>;

export interface BookPiece extends Record<keyof PieceChoices, boolean> {
  /** The artwork's. */
  id: string;
  artwork: Artwork;
  child: Child | undefined;
  /** The picture's size as the user has turned it, even if its file awaits the rewrite. */
  pixels: Size;
  hasOwnCaptionChoice: boolean;
}

export type BookEntry = BookPiece | TextPage;

export interface BookContents {
  book: Book;
  /** In the order that the user gave them. */
  arranged: BookEntry[];
  /** In the order that they print. */
  entries: BookEntry[];
  pieces: BookPiece[];
  coverPiece: BookPiece | undefined;
}

export const MOST_ON_A_PAGE = 4;
export const MOST_PIECES = MAX_PAGES * MOST_ON_A_PAGE;
const FOLLOWING: PieceChoices = { showCaption: null, showStory: null, ownPage: null };
/** A piece nearer to square than this suits a page either way up. */
const WIDE = 1.1;

export const isPiece = (entry: BookEntry): entry is BookPiece => 'artwork' in entry;

export const aspectOf = ({ pixels }: BookPiece): number => pixels.width / pixels.height;

export const areMostlyWide = (pieces: BookPiece[]): boolean =>
  pieces.filter((piece) => aspectOf(piece) > WIDE).length > pieces.length / 2;

/** What a piece does where it has made no choice of its own. */
export const usualChoices = (book: Book, artwork: Artwork): Record<keyof PieceChoices, boolean> => ({
  showCaption: book.showCaptions,
  showStory: book.showStories,
  ownPage: artwork.favourite,
});

/** Each piece with the text pages just before it, and then the text pages that end the book. */
export function withLeadingTexts(entries: BookEntry[]): {
  runs: Map<BookPiece, BookEntry[]>;
  last: BookEntry[];
} {
  const runs = new Map<BookPiece, BookEntry[]>();
  const waiting: BookEntry[] = [];
  for (const entry of entries) {
    waiting.push(entry);
    if (isPiece(entry)) runs.set(entry, waiting.splice(0));
  }
  return { runs, last: waiting };
}

function byDate(arranged: BookEntry[]): BookEntry[] {
  const { runs, last } = withLeadingTexts(arranged);
  return [...sortBy([...runs], ([piece]) => piece.artwork.madeOn).flatMap(([, run]) => run), ...last];
}

/** A favourite if there is one, and never a piece that the reader meets again on opening the book. */
function usualCoverPiece(pieces: BookPiece[]): BookPiece | undefined {
  const later = pieces.slice(MOST_ON_A_PAGE);
  return later.find(({ artwork }) => artwork.favourite) ?? later[0] ?? pieces.at(-1);
}

export function assemble(book: Book, arranged: BookEntry[]): BookContents {
  const entries = book.template === 'timeline' ? byDate(arranged) : arranged;
  const pieces = entries.filter(isPiece);
  const coverPiece = pieces.find(({ id }) => id === book.coverArtworkId) ?? usualCoverPiece(pieces);
  return { book, arranged, entries, pieces, coverPiece };
}

export type Design = Partial<Omit<Book, 'showCaptions' | 'showStories'>>;

/** The book as it would be after a change. */
export const redesigned = ({ book, arranged }: BookContents, change: Design): BookContents =>
  assemble({ ...book, ...change }, arranged);

function pieceOf(records: Snapshot, book: Book, artwork: Artwork, own: PieceChoices): BookPiece {
  const usual = usualChoices(book, artwork);
  return {
    id: artwork.id,
    artwork,
    child: childOf(records, artwork),
    // A piece that has just been synced or restored has no picture yet. An export waits for it.
    pixels: shownSize(records, artwork.id) ?? {
      width: artwork.originalWidth,
      height: artwork.originalHeight,
    },
    showCaption: own.showCaption ?? usual.showCaption,
    showStory: own.showStory ?? usual.showStory,
    ownPage: own.ownPage ?? usual.ownPage,
    hasOwnCaptionChoice: own.showCaption !== null,
  };
}

// Plans and pages are remembered by these objects, so each stays the same object until it really changes.
const lastPieces = new WeakMap<BookItem, BookPiece>();
const lastContents = new WeakMap<Book, BookContents>();

function gather(records: Snapshot, book: Book): BookContents {
  const texts = [...records.textPages.values()].filter(({ bookId }) => bookId === book.id);
  const placed = sortBy(texts, 'id').map((text): [number, BookEntry] => [text.position, text]);
  for (const item of BOOK.items(records, book.id)) {
    const artwork = records.artworks.get(item.artworkId);
    if (!artwork) continue;
    const [known, fresh] = [lastPieces.get(item), pieceOf(records, book, artwork, item)];
    const piece = known && isEqual(known, fresh) ? known : fresh;
    lastPieces.set(item, piece);
    placed.push([item.position, piece]);
  }
  const arranged = sortBy(placed, 0).map(([, entry]) => entry);
  const last = lastContents.get(book);
  const isSame =
    last?.arranged.length === arranged.length && last.arranged.every((entry, at) => entry === arranged[at]);
  return isSame ? last : assemble(book, arranged);
}

const upToDate = derived(
  ['bookPages', 'textPages', 'artworks', 'pictures', 'children'],
  () => new WeakSet<Book>(),
);

/** A book with all that is in it. The result is the same object until some of that changes. */
export function contentsOf(records: Snapshot, bookId: string): BookContents | undefined {
  const book = records.books.get(bookId);
  if (!book) return undefined;
  if (!upToDate(records).has(book)) lastContents.set(book, gather(records, book));
  upToDate(records).add(book);
  return lastContents.get(book);
}

export type BookFields = Omit<NewFields<'books'>, 'createdAt'>;

/** A book that has no record, such as one that is only offered. */
export function unsavedBook(records: Snapshot, fields: BookFields, artworkIds: string[]): BookContents {
  const book = { ...DEFAULTS.books, ...fields, id: '', createdAt: 0, updatedAt: 0, updatedBy: '' } as Book;
  const artworks = artworkIds.flatMap((id) => records.artworks.get(id) ?? []);
  return assemble(
    book,
    artworks.map((artwork) => pieceOf(records, book, artwork, FOLLOWING)),
  );
}
