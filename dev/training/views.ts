import { createCanvas, type Image } from '@napi-rs/canvas';
import range from 'lodash/range';

import { fitInside, type Quad, type Size } from '@/core/base/geometry';
import { areaInView } from '@/core/pixels/finder/overlap';
import { makeSmallPhoto, type SmallPhoto } from '@/core/pixels/finder/small-photo';
import { wholeWindow, windowAround, type Window } from '@/core/pixels/finder/window';

import type { Random } from '../art/random';
import { isInView, type Scene } from '../scenes/scene';

/** A scene, cropped and recoloured. Scenes are slow to paint, so each is seen in several ways. */
export interface View {
  small: SmallPhoto;
  pieces: Quad[];
}

const MOST_TRIM = 0.14;
const MOST_ENLARGEMENT = 1.25;
/** The finder looks again, from closer, at a piece that takes less of the photo than this. */
const SMALL_PIECE = 0.35;

export const hasSmallPieces = ({ pieces }: Scene): boolean =>
  pieces.length > 0 && pieces.every((piece) => areaInView(piece) < SMALL_PIECE);

/** Takes a little off each side of the photo, up to the pieces and sometimes just into them. */
function trimmed({ pieces }: Scene, { width, height }: Size, random: Random): Window {
  const [xs, ys] = [pieces.flat().map(({ x }) => x), pieces.flat().map(({ y }) => y)];
  const [left, top, right, bottom] = [
    Math.min(...xs),
    Math.min(...ys),
    1 - Math.max(...xs),
    1 - Math.max(...ys),
  ].map((room, side) =>
    Math.round(
      (side % 2 ? height : width) * random.between(0, Math.max(0, Math.min(MOST_TRIM, room + 0.015))),
    ),
  );
  return { left, top, width: width - left - right, height: height - top - bottom };
}

function recolour(data: Uint8ClampedArray, random: Random): void {
  const [gamma, gain, haze] = [
    Math.exp(random.between(-0.2, 0.35)),
    random.between(0.85, 1.1),
    random.between(-10, 8),
  ];
  for (const channel of range(3)) {
    const tint = random.between(0.96, 1.04);
    const levels = Uint8ClampedArray.from(
      range(256),
      (level) => haze + 255 * gain * tint * (level / 255) ** gamma,
    );
    for (let at = channel; at < data.length; at += 4) data[at] = levels[data[at]];
  }
}

export function viewOf(scene: Scene, photo: Image, longSide: number, closeUp: boolean, random: Random): View {
  const window = closeUp
    ? windowAround(random.pick(scene.pieces), photo)
    : random.chance(0.5)
      ? trimmed(scene, photo, random)
      : wholeWindow(photo);
  const side = Math.min(longSide, MOST_ENLARGEMENT * Math.max(window.width, window.height));
  const fitted = fitInside(window, { width: side, height: side });
  const size = { width: Math.round(fitted.width), height: Math.round(fitted.height) };
  const context = Object.assign(createCanvas(size.width, size.height).getContext('2d'), {
    imageSmoothingQuality: 'low',
  });
  context.drawImage(
    photo,
    window.left,
    window.top,
    window.width,
    window.height,
    0,
    0,
    size.width,
    size.height,
  );
  const { data } = context.getImageData(0, 0, size.width, size.height);
  recolour(data, random);
  const intoWindow = (piece: Quad): Quad =>
    piece.map(({ x, y }) => ({
      x: (x * photo.width - window.left) / window.width,
      y: (y * photo.height - window.top) / window.height,
    })) as Quad;
  return {
    small: makeSmallPhoto({ data: new Uint8Array(data), ...size }, wholeWindow(size), Infinity),
    pieces: scene.pieces.map(intoWindow).filter((piece) => scene.pieces.length === 1 || isInView(piece)),
  };
}
