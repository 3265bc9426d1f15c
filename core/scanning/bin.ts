import type { Snapshot } from '../storage/snapshot';
import type { Storage } from '../storage/storage';
import type { Transaction } from '../storage/transaction';

export function removeCards(tx: Transaction, ids: string[]): void {
  for (const id of ids) {
    // A card that has been saved meanwhile has handed its picture on.
    if (tx.get('drafts', id)) tx.remove('pictures', id);
    tx.remove('drafts', id);
    tx.remove('shots', id);
  }
}

export const binnedIds = ({ drafts }: Snapshot): string[] =>
  [...drafts.values()].flatMap(({ id, binned }) => (binned ? id : []));

/** Deletes drafts, or brings them back. The bin is emptied by Save, and at the next start. */
export function setBinned({ store }: Storage, ids: string[], binned: boolean): Promise<void> {
  return store.write((tx) => ids.forEach((id) => tx.update('drafts', id, { binned })), { showAtOnce: true });
}
