import type { Look } from '../base/recipe';
import { findSheet, type Finding } from './finder/find-sheet';
import { forFinder } from './finder/for-finder';
import { jpegFrame, withoutMetadata } from './jpeg';
import { shrink } from './resample';
import { decode, decodeToSrgb, sizeOf, toJpeg, withScope, type Jpeg, type SkiaApi } from './skia';
import { straighten } from './straighten';

export const ORIGINAL_LONG_SIDE = 4096;
export const JPEG_QUALITY = 92;
const PICTURE_LONG_SIDE = 3000;
const THUMB_LONG_SIDE = 400;
const THUMB_QUALITY = 85;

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

export const PICTURE_JOBS = { makeOriginal, render, resize };
