import type { Quad, Size } from '../../base/geometry';
import type { Pixels } from '../skia';
import { likelyBoxes } from './boxes';
import type { Thoroughness } from './efforts';
import { gatherEvidence, withLines, type Evidence } from './evidence';
import { findIslands } from './islands';
import { createJudges } from './judges';
import type { Verdict } from './network';
import { isUncropped, searchOutlines, type Outline } from './outlines';
import { overlapOf, toFractions } from './overlap';
import { isSearchable, makeSmallPhoto } from './small-photo';
import { fromWindow, windowAround, type Window } from './window';

/** An outline, with the judge's verdict on it. */
export interface Candidate extends Verdict {
  /** As fractions of the photo. */
  quad: Quad;
  /** For each side, whether it is only the border of what was looked at. */
  isFrame: boolean[];
}

export interface Look {
  /** Rival outlines of the main piece. Keeping everything is always one of them. */
  finalists: Candidate[];
  /** Searches on, for pieces of any size anywhere. */
  findBoxes(): Candidate[];
  findIslands(): Quad[];
}

/** Outlines that overlap by less than this are of different things. */
export const SAME_PIECE = 0.35;
/** The whole photo is a safe answer, but seldom one side away from the right one. */
const POOR_START = 4;

export function lookAt(seen: Evidence, window: Window, photo: Size, thoroughness: Thoroughness): Look {
  'worklet';
  const evidence = withLines(seen, thoroughness.lines);
  const judges = createJudges(evidence);
  const guide = (outline: Outline): number =>
    judges[thoroughness.guide](outline).score - (isUncropped(outline) ? POOR_START : 0);
  const toCandidate = (outline: Outline): Candidate => ({
    ...judges.judge(outline),
    quad: fromWindow(toFractions(outline.corners, evidence.small), window, photo),
    isFrame: outline.lines.map(({ isFrame }) => isFrame),
  });
  return {
    finalists: searchOutlines(evidence, thoroughness, guide)
      .filter(({ outline }, place) => place < thoroughness.finalists || isUncropped(outline))
      .map(({ outline }) => toCandidate(outline)),
    findBoxes: () => likelyBoxes(evidence, thoroughness, judges.scout).map(toCandidate),
    findIslands: () => findIslands(evidence.regions).map((quad) => fromWindow(quad, window, photo)),
  };
}

export function lookThrough(pixels: Pixels, window: Window, thoroughness: Thoroughness): Look {
  'worklet';
  return lookAt(
    gatherEvidence(makeSmallPhoto(pixels, window, thoroughness.smallSide)),
    window,
    pixels,
    thoroughness,
  );
}

/** The outlines of one piece that are found from closer. */
export function closeUp(pixels: Pixels, rough: Quad, thoroughness: Thoroughness): Candidate[] {
  'worklet';
  const window = windowAround(rough, pixels);
  if (!isSearchable(window, thoroughness.smallSide)) return [];
  const { left, top, width, height } = window;
  const atBorder = [top === 0, left + width === pixels.width, top + height === pixels.height, left === 0];
  return lookThrough(pixels, window, thoroughness).finalists.filter(
    ({ quad, isFrame }) =>
      overlapOf(quad, rough) > SAME_PIECE && isFrame.every((cut, side) => !cut || atBorder[side]),
  );
}
