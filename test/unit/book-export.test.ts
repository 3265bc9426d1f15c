import { rmSync, truncateSync } from 'node:fs';
import { join } from 'node:path';

import memoize from 'lodash/memoize';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { messageOf } from '@/core/base/errors';
import { CancelledError } from '@/core/base/work';
import { updateBook } from '@/core/books/books';
import { exportBook } from '@/core/books/export';
import { keepExportsTidy } from '@/core/books/tidy';
import { deleteArtworks, editArtworks, rotatePieces } from '@/core/library/artworks';

import { atEveryStep, FAULTS } from '../support/faults';
import { addBook, chromium, openBook } from '../support/open-book';
import { readPdf } from '../support/pdf';

test('an export is counted, gets a safe name and replaces the one before', async () => {
  const { pegline, bookId, exported, pdfsOnDisk, reopen } = await openBook();
  const started = Date.now();
  await Promise.all([exportBook(pegline, bookId), exportBook(pegline, bookId)]);
  await updateBook(pegline, bookId, { title: 'Art 2023/24: <A & B>?' });
  await exported();
  expect(await pdfsOnDisk()).toEqual(['Art 2023 24 A & B.pdf']);
  const { exportCount, lastExportAt } = (await reopen()).records().books.get(bookId);
  expect(exportCount).toBe(3);
  expect(lastExportAt).toBeGreaterThanOrEqual(started);
});

describe('an export that can’t be made', () => {
  async function expectRefusal({ exported, pdfsOnDisk, records, bookId }, reason, options?) {
    await expect(exported(options)).rejects.toThrow(reason);
    expect(await pdfsOnDisk()).toEqual([]);
    expect(records().books.get(bookId)).toMatchObject({ exportCount: 0, lastExportAt: null });
  }

  test('no pages', async () => expectRefusal(await openBook({ pieces: 0 }), 'Add at least one piece'));

  test('201 pages', async () =>
    expectRefusal(await openBook({ pieces: 201 }), '201 pages, and the most is 200'));

  test('a spine that is no width', async () =>
    expectRefusal(await openBook(), 'from 0 to 3', { kind: 'printService', spine: -1 }));

  test.each([
    ['missing', (file) => rmSync(file)],
    ['cut-off', (file) => truncateSync(file, 700)],
  ])('a %s picture is made again from its original, and named if that is lost too', async (_, spoil) => {
    const book = await openBook({ pieces: 2 });
    const { records, folder, ids } = book;
    const [first, second] = ids;
    spoil(join(folder, records().pictures.get(first).imagePath));
    spoil(join(folder, records().pictures.get(second).imagePath));
    spoil(join(folder, records().artworks.get(second).originalPath));
    await expectRefusal(book, '“Rocket to the moon” (page 2) is missing or damaged');

    await deleteArtworks(book.pegline, [second]);
    expect((await readPdf((await book.exported())[0]))[0].pictures).toMatchObject([{ pixels: [120, 85] }]);
  });

  test('a full disk', async () => {
    const book = await openBook();
    vi.spyOn(book.files, 'freeSpace').mockResolvedValue(1000);
    await expectRefusal(book, 'Not enough space');
  });

  test('a printer that hangs', async () => {
    onTestFinished(() => void vi.useRealTimers());
    const print = () => {
      vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
      queueMicrotask(() => vi.advanceTimersByTime(90_000).useRealTimers());
      return new Promise<never>(() => {});
    };
    await expectRefusal(await openBook({ printer: { print } }), 'took too long');
  });

  test('Cancel, between two pictures', async () => {
    const controller = new AbortController();
    const onProgress = vi.fn((done) => done === 2 && controller.abort());
    await expectRefusal(await openBook({ pieces: 9 }), CancelledError, {
      signal: controller.signal,
      onProgress,
    });
    expect(onProgress).toHaveBeenLastCalledWith(3, 9);
  });
});

describe('print sizes', () => {
  const openSized = async () => {
    const book = await openBook({ pieces: 2, longSide: 1200, template: 'grid' });
    await book.exported();
    return { ...book, cached: () => book.files.list('print-sizes') };
  };

  test('are used again after a caption changes, and made again once turned or cut off', async () => {
    const { pegline, ids, files, folder, exported, cached } = await openSized();
    const moves = vi.spyOn(files, 'move');
    const made = () => moves.mock.calls.filter(([, to]) => to.startsWith('print-sizes')).length;
    await editArtworks(pegline, [ids[0]], { title: 'Home' });
    expect((await readPdf((await exported())[0]))[0].text).toContain('Home');
    expect(made()).toBe(0);

    truncateSync(join(folder, 'print-sizes', (await cached())[0]), 700);
    await exported();
    expect(made()).toBe(1);
    await rotatePieces(pegline, 'artworks', [ids[0]]);
    await exported();
    expect(made()).toBe(2);
    expect(await cached()).toHaveLength(2);
  });

  test('shrink to the latest export’s once they take too much room', async () => {
    const { files, exported, cached } = await openSized();
    const ofPages = await cached();
    await exported({ kind: 'withCover' });
    await exported();
    expect(await cached()).toHaveLength(3);
    vi.spyOn(files, 'folderSize').mockResolvedValue(300e6);
    await exported();
    expect(await cached()).toEqual(ofPages);
  });

  test('outlast a restart, unlike PDFs; a deleted piece takes both with it', async () => {
    const { reopen, ids, bookId, cached, pdfsOnDisk } = await openSized();
    const { pegline } = await reopen({ wrap: () => ({ printer: chromium }) });
    const patient = { timeout: 30_000 };
    onTestFinished(keepExportsTidy(pegline));
    await expect.poll(pdfsOnDisk, patient).toEqual([]);
    expect(await cached()).toHaveLength(2);

    await exportBook(pegline, bookId);
    await deleteArtworks(pegline, [ids[0]]);
    await expect.poll(cached, patient).toHaveLength(1);
    await expect.poll(pdfsOnDisk, patient).toEqual([]);
  });
});

// The pages are the same in every trial, so Chromium prints them once.
const printer = { print: memoize(chromium.print) };

test.each(FAULTS)('a fault (%s) at any step of an export leaves no partial PDF', (fault) =>
  atEveryStep(fault, {
    library: { wrap: () => ({ printer }) },
    prepare: ({ pegline }) => addBook(pegline, { longSide: 300 }),
    act: ({ pegline }, { bookId }) => exportBook(pegline, bookId, { kind: 'printService' }),
    async check({ pegline, records }, { error, prepared: { bookId } }) {
      const { files } = pegline.services;
      const left = await files.list('exports');
      for (const name of left) {
        expect(await readPdf(await files.read(`exports/${name}`))).toHaveLength(
          name.includes('cover') ? 1 : 2,
        );
      }
      if (!error || fault !== 'kill') expect(left).toHaveLength(error ? 0 : 2);
      if (error && fault === 'full') {
        expect(messageOf(error)).toContain('Not enough space');
        expect(await files.list('print-sizes')).toEqual([]);
      }
      expect(records().books.get(bookId).exportCount).toBe(error ? 0 : 1);
    },
  }),
);
