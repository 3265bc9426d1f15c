import { tombstoneSchema } from './records';
import { isPurged, isSynced, schemas, type Row, type Table } from './tables';

type Loose = Record<string, unknown>;

/** "Name, Name & Name · 2022–2025", or the years alone. */
const SUGGESTED_SUBTITLE = /^(\S+((, \S+)* & \S+)? · )?\d{4}(–\d{4})?$/;

/** Version 1 stored the subtitle that it suggested as if it had been typed. When unsure, the words stay. */
const hasUntypedSubtitle = ({ subtitle, createdAt, updatedAt }: Loose): boolean =>
  SUGGESTED_SUBTITLE.test(String(subtitle)) ||
  (updatedAt === createdAt && /^$| · \d{4}(–\d{4})?$/.test(String(subtitle)));

function fromVersion1(table: Table, { deleted, brighten, ...row }: Loose): Loose {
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
  if (table === 'books' && hasUntypedSubtitle(row)) return { ...row, subtitle: null };
  return brighten === true ? { ...row, colour: 'auto' } : row;
}

/** Step N takes a record from version N to the next. A field that is only added needs no step, just a default. */
const STEPS = [fromVersion1];

/** The version of the database, of a backup's index and of a sync record alike. */
export const FORMAT_VERSION = STEPS.length + 1;

/** A record of any version up to this one, as a current one. Null if Pegline would not have written it. */
export function upgradeRow<T extends Table>(table: T, row: unknown, version: number): Row<T> | null {
  if (typeof row !== 'object' || row === null) return null;
  const current = STEPS.slice(version - 1).reduce((older, step) => step(table, older), row as Loose);
  const schema = isSynced(table) && isPurged(current) ? tombstoneSchema : schemas[table];
  return (schema.safeParse(current).data as Row<T> | undefined) ?? null;
}
