import type { SkImage } from '@shopify/react-native-skia';

import { FINDER_LONG_SIDE, findSheet, type Effort, type Finding } from '../scanning/finder/find-sheet';
import { capped, scaleQuad, WHOLE_PHOTO, type Size } from './geometry';
import { jpegFrame, withoutMetadata } from './jpeg';
import { probe, shrink, sketch } from './resample';
import {
  atBench,
  decode,
  decodeToSrgb,
  fromPixels,
  open,
  sizeOf,
  toJpeg,
  type Bench,
  type Jpeg,
  type Pixels,
  type SkiaApi,
} from './skia';
import { straighten, type Treatment } from './straighten';

export const ORIGINAL_LONG_SIDE = 4096;
export const JPEG_QUALITY = 92;
const PICTURE_LONG_SIDE = 3000;
const THUMB_LONG_SIDE = 400;
const THUMB_QUALITY = 85;
const GLANCE = { width: 12, height: 12 };
const GLANCE_SAMPLES = { width: 96, height: 96 };

function forFinder(bench: Bench, photo: SkImage, effort: Effort): Pixels {
  'worklet';
  return sketch(bench, photo, capped(sizeOf(photo), FINDER_LONG_SIDE[effort]));
}

interface Negative {
  photo: Uint8Array;
  /** It is an upright sRGB JPEG. */
  plain: boolean;
  /** Its compressed pixels may be kept as they are, which loses nothing. */
  keep: boolean;
}

/** A photo that Skia reads → the upright sRGB original, and the sheet in it. */
function develop(skia: SkiaApi, { photo, plain, keep }: Negative): { original: Jpeg; finding: Finding } {
  'worklet';
  return atBench(skia, (bench) => {
    const full = plain ? decode(bench, photo) : decodeToSrgb(bench, photo);
    const image = shrink(bench, full, ORIGINAL_LONG_SIDE);
    const bytes = keep && image === full ? withoutMetadata(photo) : null;
    return {
      original: bytes ? { bytes, ...sizeOf(image) } : toJpeg(image, JPEG_QUALITY),
      finding: findSheet(forFinder(bench, image, 'still'), 'still'),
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
  return atBench(skia, (bench) => {
    const photo = open(bench, input.photo);
    const frame = forFinder(bench, photo, input.effort);
    const finding = findSheet(frame, input.effort);
    const corners = scaleQuad(finding.quad ?? WHOLE_PHOTO, frame);
    const sheet = probe(bench, fromPixels(bench, frame), corners, GLANCE_SAMPLES);
    return { finding, glance: sketch(bench, fromPixels(bench, sheet), GLANCE).data, ...sizeOf(photo) };
  });
}

/** An original → the straightened picture and its thumbnail. */
function render(skia: SkiaApi, input: Treatment & { original: Uint8Array }): { image: Jpeg; thumb: Jpeg } {
  'worklet';
  return atBench(skia, (bench) => {
    const photo = decode(bench, input.original);
    const sheet = straighten(bench, photo, input, PICTURE_LONG_SIDE);
    const bytes =
      sheet === photo && jpegFrame(input.original)?.ordinary ? withoutMetadata(input.original) : null;
    return {
      image: bytes ? { bytes, ...sizeOf(sheet) } : toJpeg(sheet, JPEG_QUALITY),
      thumb: toJpeg(shrink(bench, sheet, THUMB_LONG_SIDE), THUMB_QUALITY),
    };
  });
}

function resize(skia: SkiaApi, input: { picture: Uint8Array; longSide: number }): Jpeg {
  'worklet';
  return atBench(skia, (bench) =>
    toJpeg(shrink(bench, decode(bench, input.picture), input.longSide), JPEG_QUALITY),
  );
}

/**
 * All heavy pixel work. A job takes and returns plain data, and everything it calls is a worklet, so a runner
 * can carry it to another thread.
 */
export const PIXEL_JOBS = { develop, look, render, resize };

export type JobName = keyof typeof PIXEL_JOBS;
export type JobInput<Name extends JobName> = Parameters<(typeof PIXEL_JOBS)[Name]>[1];
export type JobOutput<Name extends JobName> = ReturnType<(typeof PIXEL_JOBS)[Name]>;

export function runJob<Name extends JobName>(
  skia: SkiaApi,
  name: Name,
  input: JobInput<Name>,
): JobOutput<Name> {
  'worklet';
  const job = PIXEL_JOBS[name] as (skia: SkiaApi, input: JobInput<Name>) => JobOutput<Name>;
  return job(skia, input);
}

/** A runner gives each lane a thread, so that the live outline never waits behind a photo. */
export type Lane = 'viewfinder' | 'darkroom';

export const laneOf = (name: JobName): Lane => (name === 'look' ? 'viewfinder' : 'darkroom');

export interface PixelRunner {
  run<Name extends JobName>(name: Name, input: JobInput<Name>): Promise<JobOutput<Name>>;
}
