import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import { z } from 'zod';

import { bookkeepingSchemas, localSchemas } from './local-records';
import { syncedSchemas, type Synced, type SyncedRecords, type SyncedTable, type Tombstone } from './records';

const shownSchemas = { ...syncedSchemas, ...localSchemas };
export const schemas = { ...shownSchemas, ...bookkeepingSchemas };

export type Table = keyof typeof schemas;
export type ShownTable = keyof typeof shownSchemas;
export type Records = { [T in Table]: z.infer<(typeof schemas)[T]> };

/** What an edit may set. */
export type Fields<T extends Table> = Omit<Records[T], keyof Synced>;
/** What a new record needs: the fields that have no default. */
export type NewFields<T extends Table> = Omit<z.input<(typeof schemas)[T]>, keyof Synced>;

/** A record as it is stored, be it deleted or purged. */
export type Row<T extends Table = Table> = Records[T] | Tombstone;
export type Rows = { readonly [T in Table]: ReadonlyMap<string, Row<T>> };
export type FindRow = <T extends Table>(table: T, id: string) => Row<T> | undefined;

/** A synced record with its table. */
export type RecordEntry = { [T in SyncedTable]: { table: T; record: SyncedRecords[T] } }[SyncedTable];

export const TABLES = Object.keys(schemas) as Table[];
export const SHOWN_TABLES = Object.keys(shownSchemas) as ShownTable[];

export const isSynced = (table: Table): table is SyncedTable => table in syncedSchemas;

export const keyOf = ({ table, record }: { table: Table; record: { id: string } }): string =>
  `${table}.${record.id}`;

export const isPurged = (row: object | null | undefined): row is Tombstone => !!row && 'purged' in row;

/** The record, in use or in Recently Deleted. */
export const unlessPurged = <R extends object>(row: R | Tombstone | null | undefined): R | undefined =>
  !row || isPurged(row) ? undefined : row;

/** Neither deleted nor purged. */
export const isLive = (row: object | null | undefined): boolean =>
  !!row && !isPurged(row) && !('deletedAt' in row && row.deletedAt !== null);

/** A table's records, those in Recently Deleted included. */
export const recordsIn = <T extends Table>(rows: Rows, table: T): Records[T][] =>
  [...rows[table].values()].filter((row): row is Records[T] => !isPurged(row));

export const DEFAULTS: Record<Table, object> = mapValues(schemas, ({ shape }) =>
  mapValues(
    pickBy<z.ZodType>(shape, (field) => field instanceof z.ZodDefault),
    (field) => field.parse(undefined),
  ),
);
