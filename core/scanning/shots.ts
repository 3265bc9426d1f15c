import { isOutOfSpace } from '../base/errors';
import { quoted } from '../base/words';
import type { Shot } from '../storage/local-records';
import type { Source } from '../storage/records';
import type { Storage } from '../storage/storage';
import type { Transaction } from '../storage/transaction';
import { nextPosition, ownLabelsOf } from './cards';
import { keepChoices } from './choices';
import { UnreadablePhotoError } from './read-photo';

export interface IncomingPhoto {
  uri: string;
  name: string;
  source: Source;
  precropped?: boolean;
  /** The draft whose place it takes. */
  replaces?: string;
}

/** A retake starts with its card's place, turn and labels, and with its colour if the user chose that. */
function putShot(
  storage: Storage,
  tx: Transaction,
  { name, source, precropped = false, replaces }: IncomingPhoto,
  file: Pick<Shot, 'rawPath' | 'pickedUri'>,
): string {
  const retaken = replaces ? tx.get('drafts', replaces) : undefined;
  keepChoices(storage, tx);
  return tx.put('shots', storage.services.newId(), {
    ...file,
    name,
    source,
    precropped,
    position: retaken?.position ?? nextPosition(tx),
    autoCrop: source === 'scan',
    colour: source === 'scan' ? 'auto' : 'asShot',
    ...(retaken && { ...ownLabelsOf(retaken), replaces: retaken.id, rotation: retaken.rotation }),
    ...(retaken?.colourChosen && { colour: retaken.colour, colourChosen: true }),
  }).id;
}

/** Moves a photo into the inbox, and then gives it a card. Returns the card's id. */
export const addShot = (storage: Storage, photo: IncomingPhoto): Promise<string> =>
  storage.fileKeeper.withNewFiles(async (newFiles) => {
    const rawPath = await newFiles.adopt('inbox', 'photo', photo.uri);
    return storage.store.write((tx) => putShot(storage, tx, photo, { rawPath, pickedUri: null }));
  });

/** Gives a whole pick its cards in one write, before any file is fetched, so that a kill forgets none of them. */
export const addPickedShots = (storage: Storage, photos: IncomingPhoto[]): Promise<void> =>
  storage.store.write((tx) => {
    for (const photo of photos)
      putShot(storage, tx, photo, {
        rawPath: `inbox/${storage.services.newId()}.photo`,
        pickedUri: photo.uri,
      });
  });

/** Moves a picked photo into the inbox, unless it is there already. */
export async function fetchPicked(
  { services: { files }, store, fileKeeper }: Storage,
  { id, name, rawPath, pickedUri }: Shot,
): Promise<void> {
  if (!pickedUri) return;
  // A kill may have come between the move and its record.
  const wasMoved = !!(await files.size(rawPath));
  await files.adopt(pickedUri, rawPath).catch(async (cause: unknown) => {
    if (wasMoved && !isOutOfSpace(cause)) return;
    await fileKeeper.discard([rawPath]);
    throw isOutOfSpace(cause) ? cause : new UnreadablePhotoError(`${quoted(name)} didn’t arrive.`, { cause });
  });
  await store.write((tx) => tx.update('shots', id, { pickedUri: null }));
  if (!store.names(rawPath)) await fileKeeper.discard([rawPath]);
}
