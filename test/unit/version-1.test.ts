import { cpSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { ALBUM, BOOK, EXHIBITION } from '@/core/library/collections';

import { restoreFrom } from '../support/backups';
import { expectWhole, openLibrary, testFolder } from '../support/library';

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
  const sound = await pegline.services.files.read(records().voiceNotes.get(house.id).filePath);
  expect(Buffer.from(sound).toString()).toBe('the story');
}

test('a version 1 database still opens', async () => {
  const folder = testFolder();
  cpSync(join(STORED, 'library'), folder, { recursive: true });
  await expectStoredLibrary(await openLibrary({ folder }));
});

test('a version 1 backup still restores', async () => {
  const library = await openLibrary();
  await restoreFrom(library.pegline, join(STORED, 'Pegline Backup'));
  await expectStoredLibrary(library);
});
