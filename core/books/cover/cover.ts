import partition from 'lodash/partition';
import range from 'lodash/range';

import { BOUND, spineOf } from '../binding';
import { aspectOf, type BookContents, type BookPiece } from '../contents';
import { isLandscape, SANS, SERIF, watermark } from '../layout/frame';
import type { Edition } from '../layout/pages';
import { blankPage, bottomOf, centredIn, moved, type Box, type Page } from '../page';
import { INCH, pageSizeOf } from '../paper';
import type { BookPlan } from '../plan';
import { addStack, lineHeightOf, stacked, typeset, widthOf, type Column, type Stack } from '../typeset';
import { blurbOf, subtitleOf } from '../wording';
import { paletteOf } from './colours';
import { DESIGNS, type Panel } from './designs';

/** Clear of a hardcover's edges and of its hinge. */
const TEXT_SIDE = INCH;
const TOP = 0.8 * INCH;
const FOOT = { upright: 1.15 * INCH, landscape: 0.95 * INCH };
const WATERMARK_FOOT = 0.82 * INCH;
const UNDER_ART = { upright: 34, landscape: 20 };
const ORNAMENT = { width: 40, height: 1.5, room: 26 };
const BACK_ART = { width: 420, height: 190 };
const SPINE_TYPE = { largest: 14, smallest: 6 };
/** Further than any binding's bleed. */
const PAST_THE_EDGE = INCH;
const MOST_SHOWN = 16;

/** Steps of this share of a list visit all parts of it evenly, however few are taken. */
const GOLDEN_STEP = 0.618;

const spreadOver = (pieces: BookPiece[]): BookPiece[] => [
  ...range(1, MOST_SHOWN).map((step) => pieces[Math.floor(((step * GOLDEN_STEP) % 1) * pieces.length)]),
  ...pieces.slice(0, MOST_SHOWN),
];

/** The cover piece, then favourites, then pieces from all through the book. Its first piece comes last. */
function bestFirst({ pieces, coverPiece }: BookContents): BookPiece[] {
  const [favourites, others] = partition(pieces.slice(1), ({ artwork }) => artwork.favourite);
  const wanted = [coverPiece, ...spreadOver(favourites), ...spreadOver(others), pieces[0]];
  return [...new Set(wanted)].filter((piece) => piece !== undefined);
}

function titlesOf(contents: BookContents, column: Column, room: number): Stack {
  const colour = paletteOf(contents).ink;
  return stacked(
    [0, typeset(contents.book.title, { ...SERIF, colour, sizes: [46, 36, 28], room }, column, 0)],
    [ORNAMENT.room, typeset(subtitleOf(contents), { ...SANS, colour, sizes: [15, 12], room: 72 }, column, 0)],
  );
}

function addTitles({ page, palette }: Panel, titles: Stack, top: number): void {
  addStack(page, titles, 0, top);
  const [title, subtitle] = titles.texts;
  if (!subtitle) return;
  const between = { ...title.box, y: top + title.box.height, height: ORNAMENT.room };
  page.fills.push({ box: centredIn(between, ORNAMENT), colour: palette.ornament });
}

/** Returns how many pieces it shows. */
function addFront(page: Page, contents: BookContents, face: Box, edition: Edition): number {
  const { book, coverPiece } = contents;
  const { arrange, front, side } = DESIGNS[book.coverDesign];
  const palette = paletteOf(contents);
  const wayUp = isLandscape(face) ? 'landscape' : 'upright';
  const whole = {
    x: face.x + side * INCH,
    y: TOP,
    width: face.width - 2 * side * INCH,
    height: face.height - TOP - FOOT[wayUp],
  };
  const across = { x: face.x + TEXT_SIDE, width: face.width - 2 * TEXT_SIDE };

  // One tall piece would be small above the title of a landscape book, so it stands beside it.
  const isBeside =
    book.landscape && book.coverDesign === 'single' && !!coverPiece && aspectOf(coverPiece) < 1;
  const column = isBeside ? { x: across.x + across.width * 0.56, width: across.width * 0.44 } : across;
  const titles = titlesOf(contents, column, whole.height * (isBeside ? 0.6 : 0.26));
  const room = isBeside
    ? { ...whole, width: whole.width * 0.53 }
    : { ...whole, height: whole.height - titles.height - UNDER_ART[wayUp] };

  const panel: Panel = { page, palette, room, reach: [face.x, page.width + PAST_THE_EDGE] };
  const sheets = coverPiece ? arrange(panel, bestFirst(contents).slice(0, front)) : [];
  const isUnder = sheets.length > 0 && !isBeside;
  addTitles(
    panel,
    titles,
    isUnder
      ? Math.max(...sheets.map(bottomOf)) + UNDER_ART[wayUp]
      : centredIn(whole, { ...whole, ...titles }).y,
  );
  if (edition.watermark)
    page.texts.push(watermark(across, face.height - WATERMARK_FOOT, { colour: palette.ink }));
  return sheets.length;
}

/** The front's design in small, with other pieces where the book has them, and a line about what is inside. */
function addBack(page: Page, contents: BookContents, face: Box, onFront: number): void {
  const { arrange, back } = DESIGNS[contents.book.coverDesign];
  const palette = paletteOf(contents);
  const best = bestFirst(contents);
  const room = { ...centredIn(face, BACK_ART), y: face.height * 0.44 - BACK_ART.height * 0.65 };
  const pieces = [...best.slice(onFront), ...best.slice(0, onFront)].slice(0, back);
  const level = page.cords.at(-1)?.from.y;
  const sheets = arrange({ page, palette, room, reach: [-PAST_THE_EDGE, face.width], level }, pieces);

  const [count, when] = blurbOf(contents.pieces);
  const blurb = stacked(
    [0, typeset(count, { ...SERIF, colour: palette.ink, sizes: [19] }, room, 0)],
    [2, typeset(when, { ...SANS, colour: palette.ink, sizes: [12] }, room, 0)],
  );
  addStack(page, blurb, 0, Math.max(...sheets.map(bottomOf)) + UNDER_ART.upright);
}

function addSpineTitle(page: Page, contents: BookContents, spine: number): void {
  const { title } = contents.book;
  const length = page.height - 2 * TEXT_SIDE;
  const between = spine - 2 * BOUND.clearOfSpineFolds * INCH;
  const size = Math.min(SPINE_TYPE.largest, between / lineHeightOf(1), length / (widthOf(title) + 1));
  if (size < SPINE_TYPE.smallest) return;
  const style = { ...SERIF, colour: paletteOf(contents).ink, sizes: [size] };
  const text = typeset(title, style, { x: (page.width - length) / 2, width: length }, 0);
  page.texts.push({ ...moved(text, 0, (page.height - text.box.height) / 2), sideways: true });
}

export function layOutCover(contents: BookContents, edition: Edition): Page {
  const size = pageSizeOf(contents.book);
  const page = blankPage(size, paletteOf(contents).ground);
  addFront(page, contents, { x: 0, y: 0, ...size }, edition);
  return page;
}

/** Back, spine and front as one sheet, for a book with at least one piece. */
export function layOutWrapCover({ contents, pages }: BookPlan, edition: Edition): Page {
  const size = pageSizeOf(contents.book);
  const spine = (spineOf(contents.book, pages.length)?.inches ?? 0) * INCH;
  const page = blankPage({ ...size, width: 2 * size.width + spine }, paletteOf(contents).ground);
  const onFront = addFront(page, contents, { x: size.width + spine, y: 0, ...size }, edition);
  addBack(page, contents, { x: 0, y: 0, ...size }, onFront);
  if (pages.length > BOUND.spineTextAbovePages) addSpineTitle(page, contents, spine);
  const cord = page.cords.at(-1);
  if (cord && !page.texts.some(({ sideways }) => sideways))
    page.cords.push({ ...cord, from: cord.to, to: { ...cord.to, x: cord.to.x + spine }, sag: 0 });
  return page;
}
