import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';

import { spineOf } from '@/core/books/binding';
import { layOutWrapCover } from '@/core/books/cover/cover';
import { UNMARKED } from '@/core/books/layout/pages';
import { obstacleOf, remediesFor } from '@/core/books/obstacles';
import { grown } from '@/core/books/page';
import { coverDesignSchema } from '@/core/storage/records';

import { planFrom } from '../support/book-plans';
import { expectApart, expectInside } from '../support/boxes';
import { openBook } from '../support/open-book';
import { readPdf, renderPdfPage } from '../support/pdf';
import { colourAt, expectColour } from '../support/pictures';

const NAVY = [0x25, 0x35, 0x5a];

const planOf = (pieces, design) => planFrom(design, Array(pieces).fill({}));

test.each([
  ['hardcover', 53, 54, [19, 12.75]],
  ['paperback', 31, 32, [17.25 + 32 / 444 + 0.06, 11.25]],
  ['booklet', 5, 8, [17.25, 11.25]],
] as const)(
  'a Letter %s of %i pages has %i with bleed, and a cover of %j in',
  async (exportAs, pieces, count, inches) => {
    const { exported, pdfsOnDisk } = await openBook({ pieces, exportAs, coverColour: 'navy', pro: true });
    const [inside, cover] = await exported();
    expect(await pdfsOnDisk()).toEqual(['Book - cover.pdf', 'Book - pages.pdf']);

    const pages = await readPdf(inside);
    expect(pages.map(({ width, height }) => [width, height])).toEqual(Array(count).fill([630, 810]));
    expect(pages.at(-1)).toMatchObject({ text: '', pictures: [] });
    expect((await PDFDocument.load(inside)).getPage(0).getTrimBox()).toEqual({
      x: 9,
      y: 9,
      width: 612,
      height: 792,
    });
    pages.forEach(({ pictures }, index) =>
      expectInside(
        pictures.map(({ box }) => box),
        { x: 9 + (index % 2 ? 36 : 54), y: 45, width: 522, height: 720 },
      ),
    );

    const [wrap] = await readPdf(cover);
    expect([wrap.width / 72, wrap.height / 72]).toEqual(inches.map((side) => expect.closeTo(side, 4)));
    const image = await renderPdfPage(cover, 1);
    for (const corner of [0, 1]) expectColour(colourAt(image, corner, corner), NAVY, 1);
  },
);

test.each(['booklet', 'withCover'] as const)(
  'emoji leave no transparency, and no patch on their ground: %s',
  async (exportAs) => {
    const files = await (
      await openBook({ title: '🍊', dedication: '🦕', titlePage: true, coverColour: 'navy', exportAs })
    ).exported();
    for (const file of files)
      expect(Buffer.from(file).toString('latin1')).not.toMatch(/\/(SMask|ca|CA|Transparency)\s/);

    const [cover, titlePage] =
      exportAs === 'booklet'
        ? [
            [files[1], 1],
            [files[0], 1],
          ]
        : [
            [files[0], 1],
            [files[0], 2],
          ];
    for (const [file, number, ground] of [
      [...cover, NAVY],
      [...titlePage, [255, 255, 255]],
    ]) {
      const { box } = (await readPdf(file))[number - 1].runs.find(({ text }) => text === '🍊');
      const image = await renderPdfPage(file, number);
      const at = (across, up) =>
        colourAt(
          image,
          (box.x + across * box.width) / image.width,
          (box.y + box.height - up * box.width) / image.height,
        );
      expectColour(at(0.06, -0.12), ground);
      const [red, , blue] = at(0.5, 0.15);
      expect(red - blue).toBeGreaterThan(120);
    }
  },
);

test('the limit counts every inside page but padding', () => {
  expect(obstacleOf(planOf(800, { template: 'grid' }))).toBeNull();
  expect(obstacleOf(planOf(198, { titlePage: true, exportAs: 'hardcover' }))).toBeNull();
  const plan = planOf(199, { titlePage: true, closingPage: true });
  expect(obstacleOf(plan).message).toBe('This book has 201 pages, and the most is 200.');
  expect(remediesFor(plan)).toEqual([{ template: 'grid' }, { template: 'gallery' }]);
});

test.each([
  [
    26,
    { exportAs: 'hardcover', template: 'grid' },
    '7 pages, and a hardcover needs 24',
    [true, 'minimal', 'timeline', 'booklet'],
  ],
  [26, { exportAs: 'paperback', landscape: true }, '26 pages, and a paperback needs 32', [true, 'hardcover']],
  [49, { exportAs: 'booklet' }, 'a booklet holds 48', ['grid', 'gallery', 'hardcover', 'paperback']],
  [6, { exportAs: 'booklet', landscape: true }, 'can’t be landscape', [false]],
])('%i pieces as %j are refused, with remedies that work', (pieces, design, reason, remedies) => {
  const plan = planOf(pieces, design);
  expect(obstacleOf(plan).message).toContain(reason);
  expect(remediesFor(plan).flatMap(Object.values)).toEqual(remedies);
});

test('pages for new drawings make up a short book', () => {
  const plan = planOf(6, { exportAs: 'paperback', drawingPages: true });
  expect(obstacleOf(plan)).toBeNull();
  expect(plan.pages.slice(6).map(({ kind }) => kind)).toEqual(Array(26).fill('drawing'));
});

test.each([
  [84, 0.25, 0.75],
  [85, 0.5, 0.75],
  [150, 0.625, 0.75],
  [151, 0.625, 1],
  [194, 0.688, 1],
  [200, 0.75, 1],
])('a hardcover of %i pages has a spine of %f in and an inner margin of %f', (pieces, spine, margin) => {
  const { contents, pages, innerMargin } = planOf(pieces, { exportAs: 'hardcover' });
  expect([spineOf(contents.book, pages.length).inches, innerMargin / 72]).toEqual([spine, margin]);
});

test('a typed spine gives way when the template changes the page count', () => {
  const design = { exportAs: 'hardcover', typedSpine: { inches: 1, binding: 'hardcover', pages: 100 } };
  const spineIn = (template) =>
    layOutWrapCover(planOf(100, { ...design, template }), UNMARKED).width / 72 - 17;
  expect([spineIn('minimal'), spineIn('grid')]).toEqual([1, 0.25]);
});

test('a spine is lettered only above 80 pages, on one line and clear of its folds', () => {
  const lettering = (pieces, design) =>
    layOutWrapCover(
      planOf(pieces, { exportAs: 'hardcover', title: 'W'.repeat(80), ...design }),
      UNMARKED,
    ).texts.find(({ sideways }) => sideways);
  expect(lettering(80, { typedSpine: { inches: 1, binding: 'hardcover', pages: 80 } })).toBeUndefined();
  expect(lettering(84, {})).toBeUndefined();
  const { lines, box } = lettering(86, {});
  expect(lines).toHaveLength(1);
  expect(box.height).toBeLessThanOrEqual(18);
  expect(box.x + box.width / 2).toBeCloseTo(612 + 18);
});

test.each(coverDesignSchema.options)(
  'both sides of the %s cover keep off a hardcover’s edges and hinge',
  (coverDesign) => {
    for (const landscape of [false, true]) {
      for (const pieces of [1, 2, 3, 30]) {
        const cover = layOutWrapCover(planOf(pieces, { exportAs: 'hardcover', coverDesign, landscape }), {
          watermark: true,
        });
        const boxes = [...cover.texts, ...cover.pictures].map(({ box }) => box);
        const width = (cover.width - 18) / 2;
        for (const x of [0, width + 18]) {
          const onThisSide = boxes.filter((box) => box.x < width === (x === 0));
          expect(onThisSide.length).toBeGreaterThanOrEqual(3);
          expectInside(onThisSide, grown({ x, y: 0, width, height: cover.height }, -45));
        }
        expectApart(boxes);
      }
    }
  },
);
