import { COLOUR_CHOICES, type ColourChoice } from '../../base/colour';
import type { Size } from '../../base/geometry';
import type { Look } from '../../base/recipe';
import { cornersOf, sketch } from '../resample';
import { sheetIn, smallCopy } from '../sheet';
import { decode, sizeOf, toDataUri, withScope, type Pixels, type SkiaApi } from '../skia';
import { asLit, straighten } from '../straighten';
import { studyLight } from './measure';
import { quantile } from './tone';

const PREVIEW_LONG_SIDE = 720;
const PREVIEW_QUALITY = 88;
/** Two pictures look alike if, at this size, nearly all their values are within this many steps. */
const ALIKE = { size: { width: 24, height: 24 }, share: 0.98, steps: 4 };
/** A picture looks dim if this share of its dodge is stronger than this, which is a gain of an eighth. */
const DIM = { share: 0.2, dodge: 28 };

export interface ColourPreviews extends Size {
  /** A data URI for each choice. Choices that come out alike share one. */
  pictures: Record<ColourChoice, string>;
  unsure: boolean;
}

function lookAlike(one: Pixels, other: Pixels): boolean {
  'worklet';
  return (
    quantile(
      one.data.map((value, at) => Math.abs(value - other.data[at])),
      ALIKE.share,
    ) <= ALIKE.steps
  );
}

/** An original → the piece under each choice of colour, small. */
function previewColours(skia: SkiaApi, input: Look & { original: Uint8Array }): ColourPreviews {
  'worklet';
  return withScope(skia, (scope) => {
    const whole = sheetIn(scope, decode(scope, input.original), input);
    const lightUnder = studyLight(scope, asLit(scope, whole), input);
    const small = smallCopy(scope, whole, PREVIEW_LONG_SIDE);
    const made = COLOUR_CHOICES.map((colour) => {
      const light = lightUnder(colour);
      const picture = straighten(scope, small, {
        rotation: input.rotation,
        longSide: PREVIEW_LONG_SIDE,
        light,
      });
      return { colour, picture, glimpse: sketch(scope, picture, ALIKE.size), unsure: light.report.unsure };
    });
    const pictures = {} as ColourPreviews['pictures'];
    made.forEach(({ colour, picture, glimpse }, index) => {
      const twin = made.slice(0, index).find((earlier) => lookAlike(earlier.glimpse, glimpse));
      pictures[colour] = twin ? pictures[twin.colour] : toDataUri(picture, PREVIEW_QUALITY);
    });
    return { ...sizeOf(made[0].picture), pictures, unsure: made[0].unsure };
  });
}

/** Whether Auto is sure that a finished picture's paper is white, and would make it clearly more so. */
function looksDim(skia: SkiaApi, { thumb }: { thumb: Uint8Array }): boolean {
  'worklet';
  return withScope(skia, (scope) => {
    const sheet = decode(scope, thumb);
    const lit = { photo: sheet, corners: cornersOf(sheet), sheet };
    const { dodge, report } = studyLight(scope, lit, { lightHint: null, cutOut: null })('auto');
    if (!dodge || !report.white || report.unsure) return false;
    return (
      quantile(
        dodge.data.filter((_, at) => at % 4 < 3),
        1 - DIM.share,
      ) > DIM.dodge
    );
  });
}

export const LIGHT_JOBS = { previewColours, looksDim };
