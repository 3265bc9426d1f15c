import type { Quad } from '../../base/geometry';
import type { Pixels } from '../skia';
import { chooseOutline, type Choice } from './choose';
import { THOROUGHNESS, type Thoroughness } from './efforts';
import { lookThrough, type Candidate } from './look';
import { areaInView, overlapOf } from './overlap';
import { areApart, areSeveral, holds, isSmall, mayHaveCompany, MOST_PIECES, separate } from './pieces';
import { isSearchable } from './small-photo';
import { wholeWindow, windowAround } from './window';

/** A quick look is enough when it is this sure. */
const SETTLED_RIGHT = 0.9;
const SETTLED_EXACT = 1.7;
/** The least verdict for which a possible piece is looked at from closer. */
const WORTH_A_LOOK = -2;
const SECOND_PIECE = 0.5;
const ANOTHER_PIECE = -0.3;
const OVERRULES = 2;
const SAME_PIECE = 0.35;
/** What each look counts for, beside the close one at the whole photo. */
const QUICK_SAY = 0.5;
const CLOSE_UP_SAY = 2;

/** The outlines of one piece that are found from closer. */
function closeUp(pixels: Pixels, rough: Quad, thoroughness: Thoroughness): Candidate[] {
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

/** The largest candidate round a piece that keeps clear of the others. What was found may be only a picture on a card. */
function widened(piece: Candidate, pieces: Candidate[], candidates: Candidate[]): Quad {
  'worklet';
  const others = pieces.filter((other) => other !== piece && other.piece > 0);
  return candidates
    .filter(
      ({ quad, isFrame }) =>
        !isFrame.includes(true) && holds(quad, piece.quad) && overlapOf(quad, piece.quad) > SAME_PIECE,
    )
    .filter(({ quad }) => others.every((other) => areApart(quad, other.quad)))
    .reduce((largest, next) => (areaInView(next.quad) > areaInView(largest.quad) ? next : largest), piece)
    .quad;
}

/** A possible piece among others, outlined and judged again from closer. */
function confirm(pixels: Pixels, rough: Candidate, around: Quad): Choice {
  'worklet';
  const looks = [{ finalists: closeUp(pixels, around, THOROUGHNESS.among), say: 1 }];
  if (looks[0].finalists.length === 0) return { ...rough, right: 0, piece: rough.piece + WORTH_A_LOOK };
  const first = chooseOutline(looks);
  if (first.piece > 0 && first.right < SETTLED_RIGHT)
    looks.push({ finalists: closeUp(pixels, first.quad, THOROUGHNESS.close), say: 1 });
  const choice = chooseOutline(looks);
  return { ...choice, piece: (rough.piece + choice.piece) / 2 };
}

/** Two or more pieces, or none. */
function findSeveral(pixels: Pixels, candidates: Candidate[], islands: Quad[]): Choice[] {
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

/** Takes a quick look, and closer ones only where that leaves a doubt. */
export function searchStill(pixels: Pixels): Choice[] {
  'worklet';
  const quick = lookThrough(pixels, wholeWindow(pixels), THOROUGHNESS.quick);
  const looks = [{ finalists: quick.finalists, say: QUICK_SAY }];
  const first = chooseOutline(looks);
  const settled = first.right > SETTLED_RIGHT && first.exact > SETTLED_EXACT;
  if (settled && !mayHaveCompany(first, quick)) return [first];
  const glimpsed = quick.finalists.concat(settled ? quick.findBoxes() : []);
  if (settled && separate(glimpsed.filter(({ piece }) => piece > WORTH_A_LOOK)).length < 2) return [first];

  const close = lookThrough(pixels, wholeWindow(pixels), THOROUGHNESS.close);
  looks.push({ finalists: close.finalists, say: 1 });
  const second = chooseOutline(looks);
  if (!mayHaveCompany(second, close)) return [second];
  const candidates = glimpsed.concat(close.finalists, close.findBoxes());
  const several = findSeveral(pixels, candidates, close.findIslands());
  if (several.length > 0) return several;
  const [likeliest] = isSmall(second.quad)
    ? [second]
    : separate(candidates.filter(({ piece }) => piece > Math.max(0, second.piece)));
  if (likeliest)
    looks.push({
      finalists: closeUp(pixels, likeliest.quad, THOROUGHNESS.close).filter(
        ({ piece }) => likeliest === second || piece > OVERRULES,
      ),
      say: CLOSE_UP_SAY,
    });
  return [chooseOutline(likeliest !== second && looks[2]?.finalists.length ? looks.slice(2) : looks)];
}
