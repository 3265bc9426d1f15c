import { setImmediate } from 'node:timers/promises';

import { createCanvas, ImageData, type Canvas } from '@napi-rs/canvas';
import clamp from 'lodash/clamp';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { partOf, scaleQuad, WHOLE_PHOTO, type Size } from '@/core/base/geometry';
import type { Mask } from '@/core/pixels/cut-out/rings';
import type { Pixels } from '@/core/pixels/skia';

import { box } from '../art/hand';
import { createRandom, type Random } from '../art/random';
import { anyArt } from '../scenes/artwork';
import {
  anyScale,
  anySide,
  blend,
  coat,
  fromSide,
  mottle,
  part,
  raise,
  several,
  stroke,
  within,
  type Area,
} from '../scenes/brush';
import {
  BLACK,
  bright,
  css,
  dark,
  grey,
  household,
  mix,
  near,
  paint,
  pale,
  paperWhite,
  pastel,
  wood,
  type Colour,
} from '../scenes/colours';
import { expose } from '../scenes/exposure';
import { defocus, room, surface, timber, trees, type Ground } from '../scenes/grounds';
import { anyShape } from '../scenes/marks';
import { FLAT_CRAFTS, onCraft } from './flat-crafts';
import { MODELS } from './models';
import { castShadows, type Placed } from './shadows';

const CRAFTS = { ...FLAT_CRAFTS, ...MODELS };

function smooth(area: Area, colour: Colour): void {
  const { random } = area;
  coat(area, colour);
  mottle(area, near(random, colour, 0.35), {
    cover: anyScale(random, 0.04, 0.6),
    size: anyScale(random, 300, 1500),
    roughness: 0.45,
  });
  // Plaster, or the folds of a cloth.
  if (random.chance(0.4))
    mottle(area, BLACK, {
      cover: anyScale(random, 0.02, 0.14),
      size: anyScale(random, 40, 400),
      stretch: random.pick([1, 1, 5]),
    });
}

function weave(area: Area): void {
  const { random } = area;
  const colour = household(random);
  smooth(area, colour);
  mottle(area, near(random, colour, 0.7), {
    cover: random.between(0.3, 0.9),
    size: anyScale(random, 40, 160),
    roughness: 1.2,
  });
}

const GROUNDS = {
  plain: (area) => smooth(area, area.random.pick([household, pale, pale, grey, dark])(area.random)),
  grained: (area) => area.random.pick([timber, timber, timber, weave])(area),
  /** The craft on it is pale too. */
  pale: (area) => smooth(area, pale(area.random)),
  busy: (area) => area.random.pick([surface, surface, room, trees])(area),
} satisfies Record<string, Ground>;

export type CraftName = keyof typeof CRAFTS;
export type GroundName = keyof typeof GROUNDS;
export const CRAFT_NAMES = Object.keys(CRAFTS) as CraftName[];
export const GROUND_NAMES = Object.keys(GROUNDS) as GroundName[];

export interface CraftScene {
  photo: Pixels;
  /** Where the craft is. */
  truth: Mask;
}

/** The scene is painted a little beyond the photo, which has this share of it on each side. */
const BLEED = 0.01;
const PLANE_SCALE = 1.25;

function areaOn(canvas: Canvas, random: Random, longSide: number): Area {
  const context = Object.assign(canvas.getContext('2d'), { lineCap: 'round', lineJoin: 'round' });
  const scale = Math.max(canvas.width, canvas.height) / longSide;
  context.scale(scale, scale);
  return { context, random, width: canvas.width / scale, height: canvas.height / scale };
}

export function opacityOf(canvas: Canvas): Uint8Array {
  const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  const cover = new Uint8Array(data.length / 4);
  for (let at = 0; at < cover.length; at++) cover[at] = data[4 * at + 3];
  return cover;
}

function boundsOf(canvas: Canvas): [x: number, y: number, width: number, height: number] {
  const cover = opacityOf(canvas);
  let [left, top, right, bottom] = [canvas.width, canvas.height, 0, 0];
  for (let y = 0; y < canvas.height; y++) {
    const row = cover.subarray(y * canvas.width, (y + 1) * canvas.width);
    if (!row.includes(255)) continue;
    [left, right] = [Math.min(left, row.indexOf(255)), Math.max(right, row.lastIndexOf(255))];
    [top, bottom] = [Math.min(top, y), y];
  }
  return [left - 2, top - 2, right - left + 5, bottom - top + 5];
}

/** One craft, or now and then two that belong together. */
function drawCraft(random: Random, name: CraftName, colour: Colour, side: number, turn: number): Canvas {
  const drawn = createCanvas(side, side);
  part(areaOn(drawn, random, 140), [20, 20, 100, 100], turn, (area) => {
    const { context } = area;
    const isPair = random.chance(0.08);
    context.save();
    if (isPair) {
      context.transform(0.6, 0, 0, 0.6, -12, 20);
      CRAFTS[name](area, paint(random));
      context.translate(random.between(85, 115), 0);
    }
    CRAFTS[name](area, colour);
    context.restore();
    onCraft(area, () => {
      mottle(area, BLACK, {
        cover: anyScale(random, 0.02, 0.25),
        size: anyScale(random, 150, 600),
        roughness: 0.45,
      });
      if (random.chance(0.5))
        mottle(area, BLACK, { cover: anyScale(random, 0.01, 0.15), size: 60, roughness: 1.2 });
    });
  });
  return drawn;
}

/** How much of the photo a craft spans: from a third, to a little more than all of it. */
const SPANS = [
  [0.35, 0.7],
  [0.5, 0.8],
  [0.6, 0.9],
  [0.75, 0.97],
  [0.88, 1.04],
];

function placeCraft(random: Random, name: CraftName, colour: Colour, plane: Size, stands: boolean): Placed {
  const turn =
    random.between(-1, 1) *
    (stands ? 0.08 : random.pick(name === 'collage' ? [0.02, 0.1, 0.4] : [0.1, 0.5, 3]));
  const drawn = drawCraft(random, name, colour, Math.max(plane.width, plane.height), turn);
  const bounds = boundsOf(drawn);
  // People hold the phone to suit the craft's shape.
  const suited = clamp(plane.height / plane.width / (bounds[3] / bounds[2]), 0.62, 1.3);
  const tilt = name === 'collage' ? suited : random.pick([1, suited, random.between(0.7, 1)]);
  const [least, most] = random.pick(SPANS);
  const scale =
    Math.min(plane.width / bounds[2], plane.height / bounds[3] / tilt) * random.between(least, most);
  const [width, height] = [bounds[2] * scale, bounds[3] * scale * tilt];
  const offset = (room: number): number =>
    room * (0.5 + random.between(-0.25, 0.25) + random.between(-0.2, 0.2));
  const [left, top] = [offset(plane.width - width), offset(plane.height - height)];
  const layer = createCanvas(plane.width, plane.height);
  layer.getContext('2d').drawImage(drawn, ...bounds, left, top, width, height);
  const rise =
    name in MODELS || stands
      ? anyScale(random, 0.012, 0.08)
      : anyScale(random, 0.002, name === 'plate' ? 0.035 : 0.018);
  return { layer, colour, foot: stands ? top + height : null, height: rise };
}

/** A wall behind a table, or the floor beyond its edge. */
function beyondTable(area: Area, edge: number, slant: number, ground: Ground): void {
  const { random, width } = area;
  const line = [-9, edge - slant, width + 9, edge + slant];
  within(area, [...line, width + 9, -9, -9, -9], () => {
    ground(area);
    blend(
      area,
      [0, edge - anyScale(random, 5, 90), 0, edge],
      [css(BLACK, 0), css(BLACK, random.between(0, 0.3))],
    );
  });
  if (random.chance(0.5)) stroke(area, line, BLACK, anyScale(random, 0.3, 2), random.between(0.1, 0.7));
}

function paintGround(area: Area, name: GroundName, foot: number | null): void {
  const { random, width, height } = area;
  const span = Math.hypot(width, height);
  const table = name === 'busy' && foot !== null ? random.pick([GROUNDS.plain, timber]) : GROUNDS[name];
  const turn = random.pick([0, 0, Math.PI / 2]) + random.between(-1, 1) * random.pick([0.03, 0.7]);
  part(area, [(width - span) / 2, (height - span) / 2, span, span], turn, table);
  if (foot !== null && (name === 'busy' || random.chance(0.7))) {
    const wall = name === 'grained' ? GROUNDS.plain : GROUNDS[name];
    beyondTable(
      area,
      foot * height - anyScale(random, 8, 70),
      random.between(-1, 1) * random.pick([2, 25]),
      wall,
    );
    if (random.chance(0.4)) defocus(area);
  } else if (random.chance(0.2)) {
    const floor = random.pick([GROUNDS.plain, surface]);
    for (const side of several(random, 1, 3).map(() => anySide(random)))
      fromSide(area, side, (turned) =>
        beyondTable(turned, random.between(-2, 16), random.between(-14, 14), floor),
      );
  }
  if (!random.chance(name === 'busy' ? 0.5 : 0.12)) return;
  // Pencils and pots, half out of the photo.
  for (const side of several(random, 1, 4).map(() => anySide(random)))
    fromSide(area, side, (turned) => {
      const [x, size] = [random.between(0, turned.width), anyScale(random, 5, 24)];
      const thing = random.chance(0.3)
        ? box(x, -5, 4, 2 * size)
        : anyShape(turned, x, size * random.between(-0.3, 0.8), size);
      raise(turned, thing, household(random), 4);
    });
}

/** A camera lets more light in until the brightest parts of a dark scene reach that level. */
function brighten(data: Uint8ClampedArray, level: number): void {
  const some = range(0, data.length, 404).map((at) => Math.max(data[at], data[at + 1], data[at + 2]));
  const gain = Math.min(2.5, level / sortBy(some)[Math.floor(0.97 * some.length)]);
  if (gain > 1) for (let at = 0; at < data.length; at++) data[at] *= gain;
}

/** A generated photo of a craft, whose silhouette is known. With no craft it shows bare ground, or art that fills it. */
export async function makeCraftScene(
  seed: string,
  { craft, ground, longSide }: { craft: CraftName | null; ground: GroundName; longSide: number },
): Promise<CraftScene> {
  const random = createRandom(`craft ${seed}`);
  const short = Math.round(longSide * random.pick([0.75, 0.75, 0.75, 0.67, 0.56, 1]));
  const frame = random.chance(0.5) ? { width: longSide, height: short } : { width: short, height: longSide };
  const plane = createCanvas(Math.round(frame.width * PLANE_SCALE), Math.round(frame.height * PLANE_SCALE));
  const area = areaOn(plane, random, 200);
  const truth = createCanvas(frame.width, frame.height);
  const seen = partOf(scaleQuad(WHOLE_PHOTO, plane), {
    left: BLEED,
    top: BLEED,
    right: 1 - BLEED,
    bottom: 1 - BLEED,
  });

  if (craft) {
    const colour =
      ground === 'pale'
        ? mix(paperWhite(random), random.pick([pale, pastel, grey])(random), random.between(0, 0.35))
        : random.pick([paperWhite, paperWhite, paint, paint, bright, household, household, wood])(random);
    const placed = placeCraft(random, craft, colour, plane, random.chance(craft in MODELS ? 0.65 : 0.08));
    paintGround(area, ground, placed.foot && placed.foot / plane.height);
    castShadows(area.context, random, placed);
    area.context.resetTransform();
    area.context.fillStyle = css(BLACK);
    area.context.drawImage(placed.layer, 0, 0);
    const [{ x, y }, , far] = seen;
    truth
      .getContext('2d')
      .drawImage(placed.layer, x, y, far.x - x, far.y - y, 0, 0, frame.width, frame.height);
  } else {
    paintGround(area, ground, null);
    if (ground === 'busy' && random.chance(0.5)) anyArt(area);
  }
  const data = expose(random, area.context.getImageData(0, 0, plane.width, plane.height), seen, frame);
  brighten(data, random.between(110, 235));
  const scene = {
    photo: { ...frame, data: new Uint8Array(data.buffer) },
    truth: { ...frame, cover: opacityOf(truth) },
  };
  // A canvas's native memory is freed only when the event loop turns.
  await setImmediate();
  return scene;
}

export function canvasOf({ data, width, height }: Pixels): Canvas {
  const canvas = createCanvas(width, height);
  canvas.getContext('2d').putImageData(new ImageData(new Uint8ClampedArray(data), width, height), 0, 0);
  return canvas;
}
