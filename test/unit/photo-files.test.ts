import { truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { isOutOfSpace, UserError } from '@/core/base/errors';
import { jpegCondition } from '@/core/pixels/jpeg-check';
import { resizePicture } from '@/core/pictures/resize';
import { readPhoto, UnreadablePhotoError } from '@/core/scanning/read-photo';
import { createNodeDecoder } from '@/dev/node/decoder';
import { createNodeFiles } from '@/dev/node/files';
import { pixels } from '@/dev/node/pixels';

import { testFolder } from '../support/library';
import {
  card,
  cardInP3,
  cardStoredAs,
  expectCard,
  heicShell,
  joined,
  MAKERS_TRAILER,
  PLACE,
  u32,
  withChunk,
  withExif,
  withSegment,
} from '../support/photo-files';
import { decodePixels, jpegOf, meanDifference } from '../support/pictures';

const JPEG = jpegOf(card());
const PNG = card().encodeSync('png');
const WEBP = card().encodeSync('webp', 95);

function onDisk(bytes) {
  const folder = testFolder();
  writeFileSync(join(folder, 'file'), bytes);
  const files = createNodeFiles(folder);
  return { folder, files, pixels, decoder: createNodeDecoder(files) };
}

const readWith = (services) => readPhoto(services, { path: 'file', name: 'Cat.jpg' });
const read = (bytes) => readWith(onDisk(bytes));

afterEach(() => {
  vi.unstubAllEnvs();
  vi.unstubAllGlobals();
});

describe.each([
  ['a decoder that converts', read],
  [
    'a decoder that leaves it all to Skia',
    (bytes) => {
      const services = onDisk(bytes);
      return readWith({ ...services, decoder: { decode: services.files.read } });
    },
  ],
])('with %s', (_, read) => {
  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'orientation %i comes out upright, with no metadata',
    async (orientation) => {
      const { original } = await read(cardStoredAs(orientation));
      await expectCard(original.bytes);
      expect(Buffer.from(original.bytes).toString('latin1')).not.toMatch(new RegExp(`Exif|${PLACE}`));
    },
  );

  test.each([1, 2, 3, 4, 5, 6, 7, 8])('a PNG with orientation %i comes out upright', async (orientation) => {
    await expectCard((await read(cardStoredAs(orientation, 'png'))).original.bytes);
  });

  test.each([1, 6])(
    'a JPEG with no end marker opens at orientation %i, without its trailer',
    async (orientation) => {
      const { original } = await read(
        joined(cardStoredAs(orientation).subarray(0, -2), MAKERS_TRAILER, JPEG),
      );
      await expectCard(original.bytes);
      expect(jpegCondition(original.bytes)).toBe('whole');
      expect(Buffer.from(original.bytes).includes('SEFT')).toBe(false);
    },
  );

  test('Display P3 keeps its colours', async () => {
    await expectCard((await read(cardInP3())).original.bytes);
  });

  test('a long side over 4096 is brought down to it', async () => {
    const { original } = await read(jpegOf(card({ size: { width: 5120, height: 200 } })));
    await expectCard(original.bytes, { size: { width: 4096, height: 160 } });
  });
});

test.each(['png', 'webp'])('transparency in a %s is flattened on white', async (format) => {
  await expectCard((await read(card({ ground: 'transparent' }).encodeSync(format))).original.bytes);
});

test('a picture converted in several strips has no seam and loses no line', async () => {
  const ruled = card({ size: { width: 4096, height: 1100 } });
  const context = ruled.getContext('2d');
  context.resetTransform();
  context.fillStyle = 'black';
  for (let y = 0; y < 1100; y += 3) context.fillRect(0, y, 4096, 1);
  const png = ruled.encodeSync('png');
  const [before, after] = [await decodePixels(png), await decodePixels((await read(png)).original.bytes)];
  const darkRows = ({ data }) => Array.from({ length: 1100 }, (_, y) => data[4 * (y * 4096 + 2048)] < 30);
  expect(darkRows(after)).toEqual(darkRows(before));
});

test('a motion photo keeps its exact pixels, and loses its video, thumbnail, place and comment', async () => {
  const tagged = withSegment(withExif(JPEG, { thumbnail: JPEG }), 0xfe, joined(PLACE));
  const { original } = await read(joined(tagged, u32(24), `ftypmp42 ${PLACE}`));
  expect(meanDifference(await decodePixels(original.bytes), await decodePixels(JPEG))).toBe(0);
  expect(original.bytes.length).toBeLessThan(JPEG.length);
  expect(Buffer.from(original.bytes).includes(PLACE)).toBe(false);
});

describe('pixels that aren’t square', () => {
  const squashed = (width, height) => card({ size: { width, height } });
  const atDpi = (jpeg, across, down, unit = 1) => {
    const file = joined(jpeg);
    file.set([unit, ...u32((across << 16) | down)], file.indexOf('JFIF') + 7);
    return file;
  };

  test.each([
    ['a JPEG', atDpi(jpegOf(squashed(320, 120)), 200, 100)],
    ['a JPEG that is coarser across', atDpi(jpegOf(squashed(160, 240)), 59, 118, 2)],
    ['a PNG', withChunk(squashed(320, 120).encodeSync('png'), 'pHYs', joined(u32(7874, 3937), [1]))],
  ])('are made square in %s', async (_, bytes) => expectCard((await read(bytes)).original.bytes));

  test('are stretched the right way in a turned photo', async () => {
    const { original } = await read(atDpi(cardStoredAs(6), 200, 100));
    await expectCard(original.bytes, { size: { width: 640, height: 240 } });
  });

  test.each([
    [72, 1],
    [72, 0],
    [300, 299],
    [320, 240, 0],
  ])('are not believed at %i by %i', async (...stated) =>
    expectCard((await read(atDpi(JPEG, ...stated))).original.bytes),
  );
});

test('a JPEG with no end marker opens even where the system’s decoder refuses it', async () => {
  const services = onDisk(joined(cardStoredAs(6).subarray(0, -2), MAKERS_TRAILER));
  const decoder = { decode: () => Promise.reject(new Error('Incomplete image')) };
  await expectCard((await readWith({ ...services, decoder })).original.bytes);
});

test('a shot from our own camera costs one job', async () => {
  const run = vi.fn(pixels.run);
  await readPhoto({ ...onDisk(JPEG), pixels: { run } }, { path: 'file', name: 'Scan', fromCamera: true });
  expect(run.mock.calls.map(([job]) => job)).toEqual(['makeOriginal']);
});

describe('the day a photo was taken', () => {
  test.each(['Pacific/Kiritimati', 'UTC', 'Pacific/Pago_Pago'])('is the same in %s', async (zone) => {
    vi.stubEnv('TZ', zone);
    expect((await read(withExif(JPEG, { taken: '2021:12:31 23:59:59' }))).takenOn).toBe('2021-12-31');
    expect((await read(withExif(JPEG, { taken: '2022:01:01 00:00:00' }))).takenOn).toBe('2022-01-01');
  });

  test('is null where it is absent, unset or impossible', async () => {
    expect((await read(JPEG)).takenOn).toBeNull();
    for (const taken of ['0000:00:00 00:00:00', '    :  :     :  :  ', '2021:02:30 10:00:00'])
      expect((await read(withExif(JPEG, { taken }))).takenOn).toBeNull();
  });

  test('is read without the text decoders that phones lack', async () => {
    const photo = withExif(JPEG);
    await read(photo);
    vi.stubGlobal('TextDecoder', function refuse() {
      throw new RangeError('Unknown encoding');
    });
    expect((await readWith({ ...onDisk(photo), decoder: null })).takenOn).toBe('2020-05-06');
  });
});

describe('refusals', () => {
  /** Nothing can be decoded with these services, so the refusal comes from the file's structure alone. */
  async function expectRefused({ files }, cause) {
    const run = (job, input) => job === 'inspectPhoto' && pixels.run(job, input);
    const error = await readWith({ files, pixels: { run } }).catch((reason) => reason);
    expect(error).toBeInstanceOf(UnreadablePhotoError);
    expect(error.message).toContain(`“Cat.jpg” ${cause}`);
  }
  const pngOfSize = (width, height) => joined(PNG.subarray(0, 16), u32(width, height), PNG.subarray(24));

  test.each([
    ['is empty', joined()],
    ['is not a picture', joined('<html>Not found</html>')],
    ['is a PDF', joined('%PDF-1.7')],
    ['is a TIFF or RAW file', joined('II*\0', u32(8))],
    ['is a video', joined(u32(20), 'ftypqt  ')],
    ['is damaged', pngOfSize(0, 0)],
    ['is too large: 256 megapixels', pngOfSize(16000, 16000)],
    ['is too large: 400 megapixels', heicShell({ width: 20000, height: 20000 })],
  ])('a file that %s', (cause, bytes) => expectRefused(onDisk(bytes), cause));

  test('a file over 200 MB is not even read', async () => {
    const { folder, files } = onDisk(JPEG);
    truncateSync(join(folder, 'file'), 200_000_001);
    await expectRefused({ files: { size: files.size } }, 'is too large: 201 MB');
  });

  test.each([
    ['JPEG with a whole thumbnail', withExif(JPEG, { thumbnail: JPEG })],
    ['PNG', PNG],
    ['WebP', WEBP],
    ['HEIC', heicShell()],
  ])('a %s, wherever it is cut off', async (_, bytes) => {
    const cut = fc.asyncProperty(fc.integer({ min: 12, max: bytes.length - 5 }), (length) =>
      expectRefused(onDisk(bytes.subarray(0, length)), 'is cut off'),
    );
    await fc.assert(cut, { seed: 1, numRuns: 60 });
  });

  test('a JPEG that ends with its thumbnail, or in zeros', async () => {
    const photo = withExif(JPEG, { thumbnail: JPEG });
    await expectRefused(onDisk(photo.subarray(0, 2 - JPEG.length)), 'is cut off');
    await expectRefused(onDisk(photo.fill(0, photo.length - 500)), 'is cut off');
  });

  test.each([
    ['JPEG', JPEG],
    ['PNG', PNG],
    ['transparent PNG', card({ ground: 'transparent' }).encodeSync('png')],
  ])('a %s with a damaged middle', async (_, bytes) => {
    const at = Math.floor(0.6 * bytes.length);
    for (const filler of [0, 0x5a, 0xff])
      await expectRefused(onDisk(joined(bytes).fill(filler, at, at + 300)), 'is damaged');
    await expectRefused(onDisk(joined(bytes.subarray(0, at), bytes.subarray(at + 300))), 'is damaged');
  });

  test('HEIC is named where the system can’t decode it, and opens where it can', async () => {
    await expect(read(heicShell())).rejects.toThrow('“Cat.jpg” is in HEIC format');
    const { original } = await readWith({
      ...onDisk(heicShell()),
      decoder: { decode: async () => cardInP3() },
    });
    await expectCard(original.bytes);
  });

  test('a full disk or a lack of memory doesn’t condemn the photo', async () => {
    const failing = (message) =>
      readWith({
        ...onDisk(cardStoredAs(6)),
        decoder: { decode: () => Promise.reject(new Error(message)) },
      }).catch((reason) => reason);
    expect(isOutOfSpace(await failing('ENOSPC'))).toBe(true);
    expect(await failing('OutOfMemoryError')).toBeInstanceOf(UserError);
    expect(await failing('OutOfMemoryError')).not.toBeInstanceOf(UnreadablePhotoError);
  });

  test('damage anywhere gives a picture or a message with the file’s name', async () => {
    const files = fc.constantFrom(withExif(JPEG), cardStoredAs(6), cardInP3(), PNG, WEBP);
    const damage = fc.asyncProperty(files, fc.nat(900), fc.nat(255), async (bytes, at, value) => {
      const damaged = Uint8Array.from(bytes);
      damaged[at] = value;
      await read(damaged).then(
        ({ original }) => expect(original.width).toBeGreaterThan(0),
        (error) => expect(error.message).toContain('“Cat.jpg”'),
      );
    });
    await fc.assert(damage, { seed: 1, numRuns: 40 });
  });
});

describe('resizing a stored picture', () => {
  test('shrinks it to the bound', async () => {
    const { bytes, ...size } = await resizePicture(onDisk(JPEG), 'file', { longSide: 200 });
    expect(size).toEqual({ width: 200, height: 150 });
    await expectCard(bytes, { size });
  });

  test('leaves a smaller one exactly as it is', async () => {
    expect((await resizePicture(onDisk(JPEG), 'file', { longSide: 999 })).bytes).toEqual(JPEG);
  });

  test('throws on half a file', async () => {
    await expect(resizePicture(onDisk(JPEG.subarray(0, -99)), 'file', { longSide: 200 })).rejects.toThrow();
  });
});
