import type { Patches } from './patches';

/** The cost of a patch that no walk reaches. */
export const FAR = 1e4;

/** A value for each border, from the patches on its two sides. */
export function perBorder(
  { borders }: Patches,
  value: (from: number, to: number, slope: number) => number,
): Float32Array {
  'worklet';
  const { from, to } = borders;
  return borders.slope.map((slope, border) => value(from[border], to[border], slope));
}

/**
 * What the cheapest walk to each patch costs, from any patch whose `starts` isn't zero. A walk pays the `sum` of its
 * borders' tolls, or only the `highest`.
 */
export function cheapestWalks(
  { borders: { first, to } }: Patches,
  starts: Float32Array,
  tolls: Float32Array,
  pays: 'sum' | 'highest',
): Float32Array {
  'worklet';
  const cost = new Float64Array(starts).map((start) => (start ? 0 : FAR));
  const waiting = starts.map(Math.sign);
  const queue = Array.from(starts.keys()).filter((patch) => waiting[patch]);
  const adds = pays === 'sum';
  for (let head = 0; head < queue.length; head++) {
    const patch = queue[head];
    const paid = cost[patch];
    waiting[patch] = 0;
    for (let border = first[patch], end = first[patch + 1]; border < end; border++) {
      const next = to[border];
      const toll = tolls[border];
      const total = adds ? paid + toll : paid > toll ? paid : toll;
      if (total >= cost[next]) continue;
      cost[next] = total;
      if (!waiting[next]) queue.push(next);
      waiting[next] = 1;
    }
  }
  return new Float32Array(cost);
}

/** The groups of touching patches that have the same value. */
export function groupsOf({ count, borders: { first, to } }: Patches, values: Uint8Array): number[][] {
  'worklet';
  const seen = new Uint8Array(count);
  const groups: number[][] = [];
  for (let seed = 0; seed < count; seed++) {
    if (seen[seed]) continue;
    const group = [seed];
    seen[seed] = 1;
    for (let head = 0; head < group.length; head++) {
      for (let border = first[group[head]]; border < first[group[head] + 1]; border++) {
        if (seen[to[border]] || values[to[border]] !== values[seed]) continue;
        seen[to[border]] = 1;
        group.push(to[border]);
      }
    }
    groups.push(group);
  }
  return groups;
}
