import once from 'lodash/once';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { entriesIn, type Entry } from '../merge/entries';
import { writeFile } from '../storage/file-keeper';
import { SYNCED_TABLES } from '../storage/records';
import type { SettingValues } from '../storage/settings';
import type { Snapshot } from '../storage/snapshot';
import { versionOf } from '../storage/stamps';
import type { Storage } from '../storage/storage';
import { keyOf } from '../storage/tables';

/** A file of its own, since it grows with the library and no launch needs it. */
const PATH = 'state/backed-up.json';
/** The Library suggests a backup once this many pieces are in none. */
const SUGGEST_AFTER_PIECES = 50;

const schema = z.object({
  versions: z.array(z.tuple([z.string(), z.string()])),
  damaged: z.array(z.string()),
});

/** By `keyOf`, the version of each record that a backup is known to hold. */
export type BackedUp = ReadonlyMap<string, string>;

export interface BackupStatus {
  /** Null until it is loaded. */
  backedUp: StoreApi<BackedUp | null>;
  load(): Promise<unknown>;
  /** The paths whose copies a restore found damaged, for the next backup to check. */
  damaged(): Promise<string[]>;
  noteBackup(entries: Entry[], createdAt: number): Promise<void>;
  /** Adds what a restored backup holds. */
  noteRestore(entries: Entry[], damaged: string[]): Promise<void>;
}

const versionsOf = (entries: Entry[]): [string, string][] =>
  entries.map((entry) => [keyOf(entry), versionOf(entry.record)]);

export function createBackupStatus({ services: { files }, store, settings }: Storage): BackupStatus {
  const backedUp = createStore<BackedUp | null>(() => null);
  let damaged: string[] = [];

  /** Without the file, only what this device itself wrote before its last backup is sure to be in it. */
  function inferred(): z.infer<typeof schema> {
    const { deviceId, lastBackupAt } = settings.getState();
    const isIn = ({ record }: Entry): boolean =>
      record.updatedBy === deviceId && record.updatedAt <= (lastBackupAt ?? -Infinity);
    return { versions: versionsOf([...entriesIn(store.rows)].filter(isIn)), damaged: [] };
  }

  function show(state: z.infer<typeof schema>): void {
    damaged = state.damaged;
    backedUp.setState(new Map(state.versions), true);
  }

  const load = once(() =>
    files
      .read(PATH)
      .then((bytes) => schema.parse(JSON.parse(new TextDecoder().decode(bytes))))
      .catch(inferred)
      .then(show),
  );

  function save(state: z.infer<typeof schema>): Promise<void> {
    show(state);
    return writeFile(files, PATH, new TextEncoder().encode(JSON.stringify(state)));
  }

  return {
    backedUp,
    load,
    damaged: () => load().then(() => damaged),
    async noteBackup(entries, lastBackupAt) {
      await load();
      await save({ versions: versionsOf(entries), damaged: [] });
      await settings.update({ lastBackupAt, backupSuggestion: 'none' });
    },
    async noteRestore(entries, found) {
      await load();
      const known = backedUp.getState() ?? new Map<string, string>();
      const isCurrent = ({ table, record }: Entry): boolean => store.rows[table].get(record.id) === record;
      const news = entries.filter((entry) => isCurrent(entry) || !known.has(keyOf(entry)));
      await save({
        versions: [...new Map([...known, ...versionsOf(news)])],
        damaged: [...damaged, ...found],
      });
    },
  };
}

export function piecesInNoBackup({ artworks }: Snapshot, backedUp: BackedUp): number {
  let count = 0;
  for (const record of artworks.values()) if (!backedUp.has(keyOf({ table: 'artworks', record }))) count++;
  return count;
}

/** A title or a voice note counts as much as a piece. */
export const isAllBackedUp = (snapshot: Snapshot, backedUp: BackedUp): boolean =>
  SYNCED_TABLES.every((table) =>
    [...snapshot[table].values()].every(
      (record) => backedUp.get(keyOf({ table, record })) === versionOf(record),
    ),
  );

/** After each large batch, and once between backups when many pieces are in none. */
export const isWorthSuggesting = (suggestion: SettingValues['backupSuggestion'], pieces: number): boolean =>
  suggestion !== 'answered' && pieces >= (suggestion === 'due' ? 1 : SUGGEST_AFTER_PIECES);
