import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import type { Quad } from '@/core/base/geometry';
import { EFFORTS } from '@/core/pixels/finder/efforts';
import { gatherEvidence } from '@/core/pixels/finder/evidence';
import { createDescriber } from '@/core/pixels/finder/features';
import { createJudge, type Weights } from '@/core/pixels/finder/judge';
import { searchOutlines, type Outline } from '@/core/pixels/finder/outlines';
import { toFractions } from '@/core/pixels/finder/overlap';
import { makeSmallPhoto } from '@/core/pixels/finder/small-photo';

import type { Random } from '../art/random';
import { compare } from '../scenes/accuracy';
import { pixelsOf, type Scene } from '../scenes/scene';

/** Some outlines of one scene, and how good each is. Features are stored as bytes, multiplied by `BYTE_SCALE`. */
export interface Lesson {
  /** A table for each side, with a row for each outline: its own features and then its relations. */
  sides: Int8Array[];
  relationCount: number;
  wholes: Int8Array;
  merits: number[];
}

export const OUTLINES = 20;
export const BYTE_SCALE = 90;
const FAVOURITES = 7;
/** Scenes are small, and a working copy too near their own size would have jagged edges. */
const LARGEST_SIDE = 256;

function toBytes(rows: number[][]): Int8Array {
  const bytes = new Int8Array(rows.length * rows[0].length);
  let at = 0;
  for (const row of rows)
    for (const value of row) bytes[at++] = Math.max(-127, Math.min(127, Math.round(value * BYTE_SCALE)));
  return bytes;
}

/** The best outlines, those that the judge so far likes most, and a few others. */
export async function makeLesson(scene: Scene, weights: Weights | null, random: Random): Promise<Lesson> {
  const effort = EFFORTS[random.chance(0.15) ? 'live' : 'still'];
  const small = makeSmallPhoto(
    await pixelsOf(scene.jpeg, Infinity),
    Math.min(effort.smallSide, LARGEST_SIDE),
  );
  const evidence = gatherEvidence(small, effort.lines);
  const describe = createDescriber(evidence);
  const judge = weights && createJudge(weights);
  const meritOf = memoize((corners: Quad): number => {
    const { overlap, kept } = compare(scene.corners, toFractions(corners, small));
    return overlap + 0.3 * kept;
  });
  const best = searchOutlines(evidence, { guesses: 20, rounds: 2, swaps: 10 }, (_, corners) =>
    meritOf(corners),
  );
  const liked = judge
    ? searchOutlines(evidence, effort, (picks, corners) => judge(describe(picks, corners)))
    : [];
  const uncropped = best.filter(({ picks }) =>
    picks.every((pick, side) => evidence.axes[side % 2].lines[pick].isFrame),
  );
  const others = sortBy([...liked, ...best], () => random.between(0, 1));
  const tempting = (worseBy: number): Outline[] =>
    liked
      .slice(FAVOURITES, 60)
      .filter(({ corners }) => meritOf(corners) < best[0].score - worseBy)
      .slice(0, 4);
  const chosen = uniqBy(
    [best[0], ...uncropped, ...liked.slice(0, FAVOURITES), ...tempting(0.05), ...tempting(0.2), ...others],
    ({ picks }) => picks.join(),
  );
  const outlines = Array.from({ length: OUTLINES }, (_, index) => chosen[index % chosen.length]);
  const descriptions = outlines.map(({ picks, corners }) => describe(picks, corners));
  return {
    sides: [0, 1, 2, 3].map((side) =>
      toBytes(descriptions.map(({ sides, relations }) => sides[side].features.concat(relations[side]))),
    ),
    relationCount: descriptions[0].relations[0].length,
    wholes: toBytes(descriptions.map(({ whole }) => whole)),
    merits: outlines.map(({ corners }) => meritOf(corners)),
  };
}
