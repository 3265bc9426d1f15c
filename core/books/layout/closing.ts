import type { BookPiece } from '../contents';
import { bottomOf, grown, HAIRLINE, INK, moved, type Box, type Page } from '../page';
import { typeset } from '../typeset';
import { pictureOf, SERIF } from './frame';
import { justified } from './rows';

const UNDER_HEADING = 18;
const TALLEST = 180;
/** Against the side of each piece's share of the page. */
const GAP_SHARE = 0.08;
const WIDEST_GAP = 10;

/** Every piece in small, under a heading. */
export function addClosingPage(page: Page, pieces: BookPiece[], area: Box): void {
  const heading = typeset('All together', { ...SERIF, colour: INK.accent, sizes: [22] }, area, area.y);
  const top = bottomOf(heading) + UNDER_HEADING;
  const room = grown({ ...area, y: top, height: area.y + area.height - top }, -HAIRLINE);
  const gap = Math.min(WIDEST_GAP, GAP_SHARE * Math.sqrt((room.width * room.height) / pieces.length));
  const boxes = justified(pieces, room, { gap, tallest: TALLEST });
  page.texts.push(moved(heading, 0, Math.min(...boxes.map(({ y }) => y)) - room.y));
  page.pictures.push(...pieces.map((piece, at) => pictureOf(piece, boxes[at])));
}
