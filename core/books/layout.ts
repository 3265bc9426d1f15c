import chunk from 'lodash/chunk';
import meanBy from 'lodash/meanBy';
import range from 'lodash/range';

import { fitInside, type Size } from '../base/geometry';
import { bylineOf } from '../library/captions';
import { pagesIn, PIECES_PER_PAGE, type BookContents, type BookPiece } from './contents';
import { blankPage, HAIRLINE, INK, moved, type Box, type Page, type TextBlock } from './page';
import { BINDING_MARGIN, boundPageCount, MARGIN, PAPER_SIZES } from './paper';
import { addTimeline } from './timeline';
import { typeset, type Column, type Style } from './typeset';

export interface Edition {
  watermark: boolean;
  /** For a print service: a wider margin at the binding, and an even number of pages. */
  bound?: boolean;
}

interface CaptionStyle {
  gap: number;
  title: Style;
  byline: Style;
}

const TITLE = { face: 'serif', colour: INK.title, align: 'center' } as const;
const SMALL = { face: 'sans', colour: INK.quiet, align: 'center' } as const;
const LARGE_CAPTION = {
  gap: 18,
  title: { ...TITLE, sizes: [18, 14], room: 90 },
  byline: { ...SMALL, sizes: [10], room: 45 },
};
const SMALL_CAPTION = {
  gap: 10,
  title: { ...TITLE, sizes: [12.5, 10], room: 75 },
  byline: { ...SMALL, sizes: [8.5], room: 40 },
};
const FOLIO: Style = { ...TITLE, colour: INK.quiet, sizes: [9] };

const FOOT_LINE = 14;
const ABOVE_FOOT = 18;
const GRID_GAP = 26;
/** Keeps a tall picture, alone on its page, from crowding the top edge. */
const HEADROOM = 14;

export const watermarkAt = (column: Column, page: Page, align: Style['align']): TextBlock =>
  typeset(
    'Made with Pegline',
    { face: 'sans', colour: INK.watermark, align, sizes: [8] },
    column,
    page.height - MARGIN - FOOT_LINE + 1,
  );

function captionOf(piece: BookPiece, style: CaptionStyle, column: Column): TextBlock[] {
  if (!piece.captioned) return [];
  const title = typeset(piece.artwork.title, style.title, column, style.gap);
  const byline = bylineOf(piece.artwork, piece.child);
  return [title, typeset(byline, style.byline, column, style.gap + title.box.height)].filter(
    ({ lines }) => lines.length > 0,
  );
}

interface Row {
  height: number;
  hang(page: Page, left: number, top: number): void;
}

/** Pieces side by side, each in a cell. They stand on one line, so that their captions start level. */
function rowOf(pieces: BookPiece[], cell: Size, style: CaptionStyle): Row {
  const captions = pieces.map((piece) => captionOf(piece, style, { x: 0, width: cell.width }));
  const below = Math.max(HAIRLINE, ...captions.flat().map(({ box }) => box.y + box.height));
  const room = { width: cell.width - 2 * HAIRLINE, height: cell.height - HAIRLINE - below };
  const sizes = pieces.map(({ pixels }) => fitInside(pixels, room));
  const above = HAIRLINE + Math.max(...sizes.map(({ height }) => height));
  return {
    height: above + below,
    hang: (page, left, top) =>
      sizes.forEach((size, place) => {
        const x = left + place * (cell.width + GRID_GAP);
        const box = { x: x + (cell.width - size.width) / 2, y: top + above - size.height, ...size };
        page.pictures.push({ artworkId: pieces[place].artwork.id, box });
        page.texts.push(...captions[place].map((text) => moved(text, x, top + above)));
      }),
  };
}

function hangOne(page: Page, pieces: BookPiece[], { x, y, width, height }: Box): void {
  const row = rowOf(pieces, { width, height: height - HEADROOM }, LARGE_CAPTION);
  row.hang(page, x, y + (HEADROOM + height - row.height) / 2);
}

function hangFour(page: Page, pieces: BookPiece[], { x, y, width, height }: Box): void {
  const cell = { width: (width - GRID_GAP) / 2, height: (height - GRID_GAP) / 2 };
  const rows = chunk(pieces, 2).map((pair) => rowOf(pair, cell, SMALL_CAPTION));
  // The rows stay together as one group. A lone row sits where it would with its twin below.
  const spare = height - GRID_GAP - 2 * meanBy(rows, 'height');
  const step = rows[0].height + GRID_GAP + spare * 0.15;
  rows.forEach((row, place) => row.hang(page, x, y + spare * 0.45 + place * step));
}

/** One inside page, counted from 0. Each is laid out alone, so Preview pays only for those that it shows. */
export function layOutPage({ book, pieces }: BookContents, index: number, edition: Edition): Page {
  const page = blankPage(PAPER_SIZES[book.paper]);
  const inner = edition.bound ? BINDING_MARGIN : MARGIN;
  const isRightHand = index % 2 === 0;
  const column = { x: isRightHand ? inner : MARGIN, width: page.width - inner - MARGIN };
  const foot = page.height - MARGIN - FOOT_LINE;
  const third = (place: number): Column => ({
    x: column.x + (place * column.width) / 3,
    width: column.width / 3,
  });

  const perPage = PIECES_PER_PAGE[book.template];
  const shown = pieces.slice(index * perPage, (index + 1) * perPage);
  if (shown.length > 0) {
    const area = { ...column, y: MARGIN, height: foot - ABOVE_FOOT - MARGIN };
    const room = book.template === 'timeline' ? addTimeline(page, pieces, index, area) : area;
    if (book.template === 'grid') hangFour(page, shown, room);
    else hangOne(page, shown, room);
    page.texts.push(typeset(String(index + 1), FOLIO, third(1), foot));
  }
  if (edition.watermark) page.texts.push(watermarkAt(third(2), page, 'right'));
  return page;
}

export function layOutPages(contents: BookContents, edition: Edition): Page[] {
  const count = edition.bound ? boundPageCount(pagesIn(contents)) : pagesIn(contents);
  return range(count).map((index) => layOutPage(contents, index, edition));
}
