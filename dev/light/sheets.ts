// Sheets whose true colours are known, with each mark's place.
import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import range from 'lodash/range';

import type { Random } from '../art/random';

export const SHEET = { width: 480, height: 640 };
const { width, height } = SHEET;

export const BARE = 0;
/** The faint rim of a mark, which counts as neither mark nor paper. */
export const RIM = 255;

type Mark = (context: SKRSContext2D, random: Random) => void;

const somewhere = (random: Random): [number, number] => [
  random.between(0.3, 0.7) * width,
  random.between(0.3, 0.7) * height,
];

const lines =
  (colour: string, thickness: number, count: number = 4): Mark =>
  (context, random) => {
    const anywhere = (): [number, number] => [
      random.between(0.08, 0.92) * width,
      random.between(0.08, 0.92) * height,
    ];
    Object.assign(context, { strokeStyle: colour, lineWidth: thickness, lineCap: 'round' });
    for (let line = 0; line < count; line++) {
      context.moveTo(...anywhere());
      context.bezierCurveTo(...anywhere(), ...anywhere(), ...anywhere());
    }
    context.stroke();
  };

/** Crayon or pencil, scribbled to and fro. */
const shading =
  (colour: string, pressure: number): Mark =>
  (context, random) => {
    context.translate(...somewhere(random));
    context.rotate(random.between(0, Math.PI));
    Object.assign(context, { strokeStyle: colour, lineWidth: 3 });
    for (const y of range(-80, 80, 1.2)) {
      context.globalAlpha = pressure * random.between(0.5, 1.5);
      context.beginPath();
      context.moveTo(random.between(-100, -70), y + random.between(-3, 3));
      context.lineTo(random.between(70, 100), y + random.between(-3, 3));
      context.stroke();
    }
  };

const wash =
  (colour: string, softness: number): Mark =>
  (context, random) => {
    Object.assign(context, { fillStyle: colour, filter: `blur(${softness}px)` });
    context.ellipse(
      ...somewhere(random),
      random.between(70, 110),
      random.between(80, 130),
      random.between(0, 1),
      0,
      7,
    );
    context.fill();
  };

/** Paint from side to side, between these shares of the height. */
const band =
  (colour: string, from: number, to: number, softness: number): Mark =>
  (context, random) => {
    const phase = random.between(0, 6);
    Object.assign(context, { fillStyle: colour, filter: `blur(${softness}px)` });
    for (const x of range(-100, width + 100, 10))
      context.lineTo(x, from * height + 9 * Math.sin(x / 60 + phase));
    for (const x of range(width + 100, -100, -10))
      context.lineTo(x, to * height + 9 * Math.sin(x / 45 + phase));
    context.fill();
  };

const brushwork =
  (colours: string[]): Mark =>
  (context, random) => {
    context.fillStyle = colours[0];
    context.fillRect(0, 0, width, height);
    context.globalAlpha = 0.3;
    for (let stroke = 0; stroke < 400; stroke++) {
      context.fillStyle = random.pick(colours);
      context.beginPath();
      context.ellipse(
        random.between(0, width),
        random.between(0, height),
        random.between(30, 120),
        random.between(2, 14),
        random.between(-0.2, 0.2),
        0,
        7,
      );
      context.fill();
    }
  };

export const WHITE_PAPER = '#FAFAF9';
const FELT_TIP = [lines('#D83A34', 5), lines('#2457B8', 4), lines('#262626', 3)];

/** Each kind's paper, and what is on it. */
export const SHEETS = {
  'felt-tip': [WHITE_PAPER, [wash('#2E9B4B', 0), ...FELT_TIP]],
  'pale yellow crayon': [WHITE_PAPER, [shading('#F8E860', 0.2), lines('#F7EE9C', 7), lines('#444444', 2, 2)]],
  'faint pencil': [WHITE_PAPER, [lines('#DCDCDC', 2, 8)]],
  'pencil shading': [WHITE_PAPER, [shading('#606064', 0.12), lines('#707070', 2)]],
  'grey wash': [WHITE_PAPER, [wash('#DADADA', 0), lines('#333333', 2, 2)]],
  'soft grey wash': [WHITE_PAPER, [wash('#D2D2D4', 12)]],
  'soft colour washes': [
    WHITE_PAPER,
    [band('#CBE2F6', -0.3, 0.3, 24), band('#D5EBC4', 0.8, 1.3, 14), wash('#F8D5DD', 12)],
  ],
  'grey to the edge': [WHITE_PAPER, [band('#C6C6C8', 0.72, 1.3, 5), ...FELT_TIP]],
  'painted sky and grass': [
    WHITE_PAPER,
    [band('#4F94DC', -0.3, 0.18, 0), band('#3E9A45', 0.84, 1.3, 0), wash('#F6C927', 0), ...FELT_TIP],
  ],
  'kraft paper': ['#C19A6B', FELT_TIP],
  'pale blue paper': ['#C4DDF2', FELT_TIP],
  'pink paper': ['#F7C9D8', FELT_TIP],
  'yellow paper': ['#FAEFA5', FELT_TIP],
  'grey paper with chalk': ['#9A9A9C', [lines('#F5F5F2', 7), lines('#262626', 3)]],
  'black paper': ['#222226', [lines('#F5F5F2', 6), lines('#F2C14E', 6)]],
  'grey painting': ['#A9ADB2', [brushwork(['#A9ADB2', '#868B93', '#C4C4C2']), wash('#B5352F', 0)]],
  'sunset painting': [
    '#F0C9A0',
    [brushwork(['#F0C9A0', '#EDB29B', '#F4DD9B']), band('#27304F', 0.7, 1.3, 0)],
  ],
} satisfies Record<string, [paper: string, marks: Mark[]]>;

export type SheetName = keyof typeof SHEETS;

export interface KnownSheet {
  canvas: Canvas;
  /** For each pixel: `BARE`, `RIM` or the number of the mark on top. */
  parts: Uint8Array;
}

export function drawSheet(name: SheetName, random: Random): KnownSheet {
  const [paper, marks] = SHEETS[name];
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = paper;
  context.fillRect(0, 0, width, height);
  const parts = new Uint8Array(width * height);
  marks.forEach((mark, index) => {
    const layer = createCanvas(width, height);
    mark(layer.getContext('2d'), random);
    context.drawImage(layer, 0, 0);
    const { data } = layer.getContext('2d').getImageData(0, 0, width, height);
    for (let pixel = 0; pixel < parts.length; pixel++)
      if (data[4 * pixel + 3] > 2) parts[pixel] = data[4 * pixel + 3] > 50 ? index + 1 : RIM;
  });
  return { canvas, parts };
}
