import { cpSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test, vi } from 'vitest';

import { backUp } from '@/core/backup/back-up';
import { findBackups } from '@/core/backup/backup-folder';
import { restore } from '@/core/backup/restore';
import { isAllBackedUp, piecesInNoBackup } from '@/core/backup/status';
import { CancelledError } from '@/core/base/work';
import { deleteArtworks, editArtworks, rotatePieces } from '@/core/library/artworks';
import { SYNCED_TABLES } from '@/core/storage/records';
import { nodeFolder } from '@/dev/node/picked-folder';

import { backedUpLibrary, cutShort, filesUnder, restoreFrom, watchedFolder, zero } from '../support/backups';
import { addPiece, addVoiceNote, contentsOf, syncAll, twoDevices } from '../support/devices';
import { FAULTS } from '../support/faults';
import { emptyRecentlyDeleted, expectWhole, openLibrary, testFolder } from '../support/library';

async function restoredContents(drive) {
  const { pegline, close } = await openLibrary();
  await restoreFrom(pegline, drive);
  await expectWhole(pegline);
  await close();
  return contentsOf(pegline);
}

/** Backs up, and returns how many pictures and recordings were written. */
async function filesCopied(pegline, drive, options?) {
  let count = 0;
  const counting = (change, _, content) => {
    if (content instanceof Uint8Array) count++;
    return change();
  };
  await backUp(pegline, watchedFolder(nodeFolder(drive), counting), options);
  return count;
}

const withoutCodes = (names) => names.map((name) => name.replace(/ \(\w{8}\)|-\w{8}(?=-\d+\.json)/, ''));

test('a backup restored into an empty library gives the same records and files, with nothing rendered again', async () => {
  const { pegline, drive } = await backedUpLibrary();
  const run = vi.fn();
  const fresh = await openLibrary({ wrap: () => ({ pixels: { run } }) });
  await restoreFrom(fresh.pegline, drive);
  await expectWhole(fresh.pegline);
  expect(run).not.toHaveBeenCalled();

  const tables = [...SYNCED_TABLES, 'pictures'];
  const relaunched = await fresh.reopen();
  for (const table of tables) expect(relaunched.records()[table].size).toBeGreaterThan(0);
  expect(await contentsOf(relaunched.pegline, tables)).toEqual(await contentsOf(pegline, tables));
  expect(relaunched.pegline.settings.getState().lastBackupAt).toBe(pegline.settings.getState().lastBackupAt);
});

test('a backup is ordinary files under readable names, whatever the title', async () => {
  const { pegline, drive, backupFolder } = await backedUpLibrary();
  await addPiece(pegline, { title: '../a/b: "c"?', madeOn: '2023-05' });
  await backUp(pegline, nodeFolder(drive));
  const pieces = ['2023/2023 Untitled.jpg', '2023/2023-05 a b c.jpg', '2024/2024-03-17 Zoë - Our house.jpg'];
  expect(withoutCodes(filesUnder(backupFolder))).toEqual([
    ...['Originals', 'Pictures', 'Thumbnails'].flatMap((kind) => pieces.map((piece) => `${kind}/${piece}`)),
    'Voice notes/2024/2024-03-17 Zoë - Our house.m4a',
    'pegline-index-1.json',
    'pegline-index-2.json',
  ]);
});

test('pieces whose names would be the same each keep their own files in a backup', async () => {
  let serial = 0;
  const { pegline } = await openLibrary({ wrap: () => ({ newId: () => `${++serial}`.padStart(36, '0') }) });
  for (let count = 0; count < 3; count++) await addPiece(pegline, { title: '🦕'.repeat(80) });
  const drive = testFolder();
  await backUp(pegline, nodeFolder(drive));
  expect(await restoredContents(drive)).toEqual(await contentsOf(pegline));
});

test('a second backup copies only what is new or damaged, whichever of the two folders is picked', async () => {
  const { pegline, ids, drive, backupFolder, find } = await backedUpLibrary();
  await editArtworks(pegline, ids, { title: 'Renamed' });
  expect(await filesCopied(pegline, backupFolder)).toBe(0);
  await addPiece(pegline);
  expect(await filesCopied(pegline, drive)).toBe(3);
  truncateSync(find(/^Originals/), 10);
  rmSync(find(/^Voice/));
  expect(await filesCopied(pegline, drive)).toBe(2);
  expect(await restoredContents(drive)).toEqual(await contentsOf(pegline));
});

test('a later backup replaces a turned picture, and keeps the files of a deleted piece', async () => {
  const { pegline, ids, drive, backupFolder } = await backedUpLibrary();
  const before = withoutCodes(filesUnder(backupFolder));
  await rotatePieces(pegline, 'artworks', [ids[1]]);
  await deleteArtworks(pegline, [ids[0]]);
  await emptyRecentlyDeleted(pegline);
  await pegline.pictureMaker.settled();
  expect(await filesCopied(pegline, drive)).toBe(2);
  expect(withoutCodes(filesUnder(backupFolder))).toEqual([...before, 'pegline-index-2.json']);
  expect(await restoredContents(drive)).toEqual(await contentsOf(pegline));
});

test.each(['a fresh install', 'a phone with the same device id'])(
  'a backup from %s loses nothing of the one in the folder',
  async (kind) => {
    const { pegline, drive, backupFolder } = await backedUpLibrary();
    const other = await openLibrary();
    if (kind.includes('same'))
      await other.pegline.settings.update({ deviceId: pegline.settings.getState().deviceId });
    const newer = join(
      backupFolder,
      `pegline-index-${other.pegline.settings.getState().deviceId.slice(0, 8)}-7.json`,
    );
    writeFileSync(newer, '{"format":"pegline-backup","version":3}');
    for (let round = 0; round < 2; round++) {
      await addPiece(other.pegline);
      await backUp(other.pegline, nodeFolder(drive));
    }

    const { backups } = await findBackups(nodeFolder(drive));
    expect(backups).toHaveLength(3);
    const fresh = await openLibrary();
    await restore(fresh.pegline, backups[2]);
    expect(await contentsOf(fresh.pegline)).toEqual(await contentsOf(pegline));
    expect(readFileSync(newer, 'utf8')).toContain('"version":3');
  },
);

test('a new phone backs up beside the backup that it came from, without copying it again', async () => {
  const { drive } = await backedUpLibrary();
  const { pegline } = await openLibrary();
  await restoreFrom(pegline, drive);
  expect(await filesCopied(pegline, drive)).toBe(0);
});

const statusOf = ({ store, backupStatus }) => ({
  pieces: piecesInNoBackup(store.getState(), backupStatus.backedUp.getState()),
  safe: isAllBackedUp(store.getState(), backupStatus.backedUp.getState()),
});

test('a voice note recorded after a backup counts as a change to back up', async () => {
  const { pegline, ids } = await backedUpLibrary();
  expect(statusOf(pegline)).toEqual({ pieces: 0, safe: true });
  await addVoiceNote(pegline, ids[1], 'the story');
  expect(statusOf(pegline)).toEqual({ pieces: 0, safe: false });
});

test('older pieces that sync in after a backup count as in none, and restored ones as backed up', async () => {
  const { a, b } = await twoDevices();
  await addPiece(b.pegline);
  const drive = testFolder();
  await backUp(a.pegline, nodeFolder(drive));
  await syncAll(b, a);
  const { pegline } = await a.reopen();
  await pegline.backupStatus.load();
  expect(statusOf(pegline)).toEqual({ pieces: 1, safe: false });
  const fresh = await openLibrary();
  await restoreFrom(fresh.pegline, drive);
  expect(statusOf(fresh.pegline)).toEqual({ pieces: 0, safe: true });
});

test.each([
  ['cut short', cutShort],
  ['zeroed', zero],
  ['removed', rmSync],
])('a file that is %s on either side is mended from the other by the next backup', async (_, spoil) => {
  const { pegline, records, ids, folder, drive, find } = await backedUpLibrary();
  const contents = await contentsOf(pegline);
  spoil(join(folder, records().artworks.get(ids[0]).originalPath));
  spoil(find(/^Originals.*Untitled/));
  spoil(find(/^Voice/));
  expect(await backUp(pegline, nodeFolder(drive))).toEqual({ pieces: 2, lost: [] });
  expect(await contentsOf(pegline)).toEqual(contents);
  expect(await restoredContents(drive)).toEqual(contents);
});

test('a missing thumbnail is made again, and a lost original is named while the rest is backed up', async () => {
  const { pegline, records, ids, folder } = await backedUpLibrary();
  rmSync(join(folder, records().pictures.get(ids[1]).thumbPath));
  cutShort(join(folder, records().artworks.get(ids[0]).originalPath));
  const drive = testFolder();
  const { lost } = await backUp(pegline, nodeFolder(drive));
  expect(lost).toEqual(['the original photo of “Our house, Zoë, about 5 · 17 March 2024”']);
  expect(filesUnder(drive).filter((name) => name.includes('Thumbnails'))).toHaveLength(2);
  expect(statusOf(pegline)).toEqual({ pieces: 1, safe: false });
  expect(Object.keys((await restoredContents(drive)).artworks)).toHaveLength(2);
});

test('a cancelled backup records no date, and the next carries on from it', async () => {
  const { pegline } = await openLibrary();
  await addPiece(pegline);
  const drive = testFolder();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: (done) => done === 2 && controller.abort() };
  await expect(filesCopied(pegline, drive, options)).rejects.toBeInstanceOf(CancelledError);
  expect(pegline.settings.getState().lastBackupAt).toBeNull();
  await expect(findBackups(nodeFolder(drive))).rejects.toThrow('never finished');
  expect(await filesCopied(pegline, drive)).toBe(1);
});

test('a backup takes in what is added, turned and deleted while it runs', async () => {
  const { pegline, ids } = await backedUpLibrary();
  const drive = testFolder();
  const meddle = vi.fn().mockImplementationOnce(async () => {
    await rotatePieces(pegline, 'artworks', [ids[0]]);
    await deleteArtworks(pegline, [ids[1]]);
    await addPiece(pegline);
    await pegline.pictureMaker.settled();
  });
  await backUp(
    pegline,
    watchedFolder(nodeFolder(drive), (change) => Promise.resolve(meddle()).then(() => change())),
  );
  expect(await restoredContents(drive)).toEqual(await contentsOf(pegline));
});

test.each(['object', 'string'])(
  'no date is recorded for a backup whose drive silently cuts a file short (%s)',
  async (type) => {
    const { pegline } = await openLibrary();
    await addPiece(pegline);
    const lossy = (change, file, content) =>
      typeof content === type ? file.write(content.slice(0, 9)) : change();
    await expect(backUp(pegline, watchedFolder(nodeFolder(testFolder()), lossy))).rejects.toThrow(
      'didn’t keep a file',
    );
    expect(pegline.settings.getState().lastBackupAt).toBeNull();
  },
);

test.each(FAULTS)(
  'a backup that meets a %s at any step leaves a whole backup, and the next finishes it',
  async (fault) => {
    const { pegline, ids, drive: original } = await backedUpLibrary();
    const earlier = await contentsOf(pegline);
    await rotatePieces(pegline, 'artworks', [ids[1]]);
    await deleteArtworks(pegline, [ids[0]]);
    await addPiece(pegline, { madeOn: '2025' });
    await pegline.pictureMaker.settled();
    const later = await contentsOf(pegline);

    for (let strikeAt = 0, steps = Infinity; steps >= strikeAt; strikeAt++) {
      const drive = testFolder();
      cpSync(original, drive, { recursive: true });
      await pegline.settings.update({ lastBackupAt: null });
      steps = 0;
      const faulty = async (change, file, content) => {
        const step = steps++;
        const struck = {
          kill: step >= strikeAt,
          full: step >= strikeAt && !!file,
          hiccup: step === strikeAt,
        };
        if (!struck[fault]) return change();
        await file?.write(content.slice(0, content.length >> 1));
        throw new Error(fault === 'full' ? 'ENOSPC' : fault);
      };
      const error = await backUp(pegline, watchedFolder(nodeFolder(drive), faulty)).then(() => null, String);
      expect(pegline.settings.getState().lastBackupAt === null).toBe(!!error);
      if (error && fault === 'full') expect(error).toContain('Not enough space in that folder');
      expect(await restoredContents(drive)).toEqual(error ? earlier : later);

      await backUp(pegline, nodeFolder(drive));
      expect(await restoredContents(drive)).toEqual(later);
      expect(filesUnder(drive).filter((name) => name.includes('Originals'))).toHaveLength(3);
    }
  },
);
