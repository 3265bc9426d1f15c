import type { SkImage } from '@shopify/react-native-skia';

import { capped } from '../../base/geometry';
import { sketch } from '../resample';
import { sizeOf, type Pixels, type SkiaScope } from '../skia';
import { FINDER_LONG_SIDE, type Effort } from './find-sheet';

/** A photo at the size that the finder wants. */
export function forFinder(scope: SkiaScope, photo: SkImage, effort: Effort): Pixels {
  'worklet';
  return sketch(scope, photo, capped(sizeOf(photo), FINDER_LONG_SIDE[effort]));
}
