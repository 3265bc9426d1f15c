import noop from 'lodash/noop';
import once from 'lodash/once';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createQueue } from '../base/queue';
import type { Database } from '../services';
import type { FileKeeper } from './file-keeper';
import { canBeRemade, filesOf } from './relations';
import { snapshotAfter, snapshotOf, type Changes, type Snapshot } from './snapshot';
import { deleteRows, eraseLog, inTransaction, selectAll, upsert } from './sql';
import { isPurged, TABLES, type Row, type Rows, type Table } from './tables';
import { Transaction } from './transaction';

export interface WriteOptions {
  /**
   * Shows the change before SQLite has it, and takes it back if the write fails. Such writes come as fast as
   * keystrokes, so those that wait for the disk together share one commit.
   */
  showAtOnce?: boolean;
}

/** Every record, held in memory for instant reads and written through to SQLite. */
export interface Store extends Pick<StoreApi<Snapshot>, 'getState' | 'getInitialState' | 'subscribe'> {
  /** All that is stored, deleted and purged records included. Each commit changes these maps in place. */
  rows: Rows;
  /** Whether any record names the file, be it in Recently Deleted. */
  names(path: string): boolean;
  /** Runs `edit` alone and commits all its changes or none. Files that lose their last record are then deleted. */
  write<Result>(edit: (tx: Transaction) => Result, options?: WriteOptions): Promise<Result>;
}

interface Dependencies {
  database: Database;
  fileKeeper: FileKeeper;
  deviceId: string;
  now(): number;
}

interface Write {
  edit(tx: Transaction): unknown;
  fail(error: unknown): void;
}

/** Writes that share a commit. */
interface Turn {
  writes: Write[];
  committed: Promise<void>;
}

type RowMaps = Record<Table, Map<string, Row>>;
/** By path, a number of records. */
type FileCounts = Map<string, number>;

const entriesOf = (changes: Changes): [Table, Map<string, Row | null>][] =>
  Object.entries(changes) as [Table, Map<string, Row | null>][];

function count(counts: FileCounts, row: Row | null | undefined, by: number): void {
  for (const path of row ? filesOf(row) : []) counts.set(path, (counts.get(path) ?? 0) + by);
}

async function persist(database: Database, rows: RowMaps, changes: Changes): Promise<void> {
  await inTransaction(database, async () => {
    for (const [table, changed] of entriesOf(changes)) {
      const kept = [...changed.values()].filter((row) => row !== null);
      const dropped = [...changed.keys()].filter((id) => !changed.get(id));
      await upsert(database, table, kept);
      await deleteRows(database, table, dropped);
    }
  });
  for (const [table, changed] of entriesOf(changes)) {
    for (const [id, row] of changed) {
      if (row) rows[table].set(id, row);
      else rows[table].delete(id);
    }
  }
}

export async function openStore({ database, fileKeeper, deviceId, now }: Dependencies): Promise<Store> {
  const maps = {} as RowMaps;
  for (const table of TABLES) {
    maps[table] = new Map();
    for (const row of await selectAll(database, table)) maps[table].set(row.id, row);
  }
  const rows = maps as Rows;
  const { setState, ...live } = createStore<Snapshot>(() => snapshotOf(rows));
  const enqueue = createQueue();
  const begin = (earlier?: Transaction): Transaction =>
    new Transaction(
      { snapshot: earlier ? after(earlier) : live.getState(), rows, now: now(), deviceId },
      earlier?.changes,
    );

  const fileCounts = once(() => {
    const counts: FileCounts = new Map();
    for (const table of TABLES) for (const row of maps[table].values()) count(counts, row, 1);
    return counts;
  });

  /** How many records will name each file that the changes touch. */
  function countsAfter(changes: Changes): FileCounts {
    const counts: FileCounts = new Map();
    for (const [table, changed] of entriesOf(changes)) {
      for (const [id, row] of changed) {
        count(counts, maps[table].get(id), -1);
        count(counts, row, 1);
      }
    }
    for (const [path, change] of counts) {
      if (change === 0) counts.delete(path);
      else counts.set(path, change + (fileCounts().get(path) ?? 0));
    }
    return counts;
  }

  async function deleteFiles(paths: string[]): Promise<void> {
    const tx = begin();
    for (const path of await fileKeeper.discard(paths)) tx.remove('leftovers', path);
    if (tx.changes.leftovers) await persist(database, maps, tx.changes).catch(noop);
  }

  const after = (tx: Transaction): Snapshot => snapshotAfter(tx.before, rows, tx.changes, tx.row);

  async function commit(tx: Transaction, showAtOnce: boolean): Promise<void> {
    const before = live.getState();
    const counts = countsAfter(tx.changes);
    const released = [...counts.keys()].filter((path) => counts.get(path) === 0);
    for (const path of counts.keys()) tx.remove('leftovers', path);
    for (const path of released.filter((each) => !canBeRemade(each))) {
      tx.put('leftovers', path, {});
      tx.remove('lostFiles', path);
      tx.remove('checksums', path);
    }

    const next = after(tx);
    const isNews = Object.entries(next).some(([table, map]) => map !== before[table as keyof Snapshot]);
    if (showAtOnce && isNews) setState(next, true);
    try {
      await persist(database, maps, tx.changes);
    } catch (error) {
      setState(before, true);
      throw error;
    }
    for (const [path, records] of counts) fileCounts().set(path, records);
    fileKeeper.handOver(counts.keys());
    if (isNews) setState(next, true);
    await deleteFiles(released);
    if (entriesOf(tx.changes).some(([, changed]) => [...changed.values()].some(isPurged)))
      await eraseLog(database);
  }

  /** An edit that throws fails alone. */
  async function commitTogether(writes: Write[], showAtOnce: boolean): Promise<void> {
    let all: Transaction | undefined;
    for (const { edit, fail } of writes) {
      const tx = begin(all);
      try {
        edit(tx);
        all = tx;
      } catch (error) {
        fail(error);
      }
    }
    if (all && entriesOf(all.changes).length > 0) await commit(all, showAtOnce);
  }

  /** The last in the queue, while further quick writes may still join it. */
  let open: Turn | null = null;

  function takeTurn(showAtOnce: boolean): Turn {
    const writes: Write[] = [];
    const committed = enqueue(() => {
      if (open?.writes === writes) open = null;
      return commitTogether(writes, showAtOnce);
    });
    open = showAtOnce ? { writes, committed } : null;
    return { writes, committed };
  }

  return {
    ...live,
    rows,
    names: (path) => !!fileCounts().get(path),
    write: <Result>(edit: (tx: Transaction) => Result, { showAtOnce = false }: WriteOptions = {}) =>
      new Promise<Result>((resolve, fail) => {
        let result: Result;
        const { writes, committed } = (showAtOnce && open) || takeTurn(showAtOnce);
        writes.push({ edit: (tx) => (result = edit(tx)), fail });
        committed.then(() => resolve(result), fail);
      }),
  };
}
