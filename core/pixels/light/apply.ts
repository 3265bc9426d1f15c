import type { SkCanvas } from '@shopify/react-native-skia';

import type { Size } from '../../base/geometry';
import { stretchBrush } from '../resample';
import { BLEND, fromPixels, type SkiaScope } from '../skia';
import type { Light } from './measure';

/** Puts bare paper wherever the canvas is still transparent. The sheet spans `size` from the canvas's origin. */
export function fillWithPaper(scope: SkiaScope, canvas: SkCanvas, { blank }: Light, size: Size): void {
  'worklet';
  canvas.drawPaint(stretchBrush(scope, fromPixels(scope, blank), size, BLEND.under));
}

/** Takes the light out of a sheet that is already on the canvas, and spans `size` from its origin. */
export function takeOutLight(scope: SkiaScope, canvas: SkCanvas, { dodge }: Light, size: Size): void {
  'worklet';
  if (dodge) canvas.drawPaint(stretchBrush(scope, fromPixels(scope, dodge), size, BLEND.dodge));
}
