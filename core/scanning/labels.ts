import pick from 'lodash/pick';

import { toMadeOn } from '../base/made-on';
import { checked } from '../base/rules';
import { artworkRule, existingId } from '../library/artworks';
import type { Card } from '../storage/local-records';
import type { Artwork } from '../storage/records';
import type { Snapshot } from '../storage/snapshot';
import type { Storage } from '../storage/storage';
import type { Transaction } from '../storage/transaction';
import { cardOf, everyCard, isDraft, updateCard, type OwnLabels, type Undo } from './cards';
import { choicesOf, forgetChoicesIfEmpty, keepChoices, type BatchDetails } from './choices';

export type Labels = Pick<Artwork, 'title' | 'childId' | 'madeOn'>;
/** The labels that a pile of pieces shares. */
export type ChildAndDate = Omit<Labels, 'title'>;

const labelsRule = artworkRule.pick({ title: true, childId: true, madeOn: true }).partial();

/** A card's own labels come first, then the date in its photo if that is wanted, then the batch's. */
export const labelsOf = (card: Card, batch: BatchDetails): Labels => ({
  title: card.title,
  childId: card.ownChild ? card.childId : batch.childId,
  madeOn: card.madeOn ?? ((batch.ownDates && isDraft(card) && card.takenOn) || batch.madeOn),
});

export const hasOwn = (card: Card, field: keyof ChildAndDate): boolean =>
  field === 'childId' ? card.ownChild : card.madeOn !== null;

/** The labels of a saved piece, or those that a card would be saved with. */
export function labelsById(storage: Storage, records: Snapshot, id: string): Labels | undefined {
  const card = cardOf(records, id);
  return card ? labelsOf(card, choicesOf(storage, records)) : records.artworks.get(id);
}

/** The edit that takes another back. */
type Reversal = (tx: Transaction) => void;

function labelCard(tx: Transaction, card: Card, own: Partial<OwnLabels>): Reversal {
  updateCard(tx, card.id, own);
  return (later) => updateCard(later, card.id, pick(card, Object.keys(own)));
}

function labelPiece(tx: Transaction, id: string, labels: Partial<Labels>): Reversal {
  const card = cardOf(tx.before, id);
  if (card) return labelCard(tx, card, { ...labels, ...('childId' in labels && { ownChild: true }) });
  const before = pick(tx.get('artworks', id), Object.keys(labels));
  tx.update('artworks', id, labels);
  return (later) => later.update('artworks', id, before);
}

async function withUndo({ store }: Storage, edit: (tx: Transaction) => Reversal[]): Promise<Undo> {
  const reversals = await store.write(edit, { showAtOnce: true });
  return () => store.write((tx) => reversals.forEach((reverse) => reverse(tx)));
}

/** Labels cards or saved pieces. */
export const labelPieces = (storage: Storage, ids: string[], edit: Partial<Labels>): Promise<Undo> =>
  withUndo(storage, (tx) => {
    const labels = checked(labelsRule, edit);
    if (labels.childId) labels.childId = existingId(tx, 'children', labels.childId);
    return ids.map((id) => labelPiece(tx, id, labels));
  });

/** Gives other pieces one piece's child and date, as the write finds them. */
export const passOnLabels = (storage: Storage, from: string, ids: string[]): Promise<Undo> =>
  withUndo(storage, (tx) => {
    const labels = pick(labelsById(storage, tx.before, from), 'childId', 'madeOn');
    return ids.map((id) => labelPiece(tx, id, labels));
  });

const AS_THE_BATCH = { childId: { ownChild: false, childId: null }, madeOn: { madeOn: null } };

/** Drops every card's own child or date, so that the batch's counts for all. */
export const followBatch = (storage: Storage, field: keyof ChildAndDate): Promise<Undo> =>
  withUndo(storage, (tx) => everyCard(tx).map((card) => labelCard(tx, card, AS_THE_BATCH[field])));

function beginPile(storage: Storage, tx: Transaction, next: Partial<ChildAndDate>): void {
  const batch = choicesOf(storage, tx.before);
  const changes = (field: keyof ChildAndDate): boolean => field in next && next[field] !== batch[field];
  for (const card of everyCard(tx)) {
    const { childId, madeOn } = labelsOf(card, batch);
    const mayBeDated = batch.ownDates && (isDraft(card) ? card.takenOn : card.source === 'import');
    if (changes('childId') && childId) updateCard(tx, card.id, { childId, ownChild: true });
    if (changes('madeOn') && !mayBeDated) updateCard(tx, card.id, { madeOn });
  }
  keepChoices(storage, tx, next);
}

/** Labels the pieces still to come. The cards so far keep their date, and their child if they have one. */
export const startPile = (storage: Storage, next: Partial<ChildAndDate>): Promise<void> =>
  storage.store.write((tx) => beginPile(storage, tx, next), { showAtOnce: true });

/** What comes in through Add is dated today, even if it joins a kept batch. */
export const startAdding = (storage: Storage): Promise<void> =>
  storage.store.write((tx) => {
    if (tx.before.batchChoices.size === 0) return;
    beginPile(storage, tx, { madeOn: toMadeOn(tx.now) });
    forgetChoicesIfEmpty(tx);
  });
