import { isWholePhoto } from '../base/geometry';
import type { Card, Draft } from '../storage/local-records';
import type { Storage } from '../storage/storage';
import type { Transaction } from '../storage/transaction';
import { foundCropOf } from './adjustments';
import { cardOf, isDraft, updateCard } from './cards';
import { canSplit, split } from './pieces';

/** An import in which a sheet was found, and whose crop is still as it arrived. */
export const isCropOffered = ({ source, foundQuad, cropQuad, cropChosen }: Draft): boolean =>
  source === 'import' && !cropChosen && !!foundQuad && isWholePhoto(cropQuad);

const isColourOffered = ({ source, colour, colourChosen }: Card): boolean =>
  source === 'import' && !colourChosen && colour === 'asShot';

export const isUntidy = (draft: Draft): boolean => isColourOffered(draft) || isCropOffered(draft);

function tidy(storage: Storage, tx: Transaction, card: Card): void {
  if (isColourOffered(card)) updateCard(tx, card.id, { colour: 'auto' });
  if (!isDraft(card)) return tx.update('shots', card.id, { autoCrop: true });
  if (!isCropOffered(card)) return;
  if (canSplit(tx.before, card)) split(storage, tx, card.id);
  else tx.update('drafts', card.id, { ...foundCropOf(card) });
}

/** Treats imports as scans are treated, but leaves any crop or colour that the user chose. */
export function tidyImports(storage: Storage, ids: string[]): Promise<void> {
  return storage.store.write(
    (tx) => ids.flatMap((id) => cardOf(tx.before, id) ?? []).forEach((card) => tidy(storage, tx, card)),
    { showAtOnce: true },
  );
}
