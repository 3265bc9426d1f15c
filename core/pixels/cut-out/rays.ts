import type { Patches } from './patches';

/** The way from every patch to the photo's frame in one direction. */
export interface Ray {
  /** The patches, those nearest to that side first. */
  order: Int32Array;
  /** The border by which each is left, or -1. */
  exit: Int32Array;
}

/** Clockwise from the right, so that opposite rays are four apart. */
const RAYS = 8;
export const DOWN = 2;
export const UP = 6;

export function raysOf({ count, x, y, onFrame, borders: { first, to, length } }: Patches): Ray[] {
  'worklet';
  return Array.from({ length: RAYS }, (_, ray) => {
    const [across, down] = [Math.cos((2 * Math.PI * ray) / RAYS), Math.sin((2 * Math.PI * ray) / RAYS)];
    const exit = new Int32Array(count).fill(-1);
    for (let patch = 0; patch < count; patch++) {
      if (onFrame[patch]) continue;
      for (let border = first[patch], best = 0, end = first[patch + 1]; border < end; border++) {
        const dx = x[to[border]] - x[patch];
        const dy = y[to[border]] - y[patch];
        const ahead = dx * across + dy * down;
        if (ahead < 0.01) continue;
        const fit = ((ahead * ahead) / (dx * dx + dy * dy)) * (length[border] / (length[border] + 1));
        if (fit <= best) continue;
        best = fit;
        exit[patch] = border;
      }
    }
    const order = new Int32Array(count);
    const listed = new Uint8Array(count);
    for (let patch = 0, filled = 0; patch < count; patch++) {
      const start = filled;
      for (let at = patch; at >= 0 && !listed[at]; at = exit[at] < 0 ? -1 : to[exit[at]]) {
        listed[at] = 1;
        order[filled++] = at;
      }
      if (filled - start > 1) order.subarray(start, filled).reverse();
    }
    return { order, exit };
  });
}

/** For each patch, the highest value of the borders that the ray crosses. */
export function highestAlong(
  { borders: { to } }: Patches,
  { order, exit }: Ray,
  values: Float32Array,
): Float32Array {
  'worklet';
  const highest = new Float32Array(order.length);
  for (let index = 0, end = order.length; index < end; index++) {
    const border = exit[order[index]];
    if (border < 0) continue;
    const beyond = highest[to[border]];
    highest[order[index]] = values[border] > beyond ? values[border] : beyond;
  }
  return highest;
}

/** For each patch, the first of the `wanted` patches that the ray meets, or else its last. */
export function firstAlong(
  { borders: { to } }: Patches,
  { order, exit }: Ray,
  wanted: Float32Array,
): Int32Array {
  'worklet';
  const met = new Int32Array(order.length);
  for (let index = 0, end = order.length; index < end; index++) {
    const patch = order[index];
    if (exit[patch] < 0) met[patch] = patch;
    else met[patch] = wanted[to[exit[patch]]] ? to[exit[patch]] : met[to[exit[patch]]];
  }
  return met;
}

/** Sums up a value of each ray. `across` is the best that two opposite rays both reach. */
export function overRays(
  values: Float32Array[],
): Record<'least' | 'second' | 'mean' | 'across', Float32Array> {
  'worklet';
  const count = values[0].length;
  const [least, second, mean, across] = [Infinity, Infinity, 0, 0].map((start) =>
    new Float32Array(count).fill(start),
  );
  values.forEach((own, ray) => {
    const opposite = values[(ray + RAYS / 2) % RAYS];
    for (let patch = 0; patch < count; patch++) {
      const value = own[patch];
      if (value < second[patch]) second[patch] = value < least[patch] ? least[patch] : value;
      if (value < least[patch]) least[patch] = value;
      if (value <= opposite[patch] && value > across[patch]) across[patch] = value;
      mean[patch] += value / RAYS;
    }
  });
  return { least, second, mean, across };
}
