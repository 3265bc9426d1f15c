import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { train } from '../training/course';
import { command } from './command';

/** Holds the work so far, so that an interrupted run carries on. */
const FOLDER = join(__dirname, '../../.cache/training');
const WEIGHTS_FILE = join(__dirname, '../../core/pixels/finder/weights.ts');
const HEADER = `// Written by \`npm run train\`.
import type { Weights } from './network';

// prettier-ignore
export const WEIGHTS: Record<'scout' | 'judge', Weights> = `;

command(async () => {
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(WEIGHTS_FILE, `${HEADER}${JSON.stringify(await train(FOLDER))};\n`);
  rmSync(FOLDER, { recursive: true });
});
