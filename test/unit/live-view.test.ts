import range from 'lodash/range';
import { describe, expect, onTestFinished, test } from 'vitest';

import { distance } from '@/core/base/geometry';
import { createAutoShutter } from '@/core/scanning/auto-shutter';
import { turnQuad } from '@/core/scanning/corners';
import { looksAlike } from '@/core/scanning/likeness';
import { watchLiveView } from '@/core/scanning/live-view';
import { photographOnTable } from '@/dev/art/table-photo';
import { pixels } from '@/dev/node/pixels';

import { drawn, jpegOf } from '../support/pictures';

const UPRIGHT = { width: 360, height: 480 };
const SIDEWAYS = { width: 480, height: 360 };

/** The seed's sheet, seen from a hand that has drifted by `drift` pixels, in light dimmed by `dim`. */
function sight(seed, { drift = 0, dim = 0 } = {}) {
  const frame = drawn(UPRIGHT, '#7A5236', (context) => {
    if (seed !== null) context.drawImage(photographOnTable(seed, UPRIGHT).photo, 0, drift);
    context.fillStyle = `rgba(0, 0, 0, ${dim})`;
    context.fillRect(0, 0, UPRIGHT.width, UPRIGHT.height);
  });
  return pixels.run('look', { photo: jpegOf(frame, 80), effort: 'live' });
}

/** What the auto shutter makes of each frame, shooting whenever it says so. */
async function aims(frames, msApart) {
  const shutter = createAutoShutter();
  return (await Promise.all(frames)).map((sighting, index) => {
    const aim = shutter.see(sighting, index * msApart);
    if (aim === 'steady') shutter.noteShot();
    return aim;
  });
}

describe('the auto shutter', () => {
  test('shoots once for each sheet, through tremor and a change of exposure', async () => {
    const frames = [
      sight(0),
      sight(0, { drift: 3 }),
      sight(0),
      sight(0, { drift: 40, dim: 0.15 }),
      sight(2),
      sight(2),
      sight(2),
    ];
    expect(await aims(frames, 400)).toEqual([
      'moving',
      'moving',
      'steady',
      'taken',
      'moving',
      'moving',
      'steady',
    ]);
  });

  test('waits while the sheet moves across the view', async () => {
    const frames = range(-80, 80, 20).map((drift) => sight(0, { drift }));
    expect(await aims(frames, 300)).toEqual(Array(8).fill('moving'));
  });

  test('needs only two samples when they come 1.5 s apart', async () => {
    expect(await aims([sight(0), sight(0), sight(0)], 1500)).toEqual(['moving', 'steady', 'taken']);
  });

  test('shoots a lookalike after the table was bare, but not after a flicker', async () => {
    const [sheet, bare] = [sight(0), sight(null)];
    expect((await aims([sheet, sheet, bare, sheet, sheet], 800)).at(-1)).toBe('taken');
    expect((await aims([sheet, sheet, bare, bare, bare, sheet, sheet], 800)).at(-1)).toBe('steady');
  });

  test('tells every drawing in a pile from every other', async () => {
    const pile = await Promise.all(range(10).map((seed) => sight(seed)));
    expect(pile.map((a) => pile.filter((b) => looksAlike(a, b)).length)).toEqual(Array(10).fill(1));
  });
});

describe('the live outline', () => {
  const { photo, corners } = photographOnTable(0, SIDEWAYS);

  /** The first outline from a camera that fails, is busy, and then answers. */
  function firstOutline(turn) {
    const answers = [() => Promise.reject(new Error('not ready')), () => null];
    const sample = () =>
      answers.length > 0 ? answers.shift()() : Promise.resolve({ photo: jpegOf(photo), turn });
    return new Promise((resolve) =>
      onTestFinished(
        watchLiveView({ pixels, now: Date.now }, { sample, onSighting: (_, outline) => resolve(outline) }),
      ),
    );
  }

  test.each([
    ['turns a sideways still onto the upright view', 90, turnQuad(corners, 90)],
    [
      'allows for a frame wider than the view',
      0,
      corners.map(({ x, y }) => ({ x: 0.5 + ((x - 0.5) * 16) / 9, y })),
    ],
  ])('%s', async (_, turn, expected) => {
    const outline = await firstOutline(turn);
    expect(Math.max(...outline.map((corner, index) => distance(corner, expected[index])))).toBeLessThan(0.08);
  });
});
