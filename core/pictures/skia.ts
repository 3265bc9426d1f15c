import type { Skia, SkCanvas, SkImage } from '@shopify/react-native-skia';

import { capped, type Matrix, type Size } from './geometry';

export type SkiaApi = typeof Skia;

/** RGBA, eight bits a channel. */
export interface Pixels extends Size {
  data: Uint8Array;
}

export interface Jpeg extends Size {
  bytes: Uint8Array;
}

/** Skia, and a way to hand it the objects that are to be freed when the job ends. */
export interface Bench {
  skia: SkiaApi;
  own<T extends { dispose(): void }>(resource: T): T;
}

// The values of Skia's enums, which can't be imported without its native module.
const FILTER_LINEAR = 1;
const MIPMAP_LINEAR = 2;
const TILE_CLAMP = 0;
const FORMAT_JPEG = 3;
const COLOUR_RGBA_8888 = 4;
const ALPHA_UNPREMULTIPLIED = 3;

export function atBench<Result>(skia: SkiaApi, work: (bench: Bench) => Result): Result {
  'worklet';
  const owned: { dispose(): void }[] = [];
  try {
    return work({
      skia,
      own: (resource) => {
        owned.push(resource);
        return resource;
      },
    });
  } finally {
    owned.reverse().forEach((resource) => resource.dispose());
  }
}

export function decode({ skia, own }: Bench, bytes: Uint8Array): SkImage {
  'worklet';
  const image = skia.Image.MakeImageFromEncoded(own(skia.Data.fromBytes(bytes)));
  if (!image) throw new Error('The picture can’t be decoded.');
  return own(image);
}

export function sizeOf(image: SkImage): Size {
  'worklet';
  return { width: image.width(), height: image.height() };
}

/** A new picture, painted on white. */
export function paint({ skia, own }: Bench, size: Size, draw: (canvas: SkCanvas) => void): SkImage {
  'worklet';
  const surface = skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error('There is not enough memory for this picture.');
  const canvas = own(surface).getCanvas();
  canvas.clear(skia.Color('white'));
  draw(canvas);
  return own(surface.makeImageSnapshot());
}

/** The image, carried through `matrix` into a picture of the given size. */
export function transform(bench: Bench, image: SkImage, size: Size, matrix: Matrix): SkImage {
  'worklet';
  const { skia, own } = bench;
  return paint(bench, size, (canvas) => {
    const brush = own(skia.Paint());
    brush.setShader(
      own(image.makeShaderOptions(TILE_CLAMP, TILE_CLAMP, FILTER_LINEAR, MIPMAP_LINEAR, skia.Matrix(matrix))),
    );
    canvas.drawPaint(brush);
  });
}

export function shrink(bench: Bench, image: SkImage, longSide: number): SkImage {
  'worklet';
  const size = capped(sizeOf(image), longSide);
  return transform(bench, image, size, [
    size.width / image.width(),
    0,
    0,
    0,
    size.height / image.height(),
    0,
    0,
    0,
    1,
  ]);
}

export function toJpeg(image: SkImage, quality: number): Jpeg {
  'worklet';
  return { bytes: image.encodeToBytes(FORMAT_JPEG, quality), width: image.width(), height: image.height() };
}

export function readPixels(image: SkImage): Pixels {
  'worklet';
  const { width, height } = sizeOf(image);
  const data = image.readPixels(0, 0, {
    width,
    height,
    colorType: COLOUR_RGBA_8888,
    alphaType: ALPHA_UNPREMULTIPLIED,
  });
  if (!data) throw new Error('The picture’s pixels can’t be read.');
  return { data: data as Uint8Array, width, height };
}
