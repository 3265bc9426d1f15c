import type { Snapshot } from '../storage/transaction';

/** The Library suggests a backup once this many pieces are in none. */
export const SUGGEST_AFTER_PIECES = 50;

export const piecesSince = ({ artworks }: Snapshot, lastBackupAt: number | null): number =>
  [...artworks.values()].filter(({ createdAt }) => createdAt > (lastBackupAt ?? -Infinity)).length;
