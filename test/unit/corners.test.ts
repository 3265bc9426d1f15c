import fc from 'fast-check';
import { expect, test } from 'vitest';

import { bendsSchema, pointOnSide } from '@/core/base/bends';
import { isConvex, turnPoint, WHOLE_PHOTO } from '@/core/base/geometry';
import { bendSide, moveCorners, reachOf, turnOutline, turnQuad, withBend } from '@/core/scanning/corners';

const quadOf = (...pairs) => pairs.map(([x, y]) => ({ x, y }));
const SHEET = quadOf([0.25, 0.125], [0.75, 0.25], [1.125, 0.75], [0.125, 0.875]);

test('no run of drags crosses the corners or takes one out of reach', () => {
  const span = fc.double({ min: -2, max: 2, noNaN: true });
  const drag = fc.record({ first: fc.nat(3), side: fc.boolean(), x: span, y: span });
  const reach = reachOf([SHEET]);
  fc.assert(
    fc.property(fc.array(drag, { maxLength: 30, size: 'max' }), (drags) => {
      const quad = drags.reduce(
        (from, { first, side, ...shift }) =>
          moveCorners(from, side ? [first, (first + 1) % 4] : [first], shift, reach),
        SHEET,
      );
      expect(isConvex(quad)).toBe(true);
      expect(reachOf([SHEET, quad])).toEqual(reach);
    }),
    { seed: 3, numRuns: 300 },
  );
});

test('a free corner follows the finger exactly, and slides along the photo’s edge', () => {
  const reach = reachOf([]);
  expect(moveCorners(SHEET, [0], { x: 0.125, y: 0.125 }, reach)).toEqual([
    { x: 0.375, y: 0.25 },
    ...SHEET.slice(1),
  ]);
  expect(moveCorners(WHOLE_PHOTO, [0], { x: 0.25, y: -1 }, reach)[0]).toEqual({ x: 0.25, y: 0 });
});

test('a corner outside the photo stays within reach', () => {
  expect(reachOf([SHEET])).toEqual({ left: 0, top: 0, right: 1.125, bottom: 1 });
});

test('an outline turns with its photo, and back', () => {
  expect(turnQuad(SHEET, 90)).toEqual(quadOf([0.125, 0.125], [0.875, 0.25], [0.75, 0.75], [0.25, 1.125]));
  expect(turnQuad(turnQuad(SHEET, 90), 270)).toEqual(SHEET);
});

const FLAT = { cropQuad: WHOLE_PHOTO, bends: null };
const pointOn = ({ cropQuad, bends }, side, along) => pointOnSide(cropQuad, bends, side, along);
const near = ({ x, y }) => ({ x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) });

test.each([0.25, 0.5, 0.75])(
  'a side that is pulled at %f follows the finger, and can be straightened',
  (along) => {
    const bent = bendSide(FLAT, { side: 2, along }, { x: 0, y: -0.05 });
    expect(pointOn(bent, 2, along)).toEqual(near({ x: 1 - along, y: 0.95 }));
    expect(pointOn(bent, 2, 0.5).y).toBeCloseTo(along === 0.5 ? 0.95 : 1);
    expect(pointOn(turnOutline(bent, 90), 3, along)).toEqual(near(turnPoint(pointOn(bent, 2, along), 90)));
    expect(withBend(bent, 2, [])).toEqual(FLAT);
  },
);

test('a side that is pulled too far can still be stored', () => {
  const { bends } = bendSide(FLAT, { side: 0, along: 0.5 }, { x: 0, y: 5 });
  expect(bendsSchema.parse(bends)).toEqual(bends);
});
