import sortBy from 'lodash/sortBy';

import { toMadeOn } from '../base/made-on';
import { throwIfCancelled, type WorkOptions } from '../base/work';
import { recoveredId } from '../library/recovered';
import { checkOwnCopy, isUsable, type CheckedCopy } from '../merge/copies';
import { jpegFrame } from '../pixels/jpeg';
import { nextPosition } from '../scanning/cards';
import type { Scanning } from '../scanning/intake';
import { folderOf } from '../storage/relations';
import type { Storage } from '../storage/storage';
import type { NewFields } from '../storage/tables';
import type { Transaction } from '../storage/transaction';
import { cluesIn, photoCode } from '../voice/recording-names';
import { addNote } from '../voice/voice-notes';

export const RECOVERED_TAG = 'recovered';
/** Voice notes are AAC at 128 kbit/s. */
const BYTES_PER_MS = 16;

export interface Recovered {
  pieces: number;
  voiceNotes: number;
  /** Photos that hadn't been looked at yet, and are now in Review. */
  shots: number;
  /** Too damaged to use, and kept in the set-aside folder. */
  damaged: number;
}

type PieceFields = Omit<NewFields<'artworks'>, 'madeOn' | 'source' | 'createdAt'>;

const addPiece = ({ services }: Storage, tx: Transaction, fields: PieceFields): string =>
  tx.put('artworks', recoveredId(services.newId()), {
    ...fields,
    tags: [RECOVERED_TAG],
    madeOn: toMadeOn(tx.now),
    source: 'import',
    createdAt: tx.now,
  }).id;

/** The photo comes back whole, as an import does, since its crop went with its record. */
async function recoverPhoto(
  storage: Storage,
  originalPath: string,
  { bytes }: CheckedCopy,
): Promise<boolean> {
  const frame = jpegFrame(bytes);
  if (!frame) return false;
  const photo = { originalPath, originalWidth: frame.width, originalHeight: frame.height };
  await storage.store.write((tx) => addPiece(storage, tx, photo));
  return true;
}

/** A piece for a recording whose own is unknown. */
async function addVoiceCard(storage: Storage): Promise<string> {
  const { bytes, width, height } = await storage.services.pixels.run('drawVoiceCard', null);
  return storage.fileKeeper.withNewFiles(async (newFiles) => {
    const originalPath = await newFiles.write('originals', 'jpg', bytes);
    const card = { originalPath, originalWidth: width, originalHeight: height, title: 'Voice note' };
    return storage.store.write((tx) => addPiece(storage, tx, card));
  });
}

async function recoverRecording(
  storage: Storage,
  filePath: string,
  { bytes }: CheckedCopy,
): Promise<boolean> {
  const { services, store } = storage;
  const clues = cluesIn(filePath);
  const { artworks } = store.getState();
  const piece =
    artworks.get(clues?.artworkId ?? '') ??
    [...artworks.values()].find(({ originalPath }) => photoCode(originalPath) === clues?.photo);
  const artworkId = piece?.id ?? (await addVoiceCard(storage));
  const durationMs = clues?.durationMs ?? Math.round(bytes.length / BYTES_PER_MS);
  await store.write((tx) => {
    const orphan = tx.allStored('voiceNotes').find((note) => note.filePath === filePath);
    addNote(tx, orphan?.id ?? recoveredId(services.newId()), { artworkId, filePath, durationMs });
  });
  return true;
}

function recoverShot({ services, store }: Storage, rawPath: string): Promise<unknown> {
  return store.write((tx) => {
    const position = nextPosition(tx);
    return tx.put('shots', services.newId(), {
      position,
      source: 'import',
      name: 'Recovered photo',
      rawPath,
    });
  });
}

async function recoverOne(storage: Storage, path: string): Promise<keyof Recovered> {
  if (folderOf(path) === 'inbox') return recoverShot(storage, path).then(() => 'shots');
  const isPhoto = folderOf(path) === 'originals';
  const copy = await checkOwnCopy(storage, path);
  if (isUsable(copy) && (await (isPhoto ? recoverPhoto : recoverRecording)(storage, path, copy)))
    return isPhoto ? 'pieces' : 'voiceNotes';
  if (copy) await storage.fileKeeper.setAside(path);
  return 'damaged';
}

/** Gives each stray file a record. Photos come first, so that recordings can find their pieces. */
export async function recoverStrays(
  scanning: Scanning,
  strays: string[],
  { signal, onProgress }: WorkOptions,
): Promise<Recovered> {
  const recovered: Recovered = { pieces: 0, voiceNotes: 0, shots: 0, damaged: 0 };
  await scanning.betweenMerges(async () => {
    for (const [index, path] of sortBy(strays, (each) => folderOf(each) === 'voice').entries()) {
      throwIfCancelled(signal);
      recovered[await recoverOne(scanning, path)]++;
      onProgress?.(index + 1, strays.length);
    }
  });
  void scanning.intake.settled();
  return recovered;
}
