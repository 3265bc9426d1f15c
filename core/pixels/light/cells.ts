import type { Pixels } from '../skia';
import { bestAround, type Grid } from './grid';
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

/** The first pixel of a cell along one axis. Where the sheet isn't a whole number of cells, a few pixels are skipped. */
export function cellStart(index: number, cells: number, pixels: number): number {
  'worklet';
  return Math.floor((index * pixels) / cells);
}

export function readCells({ data, width, height }: Pixels): Cells {
  'worklet';
  const grid = { columns: Math.floor(width / CELL), rows: Math.floor(height / CELL) };
  const count = grid.columns * grid.rows;
  const tones = newTones(count);
  const grain = new Float32Array(count);
  const seen = new Uint8Array(count);
  const itself = new Int32Array(count);
  for (let cell = 0; cell < count; cell++) {
    itself[cell] = cell;
    const top = cellStart(Math.floor(cell / grid.columns), grid.rows, height);
    const first = 4 * (top * width + cellStart(cell % grid.columns, grid.columns, width));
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
