import fc from 'fast-check';
import range from 'lodash/range';
import { describe, expect, test } from 'vitest';

import { isConvex, partOf, scaleQuad, WHOLE_PHOTO } from '@/core/base/geometry';
import { sheetSize } from '@/core/pixels/proportions';
import { createRandom } from '@/dev/art/random';
import { photographOnTable, warpSheet } from '@/dev/art/table-photo';
import { pixels } from '@/dev/node/pixels';

import { card, expectCard } from '../support/photo-files';
import { colourAt, decodePixels, drawn, expectColour, jpegOf } from '../support/pictures';

const quadOf = (...points) => points.map(([x, y]) => ({ x, y }));
const SLANTED = quadOf([0.2, 0.14], [0.82, 0.17], [0.88, 0.86], [0.13, 0.82]);

const render = (photo, look = {}) =>
  pixels.run('render', {
    original: jpegOf(photo),
    cropQuad: WHOLE_PHOTO,
    rotation: 0,
    colour: 'asShot',
    ...look,
  });
const rendered = async (photo, look?) => decodePixels((await render(photo, look)).image.bytes);

function onTable(sheet, corners, table = '#6F4A31') {
  const frame = { width: 750, height: 1000 };
  return drawn(frame, table, (context) =>
    context.drawImage(warpSheet(sheet, scaleQuad(corners, frame), frame), 0, 0),
  );
}
const blank = (colour, draw?) => drawn({ width: 500, height: 700 }, colour, draw);

describe('proportions', () => {
  const FRAME = { width: 3000, height: 4000 };
  const errorOf = ({ width, height }) => Math.abs(height / width / Math.SQRT2 - 1);

  /** The corners of A4 in a camera's pixels, each up to `noise` off. */
  function a4Seen(random, { focal, pitch, yaw, noise }) {
    return WHOLE_PHOTO.map((corner) => {
      const [u, v] = [(corner.x - 0.5) * 1500, (corner.y - 0.5) * 1500 * Math.SQRT2];
      const [y, away] = [v * Math.cos(pitch), -v * Math.sin(pitch)];
      const x = u * Math.cos(yaw) + away * Math.sin(yaw);
      const nearness = focal / (focal + away * Math.cos(yaw) - u * Math.sin(yaw));
      return {
        x: 1500 + x * nearness + random.between(-noise, noise),
        y: 2000 + y * nearness + random.between(-noise, noise),
      };
    });
  }

  /** The error that 95 in 100 trials stay within. */
  function usualError(trial) {
    const random = createRandom('proportions');
    return range(400)
      .map(() => errorOf(trial(random)))
      .sort((a, b) => a - b)[380];
  }

  test('A4 tilted 35° comes out as A4, and is not enlarged', () => {
    const size = sheetSize(quadOf([851, 1248], [2149, 1248], [2501, 3159], [499, 3159]), FRAME);
    expect(errorOf(size)).toBeLessThan(0.03);
    expect(size.height).toBeCloseTo(2002);
  });

  test('hold for a phone held nearly flat, with corners 12 px off', () => {
    const view = (random) => ({
      focal: random.between(2700, 3400),
      pitch: random.between(0, 0.3),
      yaw: random.between(-0.1, 0.1),
      noise: 12,
    });
    expect(usualError((random) => sheetSize(a4Seen(random, view(random)), FRAME))).toBeLessThan(0.02);
  });

  test('hold for a curled or torn sheet, whose corners fit no camera', () => {
    const view = (random) => ({
      focal: 3000,
      pitch: random.between(0, 0.3),
      yaw: random.between(-0.1, 0.1),
      noise: 50,
    });
    expect(usualError((random) => sheetSize(a4Seen(random, view(random)), FRAME))).toBeLessThan(0.06);
  });

  test('hold for a wide or zoom lens where the corners tell its focal length', () => {
    const view = (random) => ({ focal: random.pick([1700, 6000]), pitch: 0.55, yaw: 0.3, noise: 4 });
    expect(usualError((random) => sheetSize(a4Seen(random, view(random)), FRAME))).toBeLessThan(0.02);
  });

  test('hold for a photo that was cropped off centre', () => {
    const error = usualError((random) => {
      const view = {
        focal: 3000,
        pitch: random.between(0, 0.35),
        yaw: random.between(-0.15, 0.15),
        noise: 6,
      };
      const [left, top] = [random.between(0, 500), random.between(300, 900)];
      const corners = a4Seen(random, view).map(({ x, y }) => ({ x: x - left, y: y - top }));
      return sheetSize(corners, { width: 2500, height: 2900 });
    });
    expect(error).toBeLessThan(0.03);
  });
});

test('straightening a generated scene recovers its drawing', async () => {
  const recovers = fc.asyncProperty(fc.nat(9999), async (seed) => {
    const { photo, corners, drawing } = photographOnTable(seed, { width: 600, height: 800 });
    const { image } = await render(photo, { cropQuad: corners });
    expect(image.width / image.height / (drawing.width / drawing.height)).toBeCloseTo(1, 1.5);
    const size = { width: 80, height: 80 };
    const rim = 2.5;
    const trimmed = drawn(image, 'white', (context) =>
      context.drawImage(drawing, -rim, -rim, image.width + 2 * rim, image.height + 2 * rim),
    );
    const [seen, drawnThere] = [
      await decodePixels(image.bytes, size),
      await decodePixels(jpegOf(trimmed), size),
    ];
    // The scene's light falls off by up to a tenth.
    const astray = seen.data.filter((value, at) => Math.abs(value - drawnThere.data[at]) > 40);
    expect(astray.length / seen.data.length).toBeLessThan(0.01);
  });
  await fc.assert(recovers, { seed: 1, numRuns: 8, endOnFailure: true });
});

describe('the whole photo', () => {
  test.each([0, 90, 180, 270])('turned %i° keeps every pixel', async (rotation) => {
    const photo = card({ size: { width: 321, height: 243 } });
    const context = photo.getContext('2d');
    context.resetTransform();
    context.strokeRect(0.5, 0.5, 320, 242);
    const { image } = await render(photo, { rotation });
    const size = rotation % 180 ? { width: 243, height: 321 } : { width: 321, height: 243 };
    await expectCard(image.bytes, { size, quarterTurns: rotation / 90 });
    const result = await decodePixels(image.bytes);
    for (const edge of [0, 1]) {
      expectColour(colourAt(result, edge, 0.5), [0, 0, 0]);
      expectColour(colourAt(result, 0.5, edge), [0, 0, 0]);
    }
  });

  test('is capped at 3000, with a thumbnail of 400', async () => {
    const { image, thumb } = await render(card({ size: { width: 4000, height: 200 } }));
    expect([image.width, image.height, thumb.width, thumb.height]).toEqual([3000, 150, 400, 20]);
  });

  test('is kept when the corners cross', async () => {
    const cropQuad = [SLANTED[1], SLANTED[0], SLANTED[2], SLANTED[3]];
    expect(isConvex(cropQuad)).toBe(false);
    await expectCard((await render(card(), { cropQuad })).image.bytes);
  });
});

describe('fine lines', () => {
  const ruled = (size, spacing, thickness = 1) =>
    drawn(size, 'white', (context) => {
      context.fillStyle = 'black';
      for (const x of range(0, size.width, spacing)) context.fillRect(x, 0, thickness, size.height);
    });
  function contrastAlong(picture, y) {
    const greys = range(0.1, 0.9, 1 / picture.width).map((x) => colourAt(picture, x, y)[1]);
    return Math.max(...greys) - Math.min(...greys);
  }

  test('too fine for a thumbnail turn even grey', async () => {
    const { thumb } = await render(ruled({ width: 2900, height: 120 }, 3));
    // An exact average over each pixel's area leaves 35, and sampling leaves 255.
    expect(contrastAlong(await decodePixels(thumb.bytes), 0.5)).toBeLessThan(56);
  });

  test('keep an even weight when the picture is capped', async () => {
    const picture = await rendered(ruled({ width: 4032, height: 40 }, 21));
    const weights = range(21, 4000, 21).map((x) =>
      range(-3, 4).reduce(
        (ink, step) => ink + 255 - picture.data[4 * (Math.round((x * 3000) / 4032) + step)],
        0,
      ),
    );
    expect(Math.min(...weights) / Math.max(...weights)).toBeGreaterThan(0.85);
  });

  test('don’t band at the near edge of a steep view', async () => {
    const cropQuad = quadOf([0.35, 0.3], [0.65, 0.3], [0.98, 0.6], [0.02, 0.6]);
    const picture = await rendered(ruled({ width: 900, height: 1200 }, 2), { cropQuad });
    expect(contrastAlong(picture, 0.99)).toBeLessThan(255 / 3);
  });

  test('stay sharp in a crop', async () => {
    const picture = await rendered(ruled({ width: 750, height: 1000 }, 6, 2), { cropQuad: SLANTED });
    expect(contrastAlong(picture, 0.5)).toBeGreaterThan(240);
  });
});

describe('the rim', () => {
  function expectRim(picture, colour) {
    for (const along of range(0, 1.001, 0.02)) {
      for (const edge of [0, 1]) {
        expectColour(colourAt(picture, along, edge), colour);
        expectColour(colourAt(picture, edge, along), colour);
      }
    }
  }

  test.each([0, 0.004, 0.01])(
    'shows no table when the outline is %f of the sheet too wide',
    async (slack) => {
      const cropQuad = partOf(SLANTED, { left: -slack, top: 0, right: 1, bottom: 1 + slack });
      expectRim(await rendered(onTable(blank('white'), SLANTED), { cropQuad }), [255, 255, 255]);
      expectRim(await rendered(onTable(blank('#202020'), SLANTED, '#DDD'), { cropQuad }), [32, 32, 32]);
    },
  );

  test('shows no table at rounded corners', async () => {
    const sheet = blank('#6F4A31', (context) => {
      context.fillStyle = 'white';
      context.roundRect(0, 0, 500, 700, 16);
      context.fill();
    });
    expectRim(await rendered(onTable(sheet, SLANTED), { cropQuad: SLANTED }), [255, 255, 255]);
  });

  test('keeps a thin border that was drawn at the very edge', async () => {
    const sheet = blank('white', (context) =>
      Object.assign(context, { strokeStyle: 'blue', lineWidth: 14 }).strokeRect(0, 0, 500, 700),
    );
    const picture = await rendered(onTable(sheet, SLANTED), { cropQuad: SLANTED });
    expectColour(colourAt(picture, 0.5, 0), [0, 0, 255], 50);
  });

  test('is filled with the paper’s colour where a corner is out of frame', async () => {
    const cropQuad = quadOf([-0.12, 0.1], [0.7, -0.06], [0.9, 0.8], [0.1, 0.92]);
    expectRim(await rendered(onTable(blank('#F4B6C8'), cropQuad), { cropQuad }), [244, 182, 200]);
  });
});
