import { expect, test } from 'vitest';

import { rotatePieces } from '@/core/library/artworks';
import { setColour } from '@/core/pictures/colour';
import { addPhotos, discardCards, listCardIds, listDrafts, saveBatch } from '@/core/scanning/batch';
import { deletedIds, setBinned, undoRetake } from '@/core/scanning/bin';
import { labelPieces } from '@/core/scanning/labels';

import {
  addPhoto,
  backgroundWork,
  DETAILS,
  fillBatch,
  IMPORT,
  incoming,
  NOT_A_PICTURE,
  smallPhoto,
  widthOfPhoto,
} from '../support/batch';
import { expectWhole, openLibrary } from '../support/library';

test('a retake keeps its card’s place, turn, colour and labels, and Save drops the earlier photo', async () => {
  const { pegline, records } = await openLibrary({ samples: { pieces: 0 } });
  const labels = { title: 'Whale', childId: [...records().children.keys()][0], madeOn: '2020' };
  const [first, second] = await fillBatch(pegline, 2);
  await labelPieces(pegline, [first], labels);
  await rotatePieces(pegline, 'drafts', [first]);
  await setColour(pegline, [first], 'coloured');

  const retake = await addPhoto(pegline, smallPhoto(7), { replaces: first });
  expect(await saveBatch(pegline, DETAILS)).toEqual([retake, second]);
  expect(records().artworks.get(retake)).toMatchObject({
    ...labels,
    rotation: 90,
    colour: 'coloured',
    originalWidth: widthOfPhoto(7),
  });
  expect(records().drafts.size).toBe(0);
  await expectWhole(pegline);
});

test('retakes are undone one by one, after a restart too, and neither photo is lost by it', async () => {
  const before = await openLibrary();
  const first = await addPhoto(before.pegline, smallPhoto(0));
  const second = await addPhoto(before.pegline, smallPhoto(1), { replaces: first });
  const third = await addPhoto(before.pegline, smallPhoto(2), { replaces: second });
  await labelPieces(before.pegline, [third], { title: 'Whale' });

  const { pegline, records } = await before.reopen();
  expect([listCardIds(records()), deletedIds(records())]).toEqual([[third], []]);
  await undoRetake(pegline, third);
  await undoRetake(pegline, second);
  expect(listDrafts(records())).toMatchObject([{ id: first, title: 'Whale' }]);
  expect(deletedIds(records()).sort()).toEqual([second, third].sort());
  await expectWhole(pegline);
});

test('deleting a retaken card doesn’t bring its earlier photo back, and a restart clears both', async () => {
  const { pegline, records, reopen } = await openLibrary();
  const retake = await addPhoto(pegline, smallPhoto(1), { replaces: await addPhoto(pegline, smallPhoto(0)) });
  await setBinned(pegline, [retake], true);
  expect([listCardIds(records()), deletedIds(records())]).toEqual([[], [retake]]);
  const later = await reopen();
  expect(later.records().drafts.size).toBe(0);
  await expectWhole(later.pegline);
});

test('a photo imported as a retake takes the card’s place', async () => {
  const { pegline, records } = await openLibrary();
  const [replaces] = await fillBatch(pegline, 2);
  await addPhotos(pegline, [incoming(smallPhoto(7), { ...IMPORT, replaces })]);
  expect(listCardIds(records())).toHaveLength(2);
  await backgroundWork(pegline);
  expect(listDrafts(records()).map(({ originalWidth }) => originalWidth)).toEqual([7, 1].map(widthOfPhoto));
});

test('a retake that can’t be read gives the old shot back', async () => {
  const { pegline, records } = await openLibrary();
  const ids = await fillBatch(pegline, 2);
  const retake = await addPhoto(pegline, NOT_A_PICTURE, { replaces: ids[0] });
  expect(listCardIds(records())).toEqual([retake, ids[1]]);
  await discardCards(pegline, [retake]);
  expect(listCardIds(records())).toEqual(ids);
  await expectWhole(pegline);
});

test('Save keeps the old shot of a card whose imported retake is no picture', async () => {
  const { pegline } = await openLibrary();
  const [replaces] = await fillBatch(pegline, 1);
  await addPhoto(pegline, NOT_A_PICTURE, { ...IMPORT, replaces });
  expect(await saveBatch(pegline, DETAILS)).toEqual([replaces]);
});
