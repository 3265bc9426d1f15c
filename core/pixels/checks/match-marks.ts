import { RIM_CELLS, UNSEEN, type Cells } from './fingerprint';
import { PIECE_CELLS } from './glance';

/** How far, in cells, a drawing may slip as its outline wavers. */
const SLIP = RIM_CELLS;
const SLIPS = 2 * SLIP + 1;
const REGIONS = 4;
const REGION_CELLS = (PIECE_CELLS - 2 * RIM_CELLS) / REGIONS;
const MARKS_TRIED = 28;
const NUDGES = [2, 1, 1, 0.5, 0.5];

/** A mark is still there if it keeps this share of its strength. */
const FADED_TO = 0.6;
/** Counted as found, so that a few specks don't tell two views of a nearly blank sheet apart. */
const SPARE_MARKS = 40;
const PART_STEP = 6;
const PARTS = PIECE_CELLS / PART_STEP + 1;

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

function regionOf(cell: number): number {
  const column = ((cell % PIECE_CELLS) - RIM_CELLS) / REGION_CELLS;
  const row = (cell / PIECE_CELLS - RIM_CELLS) / REGION_CELLS;
  return (row | 0) * REGIONS + (column | 0);
}

function tryRegion(index: number, { marks, contrasts }: Cells, others: Int8Array): Region {
  const fits = new Float32Array(SLIPS * SLIPS);
  for (let at = 0; at < marks.length; at += Math.max(1, marks.length / MARKS_TRIED)) {
    const cell = marks[at | 0];
    const contrast = contrasts[cell];
    for (let down = -SLIP, slip = 0; down <= SLIP; down++) {
      for (let other = cell + down * PIECE_CELLS - SLIP, end = other + SLIPS; other < end; other++, slip++)
        if (others[other] !== UNSEEN) fits[slip] += contrast * others[other];
    }
  }
  const middleOf = (region: number): number => RIM_CELLS + (region + 0.5) * REGION_CELLS;
  return { column: middleOf(index % REGIONS), row: middleOf(Math.floor(index / REGIONS)), fits };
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
function align(a: Cells, b: Cells): Slips {
  const byRegion = Array.from({ length: REGIONS * REGIONS }, (): number[] => []);
  a.marks.forEach((cell) => byRegion[regionOf(cell)].push(cell));
  const regions = byRegion.map((marks, index) => tryRegion(index, { ...a, marks }, b.contrasts));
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

export interface Missing {
  /** Of the marks that lie where both views can see. */
  share: number;
  /** The most by which they outnumber half of those found, in any one small part of the piece. */
  together: number;
}

function seek({ marks, contrasts }: Cells, others: Int8Array, slips: Slips): Missing {
  const balances = new Float32Array(PARTS * PARTS);
  let sought = SPARE_MARKS;
  let missing = 0;
  for (let index = 0; index < marks.length; index++) {
    const cell = marks[index];
    const column = cell % PIECE_CELLS;
    const row = (cell - column) / PIECE_CELLS;
    const at =
      cell +
      Math.floor(slipAt(slips, 4, column, row)) * PIECE_CELLS +
      Math.floor(slipAt(slips, 0, column, row));
    const below = at + PIECE_CELLS;
    const lightest = Math.min(others[at], others[at + 1], others[below], others[below + 1]);
    if (!(lightest > UNSEEN)) continue;
    const found =
      contrasts[cell] < 0 ? lightest : Math.max(others[at], others[at + 1], others[below], others[below + 1]);
    const gone = found / contrasts[cell] < FADED_TO;
    sought++;
    if (gone) missing++;
    // Parts overlap, so each mark is in four.
    const part = ((row / PART_STEP) | 0) * PARTS + ((column / PART_STEP) | 0);
    const weight = gone ? 1 : -0.5;
    balances[part] += weight;
    balances[part + 1] += weight;
    balances[part + PARTS] += weight;
    balances[part + PARTS + 1] += weight;
  }
  return { share: missing / sought, together: Math.max(...balances) };
}

/** The marks of either drawing that the other lacks. */
export function missingMarks(a: Cells, b: Cells): Missing {
  const slips = align(a, b);
  const back = slips.map((slip) => -slip);
  const [ofA, ofB] = [seek(a, b.contrasts, slips), seek(b, a.contrasts, back)];
  return { share: Math.max(ofA.share, ofB.share), together: Math.max(ofA.together, ofB.together) };
}
