import compact from 'lodash/compact';

import { childOf } from '../library/captions';
import { yearOf } from '../library/made-on';
import type { Artwork } from '../storage/records';
import type { Snapshot } from '../storage/transaction';
import { safeFileName } from '../words';
import { nameKey, type Copy } from './tree';

export interface LibraryFile {
  path: string;
  kind: 'Pictures' | 'Originals' | 'Voice notes' | 'Thumbnails';
  artwork: Artwork;
}

export function libraryFiles({ artworks, pictures, voiceNotes }: Snapshot): LibraryFile[] {
  const files: LibraryFile[] = [];
  for (const artwork of artworks.values()) {
    const add = (kind: LibraryFile['kind'], path: string | undefined): void => {
      if (path) files.push({ path, kind, artwork });
    };
    add('Originals', artwork.originalPath);
    add('Pictures', pictures.get(artwork.id)?.imagePath);
    add('Thumbnails', pictures.get(artwork.id)?.thumbPath);
    add('Voice notes', voiceNotes.get(artwork.id)?.filePath);
  }
  return files;
}

export const isPictureName = (name: string): boolean => /^(Pictures|Thumbnails)\//.test(name);

/** The `nameKey` of every file that these backups hold. */
export const namesIn = (backups: { copies: Map<string, Copy> }[]): Set<string> =>
  new Set(backups.flatMap(({ copies }) => Array.from(copies.values(), ({ name }) => nameKey(name))));

/**
 * `Pictures/2024/2024-03-17 Child - Title (1a2b3c4d).jpg`. The code is from the file's name in the app, whose
 * content never changes, so an interrupted backup knows its files again.
 */
export function readableName(
  snapshot: Snapshot,
  { path, kind, artwork }: LibraryFile,
  isTaken: (name: string) => boolean,
): string {
  const [, code, extension] = path.split(/[/.]/);
  const words = safeFileName(
    compact([childOf(snapshot, artwork)?.name, artwork.title]).join(' - '),
    'Untitled',
  );
  const named = (tag: string): string =>
    `${kind}/${yearOf(artwork.madeOn)}/${artwork.madeOn} ${words} (${tag}).${extension}`;
  const short = named(code.slice(0, 8));
  return isTaken(short) ? named(code) : short;
}
