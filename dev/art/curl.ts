import range from 'lodash/range';

import { bendFrom, bendsFrom } from '@/core/base/bends';
import {
  invert,
  project,
  squareToQuad,
  startingAt,
  WHOLE_PHOTO,
  type Point,
  type Quad,
  type Size,
} from '@/core/base/geometry';
import type { Crop } from '@/core/base/recipe';

import { drawingSize } from './catalogue';
import { createRandom, type Random } from './random';

/** A sheet on the table. Places on it are given in fractions of its width and height. */
export interface LaidSheet {
  /** How far the paper is off the table, in lengths of the sheet. */
  liftAt(place: Point): number;
  /** Where the camera sees that place, in fractions of the photo. */
  seenAt(place: Point, lift?: number): Point;
}

/** The middle of a sheet, in fractions of the photo, and how much of the photo it may take. */
export interface Spot extends Point {
  fill: number;
}

export const MIDDLE: Spot = { x: 0.5, y: 0.48, fill: 0.76 };

/** How far the phone leans back, in radians. */
const TILT = 0.2;

/** Paper that was rolled, or dried wet: arched in the middle, or lifting at its ends, with one corner turning up. */
function chooseCurl(random: Random, tall: boolean): LaidSheet['liftAt'] {
  const arch = random.chance(0.4) ? random.between(0.025, 0.05) : 0;
  const [first, last] = range(2).map(() => (arch ? 0 : random.between(0.015, 0.06)));
  const corner = random.pick(WHOLE_PHOTO);
  const dogEar = random.between(0, 0.02);
  return ({ x, y }) => {
    const along = tall ? y : x;
    const nearCorner = (1 - Math.abs(x - corner.x)) * (1 - Math.abs(y - corner.y));
    return (
      arch * Math.sin(Math.PI * along) +
      first * (1 - along) ** 4 +
      last * along ** 4 +
      dogEar * nearCorner ** 4
    );
  };
}

/** How the seed's sheet lies under a phone that is held a little askew. */
export function laySheet(seed: number, frame: Size, spot: Spot = MIDDLE): LaidSheet {
  const random = createRandom(`curl ${seed}`);
  const sheet = drawingSize(seed);
  const focal = 0.75 * Math.max(frame.width, frame.height);
  const scale =
    Math.min(frame.width / sheet.width, frame.height / sheet.height) * spot.fill * random.between(0.92, 1);
  const length = scale * Math.max(sheet.width, sheet.height);
  const spin = random.between(-0.1, 0.1);
  const liftAt = chooseCurl(random, sheet.height > sheet.width);
  return {
    liftAt,
    seenAt(place, lift = liftAt(place)) {
      const [u, v] = [(place.x - 0.5) * sheet.width * scale, (place.y - 0.5) * sheet.height * scale];
      const x = (spot.x - 0.5) * frame.width + u * Math.cos(spin) - v * Math.sin(spin);
      const y = (spot.y - 0.5) * frame.height + u * Math.sin(spin) + v * Math.cos(spin);
      const z = lift * length;
      const nearness = focal / (focal - y * Math.sin(TILT) - z * Math.cos(TILT));
      return {
        x: 0.5 + (x * nearness) / frame.width,
        y: 0.5 + ((y * Math.cos(TILT) - z * Math.sin(TILT)) * nearness) / frame.height,
      };
    },
  };
}

/** A place on the sheet's rim: each whole number is a corner, clockwise from the top left. */
export function onRim(around: number): Point {
  const [from, to] = startingAt(WHOLE_PHOTO, Math.floor(around));
  return { x: from.x + (to.x - from.x) * (around % 1), y: from.y + (to.y - from.y) * (around % 1) };
}

/** The crop that gives exactly the sheet. */
export function trueCrop({ seenAt }: LaidSheet): Crop {
  const cropQuad = WHOLE_PHOTO.map((corner) => seenAt(corner)) as Quad;
  const toSheet = invert(squareToQuad(cropQuad));
  const sides = range(4).map((side) =>
    bendFrom((along) => {
      const { x, y } = project(toSheet, seenAt(onRim(side + along)));
      return [-y, x - 1, y - 1, -x][side];
    }),
  );
  return { cropQuad, bends: bendsFrom(sides), cutOut: null };
}
