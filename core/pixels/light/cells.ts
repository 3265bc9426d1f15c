import type { Pixels } from '../skia';
import { bestAround, innerSides, stepsOf, type Grid } from './grid';
import { newTones, toneOf, type Tones } from './tone';

/** A cell is this many pixels each way. */
export const CELL = 4;

/** A flattened sheet, in cells. */
export interface Cells extends Grid {
  /** Each cell's brightest part, which is the paper if any shows. */
  tones: Tones;
  /** The same, with marks up to two cells wide covered by what lies beside them. */
  ground: Tones;
  /** How far its pixels stray from an even slope, in sRGB steps. */
  grain: Float32Array;
  /** The most grain in it or next to it. */
  grainNear: Float32Array;
  /** 0 where it lay outside the photo. */
  seen: Uint8Array;
}

const AREA = CELL * CELL;
const MIDDLE = (CELL - 1) / 2;
/** The sum, over a cell, of the squared distance from its middle along one axis. */
const SPREAD = (AREA * (AREA - 1)) / 12;

/** The least step in level, warmth and tint that is an edge. */
const LEAST_EDGE = [0.03, 0.04, 0.03];
/** An edge is this many times as steep as the slopes either side of it together. A soft shadow's never is. */
const EDGE_STEEPNESS = 3.5;

/** Reads a sheet whose sides are whole numbers of cells. */
export function readCells({ data, width, height }: Pixels): Cells {
  'worklet';
  const grid = { columns: width / CELL, rows: height / CELL };
  const count = grid.columns * grid.rows;
  const tones = newTones(count);
  const grain = new Float32Array(count);
  const seen = new Uint8Array(count);
  const itself = new Int32Array(count);
  for (let cell = 0; cell < count; cell++) {
    itself[cell] = cell;
    const first = 4 * CELL * (Math.floor(cell / grid.columns) * width + (cell % grid.columns));
    let sum = 0,
      squares = 0,
      across = 0,
      down = 0,
      most = 0,
      alpha = 255;
    for (let y = 0; y < CELL; y++) {
      for (let x = 0, at = first + 4 * y * width; x < CELL; x++, at += 4) {
        const value = data[at] + data[at + 1] + data[at + 2];
        sum += value;
        squares += value * value;
        across += x * value;
        down += y * value;
        alpha &= data[at + 3];
        if (value > most) most = value;
      }
    }
    if (alpha < 255) continue;
    const slope = ((across - MIDDLE * sum) ** 2 + (down - MIDDLE * sum) ** 2) / SPREAD;
    const stray = Math.sqrt(Math.max(0, squares - (sum * sum) / AREA - slope) / AREA);
    const bright = (sum / AREA + most) / 2;
    let red = 0,
      green = 0,
      blue = 0,
      taken = 0;
    for (let y = 0; y < CELL; y++) {
      for (let x = 0, at = first + 4 * y * width; x < CELL; x++, at += 4) {
        if (data[at] + data[at + 1] + data[at + 2] < bright) continue;
        red += data[at];
        green += data[at + 1];
        blue += data[at + 2];
        taken++;
      }
    }
    const tone = toneOf([red / taken, green / taken, blue / taken]);
    for (let part = 0; part < 3; part++) tones[part][cell] = tone[part];
    grain[cell] = stray / 3;
    seen[cell] = 1;
  }
  const picked = (values: Float32Array, picks: Int32Array): Float32Array =>
    values.map((_, cell) => values[picks[cell]]);
  const covering = bestAround(grid, tones[0], -1, bestAround(grid, tones[0], 1, itself));
  const ground = tones.map((part) => picked(part, covering)) as Tones;
  return {
    ...grid,
    tones,
    ground,
    grain,
    grainNear: picked(grain, bestAround(grid, grain, 1, itself)),
    seen,
  };
}

/** For each cell, the sides across which the ground carries on without an edge. */
export function smoothSides(cells: Cells): Uint8Array {
  'worklet';
  const inner = innerSides(cells);
  const smooth = inner.slice();
  stepsOf(cells)
    .slice(0, 2)
    .forEach((step, side) => {
      const ahead = 1 << side;
      const behind = 4 << side;
      const cut = (cell: number): void => {
        smooth[cell] &= ~ahead;
        smooth[cell + step] &= ~behind;
      };
      cells.ground.forEach((values, part) => {
        const least = LEAST_EDGE[part];
        // An edge may fall inside a cell, so its step is taken from the cell before to the cell after.
        for (let cell = 0; cell < inner.length; cell++) {
          const from = inner[cell] & behind ? cell - step : cell;
          const to = inner[cell] & ahead ? cell + step : cell;
          const rise = values[to] - values[from];
          if (rise < least && rise > -least) continue;
          const before = inner[from] & behind ? (values[from] - values[from - step]) / rise : 0;
          const after = inner[to] & ahead ? (values[to + step] - values[to]) / rise : 0;
          const slopes = Math.max(0, before) + Math.max(0, after);
          if (Math.abs(rise) * (1 - EDGE_STEEPNESS * slopes) < least && Math.abs(rise) < 10 * least) continue;
          if ((values[cell] - values[from]) / rise > 0.25) cut(from);
          if ((values[to] - values[cell]) / rise > 0.25) cut(cell);
        }
      });
    });
  return smooth;
}
