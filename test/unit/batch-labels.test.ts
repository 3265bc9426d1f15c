import { describe, expect, test } from 'vitest';

import { deleteChild } from '@/core/library/children';
import { discardBatch, saveBatch } from '@/core/scanning/batch';
import { setBinned } from '@/core/scanning/bin';
import { choicesOf, chooseForBatch } from '@/core/scanning/choices';
import {
  followBatch,
  labelPieces,
  labelsById,
  passOnLabels,
  startAdding,
  startPile,
} from '@/core/scanning/labels';

import { addPhoto, fillBatch, heldLibrary, IMPORT, incoming, smallPhoto } from '../support/batch';
import { openLibrary } from '../support/library';
import { withExif } from '../support/photo-files';

const onDay = (day) => ({ wrap: () => ({ now: () => new Date(2025, 2, day, 23, 50).getTime() }) });

async function openFamily() {
  const library = await openLibrary({ samples: { pieces: 0, children: 2, albums: 1 }, ...onDay(1) });
  const [[zoe, soren], [albumId]] = [library.records().children.keys(), library.records().albums.keys()];
  return { ...library, zoe, soren, albumId };
}

/** Saves as Review does, and returns each piece's child and date. */
async function savedLabels({ pegline, records }) {
  const ids = await saveBatch(pegline, choicesOf(pegline, records()));
  return ids.map((id) => records().artworks.get(id)).map(({ childId, madeOn }) => [childId, madeOn]);
}

describe('a card’s own labels', () => {
  test('count over the batch’s, whichever was chosen last', async () => {
    const library = await openFamily();
    const { pegline, records, zoe, soren } = library;
    const ids = await fillBatch(pegline, 4);
    await labelPieces(pegline, [ids[0]], { title: ' Whale ', childId: soren });
    await labelPieces(pegline, [ids[1]], { childId: null });
    await chooseForBatch(pegline, { childId: zoe, madeOn: '2022' });
    await labelPieces(pegline, [ids[2]], { madeOn: '2020-06' });
    expect(await savedLabels(library)).toEqual([
      [soren, '2022'],
      [null, '2022'],
      [zoe, '2020-06'],
      [zoe, '2022'],
    ]);
    expect(ids.map((id) => records().artworks.get(id).title)).toEqual(['Whale', '', '', '']);
  });

  test('count over the date in the photo, until the batch’s is set for all', async () => {
    const { pegline, records } = await openFamily();
    const id = await addPhoto(pegline, withExif(smallPhoto(0), { taken: '2019:12:31 10:00:00' }), IMPORT);
    await chooseForBatch(pegline, { ownDates: true });
    await labelPieces(pegline, [id], { madeOn: '2018' });
    expect(labelsById(pegline, records(), id).madeOn).toBe('2018');
    await followBatch(pegline, 'madeOn');
    expect(labelsById(pegline, records(), id).madeOn).toBe('2019-12-31');
  });

  test('can be given while its photo is still waiting', async () => {
    const { pegline, records, release } = await heldLibrary();
    const id = await pegline.intake.add(incoming(smallPhoto(0)));
    await labelPieces(pegline, [id], { title: 'Whale', madeOn: '2020' });
    release();
    await savedLabels({ pegline, records });
    expect(records().artworks.get(id)).toMatchObject({ title: 'Whale', madeOn: '2020' });
  });

  test('are refused by the rules of a saved piece', async () => {
    const { pegline, records } = await openFamily();
    const ids = await fillBatch(pegline, 1);
    await expect(labelPieces(pegline, ids, { title: 'a'.repeat(81) })).rejects.toThrow('80 characters');
    await expect(labelPieces(pegline, ids, { madeOn: '2021-13' })).rejects.toThrow('Choose a date');
    expect(labelsById(pegline, records(), ids[0])).toMatchObject({ title: '', madeOn: '2025-03-01' });
  });

  test('don’t fall to the batch’s child when their own is deleted', async () => {
    const library = await openFamily();
    const { pegline, zoe, soren } = library;
    await chooseForBatch(pegline, { childId: zoe });
    await labelPieces(pegline, await fillBatch(pegline, 1), { childId: soren });
    await deleteChild(pegline, soren, 'keep');
    expect(await savedLabels(library)).toEqual([[null, '2025-03-01']]);
  });
});

test('labelling cards and saved pieces together is undone for each, and leaves a title typed since', async () => {
  const { pegline, records, ids: saved } = await openLibrary({ samples: { pieces: 2, small: true } });
  const ids = [...saved, ...(await fillBatch(pegline, 1))];
  const labels = () => ids.map((id) => labelsById(pegline, records(), id));
  const before = labels().map(({ childId, madeOn }) => ({ childId, madeOn, title: 'Whale' }));
  const undo = await labelPieces(pegline, ids, { childId: null, madeOn: '2001' });
  expect(labels()).toMatchObject(Array(3).fill({ childId: null, madeOn: '2001' }));
  await labelPieces(pegline, ids, { title: 'Whale' });
  await undo();
  expect(labels()).toMatchObject(before);
});

test('a child and date are passed on though they have not reached the disk yet', async () => {
  const library = await openFamily();
  const { pegline, soren } = library;
  const [first, ...rest] = await fillBatch(pegline, 2);
  await Promise.all([
    labelPieces(pegline, [first], { childId: soren, madeOn: '2020' }),
    passOnLabels(pegline, first, rest),
  ]);
  expect(await savedLabels(library)).toEqual(Array(2).fill([soren, '2020']));
});

describe('piles', () => {
  test('each keep the child and date that they were scanned under', async () => {
    const library = await openFamily();
    const { pegline, zoe, soren } = library;
    for (const pile of [{ childId: zoe, madeOn: '2020' }, { madeOn: '2021' }, { childId: soren }]) {
      await startPile(pegline, pile);
      await pegline.intake.add(incoming(smallPhoto(0)));
    }
    expect(await savedLabels(await library.reopen())).toEqual([
      [zoe, '2020'],
      [zoe, '2021'],
      [soren, '2021'],
    ]);
  });

  test('give a child who is named late to the pieces that have none', async () => {
    const library = await openFamily();
    await fillBatch(library.pegline, 1);
    await startPile(library.pegline, { childId: library.zoe, madeOn: '2020' });
    expect(await savedLabels(library)).toEqual([[library.zoe, '2025-03-01']]);
  });
});

describe('the batch’s choices', () => {
  test('outlast deleting the only card', async () => {
    const { pegline, records, albumId } = await openFamily();
    const ids = await fillBatch(pegline, 1);
    await chooseForBatch(pegline, { albumId, madeOn: '2021' });
    await setBinned(pegline, ids, true);
    await fillBatch(pegline, 1);
    expect(choicesOf(pegline, records())).toMatchObject({ albumId, madeOn: '2021' });
  });

  test.each([
    ['is discarded', (pegline) => discardBatch(pegline)],
    [
      'was left empty, at the next Add',
      (pegline, ids) => setBinned(pegline, ids, true).then(() => startAdding(pegline)),
    ],
  ])('end when it %s', async (_, end) => {
    const { pegline, records, albumId } = await openFamily();
    const ids = await fillBatch(pegline, 1);
    await chooseForBatch(pegline, { albumId, madeOn: '2021' });
    await end(pegline, ids);
    expect(choicesOf(pegline, records())).toMatchObject({ albumId: null, madeOn: '2025-03-01' });
  });

  test('keep the day of scanning when it is reopened on the next', async () => {
    const { pegline, reopen } = await openFamily();
    await fillBatch(pegline, 1);
    expect(await savedLabels(await reopen(onDay(2)))).toEqual([[null, '2025-03-01']]);
  });

  test('don’t date what joins it through Add', async () => {
    const { pegline, reopen } = await openFamily();
    await fillBatch(pegline, 1);
    await chooseForBatch(pegline, { madeOn: '2021' });
    const later = await reopen(onDay(9));
    await startAdding(later.pegline);
    await fillBatch(later.pegline, 1);
    expect(await savedLabels(later)).toEqual([
      [null, '2021'],
      [null, '2025-03-09'],
    ]);
  });
});
