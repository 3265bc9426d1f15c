import { existsSync } from 'node:fs';
import { copyFile, mkdir, readFile, rename, rm } from 'node:fs/promises';
import { basename, dirname, join, parse } from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { messageOf } from '@/core/base/errors';
import { toMadeOn } from '@/core/base/made-on';
import { charactersOf } from '@/core/base/rules';
import { MAX_PAGES } from '@/core/books/binding';
import { createBook } from '@/core/books/books';
import { MOST_ON_A_PAGE } from '@/core/books/contents';
import { exportBook } from '@/core/books/export';
import { bindingObstacle, tooManyPages } from '@/core/books/obstacles';
import { editArtworks } from '@/core/library/artworks';
import type { Pegline } from '@/core/pegline';
import { identify } from '@/core/pixels/formats';
import { saveBatch } from '@/core/scanning/batch';
import { bindingSchema, paperSchema, templateSchema } from '@/core/storage/records';

import { withScratchLibrary } from '../node/services';
import { command } from './command';
import { fromCaller, photosAt, takeIn } from './photos';

const USAGE =
  'usage: npm run -s book -- FOLDER --template minimal|grid|timeline|gallery --paper letter|a4 --tier free|pro\n' +
  '  [--landscape] [--binding hardcover|paperback|booklet] --out FILE.pdf';
const optionsRule = z.object({
  template: templateSchema,
  paper: paperSchema,
  tier: z.enum(['free', 'pro']),
  landscape: z.boolean().default(false),
  binding: bindingSchema.optional(),
  out: z.string().min(1).transform(fromCaller),
});

type Options = z.infer<typeof optionsRule>;

/** A title holds 80 characters, and a file's name may be longer. */
function asTitle(name: string): string {
  const characters = charactersOf(name.normalize().trim());
  return characters.length > 80 ? `${characters.slice(0, 79).join('')}…` : characters.join('');
}

/** What rules a book of so many pictures out, whatever their shapes. */
function sureObstacle({ template, binding, landscape }: Options, pictures: number): string | null {
  const fewestPages = Math.ceil(
    pictures / (template === 'grid' || template === 'gallery' ? MOST_ON_A_PAGE : 1),
  );
  if (fewestPages > MAX_PAGES) return tooManyPages(fewestPages);
  const obstacle = binding && bindingObstacle(binding, fewestPages, landscape);
  return obstacle && obstacle.kind !== 'tooShort' ? obstacle.message : null;
}

/** Before any import, which is slow. Files that are no pictures don't count. */
async function refuseIfHopeless(options: Options, files: string[]): Promise<void> {
  if (!sureObstacle(options, files.length)) return;
  let pictures = 0;
  for (const file of files) if (await readFile(file).then(identify, () => null)) pictures++;
  const obstacle = pictures > 0 && sureObstacle(options, pictures);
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
    options: {
      template: text,
      paper: text,
      tier: text,
      landscape: { type: 'boolean' },
      binding: text,
      out: text,
    },
  });
  const options = optionsRule.safeParse(values);
  if (!options.success || positionals.length !== 1) throw new Error(USAGE);
  const { template, paper, tier, landscape, binding, out } = options.data;
  const folder = fromCaller(positionals[0]);
  if (!existsSync(folder)) throw new Error(`${folder} doesn’t exist.`);
  const files = photosAt(folder);
  await refuseIfHopeless(options.data, files);

  await withScratchLibrary(tier, async (pegline) => {
    const ids = await importAll(pegline, files);
    if (ids.length === 0) throw new Error(`${folder} holds no pictures, and a book needs at least one.`);
    const title = asTitle(basename(folder)) || 'Art book';
    const design = { title, template, paper, landscape, drawingPages: true };
    const { id } = await createBook(pegline, { ...design, exportAs: binding ?? 'pages' }, ids);
    for (const { part, path } of await exportBook(pegline, id)) {
      const to = part === 'cover' ? `${out.replace(/\.pdf$/i, '')}-cover.pdf` : out;
      await deliver(new URL(pegline.services.files.uri(path)), to);
    }
  });
});
