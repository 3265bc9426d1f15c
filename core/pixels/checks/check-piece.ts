import type { SkImage } from '@shopify/react-native-skia';

import type { Quad } from '../../base/geometry';
import type { Pixels, SkiaScope } from '../skia';
import { isBlurred } from './blur';
import { fingerprintOf } from './fingerprint';
import { forGlances, glanceAt } from './glance';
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
  const glance = glanceAt(scope, forGlances(scope, small), quad);
  return {
    blurred: isBlurred(scope, photo, quad, glance),
    glare: hasGlare(glance),
    fingerprint: fingerprintOf(glance),
  };
}
