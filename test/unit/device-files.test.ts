import { existsSync, mkdirSync, readdirSync, renameSync, writeFileSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { Paths } from 'expo-file-system';
import { expect, onTestFinished, test, vi } from 'vitest';

import { backUp } from '@/core/backup/back-up';
import { findBackups } from '@/core/backup/backup-folder';
import { restore } from '@/core/backup/restore';
import { coordinatedFolder } from '@/device/coordinated-folder';
import { files } from '@/device/files';
import { leavingNoCopies } from '@/device/picker-cache';

import { filesUnder } from '../support/backups';
import { addOneOfEach, addPiece, expectSame } from '../support/devices';
import { openLibrary, testFolder } from '../support/library';

vi.mock('expo-file-system', () => import('../support/expo-files'));
vi.mock('expo-file-system/legacy', () => ({}));
vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

const placeholderOf = (path) => join(dirname(path), `.${basename(path)}.icloud`);

function downloaded(uri) {
  const path = fileURLToPath(uri);
  if (existsSync(placeholderOf(path))) renameSync(placeholderOf(path), path);
  return path;
}

/** The native module over iCloud Drive, where a file that isn't on the phone is listed as a placeholder. */
const iCloudDrive = {
  list: async (uri) =>
    (await readdir(new URL(uri), { withFileTypes: true })).map((item) => ({
      name: item.name,
      isFolder: item.isDirectory(),
    })),
  size: async (uri) => (existsSync(new URL(uri)) ? (await stat(new URL(uri))).size : null),
  read: (uri) => readFile(downloaded(uri)),
  readText: (uri) => readFile(downloaded(uri), 'utf8'),
  write: (uri, content) => writeFile(downloaded(uri), content, { flag: 'wx' }),
  createFolder: (uri) => mkdir(new URL(uri)),
  remove: (uri) => rm(downloaded(uri)),
};

test('a backup in iCloud Drive restores on a new phone, which has none of its files', async () => {
  const path = testFolder();
  const folder = coordinatedFolder(iCloudDrive, { uri: `${pathToFileURL(path)}/`, name: 'iCloud Drive' });
  const [oldPhone, newPhone] = [await openLibrary({ pro: true }), await openLibrary()];
  await addOneOfEach(oldPhone.pegline);
  await addPiece(oldPhone.pegline, { title: '100% #1 & more' });
  await backUp(oldPhone.pegline, folder);
  for (const name of filesUnder(path)) renameSync(join(path, name), placeholderOf(join(path, name)));
  await restore(newPhone.pegline, (await findBackups(folder)).backups[0]);
  await expectSame(oldPhone, newPhone);
});

test('a folder that never answers is given up on', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const silent = { list: () => new Promise(() => vi.runAllTimers()) };
  await expect(coordinatedFolder(silent, { uri: 'file:///any', name: 'any' }).list()).rejects.toThrow(
    'isn’t answering',
  );
});

function openCache() {
  const [cache, documents] = [testFolder(), testFolder()];
  Object.assign(Paths, { cache: pathToFileURL(cache).href, document: pathToFileURL(documents).href });
  function leave(path) {
    mkdirSync(dirname(join(cache, path)), { recursive: true });
    writeFileSync(join(cache, path), 'with its location');
    return pathToFileURL(join(cache, path)).href;
  }
  return { cache, documents, leave };
}

test('a pick that fails leaves no copy in the cache, and spares an import that is under way', async () => {
  const { cache, leave } = openCache();
  await leavingNoCopies(async () => leave('ImagePicker/waiting.jpg'));
  const pick = async () => Promise.reject(new Error(`Failed after ${leave('ImagePicker/first.jpg')}`));
  await expect(leavingNoCopies(pick)).rejects.toThrow('Failed');
  expect(readdirSync(join(cache, 'ImagePicker'))).toEqual(['waiting.jpg']);
});

test('a picked photo that can’t be taken in leaves no copy, but a recording stays for another try', async () => {
  const { cache, documents, leave } = openCache();
  writeFileSync(join(documents, 'inbox'), 'in the way');
  for (const path of ['ImagePicker/photo.jpg', 'Audio/story.m4a'])
    await expect(files.adopt(leave(path), 'inbox/new')).rejects.toThrow();
  expect(filesUnder(cache)).toEqual(['Audio/story.m4a']);
});
