import attempt from 'lodash/attempt';
import chunk from 'lodash/chunk';
import uniq from 'lodash/uniq';
import { z } from 'zod';

import { SyncPause, type SyncRecord, type SyncStore } from '../../services/sync-store';
import { combineVersions, formatBatch, isTombstone, parseBatch, pathsIn, type Batch } from './batch';
import type { DriveFiles } from './files';
import { fewAtOnce, type DriveFolder } from './folder';

/** Drive lets names repeat, so every batch has this one. */
const BATCH = 'records.json';
/** Pegline never removes this file. If it goes, the owner has erased the folder. */
const MARKER = 'library.json';

const RECORDS_PER_BATCH = 1000;
/** When this many batches are under half full, the next push joins them. */
const MOST_SMALL_BATCHES = 32;

const cursorSchema = z.object({
  marker: z.string(),
  /** The batches that have been pulled, with their numbers of records. So one that is listed late is still read. */
  pulled: z.record(z.string(), z.number()),
});

/**
 * Drive can't refuse a write that clashes, so nothing is ever overwritten. A batch is removed only after another
 * that holds all of its news has been written. Two devices that do that at once leave a spare copy, never a gap.
 */
export function createDriveRecords(folder: DriveFolder, files: DriveFiles): Pick<SyncStore, 'pull' | 'push'> {
  let marker: string | undefined;
  /** The batches known to be in the folder, with their numbers of records. */
  let known = new Map<string, number>();
  /** The names of the records in each batch that has been seen since launch. */
  const namesIn = new Map<string, string[]>();

  function remember(id: string, records: SyncRecord[]): void {
    known.set(id, records.length);
    namesIn.set(
      id,
      records.map(({ name }) => name),
    );
  }

  function forget(id: string): void {
    known.delete(id);
    namesIn.delete(id);
  }

  /** Passes over those that are gone. */
  async function readBatches(ids: string[]): Promise<(Batch & { id: string })[]> {
    const texts = await fewAtOnce(ids, folder.read);
    return ids.flatMap((id, index) => {
      const batch = parseBatch(texts[index] ?? '');
      forget(id);
      if (!batch) return [];
      remember(id, batch.records);
      files.learn(batch);
      return { ...batch, id };
    });
  }

  async function requireMarker(id: string): Promise<void> {
    if (!(await folder.has(id))) throw new SyncPause('erased');
  }

  /** Only a pull from the very start makes a marker. If it goes later, the owner is asked first. */
  async function firstMarker(listed: string[]): Promise<string> {
    for (const id of listed) if (await folder.has(id)) return id;
    return folder.create(MARKER, { body: '{}' });
  }

  /** The batches that a push takes the place of: those with what it purges, and the small ones if they are many. */
  async function batchesReplacedBy(records: SyncRecord[]): Promise<(Batch & { id: string })[]> {
    const purged = new Set(records.filter(isTombstone).map(({ name }) => name));
    const small = [...known].flatMap(([id, size]) => (size < RECORDS_PER_BATCH / 2 ? id : []));
    const joined = new Set(small.length >= MOST_SMALL_BATCHES ? small : []);
    const mayHoldPurged = (id: string): boolean =>
      purged.size > 0 && (namesIn.get(id)?.some((name) => purged.has(name)) ?? true);
    const batches = await readBatches([...known.keys()].filter((id) => joined.has(id) || mayHoldPurged(id)));
    return batches.filter(
      (batch) =>
        joined.has(batch.id) ||
        batch.records.some((record) => purged.has(record.name) && !isTombstone(record)),
    );
  }

  return {
    async pull(since) {
      const cursor = cursorSchema.safeParse(attempt(JSON.parse, since)).data;
      const listing = await folder.list(`name = '${BATCH}' or name = '${MARKER}'`);
      const listed = (wanted: string): string[] =>
        listing.flatMap(({ id, name }) => (name === wanted ? id : []));
      if (cursor) await requireMarker(cursor.marker);
      marker = cursor?.marker ?? (await firstMarker(listed(MARKER)));

      const pulled = new Map(Object.entries(cursor?.pulled ?? {}));
      const met = new Set(pulled.keys());
      const listedBatches = new Set(listed(BATCH));
      // This device's own latest batches may not be listed yet.
      let leads = [...listedBatches, ...(cursor ? known.keys() : [])];
      known = new Map([...(cursor ? known : []), ...pulled]);
      await fewAtOnce(
        [...pulled.keys()],
        async (id) => listedBatches.has(id) || (await folder.has(id)) || forget(id),
      );

      const batches: Batch[] = [];
      while (leads.length > 0) {
        const unread = uniq(leads).filter((id) => !met.has(id));
        for (const id of unread) met.add(id);
        const found = await readBatches(unread);
        batches.push(...found);
        leads = found.flatMap(({ after }) => after);
      }
      return {
        records: batches.flatMap(({ records }) => records),
        removedFiles: batches.flatMap(({ removed }) => removed),
        cursor: JSON.stringify({ marker, pulled: Object.fromEntries(known) }),
        complete: !cursor,
      };
    },
    async push(pushed) {
      if (marker) await requireMarker(marker);
      const replaced = await batchesReplacedBy(pushed);
      const all = combineVersions([...pushed, ...replaced.flatMap(({ records }) => records)]);
      for (const records of chunk(all, RECORDS_PER_BATCH)) {
        const after = [...known.keys()].filter((id) => !replaced.some((batch) => batch.id === id));
        const body = formatBatch({ records, after, ...files.notesOn(pathsIn(records)) });
        remember(await folder.create(BATCH, { body }), records);
      }
      await fewAtOnce(replaced, ({ id }) => folder.remove(id).then(() => forget(id)));
    },
  };
}
