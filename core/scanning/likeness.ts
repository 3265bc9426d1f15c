import mean from 'lodash/mean';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';

import { cellsIn, patchesIn } from '../pixels/checks/fingerprint';
import { missingMarks, type Missing } from '../pixels/checks/match-marks';
import { colourChange, resemblance } from '../pixels/checks/match-patches';
import type { Sighting } from '../pixels/viewfinder-jobs';

export interface Fingerprinted {
  fingerprint: string | null;
}

/** Two views of one piece differ by less than this. */
export interface Tolerance extends Missing {
  colour: number;
}

/** Allows for another angle, another light, and paper that was laid down afresh. */
export const ALIKE: Tolerance = { share: 0.15, together: 16, colour: 0.2 };
/** Tells a drawing from a careful copy of it. */
export const VERY_ALIKE: Tolerance = { share: 0.08, together: 6, colour: 0.16 };

/** How many of the likeliest repeats are compared mark by mark. */
const SHORTLIST = 3;
/** These are correlations. */
const ROUGHLY = 0.55;
const SAME_VIEW = 0.97;

/** The card or view that shows the same piece, whichever way up. */
export function findAlike<Other extends Fingerprinted>(
  fingerprint: string,
  others: Other[],
  tolerance: Tolerance = ALIKE,
): Other | undefined {
  const ways = range(4).map((turns) => patchesIn(fingerprint, turns));
  const guesses = others.flatMap((other) => {
    const theirs = other.fingerprint;
    if (!theirs) return [];
    const patches = patchesIn(theirs);
    return ways.map((way, turns) => ({ other, theirs, patches, turns, likeness: resemblance(way, patches) }));
  });
  return sortBy(guesses, ({ likeness }) => -likeness)
    .slice(0, SHORTLIST)
    .find(({ theirs, patches, turns }) => {
      if (colourChange(ways[turns], patches) >= tolerance.colour) return false;
      const { share, together } = missingMarks(cellsIn(fingerprint, turns), cellsIn(theirs));
      return share < tolerance.share && together < tolerance.together;
    })?.other;
}

export const findRepeat = (fingerprint: string, cards: (Fingerprinted & { id: string })[]): string | null =>
  findAlike(fingerprint, cards)?.id ?? null;

/** Holds also while a hand hides part of the piece. */
export const roughlyAlike = (a: string, b: string): boolean =>
  resemblance(patchesIn(a), patchesIn(b)) > ROUGHLY;

/** Whether nothing has moved between two frames, beyond the trembling of a hand. */
export function isSameView(a: Sighting, b: Sighting): boolean {
  const [first, second] = [a, b].map(({ overview }) => {
    const greens = Array.from(overview).filter((_, at) => at % 4 === 1);
    const level = mean(greens);
    return greens.map((green) => green - level);
  });
  const shared = sum(first.map((green, at) => green * second[at]));
  return shared >= SAME_VIEW * Math.hypot(...first) * Math.hypot(...second);
}
