import { execFile } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { describe, expect, test } from 'vitest';

import { createBook, setBookCover, toggleCaption, updateBook } from '@/core/books/books';
import { contentsOf } from '@/core/books/contents';
import { oldestFirst, piecesOfAlbums } from '@/core/books/sources';
import { deleteArtworks, editArtworks } from '@/core/library/artworks';
import { createChild } from '@/core/library/children';
import { addPieces, ALBUM, BOOK, movePiece } from '@/core/library/collections';

import { atEveryStep, FAULTS } from '../support/faults';
import { openLibrary, testFolder } from '../support/library';
import { addBook, openBook } from '../support/open-book';
import { readPdf } from '../support/pdf';
import { drawn, jpegOf } from '../support/pictures';

test('a source is oldest first, or in its albums’ order, without repeats', async () => {
  const { pegline, ids, records } = await openLibrary({ samples: { pieces: 3, albums: 2 } });
  const [first, second] = records().albums.keys();
  await addPieces(pegline, ALBUM, second, [ids[2], ids[0]]);
  expect(oldestFirst(records(), () => true)).toEqual([...ids].reverse());
  expect(piecesOfAlbums(records(), [second, first])).toEqual([ids[1], ids[2], ids[0]]);
});

test('a new book takes the default paper, and its makers and years as a subtitle', async () => {
  const { pegline, ids } = await openBook({ pro: true, pieces: 4 });
  await pegline.settings.update({ defaultPaper: 'a4' });
  await editArtworks(pegline, ids, { madeOn: '2024' });
  for (const [index, name] of ['Al', 'B'.repeat(40), 'C'.repeat(40)].entries()) {
    const child = await createChild(pegline, { name, birthYear: null, colour: '#000000' });
    await editArtworks(pegline, [ids[index + 1]], { childId: child.id, madeOn: '2021-05' });
  }
  const bookOf = (count) => createBook(pegline, { title: 'Book' }, ids.slice(0, count));
  expect(await bookOf(0)).toMatchObject({ subtitle: '', paper: 'a4' });
  expect((await bookOf(1)).subtitle).toBe('Zoë · 2024');
  expect((await bookOf(2)).subtitle).toBe('Zoë & Al · 2021–2024');
  expect((await bookOf(4)).subtitle).toBe('2021–2024');
  await expect(createBook(pegline, { title: ' ' }, [])).rejects.toThrow('Enter a title');
});

test('a piece’s own caption choice follows it, and outlasts a change to the book’s', async () => {
  const { pegline, ids, bookId, records } = await openBook({ pieces: 3, showCaptions: false });
  const captions = () => contentsOf(records(), bookId).pieces.map(({ captioned }) => captioned);
  await toggleCaption(pegline, bookId, ids[0]);
  await movePiece(pegline, BOOK, bookId, ids[0], 2);
  expect(captions()).toEqual([false, false, true]);
  await Promise.all([toggleCaption(pegline, bookId, ids[1]), toggleCaption(pegline, bookId, ids[1])]);
  await updateBook(pegline, bookId, { showCaptions: true });
  expect(captions()).toEqual([true, true, true]);
  await updateBook(pegline, bookId, { showCaptions: false });
  expect(captions()).toEqual([false, false, true]);
});

test('the cover falls back to the first piece, and an emptied book stays', async () => {
  const { pegline, ids, bookId, records } = await openBook({ pieces: 2 });
  const cover = () => contentsOf(records(), bookId).coverPiece?.artwork.id;
  await setBookCover(pegline, bookId, ids[1]);
  expect(cover()).toBe(ids[1]);
  await deleteArtworks(pegline, [ids[1]]);
  expect(cover()).toBe(ids[0]);
  await deleteArtworks(pegline, [ids[0]]);
  expect(contentsOf(records(), bookId)).toMatchObject({ pieces: [], coverPiece: undefined });
});

test.each(FAULTS)('a fault (%s) while making and editing a book keeps exactly the finished steps', (fault) =>
  atEveryStep(fault, {
    prepare: async ({ pegline }) => ({ ...(await addBook(pegline, { pieces: 2 })), finished: 0 }),
    async act({ pegline }, prepared) {
      const { bookId, ids } = prepared;
      for (const step of [
        () => createBook(pegline, { title: 'Second' }, ids),
        () => updateBook(pegline, bookId, { template: 'grid' }),
        () => setBookCover(pegline, bookId, ids[1]),
        () => toggleCaption(pegline, bookId, ids[0]),
      ]) {
        await step();
        prepared.finished++;
      }
    },
    check({ records }, { prepared: { bookId, finished } }) {
      const { book, pieces } = contentsOf(records(), bookId);
      expect(records().bookPages.size).toBe(2 * records().books.size);
      expect([
        records().books.size === 2,
        book.template === 'grid',
        !!book.coverArtworkId,
        !pieces[0].captioned,
      ]).toEqual([0, 1, 2, 3].map((step) => step < finished));
    },
  }),
);

describe('npm run book', () => {
  function bookOf(names) {
    const folder = testFolder();
    const photo = jpegOf(drawn({ width: 80, height: 60 }, 'teal'));
    for (const name of names)
      writeFileSync(join(folder, name), name.includes('notes') ? 'milk, eggs' : photo);
    const out = join(testFolder(), 'new', 'book.pdf');
    const options = ['--template', 'minimal', '--paper', 'a4', '--tier', 'pro', '--out', out];
    const ended = promisify(execFile)(process.execPath, [
      '--import',
      'tsx',
      'dev/commands/book.ts',
      folder,
      ...options,
    ]);
    return { out, ended };
  }

  test('goes in name order, shortens a long name and names the file that it can’t read', async () => {
    const { out, ended } = bookOf(['10 sun.jpg', '2 moon.jpg', '3 notes.jpg', `${'x'.repeat(200)}.jpg`]);
    expect((await ended).stderr).toContain('3 notes.jpg');
    expect((await readPdf(readFileSync(out))).map(({ text }) => text)).toEqual(
      [/^2 moon/, /^10 sun/, /^x{79}…/].map((start) => expect.stringMatching(start)),
    );
  });

  test('refuses 201 pictures', async () => {
    const { out, ended } = bookOf([
      'notes.txt',
      ...Array.from({ length: 201 }, (_, index) => `${index}.jpg`),
    ]);
    await expect(ended).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^This book has 201 pages/),
    });
    expect(existsSync(out)).toBe(false);
  });
});
