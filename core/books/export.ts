import { PDFDocument } from '@cantoo/pdf-lib';

import { UserError } from '../errors';
import { bylineOf, childOf } from '../library/captions';
import { BOOK } from '../library/collections';
import type { Pegline } from '../pegline';
import { isPro } from '../pro/limits';
import type { WorkOptions } from '../services';
import type { Book } from '../storage/records';
import { safeFileName } from '../words';
import { pagesToHtml } from './html';
import { layOutBook, type BookPiece } from './layout';
import { PAPER_SIZES } from './paper';

async function piecesOf({ store, darkroom }: Pegline, book: Book): Promise<BookPiece[]> {
  const snapshot = store.getState();
  const pieces: BookPiece[] = [];
  for (const { artworkId, showCaption } of BOOK.items(snapshot, book.id)) {
    const artwork = snapshot.artworks.get(artworkId);
    const picture = await darkroom.finish(artworkId);
    if (!artwork || !picture) continue;
    const caption = [artwork.title, bylineOf(artwork, childOf(snapshot, artwork))]
      .filter(Boolean)
      .join(' · ');
    pieces.push({
      ...picture,
      madeOn: artwork.madeOn,
      caption: (showCaption ?? book.showCaptions) ? caption : '',
    });
  }
  return pieces;
}

/** Writes the book as a PDF, and returns its path. */
export async function exportBook(
  pegline: Pegline,
  book: Book,
  { onProgress }: WorkOptions = {},
): Promise<string> {
  const { services, store, vault } = pegline;
  const pages = layOutBook(book, await piecesOf(pegline, book), !isPro(pegline));
  if (pages.length === 0) throw new UserError('Add at least one piece before exporting.');

  const paper = PAPER_SIZES[book.paper];
  const pixelsPerPoint = (isPro(pegline) ? 300 : 150) / 72;
  const pdf = await PDFDocument.load(await services.printer.print(pagesToHtml(pages, paper), paper));
  for (const [index, { pictures }] of pages.entries()) {
    onProgress?.(index, pages.length);
    const page = pdf.getPage(index);
    page.setSize(paper.width, paper.height);
    for (const { piece, box } of pictures) {
      const picture = await services.files.read(piece.imagePath);
      const { bytes } = await services.pixels.run('resize', {
        picture,
        longSide: Math.max(box.width, box.height) * pixelsPerPoint,
      });
      page.drawImage(await pdf.embedJpg(bytes), { ...box, y: paper.height - box.y - box.height });
    }
  }

  const path = `exports/${safeFileName(book.title, 'Art book')}.pdf`;
  await vault.withNewFiles(async (newFiles) =>
    services.files.move(await newFiles.write('temp', 'pdf', await pdf.save()), path),
  );
  await store.write((tx) =>
    tx.update('books', book.id, { lastExportAt: tx.now, exportCount: book.exportCount + 1 }),
  );
  return path;
}
