import {
  blankFeatures,
  RELATION_FEATURES,
  SECTION_FEATURES,
  SIDE_FEATURES,
  WHOLE_FEATURES,
} from './feature-names';
import type { Description } from './features';
import type { Side } from './sides';

/** For each feature, its weight in each unit of a layer. */
type ByName<Names extends readonly string[]> = Record<Names[number], number[]>;

/**
 * A small network, as it is stored. One layer reads each side alike. The mean and the maximum over the sides go,
 * with the features of the whole, through a second layer to a verdict.
 */
export interface Weights {
  side: ByName<typeof SIDE_FEATURES>;
  section?: ByName<typeof SECTION_FEATURES>;
  relation: ByName<typeof RELATION_FEATURES>;
  sideBias: number[];
  pooled: number[][];
  whole: ByName<typeof WHOLE_FEATURES>;
  wholeBias: number[];
  verdict: Record<keyof Verdict, number[]>;
}

/** The same, with each matrix in one list in the order of its features. */
export interface Network extends Pick<Weights, 'sideBias' | 'wholeBias' | 'verdict'> {
  side: number[];
  relation: number[];
  whole: number[];
}

/** Each is the logarithm of some odds. */
export interface Verdict {
  /** That this is the best outline of its piece, up to a constant. */
  score: number;
  /** That it holds one whole piece, more or less closely. */
  piece: number;
  /** That it follows that piece's edges. */
  exact: number;
}

const rowsOf = <Name extends string>(names: readonly Name[], rows?: Record<Name, number[]>): number[][] =>
  rows ? names.map((name) => rows[name]) : [];

const joined = (...tables: number[][][]): number[] => ([] as number[]).concat(...tables.flat());

export const toNetwork = (weights: Weights): Network => ({
  side: joined(rowsOf(SIDE_FEATURES, weights.side), rowsOf(SECTION_FEATURES, weights.section)),
  relation: joined(rowsOf(RELATION_FEATURES, weights.relation)),
  sideBias: weights.sideBias,
  whole: joined(weights.pooled, rowsOf(WHOLE_FEATURES, weights.whole)),
  wholeBias: weights.wholeBias,
  verdict: weights.verdict,
});

/** `start + inputs × matrix`, eight units at a time, which saves loop steps where there is no JIT. */
function layer(matrix: number[], inputs: number[], start: number[], outputs: number[]): number[] {
  'worklet';
  const units = start.length;
  const count = inputs.length;
  for (let unit = 0; unit < units; unit += 8) {
    let a = start[unit],
      b = start[unit + 1],
      c = start[unit + 2],
      d = start[unit + 3],
      e = start[unit + 4],
      f = start[unit + 5],
      g = start[unit + 6],
      h = start[unit + 7];
    for (let index = 0, at = unit; index < count; index++, at += units) {
      const input = inputs[index];
      a += input * matrix[at];
      b += input * matrix[at + 1];
      c += input * matrix[at + 2];
      d += input * matrix[at + 3];
      e += input * matrix[at + 4];
      f += input * matrix[at + 5];
      g += input * matrix[at + 6];
      h += input * matrix[at + 7];
    }
    outputs[unit] = a;
    outputs[unit + 1] = b;
    outputs[unit + 2] = c;
    outputs[unit + 3] = d;
    outputs[unit + 4] = e;
    outputs[unit + 5] = f;
    outputs[unit + 6] = g;
    outputs[unit + 7] = h;
  }
  return outputs;
}

/** Runs a network on outlines of one photo, reading each side only once. */
export function createRunner(
  network: Network,
  featuresOf: (side: Side) => number[],
): (description: Description) => Verdict {
  'worklet';
  const { sideBias, wholeBias, verdict } = network;
  const units = sideBias.length;
  const readings = new Map<Side, number[]>();
  const related = sideBias.slice();
  const hidden = wholeBias.slice();
  const pooled = blankFeatures(network.whole.length / hidden.length);
  return ({ sides, relations, whole }) => {
    for (let unit = 0; unit < 2 * units; unit++) pooled[unit] = 0;
    for (let index = 0; index < whole.length; index++) pooled[2 * units + index] = whole[index];
    for (let index = 0; index < 4; index++) {
      const side = sides[index];
      let alone = readings.get(side);
      if (!alone)
        readings.set(side, (alone = layer(network.side, featuresOf(side), sideBias, sideBias.slice())));
      layer(network.relation, relations[index], alone, related);
      for (let unit = 0; unit < units; unit++) {
        const value = related[unit];
        if (value <= 0) continue;
        pooled[unit] += value / 4;
        if (value > pooled[units + unit]) pooled[units + unit] = value;
      }
    }
    layer(network.whole, pooled, wholeBias, hidden);
    let score = 0,
      piece = 0,
      exact = 0;
    for (let unit = 0; unit < hidden.length; unit++) {
      const value = hidden[unit];
      if (value <= 0) continue;
      score += value * verdict.score[unit];
      piece += value * verdict.piece[unit];
      exact += value * verdict.exact[unit];
    }
    return { score, piece, exact };
  };
}
