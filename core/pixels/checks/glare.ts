import { RIM_CELLS } from './fingerprint';
import { cellAt, PIECE_CELLS, type Glance } from './glance';

/** A cell is burnt out when even its weakest channel reaches this. */
const BURNT_OUT = 246;
/** The share of the piece that one reflection burns out. Less harms nothing, and more is white paper. */
const SPOT_SHARE = { least: 0.004, most: 0.2 };
const RAYS = 16;
/** Around a reflection the piece is at least this much darker. */
const FALL = 35;
/** It fades over at least this many cells, where white paint or bare paper ends at once. */
const FADE_CELLS = 3;
const FADING_RAYS = 0.6;

function whitenessAt(glance: Glance, column: number, row: number): number {
  'worklet';
  const at = cellAt(column, row);
  return Math.min(glance[at], glance[at + 1], glance[at + 2]);
}

function isOnPiece(column: number, row: number): boolean {
  'worklet';
  return Math.min(column, row) >= RIM_CELLS && Math.max(column, row) < PIECE_CELLS - RIM_CELLS;
}

/** The burnt-out cell that lies deepest among its like, and the share of the piece that is burnt out. */
function findSpot(glance: Glance): { column: number; row: number; share: number } {
  'worklet';
  // For each cell, the side of the largest burnt-out square that ends there.
  const squares = new Uint8Array(PIECE_CELLS * PIECE_CELLS);
  const spot = { column: 0, row: 0, share: 0 };
  let largest = 0;
  for (let row = 1; row < PIECE_CELLS; row++) {
    for (let column = 1, at = cellAt(1, row); column < PIECE_CELLS; column++, at += 4) {
      if (glance[at] < BURNT_OUT || glance[at + 1] < BURNT_OUT || glance[at + 2] < BURNT_OUT) continue;
      const cell = row * PIECE_CELLS + column;
      const side =
        1 + Math.min(squares[cell - 1], squares[cell - PIECE_CELLS], squares[cell - PIECE_CELLS - 1]);
      squares[cell] = side;
      spot.share += 1 / squares.length;
      if (side <= largest) continue;
      largest = side;
      spot.column = column - (side >> 1);
      spot.row = row - (side >> 1);
    }
  }
  return spot;
}

/** Whether a lamp or the torch is mirrored in the piece: a burnt-out spot that fades away on most sides. */
export function hasGlare(glance: Glance): boolean {
  'worklet';
  const spot = findSpot(glance);
  if (spot.share < SPOT_SHARE.least || spot.share > SPOT_SHARE.most) return false;
  let fading = 0;
  let judged = 0;
  for (let ray = 0; ray < RAYS; ray++) {
    const angle = (2 * Math.PI * ray) / RAYS;
    for (let reach = 1, between = 0; ; reach++) {
      const column = Math.round(spot.column + reach * Math.cos(angle));
      const row = Math.round(spot.row + reach * Math.sin(angle));
      if (!isOnPiece(column, row)) break;
      const whiteness = whitenessAt(glance, column, row);
      between = whiteness >= BURNT_OUT ? 0 : between + 1;
      if (whiteness > BURNT_OUT - FALL) continue;
      judged++;
      // The step that ends a fade is itself a small one.
      if (between >= FADE_CELLS && whiteness > BURNT_OUT - 1.7 * FALL) fading++;
      break;
    }
  }
  return judged >= RAYS / 2 && fading >= FADING_RAYS * judged;
}
