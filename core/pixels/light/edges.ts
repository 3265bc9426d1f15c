import type { Cells } from './cells';
import { innerSides, stepsOf } from './grid';

/** The least step in level, warmth and tint that is an edge. */
const LEAST_STEP = [0.03, 0.04, 0.03];
/** A step this many times the least is an edge, whatever lies beside it. */
const GREAT_STEP = 10;
/** An edge is this many times as steep as the slope on either side. A soft shadow's never is. */
const STEEPNESS = { clear: 4.5, besideClear: 2.8 };
/** A gap in an outline is closed from each end by this many cells. */
const GAP = 3;

/** A step that runs from the cell before this one to the cell after, since an edge may fall inside a cell. */
interface Step {
  cell: number;
  side: number;
  /** How much of it lies before the cell. */
  early: number;
}

function findSteps(cells: Cells, inner: Uint8Array): { clear: Step[]; faint: Step[] } {
  'worklet';
  const clear: Step[] = [];
  const faint: Step[] = [];
  for (let side = 0; side < 2; side++) {
    const step = stepsOf(cells)[side];
    const ahead = 1 << side;
    const behind = 4 << side;
    for (let part = 0; part < 3; part++) {
      const values = cells.ground[part];
      const least = LEAST_STEP[part];
      for (let cell = 0; cell < inner.length; cell++) {
        const from = inner[cell] & behind ? cell - step : cell;
        const to = inner[cell] & ahead ? cell + step : cell;
        const rise = values[to] - values[from];
        if (rise < least && rise > -least) continue;
        const before = inner[from] & behind ? (values[from] - values[from - step]) / rise : 0;
        const after = inner[to] & ahead ? (values[to + step] - values[to]) / rise : 0;
        const slope = Math.max(0, before, after);
        const size = Math.abs(rise) / least;
        const found = { cell, side, early: (values[cell] - values[from]) / rise };
        if (size > GREAT_STEP || size * (1 - STEEPNESS.clear * slope) > 1) clear.push(found);
        else if (size * (1 - STEEPNESS.besideClear * slope) > 1) faint.push(found);
      }
    }
  }
  return { clear, faint };
}

/** For each cell, the sides across which the ground carries on without an edge. */
export function smoothSides(cells: Cells): Uint8Array {
  'worklet';
  const inner = innerSides(cells);
  const steps = stepsOf(cells);
  const smooth = inner.slice();
  const cutAfter = (cell: number, side: number): void => {
    smooth[cell] &= ~(1 << side);
    smooth[cell + steps[side]] &= ~(4 << side);
  };
  const cut = ({ cell, side, early }: Step): void => {
    if (early > 0.25) cutAfter(cell - steps[side], side);
    if (early < 0.75) cutAfter(cell, side);
  };
  const isBesideCut = ({ cell }: Step): boolean =>
    steps.some((step) => smooth[cell + step] !== inner[cell + step]);
  const { clear, faint } = findSteps(cells, inner);
  clear.forEach(cut);
  for (let round = 0; round < GAP; round++) faint.filter(isBesideCut).forEach(cut);
  return smooth;
}
