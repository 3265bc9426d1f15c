import minBy from 'lodash/minBy';

import { distance } from '../base/geometry';
import type { Crop } from '../base/recipe';
import { cardSchema, type Draft, type Shot } from '../storage/local-records';
import type { Storage } from '../storage/storage';
import type { Fields } from '../storage/tables';
import type { Transaction } from '../storage/transaction';
import { cropAt } from './adjustments';
import { centreOf } from './piece-outlines';
import { addSiblings, foundAs } from './pieces';
import type { ReadPhoto } from './read-photo';

interface FoundPiece {
  crop: Crop;
}

/** A photo that has been read, and whose original is on disk. */
type StoredPhoto = ReadPhoto & Pick<Draft, 'originalPath' | 'sameAsOriginal'>;

/** The pieces that get a card now. A retake stays one card: the piece that lies where the old one did. */
function piecesToShow(tx: Transaction, shot: Shot, pieces: FoundPiece[]): FoundPiece[] {
  const retaken = shot.replaces && tx.get('drafts', shot.replaces);
  if (!retaken) return shot.autoCrop ? pieces : pieces.slice(0, 1);
  const nearest = minBy(pieces, ({ crop }) => distance(centreOf(crop.cropQuad), centreOf(retaken.cropQuad)));
  return nearest ? [nearest] : [];
}

function replaceShot(storage: Storage, tx: Transaction, shot: Shot, photo: StoredPhoto): Draft[] {
  const { original, originalPath, sameAsOriginal, finding, takenOn } = photo;
  const found = shot.precropped ? [] : finding.pieces.map((quad) => ({ crop: cropAt(quad) }));
  const [first, ...others] = piecesToShow(tx, shot, found).map(({ crop }): Partial<Fields<'drafts'>> => ({
    ...foundAs(crop),
    ...(shot.autoCrop && crop),
  }));
  tx.remove('shots', shot.id);
  if (shot.replaces) tx.update('drafts', shot.replaces, { binned: true });
  const draft = tx.put('drafts', shot.id, {
    ...cardSchema.parse(shot),
    originalPath,
    originalWidth: original.width,
    originalHeight: original.height,
    sameAsOriginal,
    foundQuad: null,
    foundPieces: found.length > 1 ? found.map(({ crop }) => crop) : [],
    doubtful: !shot.precropped && finding.doubtful,
    takenOn: shot.source === 'import' ? takenOn : null,
    ...first,
  });
  return [draft, ...addSiblings(storage, tx, draft, others)];
}

/** Stores a shot's photo once, and puts a draft for each of its pieces in the shot's place. */
export function makeDrafts(
  storage: Storage,
  id: string,
  photo: Omit<StoredPhoto, 'originalPath'>,
): Promise<void> {
  const { store, fileKeeper } = storage;
  return fileKeeper.withNewFiles(async (newFiles) => {
    const originalPath = await newFiles.write('originals', 'jpg', photo.original.bytes);
    const drafts = await store.write((tx) => {
      const shot = tx.get('shots', id);
      return shot && replaceShot(storage, tx, shot, { ...photo, originalPath });
    });
    if (!drafts) await fileKeeper.discard([originalPath]);
  });
}
