import { join } from 'node:path';

import { loadImage } from '@napi-rs/canvas';
import range from 'lodash/range';

import { toNetwork, type Weights } from '@/core/pixels/finder/network';

import { createRandom } from '../art/random';
import { fitNetwork, type Design } from './fit';
import { makeLesson, type Lesson, type LessonSearch } from './lessons';
import { kept, sceneBatch } from './scene-store';
import { hasSmallPieces, viewOf } from './views';

const SCOUT: Design = { sideUnits: 16, wholeUnits: 24, readsSection: false, noise: 0.08 };
const JUDGE: Design = { sideUnits: 64, wholeUnits: 48, readsSection: true, noise: 0.04 };

/** Much like the finder's own settings, which can be adjusted without training again. */
const SEARCHES = {
  live: {
    smallSide: 160,
    lines: 12,
    guesses: 10,
    rounds: 2,
    swaps: 4,
    faint: false,
    segments: 80,
    boxes: 20,
  },
  quick: {
    smallSide: 208,
    lines: 14,
    guesses: 12,
    rounds: 2,
    swaps: 5,
    faint: true,
    segments: 80,
    boxes: 30,
  },
  close: {
    smallSide: 320,
    lines: 24,
    guesses: 40,
    rounds: 5,
    swaps: 10,
    faint: true,
    segments: 80,
    boxes: 60,
  },
} satisfies Record<string, LessonSearch>;

/** Each round's lessons are the outlines that tempted the scout of the round before. */
const WARM_UPS = [
  { batches: 2, epochs: 8 },
  { batches: 5, epochs: 12 },
];
const LAST_ROUND = { batches: 36, scoutEpochs: 8, judgeEpochs: 12 };

function lessonBatch(folder: string, round: number, batch: number, scout: Weights | null): Promise<Lesson[]> {
  return kept(join(folder, `lessons ${round} ${batch}`), async () => {
    const random = createRandom(`lessons ${round} ${batch}`);
    const network = scout && toNetwork(scout);
    const { live, quick, close } = SEARCHES;
    const lessons: Lesson[] = [];
    for (const scene of await sceneBatch(folder, batch)) {
      const photo = await loadImage(scene.jpeg);
      const learn = (thoroughness: LessonSearch, closeUp: boolean): void => {
        const view = viewOf(scene, photo, thoroughness.smallSide, closeUp, random);
        lessons.push(makeLesson(view, thoroughness, network, random));
      };
      learn(close, false);
      learn(random.chance(0.3) ? live : quick, false);
      if (hasSmallPieces(scene)) learn(scene.pieces.length > 1 ? quick : close, true);
    }
    return lessons;
  });
}

async function lessonsOf(
  folder: string,
  round: number,
  batches: number,
  scout: Weights | null,
): Promise<Lesson[]> {
  const lessons: Lesson[] = [];
  for (const batch of range(batches)) {
    console.log(`round ${round + 1}: batch ${batch + 1} of ${batches}`);
    lessons.push(...(await lessonBatch(folder, round, batch, scout)));
  }
  return lessons;
}

async function warmUp(folder: string): Promise<Weights | null> {
  let scout: Weights | null = null;
  for (const [round, { batches, epochs }] of WARM_UPS.entries())
    scout = await kept(join(folder, `scout ${round}`), async (): Promise<Weights> =>
      fitNetwork(await lessonsOf(folder, round, batches, scout), SCOUT, epochs),
    );
  return scout;
}

/** Paints the scenes, makes the lessons and fits both networks. The folder holds the work so far. */
export async function train(folder: string): Promise<Record<'scout' | 'judge', Weights>> {
  const { batches, scoutEpochs, judgeEpochs } = LAST_ROUND;
  const lessons = await lessonsOf(folder, WARM_UPS.length, batches, await warmUp(folder));
  return {
    scout: await fitNetwork(lessons, SCOUT, scoutEpochs),
    judge: await fitNetwork(lessons, JUDGE, judgeEpochs),
  };
}
