import { describe, expect, test } from 'vitest';

import { isWholePhoto, WHOLE_PHOTO } from '@/core/base/geometry';
import { toMadeOn } from '@/core/base/made-on';
import { cropKeyOf } from '@/core/base/recipe';
import { CancelledError } from '@/core/base/work';
import { ALBUM } from '@/core/library/collections';
import { setColour } from '@/core/pictures/colour';
import { adjustPiece, rotateAll } from '@/core/scanning/adjustments';
import { addPhotos, discardBatch, listCardIds, listDrafts, saveBatch } from '@/core/scanning/batch';
import { setBinned } from '@/core/scanning/bin';
import { choicesOf, chooseForBatch } from '@/core/scanning/choices';
import { marksOf } from '@/core/scanning/marks';
import { findPiecesIn } from '@/core/scanning/outline-search';
import { createShutter } from '@/core/scanning/shutter';
import { isCropOffered, isUntidy, tidyImports } from '@/core/scanning/tidy';
import { photographOnTable } from '@/dev/art/table-photo';

import {
  addPhoto,
  backgroundWork,
  DETAILS,
  fillBatch,
  heldLibrary,
  IMPORT,
  incoming,
  NOT_A_PICTURE,
  smallPhoto,
  widthOfPhoto,
} from '../support/batch';
import { expectWhole, openLibrary } from '../support/library';
import { withExif } from '../support/photo-files';
import { jpegOf } from '../support/pictures';

describe('the shutter', () => {
  test('puts every press on disk, in order, while no earlier shot has been looked at', async () => {
    const { pegline, records, release } = await heldLibrary();
    const shutter = createShutter(pegline);
    const slowly = (index) => () =>
      new Promise((resolve) => setTimeout(resolve, 12 - 3 * index, incoming(smallPhoto(index)).uri));
    const presses = [slowly(0), () => Promise.reject(new Error('blurred')), slowly(2), slowly(3)].map(
      (capture) => shutter.press(capture),
    );
    expect(shutter.pending.getState()).toBe(4);

    const outcomes = await Promise.allSettled(presses);
    expect(outcomes.map(({ status }) => status === 'fulfilled')).toEqual([true, false, true, true]);
    expect(shutter.pending.getState()).toBe(0);
    expect(await pegline.services.files.list('inbox')).toHaveLength(3);
    release();
    await backgroundWork(pegline);
    expect(listDrafts(records()).map(({ originalWidth }) => originalWidth)).toEqual(
      [0, 2, 3].map(widthOfPhoto),
    );
  });

  test('takes no photo that it has no room for', async () => {
    const { pegline, disk } = await heldLibrary();
    disk.free = 1e6;
    await expect(createShutter(pegline).press(() => expect.unreachable())).rejects.toThrow(
      'Not enough space',
    );
  });
});

describe('cards', () => {
  test('a scan arrives tidied, an import untouched with its crop on offer, and the system scanner’s page whole', async () => {
    const { pegline, records } = await openLibrary();
    for (const kind of [{}, IMPORT, { precropped: true }]) await fillBatch(pegline, 1, kind);
    expect(
      listDrafts(records()).map((draft) => [
        isWholePhoto(draft.cropQuad),
        isCropOffered(draft),
        draft.colour,
      ]),
    ).toEqual([
      [false, false, 'auto'],
      [true, true, 'asShot'],
      [true, false, 'auto'],
    ]);
  });

  test('a card has a finished-looking picture from its first moment, and the full one by Save', async () => {
    const { pegline, records } = await openLibrary();
    const seen = [];
    pegline.store.subscribe(({ drafts, pictures }) =>
      drafts.forEach((draft) => seen.push({ ...pictures.get(draft.id), wanted: cropKeyOf(draft) })),
    );
    const id = await pegline.intake.add(incoming(smallPhoto(0)));
    await saveBatch(pegline, DETAILS);
    expect(seen[0]).toMatchObject({ preview: true, cropKey: seen[0].wanted });
    expect(records().pictures.get(id).preview).toBe(false);
    await expectWhole(pegline);
  });

  test('a sheet that is shot again is marked, for as long as its first card stays', async () => {
    const { pegline, records } = await openLibrary();
    const ids = [];
    for (const [seed, width] of [
      [0, 600],
      [2, 600],
      [0, 640],
    ])
      ids.push(await addPhoto(pegline, jpegOf(photographOnTable(seed, { width, height: 800 }).photo)));
    const repeats = () => ids.map((id) => marksOf(records(), id).includes('repeat'));
    expect(repeats()).toEqual([false, false, true]);
    await setBinned(pegline, [ids[0]], true);
    expect(repeats()).toEqual([false, false, false]);
  });

  test('commands for the whole batch also reach the photos that are still waiting', async () => {
    const { pegline, records, release } = await heldLibrary();
    const ids = [await pegline.intake.add(incoming(smallPhoto(0), IMPORT))];
    await Promise.all([tidyImports(pegline, ids), rotateAll(pegline, 270), setColour(pegline, ids, 'white')]);
    release();
    await backgroundWork(pegline);
    const [draft] = listDrafts(records());
    expect(draft).toMatchObject({ cropQuad: draft.foundQuad, rotation: 270, colour: 'white' });
  });

  test('Tidy all leaves a card that was set to Whole photo, and a colour that was chosen', async () => {
    const { pegline, records } = await openLibrary();
    const ids = await fillBatch(pegline, 3, IMPORT);
    await tidyImports(pegline, ids.slice(0, 2));
    await adjustPiece(pegline, ids[0], () => ({ cropQuad: WHOLE_PHOTO }));
    await setColour(pegline, [ids[1]], 'asShot');
    await tidyImports(pegline, ids);
    expect(listDrafts(records()).map(({ cropQuad, colour }) => [isWholePhoto(cropQuad), colour])).toEqual([
      [true, 'auto'],
      [false, 'asShot'],
      [false, 'auto'],
    ]);
    expect(listDrafts(records()).some(isUntidy)).toBe(false);
  });

  test('a doubt outlasts a turn, and ends with a crop by hand', async () => {
    const { pegline, records } = await openLibrary();
    const ids = await fillBatch(pegline, 1);
    await adjustPiece(pegline, ids[0], () => ({ doubtful: true }));
    await adjustPiece(pegline, ids[0], () => ({ rotation: 90 }));
    expect(marksOf(records(), ids[0])).toContain('edges');
    await adjustPiece(pegline, ids[0], () => ({ cropQuad: WHOLE_PHOTO }));
    expect(marksOf(records(), ids[0])).not.toContain('edges');
    const [a, b, c, d] = WHOLE_PHOTO;
    await expect(adjustPiece(pegline, ids[0], () => ({ cropQuad: [a, c, b, d] }))).rejects.toThrow(
      'can’t cross',
    );
  });

  test('deleted cards return to their places, until the app restarts', async () => {
    const { pegline, records, reopen } = await openLibrary();
    const ids = await fillBatch(pegline, 3);
    for (const id of ids.slice(0, 2)) await setBinned(pegline, [id], true);
    expect(listCardIds(records())).toEqual([ids[2]]);
    await setBinned(pegline, [ids[0]], false);
    expect(listCardIds(records())).toEqual([ids[0], ids[2]]);

    const later = await reopen();
    expect(later.records().drafts.size).toBe(2);
    await expectWhole(later.pegline);
  });

  test('a batch discarded in the middle of the background work leaves nothing behind', async () => {
    const { pegline, records, release } = await heldLibrary();
    await addPhotos(pegline, [incoming(smallPhoto(0)), incoming(smallPhoto(1)), incoming(smallPhoto(2))]);
    await discardBatch(pegline);
    release();
    await backgroundWork(pegline);
    expect([listCardIds(records()), pegline.intake.problems.getState()]).toEqual([[], {}]);
    await expectWhole(pegline);
  });

  test('a picked file that has vanished is named, and the rest go on', async () => {
    const { pegline, records } = await openLibrary();
    const photo = incoming(smallPhoto(0), IMPORT);
    const vanished = { ...photo, uri: `${photo.uri}-gone`, name: 'gone.jpg' };
    await addPhotos(pegline, [photo, vanished, photo]);
    await backgroundWork(pegline);
    expect(Object.values(pegline.intake.problems.getState())).toEqual(['“gone.jpg” didn’t arrive.']);
    expect(listDrafts(records())).toHaveLength(2);
  });
});

describe('saving', () => {
  test('keeps the order, gives each piece the batch’s details, and leaves out what was deleted', async () => {
    const { pegline, records } = await openLibrary({ samples: { pieces: 0, albums: 1, children: 2 } });
    const [[, childId], [albumId]] = [records().children.keys(), records().albums.keys()];
    const [first, deleted, last] = await fillBatch(pegline, 3);
    await setBinned(pegline, [deleted], true);
    await chooseForBatch(pegline, { childId, albumId, madeOn: '2021' });

    expect(await saveBatch(pegline, choicesOf(pegline, records()))).toEqual([first, last]);
    expect(ALBUM.items(records(), albumId).map(({ artworkId }) => artworkId)).toEqual([first, last]);
    const [a, b] = [first, last].map((id) => records().artworks.get(id));
    expect([a, b]).toMatchObject(Array(2).fill({ childId, madeOn: '2021', source: 'scan' }));
    expect(a.createdAt).toBeLessThan(b.createdAt);
    expect(records().drafts.size).toBe(0);
    await expectWhole(pegline);

    await fillBatch(pegline, 1);
    const next = choicesOf(pegline, records());
    expect(next).toMatchObject({ childId, albumId: null, madeOn: toMadeOn(Date.now()) });
  });

  test.each([
    [true, ['2019-12-31', DETAILS.madeOn]],
    [false, [DETAILS.madeOn, DETAILS.madeOn]],
  ])('with own dates %s, dates the photos %j', async (ownDates, dates) => {
    const { pegline, records } = await openLibrary();
    const photos = [withExif(smallPhoto(0), { taken: '2019:12:31 23:59:00' }), smallPhoto(1)];
    await addPhotos(
      pegline,
      photos.map((bytes) => incoming(bytes, IMPORT)),
    );
    const ids = await saveBatch(pegline, { ...DETAILS, ownDates });
    expect(ids.map((id) => records().artworks.get(id).madeOn)).toEqual(dates);
  });

  test('drops an unreadable import only after it could be named', async () => {
    const { pegline, records } = await openLibrary();
    await fillBatch(pegline, 1, IMPORT);
    const bad = await pegline.intake.add(incoming(NOT_A_PICTURE, { ...IMPORT, name: 'letter.jpg' }));
    expect(await saveBatch(pegline, DETAILS)).toHaveLength(1);
    expect(listCardIds(records())).toEqual([bad]);
    expect(pegline.intake.problems.getState()[bad]).toContain('letter.jpg');
    await saveBatch(pegline, DETAILS);
    expect(listCardIds(records())).toEqual([]);
  });

  test('never drops a camera shot that fails, and saves those after it', async () => {
    const { pegline, records } = await openLibrary();
    const bad = await pegline.intake.add(incoming(NOT_A_PICTURE, { name: 'Scan 1' }));
    const good = await fillBatch(pegline, 1);
    await expect(saveBatch(pegline, DETAILS)).rejects.toThrow('Scan 1');
    expect([listCardIds(records()), [...records().artworks.keys()]]).toEqual([[bad], good]);
  });

  test('on a disk that fills in mid-save says so, keeps no partial record, and leaves the rest in the batch', async () => {
    const { pegline, records, release, disk } = await heldLibrary();
    release();
    const ids = await fillBatch(pegline, 4);
    disk.free = 0;
    await adjustPiece(pegline, ids[2], () => ({ cropQuad: WHOLE_PHOTO }));
    await expect(saveBatch(pegline, DETAILS)).rejects.toThrow('Not enough space');
    expect([[...records().artworks.keys()], listCardIds(records())]).toEqual([ids.slice(0, 2), ids.slice(2)]);
    await expectWhole(pegline);

    disk.free = null;
    expect(await saveBatch(pegline, DETAILS)).toEqual(ids.slice(2));
  });

  test('when stopped, leaves the batch as it was', async () => {
    const { pegline, records } = await openLibrary();
    const ids = await fillBatch(pegline, 2);
    const stop = new AbortController();
    const options = { signal: stop.signal, onProgress: (done) => done === 1 && stop.abort() };
    await expect(saveBatch(pegline, DETAILS, options)).rejects.toThrow(CancelledError);
    expect([listCardIds(records()), records().artworks.size]).toEqual([ids, 0]);
  });

  test('keeps the original, in which Re-crop finds the same sheet', async () => {
    const { pegline, records } = await openLibrary();
    await fillBatch(pegline, 1);
    const [id] = await saveBatch(pegline, DETAILS);
    const artwork = records().artworks.get(id);
    expect((await findPiecesIn(pegline, artwork))[0].cropQuad).toEqual(
      artwork.cropQuad.map(({ x, y }) => ({ x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) })),
    );
  });
});

test('each large batch brings the suggestion to back up, though an earlier one was put off', async () => {
  const { pegline } = await openLibrary();
  for (const [size, suggestion] of [
    [9, 'answered'],
    [10, 'due'],
  ]) {
    await pegline.settings.update({ backupSuggestion: 'answered' });
    await fillBatch(pegline, size);
    await saveBatch(pegline, DETAILS);
    expect(pegline.settings.getState().backupSuggestion).toBe(suggestion);
  }
});
