import { PDF_FOLDER, PRINT_SIZE_FOLDER } from '../storage/folders';
import type { Storage } from '../storage/storage';
import { stemOf } from './print-sizes';

/** Past this, the cache keeps only what the latest export used. */
const CACHE_BYTES = 200 * 1024 * 1024;

/** Never fails: what can't be deleted now goes the next time. */
export async function clearFolder(
  { services, fileKeeper }: Storage,
  folder: string,
  keep: (path: string) => boolean = () => false,
): Promise<void> {
  const names = await services.files.list(folder).catch(() => []);
  await fileKeeper.discard(names.map((name) => `${folder}/${name}`).filter((path) => !keep(path)));
}

/** Drops the print sizes of pictures that have been deleted, turned or cropped again. */
function dropOutdated(storage: Storage): Promise<void> {
  let current: Set<string> | undefined;
  return clearFolder(storage, PRINT_SIZE_FOLDER, (path) => {
    const { pictures, artworks } = storage.store.getState();
    current ??= new Set(
      [...pictures.values()].flatMap(({ id, imagePath }) => (artworks.has(id) ? stemOf(imagePath) : [])),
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
    const lostOther = now.artworks.size < before.artworks.size || now.children.size < before.children.size;
    if (!lostBook && !lostOther) return;
    void clearFolder(storage, PDF_FOLDER);
    void (lostBook ? clearFolder(storage, PRINT_SIZE_FOLDER) : dropOutdated(storage));
  });
}
