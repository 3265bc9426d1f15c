import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import range from 'lodash/range';

import {
  invert,
  project,
  scaleQuad,
  squareToQuad,
  WHOLE_PHOTO,
  type Quad,
  type Size,
} from '@/core/base/geometry';

import { drawArt } from './drawing';
import { createRandom, type Random } from './random';

export interface TablePhoto {
  photo: Canvas;
  /** The sheet's true corners, as fractions of the photo. */
  corners: Quad;
  /** The drawing as it would be scanned. */
  drawing: Canvas;
}

export function paintWood(context: SKRSContext2D, { width, height }: Size, random: Random): void {
  context.fillStyle = random.pick(['#A9784B', '#8A5A38', '#B98D5F', '#6F4A31']);
  context.fillRect(0, 0, width, height);
  for (const line of range(420)) {
    const x = random.between(-0.05, 1.05) * width;
    const sway = Math.sin((x / width) * 9) * width * 0.03;
    context.strokeStyle = `rgba(${line % 3 ? '60,32,12' : '255,225,180'},${random.between(0.02, 0.1)})`;
    context.lineWidth = width * random.between(0.001, 0.008);
    context.beginPath();
    context.moveTo(x, 0);
    context.bezierCurveTo(x + sway, height / 3, x - sway, height * 0.7, x + sway / 2, height);
    context.stroke();
  }
}

/** Where a phone's camera, held a little askew above the sheet, sees its corners. */
function viewOf(sheet: Size, frame: Size, random: Random): Quad {
  const focal = 0.75 * Math.max(frame.width, frame.height);
  const scale = Math.min(frame.width / sheet.width, frame.height / sheet.height) * random.between(0.68, 0.76);
  const [spin, tilt] = [random.between(-0.11, 0.11), random.between(0.05, 0.26)];
  return WHOLE_PHOTO.map((corner) => {
    const [u, v] = [(corner.x - 0.5) * sheet.width * scale, (corner.y - 0.5) * sheet.height * scale];
    const [x, y] = [u * Math.cos(spin) - v * Math.sin(spin), u * Math.sin(spin) + v * Math.cos(spin)];
    const nearness = focal / (focal - y * Math.sin(tilt));
    return {
      x: 0.5 + (x * nearness) / frame.width,
      y: 0.48 + (y * Math.cos(tilt) * nearness) / frame.height,
    };
  }) as Quad;
}

/** The sheet seen in perspective, on a clear ground. `corners` are in pixels. */
export function warpSheet(sheet: Canvas, corners: Quad, { width, height }: Size): Canvas {
  const source = sheet.getContext('2d').getImageData(0, 0, sheet.width, sheet.height);
  const [columns, rows, colours] = [source.width, source.height, source.data];
  const layer = createCanvas(width, height);
  const image = layer.getContext('2d').createImageData(width, height);
  const { data } = image;
  const toSheet = invert(squareToQuad(corners));
  for (let at = 0; at < width * height; at++) {
    const point = project(toSheet, { x: (at % width) + 0.5, y: Math.floor(at / width) + 0.5 });
    const inside =
      Math.min(Math.min(point.x, 1 - point.x) * columns, Math.min(point.y, 1 - point.y) * rows) + 0.5;
    if (inside <= 0) continue;
    const x = Math.min(Math.max(point.x * columns - 0.5, 0), columns - 1.001);
    const y = Math.min(Math.max(point.y * rows - 0.5, 0), rows - 1.001);
    const across = x - Math.floor(x);
    const down = y - Math.floor(y);
    for (let channel = 0; channel < 3; channel++) {
      const above = 4 * (Math.floor(y) * columns + Math.floor(x)) + channel;
      const below = above + 4 * columns;
      data[4 * at + channel] =
        (colours[above] * (1 - across) + colours[above + 4] * across) * (1 - down) +
        (colours[below] * (1 - across) + colours[below + 4] * across) * down;
    }
    data[4 * at + 3] = 255 * inside;
  }
  layer.getContext('2d').putImageData(image, 0, 0);
  return layer;
}

/** A photo of the seed's drawing on a wooden table. */
export function photographOnTable(seed: number, frame: Size = { width: 1500, height: 2000 }): TablePhoto {
  const random = createRandom(`photo ${seed}`);
  const drawing = drawArt(seed, Math.round(0.7 * Math.max(frame.width, frame.height)));
  const corners = viewOf(drawing, frame, random);
  const photo = createCanvas(frame.width, frame.height);
  const context = photo.getContext('2d');
  paintWood(context, frame, random);

  context.save();
  Object.assign(context, {
    shadowColor: 'rgba(20,10,0,0.45)',
    shadowBlur: frame.width * 0.012,
    shadowOffsetY: frame.width * 0.004,
  });
  context.drawImage(warpSheet(drawing, scaleQuad(corners, frame), frame), 0, 0);
  context.restore();

  const falloff = context.createLinearGradient(
    random.between(0, frame.width),
    0,
    frame.width / 2,
    frame.height,
  );
  falloff.addColorStop(0, 'rgba(40,25,10,0.01)');
  falloff.addColorStop(1, 'rgba(40,25,10,0.1)');
  context.fillStyle = falloff;
  context.fillRect(0, 0, frame.width, frame.height);
  return { photo, corners, drawing };
}
