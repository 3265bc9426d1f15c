import type { Grid } from './grid';

const SMOOTHING_PASSES = 4;

/** Fills in, smoothly and in place, the cells that aren't known. It works from a coarse grid down to this one. */
export function spread({ columns, rows }: Grid, planes: Float32Array[], known: Uint8Array): void {
  'worklet';
  const half = { columns: Math.ceil(columns / 2), rows: Math.ceil(rows / 2) };
  const counts = new Uint8Array(half.columns * half.rows);
  const parents = new Int32Array(known.length);
  /** Each unknown cell, followed by its four neighbours. A cell at the edge stands in for a missing one. */
  const gaps: number[] = [];
  for (let row = 0, cell = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++, cell++) {
      parents[cell] = (row >> 1) * half.columns + (column >> 1);
      if (known[cell]) counts[parents[cell]]++;
      else
        gaps.push(
          cell,
          column > 0 ? cell - 1 : cell,
          column < columns - 1 ? cell + 1 : cell,
          row > 0 ? cell - columns : cell,
          row < rows - 1 ? cell + columns : cell,
        );
    }
  }
  if (gaps.length === 0 || known.length === 1) return;

  const coarse = planes.map((values) => {
    const means = new Float32Array(counts.length);
    for (let cell = 0; cell < known.length; cell++)
      if (known[cell]) means[parents[cell]] += values[cell] / counts[parents[cell]];
    return means;
  });
  spread(half, coarse, counts);
  planes.forEach((values, plane) => {
    for (let at = 0; at < gaps.length; at += 5) values[gaps[at]] = coarse[plane][parents[gaps[at]]];
    for (let pass = 0; pass < SMOOTHING_PASSES; pass++) {
      const step = pass % 2 ? -5 : 5;
      for (let at = pass % 2 ? gaps.length - 5 : 0; at >= 0 && at < gaps.length; at += step)
        values[gaps[at]] =
          (values[gaps[at + 1]] + values[gaps[at + 2]] + values[gaps[at + 3]] + values[gaps[at + 4]]) / 4;
    }
  });
}
