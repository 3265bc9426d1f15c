import { childRule } from '../library/children';
import { COLLECTIONS, itemId, type ItemTable } from '../library/collections';
import {
  filesOf,
  SYNCED_TABLES,
  syncedSchemas,
  type SyncedRecords,
  type SyncedTable,
  type Versioned,
} from '../storage/records';
import type { Snapshot } from '../storage/transaction';
import type { Folder } from '../storage/vault';

/** One version of a record, as it travels to another device or into a backup. */
export type Entry = { [T in SyncedTable]: { table: T; record: SyncedRecords[T] } }[SyncedTable];

export const keyOf = ({ table, record }: Entry): string => `${table}.${record.id}`;

/** The original or the recording that travels with the entry. */
export const fileOf = ({ record }: Entry): string | undefined =>
  record.deleted ? undefined : filesOf(record)[0];

/** The rule for every conflict: the newer `updatedAt` wins, and ties go by device. */
export function isNewer(version: Versioned, than: Versioned | undefined): boolean {
  if (!than) return true;
  if (version.updatedAt !== than.updatedAt) return version.updatedAt > than.updatedAt;
  return version.updatedBy > than.updatedBy;
}

export const entriesIn = (snapshot: Snapshot, table: SyncedTable): Entry[] =>
  Array.from<Versioned, Entry>(snapshot[table].values(), (record) => ({ table, record }) as Entry);

/** Whether a path from outside names a plain file directly inside one of the app's folders. */
export const isPathIn = (folder: Folder, path: string): boolean =>
  /^(\w+)\/[\w-]{1,100}\.\w{1,8}$/.exec(path)?.[1] === folder;

function isSound({ table, record }: Entry): boolean {
  if (!/^[\w-]{1,200}$/.test(record.id)) return false;
  if (table === 'children') return childRule.shape.colour.safeParse(record.colour).success;
  if (table === 'artworks') return isPathIn('originals', record.originalPath);
  if (table === 'voiceNotes') return record.id === record.artworkId && isPathIn('voice', record.filePath);
  const kind = COLLECTIONS.find((collection) => collection.table === table);
  const item = record as SyncedRecords[ItemTable];
  return !kind || item.id === itemId(kind.ownerIdOf(item), item.artworkId);
}

/** An entry as the cloud or a backup gave it. */
export interface UncheckedEntry {
  table: unknown;
  record: unknown;
}

/** Null for anything that Pegline would not have written. */
export function readEntry(unchecked: UncheckedEntry): Entry | null {
  const table = SYNCED_TABLES.find((name) => name === unchecked.table);
  const record = table && syncedSchemas[table].safeParse(unchecked.record).data;
  const entry = { table, record } as Entry;
  return record && isSound(entry) ? entry : null;
}
