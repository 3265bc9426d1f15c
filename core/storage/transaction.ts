import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';

import type { Synced, SyncedTable, Tombstone } from './records';
import { filesOf, linkedId, linksTo, type Link } from './relations';
import { shown, type Changes, type Snapshot } from './snapshot';
import { restamped, type Stamp } from './stamps';
import {
  DEFAULTS,
  isSynced,
  unlessPurged,
  type Fields,
  type FindRow,
  type NewFields,
  type Records,
  type Row,
  type Rows,
  type Table,
} from './tables';

interface Base {
  snapshot: Snapshot;
  rows: Rows;
  now: number;
  deviceId: string;
}

type Deletion = Pick<Synced, 'deletedAt' | 'deletedWith'>;

export const NOT_DELETED: Deletion = { deletedAt: null, deletedWith: null };

const differing = (patch: object, record: object): object =>
  pickBy(patch, (value, field) => value !== undefined && !isEqual(value, record[field as keyof object]));

/** Collects the changes of one write. Its reads see them. */
export class Transaction {
  readonly changes: Changes;
  /** The library as it was when the transaction began. */
  readonly before: Snapshot;
  readonly now: number;

  /** `earlier` are changes that it builds on, and that are committed with it. */
  constructor(
    private readonly base: Base,
    earlier: Changes = {},
  ) {
    this.changes = mapValues(earlier, (rows) => new Map<string, unknown>(rows)) as Changes;
    this.before = base.snapshot;
    this.now = base.now;
  }

  /** A record as it is stored, be it deleted or purged. */
  readonly row: FindRow = (table, id) => {
    const changed = this.changes[table]?.get(id);
    return changed === undefined ? this.base.rows[table].get(id) : (changed ?? undefined);
  };

  /** A record as it is stored, in use or deleted. */
  stored<T extends Table>(table: T, id: string): Records[T] | undefined {
    return unlessPurged<Records[T]>(this.row(table, id));
  }

  /** A record as the user sees it. */
  get<T extends Table>(table: T, id: string): Records[T] | undefined {
    return shown(this.row, table, id);
  }

  all<T extends Table>(table: T): Records[T][] {
    return this.idsIn(table).flatMap((id) => this.get(table, id) ?? []);
  }

  allStored<T extends Table>(table: T): Records[T][] {
    return this.idsIn(table).flatMap((id) => this.stored(table, id) ?? []);
  }

  /** Stores a row exactly as given, as sync and restore must. */
  place<T extends Table>(table: T, row: Row<T>): void {
    this.changesOf(table).set(row.id, row);
  }

  /** Creates or replaces a record, as an edit made on this device. */
  put<T extends Table>(table: T, id: string, fields: NewFields<T>): Records[T] {
    const record = { ...DEFAULTS[table], ...fields, id };
    const [updatedAt, updatedBy] = this.nextStamp(table, id);
    const made = (isSynced(table) ? { ...record, updatedAt, updatedBy, stamps: {} } : record) as Records[T];
    this.place(table, made);
    return made;
  }

  /** Edits only the fields that differ from what the user sees. Does nothing if the record is gone. */
  update<T extends Table>(table: T, id: string, patch: Partial<Fields<T>>): void {
    const record = this.get(table, id);
    if (record) this.edit(table, id, differing(patch, record));
  }

  /** Drops a local record. A synced one goes to Recently Deleted, and takes along what `relations.ts` says. */
  remove(table: Table, id: string, deletedWith: string | null = null): void {
    if (!this.get(table, id)) return;
    if (isSynced(table)) this.setDeletion(table, id, { deletedAt: this.now, deletedWith });
    else this.changesOf(table).set(id, null);
  }

  /** Says anew whether a record is deleted, which overrules all that was said before. `label` marks the stamp. */
  setDeletion(table: SyncedTable, id: string, deletion: Deletion, { after = 0, label = '' } = {}): void {
    const [at, by] = this.nextStamp(table, id);
    this.edit(table, id, deletion, () => [Math.max(at, after + 1), by + label]);
  }

  /**
   * Settles a clash that a merge left. The stamps keep their time and gain a label. So a repair beats the edit that
   * it mends but no later one, and devices that make the same repair make the same version.
   */
  repair<T extends SyncedTable>(table: T, id: string, label: string, patch: Partial<Records[T]>): void {
    this.edit(table, id, patch, ([at, by]) => [at, `${by}+${label}`]);
  }

  /** The stored records that go when this one is purged. */
  dependants(table: Table, id: string): { table: Table; id: string }[] {
    const linkedBy = (link: Link): string[] =>
      (link.field === 'id' ? [id] : this.idsIn(link.from)).filter(
        (each) => linkedId(this.stored(link.from, each) ?? {}, link) === id,
      );
    return linksTo(table).flatMap((link) =>
      link.purgedWithIt ? linkedBy(link).map((each) => ({ table: link.from, id: each })) : [],
    );
  }

  /**
   * Erases a record for good. Its tombstone is stamped just after the last edit known here, so an edit that another
   * device has made since then brings the record back.
   */
  purge(table: Table, id: string, why: Partial<Pick<Tombstone, 'purgedWith' | 'replacedBy'>> = {}): void {
    const record = this.stored(table, id);
    if (!record) return;
    if (!('updatedAt' in record)) return this.remove(table, id);
    for (const dependant of this.dependants(table, id))
      this.purge(dependant.table, dependant.id, { purgedWith: id });
    const stamp = { updatedAt: record.updatedAt + 1, updatedBy: this.base.deviceId };
    const [file = null] = filesOf(record);
    this.place(table, { id, ...stamp, purged: true, file, purgedWith: null, replacedBy: null, ...why });
  }

  private edit(table: Table, id: string, patch: object, stamp?: (before: Stamp) => Stamp): void {
    const stored = this.stored(table, id);
    const fields = Object.keys(patch);
    if (!stored || fields.length === 0) return;
    const record = { ...stored, ...patch };
    if (!isSynced(table) || !('stamps' in record)) return this.place(table, record);
    this.place(table, restamped(table, record, fields, stamp ?? (() => this.nextStamp(table, id))));
  }

  /** An edit is always later than the version it replaces, however wrong the clock. */
  private nextStamp(table: Table, id: string): Stamp {
    const replaced: Row | undefined = this.row(table, id);
    const earliest = replaced && 'updatedAt' in replaced ? replaced.updatedAt + 1 : 0;
    return [Math.max(this.now, earliest), this.base.deviceId];
  }

  private idsIn(table: Table): string[] {
    const stored = this.base.rows[table];
    return [...stored.keys(), ...[...(this.changes[table]?.keys() ?? [])].filter((id) => !stored.has(id))];
  }

  private changesOf<T extends Table>(table: T): Map<string, Row<T> | null> {
    const changes = this.changes as Partial<Record<T, Map<string, Row<T> | null>>>;
    return (changes[table] ??= new Map());
  }
}
