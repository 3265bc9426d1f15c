import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createCanvas, GlobalFonts, Path2D } from '@napi-rs/canvas';
import mapValues from 'lodash/mapValues';

import { SHEETS, type MarkPath } from '@/constants/mark';
import { PALETTES, SERIF } from '@/constants/theme';

import { subjectOf } from '../art/catalogue';
import { drawArt } from '../art/drawing';
import { ROOT } from '../server/expo';
import { command } from './command';

interface Look {
  /** Pixels for each unit of the mark. */
  scale: number;
  /** Half the length of the line, in those units. */
  reach: number;
  side?: number;
  ground?: string;
  /** Only the outline counts, so the drawing is cut out of the sheet. */
  stencil?: boolean;
}

const LOOKS: Record<string, Look> = {
  icon: { scale: 7.6, reach: 80, ground: PALETTES.light.rose },
  'adaptive-icon': { scale: 4.9, reach: 120 },
  'adaptive-icon-monochrome': { scale: 4.9, reach: 120, stencil: true },
  splash: { scale: 6, reach: 56 },
  'widget-mark': { scale: 3, reach: 46, side: 320 },
};

function drawMark({ scale, reach, side = 1024, ground, stencil }: Look): Buffer {
  const canvas = createCanvas(side, side);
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
  if (ground) draw({ d: `M0 0H${side}V${side}H0z`, colour: ground });
  context.translate(side / 2 - 3 * scale, side / 2 - 38 * scale);
  context.scale(scale, scale);
  context.rotate(-0.07);
  draw({
    d: `M${-reach} ${-reach / 9}Q0 ${reach / 9} ${reach} ${-reach / 9}`,
    colour: PALETTES.light.accent,
    stroke: 2,
  });
  SHEETS.rainbow.forEach(draw);
  return canvas.encodeSync('png');
}

/** What Android's widget gallery shows. */
function drawWidget(wide: boolean): Buffer {
  const canvas = createCanvas(wide ? 680 : 320, 320);
  const context = canvas.getContext('2d');
  context.fillStyle = PALETTES.light.inset;
  context.roundRect(0, 0, canvas.width, canvas.height, 48);
  context.fill();
  const art = drawArt(0, wide ? 340 : 272);
  context.drawImage(art, 24, (canvas.height - art.height) / 2);
  GlobalFonts.registerFromPath(
    require.resolve(`@expo-google-fonts/lora/400Regular_Italic/${SERIF}.ttf`),
    SERIF,
  );
  Object.assign(context, { font: `38px ${SERIF}`, textAlign: 'center', fillStyle: PALETTES.light.title });
  if (wide) context.fillText(subjectOf(0).title, 520, 172);
  return canvas.encodeSync('png');
}

command(async () => {
  const pictures = {
    ...mapValues(LOOKS, drawMark),
    'widget-small': drawWidget(false),
    'widget-medium': drawWidget(true),
  };
  for (const [name, png] of Object.entries(pictures))
    await writeFile(join(ROOT, 'assets', `${name}.png`), png);
});
