import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { throwIfCancelled } from '../errors';
import type { Storage } from '../pegline';
import { SYNCED_TABLES } from '../storage/records';
import { fileOf, isNewer, readEntry, type Entry } from './entries';
import { bookmark, forgetCloud, markAsInCloud, queued, setBookmark } from './marks';
import { merge, withOwnFiles, type WantedFile } from './merge';
import { SyncPause, type Parcel, type SyncStore } from './sync-store';

export interface Transfer {
  direction: 'receiving' | 'sending';
  /** From 0 to 1. */
  progress: number;
}

interface Session {
  storage: Storage;
  cloud: SyncStore;
  signal: AbortSignal;
  onTransfer(transfer: Transfer): void;
}

/** Work is committed in steps of this size, so a dropped connection costs little. */
const FILES_PER_STEP = 20;
const RECORDS_PER_STEP = 400;
const TYPICAL_FILE_BYTES = 4 * 1024 * 1024;

const weightOf = (entry: Entry): number => (fileOf(entry) ? RECORDS_PER_STEP / FILES_PER_STEP : 1);

function parcelOf({ services }: Storage, entry: Entry): Parcel {
  const path = fileOf(entry);
  return { ...entry, fileUri: path && services.files.uri(path) };
}

async function requireSameAccount({ storage: { store }, cloud }: Session): Promise<void> {
  const { account } = await cloud.status();
  const known = bookmark(store, 'account');
  if (known === null) await store.write((tx) => setBookmark(tx, 'account', account));
  else if (known !== account) throw new SyncPause('accountChanged');
}

/** Children, pieces and recordings a few at a time; then every list and delete at once, when all they name is here. */
function inSteps(entries: Entry[]): Entry[][] {
  const [early, last] = partition(
    sortBy(entries, ({ table }) => SYNCED_TABLES.indexOf(table)),
    (entry): boolean => !!fileOf(entry) || (entry.table === 'children' && !entry.record.deleted),
  );
  return [...chunk(early, FILES_PER_STEP), last].filter((step) => step.length > 0);
}

async function receive({ storage, cloud, signal, onTransfer }: Session): Promise<void> {
  const { store, vault } = storage;
  const pulled = await cloud.pull(bookmark(store, 'cursor'));
  const entries = withOwnFiles(store.getState(), compact(pulled.entries.map(readEntry)));
  const steps = await store.write((tx) =>
    inSteps(entries.filter(({ table, record }) => isNewer(record, tx.version(table, record.id)))),
  );
  const fetchFiles = async (wanted: WantedFile[]): Promise<void> => {
    await vault.requireSpace(wanted.length * TYPICAL_FILE_BYTES);
    await pulled.fetchFiles(wanted.map(({ entry }) => parcelOf(storage, entry)));
    for (const { path } of wanted) {
      if ((await storage.services.files.size(path)) === null) throw new Error('A file didn’t arrive.');
    }
  };

  for (const [index, step] of steps.entries()) {
    throwIfCancelled(signal);
    onTransfer({ direction: 'receiving', progress: index / steps.length });
    await merge(storage, step, { fetchFiles });
  }
  await store.write((tx) => {
    if (pulled.complete) forgetCloud(tx, 'account');
    markAsInCloud(tx, entries);
    setBookmark(tx, 'cursor', pulled.cursor);
  });
}

function nextStep(queue: Iterable<Entry>): Entry[] {
  const step: Entry[] = [];
  let room = RECORDS_PER_STEP;
  for (const entry of queue) {
    room -= weightOf(entry);
    if (room < 0) break;
    step.push(entry);
  }
  return step;
}

/** Returns whether there was anything to send. */
async function send(session: Session): Promise<boolean> {
  const { storage, cloud, signal, onTransfer } = session;
  const total = sumBy([...queued(storage.store)], weightOf);
  let sent = 0;
  while (sent < total) {
    // Read afresh, since pieces may be edited or deleted during a long upload.
    const step = nextStep(queued(storage.store));
    if (step.length === 0) break;
    onTransfer({ direction: 'sending', progress: sent / total });
    await requireSameAccount(session);
    throwIfCancelled(signal);
    await cloud.push(step.map((entry) => parcelOf(storage, entry)));
    await storage.store.write((tx) => markAsInCloud(tx, step));
    sent += sumBy(step, weightOf);
  }
  return sent > 0;
}

/** Receives and sends until this device and the cloud hold the same. It can be cut short at any point. */
export async function exchange(session: Session): Promise<void> {
  do {
    await requireSameAccount(session);
    await receive(session);
  } while (await send(session));
}
