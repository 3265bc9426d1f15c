import type { Point, Quad } from '../../pictures/geometry';
import type { Axis, Evidence } from './evidence';
import type { Line } from './lines';

/** One guess at the sheet. The four borders of the photo make the guess that there is nothing to crop. */
export interface Outline {
  /** For each side, its place in its axis's lines. */
  picks: number[];
  /** In the plate's pixels. */
  corners: Quad;
  score: number;
}

export interface Search {
  /** How many first guesses are scored. */
  guesses: number;
  /** How many of the best outlines have each side swapped for others. */
  rounds: number;
  /** How many others. */
  swaps: number;
}

const NARROWEST = 0.13;
/** A stretch of line must have this much support to count for an outline rather than against it. */
const BREAK_EVEN = 0.33;
const CORNER_CUTS = 7;

function crossing(level: Line, upright: Line): Point {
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
function cornerMerits([levels, uprights]: Axis[]): number[][] {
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
function firstGuesses(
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

/** The corners, unless the lines cross over or meet far outside the photo. */
function cornersOf({ axes, plate: { width, height } }: Evidence, picks: number[]): Quad | null {
  'worklet';
  const [top, right, bottom, left] = picks.map((pick, side) => axes[side % 2].lines[pick]);
  const corners: Quad = [
    crossing(top, left),
    crossing(top, right),
    crossing(bottom, right),
    crossing(bottom, left),
  ];
  const [a, b, c, d] = corners;
  const shortest = Math.min(
    (b.x - a.x) / width,
    (c.x - d.x) / width,
    (d.y - a.y) / height,
    (c.y - b.y) / height,
  );
  const near = corners.every(
    ({ x, y }) => Math.abs(x / width - 0.5) < 0.8 && Math.abs(y / height - 0.5) < 0.8,
  );
  return near && shortest > 0.7 * NARROWEST ? corners : null;
}

/** Scores the likeliest outlines, then climbs from the best by changing one side at a time. Best first. */
export function searchOutlines(
  evidence: Evidence,
  search: Search,
  scoreOf: (picks: number[], corners: Quad) => number,
): Outline[] {
  'worklet';
  const { axes } = evidence;
  const count = axes[1].lines.length;
  const merits = cornerMerits(axes);
  const meritOf = (picks: number[]): number =>
    merits[0][picks[0] * count + picks[3]] +
    merits[1][picks[0] * count + picks[1]] +
    merits[2][picks[2] * count + picks[1]] +
    merits[3][picks[2] * count + picks[3]];
  const outlines: Outline[] = [];
  const tried = new Set<number>();
  const consider = (picks: number[]): void => {
    const key = picks.reduce((sum, pick) => sum * 64 + pick);
    const corners = tried.has(key) ? null : cornersOf(evidence, picks);
    tried.add(key);
    if (corners) outlines.push({ picks, corners, score: scoreOf(picks, corners) });
  };
  const borders = [0, count - 1, axes[0].lines.length - 1, 0];
  const swapSides = ({ picks }: Outline): void =>
    borders.forEach((border, side) => {
      const swaps = axes[side % 2].lines.map((_, pick) => {
        const swapped = picks.slice();
        swapped[side] = pick;
        return { swapped, merit: pick === border ? Infinity : meritOf(swapped) };
      });
      swaps
        .filter(({ swapped }) => swapped[0] < swapped[2] && swapped[3] < swapped[1])
        .sort((a, b) => b.merit - a.merit)
        .slice(0, search.swaps)
        .forEach(({ swapped }) => consider(swapped));
    });

  consider(borders);
  firstGuesses(axes, merits).slice(0, search.guesses).forEach(consider);
  const climbed = new Set<Outline>();
  for (;;) {
    const next = outlines.sort((a, b) => b.score - a.score).find((outline) => !climbed.has(outline));
    if (!next || climbed.size === search.rounds) return outlines;
    climbed.add(next);
    swapSides(next);
  }
}
