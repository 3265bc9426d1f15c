import type { Cells } from './cells';
import { cellsWhere, maskOf, regionsOf, type Grid } from './grid';
import { medianToneAt, newTones, quantileAt, type Tones } from './tone';

/** Children leave the margin bare more often than the middle. It is this many cells wide. */
const MARGIN = 8;
const SMALLEST_SHARE = 0.002;
/** A stretch that is paler by a fifth counts as twice the size. */
const PALENESS = 3.5;
/** How far a cell's level may lie below the lit paper's, and its warmth and tint to either side. */
const TOLERANCE = [0.045, 0.035, 0.022];
/** What is brighter than the lit paper by this much, and parted from it by an edge, is something else. */
const BRIGHTER = 0.1;
const ROUNDS = 6;
/** The terms of a surface are 1, x, y, xy, x² and y². Hue takes only the first three. */
const TERMS = [6, 3, 3];
/** Holds each term back where few cells speak for it. */
const DAMPING = [1e-6, 0.002, 0.002, 0.004, 0.004, 0.004];

export function inMargin({ columns, rows }: Grid, cell: number): boolean {
  'worklet';
  const column = cell % columns;
  return (
    column < MARGIN ||
    column >= columns - MARGIN ||
    cell < MARGIN * columns ||
    cell >= (rows - MARGIN) * columns
  );
}

/** The stretches without an edge that may be bare paper. White paper needn't be the largest, but it is pale. */
export function likelyPapers(cells: Cells, smooth: Uint8Array): { palest: number[]; largest: number[] } {
  'worklet';
  const found = { palest: [] as number[], largest: [] as number[] };
  const best = { palest: 0, largest: 0 };
  for (const region of regionsOf(
    cells,
    cellsWhere(cells, (cell) => cells.seen[cell] === 1),
    smooth,
  )) {
    if (region.length < SMALLEST_SHARE * smooth.length) continue;
    const [level, warmth, tint] = medianToneAt(cells.ground, region);
    const size = region.length + 2 * region.filter((cell) => inMargin(cells, cell)).length;
    const scores = {
      largest: size,
      palest: size * Math.exp(PALENESS * (level - Math.abs(warmth) / 4 - Math.abs(tint))),
    };
    for (const kind of ['palest', 'largest'] as const) {
      if (scores[kind] <= best[kind]) continue;
      found[kind] = region;
      best[kind] = scores[kind];
    }
  }
  return found;
}

function termsAt({ columns, rows }: Grid, cell: number): number[] {
  'worklet';
  const x = (2 * (cell % columns) + 1) / columns - 1;
  const y = (2 * Math.floor(cell / columns) + 1) / rows - 1;
  return [1, x, y, x * y, x * x, y * y];
}

function valueOf(surface: number[], terms: number[]): number {
  'worklet';
  let sum = 0;
  for (let term = 0; term < surface.length; term++) sum += surface[term] * terms[term];
  return sum;
}

/** Solves damped normal equations, each row of which ends with its right-hand side. */
function solve(equations: number[][], damping: number[]): number[] {
  'worklet';
  const size = equations.length;
  const rows = equations.map((row, index) =>
    row.map((value, at) => (at === index ? value + damping[at] : value)),
  );
  for (let pivot = 0; pivot < size; pivot++) {
    for (let row = 0; row < size; row++) {
      const factor = row === pivot ? 0 : rows[row][pivot] / rows[pivot][pivot];
      for (let at = pivot; at <= size; at++) rows[row][at] -= factor * rows[pivot][at];
    }
  }
  return rows.map((row, index) => row[size] / row[index]);
}

interface Sample {
  cell: number;
  terms: number[];
}

/** Light falls off towards the sides. A surface that sags in the middle would follow a wash, so none may. */
function fitSurface(samples: Sample[], values: Float32Array, size: number): number[] {
  'worklet';
  const equations = Array.from({ length: size }, () => new Array<number>(size + 1).fill(0));
  for (const { cell, terms } of samples) {
    for (let row = 0; row < size; row++) {
      const equation = equations[row];
      for (let at = 0; at < size; at++) equation[at] += terms[row] * terms[at];
      equation[size] += terms[row] * values[cell];
    }
  }
  const damping = DAMPING.map((share) => share * samples.length);
  const free = solve(equations, damping);
  return solve(
    equations,
    damping.map((value, term) => (term >= 4 && free[term] > 0 ? 1e9 : value)),
  );
}

/**
 * How bare paper would look all over the sheet if nothing cast a shadow: a smooth surface, which starts from the
 * brightest of `paper` and takes in whatever agrees with it.
 */
export function litPaper(cells: Cells, paper: number[]): Tones {
  'worklet';
  const { ground, columns, seen } = cells;
  const isPaper = maskOf(cells, paper);
  const samples = cellsWhere(
    cells,
    (cell) => seen[cell] === 1 && ((cell % columns) + 5 * Math.floor(cell / columns)) % 13 === 0,
  ).map((cell) => ({ cell, terms: termsAt(cells, cell) }));

  const bright = quantileAt(ground[0], paper, 0.75);
  let surfaces = medianToneAt(
    ground,
    paper.filter((cell) => ground[0][cell] >= bright),
  ).map((value) => [value]);
  const agrees = ({ cell, terms }: Sample): boolean => {
    const above = ground[0][cell] - valueOf(surfaces[0], terms);
    return (
      above > -TOLERANCE[0] &&
      (above < BRIGHTER || isPaper[cell] === 1) &&
      Math.abs(ground[1][cell] - valueOf(surfaces[1], terms)) < TOLERANCE[1] &&
      Math.abs(ground[2][cell] - valueOf(surfaces[2], terms)) < TOLERANCE[2]
    );
  };
  for (let round = 0; round < ROUNDS; round++) {
    const agreeing = samples.filter(agrees);
    if (agreeing.length > 0)
      surfaces = ground.map((values, part) => fitSurface(agreeing, values, TERMS[part]));
  }

  const lit = newTones(seen.length);
  surfaces.forEach((surface, part) => {
    // Along a row a surface is a parabola, so its first three values give the rest.
    for (let first = 0; first < seen.length; first += columns) {
      const [start, second, third] = [0, 1, 2].map((column) =>
        valueOf(surface, termsAt(cells, first + column)),
      );
      const bend = third - 2 * second + start;
      for (let column = 0; column < columns; column++)
        lit[part][first + column] = start + column * (second - start + ((column - 1) * bend) / 2);
    }
  });
  return lit;
}
