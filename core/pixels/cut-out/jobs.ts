import { cutOutFrom, ringArea, type CutOut, type Ring } from '../../base/cut-out';
import { capped, type Point, type Quad, type Size } from '../../base/geometry';
import { shrink, sketch } from '../resample';
import { decode, fromPixels, sizeOf, withScope, type Pixels, type SkiaApi, type SkiaScope } from '../skia';
import { chooseCraft } from './find-craft';
import { maskOf, type Mark } from './marks';
import { PATCHES_LONG_SIDE, patchesOf, type Patches } from './patches';
import { simplified, traceRings } from './rings';
import { ringsRound } from './snap';
import { tappedPatches } from './tap';

/** Outlines are worked out on a copy of the photo of this size. */
export const OUTLINE_LONG_SIDE = 1024;
/** In pixels of that copy: how far a stored outline may stray, and the area of a speck. */
const TOLERANCE = 0.35;
const SPECK = 16;

export interface FoundCraft {
  /** Null where no craft can be told from its ground for certain. */
  cutOut: CutOut | null;
  /** The best try, sure or not, from which the user can start. */
  guess: CutOut | null;
}

function study(scope: SkiaScope, bytes: Uint8Array): { pixels: Pixels; patches: Patches } {
  'worklet';
  const photo = decode(scope, bytes);
  const pixels = sketch(scope, photo, capped(sizeOf(photo), OUTLINE_LONG_SIDE));
  const small = shrink(scope, fromPixels(scope, pixels), PATCHES_LONG_SIDE);
  return { pixels, patches: patchesOf(sketch(scope, small, sizeOf(small))) };
}

function stored(rings: Ring[], size: Size): CutOut | null {
  'worklet';
  const large = rings.filter((ring) => Math.abs(ringArea(ring)) > Math.max(SPECK, ring.length / 2));
  return cutOutFrom(
    large.map((ring) => simplified(ring, TOLERANCE)),
    size,
  );
}

function findCraft(skia: SkiaApi, { photo }: { photo: Uint8Array; sheet?: Quad; crop?: Quad }): FoundCraft {
  'worklet';
  const { pixels, patches } = withScope(skia, (scope) => study(scope, photo));
  const { chosen, sure } = chooseCraft(patches);
  const guess = stored(ringsRound(patches, chosen, pixels), pixels);
  return { cutOut: sure ? guess : null, guess };
}

/** The area that a tap means. Null if that place is already as the tap wants it. */
function findTapped(
  skia: SkiaApi,
  { photo, kept, point, keep }: { photo: Uint8Array; kept: CutOut | null; point: Point; keep: boolean },
): CutOut | null {
  'worklet';
  return withScope(skia, (scope) => {
    const { pixels, patches } = study(scope, photo);
    const mask = maskOf(scope, { width: patches.width, height: patches.height }, kept, []);
    return stored(ringsRound(patches, tappedPatches(patches, mask, point, keep), pixels), pixels);
  });
}

/** Null if the marks leave nothing. */
function applyMarks(
  skia: SkiaApi,
  { shape, start, marks }: { shape: Size; start: CutOut | null; marks: Mark[] },
): CutOut | null {
  'worklet';
  const size = capped(shape, OUTLINE_LONG_SIDE);
  return stored(traceRings(withScope(skia, (scope) => maskOf(scope, size, start, marks))), size);
}

export const CUT_OUT_JOBS = { findCraft, findTapped, applyMarks };
