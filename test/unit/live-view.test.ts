import { describe, expect, onTestFinished, test } from 'vitest';

import { distance } from '@/core/base/geometry';
import { turnQuad } from '@/core/scanning/corners';
import { watchLiveView } from '@/core/scanning/live-view';
import { photographOnTable } from '@/dev/art/table-photo';
import { pixels } from '@/dev/node/pixels';

import { jpegOf } from '../support/pictures';

const SIDEWAYS = { width: 480, height: 360 };

describe('the live outline', () => {
  const { photo, corners } = photographOnTable(0, SIDEWAYS);

  /** The first outline from a camera that fails, is busy, and then answers. */
  function firstOutline(turn) {
    const answers = [() => Promise.reject(new Error('not ready')), () => null];
    const sample = () =>
      answers.length > 0 ? answers.shift()() : Promise.resolve({ photo: jpegOf(photo), turn });
    return new Promise((resolve) =>
      onTestFinished(
        watchLiveView({ pixels, now: Date.now }, { sample, onSighting: (_, [outline]) => resolve(outline) }),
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
