import meanBy from 'lodash/meanBy';

import { distance, type Point } from '../base/geometry';
import { areaInView, sharedArea } from '../pixels/finder/overlap';
import type { Seen, Sighting } from '../pixels/viewfinder-jobs';
import { ALIKE, findAlike, roughlyAlike, VERY_ALIKE } from './likeness';

/**
 * `touched`: they seem to be there still, but a hand has been at them. `gone`: they were taken away, so whatever
 * comes next is new however alike it looks.
 */
export type Whereabouts = 'there' | 'touched' | 'unseen' | 'gone';

export type Follower = (sighting: Sighting, at: number) => Whereabouts;

/** How long the table must be bare. */
const GONE_MS = { alone: 1200, afterHand: 200 };
/** A hand that moves them this far, as a fraction of the frame, isn't just straightening them. */
const CARRIED_OFF = 0.2;
/** Two outlines that share this much of the larger are two guesses at one piece. */
const SAME_PLACE = 0.3;
const PROOFS = 2;
const OTHER_OUTLINES_KEPT = 4;

export const isHeld = (pieces: Seen[]): boolean => pieces.some(({ fingers }) => fingers);

function middleOf(pieces: Seen[]): Point {
  const corners = pieces.flatMap(({ quad }) => quad);
  return { x: meanBy(corners, 'x'), y: meanBy(corners, 'y') };
}

const inSamePlace = ({ quad: a }: Seen, { quad: b }: Seen): boolean =>
  sharedArea(a, b) > SAME_PLACE * Math.max(areaInView(a), areaInView(b));

const anyRoughlyAlike = (these: Seen[], those: Seen[]): boolean =>
  these.some((a) => those.some((b) => roughlyAlike(a.fingerprint, b.fingerprint)));

/** Follows the pieces of one frame through the frames after it. */
export function followPieces(start: Sighting): Follower {
  const first = start.pieces;
  let otherOutlines: Seen[] = [];
  /** The latest frame that showed them clear. */
  let last = start;
  let touched = false;
  /** A hand came since they were last seen clear. */
  let handled = false;
  /** Once they have been out of sight a lookalike may lie there, until so many frames in a row show otherwise. */
  let proofsNeeded = 0;
  let missingSince = Infinity;

  const isFollowed = ({ fingerprint }: Seen): boolean =>
    !!findAlike(fingerprint, [...first, ...otherOutlines], proofsNeeded > 0 ? VERY_ALIKE : ALIKE);

  /** The finder may change its mind, as between a page and its sketchbook. The old outline still holds the piece. */
  function isOutlinedAnew(piece: Seen, lost: Seen[]): boolean {
    if (piece.fingers || !lost.some((old) => inSamePlace(old, piece) && isFollowed(old))) return false;
    otherOutlines = [...otherOutlines, piece].slice(-OTHER_OUTLINES_KEPT);
    return true;
  }

  return (sighting, at) => {
    const { pieces, lost, group } = sighting;
    const everything = [...pieces, ...lost];
    const held = isHeld(everything);
    if (held) handled = touched = true;
    if (
      handled &&
      pieces.length === first.length &&
      distance(middleOf(last.pieces), middleOf(pieces)) > CARRIED_OFF
    )
      return 'gone';

    const seemsOld = (piece: Seen): boolean =>
      anyRoughlyAlike([...first, ...last.pieces], [piece, ...lost.filter((old) => inSamePlace(old, piece))]);
    const sameGroup = !!group && pieces.every(seemsOld) && !!findAlike(group, [{ fingerprint: last.group }]);
    const isOld = (piece: Seen): boolean => isFollowed(piece) || isOutlinedAnew(piece, lost);
    if (sameGroup || (pieces.length > 0 && pieces.every(isOld))) {
      missingSince = Infinity;
      proofsNeeded = Math.max(0, proofsNeeded - 1);
      if (proofsNeeded > 0) return 'unseen';
      if (!held) last = sighting;
      handled = held;
      return touched ? 'touched' : 'there';
    }
    const partlyThere = anyRoughlyAlike(first, everything);
    if (!partlyThere || proofsNeeded > 0) proofsNeeded = PROOFS;
    missingSince = partlyThere || held || pieces.length > 0 ? Infinity : Math.min(missingSince, at);
    return at - missingSince >= GONE_MS[handled ? 'afterHand' : 'alone'] ? 'gone' : 'unseen';
  };
}
