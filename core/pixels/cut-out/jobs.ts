import { cutOutFrom, type CutOut } from '../../base/cut-out';
import { capped } from '../../base/geometry';
import { shrink, sketch } from '../resample';
import { decode, fromPixels, sizeOf, withScope, type Pixels, type SkiaApi, type SkiaScope } from '../skia';
import { chooseCraft } from './find-craft';
import { PATCHES_LONG_SIDE, patchesOf, type Patches } from './patches';
import { simplified } from './rings';
import { ringsRound } from './snap';

const OUTLINE_LONG_SIDE = 1024;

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

function findCraft(skia: SkiaApi, { photo }: { photo: Uint8Array }): FoundCraft {
  'worklet';
  const { pixels, patches } = withScope(skia, (scope) => study(scope, photo));
  const { chosen, sure } = chooseCraft(patches);
  const rings = ringsRound(patches, chosen, pixels).map((ring) => simplified(ring, 0.35));
  const guess = cutOutFrom(rings, pixels);
  return { cutOut: sure ? guess : null, guess };
}

export const CUT_OUT_JOBS = { findCraft };
