import maxBy from 'lodash/maxBy';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { WHOLE_PHOTO, type Quad } from '@/core/base/geometry';
import { likelyBoxes } from '@/core/pixels/finder/boxes';
import { ramp } from '@/core/pixels/finder/choose';
import { readCrossSection } from '@/core/pixels/finder/cross-section';
import type { Thoroughness } from '@/core/pixels/finder/efforts';
import { gatherEvidence, withLines } from '@/core/pixels/finder/evidence';
import { createDescriber } from '@/core/pixels/finder/features';
import { createRunner, type Network, type Verdict } from '@/core/pixels/finder/network';
import { isUncropped, searchOutlines, type Outline } from '@/core/pixels/finder/outlines';
import { areaInView, toFractions } from '@/core/pixels/finder/overlap';

import type { Random } from '../art/random';
import { compare } from '../scenes/accuracy';
import type { View } from './views';

/** Some outlines of one view, and the right verdict on each. Features are bytes, multiplied by `BYTE_SCALE`. */
export interface Lesson {
  /** A row for each side that an outline has: its own features, and then its cross-section. */
  sides: Int8Array;
  /** For each side of each outline, its row in `sides` and its relations. */
  sideRows: Uint8Array;
  relations: Int8Array;
  wholes: Int8Array;
  /** How well each outline fits the one piece that the lesson ranks. -1 for an outline of another piece. */
  merits: number[];
  /** From 0 to 1. */
  piece: number[];
  exact: number[];
}

export type LessonSearch = Omit<Thoroughness, 'guide' | 'finalists'>;

export const OUTLINES = 24;
export const BYTE_SCALE = 90;
/** Losing part of a piece is worse than keeping as much table. */
const KEEPING_BONUS = 0.3;
/** The merit above which no better outline is looked for. */
const GOOD_ENOUGH = 1.24;
const ORACLE = { guesses: 20, rounds: 3, swaps: 10, faint: true };

function toBytes(rows: number[][]): Int8Array {
  const bytes = new Int8Array(rows.length * rows[0].length);
  let at = 0;
  for (const row of rows)
    for (const value of row) bytes[at++] = Math.max(-127, Math.min(127, Math.round(value * BYTE_SCALE)));
  return bytes;
}

/** An outline holds a piece if it is close to it, or is its frame. */
function truthAbout(quad: Quad, pieces: Quad[]): { piece: number; exact: number; nearest: Quad | null } {
  const [best, ...others] = sortBy(
    (pieces.length > 0 ? pieces : [WHOLE_PHOTO]).map((nearest) => ({ nearest, ...compare(nearest, quad) })),
    ({ overlap }) => -overlap,
  );
  const framed = ramp(best.kept, 0.85, 0.95) * ramp(best.overlap, 0.45, 0.6);
  return {
    piece: others.some(({ kept }) => kept > 0.25) ? 0 : Math.max(framed, ramp(best.overlap, 0.72, 0.85)),
    exact: ramp(best.overlap, 0.925, 0.96),
    nearest: best.overlap > 0.4 ? best.nearest : null,
  };
}

/** The best outline, those that the scout so far likes most, and a few others. Without a scout, they are any. */
export function makeLesson(
  { small, pieces }: View,
  thoroughness: LessonSearch,
  network: Network | null,
  random: Random,
): Lesson {
  const evidence = withLines(gatherEvidence(small), thoroughness.lines);
  const describe = createDescriber(evidence);
  const quadOf = ({ corners }: Outline): Quad => toFractions(corners, small);
  const run = network && createRunner(network, (side) => side.features);
  const scout = (outline: Outline): Verdict => {
    if (run) return run(describe(outline));
    const guess = truthAbout(quadOf(outline), pieces).piece + random.between(-2, 2);
    return { score: guess, piece: guess, exact: guess };
  };
  const liked = searchOutlines(evidence, thoroughness, (outline) => scout(outline).score).map(
    ({ outline }) => outline,
  );

  const target = maxBy(pieces, (piece) => compare(piece, quadOf(liked[0])).overlap) ?? WHOLE_PHOTO;
  const meritOf = memoize((outline: Outline): number => {
    const { overlap, kept } = compare(target, quadOf(outline));
    return overlap + KEEPING_BONUS * kept;
  });
  const favourites = liked.slice(0, pieces.length > 1 ? 5 : 13);
  const bestLiked = maxBy(favourites, meritOf)!;
  const best =
    meritOf(bestLiked) > GOOD_ENOUGH ? bestLiked : searchOutlines(evidence, ORACLE, meritOf)[0].outline;
  const tempting = (worseBy: number): Outline[] =>
    liked
      .slice(favourites.length, 70)
      .filter((outline) => meritOf(outline) < meritOf(best) - worseBy)
      .slice(0, 3);
  const boxes =
    pieces.length !== 1 || random.chance(1 - areaInView(target))
      ? likelyBoxes(evidence, thoroughness, scout).slice(0, pieces.length > 1 ? 16 : 4)
      : [];
  const chosen = uniqBy(
    [
      best,
      ...liked.filter(isUncropped),
      ...favourites,
      ...boxes,
      ...tempting(0.2),
      ...tempting(0.05),
      ...sortBy(liked, () => random.between(0, 1)),
    ],
    ({ corners: [first, , third] }) => first.x + 1e3 * first.y + Math.PI * third.x + Math.E * third.y,
  );

  const outlines = Array.from({ length: OUTLINES }, (_, index) => chosen[index % chosen.length]);
  const descriptions = outlines.map(describe);
  const truths = outlines.map((outline) => truthAbout(quadOf(outline), pieces));
  const allSides = descriptions.flatMap(({ sides }) => sides);
  const sides = uniq(allSides);
  return {
    sides: toBytes(sides.map((side) => side.features.concat(readCrossSection(evidence, side)))),
    sideRows: Uint8Array.from(allSides, (side) => sides.indexOf(side)),
    relations: toBytes(descriptions.flatMap(({ relations }) => relations)),
    wholes: toBytes(descriptions.map(({ whole }) => whole)),
    merits: truths.map(({ nearest }, index) =>
      nearest && nearest !== target ? -1 : meritOf(outlines[index]),
    ),
    piece: truths.map(({ piece }) => piece),
    exact: truths.map(({ exact }) => exact),
  };
}
