import { CancelledError } from '../errors';
import type { Storage } from '../pegline';
import { requirePro } from '../pro/limits';
import type { VoiceNote } from '../storage/records';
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

/** The old note's file goes only once the new note is committed. */
function saveTake(
  { store, vault }: Storage,
  artworkId: string,
  { uri, durationMs }: Take,
  shouldRetry: ShouldRetry,
): Promise<VoiceNote> {
  return vault.withNewFiles(async (newFiles) => {
    const filePath = await persevere(() => newFiles.adopt('voice', 'm4a', uri), shouldRetry);
    const commit = (): Promise<VoiceNote> =>
      store.write((tx) => {
        if (!tx.get('artworks', artworkId)) throw new CancelledError();
        return tx.put('voiceNotes', artworkId, { artworkId, filePath, durationMs, createdAt: tx.now });
      });
    return persevere(commit, shouldRetry);
  });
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
  await storage.vault.requireSpace(LONGEST_NOTE_BYTES);
  return saveTake(storage, artworkId, await recordTake(recorder, options), shouldRetry);
}

export function deleteVoiceNote({ store }: Storage, artworkId: string): Promise<void> {
  return store.write((tx) => tx.remove('voiceNotes', artworkId));
}
