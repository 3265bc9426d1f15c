import { createCanvas } from '@napi-rs/canvas';
import range from 'lodash/range';
import { describe, expect, test } from 'vitest';

import { createAutoShutter } from '@/core/scanning/auto-shutter';
import { listCardIds, saveBatch } from '@/core/scanning/batch';
import { setBinned } from '@/core/scanning/bin';
import { rememberShot, scannedBefore } from '@/core/scanning/scanned-before';
import { FILM_FRAME, filmed, filmOfPile } from '@/dev/art/film';
import { photographInKitchen } from '@/dev/art/kitchen';
import { createRandom } from '@/dev/art/random';
import { createViewer, scoreShots } from '@/dev/bench/shutter-score';
import { pixels } from '@/dev/node/pixels';

import { backgroundWork, DETAILS, incoming } from '../support/batch';
import { openLibrary } from '../support/library';
import { jpegOf } from '../support/pictures';

const PENCIL = { kind: 'pencil' };
const BARE = { kind: 'nothing' };

const viewOf = (seed, scene?) => photographInKitchen(seed, FILM_FRAME, scene).photo;

function framesOf(view, count) {
  const random = createRandom('tremor');
  return range(count).map(() => filmed(view, random));
}

/** Long enough, by default, for a shot and a frame after it. */
const show = (seed, scene?, count = 5) => framesOf(viewOf(seed, scene), count);

async function watch(view, frames) {
  const aims = [];
  for (const frame of frames) aims.push(await view(frame));
  return aims;
}

const aimsAt = (...scenes) => watch(createViewer(pixels), scenes.flat());
const shotsIn = (aims) => aims.flatMap((aim, frame) => (aim === 'steady' ? frame : []));
const ONE_SHOT = ['moving', 'moving', 'moving', 'steady', 'taken'];

test('four pencil drawings shown in turn make four shots, and each is "taken" only after its own', async () => {
  const drawings = [0, 2, 4, 6].map((seed) => show(seed, PENCIL));
  expect(await aimsAt(...drawings)).toEqual(drawings.flatMap(() => ONE_SHOT));
});

test.each(['drawing', 'pencil'])(
  'a soft shadow that passes over a %s, or stays, makes no copy',
  async (kind) => {
    const shadows = [0.25, 0.5, 0.75].map((shadow) => show(3, { kind, shadow }, 4));
    const aims = await aimsAt(show(3, { kind }), ...shadows, show(3, { kind }, 1));
    expect(aims).toEqual([...ONE_SHOT, ...Array(13).fill('taken')]);
  },
);

test('nor does a hard one', async () => {
  const shaded = viewOf(3, PENCIL);
  const context = Object.assign(shaded.getContext('2d'), { fillStyle: 'rgba(0,0,10,0.4)' });
  context.rotate(0.3);
  context.fillRect(0, 230, 900, 900);
  expect(shotsIn(await aimsAt(show(3, PENCIL), framesOf(shaded, 5)))).toEqual([3]);
});

test.each([0, 15, 21])('a hand on the corner of sheet %i is waited out, and may come back', async (seed) => {
  const [held, clear] = [show(seed, { hand: 1 }), show(seed)];
  const aims = await aimsAt(held, clear, held, clear);
  expect(aims[4]).toBe('fingers');
  expect(shotsIn(aims)).toEqual([8]);
});

test('four small pieces make one shot, also under a shadow, and another when one of them is swapped', async () => {
  const several = { kind: 'several' };
  const swapped = viewOf(0, several);
  swapped.getContext('2d').drawImage(viewOf(1, several), 0, 0, 240, 320, 0, 0, 240, 320);
  const aims = await aimsAt(show(0, several), show(0, { ...several, shadow: 0.4 }), framesOf(swapped, 10));
  expect([aims.slice(0, 10), aims.slice(10)].map((part) => shotsIn(part).length)).toEqual([1, 1]);
});

test('a torn corner is not taken for a hand', async () => {
  const { photo, crops } = photographInKitchen(3, FILM_FRAME);
  const { x, y } = crops[0].cropQuad[2];
  const context = photo.getContext('2d');
  context.beginPath();
  context.arc(x * photo.width, y * photo.height, 45, 0, 2 * Math.PI);
  context.clip();
  context.drawImage(viewOf(3, BARE), 0, 0);
  expect(await aimsAt(framesOf(photo, 5))).toEqual(ONE_SHOT);
});

test('it waits while the sheet moves across the view', async () => {
  const frames = [-0.09, -0.03, 0.03, 0.09, 0.03, -0.03].map((slid) => show(0, { slid }, 1));
  expect(await aimsAt(...frames)).toEqual(Array(6).fill('moving'));
});

test('it needs only two samples when they come 1.5 s apart', async () => {
  const view = createViewer(pixels, createAutoShutter(), 1500);
  expect(await watch(view, show(0, {}, 3))).toEqual(['moving', 'steady', 'taken']);
});

test('a twin is shot after the table was bare, but not after a flicker', async () => {
  const sheet = show(0);
  expect(shotsIn(await aimsAt(sheet, show(0, BARE, 2), sheet))).toHaveLength(1);
  expect(shotsIn(await aimsAt(sheet, show(0, BARE, 6), sheet))).toHaveLength(2);
});

test('a sheet that is turned round is not shot again', async () => {
  const turned = createCanvas(FILM_FRAME.width, FILM_FRAME.height);
  turned.getContext('2d').setTransform(-1, 0, 0, -1, turned.width, turned.height);
  turned.getContext('2d').drawImage(viewOf(0), 0, 0);
  expect(shotsIn(await aimsAt(show(0), framesOf(turned, 7)))).toEqual([3]);
});

describe('with cards in the batch', () => {
  /** A batch of two pencil drawings. */
  async function openBatch() {
    const { pegline } = await openLibrary();
    for (const seed of [0, 2])
      await pegline.intake.add(
        incoming(jpegOf(photographInKitchen(seed, { width: 900, height: 1200 }, PENCIL).photo)),
      );
    await backgroundWork(pegline);
    const start = (retaking?) =>
      createViewer(
        pixels,
        createAutoShutter(() => scannedBefore(pegline, retaking)),
      );
    return { pegline, start, ids: listCardIds(pegline.store.getState()) };
  }

  test('the sheet still lying there is left, even if the camera finds it late, and the next is shot', async () => {
    const view = (await openBatch()).start();
    const aims = await watch(view, [...show(2, BARE, 6), ...show(2, PENCIL)]);
    expect(aims.slice(6)).toEqual(['moving', 'moving', 'moving', 'known', 'known']);
    expect(await watch(view, show(4, PENCIL))).toEqual(ONE_SHOT);
  });

  test('a sheet that was shot by hand before the live view saw it is not shot again', async () => {
    const { pegline } = await openBatch();
    const shutter = createAutoShutter(() => scannedBefore(pegline));
    const view = createViewer(pixels, shutter);
    await watch(view, show(0, PENCIL, 1));
    shutter.noteShot();
    expect(shotsIn(await watch(view, show(2, PENCIL)))).toEqual([]);
  });

  test('a retake waits for its own sheet', async () => {
    const { start, ids } = await openBatch();
    expect(shotsIn(await watch(start(ids[0]), [...show(2, PENCIL), ...show(0, PENCIL)]))).toEqual([8]);
  });

  test('the last sheet is shot again for its own retake or once deleted, but not once saved', async () => {
    const { pegline, start, ids } = await openBatch();
    const frames = show(2, PENCIL);
    rememberShot(pegline, ids[1], (await pixels.run('look', { photo: frames[0], effort: 'live' })).pieces);
    expect(await watch(start(ids[1]), frames)).toEqual(ONE_SHOT);
    await setBinned(pegline, [ids[1]], true);
    expect(await watch(start(), frames)).toEqual(ONE_SHOT);
    await setBinned(pegline, [ids[1]], false);
    await saveBatch(pegline, DETAILS);
    expect((await watch(start(), frames)).slice(3)).toEqual(['known', 'known']);
  });
});

test('in a film of a pile, every sheet is shot once and without fingers', async () => {
  const view = createViewer(pixels);
  const shots = [];
  for await (const frame of filmOfPile(8, 'short'))
    if ((await view(frame.photo)) === 'steady') shots.push(frame);
  expect(scoreShots(8, shots)).toEqual({ missed: 0, doubled: 0, withFingers: 0 });
});
