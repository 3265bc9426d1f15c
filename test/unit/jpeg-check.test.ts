import { readFileSync } from 'node:fs';

import { createCanvas } from '@napi-rs/canvas';
import fc from 'fast-check';
import range from 'lodash/range';
import seedrandom from 'seedrandom';
import { describe, expect, test } from 'vitest';

import { inspectJpeg, jpegCondition } from '@/core/pixels/jpeg-check';
import { sampleJpeg } from '@/dev/art/samples';

import { joined, MAKERS_TRAILER } from '../support/photo-files';

/** Grainy rings, written by libjpeg-turbo's `cjpeg` in the ways that Skia can't write. */
const fixture = (name) => readFileSync(`test/fixtures/jpegs/${name}.jpg`);
const END = [0xff, 0xd9];

function grainy(quality) {
  const canvas = createCanvas(333, 256);
  const grain = canvas.getContext('2d').createImageData(333, 256);
  const random = seedrandom('grain');
  grain.data.forEach((_, at) => (grain.data[at] = at % 4 === 3 ? 255 : 118 + 20 * random()));
  canvas.getContext('2d').putImageData(grain, 0, 0);
  return canvas.encodeSync('jpeg', quality);
}

test('a grainy photo, whose blocks use every value, is whole', () => {
  for (const quality of [80, 92, 100]) expect(jpegCondition(grainy(quality))).toBe('whole');
});

test('a JPEG is whole as it was written, and damaged when cut off or wiped in the middle', async () => {
  const jpegs = await Promise.all([0, 1, 2].map((seed) => sampleJpeg('thumb', seed)));
  expect(jpegs.map(jpegCondition)).toEqual(['whole', 'whole', 'whole']);
  fc.assert(
    fc.property(fc.constantFrom(...jpegs), fc.integer({ min: 10, max: 70 }), (jpeg, percent) => {
      const at = Math.floor((jpeg.length * percent) / 100);
      expect(jpegCondition(jpeg.slice(0, at))).toBe('damaged');
      expect(jpegCondition(Uint8Array.from(jpeg).fill(0, at, at + 2048))).toBe('damaged');
      expect(jpegCondition(Uint8Array.from(jpeg).fill(0, at))).toBe('damaged');
      expect(jpegCondition(joined(jpeg.slice(0, at), END))).toBe('damaged');
    }),
    { seed: 1, numRuns: 40 },
  );
});

describe.each(['progressive', 'progressive-restarts', 'restarts', 'channel-by-channel', 'grey'])(
  '%s',
  (name) => {
    const jpeg = fixture(name);

    test('is whole, whatever follows its end', () => {
      expect(inspectJpeg(jpeg)).toEqual({ condition: 'whole' });
      expect(inspectJpeg(joined(jpeg, jpeg.subarray(0, 999)))).toEqual({ condition: 'whole' });
    });

    test('has all its pixels without its end marker', () => {
      for (const trailer of [[], MAKERS_TRAILER, joined(MAKERS_TRAILER, jpeg)])
        expect(inspectJpeg(joined(jpeg.subarray(0, -2), trailer))).toEqual({
          condition: 'unproved',
          unmarkedEnd: jpeg.length - 2,
        });
    });

    test('is damaged when a stretch is wiped, lost or cut off', () => {
      for (const at of range(2, 8).map((tenths) => Math.floor((jpeg.length * tenths) / 10))) {
        expect(jpegCondition(Uint8Array.from(jpeg).fill(0, at, at + 512))).toBe('damaged');
        expect(jpegCondition(Uint8Array.from(jpeg).fill(0xff, at, at + 512))).toBe('damaged');
        expect(jpegCondition(joined(jpeg.subarray(0, at), jpeg.subarray(at + 512)))).toBe('damaged');
        expect(jpegCondition(jpeg.subarray(0, at))).toBe('damaged');
      }
    });
  },
);

test('a progressive JPEG that stops between two scans is damaged', () => {
  const jpeg = fixture('progressive');
  expect(jpegCondition(jpeg.subarray(0, jpeg.lastIndexOf(joined([0xff, 0xc4]))))).toBe('damaged');
});

describe('a good file is never called damaged', () => {
  const jpeg = grainy(80);
  const pixels = jpeg.subarray(0, -2);

  test('with padding before its end', () => {
    const random = seedrandom('padding');
    const junk = (length) => range(length).map(() => Math.floor(255 * random()));
    for (const padding of [
      Buffer.alloc(4000),
      Buffer.alloc(300, 0xff),
      junk(9),
      junk(40),
      junk(700),
      [0xff, 0xd3],
    ])
      expect(jpegCondition(joined(pixels, padding, END))).not.toBe('damaged');
  });

  test('with more rows than it states', () => {
    const shorter = joined(jpeg);
    shorter.writeUInt16BE(240, shorter.indexOf(joined([0xff, 0xc0, 0, 17])) + 5);
    expect(jpegCondition(shorter)).toBe('unproved');
  });

  test('without its last few bits', () => {
    expect(jpegCondition(joined(pixels.subarray(0, -1), END))).toBe('unproved');
  });

  test('with the usual tables left out, or with arithmetic coding', () => {
    const [tables, scan] = [0xc4, 0xda].map((marker) => jpeg.indexOf(joined([0xff, marker, 0])));
    expect(jpegCondition(joined(jpeg.subarray(0, tables), jpeg.subarray(scan)))).toBe('unproved');
    expect(jpegCondition(fixture('arithmetic'))).toBe('unproved');
  });
});
