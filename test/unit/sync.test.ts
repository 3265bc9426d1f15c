import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { createAlbum, listAlbums, updateAlbum } from '@/core/library/albums';
import { deleteArtworks, editArtworks, listArtworks, rotatePieces } from '@/core/library/artworks';
import { deleteChild } from '@/core/library/children';
import { addPieces, ALBUM } from '@/core/library/collections';
import { LimitError } from '@/core/pro/limits';
import { refreshEntitlement } from '@/core/pro/purchases';
import { queued } from '@/core/sync/marks';
import { SyncPause } from '@/core/sync/sync-store';

import { addOneOfEach, addPiece, addVoiceNote, contentsOf, openDevice, syncAll } from '../support/devices';
import { atEveryStep, FAULTS } from '../support/faults';
import { expectWhole, openLibrary } from '../support/library';
import { createMemorySyncStore } from '../support/memory-sync-store';

/** Two devices in step, on a clock that ticks at each reading. */
async function twoDevices() {
  const cloud = createMemorySyncStore();
  let clock = Date.UTC(2026, 0, 1);
  const now = () => (clock += 1000);
  const [a, b] = [await openDevice(cloud, { now }), await openDevice(cloud, { now })];
  const ids = await addOneOfEach(a.pegline);
  await syncAll(a, b);
  return { cloud, a, b, ids };
}

async function expectSame(a, b) {
  await expectWhole(a.pegline);
  await expectWhole(b.pegline);
  expect(await contentsOf(b.pegline)).toEqual(await contentsOf(a.pegline));
}

/** Runs `interrupt` before each download. */
function beforeDownloads(cloud, interrupt) {
  const { pull } = cloud;
  cloud.pull = async (since) => {
    const pulled = await pull(since);
    return { ...pulled, fetchFiles: (parcels) => interrupt(parcels).then(() => pulled.fetchFiles(parcels)) };
  };
}

test('every kind of record reaches a second device with its files, and a delete follows', async () => {
  const { cloud, a, b, ids } = await twoDevices();
  await expectSame(a, b);
  expect(listArtworks(b.records())).toHaveLength(2);

  await rotatePieces(b.pegline, 'artworks', [ids[1]]);
  await deleteArtworks(b.pegline, [ids[0]]);
  await syncAll(b, a);
  await expectSame(a, b);
  expect([...a.records().pictures.values()]).toMatchObject([{ id: ids[1], rotation: 180 }]);
  expect([...cloud.stored.values()].filter(({ file }) => file)).toHaveLength(1);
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

test.each(['delete', 'edit'])(
  'an edit newer than a delete brings the piece back, the %s arriving first',
  async (first) => {
    const { a, b, ids } = await twoDevices();
    await deleteArtworks(a.pegline, [ids[0]]);
    await editArtworks(b.pegline, [ids[0]], { title: 'Keep this' });
    await syncAll(...(first === 'delete' ? [a, b, a] : [b, a, b]));
    await expectSame(a, b);
    expect(listArtworks(a.records()).map(({ title }) => title)).toContain('Keep this');
  },
);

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

test('of voice notes recorded on both devices, the later stays', async () => {
  const { a, b, ids } = await twoDevices();
  await addVoiceNote(a.pegline, ids[1], 'earlier');
  const later = await addVoiceNote(b.pegline, ids[1], 'later');
  await syncAll(a, b, a);
  await expectSame(a, b);
  expect(a.records().voiceNotes.get(ids[1])).toEqual(later);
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
  beforeDownloads(cloud, async (parcels) => {
    if (asked.push(parcels.length) === 2) throw new SyncPause('unreachable');
  });
  await b.pegline.sync.run();
  await expectWhole(b.pegline);
  expect(b.records().artworks.size).toBe(22);
  await syncAll(b);
  await expectSame(a, b);
  expect(asked).toEqual([20, 5, 5]);
});

test('a piece deleted here while a newer version is on its way still gets its file', async () => {
  const { cloud, a, b, ids } = await twoDevices();
  await a.pegline.store.write((tx) =>
    tx.place('artworks', { ...tx.get('artworks', ids[0]), updatedAt: tx.now + 1e9 }),
  );
  await addPiece(a.pegline);
  await syncAll(a);
  beforeDownloads(cloud, () => deleteArtworks(b.pegline, [ids[0]]));
  await syncAll(b, a);
  await expectSame(a, b);
  expect(b.records().artworks.has(ids[0])).toBe(true);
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
    .toMatchObject([[[{ record: { title: 'Owl' } }]]]);
  await syncAll(a);
});

test('switching sync off stops an upload at its next step', async () => {
  const { cloud, a } = await twoDevices();
  for (let count = 0; count < 25; count++) await addPiece(a.pegline);
  const { push } = cloud;
  cloud.push = (parcels) => push(parcels).then(() => a.pegline.sync.setEnabled(false));
  await syncAll(a);
  expect([...queued(a.pegline.store)]).toHaveLength(5);
});

test('records that name a file outside their folder, or another piece’s, are ignored', async () => {
  const { cloud, a, b, ids } = await twoDevices();
  const piece = a.records().artworks.get(ids[0]);
  const fileUri = a.pegline.services.files.uri(a.records().voiceNotes.get(ids[0]).filePath);
  const paths = ['originals/../stray.jpg', 'stray.jpg', 'pictures/stray.jpg', piece.originalPath];
  await cloud.push(
    paths.map((originalPath, index) => ({
      table: 'artworks',
      record: { ...piece, id: `odd-${index}`, originalPath },
      fileUri,
    })),
  );
  await syncAll(b);
  await expectSame(a, b);
  expect(existsSync(join(b.folder, 'stray.jpg'))).toBe(false);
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
