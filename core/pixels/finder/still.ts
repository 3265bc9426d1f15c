import type { Pixels } from '../skia';
import { chooseOutline, isSettled, type Choice } from './choose';
import { THOROUGHNESS } from './efforts';
import { closeUp, lookThrough, type Candidate } from './look';
import { areaInView } from './overlap';
import { isSmall, mayHaveCompany, separate } from './pieces';
import { findSeveral, WORTH_A_LOOK } from './several';
import { wholeWindow } from './window';

/** What each look counts for in the choice. */
const SAY = { quick: 0.5, close: 1, again: 1, closeUp: 2 };
/** What a piece in clutter needs, to be taken after all: its share of the photo, and its verdict from closer. */
const IN_CLUTTER = { area: 0.12, piece: 2 };

/** A piece that the search of the whole photo passed over. The user is always asked to check it. */
function findInClutter(pixels: Pixels, candidates: Candidate[]): Choice | null {
  'worklet';
  const [likeliest] = separate(
    candidates.filter(({ piece, quad }) => piece > 0 && areaInView(quad) > IN_CLUTTER.area),
  );
  if (!likeliest) return null;
  const finalists = closeUp(pixels, likeliest.quad, THOROUGHNESS.close).filter(
    ({ piece }) => piece > IN_CLUTTER.piece,
  );
  return finalists.length > 0 ? { ...chooseOutline([{ finalists, say: 1 }]), right: 0 } : null;
}

/** Takes a quick look, and closer ones only where that leaves a doubt. */
export function searchStill(pixels: Pixels): Choice[] {
  'worklet';
  const quick = lookThrough(pixels, wholeWindow(pixels), THOROUGHNESS.quick);
  const opinions = [{ finalists: quick.finalists, say: SAY.quick }];
  const first = chooseOutline(opinions);
  let glimpsed = quick.finalists;
  if (isSettled(first)) {
    if (!mayHaveCompany(first, quick)) return [first];
    glimpsed = glimpsed.concat(quick.findBoxes());
    if (separate(glimpsed.filter(({ piece }) => piece > WORTH_A_LOOK)).length < 2) return [first];
  }

  const close = lookThrough(pixels, wholeWindow(pixels), THOROUGHNESS.close);
  opinions.push({ finalists: close.finalists, say: SAY.close });
  const second = chooseOutline(opinions);
  if (mayHaveCompany(second, close)) {
    const candidates = glimpsed.concat(close.finalists, close.findBoxes());
    const several = findSeveral(pixels, candidates, close.findIslands());
    if (several.length > 0) return several;
    const hidden = second.piece < 0 && !isSmall(second.quad) && findInClutter(pixels, candidates);
    if (hidden) return [hidden];
  }

  if (isSmall(second.quad))
    opinions.push({ finalists: closeUp(pixels, second.quad, THOROUGHNESS.close), say: SAY.closeUp });
  else if (!isSettled(second))
    opinions.push({
      finalists: lookThrough(pixels, wholeWindow(pixels), THOROUGHNESS.again).finalists,
      say: SAY.again,
    });
  return [chooseOutline(opinions)];
}
