import { cellAt, GLANCE_CELLS, PIECE_CELLS, type Glance } from './glance';

/** The cells along each side of a patch, and the patches along each side of a piece. */
const PATCH_CELLS = 6;
export const PATCHES = PIECE_CELLS / PATCH_CELLS;

/** Marks this near the outline are left out, since the table shows there. */
export const RIM_CELLS = 4;
/** A mark is lighter or darker than the paper this far away on both sides of it. */
const MARK_REACH = 2;
/** In summed red, green and blue: what the sensor's noise reaches, and the light that keeps it small in the dark. */
const NOISE = 4;
const DARK = 90;

/** The text has a character for each number, from `0` on. */
const FIRST_CHARACTER = 48;
const LEVELS = 64;
const STRONGEST = LEVELS / 2 - 1;
export const UNSEEN = -LEVELS / 2;

/** Each patch's red, green and blue, and how strongly it is marked. */
export const PATCH_VALUES = 4;
const PATCHES_LENGTH = PATCH_VALUES * PATCHES * PATCHES;

/** How far `middle` lies beyond both its neighbours, which is nothing on a slope or a step. */
function ridge(before: number, middle: number, after: number): number {
  'worklet';
  if (middle < before && middle < after) return (before < after ? before : after) - middle;
  return middle > before && middle > after ? (before > after ? before : after) - middle : 0;
}

function findMarks(glance: Glance): Int8Array {
  'worklet';
  const light = new Int16Array(GLANCE_CELLS * GLANCE_CELLS);
  for (let cell = 0, at = 0; cell < light.length; cell++, at += 4)
    light[cell] = glance[at + 3] < 255 ? -1 : glance[at] + glance[at + 1] + glance[at + 2];

  const marks = new Int8Array(PIECE_CELLS * PIECE_CELLS).fill(UNSEEN);
  for (let row = RIM_CELLS; row < PIECE_CELLS - RIM_CELLS; row++) {
    let cell = cellAt(RIM_CELLS, row) / 4;
    for (let column = RIM_CELLS; column < PIECE_CELLS - RIM_CELLS; column++, cell++) {
      const here = light[cell];
      const left = light[cell - MARK_REACH];
      const right = light[cell + MARK_REACH];
      const above = light[cell - MARK_REACH * GLANCE_CELLS];
      const below = light[cell + MARK_REACH * GLANCE_CELLS];
      if ((left | right | above | below) < 0) continue;
      const across = ridge(left, here, right);
      const down = ridge(above, here, below);
      const depth = across * across > down * down ? across : down;
      const contrast =
        (depth > 0 ? depth - NOISE : -depth - NOISE) / (DARK + (depth > 0 ? here + depth : here));
      const strength = contrast > 0 ? Math.round(STRONGEST * Math.sqrt(contrast)) : 0;
      marks[row * PIECE_CELLS + column] = depth > 0 ? strength : -strength;
    }
  }
  return marks;
}

function summarize(glance: Glance, marks: Int8Array): Uint8Array {
  'worklet';
  const sums = new Uint16Array(PATCHES_LENGTH);
  for (let row = 0; row < PIECE_CELLS; row++) {
    const firstPatch = Math.floor(row / PATCH_CELLS) * PATCHES;
    for (let column = 0, at = cellAt(0, row); column < PIECE_CELLS; column++, at += 4) {
      const patch = PATCH_VALUES * (firstPatch + ((column / PATCH_CELLS) | 0));
      const mark = marks[row * PIECE_CELLS + column];
      sums[patch] += glance[at];
      sums[patch + 1] += glance[at + 1];
      sums[patch + 2] += glance[at + 2];
      if (mark !== UNSEEN) sums[patch + 3] += ((mark > 0 ? mark : -mark) * 255) / STRONGEST;
    }
  }
  return Uint8Array.from(sums, (sum) => (sum * LEVELS) / (256 * PATCH_CELLS * PATCH_CELLS));
}

/**
 * What a piece looks like, as text: the colours of its patches, and its marks. Marks are narrow, and are measured
 * against the paper beside them, so faint pencil counts and neither a shadow nor the light does.
 */
export function fingerprintOf(glance: Glance): string {
  'worklet';
  const marks = findMarks(glance);
  const codes = Array.from(summarize(glance, marks), (level) => FIRST_CHARACTER + level);
  for (let cell = 0; cell < marks.length; cell++) codes.push(FIRST_CHARACTER + marks[cell] - UNSEEN);
  return String.fromCharCode(...codes);
}

function numbersIn(text: string, lowest: number): Int8Array {
  const numbers = new Int8Array(text.length);
  for (let at = 0; at < text.length; at++) numbers[at] = text.charCodeAt(at) - FIRST_CHARACTER + lowest;
  return numbers;
}

export const patchesIn = (fingerprint: string): Int8Array =>
  numbersIn(fingerprint.slice(0, PATCHES_LENGTH), 0);

/** For each cell: positive for a dark mark, negative for a light one, or `UNSEEN`. */
export const marksIn = (fingerprint: string): Int8Array =>
  numbersIn(fingerprint.slice(PATCHES_LENGTH), UNSEEN);
