import type { Size } from '../../base/geometry';
import { BOUND, MAX_PAGES } from '../binding';
import type { BookPiece } from '../contents';
import { INK, type Box, type Page, type PlacedPicture, type TextBlock } from '../page';
import { INCH, MARGIN } from '../paper';
import { lineHeightOf, SMALLEST_TYPE, typeset, type Column, type Style } from '../typeset';

export const SERIF = { face: 'serif', colour: INK.title, align: 'center' } as const;
export const SANS = { face: 'sans', colour: INK.quiet, align: 'center' } as const;

const FOOT_LINE = lineHeightOf(SMALLEST_TYPE);
/** A landscape page has no height to spare. */
const ABOVE_FOOT = { upright: 16, landscape: 5 };

export const isLandscape = ({ width, height }: Size): boolean => width > height;

/** The room inside a page's margins and above its foot. Odd numbers are right-hand pages. */
export function areaOf(size: Size, number: number, innerMargin: number): Box {
  const foot = FOOT_LINE + ABOVE_FOOT[isLandscape(size) ? 'landscape' : 'upright'];
  return {
    x: number % 2 === 1 ? innerMargin : MARGIN,
    y: MARGIN,
    width: size.width - innerMargin - MARGIN,
    height: size.height - 2 * MARGIN - foot,
  };
}

/** Pages are planned for the thickest book's margins, so that what is on them doesn't depend on the binding. */
export const tightestArea = (size: Size): Size => areaOf(size, 1, BOUND.innerMargin(MAX_PAGES) * INCH);

export const watermark = (column: Column, y: number, look: Partial<Style>): TextBlock =>
  typeset('Made with Pegline', { ...SANS, colour: INK.watermark, sizes: [8], ...look }, column, y);

export function addFoot(page: Page, area: Box, folio: number | null, watermarked: boolean): void {
  const y = page.height - MARGIN - FOOT_LINE;
  const third = (place: number): Column => ({ x: area.x + (place * area.width) / 3, width: area.width / 3 });
  const style = { ...SERIF, colour: INK.quiet, sizes: [SMALLEST_TYPE] };
  if (folio !== null) page.texts.push(typeset(String(folio), style, third(1), y));
  if (watermarked) page.texts.push(watermark(third(2), y + 2, { align: 'right' }));
}

/** A cut-out lies on white, and has no frame, so that it seems to lie on the page. */
export const pictureOf = ({ artwork }: BookPiece, box: Box): PlacedPicture => ({
  artworkId: artwork.id,
  box,
  framed: !artwork.cutOut,
});
