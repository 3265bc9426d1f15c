import noop from 'lodash/noop';

import { isOutOfSpace, UserError } from '../base/errors';
import { throwIfCancelled, type WorkOptions } from '../base/work';
import { describeFiles } from '../library/lost-files';
import { entriesIn, fileOf } from '../merge/entries';
import type { WithPictures } from '../pictures/picture-maker';
import type { PickedFolder } from '../services/picked-folder';
import { filesOf } from '../storage/relations';
import { listIndexes, nextIndexName, openBackupFolder, seriesFor, tryIndex } from './backup-folder';
import { createCopier, NOT_KEPT } from './copy-out';
import { formatIndex, type BackupIndex, type Copy } from './index-file';
import { libraryFiles } from './names';
import type { BackupStatus } from './status';
import type { Tree } from './tree';

const FOLDER_FULL = 'Not enough space in that folder. Make some room there, or choose another.';

export type Library = WithPictures & { backupStatus: BackupStatus };

export interface BackupReport {
  pieces: number;
  /** In words, the originals and recordings of which neither this device nor the folder has a good copy. */
  lost: string[];
}

/** Each device's latest index that can be read, by its series. */
async function latestIndexes(tree: Tree): Promise<Map<string, BackupIndex>> {
  const latest = new Map<string, BackupIndex>();
  for (const [series, names] of Object.entries(await listIndexes(tree))) {
    for (let next = 0; next < names.length && !latest.has(series); next++) {
      const index = await tryIndex(tree, names[next]);
      if (!(index instanceof UserError)) latest.set(series, index);
    }
  }
  return latest;
}

/** The library may change meanwhile, so this goes round until one moment's files are all seen to, then calls `done`. */
async function copyFiles<Result>(
  { store }: Library,
  copy: ReturnType<typeof createCopier>,
  { signal, onProgress }: WorkOptions,
  done: (copies: Map<string, Copy>) => Result,
): Promise<Result> {
  const tried = new Map<string, Copy | null>();
  for (;;) {
    const files = libraryFiles(store.rows);
    const left = [...files].filter(([path]) => !tried.has(path));
    if (left.length === 0)
      return done(
        new Map([...tried].flatMap(([path, made]) => (made && files.has(path) ? [[path, made]] : []))),
      );
    for (const [index, [path, artworkId]] of left.entries()) {
      throwIfCancelled(signal);
      try {
        if (store.names(path)) tried.set(path, await copy(path, artworkId));
      } catch (error) {
        if (store.names(path)) throw error;
      }
      onProgress?.(files.size - left.length + index + 1, files.size);
    }
  }
}

/** Removes the pictures that have been turned or cropped anew since this device's last backup, and nothing else. */
async function removeRemade(
  { store }: Library,
  tree: Tree,
  last: BackupIndex,
  inUse: Map<string, Copy>,
): Promise<void> {
  for (const picture of last.pictures) {
    const successor = store.getState().pictures.get(picture.id);
    if (!successor || !inUse.has(successor.imagePath)) continue;
    for (const path of filesOf(picture).filter((each) => !inUse.has(each))) {
      const copy = last.copies.get(path);
      if (copy && /^(Pictures|Thumbnails)\//.test(copy.name) && (await tree.size(copy.name)) === copy.size)
        await tree.remove(copy.name);
    }
  }
}

async function writeBackup(library: Library, tree: Tree, options: WorkOptions): Promise<BackupReport> {
  const { services, store, settings, backupStatus } = library;
  const series = seriesFor(settings.getState().deviceId);
  const latest = await latestIndexes(tree);
  const last = latest.get(series);
  const others = [...latest.values()].flatMap((index) => (index === last ? [] : [...index.copies]));
  const copier = createCopier(
    library,
    tree,
    new Map([...others, ...(last?.copies ?? [])]),
    await backupStatus.damaged(),
  );

  const createdAt = services.now();
  const { copies, text, entries, snapshot } = await copyFiles(library, copier, options, (made) => ({
    copies: made,
    text: formatIndex(store.rows, made, createdAt),
    entries: [...entriesIn(store.rows)].filter((entry) => !fileOf(entry) || made.has(fileOf(entry) ?? '')),
    snapshot: store.getState(),
  }));
  throwIfCancelled(options.signal);
  // Last, and under a new name: until it is whole, the earlier index is the newest.
  const index = await tree.write(await nextIndexName(tree, series), text);
  if ((await index.text()) !== text) throw new UserError(NOT_KEPT);

  // The backup is made, even if this phone is too full to note it.
  await backupStatus.noteBackup(entries, createdAt).catch(noop);
  if (last) await removeRemade(library, tree, last, new Map([...others, ...copies])).catch(noop);
  return {
    pieces: snapshot.artworks.size,
    lost: describeFiles(snapshot, { has: (path) => !copies.has(path) }),
  };
}

/** Copies what the folder doesn't hold yet, and adds an index. Earlier indexes stay. */
export async function backUp(
  library: Library,
  picked: PickedFolder,
  options: WorkOptions = {},
): Promise<BackupReport> {
  try {
    return await writeBackup(library, await openBackupFolder(picked), options);
  } catch (cause) {
    throw isOutOfSpace(cause) ? new UserError(FOLDER_FULL, { cause }) : cause;
  }
}
