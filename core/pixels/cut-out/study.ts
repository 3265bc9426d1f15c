import type { SkImage } from '@shopify/react-native-skia';

import { cutOutFrom, ringArea, type CutOut, type Ring } from '../../base/cut-out';
import { capped, type Size } from '../../base/geometry';
import { shrink, sketch } from '../resample';
import { fromPixels, sizeOf, type Pixels, type SkiaScope } from '../skia';
import { maskOf } from './marks';
import { coverOf, PATCHES_LONG_SIDE, patchesOf, type Patches } from './patches';
import { simplified } from './rings';

/** Outlines are worked out on a copy of the photo of this size. */
export const OUTLINE_LONG_SIDE = 1024;
/** In pixels of that copy: how far a stored outline may stray, and the area of a speck. */
const TOLERANCE = 0.35;
const SPECK = 16;
const GRAIN = [-1, 0, 1];
/** Park and Miller's generator, which gives the same numbers on every device. */
const RANDOM = { factor: 16_807, modulus: 2 ** 31 - 1 };

/** A photo at the size of its outlines, and in patches. */
export interface Study {
  pixels: Pixels;
  patches: Patches;
}

/** The networks know photos with a sensor's noise, and a denoised one has none left. It gets a fixed trace of it. */
export function withGrain(photo: Pixels): Pixels {
  'worklet';
  const data = new Uint8ClampedArray(photo.data);
  for (let at = 0, state = 1; at < data.length; at += 4) {
    state = (state * RANDOM.factor) % RANDOM.modulus;
    const step = GRAIN[state % GRAIN.length];
    if (step !== 0) for (let channel = at; channel < at + 3; channel++) data[channel] += step;
  }
  return { ...photo, data: new Uint8Array(data.buffer) };
}

export function studyOf(scope: SkiaScope, photo: SkImage): Study {
  'worklet';
  const pixels = sketch(scope, photo, capped(sizeOf(photo), OUTLINE_LONG_SIDE));
  const small = shrink(scope, fromPixels(scope, pixels), PATCHES_LONG_SIDE);
  return { pixels, patches: patchesOf(withGrain(sketch(scope, small, sizeOf(small)))) };
}

/** How much of each patch lies inside a cut-out, from 0 to 1. */
export function sharesInside(scope: SkiaScope, patches: Patches, cutOut: CutOut | null): Float32Array {
  'worklet';
  return coverOf(patches, maskOf(scope, { width: patches.width, height: patches.height }, cutOut, []));
}

/** Closely traced rings as they are stored: in few points, and without specks or hairs. */
export function tidied(rings: Ring[], size: Size): CutOut | null {
  'worklet';
  const large = rings.filter((ring) => Math.abs(ringArea(ring)) > Math.max(SPECK, ring.length / 2));
  return cutOutFrom(
    large.map((ring) => simplified(ring, TOLERANCE)),
    size,
  );
}
