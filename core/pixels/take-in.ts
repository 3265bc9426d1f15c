import type { SkImage } from '@shopify/react-native-skia';

import type { Bends } from '../base/bends';
import type { Quad } from '../base/geometry';
import { UNCROPPED, type Crop, type Look } from '../base/recipe';
import { checkPiece, type PieceChecks } from './checks/check-piece';
import { findSheet, type Finding } from './finder/find-sheet';
import { forFinder } from './finder/for-finder';
import { withoutMetadata } from './jpeg';
import { JPEG_QUALITY, renderSmall, type Rendered } from './render';
import { shrink } from './resample';
import { traceBetween, traceSides } from './sides/trace-sides';
import {
  decode,
  decodeToSrgb,
  fromPixels,
  sizeOf,
  toJpeg,
  withScope,
  type Jpeg,
  type Pixels,
  type SkiaApi,
  type SkiaScope,
} from './skia';

export const ORIGINAL_LONG_SIDE = 4096;

/** How the cards of a photo begin. */
export interface Start extends Pick<Look, 'rotation' | 'colour' | 'lightHint'> {
  autoCrop: boolean;
}

export interface Card {
  look: Look;
  checks: PieceChecks;
  /** Small, to show until the full picture is made. */
  preview: Rendered;
}

export interface TakenIn {
  original: Jpeg;
  finding: Finding;
  /** Every piece in the photo, in reading order, with its sides traced. */
  found: Crop[];
  /** One for each found piece if they are cropped, or else one for the whole photo. */
  cards: Card[];
}

interface PhotoInput {
  photo: Uint8Array;
  /** It is an upright sRGB JPEG. */
  plain: boolean;
  /** Its compressed pixels may be kept as they are, which loses nothing. */
  keep: boolean;
  /** Without it, no card is made. */
  start?: Start;
}

function search(scope: SkiaScope, photo: SkImage): Pick<TakenIn, 'finding' | 'found'> & { small: Pixels } {
  'worklet';
  const small = forFinder(scope, photo, 'still');
  const finding = findSheet(small, 'still');
  const smallImage = fromPixels(scope, small);
  const found = finding.pieces.map((quad) => traceSides(scope, photo, smallImage, quad));
  return { small, finding, found };
}

/** A photo that Skia reads → the upright sRGB original, the pieces in it, and their cards. */
export function makeOriginal(skia: SkiaApi, { photo, plain, keep, start }: PhotoInput): TakenIn {
  'worklet';
  return withScope(skia, (scope) => {
    const full = plain ? decode(scope, photo) : decodeToSrgb(scope, photo);
    const image = shrink(scope, full, ORIGINAL_LONG_SIDE);
    const bytes = keep && image === full ? withoutMetadata(photo) : null;
    const original = bytes ? { bytes, ...sizeOf(image) } : toJpeg(image, JPEG_QUALITY);
    const { small, finding, found } = search(scope, image);
    if (!start) return { original, finding, found, cards: [] };

    const { autoCrop, rotation, colour, lightHint } = start;
    const cards = (autoCrop && found.length > 0 ? found : [UNCROPPED]).map((crop) => {
      const look = { ...crop, rotation, colour, lightHint };
      const checks = checkPiece(scope, image, small, crop.cropQuad);
      return { look, checks, preview: renderSmall(scope, image, look) };
    });
    return { original, finding, found, cards };
  });
}

/** An original → the pieces in it. */
export function findPieces(skia: SkiaApi, { photo }: { photo: Uint8Array }): Crop[] {
  'worklet';
  return withScope(skia, (scope) => search(scope, decode(scope, photo)).found);
}

/** An original, and corners set by hand → how the sides bend between them. */
export function findBends(skia: SkiaApi, input: { photo: Uint8Array; cropQuad: Quad }): Bends | null {
  'worklet';
  return withScope(skia, (scope) => {
    const photo = decode(scope, input.photo);
    return traceBetween(scope, photo, fromPixels(scope, forFinder(scope, photo, 'still')), input.cropQuad);
  });
}
