import { SYNCED_TABLES, type SyncedTable, type Tombstone } from '../storage/records';
import { filesOf, hasSoundPaths, itemId, linkedId, linksFrom } from '../storage/relations';
import { isPurged, type RecordEntry, type Rows } from '../storage/tables';
import { upgradeRow, type Surroundings } from '../storage/upgrade';

/** One version of a record, as it travels to another device or into a backup. */
export type Entry = RecordEntry | { table: SyncedTable; record: Tombstone };

/** The original or the recording that travels with the entry. */
export const fileOf = ({ record }: Entry): string | undefined => filesOf(record)[0];

/** Every synced row, parents first. */
export function* entriesIn(rows: Rows): Generator<Entry> {
  for (const table of SYNCED_TABLES) {
    for (const record of rows[table].values()) yield { table, record } as Entry;
  }
}

export const holdsRecord = (entry: Entry): entry is RecordEntry => !isPurged(entry.record);

/** A piece's place in a list is named after its two ends. */
function hasRightId({ table, record }: RecordEntry): boolean {
  const ends = linksFrom(table).flatMap(
    (link) => (link.whileDeleted === 'hide' && linkedId(record, link)) || [],
  );
  return ends.length < 2 || record.id === itemId(ends[0], ends[1]);
}

/** An entry from the cloud or a backup, as a current one. Null for anything that Pegline would not have written. */
export function readEntry(
  unchecked: { table?: unknown; record?: unknown },
  version: number,
  around?: Surroundings,
): Entry | null {
  const table = SYNCED_TABLES.find((name) => name === unchecked.table);
  const record = table && upgradeRow(table, unchecked.record, version, around);
  const entry = { table, record } as Entry;
  return record && (!holdsRecord(entry) || (hasSoundPaths(record) && hasRightId(entry))) ? entry : null;
}
