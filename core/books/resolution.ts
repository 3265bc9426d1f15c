import uniq from 'lodash/uniq';

import type { Size } from '../base/geometry';
import { PIECES_PER_PAGE, type BookContents, type BookPiece } from './contents';
import { layOutPage } from './layout';
import { INCH, PAPER_SIZES } from './paper';

export const DPI = { free: 150, pro: 300 };

export const longSideOf = ({ width, height }: Size): number => Math.max(width, height);

/** The pixels that a picture's long side needs to fill a box. */
export const pixelsFor = (box: Size, dpi: number): number => Math.round((longSideOf(box) / INCH) * dpi);

/** The pieces that have too few pixels to look sharp at the size that they print. */
export function softPieces(contents: BookContents): BookPiece[] {
  const { book, pieces } = contents;
  const perPage = PIECES_PER_PAGE[book.template];
  const isSoftIn = (box: Size, { pixels }: BookPiece): boolean =>
    longSideOf(pixels) < pixelsFor(box, DPI.free);
  // Only pages with a small picture are laid out, since the editor asks after every change.
  const suspectPages = pieces.flatMap((piece, index) =>
    isSoftIn(PAPER_SIZES[book.paper], piece) ? Math.floor(index / perPage) : [],
  );
  return uniq(suspectPages).flatMap((index) =>
    layOutPage(contents, index, { watermark: false }).pictures.flatMap(({ box }, place) => {
      const piece = pieces[index * perPage + place];
      return isSoftIn(box, piece) ? piece : [];
    }),
  );
}
