import { capped, distance, scaleQuad, WHOLE_PHOTO, type Quad } from '../base/geometry';
import { inspectJpeg, type Inspection } from './jpeg-check';
import { JPEG_QUALITY, ORIGINAL_LONG_SIDE } from './picture-jobs';
import { pngCondition, withoutExif } from './png';
import { warp } from './resample';
import { decodeToSrgb, sizeOf, toJpeg, withScope, type SkiaApi } from './skia';

/** What a file asks for that decoders leave undone. */
export interface Reshaping {
  /** As EXIF numbers it, from 1 to 8. */
  orientation: number;
  /** How much taller than wide a pixel is, once the picture is upright. */
  tallness: number;
}

/** For each orientation, the stored corners that are to be the top left, top right, bottom right and bottom left. */
const UPRIGHT_CORNERS = ['0123', '1032', '2301', '3210', '0321', '3012', '2103', '1230'];

function inspectPhoto(
  _: SkiaApi,
  { bytes, format }: { bytes: Uint8Array; format: 'JPEG' | 'PNG' },
): Inspection {
  'worklet';
  return format === 'JPEG' ? inspectJpeg(bytes) : { condition: pngCondition(bytes) };
}

/** An upright sRGB JPEG with square pixels. The coarser direction is stretched, so no detail is lost. */
function reshapePhoto(
  skia: SkiaApi,
  { photo, orientation, tallness }: Reshaping & { photo: Uint8Array },
): Uint8Array {
  'worklet';
  return withScope(skia, (scope) => {
    const image = decodeToSrgb(scope, orientation > 1 ? withoutExif(photo) : photo);
    const stored = scaleQuad(WHOLE_PHOTO, sizeOf(image));
    const corners = UPRIGHT_CORNERS[orientation - 1].split('').map((corner) => stored[+corner]) as Quad;
    const size = {
      width: distance(corners[0], corners[1]) * Math.max(1, 1 / tallness),
      height: distance(corners[1], corners[2]) * Math.max(1, tallness),
    };
    return toJpeg(warp(scope, image, corners, capped(size, ORIGINAL_LONG_SIDE)), JPEG_QUALITY).bytes;
  });
}

export const IMPORT_JOBS = { inspectPhoto, reshapePhoto };
