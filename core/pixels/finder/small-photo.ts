import { capped, type Size } from '../../base/geometry';
import type { Pixels } from '../skia';
import type { Window } from './window';

/** A small copy of the photo, as lightness (0 to 1020) and two colour differences on the same scale. */
export interface SmallPhoto extends Size {
  light: Int16Array;
  red: Int16Array;
  yellow: Int16Array;
}

export const COARSENESS = 3;
const SMALLEST_SIDE = 24;

/** False where the small copy would be too narrow to hold a sheet. */
export function isSearchable(size: Size, longSide: number): boolean {
  'worklet';
  const { width, height } = capped(size, longSide);
  return Math.min(width, height) >= SMALLEST_SIDE;
}

function blankPhoto({ width, height }: Size): SmallPhoto {
  'worklet';
  const count = width * height;
  return {
    width,
    height,
    light: new Int16Array(count),
    red: new Int16Array(count),
    yellow: new Int16Array(count),
  };
}

/** Each pixel is the mean of four of the photo's, so the cost doesn't grow with the photo. */
export function makeSmallPhoto(
  { data, width, height }: Pixels,
  window: Window,
  longSide: number,
): SmallPhoto {
  'worklet';
  const small = blankPhoto(capped(window, longSide));
  const { light, red, yellow, width: columns, height: rows } = small;
  const aligned = data.byteOffset % 4 === 0 ? data : new Uint8Array(data);
  const words = new Int32Array(aligned.buffer, aligned.byteOffset, width * height);
  const lefts = new Int32Array(columns).map((_, x) => window.left + ((x + 0.25) * window.width) / columns);
  const rights = new Int32Array(columns).map((_, x) => window.left + ((x + 0.75) * window.width) / columns);
  for (let y = 0, at = 0; y < rows; y++) {
    const upper = ((window.top + ((y + 0.25) * window.height) / rows) | 0) * width;
    const lower = ((window.top + ((y + 0.75) * window.height) / rows) | 0) * width;
    for (let x = 0; x < columns; x++, at++) {
      const left = lefts[x];
      const right = rights[x];
      const a = words[upper + left];
      const b = words[upper + right];
      const c = words[lower + left];
      const d = words[lower + right];
      const redAndBlue = (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff) + (d & 0xff00ff);
      const greens = ((a & 0xff00) + (b & 0xff00) + (c & 0xff00) + (d & 0xff00)) >> 8;
      const reds = redAndBlue & 0xffff;
      const blues = redAndBlue >> 16;
      light[at] = (reds + greens + greens + blues) >> 2;
      red[at] = reds - greens;
      yellow[at] = ((reds + greens) >> 1) - blues;
    }
  }
  return small;
}

/** At a third of the size, a spiral binding or a torn edge blurs into one straight line. */
export function coarsen(fine: SmallPhoto): SmallPhoto {
  'worklet';
  const { width } = fine;
  const columns = Math.floor(width / COARSENESS);
  const coarse = blankPhoto({ width: columns, height: Math.floor(fine.height / COARSENESS) });
  for (const plane of ['light', 'red', 'yellow'] as const) {
    const from = fine[plane];
    const to = coarse[plane];
    for (let y = 0, out = 0; y < coarse.height; y++) {
      for (let top = COARSENESS * y * width, end = out + columns; out < end; out++, top += COARSENESS) {
        const middle = top + width;
        const bottom = middle + width;
        const upper = from[top] + from[top + 1] + from[top + 2] + from[middle] + from[middle + 1];
        to[out] = (upper + from[middle + 2] + from[bottom] + from[bottom + 1] + from[bottom + 2] + 4) / 9;
      }
    }
  }
  return coarse;
}
