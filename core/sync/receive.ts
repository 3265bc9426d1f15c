import chunk from 'lodash/chunk';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { fileOf, holdsRecord, type Entry } from '../merge/entries';
import { withIncomingFiles } from '../merge/incoming-files';
import { combineEntries, mergeEntries, type Origin } from '../merge/merge';
import type { SyncRecord } from '../services/sync-store';
import { SYNCED_TABLES } from '../storage/records';
import { versionOf } from '../storage/stamps';
import { isPurged, keyOf } from '../storage/tables';
import type { Transaction } from '../storage/transaction';
import { FORMAT_VERSION } from '../storage/upgrade';
import { unpack } from './bodies';
import { download, filesIn } from './files';
import { bookmark, forgetCloud, mark, setBookmark, sharedVersion, unreadRecords } from './marks';
import { FILES_PER_STEP, type Session } from './session';

/** A commit costs more in a larger library, so they come by the clock and not by the count of files. */
const COMMIT_EVERY_MS = 3000;

/** All that one pull brought of one record. */
interface Arrival {
  /** Its versions as one. */
  entry: Entry;
  /** Those of its versions that came in the current format. A record with none is sent back in it. */
  versions: string[];
  /** Whether any version is more than a tombstone. */
  hasWords: boolean;
}

function readAll(records: SyncRecord[]): { arrivals: Arrival[]; unread: SyncRecord[] } {
  const [arrivals, unread] = [new Map<string, Arrival>(), [] as SyncRecord[]];
  for (const record of records) {
    const { entry, version } = unpack(record.body) ?? {};
    if (entry === null) unread.push(record);
    if (!entry) continue;
    const other = arrivals.get(keyOf(entry));
    arrivals.set(keyOf(entry), {
      entry: other ? combineEntries(other.entry, entry) : entry,
      versions: [
        ...(other?.versions ?? []),
        ...(version === FORMAT_VERSION ? [versionOf(entry.record)] : []),
      ],
      hasWords: holdsRecord(entry) || !!other?.hasWords,
    });
  }
  const parentsFirst = sortBy([...arrivals.values()], ({ entry }) => SYNCED_TABLES.indexOf(entry.table));
  return { arrivals: parentsFirst, unread: uniqBy(unread, 'body') };
}

/** Notes, after the merge, what the cloud holds of a record. If that isn't what this device holds, it is sent. */
function noteArrival({ storage: { store }, cloud }: Session, tx: Transaction, arrival: Arrival): void {
  const { entry, versions, hasWords } = arrival;
  const [key, held] = [keyOf(entry), tx.row(entry.table, entry.record.id) ?? entry.record];
  const isMarked = tx.get('syncMarks', key)?.value === versionOf(held);
  // Where old versions linger, each device that has seen one sends the tombstone itself, and so clears it away.
  const mustClear = hasWords || (store.rows[entry.table].has(entry.record.id) && !isMarked);
  if (cloud.keepsOldVersions && isPurged(held) && mustClear) tx.remove('syncMarks', key);
  else if (versions.includes(versionOf(held))) mark(tx, key, versionOf(held));
  // An old version that turns up late doesn't undo what is known of a newer one.
  else if (versions.length > 0 && !isMarked) mark(tx, key, versions[0]);
}

/**
 * Takes in the cloud's changes: children, pieces and recordings as their files arrive, then all the rest at once.
 * Returns the paths of the files that have been removed from the cloud.
 */
export async function receive(session: Session): Promise<string[]> {
  const { storage, cloud, onProgress } = session;
  const { store } = storage;
  const pulled = await cloud.pull(bookmark(store, 'cursor'));
  const { arrivals, unread } = readAll([...unreadRecords(store), ...pulled.records]);
  const entries = arrivals.map(({ entry }) => entry);

  await withIncomingFiles(storage, async (incoming) => {
    const origin: Origin = { from: 'cloud', has: incoming.has, shared: (own) => sharedVersion(store, own) };
    const lacksFile = (entry: Entry): boolean => !!fileOf(entry) && !incoming.has(fileOf(entry) ?? '');
    const [children, others] = partition(
      entries,
      (entry): boolean => entry.table === 'children' && holdsRecord(entry),
    );
    const [lacking, rest] = partition(others, lacksFile);
    const ready = [...children];
    const commitReady = (): Promise<void> =>
      incoming.commit((tx) => mergeEntries(tx, ready.splice(0), origin));

    let committedAt = Date.now();
    for (const [index, step] of chunk(lacking, FILES_PER_STEP).entries()) {
      onProgress?.(index * FILES_PER_STEP, lacking.length);
      await download(session, incoming, filesIn(step.filter(lacksFile))).catch(async (error: unknown) => {
        await commitReady();
        throw error;
      });
      ready.push(...step);
      if (Date.now() - committedAt < COMMIT_EVERY_MS) continue;
      await commitReady();
      committedAt = Date.now();
    }

    await incoming.commit((tx) => {
      mergeEntries(tx, [...ready, ...rest], origin);
      if (pulled.complete) forgetCloud(tx, 'account');
      for (const arrival of arrivals) noteArrival(session, tx, arrival);
      for (const { name } of unread) tx.remove('syncMarks', name);
      setBookmark(tx, 'unread', JSON.stringify(unread));
      setBookmark(tx, 'cursor', pulled.cursor);
    });
  });
  return pulled.removedFiles;
}
