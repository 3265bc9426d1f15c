import type { Artwork } from '../storage/records';

/** What a recording's file name says about it, so that it can find its piece again without its record. */
export interface RecordingClues {
  artworkId: string;
  /** The `photoCode` of the piece's original. */
  photo: string;
  durationMs: number;
}

export const photoCode = (originalPath: string): string => originalPath.split('.')[0].slice(-8);

export const recordingPath = (id: string, artwork: Artwork, durationMs: number): string =>
  `voice/${id}_${artwork.id}_${photoCode(artwork.originalPath)}_${durationMs}.m4a`;

/** Undefined for a recording from version 1. */
export function cluesIn(path: string): RecordingClues | undefined {
  const [, artworkId, photo, duration] = /^[^_]+_(.+)_([^_]+)_(\d+)(?:--\w+)?\.\w+$/.exec(path) ?? [];
  return artworkId ? { artworkId, photo, durationMs: Number(duration) } : undefined;
}
