import { appendFileSync, renameSync, rmSync, truncateSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test, vi } from 'vitest';

import { backUp } from '@/core/backup/back-up';
import { CancelledError, NoSpaceError, UserError } from '@/core/errors';
import { createAlbum, listAlbums } from '@/core/library/albums';
import { deleteArtworks, editArtworks } from '@/core/library/artworks';
import { createChild } from '@/core/library/children';
import { ALBUM, deleteCollection } from '@/core/library/collections';
import { nodeFolder } from '@/dev/node/picked-folder';

import { backedUpLibrary, filesUnder, restoreFrom } from '../support/backups';
import { addPiece, contentsOf, openDevice, syncAll } from '../support/devices';
import { atEveryStep, FAULTS } from '../support/faults';
import { expectWhole, openLibrary } from '../support/library';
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
  expect(records().voiceNotes.has(ids[0])).toBe(true);
  expect(ALBUM.items(records(), albumId).map(({ artworkId }) => artworkId)).toEqual(ids);
  expect(listAlbums(records()).map(({ name }) => name)).toEqual(['Fridge', 'Fridge (2)']);
  expect(await restoreFrom(pegline, drive)).toEqual([]);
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
  ['no backup in it', ({ shelf }) => rmSync(shelf, { recursive: true }), /no Pegline backup/],
  ['no index', ({ find }) => rmSync(find(/json$/)), /never finished/],
  ['half an index', ({ find }) => truncateSync(find(/json$/), 500), /cut short/],
  [
    'an index saved as UTF-16',
    ({ rewriteIndex }) => rewriteIndex((text) => Buffer.from(text, 'utf16le')),
    /UTF-8/,
  ],
  ['another app’s index', inIndex((index) => delete index.format), /isn’t from a Pegline backup/],
  ['a newer version', inIndex((index) => (index.version = 2)), /newer version of Pegline/],
  [
    'an original missing',
    ({ find }) => rmSync(find(/^Originals.*house/)),
    /incomplete: “Originals.*Our house/,
  ],
  ['a recording cut short', ({ find }) => truncateSync(find(/^Voice/), 2), /incomplete: “Voice notes/],
  ['a wrong value', inIndex(({ records }) => (records.artworks[1].rotation = 45)), /records\.artworks\.1/],
  ['a tombstone', inIndex(({ records }) => (records.albums[0].deleted = true)), /records\.albums\.0/],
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
  [
    'two pieces on one file',
    inIndex(({ records: { artworks } }) => (artworks[0].originalPath = artworks[1].originalPath)),
    /another piece’s file/,
  ],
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
    ({ find, shelf }) => renameSync(find(/json$/), join(shelf, 'Pegline-Index copy.JSON')),
  ],
  [
    'accents spelled as on a Mac',
    ({ find }) => renameSync(find(/^Originals.*Zo/), find(/^Originals.*Zo/).normalize('NFD')),
  ],
  ['a picture edited', ({ find }) => appendFileSync(find(/^Pictures/), 'retouched')],
  ['no thumbnails', ({ shelf }) => rmSync(join(shelf, 'Thumbnails'), { recursive: true })],
  ['other files beside it', ({ shelf }) => appendFileSync(join(shelf, '._pegline-index.json'), 'x')],
])('a backup with %s restores the same', async (_, change) => {
  const source = await backedUpLibrary();
  change(source);
  const { pegline } = await openLibrary();
  await restoreFrom(pegline, source.drive);
  await expectWhole(pegline);
  expect(await contentsOf(pegline)).toEqual(await contentsOf(source.pegline));
});

test('the rest of an incomplete backup can be restored, and the lost piece once it turns up', async () => {
  const source = await backedUpLibrary();
  const original = source.find(/^Originals.*house/);
  renameSync(original, `${original}.away`);
  const { pegline, records } = await openLibrary();
  await restoreFrom(pegline, source.drive, { skipMissing: true });
  await expectWhole(pegline);
  expect([...records().artworks.keys()]).toEqual([source.ids[1]]);

  renameSync(`${original}.away`, original);
  await restoreFrom(pegline, source.drive);
  expect(await contentsOf(pegline)).toEqual(await contentsOf(source.pegline));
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
