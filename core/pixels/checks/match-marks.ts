import { RIM_CELLS, UNSEEN } from './fingerprint';
import { PIECE_CELLS } from './glance';

/** How far, in cells, a drawing may slip as its outline wavers. */
const SLIP = RIM_CELLS;
const SLIPS = 2 * SLIP + 1;
const REGIONS = 4;
const REGION_CELLS = (PIECE_CELLS - 2 * RIM_CELLS) / REGIONS;
const MARKS_TRIED = 28;
const NUDGES = [2, 1, 1, 0.5, 0.5];

/** A fainter mark comes and goes with the sensor's noise. */
const CLEAR_MARK = 4;
/** A mark is still there if it keeps this share of its strength. */
const FADED_TO = 0.45;

/** How far the corners have slipped: across for each, and then down for each, from left to right and top to bottom. */
type Slips = number[];

function slipAt(slips: Slips, first: number, column: number, row: number): number {
  const top = slips[first] + ((slips[first + 1] - slips[first]) * column) / PIECE_CELLS;
  const bottom = slips[first + 2] + ((slips[first + 3] - slips[first + 2]) * column) / PIECE_CELLS;
  return top + ((bottom - top) * row) / PIECE_CELLS;
}

interface Region {
  column: number;
  row: number;
  /** How well its marks meet the other drawing's, for each slip. */
  fits: Float32Array;
}

function tryRegion(a: Int8Array, b: Int8Array, index: number): Region {
  const left = RIM_CELLS + (index % REGIONS) * REGION_CELLS;
  const top = RIM_CELLS + Math.floor(index / REGIONS) * REGION_CELLS;
  const marked: number[] = [];
  for (let row = top; row < top + REGION_CELLS; row++) {
    for (let cell = row * PIECE_CELLS + left, end = cell + REGION_CELLS; cell < end; cell++)
      if (a[cell] >= CLEAR_MARK || (a[cell] <= -CLEAR_MARK && a[cell] !== UNSEEN)) marked.push(cell);
  }
  const fits = new Float32Array(SLIPS * SLIPS);
  for (let at = 0; at < marked.length; at += Math.max(1, marked.length / MARKS_TRIED)) {
    const cell = marked[Math.floor(at)];
    const mark = a[cell];
    for (let down = -SLIP, slip = 0; down <= SLIP; down++) {
      for (let other = cell + down * PIECE_CELLS - SLIP, end = other + SLIPS; other < end; other++, slip++)
        if (b[other] !== UNSEEN) fits[slip] += mark * b[other];
    }
  }
  return { column: left + REGION_CELLS / 2, row: top + REGION_CELLS / 2, fits };
}

function fitOf(regions: Region[], slips: Slips): number {
  let total = 0;
  for (const { column, row, fits } of regions) {
    const x = SLIP + slipAt(slips, 0, column, row);
    const y = SLIP + slipAt(slips, 4, column, row);
    if (x < 0 || y < 0 || x >= SLIPS - 1 || y >= SLIPS - 1) continue;
    const at = (y | 0) * SLIPS + (x | 0);
    const above = fits[at] + (fits[at + 1] - fits[at]) * (x % 1);
    const below = fits[at + SLIPS] + (fits[at + SLIPS + 1] - fits[at + SLIPS]) * (x % 1);
    total += above + (below - above) * (y % 1);
  }
  return total;
}

/** Lays one drawing on the other: first as a whole, and then corner by corner. */
function align(a: Int8Array, b: Int8Array): Slips {
  const regions = Array.from({ length: REGIONS * REGIONS }, (_, index) => tryRegion(a, b, index));
  const totals = regions[0].fits.map((_, slip) => regions.reduce((sum, { fits }) => sum + fits[slip], 0));
  const best = totals.indexOf(Math.max(...totals));
  const slips = [(best % SLIPS) - SLIP, Math.floor(best / SLIPS) - SLIP].flatMap((by) => [by, by, by, by]);
  let fit = fitOf(regions, slips);
  for (const nudge of NUDGES) {
    for (let index = 0; index < slips.length; index++) {
      for (const by of [nudge, -nudge]) {
        slips[index] += by;
        const nudged = fitOf(regions, slips);
        if (nudged > fit) fit = nudged;
        else slips[index] -= by;
      }
    }
  }
  return slips;
}

export interface MarksFound {
  /** The clear marks that lie where both views can see. */
  sought: number;
  missing: number;
}

function seek(a: Int8Array, b: Int8Array, slips: Slips): MarksFound {
  const count = { sought: 0, missing: 0 };
  for (let cell = 0; cell < a.length; cell++) {
    const mark = a[cell];
    if (mark === UNSEEN || (mark < CLEAR_MARK && mark > -CLEAR_MARK)) continue;
    const column = cell % PIECE_CELLS;
    const row = (cell - column) / PIECE_CELLS;
    const at =
      cell +
      Math.floor(slipAt(slips, 4, column, row)) * PIECE_CELLS +
      Math.floor(slipAt(slips, 0, column, row));
    const below = at + PIECE_CELLS;
    const lightest = Math.min(b[at], b[at + 1], b[below], b[below + 1]);
    if (!(lightest > UNSEEN)) continue;
    const found = mark < 0 ? lightest : Math.max(b[at], b[at + 1], b[below], b[below + 1]);
    count.sought++;
    if (found / mark < FADED_TO) count.missing++;
  }
  return count;
}

/** Looks for the first drawing's marks in the second, and for the second's in the first. */
export function matchMarks(a: Int8Array, b: Int8Array): [MarksFound, MarksFound] {
  const slips = align(a, b);
  const back = slips.map((slip) => -slip);
  return [seek(a, b, slips), seek(b, a, back)];
}
