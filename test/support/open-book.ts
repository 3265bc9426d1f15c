import { afterAll } from 'vitest';

import { createBook, type BookEdit } from '@/core/books/books';
import { exportBook } from '@/core/books/export';
import type { Pegline } from '@/core/pegline';
import type { Printer } from '@/core/services';
import { drawingSize } from '@/dev/art/catalogue';
import { createChromiumPrinter } from '@/dev/node/printer';
import { loadSampleLibrary } from '@/dev/sample-library';

import { openLibrary } from './library';
import { drawn, jpegOf } from './pictures';

/** One Chromium for all of a file's tests. */
export const chromium = createChromiumPrinter();
afterAll(chromium.close);

interface BookOptions extends BookEdit {
  pieces?: number;
  longSide?: number;
}

/** Adds a book of white sheets, wide and tall, each with a red top left quarter. */
export async function addBook(pegline: Pegline, { pieces = 1, longSide = 120, ...input }: BookOptions = {}) {
  const sheet = async (_, seed) => {
    const size = drawingSize(seed, longSide);
    return jpegOf(
      drawn(size, 'white', (context) => {
        context.fillStyle = 'red';
        context.fillRect(0, 0, size.width / 2, size.height / 2);
      }),
    );
  };
  const ids = await loadSampleLibrary(pegline, sheet, { pieces, children: 1, albums: 0 });
  await pegline.store.write((tx) =>
    ids.forEach((id, seed) => tx.update('pictures', id, drawingSize(seed, longSide))),
  );
  const book = await createBook(pegline, { title: 'Book', paper: 'letter', ...input }, ids);
  return { ids, bookId: book.id };
}

/** A library with one book, and a way to export it. */
export async function openBook({
  pro,
  printer = chromium,
  ...book
}: BookOptions & { pro?: boolean; printer?: Printer } = {}) {
  const library = await openLibrary({ pro, wrap: () => ({ printer }) });
  const { pegline } = library;
  const { files } = pegline.services;
  const added = await addBook(pegline, book);
  const exported = async (options?: Parameters<typeof exportBook>[2]) =>
    Promise.all((await exportBook(pegline, added.bookId, options)).map(({ path }) => files.read(path)));
  const pdfsOnDisk = async () => [...(await files.list('exports')), ...(await files.list('temp'))];
  return { ...library, ...added, files, exported, pdfsOnDisk };
}
