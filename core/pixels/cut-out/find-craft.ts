import type { SkImage } from '@shopify/react-native-skia';

import { cutOutFrom, FRACTIONS, ringsOf, type CutOut } from '../../base/cut-out';
import {
  boundsOf,
  capped,
  distance,
  invert,
  isWholePhoto,
  project,
  quadArea,
  scaleQuad,
  squareToQuad,
  type Point,
  type Quad,
} from '../../base/geometry';
import { warp } from '../resample';
import { decode, sizeOf, withScope, type SkiaApi, type SkiaScope } from '../skia';
import { chooseCraft } from './choose';
import { ringsRound } from './snap';
import { OUTLINE_LONG_SIDE, sharesInside, studyOf, tidied, type Study } from './study';
import { groupsOf } from './walks';
import { CRAFT_WEIGHTS } from './weights';

export interface FoundCraft {
  /** Null where no craft can be told from its ground for certain. */
  cutOut: CutOut | null;
  /** The best try, sure or not, from which the user can start. */
  guess: CutOut | null;
}

interface Search {
  photo: Uint8Array;
  /** What the edge finder took for a sheet. A craft is given only if that is plainly a part of it, or a box round it. */
  sheet?: Quad;
  /** The piece's crop. It says which of several things is meant, and may leave a cluttered room out. */
  crop?: Quad;
}

const LEAST_TRUST = 0.7;
/** A shape inside a found sheet may be only the picture on it, so it needs more. */
const LEAST_TRUST_IN_A_SHEET = 0.9;
/** A thing that overlaps a four-sided shape by more than this may be a sheet. */
const MOST_SHEET_LIKENESS = 0.88;
/** As shares: how much of a craft must stick out of a false sheet, or how near it must come to all four sides. */
const LEAST_OVERHANG = 0.08;
const MOST_GAP = 0.02;

function foundIn({ patches, pixels }: Study, chosen: Uint8Array, trust: number): FoundCraft {
  'worklet';
  const guess = tidied(ringsRound(patches, chosen, pixels), pixels);
  return { cutOut: trust >= LEAST_TRUST ? guess : null, guess };
}

/** A large four-sided shape with its corners among the points. */
function quadAmong(points: Point[]): Quad {
  'worklet';
  let best = [0, 1, 2, 3].map((quarter) => points[(quarter * points.length) >> 2]) as Quad;
  for (let turn = 0; turn < 12; turn++) {
    for (const point of points) {
      const tried = best.slice() as Quad;
      tried[turn % 4] = point;
      if (quadArea(tried) > quadArea(best)) best = tried;
    }
  }
  return best;
}

function isMistakenForSheet(
  scope: SkiaScope,
  { patches }: Study,
  craft: CutOut,
  trust: number,
  sheet: Quad,
): boolean {
  'worklet';
  const inCraft = sharesInside(scope, patches, craft);
  const areaOf = (share: (patch: number) => number): number =>
    patches.area.reduce((sum, size, patch) => sum + size * share(patch), 0);
  const against = (quad: Quad): { both: number; either: number } => {
    const inQuad = sharesInside(scope, patches, cutOutFrom([quad], FRACTIONS));
    return {
      both: areaOf((patch) => Math.min(inCraft[patch], inQuad[patch])),
      either: areaOf((patch) => Math.max(inCraft[patch], inQuad[patch])),
    };
  };
  const points = ringsOf(craft, FRACTIONS).flat();
  const own = against(quadAmong(points));
  if (own.both > MOST_SHEET_LIKENESS * own.either) return false;
  if (against(sheet).both < (1 - LEAST_OVERHANG) * areaOf((patch) => inCraft[patch])) return true;

  const toSheet = invert(squareToQuad(sheet));
  const { x, y, width, height } = boundsOf(points.map((point) => project(toSheet, point)));
  return trust >= LEAST_TRUST_IN_A_SHEET && Math.max(x, y, 1 - x - width, 1 - y - height) < MOST_GAP;
}

function foundInside(scope: SkiaScope, photo: SkImage, crop: Quad): FoundCraft {
  'worklet';
  const corners = scaleQuad(crop, sizeOf(photo));
  const size = { width: distance(corners[0], corners[1]), height: distance(corners[1], corners[2]) };
  const study = studyOf(scope, warp(scope, photo, corners, capped(size, OUTLINE_LONG_SIDE)));
  const { chosen, trust } = chooseCraft(study.patches, CRAFT_WEIGHTS);
  const found = foundIn(study, chosen, trust);
  const toPhoto = squareToQuad(crop);
  const rings = found.guess ? ringsOf(found.guess, FRACTIONS) : [];
  const guess = cutOutFrom(
    rings.map((ring) => ring.map((point) => project(toPhoto, point))),
    FRACTIONS,
  );
  return { cutOut: found.cutOut && guess, guess };
}

export function findCraft(skia: SkiaApi, { photo: bytes, sheet, crop }: Search): FoundCraft {
  'worklet';
  return withScope(skia, (scope) => {
    const photo = decode(scope, bytes);
    const study = studyOf(scope, photo);
    const { chosen, trust } = chooseCraft(study.patches, CRAFT_WEIGHTS);
    if (!crop || isWholePhoto(crop)) {
      const { cutOut, guess } = foundIn(study, chosen, trust);
      return {
        cutOut: cutOut && (!sheet || isMistakenForSheet(scope, study, cutOut, trust, sheet)) ? cutOut : null,
        guess,
      };
    }

    const inCrop = sharesInside(scope, study.patches, cutOutFrom([crop], FRACTIONS));
    for (const group of groupsOf(study.patches, chosen))
      if (!group.some((patch) => inCrop[patch] > 0.5)) for (const patch of group) chosen[patch] = 0;
    const found = foundIn(study, chosen, trust);
    if (found.cutOut) return found;
    const inside = foundInside(scope, photo, crop);
    return inside.cutOut || !found.guess ? inside : found;
  });
}
