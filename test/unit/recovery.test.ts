import { cpSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { voiceNoteOf } from '@/core/library/artworks';
import { listLostFiles } from '@/core/library/lost-files';
import { listCards } from '@/core/scanning/batch';

import { backedUpLibrary, cutShort, filesUnder, restoreFrom } from '../support/backups';
import { addOneOfEach, addPiece, contentsOf } from '../support/devices';
import { expectWhole, openLibrary, testFolder } from '../support/library';

const precious = (folder) => filesUnder(folder).filter((name) => /^(originals|voice)/.test(name));
const scribbleOn = (from, to) => (file) => writeFileSync(file, readFileSync(file).fill(7, from, to));

test.each([
  ['is emptied', (file) => truncateSync(file), false],
  ['is removed', rmSync, false],
  ['has a damaged header', scribbleOn(0, 200), true],
  ['has damaged pages', scribbleOn(16384, 100_000), true],
  ['is cut short', cutShort, true],
])(
  'when the database %s, no original or recording is deleted, and they can be recovered',
  async (_, spoil, isSetAside) => {
    const { folder, close } = await backedUpLibrary();
    await close();
    const files = precious(folder);
    spoil(join(folder, 'pegline.db'));
    const spoilt = isSetAside ? [readFileSync(join(folder, 'pegline.db'))] : [];

    const { pegline, records } = await (await openLibrary({ folder })).reopen();
    expect([...pegline.recovery.strays.getState()].sort()).toEqual(files);
    expect(pegline.settings.getState().databaseSetAside).toBe(isSetAside);
    const setAside = filesUnder(folder).filter((name) => /^set-aside.*db$/.test(name));
    expect(setAside.map((name, index) => readFileSync(join(folder, name)).equals(spoilt[index]))).toEqual(
      spoilt.map(() => true),
    );

    expect(await pegline.recovery.recover()).toEqual({ pieces: 2, voiceNotes: 1, shots: 0, damaged: 0 });
    await expectWhole(pegline);
    expect(precious(folder)).toEqual(files);
    expect(records().artworks.size).toBe(2);
  },
);

test.each(['an older database is put back', 'the database loses its log'])(
  'when %s, what it doesn’t know is offered',
  async (mishap) => {
    const earlier = await openLibrary({ pro: true });
    await addPiece(earlier.pegline);
    const later = await earlier.reopen();
    const older = readFileSync(join(later.folder, 'pegline.db'));
    await addOneOfEach(later.pegline);
    const folder = testFolder();
    cpSync(later.folder, folder, { recursive: true, filter: (name) => !/db(-wal|\.lock)$/.test(name) });
    if (mishap.includes('older')) writeFileSync(join(folder, 'pegline.db'), older);

    const { pegline, records } = await openLibrary({ folder });
    expect(records().artworks.size).toBe(1);
    await pegline.recovery.recover();
    expect(records().artworks.size).toBe(3);
    expect(precious(folder)).toEqual(precious(later.folder));
  },
);

test('recovered pieces give way to their real records when a backup is restored', async () => {
  const source = await backedUpLibrary();
  const contents = await contentsOf(source.pegline);
  await source.close();
  rmSync(join(source.folder, 'pegline.db'));
  const { pegline } = await openLibrary({ folder: source.folder });
  await pegline.recovery.recover();
  await restoreFrom(pegline, source.drive);
  await expectWhole(pegline);
  expect(await contentsOf(pegline)).toEqual(contents);
});

test('a recording of no known piece gets a card, a raw photo goes to Review, and half a photo is set aside', async () => {
  const folder = testFolder();
  cpSync(join(__dirname, '../fixtures/version-1/library'), folder, { recursive: true });
  rmSync(join(folder, 'pegline.db'));
  const [first] = precious(folder);
  cpSync(join(folder, first), join(folder, 'inbox/shot.photo'));
  cutShort(join(folder, first));
  const { pegline, records } = await openLibrary({ folder });
  expect(await pegline.recovery.recover()).toEqual({ pieces: 1, voiceNotes: 1, shots: 1, damaged: 1 });
  await pegline.intake.settled();
  await expectWhole(pegline);
  const card = [...records().artworks.values()].find(({ title }) => title === 'Voice note');
  expect(voiceNoteOf(records(), card.id)).toBeDefined();
  expect(listCards(records())).toHaveLength(1);
  expect(await pegline.services.files.list('set-aside')).toHaveLength(1);
});

test('a launch makes a missing picture again, and names a missing original', async () => {
  const { records, ids, folder, reopen } = await backedUpLibrary();
  rmSync(join(folder, records().pictures.get(ids[1]).imagePath));
  rmSync(join(folder, records().artworks.get(ids[0]).originalPath));
  const relaunched = await reopen();
  expect(await relaunched.pegline.services.files.list('pictures')).toHaveLength(2);
  expect(listLostFiles(relaunched.records())).toEqual([expect.stringContaining('Our house')]);
});

test.each(['{"deviceId":"b65', '', 'null', '[]'])(
  'settings that read %j reset by themselves',
  async (text) => {
    const { folder, reopen } = await backedUpLibrary();
    writeFileSync(join(folder, 'pegline.settings'), text);
    const { pegline, records } = await reopen();
    expect(records().artworks.size).toBe(2);
    expect(pegline.settings.getState()).toMatchObject({
      onboarded: true,
      deviceId: expect.stringMatching(/.{36}/),
    });
  },
);
