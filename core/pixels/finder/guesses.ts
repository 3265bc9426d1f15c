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

/** A line's support up to a place, less what it takes to break even; then its support just before and just after. */
function armsAt({ edges: { cuts } }: Axis, { support, isFrame }: Line, along: number): number[] {
  'worklet';
  if (isFrame) return [0, 0, 0];
  const cut = Math.max(0, Math.min(cuts, (along + 1) >> 1));
  const before = support[cut] - support[cut > CORNER_CUTS ? cut - CORNER_CUTS : 0];
  const after = support[cut + CORNER_CUTS < cuts ? cut + CORNER_CUTS : cuts] - support[cut];
  return [support[cut] - BREAK_EVEN * cut, before, after];
}

/**
 * A quick merit for outlines: support along the sides, lines that stop at the corners, and square angles.
 * It is a sum of one term for each corner, tabled here by corner and then by `level * uprights + upright`.
 */
export function cornerMerits([levels, uprights]: Axis[]): number[][] {
  'worklet';
  const merits: number[][] = [[], [], [], []];
  for (const level of levels.lines) {
    for (const upright of uprights.lines) {
      const { x, y } = crossing(level, upright);
      const sideways = armsAt(levels, level, x);
      const downwards = armsAt(uprights, upright, y);
      const right = sideways[0] + sideways[1] - sideways[2];
      const bottom = downwards[0] + downwards[1] - downwards[2];
      const skew = (level.slope + upright.slope) / Math.max(0.05, 1 - level.slope * upright.slope);
      const cost = (level.isFrame || upright.isFrame ? 100 : 200) * skew * skew;
      merits[0].push(-right - bottom - cost);
      merits[1].push(right - bottom - cost);
      merits[2].push(right + bottom - cost);
      merits[3].push(bottom - right - cost);
    }
  }
  return merits;
}

/** For each top and bottom, the best left and right, found in one sweep. Best first. */
export function firstGuesses(
  [levels, uprights]: Axis[],
  [topLeft, topRight, bottomRight, bottomLeft]: number[][],
): number[][] {
  'worklet';
  const places = uprights.lines.map(({ middle }) => middle / uprights.edges.breadth);
  const count = places.length;
  const guesses: { picks: number[]; merit: number }[] = [];
  for (let top = 0; top < levels.lines.length; top++) {
    for (let bottom = top + 1; bottom < levels.lines.length; bottom++) {
      if (levels.lines[bottom].middle - levels.lines[top].middle < NARROWEST * levels.edges.breadth) continue;
      const guess = { picks: [top, count - 1, bottom, 0], merit: -Infinity };
      for (let right = 1, left = 0, bestLeft = 0, leftMerit = -Infinity; right < count; right++) {
        for (; left < right && places[left] < places[right] - NARROWEST; left++) {
          const merit = topLeft[top * count + left] + bottomLeft[bottom * count + left];
          if (merit <= leftMerit) continue;
          leftMerit = merit;
          bestLeft = left;
        }
        const merit = leftMerit + topRight[top * count + right] + bottomRight[bottom * count + right];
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
    .filter((picks) => uses[picks[0]] < 5 && uses[picks[2]] < 5 && ++uses[picks[0]] && ++uses[picks[2]]);
}
