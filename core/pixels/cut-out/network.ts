/** For each unit, its weight for each input, and then its bias. */
export type Layer = number[][];

/** A small network, and the names of the inputs that it was trained on. */
export interface Network {
  inputs: string[];
  layers: Layer[];
}

/** One value of each name for every case that is to be judged. */
export type Features = Record<string, Float32Array>;

/** Each unit's weighted sum, for all cases at once. Six inputs a step save most of the cost where there is no JIT. */
export function weightedSums(layer: Layer, inputs: Float32Array[]): Float32Array[] {
  'worklet';
  const count = inputs[0].length;
  return layer.map((weights) => {
    const sums = new Float32Array(count).fill(weights[inputs.length]);
    for (let first = 0; first < inputs.length; first += 6) {
      const [a, b = a, c = a, d = a, e = a, f = a] = inputs.slice(first, first + 6);
      const [u, v = 0, w = 0, x = 0, y = 0, z = 0] = weights.slice(first, Math.min(first + 6, inputs.length));
      for (let at = 0; at < count; at++)
        sums[at] += u * a[at] + v * b[at] + w * c[at] + x * d[at] + y * e[at] + z * f[at];
    }
    return sums;
  });
}

/** The inputs and then each layer's outputs. The last are chances, from 0 to 1. */
export function activations(layers: Layer[], inputs: Float32Array[]): Float32Array[][] {
  'worklet';
  const all = [inputs];
  layers.forEach((layer, depth) => {
    const outputs = weightedSums(layer, all[depth]);
    const isLast = depth === layers.length - 1;
    for (const sums of outputs) {
      for (let at = 0, end = sums.length; at < end; at++) {
        if (isLast) sums[at] = 1 / (1 + Math.exp(-sums[at]));
        else if (sums[at] < 0) sums[at] = 0;
      }
    }
    all.push(outputs);
  });
  return all;
}

export function chancesBy({ inputs, layers }: Network, features: Features): Float32Array {
  'worklet';
  return activations(
    layers,
    inputs.map((name) => features[name]),
  )[layers.length][0];
}

/** Brings values of any size and sign to a scale that a network can use. */
export function squashed(values: Float32Array): Float32Array {
  'worklet';
  return values.map(Math.asinh);
}
