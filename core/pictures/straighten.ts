import type { SkImage } from '@shopify/react-native-skia';

import type { Rotation } from '../storage/records';
import {
  capped,
  distance,
  invert,
  scaleQuad,
  squareToQuad,
  turnedSize,
  type Quad,
  type Size,
} from './geometry';
import { sizeOf, transform, type Bench } from './skia';

function sheetSize([a, b, c, d]: Quad): Size {
  'worklet';
  return { width: (distance(a, b) + distance(d, c)) / 2, height: (distance(a, d) + distance(b, c)) / 2 };
}

/** Cuts the quad out of a photo as a flat, turned rectangle. */
export function straighten(
  bench: Bench,
  photo: SkImage,
  quad: Quad,
  rotation: Rotation,
  longSide: number,
): SkImage {
  'worklet';
  const corners = scaleQuad(quad, sizeOf(photo));
  const size = capped(turnedSize(sheetSize(corners), rotation), longSide);
  const turnedCorners = corners.map((_, index) => corners[(index + 4 - rotation / 90) % 4]) as Quad;
  const toSquare = invert(squareToQuad(turnedCorners));
  const rowScales = [size.width, size.height, 1];
  return transform(
    bench,
    photo,
    size,
    toSquare.map((value, index) => value * rowScales[Math.floor(index / 3)]),
  );
}
