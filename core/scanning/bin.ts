import type { Draft } from '../storage/local-records';
import type { Snapshot } from '../storage/snapshot';
import type { Storage } from '../storage/storage';
import type { Transaction } from '../storage/transaction';
import { ownLabelsOf } from './cards';

export function removeCards(tx: Transaction, ids: string[]): void {
  for (const id of ids) {
    // A card that has been saved meanwhile has handed its picture on.
    if (tx.get('drafts', id)) tx.remove('pictures', id);
    tx.remove('drafts', id);
    tx.remove('shots', id);
  }
}

/** The drafts that the user deleted. The bin also holds each retaken card's earlier photos. */
export function deletedIds({ drafts }: Snapshot): string[] {
  const retaken = new Set([...drafts.values()].map(({ replaces }) => replaces));
  return [...drafts.values()].flatMap(({ id, binned }) => (binned && !retaken.has(id) ? id : []));
}

/** What is in the bin, but for the earlier photos of cards that are still in the batch. */
export function disposableIds(drafts: Draft[]): string[] {
  const bin = new Map(drafts.flatMap((draft) => (draft.binned ? [[draft.id, draft] as const] : [])));
  const keepEarlier = ({ replaces }: Draft): void => {
    const earlier = replaces ? bin.get(replaces) : undefined;
    if (earlier && bin.delete(earlier.id)) keepEarlier(earlier);
  };
  drafts.filter(({ binned }) => !binned).forEach(keepEarlier);
  return [...bin.keys()];
}

export const emptyBin = (tx: Transaction): void => removeCards(tx, disposableIds(tx.all('drafts')));

/** Deletes drafts, or brings them back. The bin is emptied by Save, and at the next start. */
export function setBinned({ store }: Storage, ids: string[], binned: boolean): Promise<void> {
  return store.write((tx) => ids.forEach((id) => tx.update('drafts', id, { binned })), { showAtOnce: true });
}

/** Gives a card its earlier photo back, with the labels that it has now. The retake goes to the bin. */
export function undoRetake({ store }: Storage, id: string): Promise<void> {
  return store.write(
    (tx) => {
      const retake = tx.get('drafts', id);
      if (!retake?.replaces || !tx.get('drafts', retake.replaces)) return;
      tx.update('drafts', retake.replaces, { ...ownLabelsOf(retake), binned: false });
      tx.update('drafts', id, { binned: true, replaces: null });
    },
    { showAtOnce: true },
  );
}
