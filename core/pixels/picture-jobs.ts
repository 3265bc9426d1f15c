import { JPEG_QUALITY, render, renderPreview } from './render';
import { shrink } from './resample';
import { decode, toJpeg, withScope, type Jpeg, type SkiaApi } from './skia';
import { findBends, findPieces, makeOriginal } from './take-in';

export { JPEG_QUALITY };
export { ORIGINAL_LONG_SIDE } from './take-in';

function resize(skia: SkiaApi, input: { picture: Uint8Array; longSide: number }): Jpeg {
  'worklet';
  return withScope(skia, (scope) =>
    toJpeg(shrink(scope, decode(scope, input.picture), input.longSide), JPEG_QUALITY),
  );
}

export const PICTURE_JOBS = { makeOriginal, findPieces, findBends, render, renderPreview, resize };
