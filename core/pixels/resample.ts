import type { SkCanvas, SkImage, SkPaint, SkShader } from '@shopify/react-native-skia';

import {
  capped,
  invert,
  scaleQuad,
  squareToQuad,
  WHOLE_PHOTO,
  type Matrix,
  type Quad,
  type Size,
} from '../base/geometry';
import {
  BLEND,
  brushOf,
  FILTER,
  MIPMAP,
  paint,
  readBrush,
  sizeOf,
  TILE,
  type Pixels,
  type SkiaScope,
} from './skia';

/** From this stride on, a cubic filter lets fine lines alias. */
const MAX_CUBIC_STRIDE = 1.6;
/** In a picture this large a pixel is finer than the lens resolves, and a linear filter does at half the cost. */
const OVERSAMPLED_PIXELS = 4e6;
const MAX_LINEAR_STRIDE = 1.25;

/** Takes the corners, in the image's pixels, to those of a picture of that size. */
export function quadToSize(corners: Quad, { width, height }: Size): Matrix {
  'worklet';
  return invert(squareToQuad(corners)).map(
    (value, index) => value * [width, height, 1][Math.floor(index / 3)],
  );
}

/** The most image pixels that one pixel of the result spans. In a perspective that is at a corner. */
function strideOf(corners: Quad, { width, height }: Size): number {
  'worklet';
  const [a, b, , d, e, , g, h] = squareToQuad(corners);
  const strides = corners.map(({ x, y }, index) => {
    const depth = g * WHOLE_PHOTO[index].x + h * WHOLE_PHOTO[index].y + 1;
    return (
      Math.max(Math.hypot(a - g * x, d - g * y) / width, Math.hypot(b - h * x, e - h * y) / height) / depth
    );
  });
  return Math.max(...strides);
}

export function cornersOf(image: SkImage): Quad {
  'worklet';
  return scaleQuad(WHOLE_PHOTO, sizeOf(image));
}

/** The image, moved and scaled by a matrix, with a cheap filter that suits any scale. */
export function quickShader(scope: SkiaScope, image: SkImage, matrix: Matrix): SkShader {
  'worklet';
  const placed = scope.own(scope.skia.Matrix(matrix));
  return image.makeShaderOptions(TILE.clamp, TILE.clamp, FILTER.linear, MIPMAP.nearest, placed);
}

/** Paints the whole image over a picture of that size, quickly. */
export function stretchBrush(scope: SkiaScope, image: SkImage, size: Size, blend: number): SkPaint {
  'worklet';
  const scales = [size.width / image.width(), 0, 0, 0, size.height / image.height(), 0, 0, 0, 1];
  return brushOf(scope, quickShader(scope, image, scales), blend);
}

/** A rough copy at another size, for measuring and not for keeping. */
export function sketch(scope: SkiaScope, image: SkImage, size: Size): Pixels {
  'worklet';
  return readBrush(scope, size, stretchBrush(scope, image, size, BLEND.replace));
}

/** Point samples on a grid laid over the corners, for measuring. Transparent outside the image. */
export function probe(scope: SkiaScope, image: SkImage, corners: Quad, grid: Size): Pixels {
  'worklet';
  const matrix = scope.own(scope.skia.Matrix(quadToSize(corners, grid)));
  const shader = image.makeShaderOptions(TILE.decal, TILE.decal, FILTER.linear, MIPMAP.none, matrix);
  return readBrush(scope, grid, brushOf(scope, shader, BLEND.replace));
}

function stretch(scope: SkiaScope, image: SkImage, size: Size): SkImage {
  'worklet';
  return paint(scope, size, (canvas) => canvas.drawPaint(stretchBrush(scope, image, size, BLEND.replace)));
}

function doubled({ width, height }: Size): Size {
  'worklet';
  return { width: 2 * width, height: 2 * height };
}

/** Reads an image through some filter. */
export type Sampler = (image: SkImage) => SkShader;

export function linearSampler(image: SkImage): SkShader {
  'worklet';
  return image.makeShaderOptions(TILE.clamp, TILE.clamp, FILTER.linear, MIPMAP.none);
}

/** The cheapest filter that loses nothing visible. */
function samplerFor(corners: Quad, size: Size): Sampler {
  'worklet';
  const stride = strideOf(corners, size);
  const pixelForPixel =
    stride === 1 && corners.every(({ x, y }) => Number.isInteger(x) && Number.isInteger(y));
  if (pixelForPixel || (stride <= MAX_LINEAR_STRIDE && size.width * size.height >= OVERSAMPLED_PIXELS))
    return linearSampler;
  // The cubic widens with the stride: from Catmull-Rom, the sharpest, to the B-spline.
  const softness = Math.min(1, Math.max(0, 2.5 * (stride - 1.05)));
  return (image) => image.makeShaderCubic(TILE.clamp, TILE.clamp, softness, (1 - softness) / 2);
}

/** A sharp picture of that size, of what lies between the corners. `draw` may be asked for a larger one first. */
export function resample(
  scope: SkiaScope,
  corners: Quad,
  size: Size,
  draw: (canvas: SkCanvas, size: Size, sample: Sampler) => void,
): SkImage {
  'worklet';
  const first = strideOf(corners, size) <= MAX_CUBIC_STRIDE ? size : doubled(size);
  const drawn = paint(scope, first, (canvas) => draw(canvas, first, samplerFor(corners, first)));
  return first === size ? drawn : stretch(scope, drawn, size);
}

/** What lies between corners that are inside the image, as a sharp picture of that size. */
export function warp(scope: SkiaScope, image: SkImage, corners: Quad, size: Size): SkImage {
  'worklet';
  return resample(scope, corners, size, (canvas, drawnSize, sample) => {
    canvas.concat(scope.own(scope.skia.Matrix(quadToSize(corners, drawnSize))));
    canvas.drawPaint(brushOf(scope, sample(image), BLEND.replace));
  });
}

/** The whole image at any smaller size, with every pixel counted. */
function reduce(scope: SkiaScope, image: SkImage, size: Size): SkImage {
  'worklet';
  if (strideOf(cornersOf(image), size) < 2) return warp(scope, image, cornersOf(image), size);
  return stretch(scope, stretch(scope, image, doubled(size)), size);
}

/** The image itself, if its long side is within the bound. */
export function shrink(scope: SkiaScope, image: SkImage, longSide: number): SkImage {
  'worklet';
  if (Math.max(image.width(), image.height()) <= longSide) return image;
  return reduce(scope, image, capped(sizeOf(image), longSide));
}
