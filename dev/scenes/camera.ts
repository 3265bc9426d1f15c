import range from 'lodash/range';

import {
  capped,
  invert,
  project,
  scaleQuad,
  squareToQuad,
  WHOLE_PHOTO,
  type Quad,
  type Size,
} from '@/core/base/geometry';

import type { Random } from '../art/random';
import { anyScale } from './brush';

/** How much of the photo the sheet takes: all of it, all but slivers of ground, nearly all, most, about half, or little. */
export type Framing = 'inside' | 'overflowing' | 'tight' | 'close' | 'roomy' | 'far';

export interface View {
  frame: Size;
  /** The sheet's corners, as fractions of the photo. */
  corners: Quad;
  /** The photo's corners on the sheet's plane, in the sheet's units. */
  seen: Quad;
}

const LONG_SIDE = 384;
const FILLS = { overflowing: [1.02, 1.2], close: [0.82, 1.07], roomy: [0.58, 0.85], far: [0.34, 0.62] };

function inPerspective(random: Random, sheet: Size, care: number): Quad {
  const askew = (most: number): number => most * care * random.between(-1, 1) * random.between(0.1, 1);
  const [spin, pitch, yaw] = [askew(random.chance(0.12) ? 0.75 : 0.17), askew(0.6), askew(0.35)];
  const distance = Math.max(sheet.width, sheet.height) * random.between(1, 1.9);
  return WHOLE_PHOTO.map((corner) => {
    const [u, v] = [(corner.x - 0.5) * sheet.width, (corner.y - 0.5) * sheet.height];
    const [x, y] = [u * Math.cos(spin) - v * Math.sin(spin), u * Math.sin(spin) + v * Math.cos(spin)];
    const z = y * Math.sin(pitch);
    const depth = distance + z * Math.cos(yaw) - x * Math.sin(yaw);
    return { x: (x * Math.cos(yaw) + z * Math.sin(yaw)) / depth, y: (y * Math.cos(pitch)) / depth };
  }) as Quad;
}

/** The left, top, width and height of what the photo takes in. */
function aim(random: Random, quad: Quad, framing: Framing): number[] {
  const [xs, ys] = (['x', 'y'] as const).map((axis) =>
    quad.map((point) => point[axis]).sort((a, b) => a - b),
  );
  const [across, down] = [xs[3] - xs[0], ys[3] - ys[0]];
  if (framing === 'inside' || framing === 'tight') {
    const [first, last, least, most] =
      framing === 'inside' ? [1, 2, -0.04, -0.012] : [0, 3, -0.012, anyScale(random, 0.025, 0.12)];
    const [left, top, right, bottom] = range(4).map(
      () => Math.min(across, down) * (random.chance(0.07) ? -0.08 : random.between(least, most)),
    );
    return [
      xs[first] - left,
      ys[first] - top,
      xs[last] - xs[first] + left + right,
      ys[last] - ys[first] + top + bottom,
    ];
  }
  const shape =
    random.pick([4 / 3, 4 / 3, 4 / 3, 3 / 2, 16 / 9, 1]) **
    (across > down === (framing === 'overflowing' || random.chance(0.82)) ? 1 : -1);
  const width = Math.max(across, down * shape) / random.between(FILLS[framing][0], FILLS[framing][1]);
  const height = width / shape;
  const offCentre = (): number => 0.5 + random.between(-0.23, 0.23) + random.between(-0.23, 0.23);
  return [xs[0] - (width - across) * offCentre(), ys[0] - (height - down) * offCentre(), width, height];
}

/** Points a hand-held camera at a sheet. People who frame tightly also hold the phone squarely. */
export function chooseView(random: Random, sheet: Size, framing: Framing): View {
  const care = {
    inside: [0.06],
    overflowing: [0.5, 0.8],
    tight: [0.06, 0.15, 0.35],
    close: [0.25, 0.5, 0.8],
    roomy: [0.2, 0.6, 1],
    far: [0.2, 0.6, 1],
  };
  const quad = inPerspective(random, sheet, random.pick(care[framing]));
  const [left, top, width, height] = aim(random, quad, framing);
  const corners = quad.map(({ x, y }) => ({ x: (x - left) / width, y: (y - top) / height })) as Quad;
  const toSheet = invert(squareToQuad(corners));
  const depths = WHOLE_PHOTO.map(({ x, y }) => toSheet[6] * x + toSheet[7] * y + toSheet[8]);
  // Towards the horizon, the plane would be too large to paint.
  if (Math.min(...depths) < 0.4 * Math.max(...depths)) return chooseView(random, sheet, framing);
  const seen = scaleQuad(WHOLE_PHOTO.map((corner) => project(toSheet, corner)) as Quad, sheet);
  return { frame: capped({ width: width * 1e5, height: height * 1e5 }, LONG_SIDE), corners, seen };
}
