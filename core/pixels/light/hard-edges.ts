import type { Rgb } from '../../base/colour';
import type { Pixels } from '../skia';
import { CELL } from './cells';
import { cellsWhere } from './grid';
import { dodgeValue } from './maps';
import type { Survey } from './survey';
import { colourOf, toneAt } from './tone';

/** Where the light changes by more than this across two cells, cells are too coarse and would leave a line. */
const STEEP = 0.06;
const FEWEST_CELLS = 16;
/** Full light and full shade are taken from this many cells either side. */
const REACH = 2;
/** A pixel's light is the median of those this far along the edge, so that a mark which crosses it is kept. */
const ALONG = [-6, -3, 0, 3, 6];

function slopeAt({ blank, inner, columns }: Survey, cell: number): [x: number, y: number] {
  'worklet';
  const level = blank[0];
  const sides = inner[cell];
  return [
    level[sides & 1 ? cell + 1 : cell] - level[sides & 4 ? cell - 1 : cell],
    level[sides & 2 ? cell + columns : cell] - level[sides & 8 ? cell - columns : cell],
  ];
}

/** The cells on the edge of a hard shadow or a fold, if there are enough to matter. */
export function hardEdgeCells(survey: Survey): number[] {
  'worklet';
  const steep = cellsWhere(survey, (cell) => {
    const slope = slopeAt(survey, cell);
    return slope[0] * slope[0] + slope[1] * slope[1] > STEEP * STEEP;
  });
  return steep.length < FEWEST_CELLS ? [] : steep;
}

/** Redraws those cells pixel by pixel, in a dodge of the sheet's own size. */
export function traceHardEdges(
  survey: Survey,
  cells: number[],
  sheet: Pixels,
  dodge: Pixels,
  target: Rgb,
): void {
  'worklet';
  const { columns, rows, ground, blank, paper } = survey;
  const { data, width, height } = sheet;
  const within = (value: number, size: number): number => Math.min(size - 1, Math.max(0, Math.round(value)));
  const brightness = (cell: number): number =>
    colourOf(toneAt(ground, cell)).reduce((sum, value) => sum + value);
  const samples = ALONG.slice();
  for (const cell of cells) {
    const column = cell % columns;
    const row = (cell - column) / columns;
    const slope = slopeAt(survey, cell);
    const towardsX = slope[0] / Math.hypot(slope[0], slope[1]);
    const towardsY = slope[1] / Math.hypot(slope[0], slope[1]);
    const lit = within(row + REACH * towardsY, rows) * columns + within(column + REACH * towardsX, columns);
    const dark = within(row - REACH * towardsY, rows) * columns + within(column - REACH * towardsX, columns);
    const step = blank[0][lit] - blank[0][dark];
    // Where paint begins here too, the pixels don't tell the light.
    if (step < STEEP || Math.abs(ground[0][lit] - ground[0][dark] - step) > step / 3) continue;
    const least = brightness(dark);
    const span = Math.max(1, brightness(lit) - least);
    for (let y = row * CELL; y < (row + 1) * CELL; y++) {
      for (let x = column * CELL; x < (column + 1) * CELL; x++) {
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
