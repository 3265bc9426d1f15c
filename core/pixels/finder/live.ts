import { isConvex, scaleQuad, type Quad } from '../../base/geometry';
import type { Pixels } from '../skia';
import { chooseOutline, type Choice } from './choose';
import { THOROUGHNESS } from './efforts';
import { gatherEvidence, withLines, type Evidence } from './evidence';
import { createJudges, type Judges } from './judges';
import { settle, supportBetween, toLine, type Line } from './lines';
import { lookAt, type Candidate } from './look';
import { outlineOf, type Outline } from './outlines';
import { areaInView, grown, overlapOf, toFractions } from './overlap';
import { areSeveral, mayHaveCompany, separate } from './pieces';
import { makeSmallPhoto } from './small-photo';
import { traceOutline } from './trace';
import { wholeWindow } from './window';

/** The verdicts that keep a tracked outline. Otherwise the frame is searched afresh. */
const STILL_A_PIECE = -0.5;
const STILL_EXACT = 0.5;
/** An outline that is still this exact hasn't moved. */
const UNMOVED = 2;
const SAME_OUTLINE = 0.9;
const LOOSE = { area: 0.2, strip: 0.06, strongEdges: 8 };
/** A side this near the photo's border at both ends is that border. */
const ON_BORDER = 0.004;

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

/** With no rivals to weigh it against, its chance comes from its own verdict. The trace will better those odds. */
function withChance(candidate: Candidate): Choice {
  'worklet';
  return { ...candidate, right: 1 / (1 + Math.exp(-candidate.exact - 1)) };
}

function weakestSide({ lines, corners }: Outline): number {
  'worklet';
  const supports = lines.map((line, side) => {
    const ends = [corners[side], corners[(side + 1) % 4]].map(({ x, y }) => (side % 2 ? y : x));
    return supportBetween(line, Math.min(...ends), Math.max(...ends));
  });
  return Math.min(...supports);
}

/** The outline of a piece that is somewhere near this one, if there is one. */
function follow(pixels: Pixels, evidence: Evidence, { judge }: Judges, last: Quad): Candidate | undefined {
  'worklet';
  const isFrame = onBorders(last);
  // A small piece is easily outlined with a strip of table. A start from further in finds its own, stronger edge.
  const mayBeLoose = areaInView(last) < LOOSE.area && !isFrame.includes(true);
  const settledOn = (rough: Quad): (Candidate & { fit: number })[] => {
    const outline = outlineOf(linesUnder(evidence, rough, isFrame));
    const quad = toFractions(outline.corners, evidence.small);
    if (!isConvex(quad) || !(overlapOf(quad, rough) > SAME_OUTLINE)) return [];
    const verdict = judge(outline);
    const fit = verdict.score + (mayBeLoose ? LOOSE.strongEdges * weakestSide(outline) : 0);
    return [{ ...verdict, quad, isFrame, fit }];
  };
  const stayed = settledOn(last);
  if (stayed[0]?.exact > UNMOVED) return stayed[0];
  const starts = mayBeLoose ? [last, grown(last, -LOOSE.strip)] : [last];
  const moved = starts.flatMap((start) =>
    settledOn(traceOutline(pixels, start, isFrame, mayBeLoose ? 'loose' : 'moved')),
  );
  return stayed.concat(moved).sort((a, b) => b.fit - a.fit)[0];
}

/** Follows every piece, or none if any of them is lost. */
function track(pixels: Pixels, evidence: Evidence, previous: Quad[]): Choice[] {
  'worklet';
  // The judge knows a piece among others by the lines round it.
  const judges = createJudges(previous.length > 1 ? withLines(evidence, THOROUGHNESS.live.lines) : evidence);
  const tracked: Candidate[] = [];
  for (const last of previous) {
    const now = isConvex(last) && follow(pixels, evidence, judges, last);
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
  if (!areSeveral(pieces, candidates)) return [choice];
  const fitted = track(
    pixels,
    evidence,
    pieces.map(({ quad }) => quad),
  );
  return fitted.length > 0 ? fitted : pieces.map(withChance);
}
