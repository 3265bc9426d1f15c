import noop from 'lodash/noop';
import sumBy from 'lodash/sumBy';

import { isOutOfSpace, UserError } from '../base/errors';
import { createQueue } from '../base/queue';
import { throwIfCancelled, type WorkOptions } from '../base/work';
import type { WithPictures } from '../pictures/picture-maker';
import { isPro } from '../pro/limits';
import { PDF_FOLDER, PRINT_SIZE_FOLDER } from '../storage/folders';
import { contentsOf, exportObstacle, nameOf, type BookContents } from './contents';
import type { PlacedPicture } from './page';
import { compose } from './pdf/compose';
import { printText } from './pdf/print';
import { writePdf } from './pdf/write';
import { atPrintSize, nullUnlessFull } from './print-sizes';
import { DPI, pixelsFor } from './resolution';
import { clearFolder, trimPrintSizes } from './tidy';
import { volumesOf, type ExportChoice, type Volume } from './volumes';

export interface ExportedFile {
  part: Volume['part'];
  path: string;
  pages: number;
  bytes: number;
}

type ExportOptions = Partial<ExportChoice> & WorkOptions;
type JpegSource = (picture: PlacedPicture) => Promise<Uint8Array>;

const damaged = (contents: BookContents, artworkId: string): UserError =>
  new UserError(
    `The picture of ${nameOf(contents, artworkId)} is missing or damaged. Take it out of the book and try again.`,
  );

function exportable({ store }: WithPictures, bookId: string): BookContents {
  const contents = contentsOf(store.getState(), bookId);
  if (!contents) throw new UserError('This book has been deleted.');
  const obstacle = exportObstacle(contents.book.template, contents.pieces.length);
  if (obstacle) throw new UserError(obstacle);
  return contents;
}

/** Waits for the turns and crops that haven't reached their files yet. */
async function finishPictures(
  library: WithPictures,
  contents: BookContents,
  signal?: AbortSignal,
): Promise<void> {
  for (const { artwork } of contents.pieces) {
    throwIfCancelled(signal);
    if (!(await library.pictureMaker.finish(artwork.id).catch(nullUnlessFull)))
      throw damaged(contents, artwork.id);
  }
}

async function writeVolume(
  { services }: WithPictures,
  volume: Volume,
  {
    path,
    title,
    jpegFor,
    signal,
  }: { path: string; title: string; jpegFor: JpegSource; signal?: AbortSignal },
): Promise<void> {
  const { pdf, slots } = await compose(
    await printText(services.printer, volume.pages, signal),
    volume,
    signal,
  );
  pdf.setTitle(title);
  pdf.setCreator('Pegline');
  const file = await services.files.create(path);
  try {
    await writePdf(file, pdf, slots, jpegFor);
  } finally {
    await file.close();
  }
}

/** Puts finished files where the share sheet finds them, and counts the export. */
async function publish(
  { services: { files }, store }: WithPictures,
  bookId: string,
  finished: { volume: Volume; path: string }[],
): Promise<ExportedFile[]> {
  const exported: ExportedFile[] = [];
  for (const { volume, path: temporary } of finished) {
    const path = `${PDF_FOLDER}/${volume.fileName}`;
    await files.move(temporary, path);
    exported.push({
      part: volume.part,
      path,
      pages: volume.pages.length,
      bytes: (await files.size(path)) ?? 0,
    });
  }
  await store.write((tx) => {
    const exportCount = (tx.get('books', bookId)?.exportCount ?? 0) + 1;
    tx.update('books', bookId, { lastExportAt: tx.now, exportCount });
  });
  return exported;
}

async function runExport(
  library: WithPictures,
  bookId: string,
  { kind = 'pages', spine, signal, onProgress }: ExportOptions,
): Promise<ExportedFile[]> {
  await finishPictures(library, exportable(library, bookId), signal);
  const contents = exportable(library, bookId);
  const { pictures } = library.store.getState();
  const dpi = isPro(library) ? DPI.pro : DPI.free;
  const volumes = volumesOf(contents, { kind, spine }, isPro(library));

  const total = sumBy(volumes, ({ pages }) => sumBy(pages, (page) => page.pictures.length));
  const used = new Set<string>();
  let done = 0;
  const jpegFor: JpegSource = async ({ artworkId, box }) => {
    const picture = pictures.get(artworkId);
    const sized = picture && (await atPrintSize(library, picture, pixelsFor(box, dpi)));
    if (!sized) throw damaged(contents, artworkId);
    used.add(sized.path);
    onProgress?.(++done, total);
    throwIfCancelled(signal);
    return sized.bytes;
  };

  await clearFolder(library, PDF_FOLDER);
  try {
    await library.fileKeeper.requireSpace(0);
    return await library.fileKeeper.withNewFiles(async (newFiles) => {
      const files = volumes.map((volume) => ({ volume, path: newFiles.reserve('temp', 'pdf') }));
      for (const { volume, path } of files) {
        await writeVolume(library, volume, { path, title: contents.book.title, jpegFor, signal });
      }
      return publish(library, bookId, files);
    });
  } catch (error) {
    await clearFolder(library, PDF_FOLDER);
    // A failed export mustn't be what keeps the disk full.
    if (isOutOfSpace(error)) await clearFolder(library, PRINT_SIZE_FOLDER);
    throw error;
  } finally {
    await trimPrintSizes(library, used).catch(noop);
  }
}

// Exports share their folders, and a cancelled one may still be clearing up when the next begins.
const enqueue = createQueue();

/** Writes a book as one PDF, or as two for a print service. They replace those of the export before. */
export const exportBook = (
  library: WithPictures,
  bookId: string,
  options: ExportOptions = {},
): Promise<ExportedFile[]> => enqueue(() => runExport(library, bookId, options));
