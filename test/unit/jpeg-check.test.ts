import fc from 'fast-check';
import { expect, test } from 'vitest';

import { jpegCondition } from '@/core/pixels/jpeg-check';
import { sampleJpeg } from '@/dev/art/samples';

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
