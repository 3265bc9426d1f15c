import noop from 'lodash/noop';

import { NoSpaceError } from '../base/errors';
import type { CoreServices, FileStore } from '../services';
import { checksumOf, withChecksum } from './checksums';
import { SET_ASIDE_FOLDER, type Folder } from './folders';

/** Left free so that the database can still commit, and the user can still delete. */
const HEADROOM_BYTES = 8 * 1024 * 1024;

/** Makes new files under names never used before. */
export interface NewFiles {
  /** A path for the caller to fill. */
  reserve(folder: Folder, extension: string): string;
  /** An original or recording gets its checksum, and appears in its folder only once it is whole. */
  write(folder: Folder, extension: string, bytes: Uint8Array): Promise<string>;
  adopt(folder: Folder, extension: string, uri: string): Promise<string>;
  /** Counts a path of the caller's own choosing among the new files. */
  claim(path: string): string;
}

/**
 * Keeps files and records in step. A file is written whole before the record that names it is committed, and
 * deleted only after the last such record is gone. So a kill can leave a spare file, never a record without its file.
 */
export interface FileKeeper {
  /** Runs work that writes files and commits their record. If it fails, files that no record took are removed. */
  withNewFiles<Result>(work: (newFiles: NewFiles) => Promise<Result>): Promise<Result>;
  /** The store's word that a committed record now owns these files. */
  handOver(paths: Iterable<string>): void;
  requireSpace(bytes: number): Promise<void>;
  /** Never fails, and returns the paths that are gone. What can't be deleted now is swept at the next start. */
  discard(paths: string[]): Promise<string[]>;
  /** Moves a file that can't be used out of the way, without deleting it. */
  setAside(path: string): Promise<void>;
  /** The paths of the files in a folder. */
  list(folder: Folder): Promise<string[]>;
  isBeingWritten(path: string): boolean;
}

export async function writeFile(files: FileStore, path: string, bytes: Uint8Array): Promise<void> {
  const writer = await files.create(path);
  try {
    await writer.append(bytes);
  } finally {
    await writer.close();
  }
}

export function createFileKeeper(services: Pick<CoreServices, 'files' | 'newId' | 'sha256'>): FileKeeper {
  const { files, newId } = services;
  const unfinished = new Set<string>();

  async function requireSpace(bytes: number): Promise<void> {
    const free = await files.freeSpace();
    if (free !== null && free < bytes + HEADROOM_BYTES) throw new NoSpaceError();
  }

  async function discard(paths: string[]): Promise<string[]> {
    const gone: string[] = [];
    for (const path of paths) await files.remove(path).then(() => gone.push(path), noop);
    return gone;
  }

  function newFilesInto(made: string[]): NewFiles {
    const claim: NewFiles['claim'] = (path) => {
      made.push(path);
      unfinished.add(path);
      return path;
    };
    const reserve: NewFiles['reserve'] = (folder, extension) => claim(`${folder}/${newId()}.${extension}`);
    return {
      claim,
      reserve,
      async write(folder, extension, bytes) {
        await requireSpace(bytes.length);
        const isChecked = folder === 'originals' || folder === 'voice';
        const written = reserve(isChecked ? 'temp' : folder, extension);
        await writeFile(files, written, bytes);
        if (!isChecked) return written;
        const path = claim(withChecksum(written.replace('temp', folder), await checksumOf(services, bytes)));
        await files.move(written, path);
        return path;
      },
      async adopt(folder, extension, uri) {
        // On a phone this is a move, which needs no room.
        const path = reserve(folder, extension);
        await files.adopt(uri, path);
        return path;
      },
    };
  }

  return {
    requireSpace,
    discard,
    setAside: (path) =>
      files.move(path, `${SET_ASIDE_FOLDER}/${newId()}${path.slice(path.lastIndexOf('.'))}`),
    list: async (folder) => (await files.list(folder)).map((name) => `${folder}/${name}`),
    isBeingWritten: (path) => unfinished.has(path),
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
  };
}
