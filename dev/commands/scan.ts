import { lstatSync, statSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { basename, dirname, join, parse } from 'node:path';
import { parseArgs } from 'node:util';

import uniq from 'lodash/uniq';

import { messageOf } from '@/core/base/errors';
import { WHOLE_PHOTO, type Quad } from '@/core/base/geometry';
import { UNTOUCHED } from '@/core/base/recipe';
import type { Jpeg } from '@/core/pixels/skia';
import { readPhoto } from '@/core/scanning/read-photo';

import { createNodeDecoder } from '../node/decoder';
import { createNodeFiles } from '../node/files';
import { pixels } from '../node/pixels';
import { command } from './command';
import { fromCaller, photosAt } from './photos';

/** `file` is given where the picture could not have its usual name. */
type Answer =
  { corners: number[][] | null; width: number; height: number; file?: string } | { error: string };

const usualName = (photo: string): string => `${parse(photo).name}.jpg`;

async function scan(photo: string, crop: boolean): Promise<{ quad: Quad | null; image: Jpeg }> {
  const files = createNodeFiles(dirname(photo));
  const name = basename(photo);
  const services = { files, pixels, decoder: createNodeDecoder(files) };
  const { original, finding } = await readPhoto(services, { path: name, name });
  const quad = crop ? finding.quad : null;
  const look = { ...UNTOUCHED, cropQuad: quad ?? WHOLE_PHOTO };
  const { image } = await pixels.run('render', { original: original.bytes, ...look });
  return { quad, image };
}

/** Never replaces a file: where the name holds something else, the picture gets the next free number. */
async function save(
  folder: string,
  photo: string,
  bytes: Uint8Array,
  reserved: Set<string>,
): Promise<string> {
  for (let number = 1; ; number++) {
    const name = number === 1 ? usualName(photo) : `${parse(photo).name}-${number}.jpg`;
    if (number > 1 && reserved.has(name)) continue;
    const path = join(folder, name);
    if (!lstatSync(path, { throwIfNoEntry: false })) {
      await writeFile(path, bytes, { flag: 'wx' });
      return name;
    }
    const sameSize = statSync(path, { throwIfNoEntry: false })?.size === bytes.length;
    if (sameSize && (await readFile(path)).equals(bytes)) return name;
  }
}

command(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { out: { type: 'string' }, 'no-crop': { type: 'boolean' } },
  });
  if (!values.out || positionals.length === 0)
    throw new Error('usage: npm run -s scan -- PHOTO_OR_FOLDER... --out DIR [--no-crop]');
  const photos = uniq(positionals.map(fromCaller).flatMap(photosAt));
  const reserved = new Set(photos.map(usualName));
  const out = fromCaller(values.out);
  await mkdir(out, { recursive: true });

  async function answerFor(photo: string): Promise<Answer> {
    const { quad, image } = await scan(photo, !values['no-crop']);
    const file = await save(out, photo, image.bytes, reserved);
    const corners = quad?.map(({ x, y }) => [x, y]) ?? null;
    return { corners, width: image.width, height: image.height, ...(file !== usualName(photo) && { file }) };
  }

  const answers = new Map<string, Answer>();
  for (const photo of photos) {
    const answer = await answerFor(photo).catch((error: unknown) => ({ error: messageOf(error) }));
    // A second photo of the same name, from another folder, goes by its whole path.
    answers.set(answers.has(basename(photo)) ? photo : basename(photo), answer);
  }
  console.log(JSON.stringify(Object.fromEntries(answers)));
});
