import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { bylineOf } from '../library/captions';
import { fitInside } from '../pictures/geometry';
import type { Template } from '../storage/records';
import { pagesIn, PIECES_PER_PAGE, type BookContents, type BookPiece } from './contents';
import { blankPage, HAIRLINE, hang, INK, moved, type Box, type Page, type TextBlock } from './page';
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
const LARGE_CAPTION = { gap: 18, title: { ...TITLE, sizes: [18, 14] }, byline: { ...SMALL, sizes: [10] } };
const SMALL_CAPTION = { gap: 10, title: { ...TITLE, sizes: [12.5, 10] }, byline: { ...SMALL, sizes: [8.5] } };
const FOLIO: Style = { ...TITLE, colour: INK.quiet, sizes: [9] };

const FOOT_LINE = 14;
const ABOVE_FOOT = 18;
const GRID_GAP = 26;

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
  pieces: BookPiece[];
  /** The first piece's room. The second has the same, beside it. */
  cell: Box;
  caption: CaptionStyle;
  /** The share of the spare height that goes above the row. */
  drop: number;
}

/** Stands the pictures on one line, so that their captions start level. */
function hangRow(page: Page, { pieces, cell, caption, drop }: Row): void {
  const plates = pieces.map((piece, place) => {
    const x = cell.x + place * (cell.width + GRID_GAP);
    const texts = captionOf(piece, caption, { x, width: cell.width });
    return { piece, x, texts, below: texts.length && caption.gap + sumBy(texts, ({ box }) => box.height) };
  });
  const below = Math.max(...plates.map((plate) => plate.below));
  const room = { width: cell.width - 2 * HAIRLINE, height: cell.height - 2 * HAIRLINE - below };
  const sizes = pieces.map(({ pixels }) => fitInside(pixels, room));
  const tallest = Math.max(...sizes.map(({ height }) => height));
  const line = cell.y + HAIRLINE + (room.height - tallest) * drop + tallest;

  plates.forEach(({ piece, x, texts }, place) => {
    const size = sizes[place];
    hang(page, piece.artwork.id, { x: x + (cell.width - size.width) / 2, y: line - size.height, ...size });
    page.texts.push(...texts.map((text) => moved(text, 0, line)));
  });
}

function hangOne(page: Page, pieces: BookPiece[], area: Box): void {
  hangRow(page, { pieces, cell: area, caption: LARGE_CAPTION, drop: 0.5 });
}

function hangFour(page: Page, pieces: BookPiece[], area: Box): void {
  const cell = { ...area, width: (area.width - GRID_GAP) / 2, height: (area.height - GRID_GAP) / 2 };
  const lower = { ...cell, y: cell.y + cell.height + GRID_GAP };
  // Both rows lean to the middle, so that four wide pictures read as one group.
  hangRow(page, { pieces: pieces.slice(0, 2), cell, caption: SMALL_CAPTION, drop: 0.75 });
  hangRow(page, { pieces: pieces.slice(2), cell: lower, caption: SMALL_CAPTION, drop: 0.2 });
}

const HANGINGS: Record<Template, typeof hangOne> = { minimal: hangOne, grid: hangFour, timeline: hangOne };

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
    HANGINGS[book.template](page, shown, room);
    page.texts.push(typeset(String(index + 1), FOLIO, third(1), foot));
  }
  if (edition.watermark) page.texts.push(watermarkAt(third(2), page, 'right'));
  return page;
}

export function layOutPages(contents: BookContents, edition: Edition): Page[] {
  const count = edition.bound ? boundPageCount(pagesIn(contents)) : pagesIn(contents);
  return range(count).map((index) => layOutPage(contents, index, edition));
}
