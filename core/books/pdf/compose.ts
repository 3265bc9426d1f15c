import { ParseSpeeds, PDFDocument, PDFName, type PDFPage, type PDFRef } from '@cantoo/pdf-lib';
import round from 'lodash/round';

import { UserError } from '../../base/errors';
import type { Size } from '../../base/geometry';
import { CancelledError, throwIfCancelled } from '../../base/work';
import { MARK, type Sheets } from '../html';
import { grown, wholeOf, type Page, type PlacedPicture } from '../page';
import { drawingOf, numbers } from './draw';
import { findMark } from './find-mark';
import { flatten } from './flatten';

/** A picture that a page refers to, and that the document doesn't hold yet. */
export interface Slot extends PlacedPicture {
  ref: PDFRef;
}

interface Composed {
  pdf: PDFDocument;
  slots: Slot[];
}

const PAGES_BETWEEN_PAUSES = 10;

const misprinted = (): UserError =>
  new UserError('This device didn’t print the pages as expected, so no PDF was made. Please try again.');

/** The matrix that carries the printed text to where the layout has it, on a page of that size with its bleed. */
function correction(sheet: PDFPage, { width, height }: Size): string {
  const landed = findMark(sheet.node);
  if (!landed) throw misprinted();
  const markFoot = height - MARK.y - MARK.height;
  const printedScale = landed.width / MARK.width;
  const right = landed.x + (width - MARK.x) * printedScale;
  const bottom = landed.y - markFoot * printedScale;
  if (right > sheet.getWidth() + 1 || bottom < -1) throw misprinted();
  const scale = 1 / printedScale;
  return numbers(scale, 0, 0, scale, MARK.x - landed.x * scale, markFoot - landed.y * scale);
}

function composePage(sheet: PDFPage, page: Page, bleed: number): Slot[] {
  const { context } = sheet.doc;
  const whole = grown(wholeOf(page), bleed);
  const matrix = correction(sheet, whole);

  const slots = page.pictures.map((picture) => ({ ...picture, ref: context.nextRef() }));
  const names = slots.map(({ ref }) => {
    const name = PDFName.of(`Art${ref.objectNumber}`);
    sheet.node.setXObject(name, ref);
    return String(name);
  });

  // Drawn over the printed layer, since a web view may paint its sheet white.
  const stream = (content: string): PDFRef => context.register(context.stream(content));
  sheet.node.normalize();
  sheet.node.wrapContentStreams(stream(`q ${matrix} cm\n`), stream(`\nQ\n${drawingOf(page, bleed, names)}`));

  const edges = (inset: number): number[] =>
    [inset, inset, whole.width - inset, whole.height - inset].map((edge) => round(edge, 4));
  for (const box of ['MediaBox', 'CropBox', 'BleedBox'])
    sheet.node.set(PDFName.of(box), context.obj(edges(0)));
  sheet.node.set(PDFName.TrimBox, context.obj(edges(bleed)));
  sheet.node.delete(PDFName.ArtBox);
  return slots;
}

async function composeAll(
  printed: Uint8Array,
  { pages, bleed }: Sheets,
  signal?: AbortSignal,
): Promise<Composed> {
  const pdf = await PDFDocument.load(printed, { parseSpeed: ParseSpeeds.Slow, throwOnInvalidObject: true });
  const sheets = pdf.getPages();
  const spare = sheets.slice(pages.length);
  if (sheets.length < pages.length || spare.some(({ node }) => findMark(node))) throw misprinted();
  spare.forEach(() => pdf.removePage(pages.length));
  flatten(
    sheets.slice(0, pages.length),
    pages.map(({ ground }) => ground),
  );

  const slots: Slot[] = [];
  for (const [index, page] of pages.entries()) {
    slots.push(...composePage(sheets[index], page, bleed));
    // Lets the screen draw, and Cancel be heard.
    if ((index + 1) % PAGES_BETWEEN_PAUSES === 0) await new Promise((resume) => setTimeout(resume));
    throwIfCancelled(signal);
  }
  return { pdf, slots };
}

/**
 * Turns the printer's sheets of text into the book's pages, whole but for their pictures' bytes. A garbled reply
 * can fail at any step of being read.
 */
export const compose = (printed: Uint8Array, sheets: Sheets, signal?: AbortSignal): Promise<Composed> =>
  composeAll(printed, sheets, signal).catch((error: unknown) => {
    throw error instanceof CancelledError ? error : misprinted();
  });
