import { mkdir, writeFile } from 'node:fs/promises';
import { basename, join, parse } from 'node:path';
import { parseArgs } from 'node:util';

import { messageOf } from '@/core/errors';
import { discardCards } from '@/core/scanning/batch';

import { withScratchLibrary } from '../node/services';
import { command } from './command';
import { fromCaller, photosAt, takeIn } from './photos';

type Answer = { corners: number[][] | null; width: number; height: number } | { error: string };

command(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { out: { type: 'string' }, 'no-crop': { type: 'boolean' } },
  });
  if (!values.out || positionals.length === 0)
    throw new Error('usage: npm run -s scan -- PHOTO_OR_FOLDER... --out DIR [--no-crop]');
  const out = fromCaller(values.out);
  await mkdir(out, { recursive: true });

  const answers: Record<string, Answer> = {};
  await withScratchLibrary('free', async (pegline) => {
    for (const file of positionals.map(fromCaller).flatMap(photosAt)) {
      try {
        const draft = await takeIn(pegline, file, values['no-crop'] ? 'import' : 'scan');
        const picture = await pegline.darkroom.finish(draft.id);
        if (!picture) throw new Error('The picture was not made.');
        await writeFile(
          join(out, `${parse(file).name}.jpg`),
          await pegline.services.files.read(picture.imagePath),
        );
        const corners = values['no-crop'] ? null : (draft.foundQuad?.map(({ x, y }) => [x, y]) ?? null);
        answers[basename(file)] = { corners, width: picture.width, height: picture.height };
        await discardCards(pegline, [draft.id]);
      } catch (error) {
        answers[basename(file)] = { error: messageOf(error) };
      }
    }
  });
  console.log(JSON.stringify(answers));
});
