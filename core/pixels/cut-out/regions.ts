import type { Patches } from './patches';

/** Each patch's region, named by one of its patches. */
export type Regions = Int32Array;

/**
 * Joins patches across their weakest borders, until a border is much stronger than those inside (Felzenszwalb and
 * Huttenlocher's method). It is done once for each coarseness.
 */
export function regionsOf(
  { area, count, borders }: Patches,
  strengths: Float32Array,
  coarsenesses: number[],
): Regions[] {
  'worklet';
  const order = Array.from(borders.from.keys())
    .filter((border) => borders.from[border] < borders.to[border])
    .sort((a, b) => strengths[a] - strengths[b] || a - b);
  return coarsenesses.map((coarseness) => {
    const parents = new Int32Array(count).map((_, patch) => patch);
    const rootOf = (patch: number): number => {
      let root = patch;
      while (parents[root] !== root) root = parents[root] = parents[parents[root]];
      return root;
    };
    const sizes = area.slice();
    const limits = area.map((size) => coarseness / size);
    for (const border of order) {
      const a = rootOf(borders.from[border]);
      const b = rootOf(borders.to[border]);
      if (a === b || strengths[border] > limits[a] || strengths[border] > limits[b]) continue;
      parents[b] = a;
      sizes[a] += sizes[b];
      limits[a] = strengths[border] + coarseness / sizes[a];
    }
    return parents.map((_, patch) => rootOf(patch));
  });
}

/** For each patch, the sum over its region. */
export function regionSums(regions: Regions, values: Float32Array): Float32Array {
  'worklet';
  const sums = new Float32Array(values.length);
  for (let patch = 0; patch < values.length; patch++) sums[regions[patch]] += values[patch];
  return values.map((_, patch) => sums[regions[patch]]);
}

/** For each patch, the mean over the borders that lead into its region. */
export function meansRound(
  { borders: { from, to, length } }: Patches,
  regions: Regions,
  values: Float32Array,
): Float32Array {
  'worklet';
  const [sums, lengths] = [new Float32Array(regions.length), new Float32Array(regions.length)];
  for (let border = 0, end = values.length; border < end; border++) {
    const region = regions[to[border]];
    if (region === regions[from[border]]) continue;
    sums[region] += length[border] * values[border];
    lengths[region] += length[border];
  }
  return sums.map((_, patch) => sums[regions[patch]] / (lengths[regions[patch]] || 1));
}
