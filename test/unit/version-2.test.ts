import { cpSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { voiceNoteOf } from '@/core/library/artworks';
import { COLLECTIONS } from '@/core/library/collections';
import { listDeleted } from '@/core/library/recently-deleted';

import { filesUnder, restoreFrom } from '../support/backups';
import { expectWhole, openLibrary, testFolder } from '../support/library';

// Written by version 2. Once that is released, never make these again.
const STORED = join(__dirname, '../fixtures/version-2');

async function expectStoredLibrary({ pegline, records }) {
  await expectWhole(pegline);
  const all = (table) => [...records()[table].values()];
  const [house, untitled, mask] = all('artworks').sort((a, b) => a.createdAt - b.createdAt);
  expect(all('children')).toMatchObject([{ id: house.childId, name: 'Zoë', birthYear: 2019 }]);
  expect(house).toMatchObject({
    title: 'Our house',
    note: '“Tall”\n🦕',
    colour: 'white',
    bends: [[0.02], [], [], []],
  });
  expect(untitled).toMatchObject({ madeOn: '2023', rotation: 90, favourite: true, colour: 'asShot' });
  expect(mask).toMatchObject({
    originalPath: house.originalPath,
    cutOut: { rings: [[1000, 1000, 9000, 1000, 5000, 9000]] },
  });
  expect(all('books')).toMatchObject([
    { template: 'gallery', landscape: true, dedication: 'For Gran', exportAs: 'hardcover' },
  ]);
  expect(all('textPages')).toHaveLength(1);
  expect(all('exhibitions')).toMatchObject([{ name: 'Sunday', playVoiceNotes: true }]);
  for (const kind of COLLECTIONS) {
    const items = kind.items(records(), all(kind.owners)[0].id);
    expect(items.map(({ artworkId }) => artworkId)).toEqual([house.id, untitled.id]);
  }
  expect(listDeleted(records())).toMatchObject([{ record: { title: 'A slip' } }]);
  const sound = await pegline.services.files.read(voiceNoteOf(records(), house.id).filePath);
  expect(Buffer.from(sound).toString()).toBe('the story');
  expect(filesUnder(join(STORED, 'library'))).toEqual(
    expect.arrayContaining(all('pictures').map(({ imagePath }) => imagePath)),
  );
}

test('a version 2 database still opens, with its batch in Review', async () => {
  const folder = testFolder();
  cpSync(join(STORED, 'library'), folder, { recursive: true });
  const library = await openLibrary({ folder });
  await expectStoredLibrary(library);
  expect(library.records().drafts.size).toBe(1);
});

test('a version 2 backup still restores', async () => {
  const library = await openLibrary();
  await restoreFrom(library.pegline, join(STORED, 'Pegline Backup'));
  await expectStoredLibrary(library);
});
