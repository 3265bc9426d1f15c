import type { Quad } from '../../base/geometry';
import type { Evidence } from './evidence';
import { cornerMerits, crossing, firstGuesses, NARROWEST } from './guesses';

/** One guess at the sheet. The four borders of the photo make the guess that there is nothing to crop. */
export interface Outline {
  /** For each side, its place in its axis's lines. */
  picks: number[];
  /** In the small photo's pixels. */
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

/** Widths of a frame or a margin, in the small photo's pixels. PhotoInput ones lie inside an outline. */
const BORDER_WIDTHS = [-24, -16, -11, -7, -4.5, -3, 3, 6, 11];

/** The corners, unless the lines cross over or meet far outside the photo. */
function cornersOf({ axes, small: { width, height } }: Evidence, picks: number[]): Quad | null {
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

/** Moves every side that can to a parallel line about `width` further out. One side at a time never crosses a frame. */
function acrossBorder(
  { axes }: Evidence,
  { picks, corners }: Outline,
  width: number,
  meritOf: (picks: number[]) => number,
): number[] {
  'worklet';
  return picks.map((pick, side) => {
    const { lines } = axes[side % 2];
    const along = side % 2 ? (corners[0].y + corners[2].y) / 2 : (corners[0].x + corners[2].x) / 2;
    const swapped = picks.slice();
    let best = pick;
    for (let other = 0, most = -Infinity; other < lines.length; other++) {
      const turn = lines[other].slope - lines[pick].slope;
      const gap =
        (lines[other].offset - lines[pick].offset + turn * along) /
        (side === 0 || side === 3 ? -width : width);
      if (turn * turn > 0.003 || gap < 0.7 || gap > 1.4) continue;
      swapped[side] = other;
      if (meritOf(swapped) <= most) continue;
      most = meritOf(swapped);
      best = other;
    }
    return best;
  });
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
    if (climbed.size % 2 === 1)
      for (const width of BORDER_WIDTHS) consider(acrossBorder(evidence, next, width, meritOf));
  }
}
