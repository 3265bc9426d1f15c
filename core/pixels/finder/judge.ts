import type { Description } from './features';
import type { Side } from './sides';

/**
 * A small network. One layer reads each side alike; the mean and the maximum over the sides go, with the features
 * of the whole, through a second layer to a score. Each matrix is listed output by output.
 */
export interface Weights {
  side: number[];
  relation: number[];
  sideBias: number[];
  outline: number[];
  outlineBias: number[];
  score: number[];
}

/** `start + matrix × inputs`, four outputs at a time, which saves loop steps where there is no JIT. */
function layer(matrix: number[], inputs: number[], start: number[]): number[] {
  'worklet';
  const outputs = start.slice();
  const count = inputs.length;
  for (let unit = 0; unit < start.length; unit += 4) {
    let a = start[unit],
      b = start[unit + 1],
      c = start[unit + 2],
      d = start[unit + 3];
    for (let index = 0, first = unit * count; index < count; index++) {
      const input = inputs[index];
      if (input === 0) continue;
      let at = first + index;
      a += input * matrix[at];
      b += input * matrix[(at += count)];
      c += input * matrix[(at += count)];
      d += input * matrix[at + count];
    }
    outputs[unit] = a;
    outputs[unit + 1] = b;
    outputs[unit + 2] = c;
    outputs[unit + 3] = d;
  }
  return outputs;
}

/** Scores outlines of one photo. A score is the logarithm of the odds, up to a constant. */
export function createJudge(weights: Weights): (description: Description) => number {
  'worklet';
  const units = weights.sideBias.length;
  const readings = new Map<Side, number[]>();
  const pooled: number[] = [];
  return ({ sides, relations, whole }) => {
    for (let unit = 0; unit < 2 * units; unit++) pooled[unit] = 0;
    for (let index = 0; index < whole.length; index++) pooled[2 * units + index] = whole[index];
    sides.forEach((side, index) => {
      const alone = readings.get(side) ?? layer(weights.side, side.features, weights.sideBias);
      readings.set(side, alone);
      const related = layer(weights.relation, relations[index], alone);
      for (let unit = 0; unit < units; unit++) {
        const value = related[unit];
        if (value <= 0) continue;
        pooled[unit] += value / 4;
        if (value > pooled[units + unit]) pooled[units + unit] = value;
      }
    });
    const hidden = layer(weights.outline, pooled, weights.outlineBias);
    let score = 0;
    for (let unit = 0; unit < hidden.length; unit++)
      if (hidden[unit] > 0) score += hidden[unit] * weights.score[unit];
    return score;
  };
}
