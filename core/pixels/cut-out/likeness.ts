import { squashed, type Features } from './network';
import type { Patches } from './patches';

const SAMPLES = 56;
/** A difference in lightness counts for this much beside one in hue: at face value, and where it may be a shadow. */
export const LIGHT_WEIGHT = 0.15;
const SHADOW_WEIGHT = 0.004;
/** A wall and a table lie one above the other, so what is beside a patch says more than what is above it. */
const UPRIGHT_WEIGHT = 2.5;

/** Patches spread evenly over the weights. */
function sampled(weights: Float32Array): number[] {
  'worklet';
  const step = weights.reduce((sum, weight) => sum + weight, 0) / SAMPLES;
  const samples: number[] = [];
  for (let patch = 0, total = 0; patch < weights.length; patch++) {
    total += weights[patch];
    while (total > (samples.length + 0.5) * step) samples.push(patch);
  }
  return samples;
}

/** How like the patches with a high `share` each patch is: all of them, and those near it. */
export function likenessTo(
  { count, x, y, light, red, yellow, grain, area }: Patches,
  share: Float32Array,
): Features {
  'worklet';
  const [alike, shaded, nearAlike, nearness, lights, squares, reds, yellows, grains] = Array.from(
    { length: 9 },
    () => new Float64Array(count),
  );
  const textures = squashed(grain);
  for (const sample of sampled(area.map((size, patch) => size * (share[patch] ** 3 + 1e-6)))) {
    const [atX, atY, itsLight, itsRed, itsYellow, itsGrain] = [x, y, light, red, yellow, textures].map(
      (values) => values[sample],
    );
    for (let patch = 0; patch < count; patch++) {
      if (patch === sample) continue;
      const dx = x[patch] - atX;
      const dy = y[patch] - atY;
      const lighter = light[patch] - itsLight;
      const redder = red[patch] - itsRed;
      const yellower = yellow[patch] - itsYellow;
      const hue = 1 + redder * redder + yellower * yellower;
      const same = 1 / (hue + LIGHT_WEIGHT * lighter * lighter);
      const sameInShade = lighter > 0 ? same : 1 / (hue + SHADOW_WEIGHT * lighter * lighter);
      const apart = 100 + dx * dx + UPRIGHT_WEIGHT * dy * dy;
      const near = 1e6 / (apart * apart);
      alike[patch] += same * same;
      shaded[patch] += sameInShade * sameInShade;
      nearAlike[patch] += near * same * same;
      nearness[patch] += near;
      lights[patch] += near * lighter;
      squares[patch] += near * lighter * lighter;
      reds[patch] += near * redder;
      yellows[patch] += near * yellower;
      grains[patch] += near * itsGrain;
    }
  }
  const each = (value: (patch: number) => number): Float32Array => area.map((_, patch) => value(patch));
  const nearby = (sums: Float64Array, patch: number): number => sums[patch] / (nearness[patch] || 1);
  const logOf = (value: number): number => Math.log(value + 1e-9);
  return {
    alike: each((patch) => logOf(alike[patch])),
    shaded: each((patch) => logOf(shaded[patch])),
    nearAlike: each((patch) => logOf(nearby(nearAlike, patch))),
    nearness: each((patch) => logOf(nearness[patch])),
    lighter: each((patch) => Math.asinh(nearby(lights, patch) / 4)),
    uneven: each((patch) => Math.asinh(nearby(squares, patch) - nearby(lights, patch) ** 2)),
    otherHue: each((patch) => Math.asinh(Math.hypot(nearby(reds, patch), nearby(yellows, patch)))),
    rougher: each((patch) => textures[patch] - nearby(grains, patch)),
  };
}
