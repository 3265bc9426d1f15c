import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import memoize from 'lodash/memoize';
import range from 'lodash/range';

import { project, squareToQuad, type Point, type Size } from '@/core/base/geometry';
import type { Crop } from '@/core/base/recipe';

import { LAY_OUT, type Laid } from './lay-out';
import { createRandom } from './random';
import { drawHand, SKINS } from './reaching-hand';
import { paintWood } from './table-photo';
import { CLEAR_VIEW, type TableScene } from './table-scene';

/** What white paper looks like near the light and far from it: a lamp, a window, both, and a dim evening. */
const LIGHTS = [
  ['#F6E2BE', '#C4A780'],
  ['#DDE4F0', '#A3ADC2'],
  ['#D8E0EE', '#D2B78F'],
  ['#D9CBB2', '#9C8C76'],
];
/** Sheets scanned one after another share their table and their light. */
const SHEETS_A_SITTING = 6;
const SHAKE_STEPS = 10;

export interface Kitchen {
  table: Canvas;
  /** What the scene is multiplied by. */
  light: Canvas;
  skin: string;
}

export interface Moment extends Omit<TableScene, 'kind'> {
  /** Where the hand rests, in fractions of the sheet. */
  grip: Point;
}

function drawGlow(
  context: SKRSContext2D,
  { x, y }: Point,
  radius: number,
  rgb: string,
  covers: number[],
): void {
  const glow = context.createRadialGradient(x, y, 0, x, y, radius);
  covers.forEach((cover, index) => glow.addColorStop(index / (covers.length - 1), `rgba(${rgb},${cover})`));
  context.fillStyle = glow;
  context.fillRect(x - radius, y - radius, 2 * radius, 2 * radius);
}

export const kitchenOf = memoize(
  (sitting: number, frame: Size): Kitchen => {
    const { width, height } = frame;
    const random = createRandom(`kitchen ${sitting}`);
    const [table, light] = [createCanvas(width, height), createCanvas(width, height)];
    paintWood(table.getContext('2d'), frame, random);

    const context = light.getContext('2d');
    const [x, y] = [width * random.between(0, 0.5), height * random.between(0, 0.2)];
    const falloff = context.createRadialGradient(x, y, 0, x, y, Math.hypot(width - x, height - y));
    LIGHTS[sitting % LIGHTS.length].forEach((colour, far) => falloff.addColorStop(0.15 + 0.75 * far, colour));
    context.fillStyle = falloff;
    context.fillRect(0, 0, width, height);
    const phoneShadow = { x: width * random.between(0.45, 0.8), y: height * 0.78 };
    drawGlow(context, phoneShadow, 0.42 * Math.min(width, height), '10,10,25', [0.2, 0.18, 0.07, 0]);
    return { table, light, skin: SKINS[sitting % SKINS.length] };
  },
  (sitting, { width, height }) => `${sitting} ${width} ${height}`,
);

function reachIn(context: SKRSContext2D, skin: string, crop: Crop | undefined, { hand, grip }: Moment): void {
  const { width, height } = context.canvas;
  const { x, y } = crop ? project(squareToQuad(crop.cropQuad), grip) : { x: 0.68, y: 0.6 };
  const angle = Math.atan2(grip.y - 0.4, grip.x - 0.5);
  const short = (1 - hand) * 0.6 * width;
  const fingertip = { x: x * width + short * Math.cos(angle), y: y * height + short * Math.sin(angle) };
  drawHand(context, { fingertip, angle, palmWidth: 0.22 * width, skin });
}

function shake(photo: Canvas): Canvas {
  const smeared = createCanvas(photo.width, photo.height);
  const context = smeared.getContext('2d');
  for (const step of range(SHAKE_STEPS)) {
    const shift = (0.02 * photo.width * step) / SHAKE_STEPS;
    context.globalAlpha = 1 / (step + 1);
    context.drawImage(photo, Math.round(shift), Math.round(shift / 3));
  }
  return smeared;
}

/** A photo of a pile on the table. Only its top is pushed aside or held. */
export function photographPile(
  { table, light, skin }: Kitchen,
  pile: Laid[],
  changes: Partial<Moment>,
): Canvas {
  const moment: Moment = { ...CLEAR_VIEW, grip: { x: 0.8, y: 0.8 }, ...changes };
  const { width, height } = table;
  const photo = createCanvas(width, height);
  const context = photo.getContext('2d');
  context.drawImage(table, 0, 0);
  context.save();
  for (const laid of pile) {
    if (laid === pile.at(-1)) context.translate(Math.round(moment.slid * width), 0);
    context.drawImage(laid.layer, 0, 0);
  }
  if (moment.hand > 0) reachIn(context, skin, pile.at(-1)?.crops.at(-1), moment);
  context.restore();

  context.globalCompositeOperation = 'multiply';
  context.drawImage(light, 0, 0);
  context.globalCompositeOperation = 'source-over';
  if (moment.shadow !== null)
    drawGlow(
      context,
      { x: moment.shadow * width, y: 0.42 * height },
      0.42 * width,
      '8,8,20',
      [0.45, 0.42, 0.2, 0],
    );
  if (moment.glare)
    drawGlow(context, { x: 0.42 * width, y: 0.44 * height }, 0.17 * width, '255,254,250', [1, 0.97, 0.4, 0]);
  return moment.shaken ? shake(photo) : photo;
}

/** Drawing a piece is the slow part, and the next photo is mostly of the same one. */
let lastLaid: { key: string; laid: Laid } | undefined;

/** A photo as a parent takes it: curled paper, on the kitchen table, in whatever light there is. */
export function photographInKitchen(
  seed: number,
  frame: Size,
  { kind = CLEAR_VIEW.kind, ...moment }: Partial<TableScene & Moment> = {},
): { photo: Canvas; crops: Crop[] } {
  const key = `${kind} ${seed} ${frame.width} ${frame.height}`;
  if (lastLaid?.key !== key) lastLaid = { key, laid: LAY_OUT[kind](seed, frame) };
  const kitchen = kitchenOf(Math.floor(seed / SHEETS_A_SITTING) % LIGHTS.length, frame);
  return { photo: photographPile(kitchen, [lastLaid.laid], moment), crops: lastLaid.laid.crops };
}
