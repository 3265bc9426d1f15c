import { z } from 'zod';

import type { Binding, Book } from '../storage/records';

/** A length in inches for each range of page counts. */
type Steps = [upToPages: number, inches: number][];

const stepped =
  (steps: Steps) =>
  (pages: number): number =>
    (steps.find(([upTo]) => pages <= upTo) ?? steps[steps.length - 1])[1];

export interface BindingRules {
  name: string;
  /** What a print service calls it. */
  tradeName: string;
  fewestPages: number;
  mostPages: number;
  /** The page count is a multiple of this. */
  pagesAtATime: number;
  landscape: boolean;
  /** How far the cover reaches past the trim on every side, in inches. A hardcover's wraps round the board. */
  coverBleed: number;
  /** In inches. Null where the cover is only folded. */
  spine: ((pages: number) => number) | null;
}

/** Counts every inside page but padding. */
export const MAX_PAGES = 200;

/** Lulu's rules, since it prints single copies in all four of our sizes. */
export const BINDINGS: Record<Binding, BindingRules> = {
  hardcover: {
    name: 'Hardcover',
    tradeName: 'casewrap',
    fewestPages: 24,
    mostPages: MAX_PAGES,
    pagesAtATime: 2,
    landscape: true,
    coverBleed: 0.875,
    spine: stepped([
      [84, 0.25],
      [140, 0.5],
      [168, 0.625],
      [194, 0.688],
      [222, 0.75],
    ]),
  },
  paperback: {
    name: 'Paperback',
    tradeName: 'perfect bound',
    fewestPages: 32,
    mostPages: MAX_PAGES,
    pagesAtATime: 2,
    landscape: true,
    coverBleed: 0.125,
    spine: (pages) => pages / 444 + 0.06,
  },
  booklet: {
    name: 'Booklet',
    tradeName: 'saddle stitch',
    fewestPages: 4,
    mostPages: 48,
    pagesAtATime: 4,
    landscape: false,
    coverBleed: 0.125,
    spine: null,
  },
};

/** What holds for every binding, in inches. */
export const BOUND = {
  bleed: 0.125,
  /** A thin book may have as little as 0.5, but its pictures would then curve into the fold. */
  innerMargin: stepped([
    [150, 0.75],
    [MAX_PAGES, 1],
  ]),
  spineTextAbovePages: 80,
  clearOfSpineFolds: 0.125,
};

export const bindingOf = ({ exportAs }: Pick<Book, 'exportAs'>): Binding | null =>
  exportAs === 'pages' || exportAs === 'withCover' ? null : exportAs;

/** The page count once the last leaf or folded sheet is filled up. */
export function roundedUp(binding: Binding, pages: number): number {
  const { pagesAtATime } = BINDINGS[binding];
  return Math.ceil(pages / pagesAtATime) * pagesAtATime;
}

export interface Spine {
  inches: number;
  typed: boolean;
}

/** The spine of a book with this many pages, padding included. Null if it has none. */
export function spineOf(book: Book, pages: number): Spine | null {
  const binding = bindingOf(book);
  const usual = binding && BINDINGS[binding].spine;
  if (!usual) return null;
  const { typedSpine } = book;
  return typedSpine?.binding === binding && typedSpine.pages === pages
    ? { inches: typedSpine.inches, typed: true }
    : { inches: usual(pages), typed: false };
}

const SPINE_HINT = 'Enter the width in inches, from 0 to 3.';
export const spineRule = z.number(SPINE_HINT).min(0, SPINE_HINT).max(3, SPINE_HINT);
