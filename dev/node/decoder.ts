import { createCanvas, loadImage, type Canvas, type Image } from '@napi-rs/canvas';

import { capped, type Size } from '@/core/base/geometry';
import { jpegFrame } from '@/core/pixels/jpeg';
import { JPEG_QUALITY } from '@/core/pixels/picture-jobs';
import { open, withScope } from '@/core/pixels/skia';
import type { Decoder, FileStore } from '@/core/services';

import { nodeSkia } from './pixels';

function scaled(source: Image | Canvas, { width, height }: Size): Canvas {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  // Here "high" is a cubic filter without mipmaps, which aliases from half size down.
  context.imageSmoothingQuality = source.width < 2 * width ? 'high' : 'medium';
  context.imageSmoothingEnabled = source.width !== width;
  context.drawImage(source, 0, 0, width, height);
  return canvas;
}

const MAX_JPEG_SIDE = 65500;

/** A header that the native library can't read crashes the process, so CanvasKit tries it first, on one row. */
async function checkHeader(jpeg: Uint8Array, { width, height }: Size): Promise<void> {
  const oneRow = Buffer.from(jpeg);
  const precisionAndSize = Buffer.from([8, height >> 8, height, width >> 8, width]);
  if (height <= MAX_JPEG_SIDE) oneRow.writeUInt16BE(1, oneRow.indexOf(precisionAndSize) + 1);
  withScope(await nodeSkia(), (scope) => open(scope, oneRow));
}

/** Native code stands in for the phone's decoder. It leaves all but JPEGs to Skia. */
export const createNodeDecoder = (files: FileStore): Decoder => ({
  async decode(path, { longSide }) {
    const bytes = await files.read(path);
    const frame = jpegFrame(bytes);
    if (!frame) return bytes;
    await checkHeader(bytes, frame);
    const image = await loadImage(bytes);
    return new Uint8Array(scaled(image, capped(image, longSide)).encodeSync('jpeg', JPEG_QUALITY));
  },
});
