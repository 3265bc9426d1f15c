import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { backUp } from '@/core/backup/back-up';
import { findBackups } from '@/core/backup/backup-folder';
import { restore } from '@/core/backup/restore';
import { UserError } from '@/core/base/errors';
import { createAlbum, updateAlbum } from '@/core/library/albums';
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
import { purgeExpired } from '@/core/library/countdown';
import { listDeleted, purgeDeleted, restoreDeleted, undoRemoval } from '@/core/library/recently-deleted';
import { SyncPause } from '@/core/services/sync-store';
import { SYNCED_TABLES } from '@/core/storage/records';
import { filesOf } from '@/core/storage/relations';
import { stampOf } from '@/core/storage/stamps';
import { recordsIn } from '@/core/storage/tables';
import { deleteVoiceNote } from '@/core/voice/voice-notes';
import { nodeFolder } from '@/dev/node/picked-folder';

import { cutShort, filesUnder, zero } from './backups';
import { addOneOfEach, addPiece, addVoiceNote, openDevice, syncAll } from './devices';
import { testFolder } from './library';

const FIELDS = [
  (dice) => ({ title: `No. ${dice}` }),
  (dice) => ({ note: `Story ${dice}` }),
  (dice) => ({ favourite: dice % 2 === 0 }),
];

/** What a parent can do. Each gets records of the device's own, picked at random, or undefined if it has none. */
export const EDITS = {
  scan: ({ pegline, child }) => addPiece(pegline, { childId: child ?? null }),
  label: ({ pegline, piece, dice }) => piece && editArtworks(pegline, [piece], FIELDS[dice % 3](dice)),
  assign: ({ pegline, piece, child }) => piece && editArtworks(pegline, [piece], { childId: child ?? null }),
  rotate: ({ pegline, piece }) => piece && rotatePieces(pegline, 'artworks', [piece]),
  deletePiece: ({ pegline, piece }) => piece && deleteArtworks(pegline, [piece]),
  record: ({ pegline, piece }) => piece && addVoiceNote(pegline, piece, `take ${pegline.services.newId()}`),
  deleteNote: ({ pegline, piece }) => piece && deleteVoiceNote(pegline, piece),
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
  undo: ({ pegline, lastRemoval }) => undoRemoval(pegline, lastRemoval),
  bringBack: ({ pegline, deleted }) => deleted && restoreDeleted(pegline, [deleted]),
  deleteNow: ({ pegline, deleted }) => deleted && purgeDeleted(pegline, [deleted]),
};

async function edit(device, name, dice) {
  const { pegline, records } = device;
  const among = (items) => items[dice % items.length];
  const any = (table) => among([...records()[table].keys()].sort());
  const kind = COLLECTIONS[(dice >> 3) % COLLECTIONS.length];
  const picks = {
    piece: any('artworks'),
    child: any('children'),
    album: any('albums'),
    list: any(kind.owners),
  };
  try {
    const result = await EDITS[name]({
      ...device,
      pegline,
      dice,
      kind,
      deleted: among(listDeleted(records())),
      ...picks,
    });
    if (Array.isArray(result)) device.lastRemoval = result;
  } catch (error) {
    // An album name that this device already has.
    if (!(error instanceof UserError)) throw error;
  }
}

/** Every synced row of a device, by table and id. */
export const rowsIn = ({ pegline: { store } }) =>
  Object.fromEntries(
    SYNCED_TABLES.flatMap((table) => [...store.rows[table]].map(([id, row]) => [`${table} ${id}`, row])),
  );

/** A device's connection, which can drop after so many more records have been pushed. */
function connect(cloud) {
  const line = {
    ...cloud,
    recordsLeft: Infinity,
    async push(records) {
      await cloud.push(records.slice(0, line.recordsLeft));
      if ((line.recordsLeft -= records.length) <= 0) throw new SyncPause('unreachable');
    },
  };
  return line;
}

/**
 * Three devices with their own clocks, one cloud and one backup drive, and a ledger of what the family did: each
 * file's true bytes, each value written to each field, and what was purged on purpose.
 */
export async function openHousehold(cloudFor, clockErrors) {
  let time = Date.UTC(2026, 0, 1);
  let serial = 0;
  const drive = testFolder();
  const devices = [];
  for (const error of clockErrors) {
    const line = connect(cloudFor());
    const newId = () => `${(++serial).toString(16).padStart(8, '0')}-id`;
    devices.push({ line, lastRemoval: [], ...(await openDevice(line, { now: () => time + error, newId })) });
  }
  const ledger = { files: new Map(), writes: new Map(), purged: new Set() };

  /** A write replaces the one whose value it saw. Those left are opposed, unless there is only one. */
  async function noting(device, act) {
    const before = rowsIn(device);
    await act();
    for (const [key, row] of Object.entries(rowsIn(device))) {
      if (row === before[key]) continue;
      if (row.purged) ledger.purged.add(key);
      for (const path of filesOf(row))
        if (!ledger.files.has(path))
          ledger.files.set(path, { key, bytes: readFileSync(join(device.folder, path)) });
      for (const field of ['title', 'note', 'favourite', 'childId', 'rotation', 'coverArtworkId']) {
        if (!(field in row) || row[field] === before[key]?.[field]) continue;
        const unseen = (ledger.writes.get(`${key} ${field}`) ?? []).filter(
          ({ stamp }) => stamp !== stampIn(before[key], field),
        );
        ledger.writes.set(`${key} ${field}`, [
          ...unseen,
          { key, field, value: row[field], stamp: stampIn(row, field) },
        ]);
      }
    }
  }

  const isTrue = (file, path) => existsSync(file) && readFileSync(file).equals(ledger.files.get(path).bytes);
  const driveCopyOf = (path) =>
    filesUnder(drive)
      .map((name) => join(drive, name))
      .find((file) => /Originals|Voice/.test(file) && isTrue(file, path));
  const backups = () =>
    findBackups(nodeFolder(drive)).then(
      (found) => found.backups,
      () => [],
    );

  const EVENTS = {
    sync: ({ pegline }) => pegline.sync.run(),
    syncAllAtOnce: () => Promise.all(devices.map(({ pegline }) => pegline.sync.run())),
    async syncCutShort({ pegline, line }, dice) {
      line.recordsLeft = dice % 4;
      await pegline.sync.run();
      line.recordsLeft = Infinity;
    },
    backUp: ({ pegline }) => backUp(pegline, nodeFolder(drive)),
    async restore({ pegline }, dice) {
      const found = await backups();
      if (found.length > 0) await restore(pegline, found[dice % found.length]);
    },
    launch: ({ pegline }) => purgeExpired(pegline).then(pegline.recovery.sweep),
    /** Spoils this device's copy of a file or the drive's, but never the last good one. */
    damage({ pegline, folder }, dice) {
      const named = ['artworks', 'voiceNotes']
        .flatMap((table) => recordsIn(pegline.store.rows, table))
        .flatMap(filesOf);
      const doubled = named.filter((path) => isTrue(join(folder, path), path) && driveCopyOf(path));
      const path = doubled[dice % doubled.length];
      if (path) [cutShort, zero, rmSync][dice % 3]((dice >> 2) % 2 ? join(folder, path) : driveCopyOf(path));
    },
  };

  await noting(devices[0], () => addOneOfEach(devices[0].pegline));
  await syncAll(...devices);
  return {
    devices,
    ledger,
    async play({ device: index, action, dice }) {
      // Often the clock stands still, so that there are ties.
      time += dice % 3 ? 1000 : 0;
      const device = devices[index];
      await (action in EDITS
        ? noting(device, () => edit(device, action, dice))
        : EVENTS[action](device, dice));
    },
    /** Everyone backs up, which finds and mends damage, and syncs. */
    async settle() {
      for (let round = 0; round < 2; round++) {
        await syncAll(...devices, ...devices);
        for (const device of devices) await EVENTS.backUp(device);
      }
      await syncAll(...devices, ...devices);
    },
  };
}

const stampIn = (row, field) => row?.stamps && stampOf(row, field).join();

export const EVENT_NAMES = [
  'sync',
  'sync',
  'syncAllAtOnce',
  'syncCutShort',
  'backUp',
  'restore',
  'launch',
  'damage',
];
