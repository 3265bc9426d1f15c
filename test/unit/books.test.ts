import { execFile } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { describe, expect, test } from 'vitest';

import { createBook, resetCaptions, setBookCover, togglePieceChoice, updateBook } from '@/core/books/books';
import { contentsOf } from '@/core/books/contents';
import { obstacleOf } from '@/core/books/obstacles';
import { addTextPage, moveEntry, removeTextPage } from '@/core/books/order';
import { planOf } from '@/core/books/plan';
import { designOf, listReadyMade } from '@/core/books/ready-made';
import { oldestFirst, piecesOfAlbums } from '@/core/books/sources';
import { subtitleOf } from '@/core/books/wording';
import { deleteArtworks, editArtworks } from '@/core/library/artworks';
import { createChild, updateChild } from '@/core/library/children';
import {
  addPieces,
  ALBUM,
  BOOK,
  deleteCollection,
  movePiece,
  removePieces,
} from '@/core/library/collections';
import { purgeDeleted, undoRemoval } from '@/core/library/recently-deleted';
import { upgradeRow } from '@/core/storage/upgrade';

import { atEveryStep, FAULTS } from '../support/faults';
import { openLibrary, testFolder } from '../support/library';
import { addBook, openBook } from '../support/open-book';
import { readPdf } from '../support/pdf';
import { drawn, jpegOf } from '../support/pictures';

const PLAIN = {
  landscape: false,
  exportAs: 'pages',
  showStories: false,
  titlePage: false,
  dedication: '',
  yearOpeners: false,
  closingPage: false,
  coverDesign: 'single',
};

const toggleCaption = (pegline, bookId, id) => togglePieceChoice(pegline, bookId, id, 'showCaption');

test('a source is oldest first, or in its albums’ order, without repeats', async () => {
  const { pegline, ids, records } = await openLibrary({ samples: { pieces: 3, albums: 2 } });
  const [first, second] = records().albums.keys();
  await addPieces(pegline, ALBUM, second, [ids[2], ids[0]]);
  expect(oldestFirst(records(), () => true)).toEqual([...ids].reverse());
  expect(piecesOfAlbums(records(), [second, first])).toEqual([ids[1], ids[2], ids[0]]);
});

test('a new book takes the default paper, and is upright and plain', async () => {
  const { pegline, ids } = await openBook();
  await pegline.settings.update({ defaultPaper: 'a4' });
  expect(await createBook(pegline, { title: 'Book' }, ids)).toMatchObject({ paper: 'a4', ...PLAIN });
  await expect(createBook(pegline, { title: ' ' }, [])).rejects.toThrow('Enter a title');
});

test('a subtitle that nobody typed follows the book, and repeats nothing from the title', async () => {
  const { pegline, ids, bookId, records } = await openBook({ pro: true, pieces: 3 });
  const subtitleUnder = async (title) => {
    await updateBook(pegline, bookId, { title });
    return subtitleOf(contentsOf(records(), bookId));
  };
  const [zoe] = records().children.values();
  await editArtworks(pegline, ids, { madeOn: '2024' });
  expect(await subtitleUnder('Book')).toBe('Zoë · 2024');
  await updateChild(pegline, zoe.id, { ...zoe, name: 'Zoe', birthYear: 2019 });
  expect(await subtitleUnder('Zoë’s art')).toBe('2024');
  expect(await subtitleUnder('Zoe, 2024')).toBe('Aged about five');

  const al = await createChild(pegline, { name: 'Al', birthYear: null, colour: '#000000' });
  await editArtworks(pegline, [ids[1]], { childId: al.id, madeOn: '2021-05' });
  expect(await subtitleUnder('All our art')).toBe('Zoe & Al · 2021–2024');
  expect(await subtitleUnder('The art of Zoe')).toBe('With Al · 2021–2024');
  await updateBook(pegline, bookId, { subtitle: '' });
  expect(await subtitleUnder('Book')).toBe('');
});

test.each([
  ['Zoë · 2023–2024', null],
  ['Al, Bo & Zoë · 2024', null],
  ['2021–2024', null],
  ['For Grandma · 2024', 'For Grandma · 2024'],
  ['Christmas · 2024', 'Christmas · 2024'],
  ['Anna Lena · 2024', null],
  ['Christmas 2024', 'Christmas 2024'],
  ['', ''],
])('a version 1 book with the subtitle %j stays as it was, with %j', (typed, subtitle) => {
  const stamps = { id: 'book', createdAt: 1, updatedAt: 2, updatedBy: 'phone', deleted: false };
  const book = {
    ...stamps,
    title: 'Book',
    subtitle: typed,
    template: 'grid',
    paper: 'a4',
    showCaptions: true,
  };
  const children = ['Zoë', 'Al', 'Bo', 'Anna Lena'].map((name) => ({ name }));
  expect(upgradeRow('books', book, 1, { children })).toMatchObject({ ...PLAIN, subtitle });
});

test('a piece’s own caption choice follows it, and outlasts a change to the book’s', async () => {
  const { pegline, ids, bookId, records } = await openBook({ pieces: 3, showCaptions: false });
  const captions = () => contentsOf(records(), bookId).pieces.map(({ showCaption }) => showCaption);
  await toggleCaption(pegline, bookId, ids[0]);
  await movePiece(pegline, BOOK, bookId, ids[0], 2);
  expect(captions()).toEqual([false, false, true]);
  await Promise.all([toggleCaption(pegline, bookId, ids[1]), toggleCaption(pegline, bookId, ids[1])]);
  await updateBook(pegline, bookId, { showCaptions: true });
  expect(captions()).toEqual([true, true, true]);
  await updateBook(pegline, bookId, { showCaptions: false });
  expect(captions()).toEqual([false, false, true]);

  const undo = await resetCaptions(pegline, bookId);
  expect(captions()).toEqual([false, false, false]);
  await undo();
  expect(captions()).toEqual([false, false, true]);
});

test('a story that was switched off stays off when the book’s are switched on', async () => {
  const { pegline, ids, bookId, records } = await openBook({ pieces: 2 });
  await togglePieceChoice(pegline, bookId, ids[0], 'showStory');
  await togglePieceChoice(pegline, bookId, ids[0], 'showStory');
  await updateBook(pegline, bookId, { showStories: true });
  expect(contentsOf(records(), bookId).pieces.map(({ showStory }) => showStory)).toEqual([false, true]);
});

describe('the running order', () => {
  async function openOrder(design) {
    const book = await openBook({ pieces: 4, ...design });
    const order = () =>
      contentsOf(book.records(), book.bookId).entries.map(
        (entry) => entry.heading ?? book.ids.indexOf(entry.id),
      );
    const write = (heading, before?) => addTextPage(book.pegline, book.bookId, { heading, body: '' }, before);
    return { ...book, order, write };
  }

  test('takes text pages anywhere, and later pieces come after them', async () => {
    const { pegline, ids, bookId, order, write } = await openOrder({});
    await removePieces(pegline, BOOK, bookId, [ids[3]]);
    const [first] = [await write('A', ids[0]), await write('Y'), await write('Z')];
    await addPieces(pegline, BOOK, bookId, [ids[3]]);
    expect(order()).toEqual(['A', 0, 1, 2, 'Y', 'Z', 3]);
    await moveEntry(pegline, bookId, first.id, 2);
    await moveEntry(pegline, bookId, ids[0], 4);
    expect(order()).toEqual([1, 'A', 2, 'Y', 0, 'Z', 3]);
    await expect(write(' ')).rejects.toThrow('Write a heading');
  });

  test('in a timeline, lets pieces of one day and text pages move', async () => {
    const { pegline, ids, bookId, order, write } = await openOrder({ template: 'timeline' });
    await editArtworks(pegline, [ids[0], ids[3]], { madeOn: '2025-01-05' });
    await editArtworks(pegline, [ids[1], ids[2]], { madeOn: '2020' });
    const text = await write('T', ids[0]);
    expect(order()).toEqual([1, 2, 'T', 0, 3]);
    await moveEntry(pegline, bookId, ids[3], 3);
    expect(order()).toEqual([1, 2, 'T', 3, 0]);
    await moveEntry(pegline, bookId, text.id, 0);
    await moveEntry(pegline, bookId, ids[1], 4);
    expect(order()).toEqual(['T', 2, 1, 3, 0]);
  });

  test('gives a removed text page back on Undo, and its words go with their book', async () => {
    const { pegline, bookId, records, order, write } = await openOrder({ pieces: 1 });
    const { id } = await write('Private');
    await undoRemoval(pegline, await removeTextPage(pegline, id));
    expect(order()).toEqual([0, 'Private']);
    const removal = await deleteCollection(pegline, BOOK, bookId);
    expect(records().textPages.size).toBe(0);
    await purgeDeleted(pegline, removal);
    expect(JSON.stringify(pegline.store.rows.textPages.get(id))).not.toContain('Private');
  });
});

test('ready-made books have everything on, can be exported at once, and count only when taken', async () => {
  const { pegline, ids, records } = await openLibrary({ samples: { pieces: 8, small: true } });
  await editArtworks(pegline, ids, { madeOn: '2023-04' });
  await editArtworks(pegline, [ids[7]], { madeOn: '2021' });
  const titles = () => listReadyMade(records()).map(({ design }) => design.title);
  expect(titles()).toEqual(['Zoë, 2023', 'The year’s favourites', 'The art of Zoë']);
  for (const offer of listReadyMade(records()))
    expect(obstacleOf(planOf(designOf(pegline, offer).contents))).toBeNull();
  expect(records().books.size).toBe(0);

  const [offer] = listReadyMade(records());
  expect(await createBook(pegline, designOf(pegline, offer).design, offer.artworkIds)).toMatchObject({
    exportAs: 'hardcover',
    landscape: true,
    titlePage: true,
    showStories: true,
  });
  expect(titles()).toEqual(['The year’s favourites', 'The art of Zoë']);
});

test('the cover is not the first piece unless chosen or alone, and an emptied book stays', async () => {
  const { pegline, ids, bookId, records } = await openBook({ pieces: 2 });
  const cover = () => contentsOf(records(), bookId).coverPiece?.artwork.id;
  expect(cover()).toBe(ids[1]);
  await setBookCover(pegline, bookId, ids[0]);
  expect(cover()).toBe(ids[0]);
  await deleteArtworks(pegline, [ids[0]]);
  expect(cover()).toBe(ids[1]);
  await deleteArtworks(pegline, [ids[1]]);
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
        !pieces[0].showCaption,
      ]).toEqual([0, 1, 2, 3].map((step) => step < finished));
    },
  }),
);

describe('npm run book', () => {
  function bookOf(names, flags = []) {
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
      ...flags,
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

  test('pads a landscape gallery to a hardcover’s length, and writes its cover beside it', async () => {
    const flags = ['--template', 'gallery', '--landscape', '--binding', 'hardcover'];
    const { out, ended } = bookOf(['a.jpg', 'b.jpg'], flags);
    await ended;
    const pages = await readPdf(readFileSync(out));
    expect(pages.map(({ width, height }) => [width, height])).toEqual(Array(24).fill([859.89, 613.28]));
    expect(await readPdf(readFileSync(out.replace('.pdf', '-cover.pdf')))).toHaveLength(1);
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
