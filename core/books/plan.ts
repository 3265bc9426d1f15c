import chunk from 'lodash/chunk';
import times from 'lodash/times';

import type { Size } from '../base/geometry';
import { yearOf } from '../base/made-on';
import type { Book } from '../storage/records';
import { bindingOf, BINDINGS, BOUND, roundedUp } from './binding';
import { isPiece, MOST_ON_A_PAGE, type BookContents, type BookPiece } from './contents';
import { DRAWING_PROMPTS } from './layout/drawing-page';
import { tightestArea } from './layout/frame';
import type { Pattern } from './layout/gallery';
import { galleryPagesOf } from './layout/gallery-pages';
import { storyFitsInGrid } from './layout/grid';
import { withoutStory } from './layout/label';
import { storyFitsAlone } from './layout/single';
import { storyPagesOf, type StoryPart } from './layout/stories';
import { timelineRoom } from './layout/timeline';
import { wordPagesOf } from './layout/word-pages';
import { wholeOf } from './page';
import { INCH, MARGIN, pageSizeOf } from './paper';
import { remembered } from './remembered';
import type { Stack } from './typeset';

type ArtPage = { pieces: BookPiece[] } & (
  { kind: 'single' | 'grid' } | { kind: 'timeline'; headed: boolean } | { kind: 'gallery'; pattern: Pattern }
);

type PageContent =
  | ArtPage
  | { kind: 'title' | 'closing' | 'blank' }
  | { kind: 'drawing'; prompt: string }
  | { kind: 'dedication'; words: Stack }
  | { kind: 'text'; id: string; words: Stack }
  | { kind: 'year'; year: number }
  | { kind: 'stories'; parts: StoryPart[] };

/** What is on an inside page. Page 1 is a right-hand page. */
export type PlannedPage = PageContent & { number: number };

export interface BookPlan {
  contents: BookContents;
  /** With the padding. */
  pages: PlannedPage[];
  /** How many pages there are without the padding. */
  length: number;
  /** The page on which each piece or text page begins, by its id. */
  numbers: Map<string, number>;
  innerMargin: number;
}

/** A page of art, followed by the stories that it has no room for. */
function withStoryPages(page: ArtPage, area: Size, fits: (piece: BookPiece) => boolean): PageContent[] {
  const long = page.pieces.filter((piece) => !fits(piece));
  return [
    { ...page, pieces: page.pieces.map((piece) => (long.includes(piece) ? withoutStory(piece) : piece)) },
    ...storyPagesOf(long, area).map((parts) => ({ kind: 'stories' as const, parts })),
  ];
}

const alone = (piece: BookPiece, area: Size): PageContent[] =>
  withStoryPages({ kind: 'single', pieces: [piece] }, area, () => storyFitsAlone(piece, area));

/** A run of pieces between text pages, and what its pages depend on. */
interface Run {
  pieces: BookPiece[];
  area: Size;
  book: Book;
  firstNumber: number;
  /** The last piece of the run before. */
  previous: BookPiece | undefined;
}

const TEMPLATES: Record<Book['template'], (run: Run) => PageContent[]> = {
  minimal: ({ pieces, area }) => pieces.flatMap((piece) => alone(piece, area)),

  grid: ({ pieces, area }) =>
    chunk(pieces, MOST_ON_A_PAGE).flatMap((four) =>
      withStoryPages({ kind: 'grid', pieces: four }, area, (piece) => storyFitsInGrid(piece, area)),
    ),

  timeline: ({ pieces, area, book, previous }) =>
    pieces.flatMap((piece, at) => {
      const [year, before] = [yearOf(piece.artwork.madeOn), pieces[at - 1] ?? previous];
      const opensYear = !before || yearOf(before.artwork.madeOn) !== year;
      const headed = opensYear && !book.yearOpeners;
      const pages = withStoryPages({ kind: 'timeline', pieces: [piece], headed }, area, () =>
        storyFitsAlone(piece, timelineRoom(wholeOf(area), headed)),
      );
      return opensYear && book.yearOpeners ? [{ kind: 'year', year }, ...pages] : pages;
    }),

  gallery: (run) =>
    galleryPagesOf(run.pieces, run.area, run.firstNumber).flatMap(({ pieces, pattern }) =>
      pieces.length === 1 ? alone(pieces[0], run.area) : { kind: 'gallery', pieces, pattern },
    ),
};

function pagesOf({ book, entries, pieces }: BookContents): PageContent[] {
  if (pieces.length === 0) return [];
  const area = tightestArea(pageSizeOf(book));
  const pages: PageContent[] = book.titlePage ? [{ kind: 'title' }] : [];
  const dedication = book.dedication ? wordPagesOf({ heading: '', body: book.dedication }, area) : [];
  for (const words of dedication) pages.push({ kind: 'dedication', words });

  const waiting: BookPiece[] = [];
  let previous: BookPiece | undefined;
  const endRun = (): void => {
    const run = waiting.splice(0);
    pages.push(
      ...TEMPLATES[book.template]({ pieces: run, area, book, firstNumber: pages.length + 1, previous }),
    );
    previous = run.at(-1) ?? previous;
  };
  for (const entry of entries) {
    if (isPiece(entry)) {
      waiting.push(entry);
      continue;
    }
    endRun();
    for (const words of wordPagesOf(entry, area)) pages.push({ kind: 'text', id: entry.id, words });
  }
  endRun();
  return book.closingPage ? [...pages, { kind: 'closing' }] : pages;
}

function paddingFor(book: Book, length: number): PageContent[] {
  const binding = bindingOf(book);
  if (!binding || length === 0) return [];
  const whole = Math.max(roundedUp(binding, length), book.drawingPages ? BINDINGS[binding].fewestPages : 0);
  return times(whole - length, (at) =>
    book.drawingPages
      ? { kind: 'drawing', prompt: DRAWING_PROMPTS[at % DRAWING_PROMPTS.length] }
      : { kind: 'blank' },
  );
}

function plan(contents: BookContents): BookPlan {
  const { book } = contents;
  const own = pagesOf(contents);
  const pages = [...own, ...paddingFor(book, own.length)].map((page, at) => ({ ...page, number: at + 1 }));
  const numbers = new Map<string, number>();
  for (const page of pages) {
    const entries = 'pieces' in page ? page.pieces : page.kind === 'text' ? [page] : [];
    for (const { id } of entries) if (!numbers.has(id)) numbers.set(id, page.number);
  }
  const innerMargin = bindingOf(book) ? BOUND.innerMargin(pages.length) * INCH : MARGIN;
  return { contents, pages, length: own.length, numbers, innerMargin };
}

/** A book as a list of pages. Everything that counts, names or draws a page starts from this. */
export const planOf = remembered(plan);

/** Names one of a book's pieces in a message. */
export const nameOf = ({ numbers }: BookPlan, { id, artwork }: BookPiece): string =>
  `“${artwork.title || 'Untitled'}” (page ${numbers.get(id)})`;
