import { ringsOf, svgLine, svgShape, type CutOut } from '../../base/cut-out';
import type { Point, Size } from '../../base/geometry';
import { sketch } from '../resample';
import { paint, type SkiaScope } from '../skia';
import { pathOf } from './on-white';
import type { Mask } from './rings';

/** A brush stroke, in fractions of the photo. Its width is a share of the photo's long side. */
export interface Stroke {
  points: Point[];
  width: number;
}

/** A part of the photo to keep or to remove. */
export type Mark = { keep: boolean } & ({ area: CutOut } | Stroke);

const STYLE = { fill: 0, stroke: 1 };
const ROUND = 1;
/** In pixels. An area is drawn with a line round it, so that no hair is left between it and its neighbour. */
const SEAM = 2.5;

/** What is kept of a photo of that size, once the marks are laid over `start` in turn. */
export function maskOf(scope: SkiaScope, size: Size, start: CutOut | null, marks: Mark[]): Mask {
  'worklet';
  const brush = scope.own(scope.skia.Paint());
  brush.setStrokeCap(ROUND);
  brush.setStrokeJoin(ROUND);
  const drawn = paint(scope, size, (canvas) => {
    const draw = (svg: string, keep: boolean, lineWidth: number): void => {
      const tone = keep ? 1 : 0;
      brush.setColor(Float32Array.of(tone, tone, tone, 1));
      brush.setStyle(lineWidth ? STYLE.stroke : STYLE.fill);
      brush.setStrokeWidth(lineWidth);
      canvas.drawPath(pathOf(scope, svg), brush);
    };
    canvas.clear(Float32Array.of(0, 0, 0, 1));
    if (start) draw(svgShape(ringsOf(start, size)), true, 0);
    for (const mark of marks) {
      if ('area' in mark) {
        const shape = svgShape(ringsOf(mark.area, size));
        draw(shape, mark.keep, 0);
        draw(shape, mark.keep, SEAM);
      } else {
        const line = mark.points.map(({ x, y }) => ({ x: x * size.width, y: y * size.height }));
        draw(svgLine([line[0], ...line]), mark.keep, mark.width * Math.max(size.width, size.height));
      }
    }
  });
  // A byte keeps the low end of each pixel's word, which is its red.
  return { ...size, cover: new Uint8Array(new Uint32Array(sketch(scope, drawn, size).data.slice().buffer)) };
}
