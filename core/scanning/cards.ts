import pick from 'lodash/pick';
import range from 'lodash/range';

import type { Card, CardFields, Draft } from '../storage/local-records';
import type { Snapshot } from '../storage/snapshot';
import type { Transaction } from '../storage/transaction';

/** Takes back the change that returned it. */
export type Undo = () => Promise<void>;

export type OwnLabels = Pick<CardFields, 'title' | 'ownChild' | 'childId' | 'madeOn'>;

export const isDraft = (card: Card): card is Draft => 'cropQuad' in card;

export const cardOf = ({ shots, drafts }: Snapshot, id: string): Card | undefined =>
  drafts.get(id) ?? shots.get(id);

export const ownLabelsOf = (card: OwnLabels): OwnLabels =>
  pick(card, 'title', 'ownChild', 'childId', 'madeOn');

/** In no order, and with those in the bin. */
export const everyCard = (tx: Transaction): Card[] => [...tx.all('shots'), ...tx.all('drafts')];

export const updateCard = (tx: Transaction, id: string, patch: Partial<CardFields>): void =>
  tx.update(tx.get('shots', id) ? 'shots' : 'drafts', id, patch);

export const nextPosition = (tx: Transaction): number =>
  Math.max(0, ...everyCard(tx).map(({ position }) => Math.floor(position) + 1));

/** Places for that many new cards, between this place and the next card's. */
export function positionsAfter(tx: Transaction, position: number, count: number): number[] {
  const later = everyCard(tx).flatMap((card) => (card.position > position ? card.position : []));
  const step = (Math.min(position + 1, ...later) - position) / (count + 1);
  return range(1, count + 1).map((index) => position + index * step);
}
