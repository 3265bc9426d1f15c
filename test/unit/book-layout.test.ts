import fc from 'fast-check';
import { expect, test } from 'vitest';

import { exportObstacle, inPrintOrder, type BookContents, type BookPiece } from '@/core/books/contents';
import { layOutCover, layOutWrapCover } from '@/core/books/cover';
import { layOutPages } from '@/core/books/layout';
import { grown, HAIRLINE } from '@/core/books/page';
import { softPieces } from '@/core/books/resolution';
import { typeset } from '@/core/books/typeset';

import { expectApart, expectInside } from '../support/boxes';

function contentsFrom(book, specs): BookContents {
  const pieces = specs.map(
    ({ title = '', madeOn = '2024', name, width = 3000, height = 2000, captioned = true }, index) =>
      ({
        artwork: { id: String(index), title, madeOn },
        child: name ? { name, birthYear: 2018, colour: '#4486D9' } : undefined,
        pixels: { width, height },
        captioned,
      }) as BookPiece,
  );
  return {
    book: { title: 'Book', subtitle: '', paper: 'letter', ...book },
    pieces: inPrintOrder(book.template, pieces),
    coverPiece: pieces[0],
  };
}

const text = (maxLength) =>
  fc.oneof(
    fc.string({ maxLength, size: 'max' }),
    fc.string({ maxLength, size: 'max', unit: 'grapheme' }),
    fc.string({ maxLength, size: 'max', unit: fc.constantFrom(...'W猫、「 -_Щ', '👨‍👩‍👧', 'é') }),
  );
const side = fc.integer({ min: 1, max: 3000 });
const anyContents = fc
  .tuple(
    fc.record({
      title: text(80),
      subtitle: text(80),
      template: fc.constantFrom('minimal', 'grid', 'timeline'),
      paper: fc.constantFrom('letter', 'a4'),
    }),
    fc.array(
      fc.record({
        title: text(80),
        name: text(40),
        madeOn: fc.constantFrom('1987', '2019-01-01', '2023-09', '2024-12-31'),
        width: side,
        height: side,
        captioned: fc.boolean(),
      }),
      { minLength: 1, maxLength: 9 },
    ),
  )
  .map(([book, specs]) => contentsFrom(book, specs));

const inked = (words) => words.replace(/[\s\p{Cc}]/gu, '');
const wordsOn = (page) => inked(page.texts.flatMap(({ lines }) => lines).join(''));

function expectSound(contents, edition) {
  const pages = layOutPages(contents, edition);
  const pieceOf = (id) => contents.pieces.find(({ artwork }) => artwork.id === id);
  expect(pages.flatMap(({ pictures }) => pictures.map(({ artworkId }) => pieceOf(artworkId)))).toEqual(
    contents.pieces,
  );
  [layOutCover(contents, edition), ...pages].forEach((page, number) => {
    const binding = edition.bound ? 18 : 0;
    const margins = {
      x: 36 + (number % 2) * binding,
      y: 36,
      width: page.width - 72 - binding,
      height: page.height - 72,
    };
    const boxes = [
      ...page.pictures.map(({ box }) => grown(box, HAIRLINE)),
      ...page.texts.map(({ box }) => box),
    ];
    expectInside([...boxes, ...page.fills.map(({ box }) => box)], margins);
    expectApart(boxes);
    expect(wordsOn(page).includes('MadewithPegline')).toBe(edition.watermark);
    for (const { artworkId, box } of page.pictures) {
      const { pixels, captioned, artwork } = pieceOf(artworkId);
      expect(box.width / box.height / (pixels.width / pixels.height)).toBeCloseTo(1, 9);
      expect(Math.max(box.width, box.height)).toBeGreaterThan(100);
      if (number > 0 && captioned) expect(wordsOn(page)).toContain(inked(artwork.title));
    }
  });
}

test('every box is inside the margins, none overlap, titles are whole and each picture keeps its shape', () => {
  const anyEdition = fc.record({ watermark: fc.boolean(), bound: fc.boolean() });
  fc.assert(fc.property(anyContents, anyEdition, expectSound), { seed: 4, numRuns: 300, endOnFailure: true });
});

test.each(['W', '猫', '👨‍👩‍👧‍👦', '﷽'])('the longest texts, all of %s, leave room for the art', (sign) => {
  for (const template of ['minimal', 'grid', 'timeline']) {
    const piece = {
      title: sign.repeat(80),
      name: sign.repeat(40),
      madeOn: '2024-09-28',
      width: 2000,
      height: 3000,
    };
    const book = { template, title: sign.repeat(80), subtitle: sign.repeat(80) };
    expectSound(contentsFrom(book, Array(4).fill(piece)), { watermark: true, bound: true });
  }
});

test('lines are even, end between words, and never split a character or start with a full stop', () => {
  const linesOf = (words, width) =>
    typeset(words, { face: 'serif', colour: '', align: 'center', sizes: [10] }, { x: 0, width }, 0).lines;
  expect(linesOf('A dog and a cat on a big red\n bus', 150)).toEqual(['A dog and a cat', 'on a big red bus']);
  expect(linesOf('👨‍👩‍👧'.repeat(2), 50)).toEqual(['👨‍👩‍👧', '👨‍👩‍👧']);
  expect(linesOf('猫と犬。鳥', 35)).toEqual(['猫と', '犬。鳥']);
});

test('a timeline goes by date, keeps ties in order and heads each year’s first page', () => {
  const dates = ['2024-03', '2022-12-31', '2024-03', '2024', '2023-01-01'];
  const contents = contentsFrom(
    { template: 'timeline' },
    dates.map((madeOn) => ({ madeOn })),
  );
  expect(
    layOutPages(contents, { watermark: false }).map(({ pictures, texts }) => [
      pictures[0].artworkId,
      ...texts.flatMap(({ size, lines }) => (size > 30 ? lines : [])),
    ]),
  ).toEqual([['1', '2022'], ['4', '2023'], ['3', '2024'], ['0'], ['2']]);
});

test('the limit counts printed pages', () => {
  expect(exportObstacle('minimal', 200)).toBeNull();
  expect(exportObstacle('grid', 800)).toBeNull();
  expect(exportObstacle('timeline', 203)).toMatch(/203 pages.*200.*3 pieces, or use the grid/);
  expect(exportObstacle('grid', 801)).toMatch(/201 pages.*Take out 1 piece\.$/);
});

test('a picture is soft under 150 dpi at its placed size', () => {
  const specs = [1124, 1120, 500].map((width) => ({ width, height: width / 2 }));
  const softIn = (template) =>
    softPieces(contentsFrom({ template }, specs)).map(({ pixels }) => pixels.width);
  expect(softIn('minimal')).toEqual([1120, 500]);
  expect(softIn('grid')).toEqual([500]);
});

test('a spine is lettered, on one line and clear of its folds, only from a quarter of an inch', () => {
  const contents = contentsFrom({ template: 'grid', title: 'W'.repeat(80) }, [{}]);
  const lettering = (spine) =>
    layOutWrapCover(contents, spine, { watermark: false }).texts.find(({ sideways }) => sideways);
  expect(lettering(17)).toBeUndefined();
  const { lines, box } = lettering(18);
  expect(lines).toEqual([contents.book.title]);
  expect(box.height).toBeLessThan(12);
  expect(box.x + box.width / 2).toBeCloseTo(612 + 9);
});
