import type { SkImage } from '@shopify/react-native-skia';

import type { Size } from '../base/geometry';
import type { Look } from '../base/recipe';
import { jpegFrame, withoutMetadata } from './jpeg';
import { LIGHT_LONG_SIDE, type Light } from './light/measure';
import { shrink } from './resample';
import { sheetIn, smallCopy } from './sheet';
import {
  decode,
  sizeOf,
  toDataUri,
  toJpeg,
  withScope,
  type Jpeg,
  type SkiaApi,
  type SkiaScope,
} from './skia';
import { lightOn, straighten } from './straighten';

export const JPEG_QUALITY = 92;
const PICTURE_LONG_SIDE = 3000;
const PREVIEW_LONG_SIDE = 1200;
const THUMB_LONG_SIDE = 400;
const THUMB_QUALITY = 85;

export interface Rendered {
  image: Jpeg;
  thumb: Jpeg;
  /** Null where the light wasn't measured. */
  light: Light | null;
}

/** An original → the finished picture and its thumbnail. `light` spares measuring it again. */
export function render(skia: SkiaApi, input: Look & { original: Uint8Array; light?: Light }): Rendered {
  'worklet';
  return withScope(skia, (scope) => {
    const { original, rotation } = input;
    const photo = decode(scope, original);
    const sheet = sheetIn(scope, photo, input);
    const light = input.light ?? lightOn(scope, sheet, input);
    const picture = straighten(scope, sheet, { rotation, longSide: PICTURE_LONG_SIDE, light });
    const bytes = picture === photo && jpegFrame(original)?.ordinary ? withoutMetadata(original) : null;
    return {
      image: bytes ? { bytes, ...sizeOf(picture) } : toJpeg(picture, JPEG_QUALITY),
      thumb: toJpeg(shrink(scope, picture, THUMB_LONG_SIDE), THUMB_QUALITY),
      light,
    };
  });
}

/** The same picture, drawn from the small copy that its light is measured on. It serves as its own thumbnail. */
export function renderSmall(scope: SkiaScope, photo: SkImage, look: Look): Rendered {
  'worklet';
  const sheet = smallCopy(scope, sheetIn(scope, photo, look), LIGHT_LONG_SIDE);
  const light = lightOn(scope, sheet, look);
  const picture = straighten(scope, sheet, { rotation: look.rotation, longSide: LIGHT_LONG_SIDE, light });
  const image = toJpeg(picture, THUMB_QUALITY);
  return { image, thumb: image, light };
}

/** An original → the picture at about a screen's size, unturned. */
export function renderPreview(skia: SkiaApi, input: Look & { original: Uint8Array }): Size & { uri: string } {
  'worklet';
  return withScope(skia, (scope) => {
    const sheet = sheetIn(scope, decode(scope, input.original), input);
    const finish = { rotation: 0, longSide: PREVIEW_LONG_SIDE, light: lightOn(scope, sheet, input) } as const;
    const picture = straighten(scope, smallCopy(scope, sheet, PREVIEW_LONG_SIDE), finish);
    return { ...sizeOf(picture), uri: toDataUri(picture, JPEG_QUALITY) };
  });
}
