import { createCanvas, ImageData, Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import chunk from 'lodash/chunk';
import memoize from 'lodash/memoize';
import range from 'lodash/range';

import type { Size } from '@/core/base/geometry';

import { box, oval, type Outline } from '../art/hand';
import { createRandom, type Random } from '../art/random';
import { BLACK, css, type Colour } from './colours';

/** A rectangle to paint, from the origin. A sheet's short side is 100 units. */
export interface Area extends Size {
  context: SKRSContext2D;
  random: Random;
  /** Is told of each separate piece that is laid here. */
  onPiece?(piece: Area): void;
}

/** A number whose order of magnitude is spread evenly. */
export const anyScale = (random: Random, low: number, high: number): number =>
  Math.exp(random.between(Math.log(low), Math.log(high)));

export const several = (random: Random, low: number, high: number): number[] =>
  range(Math.round(anyScale(random, low, high)));

export const anywhere = ({ random, width, height }: Area, inset: number = 0): [number, number] => [
  width * random.between(inset, 1 - inset),
  height * random.between(inset, 1 - inset),
];

function pathOf(outline: Outline): Path2D {
  return new Path2D(`M${outline.map((value) => Math.round(value * 100) / 100).join(' ')}`);
}

export function fill({ context }: Area, outline: Outline, colour: Colour, cover?: number): void {
  context.fillStyle = css(colour, cover);
  context.fill(pathOf(outline));
}

export function coat(area: Area, colour: Colour, cover?: number): void {
  fill(area, box(-9, -9, area.width + 18, area.height + 18), colour, cover);
}

export function stroke(
  { context }: Area,
  line: Outline,
  colour: Colour,
  width: number,
  cover?: number,
): void {
  context.strokeStyle = css(colour, cover);
  context.lineWidth = width;
  context.stroke(pathOf(line));
}

export function within({ context }: Area, outline: Outline, draw: () => void): void {
  context.save();
  context.clip(pathOf(outline));
  draw();
  context.restore();
}

/** Paints a rectangle as an area of its own, turned about its middle. */
export function part(
  area: Area,
  [x, y, width, height]: number[],
  turn: number,
  draw: (part: Area) => void,
): void {
  const { context } = area;
  context.save();
  context.translate(x + width / 2, y + height / 2);
  context.rotate(turn);
  context.translate(-width / 2, -height / 2);
  draw({ ...area, width, height });
  context.restore();
}

/** A `part` with units of its own, so that what suits a whole sheet fits in it. */
export function miniature(area: Area, place: number[], turn: number, draw: (part: Area) => void): void {
  part(area, place, turn, ({ context, width, height }) => {
    const scale = Math.min(width, height) / 100;
    context.scale(scale, scale);
    draw({ ...area, width: width / scale, height: height / scale });
  });
}

/** Paints the area as if the given side, counted clockwise from the top, were its top. */
export function fromSide(area: Area, side: number, draw: (turned: Area) => void): void {
  const [width, height] = side % 2 ? [area.height, area.width] : [area.width, area.height];
  part(
    area,
    [(area.width - width) / 2, (area.height - height) / 2, width, height],
    (side * Math.PI) / 2,
    draw,
  );
}

export const anySide = (random: Random): number => random.pick([0, 1, 2, 3]);

/** Smooth at any size, unlike one `oval`. */
export const circle = (x: number, y: number, across: number, down: number = across): Outline =>
  range(4).flatMap((quarter) => oval(x, y, across, down, quarter / 4, (quarter + 1) / 4));

export function blob(random: Random, x: number, y: number, radius: number): Outline {
  const waves = [2, 3, 5, 9].map((count) => [count, random.between(0, 0.6 / count), random.between(0, 7)]);
  const stretch = anyScale(random, 0.65, 1.5);
  const steps = radius < 6 ? 10 : 40;
  return range(steps + 1).flatMap((step) => {
    const angle = (2 * Math.PI * step) / steps;
    const reach = waves.reduce(
      (sum, [count, size, phase]) => sum + size * Math.sin(count * angle + phase),
      1,
    );
    return [
      x + radius * reach * stretch * Math.cos(angle),
      y + ((radius * reach) / stretch) * Math.sin(angle),
    ];
  });
}

/** A closed outline whose sides bow by up to `bow` and fray by up to `fray`. Its corners stay. */
export function roughen(random: Random, outline: Outline, bow: number, fray: number = 0): Outline {
  const corners = chunk(outline, 2);
  return corners.flatMap(([x0, y0], index) => {
    const [x1, y1] = corners[(index + 1) % corners.length];
    const length = Math.hypot(x1 - x0, y1 - y0);
    const waves = [1, 2, 3, 5].map((count) => [count, random.between(-bow, bow) / count]);
    const frayed = random.chance(0.5) ? fray : 0;
    return range(25).flatMap((step) => {
      const along = step / 24;
      const bent = waves.reduce((sum, [count, size]) => sum + size * Math.sin(count * Math.PI * along), 0);
      const out = (bent + random.between(-frayed, frayed)) / length;
      return [x0 + (x1 - x0) * along + (y1 - y0) * out, y0 + (y1 - y0) * along - (x1 - x0) * out];
    });
  });
}

/** Covers the area with a blend of CSS colours along a line. */
export function blend({ context, width, height }: Area, [x0, y0, x1, y1]: Outline, stops: string[]): void {
  const gradient = context.createLinearGradient(x0, y0, x1, y1);
  stops.forEach((stop, index) => gradient.addColorStop(index / (stops.length - 1), stop));
  context.fillStyle = gradient;
  context.fillRect(-9, -9, width + 18, height + 18);
}

/** Fills an outline that lies `lift` pixels above what is behind it. */
export function raise(area: Area, outline: Outline, colour: Colour, lift: number): void {
  const { context, random } = area;
  context.save();
  context.shadowColor = css(BLACK, random.between(0.12, 0.7));
  context.shadowBlur = lift * random.between(0.6, 1.8);
  context.shadowOffsetX = random.between(-lift, lift);
  context.shadowOffsetY = random.between(-lift, lift);
  fill(area, outline, colour);
  context.restore();
}

const TILE = 128;

/** Noise that tiles, with a spread of about 1. Higher `roughness` has more fine detail. */
const noiseOf = memoize((roughness: number): Float32Array => {
  const random = createRandom(`noise ${roughness}`);
  const field = new Float32Array(TILE * TILE);
  const ease = (value: number): number => (value % 1) ** 2 * (3 - 2 * (value % 1));
  for (let cells = 4, size = 1; cells <= TILE; cells *= 2, size *= roughness) {
    const knots = range(cells * cells).map(() => random.between(-size, size));
    const knot = (x: number, y: number): number =>
      knots[(Math.floor(y) % cells) * cells + (Math.floor(x) % cells)];
    const along = (x: number, y: number): number => knot(x, y) + (knot(x + 1, y) - knot(x, y)) * ease(x);
    for (let at = 0; at < field.length; at++) {
      const [x, y] = [((at % TILE) * cells) / TILE, (Math.floor(at / TILE) * cells) / TILE];
      field[at] += along(x, y) + (along(x, y + 1) - along(x, y)) * ease(y);
    }
  }
  const spread = Math.sqrt(field.reduce((sum, value) => sum + value * value, 0) / field.length);
  return field.map((value) => value / spread);
});

interface Mottling {
  cover: number;
  /** The length after which the pattern repeats. */
  size: number;
  stretch?: number;
  turn?: number;
  roughness?: number;
  /** Above 1, patches have edges. */
  hardness?: number;
}

/** Lays a colour on unevenly: grain, clouds, brush marks, folds or patches. */
export function mottle({ context, random, width, height }: Area, colour: Colour, how: Mottling): void {
  const { cover, size, stretch = 1, turn = random.between(0, 7), hardness = 0.3 } = how;
  const noise = noiseOf(how.roughness ?? random.pick([0.45, 0.6, 0.75, 0.9]));
  const span = Math.hypot(width, height) + 50;
  const [across, down] = [(span * TILE) / size / stretch, (span * TILE) / size];
  const { a, b } = context.getTransform();
  const finest = Math.min(300, span * Math.hypot(a, b));
  const [columns, rows] = [across, down].map((count) => Math.ceil(Math.min(finest, count)));
  const [stepX, stepY] = [Math.max(1, across / columns), Math.max(1, down / rows)];
  const [level, startX, startY] = [random.between(0, 0.7), random.between(0, TILE), random.between(0, TILE)];
  const tint = colour[0] | (colour[1] << 8) | (colour[2] << 16);
  const dots = new Int32Array(columns * rows);
  for (let y = 0; y < rows; y++) {
    const row = (((startY + y * stepY) | 0) % TILE) * TILE;
    for (let x = 0; x < columns; x++) {
      const amount = 0.5 + (noise[row + ((startX + x * stepX) & (TILE - 1))] - level) * hardness;
      dots[y * columns + x] = tint | ((255 * cover * (amount < 0 ? 0 : amount > 1 ? 1 : amount)) << 24);
    }
  }
  // One stretched picture draws eight times faster than a repeating pattern.
  const layer = createCanvas(columns, rows);
  layer.getContext('2d').putImageData(new ImageData(new Uint8ClampedArray(dots.buffer), columns, rows), 0, 0);
  context.save();
  context.translate(width / 2, height / 2);
  context.rotate(turn);
  context.fillStyle = css(BLACK);
  context.drawImage(layer, -span / 2, -span / 2, span, span);
  context.restore();
}
