import { describe, expect, test } from 'vitest';

import { isWholePhoto, partOf, WHOLE_PHOTO } from '@/core/base/geometry';
import { deleteArtworks } from '@/core/library/artworks';
import { listCardIds, listDrafts, saveBatch } from '@/core/scanning/batch';
import { setBinned } from '@/core/scanning/bin';
import { labelPieces } from '@/core/scanning/labels';
import { marksOf } from '@/core/scanning/marks';
import { centreOf, contains, outlineRound } from '@/core/scanning/piece-outlines';
import { addPieceFrom, anotherCrop, canSplit, joinPieces, splitIntoPieces } from '@/core/scanning/pieces';
import { tidyImports } from '@/core/scanning/tidy';
import { createRandom } from '@/dev/art/random';

import { addPhoto, DETAILS, FOUR_CENTRES, IMPORT, incoming, photoOfFour, smallPhoto } from '../support/batch';
import { emptyRecentlyDeleted, expectWhole, openLibrary } from '../support/library';

/** Which of the four drawings each piece shows. */
const drawingsIn = (pieces) =>
  pieces.map(({ cropQuad }) =>
    FOUR_CENTRES.flatMap((centre, index) => (contains(cropQuad, centre) ? index : [])).join(''),
  );
const APART = ['0', '1', '2', '3'];

describe('a photo of four drawings', () => {
  test('becomes four pieces in reading order, in its own place, and is stored until the last of them goes', async () => {
    const { pegline, records } = await openLibrary();
    await pegline.intake.add(incoming(photoOfFour()));
    const after = await pegline.intake.add(incoming(smallPhoto(0)));
    const ids = await saveBatch(pegline, DETAILS);
    expect(drawingsIn(ids.slice(0, 4).map((id) => records().artworks.get(id)))).toEqual(APART);
    expect(ids.slice(4)).toEqual([after]);

    for (const [deleted, originals] of [
      [ids.slice(0, 3), 2],
      [[ids[3]], 1],
    ]) {
      await deleteArtworks(pegline, deleted);
      await emptyRecentlyDeleted(pegline);
      expect(await pegline.services.files.list('originals')).toHaveLength(originals);
      await expectWhole(pegline);
    }
  });

  test('is split only on a tap if it was imported, and each piece gets the card’s date', async () => {
    const { pegline, records } = await openLibrary();
    const id = await addPhoto(pegline, photoOfFour(), IMPORT);
    expect(listDrafts(records()).map(({ cropQuad }) => isWholePhoto(cropQuad))).toEqual([true]);
    await labelPieces(pegline, [id], { title: 'Whale', madeOn: '2020' });
    await Promise.all([tidyImports(pegline, [id]), tidyImports(pegline, [id])]);
    expect(drawingsIn(listDrafts(records()))).toEqual(APART);
    expect(listDrafts(records())).toMatchObject(
      ['Whale', '', '', ''].map((title) => ({ title, madeOn: '2020', colour: 'auto' })),
    );
    expect(listCardIds(records()).flatMap((card) => marksOf(records(), card))).not.toContain('inBatch');
    await expectWhole(pegline);
  });

  test('can be called one piece, which Undo or a split takes back', async () => {
    const { pegline, records } = await openLibrary();
    await addPhoto(pegline, photoOfFour());
    await labelPieces(pegline, listCardIds(records()).slice(3), { title: 'Whale' });
    const before = listDrafts(records());

    const undo = await joinPieces(pegline, before[1].id);
    expect(drawingsIn(listDrafts(records()))).toEqual(['0123']);
    expect(listDrafts(records())[0].title).toBe('Whale');
    await undo();
    expect(listDrafts(records())).toEqual(before);

    await joinPieces(pegline, before[2].id);
    await splitIntoPieces(pegline, before[2].id);
    expect(drawingsIn(listDrafts(records()))).toEqual(APART);
    await expectWhole(pegline);
  });

  test('stays one card when it is the retake of one', async () => {
    const { pegline, records } = await openLibrary();
    await addPhoto(pegline, photoOfFour());
    const retake = await addPhoto(pegline, photoOfFour(), { replaces: listCardIds(records())[2] });
    expect(drawingsIn(listDrafts(records()))).toEqual(APART);
    expect(listCardIds(records())[2]).toBe(retake);
  });

  test('offers no split of the pieces that were deleted, and the first of them as another piece', async () => {
    const { pegline, records } = await openLibrary();
    const id = await addPhoto(pegline, photoOfFour());
    await setBinned(pegline, listCardIds(records()).slice(1), true);
    expect(canSplit(records(), records().drafts.get(id))).toBe(false);
    expect(drawingsIn([await anotherCrop(pegline, id)])).toEqual(['1']);
  });
});

describe('another piece from a photo', () => {
  test('comes right after its card, however often it is asked for', async () => {
    const { pegline, records } = await openLibrary();
    const [first, last] = [await addPhoto(pegline, smallPhoto(0)), await addPhoto(pegline, smallPhoto(1))];
    const crop = await anotherCrop(pegline, first);
    const second = await addPieceFrom(pegline, first, crop);
    const third = await addPieceFrom(pegline, second, crop);
    expect(listCardIds(records())).toEqual([first, second, third, last]);
    expect(centreOf(crop.cropQuad)).toEqual({ x: 0.5, y: 0.5 });
    await expectWhole(pegline);
  });

  test('can be taken from a saved piece, whose child and date it gets', async () => {
    const { pegline, records } = await openLibrary({ samples: { pieces: 0 } });
    const [childId] = records().children.keys();
    const id = await addPhoto(pegline, photoOfFour());
    await labelPieces(pegline, [id], { title: 'Whale' });
    await setBinned(pegline, [listCardIds(records())[2]], true);
    await saveBatch(pegline, { ...DETAILS, childId });

    const added = await addPieceFrom(pegline, id, await anotherCrop(pegline, id));
    const [piece, { originalPath }] = [added, id].map((each) => records().artworks.get(each));
    expect(drawingsIn([piece])).toEqual(['2']);
    expect(piece).toMatchObject({ originalPath, childId, madeOn: DETAILS.madeOn, title: '' });
    await expectWhole(pegline);
  });
});

test('the outline round several pieces cuts none of them', () => {
  const random = createRandom('pieces');
  const piece = () => {
    const [left, top] = [random.between(0.05, 0.7), random.between(0.05, 0.7)];
    const box = partOf(WHOLE_PHOTO, { left, top, right: left + 0.2, bottom: top + 0.2 });
    return box.map(({ x, y }) => ({
      x: x + random.between(-0.04, 0.04),
      y: y + random.between(-0.04, 0.04),
    }));
  };
  for (let trial = 0; trial < 300; trial++) {
    const pieces = Array.from({ length: 2 + (trial % 7) }, piece);
    const outline = partOf(outlineRound(pieces), {
      left: -1e-6,
      top: -1e-6,
      right: 1 + 1e-6,
      bottom: 1 + 1e-6,
    });
    expect(pieces.flat().filter((corner) => !contains(outline, corner))).toEqual([]);
  }
});
