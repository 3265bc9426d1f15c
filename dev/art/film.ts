import { setImmediate } from 'node:timers/promises';

import { createCanvas, type Canvas } from '@napi-rs/canvas';
import once from 'lodash/once';
import range from 'lodash/range';

import { SUBJECTS } from './catalogue';
import { drawArt, drawInPencil } from './drawing';
import { kitchenOf, photographPile, type Moment } from './kitchen';
import { laySheets, type Laid } from './lay-out';
import { star } from './motifs';
import { createRandom, type Random } from './random';

export const FILM_FRAME = { width: 480, height: 640 };
export const FRAME_MS = 250;

export interface FilmFrame {
  photo: Uint8Array;
  /** The number of the sheet on top. */
  sheet: number;
  /** A hand hides part of it. */
  held: boolean;
}

const SHEETS_A_KITCHEN = 10;
const GRIPS = [
  { x: 0.8, y: 0.8 },
  { x: 0.18, y: 0.82 },
  { x: 0.82, y: 0.5 },
  { x: 0.5, y: 0.65 },
  { x: 0.2, y: 0.2 },
];
const GRAIN_SLACK = 64;

const sensorGrain = once((): Canvas => {
  const random = createRandom('grain');
  const grain = createCanvas(FILM_FRAME.width + GRAIN_SLACK, FILM_FRAME.height + GRAIN_SLACK);
  const image = grain.getContext('2d').createImageData(grain.width, grain.height);
  for (let at = 0; at < image.data.length; at += 4)
    image.data.fill(random.between(0, 10), at, at + 3)[at + 3] = 255;
  grain.getContext('2d').putImageData(image, 0, 0);
  return grain;
});

/** A view as a hand-held phone samples it: trembling, grainy, and with its exposure wandering. */
export function filmed(view: Canvas, random: Random): Uint8Array {
  const { width, height } = view;
  const frame = createCanvas(width, height);
  const context = frame.getContext('2d');
  context.translate(width / 2 + random.between(-5, 5), height / 2 + random.between(-5, 5));
  context.rotate(random.between(-0.008, 0.008));
  context.scale(1.04, 1.04);
  context.drawImage(view, -width / 2, -height / 2);
  context.resetTransform();
  context.fillStyle = `rgba(0,0,0,${random.between(0, 0.1).toFixed(3)})`;
  context.fillRect(0, 0, width, height);
  context.globalCompositeOperation = 'lighter';
  const [left, top] = range(2).map(() => -Math.floor(random.between(0, GRAIN_SLACK)));
  context.drawImage(sensorGrain(), left, top);
  return new Uint8Array(frame.encodeSync('jpeg', 78));
}

interface Drawing {
  seed: number;
  pencil: boolean;
  /** Stars added to a tracing. */
  stars: number;
}

/** One in three is like the one before: the same picture drawn again, or traced and given one more star. */
function nextDrawing(random: Random, last: Drawing | undefined): Drawing {
  if (!last || random.chance(2 / 3))
    return { seed: (last?.seed ?? -1) + 1, pencil: random.chance(0.5), stars: 0 };
  if (last.pencil && random.chance(0.5)) return { ...last, stars: last.stars + 1 };
  return { ...last, seed: last.seed + SUBJECTS.length };
}

function lay({ seed, pencil, stars }: Drawing): Laid {
  const draw = (_: number, longSide: number): Canvas =>
    pencil
      ? drawInPencil(seed, longSide, (hand) => range(stars).forEach((at) => star(hand, 18 + 20 * at, 16, 8)))
      : drawArt(seed, longSide);
  return laySheets(seed + stars * SUBJECTS.length, FILM_FRAME, draw);
}

type Scene = Partial<Moment>;

const lasting = (ms: number, scene: Scene = {}): Scene[] => range(0, ms, FRAME_MS).map(() => scene);

/** A hand brings the sheet and may rest on it. It lies clear; then a shadow may pass, or the hand come back. */
function stay(random: Random): Scene[] {
  const grip = random.pick(GRIPS);
  const side = grip.x < 0.5 ? -1 : 1;
  const held = { hand: 1, grip };
  return [
    ...[0.55, 0.2].map((slid) => ({ ...held, slid: side * slid })),
    ...lasting(random.chance(0.35) ? random.between(1250, 2500) : FRAME_MS, held),
    ...lasting(random.between(1250, 1750)),
    ...(random.chance(0.35) ? range(0.15, 0.9, 0.1).map((shadow) => ({ shadow })) : []),
    ...(random.chance(0.2)
      ? [...lasting(1000, { hand: 1, grip: random.pick(GRIPS) }), ...lasting(1250)]
      : []),
  ];
}

const TAKING_AWAY: Scene[] = [0, 0.3, 0.7].map((slid) => ({ hand: 1, slid }));

/** What the live view sees while a parent works through a pile. One sheet in four is left for the next to cover. */
export async function* filmOfPile(sheets: number, take: string): AsyncGenerator<FilmFrame> {
  const random = createRandom(`film ${take}`);
  let drawing: Drawing | undefined;
  let beneath: Laid[] = [];
  for (const sheet of range(sheets)) {
    const kitchen = kitchenOf(Math.floor(sheet / SHEETS_A_KITCHEN), FILM_FRAME);
    drawing = nextDrawing(random, drawing);
    const pile = [...beneath, lay(drawing)];
    const isLeft: boolean =
      beneath.length === 0 && (sheet + 1) % SHEETS_A_KITCHEN > 0 && random.chance(1 / 3);
    for (const scene of [...stay(random), ...(isLeft ? [] : TAKING_AWAY)]) {
      const shown = TAKING_AWAY.includes(scene) ? pile.slice(-1) : pile;
      yield { photo: filmed(photographPile(kitchen, shown, scene), random), sheet, held: !!scene.hand };
      // A canvas's native memory is freed only when the event loop turns.
      await setImmediate();
    }
    beneath = isLeft ? pile : [];
  }
}
