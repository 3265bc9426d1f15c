import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { createAlbum } from '@/core/library/albums';
import { deleteArtworks, editArtworks } from '@/core/library/artworks';
import { openPegline } from '@/core/pegline';
import { LimitError } from '@/core/pro/limits';
import { createNodeServices } from '@/dev/node/services';

import { atEveryStep, FAULTS, faultyDisk } from '../support/faults';
import { expectWhole, openLibrary, testFolder } from '../support/library';

test('every record reads back as it was written, also after the folder has moved', async () => {
  const { pegline, ids, records, folder, close } = await openLibrary({ samples: { pieces: 4 } });
  await editArtworks(pegline, [ids[0]], {
    title: `'); DROP TABLE artworks;--`,
    note: '007\n"🦕"',
    tags: ['1', 'null'],
  });
  await deleteArtworks(pegline, [ids[1]]);
  await close();
  const moved = join(testFolder(), 'elsewhere');
  renameSync(folder, moved);

  const reopened = await openLibrary({ folder: moved });
  expect(reopened.records()).toEqual(records());
  expect(reopened.pegline.store.rows).toEqual(pegline.store.rows);
  await expectWhole(reopened.pegline);
});

test('a database from a newer version is refused and left untouched', async () => {
  const { folder, close } = await openLibrary({ samples: { pieces: 1 } });
  await close();
  const file = join(folder, 'pegline.db');
  const bytes = readFileSync(file);
  bytes.writeUInt32BE(99, 60);
  writeFileSync(file, bytes);

  const services = createNodeServices(folder);
  await expect(openPegline(services)).rejects.toThrow('newer version of Pegline');
  await services.close();
  expect(readFileSync(file).equals(bytes)).toBe(true);
  expect(await services.files.list('originals')).toHaveLength(1);
});

test('an edit that was shown at once is taken back when it can’t be stored', async () => {
  const disk = faultyDisk('full');
  const { pegline, ids, records } = await openLibrary({ samples: { pieces: 1 }, wrap: disk.wrap });
  const titles = [];
  pegline.store.subscribe(() => titles.push(records().artworks.get(ids[0]).title));
  disk.arm(0);
  await expect(editArtworks(pegline, ids, { title: 'New' })).rejects.toThrow('ENOSPC');
  expect(titles).toEqual(['New', 'Our house']);
});

test('keystrokes that wait for a slow disk share one commit, and a refused one fails alone', async () => {
  let commits = 0;
  const { pegline, ids, reopen } = await openLibrary({
    samples: { pieces: 1 },
    wrap: ({ openDatabase }) => ({
      openDatabase: () =>
        openDatabase().then((database) => ({
          ...database,
          exec: (sql) => sleep(sql === 'COMMIT' && ++commits ? 20 : 0).then(() => database.exec(sql)),
        })),
    }),
  });
  commits = 0;
  const first = editArtworks(pegline, ids, { title: 'O' });
  await sleep(1);
  const edits = [{ title: 'Ow' }, { note: 'Hoot' }, { title: 'x'.repeat(81) }, { title: 'Owl' }];
  const outcomes = await Promise.allSettled([
    first,
    ...edits.map((edit) => editArtworks(pegline, ids, edit)),
  ]);
  expect(outcomes.map(({ status }) => status === 'fulfilled')).toEqual([true, true, true, false, true]);
  expect(commits).toBe(2);
  expect((await reopen()).records().artworks.get(ids[0])).toMatchObject({ title: 'Owl', note: 'Hoot' });
});

test('an edit stamps later than the version it replaces, even when the clock goes back', async () => {
  let clock = Date.UTC(2026, 0, 1);
  const { pegline, ids, records } = await openLibrary({
    samples: { pieces: 1 },
    wrap: () => ({ now: () => clock }),
  });
  clock -= 1e9;
  await editArtworks(pegline, ids, { title: 'New' });
  expect(records().artworks.get(ids[0]).updatedAt).toBe(Date.UTC(2026, 0, 1) + 1);
});

test('a fractional position reads back to its last digit', async () => {
  const { pegline, records, reopen } = await openLibrary({ samples: { pieces: 1 } });
  const [{ id }] = records().albumItems.values();
  await pegline.store.write((tx) => tx.update('albumItems', id, { position: 0.1 + 0.2 }));
  expect((await reopen()).records().albumItems.get(id).position).toBe(0.30000000000000004);
});

test('work that fails after a commit keeps the files that were committed', async () => {
  const { pegline, ids } = await openLibrary({ samples: { pieces: 1 } });
  const work = pegline.fileKeeper.withNewFiles(async (newFiles) => {
    const filePath = await newFiles.write('voice', 'm4a', new Uint8Array(4));
    await pegline.store.write((tx) =>
      tx.put('voiceNotes', ids[0], { artworkId: ids[0], filePath, durationMs: 1, createdAt: 1 }),
    );
    await newFiles.write('voice', 'm4a', new Uint8Array(4));
    throw new Error('later');
  });
  await expect(work).rejects.toThrow('later');
  await expectWhole(pegline);
});

test('two creations at once can’t pass a free limit', async () => {
  const { pegline, records } = await openLibrary({ samples: { pieces: 0, albums: 9 } });
  const [first, second] = await Promise.allSettled(
    ['A', 'B'].map((name) => createAlbum(pegline, { name, childId: null })),
  );
  expect(first.status).toBe('fulfilled');
  expect(second.reason).toBeInstanceOf(LimitError);
  expect(records().albums.size).toBe(10);
});

test.each(FAULTS)('a delete that meets a %s at any step happens wholly or not at all', (fault) =>
  atEveryStep(fault, {
    library: { samples: { pieces: 2 } },
    act: ({ pegline, ids }) => deleteArtworks(pegline, [ids[0]]),
    check: ({ records }, { error }) => expect(records().artworks.size).toBe(error ? 2 : 1),
  }),
);
