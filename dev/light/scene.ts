// Photographs a known sheet in a known light.
import { createCanvas } from '@napi-rs/canvas';

import type { Rgb } from '@/core/base/colour';
import { WHOLE_PHOTO, type Quad } from '@/core/base/geometry';

import { createRandom } from '../art/random';
import { toLinear, toSrgb } from './colour-error';
import { LIGHTS, type Lighting, type LightName } from './lights';
import { drawSheet, SHEET, type KnownSheet, type SheetName } from './sheets';

export const JPEG_QUALITY = 92;
const TABLE_MARGIN = 80;
/** The sensor's noise reaches this many sRGB steps either way. */
const NOISE = 2.5;

const grained =
  (colour: Rgb, strength: number) =>
  (x: number, y: number): Rgb => {
    const grain = 1 + strength * (Math.sin(y / 3 + 2 * Math.sin(x / 70)) + Math.sin(y / 23 + x / 190));
    return [colour[0] * grain, colour[1] * grain, colour[2] * grain];
  };

/** Each table's colour at a pixel. With `none` the paper fills the frame. */
export const TABLES = {
  wood: grained([158, 112, 72], 0.04),
  pale: grained([214, 212, 208], 0.005),
  checked: (x, y) => ((Math.floor(x / 37) + Math.floor(y / 37)) % 2 ? [190, 60, 55] : [228, 224, 216]),
  none: null,
} satisfies Record<string, ((x: number, y: number) => Rgb) | null>;

export type TableName = keyof typeof TABLES;

export interface Setting {
  sheet: SheetName;
  light: LightName;
  table: TableName;
  seed?: string;
}

export interface LitScene {
  photo: Uint8Array;
  corners: Quad;
  truth: KnownSheet;
}

export function photograph({ sheet, light, table, seed = '' }: Setting): LitScene {
  const random = createRandom(`${sheet} ${light} ${table} ${seed}`);
  const truth = drawSheet(sheet, random);
  // Sheets with one seed on one table share their light, as a batch does.
  const lighting: Lighting = LIGHTS[light](createRandom(`${light} ${table} ${seed}`));
  const tableAt = TABLES[table];
  const margin = tableAt ? TABLE_MARGIN : 0;
  const [width, height] = [SHEET.width + 2 * margin, SHEET.height + 2 * margin];

  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.drawImage(truth.canvas, margin, margin);
  const image = context.getImageData(0, 0, width, height);
  const { data } = image;
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at += 4) {
      const surface = tableAt && data[at + 3] === 0 ? tableAt(x, y) : [data[at], data[at + 1], data[at + 2]];
      const falling = lighting((x + 0.5 - margin) / SHEET.width, (y + 0.5 - margin) / SHEET.height);
      const noise = random.between(-NOISE, NOISE);
      for (let channel = 0; channel < 3; channel++)
        data[at + channel] = toSrgb(toLinear(surface[channel]) * falling[channel]) + noise;
      data[at + 3] = 255;
    }
  }
  context.putImageData(image, 0, 0);
  const corners = WHOLE_PHOTO.map(({ x, y }) => ({
    x: (margin + x * SHEET.width) / width,
    y: (margin + y * SHEET.height) / height,
  })) as Quad;
  return { photo: new Uint8Array(canvas.encodeSync('jpeg', JPEG_QUALITY)), corners, truth };
}
