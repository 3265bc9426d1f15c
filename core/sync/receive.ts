import chunk from 'lodash/chunk';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { fileOf, holdsRecord, type Entry } from '../merge/entries';
import { withIncomingFiles } from '../merge/incoming-files';
import { combineEntries, mergeEntries, type Origin } from '../merge/merge';
import type { SyncRecord } from '../services/sync-store';
import { SYNCED_TABLES } from '../storage/records';
import { keyOf } from '../storage/tables';
import { FORMAT_VERSION } from '../storage/upgrade';
import { unpack } from './bodies';
import { download, filesIn } from './files';
import { bookmark, forgetCloud, markAsInCloud, setBookmark, sharedVersion, unreadRecords } from './marks';
import { FILES_PER_STEP, type Session } from './session';

/** A commit costs more in a larger library, so they come by the clock and not by the count of files. */
const COMMIT_EVERY_MS = 3000;

interface Arrivals {
  /** One for each record, parents first. */
  entries: Entry[];
  /** The keys of those that the cloud holds in the current format. The others are sent back in it. */
  current: Set<string>;
  unread: SyncRecord[];
}

function readAll(records: SyncRecord[]): Arrivals {
  const [entries, current, unread] = [new Map<string, Entry>(), new Set<string>(), [] as SyncRecord[]];
  for (const record of records) {
    const { entry, version } = unpack(record.body) ?? {};
    if (entry === null) unread.push(record);
    if (!entry) continue;
    const other = entries.get(keyOf(entry));
    entries.set(keyOf(entry), other ? combineEntries(other, entry) : entry);
    if (version === FORMAT_VERSION) current.add(keyOf(entry));
  }
  const inOrder = sortBy([...entries.values()], ({ table }) => SYNCED_TABLES.indexOf(table));
  return { entries: inOrder, current, unread: uniqBy(unread, 'body') };
}

/** Takes in the cloud's changes: children, pieces and recordings as their files arrive, then all the rest at once. */
export async function receive(session: Session): Promise<void> {
  const { storage, cloud, onProgress } = session;
  const { store } = storage;
  const pulled = await cloud.pull(bookmark(store, 'cursor'));
  const { entries, current, unread } = readAll([...unreadRecords(store), ...pulled.records]);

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
      markAsInCloud(
        tx,
        entries.filter((entry) => current.has(keyOf(entry))),
      );
      for (const { name } of unread) tx.remove('syncMarks', name);
      setBookmark(tx, 'unread', JSON.stringify(unread));
      setBookmark(tx, 'cursor', pulled.cursor);
    });
  });
}
