import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import omit from 'lodash/omit';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import { UNTOUCHED, type Recipe } from '../base/recipe';
import { throwIfCancelled, type WorkOptions } from '../base/work';
import { checkOwnCopy, isUsable } from '../merge/copies';
import { withIncomingFiles, type IncomingFiles } from '../merge/incoming-files';
import { mergeEntries } from '../merge/merge';
import { pendingTurn } from '../pictures/picture-maker';
import type { Picture } from '../storage/local-records';
import { SYNCED_TABLES, type Artwork } from '../storage/records';
import { filesOf } from '../storage/relations';
import type { Snapshot } from '../storage/snapshot';
import { unlessPurged, type RecordEntry } from '../storage/tables';
import type { Library } from './back-up';
import { readIndex, type Backup } from './backup-folder';
import { createCopyFinder, type FindCopy } from './find-copy';
import type { BackupIndex } from './index-file';
import type { RestoreReport } from './reports';

interface Restoring {
  library: Library;
  index: BackupIndex;
  incoming: IncomingFiles;
  findCopy: FindCopy;
  /** Counts a file as seen to, and stops here if the user has cancelled. */
  step(): void;
}

type FileFindings = Pick<RestoreReport, 'repaired' | 'damaged' | 'missing'>;

/** Reads every original and recording on both sides, and takes those that this device lacks or holds damaged. */
async function takeFiles(
  { library, index, incoming, findCopy, step }: Restoring,
  paths: string[],
): Promise<FileFindings> {
  const findings: FileFindings = { repaired: 0, damaged: new Map(), missing: new Map() };
  for (const path of paths) {
    const theirs = await findCopy(path);
    const isTaken = await incoming.offer(path, { own: await checkOwnCopy(library, path), theirs });
    if (isTaken && library.store.names(path)) findings.repaired++;
    if (!theirs) findings.missing.set(path, index.copies.get(path)?.name ?? path);
    else if (theirs.condition === 'damaged') findings.damaged.set(path, theirs.name);
    step();
  }
  return findings;
}

/** The backup's pictures spare making them again. One that was moved or edited in the folder is no loss. */
async function takePictures({ library, index, incoming, findCopy, step }: Restoring): Promise<Picture[]> {
  const { store } = library;
  const taken: Picture[] = [];
  for (const picture of index.pictures) {
    if (!store.rows.pictures.has(picture.id) && !filesOf(picture).some(store.names)) {
      for (const path of filesOf(picture))
        await incoming.offer(path, { own: null, theirs: await findCopy(path) });
      if (filesOf(picture).every(incoming.has)) taken.push(picture);
    }
    step();
  }
  return taken;
}

/** A recipe on the piece's picture, from this device or the backup, for a piece whose original is lost. */
async function standInFor(
  { library, index, incoming, findCopy }: Restoring,
  artwork: Artwork,
): Promise<Recipe | null> {
  const { rows } = library.store;
  const held = unlessPurged(rows.artworks.get(artwork.id));
  if (held && incoming.has(held.originalPath)) return null;
  for (const picture of [
    unlessPurged(rows.pictures.get(artwork.id)),
    index.pictures.find(({ id }) => id === artwork.id),
  ]) {
    if (!picture) continue;
    const copy = [await checkOwnCopy(library, picture.imagePath), await findCopy(picture.imagePath)].find(
      isUsable,
    );
    if (!copy) continue;
    // What is left of the original may be the best there is.
    if (await checkOwnCopy(library, artwork.originalPath))
      await library.fileKeeper.setAside(artwork.originalPath);
    return {
      ...UNTOUCHED,
      originalPath: await incoming.newFiles.write('originals', 'jpg', copy.bytes),
      originalWidth: picture.width,
      originalHeight: picture.height,
      standIn: true,
      rotation: pendingTurn(held ?? artwork, picture),
    };
  }
  return null;
}

const VERSION_FIELDS = ['updatedAt', 'updatedBy', 'stamps'];
const saysTheSame = (a: object | undefined, b: object | undefined): boolean =>
  a === b || isEqual(omit(a, VERSION_FIELDS), omit(b, VERSION_FIELDS));

/** How many of a table's records the user will see added or changed. */
const newsIn = (table: RecordEntry['table'], before: Snapshot, after: Snapshot): number =>
  sumBy([...after[table].values()], (record) => Number(!saysTheSame(record, before[table].get(record.id))));

async function bringIn(restoring: Restoring, paths: string[]): Promise<RestoreReport> {
  const { library, index, incoming } = restoring;
  const { store } = library;
  const findings = await takeFiles(restoring, paths);
  const pictures = await takePictures(restoring);

  const standIns = new Map<string, Recipe>();
  const leftOut = new Set<RecordEntry>();
  for (const entry of index.entries.filter(({ record }) => !filesOf(record).every(incoming.has))) {
    const standIn = entry.table === 'artworks' && (await standInFor(restoring, entry.record));
    if (standIn) standIns.set(entry.record.id, standIn);
    // Its places in lists still come, and wait for it unseen.
    else if (!unlessPurged(store.rows[entry.table].get(entry.record.id))) leftOut.add(entry);
  }

  const before = await incoming.commit((tx) => {
    mergeEntries(
      tx,
      index.entries.filter((entry) => !leftOut.has(entry)),
      { from: 'backup', has: incoming.has },
    );
    for (const picture of pictures) if (tx.stored('artworks', picture.id)) tx.place('pictures', picture);
    for (const [id, standIn] of standIns) {
      tx.remove('lostFiles', tx.stored('artworks', id)?.originalPath ?? '');
      tx.repair('artworks', id, 'standIn', standIn);
    }
    return tx.before;
  });
  const changes = sumBy(SYNCED_TABLES, (table) => newsIn(table, before, store.getState()));
  const pieces = newsIn('artworks', before, store.getState());
  return { ...findings, pieces, changes, standIns: standIns.size, leftOut: leftOut.size };
}

/** Notes which of the library's records this backup holds, so that they don't count as in none. */
function noteAsBackedUp(
  { store, backupStatus }: Library,
  index: BackupIndex,
  report: RestoreReport,
): Promise<void> {
  const isSound = (path: string): boolean => !report.damaged.has(path) && !report.missing.has(path);
  const held = index.entries
    .filter(({ record }) => filesOf(record).every(isSound))
    .map(({ table, record }) => {
      const own = store.rows[table].get(record.id);
      return { table, record: saysTheSame(own, record) ? own : record } as RecordEntry;
    });
  return backupStatus.noteRestore(held, [...report.damaged.keys()]);
}

/**
 * Merges a backup into the library, in one commit. What was deleted since comes back, later edits stay, nothing is
 * removed, and damaged files here are mended. A bad file in the backup is reported, and holds nothing else back.
 */
export async function restore(
  library: Library,
  { tree, indexName }: Backup,
  { signal, onProgress }: WorkOptions = {},
): Promise<RestoreReport> {
  const { services, store, settings, fileKeeper } = library;
  const index = await readIndex(tree, indexName);
  let needed = 0;
  for (const [path, { size }] of index.copies) if ((await services.files.size(path)) === null) needed += size;
  await fileKeeper.requireSpace(needed);

  const paths = uniq(index.entries.flatMap(({ record }) => filesOf(record)));
  const findCopy = createCopyFinder(services, tree, index.copies);
  const isNewPhone = store.getState().artworks.size === 0 && settings.getState().lastBackupAt === null;
  let done = 0;
  const step = (): void => {
    onProgress?.(++done, paths.length + index.pictures.length);
    throwIfCancelled(signal);
  };
  const report = await withIncomingFiles(library, (incoming) =>
    bringIn({ library, index, incoming, findCopy, step }, paths),
  );

  await noteAsBackedUp(library, index, report).catch(noop);
  await settings
    .update({ databaseSetAside: false, ...(isNewPhone && { lastBackupAt: index.createdAt }) })
    .catch(noop);
  return report;
}
