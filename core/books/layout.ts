import chunk from 'lodash/chunk';
import sortBy from 'lodash/sortBy';

import { yearOf, type MadeOn } from '../library/made-on';
import { fitInside, type Point, type Size } from '../pictures/geometry';
import type { Book } from '../storage/records';
import { PAPER_SIZES } from './paper';

/** In points, from the page's top left. */
export type Box = Point & Size;

export interface BookPiece extends Size {
  imagePath: string;
  madeOn: MadeOn;
  caption: string;
}

export interface Page {
  pictures: { piece: BookPiece; box: Box }[];
  texts: { text: string; size: number; box: Box }[];
}

const MARGIN = 36;
const GAP = 18;
const BAND = 44;

export function layOutBook({ template, paper }: Book, pieces: BookPiece[], watermark: boolean): Page[] {
  const { width, height } = PAPER_SIZES[paper];
  const across = template === 'grid' ? 2 : 1;
  const column = { x: MARGIN, width: width - 2 * MARGIN };
  const cell = {
    width: (column.width + GAP) / across - GAP,
    height: (height - 2 * (MARGIN + BAND)) / across,
  };
  const groups = chunk(template === 'timeline' ? sortBy(pieces, 'madeOn') : pieces, across ** 2);

  return groups.map((group, pageIndex) => {
    const page: Page = { pictures: [], texts: [] };
    group.forEach((piece, index) => {
      const size = fitInside(piece, { width: cell.width, height: cell.height - BAND });
      const x = MARGIN + (index % across) * (cell.width + GAP);
      const y =
        MARGIN + BAND + Math.floor(index / across) * cell.height + (cell.height - BAND - size.height) / 2;
      page.pictures.push({ piece, box: { x: x + (cell.width - size.width) / 2, y, ...size } });
      page.texts.push({
        text: piece.caption,
        size: 9,
        box: { x, y: y + size.height + 6, width: cell.width, height: BAND - 6 },
      });
    });
    const year = yearOf(group[0].madeOn);
    if (template === 'timeline' && (pageIndex === 0 || year !== yearOf(groups[pageIndex - 1][0].madeOn))) {
      page.texts.push({ text: String(year), size: 26, box: { ...column, y: MARGIN, height: BAND } });
    }
    if (watermark)
      page.texts.push({
        text: 'Made with Pegline',
        size: 8,
        box: { ...column, y: height - MARGIN - 12, height: 12 },
      });
    return page;
  });
}
