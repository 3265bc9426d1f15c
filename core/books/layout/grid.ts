import clamp from 'lodash/clamp';

import { fitInside, type Size } from '../../base/geometry';
import type { BookPiece } from '../contents';
import { centredIn, grown, INK, type Box, type Page } from '../page';
import { addStack, type Stack } from '../typeset';
import { isLandscape, pictureOf } from './frame';
import { depthOf, labelOf, SMALL_LABEL, storyOf } from './label';

const BETWEEN_COLUMNS = 18;
const BETWEEN_ROWS = { upright: 18, landscape: 10 };
const UNDER_MOUNT = 7;
const MOUNT_BORDER = 10;
/** Against its width. Any taller, and a wide piece would look lost on it. */
const TALLEST_MOUNT = 1.12;
/** The share of a cell's height that its words may take. */
const MOST_WORDS = 0.38;

const rowGapIn = (area: Size): number => BETWEEN_ROWS[isLandscape(area) ? 'landscape' : 'upright'];

const cellIn = (area: Size): Size => ({
  width: (area.width - BETWEEN_COLUMNS) / 2,
  height: (area.height - rowGapIn(area)) / 2,
});

const labelIn = (cell: Size, piece: BookPiece): Stack =>
  labelOf(piece, { ...SMALL_LABEL, align: 'center' }, cell.width);

export function storyFitsInGrid(piece: BookPiece, area: Size): boolean {
  const cell = cellIn(area);
  return !storyOf(piece) || labelIn(cell, piece).height <= cell.height * MOST_WORDS;
}

/** Two by two. Mounts of one size give the page its order, whatever the shapes on them. */
export function addGrid(page: Page, pieces: BookPiece[], area: Box): void {
  const cell = cellIn(area);
  const labels = pieces.map((piece) => labelIn(cell, piece));
  const [upper, lower] = [labels.slice(0, 2), labels.slice(2)].map((row) =>
    Math.max(0, ...(row.length > 0 ? row : labels).map((label) => depthOf(label, UNDER_MOUNT))),
  );
  const mount = {
    width: cell.width,
    height: Math.min(cell.width * TALLEST_MOUNT, cell.height - (upper + lower) / 2),
  };
  // With words, the rows keep their places from page to page. Without, they close up as one group.
  const spare = 2 * (cell.height - mount.height);
  const hasWords = upper + lower > 0;
  const step = mount.height + rowGapIn(area) + (hasWords ? clamp(spare / 2, upper, spare - lower) : 0);
  const top = area.y + (hasWords ? 0 : spare / 2);

  pieces.forEach((piece, place) => {
    const box = {
      x: area.x + (place % 2) * (cell.width + BETWEEN_COLUMNS),
      y: place < 2 ? top : top + step,
      ...mount,
    };
    const picture = pictureOf(piece, centredIn(box, fitInside(piece.pixels, grown(box, -MOUNT_BORDER))));
    // A cut-out's own white would show as a patch on the tint.
    if (picture.framed) page.fills.push({ box, colour: INK.mount });
    page.pictures.push(picture);
    addStack(page, labels[place], box.x, box.y + mount.height + UNDER_MOUNT);
  });
}
