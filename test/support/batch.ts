import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import memoize from 'lodash/memoize';
import range from 'lodash/range';

import type { Pegline } from '@/core/pegline';
import { photographOnTable } from '@/dev/art/table-photo';

import { testFolder } from './library';
import { jpegOf } from './pictures';

export const DETAILS = { childId: null, albumId: null, madeOn: '2024-05' };

/** A small photo of a sheet on a table. Its width tells which it is. */
export const widthOfPhoto = (index: number) => 300 + index;
export const smallPhoto = memoize((index: number) =>
  jpegOf(photographOnTable(0, { width: widthOfPhoto(index), height: 400 }).photo),
);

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
