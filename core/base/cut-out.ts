import { z } from 'zod';

import type { Point, Size } from './geometry';

/** A stored coordinate counts these parts of the photo's width or height. */
const PARTS = 10_000;

/**
 * The silhouette of a craft. It is stored, and not searched for again, so every device makes the same picture.
 * A ring lists x and y in turn. It runs clockwise round a part, and anticlockwise round a hole.
 */
export const cutOutSchema = z.object({
  rings: z.array(z.array(z.int().min(0).max(PARTS)).min(6)).min(1),
});

export type CutOut = z.infer<typeof cutOutSchema>;
export type Ring = Point[];

/** The size to give for rings in fractions of the photo. */
export const FRACTIONS: Size = { width: 1, height: 1 };

/** The rings on a photo of that size. */
export function ringsOf({ rings }: CutOut, { width, height }: Size): Ring[] {
  'worklet';
  return rings.map((ring) =>
    Array.from({ length: ring.length >> 1 }, (_, index) => ({
      x: (ring[2 * index] * width) / PARTS,
      y: (ring[2 * index + 1] * height) / PARTS,
    })),
  );
}

/** Null if the rings hold nothing. */
export function cutOutFrom(rings: Ring[], { width, height }: Size): CutOut | null {
  'worklet';
  const stored = (share: number): number => Math.min(PARTS, Math.max(0, Math.round(share * PARTS)));
  const closed = rings.filter((ring) => ring.length >= 3);
  if (closed.length === 0) return null;
  return { rings: closed.map((ring) => ring.flatMap(({ x, y }) => [stored(x / width), stored(y / height)])) };
}

/** Negative for a hole. */
export function ringArea(ring: Ring): number {
  'worklet';
  let twice = 0;
  for (let at = 0, before = ring.length - 1; at < ring.length; before = at++)
    twice += ring[before].x * ring[at].y - ring[at].x * ring[before].y;
  return twice / 2;
}

export function svgLine(points: Point[]): string {
  'worklet';
  return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;
}

export function svgShape(rings: Ring[]): string {
  'worklet';
  return rings.map((ring) => `${svgLine(ring)}Z`).join('');
}

/** The silhouette without its holes, as one polygon in fractions. Separate parts are joined by lines of no width. */
export function silhouetteOf(cutOut: CutOut): [x: number, y: number][] {
  const [first, ...others] = ringsOf(cutOut, FRACTIONS).filter((ring) => ringArea(ring) > 0);
  return [...first, ...others.flatMap((ring) => [first[0], ...ring, ring[0]])].map(({ x, y }) => [x, y]);
}
