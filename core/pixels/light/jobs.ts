import type { ColourChoice } from '../../base/colour';
import type { Size } from '../../base/geometry';
import type { Look } from '../../base/recipe';
import { cornersOf } from '../resample';
import { sheetIn, smallCopy } from '../sheet';
import { decode, sizeOf, withScope, type SkiaApi } from '../skia';
import { asLit, straighten } from '../straighten';
import { measureLight } from './measure';

const PREVIEW_LONG_SIDE = 720;
const PREVIEW_QUALITY = 88;
const FORMAT_JPEG = 3;

export interface ColourPreviews extends Size {
  /** A data URI for each choice. Choices that come out alike share one. */
  pictures: Record<ColourChoice, string>;
  unsure: boolean;
}

/** An original → the piece under each choice of colour, small. */
function previewColours(skia: SkiaApi, input: Look & { original: Uint8Array }): ColourPreviews {
  'worklet';
  return withScope(skia, (scope) => {
    const whole = sheetIn(scope, decode(scope, input.original), input);
    const lit = asLit(scope, whole);
    const small = smallCopy(scope, whole, PREVIEW_LONG_SIDE);
    const [auto, white, coloured, asShot] = (['auto', 'white', 'coloured', 'asShot'] as const).map(
      (colour) => {
        const light = measureLight(scope, lit, { ...input, colour });
        const sheet = straighten(scope, small, {
          rotation: input.rotation,
          longSide: PREVIEW_LONG_SIDE,
          light,
        });
        return {
          ...sizeOf(sheet),
          uri: `data:image/jpeg;base64,${sheet.encodeToBase64(FORMAT_JPEG, PREVIEW_QUALITY)}`,
        };
      },
    );
    const pictures = { auto: auto.uri, white: white.uri, coloured: coloured.uri, asShot: asShot.uri };
    return { width: auto.width, height: auto.height, pictures, unsure: false };
  });
}

/** Whether Auto would make a finished picture clearly brighter or whiter. */
function looksDim(skia: SkiaApi, { thumb }: { thumb: Uint8Array }): boolean {
  'worklet';
  return withScope(skia, (scope) => {
    const sheet = decode(scope, thumb);
    const lit = { photo: sheet, corners: cornersOf(sheet), sheet };
    const { white } = measureLight(scope, lit, { colour: 'auto', lightHint: null }).report;
    return !!white && Math.min(...white) < 225;
  });
}

export const LIGHT_JOBS = { previewColours, looksDim };
