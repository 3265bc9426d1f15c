import { parentPort } from 'node:worker_threads';

import { createCanvas, loadImage } from '@napi-rs/canvas';
import { expose } from 'comlink';
import nodeEndpoint from 'comlink/dist/umd/node-adapter';

import { capped } from '../../core/base/geometry';

async function shrink(jpeg: Uint8Array, longSide: number, quality: number): Promise<Uint8Array> {
  const image = await loadImage(jpeg);
  const { width, height } = capped(image, longSide);
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  // Here "high" is a cubic filter without mipmaps, which aliases from half size down.
  context.imageSmoothingQuality = image.width < 2 * width ? 'high' : 'medium';
  context.imageSmoothingEnabled = image.width !== width;
  context.drawImage(image, 0, 0, width, height);
  return new Uint8Array(canvas.encodeSync('jpeg', quality));
}

export type Shrink = typeof shrink;

if (parentPort) expose(shrink, nodeEndpoint(parentPort));
