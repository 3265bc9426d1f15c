import { lstatSync, statSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { basename, dirname, join, parse } from 'node:path';
import { parseArgs } from 'node:util';

import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';
import without from 'lodash/without';

import { silhouetteOf } from '@/core/base/cut-out';
import { messageOf } from '@/core/base/errors';
import { largestOf, UNCROPPED, UNTOUCHED, type Crop } from '@/core/base/recipe';
import { readPhoto, type ReadPhoto } from '@/core/scanning/read-photo';

import { createNodeDecoder } from '../node/decoder';
import { createNodeFiles } from '../node/files';
import { pixels } from '../node/pixels';
import { command } from './command';
import { fromCaller, photosAt } from './photos';

const USAGE =
  'usage: npm run -s scan -- PHOTO_OR_FOLDER... --out DIR [--no-crop] [--brighten | --as-shot] [--cut-out]';

type Points = number[][];

interface Answer {
  corners: Points | null;
  width: number;
  height: number;
  takenOn: string | null;
  /** Given where the picture could not have its usual name. */
  file?: string;
  outline?: Points | null;
  pieces?: { corners: Points; file: string }[];
}

type Flags = Partial<Record<'no-crop' | 'brighten' | 'as-shot' | 'cut-out', boolean>>;

const stemOf = (photo: string): string => parse(photo).name;
const cornersOf = ({ cropQuad }: Crop): Points => cropQuad.map(({ x, y }) => [x, y]);

function read(photo: string): Promise<ReadPhoto> {
  const files = createNodeFiles(dirname(photo));
  const name = basename(photo);
  return readPhoto({ files, pixels, decoder: createNodeDecoder(files) }, { path: name, name });
}

/** None where the whole photo is kept. */
async function cropsOf({ original, found }: ReadPhoto, flags: Flags): Promise<Crop[]> {
  const sheets = flags['no-crop'] ? [] : found;
  if (!flags['cut-out'] || sheets.length > 1) return sheets;
  const { cutOut } = await pixels.run('findCraft', { photo: original.bytes, sheet: sheets[0]?.cropQuad });
  return cutOut ? [{ ...UNCROPPED, cutOut }] : sheets;
}

/** Never replaces a file: where the name holds something else, the picture gets the next free number. */
async function save(folder: string, stem: string, bytes: Uint8Array, taken: string[]): Promise<string> {
  for (let number = 1; ; number++) {
    const numbered = number === 1 ? stem : `${stem}-${number}`;
    if (taken.includes(numbered)) continue;
    const path = join(folder, `${numbered}.jpg`);
    if (!lstatSync(path, { throwIfNoEntry: false })) {
      await writeFile(path, bytes, { flag: 'wx' });
      return basename(path);
    }
    const sameSize = statSync(path, { throwIfNoEntry: false })?.size === bytes.length;
    if (sameSize && (await readFile(path)).equals(bytes)) return basename(path);
  }
}

async function scan(photo: string, flags: Flags, out: string, otherStems: string[]): Promise<Answer> {
  const taken = await read(photo);
  const crops = await cropsOf(taken, flags);
  const colour = flags.brighten || !(flags['as-shot'] || flags['no-crop']) ? 'auto' : 'asShot';
  const render = memoize((crop: Crop) =>
    pixels.run('render', { ...UNTOUCHED, ...crop, colour, original: taken.original.bytes }),
  );
  const write = async (crop: Crop, stem: string): Promise<string> =>
    save(out, stem, (await render(crop)).image.bytes, otherStems);

  const main = largestOf(crops) ?? UNCROPPED;
  const file = await write(main, stemOf(photo));
  const { width, height } = (await render(main)).image;
  const corners = crops.length > 0 && !main.cutOut ? cornersOf(main) : null;
  const answer: Answer = { corners, width, height, takenOn: taken.takenOn };
  if (stemOf(file) !== stemOf(photo)) answer.file = file;
  if (flags['cut-out']) answer.outline = main.cutOut && silhouetteOf(main.cutOut);
  if (crops.length > 1) {
    answer.pieces = [];
    for (const [index, crop] of crops.entries()) {
      const pieceFile = await write(crop, `${stemOf(photo)}-piece-${index + 1}`);
      answer.pieces.push({ corners: cornersOf(crop), file: pieceFile });
    }
  }
  return answer;
}

command(async () => {
  const flag = { type: 'boolean' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { out: { type: 'string' }, 'no-crop': flag, brighten: flag, 'as-shot': flag, 'cut-out': flag },
  });
  if (!values.out || positionals.length === 0 || (values.brighten && values['as-shot']))
    throw new Error(USAGE);
  const photos = uniq(positionals.map(fromCaller).flatMap(photosAt));
  const stems = photos.map(stemOf);
  const out = fromCaller(values.out);
  await mkdir(out, { recursive: true });

  const answers = new Map<string, Answer | { error: string }>();
  for (const photo of photos) {
    const answer = await scan(photo, values, out, without(stems, stemOf(photo))).catch((error: unknown) => ({
      error: messageOf(error),
    }));
    // A second photo of the same name, from another folder, goes by its whole path.
    answers.set(answers.has(basename(photo)) ? photo : basename(photo), answer);
  }
  console.log(JSON.stringify(Object.fromEntries(answers)));
});
