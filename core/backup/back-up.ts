import noop from 'lodash/noop';

import { isOutOfSpace, throwIfCancelled, UserError } from '../errors';
import { childOf, describeArtwork } from '../library/captions';
import type { Storage } from '../pegline';
import type { WorkOptions } from '../services';
import type { Snapshot } from '../storage/transaction';
import type { PickedFolder } from './folder';
import { formatIndex } from './index-file';
import { libraryFiles, namesIn, readableName, type LibraryFile } from './names';
import { nextIndexName, retireEarlier } from './retire';
import { openShelf, type Shelf } from './shelf';
import { nameKey, type Copy } from './tree';

const NOT_KEPT = 'The folder didn’t keep a file as it was written. Try again, or choose another folder.';
const FOLDER_FULL = 'Not enough space in that folder. Make some room there, or choose another.';

/** Returns a function that sees to it that the shelf holds a whole copy of a file. */
function copier(
  { services, store }: Storage,
  { tree, backups }: Shelf,
): (file: LibraryFile) => Promise<Copy> {
  const taken = namesIn(backups);

  return async (file) => {
    const records = store.getState();
    const size = await services.files.size(file.path);
    for (const { copies } of backups) {
      const earlier = copies.get(file.path);
      if (earlier && (await tree.holds(earlier)) && earlier.size === (size ?? earlier.size)) return earlier;
      // Its copy is missing or damaged, and the new one may take its place.
      if (earlier) taken.delete(nameKey(earlier.name));
    }
    if (size === null) {
      const piece = describeArtwork(file.artwork, childOf(records, file.artwork));
      throw new UserError(
        `A file of “${piece}” is missing from this device. Delete that piece, then try again.`,
      );
    }
    const copy = { name: readableName(records, file, (name) => taken.has(nameKey(name))), size };
    taken.add(nameKey(copy.name));
    if (await tree.holds(copy)) return copy;
    await tree.write(copy.name, await services.files.read(file.path));
    if (!(await tree.holds(copy))) throw new UserError(NOT_KEPT);
    return copy;
  };
}

/** The library may change meanwhile, so this goes round until one moment's files are all there. */
async function copyFiles(
  storage: Storage,
  shelf: Shelf,
  { signal, onProgress }: WorkOptions,
): Promise<{ snapshot: Snapshot; copies: Map<string, Copy> }> {
  const copy = copier(storage, shelf);
  const copies = new Map<string, Copy>();
  for (;;) {
    const snapshot = storage.store.getState();
    const files = libraryFiles(snapshot);
    const left = files.filter(({ path }) => !copies.has(path));
    if (left.length === 0) {
      const paths = new Set(files.map(({ path }) => path));
      for (const path of copies.keys()) if (!paths.has(path)) copies.delete(path);
      return { snapshot, copies };
    }
    for (const [index, file] of left.entries()) {
      throwIfCancelled(signal);
      try {
        copies.set(file.path, await copy(file));
      } catch (error) {
        if (libraryFiles(storage.store.getState()).some(({ path }) => path === file.path)) throw error;
      }
      onProgress?.(files.length - left.length + index + 1, files.length);
    }
  }
}

async function writeBackup(storage: Storage, shelf: Shelf, options: WorkOptions): Promise<number> {
  const { snapshot, copies } = await copyFiles(storage, shelf, options);
  throwIfCancelled(options.signal);
  const createdAt = storage.services.now();
  const text = formatIndex(snapshot, copies, createdAt);
  // Last, and under a new name: until it is whole, the earlier index stands.
  const index = await shelf.tree.write(nextIndexName(storage, shelf), text);
  if ((await index.text()) !== text) throw new UserError(NOT_KEPT);
  await storage.settings.update({ lastBackupAt: createdAt, backupSuggested: false });
  // The backup is made. What can't be cleared away now goes next time.
  await retireEarlier(storage, shelf, snapshot, copies).catch(noop);
  return snapshot.artworks.size;
}

/** Copies what the folder doesn't hold yet, and returns the number of pieces in the backup. */
export async function backUp(
  storage: Storage,
  picked: PickedFolder,
  options: WorkOptions = {},
): Promise<number> {
  try {
    return await writeBackup(storage, await openShelf(picked), options);
  } catch (cause) {
    throw isOutOfSpace(cause) ? new UserError(FOLDER_FULL, { cause }) : cause;
  }
}
