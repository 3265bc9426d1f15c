import type { Point, Quad } from '../../pictures/geometry';
import type { Pixels } from '../../pictures/skia';

export interface Finding {
  /** The sheet's corners as fractions of the photo, which may lie outside it. Null keeps the whole frame. */
  quad: Quad | null;
  /** The user should check this answer. */
  doubtful: boolean;
}

/** A live frame is searched quickly, a still thoroughly. */
export type Effort = 'live' | 'still';

/** Callers shrink a photo to this size first. Any size works, but more pixels add nothing. */
export const FINDER_LONG_SIDE: Record<Effort, number> = { live: 384, still: 768 };

const DIFFERENCE_FROM_TABLE = 70;

/** Takes the photo's rim for the table, and the outermost points that differ from it for the corners. */
export function findSheet({ data, width, height }: Pixels, effort: Effort): Finding {
  'worklet';
  const steps = effort === 'live' ? 80 : 240;
  const colourAt = (column: number, row: number): number[] => {
    const at =
      4 * (Math.floor((row / steps) * (height - 1)) * width + Math.floor((column / steps) * (width - 1)));
    return [data[at], data[at + 1], data[at + 2]];
  };
  const table = [0, 0, 0];
  for (let step = 0; step < steps; step++) {
    for (const colour of [
      colourAt(step, 0),
      colourAt(step, steps),
      colourAt(0, step),
      colourAt(steps, step),
    ]) {
      colour.forEach((value, channel) => (table[channel] += value / (4 * steps)));
    }
  }
  const sheet: Point[] = [];
  for (let row = 0; row <= steps; row++) {
    for (let column = 0; column <= steps; column++) {
      const [red, green, blue] = colourAt(column, row).map((value, channel) => value - table[channel]);
      if (Math.max(red, green, blue) > DIFFERENCE_FROM_TABLE)
        sheet.push({ x: column / steps, y: row / steps });
    }
  }
  const share = sheet.length / steps ** 2;
  if (share < 0.1) return { quad: null, doubtful: false };
  const outermost = (dx: number, dy: number): Point =>
    sheet.reduce((best, point) => ((point.x - best.x) * dx + (point.y - best.y) * dy > 0 ? point : best));
  return {
    quad: [outermost(-1, -1), outermost(1, -1), outermost(1, 1), outermost(-1, 1)],
    doubtful: share < 0.25,
  };
}
