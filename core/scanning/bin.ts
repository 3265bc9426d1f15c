import type { Storage } from '../pegline';
import type { Transaction } from '../storage/transaction';

export function removeCards(tx: Transaction, ids: string[]): void {
  for (const id of ids) {
    // A card that has been saved meanwhile has handed its picture on.
    if (tx.get('drafts', id)) tx.remove('pictures', id);
    tx.remove('drafts', id);
    tx.remove('shots', id);
  }
}

export function emptyBin(tx: Transaction): void {
  removeCards(
    tx,
    tx.all('drafts').flatMap(({ id, binned }) => (binned ? id : [])),
  );
}

/** Deletes a draft. That can be undone until the next is deleted, the batch is saved or the app restarts. */
export function binDraft({ store }: Storage, id: string): Promise<void> {
  return store.write(
    (tx) => {
      if (tx.get('drafts', id)?.binned !== false) return;
      emptyBin(tx);
      tx.update('drafts', id, { binned: true });
    },
    { showAtOnce: true },
  );
}

export function restoreDraft({ store }: Storage, id: string): Promise<void> {
  return store.write((tx) => tx.update('drafts', id, { binned: false }));
}
