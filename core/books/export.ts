import noop from 'lodash/noop';

import { UserError } from '../base/errors';
import { CancelledError, throwIfCancelled, type WorkOptions } from '../base/work';
import type { WithPictures } from '../pictures/picture-maker';
import { isPro } from '../pro/limits';
import { PDF_FOLDER } from '../storage/folders';
import { contentsOf, type BookContents } from './contents';
import type { BookPlan } from './plan';
import { clearFolder } from './tidy';
import { exportablePlan, finishPictures, inExportTurn, writeBook, type ExportedFile } from './write-book';

const REST_MS = 500;

function currentPlan({ store }: WithPictures, bookId: string): BookPlan {
  const contents = contentsOf(store.getState(), bookId);
  if (!contents) throw new UserError('This book has been deleted.');
  return exportablePlan(contents);
}

/** Exports the book as it is now. Null if it changed before the files were whole. */
async function attempt(
  library: WithPictures,
  bookId: string,
  { signal, onProgress }: WorkOptions,
): Promise<ExportedFile[] | null> {
  const { store } = library;
  // What was typed a moment ago may still be waiting for the disk.
  await store.write(noop);
  await finishPictures(library, currentPlan(library, bookId), signal);
  await clearFolder(library, PDF_FOLDER);
  throwIfCancelled(signal);

  const [plan, wasPro] = [currentPlan(library, bookId), isPro(library)];
  const isOutdated = (): boolean =>
    contentsOf(store.getState(), bookId) !== plan.contents || isPro(library) !== wasPro;
  const writing = new AbortController();
  const stop = (): void => writing.abort();
  const stopWatching = store.subscribe(() => isOutdated() && stop());
  signal?.addEventListener('abort', stop);
  try {
    const files = await writeBook(library, plan, PDF_FOLDER, { signal: writing.signal, onProgress });
    await store.write((tx) => {
      if (isOutdated()) throw new CancelledError();
      tx.update('books', bookId, { lastExportAt: tx.now, exportCount: plan.contents.book.exportCount + 1 });
    });
    return files;
  } catch (error) {
    await clearFolder(library, PDF_FOLDER);
    if (error instanceof CancelledError && !signal?.aborted) return null;
    throw error;
  } finally {
    stopWatching();
    signal?.removeEventListener('abort', stop);
  }
}

/** A phone's printer can't be stopped, so it mustn't be started again at every keystroke. */
async function untilLeftAlone({ store }: WithPictures, bookId: string): Promise<void> {
  let seen: BookContents | undefined;
  while (seen !== contentsOf(store.getState(), bookId)) {
    seen = contentsOf(store.getState(), bookId);
    await new Promise((resume) => setTimeout(resume, REST_MS));
  }
}

/**
 * Writes a book as one PDF, or as two for a print service. They replace those of the export before. An edit made
 * meanwhile starts it again, so the files always hold the book that the screen shows.
 */
export const exportBook = (
  library: WithPictures,
  bookId: string,
  options: WorkOptions = {},
): Promise<ExportedFile[]> =>
  inExportTurn(async () => {
    for (;;) {
      const files = await attempt(library, bookId, options);
      if (files) return files;
      await untilLeftAlone(library, bookId);
    }
  });
