import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';

import { fitInside } from '../../base/geometry';
import type { CoverDesign } from '../../storage/records';
import type { BookPiece } from '../contents';
import { pictureOf } from '../layout/frame';
import { peg } from '../layout/pegs';
import { justified } from '../layout/rows';
import { centredIn, grown, INK, surfaceOf, type Box, type Cord, type Page, type Placed } from '../page';
import type { Palette } from './colours';

/** One side of a cover, as a design sees it. */
export interface Panel {
  page: Page;
  palette: Palette;
  /** Where the art may go. */
  room: Box;
  /** Where a cord begins and ends: at the spine, and past the outer edge. */
  reach: [left: number, right: number];
  /** The height of a cord that comes round from the other side. */
  level?: number;
}

/** Shows as many of the pieces as suit it, the first most of all. Returns the sheets that it placed. */
type Arrange = (panel: Panel, pieces: BookPiece[]) => Placed[];

/** A picture on a white sheet that is `border` wider all round. */
function mount(page: Page, piece: BookPiece, sheet: Placed, border: number): Placed {
  page.fills.push({ ...sheet, colour: INK.paper });
  page.pictures.push({ ...pictureOf(piece, grown(sheet.box, -border)), tilt: sheet.tilt });
  return sheet;
}

const single: Arrange = ({ page, room }, [piece]) => {
  const border = Math.min(room.width, room.height) * 0.032;
  const box = centredIn(room, fitInside(piece.pixels, grown(room, -border)));
  return [mount(page, piece, { box: grown(box, border) }, border)];
};

const MOSAIC = { fewest: 5, border: 3.5, gap: 15 };

const mosaic: Arrange = ({ page, room }, pieces) => {
  const ways = range(Math.min(MOSAIC.fewest, pieces.length), pieces.length + 1).map((count) =>
    justified(pieces.slice(0, count), grown(room, -MOSAIC.border), MOSAIC),
  );
  // The fullest, unless its pieces are very unequal.
  const boxes = maxBy(ways, (way) => {
    const surfaces = way.map(surfaceOf);
    return sum(surfaces) * (Math.min(...surfaces) / Math.max(...surfaces)) ** 0.1;
  });
  return (boxes ?? []).map((box, at) =>
    mount(page, pieces[at], { box: grown(box, MOSAIC.border) }, MOSAIC.border),
  );
};

/** Degrees, taken in turn, so that the sheets look hung by hand. */
const ASKEW = [-1.2, 1.4, -0.4, 1.1, -1.5, 0.6];
const LINE = { sag: 26, gap: 20, borderShare: 0.035, pegShare: 0.125 };

function hangRow({ page, palette, reach, level }: Panel, pieces: BookPiece[], room: Box): Placed[] {
  const shapes = pieces.map(({ pixels }) => fitInside(pixels, { width: 1, height: 1 }));
  const sheets = shapes.map((shape) => grown({ x: 0, y: 0, ...shape }, LINE.borderShare));
  const tallest = Math.max(...sheets.map(({ height }) => height));
  const side = Math.min(
    (room.width - LINE.gap * pieces.length) / sumBy(sheets, 'width'),
    (room.height - LINE.sag - LINE.gap) / (tallest + LINE.pegShare / 2),
  );
  const y = level ?? room.y + (room.height - LINE.sag - side * tallest) / 2;
  const [from, to] = reach.map((x) => ({ x, y }));
  const cord: Cord = { from, to, sag: LINE.sag, thickness: 1.4, colour: palette.ornament };
  page.cords.push(cord);

  const gap = Math.min(2 * LINE.gap, (room.width - side * sumBy(sheets, 'width')) / pieces.length);
  let left = room.x + (room.width - side * sumBy(sheets, 'width') - gap * (pieces.length - 1)) / 2;
  return pieces.map((piece, at) => {
    const sheet = { width: sheets[at].width * side, height: sheets[at].height * side };
    const askew = ASKEW[page.pictures.length % ASKEW.length];
    const hung = peg(page, cord, sheet, {
      x: left + sheet.width / 2,
      pegLength: side * LINE.pegShare,
      askew,
    });
    left += sheet.width + gap;
    return mount(page, piece, hung, side * LINE.borderShare);
  });
}

/** One line across a wide room, and two across a tall one. */
const line: Arrange = (panel, pieces) => {
  const { room } = panel;
  const [first, second, ...others] = pieces;
  const isTall = room.height > room.width * 0.7 && pieces.length > 2;
  const rows = isTall ? [[first, second], others] : [compact([second, first, others[0]])];
  // A row of fewer pieces has larger ones.
  const weights = rows.map(({ length }) => 1 / Math.max(2, length) ** 0.6);
  let { y } = room;
  return rows.flatMap((row, at) => {
    const height = (room.height * weights[at]) / sum(weights);
    y += height;
    return hangRow(panel, row, { ...room, y: y - height, height });
  });
};

export interface DesignRules {
  arrange: Arrange;
  /** The most pieces on each side. */
  front: number;
  back: number;
  /** How far the art keeps from the front's sides, in inches. */
  side: number;
}

export const DESIGNS: Record<CoverDesign, DesignRules> = {
  single: { arrange: single, front: 1, back: 1, side: 0.9 },
  mosaic: { arrange: mosaic, front: 12, back: 4, side: 0.75 },
  line: { arrange: line, front: 5, back: 3, side: 0.7 },
};
