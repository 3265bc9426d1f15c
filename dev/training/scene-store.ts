import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';

import type { KindName } from '../scenes/kinds';
import { makeScene, type Scene } from '../scenes/scene';

const BATCH_SIZE = 250;
/** The batches after these drill the kinds that are hardest to learn. */
const MIXED_BATCHES = 56;
const HARD_KINDS: KindName[] = [
  'wide margin',
  'wide margin',
  'wide margin',
  'sketchbook',
  'sketchbook',
  'facing page',
  'held up',
  'held up',
  'framed',
  'small or off-centre',
  'painted to the edge',
  'painted to the edge',
  'fills the frame',
];

/** Makes a value once, and reads it from the file after that. */
export async function kept<Value>(file: string, make: () => Promise<Value>): Promise<Value> {
  if (existsSync(file)) return deserialize(readFileSync(file)) as Value;
  const value = await make();
  writeFileSync(`${file}.part`, serialize(value));
  renameSync(`${file}.part`, file);
  return value;
}

export const sceneBatch = (folder: string, batch: number): Promise<Scene[]> =>
  kept(join(folder, `scenes-${batch}`), async () => {
    const scenes: Scene[] = [];
    for (let index = 0; index < BATCH_SIZE; index++)
      scenes.push(
        await makeScene(
          `training ${batch} ${index}`,
          batch < MIXED_BATCHES ? undefined : HARD_KINDS[index % HARD_KINDS.length],
        ),
      );
    return scenes;
  });
