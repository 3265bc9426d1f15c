import { createCanvas, loadImage, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import { expect } from 'vitest';

import type { Size } from '@/core/base/geometry';
import type { Pixels } from '@/core/pixels/skia';

/** A canvas filled with `ground` and then drawn on. */
export function drawn({ width, height }: Size, ground: string, draw?: (context: SKRSContext2D) => void) {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = ground;
  context.fillRect(0, 0, width, height);
  draw?.(context);
  return canvas;
}

export const jpegOf = (canvas: Canvas, quality = 95) => new Uint8Array(canvas.encodeSync('jpeg', quality));

/** A picture's pixels, by another decoder than the app's jobs use, at its own size or the one given. */
export async function decodePixels(bytes: Uint8Array, size?: Size): Promise<Pixels> {
  const image = await loadImage(bytes);
  const { width, height } = size ?? image;
  const context = createCanvas(width, height).getContext('2d');
  context.imageSmoothingQuality = 'medium';
  context.drawImage(image, 0, 0, width, height);
  return { data: new Uint8Array(context.getImageData(0, 0, width, height).data), width, height };
}

/** Red, green and blue at a point given as fractions of the picture. */
export function colourAt({ data, width, height }: Pixels, x: number, y: number) {
  const at = 4 * (Math.round(y * (height - 1)) * width + Math.round(x * (width - 1)));
  return [...data.subarray(at, at + 3)];
}

export function expectColour(actual: number[], expected: number[], within = 8) {
  const gap = Math.max(...expected.map((value, channel) => Math.abs(value - actual[channel])));
  expect(gap, `rgb(${actual}) against rgb(${expected})`).toBeLessThanOrEqual(within);
}

/** The mean difference per colour channel between two pictures of one size. */
export function meanDifference(a: Pixels, b: Pixels) {
  expect([a.width, a.height]).toEqual([b.width, b.height]);
  const total = a.data.reduce((sum, value, at) => sum + Math.abs(value - b.data[at]), 0);
  return total / (3 * a.width * a.height);
}
