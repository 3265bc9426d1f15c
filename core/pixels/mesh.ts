import type { SkCanvas, SkColorFilter, SkShader } from '@shopify/react-native-skia';

import type { Point } from '../base/geometry';
import { BLEND, brushOf, type SkiaScope } from './skia';

const TRIANGLES = 0;

/** A grid of points, row by row, each with its place in the picture that is read and in the one that is drawn. */
export interface Mesh {
  columns: number;
  from: Point[];
  to: Point[];
}

/** The indexes of a cell's points: top left, top right, bottom left, bottom right. */
export type Cell = [number, number, number, number];

export function cellsOf({ columns, from }: Mesh): Cell[] {
  'worklet';
  const cells: Cell[] = [];
  for (let at = 0; at < from.length - columns; at++)
    if ((at + 1) % columns > 0) cells.push([at, at + 1, at + columns, at + columns + 1]);
  return cells;
}

/** The same mesh with its outer cells twice as wide, so that it also covers what lies just beyond its edge. */
export function overhanging({ columns, from, to }: Mesh): Mesh {
  'worklet';
  const inwards = (index: number, count: number): number => +(index === 0) - +(index === count - 1);
  const widen = ({ x, y }: Point, at: number, points: Point[]): Point => {
    const down = inwards(Math.floor(at / columns), points.length / columns);
    const inner = points[at + inwards(at % columns, columns) + down * columns];
    return { x: 2 * x - inner.x, y: 2 * y - inner.y };
  };
  return { columns, from: from.map(widen), to: to.map(widen) };
}

export function drawMesh(
  scope: SkiaScope,
  canvas: SkCanvas,
  shader: SkShader,
  mesh: Mesh,
  options?: { cells: Cell[]; filter: SkColorFilter | null },
): void {
  'worklet';
  const brush = brushOf(scope, shader, BLEND.replace);
  if (options?.filter) brush.setColorFilter(options.filter);
  const triangles = (options?.cells ?? cellsOf(mesh)).flatMap((cell) => [
    cell[0],
    cell[1],
    cell[2],
    cell[1],
    cell[3],
    cell[2],
  ]);
  const vertices = scope.own(scope.skia.MakeVertices(TRIANGLES, mesh.to, mesh.from, undefined, triangles));
  canvas.drawVertices(vertices, BLEND.replace, brush);
}
