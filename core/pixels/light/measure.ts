import type { SkImage } from '@shopify/react-native-skia';

import type { ColourChoice, LightHint, LightReport, Rgb } from '../../base/colour';
import { fitInside, partOf, type Quad } from '../../base/geometry';
import type { Look } from '../../base/recipe';
import { probe, sketch } from '../resample';
import { fromPixels, sizeOf, type Pixels, type SkiaScope } from '../skia';
import { CELL, readCells, smoothSides } from './cells';
import { hardEdgeCells, traceHardEdges } from './hard-edges';
import { likelyPapers } from './lit-paper';
import { dodgeValue, evenDodge, isRightAlready, pixelsOf } from './maps';
import { surveySheet, type Survey } from './survey';
import { TABLE_REACH } from './table';
import { channelsOf, quantile } from './tone';
import { judgePaper, paperShowing } from './verdict';

/** The flattened sheet is measured at this size. */
export const LIGHT_LONG_SIDE = 512;
const AROUND = { width: 96, height: 96 };
/** Short of pure white, so that the paper's own grain and the faintest pencil aren't burnt out. */
const WHITE = 251;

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

/** The gains that undo the light of a hint, as far as they burn nothing out. */
function gainsFor(hint: LightHint | null, { tones, table }: Survey): Rgb {
  'worklet';
  if (!hint) return [1, 1, 1];
  // Only the table shows that the camera exposed the neighbours alike.
  const gains = hint.map((value) => (table ? WHITE : Math.max(...hint)) / Math.max(1, value));
  const brightest = channelsOf(tones).map((values, channel) => gains[channel] * quantile(values, 0.98));
  return gains.map((gain) => Math.max(1, gain / Math.max(1, Math.max(...brightest) / 255))) as Rgb;
}

function dodgeTo(scope: SkiaScope, sheet: Pixels, survey: Survey, target: Rgb): Pixels | null {
  'worklet';
  if (survey.bare.length === 0 || isRightAlready(survey, target)) return null;
  const coarse = evenDodge(survey, target);
  const edges = hardEdgeCells(survey);
  if (edges.length === 0) return coarse;
  const fine = sketch(scope, fromPixels(scope, coarse), sheet);
  traceHardEdges(survey, edges, sheet, fine, target);
  return fine;
}

export function studyPixels(
  scope: SkiaScope,
  sheet: Pixels,
  around: Pixels,
  hint: LightHint | null,
): (colour: ColourChoice) => Light {
  'worklet';
  const cells = readCells(sheet);
  const smooth = smoothSides(cells);
  const { palest, largest } = likelyPapers(cells, smooth);
  const asWhite = surveySheet(cells, smooth, palest, around);
  // Something pale may be stuck or painted on coloured paper.
  const mayBeMount =
    largest !== palest && largest.length > 0.4 * smooth.length && paperShowing(asWhite) === 'none';
  const survey = mayBeMount ? surveySheet(cells, smooth, largest, around) : asWhite;
  const { paper, unsure } = judgePaper(survey, hint);
  const blank = pixelsOf(survey, (cell, channel) =>
    survey.bare.length > 0 ? survey.paper[channel][cell] : WHITE,
  );
  const report = { unsure, white: paper === 'white' ? survey.colour : null, table: survey.table };

  const dodgeFor = (colour: ColourChoice): Pixels | null => {
    if (colour === 'asShot') return null;
    if (colour === 'white' || (colour === 'auto' && paper === 'white')) {
      const white = Math.max(WHITE, ...survey.colour);
      return dodgeTo(scope, sheet, paper === 'none' ? asWhite : survey, [white, white, white]);
    }
    const gains = gainsFor(paper === 'white' ? null : hint, survey);
    if (colour === 'coloured' || paper === 'coloured')
      return dodgeTo(
        scope,
        sheet,
        survey,
        survey.colour.map((value, channel) => value * gains[channel]) as Rgb,
      );
    return Math.max(...gains) < 1.03
      ? null
      : pixelsOf({ columns: 1, rows: 1 }, (_, channel) => dodgeValue(1, gains[channel]));
  };
  return (colour) => ({ dodge: dodgeFor(colour), blank, report });
}

/** Looks at a sheet once, and gives its light under any choice of colour. */
export function studyLight(
  scope: SkiaScope,
  { photo, corners, sheet }: LitSheet,
  hint: LightHint | null,
): (colour: ColourChoice) => Light {
  'worklet';
  const { width, height } = fitInside(sizeOf(sheet), { width: LIGHT_LONG_SIDE, height: LIGHT_LONG_SIDE });
  const inCells = (length: number): number => CELL * Math.max(1, Math.round(length / CELL));
  const wider = partOf(corners, {
    left: -TABLE_REACH,
    top: -TABLE_REACH,
    right: 1 + TABLE_REACH,
    bottom: 1 + TABLE_REACH,
  });
  return studyPixels(
    scope,
    sketch(scope, sheet, { width: inCells(width), height: inCells(height) }),
    probe(scope, photo, wider, AROUND),
    hint,
  );
}

export function measureLight(
  scope: SkiaScope,
  lit: LitSheet,
  { colour, lightHint }: Pick<Look, 'colour' | 'lightHint'>,
): Light {
  'worklet';
  return studyLight(scope, lit, lightHint)(colour);
}
