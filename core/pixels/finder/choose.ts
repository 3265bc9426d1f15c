import type { Quad, Size } from '../../base/geometry';
import type { Outline } from './outlines';
import { areaInView, sharedArea, toFractions } from './overlap';

interface Choice {
  picks: number[];
  /** As fractions of the photo. */
  quad: Quad;
  /** The chance that it is right. */
  right: number;
}

const FINALISTS = 14;

function ramp(value: number, from: number, to: number): number {
  'worklet';
  return Math.max(0, Math.min(1, (value - from) / (to - from)));
}

/** What cutting into the art costs on top of being wrong: a little for any cut, and more the more is lost. */
function costOfKeeping(share: number): number {
  'worklet';
  return ramp(share, 0.97, 0.93) * (0.15 + 1.2 * (1 - share));
}

/** Takes each of the best outlines for the truth in turn, and picks the one that fares best over all. */
export function chooseOutline(ranked: Outline[], small: Size): Choice {
  'worklet';
  const finalists = ranked
    .slice(0, FINALISTS)
    .filter(({ score }) => score > ranked[0].score - 5)
    .map(({ picks, corners, score }) => {
      const quad = toFractions(corners, small);
      return {
        picks,
        quad,
        area: areaInView(quad) + 1e-9,
        odds: Math.exp(score - ranked[0].score),
        right: 0,
        cuts: 0,
      };
    });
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
  return finalists.reduce((best, next) => (next.right - next.cuts > best.right - best.cuts ? next : best));
}
