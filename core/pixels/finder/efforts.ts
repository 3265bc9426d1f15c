import type { BoxSearch } from './boxes';
import type { Judges } from './judges';
import type { Search } from './outlines';

export interface Thoroughness extends Search, BoxSearch {
  /** The long side of the small photo. */
  smallSide: number;
  /** How many lines are kept on each axis. */
  lines: number;
  /** Which network steers the search, and how many of its best outlines go on to be chosen from. */
  guide: keyof Judges;
  finalists: number;
}

// prettier-ignore
export const THOROUGHNESS = {
  live: { smallSide: 160, lines: 12, guesses: 10, rounds: 2, swaps: 4, faint: false, guide: 'scout', finalists: 6, segments: 50, boxes: 36 },
  /** The first look at a still. */
  quick: { smallSide: 208, lines: 12, guesses: 8, rounds: 2, swaps: 4, faint: true, guide: 'scout', finalists: 6, segments: 60, boxes: 16 },
  /** At what that leaves in doubt. */
  close: { smallSide: 320, lines: 24, guesses: 40, rounds: 5, swaps: 10, faint: true, guide: 'judge', finalists: 20, segments: 140, boxes: 80 },
  /** At what is still in doubt. Another size gives other lines, and so a second opinion. */
  again: { smallSide: 264, lines: 32, guesses: 50, rounds: 5, swaps: 12, faint: true, guide: 'judge', finalists: 20, segments: 0, boxes: 0 },
  /** At one piece among others. */
  among: { smallSide: 208, lines: 18, guesses: 20, rounds: 3, swaps: 7, faint: true, guide: 'judge', finalists: 14, segments: 0, boxes: 0 },
} satisfies Record<string, Thoroughness>;
