import { SYNCED_TABLES } from '../storage/records';
import type { Snapshot } from '../storage/transaction';

/** The Library suggests a backup once this many pieces are in none. */
export const SUGGEST_AFTER_PIECES = 50;

export const piecesSince = ({ artworks }: Snapshot, lastBackupAt: number | null): number =>
  [...artworks.values()].filter(({ createdAt }) => createdAt > (lastBackupAt ?? -Infinity)).length;

/** Whether anything was added or edited since: a title or a voice note counts as much as a piece. */
export const changedSince = (snapshot: Snapshot, lastBackupAt: number): boolean =>
  SYNCED_TABLES.some((table) =>
    [...snapshot[table].values()].some(({ updatedAt }) => updatedAt > lastBackupAt),
  );
