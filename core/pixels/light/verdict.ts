import type { LightHint, Rgb } from '../../base/colour';
import { MOTTLE, mottleOf, paperShowing } from './bare-paper';
import { cellsWhere } from './grid';
import type { Survey } from './survey';
import { quantileAt, sameHue, toneOf, type Tone } from './tone';

export interface Verdict {
  /** With `none` it is painted all over, and nothing on it tells the light. */
  paper: 'white' | 'coloured' | 'none';
  unsure: boolean;
}

/** Nothing drawn is brighter than white paper. Glare and glitter are, by this much, on at most these shares of it. */
const OUTSHONE = { by: 0.16, patches: 0.03, strokes: 0.008 };

/** The casts that a camera leaves on white paper in bright light, commonly, and at worst. */
const SLIGHT_CAST = { cool: -0.09, warm: 0.14, tint: 0.036 };
const USUAL_CAST = { cool: -0.13, warm: 0.21, tint: 0.048 };
const STRONG_CAST = { cool: -0.42, warm: 0.7, tint: 0.08 };
/** White paper under a lamp is taken to be no warmer than this, and more so the brighter its red is above `red`. */
const LAMP = { warmth: 0.38, red: 200, perStep: 0.007 };
/** Mean brightness. Cameras expose white paper above `dim`, and a pastel that is above `pastel` is in good light. */
const BRIGHTNESS = { darkest: 95, dim: 130, pastel: 208, bright: 228 };

/** A table is pale if its level is within this of the paper's. */
const PALE_TABLE = 0.35;
const PLAIN_GREY: Tone = [0, 0.03, 0];
/** A stroke of chalk is within this many cells of the paper. */
const STROKE_REACH = 3;

/** By a broad patch, or by strokes such as chalk's, which have the paper on both sides. */
function isOutshone(survey: Survey): boolean {
  'worklet';
  const { blank, bare, columns } = survey;
  const level = survey.tones[0];
  const usual = quantileAt(level, bare, 0.5);
  const isPaper = (cell: number): boolean => Math.abs(level[cell] - usual) < OUTSHONE.by / 2;
  const patches = cellsWhere(survey, (cell) => level[cell] > blank[0][cell] + OUTSHONE.by);
  const strokes = cellsWhere(survey, (cell) => level[cell] > usual + 1.5 * OUTSHONE.by).filter((cell) =>
    [STROKE_REACH, STROKE_REACH * columns].some((step) => isPaper(cell - step) && isPaper(cell + step)),
  );
  return patches.length > OUTSHONE.patches * level.length || strokes.length > OUTSHONE.strokes * level.length;
}

/** Daylight and lamps lie along one line from blue to orange. */
function isWithin(cast: typeof USUAL_CAST, tone: Tone): boolean {
  'worklet';
  const tintOnLine = 0.012 + 0.08 * Math.max(0, tone[1]);
  return tone[1] > cast.cool && tone[1] < cast.warm && Math.abs(tone[2] - tintOnLine) < cast.tint;
}

/** With nothing else to go by: kraft is darker than lamplit white, and a pastel is brighter than white in shade. */
function leansWhite(colour: Rgb, brightness: number): boolean {
  'worklet';
  const tone = toneOf(colour);
  if (tone[1] < SLIGHT_CAST.warm)
    return brightness < BRIGHTNESS.pastel && isWithin({ ...STRONG_CAST, tint: 0.056 }, tone);
  return isWithin(
    { ...USUAL_CAST, warm: LAMP.warmth + LAMP.perStep * Math.max(0, colour[0] - LAMP.red) },
    tone,
  );
}

export function judgePaper(survey: Survey, hint: LightHint | null): Verdict {
  'worklet';
  const showing = paperShowing(survey);
  if (showing === 'none') return { paper: 'none', unsure: false };
  const answer = (white: boolean, unsure: boolean): Verdict => ({
    paper: white ? 'white' : showing === 'plenty' && mottleOf(survey) < MOTTLE.flat ? 'coloured' : 'none',
    unsure,
  });
  const { colour } = survey;
  const tone = toneOf(colour);
  const table = survey.table && toneOf(survey.table);
  const brightness = (colour[0] + colour[1] + colour[2]) / 3;
  if (brightness < BRIGHTNESS.darkest || !isWithin(STRONG_CAST, tone) || isOutshone(survey))
    return answer(false, false);
  if (table && table[0] > tone[0] + OUTSHONE.by) return answer(false, true);
  const isUsual = isWithin(brightness > BRIGHTNESS.bright ? SLIGHT_CAST : USUAL_CAST, tone);
  if (isUsual && brightness > BRIGHTNESS.dim && (tone[1] > SLIGHT_CAST.cool || showing === 'some'))
    return answer(true, false);

  if (hint) {
    const isLikeNeighbours = sameHue(tone, toneOf(hint)) && toneOf(hint)[0] < tone[0] + OUTSHONE.by;
    // Only the table shows that the light hasn't changed since they were shot.
    return answer(isLikeNeighbours, !isLikeNeighbours && !table);
  }
  // A stretch of pale blue is more often a sky than paper in the shade.
  if (showing === 'some' && (tone[1] < 0 || mottleOf(survey) > MOTTLE.smooth)) return answer(false, true);
  // A cast falls on the table too. Brown is no proof of that, since wood and kraft share it.
  const paleTable = table && table[0] > tone[0] - PALE_TABLE ? table : null;
  if (paleTable && sameHue(tone, paleTable) && tone[1] < LAMP.warmth)
    return answer(true, brightness < BRIGHTNESS.dim || tone[1] > SLIGHT_CAST.warm);
  if (paleTable && !isUsual && sameHue(paleTable, PLAIN_GREY)) return answer(false, true);
  return answer(leansWhite(colour, brightness), true);
}
