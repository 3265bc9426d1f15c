import noop from 'lodash/noop';

import { NoSpaceError } from '../errors';
import type { CoreServices } from '../services';
import { filesOf } from './records';
import type { Snapshot } from './transaction';

/** A file in one of these belongs to a record or is a leftover. No record points into `temp`. */
export const RECORD_FOLDERS = ['inbox', 'originals', 'pictures', 'thumbs', 'voice'] as const;
export type Folder = (typeof RECORD_FOLDERS)[number] | 'temp';

/** Left free so that the database can still commit, and the user can still delete. */
const HEADROOM_BYTES = 8 * 1024 * 1024;

/** Makes new files under names never used before. */
export interface NewFiles {
  /** A path for the caller to fill. */
  reserve(folder: Folder, extension: string): string;
  write(folder: Folder, extension: string, bytes: Uint8Array): Promise<string>;
  adopt(folder: Folder, extension: string, uri: string): Promise<string>;
}

/**
 * Keeps files and records in step. A file is written whole before the record that names it is committed, and
 * deleted only after that record is gone. So a kill can leave a spare file, never a record without its file.
 */
export interface Vault {
  /** Runs work that writes files and commits their record. If it fails, files that no record took are removed. */
  withNewFiles<Result>(work: (newFiles: NewFiles) => Promise<Result>): Promise<Result>;
  /** The store's word that a committed record now owns these files. */
  handOver(paths: Iterable<string>): void;
  requireSpace(bytes: number): Promise<void>;
  /** Never fails: what can't be deleted now is swept at the next start. */
  discard(paths: string[]): Promise<void>;
  /** Deletes the files there that have no record and aren't being written. */
  sweep(folders: readonly Folder[], records: () => Snapshot): Promise<void>;
}

export function createVault({ files, newId }: Pick<CoreServices, 'files' | 'newId'>): Vault {
  const unfinished = new Set<string>();

  async function requireSpace(bytes: number): Promise<void> {
    const free = await files.freeSpace();
    if (free !== null && free < bytes + HEADROOM_BYTES) throw new NoSpaceError();
  }

  async function discard(paths: string[]): Promise<void> {
    for (const path of paths) await files.remove(path).catch(noop);
  }

  function newFilesInto(made: string[]): NewFiles {
    const reserve: NewFiles['reserve'] = (folder, extension) => {
      const path = `${folder}/${newId()}.${extension}`;
      made.push(path);
      unfinished.add(path);
      return path;
    };
    return {
      reserve,
      async write(folder, extension, bytes) {
        await requireSpace(bytes.length);
        const path = reserve(folder, extension);
        const writer = await files.create(path);
        try {
          await writer.append(bytes);
        } finally {
          await writer.close();
        }
        return path;
      },
      async adopt(folder, extension, uri) {
        // On a phone this is a move, which needs no room, and refusing it would lose a finished recording.
        const path = reserve(folder, extension);
        await files.adopt(uri, path);
        return path;
      },
    };
  }

  return {
    requireSpace,
    discard,
    handOver(paths) {
      for (const path of paths) unfinished.delete(path);
    },
    async withNewFiles(work) {
      const made: string[] = [];
      try {
        return await work(newFilesInto(made));
      } catch (error) {
        await discard(made.filter((path) => unfinished.has(path)));
        throw error;
      } finally {
        for (const path of made) unfinished.delete(path);
      }
    },
    async sweep(folders, records) {
      const listed = await Promise.all(
        folders.map(async (folder) => (await files.list(folder)).map((name) => `${folder}/${name}`)),
      );
      const owned = new Set(
        Object.values(records()).flatMap((table) => [...table.values()].flatMap(filesOf)),
      );
      await discard(listed.flat().filter((path) => !owned.has(path) && !unfinished.has(path)));
    },
  };
}
