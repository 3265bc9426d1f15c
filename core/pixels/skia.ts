import type { SkCanvas, SkData, Skia, SkImage, SkPaint, SkShader } from '@shopify/react-native-skia';

import type { Size } from '../base/geometry';

export type SkiaApi = typeof Skia;

/** RGBA, eight bits a channel. */
export interface Pixels extends Size {
  data: Uint8Array;
}

export interface Jpeg extends Size {
  bytes: Uint8Array;
}

/** Skia, and a way to hand it the objects that are to be freed when the job ends. */
export interface SkiaScope {
  skia: SkiaApi;
  own<T extends { dispose(): void }>(resource: T): T;
}

type Draw = (canvas: SkCanvas) => void;

/** Only an error's message survives the way back from another thread. */
export const UNDECODABLE = 'The picture can’t be decoded.';
const NO_MEMORY = 'There is not enough memory for this picture.';

// The values of Skia's enums, which can't be imported without its native module.
export const FILTER = { nearest: 0, linear: 1 };
export const MIPMAP = { none: 0, nearest: 1 };
export const TILE = { clamp: 0, decal: 3 };
export const BLEND = { replace: 1, over: 3, under: 4, mask: 6, screen: 14, dodge: 18 };
const FORMAT_JPEG = 3;
const ALPHA_OPAQUE = 1;
const UNPREMULTIPLIED_RGBA = { colorType: 4, alphaType: 3 };

/** Skia draws a recorded picture at full resolution up to this many pixels. */
const MAX_RECORDED_PIXELS = 2048 * 2048;

export function withScope<Result>(skia: SkiaApi, work: (scope: SkiaScope) => Result): Result {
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

export function sizeOf(image: SkImage): Size {
  'worklet';
  return { width: image.width(), height: image.height() };
}

function toData({ skia, own }: SkiaScope, bytes: Uint8Array): SkData {
  'worklet';
  // On phones Skia takes the whole buffer behind a view.
  return own(skia.Data.fromBytes(bytes.length === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes)));
}

/** On phones the image is decoded anew each time it is drawn. To draw it more than once, use `decode`. */
export function open(scope: SkiaScope, bytes: Uint8Array): SkImage {
  'worklet';
  const image = scope.skia.Image.MakeImageFromEncoded(toData(scope, bytes));
  if (!image) throw new Error(UNDECODABLE);
  return scope.own(image);
}

export function fromPixels(scope: SkiaScope, { data, width, height }: Pixels): SkImage {
  'worklet';
  const format = { width, height, ...UNPREMULTIPLIED_RGBA };
  const image = scope.skia.Image.MakeImage(format, toData(scope, data), 4 * width);
  if (!image) throw new Error(NO_MEMORY);
  return scope.own(image);
}

export function brushOf({ skia, own }: SkiaScope, shader: SkShader, blend: number): SkPaint {
  'worklet';
  const brush = own(skia.Paint());
  brush.setShader(own(shader));
  brush.setBlendMode(blend);
  return brush;
}

/** A new picture, which starts transparent. */
export function paint({ skia, own }: SkiaScope, size: Size, draw: Draw): SkImage {
  'worklet';
  const surface = skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(NO_MEMORY);
  try {
    draw(surface.getCanvas());
    return own(surface.makeImageSnapshot());
  } finally {
    surface.dispose();
  }
}

/** Reads from a canvas, since on phones reading from an image starts a GPU context. */
function readCanvas(canvas: SkCanvas, { width, height }: Size): Pixels {
  'worklet';
  const data = canvas.readPixels(0, 0, { width, height, ...UNPREMULTIPLIED_RGBA });
  if (!data) throw new Error(NO_MEMORY);
  return { data: data as Uint8Array, width, height };
}

/** The pixels of a drawing of that size. */
export function readDrawing({ skia, own }: SkiaScope, size: Size, draw: Draw): Pixels {
  'worklet';
  const surface = skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(NO_MEMORY);
  const canvas = own(surface).getCanvas();
  draw(canvas);
  return readCanvas(canvas, size);
}

/** The pixels that a brush leaves on a picture of that size. */
export function readBrush(scope: SkiaScope, size: Size, brush: SkPaint): Pixels {
  'worklet';
  return readDrawing(scope, size, (canvas) => canvas.drawPaint(brush));
}

/**
 * Draws an opened image once and frees it. Phones report no error where decoding fails: without memory they draw
 * nothing, and of a damaged file only the top.
 */
function rasterize(
  scope: SkiaScope,
  bytes: Uint8Array,
  draw: (scratch: SkiaScope, canvas: SkCanvas, image: SkImage) => void,
): SkImage {
  'worklet';
  return withScope(scope.skia, (scratch) => {
    const image = open(scratch, bytes);
    return paint(scope, sizeOf(image), (canvas) => {
      if (image.getImageInfo().alphaType !== ALPHA_OPAQUE) canvas.clear(Float32Array.of(1, 1, 1, 1));
      draw(scratch, canvas, image);
      const column = readCanvas(canvas, { width: 1, height: image.height() }).data;
      for (let alpha = 3; alpha < column.length; alpha += 4)
        if (column[alpha] === 0) throw new Error(alpha === 3 ? NO_MEMORY : UNDECODABLE);
    });
  });
}

/** An sRGB picture, held in memory. */
export function decode(scope: SkiaScope, bytes: Uint8Array): SkImage {
  'worklet';
  return rasterize(scope, bytes, (_, canvas, image) => canvas.drawImage(image, 0, 0));
}

/**
 * A picture with any colour profile, in sRGB and flattened on white. A surface on a phone has no colour space, so
 * Display P3 drawn straight on it would fade. A recorded picture's shader is drawn in sRGB there too.
 */
export function decodeToSrgb(scope: SkiaScope, bytes: Uint8Array): SkImage {
  'worklet';
  return rasterize(scope, bytes, (scratch, canvas, image) => {
    const { width, height } = sizeOf(image);
    const rows = Math.floor(MAX_RECORDED_PIXELS / width);
    for (let top = 0; top < height; top += rows) {
      const strip = { x: 0, y: 0, width, height: Math.min(rows, height - top) };
      const recorder = scratch.own(scope.skia.PictureRecorder());
      recorder.beginRecording(strip).drawImage(image, 0, -top);
      const recorded = scratch.own(recorder.finishRecordingAsPicture());
      const shader = recorded.makeShader(TILE.clamp, TILE.clamp, FILTER.nearest);
      canvas.drawRect(strip, brushOf(scratch, shader, BLEND.over));
      canvas.translate(0, rows);
    }
  });
}

export function toJpeg(image: SkImage, quality: number): Jpeg {
  'worklet';
  // On phones a failure gives null, whatever the types say.
  const bytes: Uint8Array | null = image.encodeToBytes(FORMAT_JPEG, quality);
  if (!bytes) throw new Error(NO_MEMORY);
  return { bytes, width: image.width(), height: image.height() };
}

/** For a picture that is only shown, and never stored. */
export function toDataUri(image: SkImage, quality: number): string {
  'worklet';
  return `data:image/jpeg;base64,${image.encodeToBase64(FORMAT_JPEG, quality)}`;
}
