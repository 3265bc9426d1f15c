import noop from 'lodash/noop';
import sortBy from 'lodash/sortBy';

import { isOutOfSpace } from '../base/errors';
import { recipeIn } from '../base/recipe';
import { throwIfCancelled, type WorkOptions } from '../base/work';
import { existingId } from '../library/artworks';
import { ALBUM, appendItems } from '../library/collections';
import { shareLight } from '../pictures/colour-batch';
import { derived } from '../storage/derived';
import type { Card, Draft } from '../storage/local-records';
import type { Storage } from '../storage/storage';
import type { Transaction } from '../storage/transaction';
import { emptyBin, removeCards } from './bin';
import { isDraft } from './cards';
import { forgetChoicesIfEmpty, type BatchDetails } from './choices';
import type { Scanning } from './intake';
import { labelsOf } from './labels';
import type { IncomingPhoto } from './shots';

/** After a batch of this many the paper is likely to go, so the Library suggests a backup. */
const LARGE_BATCH = 10;

/** Everything in Review, in the order that it was taken. */
export const listCards = derived(['shots', 'drafts'], ({ shots, drafts }) => {
  const retaken = new Set([...shots.values()].map(({ replaces }) => replaces));
  const shown = [...drafts.values()].filter(({ id, binned }) => !binned && !retaken.has(id));
  return sortBy([...shots.values(), ...shown], 'position');
});

export const listCardIds = derived(['shots', 'drafts'], (records) => listCards(records).map(({ id }) => id));

/** The cards that are ready to be edited. */
export const listDrafts = derived(['shots', 'drafts'], (records) => listCards(records).filter(isDraft));

/** Resolves once the batch holds a card for every photo. Review names any that then can't be fetched or read. */
export const addPhotos = ({ intake }: Scanning, photos: IncomingPhoto[]): Promise<void> =>
  intake.addPicked(photos);

export function discardCards({ store }: Storage, ids: string[]): Promise<void> {
  return store.write((tx) => removeCards(tx, ids));
}

export function discardBatch({ store }: Storage): Promise<void> {
  return store.write((tx) => {
    removeCards(tx, [...tx.before.shots.keys(), ...tx.before.drafts.keys()]);
    forgetChoicesIfEmpty(tx);
  });
}

/** The artwork takes over the draft's id, original and picture, so no file moves. */
function keepDraft(tx: Transaction, draft: Draft, details: BatchDetails, createdAt: number): string {
  const labels = labelsOf(draft, details);
  tx.remove('drafts', draft.id);
  return tx.put('artworks', draft.id, {
    ...recipeIn(draft),
    ...labels,
    childId: existingId(tx, 'children', labels.childId),
    source: draft.source,
    createdAt,
  }).id;
}

function keepDrafts(tx: Transaction, ids: Set<string>, details: BatchDetails): string[] {
  const kept = listDrafts(tx.before)
    .filter(({ id }) => ids.has(id))
    // A millisecond apart, so that `createdAt` holds the capture order.
    .map((draft, index) => keepDraft(tx, draft, details, tx.now + index));
  if (details.albumId) appendItems(tx, ALBUM, details.albumId, kept);
  emptyBin(tx);
  forgetChoicesIfEmpty(tx);
  return kept;
}

/** Makes a card ready to be saved, and returns the ids of its pieces: a shot may turn out to hold several. */
async function finishCard({ store, intake, pictureMaker }: Scanning, card: Card): Promise<string[]> {
  await intake.finish(card.id);
  const photo = store.getState().drafts.get(card.id)?.originalPath;
  const pieces = isDraft(card)
    ? [card]
    : listDrafts(store.getState()).filter(({ originalPath }) => originalPath === photo);
  for (const { id } of pieces) await pictureMaker.finish(id);
  return pieces.map(({ id }) => id);
}

/**
 * Finishes each card's picture, commits them together and returns their ids. A card that fails stays in the batch,
 * as do all after it on a full disk: the others are saved, and then the failure is thrown. Files that Review has
 * already named as unreadable are dropped; one that only now turns out so stays, to be named.
 */
export async function saveBatch(
  library: Scanning,
  details: BatchDetails,
  { signal, onProgress }: WorkOptions = {},
): Promise<string[]> {
  const { store, intake, settings } = library;
  const unreadable = listCardIds(store.getState()).filter(intake.isHopeless);
  await store.write((tx) => {
    removeCards(tx, unreadable);
    emptyBin(tx);
  });
  const cards = listCards(store.getState());
  await settings.update({
    lastChildId: details.childId,
    ...(cards.length >= LARGE_BATCH && { backupSuggestion: 'due' }),
  });
  const finished = new Set<string>();
  let failure: unknown;
  for (const [index, card] of cards.entries()) {
    onProgress?.(index, cards.length);
    try {
      for (const id of await finishCard(library, card)) finished.add(id);
    } catch (error) {
      if (!intake.isHopeless(card.id)) failure = error;
    }
    throwIfCancelled(signal);
    if (isOutOfSpace(failure)) break;
  }
  await shareLight(library).catch(noop);
  const saved = await store.write((tx) => keepDrafts(tx, finished, details));
  if (failure) throw failure;
  return saved;
}
