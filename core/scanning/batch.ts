import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import { isOutOfSpace, NoSpaceError, UserError } from '../base/errors';
import type { MadeOn } from '../base/made-on';
import { recipeIn } from '../base/recipe';
import { listed, quoted } from '../base/words';
import { throwIfCancelled, type WorkOptions } from '../base/work';
import { existingId } from '../library/artworks';
import { ALBUM, appendItems } from '../library/collections';
import { derived } from '../storage/derived';
import type { Draft } from '../storage/local-records';
import type { Storage } from '../storage/storage';
import type { Transaction } from '../storage/transaction';
import { binnedIds, removeCards } from './bin';
import type { IncomingPhoto, Scanning } from './intake';

/** After a batch of this many the paper is likely to go, so the Library suggests a backup. */
const LARGE_BATCH = 10;

export interface BatchDetails {
  childId: string | null;
  albumId: string | null;
  madeOn: MadeOn;
  /** `madeOn` is then only for photos that carry no date. */
  ownDates?: boolean;
}

/** Everything in Review, in the order that it was taken. */
export const listCards = derived(['shots', 'drafts'], ({ shots, drafts }) => {
  const retaken = new Set([...shots.values()].map(({ replaces }) => replaces));
  const shown = [...drafts.values()].filter(({ id, binned }) => !binned && !retaken.has(id));
  return sortBy([...shots.values(), ...shown], 'position');
});

export const listCardIds = derived(['shots', 'drafts'], (records) => listCards(records).map(({ id }) => id));

/** The cards that are ready to be edited. */
export const listDrafts = derived(['shots', 'drafts'], (records) =>
  listCards(records).filter((card) => 'cropQuad' in card),
);

/** Takes in every photo that it can, in order, and then fails with the names of those it couldn't. */
export async function addPhotos(
  { intake }: Scanning,
  photos: IncomingPhoto[],
  onAdded?: () => void,
): Promise<void> {
  const missed: { name: string; error: unknown }[] = [];
  for (const photo of photos)
    await intake.add(photo).then(onAdded, (error: unknown) => missed.push({ name: photo.name, error }));
  if (missed.length === 0) return;
  const names = listed(
    missed.map(({ name }) => quoted(name)),
    3,
  );
  const advice = missed.some(({ error }) => isOutOfSpace(error))
    ? new NoSpaceError().message
    : 'Please try again.';
  throw new UserError(`${names} couldn’t be added. ${advice}`);
}

export function discardCards({ store }: Storage, ids: string[]): Promise<void> {
  return store.write((tx) => removeCards(tx, ids));
}

export function discardBatch({ store }: Storage): Promise<void> {
  return store.write((tx) => removeCards(tx, [...tx.before.shots.keys(), ...tx.before.drafts.keys()]));
}

/** The artwork takes over the draft's id, original and picture, so no file moves. */
function keepDraft(tx: Transaction, draft: Draft, details: BatchDetails, createdAt: number): string {
  const { id, source, takenOn } = draft;
  tx.remove('drafts', id);
  return tx.put('artworks', id, {
    ...recipeIn(draft),
    source,
    childId: existingId(tx, 'children', details.childId),
    madeOn: (details.ownDates && takenOn) || details.madeOn,
    createdAt,
  }).id;
}

function keepDrafts(tx: Transaction, ids: string[], details: BatchDetails): string[] {
  const kept = ids
    .flatMap((id) => tx.get('drafts', id) ?? [])
    .filter(({ binned }) => !binned)
    // A millisecond apart, so that `createdAt` holds the capture order.
    .map((draft, index) => keepDraft(tx, draft, details, tx.now + index));
  if (details.albumId) appendItems(tx, ALBUM, details.albumId, kept);
  return kept;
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
  const { store, intake, pictureMaker, settings } = library;
  const [unreadable, ids] = partition(listCardIds(store.getState()), intake.isHopeless);
  await store.write((tx) => removeCards(tx, [...unreadable, ...binnedIds(tx.before)]));
  await settings.update({
    lastChildId: details.childId,
    ...(ids.length >= LARGE_BATCH && { backupSuggestion: 'due' }),
  });
  const finished: string[] = [];
  let failure: unknown;
  for (const [index, id] of ids.entries()) {
    onProgress?.(index, ids.length);
    try {
      await intake.finish(id);
      await pictureMaker.finish(id);
      finished.push(id);
    } catch (error) {
      if (!intake.isHopeless(id)) failure = error;
    }
    throwIfCancelled(signal);
    if (isOutOfSpace(failure)) break;
  }
  const saved = await store.write((tx) => keepDrafts(tx, finished, details));
  if (failure) throw failure;
  return saved;
}
