import isEqual from 'lodash/isEqual';

import { isSynced, type Records, type Table, type Versioned } from './records';

/** The live records, by table and id. A table's map is replaced when it changes, never edited. */
export type Snapshot = { readonly [T in Table]: ReadonlyMap<string, Records[T]> };

/** New versions by table and id. Null drops a row; a synced record leaves a tombstone instead. */
export type Changes = { [T in Table]?: Map<string, Records[T] | null> };

export type Fields<T extends Table> = Omit<Records[T], keyof Versioned>;

export const isLive = <R extends object>(record: R | null | undefined): record is R =>
  !!record && !('deleted' in record && record.deleted);

interface Base {
  snapshot: Snapshot;
  tombstones: Snapshot;
  now: number;
  deviceId: string;
}

/** Collects the changes of one write. Its reads see them. */
export class Transaction {
  readonly changes: Changes = {};
  /** The records as they were when the transaction began. */
  readonly before: Snapshot;
  readonly now: number;

  constructor(private readonly base: Base) {
    this.before = base.snapshot;
    this.now = base.now;
  }

  /** The newest version of a record, be it a tombstone. */
  version<T extends Table>(table: T, id: string): Records[T] | undefined {
    const changed = this.changes[table]?.get(id);
    if (changed !== undefined) return changed ?? undefined;
    return this.before[table].get(id) ?? this.base.tombstones[table].get(id);
  }

  get<T extends Table>(table: T, id: string): Records[T] | undefined {
    const record = this.version(table, id);
    return isLive(record) ? record : undefined;
  }

  all<T extends Table>(table: T): Records[T][] {
    const changed = this.changes[table];
    const kept = [...this.before[table].values()];
    if (!changed) return kept;
    return [
      ...kept.filter(({ id }) => !changed.has(id)),
      ...[...changed.values()].filter(isLive<Records[T]>),
    ];
  }

  /** Stores a record exactly as given, as sync and restore must. */
  place<T extends Table>(table: T, record: Records[T]): void {
    this.changesOf(table).set(record.id, record);
  }

  /** Creates or replaces a record, as an edit made on this device. */
  put<T extends Table>(table: T, id: string, fields: Fields<T>): Records[T] {
    const record = { ...fields, id, ...(isSynced(table) && this.stamp(table, id, false)) } as Records[T];
    this.place(table, record);
    return record;
  }

  /** Does nothing if the record is gone or already has these values. */
  update<T extends Table>(table: T, id: string, patch: Partial<Fields<T>>): void {
    const record = this.get(table, id);
    if (!record) return;
    const updated = { ...record, ...patch };
    if (!isEqual(updated, record)) this.put(table, id, updated);
  }

  remove<T extends Table>(table: T, id: string): void {
    const record = this.get(table, id);
    if (record)
      this.changesOf(table).set(id, isSynced(table) ? { ...record, ...this.stamp(table, id, true) } : null);
  }

  /** An edit is always later than the version it replaces, however wrong the clock. */
  private stamp(table: Table, id: string, deleted: boolean): Omit<Versioned, 'id'> {
    const replaced = this.version(table, id);
    const earliest = replaced && 'updatedAt' in replaced ? replaced.updatedAt + 1 : 0;
    return { updatedAt: Math.max(this.now, earliest), updatedBy: this.base.deviceId, deleted };
  }

  private changesOf<T extends Table>(table: T): Map<string, Records[T] | null> {
    const changes = this.changes as Partial<Record<T, Map<string, Records[T] | null>>>;
    return (changes[table] ??= new Map());
  }
}
