import type { Candidate } from './look';
import { areaInView, sharedArea } from './overlap';

export interface Choice extends Candidate {
  /** The chance that it is right. */
  right: number;
}

/** The finalists of one look, and what that look counts for. */
interface Opinion {
  finalists: Candidate[];
  say: number;
}

/** How the judge's three verdicts add up to one. Beyond some point, being a piece says nothing about the edges. */
const BLEND = { score: 0.85, piece: 0.2, exact: 0.35, mostPiece: 3 };
/** Keeping the whole photo never loses any art, so it wins close calls. */
const UNCROPPED_BONUS = 0.7;
/** Odds, against the best of a look, that aren't worth weighing. */
const NEGLIGIBLE = 0.007;
const NEARLY_ALL = 0.96;
const ANY_CUT = 0.15;
const DEEP_CUT = 1.2;
const SETTLED = { right: 0.87, exact: 1.4 };

/** Whether a choice is so clear that a closer look would add nothing. */
export function isSettled({ right, exact }: Choice): boolean {
  'worklet';
  return right > SETTLED.right && exact > SETTLED.exact;
}

export function ramp(value: number, from: number, to: number): number {
  'worklet';
  return Math.max(0, Math.min(1, (value - from) / (to - from)));
}

/** What cutting into the art costs on top of being wrong: a little for any cut, and more the more is lost. */
function costOfKeeping(share: number): number {
  'worklet';
  return ramp(share, 0.97, 0.93) * (ANY_CUT + DEEP_CUT * (1 - share));
}

/** Shares out a look's say among its finalists, by their scores. */
function oddsOf({ finalists, say }: Opinion): { candidate: Candidate; odds: number }[] {
  'worklet';
  const scores = finalists.map(
    ({ score, piece, exact, isFrame }) =>
      BLEND.score * score +
      BLEND.piece * Math.min(piece, BLEND.mostPiece) +
      BLEND.exact * exact +
      (isFrame.includes(false) ? 0 : UNCROPPED_BONUS),
  );
  const best = Math.max(...scores);
  const likely = finalists
    .map((candidate, index) => ({ candidate, odds: Math.exp(scores[index] - best) }))
    .filter(({ odds }) => odds > NEGLIGIBLE);
  const total = likely.reduce((sum, { odds }) => sum + odds, 0);
  return likely.map(({ candidate, odds }) => ({ candidate, odds: (say * odds) / total }));
}

/** Takes each of the best outlines for the truth in turn, and picks the one that fares best over all. */
export function chooseOutline(opinions: Opinion[]): Choice {
  'worklet';
  const finalists = opinions.flatMap(oddsOf).map(({ candidate, odds }) => ({
    candidate,
    quad: candidate.quad,
    area: areaInView(candidate.quad) + 1e-9,
    odds,
    right: 0,
    cuts: 0,
  }));
  const total = finalists.reduce((sum, { odds }) => sum + odds, 0);
  finalists.forEach((one, index) => {
    one.right += one.odds / total;
    for (const other of finalists.slice(0, index)) {
      const shared = sharedArea(one.quad, other.quad);
      const alike = ramp(shared / (one.area + other.area - shared), 0.92, 0.985) / total;
      one.right += other.odds * alike;
      other.right += one.odds * alike;
      one.cuts += (other.odds / total) * costOfKeeping(shared / other.area);
      other.cuts += (one.odds / total) * costOfKeeping(shared / one.area);
    }
  });
  const best = finalists.reduce((most, next) =>
    next.right - next.cuts > most.right - most.cuts ? next : most,
  );
  const favourite = finalists.reduce((most, next) => (next.odds > most.odds ? next : most));
  // A compromise between the whole photo and its rivals would trim a sliver, and so claim to have found a sheet.
  const { candidate, right } =
    best.area > NEARLY_ALL && !favourite.candidate.isFrame.includes(false) ? favourite : best;
  return { ...candidate, right };
}
