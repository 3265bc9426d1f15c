import type { Rgb } from '../../base/colour';
import type { Pixels } from '../skia';
import { cellStart } from './cells';
import { dodgeValue } from './maps';
import type { Survey } from './survey';
import { colourOf, toneAt } from './tone';

/** Where the light changes by more than this across two cells, cells are too coarse and would leave a line. */
const STEEP = 0.09;
/** Full light and full shade are taken from this many cells either side. */
const REACH = 2;
/** A pixel's light is the median of those this far along the edge, so that a mark which crosses it is kept. */
const ALONG = [-6, -3, 0, 3, 6];
const FEWEST_CELLS = 60;

/** A cell on the edge of a shadow, the way to the light, and the cells on either side. */
export interface EdgeCell {
  column: number;
  row: number;
  towardsX: number;
  towardsY: number;
  lit: number;
  dark: number;
}

function within(value: number, size: number): number {
  'worklet';
  return value < 0 ? 0 : value > size - 1 ? size - 1 : Math.round(value);
}

/** The cells on the edge of a hard shadow or a fold, if there are enough to matter. */
export function findHardEdges({ blank, ground, inner, columns, rows }: Survey): EdgeCell[] {
  'worklet';
  const level = blank[0];
  const edges: EdgeCell[] = [];
  for (let cell = 0; cell < level.length; cell++) {
    const sides = inner[cell];
    const across = level[sides & 1 ? cell + 1 : cell] - level[sides & 4 ? cell - 1 : cell];
    const down = level[sides & 2 ? cell + columns : cell] - level[sides & 8 ? cell - columns : cell];
    if (across * across + down * down < STEEP * STEEP) continue;
    const column = cell % columns;
    const row = (cell - column) / columns;
    const towardsX = across / Math.hypot(across, down);
    const towardsY = down / Math.hypot(across, down);
    const lit = within(row + REACH * towardsY, rows) * columns + within(column + REACH * towardsX, columns);
    const dark = within(row - REACH * towardsY, rows) * columns + within(column - REACH * towardsX, columns);
    const step = level[lit] - level[dark];
    // Where paint begins here too, the pixels don't tell the light.
    if (step > STEEP && Math.abs(ground[0][lit] - ground[0][dark] - step) < step / 3)
      edges.push({ column, row, towardsX, towardsY, lit, dark });
  }
  return edges.length < FEWEST_CELLS ? [] : edges;
}

/** Redraws those cells pixel by pixel, in a dodge of the sheet's own size. */
export function traceHardEdges(
  survey: Survey,
  edges: EdgeCell[],
  sheet: Pixels,
  dodge: Pixels,
  target: Rgb,
): void {
  'worklet';
  const { columns, rows, ground, paper } = survey;
  const { data, width, height } = sheet;
  const brightness = (cell: number): number =>
    colourOf(toneAt(ground, cell)).reduce((sum, value) => sum + value);
  const samples = ALONG.slice();
  for (const { column, row, towardsX, towardsY, lit, dark } of edges) {
    const least = brightness(dark);
    const span = Math.max(1, brightness(lit) - least);
    const right = cellStart(column + 1, columns, width);
    const bottom = cellStart(row + 1, rows, height);
    for (let y = cellStart(row, rows, height); y < bottom; y++) {
      for (let x = cellStart(column, columns, width); x < right; x++) {
        for (let count = 0; count < ALONG.length; count++) {
          const at =
            4 *
            (within(y + ALONG[count] * towardsX, height) * width +
              within(x - ALONG[count] * towardsY, width));
          const value = data[at] + data[at + 1] + data[at + 2];
          let place = count;
          for (; place > 0 && samples[place - 1] > value; place--) samples[place] = samples[place - 1];
          samples[place] = value;
        }
        const share = Math.min(1, Math.max(0, (samples[ALONG.length >> 1] - least) / span));
        for (let channel = 0; channel < 3; channel++) {
          const light = paper[channel][dark] + share * (paper[channel][lit] - paper[channel][dark]);
          dodge.data[4 * (y * width + x) + channel] = dodgeValue(light, target[channel]);
        }
      }
    }
  }
}
