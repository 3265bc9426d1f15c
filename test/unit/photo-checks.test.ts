import range from 'lodash/range';
import { expect, test } from 'vitest';

import { startingAt, WHOLE_PHOTO } from '@/core/base/geometry';
import { checkPiece } from '@/core/pixels/checks/check-piece';
import { forFinder } from '@/core/pixels/finder/for-finder';
import { decode, withScope } from '@/core/pixels/skia';
import { findRepeat } from '@/core/scanning/likeness';
import { photographInKitchen } from '@/dev/art/kitchen';
import { photographOnTable } from '@/dev/art/table-photo';
import { nodeSkia } from '@/dev/node/pixels';

import { drawn, jpegOf } from '../support/pictures';

const FRAME = { width: 750, height: 1000 };
const SHEET = WHOLE_PHOTO.map(({ x, y }) => ({ x: 0.1 + 0.8 * x, y: 0.1 + 0.8 * y }));

async function check(canvas, quad) {
  return withScope(await nodeSkia(), (scope) => {
    const photo = decode(scope, jpegOf(canvas, 85));
    return checkPiece(scope, photo, forFinder(scope, photo, 'still'), quad);
  });
}

function checkScene(seed, scene = {}, turns = 0) {
  const { photo, crops } = photographInKitchen(seed, FRAME, scene);
  return check(photo, startingAt(crops[0].cropQuad, turns));
}

/** A sheet with one round spot, whose edge is `softness` pixels wide. */
const spotted = (paper, paint, softness) =>
  drawn(FRAME, '#7A5236', (context) => {
    Object.assign(context, { fillStyle: paper }).fillRect(75, 100, 600, 800);
    Object.assign(context, { fillStyle: paint, filter: `blur(${softness}px)` }).arc(370, 480, 110, 0, 7);
    context.fill();
  });

const FINE = { blurred: false, glare: false };

test.each([
  [0, 'drawing'],
  [1, 'drawing'],
  [9, 'pencil'],
])('shake and glare are told from a good photo of sheet %i (%s)', async (seed, kind) => {
  expect(await checkScene(seed, { kind, shadow: 0.5 })).toMatchObject(FINE);
  expect(await checkScene(seed, { kind, shaken: true })).toMatchObject({ ...FINE, blurred: true });
  expect(await checkScene(seed, { kind, glare: true })).toMatchObject({ ...FINE, glare: true });
});

test('a photo out of focus is blurred', async () => {
  const { photo, corners } = photographOnTable(3, FRAME);
  const soft = drawn(FRAME, 'black', (context) =>
    Object.assign(context, { filter: 'blur(3px)' }).drawImage(photo, 0, 0),
  );
  expect(await check(photo, corners)).toMatchObject(FINE);
  expect((await check(soft, corners)).blurred).toBe(true);
});

test.each([
  ['a soft wash', spotted('#E8E4DA', '#6699CC', 30)],
  ['a white moon on black paper', spotted('#202030', 'white', 1)],
  ['a photo with nothing in it', drawn(FRAME, '#CCCCCC')],
])('%s is neither blur nor glare', async (_, photo) => {
  expect(await check(photo, SHEET)).toMatchObject(FINE);
});

test.each(['drawing', 'pencil'])(
  'a %s is known again in shadow and any way up, and is no repeat of the same picture drawn twice',
  async (kind) => {
    const cards = [{ id: 'older', fingerprint: null }];
    for (const seed of [0, 3, 4, 5, 12, 15]) {
      const { fingerprint } = await checkScene(seed, { kind });
      expect(findRepeat(fingerprint, cards)).toBeNull();
      cards.push({ id: `sheet ${seed}`, fingerprint });
    }
    for (const turns of range(4)) {
      const { fingerprint } = await checkScene(3, { kind, shadow: 0.4 }, turns);
      expect(findRepeat(fingerprint, cards)).toBe('sheet 3');
    }
  },
);
