import type { SkImage } from '@shopify/react-native-skia';

import { capped, scaleQuad, WHOLE_PHOTO, type Size } from '../base/geometry';
import type { Look } from '../base/recipe';
import { FINDER_LONG_SIDE, findSheet, type Effort, type Finding } from './finder/find-sheet';
import { jpegFrame, withoutMetadata } from './jpeg';
import { jpegCondition, type Condition } from './jpeg-check';
import { probe, shrink, sketch } from './resample';
import {
  decode,
  decodeToSrgb,
  fromPixels,
  open,
  sizeOf,
  toJpeg,
  withScope,
  type Jpeg,
  type Pixels,
  type SkiaApi,
  type SkiaScope,
} from './skia';
import { straighten } from './straighten';
import { drawVoiceCard } from './voice-card';

export const ORIGINAL_LONG_SIDE = 4096;
export const JPEG_QUALITY = 92;
const PICTURE_LONG_SIDE = 3000;
const THUMB_LONG_SIDE = 400;
const THUMB_QUALITY = 85;
const GLANCE = { width: 12, height: 12 };
const GLANCE_SAMPLES = { width: 96, height: 96 };

function forFinder(scope: SkiaScope, photo: SkImage, effort: Effort): Pixels {
  'worklet';
  return sketch(scope, photo, capped(sizeOf(photo), FINDER_LONG_SIDE[effort]));
}

interface PhotoInput {
  photo: Uint8Array;
  /** It is an upright sRGB JPEG. */
  plain: boolean;
  /** Its compressed pixels may be kept as they are, which loses nothing. */
  keep: boolean;
}

/** A photo that Skia reads → the upright sRGB original, and the sheet in it. */
function makeOriginal(
  skia: SkiaApi,
  { photo, plain, keep }: PhotoInput,
): { original: Jpeg; finding: Finding } {
  'worklet';
  return withScope(skia, (scope) => {
    const full = plain ? decode(scope, photo) : decodeToSrgb(scope, photo);
    const image = shrink(scope, full, ORIGINAL_LONG_SIDE);
    const bytes = keep && image === full ? withoutMetadata(photo) : null;
    return {
      original: bytes ? { bytes, ...sizeOf(image) } : toJpeg(image, JPEG_QUALITY),
      finding: findSheet(forFinder(scope, image, 'still'), 'still'),
    };
  });
}

export interface Sighting extends Size {
  finding: Finding;
  /** The sheet, or the whole frame where there is none, as 12 × 12 RGBA pixels. */
  glance: Uint8Array;
}

/** A camera frame → the sheet in it. */
function look(skia: SkiaApi, input: { photo: Uint8Array; effort: Effort }): Sighting {
  'worklet';
  return withScope(skia, (scope) => {
    const photo = open(scope, input.photo);
    const frame = forFinder(scope, photo, input.effort);
    const finding = findSheet(frame, input.effort);
    const corners = scaleQuad(finding.quad ?? WHOLE_PHOTO, frame);
    const sheet = probe(scope, fromPixels(scope, frame), corners, GLANCE_SAMPLES);
    return { finding, glance: sketch(scope, fromPixels(scope, sheet), GLANCE).data, ...sizeOf(photo) };
  });
}

/** An original → the straightened picture and its thumbnail. */
function render(skia: SkiaApi, input: Look & { original: Uint8Array }): { image: Jpeg; thumb: Jpeg } {
  'worklet';
  return withScope(skia, (scope) => {
    const photo = decode(scope, input.original);
    const sheet = straighten(scope, photo, input, PICTURE_LONG_SIDE);
    const bytes =
      sheet === photo && jpegFrame(input.original)?.ordinary ? withoutMetadata(input.original) : null;
    return {
      image: bytes ? { bytes, ...sizeOf(sheet) } : toJpeg(sheet, JPEG_QUALITY),
      thumb: toJpeg(shrink(scope, sheet, THUMB_LONG_SIDE), THUMB_QUALITY),
    };
  });
}

function resize(skia: SkiaApi, input: { picture: Uint8Array; longSide: number }): Jpeg {
  'worklet';
  return withScope(skia, (scope) =>
    toJpeg(shrink(scope, decode(scope, input.picture), input.longSide), JPEG_QUALITY),
  );
}

function checkJpeg(_: SkiaApi, { bytes }: { bytes: Uint8Array }): Condition {
  'worklet';
  return jpegCondition(bytes);
}

/**
 * All heavy pixel work. A job takes and returns plain data, and everything it calls is a worklet, so a runner
 * can carry it to another thread.
 */
export const PIXEL_JOBS = { makeOriginal, look, render, resize, checkJpeg, drawVoiceCard };

export type JobName = keyof typeof PIXEL_JOBS;
export type JobInput<Name extends JobName> = Parameters<(typeof PIXEL_JOBS)[Name]>[1];
export type JobOutput<Name extends JobName> = ReturnType<(typeof PIXEL_JOBS)[Name]>;

export function runPixelJob<Name extends JobName>(
  skia: SkiaApi,
  name: Name,
  input: JobInput<Name>,
): JobOutput<Name> {
  'worklet';
  const job = PIXEL_JOBS[name] as (skia: SkiaApi, input: JobInput<Name>) => JobOutput<Name>;
  return job(skia, input);
}

/** A runner gives each lane a thread, so that the live outline never waits behind a photo. */
export type Lane = 'viewfinder' | 'pictures';

export const laneOf = (name: JobName): Lane => (name === 'look' ? 'viewfinder' : 'pictures');

export interface PixelRunner {
  run<Name extends JobName>(name: Name, input: JobInput<Name>): Promise<JobOutput<Name>>;
}
