import range from 'lodash/range';

import { coverOf, PATCHES_LONG_SIDE, patchesOf, type Patches } from '@/core/pixels/cut-out/patches';

import { createRandom } from '../art/random';
import type { Score } from './accuracy';
import { CRAFT_NAMES, makeCraftScene, type CraftName, type GroundName } from './scene';

/** A generated photo's patches, and how much of each is craft. */
export interface Lesson {
  patches: Patches;
  truth: Float32Array;
}

const CRAFTS: CraftName[] = [...CRAFT_NAMES, 'origami', 'origami', 'origami', 'paperShape', 'clay'];
const GROUNDS: GroundName[] = [
  'plain',
  'plain',
  'plain',
  'plain',
  'pale',
  'pale',
  'pale',
  'grained',
  'grained',
  'grained',
  'busy',
  'busy',
];
const EMPTY_SHARE = 0.04;
const LESSONS_A_BATCH = 250;

export async function makeLessons(batch: number): Promise<Lesson[]> {
  const random = createRandom(`craft lessons ${batch}`);
  const lessons: Lesson[] = [];
  for (const index of range(LESSONS_A_BATCH)) {
    const craft = random.chance(EMPTY_SHARE) ? null : random.pick(CRAFTS);
    const ground = craft || random.chance(0.3) ? random.pick(GROUNDS) : 'busy';
    const scene = await makeCraftScene(`lesson ${batch} ${index}`, {
      craft,
      ground,
      longSide: PATCHES_LONG_SIDE,
    });
    const patches = patchesOf(scene.photo);
    // The labels are most of a lesson's size, and training needs them no more.
    lessons.push({ patches: { ...patches, labels: new Int32Array() }, truth: coverOf(patches, scene.truth) });
  }
  return lessons;
}

/** The overlap of a choice with the truth, and the share of the craft that it keeps. */
export function scoreOf({ patches: { area }, truth }: Lesson, chosen: Uint8Array): Score {
  const total = (share: (patch: number) => number): number =>
    area.reduce((sum, size, patch) => sum + size * share(patch), 0);
  const both = total((patch) => chosen[patch] * truth[patch]);
  return {
    overlap: both / (total((patch) => Math.max(chosen[patch], truth[patch])) || 1),
    kept: both / (total((patch) => truth[patch]) || 1),
  };
}
