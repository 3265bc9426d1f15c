import isEqual from 'lodash/isEqual';

import { itemId, linkedId, linksFrom, type Link } from './relations';
import {
  isLive,
  isPurged,
  isSynced,
  SHOWN_TABLES,
  unlessPurged,
  type FindRow,
  type RecordEntry,
  type Records,
  type Row,
  type Rows,
  type ShownTable,
  type Table,
} from './tables';

/**
 * The library as the user sees it, by table and id: no deleted record, and no link to one. A table's map is replaced
 * when it changes, never edited.
 */
export type Snapshot = { readonly [T in ShownTable]: ReadonlyMap<string, Records[T]> } & {
  /** What has been deleted and not yet purged, by `keyOf`. */
  readonly deleted: ReadonlyMap<string, RecordEntry>;
};

/** New rows by table and id. Null drops a row; a synced record leaves a tombstone instead. */
export type Changes = { [T in Table]?: Map<string, Row<T> | null> };

/** The id of the live record that a link leads to, or null. */
function follow(find: FindRow, { to, listedIn }: Link, fromId: string, id: string): string | null {
  let target = find(to, id);
  while (isPurged(target) && target.replacedBy && target.replacedBy !== id)
    target = find(to, target.replacedBy);
  if (!target || !isLive(target)) return null;
  // An item that is absent may still be on its way from another device.
  const item = listedIn && find(listedIn, itemId(fromId, id));
  return item && !isLive(item) ? null : target.id;
}

/** A record as the user sees it, if at all. */
export function shown<T extends Table>(find: FindRow, table: T, id: string): Records[T] | undefined {
  let record = unlessPurged<Records[T]>(find(table, id));
  if (!record || !isLive(record)) return undefined;
  for (const link of linksFrom(table)) {
    const stored = linkedId(record, link);
    if (stored === null || link.whileDeleted === 'show') continue;
    const target = follow(find, link, id, stored);
    if (target === null && link.whileDeleted === 'hide') return undefined;
    if (target !== stored) record = { ...record, [link.field]: target } as Records[T];
  }
  return record;
}

/** The map with these keys looked up again. It is copied only if one of them differs. */
function refreshed<Value>(
  map: ReadonlyMap<string, Value>,
  keys: Iterable<string>,
  valueOf: (key: string) => Value | undefined,
): ReadonlyMap<string, Value> {
  let copy: Map<string, Value> | undefined;
  for (const key of keys) {
    const [before, value] = [map.get(key), valueOf(key)];
    if (before === value || (before && isEqual(before, value))) continue;
    copy ??= new Map(map);
    if (value) copy.set(key, value);
    else copy.delete(key);
  }
  return copy ?? map;
}

function deletedAmong(table: Table, rows: Iterable<Row | null>, into: Map<string, RecordEntry>): void {
  for (const record of rows) {
    if (record && !isLive(record) && !isPurged(record))
      into.set(`${table}.${record.id}`, { table, record } as RecordEntry);
  }
}

export function snapshotOf(rows: Rows): Snapshot {
  const find: FindRow = (table, id) => rows[table].get(id);
  const deleted = new Map<string, RecordEntry>();
  const tables = SHOWN_TABLES.map((table) => {
    const visible = refreshed(new Map(), rows[table].keys(), (id) => shown(find, table, id));
    if (visible.size < rows[table].size) deletedAmong(table, rows[table].values(), deleted);
    return [table, visible];
  });
  return { ...Object.fromEntries(tables), deleted } as Snapshot;
}

/** The snapshot once the changes, which `find` already sees and `rows` doesn't, are made. */
export function snapshotAfter(snapshot: Snapshot, rows: Rows, changes: Changes, find: FindRow): Snapshot {
  const cameOrWent = (table: Table | undefined): boolean =>
    !!table && [...(changes[table] ?? [])].some(([id, row]) => !isLive(row) || !isLive(rows[table].get(id)));
  const [deleted, keys] = [new Map<string, RecordEntry>(), new Set<string>()];

  const tables = SHOWN_TABLES.map((table) => {
    const changed: ReadonlyMap<string, Row | null> = changes[table] ?? new Map();
    const linksMoved = linksFrom(table).some(
      ({ to, listedIn, whileDeleted }) => whileDeleted !== 'show' && (cameOrWent(to) || cameOrWent(listedIn)),
    );
    if (isSynced(table)) {
      deletedAmong(table, changed.values(), deleted);
      for (const id of changed.keys()) keys.add(`${table}.${id}`);
    }
    const ids = linksMoved ? [...rows[table].keys(), ...changed.keys()] : changed.keys();
    return [table, refreshed<unknown>(snapshot[table], ids, (id) => shown(find, table, id))];
  });
  return {
    ...Object.fromEntries(tables),
    deleted: refreshed(snapshot.deleted, keys, (key) => deleted.get(key)),
  } as Snapshot;
}
