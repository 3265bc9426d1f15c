import mean from 'lodash/mean';
import range from 'lodash/range';

import type { Sighting } from '../pixels/viewfinder-jobs';

/** The level to which each channel's mean is brought, which evens out exposure and white balance. */
const LEVEL = 200;
/** How far into the next cell the drawing may slip, as the outline wavers from frame to frame. */
const SLIP = 0.5;
/** Two drawings on white paper differ in few places, so only the most changed cells are counted. */
const CELLS_COUNTED = 8;
const CHANGED_BY = 12;

/** Whether two frames show the same sheet. */
export function looksAlike({ glance: a }: Sighting, { glance: b }: Sighting): boolean {
  const side = Math.sqrt(a.length / 4);
  // The rim is left out, since the table shows there.
  const cells = range(1, side - 1).flatMap((row) =>
    range(1, side - 1).map((column) => 4 * (row * side + column)),
  );
  const neighbours = [-4, 4, -4 * side, 4 * side];

  const changesIn = (channel: number): number[] => {
    const places = cells.map((cell) => cell + channel);
    const [gainA, gainB] = [a, b].map((glance) => LEVEL / (mean(places.map((at) => glance[at])) || 1));
    return places.map((at) => {
      const change = gainB * b[at] - gainA * a[at];
      const slopes = neighbours.map((step) => Math.sign(change) * gainA * (a[at + step] - a[at]));
      return Math.abs(change) - SLIP * Math.max(0, ...slopes);
    });
  };
  const [red, green, blue] = range(3).map(changesIn);
  const changes = red.map((change, index) => Math.max(change, green[index], blue[index]));
  return mean(changes.sort((x, y) => y - x).slice(0, CELLS_COUNTED)) < CHANGED_BY;
}
