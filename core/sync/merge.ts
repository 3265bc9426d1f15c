import type { Storage } from '../pegline';
import { filesOf, type Picture } from '../storage/records';
import type { Snapshot, Transaction } from '../storage/transaction';
import { isNewer, type Entry } from './entries';
import { mend } from './mend';

/** An artwork from a backup brings its picture, which spares the darkroom from making it again. */
export type Arrival = Entry & { picture?: Picture };

export interface WantedFile {
  entry: Entry;
  path: string;
}

interface Source {
  /** Puts each file at its path in the document folder. */
  fetchFiles(wanted: WantedFile[]): Promise<void>;
  /** Brings back records that were deleted here, however lately. */
  revive?: boolean;
}

const filesWith = ({ record, picture }: Arrival): string[] =>
  record.deleted ? [] : [...filesOf(record), ...(picture ? filesOf(picture) : [])];

/** The id of each file's record, by path. */
function fileOwners(snapshot: Snapshot): Map<string, string> {
  const owners = new Map<string, string>();
  for (const table of ['drafts', 'artworks', 'pictures', 'voiceNotes'] as const) {
    for (const record of snapshot[table].values()) {
      for (const path of filesOf(record)) owners.set(path, record.id);
    }
  }
  return owners;
}

/** Leaves out arrivals that name another record's file, which merging them would overwrite. */
export function withOwnFiles(snapshot: Snapshot, arrivals: Arrival[]): Arrival[] {
  const owners = fileOwners(snapshot);
  return arrivals.filter((arrival) =>
    filesWith(arrival).every((path) => {
      if (!owners.has(path)) owners.set(path, arrival.record.id);
      return owners.get(path) === arrival.record.id;
    }),
  );
}

function winnersAmong(tx: Transaction, arrivals: Arrival[], revive: boolean): Arrival[] {
  return arrivals.flatMap((arrival) => {
    const held = tx.version(arrival.table, arrival.record.id);
    if (!isNewer(arrival.record, held) && !(revive && held?.deleted)) return [];
    return tx.get('pictures', arrival.record.id) ? { ...arrival, picture: undefined } : arrival;
  });
}

function filesLacking(tx: Transaction, entry: Arrival): WantedFile[] {
  const held = tx.get(entry.table, entry.record.id) ?? tx.get('drafts', entry.record.id);
  return filesWith(entry).flatMap((path) => (held && filesOf(held).includes(path) ? [] : { entry, path }));
}

function take(tx: Transaction, { table, record, picture }: Arrival): void {
  // What comes back from a later delete is a new edit, or the next sync would delete it again.
  if (isNewer(record, tx.version(table, record.id))) tx.place(table, record);
  else tx.put(table, record.id, record);
  if (table !== 'artworks') return;
  // A phone that was set up as a copy of another may still hold the piece as a draft.
  tx.remove('drafts', record.id);
  if (record.deleted) tx.remove('pictures', record.id);
  else if (picture) tx.place('pictures', picture);
}

/**
 * Takes in the arrivals that are newer than what the library holds, all of them or none, and returns those.
 * Their files are fetched first, so no record is ever without its file.
 */
export function merge(
  { store, vault, betweenMerges }: Storage,
  arrivals: Arrival[],
  { fetchFiles, revive = false }: Source,
): Promise<Entry[]> {
  const fetched = new Set<string>();

  function attempt(tx: Transaction): { winners: Arrival[]; wanted: WantedFile[] } {
    const winners = winnersAmong(tx, arrivals, revive);
    const wanted = winners
      .flatMap((winner) => filesLacking(tx, winner))
      .filter(({ path }) => !fetched.has(path));
    if (winners.length > 0 && wanted.length === 0) {
      for (const winner of winners) take(tx, winner);
      mend(tx);
    }
    return { winners, wanted };
  }

  return betweenMerges(async () => {
    try {
      // The user goes on editing while files arrive, so each attempt decides afresh.
      for (;;) {
        const { winners, wanted } = await store.write(attempt);
        if (wanted.length === 0) return winners;
        for (const { path } of wanted) fetched.add(path);
        await fetchFiles(wanted);
      }
    } finally {
      if (fetched.size > 0) {
        const owners = fileOwners(store.getState());
        await vault.discard([...fetched].filter((path) => !owners.has(path)));
      }
    }
  });
}
