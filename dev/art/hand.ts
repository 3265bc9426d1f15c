import { createCanvas, Path2D, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import chunk from 'lodash/chunk';
import memoize from 'lodash/memoize';
import range from 'lodash/range';

import { createRandom, type Random } from './random';

export const MEDIA = ['crayon', 'felt-tip', 'paint'] as const;
export type Medium = (typeof MEDIA)[number];

/** x, y, x, y… on a sheet that is 141 by 100, or 100 by 141. */
export type Outline = number[];

/** A child's hand: nothing it draws is quite straight, and its colouring strays over the lines. */
export interface Hand {
  line(colour: string, outline: Outline, weight?: number): void;
  colourIn(colour: string, outline: Outline): void;
  /** Colours a closed outline in, and draws around it. */
  shape(colour: string, outline: Outline, edge?: string): void;
  dot(colour: string, x: number, y: number, radius: number): void;
}

const TOOLS: Record<Medium, { line: number; fill: number; spacing: number; cover: number }> = {
  crayon: { line: 1.5, fill: 2.1, spacing: 1.05, cover: 0.72 },
  'felt-tip': { line: 1.15, fill: 2.2, spacing: 1.15, cover: 0.62 },
  paint: { line: 2.1, fill: 4.2, spacing: 1.5, cover: 0.55 },
};

/** Part of an ellipse, between angles given in turns; the whole of it by default. */
export function oval(
  x: number,
  y: number,
  rx: number,
  ry: number = rx,
  from: number = 0,
  to: number = 1,
): Outline {
  return range(19).flatMap((step) => {
    const angle = 2 * Math.PI * (from + ((to - from) * step) / 18);
    return [x + rx * Math.cos(angle), y + ry * Math.sin(angle)];
  });
}

export const box = (x: number, y: number, width: number, height: number): Outline => [
  x,
  y,
  x + width,
  y,
  x + width,
  y + height,
  x,
  y + height,
];

/** Wax catches only on the paper's tooth. */
const waxOf = memoize((colour: string): Canvas => {
  const random = createRandom('wax');
  const tile = createCanvas(96, 96);
  const context = tile.getContext('2d');
  context.fillStyle = colour;
  context.fillRect(0, 0, 96, 96);
  const image = context.getImageData(0, 0, 96, 96);
  for (let at = 3; at < image.data.length; at += 4) image.data[at] = random.between(20, 460);
  context.putImageData(image, 0, 0);
  return tile;
});

/** The back-and-forth strokes that fill an outline at the given slant. */
function scribble(outline: Outline, slant: number, spacing: number, random: Random): Outline[] {
  const [cos, sin] = [Math.cos(slant), Math.sin(slant)];
  const points = chunk(outline, 2).map(([x, y]) => [x * cos + y * sin, y * cos - x * sin]);
  const onSheet = (u: number, v: number): Outline => [u * cos - v * sin, u * sin + v * cos];
  const rows = points.map(([, v]) => v);
  return range(Math.min(...rows) + spacing, Math.max(...rows) - spacing / 2, spacing).flatMap((v, row) => {
    const crossings = points.flatMap(([u0, v0], index) => {
      const [u1, v1] = points[(index + 1) % points.length];
      return v0 <= v === v1 <= v ? [] : u0 + ((v - v0) / (v1 - v0)) * (u1 - u0);
    });
    const lean = (row % 2 ? 1 : -1) * spacing * random.between(0.1, 0.8);
    return chunk(
      crossings.sort((a, b) => a - b),
      2,
    ).map(([from, to]) => [
      ...onSheet(from + random.between(-0.4, 1.6), v - lean),
      ...onSheet(to - random.between(-0.4, 1.6), v + lean),
    ]);
  });
}

/** `unit` is the pixels in one hundredth of the sheet's short side. */
export function createHand(context: SKRSContext2D, unit: number, medium: Medium, random: Random): Hand {
  const tool = TOOLS[medium];
  const shake = (amount: number): number => random.between(-amount, amount);
  const inkOf = memoize((colour: string) =>
    medium === 'crayon' ? context.createPattern(waxOf(colour), 'repeat') : colour,
  );
  // One gentle warp for the whole sheet, so that lines and colouring go astray together.
  const [phaseX, phaseY] = [shake(9), shake(9)];
  const place = (x: number, y: number): number[] => [
    (x + 1.3 * Math.sin(y / 13 + phaseX) + 0.6 * Math.sin(x / 7 + phaseY) + shake(0.22)) * unit,
    (y + 1.3 * Math.sin(x / 15 + phaseY) + 0.6 * Math.sin(y / 8 + phaseX) + shake(0.22)) * unit,
  ];

  function stroke(colour: string, outline: Outline, width: number, cover: number): void {
    const corners = chunk(outline, 2);
    const points = corners.flatMap(([x0, y0], index) => {
      const [x1, y1] = corners[index + 1] ?? [x0, y0];
      const steps = Math.max(1, Math.round(Math.hypot(x1 - x0, y1 - y0) / 3));
      return range(steps).map((step) =>
        place(x0 + ((x1 - x0) * step) / steps, y0 + ((y1 - y0) * step) / steps),
      );
    });
    const path = new Path2D();
    path.moveTo(points[0][0], points[0][1]);
    points.forEach(([x, y], index) => {
      const [nextX, nextY] = points[index + 1] ?? [x, y];
      path.quadraticCurveTo(x, y, (x + nextX) / 2, (y + nextY) / 2);
    });
    Object.assign(context, {
      lineCap: 'round',
      lineJoin: 'round',
      strokeStyle: inkOf(colour),
      globalAlpha: cover,
      lineWidth: width * unit * random.between(0.85, 1.15),
    });
    context.stroke(path);
  }

  const hand: Hand = {
    line: (colour, outline, weight = 1) => stroke(colour, outline, tool.line * weight, 0.94),
    colourIn(colour, outline) {
      for (const pass of scribble(outline, shake(1.1), tool.spacing, random))
        stroke(colour, pass, tool.fill, tool.cover * random.between(0.7, 1.15));
    },
    shape(colour, outline, edge = colour) {
      hand.colourIn(colour, outline);
      hand.line(edge, [...outline, outline[0] + shake(0.8), outline[1] + shake(0.8)]);
    },
    dot: (colour, x, y, radius) => stroke(colour, [x, y, x + 0.3, y + 0.2], radius * 2, 1),
  };
  return hand;
}
