import type { SkImage } from '@shopify/react-native-skia';

import { partOf, scaleQuad, type Quad } from '../../base/geometry';
import { probe, sketch } from '../resample';
import { fromPixels, sizeOf, type SkiaScope } from '../skia';

/** The cells along each side of the piece, and those of its surroundings beyond that. */
export const PIECE_CELLS = 72;
export const MARGIN_CELLS = 10;
export const GLANCE_CELLS = PIECE_CELLS + 2 * MARGIN_CELLS;

/** A glance is taken from a photo of this size. From a larger one it would skip over thin lines. */
export const GLANCE_SOURCE_SIDE = 320;

/** A piece and its surroundings, straightened into a square of RGBA cells. Transparent beyond the photo. */
export type Glance = Uint8Array;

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
  return 4 * ((row + MARGIN_CELLS) * GLANCE_CELLS + column + MARGIN_CELLS);
}
