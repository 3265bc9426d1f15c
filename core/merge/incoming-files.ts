import type { NewFiles } from '../storage/file-keeper';
import { folderOf } from '../storage/relations';
import type { Storage } from '../storage/storage';
import type { Transaction } from '../storage/transaction';
import { isUsable, mayReplace, type CheckedCopy } from './copies';

/** The files of a merge. They wait in `temp` until their records are committed, so a kill leaves none astray. */
export interface IncomingFiles {
  newFiles: NewFiles;
  /**
   * Weighs a copy from outside against this device's own, and keeps it if it is needed. `at` is where it lies in
   * `temp`, if it does. Returns whether it will take the file's place.
   */
  offer(
    path: string,
    copies: { own: CheckedCopy | null; theirs: CheckedCopy | null },
    at?: string,
  ): Promise<boolean>;
  /** Whether there is a usable copy here, or will be at the commit. */
  has(path: string): boolean;
  /** Moves the waiting files into place, then commits. */
  commit<Result>(edit: (tx: Transaction) => Result): Promise<Result>;
}

function createIncomingFiles(
  { services: { files }, store, fileKeeper }: Storage,
  newFiles: NewFiles,
): IncomingFiles {
  const waiting = new Map<string, { at: string; own: 'none' | 'replace' | 'setAside' }>();
  /** Usable, though no record named them when they were checked. */
  const found = new Set<string>();

  return {
    newFiles,
    has: (path) => found.has(path) || (store.names(path) && !store.getState().lostFiles.has(path)),
    async offer(path, { own, theirs }, at) {
      const isNeeded = isUsable(theirs) && (!isUsable(own) || mayReplace(theirs, own));
      if (isNeeded || (isUsable(own) && !store.names(path))) found.add(path);
      if (isNeeded) {
        waiting.set(path, {
          at: at ?? (await newFiles.write('temp', 'part', theirs.bytes)),
          own: !own ? 'none' : mayReplace(theirs, own) ? 'replace' : 'setAside',
        });
        return true;
      }
      // Neither can be shown to be the better. Under a name of its own, the other is offered for recovery.
      if (own && isUsable(theirs) && own.checksum !== theirs.checksum && !mayReplace(own, theirs))
        await newFiles.write(
          folderOf(path) === 'voice' ? 'voice' : 'originals',
          path.split('.')[1],
          theirs.bytes,
        );
      if (at) await fileKeeper.discard([at]);
      return false;
    },
    async commit(edit) {
      for (const [path, { at, own }] of waiting) {
        if (own === 'setAside') await fileKeeper.setAside(path);
        // Should the commit fail, only a file that is new here is taken away again.
        await files.move(at, own === 'none' && !store.names(path) ? newFiles.claim(path) : path);
        waiting.delete(path);
      }
      const result = await store.write(edit);
      // A record that lost to a purge leaves its file unused.
      await fileKeeper.discard([...found].filter(fileKeeper.isBeingWritten));
      found.clear();
      return result;
    },
  };
}

/** Runs one merge at a time. */
export const withIncomingFiles = <Result>(
  storage: Storage,
  work: (incoming: IncomingFiles) => Promise<Result>,
): Promise<Result> =>
  storage.betweenMerges(() =>
    storage.fileKeeper.withNewFiles((newFiles) => work(createIncomingFiles(storage, newFiles))),
  );
