import { createCanvas, loadImage, type Canvas, type Image } from '@napi-rs/canvas';

import { capped, type Size } from '@/core/pictures/geometry';
import { JPEG_QUALITY } from '@/core/pictures/jobs';
import { jpegFrame } from '@/core/pictures/jpeg';
import type { Decoder, FileStore } from '@/core/services';

function scaled(source: Image | Canvas, { width, height }: Size): Canvas {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  // Here "high" is a cubic filter without mipmaps, which aliases from half size down.
  context.imageSmoothingQuality = source.width < 2 * width ? 'high' : 'medium';
  context.imageSmoothingEnabled = source.width !== width;
  context.drawImage(source, 0, 0, width, height);
  return canvas;
}

/** Native code stands in for the phone's decoder. It gets only JPEGs, since a HEIC file crashes it. */
export const createNodeDecoder = (files: FileStore): Decoder => ({
  async decode(path, { longSide }) {
    const bytes = await files.read(path);
    if (!jpegFrame(bytes)) return bytes;
    const image = await loadImage(bytes);
    return new Uint8Array(scaled(image, capped(image, longSide)).encodeSync('jpeg', JPEG_QUALITY));
  },
});
