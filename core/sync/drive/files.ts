import chunk from 'lodash/chunk';
import { z } from 'zod';

import type { SyncStore } from '../../services/sync-store';
import { cloudNameOf, pathNamed } from '../file-names';
import { fewAtOnce, type DriveFolder } from './folder';

const NAMES_PER_QUERY = 20;
/** Past this many queries, listing the whole folder is quicker. */
const MOST_QUERIES = 20;

/** What a batch says of the files that its records name, so that its reader need not wait for a listing. */
export const fileNotesSchema = z.object({
  /** By path, the ids of the file's copies. */
  files: z.record(z.string(), z.array(z.string())),
  /** The paths of those that were at some time removed. */
  removed: z.array(z.string()),
});

export type FileNotes = z.infer<typeof fileNotesSchema>;

/** Originals and recordings. Two devices may each have sent one, so a path can have several copies, all alike. */
export interface DriveFiles {
  transfers: Pick<SyncStore, 'missingFiles' | 'upload' | 'download' | 'removeFiles'>;
  notesOn(paths: string[]): FileNotes;
  learn(notes: FileNotes): void;
}

export function createDriveFiles(folder: DriveFolder): DriveFiles {
  const copies = new Map<string, Set<string>>();
  const onceRemoved = new Set<string>();
  const idsOf = (path: string): string[] => [...(copies.get(path) ?? [])];
  const note = (path: string, id: string): void => void copies.set(path, new Set([...idsOf(path), id]));

  /** Notes the copies that a listing shows, and returns their paths. */
  async function lookUp(paths: string[]): Promise<Set<string>> {
    const queries = chunk(paths, NAMES_PER_QUERY).map((some) =>
      some.map((path) => `name = '${cloudNameOf(path).replace(/['\\]/g, '\\$&')}'`).join(' or '),
    );
    const listed =
      queries.length > MOST_QUERIES ? await folder.list() : (await fewAtOnce(queries, folder.list)).flat();
    const found = new Set<string>();
    for (const { id, name } of listed) {
      const path = pathNamed(name);
      if (!path) continue;
      note(path, id);
      found.add(path);
    }
    return found;
  }

  /** Tries each known copy until one proves to be there. */
  async function withAnyCopy(path: string, tryCopy: (id: string) => Promise<boolean>): Promise<boolean> {
    for (const id of idsOf(path)) {
      if (await tryCopy(id)) return true;
      copies.get(path)?.delete(id);
    }
    return false;
  }

  /** The files of which no known copy is there to be used. */
  async function failing<File extends { path: string }>(
    files: File[],
    tryCopy: (id: string, file: File) => Promise<boolean>,
  ): Promise<File[]> {
    const used = await fewAtOnce(files, (file) => withAnyCopy(file.path, (id) => tryCopy(id, file)));
    return files.filter((_, index) => !used[index]);
  }

  return {
    notesOn: (paths) => ({
      files: Object.fromEntries(paths.map((path) => [path, idsOf(path)])),
      removed: paths.filter((path) => onceRemoved.has(path)),
    }),
    learn({ files, removed }) {
      for (const [path, ids] of Object.entries(files)) for (const id of ids) note(path, id);
      for (const path of removed) onceRemoved.add(path);
    },
    transfers: {
      async missingFiles(files) {
        const listed = await lookUp(files.map(({ path }) => path));
        // A listing may still show a file that has been removed.
        const isFew = files.length <= NAMES_PER_QUERY;
        const unsure = files.filter(({ path }) => isFew || onceRemoved.has(path) || !listed.has(path));
        return failing(unsure, folder.has);
      },
      async upload(files) {
        await fewAtOnce(await failing(files, folder.has), async ({ path, uri }) =>
          note(path, await folder.create(cloudNameOf(path), { fromFile: uri })),
        );
      },
      async download(files) {
        const fetchCopy = (id: string, { uri }: { uri: string }): Promise<boolean> =>
          folder.download(id, uri);
        const notFound = await failing(files, fetchCopy);
        await lookUp(notFound.map(({ path }) => path));
        await failing(notFound, fetchCopy);
      },
      async removeFiles(paths) {
        await lookUp(paths);
        for (const path of paths) onceRemoved.add(path);
        await fewAtOnce(paths.flatMap(idsOf), folder.remove);
        for (const path of paths) copies.delete(path);
      },
    },
  };
}
