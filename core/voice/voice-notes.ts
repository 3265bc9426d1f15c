import noop from 'lodash/noop';

import { CancelledError } from '../base/work';
import { voiceNoteOf } from '../library/artworks';
import { makeOnlyNote, removeWithUndo, type Removal } from '../library/recently-deleted';
import { requirePro } from '../pro/limits';
import { checksumIn, checksumOf, withChecksum } from '../storage/checksums';
import type { Artwork, VoiceNote } from '../storage/records';
import type { Storage } from '../storage/storage';
import type { NewFields } from '../storage/tables';
import type { Transaction } from '../storage/transaction';
import { recordingPath } from './recording-names';
import { recordTake, type Recorder, type Take, type TakeOptions } from './take';

/** Five minutes of AAC at 128 kbit/s. */
const LONGEST_NOTE_BYTES = 5 * 1024 * 1024;

/** Asked when a step of saving fails. The take is held until it answers. */
type ShouldRetry = (error: unknown) => Promise<boolean>;

/** "0:07", "4:59". */
export function formatDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

async function persevere<Result>(step: () => Promise<Result>, shouldRetry: ShouldRetry): Promise<Result> {
  for (;;) {
    try {
      return await step();
    } catch (error) {
      if (error instanceof CancelledError || !(await shouldRetry(error))) throw error;
    }
  }
}

/** A note that this one replaces goes to Recently Deleted. So does this one, if its piece is there by now. */
export function addNote(
  tx: Transaction,
  id: string,
  fields: Omit<NewFields<'voiceNotes'>, 'createdAt'>,
): VoiceNote {
  const note = tx.put('voiceNotes', id, { ...fields, createdAt: tx.now });
  makeOnlyNote(tx, note);
  return note;
}

/** From the first step on, a kill leaves the recording where the next launch finds it and offers it. */
function saveTake(
  { services, store, fileKeeper, settings }: Storage,
  artwork: Artwork,
  { uri, durationMs }: Take,
  shouldRetry: ShouldRetry,
): Promise<VoiceNote> {
  const { files, newId } = services;
  return fileKeeper.withNewFiles(async (newFiles) => {
    const path = newFiles.claim(recordingPath(newId(), artwork, durationMs));
    await settings.update({ waitingRecording: { uri, path } }).catch(noop);
    await persevere(() => files.adopt(uri, path), shouldRetry).finally(() =>
      settings.update({ waitingRecording: null }).catch(noop),
    );
    const filePath = await persevere(async () => {
      const named = newFiles.claim(withChecksum(path, await checksumOf(services, await files.read(path))));
      await files.move(path, named);
      return named;
    }, shouldRetry);
    const commit = (): Promise<VoiceNote> =>
      store.write((tx) => addNote(tx, newId(), { artworkId: artwork.id, filePath, durationMs }));
    return persevere(commit, shouldRetry);
  });
}

/** Fetches a recording that a kill left in the recorder's folder, if the system hasn't cleared it away. */
export async function fetchWaitingRecording({ services, settings, fileKeeper }: Storage): Promise<void> {
  const waiting = settings.getState().waitingRecording;
  if (!waiting || fileKeeper.isBeingWritten(waiting.path)) return;
  const stem = waiting.path.split('.')[0];
  const isSaved = (await fileKeeper.list('voice')).some((path) => checksumIn(path) && path.startsWith(stem));
  await (isSaved ? Promise.resolve() : services.files.adopt(waiting.uri, waiting.path))
    .then(() => settings.update({ waitingRecording: null }))
    .catch(noop);
}

/**
 * Records a piece's note, in place of any that it has. Pro and space are checked before a word is said, so that
 * a story is never told for nothing.
 */
export async function recordVoiceNote(
  storage: Storage,
  artworkId: string,
  recorder: Recorder,
  { shouldRetry, ...options }: TakeOptions & { shouldRetry: ShouldRetry },
): Promise<VoiceNote> {
  requirePro(storage, 'voiceNotes');
  await storage.fileKeeper.requireSpace(LONGEST_NOTE_BYTES);
  const artwork = storage.store.getState().artworks.get(artworkId);
  if (!artwork) throw new CancelledError();
  return saveTake(storage, artwork, await recordTake(recorder, options), shouldRetry);
}

export const deleteVoiceNote = (storage: Storage, artworkId: string): Promise<Removal> =>
  removeWithUndo(storage, (tx) => tx.remove('voiceNotes', voiceNoteOf(tx.before, artworkId)?.id ?? ''));
