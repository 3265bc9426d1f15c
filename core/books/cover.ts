import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import { fitInside } from '../base/geometry';
import type { BookContents } from './contents';
import { watermarkAt, type Edition } from './layout';
import { blankPage, grown, INK, moved, type Box, type Page } from './page';
import { INCH, MARGIN, PAPER_SIZES } from './paper';
import { typeset, widthOf, type Style } from './typeset';

const TITLE: Style = { face: 'serif', colour: INK.title, align: 'center', sizes: [46, 36, 28], room: 190 };
const SUBTITLE: Style = { face: 'sans', colour: INK.title, align: 'center', sizes: [14, 12], room: 60 };
const SIDE = INCH;
const FOOT = 1.2 * INCH;
const MAT = 14;
const BELOW_PICTURE = 40;
const ORNAMENT_HEIGHT = 34;
/** Binding shifts a little, so print services allow no text on a thinner spine. */
const THINNEST_LETTERED_SPINE = 0.25 * INCH;

const LINEN = '#F7F2EA';
const NO_CHILD = '#B98F72';

function mixed(base: string, tint: string, share: number): string {
  const channels = [1, 3, 5].map((at) => {
    const [from, to] = [base, tint].map((colour) => parseInt(colour.slice(at, at + 2), 16));
    return Math.round(from + (to - from) * share);
  });
  return `#${channels.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

/** A cover takes the crayon colour of the child whose piece it shows. */
const crayonOf = ({ coverPiece }: BookContents): string => coverPiece?.child?.colour ?? NO_CHILD;
const groundOf = (contents: BookContents): string => mixed(LINEN, crayonOf(contents), 0.2);
const ornamentOf = (contents: BookContents): string => mixed(crayonOf(contents), INK.title, 0.3);

function mount(page: Page, artworkId: string, box: Box, mat: number): void {
  page.fills.push({ box: grown(box, mat), colour: INK.paper });
  page.pictures.push({ artworkId, box });
}

function addFront(page: Page, contents: BookContents, left: number, { watermark }: Edition): void {
  const { book, coverPiece } = contents;
  const column = { x: left + SIDE, width: page.width - left - 2 * SIDE };
  const middle = column.x + column.width / 2;
  const title = typeset(book.title, TITLE, column, 0);
  const subtitle = typeset(book.subtitle, SUBTITLE, column, title.box.height + ORNAMENT_HEIGHT);
  const spare = page.height - SIDE - FOOT - subtitle.box.y - subtitle.box.height;

  let top = SIDE + spare * 0.4;
  if (coverPiece) {
    const room = { width: column.width - 2 * MAT, height: spare - BELOW_PICTURE - 2 * MAT };
    const size = fitInside(coverPiece.pixels, room);
    const y = SIDE + MAT + (room.height - size.height) / 2;
    mount(page, coverPiece.artwork.id, { x: middle - size.width / 2, y, ...size }, MAT);
    top = y + size.height + MAT + BELOW_PICTURE;
  }
  const ornament = { x: middle - 20, y: top + title.box.height + 14, width: 40, height: 1.5 };
  page.fills.push({ box: ornament, colour: ornamentOf(contents) });
  page.texts.push(moved(title, 0, top), moved(subtitle, 0, top));
  if (watermark) page.texts.push(watermarkAt(column, page, 'center'));
}

/** The first, middle and last pieces, pegged on a line. */
function addBack(page: Page, contents: BookContents, width: number): void {
  const { pieces } = contents;
  const shown = uniq([0, pieces.length >> 1, pieces.length - 1]).map((index) => ({
    id: pieces[index].artwork.id,
    size: fitInside(pieces[index].pixels, { width: 104, height: 104 }),
  }));
  const gap = 28;
  const y = page.height * 0.38;
  const colour = ornamentOf(contents);
  page.fills.push({ box: { x: SIDE, y, width: width - 2 * SIDE, height: 0.75 }, colour });
  let x = (width + gap - sumBy(shown, ({ size }) => size.width + gap)) / 2;
  for (const { id, size } of shown) {
    mount(page, id, { x, y: y + 10, ...size }, 6);
    page.fills.push({ box: { x: x + size.width / 2 - 2, y: y - 6, width: 4, height: 15 }, colour });
    x += size.width + gap;
  }
}

function addSpine(page: Page, title: string, spine: number): void {
  const length = page.height - 4 * MARGIN;
  const size = Math.min(14, spine * 0.45, length / (widthOf(title) + 1));
  const text = typeset(
    title,
    { ...TITLE, sizes: [size] },
    { x: (page.width - length) / 2, width: length },
    0,
  );
  page.texts.push({ ...moved(text, 0, (page.height - text.box.height) / 2), sideways: true });
}

export function layOutCover(contents: BookContents, edition: Edition): Page {
  const page = blankPage(PAPER_SIZES[contents.book.paper], groundOf(contents));
  addFront(page, contents, 0, edition);
  return page;
}

/** Back, spine and front as one sheet, for a book with at least one piece. */
export function layOutWrapCover(contents: BookContents, spine: number, edition: Edition): Page {
  const { width, height } = PAPER_SIZES[contents.book.paper];
  const page = blankPage({ width: 2 * width + spine, height }, groundOf(contents));
  addBack(page, contents, width);
  if (spine >= THINNEST_LETTERED_SPINE) addSpine(page, contents.book.title, spine);
  addFront(page, contents, width + spine, edition);
  return page;
}
