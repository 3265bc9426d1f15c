export interface Grid {
  columns: number;
  rows: number;
}

/** A set of a cell's four sides is one bit for each of right, down, left and up. */
export const ALL_SIDES = 15;

/** What to add to a cell's index to reach its neighbour on each side. */
export function stepsOf({ columns }: Grid): number[] {
  'worklet';
  return [1, columns, -1, -columns];
}

/** For each cell, the sides on which it has a neighbour. */
export function innerSides({ columns, rows }: Grid): Uint8Array {
  'worklet';
  const sides = new Uint8Array(columns * rows).fill(ALL_SIDES);
  for (let row = 0; row < rows; row++) {
    sides[row * columns + columns - 1] &= ~1;
    sides[row * columns] &= ~4;
  }
  for (let column = 0; column < columns; column++) {
    sides[(rows - 1) * columns + column] &= ~2;
    sides[column] &= ~8;
  }
  return sides;
}

export function cellsWhere({ columns, rows }: Grid, test: (cell: number) => boolean): number[] {
  'worklet';
  const cells: number[] = [];
  for (let cell = 0; cell < columns * rows; cell++) if (test(cell)) cells.push(cell);
  return cells;
}

export function maskOf({ columns, rows }: Grid, cells: number[]): Uint8Array {
  'worklet';
  const mask = new Uint8Array(columns * rows);
  for (let at = 0; at < cells.length; at++) mask[cells[at]] = 1;
  return mask;
}

/** Splits cells into the groups that hang together across their `open` sides. */
export function regionsOf(grid: Grid, cells: number[], open: Uint8Array): number[][] {
  'worklet';
  const steps = stepsOf(grid);
  const waiting = maskOf(grid, cells);
  const regions: number[][] = [];
  for (let at = 0; at < cells.length; at++) {
    if (!waiting[cells[at]]) continue;
    const region = [cells[at]];
    waiting[cells[at]] = 0;
    for (let next = 0; next < region.length; next++) {
      const cell = region[next];
      for (let side = 0, sides = open[cell]; sides; side++, sides >>= 1) {
        const neighbour = cell + steps[side];
        if (!(sides & 1) || !waiting[neighbour]) continue;
        waiting[neighbour] = 0;
        region.push(neighbour);
      }
    }
    regions.push(region);
  }
  return regions;
}

/** Each cell names a cell in `picks`. Gives, of the nine named around each, the one with the most `sign × value`. */
export function bestAround(
  { columns }: Grid,
  values: Float32Array,
  sign: number,
  picks: Int32Array,
): Int32Array {
  'worklet';
  const count = picks.length;
  const along = (from: Int32Array, step: number): Int32Array => {
    const best = from.slice();
    for (let cell = step; cell < count; cell++) {
      if (step === 1 && cell % columns === 0) continue;
      const before = from[cell - step];
      const here = from[cell];
      if (sign * values[before] > sign * values[here]) best[cell] = before;
      else if (sign * values[here] > sign * values[best[cell - step]]) best[cell - step] = here;
    }
    return best;
  };
  return along(along(picks, 1), columns);
}
