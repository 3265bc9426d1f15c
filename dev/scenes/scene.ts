import { setImmediate } from 'node:timers/promises';

import { createCanvas, ImageData, loadImage } from '@napi-rs/canvas';

import {
  capped,
  invert,
  project,
  quadArea,
  scaleQuad,
  squareToQuad,
  WHOLE_PHOTO,
  type Quad,
} from '@/core/base/geometry';
import { areaInView } from '@/core/pixels/finder/overlap';
import type { Pixels } from '@/core/pixels/skia';

import { createRandom } from '../art/random';
import { part, type Area } from './brush';
import { chooseView } from './camera';
import { expose } from './exposure';
import { KIND_NAMES, KINDS, type Kind, type KindName } from './kinds';

export interface Scene {
  kind: KindName;
  jpeg: Uint8Array;
  /** The sheet that was aimed at, as fractions of the photo. Null where there is none. */
  corners: Quad | null;
  /** That sheet, and every other piece that is in view. */
  pieces: Quad[];
}

const PAPER_SHAPES = [1, 1.2, 1.29, 1.33, 1.41, 1.41, 1.41, 1.5, 1.7];
/** With less of it in view, a neighbour is no piece. */
const WHOLE_ENOUGH = 0.85;
const BY_SHARE = KIND_NAMES.flatMap((name) => Array<KindName>(KINDS[name].share).fill(name));

export const isInView = (piece: Quad): boolean => areaInView(piece) > WHOLE_ENOUGH * quadArea(piece);

/** A generated photo with a known answer. Everything is painted on the sheet's plane, which is then photographed. */
export async function makeScene(seed: string, only?: KindName): Promise<Scene> {
  const random = createRandom(`scene ${seed}`);
  const name = only ?? random.pick(BY_SHARE);
  const kind: Kind = KINDS[name];
  const long = 100 * random.pick(kind.shapes ?? PAPER_SHAPES) * random.between(0.97, 1.03);
  const size = random.chance(0.5) ? { width: 100, height: long } : { width: long, height: 100 };
  const framing = random.pick(kind.framings);
  const { frame, corners, seen } = chooseView(random, size, framing);

  const [xs, ys] = [seen.map(({ x }) => x), seen.map(({ y }) => y)];
  const [left, top] = [Math.min(...xs) - 3, Math.min(...ys) - 3];
  const [across, down] = [Math.max(...xs) + 3 - left, Math.max(...ys) + 3 - top];
  const scale = 1.1 * Math.sqrt((frame.width * frame.height) / (across * down));
  const plane = createCanvas(Math.ceil(across * scale), Math.ceil(down * scale));
  const context = Object.assign(plane.getContext('2d'), { lineCap: 'round', lineJoin: 'round' });
  context.scale(scale, scale);
  context.translate(-left, -top);

  const onPlane = seen.map(({ x, y }) => ({ x: (x - left) * scale, y: (y - top) * scale })) as Quad;
  const toPhoto = invert(squareToQuad(onPlane));
  const aimedAt = kind.shapeless || framing === 'inside' ? null : corners;
  const pieces = aimedAt ? [aimedAt] : [];
  const onPiece = (piece: Area): void => {
    const { a, b, c, d, e, f } = context.getTransform();
    const quad = scaleQuad(WHOLE_PHOTO, piece).map(({ x, y }) =>
      project(toPhoto, { x: a * x + c * y + e, y: b * x + d * y + f }),
    ) as Quad;
    if (isInView(quad)) pieces.push(quad);
  };

  const sheet = { context, random, onPiece, ...size };
  const span = Math.hypot(across, down);
  const turn = random.pick([0, 0, Math.PI / 2]) + random.between(-1, 1) * random.pick([0.02, 0.1, 0.7]);
  part(
    sheet,
    [left + (across - span) / 2, top + (down - span) / 2, span, span],
    turn,
    random.pick(kind.grounds),
  );
  kind.arrange(sheet);

  const data = expose(random, context.getImageData(0, 0, plane.width, plane.height), onPlane, frame);
  const photo = createCanvas(frame.width, frame.height);
  photo.getContext('2d').putImageData(new ImageData(data, frame.width, frame.height), 0, 0);
  const jpeg = photo.encodeSync('jpeg', Math.round(random.between(86, 98)));
  // A canvas's native memory is freed only when the event loop turns.
  await setImmediate();
  return { kind: name, jpeg, corners: aimedAt, pieces };
}

/** A photo's pixels, no larger than `longSide`. */
export async function pixelsOf(photo: Uint8Array, longSide: number): Promise<Pixels> {
  const image = await loadImage(photo);
  const { width, height } = capped(image, longSide);
  const context = Object.assign(createCanvas(width, height).getContext('2d'), {
    imageSmoothingQuality: 'medium',
  });
  context.drawImage(image, 0, 0, width, height);
  return { data: new Uint8Array(context.getImageData(0, 0, width, height).data), width, height };
}
