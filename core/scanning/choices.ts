import type { BatchChoices } from '../storage/local-records';
import type { Snapshot } from '../storage/snapshot';
import type { Storage } from '../storage/storage';
import type { Fields } from '../storage/tables';
import type { Transaction } from '../storage/transaction';

const ID = 'batch';

/** Until the user chooses, a batch is for the same child as the last one, or else for the only child. */
export function choicesOf({ batchChoices, children }: Snapshot, lastChildId: string | null): BatchChoices {
  const onlyChildId = children.size === 1 ? [...children.keys()][0] : null;
  const childId = lastChildId && children.has(lastChildId) ? lastChildId : onlyChildId;
  return batchChoices.get(ID) ?? { id: ID, childId, albumId: null, madeOn: null, ownDates: false };
}

export function chooseForBatch(
  { store, settings }: Storage,
  patch: Partial<Fields<'batchChoices'>>,
): Promise<void> {
  return store.write(
    (tx) => tx.place('batchChoices', { ...choicesOf(tx.before, settings.getState().lastChildId), ...patch }),
    { showAtOnce: true },
  );
}

export const forgetChoices = (tx: Transaction): void => tx.remove('batchChoices', ID);
