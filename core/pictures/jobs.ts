import { findSheet, type Effort, type Finding } from '../scanning/finder/find-sheet';
import type { Rotation } from '../storage/records';
import { WHOLE_PHOTO, type Quad, type Size } from './geometry';
import {
  atBench,
  decode,
  readPixels,
  shrink,
  sizeOf,
  toJpeg,
  transform,
  type Jpeg,
  type SkiaApi,
} from './skia';
import { straighten } from './straighten';

export const ORIGINAL_LONG_SIDE = 4096;
const PICTURE_LONG_SIDE = 3000;
const THUMB_LONG_SIDE = 400;
const FINDER_LONG_SIDE = 1024;

/** A photo as it came → the upright sRGB original, and the sheet in it. */
function develop(skia: SkiaApi, photo: Uint8Array): { original: Jpeg; finding: Finding } {
  'worklet';
  return atBench(skia, (bench) => {
    const original = shrink(bench, decode(bench, photo), ORIGINAL_LONG_SIDE);
    const finding = findSheet(readPixels(shrink(bench, original, FINDER_LONG_SIDE)), 'still');
    return { original: toJpeg(original, 93), finding };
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
    const photo = decode(bench, input.photo);
    const small = shrink(bench, photo, FINDER_LONG_SIDE);
    const finding = findSheet(readPixels(small), input.effort);
    const sheet = straighten(bench, small, finding.quad ?? WHOLE_PHOTO, 0, 96);
    const matrix = [12 / sheet.width(), 0, 0, 0, 12 / sheet.height(), 0, 0, 0, 1];
    const glance = readPixels(transform(bench, sheet, { width: 12, height: 12 }, matrix)).data;
    return { finding, glance, ...sizeOf(photo) };
  });
}

/** An original → the straightened picture and its thumbnail. */
function render(
  skia: SkiaApi,
  input: { original: Uint8Array; cropQuad: Quad; rotation: Rotation },
): { image: Jpeg; thumb: Jpeg } {
  'worklet';
  return atBench(skia, (bench) => {
    const image = straighten(
      bench,
      decode(bench, input.original),
      input.cropQuad,
      input.rotation,
      PICTURE_LONG_SIDE,
    );
    return { image: toJpeg(image, 92), thumb: toJpeg(shrink(bench, image, THUMB_LONG_SIDE), 85) };
  });
}

function resize(skia: SkiaApi, input: { picture: Uint8Array; longSide: number }): Jpeg {
  'worklet';
  return atBench(skia, (bench) => toJpeg(shrink(bench, decode(bench, input.picture), input.longSide), 90));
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

export interface PixelRunner {
  run<Name extends JobName>(name: Name, input: JobInput<Name>): Promise<JobOutput<Name>>;
}
