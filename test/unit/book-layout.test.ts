import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { layOutCover } from '@/core/books/cover/cover';
import { GALLERY_GAP } from '@/core/books/layout/gallery';
import { layOutPages, UNMARKED } from '@/core/books/layout/pages';
import { grown, HAIRLINE, surfaceOf, wholeOf } from '@/core/books/page';
import { describeQuality, softPieces } from '@/core/books/resolution';
import { typeset } from '@/core/books/typeset';
import { coverDesignSchema, templateSchema } from '@/core/storage/records';

import { planFrom, TALL, WIDE } from '../support/book-plans';
import { expectApart, expectInside } from '../support/boxes';

const pagesOf = (design, specs) => layOutPages(planFrom(design, specs), UNMARKED);

const text = (maxLength) =>
  fc.oneof(
    fc.constant(''),
    fc.string({ maxLength, size: 'max' }),
    fc.string({ maxLength, size: 'max', unit: 'grapheme' }),
    fc.string({ maxLength, size: 'max', unit: fc.constantFrom(...'W猫、「 -_Щ\n', '👨‍👩‍👧', 'é') }),
  );
const side = fc.oneof(fc.integer({ min: 1, max: 3000 }), fc.constantFrom(2121, 2250, 3000));
const anyPiece = fc.record({
  title: text(80),
  note: fc.oneof(text(60), text(1000)),
  name: text(40),
  madeOn: fc.constantFrom('1987', '2019-01-01', '2023-09', '2024-12-31'),
  width: side,
  height: side,
  showCaption: fc.boolean(),
  showStory: fc.boolean(),
});
const anyPlan = fc
  .tuple(
    fc.record({
      title: text(80).map((title) => title.trim() || 'Book'),
      subtitle: text(80),
      dedication: text(300),
      template: fc.constantFrom(...templateSchema.options),
      coverDesign: fc.constantFrom(...coverDesignSchema.options),
      paper: fc.constantFrom('letter', 'a4'),
      exportAs: fc.constantFrom('pages', 'booklet'),
      ...Object.fromEntries(
        ['landscape', 'titlePage', 'yearOpeners', 'closingPage', 'drawingPages'].map((name) => [
          name,
          fc.boolean(),
        ]),
      ),
    }),
    anyPiece,
    fc.array(
      fc.oneof({ weight: 8, arbitrary: anyPiece }, fc.record({ heading: text(80), body: text(3000) })),
      { maxLength: 8 },
    ),
  )
  .map(([book, first, rest]) => planFrom(book, [...rest, first]));

const inked = (words) => words.replace(/[\s\p{Cc}]/gu, '');
const wordsIn = (texts) => inked(texts.flatMap(({ lines }) => lines).join(''));

function expectSound(plan, watermark) {
  const { book, entries, pieces } = plan.contents;
  const pages = layOutPages(plan, { watermark });
  const pieceOf = (id) => pieces.find((piece) => piece.id === id);
  const artPages = pages.filter((_, at) => 'pieces' in plan.pages[at]);
  expect(artPages.flatMap(({ pictures }) => pictures.map(({ artworkId }) => artworkId))).toEqual(
    pieces.map(({ id }) => id),
  );
  for (const { box } of artPages.flatMap(({ pictures }) => pictures))
    expect(Math.max(box.width, box.height)).toBeGreaterThan(60);

  pages.forEach((page, index) => {
    const binding = book.exportAs === 'pages' ? 0 : 18;
    const margins = {
      x: 36 + (index % 2 ? 0 : binding),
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
  });

  const cover = layOutCover(plan.contents, { watermark });
  const onCover = [...cover.pictures, ...cover.texts].map(({ box }) => box);
  expectInside(onCover, grown(wholeOf(cover), -0.625 * 72));
  expectApart(onCover);
  for (const page of [cover, ...pages]) {
    expect(wordsIn(page.texts).includes('MadewithPegline')).toBe(watermark);
    for (const { artworkId, box } of page.pictures) {
      const { pixels } = pieceOf(artworkId);
      expect(box.width / box.height / (pixels.width / pixels.height)).toBeCloseTo(1, 6);
    }
  }

  const aboveFeet = wordsIn(
    pages.flatMap(({ texts, height }) => texts.filter(({ box }) => box.y < height - 52)),
  );
  const written = entries.flatMap(({ artwork, showCaption, showStory, heading, body }) =>
    artwork ? [showCaption ? artwork.title : '', showStory ? artwork.note : ''] : [heading, body],
  );
  for (const words of [book.dedication, ...written]) expect(aboveFeet).toContain(inked(words));
}

test('every box is inside the margins, none overlap, all words are whole and each picture keeps its shape', () => {
  fc.assert(fc.property(anyPlan, fc.boolean(), expectSound), { seed: 4, numRuns: 250, endOnFailure: true });
});

test.each(['W', '猫', '🦕', '👨‍👩‍👧‍👦', '﷽'])('the longest texts, all of %s, leave room for the art', (sign) => {
  for (const template of templateSchema.options) {
    for (const landscape of [false, true]) {
      const piece = {
        ...TALL,
        title: sign.repeat(80),
        name: sign.repeat(40),
        note: sign.repeat(1000),
        madeOn: '2024-09-28',
      };
      const book = {
        template,
        landscape,
        title: sign.repeat(80),
        subtitle: sign.repeat(80),
        titlePage: true,
      };
      const plan = planFrom({ ...book, paper: 'a4', exportAs: 'booklet' }, Array(4).fill(piece));
      expectSound(plan, true);
      const sizes = layOutPages(plan, UNMARKED).flatMap(({ texts }) => texts.map(({ size }) => size));
      if ('W猫🦕'.includes(sign)) expect(Math.min(...sizes)).toBe(10);
    }
  }
});

test('lines are even, end between words, and never split a character or start with a full stop', () => {
  const linesOf = (words, width) =>
    typeset(words, { face: 'serif', colour: '', align: 'center', sizes: [10] }, { x: 0, width }, 0).lines;
  expect(linesOf('A dog and a cat on a big red\n bus', 150)).toEqual(['A dog and a cat', 'on a big red bus']);
  expect(linesOf('👨‍👩‍👧'.repeat(2), 50)).toEqual(['👨‍👩‍👧', '👨‍👩‍👧']);
  expect(linesOf('猫と犬。鳥', 35)).toEqual(['猫と', '犬。鳥']);
});

test.each(['minimal', 'timeline', 'gallery'])(
  'a wide piece fills over half of a landscape page: %s',
  (template) => {
    for (const paper of ['letter', 'a4']) {
      for (const height of [2121, 2250, 2318]) {
        const [page] = pagesOf({ template, paper, landscape: true, exportAs: 'hardcover' }, [
          { title: 'Our house', name: 'Zoë', height },
        ]);
        expect(surfaceOf(page.pictures[0].box) / surfaceOf(page)).toBeGreaterThan(0.5);
      }
    }
  },
);

test('the longest story in plain prose stays on its piece’s page', () => {
  const note = 'The dragon only breathes fire to make toast. '.repeat(23).slice(0, 1000);
  for (const template of ['minimal', 'timeline'])
    for (const landscape of [false, true])
      expect(
        planFrom({ template, landscape }, [
          { ...WIDE, note },
          { ...TALL, note },
        ]).length,
      ).toBe(2);
});

test('a cut-out has no frame', () => {
  for (const template of templateSchema.options) {
    const pages = pagesOf({ template }, [{ cutOut: { strokes: [] } }, {}]);
    expect(pages.flatMap(({ pictures }) => pictures.map(({ framed }) => framed))).toEqual([false, true]);
    for (const { box } of pages[0].fills) expectApart([box, pages[0].pictures[0].box]);
  }
});

test('the optional pages come in their places', () => {
  const design = {
    template: 'timeline',
    titlePage: true,
    dedication: 'For Gran',
    yearOpeners: true,
    closingPage: true,
  };
  const plan = planFrom(design, [
    { name: 'Zoë', madeOn: '2023' },
    { body: 'Then…' },
    { name: 'Zoë', madeOn: '2023-05' },
    { name: 'Zoë' },
  ]);
  expect(plan.pages.map(({ kind }) => kind).join(' ')).toBe(
    'title dedication year timeline text timeline year timeline closing',
  );
  const pages = layOutPages(plan, UNMARKED);
  expect(pages[2].texts[0].lines).toEqual(['2023 · about five']);
  expect(pages[8].pictures).toHaveLength(3);
});

describe('a gallery', () => {
  const shapes = [WIDE, WIDE, TALL, WIDE, TALL, TALL, { width: 2000, height: 2000 }];
  const specs = Array.from({ length: 60 }, (_, at) => ({
    ...shapes[(at * at + (at >> 2)) % 7],
    title: 'A picture',
    ownPage: at % 13 === 5,
  }));

  test.each([false, true])(
    'mixes its pages, with shared edges and even gaps (landscape: %s)',
    (landscape) => {
      const pages = pagesOf({ template: 'gallery', landscape }, specs);
      expect(new Set(pages.map(({ pictures }) => pictures.length)).size).toBeGreaterThanOrEqual(3);
      const meets = (a, b) => Math.abs(a - b) < 1e-6;
      for (const { pictures } of pages.filter((page) => page.pictures.length > 1)) {
        expect(pictures.length).toBeLessThanOrEqual(4);
        expect(pictures.filter(({ artworkId }) => specs[artworkId].ownPage)).toEqual([]);
        const boxes = pictures.map(({ box }) => box);
        const right = Math.max(...boxes.map(({ x, width }) => x + width));
        for (const { x, width } of boxes) {
          expect(
            meets(x, boxes[0].x) || boxes.some((other) => meets(other.x + other.width + GALLERY_GAP, x)),
          ).toBe(true);
          expect(
            meets(x + width, right) || boxes.some((other) => meets(x + width + GALLERY_GAP, other.x)),
          ).toBe(true);
        }
      }
    },
  );

  test('balances facing pages', () => {
    const filled = pagesOf({ template: 'gallery' }, specs).map((page) =>
      page.pictures.reduce((sum, { box }) => sum + surfaceOf(box) / surfaceOf(page), 0),
    );
    for (let left = 1; left + 1 < filled.length; left += 2)
      expect(Math.abs(filled[left] - filled[left + 1])).toBeLessThan(0.2);
  });
});

describe('a timeline', () => {
  const timelineOf = (dates, landscape = false) =>
    pagesOf(
      { template: 'timeline', landscape },
      dates.map((madeOn) => ({ madeOn })),
    );

  test('goes by date, keeps ties in order and heads each year’s first page', () => {
    expect(
      timelineOf(['2024-03', '2022-12-31', '2024-03', '2024', '2023-01-01']).map(({ pictures, texts }) => [
        pictures[0].artworkId,
        ...texts.flatMap(({ size, lines }) => (size > 30 ? lines : [])),
      ]),
    ).toEqual([['1', '2022'], ['4', '2023'], ['3', '2024'], ['0'], ['2']]);
  });

  test.each([false, true])('has a dot that only runs forwards (landscape: %s)', (landscape) => {
    const pages = timelineOf(['2025-01-05', '2025', '2025-03', '2025-03-02', '2024-12-31'], landscape);
    const dots = pages.map(({ fills }) => fills.find(({ round }) => round).box[landscape ? 'y' : 'x']);
    dots.slice(1).forEach((dot, before) => expect(dot).toBeGreaterThan(dots[before]));
  });
});

test('a picture is soft under 150 dpi at its placed size', () => {
  const specs = [1124, 1120, 490].map((width) => ({ width, height: width / 2 }));
  const softIn = (template) => softPieces(planFrom({ template }, specs)).map(({ pixels }) => pixels.width);
  expect(softIn('minimal')).toEqual([1120, 490]);
  expect(softIn('grid')).toEqual([490]);
});

test('the quality that is promised is the one that the pictures have', () => {
  const qualityOf = (widths, isPro) =>
    describeQuality(
      planFrom(
        {},
        widths.map((width) => ({ width, height: width / 2 })),
      ),
      isPro,
    );
  expect(qualityOf([1222, 1700], true)).toBe('Pictures print at 163 to 227 dpi');
  expect(qualityOf([3000, 2246], true)).toBe('Print quality, 300 dpi');
  expect(qualityOf([1222, 1700], false)).toBe('Free: 150 dpi, with a small watermark');
  expect(qualityOf([750, 1700], false)).toBe('Free: 100 to 150 dpi, with a small watermark');
});
