import { cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import range from 'lodash/range';
import sqlite from 'node-sqlite3-wasm';
import { describe, expect, test } from 'vitest';

import { deleteArtworks } from '@/core/library/artworks';
import { withoutMetadata } from '@/core/pixels/jpeg';
import { addPhotos, listCardIds, listDrafts, saveBatch } from '@/core/scanning/batch';
import { setBinned } from '@/core/scanning/bin';
import { choicesOf } from '@/core/scanning/choices';
import { isDuplicate, marksOf } from '@/core/scanning/marks';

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
import { faultyDisk } from '../support/faults';
import { expectWhole, openLibrary, testFolder } from '../support/library';
import { withExif } from '../support/photo-files';

const duplicatesIn = (records) =>
  listCardIds(records()).map((id) => marksOf(records(), id).find(isDuplicate));

function version1Library(sql = '') {
  const folder = testFolder();
  cpSync(join(__dirname, '../fixtures/version-1/library'), folder, { recursive: true });
  const database = new sqlite.Database(join(folder, 'pegline.db'));
  database.exec(`PRAGMA locking_mode = EXCLUSIVE; ${sql}`);
  database.close();
  return folder;
}

describe('a photo that came in before', () => {
  test('is marked by where it is, whatever its name and metadata', async () => {
    const { pegline, records } = await openLibrary();
    await fillBatch(pegline, 1, IMPORT);
    await saveBatch(pegline, DETAILS);
    const redated = withExif(smallPhoto(0), { taken: '2019:12:31 10:00:00' });
    for (const bytes of [redated, smallPhoto(1), smallPhoto(2), smallPhoto(1)])
      await addPhoto(pegline, bytes, IMPORT);
    expect(duplicatesIn(records)).toEqual(['inLibrary', undefined, undefined, 'inBatch']);
  });

  test('is no longer marked once its twin is deleted, so that skipping can’t lose the last copy', async () => {
    const { pegline, records } = await openLibrary();
    await fillBatch(pegline, 1, IMPORT);
    const saved = await saveBatch(pegline, DETAILS);
    const [first] = [await fillBatch(pegline, 1, IMPORT), await fillBatch(pegline, 1, IMPORT)];
    await deleteArtworks(pegline, saved);
    expect(duplicatesIn(records)).toEqual([undefined, 'inBatch']);
    await setBinned(pegline, first, true);
    expect(marksOf(records(), listCardIds(records())[0])).toEqual([]);
  });

  test('is known though version 1 stored it', async () => {
    const { pegline, records, folder } = await openLibrary({ folder: version1Library() });
    const [{ originalPath }] = records().artworks.values();
    const same = await pegline.services.files.read(originalPath);
    // As version 1 stored an import.
    writeFileSync(join(folder, originalPath), withoutMetadata(same));
    // A table of quantizers differs by one: the same size and length, and another picture.
    const at = Buffer.from(same).indexOf(Buffer.from([0xff, 0xdb])) + 20;
    for (const bytes of [same, same.with(at, same[at] + 1)]) await addPhoto(pegline, bytes, IMPORT);
    expect(duplicatesIn(records)).toEqual(['inLibrary', undefined]);
  });
});

describe('a kill just after picking 27 photos', () => {
  /** The app dies as the second file has been moved, as a phone moves it, and before that is recorded. */
  async function killedWhileFetching() {
    const disk = faultyDisk('kill');
    const photos = range(27).map((index) =>
      incoming(smallPhoto(index % 3), { ...IMPORT, name: `IMG_${index}.jpg` }),
    );
    const library = await openLibrary({
      wrap: ({ files, ...real }) => {
        async function adopt(uri, path) {
          await files.adopt(uri, path);
          rmSync(new URL(uri));
          if (uri === photos[1].uri) disk.arm(0);
        }
        return disk.wrap({ ...real, files: { ...files, adopt } });
      },
    });
    await addPhotos(library.pegline, photos);
    await backgroundWork(library.pegline);
    expect(disk.struck()).toBe(true);
    return { reopen: library.reopen, photos };
  }

  test('loses none: each is taken in at the next start, or named if the system has cleared it', async () => {
    const { reopen, photos } = await killedWhileFetching();
    const cleared = photos.slice(3);
    for (const { uri } of cleared) rmSync(new URL(uri));
    const { pegline, records } = await reopen();
    expect(listDrafts(records()).map(({ originalWidth }) => originalWidth)).toEqual(
      [0, 1, 2].map(widthOfPhoto),
    );
    expect(Object.values(pegline.intake.problems.getState())).toEqual(
      cleared.map(({ name }) => `“${name}” didn’t arrive.`),
    );
    expect(await saveBatch(pegline, DETAILS)).toHaveLength(3);
    await expectWhole(pegline);
  });
});

test('a file that can never be read is told from one that a full disk held up', async () => {
  const disk = { free: 0 };
  const { pegline, records } = await openLibrary({
    wrap: ({ files }) => ({ files: { ...files, freeSpace: async () => disk.free } }),
  });
  await addPhotos(pegline, [incoming(NOT_A_PICTURE, IMPORT), incoming(smallPhoto(0), IMPORT)]);
  await backgroundWork(pegline);
  expect(Object.keys(pegline.intake.problems.getState()).map(pegline.intake.isHopeless)).toEqual([
    true,
    false,
  ]);
  disk.free = null;
  expect(await saveBatch(pegline, DETAILS)).toHaveLength(1);
  expect(listCardIds(records())).toEqual([]);
});

test('a batch that version 1 left opens with its crops, turns and choices, and saves', async () => {
  const folder = version1Library(`
    INSERT INTO drafts (id, position, source, originalPath, originalWidth, originalHeight, cropQuad, rotation, brighten,
                        foundQuad, doubtful, takenOn, binned)
      SELECT 'draft', 0, 'scan', originalPath, originalWidth, originalHeight, cropQuad, 180, 1, cropQuad, 1, NULL, 0
      FROM artworks LIMIT 1;
    INSERT INTO shots (id, position, source, name, rawPath, precropped, replaces, autoCrop, rotation, brighten)
      VALUES ('shot', 1, 'scan', 'Scan 2', 'inbox/shot.photo', 0, NULL, 1, 90, 0);
    INSERT OR REPLACE INTO batchChoices (id, childId, albumId, madeOn, ownDates) SELECT 'batch', id, NULL, '2022', 0 FROM children`);
  mkdirSync(join(folder, 'inbox'));
  writeFileSync(join(folder, 'inbox/shot.photo'), smallPhoto(0));

  const { pegline, records } = await openLibrary({ folder });
  expect(marksOf(records(), 'draft')).toContain('edges');
  const ids = await saveBatch(pegline, choicesOf(pegline, records()));
  const labels = { title: '', childId: [...records().children.keys()][0], madeOn: '2022' };
  expect(ids.map((id) => records().artworks.get(id))).toMatchObject([
    { ...labels, id: 'draft', rotation: 180, colour: 'auto' },
    { ...labels, id: 'shot', rotation: 90, colour: 'asShot' },
  ]);
  await expectWhole(pegline);
});
