import some from 'lodash/some';

import { tombstoneSchema } from './records';
import { isPurged, isSynced, schemas, type Row, type Table } from './tables';

type Loose = Record<string, unknown>;

/** What is known of the library that a record comes from. A record from the cloud comes alone. */
export interface Surroundings {
  children?: unknown[];
}

/**
 * Version 1 stored the subtitle that it suggested, "Name & Name · 2022–2025", as if it had been typed. When unsure,
 * the words stay.
 */
function hasUntypedSubtitle(
  { subtitle, createdAt, updatedAt }: Loose,
  { children = [] }: Surroundings,
): boolean {
  const [isCredit, makers] = /^(?:(.+) · )?\d{4}(?:–\d{4})?$/.exec(String(subtitle)) ?? [];
  if (updatedAt === createdAt) return !!isCredit || subtitle === '';
  // Hardly anyone types the long dash.
  if (!makers) return !!isCredit?.includes('–');
  return makers.split(/, | & /).every((name) => some(children, { name }));
}

function fromVersion1(table: Table, { deleted, brighten, ...row }: Loose, around: Surroundings): Loose {
  if (deleted === true) {
    const { id, updatedAt, updatedBy } = row;
    return { id, updatedAt, updatedBy, purged: true, file: row.originalPath ?? row.filePath ?? null };
  }
  // The picture keeps matching its recipe, so it isn't made again until the piece is edited.
  if (table === 'pictures')
    return {
      ...row,
      cropKey: String(row.cropKey)
        .replace(/ false$/, '')
        .replace(/ true$/, ' colour="auto"'),
    };
  if (table === 'books' && hasUntypedSubtitle(row, around)) return { ...row, subtitle: null };
  return brighten === true ? { ...row, colour: 'auto' } : row;
}

/** Step N takes a record from version N to the next. A field that is only added needs no step, just a default. */
const STEPS = [fromVersion1];

/** The version of the database, of a backup's index and of a sync record alike. */
export const FORMAT_VERSION = STEPS.length + 1;

/** A record of any version up to this one, as a current one. Null if Pegline would not have written it. */
export function upgradeRow<T extends Table>(
  table: T,
  row: unknown,
  version: number,
  around: Surroundings = {},
): Row<T> | null {
  if (typeof row !== 'object' || row === null) return null;
  const current = STEPS.slice(version - 1).reduce((older, step) => step(table, older, around), row as Loose);
  const schema = isSynced(table) && isPurged(current) ? tombstoneSchema : schemas[table];
  return (schema.safeParse(current).data as Row<T> | undefined) ?? null;
}
