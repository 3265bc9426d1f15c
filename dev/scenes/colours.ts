import type { Random } from '../art/random';

/** Red, green and blue, from 0 to 255. */
export type Colour = number[];

export const BLACK: Colour = [0, 0, 0];
export const WHITE: Colour = [255, 255, 255];

export const css = (colour: Colour, cover: number = 1): string =>
  `rgba(${colour.map(Math.round).join()},${cover.toFixed(3)})`;

export const mix = (from: Colour, to: Colour, share: number): Colour =>
  from.map((value, channel) => value + (to[channel] - value) * share);

type Span = [low: number, high: number];
type Family = (random: Random) => Colour;

const family =
  (hues: Span, saturations: Span, values: Span): Family =>
  (random) => {
    const [hue, saturation, value] = [hues, saturations, values].map((span) => random.between(...span));
    return [5, 3, 1].map((phase) => {
      const sector = (phase + hue / 60) % 6;
      return 255 * value * (1 - saturation * Math.max(0, Math.min(sector, 4 - sector, 1)));
    });
  };

const oneOf =
  (...families: Family[]): Family =>
  (random) =>
    random.pick(families)(random);

export const bright = family([0, 360], [0.5, 0.95], [0.55, 0.97]);
export const pastel = family([0, 360], [0.1, 0.45], [0.78, 0.97]);
const muted = family([0, 360], [0.1, 0.6], [0.2, 0.7]);
export const dark = family([0, 360], [0, 0.45], [0.04, 0.22]);
export const grey = family([0, 360], [0, 0.08], [0.25, 0.8]);
export const paperWhite = family([25, 60], [0, 0.08], [0.9, 0.98]);
export const pale = oneOf(
  family([15, 60], [0, 0.2], [0.72, 0.95]),
  family([0, 360], [0, 0.06], [0.75, 0.96]),
);
export const wood = family([14, 40], [0.25, 0.8], [0.2, 0.85]);
export const leaf = family([65, 140], [0.3, 0.85], [0.15, 0.7]);
export const sky = family([195, 225], [0.05, 0.7], [0.7, 1]);
export const warm = family([0, 58], [0.5, 0.95], [0.75, 0.98]);
export const gold = family([34, 50], [0.35, 0.75], [0.5, 0.88]);
export const skin = family([12, 28], [0.25, 0.55], [0.4, 0.92]);
export const paint = oneOf(bright, bright, warm, pastel, muted, dark, wood, leaf, sky, paperWhite);
export const ink = oneOf(bright, bright, warm, dark, muted);
export const household = oneOf(bright, pastel, muted, muted, dark, dark, grey, pale, pale, wood, wood);

/** A lighter or darker shade, with a slight change of hue. */
export const near = (random: Random, colour: Colour, amount: number): Colour =>
  mix(mix(colour, random.pick([BLACK, BLACK, WHITE]), random.between(0, amount)), bright(random), amount / 6);
