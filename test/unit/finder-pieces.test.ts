import fc from 'fast-check';
import range from 'lodash/range';
import { describe, expect, test } from 'vitest';

import { FINDER_LONG_SIDE, findSheet } from '@/core/pixels/finder/find-sheet';
import { inReadingOrder } from '@/core/pixels/finder/pieces';
import { photographInKitchen } from '@/dev/art/kitchen';
import { compare } from '@/dev/scenes/accuracy';
import { pixelsOf } from '@/dev/scenes/scene';

import { isIn, picture, rectangle, sheetsOnTable } from '../support/plain-sheets';

const grid = (columns, rows, margin = 0.06) =>
  range(columns * rows).map((index) => {
    const [across, down] = [(1 - 2 * margin) / columns, (1 - 2 * margin) / rows];
    const [left, top] = [margin + (index % columns) * across, margin + Math.floor(index / columns) * down];
    return rectangle(left + 0.025, top + 0.035, left + across - 0.025, top + down - 0.035);
  });

function expectOutlines(found, sheets, overlap = 0.95) {
  expect(found).toHaveLength(sheets.length);
  sheets.forEach((sheet, index) => expect(compare(sheet, found[index]).overlap).toBeGreaterThan(overlap));
}

const moved = (quad, across, down) => quad.map(({ x, y }) => ({ x: x + across, y: y + down }));
const inStill = (...sheets) => findSheet(sheetsOnTable(640, 480, ...sheets), 'still');
const inFrame = (sheets, previous) => findSheet(sheetsOnTable(320, 240, ...sheets), 'live', previous).pieces;

test.each([
  [2, 1],
  [2, 2],
  [3, 2],
  [4, 2],
])('%i by %i sheets in neat lines are each found, in reading order', (columns, rows) => {
  const sheets = grid(columns, rows);
  expectOutlines(inStill(...sheets).pieces, sheets);
  expectOutlines(inFrame(sheets), sheets, 0.9);
});

test('the main outline is the largest piece', () => {
  const sheets = [rectangle(0.06, 0.3, 0.3, 0.7), rectangle(0.42, 0.1, 0.92, 0.9)];
  const { quad, pieces } = inStill(...sheets);
  expectOutlines(pieces, sheets);
  expect(quad).toBe(pieces[1]);
});

test('of more than eight, eight are given and the user is asked to check', () => {
  const { pieces, doubtful } = inStill(...grid(4, 3));
  expect([pieces.length, doubtful]).toEqual([8, true]);
});

test('a neighbour that is half out of the frame is no piece', () => {
  const sheet = rectangle(0.2, 0.12, 0.66, 0.88);
  expectOutlines(inStill(sheet, moved(sheet, 0.57, 0.03)).pieces, [sheet]);
});

test("a comic's panels are no pieces, whether or not its sheet's edges show", () => {
  const panels = grid(2, 2, 0.16);
  const isInk = (x, y) =>
    panels.some((panel) => isIn(panel, x - 0.002, y - 0.003) !== isIn(panel, x + 0.002, y + 0.003));
  const comicOn = (sheet) =>
    picture(640, 480, (x, y) =>
      isInk(x / 640, y / 480)
        ? [30, 30, 40]
        : isIn(sheet, x / 640, y / 480)
          ? [240, 238, 230]
          : [110, 70, 40],
    );
  const sheet = rectangle(0.1, 0.1, 0.9, 0.9);
  expectOutlines(findSheet(comicOn(sheet), 'still').pieces, [sheet]);
  expect(findSheet(comicOn(rectangle(0, 0, 1, 1)), 'still').pieces).toEqual([]);
});

describe.each([0, 1, 2])('on a grained table in kitchen light (%i)', (seed) => {
  async function findIn(kind, effort) {
    const { photo, crops } = photographInKitchen(seed, { width: 480, height: 640 }, { kind });
    const { pieces } = findSheet(
      await pixelsOf(photo.encodeSync('jpeg', 80), FINDER_LONG_SIDE[effort]),
      effort,
    );
    return { pieces, sheets: crops.map(({ cropQuad }) => cropQuad) };
  }

  test.each(['live', 'still'])('no %s outline takes in a strip of grain', async (effort) => {
    const { pieces, sheets } = await findIn('several', effort);
    expectOutlines(pieces, sheets, 0.92);
  });

  test('a craft has no sheet, not even one that trims a sliver', async () => {
    expect((await findIn('craft', 'still')).pieces).toEqual([]);
  });
});

test('reading order holds when the rows slant', () => {
  fc.assert(
    fc.property(
      fc.double({ min: -0.25, max: 0.25, noNaN: true }),
      fc.shuffledSubarray(range(8), { minLength: 8 }),
      (slant, order) => {
        const sheets = grid(4, 2).map((quad) =>
          quad.map(({ x, y }) => ({ x: x - slant * y, y: y / 2 + slant * x })),
        );
        expect(inReadingOrder(order.map((index) => sheets[index]))).toEqual(sheets);
      },
    ),
    { seed: 5 },
  );
});

describe('tracking', () => {
  const sheet = rectangle(0.12, 0.15, 0.62, 0.75);

  test('follows a moving sheet, and does not drift on a still one', () => {
    let pieces = [];
    for (const step of range(30)) {
      const now = moved(sheet, 0.025 * Math.min(step, 10), 0.01 * Math.min(step, 10));
      expectOutlines((pieces = inFrame([now], pieces)), [now], 0.97);
    }
  });

  test('follows only what it was given, until it is asked to search again', () => {
    const sheets = grid(2, 2);
    expectOutlines(
      inFrame(
        sheets,
        sheets.slice(0, 3).map((quad) => moved(quad, 0.01, 0)),
      ),
      sheets.slice(0, 3),
    );
  });

  test('lets go of a sheet that has gone or jumped', () => {
    expect(inFrame([], [sheet])).toEqual([]);
    const elsewhere = moved(sheet, 0.3, 0);
    expectOutlines(inFrame([elsewhere], [sheet]), [elsewhere]);
  });

  test('is not misled by any outline', () => {
    const place = fc.integer({ min: -10, max: 30 }).map((step) => step / 20);
    const quad = fc.array(fc.record({ x: place, y: place }), { minLength: 4, maxLength: 4 });
    const frame = sheetsOnTable(320, 240, sheet);
    fc.assert(
      fc.property(quad, (last) => expectOutlines(findSheet(frame, 'live', [last]).pieces, [sheet])),
      { seed: 5, numRuns: 60 },
    );
  });
});
