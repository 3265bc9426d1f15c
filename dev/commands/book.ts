import { copyFile, mkdir } from 'node:fs/promises';
import { basename, dirname, parse } from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { createBook } from '@/core/books/books';
import { exportBook } from '@/core/books/export';
import { editArtworks } from '@/core/library/artworks';
import { toMadeOn } from '@/core/library/made-on';
import { saveBatch } from '@/core/scanning/batch';
import { paperSchema, templateSchema } from '@/core/storage/records';

import { withScratchLibrary } from '../node/services';
import { command } from './command';
import { fromCaller, photosAt, takeIn } from './photos';

const USAGE =
  'usage: npm run -s book -- FOLDER --template minimal|grid|timeline --paper letter|a4 --tier free|pro --out FILE';
const optionsRule = z.object({
  template: templateSchema,
  paper: paperSchema,
  tier: z.enum(['free', 'pro']),
  out: z.string().transform(fromCaller),
});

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

  await withScratchLibrary(tier, async (pegline) => {
    const ids: string[] = [];
    for (const file of photosAt(folder)) {
      const { id } = await takeIn(pegline, file, 'import');
      await saveBatch(pegline, { childId: null, albumId: null, madeOn: toMadeOn(Date.now()) });
      await editArtworks(pegline, [id], { title: parse(file).name });
      ids.push(id);
    }
    const path = await exportBook(
      pegline,
      await createBook(pegline, { title: basename(folder), template, paper }, ids),
    );
    await mkdir(dirname(out), { recursive: true });
    await copyFile(new URL(pegline.services.files.uri(path)), out);
  });
});
