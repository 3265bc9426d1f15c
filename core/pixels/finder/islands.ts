import { WHOLE_PHOTO, type Quad } from '../../base/geometry';
import type { Regions } from './regions';

const ENCLOSED = 0.5;
/** As shares of the photo, and of the island's own box. */
const SMALLEST = 0.005;
const LEAST_FILL = 0.4;

/** The box round each patch that the ground surrounds, as fractions. It finds a piece whose sides made no segments. */
export function findIslands({ columns, rows, enclosed }: Regions): Quad[] {
  'worklet';
  const unseen = enclosed.slice();
  const steps = [-1, 1, -columns, columns];
  const islands: Quad[] = [];
  for (let start = 0; start < unseen.length; start++) {
    if (unseen[start] <= ENCLOSED) continue;
    const cells = [start];
    unseen[start] = 0;
    for (let index = 0; index < cells.length; index++) {
      for (const step of steps) {
        const next = cells[index] + step;
        if (!(unseen[next] > ENCLOSED)) continue;
        unseen[next] = 0;
        cells.push(next);
      }
    }
    if (cells.length < SMALLEST * unseen.length) continue;
    const xs = cells.map((cell) => cell % columns);
    const across = [Math.min(...xs), Math.max(...xs) + 1];
    const down = [Math.floor(start / columns), Math.floor(Math.max(...cells) / columns) + 1];
    if (cells.length > LEAST_FILL * (across[1] - across[0]) * (down[1] - down[0]))
      islands.push(WHOLE_PHOTO.map(({ x, y }) => ({ x: across[x] / columns, y: down[y] / rows })) as Quad);
  }
  return islands;
}
