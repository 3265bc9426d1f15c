import attempt from 'lodash/attempt';
import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import { fileOf, type Entry } from '../../merge/entries';
import { combineEntries } from '../../merge/merge';
import { SyncPause, type SyncRecord } from '../../services/sync-store';
import { isPurged } from '../../storage/tables';
import { FORMAT_VERSION } from '../../storage/upgrade';
import { pack, unpack } from '../bodies';
import { fileNotesSchema } from './files';

const versionSchema = z.object({ version: z.int() });
const batchSchema = fileNotesSchema.extend({
  /** The ids of the batches that its writer knew of. A reader follows them, whatever the listing shows. */
  after: z.array(z.string()),
  records: z.array(z.object({ name: z.string(), body: z.string() })),
});

/** Records that one device wrote at one time, as one file in Drive that never changes. */
export type Batch = z.infer<typeof batchSchema>;

export const formatBatch = (batch: Batch): string => JSON.stringify({ version: FORMAT_VERSION, ...batch });

/** Undefined for a file that no Pegline wrote. Pauses sync at one from a newer version. */
export function parseBatch(text: string): Batch | undefined {
  const content: unknown = attempt(JSON.parse, text);
  if ((versionSchema.safeParse(content).data?.version ?? 0) > FORMAT_VERSION)
    throw new SyncPause('newerVersion');
  return batchSchema.safeParse(content).data;
}

const entryIn = ({ body }: SyncRecord): Entry | undefined => unpack(body)?.entry ?? undefined;

export const isTombstone = (record: SyncRecord): boolean => isPurged(entryIn(record)?.record);

/** The files that the records name, or named until they were purged. */
export const pathsIn = (records: SyncRecord[]): string[] =>
  uniq(
    records
      .flatMap((record) => entryIn(record) ?? [])
      .flatMap((entry) => (isPurged(entry.record) ? entry.record.file : fileOf(entry)) ?? []),
  );

/** Each record's versions as one, in the order of their first. A version that isn't understood stays as it is. */
export const combineVersions = (records: SyncRecord[]): SyncRecord[] =>
  Object.values(groupBy(records, 'name')).flatMap((all) => {
    const versions = uniqBy(all, 'body');
    if (versions.length === 1) return versions;
    const entries = versions.map(entryIn);
    const understood = entries.filter((entry) => !!entry);
    const others = versions.filter((_, index) => !entries[index]);
    return understood.length > 0 ? [pack(understood.reduce(combineEntries)), ...others] : others;
  });
