import { z } from 'zod';

import { project, squareToQuad, startingAt, type Point, type Quad } from './geometry';

/** No side strays further than this from the line between its corners, as a fraction of the sheet. */
export const MAX_BEND = 0.25;
/** A bent side is made of at most this many straight steps. */
export const BEND_STEPS = 32;
/** A bend is stored to within this fraction of the sheet: under a pixel of the largest picture. */
const TOLERANCE = 0.0003;
const PRECISION = 1e4;

/**
 * How far the sheet's edge lies outside the line between two corners, at evenly spaced places between them,
 * clockwise. A straight side has none.
 */
const sideSchema = z.array(z.number().min(-MAX_BEND).max(MAX_BEND));

/** The top, right, bottom and left sides of a sheet that doesn't lie flat, in fractions of the sheet. */
export const bendsSchema = z.tuple([sideSchema, sideSchema, sideSchema, sideSchema]);

export type Bend = z.infer<typeof sideSchema>;
export type Bends = z.infer<typeof bendsSchema>;

export const STRAIGHT: Bends = [[], [], [], []];

/** `along` runs from 0 at a side's first corner to 1 at its second. */
export function bendAt(bend: Bend, along: number): number {
  'worklet';
  const place = along * (bend.length + 1) - 1;
  const before = Math.floor(place);
  const from = bend[before] ?? 0;
  return from + ((bend[before + 1] ?? 0) - from) * (place - before);
}

/** A curve that is 0 at both ends, with no more places than it needs. */
export function bendFrom(curve: (along: number) => number): Bend {
  'worklet';
  const inSteps = (steps: number): Bend =>
    Array.from({ length: steps - 1 }, (_, index) => {
      const offset = Math.min(MAX_BEND, Math.max(-MAX_BEND, curve((index + 1) / steps)));
      return Math.round(offset * PRECISION) / PRECISION || 0;
    });
  const exact = inSteps(BEND_STEPS);
  const fits = (bend: Bend): boolean =>
    exact.every((offset, index) => Math.abs(bendAt(bend, (index + 1) / BEND_STEPS) - offset) <= TOLERANCE);
  let steps = 1;
  while (steps < BEND_STEPS && !fits(inSteps(steps))) steps *= 2;
  return inSteps(steps);
}

/** Null for a sheet that lies flat. */
export function bendsFrom(sides: Bend[]): Bends | null {
  'worklet';
  return sides.some((bend) => bend.length > 0) ? (sides as Bends) : null;
}

export function pointOnSide(corners: Quad, bends: Bends | null, side: number, along: number): Point {
  'worklet';
  return project(squareToQuad(startingAt(corners, side)), {
    x: along,
    y: -bendAt(bends?.[side] ?? [], along),
  });
}

/** The sheet's edge, as a polygon. */
export function outlineOf(corners: Quad, bends: Bends | null): Point[] {
  'worklet';
  return (bends ?? STRAIGHT).flatMap((bend, side) => {
    const toPhoto = squareToQuad(startingAt(corners, side));
    return [0, ...bend].map((out, index) => project(toPhoto, { x: index / (bend.length + 1), y: -out }));
  });
}
