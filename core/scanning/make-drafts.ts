import isEqual from 'lodash/isEqual';
import minBy from 'lodash/minBy';

import { distance } from '../base/geometry';
import { largestOf, UNCROPPED, type Crop } from '../base/recipe';
import { writePreview } from '../pictures/picture-files';
import type { PieceChecks } from '../pixels/checks/check-piece';
import { cardSchema, type Draft, type Shot } from '../storage/local-records';
import type { Storage } from '../storage/storage';
import type { Fields } from '../storage/tables';
import type { Transaction } from '../storage/transaction';
import { findRepeat } from './likeness';
import { centreOf } from './piece-outlines';
import { addSiblings, foundAs } from './pieces';
import type { ReadPhoto } from './read-photo';

type Photo = ReadPhoto & Pick<Draft, 'sameAsOriginal'>;

/** A photo's files, once they are on disk. */
interface Stored {
  original: Pick<Draft, 'originalPath' | 'originalWidth' | 'originalHeight' | 'standIn'>;
  /** One for each of the photo's cards. */
  previews: Fields<'pictures'>[];
}

/** The found piece that each new card stands for. A retake stays one card: the piece that lies where the old one did. */
function piecesFor(tx: Transaction, shot: Shot, found: Crop[]): (Crop | null)[] {
  const retaken = shot.replaces && tx.get('drafts', shot.replaces);
  if (retaken)
    return [minBy(found, ({ cropQuad }) => distance(centreOf(cropQuad), centreOf(retaken.cropQuad))) ?? null];
  return shot.autoCrop && found.length > 0 ? found : [largestOf(found)];
}

function replaceShot(storage: Storage, tx: Transaction, shot: Shot, photo: Photo, stored: Stored): void {
  const found = shot.precropped ? [] : photo.found;
  // An import that was tidied while it was being read has none.
  const cardIndexOf = ({ cropQuad }: Crop): number =>
    photo.cards.findIndex(({ look }) => isEqual(look.cropQuad, cropQuad));

  tx.remove('shots', shot.id);
  if (shot.replaces) tx.update('drafts', shot.replaces, { binned: true });
  const earlier = tx.all('drafts').filter(({ binned }) => !binned);
  const faultsIn = (checks: PieceChecks | undefined): Partial<Fields<'drafts'>> =>
    checks && shot.source === 'scan' ? { ...checks, repeatOf: findRepeat(checks.fingerprint, earlier) } : {};

  const [first, ...others] = piecesFor(tx, shot, found).map((piece) => {
    const crop = (shot.autoCrop && piece) || UNCROPPED;
    return { ...crop, ...foundAs(piece), ...faultsIn(photo.cards[cardIndexOf(crop)]?.checks) };
  });
  const draft = tx.put('drafts', shot.id, {
    ...cardSchema.parse(shot),
    ...stored.original,
    sameAsOriginal: photo.sameAsOriginal,
    foundPieces: found.length > 1 ? found : [],
    doubtful: !shot.precropped && photo.finding.doubtful,
    takenOn: photo.takenOn,
    ...first,
  });
  for (const piece of [draft, ...addSiblings(storage, tx, draft, others)]) {
    const preview = stored.previews[cardIndexOf(piece)];
    if (preview) tx.put('pictures', piece.id, preview);
  }
}

/** Stores a shot's photo once, and puts in the shot's place a draft for each piece, with a small first picture. */
export function makeDrafts(storage: Storage, id: string, photo: Photo): Promise<void> {
  const { store, fileKeeper } = storage;
  const { bytes, width, height } = photo.original;
  return fileKeeper.withNewFiles(async (newFiles) => {
    const originalPath = await newFiles.write('originals', 'jpg', bytes);
    const original = { originalPath, originalWidth: width, originalHeight: height, standIn: false };
    const previews: Stored['previews'] = [];
    for (const { look, preview } of photo.cards)
      previews.push(await writePreview(newFiles, { ...original, ...look }, preview));
    await store.write((tx) => {
      const shot = tx.get('shots', id);
      if (shot) replaceShot(storage, tx, shot, photo, { original, previews });
    });
    const written = [originalPath, ...previews.flatMap(({ imagePath, thumbPath }) => [imagePath, thumbPath])];
    await fileKeeper.discard(written.filter((path) => !store.names(path)));
  });
}
