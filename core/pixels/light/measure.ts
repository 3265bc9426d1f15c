import type { SkImage } from '@shopify/react-native-skia';

import type { LightReport } from '../../base/colour';
import type { Quad } from '../../base/geometry';
import type { Look } from '../../base/recipe';
import { sketch } from '../resample';
import type { Pixels, SkiaScope } from '../skia';
import { blankSheet, CELLS, surveyPaper, whiteningDodge } from './paper';

/** The flattened sheet is measured at this size. */
export const LIGHT_LONG_SIDE = 512;

export interface LitSheet {
  /** The photo, or a small copy of it. */
  photo: SkImage;
  /** The sheet's corners, in the pixels of `photo`. */
  corners: Quad;
  /** The flattened sheet, whose top left is the first corner. Transparent where it lay outside the photo. */
  sheet: SkImage;
}

/** Plain data. Both maps are small, and are stretched over the whole of the flattened sheet. */
export interface Light {
  /** Drawn as a colour dodge, it takes the light out. Null where nothing needs changing. */
  dodge: Pixels | null;
  /** The sheet with nothing drawn on it, as the camera would have seen it. */
  blank: Pixels;
  report: LightReport;
}

export function measureLight(
  scope: SkiaScope,
  { sheet }: LitSheet,
  { colour }: Pick<Look, 'colour' | 'lightHint'>,
): Light {
  'worklet';
  const paper = surveyPaper(sketch(scope, sheet, { width: CELLS, height: CELLS }));
  return {
    dodge: colour === 'white' || (colour !== 'asShot' && paper.white) ? whiteningDodge(paper) : null,
    blank: blankSheet(paper),
    report: { unsure: false, white: paper.white ? paper.colour : null, table: null },
  };
}
