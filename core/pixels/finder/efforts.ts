import type { Search } from './outlines';

/** A live frame is searched quickly, a still thoroughly. */
export type Effort = 'live' | 'still';

export const EFFORTS: Record<Effort, Search & { smallSide: number; lines: number }> = {
  live: { smallSide: 160, lines: 12, guesses: 12, rounds: 2, swaps: 5 },
  still: { smallSide: 320, lines: 24, guesses: 40, rounds: 4, swaps: 10 },
};
