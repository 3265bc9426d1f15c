import '@tensorflow/tfjs-backend-wasm';
import * as tf from '@tensorflow/tfjs-core';
import '@tensorflow/tfjs-core/dist/register_all_gradients';
import chunk from 'lodash/chunk';
import sortBy from 'lodash/sortBy';

import type { Weights } from '@/core/pixels/finder/judge';

import { createRandom, type Random } from '../art/random';
import { BYTE_SCALE, OUTLINES, type Lesson } from './lessons';

const SIDE_UNITS = 40;
const OUTLINE_UNITS = 32;
const LESSONS_A_STEP = 32;
const LEARNING_RATE = 0.006;
const WEIGHT_DECAY = 0.03;
/** Noise on the features keeps the judge from leaning on fine points of generated scenes. */
const NOISE = 0.08;
/** An outline whose merit is lower by this much should be e times less likely. */
const TOLERANCE = 0.015;

/** `tf.matMul`, with a gradient that stays on the backend's fast path, which takes no transposed inputs. */
const times = (inputs: tf.Tensor, matrix: tf.Tensor, inputsLearn: boolean = true): tf.Tensor =>
  tf.customGrad((...args) => {
    const [a, b, save] = args as [tf.Tensor, tf.Tensor, tf.GradSaveFunc];
    save([a, b]);
    return {
      value: tf.matMul(a, b),
      gradFunc: (slope: tf.Tensor, [x, w]: tf.Tensor[]) => [
        inputsLearn ? tf.matMul(slope, tf.transpose(w)) : x,
        tf.transpose(tf.matMul(tf.transpose(slope), x)),
      ],
    };
  })(inputs, matrix);

/** One row for each outline, with noise, and a last column of ones that carries the biases. */
function inputsOf(tables: Int8Array[], noise: Float32Array, random: Random): tf.Tensor {
  const columns = tables[0].length / OUTLINES;
  const values = new Float32Array(tables.length * OUTLINES * (columns + 1));
  let out = 0;
  for (const bytes of tables) {
    // The outlines of a lesson share most of their noise, as those of an unusual photo would all be off alike.
    const start = random.between(0, noise.length - bytes.length) | 0;
    for (let at = 0; at < bytes.length; values[out++] = 1)
      for (let column = 0; column < columns; column++, at++)
        values[out++] = bytes[at] * (1 / BYTE_SCALE) + noise[start + column] + 0.4 * noise[start + at];
  }
  return tf.tensor2d(values, [tables.length * OUTLINES, columns + 1]);
}

/** Trains a judge to give the best outlines of each lesson the highest odds. */
export async function fitJudge(lessons: Lesson[], epochs: number): Promise<Weights> {
  await tf.setBackend('wasm');
  const random = createRandom('judge');
  const sideCount = lessons[0].sides[0].length / OUTLINES;
  const wholeCount = lessons[0].wholes.length / OUTLINES;
  const noise = new Float32Array(1 << 18).map(() => NOISE * (random.between(-1, 1) + random.between(-1, 1)));
  const matrix = (inputs: number, outputs: number): tf.Variable =>
    tf.variable(tf.randomNormal([inputs, outputs], 0, 0.13, 'float32', random.between(1, 1e6)));
  const side = matrix(sideCount + 1, SIDE_UNITS);
  const outline = [SIDE_UNITS, SIDE_UNITS, wholeCount + 1].map((inputs) => matrix(inputs, OUTLINE_UNITS));
  const score = matrix(OUTLINE_UNITS, 1);

  function lossOn(batch: Lesson[]): tf.Scalar {
    const sides = [0, 1, 2, 3].map((index) =>
      tf.relu(
        times(
          inputsOf(
            batch.map((lesson) => lesson.sides[index]),
            noise,
            random,
          ),
          side,
          false,
        ),
      ),
    );
    const hidden = tf.addN([
      times(tf.addN(sides), tf.div(outline[0], 4)),
      times(
        sides.reduce((a, b) => tf.add(a, tf.relu(tf.sub(b, a)))),
        outline[1],
      ),
      times(
        inputsOf(
          batch.map(({ wholes }) => wholes),
          noise,
          random,
        ),
        outline[2],
        false,
      ),
    ]);
    const wanted = tf.softmax(
      tf.div(
        batch.map(({ merits }) => merits),
        TOLERANCE,
      ),
    );
    return tf.losses.softmaxCrossEntropy(wanted, tf.reshape(times(tf.relu(hidden), score), [-1, OUTLINES]));
  }

  const optimizer = tf.train.adam(LEARNING_RATE);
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
        total += Object.assign(optimizer as tf.Optimizer, { learningRate })
          .minimize(() => lossOn(batch), true)!
          .dataSync()[0];
        for (const weights of [side, ...outline, score])
          weights.assign(tf.mul(weights, 1 - learningRate * WEIGHT_DECAY));
      }),
    );
    console.log(`epoch ${epoch + 1} of ${epochs}: loss ${(total / batches.length).toFixed(4)}`);
  }

  const list = (values: tf.Tensor): number[] =>
    Array.from(tf.transpose(values).dataSync(), (value) => Math.round(value * 1000) / 1000);
  const { relationCount } = lessons[0];
  const [own, relation, sideBias] = tf.split(side, [sideCount - relationCount, relationCount, 1]).map(list);
  const [joined, outlineBias] = tf.split(tf.concat(outline), [2 * SIDE_UNITS + wholeCount, 1]).map(list);
  return { side: own, relation, sideBias, outline: joined, outlineBias, score: list(score) };
}
