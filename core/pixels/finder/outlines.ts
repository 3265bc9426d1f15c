import type { Quad, Size } from '../../base/geometry';
import type { Axis, Evidence } from './evidence';
import { faintLinesNear } from './faint-lines';
import { cornerMerits, crossing, firstGuesses, NARROWEST } from './guesses';
import type { Line } from './lines';

/** One guess at a sheet. The four borders of the photo make the guess that there is nothing to crop. */
export interface Outline {
  /** Clockwise from the top. */
  lines: Line[];
  /** In the small photo's pixels. */
  corners: Quad;
}

export interface Scored {
  outline: Outline;
  score: number;
}

export interface Search {
  /** How many first guesses are scored. */
  guesses: number;
  /** How many of the best outlines have each side swapped for others. */
  rounds: number;
  /** How many others. */
  swaps: number;
  /** Whether faint lines are looked for beside the best outline. */
  faint: boolean;
}

/** Widths of a frame or a margin, in the small photo's pixels. Negative ones lie inside an outline. */
const BORDER_WIDTHS = [-34, -24, -16, -11, -7, -4.5, -3, 3, 6, 11, 18];

export function outlineOf(lines: Line[]): Outline {
  'worklet';
  const corners: Quad = [
    crossing(lines[0], lines[3]),
    crossing(lines[0], lines[1]),
    crossing(lines[2], lines[1]),
    crossing(lines[2], lines[3]),
  ];
  return { lines, corners };
}

export function isUncropped({ lines }: Outline): boolean {
  'worklet';
  return lines.every(({ isFrame }) => isFrame);
}

/** False where the lines cross over, or meet far outside the photo. */
function isPossible(corners: Quad, { width, height }: Size): boolean {
  'worklet';
  const [a, b, c, d] = corners;
  const shortest = Math.min(
    (b.x - a.x) / width,
    (c.x - d.x) / width,
    (d.y - a.y) / height,
    (c.y - b.y) / height,
  );
  return (
    shortest > 0.7 * NARROWEST &&
    corners.every(({ x, y }) => Math.abs(x / width - 0.5) < 0.8 && Math.abs(y / height - 0.5) < 0.8)
  );
}

function withSide(lines: Line[], side: number, line: Line): Line[] {
  'worklet';
  const swapped = lines.slice();
  swapped[side] = line;
  return swapped;
}

/** All the lines that one side could move to, best first by the quick merit of the two corners that would change. */
function optionsFor(axes: Axis[], lines: Line[], side: number): Line[] {
  'worklet';
  const [before, after, next] = [lines[(side + 3) % 4], lines[(side + 1) % 4], (side + 1) % 4];
  const opposite = lines[(side + 2) % 4].middle;
  const meritOf = (line: Line): number =>
    side % 2
      ? cornerMerits(before, line)[side] + cornerMerits(after, line)[next]
      : cornerMerits(line, before)[side] + cornerMerits(line, after)[next];
  return axes[side % 2].lines
    .filter(({ middle }) => (side === 0 || side === 3 ? middle < opposite : middle > opposite))
    .map((line) => ({ line, merit: line.isFrame ? 1e9 : meritOf(line) }))
    .sort((a, b) => b.merit - a.merit)
    .map(({ line }) => line);
}

/** Moves every side that can to a parallel line about `width` further out. One side at a time never crosses a frame. */
function acrossBorder({ lines, corners }: Outline, options: Line[][], width: number): Line[] {
  'worklet';
  return lines.map((line, side) => {
    const along = side % 2 ? (corners[0].y + corners[2].y) / 2 : (corners[0].x + corners[2].x) / 2;
    const fits = ({ offset, slope }: Line): boolean => {
      const turn = slope - line.slope;
      const gap = (offset - line.offset + turn * along) / (side === 0 || side === 3 ? -width : width);
      return turn * turn <= 0.003 && gap >= 0.7 && gap <= 1.4;
    };
    return options[side].find(fits) ?? line;
  });
}

/** Scores the likeliest outlines, then climbs from the best by changing one side at a time. Best first. */
export function searchOutlines(
  evidence: Evidence,
  search: Search,
  scoreOf: (outline: Outline) => number,
): Scored[] {
  'worklet';
  const { axes, small } = evidence;
  const [levels, uprights] = [axes[0].lines, axes[1].lines];
  const known = [levels.slice(), uprights.slice()];
  const scored: Scored[] = [];
  const tried = new Set<number>();
  const consider = (lines: Line[]): void => {
    const key = lines.reduce((sum, line, side) => sum * 64 + known[side % 2].indexOf(line), 0);
    if (tried.has(key)) return;
    tried.add(key);
    const outline = outlineOf(lines);
    if (isPossible(outline.corners, small)) scored.push({ outline, score: scoreOf(outline) });
  };

  consider([levels[0], uprights[uprights.length - 1], levels[levels.length - 1], uprights[0]]);
  firstGuesses(axes).slice(0, search.guesses).forEach(consider);
  const climbed = new Set<Outline>();
  let faint: Line[][] = [[], [], [], []];
  const climb = (outline: Outline): void => {
    climbed.add(outline);
    // By the second round the best outline is usually about right.
    if (search.faint && climbed.size === 2) {
      faint = faint.map((_, side) => faintLinesNear(evidence, scored[0].outline, side));
      faint.forEach((lines, side) => known[side % 2].push(...lines));
    }
    const best = scored[0].outline.lines;
    const options = outline.lines.map((_, side) => optionsFor(axes, outline.lines, side));
    options.forEach((lines, side) => {
      for (const line of lines.slice(0, search.swaps)) consider(withSide(outline.lines, side, line));
      for (const line of faint[side]) consider(withSide(best, side, line));
    });
    if (climbed.size % 2 === 1)
      for (const width of BORDER_WIDTHS) consider(acrossBorder(outline, options, width));
  };
  for (;;) {
    const next = scored.sort((a, b) => b.score - a.score).find(({ outline }) => !climbed.has(outline));
    if (!next || climbed.size === search.rounds) return scored;
    climb(next.outline);
  }
}
