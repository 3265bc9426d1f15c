import { expect, onTestFinished, test, vi } from 'vitest';

import { editArtworks } from '@/core/library/artworks';
import { syncedSchemas } from '@/core/storage/records';
import { pack } from '@/core/sync/bodies';
import { createCloudKitStore } from '@/core/sync/cloudkit/store';
import { queued, setBookmark } from '@/core/sync/marks';

import { ckError, createCloudKitStandIn } from '../support/cloudkit-stand-in';
import { addOneOfEach, contentsOf, openDevice, syncAll } from '../support/devices';

async function syncedDevice() {
  const { cloudKit, server } = createCloudKitStandIn();
  const store = createCloudKitStore(cloudKit);
  const device = await openDevice(createCloudKitStore(cloudKit));
  const ids = await addOneOfEach(device.pegline);
  await syncAll(device);
  const run = () => device.pegline.sync.run().then(device.pegline.sync.state.getState);
  return {
    cloudKit,
    server,
    store,
    device,
    pegline: device.pegline,
    ids,
    run,
    zone: server.zones.get('owner'),
  };
}

const child = (id, updatedAt = 1) =>
  pack({
    table: 'children',
    record: syncedSchemas.children.parse({
      id,
      updatedAt,
      updatedBy: 'phone',
      name: 'Mina',
      birthYear: null,
      colour: '#4486D9',
      createdAt: 1,
    }),
  });

const plainBodies = (zone) => [...new Set([...zone.values()].map(({ body }) => body))];

async function emptyZone() {
  const standIn = createCloudKitStandIn();
  const store = createCloudKitStore(standIn.cloudKit);
  return { ...standIn, store, cursor: (await store.pull(null)).cursor };
}

test.each([
  [400, [400, 400, 200]],
  [250, [400, 200, 200, 400, 200, 200, 200]],
])(
  'a server that takes %i records at a time gets them all, and gives them back in pages',
  async (limit, sizes) => {
    const { cloudKit, server, store, cursor } = await emptyZone();
    server.recordsPerRequest = limit;
    const save = vi.spyOn(cloudKit, 'saveRecords');
    await store.push(Array.from({ length: 1000 }, (_, index) => child(`child-${index}`)));
    expect(save.mock.calls.map(([records]) => records.length)).toEqual(sizes);

    const pulled = await store.pull(cursor);
    expect(pulled.records).toHaveLength(1000);
    expect((await store.pull(pulled.cursor)).records).toEqual([]);
  },
);

test.each([
  [9, 9],
  [2, 5],
])(
  'when a version stamped %i lands between the look and the save of one stamped 5, %i stays',
  async (rival, kept) => {
    const { cloudKit, store } = await emptyZone();
    await store.push([child('one')]);
    const { saveRecords } = cloudKit;
    vi.spyOn(cloudKit, 'saveRecords').mockImplementationOnce(async (records) => {
      await store.push([child('one', rival)]);
      return saveRecords(records);
    });
    await store.push([child('one', 5), child('two')]);
    expect(new Set((await store.pull(null)).records)).toEqual(new Set([child('one', kept), child('two')]));
  },
);

test('nothing that a parent wrote goes to the field that isn’t encrypted', async () => {
  const { zone } = await syncedDevice();
  expect(plainBodies(zone)).toEqual(['{"version":2}']);
  expect(JSON.stringify([...zone.values()])).toContain('Zoë');
});

test.each([false, true])(
  'a plain body is read and then cleared, though its record was marked as sent (iCloud full at first: %s)',
  async (full) => {
    const { cloudKit, server, device, pegline, run, zone } = await syncedDevice();
    for (const [name, { encryptedBody, ...rest }] of zone) zone.set(name, { ...rest, body: encryptedBody });
    const odd = '{"version":1,"table":"stickers","record":{"name":"Not understood"}}';
    zone.set('children.late', { body: child('late').body, changeTag: ++server.clock });
    await pegline.store.write((tx) => setBookmark(tx, 'cursor', String(server.clock)));
    expect([...queued(pegline.store)]).toEqual([]);

    server.full = full;
    await run();
    expect(device.records().children.has('late')).toBe(true);
    server.full = false;
    await run();
    expect(plainBodies(zone)).toEqual(['{"version":2}']);
    const other = await openDevice(createCloudKitStore(cloudKit));
    await syncAll(other);
    expect(await contentsOf(other.pegline)).toEqual(await contentsOf(pegline));
    expect(server.uploads).toBe(3);

    zone.set('stickers.odd', { body: odd, changeTag: ++server.clock });
    await run();
    expect(zone.get('stickers.odd')).toMatchObject({ body: '{"version":2}', encryptedBody: odd });
  },
);

test('a device with a version 1 cursor doesn’t make an erased zone again unasked', async () => {
  const { server, pegline, run } = await syncedDevice();
  await pegline.store.write((tx) => setBookmark(tx, 'cursor', String(server.clock)));
  server.zones.clear();
  expect(await run()).toEqual({ phase: 'paused', reason: 'erased' });
});

test.each(Object.keys(createCloudKitStandIn().cloudKit))(
  'when %s never answers, sync pauses, and the next one gets through',
  async (call) => {
    const { cloudKit, server } = createCloudKitStandIn();
    const device = await openDevice(createCloudKitStore(cloudKit));
    await addOneOfEach(device.pegline);
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
    onTestFinished(() => void vi.useRealTimers());
    const minutes = call === 'saveRecords' ? 6 : 1;
    vi.spyOn(cloudKit, call).mockImplementationOnce(
      () => new Promise(() => vi.advanceTimersByTime(minutes * 60_000)),
    );
    await device.pegline.sync.run();
    expect(device.pegline.sync.state.getState()).toEqual({ phase: 'paused', reason: 'unreachable' });
    await syncAll(device);
    expect(server.uploads).toBe(3);
  },
);

test('a cloud that names a time to wait is left alone until then, and tried again unasked', async () => {
  const { cloudKit, pegline } = await syncedDevice();
  await pegline.pictureMaker.settled();
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const fetchChanges = vi.spyOn(cloudKit, 'fetchChanges').mockResolvedValueOnce({ errors: [ckError(7, 30)] });
  for (const wait of [1000, 28_000]) {
    void pegline.sync.run();
    await vi.advanceTimersByTimeAsync(wait);
  }
  expect(fetchChanges).toHaveBeenCalledTimes(1);
  expect(pegline.sync.state.getState()).toEqual({ phase: 'paused', reason: 'busy' });
  await vi.advanceTimersByTimeAsync(2000);
  expect(pegline.sync.state.getState()).toEqual({ phase: 'idle' });
});

test('after its change token expires, a device reads everything and sends what the cloud lacks', async () => {
  const { server, ids, run, zone } = await syncedDevice();
  zone.delete(`artworks.${ids[0]}`);
  server.oldestToken = ++server.clock;
  expect(await run()).toEqual({ phase: 'idle' });
  expect(zone.has(`artworks.${ids[0]}`)).toBe(true);
  expect(server).toMatchObject({ uploads: 3, downloads: 0 });
});

test('a record from a newer Pegline pauses sync and is not overwritten; an unreadable one is passed over', async () => {
  const { server, pegline, ids, run, zone } = await syncedDevice();
  zone.set('artworks.odd', { body: '{"version":', changeTag: ++server.clock });
  expect(await run()).toEqual({ phase: 'idle' });

  zone.set(`artworks.${ids[0]}`, { body: '{"version":3}', changeTag: ++server.clock });
  await editArtworks(pegline, ids, { title: 'New' });
  expect(await run()).toEqual({ phase: 'paused', reason: 'newerVersion' });
  expect(zone.get(`artworks.${ids[0]}`).body).toBe('{"version":3}');
});

test('a page with a record that failed is read again, and the error is reported', async () => {
  const { cloudKit, store, device, run } = await syncedDevice();
  await store.push([child('new')]);
  const { fetchChanges } = cloudKit;
  vi.spyOn(cloudKit, 'fetchChanges').mockImplementationOnce(async (token) => ({
    value: { ...(await fetchChanges(token)).value, records: [] },
    errors: [ckError(1)],
  }));
  expect(await run()).toMatchObject({ phase: 'failed', error: { message: 'CKError 1' } });
  await run();
  expect(device.records().children.has('new')).toBe(true);
});
