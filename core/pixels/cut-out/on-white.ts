import type { SkImage, SkPath } from '@shopify/react-native-skia';

import { ringsOf, svgShape, type CutOut } from '../../base/cut-out';
import { boundsOf, project, WHOLE_PHOTO, type Quad, type Size } from '../../base/geometry';
import { quadToSize } from '../resample';
import { BLEND, brushOf, FILTER, MIPMAP, paint, sizeOf, TILE, type SkiaScope } from '../skia';

/** The white round a craft, and the softness of its edge, as shares of its long side. */
const ROOM = 0.06;
const SOFTNESS = 0.0009;
const LEAST_SOFTNESS = 0.6;
const LEAST_ROOM = 4;
/** Without a trace of shade under its edge, a white plate would have no shape on a white page. */
const SHADE = { depth: 0.25, reach: 2.2 };
const NORMAL_BLUR = 0;

export function pathOf({ skia, own }: SkiaScope, svg: string): SkPath {
  'worklet';
  const path = skia.Path.MakeFromSVGString(svg);
  if (!path) throw new Error('The outline can’t be drawn.');
  return own(path);
}

/** The upright rectangle that holds a craft and a little room, in whole pixels. It may reach outside the photo. */
export function roomAround(cutOut: CutOut, photo: Size): Quad {
  'worklet';
  const box = boundsOf(ringsOf(cutOut, photo).flat());
  const room = Math.max(LEAST_ROOM, ROOM * Math.max(box.width, box.height));
  return WHOLE_PHOTO.map(({ x, y }) => ({
    x: Math.round(box.x - room + x * (box.width + 2 * room)),
    y: Math.round(box.y - room + y * (box.height + 2 * room)),
  })) as Quad;
}

/** Leaves only the craft, on white. The picture shows what lies between `corners` on a photo of the size `photo`. */
export function onWhite(
  scope: SkiaScope,
  picture: SkImage,
  { cutOut, corners, photo }: { cutOut: CutOut; corners: Quad; photo: Size },
): SkImage {
  'worklet';
  const size = sizeOf(picture);
  const toPicture = quadToSize(corners, size);
  const rings = ringsOf(cutOut, photo).map((ring) => ring.map((point) => project(toPicture, point)));
  const shader = picture.makeShaderOptions(TILE.clamp, TILE.clamp, FILTER.nearest, MIPMAP.none);
  const brush = brushOf(scope, shader, BLEND.over);
  const softness = Math.max(LEAST_SOFTNESS, SOFTNESS * Math.max(size.width, size.height));
  const shade = scope.own(scope.skia.Paint());
  shade.setColor(Float32Array.of(0, 0, 0, SHADE.depth));
  shade.setMaskFilter(scope.own(scope.skia.MaskFilter.MakeBlur(NORMAL_BLUR, SHADE.reach * softness, true)));
  brush.setMaskFilter(scope.own(scope.skia.MaskFilter.MakeBlur(NORMAL_BLUR, softness, true)));
  const silhouette = pathOf(scope, svgShape(rings));
  return paint(scope, size, (canvas) => {
    canvas.clear(Float32Array.of(1, 1, 1, 1));
    canvas.drawPath(silhouette, shade);
    canvas.drawPath(silhouette, brush);
  });
}
