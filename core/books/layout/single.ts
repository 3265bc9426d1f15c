import maxBy from 'lodash/maxBy';

import { fitInside, type Point, type Size } from '../../base/geometry';
import type { BookPiece } from '../contents';
import { grown, HAIRLINE, moved, surfaceOf, wholeOf, type Box, type Page } from '../page';
import { remembered } from '../remembered';
import { addStack, inkWidthOf, SMALLEST_TYPE, type Stack } from '../typeset';
import { isLandscape, pictureOf } from './frame';
import { depthOf, isLegible, labelOf, storyOf, withoutStory, type LabelStyle } from './label';

/** A picture and its label, measured from the corner of their room. */
interface Hanging {
  picture: Box;
  label: Stack;
  labelAt: Point;
  storySize: number;
}

const UPRIGHT = { gap: 18, titleSizes: [18, 14, SMALLEST_TYPE], bylineSize: 11 };
const LANDSCAPE = { gap: 9, titleSizes: [16, 13, SMALLEST_TYPE], bylineSize: SMALLEST_TYPE };
const STORY_SIZES = [14, 12.5, 11];
/** How much of its surface a picture gives up for each point of a story's type. */
const WORTH_OF_A_POINT = 0.05;
/** The longest line that is easy to read, in ems. */
const LONGEST_LINE = 42;
/** Widest first, so that it wins where the picture is no smaller for it. */
const SIDE_COLUMNS = [290, 240, 200, 165];
const SIDE_GAP = 26;
/** The share of a page's height that the words under a picture may take. */
const MOST_UNDER = 0.5;

const lookIn = (room: Size): typeof UPRIGHT => (isLandscape(room) ? LANDSCAPE : UPRIGHT);

function under(piece: BookPiece, room: Size, storySize: number): Hanging {
  const { gap, ...type } = lookIn(room);
  const style: LabelStyle = { ...type, align: 'center', storySize };
  const measure = Math.min(room.width, LONGEST_LINE * storySize);
  const label = labelOf(piece, style, measure);
  const depth = depthOf(label, gap);
  const size = fitInside(piece.pixels, { width: room.width, height: room.height - depth });
  const y = (room.height - size.height - depth) / 2;
  return {
    picture: { x: (room.width - size.width) / 2, y, ...size },
    label,
    labelAt: { x: (room.width - measure) / 2, y: y + size.height + gap },
    storySize,
  };
}

/** The words end level with the picture's foot, as on a gallery's wall. */
function beside(piece: BookPiece, room: Size, storySize: number, column: number): Hanging {
  const label = labelOf(piece, { ...lookIn(room), align: 'left', storySize }, column);
  const size = fitInside(piece.pixels, { width: room.width - SIDE_GAP - column, height: room.height });
  const spare = room.width - size.width - SIDE_GAP;
  const x = Math.min(spare - column, (spare - Math.max(...label.texts.map(inkWidthOf))) / 2);
  const y = (room.height - size.height) / 2;
  const top = label.height > size.height ? (room.height - label.height) / 2 : y + size.height - label.height;
  return { picture: { x, y, ...size }, label, labelAt: { x: x + size.width + SIDE_GAP, y: top }, storySize };
}

/** The best way to show a piece with its whole story on one page, if there is one. */
function withStory(piece: BookPiece, room: Size): Hanging | undefined {
  const ways = STORY_SIZES.flatMap((size) => [
    ...[under(piece, room, size)].filter(({ label }) => label.height <= room.height * MOST_UNDER),
    ...SIDE_COLUMNS.filter((column) => column < room.width / 2)
      .map((column) => beside(piece, room, size, column))
      .filter(({ label }) => label.height <= room.height && isLegible(label)),
  ]);
  return maxBy(ways, ({ picture, storySize }) => surfaceOf(picture) * (1 + WORTH_OF_A_POINT) ** storySize);
}

const hangingsByArea = remembered((_: BookPiece): Record<string, Hanging & { whole: boolean }> => ({}));

/** One piece, as large as its label allows. Unless it is `whole`, its story was too long, and is left out. */
export function hangAlone(piece: BookPiece, area: Size): Hanging & { whole: boolean } {
  const hang = (): Hanging & { whole: boolean } => {
    const room = grown(wholeOf(area), -HAIRLINE);
    const told = storyOf(piece) ? withStory(piece, room) : under(piece, room, STORY_SIZES[0]);
    return { ...(told ?? under(withoutStory(piece), room, STORY_SIZES[0])), whole: !!told };
  };
  return (hangingsByArea(piece)[`${area.width} ${area.height}`] ??= hang());
}

export const storyFitsAlone = (piece: BookPiece, area: Size): boolean =>
  !storyOf(piece) || hangAlone(piece, area).whole;

export function addSingle(page: Page, piece: BookPiece, area: Box): void {
  const { picture, label, labelAt } = hangAlone(piece, area);
  const { x, y } = grown(area, -HAIRLINE);
  page.pictures.push(moved(pictureOf(piece, picture), x, y));
  addStack(page, label, x + labelAt.x, y + labelAt.y);
}
