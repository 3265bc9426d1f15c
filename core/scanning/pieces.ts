import groupBy from 'lodash/groupBy';

import { UserError } from '../base/errors';
import { isConvex, isWholePhoto, partOf, WHOLE_PHOTO } from '../base/geometry';
import { recipeIn, type Crop, type Look } from '../base/recipe';
import { recipeOf } from '../pictures/picture-maker';
import { derived } from '../storage/derived';
import type { Draft } from '../storage/local-records';
import type { Snapshot } from '../storage/snapshot';
import type { Storage } from '../storage/storage';
import type { Fields } from '../storage/tables';
import type { Transaction } from '../storage/transaction';
import { cropAt } from './adjustments';
import { deletedIds, removeCards } from './bin';
import { positionsAfter, type Undo } from './cards';
import { findPiecesIn } from './outline-search';
import { centreOf, contains, outlineRound } from './piece-outlines';

const GONE = 'This piece has gone.';
const MIDDLE_OF_PHOTO = partOf(WHOLE_PHOTO, { left: 0.25, top: 0.25, right: 0.75, bottom: 0.75 });

/** What says something of one piece alone, and so isn't passed on to another from its photo. */
const UNSHARED = {
  title: '',
  replaces: null,
  blurred: false,
  glare: false,
  fingerprint: null,
  repeatOf: null,
};

const draftsByPhoto = derived(['drafts'], ({ drafts }) => groupBy([...drafts.values()], 'originalPath'));

/** The cards in Review that were cut from this draft's photo, itself among them. */
export const piecesOfPhoto = (records: Pick<Snapshot, 'drafts'>, { originalPath }: Draft): Draft[] =>
  (draftsByPhoto(records)[originalPath] ?? []).filter(({ binned }) => !binned);

/** Its photo shows several pieces, and it is the only card. */
export const canSplit = (records: Pick<Snapshot, 'drafts'>, { foundPieces, originalPath }: Draft): boolean =>
  foundPieces.length > 1 && draftsByPhoto(records)[originalPath]?.length === 1;

export const foundAs = (piece: Crop | null | undefined): Pick<Draft, 'foundQuad' | 'foundBends'> => ({
  foundQuad: piece?.cropQuad ?? null,
  foundBends: piece?.bends ?? null,
});

/** Puts more cards from a draft's photo right after it, with its turn, colour, child and date. */
export function addSiblings(
  { services }: Storage,
  tx: Transaction,
  draft: Draft,
  pieces: Partial<Fields<'drafts'>>[],
): Draft[] {
  return positionsAfter(tx, draft.position, pieces.length).map((position, index) =>
    tx.put('drafts', services.newId(), { ...draft, ...UNSHARED, ...pieces[index], position }),
  );
}

export function split(storage: Storage, tx: Transaction, id: string): void {
  const draft = tx.get('drafts', id);
  if (!draft || !canSplit(tx.before, draft)) return;
  const [first, ...others] = draft.foundPieces.map((crop) => ({
    ...crop,
    ...foundAs(crop),
    // The doubt that joining them raised is over.
    doubtful: draft.doubtful && !draft.cropChosen,
  }));
  tx.update('drafts', id, first);
  addSiblings(storage, tx, draft, others);
}

/** Gives each piece that was found in a card's photo a card of its own. */
export const splitIntoPieces = (storage: Storage, id: string): Promise<void> =>
  storage.store.write((tx) => split(storage, tx, id), { showAtOnce: true });

/** Makes one card of all those from this card's photo, with an outline round them all. */
export async function joinPieces({ store }: Storage, id: string): Promise<Undo> {
  const pieces = await store.write(
    (tx) => {
      const draft = tx.get('drafts', id);
      const all = draft ? draftsByPhoto(tx.before)[draft.originalPath] : [];
      const joined = all.filter((piece) => !piece.binned || deletedIds(tx.before).includes(piece.id));
      if (!draft || joined.length < 2) return [];
      const shown = joined.filter(({ binned }) => !binned);
      const crop = cropAt(outlineRound(shown.map(({ cropQuad }) => cropQuad)));
      const title = draft.title || shown.find((piece) => piece.title)?.title;
      removeCards(
        tx,
        joined.flatMap((piece) => (piece.id === id ? [] : piece.id)),
      );
      tx.update('drafts', id, { ...crop, ...foundAs(crop), title, cropChosen: true, doubtful: true });
      return joined;
    },
    { showAtOnce: true },
  );
  return () =>
    store.write((tx) => {
      const draft = tx.get('drafts', id);
      if (!draft || piecesOfPhoto(tx.before, draft).length !== 1) return;
      for (const piece of pieces) tx.place('drafts', piece);
    });
}

/** Where to start on another piece from this one's photo: a found piece that nothing shows yet, or else the middle. */
export async function anotherCrop(storage: Storage, id: string): Promise<Crop> {
  const records = storage.store.getState();
  const recipe = recipeOf(records, id);
  if (!recipe) throw new UserError(GONE);
  const taken = [...records.drafts.values(), ...records.artworks.values()]
    .filter((piece) => piece.originalPath === recipe.originalPath && !('binned' in piece && piece.binned))
    .flatMap(({ cropQuad }) => (isWholePhoto(cropQuad) ? [] : [cropQuad]));
  const found = records.drafts.get(id)?.foundPieces ?? (await findPiecesIn(storage, recipe));
  const isFree = ({ cropQuad }: Crop): boolean => !taken.some((quad) => contains(quad, centreOf(cropQuad)));
  return found.find(isFree) ?? cropAt(MIDDLE_OF_PHOTO);
}

/** Takes another piece from a draft's or a saved piece's photo, for the same child and date. Returns its id. */
export function addPieceFrom(storage: Storage, id: string, chosen: Partial<Look>): Promise<string> {
  return storage.store.write((tx) => {
    const look = { ...cropAt(MIDDLE_OF_PHOTO), ...chosen };
    if (!isConvex(look.cropQuad)) throw new UserError('The corners can’t cross.');
    const draft = tx.get('drafts', id);
    if (draft) {
      const found = draft.foundPieces.find(({ cropQuad }) => contains(cropQuad, centreOf(look.cropQuad)));
      return addSiblings(storage, tx, draft, [
        { ...look, ...foundAs(found), cropChosen: true, doubtful: false },
      ])[0].id;
    }
    const artwork = tx.get('artworks', id);
    if (!artwork) throw new UserError(GONE);
    const { childId, madeOn, source } = artwork;
    const piece = { ...recipeIn(artwork), ...look, childId, madeOn, source, createdAt: tx.now };
    return tx.put('artworks', storage.services.newId(), piece).id;
  });
}
