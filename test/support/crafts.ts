import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import seedrandom from 'seedrandom';

import { FRACTIONS, ringsOf, type CutOut } from '@/core/base/cut-out';
import type { Point } from '@/core/base/geometry';

export const MASK_PHOTO = { width: 640, height: 480 };
export const EAR_COLOUR = [220, 60, 50];

const at = (x: number, y: number): Point => ({ x: x / MASK_PHOTO.width, y: y / MASK_PHOTO.height });
export const ON_MASK = { ear: at(200, 110), cheek: at(260, 320), eye: at(300, 210) };
export const OFF_MASK = { pot: at(610, 450), table: at(60, 420) };

function photoOf(draw: (context: SKRSContext2D) => void, scale = 1) {
  const canvas = createCanvas(scale * MASK_PHOTO.width, scale * MASK_PHOTO.height);
  canvas.getContext('2d').scale(scale, scale);
  draw(canvas.getContext('2d'));
  return new Uint8Array(canvas.encodeSync('jpeg', 95));
}

/** A paper-plate mask with a red ear and an eye hole, on a table with a pot in its corner. */
export function maskPhoto({ table = '#7a5a3c', scale = 1 } = {}) {
  return photoOf((context) => {
    const disc = (colour: string, ...circles: number[][]) => {
      context.beginPath();
      for (const [x, y, radius] of circles) {
        context.moveTo(x + radius, y);
        context.arc(x, y, radius, 0, 2 * Math.PI);
      }
      context.fillStyle = colour;
      context.fill('evenodd');
    };
    disc(table, [0, 0, 999]);
    Object.assign(context, { shadowColor: '#0005', shadowBlur: 12, shadowOffsetX: 4, shadowOffsetY: 6 });
    disc('#2a6fb0', [630, 470, 70]);
    disc(`rgb(${EAR_COLOUR})`, [210, 130, 55]);
    disc('#f4f1ea', [320, 250, 150], [300, 210, 26]);
    context.shadowColor = 'transparent';
    disc('#222', [380, 210, 18]);
    disc('#e9a23b', [340, 290, 24]);
  }, scale);
}

/** A patterned rug, with nothing on it. */
export function rugPhoto() {
  const random = seedrandom('rug');
  return photoOf((context) => {
    for (let patch = 0; patch < 1500; patch++) {
      context.fillStyle = `hsl(${360 * random()}, 45%, ${25 + 50 * random()}%)`;
      context.beginPath();
      context.arc(640 * random(), 480 * random(), 6 + 22 * random(), 0, 2 * Math.PI);
      context.fill();
    }
  });
}

export function keeps(cutOut: CutOut, { x, y }: Point) {
  const crossings = ringsOf(cutOut, FRACTIONS).flatMap((ring) =>
    ring.filter((a, index) => {
      const b = ring[(index + 1) % ring.length];
      return a.y <= y !== b.y <= y && a.x + ((y - a.y) / (b.y - a.y)) * (b.x - a.x) < x;
    }),
  );
  return crossings.length % 2 === 1;
}

/** The named places on the mask's photo that a cut-out keeps. */
export const keptPlaces = (cutOut: CutOut | null) =>
  cutOut &&
  Object.entries({ ...ON_MASK, ...OFF_MASK }).flatMap(([name, point]) =>
    keeps(cutOut, point) ? [name] : [],
  );
