import { existsSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import once from 'lodash/once';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createAlbum, listAlbums, updateAlbum } from '@/core/library/albums';
import {
  deleteArtworks,
  editArtworks,
  listArtworks,
  rotatePieces,
  voiceNoteOf,
} from '@/core/library/artworks';
import { deleteChild } from '@/core/library/children';
import { addPieces, ALBUM } from '@/core/library/collections';
import { listLostFiles } from '@/core/library/lost-files';
import { listDeleted } from '@/core/library/recently-deleted';
import { LimitError } from '@/core/pro/limits';
import { refreshEntitlement } from '@/core/pro/purchases';
import { SyncPause } from '@/core/services/sync-store';
import { queued, unreadRecords } from '@/core/sync/marks';

import { cutShort } from '../support/backups';
import { addPiece, addVoiceNote, expectSame, syncAll, twoDevices } from '../support/devices';
import { atEveryStep, FAULTS } from '../support/faults';
import { emptyRecentlyDeleted, expectWhole, openLibrary } from '../support/library';
import { createMemorySyncStore } from '../support/memory-sync-store';

/** Runs `interrupt` before each download. */
function beforeDownloads(cloud, interrupt) {
  const { download } = cloud;
  cloud.download = (files) => interrupt(files).then(() => download(files));
}

test('every kind of record reaches a second device with its files, and a delete follows', async () => {
  const { cloud, a, b, ids } = await twoDevices();
  await expectSame(a, b);
  expect(listArtworks(b.records())).toHaveLength(2);

  await rotatePieces(b.pegline, 'artworks', [ids[1]]);
  await deleteArtworks(b.pegline, [ids[0]]);
  await syncAll(b, a);
  expect(listDeleted(a.records())).toMatchObject([{ record: { id: ids[0] } }]);
  await emptyRecentlyDeleted(b.pegline);
  await syncAll(b, a);
  await expectSame(a, b);
  expect([...a.records().pictures.values()]).toMatchObject([{ id: ids[1], rotation: 180 }]);
  expect(cloud.files.size).toBe(1);
});

test('sync is off by default, needs Pro, and stops when Pro lapses', async () => {
  const syncStore = createMemorySyncStore();
  const status = vi.spyOn(syncStore, 'status');
  const { pegline, billing } = await openLibrary({ pro: true, wrap: () => ({ syncStore }) });
  await pegline.sync.run();
  await pegline.sync.setEnabled(true);
  await billing.set({ owned: false });
  await refreshEntitlement(pegline);
  await pegline.sync.run();
  expect(status).not.toHaveBeenCalled();
  await expect(pegline.sync.setEnabled(true)).rejects.toBeInstanceOf(LimitError);
});

test('an edit made offline arrives although the other device has pulled since it was made', async () => {
  const { a, b, ids } = await twoDevices();
  await editArtworks(a.pegline, [ids[0]], { title: 'Monday' });
  await editArtworks(b.pegline, [ids[1]], { title: 'Tuesday' });
  await syncAll(b, a, b);
  expect(b.records().artworks.get(ids[0]).title).toBe('Monday');
});

test.each([
  ['Summer', ' SUMMER', 'SUMMER (2)'],
  ['x'.repeat(60), 'x'.repeat(60), `${'x'.repeat(56)} (2)`],
])('of two albums named %s, the later gets the same suffix everywhere', async (name, twin, renamed) => {
  const { a, b } = await twoDevices();
  await createAlbum(a.pegline, { name, childId: null });
  await createAlbum(b.pegline, { name: twin, childId: null });
  await syncAll(a, b, a);
  await expectSame(a, b);
  expect(new Set(listAlbums(a.records()).map((album) => album.name))).toEqual(
    new Set(['Fridge', name, renamed]),
  );
});

test('a suffix never overrules a rename that was made before it', async () => {
  const { a, b } = await twoDevices();
  await createAlbum(a.pegline, { name: 'Summer', childId: null });
  const { id } = await createAlbum(b.pegline, { name: 'Summer', childId: null });
  await syncAll(b);
  await updateAlbum(b.pegline, id, { name: 'Beach', childId: null });
  await syncAll(a, b, a);
  expect(a.records().albums.get(id).name).toBe('Beach');
});

test('of voice notes recorded on both devices, the later plays and the other can be restored', async () => {
  const { a, b, ids } = await twoDevices();
  await addVoiceNote(a.pegline, ids[1], 'earlier');
  const later = await addVoiceNote(b.pegline, ids[1], 'later');
  await syncAll(a, b, a);
  await expectSame(a, b);
  expect(voiceNoteOf(a.records(), ids[1])).toEqual(later);
  expect(listDeleted(b.records())).toMatchObject([{ table: 'voiceNotes', record: { artworkId: ids[1] } }]);
});

test('links to what another device deleted are dropped, and new art is kept', async () => {
  const { a, b, ids } = await twoDevices();
  const [childId] = a.records().children.keys();
  await deleteChild(a.pegline, childId, 'delete');
  const added = await addPiece(b.pegline, { childId });
  const album = await createAlbum(b.pegline, { name: 'Best', childId });
  await addPieces(b.pegline, ALBUM, album.id, [ids[0], added]);
  await b.pegline.store.write((tx) => tx.update('albums', album.id, { coverArtworkId: ids[0] }));
  await addVoiceNote(b.pegline, ids[0], 'too late');
  await syncAll(b, a, b);
  await expectSame(a, b);
  expect(a.records().artworks.get(added).childId).toBeNull();
  expect(ALBUM.items(a.records(), album.id)).toMatchObject([{ artworkId: added }]);
});

test('a piece shows only once its file has arrived, and a broken download keeps what came before', async () => {
  const { cloud, a, b } = await twoDevices();
  for (let count = 0; count < 25; count++) await addPiece(a.pegline);
  await syncAll(a);
  const asked = [];
  beforeDownloads(cloud, async (files) => {
    if (asked.push(files.length) === 2) throw new SyncPause('unreachable');
  });
  await b.pegline.sync.run();
  await expectWhole(b.pegline);
  expect(b.records().artworks.size).toBe(22);
  await syncAll(b);
  await expectSame(a, b);
  expect(asked).toEqual([20, 5, 5]);
});

test('a piece purged here while a newer version is on its way still gets its file', async () => {
  const { cloud, a, b, ids } = await twoDevices();
  await a.pegline.store.write((tx) =>
    tx.place('artworks', { ...tx.get('artworks', ids[0]), updatedAt: tx.now + 1e9 }),
  );
  await addPiece(a.pegline);
  await syncAll(a);
  beforeDownloads(
    cloud,
    once(() => deleteArtworks(b.pegline, [ids[0]]).then(() => emptyRecentlyDeleted(b.pegline))),
  );
  await syncAll(b, a, b);
  await expectSame(a, b);
  expect(b.records().artworks.has(ids[0])).toBe(true);
});

test('a recording that is purged before it arrives doesn’t come back empty with its piece', async () => {
  const { cloud, a, b, ids } = await twoDevices();
  const { filePath } = await addVoiceNote(a.pegline, ids[1], 'brief');
  await syncAll(a);
  await deleteArtworks(a.pegline, [ids[1]]);
  await emptyRecentlyDeleted(a.pegline);
  await cloud.removeFiles([filePath]);
  await editArtworks(b.pegline, [ids[1]], { title: 'Still wanted' });
  await syncAll(b, a, b, a);
  await expectSame(a, b);
  expect(a.records().artworks.get(ids[1]).title).toBe('Still wanted');
});

test('the queue survives a restart', async () => {
  const { cloud, a, b, ids } = await twoDevices();
  await editArtworks(a.pegline, [ids[0]], { title: 'Waiting' });
  const relaunched = await a.reopen({ wrap: () => ({ syncStore: cloud }) });
  expect([...queued(relaunched.pegline.store)]).toMatchObject([{ record: { title: 'Waiting' } }]);
  await syncAll(relaunched, b);
  expect(b.records().artworks.get(ids[0]).title).toBe('Waiting');
});

test('a run of changes is sent once, shortly after the last', async () => {
  const { cloud, a, ids } = await twoDevices();
  const push = vi.spyOn(cloud, 'push');
  onTestFinished(a.pegline.sync.watch());
  await Promise.all(['O', 'Ow', 'Owl'].map((title) => editArtworks(a.pegline, [ids[0]], { title })));
  await expect
    .poll(() => push.mock.calls, { timeout: 20_000 })
    .toMatchObject([[[{ body: expect.stringContaining('"Owl"') }]]]);
  await syncAll(a);
});

test('switching sync off stops an upload at its next step', async () => {
  const { cloud, a } = await twoDevices();
  for (let count = 0; count < 25; count++) await addPiece(a.pegline);
  const { push } = cloud;
  cloud.push = (records) => push(records).then(() => a.pegline.sync.setEnabled(false));
  await syncAll(a);
  expect([...queued(a.pegline.store)]).toHaveLength(5);
});

test('an open app pulls by itself', async () => {
  const { a, b, ids } = await twoDevices();
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  onTestFinished(b.pegline.sync.watch());
  await editArtworks(a.pegline, [ids[0]], { title: 'From afar' });
  await syncAll(a);
  vi.advanceTimersByTime(60_000);
  await expect.poll(() => b.records().artworks.get(ids[0]).title).toBe('From afar');
  await syncAll(b);
});

test.each([
  [
    'names a file outside its folder',
    (piece) => ({ record: { ...piece, originalPath: 'originals/../stray.jpg' } }),
  ],
  ['has a field that is unknown here', (piece) => ({ record: { ...piece, glitter: true } })],
  ['is of a kind that is unknown here', () => ({ table: 'stickers' })],
])('a record that %s is kept unread and never overwritten, while the rest syncs', async (_, change) => {
  const { cloud, a, b, ids } = await twoDevices();
  const [name, record] = [`artworks.${ids[0]}`, a.records().artworks.get(ids[0])];
  const body = JSON.stringify({ version: 2, table: 'artworks', record, ...change(record) });
  await cloud.push([{ name, body }]);
  await editArtworks(b.pegline, ids, { title: 'Edited' });
  for (const { pegline } of [b, b, a]) {
    await pegline.sync.run();
    expect(pegline.sync.state.getState()).toEqual({ phase: 'paused', reason: 'newerVersion' });
    expect(unreadRecords(pegline.store)).toMatchObject([{ name, body }]);
  }
  expect(cloud.records.get(name).body).toBe(body);
  expect(a.records().artworks.get(ids[1]).title).toBe('Edited');
  expect(existsSync(join(b.folder, 'stray.jpg'))).toBe(false);
});

test('a damaged file is never sent, is named, holds nothing else back, and is mended from the cloud', async () => {
  const { cloud, a, b, ids } = await twoDevices();
  const spoilt = await addPiece(a.pegline, { title: 'Spoilt' });
  const sound = await addPiece(a.pegline);
  const pathOf = (id) => a.records().artworks.get(id).originalPath;
  cutShort(join(a.folder, pathOf(spoilt)));
  rmSync(join(a.folder, pathOf(ids[0])));
  await a.pegline.recovery.sweep();
  await syncAll(a, b);
  expect(cloud.files.has(pathOf(spoilt))).toBe(false);
  expect(existsSync(join(b.folder, pathOf(sound)))).toBe(true);
  expect(existsSync(join(a.folder, pathOf(ids[0])))).toBe(true);
  for (const { records } of [a, b])
    expect(listLostFiles(records())).toEqual([expect.stringContaining('Spoilt')]);
});

test('a file that arrives damaged is not taken, and is asked for again', async () => {
  const { cloud, a, b } = await twoDevices();
  const id = await addPiece(a.pegline);
  const { originalPath } = a.records().artworks.get(id);
  await syncAll(a);
  const whole = cloud.files.get(originalPath);
  cloud.files.set(originalPath, whole.slice(0, -1));
  await syncAll(b);
  expect(existsSync(join(b.folder, originalPath))).toBe(false);
  cloud.files.set(originalPath, whole);
  await syncAll(b);
  await expectSame(a, b);
});

test('a photo that pieces share crosses once, and goes only with the last of them', async () => {
  const { cloud, a, b, ids } = await twoDevices();
  const piece = a.records().artworks.get(ids[1]);
  const transfers = [vi.spyOn(cloud, 'upload'), vi.spyOn(cloud, 'download')];
  await a.pegline.store.write((tx) => tx.put('artworks', 'second', piece));
  for (const [id, stays] of [
    [ids[1], true],
    ['second', false],
  ]) {
    await deleteArtworks(a.pegline, [id]);
    await emptyRecentlyDeleted(a.pegline);
    await syncAll(a, b);
    await expectSame(a, b);
    expect([cloud.files.has(piece.originalPath), existsSync(join(b.folder, piece.originalPath))]).toEqual([
      stays,
      stays,
    ]);
  }
  for (const transfer of transfers) expect(transfer).not.toHaveBeenCalled();
});

test.each(FAULTS)(
  'a sync that meets a %s at any step leaves a whole library, and the next finishes it',
  async (fault) => {
    const { cloud, a } = await twoDevices();
    const wrap = () => ({ syncStore: cloud });
    await atEveryStep(fault, {
      library: { pro: true, wrap },
      prepare: ({ pegline }) => pegline.sync.setEnabled(true),
      act: (device) => syncAll(device),
      async check({ reopen }) {
        const device = await reopen({ wrap });
        await syncAll(device);
        await expectSame(a, device);
      },
    });
  },
);
