import { BEND_STEPS } from '../../base/bends';
import type { Curve } from './band';

const KNOTS = BEND_STEPS + 1;
const PASSES = 4;
const STIFFNESS = 12;
/** A turn of more than this at one knot, as a share of the sheet, is a fold, and is not smoothed away. */
const FOLD = 0.0004;
/** A point this far from the curve is a tear, a finger or a stray, and counts half. */
const STRAY = 0.003;
/** Where nothing is seen, this draws the curve gently to zero. */
const PULL = 0.002;
const TURN = [1, -2, 1];

/** Solves equations in which each unknown meets only its two neighbours each way. A row ends with its total. */
function solve(rows: Float64Array[]): number[] {
  'worklet';
  for (let knot = 0; knot < KNOTS; knot++) {
    const end = Math.min(KNOTS, knot + 3);
    for (let below = knot + 1; below < end; below++) {
      const share = rows[below][knot] / rows[knot][knot];
      for (let column = knot; column < end; column++) rows[below][column] -= share * rows[knot][column];
      rows[below][KNOTS] -= share * rows[knot][KNOTS];
    }
  }
  const values = new Array<number>(KNOTS).fill(0);
  for (let knot = KNOTS - 1; knot >= 0; knot--) {
    let rest = rows[knot][KNOTS];
    for (let next = knot + 1; next < Math.min(KNOTS, knot + 3); next++)
      rest -= rows[knot][next] * values[next];
    values[knot] = rest / rows[knot][knot];
  }
  return values;
}

/** The knot before a place, and how far the place is on the way to the next. */
function knotBefore(along: number): [knot: number, share: number] {
  'worklet';
  const knot = Math.min(BEND_STEPS - 1, Math.floor(along * BEND_STEPS));
  return [knot, along * BEND_STEPS - knot];
}

/**
 * The curve through offsets at evenly spaced stations, by least squares with a cost for turning. Any wobble in it
 * would run through the whole drawing, so it is smooth but for the folds.
 */
export function smoothCurve(offsets: number[], weights: number[]): Curve {
  'worklet';
  let knots = new Array<number>(KNOTS).fill(0);
  const curve: Curve = (along) => {
    const [knot, share] = knotBefore(along);
    return knots[knot] * (1 - share) + knots[knot + 1] * share;
  };
  for (let pass = 0; pass < PASSES; pass++) {
    const rows = knots.map(() => new Float64Array(KNOTS + 1));
    const wish = (first: number, shares: number[], value: number, weight: number): void => {
      for (let row = 0; row < shares.length; row++) {
        for (let column = 0; column < shares.length; column++)
          rows[first + row][first + column] += weight * shares[row] * shares[column];
        rows[first + row][KNOTS] += weight * shares[row] * value;
      }
    };
    for (let station = 0; station < offsets.length; station++) {
      const along = (station + 0.5) / offsets.length;
      const miss = pass === 0 ? 0 : (offsets[station] - curve(along)) / STRAY;
      const [knot, share] = knotBefore(along);
      wish(knot, [1 - share, share], offsets[station], weights[station] / (1 + miss * miss));
    }
    for (let knot = 0; knot < KNOTS; knot++) {
      wish(knot, [1], 0, PULL);
      if (knot + 2 >= KNOTS) continue;
      const turn = Math.abs(knots[knot] - 2 * knots[knot + 1] + knots[knot + 2]) / FOLD;
      wish(knot, TURN, 0, STIFFNESS / (1 + turn));
    }
    knots = solve(rows);
  }
  return curve;
}
