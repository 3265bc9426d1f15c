import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Weights } from '@/core/pixels/finder/judge';

import { lessonBatch, ROUNDS } from '../training/course';
import { fitJudge } from '../training/fit';
import type { Lesson } from '../training/lessons';
import { command } from './command';

/** Holds the work so far, so that an interrupted run carries on. */
const FOLDER = join(__dirname, '../../.cache/training');
const WEIGHTS_FILE = join(__dirname, '../../core/scanning/finder/weights.ts');
const HEADER = `// Written by \`npm run train\`.
import type { Weights } from './judge';

// prettier-ignore
export const WEIGHTS: Weights = `;

command(async () => {
  mkdirSync(FOLDER, { recursive: true });
  let judge: Weights | null = null;
  for (const [round, { batches, epochs }] of ROUNDS.entries()) {
    const lessons: Lesson[] = [];
    for (let batch = 0; batch < batches; batch++) {
      console.log(`round ${round + 1} of ${ROUNDS.length}: batch ${batch + 1} of ${batches}`);
      lessons.push(...(await lessonBatch(FOLDER, round, batch, judge)));
    }
    judge = await fitJudge(lessons, epochs);
  }
  writeFileSync(WEIGHTS_FILE, `${HEADER}${JSON.stringify(judge)};\n`);
  rmSync(FOLDER, { recursive: true });
});
