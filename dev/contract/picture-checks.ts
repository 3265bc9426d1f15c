import { PDFDict, PDFDocument, PDFName } from '@cantoo/pdf-lib';

import type { Size } from '@/core/base/geometry';
import { createBook } from '@/core/books/books';
import { exportBook } from '@/core/books/export';
import { openPegline } from '@/core/pegline';
import { open, paint, readDrawing, sizeOf, toJpeg, withScope } from '@/core/pixels/skia';
import { readPhoto, type ReadPhoto } from '@/core/scanning/read-photo';
import { writeFile } from '@/core/storage/file-keeper';

import CARDS from './cards.json';
import { AWKWARD, must, mustEqual, needed, type Check, type Subject } from './check';

/** `cards.json` holds this one picture in four kinds of file. Its patches show any turn or shift in colour. */
const CARD = {
  size: { width: 320, height: 240 },
  patches: [
    { x: 0.2, y: 0.2, colour: [220, 40, 40] },
    { x: 0.8, y: 0.2, colour: [40, 170, 70] },
    { x: 0.2, y: 0.8, colour: [40, 80, 200] },
    { x: 0.5, y: 0.5, colour: [255, 255, 255] },
  ],
};
/** Display P3 that is taken for sRGB is out by 43. */
const COLOUR_TOLERANCE = 10;

const SHEET = { left: 0.2, top: 0.2, side: 0.6 };
const CORNER_TOLERANCE = 0.02;
const A4_POINTS = [595, 842];

async function takeIn({ services }: Subject, bytes: Uint8Array): Promise<ReadPhoto> {
  // As in an import, the name says nothing of the format.
  const path = `inbox/${services.newId()}.photo`;
  await writeFile(services.files, path, bytes);
  return readPhoto(services, { path, name: 'The photo' });
}

async function checkCard(subject: Subject, kind: keyof typeof CARDS): Promise<void> {
  const { original } = await takeIn(
    subject,
    Uint8Array.from(atob(CARDS[kind]), (letter) => letter.charCodeAt(0)),
  );
  const { data, width, height } = withScope(await subject.skia(), (scope) => {
    const image = open(scope, original.bytes);
    return readDrawing(scope, sizeOf(image), (canvas) => canvas.drawImage(image, 0, 0));
  });
  mustEqual('The size', { width, height }, CARD.size);
  for (const { x, y, colour } of CARD.patches) {
    const at = 4 * (Math.round(y * height) * width + Math.round(x * width));
    const seen = [...data.subarray(at, at + 3)];
    must(
      seen.every((value, channel) => Math.abs(value - colour[channel]) <= COLOUR_TOLERANCE),
      `The colour ${colour} came out as ${seen}.`,
    );
  }
}

/** A JPEG of a pale sheet on a dark table. */
const sheetOnTable = async ({ skia }: Subject, size: Size): Promise<Uint8Array> =>
  withScope(await skia(), (scope) => {
    const paper = scope.own(scope.skia.Paint());
    paper.setColor(Float32Array.of(0.95, 0.93, 0.9, 1));
    const photo = paint(scope, size, (canvas) => {
      canvas.clear(Float32Array.of(0.35, 0.22, 0.12, 1));
      canvas.scale(size.width, size.height);
      canvas.drawRect({ x: SHEET.left, y: SHEET.top, width: SHEET.side, height: SHEET.side }, paper);
    });
    return toJpeg(photo, 90).bytes;
  });

export const PICTURE_CHECKS: Check[] = [
  { name: 'A photo taken sideways comes upright', run: (subject) => checkCard(subject, 'sideways') },
  { name: 'A Display P3 photo keeps its colours', run: (subject) => checkCard(subject, 'displayP3') },
  { name: 'A transparent PNG lies on white', run: (subject) => checkCard(subject, 'transparent') },
  {
    name: 'A HEIC in Display P3 keeps its colours',
    run: async (subject) => checkCard(needed(subject.isPhone && subject, 'Only on a phone'), 'heic'),
  },
  {
    name: 'The pixel threads find a sheet in a frame and in a 24-megapixel photo at once',
    async run(subject) {
      const frame = await sheetOnTable(subject, { width: 480, height: 640 });
      const photo = await sheetOnTable(subject, { width: 4284, height: 5712 });
      const started = Date.now();
      const timed = async <Result>(work: Promise<Result>): Promise<Result & { ms: number }> => ({
        ...(await work),
        ms: Date.now() - started,
      });
      const [live, still] = await Promise.all([
        timed(subject.services.pixels.run('look', { photo: frame, effort: 'live' })),
        timed(takeIn(subject, photo)),
      ]);
      for (const { finding } of [live, still]) {
        const { x = 0, y = 0 } = finding.quad?.[0] ?? {};
        must(
          Math.hypot(x - SHEET.left, y - SHEET.top) < CORNER_TOLERANCE,
          `The first corner is at ${x}, ${y}.`,
        );
      }
      return `The frame took ${live.ms} ms, and the photo ${still.ms} ms`;
    },
  },
  {
    name: 'A book exports as A4 pages, with its title in Lora',
    async run(subject) {
      const library = await openPegline(subject.services);
      const { store, fileKeeper, services } = library;
      const { id } = await fileKeeper.withNewFiles(async (newFiles) => {
        const originalPath = await newFiles.write('originals', 'jpg', await sheetOnTable(subject, CARD.size));
        const photo = { originalPath, originalWidth: CARD.size.width, originalHeight: CARD.size.height };
        return store.write((tx) =>
          tx.put('artworks', 'piece', {
            ...photo,
            title: AWKWARD,
            source: 'import',
            madeOn: '2024',
            createdAt: 0,
          }),
        );
      });
      const book = await createBook(library, { title: AWKWARD, paper: 'a4' }, [id]);
      const [{ path, pages }] = await exportBook(library, book.id).finally(library.pictureMaker.settled);
      const pdf = await PDFDocument.load(await services.files.read(path));
      const sizes = pdf.getPages().map((page) => [page.getWidth(), page.getHeight()].map(Math.round));
      mustEqual('The pages', sizes, Array(pages).fill(A4_POINTS));
      const fonts = pdf.context
        .enumerateIndirectObjects()
        .flatMap(([, object]) => (object instanceof PDFDict && object.get(PDFName.of('FontName'))) || []);
      must(fonts.join().includes('Lora'), `The fonts are: ${fonts.join(', ')}`);
    },
  },
];
