import uniq from 'lodash/uniq';

import { derived } from '../storage/derived';
import type { Snapshot } from '../storage/snapshot';
import { voiceNoteOf } from './artworks';
import { childOf, describeArtwork } from './captions';

type Tables = Pick<Snapshot, 'artworks' | 'children' | 'voiceNotes'>;

/** "the original photo of “Title, Name · March 2024”", for each of these files that a piece in the Library names. */
export function describeFiles(snapshot: Tables, paths: { has(path: string): boolean }): string[] {
  const described = [...snapshot.artworks.values()].flatMap((artwork) => {
    const note = voiceNoteOf(snapshot, artwork.id);
    const parts = [
      ...(paths.has(artwork.originalPath) ? ['original photo'] : []),
      ...(note && paths.has(note.filePath) ? ['voice note'] : []),
    ];
    return parts.map((part) => `the ${part} of “${describeArtwork(artwork, childOf(snapshot, artwork))}”`);
  });
  return uniq(described);
}

/** The originals and recordings that are missing or damaged on this device, in words. */
export const listLostFiles = derived(['lostFiles', 'artworks', 'children', 'voiceNotes'], (snapshot) =>
  snapshot.lostFiles.size > 0 ? describeFiles(snapshot, snapshot.lostFiles) : [],
);
