import type { SkImage } from '@shopify/react-native-skia';

import { capped, type Quad } from '../../base/geometry';
import { sketch } from '../resample';
import { fromPixels, type Pixels, type SkiaScope } from '../skia';
import { isBlurred } from './blur';
import { fingerprintOf } from './fingerprint';
import { GLANCE_SOURCE_SIDE, glanceAt } from './glance';
import { hasGlare } from './glare';

export interface PieceChecks {
  blurred: boolean;
  glare: boolean;
  /** What the piece looks like, to know it again by. */
  fingerprint: string;
}

/** Looks for reasons to take a piece's photo again. `small` is a copy of the photo, about 640 pixels long. */
export function checkPiece(scope: SkiaScope, photo: SkImage, small: Pixels, quad: Quad): PieceChecks {
  'worklet';
  const source = sketch(scope, fromPixels(scope, small), capped(small, GLANCE_SOURCE_SIDE));
  const glance = glanceAt(scope, fromPixels(scope, source), quad);
  return {
    blurred: isBlurred(scope, photo, quad, glance),
    glare: hasGlare(glance),
    fingerprint: fingerprintOf(glance),
  };
}
