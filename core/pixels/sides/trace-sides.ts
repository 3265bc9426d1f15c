import type { SkImage } from '@shopify/react-native-skia';

import { bendFrom, bendsFrom, type Bends } from '../../base/bends';
import {
  distance,
  isConvex,
  project,
  scaleQuad,
  squareToQuad,
  startingAt,
  type Quad,
} from '../../base/geometry';
import type { Crop } from '../../base/recipe';
import { sizeOf, type Pixels, type SkiaScope } from '../skia';
import { depthOf, liesOnFrame, readBand, type Curve } from './band';
import { bestPath, withoutDents, type PathCosts } from './best-path';
import { contrastsIn, edgeScores, UNSEEN } from './edge-scores';
import { smoothCurve } from './smooth-curve';

interface Search {
  stations: number;
  /** The spacing of the samples across a side, as a share of the sheet, and their number on each side of it. */
  step: number;
  reach: number;
  /** The change of colour that counts as half an edge. */
  middling: number;
  costs: PathCosts;
}

/** First each edge is looked for far and wide in a small copy, and then placed exactly in the photo itself. */
const WIDE: Search = {
  stations: 64,
  step: 0.003,
  reach: 48,
  middling: 20,
  costs: { end: 1.6, stray: 0.002, move: 1.2 },
};
const CLOSE: Search = {
  stations: 128,
  step: 0.001,
  reach: 10,
  middling: 50,
  costs: { end: 0.3, stray: 0.012, move: 0.3 },
};

/** A side is bent only if an edge of this contrast runs along this share of it. */
const PLAIN_EDGE = { contrast: 0.25, share: 0.75 };
/** What it takes to move a corner far, and the share of the side that may then leave the nearest edge. */
const SURE_EDGE = { contrast: 0.4, share: 0.85 };
const MAX_APART = 0.7;
/** A corner that moves further, as a share of the photo, was not the paper's. */
const FAR = 0.02;
/** Corners are often rounded, torn or dog-eared, so this share of a side at each end counts for little. */
const CORNER = { share: 0.02, weight: 0.1 };
/** In the photo's pixels. Less shows no curve. */
const SMALLEST_SHEET = 60;

/** In fractions of the photo. */
interface Outline {
  quad: Quad;
  curves: Curve[];
}

function straight(): number {
  'worklet';
  return 0;
}

function bandsOf(scope: SkiaScope, photo: SkImage, { quad, curves }: Outline, search: Search): Pixels[] {
  'worklet';
  const { stations, step, reach } = search;
  return curves.map((curve, side) => {
    const corners = startingAt(scaleQuad(quad, sizeOf(photo)), side);
    return readBand(scope, photo, { corners, curve, stations, step, inside: reach, outside: reach });
  });
}

function metOn(path: number[], band: Float32Array): number[] {
  'worklet';
  return path.map((row, station) => band[row * path.length + station]);
}

/** How far a path lies outside its band's middle. */
function curveAlong(path: number[], contrasts: Float32Array, { stations, step, reach }: Search): Curve {
  'worklet';
  const weights = metOn(path, contrasts).map((contrast, station) => {
    const atCorner = Math.min(station, stations - 1 - station) < CORNER.share * stations;
    return Math.max(0, contrast) * (atCorner ? CORNER.weight : 1);
  });
  return smoothCurve(
    path.map((row) => (row + 0.5 - reach) * step),
    weights,
  );
}

function isEdge(met: number[], least: { contrast: number; share: number }): boolean {
  'worklet';
  return met.filter((contrast) => contrast >= least.contrast).length >= least.share * met.length;
}

/** The edge near a side. Where it plainly runs on to another corner than the given one, it is followed there. */
function roughEdge(scores: Float32Array, contrasts: Float32Array): Curve {
  'worklet';
  const near = bestPath(scores, WIDE.stations, WIDE.costs);
  const free = bestPath(scores, WIDE.stations, { ...WIDE.costs, end: 0 });
  const apart = metOn(free, scores).filter((_, station) => free[station] !== near[station]);
  const cutOff = metOn(near, scores).filter((_, station) => free[station] < near[station] - 1);
  const losesArt = cutOff.length > apart.length / 2 && isEdge(cutOff, PLAIN_EDGE);
  const isBetter = apart.length <= MAX_APART * WIDE.stations && isEdge(apart, SURE_EDGE) && !losesArt;
  const path = isBetter ? free : near;
  const seen = metOn(path, contrasts).filter((contrast) => contrast !== UNSEEN);
  return isEdge(seen, PLAIN_EDGE) ? curveAlong(withoutDents(path), contrasts, WIDE) : straight;
}

/** Moves each side outwards by a curve. The corners go to where the sides then meet. */
function moved(outline: Outline, moves: Curve[]): Outline {
  'worklet';
  const quad = moves.map((move, side) =>
    project(squareToQuad(startingAt(outline.quad, side)), { x: -moves[(side + 3) % 4](1), y: -move(0) }),
  ) as Quad;
  const curves = moves.map((move, side): Curve => {
    const [first, last] = [move(0), move(1)];
    return (along) => outline.curves[side](along) + move(along) - first - (last - first) * along;
  });
  return isConvex(quad) ? { quad, curves } : outline;
}

/** The real edges of a sheet whose corners are roughly known. `small` is a copy of the photo, about 640 pixels long. */
export function traceSides(scope: SkiaScope, photo: SkImage, small: SkImage, quad: Quad): Crop {
  'worklet';
  const sides = quad.map((_, side) => startingAt(scaleQuad(quad, sizeOf(photo)), side));
  if (!isConvex(quad) || sides.some((corners) => depthOf(corners) < SMALLEST_SHEET))
    return { cropQuad: quad, bends: null, cutOut: null };
  const eachSide = (find: (side: number) => Curve): Curve[] =>
    sides.map((corners, side) => (liesOnFrame(corners, sizeOf(photo)) ? straight : find(side)));

  const searchWidely = (corners: Quad): Outline => {
    const given = { quad: corners, curves: sides.map(() => straight) };
    const bands = bandsOf(scope, small, given, WIDE);
    const contrasts = bands.map((band) => contrastsIn(band, WIDE.middling));
    const scores = edgeScores(bands, contrasts);
    return moved(
      given,
      eachSide((side) => roughEdge(scores[side], contrasts[side])),
    );
  };
  const first = searchWidely(quad);
  const movedFar = first.quad.some((corner, index) => distance(corner, quad[index]) > FAR);
  const rough = movedFar ? searchWidely(first.quad) : first;

  const close = bandsOf(scope, photo, rough, CLOSE).map((band) => contrastsIn(band, CLOSE.middling));
  const exact = moved(
    rough,
    eachSide((side) => curveAlong(bestPath(close[side], CLOSE.stations, CLOSE.costs), close[side], CLOSE)),
  );
  return { cropQuad: exact.quad, bends: bendsFrom(exact.curves.map(bendFrom)), cutOut: null };
}

/** How the sides bend between corners that must stay. Away from the paper's own corners they stay straight. */
export function traceBetween(scope: SkiaScope, photo: SkImage, small: SkImage, quad: Quad): Bends | null {
  'worklet';
  const { cropQuad, bends } = traceSides(scope, photo, small, quad);
  const isNear = quad.map((corner, index) => distance(corner, cropQuad[index]) <= FAR);
  return bends && bendsFrom(bends.map((bend, side) => (isNear[side] && isNear[(side + 1) % 4] ? bend : [])));
}
