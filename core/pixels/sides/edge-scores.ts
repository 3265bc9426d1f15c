import type { Pixels } from '../skia';

/** Marks a sample beyond the photo's edge, where there is no evidence either way. */
export const UNSEEN = -1;

/** Colours are counted in this many kinds of lightness, of redness and of blueness. */
const KINDS = 16;
/** The samples this near a side could be either sheet or ground. */
const UNCERTAIN_ROWS = 7;
/** A kind of colour that is rarer than this share of the samples says little. */
const RARE = 0.002;
/** The colours on each side of an edge are read this many rows away from it, and twice as many. */
const BESIDE = 2;
/** What a row of the sheet's colours costs to cut off, and a row of the ground's to take in. */
const CUTTING_COST = 0.02;
const TAKING_COST = 0.012;

/** For each sample of a band, the change of colour across it: from 0 to 1, and a half at `middling`. */
export function contrastsIn({ data, width }: Pixels, middling: number): Float32Array {
  'worklet';
  const row = 4 * width;
  const contrasts = new Float32Array(data.length / 4);
  for (let at = row; at < data.length - row; at += 4) {
    const red = data[at + row] - data[at - row];
    const green = data[at + row + 1] - data[at - row + 1];
    const blue = data[at + row + 2] - data[at - row + 2];
    const level = red + green + blue;
    const change =
      (level < 0 ? -level : level) / 3 +
      (red < green ? green - red : red - green) +
      (blue < green ? green - blue : blue - green);
    const inView = (data[at + row + 3] & data[at - row + 3]) === 255;
    contrasts[at >> 2] = inView ? change / (change + middling) : UNSEEN;
  }
  return contrasts;
}

function kindsIn({ data }: Pixels): Int16Array {
  'worklet';
  const kinds = new Int16Array(data.length / 4);
  for (let at = 0; at < data.length; at += 4) {
    const green = data[at + 1];
    const redness = ((data[at] - green + 8) >> 4) & (KINDS - 1);
    const blueness = ((data[at + 2] - green + 8) >> 4) & (KINDS - 1);
    kinds[at >> 2] = data[at + 3] === 255 ? ((green >> 4) * KINDS + redness) * KINDS + blueness : UNSEEN;
  }
  return kinds;
}

/** For each kind of colour: 1 if only the sheet has it, −1 if only the ground does. */
function sheetLikeness(bands: Int16Array[], stations: number): Float32Array {
  'worklet';
  const count = bands[0].length / 2 - UNCERTAIN_ROWS * stations;
  const [sheet, ground] = [0, bands[0].length - count].map((first) => {
    const counts = new Float32Array(KINDS ** 3);
    let total = 1;
    for (const kinds of bands) {
      for (let at = first; at < first + count; at++) {
        if (kinds[at] === UNSEEN) continue;
        counts[kinds[at]]++;
        total++;
      }
    }
    return counts.map((times) => times / total);
  });
  return sheet.map((share, kind) => (share - ground[kind]) / (share + ground[kind] + RARE));
}

/**
 * How much each sample of four bands, centred on the sides, looks like the sheet's edge. A drawn line has contrast
 * too, but the edge has the sheet's colours inside it and the ground's outside.
 */
export function edgeScores(bands: Pixels[], contrasts: Float32Array[]): Float32Array[] {
  'worklet';
  const { width, height } = bands[0];
  const kindsOfSides = bands.map(kindsIn);
  const likeness = sheetLikeness(kindsOfSides, width);
  const near = BESIDE * width;
  return kindsOfSides.map((kinds, side) => {
    const like = new Float32Array(kinds.length);
    for (let at = 0; at < kinds.length; at++) if (kinds[at] !== UNSEEN) like[at] = likeness[kinds[at]];
    const scores = new Float32Array(kinds.length);
    const contrast = contrasts[side];
    for (let middle = (height / 2) * width; middle < (height / 2 + 1) * width; middle++) {
      for (const move of [-width, width]) {
        const rate = move < 0 ? CUTTING_COST : -TAKING_COST;
        for (let at = middle, cost = 0; at >= 2 * near && at < kinds.length - 2 * near; at += move) {
          const fit = like[at - near] + like[at - 2 * near] - like[at + near] - like[at + 2 * near];
          scores[at] = contrast[at] === UNSEEN ? UNSEEN : contrast[at] * (0.6 + 0.1 * fit) - cost;
          if (rate * like[at] > 0) cost += rate * like[at];
        }
      }
    }
    return scores;
  });
}
