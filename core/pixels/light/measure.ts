import type { SkImage } from '@shopify/react-native-skia';

import type { ColourChoice, LightReport } from '../../base/colour';
import { fitInside, partOf, type Quad } from '../../base/geometry';
import type { Look } from '../../base/recipe';
import { probe, sketch } from '../resample';
import { sizeOf, type Pixels, type SkiaScope } from '../skia';
import { paperShowing } from './bare-paper';
import { CELL, readCells } from './cells';
import { correctionFor, WHITE, type Correction } from './correction';
import { smoothSides } from './edges';
import { likelyPapers } from './lit-paper';
import { pixelsOf } from './maps';
import { surveySheet, type Survey } from './survey';
import { TABLE_REACH } from './table';
import { judgePaper } from './verdict';

/** The flattened sheet is measured at this size. */
export const LIGHT_LONG_SIDE = 512;
/** The sheet with the table round it is sampled at this size. */
const AROUND = { width: 96, height: 96 };
/** Coloured paper shows in one stretch over at least this share of the sheet. */
const LEAST_MOUNT = 0.3;

export interface LitSheet {
  /** The photo, or a small copy of it. */
  photo: SkImage;
  /** The sheet's corners, in the pixels of `photo`. */
  corners: Quad;
  /** The flattened sheet, whose top left is the first corner. Transparent where it lay outside the photo. */
  sheet: SkImage;
}

export interface Light extends Correction {
  /** A small map of the sheet with nothing drawn on it, as the camera would have seen it. */
  blank: Pixels;
  report: LightReport;
}

/** The flattened sheet, and a rougher copy that reaches past it to the table. */
export interface Samples {
  sheet: Pixels;
  around: Pixels;
}

export function samplesOf(scope: SkiaScope, lit: LitSheet): Samples {
  'worklet';
  const { width, height } = fitInside(sizeOf(lit.sheet), { width: LIGHT_LONG_SIDE, height: LIGHT_LONG_SIDE });
  const whole = (length: number): number => Math.max(CELL, Math.round(length));
  const sheet = sketch(scope, lit.sheet, { width: whole(width), height: whole(height) });
  const [near, far] = [-TABLE_REACH, 1 + TABLE_REACH];
  const wider = partOf(lit.corners, { left: near, top: near, right: far, bottom: far });
  return { sheet, around: probe(scope, lit.photo, wider, AROUND) };
}

/** The palest stretch is the paper, unless it is only something stuck or painted on a coloured sheet. */
export function bestSurvey({ sheet, around }: Samples): Survey {
  'worklet';
  const cells = readCells(sheet);
  const smooth = smoothSides(cells);
  const { palest, largest } = likelyPapers(cells, smooth);
  const asPale = surveySheet(cells, smooth, palest, around);
  if (largest === palest || largest.length < LEAST_MOUNT * smooth.length || paperShowing(asPale) === 'plenty')
    return asPale;
  const asMount = surveySheet(cells, smooth, largest, around);
  return paperShowing(asMount) === 'plenty' ? asMount : asPale;
}

/** Looks at a sheet once, and gives its light under any choice of colour. */
export function studyLight(
  scope: SkiaScope,
  lit: LitSheet,
  { lightHint, cutOut }: Pick<Look, 'lightHint' | 'cutOut'>,
): (colour: ColourChoice) => Light {
  'worklet';
  const samples = samplesOf(scope, lit);
  const survey = bestSurvey(samples);
  const { paper, unsure } = judgePaper(survey, lightHint);
  const findings = { sheet: samples.sheet, survey, paper, hint: lightHint, isCraft: !!cutOut };
  const blank = pixelsOf(survey, (cell, channel) =>
    survey.bare.length > 0 ? survey.paper[channel][cell] : WHITE,
  );
  const report = {
    unsure: unsure && !cutOut,
    white: paper === 'white' && !cutOut ? survey.colour : null,
    table: survey.table,
  };
  return (colour) => ({ ...correctionFor(scope, findings, colour), blank, report });
}

export function measureLight(
  scope: SkiaScope,
  lit: LitSheet,
  look: Pick<Look, 'colour' | 'lightHint' | 'cutOut'>,
): Light {
  'worklet';
  return studyLight(scope, lit, look)(look.colour);
}
