import { isConvex, type Quad } from '../../base/geometry';
import type { Pixels } from '../skia';
import { chooseOutline } from './choose';
import { EFFORTS, type Effort } from './efforts';
import { gatherEvidence } from './evidence';
import { createDescriber } from './features';
import { createJudge } from './judge';
import { searchOutlines } from './outlines';
import { areaInView } from './overlap';
import { makeSmallPhoto } from './small-photo';
import { traceOutline } from './trace';
import { WEIGHTS } from './weights';

export type { Effort };

export interface Finding {
  /** The largest piece's corners as fractions of the photo, which may lie outside it. Null keeps the whole frame. */
  quad: Quad | null;
  /** Every separate piece, in reading order. `quad` is one of them. Empty when there is no sheet. */
  pieces: Quad[];
  /** The user should check this answer. */
  doubtful: boolean;
}

/** Callers shrink a photo to this size first. Any size works, but more pixels add nothing. */
export const FINDER_LONG_SIDE: Record<Effort, number> = { live: 320, still: 640 };

const SMALLEST_SIDE = 24;
const SURE = 0.8;
const NOTHING_TO_CROP = 0.99;

/** Finds the sheets in a photo. `previous` is the last live frame's pieces. docs/edge-finder.md describes the stages. */
export function findSheet(pixels: Pixels, effort: Effort, previous: Quad[] = []): Finding {
  'worklet';
  const settings = EFFORTS[effort];
  const small = makeSmallPhoto(pixels, settings.smallSide);
  if (Math.min(small.width, small.height) < SMALLEST_SIDE) return { quad: null, pieces: [], doubtful: false };

  const evidence = gatherEvidence(small, settings.lines);
  const describe = createDescriber(evidence);
  const judge = createJudge(WEIGHTS);
  const ranked = searchOutlines(evidence, settings, (picks, corners) => {
    const description = describe(picks, corners);
    return judge(description) - description.handicap;
  });
  const choice = chooseOutline(ranked, small);

  const isFrame = choice.picks.map((pick, side) => evidence.axes[side % 2].lines[pick].isFrame);
  const traced = traceOutline(pixels, choice.quad, isFrame);
  const quad = [traced, choice.quad].find(isConvex);
  const pieces = quad && areaInView(quad) < NOTHING_TO_CROP ? [quad] : [];
  return { quad: pieces[0] ?? null, pieces, doubtful: choice.right < SURE };
}
