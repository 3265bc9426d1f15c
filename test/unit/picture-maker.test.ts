import { rmSync, truncateSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test, vi } from 'vitest';

import { WHOLE_PHOTO } from '@/core/base/geometry';
import { deleteArtworks, rotatePieces } from '@/core/library/artworks';
import { pixels } from '@/dev/node/pixels';

import { atEveryStep, FAULTS } from '../support/faults';
import { expectWhole, openLibrary } from '../support/library';
import { card, expectCard } from '../support/photo-files';
import { colourAt, decodePixels, expectColour, jpegOf } from '../support/pictures';

const ID = 'piece';
const TURNED_ONCE = { size: { width: 240, height: 320 }, quarterTurns: 1 };

async function addCard({ fileKeeper, store, pictureMaker }, photo = card()) {
  await fileKeeper.withNewFiles(async (newFiles) => {
    const originalPath = await newFiles.write('originals', 'jpg', jpegOf(photo));
    const recipe = {
      originalPath,
      originalWidth: 320,
      originalHeight: 240,
      cropQuad: WHOLE_PHOTO,
      rotation: 0,
      colour: 'asShot',
    };
    const details = { childId: null, title: '', madeOn: '2024', favourite: false, note: '', tags: [] };
    await store.write((tx) =>
      tx.put('artworks', ID, { ...recipe, ...details, source: 'scan', createdAt: 1 }),
    );
  });
  await pictureMaker.settled();
}

async function libraryWithCard(photo?) {
  const run = vi.fn(pixels.run);
  const library = await openLibrary({ wrap: () => ({ pixels: { run } }) });
  await addCard(library.pegline, photo);
  run.mockClear();
  return { ...library, run };
}

const turn = (pegline) => rotatePieces(pegline, 'artworks', [ID]);
const pictureOf = ({ store }) => store.getState().pictures.get(ID);
const imageOf = (pegline) => pegline.services.files.read(pictureOf(pegline).imagePath);

test('forty quick turns end with the same picture, and rewrite nothing', async ({ onTestFinished }) => {
  const { pegline, run } = await libraryWithCard();
  const before = pictureOf(pegline);
  // The clock stands still, so the taps are quick however busy the machine.
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());
  for (let tap = 0; tap < 40; tap++) {
    await turn(pegline);
    await new Promise((resolve) => setTimeout(resolve, 2));
  }
  await pegline.pictureMaker.settled();
  expect(pictureOf(pegline)).toBe(before);
  expect(run).not.toHaveBeenCalled();
});

test('turns that are each rewritten lose nothing', async () => {
  const { pegline } = await libraryWithCard();
  const before = await imageOf(pegline);
  for (let tap = 0; tap < 8; tap++) await turn(pegline).then(pegline.pictureMaker.settled);
  expect(await imageOf(pegline)).toEqual(before);
  await expectWhole(pegline);
});

test('a turn is rewritten unasked', async () => {
  const { pegline } = await libraryWithCard();
  await turn(pegline);
  await expect.poll(() => pictureOf(pegline).rotation, { timeout: 60_000 }).toBe(90);
  await expectCard(await imageOf(pegline), TURNED_ONCE);
});

test.each(FAULTS)('a fault (%s) at any step of the rewrite leaves the piece turned once', (fault) =>
  atEveryStep(fault, {
    prepare: ({ pegline }) => addCard(pegline).then(() => turn(pegline)),
    act: ({ pegline }) => pegline.pictureMaker.finish(ID),
    check: async ({ pegline }) => expectCard(await imageOf(pegline), TURNED_ONCE),
  }),
);

test('a choice of colour reaches the picture, and can be taken back', async () => {
  const { pegline } = await libraryWithCard(card({ ground: 'rgb(245,226,184)' }));
  const before = await imageOf(pegline);
  const withBrighten = async (brighten) => {
    await pegline.store.write((tx) => tx.update('artworks', ID, { colour: brighten ? 'auto' : 'asShot' }));
    await pegline.pictureMaker.settled();
    return imageOf(pegline);
  };
  expectColour(colourAt(await decodePixels(await withBrighten(true)), 0.5, 0.5), [250, 250, 250]);
  expect(await withBrighten(false)).toEqual(before);
});

test('a piece deleted during its rewrite leaves nothing behind', async () => {
  const { pegline, run } = await libraryWithCard();
  run.mockImplementationOnce((name, input) =>
    deleteArtworks(pegline, [ID]).then(() => pixels.run(name, input)),
  );
  await turn(pegline);
  expect(await pegline.pictureMaker.finish(ID)).toBeNull();
  await expectWhole(pegline);
});

test.each([
  ['a missing thumbnail', 'thumbPath', rmSync],
  ['a cut-off picture', 'imagePath', (path) => truncateSync(path, 900)],
])('repair makes %s again, once', async (_, field, damage) => {
  const { pegline, folder, run } = await libraryWithCard();
  damage(join(folder, pictureOf(pegline)[field]));
  await Promise.all([pegline.pictureMaker.repair(ID), pegline.pictureMaker.repair(ID)]);
  expect(run).toHaveBeenCalledTimes(1);
  await expectCard(await imageOf(pegline));
  await expectWhole(pegline);
});

test('a damaged original never replaces a good picture', async () => {
  const { pegline, folder, records } = await libraryWithCard();
  truncateSync(join(folder, records().artworks.get(ID).originalPath), 1500);
  await turn(pegline);
  await expect(pegline.pictureMaker.finish(ID)).rejects.toThrow('original photo of this piece is damaged');
  await expectCard(await imageOf(pegline));
});
