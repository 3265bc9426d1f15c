import { join } from 'node:path';

import type { Weights } from '@/core/pixels/finder/judge';

import { createRandom } from '../art/random';
import { makeLesson, type Lesson } from './lessons';
import { kept, sceneBatch } from './scene-store';

/** Each round's judge learns from the outlines that tempted the judge before it. */
export const ROUNDS = [
  { batches: 4, epochs: 6 },
  { batches: 14, epochs: 8 },
  { batches: 88, epochs: 16 },
];

export function lessonBatch(
  folder: string,
  round: number,
  batch: number,
  judge: Weights | null,
): Promise<Lesson[]> {
  return kept(join(folder, `lessons-${round}-${batch}`), async () => {
    const random = createRandom(`lessons ${round} ${batch}`);
    const lessons: Lesson[] = [];
    for (const scene of await sceneBatch(folder, batch)) lessons.push(await makeLesson(scene, judge, random));
    return lessons;
  });
}
