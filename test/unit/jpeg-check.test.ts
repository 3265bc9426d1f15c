import { createCanvas } from '@napi-rs/canvas';
import fc from 'fast-check';
import seedrandom from 'seedrandom';
import { expect, test } from 'vitest';

import { jpegCondition } from '@/core/pixels/jpeg-check';
import { sampleJpeg } from '@/dev/art/samples';

test('a grainy photo, whose blocks use every value, is whole', () => {
  const canvas = createCanvas(333, 250);
  const grain = canvas.getContext('2d').createImageData(333, 250);
  const random = seedrandom('grain');
  grain.data.forEach((_, at) => (grain.data[at] = at % 4 === 3 ? 255 : 118 + 20 * random()));
  canvas.getContext('2d').putImageData(grain, 0, 0);
  for (const quality of [80, 92, 100])
    expect(jpegCondition(canvas.encodeSync('jpeg', quality))).toBe('whole');
});

test('a JPEG is whole as it was written, and damaged when cut off or wiped in the middle', async () => {
  const jpegs = await Promise.all([0, 1, 2].map((seed) => sampleJpeg('thumb', seed)));
  expect(jpegs.map(jpegCondition)).toEqual(['whole', 'whole', 'whole']);
  fc.assert(
    fc.property(fc.constantFrom(...jpegs), fc.integer({ min: 10, max: 70 }), (jpeg, percent) => {
      const at = Math.floor((jpeg.length * percent) / 100);
      expect(jpegCondition(jpeg.slice(0, at))).toBe('damaged');
      expect(jpegCondition(Uint8Array.from(jpeg).fill(0, at, at + 2048))).toBe('damaged');
      expect(jpegCondition(Uint8Array.from([...jpeg.slice(0, at), 0xff, 0xd9]))).toBe('damaged');
    }),
    { seed: 1, numRuns: 40 },
  );
});
