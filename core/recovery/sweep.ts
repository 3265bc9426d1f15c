import noop from 'lodash/noop';

import { checkOwnCopy } from '../merge/copies';
import type { WithPictures } from '../pictures/picture-maker';
import { checksumIn } from '../storage/checksums';
import { RECORD_FOLDERS } from '../storage/folders';
import { canBeRemade, filesOf } from '../storage/relations';
import type { Storage } from '../storage/storage';
import { recordsIn, unlessPurged } from '../storage/tables';

/** Whether a file that a record names is whole and has the same content, as when a kill made a photo be read twice. */
async function hasNamedTwin(
  storage: Storage,
  path: string,
  byChecksum: Map<unknown, string>,
): Promise<boolean> {
  const twin = checksumIn(path) && byChecksum.get(checksumIn(path));
  return !!twin && (await checkOwnCopy(storage, twin))?.condition === 'whole';
}

/** Deletes the files that are proved to be leftovers, and returns the others that no record names. */
async function deleteLeftovers(storage: Storage, onDisk: string[]): Promise<string[]> {
  const { store, fileKeeper } = storage;
  const byChecksum = new Map(onDisk.filter(store.names).map((path) => [checksumIn(path), path]));
  const isSpare = (path: string): boolean => !store.names(path) && !fileKeeper.isBeingWritten(path);
  const noted = [...store.rows.leftovers.keys()];
  const strays: string[] = [];
  for (const path of onDisk.filter((each) => isSpare(each) && !store.rows.leftovers.has(each))) {
    if (canBeRemade(path) || (await hasNamedTwin(storage, path, byChecksum)))
      await fileKeeper.discard([path]);
    // A file that has lost its record since the listing is gone by now.
    else if ((await storage.services.files.size(path)) !== null) strays.push(path);
  }
  const gone = await fileKeeper.discard(noted.filter(isSpare));
  await store.write((tx) => gone.forEach((path) => tx.remove('leftovers', path))).catch(noop);
  return strays;
}

/** Notes each original or recording that has gone missing or come back, and makes missing pictures again. */
async function checkAbsentees(library: WithPictures, onDisk: Set<string>): Promise<void> {
  const { rows } = library.store;
  const paths = [...recordsIn(rows, 'artworks'), ...recordsIn(rows, 'voiceNotes')].flatMap(filesOf);
  for (const path of paths)
    if (!onDisk.has(path) || rows.lostFiles.has(path)) await checkOwnCopy(library, path);
  for (const picture of recordsIn(rows, 'pictures')) {
    if (!filesOf(picture).every((path) => onDisk.has(path)))
      await library.pictureMaker.repair(picture.id).catch(noop);
  }
}

/**
 * Holds the files against the records. Returns the strays: photos and recordings that belong to no piece, and that
 * may be somebody's only copy, since a database can be lost, emptied or put back from an earlier day.
 */
export async function sweep(library: WithPictures): Promise<string[]> {
  const { store, fileKeeper, betweenMerges } = library;
  const { onDisk, strays } = await betweenMerges(async () => {
    const listed = (await Promise.all(RECORD_FOLDERS.map(fileKeeper.list))).flat();
    return { onDisk: new Set(listed), strays: await deleteLeftovers(library, listed) };
  });
  await checkAbsentees(library, onDisk);
  const orphans = recordsIn(store.rows, 'voiceNotes').filter(
    ({ artworkId, filePath }) => onDisk.has(filePath) && !unlessPurged(store.rows.artworks.get(artworkId)),
  );
  return [...strays, ...orphans.flatMap(filesOf)];
}
