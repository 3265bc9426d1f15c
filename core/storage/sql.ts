import chunk from 'lodash/chunk';
import noop from 'lodash/noop';

import type { Database } from '../services';
import type { Row, Table } from './tables';

/** Keeps a statement well under SQLite's limit of 32,766 values. */
const ROWS_PER_STATEMENT = 500;

export async function inTransaction(database: Database, work: () => Promise<void>): Promise<void> {
  await database.exec('BEGIN IMMEDIATE');
  try {
    await work();
    await database.exec('COMMIT');
  } catch (error) {
    // After some errors, a full disk among them, SQLite has already rolled back.
    await database.exec('ROLLBACK').catch(noop);
    throw error;
  }
}

/** A row holds its record as JSON, the form that it has in a backup and in the cloud. */
export const createTable = (database: Database, table: Table): Promise<void> =>
  database.exec(`CREATE TABLE ${table} (id TEXT PRIMARY KEY NOT NULL, body TEXT NOT NULL)`);

/** Reads a table as one JSON text, which crosses into JavaScript far faster than thousands of rows. */
export async function selectAll<T extends Table>(database: Database, table: T): Promise<Row<T>[]> {
  const [{ bodies }] = await database.all<{ bodies: string | null }>(
    `SELECT group_concat(body) AS bodies FROM ${table}`,
  );
  return JSON.parse(`[${bodies ?? ''}]`) as Row<T>[];
}

export async function upsert(database: Database, table: Table, rows: Row[]): Promise<void> {
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    await database.run(
      `INSERT OR REPLACE INTO ${table} (id, body) VALUES ${batch.map(() => '(?,?)').join()}`,
      batch.flatMap((row) => [row.id, JSON.stringify(row)]),
    );
  }
}

export async function deleteRows(database: Database, table: Table, ids: string[]): Promise<void> {
  for (const batch of chunk(ids, ROWS_PER_STATEMENT)) {
    await database.run(`DELETE FROM ${table} WHERE id IN (${batch.map(() => '?').join()})`, batch);
  }
}

/** Empties the write-ahead log, which still holds the words of records that have been purged. */
export const eraseLog = (database: Database): Promise<void> =>
  database.exec('PRAGMA wal_checkpoint(TRUNCATE)').catch(noop);
