import type { Quad } from '../../base/geometry';
import type { Pixels } from '../skia';
import { chooseOutline, isSettled, type Choice } from './choose';
import { THOROUGHNESS } from './efforts';
import { closeUp, SAME_PIECE, type Candidate } from './look';
import { areaInView, overlapOf } from './overlap';
import { areApart, areSeveral, haveGap, holds, MOST_PIECES, separate } from './pieces';

/** The least verdicts with which a possible piece is looked at, splits a photo, and joins pieces that have. */
export const WORTH_A_LOOK = -2;
const SECOND_PIECE = 0.8;
const ANOTHER_PIECE = 0.1;
/** An outline may take in another possible piece whose verdict is no more than this above its own. */
const PART_MARGIN = 1;

/** The largest candidate round a piece that keeps clear of the others. What was found may be only a picture on a card. */
function widened(piece: Candidate, pieces: Candidate[], candidates: Candidate[]): Quad {
  'worklet';
  const others = pieces.filter((other) => other !== piece && other.piece > 0);
  return candidates
    .filter(
      ({ quad, isFrame }) =>
        !isFrame.includes(true) && holds(quad, piece.quad) && overlapOf(quad, piece.quad) > SAME_PIECE,
    )
    .filter((wider) =>
      others.every(
        (other) =>
          areApart(wider.quad, other.quad) ||
          (wider.piece + PART_MARGIN > other.piece && !haveGap(piece.quad, other.quad)),
      ),
    )
    .reduce((largest, next) => (areaInView(next.quad) > areaInView(largest.quad) ? next : largest), piece)
    .quad;
}

/** A possible piece among others, outlined and judged again from closer. */
function confirm(pixels: Pixels, rough: Candidate, around: Quad): Choice {
  'worklet';
  const looks = [{ finalists: closeUp(pixels, around, THOROUGHNESS.among), say: 1 }];
  if (looks[0].finalists.length === 0) return { ...rough, right: 0, piece: rough.piece + WORTH_A_LOOK };
  const first = chooseOutline(looks);
  if (first.piece > 0 && !isSettled(first))
    looks.push({ finalists: closeUp(pixels, first.quad, THOROUGHNESS.close), say: 1 });
  const choice = chooseOutline(looks);
  return { ...choice, piece: (rough.piece + choice.piece) / 2 };
}

/** Two or more pieces, or none. */
export function findSeveral(pixels: Pixels, candidates: Candidate[], islands: Quad[]): Choice[] {
  'worklet';
  const likely = candidates
    .filter(({ piece }) => piece > WORTH_A_LOOK)
    .concat(
      islands.map((quad) => ({
        quad,
        isFrame: [false, false, false, false],
        score: 0,
        piece: WORTH_A_LOOK,
        exact: 0,
      })),
    );
  const possible = separate(likely).slice(0, MOST_PIECES + 2);
  if (!areSeveral(possible, candidates)) return [];
  const checked = possible.map((rough) => confirm(pixels, rough, widened(rough, possible, likely)));
  const pieces = separate(checked.filter(({ piece }) => piece > ANOTHER_PIECE));
  return pieces.length > 1 && pieces[1].piece > SECOND_PIECE ? pieces : [];
}
