import keyBy from 'lodash/keyBy';
import uniq from 'lodash/uniq';

import type { Size } from '../base/geometry';
import { bindingOf } from './binding';
import type { BookPiece } from './contents';
import { UNMARKED } from './layout/pages';
import { obstacleOf } from './obstacles';
import { INCH } from './paper';
import type { BookPlan } from './plan';
import { remembered } from './remembered';
import { volumesOf } from './volumes';

export const DPI = { free: 150, pro: 300 };
/** A print service takes pictures up to this. */
const FINEST_DPI = 600;

export const longSideOf = ({ width, height }: Size): number => Math.max(width, height);

const pixelsFor = (box: Size, dpi: number): number => Math.max(1, Math.round((longSideOf(box) / INCH) * dpi));

/** A piece at one of the sizes that it prints at. */
export interface Printing {
  piece: BookPiece;
  box: Size;
}

/** Every picture in a book's files, its cover's included. None while the book is empty or too long. */
export const printingsOf = remembered((plan: BookPlan): Printing[] => {
  const obstacle = obstacleOf(plan)?.kind;
  if (obstacle === 'empty' || obstacle === 'tooLong') return [];
  const byId = keyBy(plan.contents.pieces, 'id');
  return volumesOf(plan, UNMARKED)
    .flatMap(({ pages }) => pages.flatMap(({ pictures }) => pictures))
    .map(({ artworkId, box }) => ({ piece: byId[artworkId], box }));
});

/**
 * The most pixels that a picture's long side gets. Where a print service would take the picture as it is, it isn't
 * shrunk, which saves the time and a second round of compression.
 */
export function longSideFor(plan: BookPlan, { piece, box }: Printing, isPro: boolean): number {
  const own = longSideOf(piece.pixels);
  const goesAsItIs = isPro && !!bindingOf(plan.contents.book) && own < pixelsFor(box, FINEST_DPI);
  return goesAsItIs ? own : pixelsFor(box, isPro ? DPI.pro : DPI.free);
}

const isUnder = (dpi: number, { piece, box }: Printing): boolean =>
  longSideOf(piece.pixels) < pixelsFor(box, dpi);

/** The pieces that have too few pixels to look sharp at the size that they print. */
export const softPieces = (plan: BookPlan): BookPiece[] =>
  uniq(printingsOf(plan).flatMap((printing) => (isUnder(DPI.free, printing) ? printing.piece : [])));

/** How finely the book's pictures really print. None is ever scaled up. */
export function describeQuality(plan: BookPlan, isPro: boolean): string {
  const full = isPro ? DPI.pro : DPI.free;
  const dpis = printingsOf(plan).map((printing) =>
    isUnder(full, printing)
      ? Math.floor((longSideOf(printing.piece.pixels) * INCH) / longSideOf(printing.box))
      : full,
  );
  const lowest = Math.min(full, ...dpis);
  const range = `${uniq([lowest, Math.max(lowest, ...dpis)]).join(' to ')} dpi`;
  if (!isPro) return `Free: ${range}, with a small watermark`;
  return lowest === full ? `Print quality, ${range}` : `Pictures print at ${range}`;
}
