import { ParseSpeeds, PDFDocument, PDFName, type PDFPage, type PDFRef } from '@cantoo/pdf-lib';
import round from 'lodash/round';

import { UserError } from '../../base/errors';
import { throwIfCancelled } from '../../base/work';
import { MARK } from '../html';
import { grown, HAIRLINE, INK, wholeOf, type Box, type Fill, type Page, type PlacedPicture } from '../page';
import { findMark } from './find-mark';

/** A picture that a page refers to, and that the document doesn't hold yet. */
export interface Slot extends PlacedPicture {
  ref: PDFRef;
}

const PAGES_BETWEEN_PAUSES = 10;

const misprinted = (): UserError =>
  new UserError('This device didn’t print the pages as expected, so no PDF was made. Please try again.');

const numbers = (...values: number[]): string => values.map((value) => value.toFixed(5)).join(' ');
const rgb = (colour: string): string =>
  numbers(...[1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16) / 255));

function paint({ box: { x, y, width, height }, colour, round: isDisc }: Fill): string {
  if (!isDisc) return `${rgb(colour)} rg ${numbers(x, y, width, height)} re f`;
  // A line with round ends and next to no length.
  const [across, up] = [x + width / 2, y + height / 2];
  return `${rgb(colour)} RG 1 J ${numbers(width)} w ${numbers(across, up)} m ${numbers(across + 0.01, up)} l S`;
}

const outline = ({ x, y, width, height }: Box): string =>
  `${rgb(INK.rule)} RG ${HAIRLINE} w ${numbers(x, y, width, height)} re S`;

/** The matrix that carries the printed text to where the layout has it. */
function correction(sheet: PDFPage, page: Page, wanted: Box): string {
  const landed = findMark(sheet.node);
  if (!landed) throw misprinted();
  const printedScale = landed.width / MARK.width;
  const right = landed.x + (page.width - MARK.x) * printedScale;
  const bottom = landed.y - (page.height - MARK.y - MARK.height) * printedScale;
  if (right > sheet.getWidth() + 1 || bottom < -1) throw misprinted();
  const scale = 1 / printedScale;
  return numbers(scale, 0, 0, scale, wanted.x - landed.x * scale, wanted.y - landed.y * scale);
}

function composePage(sheet: PDFPage, page: Page, bleed: number): Slot[] {
  const { context } = sheet.doc;
  const onSheet = (box: Box): Box => ({
    ...box,
    x: box.x + bleed,
    y: page.height + bleed - box.y - box.height,
  });
  const matrix = correction(sheet, page, onSheet(MARK));
  const whole = grown(wholeOf(page), bleed);

  const drawing = page.fills.map((fill) => paint({ ...fill, box: onSheet(fill.box) }));
  const slots = page.pictures.map((picture) => ({ ...picture, ref: context.nextRef() }));
  for (const { box, ref } of slots) {
    const name = PDFName.of(`Art${ref.objectNumber}`);
    const { x, y, width, height } = onSheet(box);
    sheet.node.setXObject(name, ref);
    drawing.push(
      `q ${numbers(width, 0, 0, height, x, y)} cm ${name} Do Q`,
      outline(grown(onSheet(box), HAIRLINE / 2)),
    );
  }

  // Drawn over the printed layer, since a web view may paint its sheet white.
  const stream = (content: string): PDFRef => context.register(context.stream(content));
  sheet.node.normalize();
  sheet.node.wrapContentStreams(stream(`q ${matrix} cm\n`), stream(`\nQ\n${drawing.join('\n')}`));

  const edges = (inset: number): number[] =>
    [inset, inset, whole.width - inset, whole.height - inset].map((edge) => round(edge, 4));
  for (const box of ['MediaBox', 'CropBox', 'BleedBox'])
    sheet.node.set(PDFName.of(box), context.obj(edges(0)));
  sheet.node.set(PDFName.TrimBox, context.obj(edges(bleed)));
  sheet.node.delete(PDFName.ArtBox);
  return slots;
}

/** Turns the printer's sheets of text into the book's pages, whole but for their pictures' bytes. */
export async function compose(
  printed: Uint8Array,
  { pages, bleed }: { pages: Page[]; bleed: number },
  signal?: AbortSignal,
): Promise<{ pdf: PDFDocument; slots: Slot[] }> {
  const pdf = await PDFDocument.load(printed, { parseSpeed: ParseSpeeds.Slow }).catch(() => {
    throw misprinted();
  });
  const sheets = pdf.getPages();
  const spare = sheets.slice(pages.length);
  if (sheets.length < pages.length || spare.some(({ node }) => findMark(node))) throw misprinted();
  spare.forEach(() => pdf.removePage(pages.length));

  const slots: Slot[] = [];
  for (const [index, page] of pages.entries()) {
    slots.push(...composePage(sheets[index], page, bleed));
    // Lets the screen draw, and Cancel be heard.
    if ((index + 1) % PAGES_BETWEEN_PAUSES === 0) await new Promise((resume) => setTimeout(resume));
    throwIfCancelled(signal);
  }
  return { pdf, slots };
}
