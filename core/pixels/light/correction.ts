import type { ColourChoice, LightHint, Rgb } from '../../base/colour';
import { sketch } from '../resample';
import { fromPixels, type Pixels, type SkiaScope } from '../skia';
import { findHardEdges, traceHardEdges } from './hard-edges';
import { dodgeValue, evenDodge, isRightAlready, pixelsOf, SLIGHT_GAIN } from './maps';
import type { Survey } from './survey';
import { channelsOf, quantile, quantileAt } from './tone';
import type { Verdict } from './verdict';

/** Short of pure white, so that the paper's own grain and the faintest pencil aren't burnt out. */
export const WHITE = 251;
/** sRGB and the camera's own curve press dark tones down by about this many steps, which a gain would multiply. */
const TOE = 32;
/** A smaller lift than this can't be seen. */
const LEAST_LIFT = 0.012;
/** The most that Auto brightens a craft. */
const CRAFT_GAIN = 1.15;

export interface Correction {
  /** A small map, stretched over the flattened sheet as a colour dodge. Null where nothing needs changing. */
  dodge: Pixels | null;
  /** A colour from 0 to 1, screened over that, which brings back the dark tones. */
  lift: Rgb | null;
}

/** All that a correction is worked out from. */
export interface Findings {
  sheet: Pixels;
  survey: Survey;
  paper: Verdict['paper'];
  hint: LightHint | null;
  isCraft: boolean;
}

const NO_CORRECTION: Correction = { dodge: null, lift: null };

/** The same gains all over, as far as they burn nothing out. */
function withinRange({ tones }: Survey, gains: number[]): number[] {
  'worklet';
  const brightest = channelsOf(tones).map((values, channel) => gains[channel] * quantile(values, 0.98));
  return gains.map((gain) => Math.max(1, gain / Math.max(1, Math.max(...brightest) / 255)));
}

/** What undoes the light that the neighbouring sheets were shot in. */
function hintedGains({ survey, paper, hint }: Findings): number[] {
  'worklet';
  if (!hint || paper === 'white') return [1, 1, 1];
  // Only the table shows that the camera exposed them all alike. Without it, just the cast is trusted.
  const white = survey.table ? WHITE : Math.max(...hint);
  return withinRange(
    survey,
    hint.map((value) => white / Math.max(1, value)),
  );
}

function allOver(gains: number[]): Correction {
  'worklet';
  if (Math.max(...gains) < SLIGHT_GAIN.half) return NO_CORRECTION;
  return {
    dodge: pixelsOf({ columns: 8, rows: 8 }, (_, channel) => dodgeValue(1, gains[channel])),
    lift: null,
  };
}

/** Takes the bare paper to one colour all over. */
function evenedTo(scope: SkiaScope, { sheet, survey }: Findings, target: Rgb): Correction {
  'worklet';
  if (isRightAlready(survey, target)) return NO_CORRECTION;
  const edges = findHardEdges(survey);
  const coarse = evenDodge(survey, target);
  const dodge = edges.length > 0 ? sketch(scope, fromPixels(scope, coarse), sheet) : coarse;
  traceHardEdges(survey, edges, sheet, dodge, target);
  const lift = survey.paper.map((values, channel) => {
    const usual = quantileAt(values, survey.bare, 0.4);
    return (TOE * Math.max(0, target[channel] - usual)) / (usual + TOE) / 255;
  }) as Rgb;
  // On any paper but white, a lift would fade the paper too.
  return { dodge, lift: Math.min(...target) >= WHITE && Math.max(...lift) > LEAST_LIFT ? lift : null };
}

/** A model's shading is its shape, and what passes for paper round it is the table, so nothing is evened out. */
function craftGains(findings: Findings, colour: ColourChoice): number[] {
  'worklet';
  const { survey, paper } = findings;
  const brightest = Math.max(1, ...survey.colour);
  const towards = (white: number): number[] => survey.colour.map((value) => white / Math.max(1, value));
  if (colour === 'white') return towards(Math.max(WHITE, brightest));
  if (paper !== 'white') return hintedGains(findings);
  const gain = Math.min(CRAFT_GAIN, WHITE / brightest);
  return withinRange(survey, colour === 'auto' ? towards(gain * brightest) : [gain, gain, gain]);
}

export function correctionFor(scope: SkiaScope, findings: Findings, colour: ColourChoice): Correction {
  'worklet';
  const { survey, paper, isCraft } = findings;
  if (colour === 'asShot' || survey.bare.length === 0) return NO_CORRECTION;
  if (isCraft) return allOver(craftGains(findings, colour));
  const takenAs = colour === 'auto' ? paper : colour;
  if (takenAs === 'white') {
    const white = Math.min(255, Math.max(WHITE, ...survey.colour));
    return evenedTo(scope, findings, [white, white, white]);
  }
  const gains = hintedGains(findings);
  if (takenAs === 'none') return allOver(gains);
  return evenedTo(scope, findings, survey.colour.map((value, channel) => value * gains[channel]) as Rgb);
}
