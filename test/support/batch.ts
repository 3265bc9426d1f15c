import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import memoize from 'lodash/memoize';
import range from 'lodash/range';

import type { Pegline } from '@/core/pegline';
import { drawArt } from '@/dev/art/drawing';
import { photographOnTable } from '@/dev/art/table-photo';

import { openLibrary, testFolder } from './library';
import { drawn, jpegOf } from './pictures';

export const IMPORT = { source: 'import' };
export const NOT_A_PICTURE = new TextEncoder().encode('Dear Grandma');
export const DETAILS = { childId: null, albumId: null, madeOn: '2024-05' };

/** A small photo of a sheet on a table. Its width tells which it is. */
export const widthOfPhoto = (index: number) => 300 + index;
export const smallPhoto = memoize((index: number) =>
  jpegOf(photographOnTable(0, { width: widthOfPhoto(index), height: 400 }).photo),
);

/** Where `photoOfFour` has its drawings, in reading order. */
export const FOUR_CENTRES = [0.28, 0.72].flatMap((y) => [0.27, 0.73].map((x) => ({ x, y })));

/** Four small drawings on a table. */
export const photoOfFour = memoize(() => {
  const [width, height] = [600, 800];
  const photo = drawn({ width, height }, '#7A5233', (context) =>
    FOUR_CENTRES.forEach(({ x, y }, index) => {
      const art = drawArt([0, 2, 3, 4][index], 220);
      context.resetTransform();
      context.translate(x * width, y * height);
      context.rotate(0.04 * (index - 1.5));
      context.drawImage(art, -art.width / 2, -art.height / 2);
    }),
  );
  return jpegOf(photo);
});

/** A file as the camera or the picker leaves it. */
export function incoming(bytes: Uint8Array, more = {}) {
  const file = join(testFolder(), 'photo');
  writeFileSync(file, bytes);
  return { uri: pathToFileURL(file).href, name: 'photo.jpg', source: 'scan' as const, ...more };
}

export async function backgroundWork({ intake, pictureMaker }: Pegline) {
  await intake.settled();
  await pictureMaker.settled();
}

/** Returns the ids of that many finished cards. */
export async function fillBatch(pegline: Pegline, count: number, more = {}) {
  const ids = [];
  for (const index of range(count)) ids.push(await pegline.intake.add(incoming(smallPhoto(index), more)));
  await backgroundWork(pegline);
  return ids;
}

/** Returns the id of the photo's first card, once that is finished. */
export async function addPhoto(pegline: Pegline, bytes: Uint8Array, more = {}) {
  const id = await pegline.intake.add(incoming(bytes, more));
  await backgroundWork(pegline);
  return id;
}

/** A library whose pixel work stands still until `release`, and whose free space can be set. */
export async function heldLibrary() {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const disk = { free: null };
  const library = await openLibrary({
    wrap: ({ pixels, files }) => ({
      pixels: { run: (name, input) => released.then(() => pixels.run(name, input)) },
      files: { ...files, freeSpace: async () => disk.free },
    }),
  });
  return { ...library, release, disk };
}
