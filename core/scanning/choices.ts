import { toMadeOn, type MadeOn } from '../base/made-on';
import type { Snapshot } from '../storage/snapshot';
import type { Storage } from '../storage/storage';
import type { Transaction } from '../storage/transaction';
import { everyCard, isDraft } from './cards';

const ID = 'batch';

/** What every piece in the batch gets, unless it has its own. */
export interface BatchDetails {
  childId: string | null;
  albumId: string | null;
  madeOn: MadeOn;
  /** `madeOn` is then only for photos that carry no date. */
  ownDates?: boolean;
}

/** Until the user chooses, a batch is dated today, and is for the last batch's child or else for the only child. */
export function choicesOf(
  { services, settings }: Storage,
  { batchChoices, children }: Snapshot,
): BatchDetails {
  const chosen = batchChoices.get(ID);
  const madeOn = chosen?.madeOn ?? toMadeOn(services.now());
  if (chosen) return { childId: chosen.childId, albumId: chosen.albumId, madeOn, ownDates: chosen.ownDates };
  const { lastChildId } = settings.getState();
  const onlyChildId = children.size === 1 ? [...children.keys()][0] : null;
  const childId = lastChildId && children.has(lastChildId) ? lastChildId : onlyChildId;
  return { childId, albumId: null, madeOn, ownDates: false };
}

/** Writes the choices down, so that the date no longer moves with the calendar. */
export function keepChoices(storage: Storage, tx: Transaction, patch: Partial<BatchDetails> = {}): void {
  const choices = { ...choicesOf(storage, tx.before), ...patch };
  if (tx.get('batchChoices', ID)) tx.update('batchChoices', ID, choices);
  else tx.put('batchChoices', ID, choices);
}

export const chooseForBatch = (storage: Storage, patch: Partial<BatchDetails>): Promise<void> =>
  storage.store.write((tx) => keepChoices(storage, tx, patch), { showAtOnce: true });

const isEmpty = (tx: Transaction): boolean => everyCard(tx).every((card) => isDraft(card) && card.binned);

export function forgetChoicesIfEmpty(tx: Transaction): void {
  if (isEmpty(tx)) tx.remove('batchChoices', ID);
}

/** At a launch, an empty batch starts afresh, and one with cards keeps its date. */
export function renewChoices(storage: Storage, tx: Transaction): void {
  if (isEmpty(tx)) tx.remove('batchChoices', ID);
  else keepChoices(storage, tx);
}
