import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createCanvas, Path2D } from '@napi-rs/canvas';

import { SHEETS, type MarkPath } from '@/constants/mark';
import { PALETTES } from '@/constants/theme';

import { ROOT } from '../server/expo';
import { command } from './command';

interface Look {
  /** Pixels for each unit of the mark. */
  scale: number;
  /** Half the length of the line, in those units. */
  reach: number;
  ground?: string;
  /** Only the outline counts, so the drawing is cut out of the sheet. */
  stencil?: boolean;
}

const SIDE = 1024;
const LOOKS: Record<string, Look> = {
  icon: { scale: 7.6, reach: 80, ground: PALETTES.light.rose },
  'adaptive-icon': { scale: 4.9, reach: 120 },
  'adaptive-icon-monochrome': { scale: 4.9, reach: 120, stencil: true },
  splash: { scale: 6, reach: 56 },
};

function drawMark({ scale, reach, ground, stencil }: Look): Promise<Buffer> {
  const canvas = createCanvas(SIDE, SIDE);
  const context = canvas.getContext('2d');
  const draw = ({ d, colour, stroke }: MarkPath): void => {
    Object.assign(context, {
      fillStyle: colour,
      strokeStyle: colour,
      lineWidth: stroke ?? 1,
      lineCap: 'round',
    });
    context.globalCompositeOperation =
      stencil && stroke && colour !== PALETTES.light.accent ? 'destination-out' : 'source-over';
    if (stroke) context.stroke(new Path2D(d));
    else context.fill(new Path2D(d));
  };
  if (ground) draw({ d: `M0 0H${SIDE}V${SIDE}H0z`, colour: ground });
  context.translate(SIDE / 2 - 3 * scale, SIDE / 2 - 38 * scale);
  context.scale(scale, scale);
  context.rotate(-0.07);
  draw({
    d: `M${-reach} ${-reach / 9}Q0 ${reach / 9} ${reach} ${-reach / 9}`,
    colour: PALETTES.light.accent,
    stroke: 2,
  });
  SHEETS.rainbow.forEach(draw);
  return canvas.encode('png');
}

command(async () => {
  for (const [name, look] of Object.entries(LOOKS))
    await writeFile(join(ROOT, 'assets', `${name}.png`), await drawMark(look));
});
