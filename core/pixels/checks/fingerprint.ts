import { cellAt, GLANCE_CELLS, PIECE_CELLS, type Glance } from './glance';

/** The cells along each side of a patch, and the patches along each side of a piece. */
const PATCH_CELLS = 6;
export const PATCHES = PIECE_CELLS / PATCH_CELLS;
/** Each patch's red, green and blue, and how strongly it is marked. */
export const PATCH_VALUES = 4;
const PATCHES_LENGTH = PATCH_VALUES * PATCHES * PATCHES;

/** Cells this near the outline are left out, since the table shows there. */
export const RIM_CELLS = 4;
/** A cell is compared with those this far away. */
const REACH = 2;
/** In summed red, green and blue. Anything fainter may be the sensor's noise. */
const FAINTEST_MARK = 13;
const FAINTEST_CONTRAST = 8;
/** Keeps noise small in the dark. */
const DARK = 90;

/** The text has a character for each number, from `0` on. */
const FIRST_CHARACTER = 48;
const LEVELS = 64;
const STRONGEST = LEVELS / 4 - 1;
const STRONGEST_CONTRAST = 0.25;
export const UNSEEN = -STRONGEST - 1;

export interface Cells {
  /** How much darker each cell is than those around it, or `UNSEEN`. */
  contrasts: Int8Array;
  /** The cells that hold a mark. */
  marks: number[];
}

/** Whether a cell stands out from both its neighbours. On a shadow's slope or edge it doesn't. */
function standsOut(before: number, after: number, way: number): boolean {
  'worklet';
  return way * before >= FAINTEST_MARK && way * after >= FAINTEST_MARK;
}

/** A cell's number is twice its contrast, counted from `UNSEEN`, and one more where it holds a mark. */
function describeCells(glance: Glance): Uint8Array {
  'worklet';
  const light = new Int16Array(GLANCE_CELLS * GLANCE_CELLS);
  for (let cell = 0, at = 0; cell < light.length; cell++, at += 4)
    light[cell] = glance[at + 3] < 255 ? -1 : glance[at] + glance[at + 1] + glance[at + 2];

  const numbers = new Uint8Array(PIECE_CELLS * PIECE_CELLS);
  for (let row = RIM_CELLS; row < PIECE_CELLS - RIM_CELLS; row++) {
    let cell = cellAt(RIM_CELLS, row) / 4;
    for (let column = RIM_CELLS; column < PIECE_CELLS - RIM_CELLS; column++, cell++) {
      const here = light[cell];
      const left = light[cell - REACH];
      const right = light[cell + REACH];
      const above = light[cell - REACH * GLANCE_CELLS];
      const below = light[cell + REACH * GLANCE_CELLS];
      if ((left | right | above | below) < 0) continue;
      const around = (left + right + above + below) / 4;
      const way = around > here ? 1 : -1;
      const contrast = (way * (around - here)) / (DARK + around) / STRONGEST_CONTRAST;
      // The root gives faint pencil finer steps.
      const strength = contrast < 1 ? (STRONGEST * Math.sqrt(contrast) + 0.5) | 0 : STRONGEST;
      const marked =
        way * (around - here) >= FAINTEST_CONTRAST &&
        (standsOut(left - here, right - here, way) || standsOut(above - here, below - here, way));
      numbers[row * PIECE_CELLS + column] = 2 * (way * strength - UNSEEN) + (marked ? 1 : 0);
    }
  }
  return numbers;
}

function describePatches(glance: Glance, cells: Uint8Array): Uint16Array {
  'worklet';
  const sums = new Uint16Array(PATCHES_LENGTH);
  for (let row = 0; row < PIECE_CELLS; row++) {
    const firstPatch = Math.floor(row / PATCH_CELLS) * PATCHES;
    for (let column = 0, at = cellAt(0, row); column < PIECE_CELLS; column++, at += 4) {
      const patch = PATCH_VALUES * (firstPatch + ((column / PATCH_CELLS) | 0));
      const cell = cells[row * PIECE_CELLS + column];
      sums[patch] += glance[at];
      sums[patch + 1] += glance[at + 1];
      sums[patch + 2] += glance[at + 2];
      if (cell % 2 === 1) sums[patch + 3] += (Math.abs((cell >> 1) + UNSEEN) * 255) / STRONGEST;
    }
  }
  return sums.map((sum) => (sum * LEVELS) / (256 * PATCH_CELLS * PATCH_CELLS));
}

/**
 * What a piece looks like, as text: the colours of its patches, and its marks. Marks are narrow, and are measured
 * against the paper beside them, so faint pencil counts and neither a shadow nor the light does.
 */
export function fingerprintOf(glance: Glance): string {
  'worklet';
  const cells = describeCells(glance);
  return [describePatches(glance, cells), cells]
    .map((numbers) => String.fromCharCode(...Array.from(numbers, (number) => FIRST_CHARACTER + number)))
    .join('');
}

/** The numbers in a square grid of text, with `depth` of them to a place, after so many quarter turns. */
function readGrid(text: string, depth: number, turns: number): Int8Array {
  const side = Math.sqrt(text.length / depth);
  const last = side - 1;
  const [first, across, down] = [
    [0, 1, side],
    [last * side, -side, 1],
    [last * side + last, -1, -side],
    [last, side, -1],
  ][turns].map((places) => depth * places);
  const numbers = new Int8Array(text.length);
  for (let row = 0, to = 0; row < side; row++) {
    for (let column = 0, from = first + row * down; column < side; column++, from += across)
      for (let value = 0; value < depth; value++)
        numbers[to++] = text.charCodeAt(from + value) - FIRST_CHARACTER;
  }
  return numbers;
}

export const patchesIn = (fingerprint: string, turns: number = 0): Int8Array =>
  readGrid(fingerprint.slice(0, PATCHES_LENGTH), PATCH_VALUES, turns);

export function cellsIn(fingerprint: string, turns: number = 0): Cells {
  const contrasts = readGrid(fingerprint.slice(PATCHES_LENGTH), 1, turns);
  const marks: number[] = [];
  for (let cell = 0; cell < contrasts.length; cell++) {
    if (contrasts[cell] % 2 === 1) marks.push(cell);
    contrasts[cell] = (contrasts[cell] >> 1) + UNSEEN;
  }
  return { contrasts, marks };
}
