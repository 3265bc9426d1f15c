import { rmSync, truncateSync } from 'node:fs';
import { join } from 'node:path';

import memoize from 'lodash/memoize';
import once from 'lodash/once';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { messageOf } from '@/core/base/errors';
import { CancelledError } from '@/core/base/work';
import { createBook, updateBook } from '@/core/books/books';
import { contentsOf } from '@/core/books/contents';
import { exportBook } from '@/core/books/export';
import { exportPieces } from '@/core/books/export-pieces';
import { planOf } from '@/core/books/plan';
import { preparePictures } from '@/core/books/prepare';
import { keepExportsTidy } from '@/core/books/tidy';
import { deleteArtworks, editArtworks, rotatePieces } from '@/core/library/artworks';
import { BOOK, removePieces } from '@/core/library/collections';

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

  test('too few pages for the binding', async () =>
    expectRefusal(await openBook({ pieces: 6, exportAs: 'paperback' }), '6 pages, and a paperback needs 32'));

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
    expect(onProgress).toHaveBeenLastCalledWith(2, 9);
  });
});

describe('the file agrees with the screen', () => {
  test('when A4 is chosen during the export', async () => {
    const { pegline, bookId, exported, records } = await openBook({ pieces: 6 });
    const onProgress = once(() => updateBook(pegline, bookId, { paper: 'a4' }));
    const pages = await readPdf((await exported({ onProgress }))[0]);
    expect(pages.map(({ width }) => width)).toEqual(Array(6).fill(595.28));
    expect(records().books.get(bookId).exportCount).toBe(1);
  });

  test('when the title was typed a moment before, or at the last picture', async () => {
    const { pegline, bookId, exported, pdfsOnDisk } = await openBook();
    for (const title of ['F', 'Fo', 'For Gran']) void updateBook(pegline, bookId, { title });
    await exported();
    expect(await pdfsOnDisk()).toEqual(['For Gran.pdf']);
    await exported({ onProgress: once(() => updateBook(pegline, bookId, { title: 'Late' })) });
    expect(await pdfsOnDisk()).toEqual(['Late.pdf']);
  });

  test('but work on other pieces doesn’t start it again', async () => {
    const print = vi.fn(chromium.print);
    const { pegline, ids, bookId, exported } = await openBook({ pieces: 3, printer: { print } });
    await removePieces(pegline, BOOK, bookId, [ids[2]]);
    await exported({ onProgress: (done) => editArtworks(pegline, [ids[2]], { title: String(done) }) });
    expect(print).toHaveBeenCalledOnce();
  });
});

test('pieces are shared as one PDF, without their notes, a book or its limit', async () => {
  const { pegline, ids, files, records } = await openBook({ pieces: 3 });
  await createBook(pegline, { title: 'Second' }, []);
  const { path } = await exportPieces(pegline, [ids[2], ids[0], ids[1]]);
  expect(path).toBe('temp/3 pieces of art by Zoë.pdf');
  const pages = await readPdf(await files.read(path));
  expect(pages.map(({ text }) => text)).toEqual(
    ['After the rain', 'Our house', 'Rocket'].map((title) =>
      expect.stringMatching(`^${title}.*Made with Pegline$`),
    ),
  );
  expect(pages[1].text).not.toContain('pancakes');
  expect(pages[0].width).toBeGreaterThan(pages[0].height);
  expect(records().books.size).toBe(2);
  await expect(exportPieces(pegline, ids, { signal: AbortSignal.abort() })).rejects.toThrow(CancelledError);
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

  test('are made ahead while the disk has room, and the export then shrinks nothing', async () => {
    const design = { template: 'grid', closingPage: true, exportAs: 'withCover' } as const;
    const { pegline, bookId, records, files, exported } = await openBook({
      pieces: 2,
      longSide: 1200,
      ...design,
    });
    const prepare = () => preparePictures(pegline, planOf(contentsOf(records(), bookId)));
    vi.spyOn(files, 'freeSpace').mockResolvedValueOnce(100e6);
    await prepare();
    expect(await files.list('print-sizes')).toEqual([]);
    await prepare();
    const decode = vi.spyOn(pegline.services.decoder, 'decode');
    await exported();
    expect(decode).not.toHaveBeenCalled();
    expect(await files.list('print-sizes')).toHaveLength(5);
  });

  test('shrink to the latest export’s once they take too much room', async () => {
    const { pegline, bookId, files, exported, cached } = await openSized();
    const ofPages = await cached();
    for (const exportAs of ['withCover', 'pages'] as const) {
      await updateBook(pegline, bookId, { exportAs });
      await exported();
    }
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
    prepare: ({ pegline }) => addBook(pegline, { longSide: 300, exportAs: 'booklet' }),
    act: ({ pegline }, { bookId }) => exportBook(pegline, bookId),
    async check({ pegline, records }, { error, prepared: { bookId } }) {
      const { files } = pegline.services;
      const left = await files.list('exports');
      for (const name of left) {
        expect(await readPdf(await files.read(`exports/${name}`))).toHaveLength(
          name.includes('cover') ? 1 : 4,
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
