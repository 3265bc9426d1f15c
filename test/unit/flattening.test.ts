import { loadImage } from '@napi-rs/canvas';
import meanBy from 'lodash/meanBy';
import range from 'lodash/range';
import { expect, test } from 'vitest';

import { partOf, WHOLE_PHOTO } from '@/core/base/geometry';
import { UNTOUCHED } from '@/core/base/recipe';
import { onRim } from '@/dev/art/curl';
import { accuracyOf } from '@/dev/bent/accuracy';
import { photographBent } from '@/dev/bent/photo';
import { SHAPES } from '@/dev/bent/shapes';
import { pixels } from '@/dev/node/pixels';

import { colourAt, decodePixels, drawn, expectColour, jpegOf, meanDifference } from '../support/pictures';

const START = { autoCrop: true, rotation: 0, colour: 'asShot', lightHint: null };

const firstCard = async (photo, start = {}) =>
  (await pixels.run('makeOriginal', { photo, plain: true, keep: true, start: { ...START, ...start } }))
    .cards[0];

const pictureOf = async (original, look) =>
  (await pixels.run('render', { ...UNTOUCHED, ...look, original })).image;

async function cropByHand({ jpeg, seenAt }) {
  const { width, height } = await loadImage(jpeg);
  const cropQuad = WHOLE_PHOTO.map(seenAt).map(({ x, y }) => ({ x: x / width, y: y / height }));
  return { cropQuad, bends: await pixels.run('findBends', { photo: jpeg, cropQuad }), cutOut: null };
}

test.each(Object.keys(SHAPES))('a sheet (%s) is flattened from corners set by hand', async (shape) => {
  const photo = photographBent(shape, 2, 960);
  const { misplaced, table, trimmed, stretched } = await accuracyOf(photo, await cropByHand(photo));
  expect(misplaced).toBeLessThan(0.015);
  expect(table).toBeLessThan(0.02);
  expect(trimmed).toBeLessThan(0.008);
  expect(stretched).toBeLessThan(0.02);
});

test('a folded card’s picture shows each place where it is on the flat paper', async () => {
  const { jpeg, seenAt } = photographBent('folded card', 1, 960);
  const look = await cropByHand({ jpeg, seenAt });
  const photo = await decodePixels(jpeg);
  const shareAstray = async (crop) => {
    const picture = await decodePixels((await pictureOf(jpeg, crop)).bytes);
    return meanBy(range(900), (place) => {
      const [x, y] = [((place % 30) + 0.5) / 30, (Math.floor(place / 30) + 0.5) / 30];
      const seen = seenAt({ x, y });
      const truth = colourAt(photo, seen.x / photo.width, seen.y / photo.height);
      return +colourAt(picture, x, y).some((value, channel) => Math.abs(value - truth[channel]) > 60);
    });
  };
  expect(await shareAstray(look)).toBeLessThan((await shareAstray({ ...look, bends: null })) / 2);
});

const BOX = partOf(WHOLE_PHOTO, { left: 1 / 6, top: 1 / 8, right: 5 / 6, bottom: 7 / 8 });

/** White paper in BOX, whose top arches out and whose bottom curves in by so many pixels. */
const arched = (rise, more?) =>
  jpegOf(
    drawn({ width: 600, height: 800 }, '#6F4A31', (context) => {
      context.fillStyle = 'white';
      context.moveTo(100, 100);
      context.quadraticCurveTo(300, 100 - 2 * rise, 500, 100);
      context.lineTo(500, 700);
      context.quadraticCurveTo(300, 700 - 2 * rise, 100, 700);
      context.fill();
      context.beginPath();
      more?.(context);
    }),
  );

test('a mark in an arched side is kept, and no table shows beside a hollow one', async () => {
  const photo = arched(30, (context) =>
    Object.assign(context, { fillStyle: 'red' }).fillRect(285, 80, 30, 16),
  );
  const picture = await decodePixels((await pictureOf(photo, (await firstCard(photo)).look)).bytes);
  expectColour(colourAt(picture, 0.5, 0.026), [255, 0, 0], 20);
  for (const { x, y } of range(0, 4, 0.02).map(onRim))
    expectColour(colourAt(picture, x, y), [255, 255, 255], 16);
});

test('neither a thumb on the edge nor a wavy border near it bends a flat sheet', async () => {
  const photo = arched(0, (context) => {
    for (const y of range(100, 701, 5)) context.lineTo(114 + 8 * Math.sin(y / 50), y);
    Object.assign(context, { strokeStyle: 'navy', lineWidth: 5 }).stroke();
    context.beginPath();
    context.ellipse(300, 720, 60, 45, 0, 0, 7);
    Object.assign(context, { fillStyle: '#96603F' }).fill();
  });
  const bends = await pixels.run('findBends', { photo, cropQuad: BOX });
  expect(Math.max(0, ...(bends ?? []).flat().map(Math.abs))).toBeLessThan(0.005);
});

test('a crop well inside a bent sheet keeps straight sides', async () => {
  const cropQuad = partOf(BOX, { left: 0.06, top: 0.06, right: 0.94, bottom: 0.9 });
  expect(await pixels.run('findBends', { photo: arched(30), cropQuad })).toBeNull();
});

test('a card’s first picture is the full one in small', async () => {
  const { jpeg } = photographBent('cockled', 3, 1100);
  const { look, preview } = await firstCard(jpeg, { rotation: 90, colour: 'white' });
  const full = await pictureOf(jpeg, look);
  expect(full.width).toBeGreaterThan(preview.image.width);
  expect(full.width / full.height).toBeCloseTo(preview.image.width / preview.image.height, 1);
  const differenceFrom = async ({ bytes }) =>
    meanDifference(await decodePixels(preview.image.bytes), await decodePixels(bytes, preview.image));
  const unflattened = await pictureOf(jpeg, { ...look, bends: null });
  expect(await differenceFrom(full)).toBeLessThan((await differenceFrom(unflattened)) / 2);
  expect((await pictureOf(jpeg, { ...look, light: preview.light })).bytes).toEqual(full.bytes);
});
