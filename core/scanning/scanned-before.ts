import type { Storage } from '../storage/storage';
import { listCardIds, listDrafts } from './batch';
import type { Fingerprinted } from './likeness';

/** By library, the last shot as the live view saw it. That is known before its card is ready, and after it is saved. */
const lastShots = new WeakMap<Storage['store'], { id: string; pieces: Fingerprinted[] }>();

export function rememberShot({ store }: Storage, id: string, pieces: Fingerprinted[]): void {
  lastShots.set(store, { id, pieces });
}

/** The pieces that the auto shutter must not take again. One that was deleted, or is being retaken, is not among them. */
export function scannedBefore({ store }: Storage, retaking?: string): Fingerprinted[] {
  const records = store.getState();
  const photoOf = (id: string): string | undefined => records.drafts.get(id)?.originalPath;
  const isRetaken = (id: string): boolean => !!retaking && photoOf(id) === photoOf(retaking);
  const last = lastShots.get(store);
  const kept = last && (records.artworks.has(last.id) || listCardIds(records).includes(last.id));
  return [
    ...listDrafts(records).filter(({ id }) => id !== retaking),
    ...(kept && !isRetaken(last.id) ? last.pieces : []),
  ];
}
