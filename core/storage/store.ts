import difference from 'lodash/difference';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createQueue } from '../queue';
import type { Database } from '../services';
import { filesOf, TABLES, type Records, type Table } from './records';
import { deleteRows, inTransaction, selectAll, upsert } from './sql';
import { isLive, Transaction, type Changes, type Snapshot } from './transaction';
import type { Vault } from './vault';

type AnyRecord = Records[Table];
type TableChanges = [Table, Map<string, AnyRecord | null>];

export interface WriteOptions {
  /** Shows the change before SQLite has it, and takes it back if the write fails. */
  showAtOnce?: boolean;
}

/** Every record, held in memory for instant reads and written through to SQLite. */
export interface Store extends Pick<StoreApi<Snapshot>, 'getState' | 'getInitialState' | 'subscribe'> {
  tombstones(): Snapshot;
  /** Runs `edit` alone and commits all its changes or none. Files that lose their last record are then deleted. */
  write<Result>(edit: (tx: Transaction) => Result, options?: WriteOptions): Promise<Result>;
}

interface Dependencies {
  database: Database;
  vault: Vault;
  deviceId: string;
  now(): number;
}

const entriesOf = (changes: Changes): TableChanges[] => Object.entries(changes) as TableChanges[];
const isTombstone = (record: AnyRecord): boolean => !isLive(record);

function applied(
  snapshot: Partial<Snapshot>,
  changes: TableChanges[],
  keep: (record: AnyRecord) => boolean,
): Snapshot {
  const next: Partial<Record<Table, ReadonlyMap<string, AnyRecord>>> = { ...snapshot };
  for (const [table, changed] of changes) {
    const records = new Map(next[table]);
    for (const [id, record] of changed) {
      if (record && keep(record)) records.set(id, record);
      else records.delete(id);
    }
    next[table] = records;
  }
  return next as Snapshot;
}

const filesIn = (records: (AnyRecord | null | undefined)[]): string[] =>
  records.filter(isLive).flatMap(filesOf);

async function persist(database: Database, changes: TableChanges[]): Promise<void> {
  for (const [table, changed] of changes) {
    await upsert(
      database,
      table,
      [...changed.values()].filter((record) => record !== null),
    );
    await deleteRows(
      database,
      table,
      [...changed.keys()].filter((id) => !changed.get(id)),
    );
  }
}

export async function openStore({ database, vault, deviceId, now }: Dependencies): Promise<Store> {
  const stored: TableChanges[] = [];
  for (const table of TABLES) {
    const records = await selectAll(database, table);
    stored.push([table, new Map(records.map((record) => [record.id, record]))]);
  }
  const { setState, ...live } = createStore<Snapshot>(() => applied({}, stored, isLive));
  let tombstones = applied({}, stored, isTombstone);
  const enqueue = createQueue();

  return {
    ...live,
    tombstones: () => tombstones,
    write: (edit, { showAtOnce = false } = {}) =>
      enqueue(async () => {
        const snapshot = live.getState();
        const tx = new Transaction({ snapshot, tombstones, now: now(), deviceId });
        const result = edit(tx);
        const changes = entriesOf(tx.changes);
        if (changes.length === 0) return result;

        const next = applied(snapshot, changes, isLive);
        if (showAtOnce) setState(next, true);
        try {
          await inTransaction(database, () => persist(database, changes));
        } catch (error) {
          setState(snapshot, true);
          throw error;
        }
        const written = filesIn(changes.flatMap(([, changed]) => [...changed.values()]));
        const replaced = filesIn(
          changes.flatMap(([table, changed]) => [...changed.keys()].map((id) => snapshot[table].get(id))),
        );
        vault.handOver(written);
        tombstones = applied(tombstones, changes, isTombstone);
        setState(next, true);
        await vault.discard(difference(replaced, written));
        return result;
      }),
  };
}
