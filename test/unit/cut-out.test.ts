import { loadImage } from '@napi-rs/canvas';
import countBy from 'lodash/countBy';
import range from 'lodash/range';
import { describe, expect, test } from 'vitest';

import { cutOutSchema, FRACTIONS, ringArea, ringsOf, silhouetteOf } from '@/core/base/cut-out';
import { partOf, WHOLE_PHOTO } from '@/core/base/geometry';
import { UNTOUCHED } from '@/core/base/recipe';
import { saveBatch } from '@/core/scanning/batch';
import { startCuttingOut } from '@/core/scanning/cutting-out';
import { photographOnTable } from '@/dev/art/table-photo';
import { tryCraft } from '@/dev/crafts/accuracy';
import { pixels } from '@/dev/node/pixels';

import { backgroundWork, DETAILS, incoming } from '../support/batch';
import {
  EAR_COLOUR,
  keeps,
  keptPlaces,
  MASK_PHOTO,
  maskPhoto,
  OFF_MASK,
  ON_MASK,
  rugPhoto,
} from '../support/crafts';
import { openLibrary } from '../support/library';
import { colourAt, decodePixels, drawn, expectColour, jpegOf } from '../support/pictures';

const MASK = maskPhoto();
const WHITE = [255, 255, 255];
const box = (left, top, right, bottom) => partOf(WHOLE_PHOTO, { left, top, right, bottom });
const cutOutOf = async (photo, more = {}) => (await pixels.run('findCraft', { photo, ...more })).cutOut;

describe('the search', () => {
  test('lifts a mask off a table, without its shadow, its eye hole or the pot beside it', async () => {
    const cutOut = await cutOutOf(MASK);
    expect(keptPlaces(cutOutSchema.parse(cutOut))).toEqual(['ear', 'cheek']);
    const chin = ringsOf(cutOut, MASK_PHOTO)[0].filter(({ y }) => y > 250);
    for (const { x, y } of chin) expect(Math.abs(Math.hypot(x - 320, y - 250) - 150)).toBeLessThan(1.5);
  });

  test('lifts pale paper off a pale table', async () => {
    const kept = keptPlaces(await cutOutOf(maskPhoto({ table: '#efece6' })));
    expect(kept.filter((place) => place !== 'eye')).toEqual(['ear', 'cheek']);
  });

  test('gets most generated crafts right', async () => {
    const verdicts = [];
    for (const index of range(12))
      verdicts.push(await tryCraft(['plain', 'grained', 'pale'][index % 3], index));
    expect(countBy(verdicts).right).toBeGreaterThanOrEqual(8);
    expect(countBy(verdicts)['cut into'] ?? 0).toBeLessThanOrEqual(1);
  });

  test.each([
    ['a patterned rug', rugPhoto()],
    ['a bare table', jpegOf(drawn(MASK_PHOTO, '#7a5a3c'))],
    ['a single pixel', jpegOf(drawn({ width: 1, height: 1 }, 'red'))],
    ['a thin strip', jpegOf(drawn({ width: 900, height: 2 }, 'red'))],
  ])('finds no craft in %s', async (_, photo) => expect(await cutOutOf(photo)).toBeNull());

  test('leaves a sheet to the edge finder, but not a part of a craft that was taken for one', async () => {
    const { photo, corners } = photographOnTable(1, MASK_PHOTO);
    expect(await cutOutOf(jpegOf(photo), { sheet: corners })).toBeNull();
    expect(await cutOutOf(MASK, { sheet: box(0.05, 0.05, 0.9, 0.95) })).toBeNull();
    expect(keptPlaces(await cutOutOf(MASK, { sheet: box(0.35, 0.3, 0.65, 0.7) }))).toContain('ear');
  });

  test('looks inside a crop where the whole photo is too busy', async () => {
    const [rug, mask] = await Promise.all([rugPhoto(), MASK].map((bytes) => loadImage(bytes)));
    const both = drawn({ width: 1280, height: 960 }, 'black', (context) => {
      context.drawImage(rug, 0, 0, 1280, 960);
      context.drawImage(mask, 0, 0);
    });
    const cutOut = await cutOutOf(jpegOf(both), { crop: box(0, 0, 0.5, 0.5) });
    const places = [ON_MASK.ear, ON_MASK.cheek, OFF_MASK.table, { x: 1.5, y: 1.5 }];
    expect(places.map(({ x, y }) => keeps(cutOut, { x: x / 2, y: y / 2 }))).toEqual([
      true,
      true,
      false,
      false,
    ]);
  });
});

describe('the picture', () => {
  const render = async (look) =>
    decodePixels((await pixels.run('render', { original: MASK, ...UNTOUCHED, ...look })).image.bytes);

  test('shows the craft as it is, with room on white, and turns with it', async () => {
    const cutOut = await cutOutOf(MASK);
    const picture = await render({ cutOut });
    expect(Math.abs(picture.width - (315 + 2 * 20))).toBeLessThan(5);
    expect(Math.abs(picture.height - (325 + 2 * 20))).toBeLessThan(5);
    expectColour(colourAt(picture, 0.17, 0.15), EAR_COLOUR);
    for (const [x, y] of [
      [0.02, 0.2],
      [0.98, 0.53],
      [0.85, 0.88],
      [0.46, 0.42],
    ])
      expectColour(colourAt(picture, x, y), WHITE, 1);
    expectColour(colourAt(await render({ cutOut, rotation: 90 }), 0.85, 0.17), EAR_COLOUR);
  });

  test('has a soft edge, and room even where the craft touches the photo’s frame', async () => {
    const { data, width } = await render({ cutOut: { rings: [[0, 0, 1500, 0, 1500, 10000, 0, 10000]] } });
    const reds = range(width).map((x) => data[4 * (200 * width + x)]);
    expect(Math.min(...reds.slice(0, 20), ...reds.slice(-20))).toBeGreaterThan(252);
    expect(reds.slice(width / 2).filter((red) => red > 130 && red < 247).length).toBeGreaterThanOrEqual(2);
  });
});

test('a silhouette has every part and no hole', () => {
  const square = (x, size) => [x, x, x + size, x, x + size, x + size, x, x + size];
  const hole = [1000, 1000, 1000, 2000, 2000, 2000];
  const outline = silhouetteOf({ rings: [square(0, 3000), hole, square(4000, 1000), square(6000, 2000)] });
  expect(ringArea(outline.map(([x, y]) => ({ x, y })))).toBeCloseTo(0.14, 6);
});

describe('editing', () => {
  async function editing(photo = MASK) {
    const { pegline } = await openLibrary();
    const id = await pegline.intake.add(incoming(photo, { source: 'import' }));
    await backgroundWork(pegline);
    const card = () => pegline.store.getState().drafts.get(id);
    return {
      pegline,
      card,
      kept: () => keptPlaces(card().cutOut),
      cutting: startCuttingOut(pegline, card()),
    };
  }

  test('taps and strokes add up in order, however quick, and are undone one by one', async () => {
    const { cutting, kept, card } = await editing();
    await cutting.auto();
    const found = card().cutOut;
    await Promise.all([
      cutting.tap(OFF_MASK.pot, true),
      cutting.tap(ON_MASK.ear, false),
      cutting.brush({ points: [OFF_MASK.table], width: 0.05 }, true),
    ]);
    expect(kept()).toEqual(['cheek', 'pot', 'table']);
    await cutting.undo();
    expect(kept()).toEqual(['cheek', 'pot']);
    expect(ringsOf(card().cutOut, FRACTIONS)).toHaveLength(3);
    await Promise.all([cutting.undo(), cutting.undo()]);
    expect(card().cutOut).toEqual(found);
  });

  test('with no cut-out yet, keeping starts from nothing and removing from the whole photo', async () => {
    const { cutting, kept } = await editing();
    await cutting.tap(ON_MASK.cheek, true);
    expect(kept()).toEqual(['cheek', 'eye']);
    await cutting.startFrom(null);
    await cutting.tap(OFF_MASK.table, false);
    expect(kept()).toEqual(['ear', 'cheek', 'eye', 'pot']);
  });

  test('nothing changes where there is no craft, or where a stroke would leave nothing', async () => {
    const { cutting, card } = await editing(rugPhoto());
    const before = card();
    expect(await cutting.auto()).toBe(false);
    await expect(cutting.brush({ points: [ON_MASK.eye], width: 3 }, false)).rejects.toThrow('remove it all');
    expect(card()).toEqual(before);
  });

  test('Cancel leaves a card as it was', async () => {
    const { cutting, card } = await editing();
    const before = card();
    await Promise.all([cutting.auto(), cutting.cancel()]);
    expect(card()).toEqual(before);
  });

  test('a saved cut-out can be taken off again', async () => {
    const { pegline, cutting } = await editing();
    await cutting.auto();
    await saveBatch(pegline, DETAILS);
    const [piece] = pegline.store.getState().artworks.values();
    const width = () =>
      backgroundWork(pegline).then(() => pegline.store.getState().pictures.get(piece.id).width);
    expect(await width()).toBeLessThan(400);
    await startCuttingOut(pegline, piece).startFrom(null);
    expect(await width()).toBe(MASK_PHOTO.width);
  });
});
