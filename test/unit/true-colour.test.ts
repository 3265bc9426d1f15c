import { describe, expect, test } from 'vitest';

import { UNTOUCHED } from '@/core/base/recipe';
import { photograph } from '@/dev/light/scene';
import { hintInBatch, tryScene } from '@/dev/light/trial';
import { pixels } from '@/dev/node/pixels';

import { colourAt, decodePixels, drawn, expectColour, jpegOf } from '../support/pictures';

const SIZE = { width: 300, height: 400 };

async function corrected(original, look = {}) {
  const { image, light } = await pixels.run('render', { ...UNTOUCHED, original, colour: 'auto', ...look });
  return { picture: await decodePixels(image.bytes), light: light?.report };
}

const withLine = (paper, ink = '#333333') =>
  jpegOf(
    drawn(SIZE, paper, (context) => {
      context.fillStyle = ink;
      context.fillRect(60, 198, 180, 4);
    }),
  );

describe('Auto', () => {
  test.each([
    ['felt-tip', 'dim', 'none'],
    ['felt-tip', 'hard shadow', 'wood'],
    ['felt-tip', 'fold', 'pale'],
    ['pale yellow crayon', 'warm lamp', 'none'],
    ['pale yellow crayon', 'phone’s shadow', 'wood'],
    ['faint pencil', 'blue shade', 'wood'],
    ['faint pencil', 'hard shadow', 'none'],
    ['pencil shading', 'window and lamp', 'checked'],
    ['grey wash', 'cockle', 'wood'],
    ['soft grey wash', 'dim', 'none'],
    ['soft colour washes', 'dim', 'wood'],
    ['grey to the edge', 'dim', 'wood'],
    ['painted sky and grass', 'warm lamp', 'wood'],
  ] as const)('keeps %s and takes out the light: %s, table %s', async (sheet, light, table) => {
    const { paper, marks } = await tryScene({ sheet, light, table });
    expect(paper).toBeLessThan(5);
    expect(marks).toBeLessThan(10);
  });

  test.each([
    'kraft paper',
    'pale blue paper',
    'pink paper',
    'black paper',
    'grey paper with chalk',
    'grey painting',
    'sunset painting',
  ] as const)('leaves %s its colour', async (sheet) => {
    const { paper, marks } = await tryScene({ sheet, light: 'even', table: 'wood' });
    expect(Math.max(paper, marks)).toBeLessThan(7);
  });

  test('leaves a picture that is right already as it is', async () => {
    const { photo } = photograph({ sheet: 'soft colour washes', light: 'even', table: 'none' });
    const { picture } = await corrected(photo);
    expect(Buffer.compare(picture.data, (await decodePixels(photo)).data)).toBe(0);
  });

  test('makes faint pencil no fainter', async () => {
    const { picture } = await corrected(withLine('#A0A0A0', '#949494'));
    expect(colourAt(picture, 0.5, 0.3)[1] - colourAt(picture, 0.5, 0.5)[1]).toBeGreaterThanOrEqual(12);
  });

  test.each([
    ['#C19A6B', true],
    ['#C4DDF2', true],
    ['#A5BEDA', true],
    ['#C8C4BC', false],
    ['#D03A3A', false],
  ])('on paper that looks %s, is unsure: %s', async (paper, unsure) => {
    expect((await corrected(withLine(paper))).light).toMatchObject({ unsure });
  });

  test.each([
    ['pale blue paper', 'dim'],
    ['pink paper', 'phone’s shadow'],
  ] as const)('learns from its white neighbours how %s really looks: %s', async (sheet, light) => {
    const setting = { sheet, light, table: 'wood' } as const;
    const alone = await tryScene(setting);
    const inBatch = await tryScene(setting, await hintInBatch(setting, alone.report));
    expect(alone.paper).toBeGreaterThan(8);
    expect(inBatch.paper).toBeLessThan(5);
    expect(inBatch.marks).toBeLessThan(10);
    expect(inBatch.report).toMatchObject({ unsure: false });
  });

  test.each([
    [1, 1, '#B0B0B0'],
    [900, 2, '#B0B0B0'],
    [3, 700, '#B0B0B0'],
    [40, 40, '#000000'],
  ])('copes with a photo of %i × %i in %s', async (width, height, ground) => {
    const { picture, light } = await corrected(jpegOf(drawn({ width, height }, ground)));
    expect(picture).toMatchObject({ width, height });
    expect(light?.white ?? []).not.toContain(NaN);
  });
});

test('White paper whitens any tint, and Coloured paper evens the light but keeps it', async () => {
  const { photo } = photograph({ sheet: 'kraft paper', light: 'dim', table: 'none' });
  const corners = async (colour) => {
    const { picture } = await corrected(photo, { colour });
    return [0.03, 0.97].flatMap((x) => [0.03, 0.97].map((y) => colourAt(picture, x, y)));
  };
  for (const corner of await corners('white')) expectColour(corner, [248, 248, 248], 14);
  const coloured = await corners('coloured');
  for (const corner of coloured) expectColour(corner, coloured[0], 6);
  expect(coloured[0][0] - coloured[0][2]).toBeGreaterThan(45);
});

test('a cut-out craft keeps its own shading, and stays darker than the page', async () => {
  const model = drawn(SIZE, '#B4B4B4', (context) => {
    const shading = context.createLinearGradient(60, 0, 240, 0);
    shading.addColorStop(0, '#B4B4B4');
    shading.addColorStop(1, '#787878');
    context.fillStyle = shading;
    context.fillRect(60, 0, 240, 400);
  });
  const cutOut = { rings: [[2000, 2000, 8000, 2000, 8000, 8000, 2000, 8000]] };
  const { picture, light } = await corrected(jpegOf(model), { cutOut });
  const [lit, shaded] = [0.3, 0.7].map((x) => colourAt(picture, x, 0.5)[1]);
  expect(lit).toBeLessThan(210);
  expect(lit - shaded).toBeGreaterThan(25);
  expect(light).toMatchObject({ unsure: false, white: null });
});
