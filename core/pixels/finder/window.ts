import type { Quad, Size } from '../../base/geometry';

/** A part of the photo, in whole pixels. */
export interface Window extends Size {
  left: number;
  top: number;
}

/** The ground that is kept round a piece, as a share of its size. */
const MARGIN = 0.28;

export function wholeWindow({ width, height }: Size): Window {
  'worklet';
  return { left: 0, top: 0, width, height };
}

/** A piece with some ground round it, as if the phone had been held closer. */
export function windowAround(quad: Quad, photo: Size): Window {
  'worklet';
  const xs = quad.map(({ x }) => x * photo.width).sort((a, b) => a - b);
  const ys = quad.map(({ y }) => y * photo.height).sort((a, b) => a - b);
  const margin = (MARGIN * (xs[3] - xs[0] + ys[3] - ys[0])) / 2;
  const left = Math.max(0, Math.floor(xs[0] - margin));
  const top = Math.max(0, Math.floor(ys[0] - margin));
  return {
    left,
    top,
    width: Math.min(photo.width, Math.ceil(xs[3] + margin)) - left,
    height: Math.min(photo.height, Math.ceil(ys[3] + margin)) - top,
  };
}

/** Fractions of a window → fractions of the photo. */
export function fromWindow(quad: Quad, { left, top, width, height }: Window, photo: Size): Quad {
  'worklet';
  return quad.map(({ x, y }) => ({
    x: (left + x * width) / photo.width,
    y: (top + y * height) / photo.height,
  })) as Quad;
}
