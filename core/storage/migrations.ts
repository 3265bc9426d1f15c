import mapValues from 'lodash/mapValues';

import { UserError } from '../base/errors';
import type { Database, SqlValue } from '../services';
import { createTable, eraseLog, inTransaction, selectAll, upsert } from './sql';
import { TABLES, type Row, type Table } from './tables';
import { FORMAT_VERSION, upgradeRow, type Surroundings } from './upgrade';

class UnreadableRecordError extends Error {}

/** Tells a database that is past reading from a failure that may pass, such as a lock or a full disk. */
export const isDamagedDatabase = (error: unknown): boolean =>
  error instanceof UnreadableRecordError ||
  error instanceof SyntaxError ||
  /malformed|not a database|no such (table|column)|unsupported file format|SQLITE_CORRUPT/i.test(
    String(error),
  );

/** Version 1 kept each field in a column, whose declared type says how to read it. */
async function selectColumns(database: Database, table: Table): Promise<unknown[]> {
  const columns = await database.all<{ name: string; type: string }>(`PRAGMA table_info(${table})`);
  const types = new Map(columns.map(({ name, type }) => [name, type]));
  const read = (value: SqlValue, name: string): unknown => {
    if (value === null) return null;
    if (types.get(name) === 'BOOLEAN') return value === 1;
    return types.get(name) === 'JSON_TEXT' ? JSON.parse(String(value)) : value;
  };
  const rows = await database.all<Record<string, SqlValue>>(`SELECT * FROM ${table}`);
  return rows.map((row) => mapValues(row, read));
}

async function readOlder(
  database: Database,
  table: Table,
  version: number,
  around: Surroundings,
): Promise<Row[]> {
  const rows = await (version === 1 ? selectColumns(database, table) : selectAll(database, table));
  return rows.map((older) => {
    const row = upgradeRow(table, older, version, around);
    if (!row) throw new UnreadableRecordError(`A record in ${table} can’t be read.`);
    return row;
  });
}

/** Brings a new or older database to the current version, wholly or not at all. */
export async function migrate(database: Database): Promise<void> {
  const [{ user_version: version }] = await database.all<{ user_version: number }>('PRAGMA user_version');
  if (version > FORMAT_VERSION) {
    throw new UserError('This library was saved by a newer version of Pegline. Update the app to open it.');
  }
  // The whole file is read at launch, and larger pages take fewer reads.
  await database.exec('PRAGMA page_size = 16384; PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON');
  if (version === FORMAT_VERSION) return;

  const existing = await database.all<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  await inTransaction(database, async () => {
    const upgraded: Partial<Record<Table, Row[]>> = {};
    for (const table of TABLES) {
      const rows = existing.some(({ name }) => name === table)
        ? await readOlder(database, table, version, upgraded)
        : [];
      await database.exec(`DROP TABLE IF EXISTS ${table}`);
      await createTable(database, table);
      await upsert(database, table, rows);
      upgraded[table] = rows;
    }
    await database.exec(`PRAGMA user_version = ${FORMAT_VERSION}`);
  });
  // Version 1 left the words of deleted records in its free pages.
  if (version === 1) await database.exec('VACUUM');
  await eraseLog(database);
}
