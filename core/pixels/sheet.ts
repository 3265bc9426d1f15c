import type { SkImage } from '@shopify/react-native-skia';

import { STRAIGHT } from '../base/bends';
import { boundsOf, isConvex, isWholePhoto, scaleQuad, type Quad, type Size } from '../base/geometry';
import type { Crop } from '../base/recipe';
import { roomAround } from './cut-out/on-white';
import type { Mesh } from './mesh';
import { cornersOf, quickShader } from './resample';
import { rimOf } from './rim';
import { BLEND, brushOf, paint, sizeOf, type SkiaScope } from './skia';
import { unbend } from './unbend';

/** Pixels kept round a sheet in its small copy, for the filter to read. */
const MARGIN = 3;

/** A piece as it lies in a photo, ready to be drawn flat. */
export interface Sheet {
  photo: SkImage;
  /** In the photo's pixels. */
  corners: Quad;
  cutOut: Crop['cutOut'];
  isWholePhoto: boolean;
  /** What it is drawn from: the photo, or a small copy of the part that it covers. */
  source: SkImage;
  /** From the source's pixels to fractions of the flat sheet. */
  mesh: Mesh;
  /** Flat and unturned, at the scale of the source. */
  size: Size;
}

/** An impossible outline keeps the whole photo. */
export function sheetIn(scope: SkiaScope, photo: SkImage, { cropQuad, bends, cutOut }: Crop): Sheet {
  'worklet';
  const frame = sizeOf(photo);
  const common = { photo, source: photo, cutOut };
  if (cutOut || !isConvex(cropQuad) || (isWholePhoto(cropQuad) && !bends)) {
    const corners = cutOut ? roomAround(cutOut, frame) : cornersOf(photo);
    const [a, b, c, d] = corners;
    const to = [0, 1].flatMap((y) => [0, 1].map((x) => ({ x, y })));
    const size = { width: c.x - a.x, height: c.y - a.y };
    return { ...common, corners, isWholePhoto: !cutOut, mesh: { columns: 2, from: [a, b, d, c], to }, size };
  }
  const corners = scaleQuad(cropQuad, frame);
  const rim = rimOf(scope, photo, corners, bends);
  return { ...common, corners, isWholePhoto: false, ...unbend(corners, bends ?? STRAIGHT, rim, frame) };
}

/** The same sheet, to be drawn quickly and at most that long. */
export function smallCopy(scope: SkiaScope, sheet: Sheet, longSide: number): Sheet {
  'worklet';
  const length = Math.max(sheet.size.width, sheet.size.height);
  if (Math.round(length) <= longSide) return sheet;
  const scale = longSide / length;
  const scaled = sheet.mesh.from.map(({ x, y }) => ({ x: x * scale, y: y * scale }));
  const box = boundsOf(scaled);
  const [left, top] = [box.x, box.y].map((start) => Math.max(0, Math.floor(start) - MARGIN));
  const span = (start: number, end: number, whole: number): number =>
    Math.max(1, Math.ceil(Math.min(end + MARGIN, whole * scale)) - start);
  const size = {
    width: span(left, box.x + box.width, sheet.source.width()),
    height: span(top, box.y + box.height, sheet.source.height()),
  };
  const shader = quickShader(scope, sheet.source, [scale, 0, -left, 0, scale, -top, 0, 0, 1]);
  return {
    ...sheet,
    source: paint(scope, size, (canvas) => canvas.drawPaint(brushOf(scope, shader, BLEND.replace))),
    mesh: { ...sheet.mesh, from: scaled.map(({ x, y }) => ({ x: x - left, y: y - top })) },
    size: { width: sheet.size.width * scale, height: sheet.size.height * scale },
  };
}
