import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';

import { SYNCED_TABLES, type SyncedRecords, type SyncedTable, type Tombstone } from '../storage/records';
import { filesOf, linksFrom } from '../storage/relations';
import { combine, stampOf } from '../storage/stamps';
import { isLive, isPurged, isSynced, keyOf, type RecordEntry } from '../storage/tables';
import { NOT_DELETED, type Transaction } from '../storage/transaction';
import { fileOf, type Entry } from './entries';
import { mend } from './mend';

type AnyRecord = SyncedRecords[SyncedTable];

export type Origin = (
  | { from: 'backup' }
  | {
      from: 'cloud';
      /** What the cloud has had from this device, or given it: this very version, an earlier one, or none. */
      shared(entry: RecordEntry): 'current' | 'earlier' | 'none';
    }
) & {
  /** Whether this device has a usable copy of the file. */
  has(path: string): boolean;
};

const RESTORED = '+restored';

/** Keeps a record in use, by an edit that is later than the delete which it overrules. */
function revive(tx: Transaction, table: SyncedTable, record: AnyRecord, after: number): void {
  tx.place(table, record);
  tx.setDeletion(table, record.id, NOT_DELETED, { after, label: RESTORED });
}

/** Keeps a record that another device has purged. */
function spare(
  tx: Transaction,
  table: SyncedTable,
  record: AnyRecord,
  after: number,
  deleted: boolean,
): void {
  const deletedAt = record.deletedAt ?? (deleted ? tx.now : null);
  tx.place(table, record);
  tx.setDeletion(table, record.id, { deletedAt, deletedWith: record.deletedWith }, { after });
}

/** Two versions of one record as one. */
export const combineEntries = (a: Entry, b: Entry): Entry =>
  ({ table: a.table, record: combine<AnyRecord>(a.table, a.record, b.record) }) as Entry;

function combined(tx: Transaction, entry: Entry, { has }: Origin): AnyRecord | Tombstone {
  const held = tx.row(entry.table, entry.record.id);
  if (!held || isEqual(held, entry.record)) return held ?? entry.record;
  // A stand-in gives way only to an original that is really here.
  const keepsRecipe = 'standIn' in held && held.standIn && !has(fileOf(entry) ?? '');
  return combine<AnyRecord>(entry.table, held, entry.record, keepsRecipe ? held : undefined);
}

function store(tx: Transaction, table: SyncedTable, row: AnyRecord | Tombstone): void {
  const held = tx.stored(table, row.id);
  if (isEqual(row, tx.row(table, row.id))) return;
  // In version 1, a piece's recordings all had one id.
  if (held && 'filePath' in held && 'filePath' in row && held.filePath !== row.filePath)
    tx.place('voiceNotes', { ...held, id: held.filePath.split(/[/.]/)[1] });
  tx.place(table, row);
}

/** What was deleted since comes back, later edits stay, and nothing is removed. */
function takeFromBackup(tx: Transaction, entry: Entry, origin: Origin): void {
  const { table, record } = entry;
  if (isPurged(record)) return;
  const held = tx.row(table, record.id);
  const merged = combined(tx, entry, origin);
  const kept = isPurged(merged) ? record : merged;
  const comesBack = isLive(held) ? !isLive(merged) : isLive(record);
  if (comesBack) revive(tx, table, kept, merged.updatedAt);
  else if (isPurged(merged)) spare(tx, table, kept, merged.updatedAt, true);
  else store(tx, table, merged);
}

function takeFromCloud(
  tx: Transaction,
  entry: Entry,
  origin: Origin & { from: 'cloud' },
  purgedKeys: Set<string>,
): void {
  const { table } = entry;
  const held = tx.stored(table, entry.record.id);
  const merged = combined(tx, entry, origin);
  if (!held || isLive(merged) || (isPurged(merged) && merged.replacedBy)) return store(tx, table, merged);

  const shared = origin.shared({ table, record: held } as RecordEntry);
  const hasNews = isLive(held) && shared !== 'current';
  // What was restored before sync was turned on stays, whatever the clocks say.
  if (hasNews && shared === 'none' && stampOf(held, 'deleted')[1].endsWith(RESTORED))
    return revive(tx, table, isPurged(merged) ? held : merged, merged.updatedAt);
  if (!isPurged(merged)) return store(tx, table, merged);

  const { purgedWith, updatedAt } = merged;
  // A recording that never arrived here can't be kept from here.
  if (
    purgedWith &&
    filesOf(held).every(origin.has) &&
    linksFrom(table).some(({ to }) => tx.stored(to, purgedWith))
  )
    return spare(tx, table, held, updatedAt, false);
  const dependants = tx.dependants(table, held.id);
  const hasUnseenParts = dependants.some(
    (part) => isSynced(part.table) && !purgedKeys.has(`${part.table}.${part.id}`),
  );
  if (!purgedWith && (hasNews || hasUnseenParts)) return spare(tx, table, held, updatedAt, true);
  for (const part of dependants) if (!isSynced(part.table)) tx.remove(part.table, part.id);
  tx.place(table, merged);
}

/** Takes records from a backup or the cloud into the library, field by field. Their files must be in place. */
export function mergeEntries(tx: Transaction, entries: Entry[], origin: Origin): void {
  if (entries.length === 0) return;
  const purgedKeys = new Set(entries.filter(({ record }) => isPurged(record)).map(keyOf));
  for (const entry of sortBy(entries, ({ table }) => SYNCED_TABLES.indexOf(table))) {
    if (origin.from === 'backup') takeFromBackup(tx, entry, origin);
    else takeFromCloud(tx, entry, origin, purgedKeys);

    const taken = tx.stored(entry.table, entry.record.id);
    for (const path of taken ? filesOf(taken) : []) {
      if (origin.has(path)) tx.remove('lostFiles', path);
      else tx.put('lostFiles', path, {});
    }
    // A phone that was set up as a copy of another may still hold the piece as a draft.
    if (taken && entry.table === 'artworks') tx.remove('drafts', taken.id);
  }
  mend(tx, new Set(entries.flatMap(({ table, record }) => (table === 'children' ? record.id : []))));
}
