import mean from 'lodash/mean';
import range from 'lodash/range';
import round from 'lodash/round';
import sum from 'lodash/sum';

import {
  activations,
  weightedSums,
  type Features,
  type Layer,
  type Network,
} from '@/core/pixels/cut-out/network';

import { createRandom } from '../art/random';

/** Cases with known answers. Each row holds the inputs, the answer and how much the case counts. */
export interface Examples {
  names: string[];
  rows: Float32Array[];
}

export function addExample(
  examples: Examples,
  features: Features,
  at: number,
  answer: number,
  weight: number,
): void {
  if (examples.rows.length === 0) examples.names = Object.keys(features);
  const row = new Float32Array(examples.names.length + 2);
  examples.names.forEach((name, index) => (row[index] = features[name][at]));
  row.set([answer, weight], examples.names.length);
  examples.rows.push(row);
}

const BATCH = 512;
const LEARNING_RATE = 0.008;
const WEIGHT_DECAY = 0.02;
/** Noise on the inputs keeps a network from leaning on fine points of generated scenes. */
const NOISE = 0.3;
const DECIMALS = 4;

function dot(a: Float32Array, b: Float32Array): number {
  let [even, odd] = [0, 0];
  for (let at = 0; at < BATCH; at += 4) {
    even += a[at] * b[at] + a[at + 2] * b[at + 2];
    odd += a[at + 1] * b[at + 1] + a[at + 3] * b[at + 3];
  }
  return even + odd;
}

/** The slope of the cross-entropy for every weight. */
function slopesOf(
  layers: Layer[],
  inputs: Float32Array[],
  answers: Float32Array,
  weights: Float32Array,
): Layer[] {
  const values = activations(layers, inputs);
  const ones = new Float32Array(BATCH).fill(1);
  const slopes: Layer[] = [];
  let errors: Float32Array[] = [
    values[layers.length][0].map((chance, at) => weights[at] * (chance - answers[at])),
  ];
  for (let depth = layers.length - 1; ; depth--) {
    const below = values[depth];
    slopes[depth] = errors.map((error) => [...below, ones].map((input) => dot(error, input)));
    if (depth === 0) return slopes;
    errors = weightedSums(
      below.map((_, input) => [...layers[depth].map((unit) => unit[input]), 0]),
      errors,
    );
    errors.forEach((error, unit) => {
      for (let at = 0; at < BATCH; at++) if (below[unit][at] === 0) error[at] = 0;
    });
  }
}

/** Trains a network with hidden layers of those sizes, by Adam's method. */
export function fitNetwork({ names, rows }: Examples, hidden: number[], steps: number): Network {
  const random = createRandom('fit');
  const some = range(5000).map(() => random.pick(rows));
  const centres = names.map((_, input) => mean(some.map((row) => row[input])));
  const scales = names.map(
    (_, input) => 1 / Math.sqrt(1e-3 + mean(some.map((row) => (row[input] - centres[input]) ** 2))),
  );
  const noise = new Float32Array(1 << 16).map(
    () => NOISE * (random.between(-0.5, 0.5) + random.between(-0.5, 0.5)),
  );
  const sizes = [names.length, ...hidden, 1];
  const filled = (value: (inputs: number) => number): Layer[] =>
    sizes
      .slice(1)
      .map((units, depth) => range(units).map(() => range(sizes[depth] + 1).map(() => value(sizes[depth]))));
  const layers = filled((inputs) => random.between(-1.5, 1.5) / Math.sqrt(inputs));
  const [drifts, spreads] = [filled(() => 0), filled(() => 0)];
  const columns = range(names.length + 2).map(() => new Float32Array(BATCH));

  for (let step = 1; step <= steps; step++) {
    for (let at = 0; at < BATCH; at++) {
      const row = random.pick(rows);
      const start = Math.floor(random.between(0, noise.length - row.length));
      for (let input = 0; input < row.length; input++)
        columns[input][at] =
          input < names.length
            ? (row[input] - centres[input]) * scales[input] + noise[start + input]
            : row[input];
    }
    const slopes = slopesOf(layers, columns.slice(0, -2), columns[names.length], columns[names.length + 1]);
    const rate = LEARNING_RATE * Math.min(1, 1.5 * (1 - step / steps));
    const settled = 1 - 0.99 ** step;
    layers.forEach((layer, depth) =>
      layer.forEach((weights, unit) => {
        const [drift, spread] = [drifts[depth][unit], spreads[depth][unit]];
        slopes[depth][unit].forEach((slope, input) => {
          drift[input] += 0.1 * (slope - drift[input]);
          spread[input] += 0.01 * (slope * slope - spread[input]);
          weights[input] -=
            rate *
            (drift[input] / Math.sqrt(spread[input] / settled + 1e-12) + WEIGHT_DECAY * weights[input]);
        });
      }),
    );
  }

  // The first layer takes over the centring and scaling of its inputs.
  layers[0] = layers[0].map((weights) => {
    const scaled = scales.map((scale, input) => round(scale * weights[input], DECIMALS));
    return [...scaled, weights[names.length] - sum(scaled.map((weight, input) => weight * centres[input]))];
  });
  return {
    inputs: names,
    layers: layers.map((layer) => layer.map((unit) => unit.map((weight) => round(weight, DECIMALS)))),
  };
}
