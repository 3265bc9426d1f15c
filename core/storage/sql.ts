import chunk from 'lodash/chunk';
import noop from 'lodash/noop';

import type { Database, SqlValue } from '../services';
import type { Records, Table } from './records';

interface Column {
  name: string;
  type: string;
}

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

function asJson({ name, type }: Column): string {
  if (type === 'BOOLEAN') return `json(CASE ${name} WHEN 1 THEN 'true' WHEN 0 THEN 'false' END)`;
  // SQLite's JSON rounds a number to 15 digits; `quote` keeps them all.
  if (type === 'REAL') return `json(lower(quote(${name})))`;
  return type === 'JSON_TEXT' ? `json(${name})` : name;
}

/** Reads a table as one JSON text, which crosses into JavaScript far faster than thousands of rows. */
export async function selectAll<T extends Table>(database: Database, table: T): Promise<Records[T][]> {
  const columns = await database.all<Column>(`PRAGMA table_info(${table})`);
  const fields = columns.map((column) => `'${column.name}', ${asJson(column)}`).join(', ');
  const [{ records }] = await database.all<{ records: string }>(
    `SELECT json_group_array(json_object(${fields})) AS records FROM ${table}`,
  );
  return JSON.parse(records) as Records[T][];
}

function toSql(value: unknown): SqlValue {
  if (value === null || typeof value === 'string' || typeof value === 'number') return value;
  return typeof value === 'boolean' ? Number(value) : JSON.stringify(value);
}

const placeholders = (values: unknown[]): string => `(${values.map(() => '?').join(',')})`;

export async function upsert<Row extends object>(
  database: Database,
  table: Table,
  rows: Row[],
): Promise<void> {
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    const names = Object.keys(batch[0]) as (keyof Row & string)[];
    await database.run(
      `INSERT OR REPLACE INTO ${table} (${names.join(',')}) VALUES ${batch.map(() => placeholders(names)).join(',')}`,
      batch.flatMap((row) => names.map((name) => toSql(row[name]))),
    );
  }
}

export async function deleteRows(database: Database, table: Table, ids: string[]): Promise<void> {
  for (const batch of chunk(ids, ROWS_PER_STATEMENT)) {
    await database.run(`DELETE FROM ${table} WHERE id IN ${placeholders(batch)}`, batch);
  }
}
