import { isConvex, scaleQuad, type Quad } from '../../base/geometry';
import type { Pixels } from '../skia';
import { chooseOutline, type Choice } from './choose';
import { THOROUGHNESS } from './efforts';
import { gatherEvidence, withLines, type Evidence } from './evidence';
import { createJudges, type Judges } from './judges';
import { settle, toLine, type Line } from './lines';
import { lookAt, type Candidate } from './look';
import { outlineOf } from './outlines';
import { overlapOf, toFractions } from './overlap';
import { areSeveral, mayHaveCompany, separate } from './pieces';
import { makeSmallPhoto } from './small-photo';
import { traceOutline } from './trace';
import { wholeWindow } from './window';

/** The verdicts that keep a tracked outline. Otherwise the frame is searched afresh. */
const STILL_A_PIECE = -0.5;
const STILL_EXACT = 0.5;
const SAME_OUTLINE = 0.9;
/** A side this near the photo's border at both ends is that border. */
const ON_BORDER = 0.004;
const SURE_VERDICT = 2;

function onBorders(quad: Quad): boolean[] {
  'worklet';
  return quad.map((corner, side) =>
    [corner, quad[(side + 1) % 4]].every(({ x, y }) => Math.abs([y, x - 1, y - 1, x][side]) < ON_BORDER),
  );
}

/** The line of edge points under each side of an outline. */
function linesUnder({ small, axes }: Evidence, quad: Quad, isFrame: boolean[]): Line[] {
  'worklet';
  const corners = scaleQuad(quad, small);
  return corners.map((corner, side) => {
    const [from, to] = [corner, corners[(side + 1) % 4]]
      .map(({ x, y }) =>
        side % 2 ? { along: y - 0.5, across: x - 0.5 } : { along: x - 0.5, across: y - 0.5 },
      )
      .sort((a, b) => a.along - b.along);
    const slope = (to.across - from.across) / Math.max(1, to.along - from.along);
    const course = { offset: from.across - slope * from.along, slope };
    const { edges } = axes[side % 2];
    if (!isFrame[side]) settle(edges, course, new Uint16Array(edges.cuts), from.along, to.along);
    return toLine(edges, course, isFrame[side]);
  });
}

const withChance = (candidate: Candidate): Choice => {
  'worklet';
  return { ...candidate, right: 1 / (1 + Math.exp(-candidate.exact - 1)) };
};

/** The last frame's piece, where it is now. Null if no piece is near. */
function follow(pixels: Pixels, evidence: Evidence, { judge }: Judges, last: Quad): Candidate | null {
  'worklet';
  const isFrame = onBorders(last);
  const settledOn = (rough: Quad): Candidate | null => {
    const outline = outlineOf(linesUnder(evidence, rough, isFrame));
    const quad = toFractions(outline.corners, evidence.small);
    return isConvex(quad) && overlapOf(quad, rough) > SAME_OUTLINE
      ? { ...judge(outline), quad, isFrame }
      : null;
  };
  const stayed = settledOn(last);
  if (stayed && stayed.exact > SURE_VERDICT) return stayed;
  const moved = settledOn(traceOutline(pixels, last, isFrame, 'moved'));
  return moved && (!stayed || moved.score > stayed.score) ? moved : stayed;
}

/** Follows every piece, or none if any of them is lost. */
function track(pixels: Pixels, evidence: Evidence, previous: Quad[]): Choice[] {
  'worklet';
  // The judge knows a piece among others by the lines round it.
  const judges = createJudges(previous.length > 1 ? withLines(evidence, THOROUGHNESS.live.lines) : evidence);
  const tracked: Candidate[] = [];
  for (const last of previous) {
    const now = follow(pixels, evidence, judges, last);
    if (!now || now.piece < STILL_A_PIECE) return [];
    tracked.push(now);
  }
  const holds =
    tracked.length === 1 ? tracked[0].exact > STILL_EXACT : separate(tracked).length === tracked.length;
  return holds ? tracked.map(withChance) : [];
}

/** Tracks the last frame's pieces where it can, and takes one brief look otherwise. */
export function searchLive(pixels: Pixels, previous: Quad[]): Choice[] {
  'worklet';
  const window = wholeWindow(pixels);
  const evidence = gatherEvidence(makeSmallPhoto(pixels, window, THOROUGHNESS.live.smallSide));
  const tracked = track(pixels, evidence, previous);
  if (tracked.length > 0) return tracked;

  const look = lookAt(evidence, window, pixels, THOROUGHNESS.live);
  const choice = chooseOutline([{ finalists: look.finalists, say: 1 }]);
  if (!mayHaveCompany(choice, look)) return [choice];
  const candidates = look.finalists.concat(look.findBoxes());
  const pieces = separate(candidates.filter(({ piece }) => piece > 0));
  return areSeveral(pieces, candidates) ? pieces.map(withChance) : [choice];
}
