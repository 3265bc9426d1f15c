import { describe, expect, test } from 'vitest';

import { deleteArtworks, editArtworks } from '@/core/library/artworks';
import { deleteChild } from '@/core/library/children';
import { COLLECTIONS, deleteCollection } from '@/core/library/collections';
import { listDeleted } from '@/core/library/recently-deleted';
import { queued } from '@/core/sync/marks';

import { CLOUDS } from '../support/clouds';
import { addOneOfEach, addPiece, addVoiceNote, expectSame, openDevice, syncAll } from '../support/devices';
import { emptyRecentlyDeleted } from '../support/library';

async function inStep(name) {
  const cloud = await CLOUDS[name]();
  const [a, b] = [await openDevice(cloud.newStore()), await openDevice(cloud.newStore())];
  const ids = await addOneOfEach(a.pegline);
  await syncAll(a, b);
  const newDevice = async () => {
    const device = await openDevice(cloud.newStore());
    await syncAll(device);
    return device;
  };
  const relaunch = (device) => device.reopen({ wrap: () => ({ syncStore: cloud.newStore() }) });
  return { ...cloud, a, b, ids, newDevice, relaunch };
}

const run = ({ pegline: { sync } }) => sync.run().then(sync.state.getState);
const purge = ({ pegline }, ids) => deleteArtworks(pegline, ids).then(() => emptyRecentlyDeleted(pegline));

describe.each(['iCloud', 'Google Drive'])('over %s', (name) => {
  test('edits that cross both stay, and a file travels once however often its record changes', async () => {
    const { server, a, b, ids } = await inStep(name);
    await editArtworks(a.pegline, ids, { title: 'New' });
    await editArtworks(b.pegline, ids, { note: 'Also new' });
    await Promise.all([syncAll(a), syncAll(b)]);
    await syncAll(a, b);
    await expectSame(a, b);
    expect(a.records().artworks.get(ids[0])).toMatchObject({ title: 'New', note: 'Also new' });
    expect(server.uploads).toBe(3);
    expect(a.pegline.services.syncStore.cloudName).toBe(name);
  });

  test('one sync after a purge leaves no name, title, note or file, whichever device wrote it', async () => {
    const { words, paths, a, b, ids, relaunch, newDevice } = await inStep(name);
    await editArtworks(b.pegline, [ids[1]], { title: 'Secret title', note: 'Secret note' });
    await addVoiceNote(b.pegline, ids[1], 'a secret');
    const kept = await addPiece(b.pegline, { title: 'Kept' });
    await syncAll(b, a);
    const secrets = ['Zoë', 'Our house', 'Tall', 'home', 'Secret', 'Fridge', 'First book', 'Sunday'];
    const inCloud = () => secrets.filter((secret) => words().includes(secret));
    expect(inCloud()).toEqual(secrets);

    const { pegline, records } = await relaunch(a);
    await deleteChild(pegline, [...records().children.keys()][0], 'keep');
    for (const kind of COLLECTIONS)
      await deleteCollection(pegline, kind, [...records()[kind.owners].keys()][0]);
    await purge({ pegline }, ids);
    await syncAll({ pegline });
    expect(inCloud()).toEqual([]);
    expect(paths()).toEqual([records().artworks.get(kept).originalPath]);
    await syncAll(b);
    for (const device of [b, await newDevice()]) await expectSame({ pegline }, device);
    expect(inCloud()).toEqual([]);
  });

  test('a file that reaches the cloud after its piece was purged is removed at the next launch', async () => {
    const { newStore, paths, a, b, ids, relaunch } = await inStep(name);
    const path = a.records().artworks.get(ids[1]).originalPath;
    await purge(a, [ids[1]]);
    await syncAll(a);
    const late = newStore();
    late.connect(new AbortController().signal);
    await late.upload([{ path, owner: `artworks.${ids[1]}`, uri: b.pegline.services.files.uri(path) }]);
    expect(paths()).toContain(path);
    await syncAll(await relaunch(a));
    expect(paths()).not.toContain(path);
  });

  test('a photo that one device purges while another makes a second piece of it is sent again', async () => {
    const { a, b, ids, newDevice } = await inStep(name);
    const { syncStore } = a.pegline.services;
    const { removeFiles } = syncStore;
    syncStore.removeFiles = async (paths) => {
      await b.pegline.store.write((tx) => tx.put('artworks', 'second', tx.get('artworks', ids[1])));
      await syncAll(b);
      await (syncStore.removeFiles = removeFiles)(paths);
    };
    await purge(a, [ids[1]]);
    await syncAll(a, b, a);
    for (const device of [a, await newDevice()]) await expectSame(b, device);
    expect(a.records().artworks.has('second')).toBe(true);
  });

  test('a device that pulls in the middle of a long purge brings nothing back', async () => {
    const { a, b, ids } = await inStep(name);
    const copies = Array.from({ length: 400 }, (_, index) => `copy-${index}`);
    await a.pegline.store.write((tx) => {
      for (const id of copies) tx.purge('artworks', tx.put('artworks', id, tx.get('artworks', ids[1])).id);
    });
    await purge(a, [ids[0]]);
    const { syncStore } = a.pegline.services;
    const { push } = syncStore;
    syncStore.push = (records) => push(records).then(() => syncAll(b));
    await syncAll(a, b);
    expect([listDeleted(a.records()), listDeleted(b.records())]).toEqual([[], []]);
  });

  test.each([
    ['signedOut', { user: null }],
    ['unreachable', { online: false }],
    ['quota', { full: true }],
  ])('sync pauses as %s, keeps its queue, and carries on afterwards', async (reason, trouble) => {
    const { server, words, a, ids } = await inStep(name);
    const { lastSyncAt } = a.pegline.settings.getState();
    await editArtworks(a.pegline, ids, { title: 'Waiting' });
    Object.assign(server, trouble);
    expect(await run(a)).toEqual({ phase: 'paused', reason });
    expect([...queued(a.pegline.store)]).toHaveLength(2);
    expect(a.pegline.settings.getState().lastSyncAt).toBe(lastSyncAt);

    Object.assign(server, { user: 'owner', online: true, full: false });
    expect(await run(a)).toEqual({ phase: 'idle' });
    expect(words()).toContain('Waiting');
  });

  test('a full cloud still hands out changes, and a purge makes room in it', async () => {
    const { server, paths, a, b, ids } = await inStep(name);
    await editArtworks(b.pegline, [ids[1]], { title: 'In time' });
    await syncAll(b);
    server.full = true;
    await addPiece(a.pegline);
    await purge(a, [ids[0]]);
    expect(await run(a)).toEqual({ phase: 'paused', reason: 'quota' });
    const { title, originalPath } = a.records().artworks.get(ids[1]);
    expect([title, paths()]).toEqual(['In time', [originalPath]]);
  });

  test.each([
    ['accountChanged', ({ server }) => (server.user = 'another')],
    ['erased', ({ erase }) => erase()],
  ])('sync pauses as %s, and uploads nothing until the owner agrees', async (reason, change) => {
    const cloud = await inStep(name);
    await editArtworks(cloud.a.pegline, cloud.ids, { title: 'Private' });
    change(cloud);
    const device = await cloud.relaunch(cloud.a);
    expect(await run(device)).toEqual({ phase: 'paused', reason });
    expect(cloud.words()).toBe('');

    await device.pegline.sync.startAfresh();
    await expectSame(device, await cloud.newDevice());
  });
});
