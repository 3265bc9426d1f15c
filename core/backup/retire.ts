import partition from 'lodash/partition';

import type { Storage } from '../pegline';
import { filesOf } from '../storage/records';
import type { Snapshot } from '../storage/transaction';
import { isNewer } from '../sync/entries';
import { NewerBackupError } from './index-file';
import { isPictureName, namesIn } from './names';
import type { Backup, Shelf } from './shelf';
import { nameKey, type Copy } from './tree';

const ownPrefix = ({ settings }: Storage): string =>
  nameKey(`pegline-index-${settings.getState().deviceId.slice(0, 8)}-`);

export function nextIndexName(storage: Storage, { backups, unreadable }: Shelf): string {
  const prefix = ownPrefix(storage);
  const numbers = [...backups.map(({ indexName }) => indexName), ...unreadable.keys()].map(
    (name) => (name.startsWith(prefix) && parseInt(name.slice(prefix.length), 10)) || 0,
  );
  return `${prefix}${Math.max(0, ...numbers) + 1}.json`;
}

/** The name alone is no proof: a phone that was set up from an old copy of this one has the same device id. */
function isOutgrown(storage: Storage, snapshot: Snapshot, { indexName, entries }: Backup): boolean {
  const tombstones = storage.store.tombstones();
  return (
    indexName.startsWith(ownPrefix(storage)) &&
    entries.every(
      ({ table, record }) =>
        !isNewer(record, snapshot[table].get(record.id) ?? tombstones[table].get(record.id)),
    )
  );
}

/**
 * Once a new backup is whole, removes this library's earlier indexes, and pictures that have since been turned
 * or cropped anew. Originals, recordings and the pictures of deleted pieces are never removed.
 */
export async function retireEarlier(
  storage: Storage,
  { tree, backups, unreadable }: Shelf,
  snapshot: Snapshot,
  copies: Map<string, Copy>,
): Promise<void> {
  const [outgrown, others] = partition(backups, (backup) => isOutgrown(storage, snapshot, backup));
  const inUse = namesIn([{ copies }, ...others]);

  for (const backup of outgrown) {
    const remade = backup.pictures.filter(({ id }) => snapshot.pictures.has(id)).flatMap(filesOf);
    for (const path of remade) {
      const copy = backup.copies.get(path);
      if (copy && isPictureName(copy.name) && !inUse.has(nameKey(copy.name)) && (await tree.holds(copy)))
        await tree.remove(copy.name);
    }
    await tree.remove(backup.indexName);
  }
  for (const [name, problem] of unreadable) {
    if (name.startsWith(ownPrefix(storage)) && !(problem instanceof NewerBackupError))
      await tree.remove(name);
  }
}
