import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import sqlite from 'node-sqlite3-wasm';
import { expect, test } from 'vitest';

import { backUp } from '@/core/backup/back-up';
import { deleteArtworks, voiceNoteOf } from '@/core/library/artworks';
import { ALBUM, BOOK, EXHIBITION } from '@/core/library/collections';
import { checkOwnCopy } from '@/core/merge/copies';
import { openPegline } from '@/core/pegline';
import { filesOf } from '@/core/storage/relations';
import { createCloudKitStore } from '@/core/sync/cloudkit/store';
import { nodeFolder } from '@/dev/node/picked-folder';
import { createNodeServices } from '@/dev/node/services';

import { cutShort, filesUnder, restoreFrom } from '../support/backups';
import { createCloudKitStandIn } from '../support/cloudkit-stand-in';
import { openDevice, syncAll } from '../support/devices';
import { FAULTS, faultyDisk } from '../support/faults';
import { emptyRecentlyDeleted, expectWhole, openLibrary, testFolder } from '../support/library';

// Written by version 1. Never make these again: people's phones and drives hold the same.
const STORED = join(__dirname, '../fixtures/version-1');

async function expectStoredLibrary({ pegline, records }) {
  await expectWhole(pegline);
  const all = (table) => [...records()[table].values()];
  const [house, untitled] = all('artworks').sort((a, b) => a.createdAt - b.createdAt);
  expect(all('children')).toMatchObject([{ id: house.childId, name: 'Zoë', birthYear: 2019 }]);
  expect(house).toMatchObject({
    title: 'Our house',
    note: '“Tall”\n🦕',
    tags: ['home'],
    madeOn: '2024-03-17',
  });
  expect(untitled).toMatchObject({ childId: null, madeOn: '2023', rotation: 90, favourite: true });
  for (const [kind, fields] of [
    [ALBUM, { name: 'Fridge' }],
    [BOOK, { title: 'First book', template: 'minimal' }],
    [EXHIBITION, { name: 'Sunday', slideSeconds: 5 }],
  ]) {
    expect(all(kind.owners)).toMatchObject([fields]);
    const items = kind.items(records(), all(kind.owners)[0].id);
    expect(items.map(({ artworkId }) => artworkId)).toEqual([house.id, untitled.id]);
  }
  const sound = await pegline.services.files.read(voiceNoteOf(records(), house.id).filePath);
  expect(Buffer.from(sound).toString()).toBe('the story');
}

function copyOf(name) {
  const folder = testFolder();
  cpSync(join(STORED, name), folder, { recursive: true });
  return folder;
}

/** The stored library, as version 1 would have left it after this change. */
function libraryAfter(sql) {
  const folder = copyOf('library');
  const database = new sqlite.Database(join(folder, 'pegline.db'));
  database.exec(`PRAGMA locking_mode = EXCLUSIVE; ${sql}`);
  database.close();
  return folder;
}

const HOUSE = 'originals/25d01f65-3acf-4bd3-bea9-f9e0877e2770.jpg';
const HOUSE_COPY = 'Originals/2024/2024-03-17 Zoë - Our house (25d01f65).jpg';
const house = readFileSync(join(STORED, 'library', HOUSE));

async function expectStoredPictures({ pegline }) {
  expect((await pegline.services.files.list('pictures')).sort()).toEqual(
    filesUnder(join(STORED, 'library/pictures')),
  );
}

test('a version 1 database still opens, with the very pictures that it had', async () => {
  const library = await (await openLibrary({ folder: copyOf('library') })).reopen();
  await expectStoredLibrary(library);
  await expectStoredPictures(library);
});

test('a version 1 backup still restores, with the very pictures that it had', async () => {
  const library = await openLibrary();
  await restoreFrom(library.pegline, join(STORED, 'Pegline Backup'));
  await expectStoredLibrary(library);
  await expectStoredPictures(library);
});

test('Brighten paper becomes Auto, and its picture is not made again', async () => {
  const folder = libraryAfter(
    "UPDATE artworks SET brighten = 1; UPDATE pictures SET cropKey = replace(cropKey, 'false', 'true')",
  );
  const library = await openLibrary({ folder });
  expect([...library.records().artworks.values()].map(({ colour }) => colour)).toEqual(['auto', 'auto']);
  await expectStoredPictures(library);
});

test('the name of a child who was deleted in version 1 leaves the database', async () => {
  const library = await openLibrary({
    folder: libraryAfter("UPDATE children SET deleted = 1; UPDATE books SET subtitle = ''"),
  });
  await library.close();
  expect(library.records().artworks.size).toBe(2);
  expect(readFileSync(join(library.folder, 'pegline.db')).includes('Zoë')).toBe(false);
});

test.each(FAULTS)('an upgrade that meets a %s at any step is finished by the next launch', async (fault) => {
  for (let steps = 0, struck = true; struck; steps++) {
    const [folder, disk] = [copyOf('library'), faultyDisk(fault)];
    const services = createNodeServices(folder);
    disk.arm(steps);
    await openPegline({ ...services, ...disk.wrap(services) }).catch(String);
    await services.close();
    struck = disk.struck();
    await expectStoredLibrary(await openLibrary({ folder }));
  }
});

test.each([
  ['cut short', cutShort],
  [
    'zeroed in the middle',
    (file) => writeFileSync(file, readFileSync(file).fill(0, house.length - 30, house.length - 6)),
  ],
])(
  'a version 1 original that is %s gets no checksum, and is mended from its other copy',
  async (_, spoil) => {
    for (const side of ['phone', 'backup']) {
      const [folder, drive] = [copyOf('library'), copyOf('Pegline Backup')];
      spoil(side === 'phone' ? join(folder, HOUSE) : join(drive, HOUSE_COPY));
      const { pegline } = await openLibrary({ folder });
      await checkOwnCopy(pegline, HOUSE);
      expect(pegline.store.rows.checksums.has(HOUSE)).toBe(side !== 'phone');
      expect(await backUp(pegline, nodeFolder(drive))).toEqual({ pieces: 2, lost: [] });
      expect([readFileSync(join(folder, HOUSE)), readFileSync(join(drive, HOUSE_COPY))]).toEqual([
        house,
        house,
      ]);
    }
  },
);

test('two copies of a version 1 file that differ, with neither proved whole, are both kept', async () => {
  const [folder, drive] = [copyOf('library'), copyOf('Pegline Backup')];
  writeFileSync(join(folder, 'voice', filesUnder(join(folder, 'voice'))[0]), 'the STORY');
  const sounds = (root) =>
    filesUnder(root)
      .flatMap((name) => (name.endsWith('m4a') ? readFileSync(join(root, name), 'utf8') : []))
      .sort();
  const { pegline } = await openLibrary({ folder });
  await restoreFrom(pegline, drive);
  expect(await pegline.recovery.sweep()).toHaveLength(1);
  await backUp(pegline, nodeFolder(drive));
  for (const root of [folder, drive]) expect(sounds(root)).toEqual(['the STORY', 'the story']);
});

test('a version 1 cloud reaches a new device with no file sent again, and loses the names in its tombstones', async () => {
  const { cloudKit, server } = createCloudKitStandIn();
  const zone = new Map();
  const { records } = JSON.parse(
    readFileSync(join(STORED, 'Pegline Backup/pegline-index-b653e739-1.json'), 'utf8'),
  );
  records.children.push({ ...records.children[0], id: 'gone', name: 'Deleted name', deleted: true });
  for (const [table, rows] of Object.entries(records)) {
    for (const record of rows) {
      const [path] = filesOf(record);
      const file = path && readFileSync(join(STORED, 'library', path));
      zone.set(`${table}.${record.id}`, {
        body: JSON.stringify({ version: 1, table, record }),
        file,
        changeTag: ++server.clock,
      });
    }
  }
  server.zones.set('owner', zone);
  const devices = [
    await openDevice(createCloudKitStore(cloudKit)),
    await openDevice(createCloudKitStore(cloudKit)),
  ];
  await syncAll(...devices);
  for (const device of devices) await expectStoredLibrary(device);
  expect(server.uploads).toBe(0);
  expect(JSON.stringify([...zone.values()])).not.toContain('Deleted name');

  await deleteArtworks(devices[0].pegline, [...devices[0].records().artworks.keys()]);
  await emptyRecentlyDeleted(devices[0].pegline);
  await syncAll(devices[0]);
  expect([...zone.values()].filter(({ file }) => file)).toEqual([]);
});
