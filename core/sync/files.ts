import chunk from 'lodash/chunk';
import differenceBy from 'lodash/differenceBy';
import intersectionBy from 'lodash/intersectionBy';
import uniqBy from 'lodash/uniqBy';

import { throwIfCancelled } from '../base/work';
import { checkCopy, checkOwnCopy, isUsable } from '../merge/copies';
import { entriesIn, fileOf, type Entry } from '../merge/entries';
import { withIncomingFiles, type IncomingFiles } from '../merge/incoming-files';
import type { FileTransfer, SyncFile } from '../services/sync-store';
import type { Store } from '../storage/store';
import { isPurged, keyOf } from '../storage/tables';
import { FILES_PER_STEP, requireSameAccount, type Session } from './session';

const TYPICAL_FILE_BYTES = 4 * 1024 * 1024;

const eachOnce = (entries: Entry[], pathIn: (entry: Entry) => string | null | undefined): SyncFile[] =>
  uniqBy(
    entries.flatMap((entry) => {
      const path = pathIn(entry);
      return path ? { path, owner: keyOf(entry) } : [];
    }),
    'path',
  );

/** The files that the entries name. */
export const filesIn = (entries: Entry[]): SyncFile[] => eachOnce(entries, fileOf);

/** The files that the tombstones among the entries had, and that no record names now. */
export const purgedFilesIn = (store: Store, entries: Entry[]): SyncFile[] =>
  eachOnce(entries, ({ record }) => (isPurged(record) ? record.file : null)).filter(
    ({ path }) => !store.names(path),
  );

/** A file that the cloud lacks, or that arrives damaged, is passed over. */
export async function download(session: Session, incoming: IncomingFiles, wanted: SyncFile[]): Promise<void> {
  const { storage, cloud, signal } = session;
  const { services, fileKeeper } = storage;
  throwIfCancelled(signal);
  if (wanted.length === 0) return;
  await fileKeeper.requireSpace(wanted.length * TYPICAL_FILE_BYTES);
  const places = wanted.map(() => incoming.newFiles.reserve('temp', 'part'));
  await cloud.download(wanted.map((file, index) => ({ ...file, uri: services.files.uri(places[index]) })));
  for (const [index, { path }] of wanted.entries()) {
    const arrived = (await services.files.size(places[index])) !== null;
    const theirs = arrived ? await checkCopy(services, path, await services.files.read(places[index])) : null;
    await incoming.offer(path, { own: await checkOwnCopy(storage, path), theirs }, places[index]);
  }
}

/** Sends those that the cloud lacks. A damaged copy is never sent. */
export async function upload(session: Session, files: SyncFile[]): Promise<void> {
  const { storage, cloud, signal } = session;
  for (const step of chunk(files.length > 0 ? await cloud.missingFiles(files) : [], FILES_PER_STEP)) {
    const sound: FileTransfer[] = [];
    for (const file of step) {
      if (isUsable(await checkOwnCopy(storage, file.path)))
        sound.push({ ...file, uri: storage.services.files.uri(file.path) });
    }
    await requireSameAccount(session);
    throwIfCancelled(signal);
    await cloud.upload(sound);
  }
}

/** Asks the cloud for the files that are missing or damaged here. */
export async function mendLostFiles(session: Session): Promise<void> {
  const { store } = session.storage;
  const { lostFiles } = store.getState();
  if (lostFiles.size === 0) return;
  const lost = filesIn([...entriesIn(store.rows)]).filter(({ path }) => lostFiles.has(path));
  for (const step of chunk(lost, FILES_PER_STEP)) {
    await withIncomingFiles(session.storage, async (incoming) => {
      await download(session, incoming, step);
      await incoming.commit((tx) =>
        step.forEach(({ path }) => incoming.has(path) && tx.remove('lostFiles', path)),
      );
    });
  }
}

/**
 * Sends any file that the cloud has lost, as when one device purges a photo that another has just cropped again.
 * Where it still has a purged file, as when that was on its way up during the purge, the tombstone is queued again.
 */
export async function checkCloudFiles(session: Session): Promise<void> {
  const { store } = session.storage;
  const entries = [...entriesIn(store.rows)];
  const [named, purged] = [filesIn(entries), purgedFilesIn(store, entries)];
  const missing = await session.cloud.missingFiles([...named, ...purged]);
  await store.write((tx) => {
    for (const { owner } of differenceBy(purged, missing, 'path')) tx.remove('syncMarks', owner);
  });
  await upload(session, intersectionBy(named, missing, 'path'));
}
