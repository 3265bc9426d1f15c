import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import type { Jpeg } from '../pixels/skia';
import { checksumIn, checksumOf } from '../storage/checksums';
import { derived } from '../storage/derived';
import type { Storage } from '../storage/storage';

/** Where a card's photo is already. */
export type Duplicate = 'inLibrary' | 'inBatch';

const contentOf = (originalPath: string): string => checksumIn(originalPath) ?? originalPath;

const savedPhotos = derived(['artworks'], ({ artworks }) => {
  const paths = new Set([...artworks.values()].map(({ originalPath }) => originalPath));
  return { paths, contents: new Set([...paths].map(contentOf)) };
});

/** The cards whose very photo came in before, by id. Pieces that were cut from one photo are no duplicates. */
export const findDuplicates = derived(['artworks', 'drafts'], (records) => {
  const { paths, contents } = savedPhotos(records);
  const firstCopies = new Map<string, string>();
  const duplicates = new Map<string, Duplicate>();
  const drafts = [...records.drafts.values()].filter(({ binned }) => !binned);
  for (const { id, originalPath, sameAsOriginal } of sortBy(drafts, 'position')) {
    const content = contentOf(originalPath);
    if (!firstCopies.has(content)) firstCopies.set(content, originalPath);
    if (paths.has(originalPath)) continue;
    if (contents.has(content) || (sameAsOriginal && paths.has(sameAsOriginal)))
      duplicates.set(id, 'inLibrary');
    else if (firstCopies.get(content) !== originalPath) duplicates.set(id, 'inBatch');
  }
  return duplicates;
});

/** Finds a saved original from version 1 with the same content. */
export type OlderCopyFinder = (original: Jpeg) => Promise<string | null>;

/** Those have no checksum in their names. Each is measured once, and only one of the very same length is read. */
export function createOlderCopyFinder({ services, store }: Storage): OlderCopyFinder {
  const lengths = new Map<string, number | null>();
  return async ({ bytes, width, height }) => {
    const candidates = [...store.getState().artworks.values()]
      .filter((piece) => piece.originalWidth === width && piece.originalHeight === height)
      .flatMap(({ originalPath }) => (checksumIn(originalPath) ? [] : originalPath));
    for (const path of uniq(candidates)) {
      if (!lengths.has(path)) lengths.set(path, await services.files.size(path));
      if (lengths.get(path) !== bytes.length) continue;
      const older = await checksumOf(services, await services.files.read(path));
      if (older === (await checksumOf(services, bytes))) return path;
    }
    return null;
  };
}
