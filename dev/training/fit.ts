import '@tensorflow/tfjs-backend-wasm';
import * as tf from '@tensorflow/tfjs-core';
import '@tensorflow/tfjs-core/dist/register_all_gradients';
import chunk from 'lodash/chunk';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import zipObject from 'lodash/zipObject';

import {
  RELATION_FEATURES,
  SECTION_FEATURES,
  SIDE_FEATURES,
  WHOLE_FEATURES,
} from '@/core/pixels/finder/feature-names';
import type { Weights } from '@/core/pixels/finder/network';

import { createRandom, type Random } from '../art/random';
import { BYTE_SCALE, OUTLINES, type Lesson } from './lessons';
import { poolSides, times } from './operations';

export interface Design {
  /** Both are multiples of eight. */
  sideUnits: number;
  wholeUnits: number;
  readsSection: boolean;
  /** Noise on the features keeps a network from leaning on fine points of generated scenes. */
  noise: number;
}

const LESSONS_A_STEP = 48;
const LEARNING_RATE = 0.006;
const WEIGHT_DECAY = 0.04;
/** An outline whose merit is lower by this much should be e times less likely. */
const TOLERANCE = 0.015;
/** How much the other two verdicts count beside the ranking. */
const IMPORTANCE = { piece: 3, exact: 1 };
const SIDE_COLUMNS = SIDE_FEATURES.length + SECTION_FEATURES.length;

/** The first `used` columns of the tables, with noise, and a last column of ones that carries the biases. */
function inputsOf(
  tables: Int8Array[],
  columns: number,
  used: number,
  noise: Float32Array,
  random: Random,
): tf.Tensor {
  const rows = sumBy(tables, 'length') / columns;
  const values = new Float32Array(rows * (used + 1));
  const scale = 1 / BYTE_SCALE;
  let out = 0;
  for (const bytes of tables) {
    // The outlines of a lesson share most of their noise, as those of an unusual photo would all be off alike.
    const start = random.between(0, noise.length - bytes.length) | 0;
    for (let row = 0; row < bytes.length; row += columns, values[out++] = 1)
      for (let column = 0, at = row; column < used; column++, at++)
        values[out++] = bytes[at] * scale + noise[start + column] + 0.4 * noise[start + at];
  }
  return tf.tensor2d(values, [rows, used + 1]);
}

function lossOf(verdicts: tf.Tensor, batch: Lesson[]): tf.Scalar {
  const [score, piece, exact] = tf.unstack(tf.reshape(tf.transpose(verdicts), [3, -1, OUTLINES]));
  const table = (key: 'merits' | 'piece' | 'exact', change: (value: number) => number = Number): tf.Tensor =>
    tf.tensor(new Float32Array(batch.flatMap((lesson) => lesson[key])).map(change), score.shape);
  const wanted = tf.softmax(table('merits', (merit) => merit / TOLERANCE));
  const ranked = tf.add(
    score,
    table('merits', (merit) => (merit < 0 ? -50 : 0)),
  );
  return tf.addN([
    tf.losses.softmaxCrossEntropy(wanted, ranked),
    tf.mul(tf.losses.sigmoidCrossEntropy(table('piece'), piece), IMPORTANCE.piece),
    tf.mul(tf.losses.sigmoidCrossEntropy(table('exact'), exact), IMPORTANCE.exact),
  ]) as tf.Scalar;
}

const rowsOf = (matrix: tf.Tensor): number[][] =>
  (matrix.arraySync() as number[][]).map((row) => row.map((value) => Math.round(value * 1000) / 1000));

const named = <Name extends string>(names: readonly Name[], rows: number[][]): Record<Name, number[]> =>
  zipObject(names, rows) as Record<Name, number[]>;

/** Trains a network to give the best outlines of each lesson the highest odds, and to know a piece when it sees one. */
export async function fitNetwork(lessons: Lesson[], design: Design, epochs: number): Promise<Weights> {
  await tf.setBackend('wasm');
  const { sideUnits, wholeUnits, readsSection } = design;
  const random = createRandom('network');
  const noise = new Float32Array(1 << 16).map(
    () => design.noise * (random.between(-1, 1) + random.between(-1, 1)),
  );
  const sideCount = readsSection ? SIDE_COLUMNS : SIDE_FEATURES.length;
  const matrices = [
    [sideCount + 1, sideUnits],
    [RELATION_FEATURES.length + 1, sideUnits],
    [2 * sideUnits, wholeUnits],
    [WHOLE_FEATURES.length + 1, wholeUnits],
    [wholeUnits, 3],
  ].map((shape) => tf.variable(tf.randomNormal(shape, 0, 0.11, 'float32', random.between(1, 1e6))));
  const [side, relation, pooled, whole, verdict] = matrices;

  function verdictsOn(batch: Lesson[]): tf.Tensor {
    const read = (key: 'sides' | 'relations' | 'wholes', columns: number, matrix: tf.Tensor): tf.Tensor =>
      times(
        inputsOf(
          batch.map((lesson) => lesson[key]),
          columns,
          matrix.shape[0] - 1,
          noise,
          random,
        ),
        matrix,
        false,
      );
    const rows: number[] = [];
    let first = 0;
    for (const { sides, sideRows } of batch) {
      for (const row of sideRows) rows.push(first + row);
      first += sides.length / SIDE_COLUMNS;
    }
    const sides = poolSides(
      read('sides', SIDE_COLUMNS, side),
      read('relations', RELATION_FEATURES.length, relation),
      rows,
    );
    return times(
      tf.relu(tf.add(times(sides, pooled), read('wholes', WHOLE_FEATURES.length, whole))),
      verdict,
    );
  }

  const optimizer: tf.Optimizer = tf.train.adam(LEARNING_RATE);
  for (let epoch = 0; epoch < epochs; epoch++) {
    const batches = chunk(
      sortBy(lessons, () => random.between(0, 1)),
      LESSONS_A_STEP,
    );
    let total = 0;
    batches.forEach((batch, step) =>
      tf.tidy(() => {
        const learningRate =
          LEARNING_RATE * Math.min(1, 1.5 * (1 - (epoch + step / batches.length) / epochs));
        total += Object.assign(optimizer, { learningRate })
          .minimize(() => lossOf(verdictsOn(batch), batch), true, matrices)!
          .dataSync()[0];
        for (const matrix of matrices) matrix.assign(tf.mul(matrix, 1 - learningRate * WEIGHT_DECAY));
      }),
    );
    console.log(`epoch ${epoch + 1} of ${epochs}: loss ${(total / batches.length).toFixed(4)}`);
  }

  const [sideRows, relationRows, wholeRows] = [side, relation, whole].map(rowsOf);
  return {
    side: named(SIDE_FEATURES, sideRows),
    section: readsSection ? named(SECTION_FEATURES, sideRows.slice(SIDE_FEATURES.length)) : undefined,
    relation: named(RELATION_FEATURES, relationRows),
    sideBias: rowsOf(tf.add(sideRows.slice(-1), relationRows.slice(-1)))[0],
    pooled: rowsOf(pooled),
    whole: named(WHOLE_FEATURES, wholeRows),
    wholeBias: wholeRows.at(-1)!,
    verdict: named(['score', 'piece', 'exact'], rowsOf(tf.transpose(verdict))),
  };
}
