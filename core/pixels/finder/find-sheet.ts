import { isConvex, type Quad } from '../../base/geometry';
import type { Pixels } from '../skia';
import { THOROUGHNESS } from './efforts';
import { searchLive } from './live';
import { areaInView } from './overlap';
import { inReadingOrder, MOST_PIECES } from './pieces';
import { isSearchable } from './small-photo';
import { searchStill } from './still';
import { traceOutline } from './trace';

/** A live frame is searched briefly, a still thoroughly. */
export type Effort = 'live' | 'still';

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

const SURE = 0.8;
const NOTHING_TO_CROP = 0.98;

/** Finds the sheets in a photo. `previous` is the last live frame's pieces. docs/edge-finder.md describes the stages. */
export function findSheet(pixels: Pixels, effort: Effort, previous: Quad[] = []): Finding {
  'worklet';
  if (!isSearchable(pixels, THOROUGHNESS.live.smallSide)) return { quad: null, pieces: [], doubtful: false };
  const choices = effort === 'live' ? searchLive(pixels, previous) : searchStill(pixels);
  const quads = choices
    .slice(0, MOST_PIECES)
    .flatMap(({ quad, isFrame }) =>
      [traceOutline(pixels, quad, isFrame, 'bent'), quad].filter(isConvex).slice(0, 1),
    )
    .filter((quad) => areaInView(quad) < NOTHING_TO_CROP)
    .sort((a, b) => areaInView(b) - areaInView(a));
  return {
    quad: quads[0] ?? null,
    pieces: inReadingOrder(quads),
    doubtful: choices.length > MOST_PIECES || choices.some(({ right }) => right < SURE),
  };
}
