import type { SkImage } from '@shopify/react-native-skia';

import {
  capped,
  isConvex,
  isWholePhoto,
  scaleQuad,
  startingAt,
  turnedSize,
  type Quad,
  type Size,
} from '../base/geometry';
import type { Look } from '../base/recipe';
import { blankSheet, CELLS, surveyPaper, whiteningDodge } from './light/paper';
import { sheetSize } from './proportions';
import { cornersOf, reachesOutside, sketch, stretchBrush, warp } from './resample';
import { insideRim } from './rim';
import { BLEND, fromPixels, paint, sizeOf, type Pixels, type SkiaScope } from './skia';

/** Which of the photo's pixels to keep, and how large they are when flat. An impossible outline keeps them all. */
function cutOf(scope: SkiaScope, photo: SkImage, quad: Quad): { corners: Quad; size: Size } {
  'worklet';
  const frame = sizeOf(photo);
  if (isWholePhoto(quad) || !isConvex(quad)) return { corners: cornersOf(photo), size: frame };
  const corners = insideRim(scope, photo, scaleQuad(quad, frame));
  return { corners, size: sheetSize(corners, frame) };
}

/** Fills what lay outside the photo with bare paper and, if asked, makes white paper white. */
function retouch(scope: SkiaScope, sheet: SkImage, wanted: { fill: boolean; brighten: boolean }): SkImage {
  'worklet';
  const size = sizeOf(sheet);
  const paper = surveyPaper(sketch(scope, sheet, { width: CELLS, height: CELLS }));
  const whiten = wanted.brighten && paper.white;
  if (!wanted.fill && !whiten) return sheet;
  return paint(scope, size, (canvas) => {
    const lay = (layer: Pixels, blend: number): void =>
      canvas.drawPaint(stretchBrush(scope, fromPixels(scope, layer), size, blend));
    canvas.drawImage(sheet, 0, 0);
    if (wanted.fill) lay(blankSheet(paper), BLEND.under);
    if (whiten) lay(whiteningDodge(paper), BLEND.dodge);
  });
}

/** Cuts the sheet out of a photo as a flat, turned rectangle. Gives the photo itself if there is nothing to do. */
export function straighten(
  scope: SkiaScope,
  photo: SkImage,
  { cropQuad, rotation, colour }: Look,
  longSide: number,
): SkImage {
  'worklet';
  const { corners, size } = cutOf(scope, photo, cropQuad);
  const asItIs = isWholePhoto(cropQuad) && rotation === 0 && Math.max(size.width, size.height) <= longSide;
  const sheet = asItIs
    ? photo
    : warp(
        scope,
        photo,
        startingAt(corners, 4 - rotation / 90),
        capped(turnedSize(size, rotation), longSide),
      );
  const brighten = colour !== 'asShot';
  const fill = reachesOutside(corners, sizeOf(photo));
  return fill || brighten ? retouch(scope, sheet, { fill, brighten }) : sheet;
}
