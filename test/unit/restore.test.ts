import { appendFileSync, mkdirSync, renameSync, rmSync, truncateSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test, vi } from 'vitest';

import { backUp } from '@/core/backup/back-up';
import { findBackups } from '@/core/backup/backup-folder';
import { describeRestore, describeRestoreProblems } from '@/core/backup/reports';
import { restore } from '@/core/backup/restore';
import { NoSpaceError, UserError } from '@/core/base/errors';
import { CancelledError } from '@/core/base/work';
import { createAlbum, listAlbums } from '@/core/library/albums';
import { deleteArtworks, editArtworks, rotatePieces, voiceNoteOf } from '@/core/library/artworks';
import { createChild } from '@/core/library/children';
import { ALBUM, deleteCollection } from '@/core/library/collections';
import { nodeFolder } from '@/dev/node/picked-folder';

import { backedUpLibrary, filesUnder, restoreFrom, zero } from '../support/backups';
import { addPiece, contentsOf, expectSame, openDevice, syncAll, twoDevices } from '../support/devices';
import { atEveryStep, FAULTS } from '../support/faults';
import { emptyRecentlyDeleted, expectWhole, openLibrary, testFolder } from '../support/library';
import { createMemorySyncStore } from '../support/memory-sync-store';

test('a restore brings back what was deleted, keeps later edits, and removes nothing', async () => {
  const { pegline, records, ids, drive } = await backedUpLibrary();
  const [albumId] = records().albums.keys();
  await deleteArtworks(pegline, [ids[0]]);
  await deleteCollection(pegline, ALBUM, albumId);
  await createAlbum(pegline, { name: 'Fridge', childId: null });
  await editArtworks(pegline, [ids[1]], { title: 'Later' });
  await addPiece(pegline, { title: 'New' });

  await restoreFrom(pegline, drive);
  await expectWhole(pegline);
  expect([...records().artworks.values()].map(({ title }) => title).sort()).toEqual([
    'Later',
    'New',
    'Our house',
  ]);
  expect(voiceNoteOf(records(), ids[0])).toBeDefined();
  expect(ALBUM.items(records(), albumId).map(({ artworkId }) => artworkId)).toEqual(ids);
  expect(listAlbums(records()).map(({ name }) => name)).toEqual(['Fridge', 'Fridge (2)']);
  expect(await restoreFrom(pegline, drive)).toMatchObject({ changes: 0, repaired: 0 });
});

test('a piece that a restore brought back is not deleted again by sync', async () => {
  const { ids, drive } = await backedUpLibrary();
  const cloud = createMemorySyncStore();
  const [a, b] = [await openDevice(cloud), await openDevice(cloud, { now: () => Date.now() + 1e9 })];
  await restoreFrom(a.pegline, drive);
  await syncAll(a, b);
  await deleteArtworks(b.pegline, ids);
  await syncAll(b, a);
  await restoreFrom(a.pegline, drive);
  await syncAll(a, b);
  expect(b.records().artworks.size).toBe(2);
  expect(await contentsOf(b.pegline)).toEqual(await contentsOf(a.pegline));
});

test('a restore drops nothing that is over a free limit', async () => {
  const { pegline, drive } = await backedUpLibrary();
  await createChild(pegline, { name: 'Søren', birthYear: null, colour: '#F08A3C' });
  await backUp(pegline, nodeFolder(drive));
  const free = await openLibrary({ pro: false });
  await restoreFrom(free.pegline, drive);
  expect(free.records().children.size).toBe(2);
});

const inIndex =
  (change) =>
  ({ rewriteIndex }) =>
    rewriteIndex((text) => {
      const index = JSON.parse(text);
      change(index);
      return JSON.stringify(index);
    });

test.each([
  ['no backup in it', ({ backupFolder }) => rmSync(backupFolder, { recursive: true }), /no Pegline backup/],
  ['no index', ({ find }) => rmSync(find(/json$/)), /never finished/],
  ['half an index', ({ find }) => truncateSync(find(/json$/), 500), /cut short/],
  [
    'an index saved as UTF-16',
    ({ rewriteIndex }) => rewriteIndex((text) => Buffer.from(text, 'utf16le')),
    /UTF-8/,
  ],
  ['another app’s index', inIndex((index) => delete index.format), /isn’t from a Pegline backup/],
  ['a newer version', inIndex((index) => (index.version = 3)), /newer version of Pegline/],
  ['a wrong value', inIndex(({ records }) => (records.artworks[1].rotation = 45)), /records\.artworks\.1/],
  ['a tombstone', inIndex(({ records }) => (records.albums[0].purged = true)), /records\.albums\.0/],
  [
    'an original outside its folder',
    inIndex(({ records }) => (records.artworks[0].originalPath = 'originals/../x.jpg')),
    /isn’t allowed/,
  ],
  [
    'a recording over the database',
    inIndex(({ records }) => (records.voiceNotes[0].filePath = 'pegline.db')),
    /isn’t allowed/,
  ],
  [
    'a picture over an original',
    inIndex(({ pictures }) => (pictures[0].imagePath = 'originals/x.jpg')),
    /isn’t allowed/,
  ],
  ['a name outside the backup', inIndex(({ files }) => (files[0].name = '../x.jpg')), /isn’t allowed/],
])('a folder with %s is refused clearly, and nothing changes', async (_, spoil, message) => {
  const source = await backedUpLibrary();
  spoil(source);
  const { pegline, records, folder } = await openLibrary();
  const [recordsBefore, filesBefore] = [records(), filesUnder(folder)];
  const error = await restoreFrom(pegline, source.drive).catch((reason) => reason);
  expect(error).toBeInstanceOf(UserError);
  expect(error.message).toMatch(message);
  expect(records()).toBe(recordsBefore);
  expect(filesUnder(folder)).toEqual(filesBefore);
});

test.each([
  [
    'its index saved by a Windows editor',
    ({ rewriteIndex }) =>
      rewriteIndex((text) =>
        `\uFEFF${JSON.stringify(JSON.parse(text), null, '\t')}\n`.replaceAll('\n', '\r\n'),
      ),
  ],
  [
    'its index renamed',
    ({ find, backupFolder }) => renameSync(find(/json$/), join(backupFolder, 'Pegline-Index copy.JSON')),
  ],
  [
    'accents spelled as on a Mac',
    ({ find }) => renameSync(find(/^Originals.*Zo/), find(/^Originals.*Zo/).normalize('NFD')),
  ],
  [
    'names garbled by a zip',
    ({ find }) =>
      [/^Originals.*Zoë/, /^Pictures.*Zoë/, /^Voice.*Zoë/].forEach((kind) =>
        renameSync(find(kind), find(kind).replace('ë', '├½')),
      ),
  ],
  [
    'a file renamed and moved',
    ({ find, backupFolder }) => renameSync(find(/^Originals.*house/), join(backupFolder, 'for Gran.jpg')),
  ],
  [
    'its folder nested twice',
    ({ drive, backupFolder }) => {
      renameSync(backupFolder, join(drive, 'moving'));
      mkdirSync(join(backupFolder, 'Pegline Backup'), { recursive: true });
      renameSync(join(drive, 'moving'), join(backupFolder, 'Pegline Backup/Pegline Backup'));
    },
  ],
  ['a picture edited', ({ find }) => appendFileSync(find(/^Pictures/), 'retouched')],
  ['no thumbnails', ({ backupFolder }) => rmSync(join(backupFolder, 'Thumbnails'), { recursive: true })],
  [
    'other files beside it',
    ({ backupFolder }) => appendFileSync(join(backupFolder, '._pegline-index.json'), 'x'),
  ],
])('a backup with %s restores the same', async (_, change) => {
  const source = await backedUpLibrary();
  change(source);
  const { pegline } = await openLibrary();
  await restoreFrom(pegline, source.drive);
  await expectWhole(pegline);
  expect(await contentsOf(pegline)).toEqual(await contentsOf(source.pegline));
});

test('a picture stands in for a lost original, until the original turns up', async () => {
  const source = await backedUpLibrary();
  const [originals, away] = [join(source.backupFolder, 'Originals'), join(testFolder(), 'away')];
  renameSync(originals, away);
  const { pegline, records } = await openLibrary();
  expect(describeRestoreProblems(await restoreFrom(pegline, source.drive))).toMatch(
    /Our house.* are missing.* For 2 pieces, the finished picture stands in/,
  );
  await expectWhole(pegline);
  const sizeOf = ({ width, height }) => [width, height];
  for (const id of source.ids)
    expect(sizeOf(records().pictures.get(id))).toEqual(sizeOf(source.records().pictures.get(id)));

  renameSync(away, originals);
  await restoreFrom(pegline, source.drive);
  await expectWhole(pegline);
  expect(await contentsOf(pegline)).toEqual(await contentsOf(source.pegline));
});

test('where both copies of an original are damaged, both are kept', async () => {
  const { pegline, records, ids, folder, drive, find } = await backedUpLibrary();
  truncateSync(join(folder, records().artworks.get(ids[0]).originalPath), 700);
  zero(find(/^Originals.*house/));
  expect(await restoreFrom(pegline, drive)).toMatchObject({ standIns: 1 });
  await expectWhole(pegline);
  expect(await pegline.services.files.folderSize('set-aside')).toBe(700);
});

test('a stand-in never replaces the real original on another device', async () => {
  const { cloud, a, ids } = await twoDevices();
  const drive = testFolder();
  await backUp(a.pegline, nodeFolder(drive));
  rmSync(join(drive, 'Pegline Backup/Originals'), { recursive: true });
  const [contents, fresh] = [await contentsOf(a.pegline), await openDevice(cloud)];
  await restoreFrom(fresh.pegline, drive);
  await rotatePieces(fresh.pegline, 'artworks', ids);
  await syncAll(fresh, a);
  expect(await contentsOf(a.pegline)).toEqual(contents);
  await expectSame(a, fresh);
});

test('a zeroed recording is named as damaged, and the rest is restored', async () => {
  const source = await backedUpLibrary();
  zero(source.find(/^Voice/));
  const { pegline, records } = await openLibrary();
  expect(describeRestoreProblems(await restoreFrom(pegline, source.drive))).toMatch(
    /^“Voice notes.*Our house.*” is damaged/,
  );
  await expectWhole(pegline);
  expect([records().artworks.size, records().voiceNotes.size]).toEqual([2, 0]);
});

test('a restore repairs this device’s files, and never with a damaged copy', async () => {
  const { pegline, records, ids, folder, drive, find } = await backedUpLibrary();
  const contents = await contentsOf(pegline);
  rmSync(join(folder, records().artworks.get(ids[0]).originalPath));
  zero(join(folder, voiceNoteOf(records(), ids[0]).filePath));
  zero(find(/^Originals.*Untitled/));
  expect(describeRestore(await restoreFrom(pegline, drive))).toBe('2 files repaired');
  expect(await contentsOf(pegline)).toEqual(contents);
});

test('a piece that was purged before the latest backup comes back from an earlier one', async () => {
  const { pegline, ids, drive } = await backedUpLibrary();
  const contents = await contentsOf(pegline);
  await deleteArtworks(pegline, [ids[0]]);
  await emptyRecentlyDeleted(pegline);
  await backUp(pegline, nodeFolder(drive));
  const { backups } = await findBackups(nodeFolder(drive));
  expect(backups.map(({ pieces }) => pieces)).toEqual([1, 2]);
  await restore(pegline, backups[1]);
  await expectWhole(pegline);
  expect(await contentsOf(pegline)).toEqual(contents);
});

test('a restore checks free space before it copies anything', async () => {
  const { drive } = await backedUpLibrary();
  const create = vi.fn();
  const { pegline } = await openLibrary({
    wrap: ({ files }) => ({ files: { ...files, create, freeSpace: async () => 1000 } }),
  });
  await expect(restoreFrom(pegline, drive)).rejects.toBeInstanceOf(NoSpaceError);
  expect(create).not.toHaveBeenCalled();
});

test('a cancelled restore leaves nothing behind', async () => {
  const { drive } = await backedUpLibrary();
  const { pegline, records } = await openLibrary();
  const controller = new AbortController();
  const onProgress = (done, total) => done / total > 0.5 && controller.abort();
  await expect(restoreFrom(pegline, drive, { signal: controller.signal, onProgress })).rejects.toBeInstanceOf(
    CancelledError,
  );
  expect(records().children.size).toBe(0);
  await expectWhole(pegline);
});

test.each(FAULTS)('a restore that meets a %s at any step happens wholly or not at all', async (fault) => {
  const source = await backedUpLibrary();
  await atEveryStep(fault, {
    prepare: ({ pegline }) => contentsOf(pegline),
    act: ({ pegline }) => restoreFrom(pegline, source.drive),
    check: async ({ pegline }, { error, prepared: empty }) =>
      expect(await contentsOf(pegline)).toEqual(error ? empty : await contentsOf(source.pegline)),
  });
});
