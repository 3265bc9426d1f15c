import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';

import { cropSchema, photoSchema, RECIPE_FIELDS } from '../base/recipe';
import { syncedSchemas, type Synced, type SyncedTable, type Tombstone, type Versioned } from './records';
import { isPurged } from './tables';

/** When an edit was made, and on which device. */
export type Stamp = [at: number, by: string];

/** Fields that change as one, under one stamp. Every other field has a stamp of its own. */
const GROUPS: Record<string, string[]> = {
  deleted: ['deletedAt', 'deletedWith'],
  photo: photoSchema.keyof().options,
  crop: cropSchema.keyof().options,
  recording: ['filePath', 'durationMs'],
};
const UNSTAMPED = ['id', 'updatedAt', 'updatedBy', 'stamps'];
/** In `stamps`, the stamp of every part that isn't listed. With no `stamps` at all, that is the record's own. */
const OTHERS = '*';

/** For each table, the fields in each of its separately stamped parts. */
const PARTS = mapValues(syncedSchemas, ({ shape }) => {
  const parts: Record<string, string[]> = {};
  for (const field of Object.keys(shape).filter((name) => !UNSTAMPED.includes(name)))
    (parts[Object.keys(GROUPS).find((group) => GROUPS[group].includes(field)) ?? field] ??= []).push(field);
  return parts;
});

const compareValues = <Value>(a: Value, b: Value): number => (a < b ? -1 : a > b ? 1 : 0);
const compare = (a: Stamp, b: Stamp): number => a[0] - b[0] || compareValues(a[1], b[1]);
const latestOf = ({ updatedAt, updatedBy }: Versioned): Stamp => [updatedAt, updatedBy];

export const stampOf = (record: Synced, part: string): Stamp =>
  record.stamps[part] ?? record.stamps[OTHERS] ?? latestOf(record);

/** The same stamps are always written the same way, so that devices which agree hold equal records. */
function withStamps<R extends Synced>(record: R, byPart: Record<string, Stamp>): R {
  const inOrder = Object.values(byPart).sort(compare);
  const [oldest, [updatedAt, updatedBy]] = [inOrder[0], inOrder[inOrder.length - 1]];
  const later = Object.entries(byPart).filter(([, stamp]) => compare(stamp, oldest) > 0);
  const stamps = later.length > 0 ? Object.fromEntries([[OTHERS, oldest], ...later]) : {};
  return { ...record, updatedAt, updatedBy, stamps };
}

/** Gives the parts that hold these fields a new stamp, worked out from the one they have. */
export const restamped = <R extends Synced>(
  table: SyncedTable,
  record: R,
  edited: string[],
  next: (stamp: Stamp) => Stamp,
): R =>
  withStamps(
    record,
    mapValues(PARTS[table], (fields, part) =>
      fields.some((field) => edited.includes(field)) ? next(stampOf(record, part)) : stampOf(record, part),
    ),
  );

/** A text that differs between any two versions of a record. */
export function versionOf(row: Synced | Tombstone): string {
  const rest = isPurged(row) ? 'purged' : Object.entries(row.stamps).join();
  return `${row.updatedAt} ${row.updatedBy} ${rest}`;
}

const isStandIn = (record: object): boolean => 'standIn' in record && record.standIn === true;

/**
 * Two versions of a record as one: each part from whichever edited it last. A recipe for the real original always
 * beats one for a stand-in, unless `recipeFrom` says otherwise. Against a tombstone, the later wins whole.
 */
export function combine<R extends Synced>(
  table: SyncedTable,
  a: R | Tombstone,
  b: R | Tombstone,
  recipeFrom?: R,
): R | Tombstone {
  if (isPurged(a) || isPurged(b)) {
    const order = a.updatedAt - b.updatedAt || compareValues(isPurged(b), isPurged(a));
    return (order || compare(latestOf(a), latestOf(b))) >= 0 ? a : b;
  }
  const recipeOwner = recipeFrom ?? (isStandIn(a) === isStandIn(b) ? undefined : isStandIn(a) ? b : a);
  const merged = { ...a };
  const stamps = mapValues(PARTS[table], (fields, part) => {
    const values = (record: R): string => JSON.stringify(fields.map((field) => record[field as keyof R]));
    // Two copies of one phone can give different edits the same stamp.
    const order = compare(stampOf(a, part), stampOf(b, part)) || compareValues(values(a), values(b));
    const isRecipe = (RECIPE_FIELDS as string[]).includes(fields[0]);
    const winner = (isRecipe && recipeOwner) || (order >= 0 ? a : b);
    if (winner !== a) Object.assign(merged, pick(winner, fields));
    return stampOf(winner, part);
  });
  return withStamps(merged, stamps);
}
