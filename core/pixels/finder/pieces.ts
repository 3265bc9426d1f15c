import type { Quad } from '../../base/geometry';
import type { Candidate, Look } from './look';
import { areaInView, centreOf, grown, sharedArea } from './overlap';

export const MOST_PIECES = 8;
/** Shares of the photo: of a piece that may have others beside it, and of an island that may be one of them. */
const SMALL = 0.45;
const SIZEABLE = 0.035;
const SURELY_A_PIECE = 3.5;
/** No piece among others takes more of the photo than this. */
const LARGEST = 0.6;
/** Something this much smaller than the largest piece is a label, a magnet or a rubber. */
const LEAST_SHARE = 0.12;
/** Pieces may overlap by this share of the smaller. */
const TOUCHING = 0.2;
/** The ground that a piece should have round it, as a share of its size. */
const HALO = 0.03;
/** Pieces in a neat line make a larger outline, but one with gaps in its sides and no margin. */
const LINED_UP_DOUBT = 4;
/** The whole photo is less likely to be one piece where its parts cover so little of it. */
const SPARSE = { share: 0.25, doubt: 1.5 };

export function isSmall(quad: Quad): boolean {
  'worklet';
  return areaInView(quad) < SMALL;
}

export function areApart(a: Quad, b: Quad): boolean {
  'worklet';
  return sharedArea(a, b) < TOUCHING * Math.min(areaInView(a), areaInView(b));
}

export function holds(outer: Quad, inner: Quad): boolean {
  'worklet';
  return sharedArea(inner, outer) > (1 - TOUCHING) * areaInView(inner);
}

/** The likeliest candidates that keep clear of each other. */
export function separate<Piece extends Candidate>(candidates: Piece[]): Piece[] {
  'worklet';
  const pieces: Piece[] = [];
  candidates
    .filter(({ quad }) => areaInView(quad) < LARGEST)
    .sort((a, b) => b.piece - a.piece)
    .forEach((next) => {
      if (pieces.every(({ quad }) => areApart(quad, next.quad))) pieces.push(next);
    });
  const largest = Math.max(0, ...pieces.filter(({ piece }) => piece > 0).map(({ quad }) => areaInView(quad)));
  return pieces.filter(({ quad }) => areaInView(quad) > LEAST_SHARE * largest);
}

export function haveGap(a: Quad, b: Quad): boolean {
  'worklet';
  return sharedArea(grown(a, HALO), b) === 0;
}

/** Whether these, which are `separate`, are pieces in their own right and not parts of one of the candidates. */
export function areSeveral(pieces: Candidate[], candidates: Candidate[]): boolean {
  'worklet';
  if (pieces.length < 2) return false;
  const [first, second] = pieces;
  const halos = [grown(first.quad, HALO), grown(second.quad, HALO)];
  const isOpen = haveGap(first.quad, second.quad);
  const covered = pieces.reduce((sum, { quad }) => sum + areaInView(quad), 0);
  const doubtAbout = ({ quad, isFrame }: Candidate): number => {
    if (!isFrame.includes(false)) return covered < SPARSE.share ? SPARSE.doubt : 0;
    return isOpen && halos.every((halo) => sharedArea(halo, quad) < (1 - HALO / 2) * areaInView(halo))
      ? LINED_UP_DOUBT
      : 0;
  };
  return !candidates.some(
    (sheet) =>
      holds(sheet.quad, first.quad) &&
      holds(sheet.quad, second.quad) &&
      sheet.piece - doubtAbout(sheet) > (first.piece + second.piece) / 2,
  );
}

/** Row by row, from left to right. A piece is in its left-hand neighbour's row if either's middle is level with the other. */
export function inReadingOrder(quads: Quad[]): Quad[] {
  'worklet';
  const isLevelWith = (one: Quad, other: Quad): boolean => {
    const middle = centreOf(one).y;
    const ys = other.map(({ y }) => y).sort((a, b) => a - b);
    return middle > (ys[0] + ys[1]) / 2 && middle < (ys[2] + ys[3]) / 2;
  };
  const rows: Quad[][] = [];
  quads
    .slice()
    .sort((a, b) => centreOf(a).x - centreOf(b).x)
    .forEach((quad) => {
      const drop = (row: Quad[]): number => Math.abs(centreOf(row[row.length - 1]).y - centreOf(quad).y);
      const [nearest] = rows
        .filter((row) => isLevelWith(quad, row[row.length - 1]) || isLevelWith(row[row.length - 1], quad))
        .sort((a, b) => drop(a) - drop(b));
      if (nearest) nearest.push(quad);
      else rows.push([quad]);
    });
  const heightOf = (row: Quad[]): number => row.reduce((sum, quad) => sum + centreOf(quad).y, 0) / row.length;
  return rows.sort((a, b) => heightOf(a) - heightOf(b)).flat();
}

/** Whether a piece leaves room for others, or has ground running through it. */
export function mayHaveCompany({ quad, piece }: Candidate, look: Look): boolean {
  'worklet';
  return (
    isSmall(quad) ||
    piece < SURELY_A_PIECE ||
    look.findIslands().filter((island) => areaInView(island) > SIZEABLE).length > 1
  );
}
