import type { Point } from '../../base/geometry';
import type { Axis } from './evidence';
import type { Line } from './lines';

export const NARROWEST = 0.13;
/** A stretch of line must have this much support to count for an outline rather than against it. */
const BREAK_EVEN = 0.33;
const CORNER_CUTS = 7;

export function crossing(level: Line, upright: Line): Point {
  'worklet';
  const x = (upright.offset + upright.slope * level.offset) / Math.max(0.05, 1 - upright.slope * level.slope);
  return { x, y: level.offset + level.slope * x };
}

/** What a line gains by ending at a place: its support so far, less what it takes to break even, and its stopping there. */
function gainAt({ support, isFrame }: Line, along: number): number {
  'worklet';
  if (isFrame) return 0;
  const cuts = support.length - 1;
  const cut = along < 0 ? 0 : along < 2 * cuts ? (along + 1) >> 1 : cuts;
  const before = support[cut] - support[cut > CORNER_CUTS ? cut - CORNER_CUTS : 0];
  const after = support[cut + CORNER_CUTS < cuts ? cut + CORNER_CUTS : cuts] - support[cut];
  return support[cut] - BREAK_EVEN * cut + before - after;
}

/**
 * A quick merit for outlines: support along the sides, lines that stop at the corners, and square angles. It is a
 * sum of one term for each corner. These are the terms of two lines as each corner, clockwise from the top left.
 */
export function cornerMerits(level: Line, upright: Line): number[] {
  'worklet';
  const { x, y } = crossing(level, upright);
  const right = gainAt(level, x);
  const bottom = gainAt(upright, y);
  const skew = (level.slope + upright.slope) / Math.max(0.05, 1 - level.slope * upright.slope);
  const cost = (level.isFrame || upright.isFrame ? 100 : 200) * skew * skew;
  return [-right - bottom - cost, right - bottom - cost, right + bottom - cost, bottom - right - cost];
}

/** For each top and bottom, the best left and right, found in one sweep. Best first. */
export function firstGuesses([levels, uprights]: Axis[]): Line[][] {
  'worklet';
  const merits = levels.lines.map((level) => uprights.lines.map((upright) => cornerMerits(level, upright)));
  const places = uprights.lines.map(({ middle }) => middle / uprights.edges.breadth);
  const count = places.length;
  const guesses: { picks: number[]; merit: number }[] = [];
  for (let top = 0; top < levels.lines.length; top++) {
    for (let bottom = top + 1; bottom < levels.lines.length; bottom++) {
      if (levels.lines[bottom].middle - levels.lines[top].middle < NARROWEST * levels.edges.breadth) continue;
      const guess = { picks: [top, count - 1, bottom, 0], merit: -Infinity };
      for (let right = 1, left = 0, bestLeft = 0, leftMerit = -Infinity; right < count; right++) {
        for (; left < right && places[left] < places[right] - NARROWEST; left++) {
          const merit = merits[top][left][0] + merits[bottom][left][3];
          if (merit <= leftMerit) continue;
          leftMerit = merit;
          bestLeft = left;
        }
        const merit = leftMerit + merits[top][right][1] + merits[bottom][right][2];
        if (merit <= guess.merit) continue;
        guess.merit = merit;
        guess.picks[1] = right;
        guess.picks[3] = bestLeft;
      }
      guesses.push(guess);
    }
  }
  // No line may lead more than a few guesses, which leaves room for quite different outlines.
  const uses = levels.lines.map(() => 0);
  return guesses
    .sort((a, b) => b.merit - a.merit)
    .map(({ picks }) => picks)
    .filter((picks) => uses[picks[0]] < 5 && uses[picks[2]] < 5 && ++uses[picks[0]] && ++uses[picks[2]])
    .map((picks) => picks.map((pick, side) => (side % 2 ? uprights : levels).lines[pick]));
}
