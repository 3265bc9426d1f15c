import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import range from 'lodash/range';

import type { Point, Size } from '@/core/base/geometry';
import type { Crop } from '@/core/base/recipe';

import { makeCraft } from './craft';
import { laySheet, MIDDLE, onRim, trueCrop, type LaidSheet, type Spot } from './curl';
import { drawArt, drawInPencil } from './drawing';
import type { TableScene } from './table-scene';

/** What lies on the table. */
export interface Laid {
  /** The pieces and their shadows, on a clear ground of the photo's size. */
  layer: Canvas;
  /** The true crop of each sheet, in reading order. */
  crops: Crop[];
}

const FOUR_SPOTS: Spot[] = [0.27, 0.69].flatMap((y) => [0.275, 0.725].map((x) => ({ x, y, fill: 0.35 })));

/** A curled sheet is drawn as this many flat tiles each way. */
const TILES = 24;
const RIM_STEPS = 12;

/** Paper that turns away from the lamp is darker. */
function shadeCurl(drawing: Canvas, { liftAt }: LaidSheet): void {
  const context = drawing.getContext('2d');
  const tall = drawing.height > drawing.width;
  const shade = context.createLinearGradient(0, 0, tall ? 0 : drawing.width, tall ? drawing.height : 0);
  const lift = (along: number): number => liftAt(tall ? { x: 0.5, y: along } : { x: along, y: 0.5 });
  for (const tile of range(TILES)) {
    const slope = (lift((tile + 1) / TILES) - lift(tile / TILES)) * TILES;
    shade.addColorStop(tile / (TILES - 1), `rgba(0,0,0,${Math.max(0, 0.04 - 0.35 * slope).toFixed(3)})`);
  }
  context.fillStyle = shade;
  context.fillRect(0, 0, drawing.width, drawing.height);
}

function castShadow(context: SKRSContext2D, sheet: LaidSheet, { width, height }: Size, fill: number): void {
  context.save();
  Object.assign(context, { fillStyle: 'rgba(20,10,0,0.4)', filter: `blur(${0.006 * width}px)` });
  context.beginPath();
  for (const place of range(0, 4, 1 / RIM_STEPS).map(onRim)) {
    const { x, y } = sheet.seenAt(place, 0);
    const away = 0.003 + 0.3 * fill * sheet.liftAt(place);
    context.lineTo((x + away) * width, y * height + away * width);
  }
  context.fill();
  context.restore();
}

function drawCurled(context: SKRSContext2D, drawing: Canvas, sheet: LaidSheet, frame: Size): void {
  const [across, down] = [drawing.width / TILES, drawing.height / TILES];
  const seen = (column: number, row: number): Point => {
    const { x, y } = sheet.seenAt({ x: column / TILES, y: row / TILES });
    return { x: x * frame.width, y: y * frame.height };
  };
  context.save();
  context.beginPath();
  for (const place of range(0, 4, 1 / TILES).map(onRim)) {
    const { x, y } = seen(place.x * TILES, place.y * TILES);
    context.lineTo(x, y);
  }
  context.clip();
  context.fillStyle = context.createPattern(drawing, 'repeat');
  for (const row of range(TILES)) {
    for (const column of range(TILES)) {
      const [from, right, below] = [seen(column, row), seen(column + 1, row), seen(column, row + 1)];
      context.setTransform(
        (right.x - from.x) / across,
        (right.y - from.y) / across,
        (below.x - from.x) / down,
        (below.y - from.y) / down,
        from.x,
        from.y,
      );
      context.translate(-column * across, -row * down);
      // Tiles overlap, or the table would show through their seams.
      context.fillRect(column * across - 2, row * down - 2, across + 4, down + 4);
    }
  }
  context.restore();
}

/** Lays a sheet on each spot. The seed, and each next one, decides how it lies, and `draw` what is on it. */
export function laySheets(
  seed: number,
  frame: Size,
  draw: (seed: number, longSide: number) => Canvas,
  spots: Spot[] = [MIDDLE],
): Laid {
  const layer = createCanvas(frame.width, frame.height);
  const context = layer.getContext('2d');
  const crops = spots.map((spot, index) => {
    const sheet = laySheet(seed + index, frame, spot);
    const drawing = draw(seed + index, Math.round(spot.fill * Math.max(frame.width, frame.height)));
    shadeCurl(drawing, sheet);
    castShadow(context, sheet, frame, spot.fill);
    drawCurled(context, drawing, sheet, frame);
    return trueCrop(sheet);
  });
  return { layer, crops };
}

function layCraft(seed: number, { width, height }: Size): Laid {
  const layer = createCanvas(width, height);
  const side = Math.round(MIDDLE.fill * Math.min(width, height));
  Object.assign(layer.getContext('2d'), {
    shadowColor: 'rgba(20,10,0,0.45)',
    shadowBlur: 0.02 * side,
    shadowOffsetX: 0.008 * side,
    shadowOffsetY: 0.012 * side,
  }).drawImage(makeCraft(seed, side), MIDDLE.x * width - side / 2, MIDDLE.y * height - side / 2);
  return { layer, crops: [] };
}

export const LAY_OUT: Record<TableScene['kind'], (seed: number, frame: Size) => Laid> = {
  drawing: (seed, frame) => laySheets(seed, frame, drawArt),
  pencil: (seed, frame) => laySheets(seed, frame, drawInPencil),
  several: (seed, frame) => laySheets(FOUR_SPOTS.length * seed, frame, drawArt, FOUR_SPOTS),
  craft: layCraft,
  nothing: (seed, frame) => laySheets(seed, frame, drawArt, []),
};
