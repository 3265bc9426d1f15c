import noop from 'lodash/noop';
import sumBy from 'lodash/sumBy';

import { throwIfCancelled, UserError } from '../errors';
import type { Storage } from '../pegline';
import type { WorkOptions } from '../services';
import { filesOf } from '../storage/records';
import type { Entry } from '../sync/entries';
import { merge, withOwnFiles, type Arrival, type WantedFile } from '../sync/merge';
import { counted } from '../words';
import type { Backup } from './shelf';

export class IncompleteBackupError extends UserError {
  constructor({ copies }: Backup, [first, ...others]: string[]) {
    const more = others.length > 0 ? `and ${counted(others.length, 'other file')} are` : 'is';
    super(`This backup is incomplete: “${copies.get(first)?.name ?? first}” ${more} missing or changed.`);
  }
}

export interface RestoreOptions extends WorkOptions {
  /** Leaves out the pieces and recordings whose files are missing, where otherwise the backup is refused. */
  skipMissing?: boolean;
}

/** Checking a file is this much of the work of restoring it. */
const CHECK_SHARE = 0.1;

async function wholeFiles(
  { tree, copies }: Backup,
  { signal, onProgress }: WorkOptions,
): Promise<Set<string>> {
  const whole = new Set<string>();
  for (const [path, copy] of copies) {
    throwIfCancelled(signal);
    if (await tree.holds(copy)) whole.add(path);
    onProgress?.(whole.size * CHECK_SHARE, copies.size);
  }
  return whole;
}

/** Leaves out a lost piece's links too, so that they can still come with it from a better copy of the backup. */
function without(entries: Entry[], lost: Set<Entry>): Entry[] {
  const pieces = new Set([...lost].flatMap(({ table, record }) => (table === 'artworks' ? record.id : [])));
  return entries.filter(
    (entry) => !lost.has(entry) && !('artworkId' in entry.record && pieces.has(entry.record.artworkId)),
  );
}

function arrivalsFrom(backup: Backup, whole: Set<string>, skipMissing: boolean): Arrival[] {
  const missingFrom = ({ record }: Entry): string[] => filesOf(record).filter((path) => !whole.has(path));
  const lost = backup.entries.filter((entry) => missingFrom(entry).length > 0);
  if (lost.length > 0 && !skipMissing) throw new IncompleteBackupError(backup, lost.flatMap(missingFrom));

  // A picture that was moved or edited in the folder is no loss: the darkroom makes it again.
  const usable = backup.pictures.filter((picture) => filesOf(picture).every((path) => whole.has(path)));
  const pictures = new Map(usable.map((picture) => [picture.id, picture]));
  return without(backup.entries, new Set(lost)).map((entry) =>
    entry.table === 'artworks' ? { ...entry, picture: pictures.get(entry.record.id) } : entry,
  );
}

async function copyIn(
  { services, vault }: Storage,
  backup: Backup,
  wanted: WantedFile[],
  { signal, onProgress }: WorkOptions,
): Promise<void> {
  await vault.requireSpace(sumBy(wanted, ({ path }) => backup.copies.get(path)?.size ?? 0));
  for (const [index, { path }] of wanted.entries()) {
    const copy = backup.copies.get(path);
    const bytes = copy && (await backup.tree.read(copy.name));
    if (!bytes || bytes.length !== copy.size) throw new IncompleteBackupError(backup, [path]);
    const writer = await services.files.create(path);
    await writer.append(bytes).finally(writer.close);
    onProgress?.(wanted.length * CHECK_SHARE + (index + 1) * (1 - CHECK_SHARE), wanted.length);
    throwIfCancelled(signal);
  }
}

/**
 * Merges a backup into the library, wholly or not at all, and returns the records that it added or updated.
 * What was deleted since comes back, later edits stay, and nothing is removed.
 */
export async function restore(
  storage: Storage,
  backup: Backup,
  options: RestoreOptions = {},
): Promise<Entry[]> {
  const { store, settings } = storage;
  const arrivals = arrivalsFrom(backup, await wholeFiles(backup, options), !!options.skipMissing);
  if (withOwnFiles(store.getState(), arrivals).length < arrivals.length)
    throw new UserError('This backup is damaged: one of its pieces names another piece’s file.');

  const isNewPhone = store.getState().artworks.size === 0 && settings.getState().lastBackupAt === null;
  const restored = await merge(storage, arrivals, {
    revive: true,
    fetchFiles: (wanted) => copyIn(storage, backup, wanted, options),
  });
  // All that a new phone now holds is in this backup, so there is no need to suggest another.
  if (isNewPhone && !options.skipMissing)
    await settings.update({ lastBackupAt: backup.createdAt }).catch(noop);
  return restored;
}
