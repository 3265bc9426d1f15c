import type { Shade } from './shade';
import { quantile } from './tone';

/** A crease is sought on this many lines across it, of which this share must show it. */
const LINES = 24;
const AGREEING = 0.75;
/** The level bends by this much within `REACH` cells either side. More is paint. */
const BEND = { least: 0.014, most: 0.35 };
const REACH = 3;
/** Creases lie in the middle, or in pairs either side of it, to within this share of the sheet. */
const SYMMETRY = 0.08;
const NEAREST_SIDE = 0.22;

/** Marks the cells along each fold, so that those on one side add up to 1 or more. A fold runs dead straight from side to side. */
export function findCreases({ columns, rows, ground, tinted, seen }: Shade): Float32Array {
  'worklet';
  const level = ground[0];
  const creases = new Float32Array(level.length);
  const search = (breadth: number, length: number, across: number, along: number): void => {
    const found: { at: number; bareLength: number }[] = [];
    for (
      let at = Math.ceil(NEAREST_SIDE * breadth);
      at >= REACH && at < (1 - NEAREST_SIDE) * breadth - 1;
      at++
    ) {
      const bends: number[] = [];
      for (let line = 0.5; line < LINES; line++) {
        const cell = at * across + Math.floor((line * length) / LINES) * along;
        const [before, after] = [cell - REACH * across, cell + REACH * across];
        if (seen[cell] && !tinted[before] && !tinted[after])
          bends.push(level[before] + level[after] - 2 * level[cell]);
      }
      const bend = Math.max(quantile(bends, 1 - AGREEING), -quantile(bends, AGREEING));
      if (bends.length > LINES / 4 && bend > BEND.least && bend < BEND.most)
        found.push({ at, bareLength: (length * bends.length) / LINES });
    }
    found.forEach(({ at, bareLength }) => {
      if (!found.some((other) => Math.abs((at + other.at + 1) / breadth - 1) < SYMMETRY)) return;
      for (let line = at - 1; line <= at + 1; line++)
        for (let step = 0; step < length; step++)
          creases[line * across + step * along] = 1 / (2 * bareLength);
    });
  };
  search(columns, rows, 1, columns);
  search(rows, columns, columns, 1);
  return creases;
}
