import { PDFDocument } from '@cantoo/pdf-lib';
import { describe, expect, test } from 'vitest';

import { updateBook } from '@/core/books/books';
import { contentsOf } from '@/core/books/contents';
import { layOutPages, UNMARKED } from '@/core/books/layout/pages';
import { grown } from '@/core/books/page';
import { planOf } from '@/core/books/plan';
import { editArtworks, rotatePieces } from '@/core/library/artworks';
import { updateChild } from '@/core/library/children';

import { expectApart, expectInside } from '../support/boxes';
import { chromium, openBook } from '../support/open-book';
import { readPdf, renderPdfPage } from '../support/pdf';
import { colourAt, expectColour } from '../support/pictures';

const near = (box, digits = 2) =>
  Object.fromEntries(
    Object.entries<number>(box).map(([side, value]) => [side, expect.closeTo(value, digits)]),
  );
const colourIn = (image, box, x, y) =>
  colourAt(image, (box.x + x * box.width) / image.width, (box.y + y * box.height) / image.height);

test.each([
  [1, [1]],
  [4, [4]],
  [5, [4, 1]],
  [8, [4, 4]],
])('a grid of %i pieces has pages of %j, at the paper’s exact size', async (pieces, perPage) => {
  const { pegline, bookId, exported } = await openBook({ pieces, template: 'grid' });
  for (const [paper, size] of [
    ['letter', [612, 792]],
    ['a4', [595.28, 841.89]],
  ] as const) {
    await updateBook(pegline, bookId, { paper });
    const pages = await readPdf((await exported())[0]);
    expect(pages.map(({ width, height, pictures }) => [width, height, pictures.length])).toEqual(
      perPage.map((count) => [...size, count]),
    );
  }
});

test('the file’s index points at each of its objects, so no reader has to repair it', async () => {
  const file = Buffer.from((await (await openBook({ pieces: 2 })).exported())[0]).toString('latin1');
  const index = file.slice(Number(/startxref\n(\d+)\n%%EOF\n$/.exec(file)[1]));
  const offsets = [...index.matchAll(/^(\d{10}) 00000 n $/gm)].map((entry) => Number(entry[1]));
  expect(index).toMatch(new RegExp(`^xref\n0 ${offsets.length + 1}\n`));
  offsets.forEach((offset, place) => expect(file.startsWith(`${place + 1} 0 obj`, offset)).toBe(true));
});

test.each([
  { pro: false, longSide: 1200, dpi: 150 },
  { pro: true, longSide: 1200, dpi: 300 },
  { pro: true, longSide: 669, dpi: 200 },
  { pro: true, longSide: 1611, dpi: 500, exportAs: 'booklet' },
  { pro: true, longSide: 2000, dpi: 300, exportAs: 'booklet' },
])('a $longSide px picture prints at $dpi dpi (Pro: $pro)', async ({ dpi, ...options }) => {
  const { exported } = await openBook({ ...options, template: 'grid' });
  const [{ pictures, text }] = await readPdf((await exported())[0]);
  expect((pictures[0].pixels[0] / pictures[0].box.width) * 72).toBeCloseTo(dpi, 0);
  expect(text.includes('Made with Pegline')).toBe(!options.pro);
});

test('pieces turned and exported at once, before the rewrite ends, print as previewed', async () => {
  const { pegline, ids, bookId, records, exported } = await openBook({ pieces: 4, template: 'grid' });
  for (const from of [1, 2, 3]) await rotatePieces(pegline, 'artworks', ids.slice(from));
  expect(ids.map((id) => records().pictures.get(id).rotation)).toEqual([0, 0, 0, 0]);
  const previewed = layOutPages(planOf(contentsOf(records(), bookId)), UNMARKED)[0].pictures;
  const [bytes] = await exported();

  const [{ pictures }] = await readPdf(bytes);
  expect(pictures.map(({ box }) => box)).toEqual(previewed.map(({ box }) => near(box)));
  const image = await renderPdfPage(bytes, 1);
  const corners = [
    [0.25, 0.25],
    [0.75, 0.25],
    [0.75, 0.75],
    [0.25, 0.75],
  ];
  previewed.forEach(({ box }, turns) =>
    corners.forEach(([x, y], corner) =>
      expectColour(colourIn(image, box, x, y), corner === turns ? [255, 0, 0] : [255, 255, 255]),
    ),
  );
});

test('white paper has an edge on the white page', async () => {
  const [bytes] = await (await openBook()).exported();
  const { box } = (await readPdf(bytes))[0].pictures[0];
  const image = await renderPdfPage(bytes, 1);
  const acrossEdge = [-2, -1, 0, 1, 2].map((by) => colourIn(image, box, 1 + by / box.width, 0.75)[2]);
  expect(Math.min(...acrossEdge)).toBeLessThan(235);
});

test('captions in any script print as typed, with their fonts embedded', async () => {
  const titles = [
    'Кошка на окне',
    'بيتنا',
    '春の公園',
    '🌈🦕',
    '<b>&"',
    '<img src=//a.test/x>',
    'Office fish',
  ];
  const { pegline, ids, exported } = await openBook({ pieces: titles.length });
  for (const [index, title] of titles.entries()) await editArtworks(pegline, [ids[index]], { title });
  const pages = await readPdf((await exported())[0]);

  // A PDF lists letters from left to right, so Arabic that is set rightly reads backwards in it.
  const printed = titles.map((title) => (title === 'بيتنا' ? [...title].reverse().join('') : title));
  expect(pages.map(({ text }) => text.normalize('NFKC'))).toEqual(
    printed.map((title) => expect.stringContaining(title)),
  );
  expect(pages.flatMap(({ runs }) => runs).filter(({ embedded }) => !embedded)).toEqual([]);
  expect(pages[0].runs[0].font).toContain('Lora-Italic');
});

test.each(['minimal', 'grid', 'timeline', 'gallery'] as const)(
  'the longest captions print whole, inside the margins and off the art: %s',
  async (template) => {
    const titles = ['W', '絵', 'Щ', 'O', 'm', 'e', 'n', 'i'].map((sign) => sign.repeat(80));
    const name = 'M'.repeat(40);
    const book = {
      title: titles[1],
      subtitle: titles[0],
      template,
      paper: 'a4',
      exportAs: 'withCover',
    } as const;
    const { pegline, ids, records, exported } = await openBook({ ...book, pieces: titles.length });
    const [child] = records().children.values();
    await updateChild(pegline, child.id, { ...child, name });
    for (const [index, title] of titles.entries()) await editArtworks(pegline, [ids[index]], { title });
    const pages = await readPdf((await exported())[0]);

    const printed = pages.map(({ text }) => text).join('');
    for (const title of titles) expect(printed).toContain(title + name);
    expect(pages[0].text).toContain(book.title + book.subtitle);
    for (const { runs, pictures, width, height } of pages) {
      // A web view places text on whole pixels.
      expectInside(
        runs.map(({ box }) => box),
        grown({ x: 0, y: 0, width, height }, -35.5),
      );
      for (const run of runs) expectApart([grown(run.box, 4), ...pictures.map(({ box }) => box)]);
    }
  },
);

test('stories print whole, line for line, and only when asked for', async () => {
  const { pegline, ids, bookId, exported } = await openBook({ pieces: 2, landscape: true });
  const long = 'The dragon only breathes fire to make toast. '.repeat(22).trim();
  await editArtworks(pegline, [ids[0]], { note: 'Rain, rain\n\n<b>on the pane' });
  await editArtworks(pegline, [ids[1]], { note: long });
  expect((await readPdf((await exported())[0]))[0].text).not.toContain('Rain');

  await updateBook(pegline, bookId, { showStories: true });
  const pages = await readPdf((await exported())[0]);
  const [first, third] = ['“Rain, rain', '<b>on the pane”'].map(
    (line) => pages[0].runs.find(({ text }) => text === line).box,
  );
  expect((third.y - first.y) / first.height).toBeCloseTo(2 * 1.45, 0);
  expect(pages[1].text.replaceAll(' ', '')).toContain(long.replaceAll(' ', ''));
  for (const { runs, pictures } of pages) expectApart([...runs, ...pictures].map(({ box }) => box));
});

describe('other print engines', () => {
  const altering = (alter) => ({
    async print(html, size) {
      const pdf = await PDFDocument.load(await chromium.print(html, size));
      await alter(pdf);
      return pdf.save();
    },
  });
  const scaledBy = (scale) => (pdf) =>
    pdf.getPages().forEach((page) => {
      page.scaleContent(scale, scale);
      page.translateContent(0, page.getHeight() * (1 - scale));
    });
  const inForms = async (pdf) => {
    for (const page of [...pdf.getPages()]) {
      pdf
        .addPage([page.getWidth(), page.getHeight()])
        .drawPage(await pdf.embedPage(page), { x: 20, xScale: 0.9, yScale: 0.9 });
      await pdf.flush();
      pdf.removePage(0);
    }
  };
  const printedBy = async (printer) =>
    readPdf((await (await openBook({ pieces: 2, printer, exportAs: 'withCover' })).exported())[0]);

  test.each([
    ['scales by 0.8', scaledBy(0.8)],
    ['takes a CSS pixel for a point', scaledBy(4 / 3)],
    [
      'drifts down from page to page',
      (pdf) => pdf.getPages().forEach((page, at) => page.translateContent(5, -9 * at)),
    ],
    ['adds a blank last page', (pdf) => pdf.addPage()],
    ['wraps each page in a form', inForms],
  ])('one that %s gives the same book', async (_, alter) => {
    const expected = (await printedBy(chromium)).map((page) => ({
      ...page,
      runs: page.runs.map((run) => ({ ...run, box: near(run.box, 1) })),
    }));
    expect(await printedBy(altering(alter))).toEqual(expected);
  });

  test.each([
    ['loses a page', altering((pdf) => pdf.removePage(1))],
    ['puts a blank page between two', altering((pdf) => pdf.insertPage(1))],
    ['cuts the pages off', altering(scaledBy(2))],
    ['answers with a PDF’s first line', { print: async () => Buffer.from('%PDF-1.4\n%%EOF') }],
    ['answers with half a PDF', { print: async (...job) => (await chromium.print(...job)).slice(0, 1200) }],
    ['answers with nothing', { print: async () => undefined }],
    ['answers with no PDF', { print: async () => new Uint8Array(9) }],
  ])('one that %s gives an error, never a wrong book', async (_, printer) => {
    await expect(printedBy(printer)).rejects.toThrow('didn’t print the pages as expected');
  });
});
