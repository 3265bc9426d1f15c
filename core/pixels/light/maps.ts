import type { Rgb } from '../../base/colour';
import type { Pixels } from '../skia';
import { ALL_SIDES, type Grid } from './grid';
import type { Survey } from './survey';
import { channelsOf, quantileAt, type Channels } from './tone';

/** More would only show the sensor's noise. */
const MOST_GAIN = 6;
/** A sheet is right already if half its paper needs less gain than the first, and nearly all less than the second. */
export const SLIGHT_GAIN = { half: 1.03, nearlyAll: 1.075 };

/** The value of a colour dodge, which divides by one less itself, that takes `from` to `to`. */
export function dodgeValue(from: number, to: number): number {
  'worklet';
  return from >= to ? 0 : Math.round(255 * (1 - Math.max(1 / MOST_GAIN, from / to)));
}

export function pixelsOf({ columns, rows }: Grid, value: (cell: number, channel: number) => number): Pixels {
  'worklet';
  const data = new Uint8ClampedArray(4 * columns * rows).fill(255);
  for (let cell = 0; cell < columns * rows; cell++)
    for (let channel = 0; channel < 3; channel++) data[4 * cell + channel] = value(cell, channel);
  return { data: new Uint8Array(data.buffer), width: columns, height: rows };
}

export function isRightAlready({ paper, bare }: Survey, target: Rgb): boolean {
  'worklet';
  return paper.every(
    (values, channel) =>
      target[channel] <= SLIGHT_GAIN.half * (quantileAt(values, bare, 0.5) + 1) &&
      target[channel] <= SLIGHT_GAIN.nearlyAll * (quantileAt(values, bare, 0.02) + 1),
  );
}

/**
 * Cameras make bright paint more vivid than the paper under it, and the paper's gain would burn that out and shift
 * its hue. Gives, for each cell, how much of the gain to hold back.
 */
function headroomOf({ ground, paper, paint, tinted, inner, columns }: Survey, target: Rgb): Float32Array {
  'worklet';
  const seen: Channels = channelsOf(ground);
  const over = new Float32Array(paint.length).fill(1);
  for (let cell = 0; cell < paint.length; cell++) {
    if (!paint[cell] || !tinted[cell]) continue;
    for (let channel = 0; channel < 3; channel++)
      over[cell] = Math.max(
        over[cell],
        (seen[channel][cell] * target[channel]) / (255 * Math.max(1, paper[channel][cell])),
      );
  }
  // Held back only well inside the paint, so that no grey spills onto the paper round it.
  return over.map((value, cell) =>
    value > 1 && inner[cell] === ALL_SIDES
      ? Math.min(value, over[cell - 1], over[cell + 1], over[cell - columns], over[cell + columns])
      : value,
  );
}

/** Takes the bare paper to one colour all over. */
export function evenDodge(survey: Survey, target: Rgb): Pixels {
  'worklet';
  const headroom = headroomOf(survey, target);
  return pixelsOf(survey, (cell, channel) =>
    dodgeValue(survey.paper[channel][cell] * headroom[cell], target[channel]),
  );
}
