import clamp from 'lodash/clamp';

/** A narrower piece gets a place this wide, so that its date fits. A wider one is shown smaller. */
const SHAPES = { narrowest: 0.62, widest: 3 };

export interface WallRow {
  /** The index of its first piece. */
  start: number;
  height: number;
  widths: number[];
}

interface Wall {
  width: number;
  gap: number;
  /** The height that rows should come nearest to. */
  usualHeight: number;
}

/** Hangs pieces in order, in rows that fill the width. `shapes` are their widths over their heights. */
export function hangRows(shapes: number[], { width, gap, usualHeight }: Wall): WallRow[] {
  const rows: WallRow[] = [];
  for (let start = 0; start < shapes.length;) {
    const hung: number[] = [];
    let [total, height] = [0, Infinity];
    while (start + hung.length < shapes.length && height > usualHeight) {
      const shape = clamp(shapes[start + hung.length], SHAPES.narrowest, SHAPES.widest);
      const lower = (width - gap * hung.length) / (total + shape);
      if (usualHeight / lower > height / usualHeight) break;
      hung.push(shape);
      [total, height] = [total + shape, lower];
    }
    // A last row that is far from full isn't blown up to fill the width.
    const shown = start + hung.length === shapes.length && height > 1.6 * usualHeight ? usualHeight : height;
    rows.push({ start, height: Math.round(shown), widths: hung.map((shape) => shape * shown) });
    start += hung.length;
  }
  return rows;
}
