import type { SmallPhoto } from './small-photo';

/** The photo's colours: which belong to its middle, which to its rim, and a few main ones that stand for them all. */
export interface Palette {
  /** By colour bin, how common it is in the middle, on the whole rim, and on each side of the rim. */
  middle: Float32Array;
  rim: Float32Array;
  rims: Float32Array[];
  /** The lightness, redness and yellowness of what is most like bare paper. */
  paper: number[];
  /** The colour bin of one of the small photo's pixels. */
  binAt(at: number): number;
  /** The main colour nearest to a bin. */
  mainOf(bin: number): number;
}

export const MAIN_COLOURS = 12;
const BINS = 32 * 256;
const RIM_SAMPLES = 60;
const GRID = 26;

/** Lightness, redness and yellowness in 5, 4 and 4 bits. Hue holds in shade, and is finest near grey. */
function binOf(light: number, red: number, yellow: number): number {
  'worklet';
  const soft = 0.25 * light + 40;
  return (
    ((2 + ((light * 5) >> 8)) << 8) |
    ((7.5 + (6.4 * red) / (soft + (red < 0 ? -red : red))) << 4) |
    (7.5 + (6.4 * yellow) / (soft + (yellow < 0 ? -yellow : yellow)))
  );
}

function binGap(a: number, b: number): number {
  'worklet';
  const light = (a >> 8) - (b >> 8);
  const red = ((a >> 4) & 15) - ((b >> 4) & 15);
  const yellow = (a & 15) - (b & 15);
  return light * light + 3 * (red * red + yellow * yellow);
}

function nearestTo(bin: number, mains: number[]): number {
  'worklet';
  let nearest = 0;
  for (let main = 0, least = 1e6; main < mains.length; main++) {
    const gap = binGap(bin, mains[main]);
    if (gap >= least) continue;
    least = gap;
    nearest = main;
  }
  return nearest;
}

/** Adds samples to a histogram, each spilling into the bins beside it. */
function histogramOf(samples: number[], share: number): Float32Array {
  'worklet';
  const histogram = new Float32Array(BINS);
  const steps = [0, 1, 16, 256, 512];
  const spills = [0.5, 0.3, 0.3, 0.8, 0.4];
  for (const bin of samples) {
    for (let index = 0; index < steps.length; index++) {
      histogram[bin - steps[index]] += share * spills[index];
      histogram[bin + steps[index]] += share * spills[index];
    }
  }
  return histogram;
}

/** Each next main colour is common, and far from those before it. */
function pickMains(samples: number[], middle: Float32Array, rim: Float32Array): number[] {
  'worklet';
  const bins = Array.from(new Set(samples));
  const shares = bins.map((bin) => Math.sqrt(middle[bin] + rim[bin] + 0.001));
  const gaps = bins.map(() => 150);
  const mains: number[] = [];
  while (mains.length < Math.min(MAIN_COLOURS, bins.length)) {
    let best = 0;
    for (let index = 1; index < bins.length; index++)
      if (gaps[index] * shares[index] > gaps[best] * shares[best]) best = index;
    mains.push(bins[best]);
    for (let index = 0; index < bins.length; index++)
      gaps[index] = Math.min(gaps[index], binGap(bins[index], bins[best]));
  }
  return mains;
}

export function makePalette({ width, height, light, red, yellow }: SmallPhoto): Palette {
  'worklet';
  const placeOf = (x: number, y: number): number =>
    ((y * (height - 1)) | 0) * width + ((x * (width - 1)) | 0);
  const binAt = (at: number): number => binOf(light[at], red[at], yellow[at]);
  const central: number[] = [];
  const everywhere: number[] = [];
  for (let index = 0; index < GRID * GRID; index++) {
    const x = ((index % GRID) + 0.5) / GRID;
    const y = index / GRID / GRID;
    central.push(placeOf(0.24 + 0.52 * x, 0.24 + 0.52 * y));
    everywhere.push(placeOf(0.04 + 0.92 * x, 0.04 + 0.92 * y));
  }
  const sides = [0, 1, 2, 3].map((side) =>
    Array.from({ length: RIM_SAMPLES }, (_, index) => {
      const along = (index + 0.5) / RIM_SAMPLES;
      return binAt(side % 2 ? placeOf(side === 1 ? 1 : 0, along) : placeOf(along, side / 2));
    }),
  );
  const middle = histogramOf(central.map(binAt), 1 / central.length);
  const rim = histogramOf(sides.flat(), 1 / (3 * RIM_SAMPLES));

  // Whiteness goes in the high bits and the place in the low ones, so that a plain numeric sort will do.
  const whitest = Int32Array.from(central.concat(everywhere))
    .map((at) => (Math.max(0, light[at] - ((Math.abs(red[at]) + Math.abs(yellow[at])) >> 1)) << 20) | at)
    .sort()
    .subarray(-110, -10);
  const mains = pickMains(everywhere.map(binAt).concat(...sides), middle, rim);
  const known = new Int8Array(BINS).fill(-1);
  return {
    middle,
    rim,
    rims: sides.map((samples) => histogramOf(samples, 1 / (3 * RIM_SAMPLES))),
    paper: [light, red, yellow].map(
      (plane) => whitest.reduce((sum, key) => sum + plane[key & 0xfffff], 0) / whitest.length,
    ),
    binAt,
    mainOf: (bin) => (known[bin] < 0 ? (known[bin] = nearestTo(bin, mains)) : known[bin]),
  };
}
