import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { KIND_NAMES, KINDS, type KindName } from '../scenes/kinds';
import { makeScene, type Scene } from '../scenes/scene';

/** A batch has this many scenes for each share that a kind has. */
const SCENES_A_SHARE = 6;

/** Makes a value once, and reads it from the file after that. */
export async function kept<Value>(file: string, make: () => Promise<Value>): Promise<Value> {
  if (existsSync(file)) return deserialize(readFileSync(file)) as Value;
  const value = await make();
  writeFileSync(`${file}.part`, serialize(value));
  renameSync(`${file}.part`, file);
  return value;
}

const scenesOfKind = (folder: string, batch: number, kind: KindName): Promise<Scene[]> =>
  kept(join(folder, `scenes ${batch} ${kind}`), async () => {
    const scenes: Scene[] = [];
    for (let index = 0; index < SCENES_A_SHARE * KINDS[kind].share; index++)
      scenes.push(await makeScene(`training ${batch} ${kind} ${index}`, kind));
    return scenes;
  });

export async function sceneBatch(folder: string, batch: number): Promise<Scene[]> {
  const scenes: Scene[] = [];
  for (const kind of KIND_NAMES) scenes.push(...(await scenesOfKind(folder, batch, kind)));
  return scenes;
}
