import fc from 'fast-check';
import { expect, test } from 'vitest';

import { UserError } from '@/core/errors';
import { albumNameKey, createAlbum, updateAlbum } from '@/core/library/albums';
import { deleteArtworks, editArtworks, rotatePieces } from '@/core/library/artworks';
import { createChild, deleteChild } from '@/core/library/children';
import {
  addPieces,
  ALBUM,
  appendItems,
  COLLECTIONS,
  deleteCollection,
  movePiece,
  removePieces,
} from '@/core/library/collections';
import { SYNCED_TABLES } from '@/core/storage/records';
import { createCloudKitStore } from '@/core/sync/cloudkit/store';
import { queued } from '@/core/sync/marks';
import { SyncPause } from '@/core/sync/sync-store';

import { createCloudKitStandIn } from '../support/cloudkit-stand-in';
import { addOneOfEach, addPiece, addVoiceNote, contentsOf, openDevice, syncAll } from '../support/devices';
import { expectWhole } from '../support/library';
import { createMemorySyncStore } from '../support/memory-sync-store';

const DAY = 24 * 60 * 60 * 1000;

/** What a parent can do. Each gets records of the device's own, picked at random, or undefined if it has none. */
const EDITS = {
  scan: ({ pegline, child }) => addPiece(pegline, { childId: child ?? null }),
  retitle: ({ pegline, piece, dice }) => piece && editArtworks(pegline, [piece], { title: `No. ${dice}` }),
  assign: ({ pegline, piece, child }) => piece && editArtworks(pegline, [piece], { childId: child ?? null }),
  rotate: ({ pegline, piece }) => piece && rotatePieces(pegline, 'artworks', [piece]),
  deletePiece: ({ pegline, piece }) => piece && deleteArtworks(pegline, [piece]),
  record: ({ pegline, piece, dice }) => piece && addVoiceNote(pegline, piece, `take ${dice}`),
  addChild: ({ pegline }) => createChild(pegline, { name: 'Mina', birthYear: null, colour: '#4486D9' }),
  deleteChild: ({ pegline, child, dice }) =>
    child && deleteChild(pegline, child, dice % 2 ? 'keep' : 'delete'),
  addAlbum: ({ pegline, child }) => createAlbum(pegline, { name: 'Summer', childId: child ?? null }),
  renameAlbum: ({ pegline, album, dice }) =>
    album && updateAlbum(pegline, album, { name: dice % 2 ? 'summer' : 'Summer (2)', childId: null }),
  setCover: ({ pegline, album, piece }) =>
    piece &&
    pegline.store.write((tx) => {
      appendItems(tx, ALBUM, album, [piece]);
      tx.update('albums', album, { coverArtworkId: piece });
    }),
  addItem: ({ pegline, kind, list, piece }) => list && piece && addPieces(pegline, kind, list, [piece]),
  moveItem: ({ pegline, kind, list, piece }) => list && piece && movePiece(pegline, kind, list, piece, 0),
  removeItem: ({ pegline, kind, list, piece }) => list && piece && removePieces(pegline, kind, list, [piece]),
  deleteList: ({ pegline, kind, list }) => list && deleteCollection(pegline, kind, list),
};

async function edit({ pegline, records }, name, dice) {
  const any = (table) => [...records()[table].keys()].sort()[dice % records()[table].size];
  const kind = COLLECTIONS[(dice >> 3) % COLLECTIONS.length];
  const picks = {
    piece: any('artworks'),
    child: any('children'),
    album: any('albums'),
    list: any(kind.owners),
  };
  try {
    await EDITS[name]({ pegline, dice, kind, ...picks });
  } catch (error) {
    // An album name that this device already has.
    if (!(error instanceof UserError)) throw error;
  }
}

const versionsIn = ({ store }) =>
  Object.fromEntries(
    SYNCED_TABLES.flatMap((table) =>
      [...store.getState()[table], ...store.tombstones()[table]].map(([id, record]) => [
        `${table} ${id}`,
        record,
      ]),
    ),
  );

/** A device's connection, which can drop after so many more records have been pushed. */
function connect(cloud) {
  const line = {
    ...cloud,
    recordsLeft: Infinity,
    async push(parcels) {
      await cloud.push(parcels.slice(0, line.recordsLeft));
      if ((line.recordsLeft -= parcels.length) <= 0) throw new SyncPause('unreachable');
    },
  };
  return line;
}

const step = fc.record({
  device: fc.nat(2),
  dice: fc.noBias(fc.nat(999)),
  action: fc.oneof(
    { weight: 2, arbitrary: fc.noBias(fc.constantFrom(...Object.keys(EDITS))) },
    { weight: 1, arbitrary: fc.constantFrom('sync', 'syncCutShort', 'syncAllAtOnce') },
  ),
});

const clockErrors = fc.array(fc.constantFrom(0, 0, -400 * DAY, DAY), { minLength: 3, maxLength: 3 });

async function play(cloud, steps, clockErrors) {
  let time = Date.UTC(2026, 0, 1);
  let serial = 0;
  const devices = [];
  for (const error of clockErrors) {
    const line = connect(cloud);
    devices.push({
      line,
      ...(await openDevice(line, { now: () => time + error, newId: () => `id-${++serial}` })),
    });
  }
  await addOneOfEach(devices[0].pegline);
  const newest = versionsIn(devices[0].pegline);
  await syncAll(...devices);

  for (const { device: index, action, dice } of steps) {
    const device = devices[index];
    // Often the clock stands still, so that there are ties.
    time += dice % 3 ? 1000 : 0;
    if (action in EDITS) {
      const before = versionsIn(device.pegline);
      await edit(device, action, dice);
      for (const [key, made] of Object.entries(versionsIn(device.pegline))) {
        const lead = made.updatedAt - (newest[key]?.updatedAt ?? -Infinity);
        if (made !== before[key] && (lead > 0 || (lead === 0 && made.updatedBy > newest[key].updatedBy)))
          newest[key] = made;
      }
    } else {
      if (action === 'syncCutShort') device.line.recordsLeft = dice % 4;
      await Promise.all(
        (action === 'syncAllAtOnce' ? devices : [device]).map(({ pegline }) => pegline.sync.run()),
      );
      device.line.recordsLeft = Infinity;
    }
    for (const { pegline } of devices) {
      expect(pegline.sync.state.getState()).not.toHaveProperty('error');
      await expectWhole(pegline);
    }
  }
  await syncAll(...devices, ...devices);
  return { devices, newest };
}

function cloudKitInSmallPages() {
  const { cloudKit, server } = createCloudKitStandIn();
  Object.assign(server, { pageSize: 3, recordsPerRequest: 4 });
  return createCloudKitStore(cloudKit);
}

/** The field that each kind of repair may change. */
const MENDED = { gone: 'deleted', child: 'childId', cover: 'coverArtworkId', name: 'name' };

test.each([
  ['the in-memory store', createMemorySyncStore, 1],
  ['the CloudKit store', cloudKitInSmallPages, 2],
])(
  'three devices end identical, on each record’s newest version, over %s',
  { timeout: 360_000 },
  (_, createCloud, seed) =>
    fc.assert(
      fc.asyncProperty(
        fc.array(step, { minLength: 30, maxLength: 50 }),
        clockErrors,
        async (steps, errors) => {
          const { devices, newest } = await play(createCloud(), steps, errors);
          const [first] = devices;
          const final = versionsIn(first.pegline);
          for (const { pegline } of devices) {
            await expectWhole(pegline);
            expect(versionsIn(pegline)).toEqual(final);
            expect(await contentsOf(pegline)).toEqual(await contentsOf(first.pegline));
            expect([...queued(pegline.store)]).toEqual([]);
          }
          for (const [key, made] of Object.entries(newest)) {
            const [updatedBy, ...repairs] = final[key].updatedBy.split('+');
            const mended = repairs
              .map((label) => MENDED[label.replace(/\d+$/, '')])
              .map((field) => [field, made[field]]);
            expect({ ...final[key], updatedBy, ...Object.fromEntries(mended) }).toEqual(made);
          }
          const names = [...first.records().albums.values()].map(({ name }) => albumNameKey(name));
          expect(new Set(names).size).toBe(names.length);
          for (const device of devices) await device.close();
        },
      ),
      { seed, numRuns: 15, endOnFailure: true },
    ),
);
