import * as tf from '@tensorflow/tfjs-core';

/** `tf.matMul`, with a gradient that stays on the backend's fast path, which takes no transposed inputs. */
export const times = (inputs: tf.Tensor, matrix: tf.Tensor, inputsLearn: boolean = true): tf.Tensor =>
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

/**
 * For each outline, the mean and then the maximum over its four sides of `relu(alone[row] + related)`. The backend
 * has no gradient for picking rows, and without that every shared side would be multiplied out again.
 */
export const poolSides = (alone: tf.Tensor, related: tf.Tensor, rows: number[]): tf.Tensor =>
  tf.customGrad(() => {
    const units = alone.shape[1]!;
    const [own, readings] = [alone.dataSync(), related.dataSync()];
    const pooled = new Float32Array((rows.length / 2) * units);
    for (let side = 0, at = 0; side < rows.length; side++) {
      for (
        let from = rows[side] * units, out = (side >> 2) * 2 * units, end = at + units;
        at < end;
        at++, out++
      ) {
        const sum = readings[at] + own[from++];
        readings[at] = (sum + Math.abs(sum)) / 2;
        pooled[out] += readings[at] / 4;
        if (readings[at] > pooled[out + units]) pooled[out + units] = readings[at];
      }
    }
    const gradFunc = (slope: tf.Tensor): tf.Tensor[] => {
      const slopes = slope.dataSync();
      const [toAlone, toRelated] = [new Float32Array(own.length), new Float32Array(readings.length)];
      for (let side = 0, at = 0; side < rows.length; side++) {
        for (
          let to = rows[side] * units, out = (side >> 2) * 2 * units, end = at + units;
          at < end;
          at++, out++, to++
        ) {
          if (readings[at] === 0) continue;
          toRelated[at] = slopes[out] / 4 + (readings[at] === pooled[out + units] ? slopes[out + units] : 0);
          toAlone[to] += toRelated[at];
        }
      }
      return [tf.tensor(toAlone, alone.shape), tf.tensor(toRelated, related.shape)];
    };
    return { value: tf.tensor(pooled, [rows.length / 4, 2 * units]), gradFunc };
  })(alone, related);
