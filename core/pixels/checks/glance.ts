import type { SkImage } from '@shopify/react-native-skia';

import { capped, partOf, scaleQuad, type Quad } from '../../base/geometry';
import { probe, sketch } from '../resample';
import { fromPixels, sizeOf, type Pixels, type SkiaScope } from '../skia';

/** The cells along each side of the piece, and those of its surroundings beyond that. */
export const PIECE_CELLS = 72;
const MARGIN_CELLS = 10;
export const GLANCE_CELLS = PIECE_CELLS + 2 * MARGIN_CELLS;
/** From one cell's place in a glance to the next one's. */
export const ACROSS = 4;
export const DOWN = ACROSS * GLANCE_CELLS;

/** A glance is taken from a photo of this size. From a larger one it would skip over thin lines. */
const SOURCE_SIDE = 320;

/** A piece and its surroundings, straightened into a square of RGBA cells. Transparent beyond the photo. */
export type Glance = Uint8Array;

/** A small copy of a photo, made ready for `glanceAt`. */
export function forGlances(scope: SkiaScope, small: Pixels): SkImage {
  'worklet';
  const image = fromPixels(scope, small);
  const size = capped(small, SOURCE_SIDE);
  return size.width === small.width ? image : fromPixels(scope, sketch(scope, image, size));
}

export function glanceAt(scope: SkiaScope, photo: SkImage, quad: Quad): Glance {
  'worklet';
  const margin = MARGIN_CELLS / PIECE_CELLS;
  const around = partOf(quad, { left: -margin, top: -margin, right: 1 + margin, bottom: 1 + margin });
  const grid = { width: 2 * GLANCE_CELLS, height: 2 * GLANCE_CELLS };
  const samples = probe(scope, photo, scaleQuad(around, sizeOf(photo)), grid);
  return sketch(scope, fromPixels(scope, samples), { width: GLANCE_CELLS, height: GLANCE_CELLS }).data;
}

/** Where a cell's red lies in a glance. The piece's top left cell is 0, 0. */
export function cellAt(column: number, row: number): number {
  'worklet';
  return (row + MARGIN_CELLS) * DOWN + (column + MARGIN_CELLS) * ACROSS;
}

/** Whether a cell lies within the photo. */
export function isSeen(glance: Glance, at: number): boolean {
  'worklet';
  return glance[at + 3] === 255;
}
