import { existsSync } from 'node:fs';
import { copyFile, mkdir, readFile, rename, rm } from 'node:fs/promises';
import { basename, dirname, join, parse } from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { messageOf } from '@/core/base/errors';
import { toMadeOn } from '@/core/base/made-on';
import { charactersOf } from '@/core/base/rules';
import { createBook } from '@/core/books/books';
import { exportObstacle } from '@/core/books/contents';
import { exportBook } from '@/core/books/export';
import { editArtworks } from '@/core/library/artworks';
import type { Pegline } from '@/core/pegline';
import { identify } from '@/core/pixels/formats';
import { saveBatch } from '@/core/scanning/batch';
import { paperSchema, templateSchema, type Template } from '@/core/storage/records';

import { withScratchLibrary } from '../node/services';
import { command } from './command';
import { fromCaller, photosAt, takeIn } from './photos';

const USAGE =
  'usage: npm run -s book -- FOLDER --template minimal|grid|timeline --paper letter|a4 --tier free|pro --out FILE';
const optionsRule = z.object({
  template: templateSchema,
  paper: paperSchema,
  tier: z.enum(['free', 'pro']),
  out: z.string().min(1).transform(fromCaller),
});

/** A title holds 80 characters, and a file's name may be longer. */
function asTitle(name: string): string {
  const characters = charactersOf(name.normalize().trim());
  return characters.length > 80 ? `${characters.slice(0, 79).join('')}…` : characters.join('');
}

/** Before any import, which is slow. Files that are no pictures don't count. */
async function refuseIfTooLong(template: Template, files: string[]): Promise<void> {
  if (!exportObstacle(template, files.length)) return;
  let pictures = 0;
  for (const file of files) if (await readFile(file).then(identify, () => null)) pictures++;
  const obstacle = pictures > 0 && exportObstacle(template, pictures);
  if (obstacle) throw new Error(obstacle);
}

/** Imports the files that are pictures and names the others. Returns the new pieces' ids. */
async function importAll(pegline: Pegline, files: string[]): Promise<string[]> {
  const ids: string[] = [];
  for (const file of files) {
    const draft = await takeIn(pegline, file, 'import').catch((error: unknown) =>
      console.error(`Left out ${basename(file)}: ${messageOf(error)}`),
    );
    if (!draft) continue;
    await saveBatch(pegline, { childId: null, albumId: null, madeOn: toMadeOn(Date.now()) });
    await editArtworks(pegline, [draft.id], { title: asTitle(parse(file).name) });
    ids.push(draft.id);
  }
  return ids;
}

/** A copy that fails leaves neither half a PDF nor a spoilt earlier one. */
async function deliver(from: URL, out: string): Promise<void> {
  const partial = join(dirname(out), `.pegline-${process.pid}.part`);
  await mkdir(dirname(out), { recursive: true });
  try {
    await copyFile(from, partial);
    await rename(partial, out);
  } finally {
    await rm(partial, { force: true });
  }
}

command(async () => {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { template: text, paper: text, tier: text, out: text },
  });
  const options = optionsRule.safeParse(values);
  if (!options.success || positionals.length !== 1) throw new Error(USAGE);
  const { template, paper, tier, out } = options.data;
  const folder = fromCaller(positionals[0]);
  if (!existsSync(folder)) throw new Error(`${folder} doesn’t exist.`);
  const files = photosAt(folder);
  await refuseIfTooLong(template, files);

  await withScratchLibrary(tier, async (pegline) => {
    const ids = await importAll(pegline, files);
    if (ids.length === 0) throw new Error(`${folder} holds no pictures, and a book needs at least one.`);
    const title = asTitle(basename(folder)) || 'Art book';
    const { id } = await createBook(pegline, { title, template, paper }, ids);
    const [{ path }] = await exportBook(pegline, id);
    await deliver(new URL(pegline.services.files.uri(path)), out);
  });
});
