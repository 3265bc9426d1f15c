import type { Rgb } from '../../base/colour';

/**
 * A colour in natural logarithms, in which a change of light adds the same to every surface. Warmth is red less blue,
 * and tint is green less the mean of those two.
 */
export type Tone = [level: number, warmth: number, tint: number];

/** A tone for each cell of a grid, row by row. */
export type Tones = [level: Float32Array, warmth: Float32Array, tint: Float32Array];

/** A colour for each cell of a grid, from 0 to 255. */
export type Channels = [red: Float32Array, green: Float32Array, blue: Float32Array];

/** With this added, an sRGB value is a plain power of the light that made it. */
export const SRGB_OFFSET = 14;

export function toneOf(colour: Rgb): Tone {
  'worklet';
  const red = Math.log(colour[0] + SRGB_OFFSET);
  const green = Math.log(colour[1] + SRGB_OFFSET);
  const blue = Math.log(colour[2] + SRGB_OFFSET);
  return [(red + green + blue) / 3, red - blue, green - (red + blue) / 2];
}

export function colourOf(tone: Tone): Rgb {
  'worklet';
  const redAndBlue = tone[0] - tone[2] / 3;
  return [
    Math.exp(redAndBlue + tone[1] / 2) - SRGB_OFFSET,
    Math.exp(redAndBlue + tone[2]) - SRGB_OFFSET,
    Math.exp(redAndBlue - tone[1] / 2) - SRGB_OFFSET,
  ];
}

export function channelsOf([level, warmth, tint]: Tones): Channels {
  'worklet';
  const channels = [level.slice(), level.slice(), level.slice()] as Channels;
  for (let cell = 0; cell < level.length; cell++) {
    const colour = colourOf([level[cell], warmth[cell], tint[cell]]);
    for (let channel = 0; channel < 3; channel++) channels[channel][cell] = colour[channel];
  }
  return channels;
}

export function newTones(count: number): Tones {
  'worklet';
  return [new Float32Array(count), new Float32Array(count), new Float32Array(count)];
}

export function toneAt(tones: Tones, cell: number): Tone {
  'worklet';
  return [tones[0][cell], tones[1][cell], tones[2][cell]];
}

/** The value that this share of the values lies below, or 0 if there are none. */
export function quantile(values: ArrayLike<number>, share: number): number {
  'worklet';
  return new Float32Array(values).sort()[Math.round(share * (values.length - 1))] ?? 0;
}

/** As `quantile`, of some cells of a grid. A sample of them is enough. */
export function quantileAt(values: Float32Array, cells: number[], share: number): number {
  'worklet';
  const stride = Math.max(1, cells.length / 499);
  const sample: number[] = [];
  for (let at = 0; at < cells.length; at += stride) sample.push(values[cells[Math.floor(at)]]);
  return quantile(sample, share);
}

export function medianTone(tones: Tone[]): Tone {
  'worklet';
  return [0, 1, 2].map((part) =>
    quantile(
      tones.map((tone) => tone[part]),
      0.5,
    ),
  ) as Tone;
}

export function medianToneAt(tones: Tones, cells: number[]): Tone {
  'worklet';
  return tones.map((part) => quantileAt(part, cells, 0.5)) as Tone;
}

export function toneLess(tone: Tone, other: Tone): Tone {
  'worklet';
  return [tone[0] - other[0], tone[1] - other[1], tone[2] - other[2]];
}

/** Two surfaces within this of each other's warmth and tint have one hue. */
const SAME_HUE = { warmth: 0.07, tint: 0.035 };

export function sameHue(a: Tone, b: Tone): boolean {
  'worklet';
  return Math.abs(a[1] - b[1]) < SAME_HUE.warmth && Math.abs(a[2] - b[2]) < SAME_HUE.tint;
}
