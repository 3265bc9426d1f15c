import type { SmallPhoto } from './small-photo';

/**
 * The edge points that run roughly along one axis. Everything after this stage speaks of `along` and `across`,
 * so that one piece of code serves level and upright sides. Point 0 stands for "none", and has no weight.
 */
export interface Edges {
  length: number;
  breadth: number;
  /** The steps through the small photo's arrays. */
  alongStep: number;
  acrossStep: number;
  /** The small photo is cut across at every second pixel: cut `n` is at `2n + 1`. */
  cuts: number;
  /** At `cut * breadth + across`, the nearest point within two pixels. */
  nearest: Uint16Array;
  count: number;
  along: Uint16Array;
  across: Float32Array;
  slope: Float32Array;
  strength: Uint16Array;
  /** The first point of the smooth chain that each belongs to, and the number of points in that chain. */
  chain: Uint16Array;
  run: Uint16Array;
  /** From 0 to 1. A long faint edge outweighs a short strong one. */
  weight: Float32Array;
}

/** About two grey levels: white paper on a white table has no more. */
const FAINTEST = 34;
const STEEPEST = 1.3;
const LONG_RUN = 8;

function blankEdges({ width, height }: SmallPhoto, upright: boolean): Edges {
  'worklet';
  const length = upright ? height : width;
  const breadth = upright ? width : height;
  const cuts = (length - 1) >> 1;
  const room = 1 + ((cuts * breadth) >> 1);
  return {
    length,
    breadth,
    alongStep: upright ? width : 1,
    acrossStep: upright ? 1 : width,
    cuts,
    nearest: new Uint16Array(cuts * breadth),
    count: 1,
    along: new Uint16Array(room),
    across: new Float32Array(room),
    slope: new Float32Array(room),
    strength: new Uint16Array(room),
    chain: new Uint16Array(room),
    run: new Uint16Array(room),
    weight: new Float32Array(room),
  };
}

/** How fast the colour changes at each place on one cut. */
function readCut({ light, red, yellow }: SmallPhoto, edges: Edges, along: number, change: Int32Array): void {
  'worklet';
  const { breadth, alongStep, acrossStep } = edges;
  let light1 = 0,
    light2 = 0,
    red1 = 0,
    red2 = 0,
    yellow1 = 0,
    yellow2 = 0;
  for (let across = 0, at = along * alongStep; across < breadth; across++, at += acrossStep) {
    // Cameras smooth colour already, so only lightness needs its neighbours.
    const light0 = light[at - alongStep] + 2 * light[at] + light[at + alongStep];
    const red0 = red[at];
    const yellow0 = yellow[at];
    const l = light0 - light2;
    const r = red0 - red2;
    const y = yellow0 - yellow2;
    // `n * (n >> 31 | 1)` is `Math.abs(n)` with neither a call nor a branch.
    if (across > 1)
      change[across - 1] = l * ((l >> 31) | 1) + 3 * r * ((r >> 31) | 1) + 2 * y * ((y >> 31) | 1);
    light2 = light1;
    light1 = light0;
    red2 = red1;
    red1 = red0;
    yellow2 = yellow1;
    yellow1 = yellow0;
  }
}

/** The slope of the direction in which the colour stays the same. */
function slopeAt({ light, red, yellow }: SmallPhoto, at: number, along: number, across: number): number {
  'worklet';
  const falling = light[at + across + along] - light[at - across - along];
  const rising = light[at + across - along] - light[at - across + along];
  const lightAcross = falling + rising + 2 * (light[at + across] - light[at - across]);
  const lightAlong = falling - rising + 2 * (light[at + along] - light[at - along]);
  const redAcross = red[at + across] - red[at - across];
  const yellowAcross = yellow[at + across] - yellow[at - across];
  const colour =
    redAcross * (red[at + along] - red[at - along]) +
    yellowAcross * (yellow[at + along] - yellow[at - along]);
  return (
    -(lightAcross * lightAlong + 8 * colour) /
    (lightAcross * lightAcross + 8 * (redAcross * redAcross + yellowAcross * yellowAcross))
  );
}

export function findEdges(small: SmallPhoto, upright: boolean): Edges {
  'worklet';
  const edges = blankEdges(small, upright);
  const { breadth, alongStep, acrossStep, nearest, along, across, slope, strength, chain, run, weight } =
    edges;
  const change = new Int32Array(breadth);
  let count = 1;
  for (let cut = 0; cut < edges.cuts; cut++) {
    readCut(small, edges, 2 * cut + 1, change);
    for (let place = 1; place < breadth - 1; place++) {
      const peak = change[place];
      if (peak < FAINTEST) continue;
      const before = change[place - 1];
      const after = change[place + 1];
      if (((peak - before - 1) | (peak - after)) < 0) continue; // not a peak
      const lean = slopeAt(small, (2 * cut + 1) * alongStep + place * acrossStep, alongStep, acrossStep);
      if (lean > STEEPEST || lean < -STEEPEST) continue;

      const point = count++;
      const exact = place + (before - after) / (2 * (before + after - 2 * peak));
      along[point] = 2 * cut + 1;
      across[point] = exact;
      slope[point] = lean;
      strength[point] = peak;
      const cell = cut * breadth + place;
      nearest[cell - 1] = nearest[cell] = nearest[cell + 1] = point;
      if (place < breadth - 2) nearest[cell + 2] = point;
      if (place > 1 && nearest[cell - 2] === 0) nearest[cell - 2] = point;

      const from = (exact - 2 * lean + 0.5) | 0;
      const last = cut > 0 && from >= 0 && from < breadth ? nearest[(cut - 1) * breadth + from] : 0;
      const turn = slope[last] - lean;
      const jog = across[last] + slope[last] + lean - exact;
      chain[point] = last > 0 && turn * turn < 0.12 && jog * jog < 0.7 ? chain[last] : point;
      run[chain[point]]++;
    }
  }
  for (let point = 1; point < count; point++) {
    const linked = (run[point] = run[chain[point]]);
    weight[point] = (strength[point] / (strength[point] + 90)) * (linked < LONG_RUN ? linked / LONG_RUN : 1);
  }
  edges.count = count;
  return edges;
}
