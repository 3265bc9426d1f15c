import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';

import type { Random } from '../art/random';
import { anyScale, several } from '../scenes/brush';
import { BLACK, css, mix, type Colour } from '../scenes/colours';

/** A craft alone on a clear canvas of the scene's size. */
export interface Placed {
  layer: Canvas;
  colour: Colour;
  /** The row on which it stands, or null if it is seen from above. */
  foot: number | null;
  /** How far it rises from the table, as a share of the scene's long side. */
  height: number;
}

type Transform = [number, number, number, number, number, number];

const SHADES: Colour[] = [
  [0, 0, 0],
  [0, 0, 0],
  [45, 25, 0],
  [60, 42, 5],
  [0, 10, 40],
];

function lay(
  context: SKRSContext2D,
  picture: Canvas,
  how: { cover: number; blur: number; transform: Transform },
): void {
  context.save();
  context.fillStyle = css(BLACK);
  context.globalAlpha = how.cover;
  context.filter = `blur(${how.blur.toFixed(2)}px)`;
  context.setTransform(...how.transform);
  context.drawImage(picture, 0, 0);
  context.restore();
}

/** The shadows of up to three lamps, the dark where the craft touches the table, and its reflection in a polished one. */
export function castShadows(
  context: SKRSContext2D,
  random: Random,
  { layer, colour, foot, height }: Placed,
): void {
  const long = Math.max(layer.width, layer.height);
  const shape = createCanvas(layer.width, layer.height);
  const tinting = shape.getContext('2d');
  tinting.drawImage(layer, 0, 0);
  tinting.globalCompositeOperation = 'source-in';
  tinting.fillStyle = css(mix(random.pick(SHADES), colour, random.pick([0, 0.1, 0.3])));
  tinting.fillRect(0, 0, layer.width, layer.height);

  if (foot !== null && random.chance(0.3))
    lay(context, layer, {
      cover: random.between(0.05, 0.25),
      blur: long * anyScale(random, 0.004, 0.03),
      transform: [1, 0, 0, -1, 0, 2 * foot],
    });
  context.save();
  context.globalCompositeOperation = 'multiply';
  const lamps = several(random, 1, 2.8);
  lamps.forEach(() => {
    const [angle, reach] = [random.between(0, 7), long * height * random.between(0.3, 1.2)];
    const [lean, depth] = [random.between(-1, 1), random.pick([1, 1, -0.5]) * random.between(0.1, 0.6)];
    const softness = random.chance(0.2) ? anyScale(random, 0.04, 0.2) : anyScale(random, 0.2, 1);
    const base = foot === null || random.chance(0.25) ? null : foot - long * random.between(0, 0.04);
    lay(context, shape, {
      cover: random.between(0.12, 0.75) / Math.sqrt(lamps.length),
      blur: Math.max(long / 600, reach * softness),
      transform:
        base === null
          ? [1, 0, 0, 1, reach * Math.cos(angle), reach * Math.sin(angle)]
          : [1, 0, lean, depth, -lean * base, base * (1 - depth)],
    });
  });
  const contact = long * Math.min(0.012, Math.max(0.0012, height * random.between(0.1, 0.4)));
  lay(context, shape, {
    cover: random.between(0.05, foot === null ? 0.6 : 0.9),
    blur: contact,
    transform: foot === null ? [1, 0, 0, 1, 0, 0] : [1, 0, 0, 0.2, 0, 0.8 * foot + contact / 2],
  });
  context.restore();
}
