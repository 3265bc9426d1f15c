import { readdirSync, readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { backUp } from '@/core/backup/back-up';
import { findBackups } from '@/core/backup/backup-folder';
import { restore } from '@/core/backup/restore';
import { nodeFolder } from '@/dev/node/picked-folder';

import { addOneOfEach } from './devices';
import { openLibrary, testFolder } from './library';

export const filesUnder = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => statSync(join(folder, name)).isFile())
    .sort();

/** Restores the folder's newest backup. */
export const restoreFrom = async (pegline, folder: string, options?) =>
  restore(pegline, (await findBackups(nodeFolder(folder))).backups[0], options);

/** A library with one of everything, and the drive that it has just been backed up to. */
export async function backedUpLibrary() {
  const library = await openLibrary({ pro: true });
  const ids = await addOneOfEach(library.pegline);
  const drive = testFolder();
  await backUp(library.pegline, nodeFolder(drive));
  const backupFolder = join(drive, 'Pegline Backup');
  const find = (pattern: RegExp) =>
    join(
      backupFolder,
      filesUnder(backupFolder).find((name) => pattern.test(name)),
    );
  const rewriteIndex = (change) => writeFileSync(find(/json$/), change(readFileSync(find(/json$/), 'utf8')));
  return { ...library, ids, drive, backupFolder, find, rewriteIndex };
}

/** The folder, with each change to it passed through `around(change, file?, content?)`. */
export function watchedFolder(folder, around) {
  const watchedFile = (file) => ({
    ...file,
    write: (content) => around(() => file.write(content), file, content),
    remove: () => around(file.remove),
  });
  const each = (items, wrap) => new Map([...items].map(([name, item]) => [name, wrap(item, around)]));
  return {
    name: folder.name,
    createFile: async (name) => watchedFile(await around(() => folder.createFile(name))),
    createFolder: async (name) => watchedFolder(await around(() => folder.createFolder(name)), around),
    async list() {
      const { files, folders } = await folder.list();
      return { files: each(files, watchedFile), folders: each(folders, watchedFolder) };
    },
  };
}

export const cutShort = (file: string) => truncateSync(file, statSync(file).size >> 1);
export const zero = (file: string) => writeFileSync(file, Buffer.alloc(statSync(file).size));
