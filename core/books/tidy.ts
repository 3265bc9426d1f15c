import type { Storage } from '../pegline';
import { PDF_FOLDER, PRINT_SIZE_FOLDER } from './folders';
import { stemOf } from './print-sizes';

/** Past this, the cache keeps only what the latest export used. */
const CACHE_BYTES = 200 * 1024 * 1024;

/** Never fails: what can't be deleted now goes the next time. */
export async function clearFolder(
  { services, vault }: Storage,
  folder: string,
  keep: (path: string) => boolean = () => false,
): Promise<void> {
  const names = await services.files.list(folder).catch(() => []);
  await vault.discard(names.map((name) => `${folder}/${name}`).filter((path) => !keep(path)));
}

/** Drops the print sizes of pictures that have been deleted, turned or cropped again. */
function dropOutdated(storage: Storage): Promise<void> {
  let current: Set<string> | undefined;
  return clearFolder(storage, PRINT_SIZE_FOLDER, (path) => {
    current ??= new Set(
      [...storage.store.getState().pictures.values()].map(({ imagePath }) => stemOf(imagePath)),
    );
    return current.has(stemOf(path));
  });
}

export async function trimPrintSizes(storage: Storage, justUsed: Set<string>): Promise<void> {
  await dropOutdated(storage);
  if ((await storage.services.files.folderSize(PRINT_SIZE_FOLDER)) > CACHE_BYTES) {
    await clearFolder(storage, PRINT_SIZE_FOLDER, (path) => justUsed.has(path));
  }
}

/**
 * Clears the last run's PDFs, and from then on sees that what the user deletes doesn't live on in an export.
 * Returns the function that stops it.
 */
export function keepExportsTidy(storage: Storage): () => void {
  void clearFolder(storage, PDF_FOLDER);
  void dropOutdated(storage);
  return storage.store.subscribe((now, before) => {
    const lostBook = now.books.size < before.books.size;
    if (!lostBook && now.artworks.size >= before.artworks.size) return;
    void clearFolder(storage, PDF_FOLDER);
    void (lostBook ? clearFolder(storage, PRINT_SIZE_FOLDER) : dropOutdated(storage));
  });
}
