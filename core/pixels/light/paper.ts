import type { Pixels } from '../skia';

/** The sheet is surveyed as this many cells each way. */
export const CELLS = 64;

type Colour = [red: number, green: number, blue: number];

/** The bare paper under a drawing, as the camera saw it. */
export interface PaperSurvey {
  /** Its colour where it is well lit. */
  colour: Colour;
  /** The light on each cell, row by row, where 1 is well lit. */
  light: Float32Array;
  /** It is white, however dim or warm the light. */
  white: boolean;
}

/** A cell's colour, apart from its brightness. Differences are natural logarithms. */
interface Cell {
  index: number;
  colour: Colour;
  level: number;
  warmth: number;
  greenness: number;
}

/** Children leave the margin bare more often than the middle. This many cells of it choose the paper. */
const MARGIN = 7;
const SAME_HUE = 0.07;
/** A soft shadow changes the level by less than this from cell to cell. The edge of a stroke, by more. */
const SOFT_STEP = 0.06;
const WELL_LIT = { from: 0.95, to: 1.3 };
const DEEPEST_SHADOW = 0.45;
const WHITE = 250;
/** Glare and glitter outshine white paper, on no more than this share of the sheet. */
const MAX_GLARE = 0.025;

/** Null where the cell is outside the photo. */
function cellsOf({ data }: Pixels): (Cell | null)[] {
  'worklet';
  return Array.from({ length: CELLS * CELLS }, (_, index) => {
    if (data[4 * index + 3] < 255) return null;
    const colour: Colour = [data[4 * index], data[4 * index + 1], data[4 * index + 2]];
    // The offset keeps the noise in black paper from counting as colour.
    const red = Math.log(colour[0] + 20);
    const green = Math.log(colour[1] + 20);
    const blue = Math.log(colour[2] + 20);
    return { index, colour, level: green, warmth: red - blue, greenness: 2 * green - red - blue };
  });
}

function sameHue(a: Cell, b: Cell): boolean {
  'worklet';
  return Math.abs(a.warmth - b.warmth) < SAME_HUE && Math.abs(a.greenness - b.greenness) < SAME_HUE;
}

/** A cell at the edge stands in for its missing neighbour. */
function neighboursOf(index: number): number[] {
  'worklet';
  const column = index % CELLS;
  return [
    column > 0 ? index - 1 : index,
    column < CELLS - 1 ? index + 1 : index,
    index >= CELLS ? index - CELLS : index,
    index < CELLS * (CELLS - 1) ? index + CELLS : index,
  ];
}

/** A well-lit cell of the margin's most common colour. */
function barePaper(cells: (Cell | null)[]): Cell | undefined {
  'worklet';
  const margin = cells.filter((cell, index): cell is Cell => {
    const column = index % CELLS;
    const row = Math.floor(index / CELLS);
    return (
      cell !== null && index % 5 === 0 && Math.min(column, row, CELLS - 1 - column, CELLS - 1 - row) < MARGIN
    );
  });
  let largest: Cell[] = [];
  for (const cell of margin) {
    const alike = margin.filter((other) => sameHue(cell, other) && Math.abs(cell.level - other.level) < 0.4);
    if (alike.length > largest.length) largest = alike;
  }
  return largest.sort((a, b) => b.level - a.level)[Math.floor(largest.length / 6)];
}

/**
 * The light on each bare cell, and 0 on the rest. It spreads from the well-lit paper down soft slopes only, so it
 * follows a shadow and stops at pencil shading, which has the paper's hue too.
 */
function lightOnBarePaper(cells: (Cell | null)[], paper: Cell): Float32Array {
  'worklet';
  // Crayon only ever darkens, so the least darkened channel tells the light best.
  const lightOn = ({ colour }: Cell): number =>
    Math.max(...colour.map((value, channel) => (value + 1) / (paper.colour[channel] + 1)));
  const isBare = (cell: Cell | null): cell is Cell =>
    cell !== null &&
    sameHue(cell, paper) &&
    neighboursOf(cell.index).every((next) => Math.abs((cells[next] ?? cell).level - cell.level) < SOFT_STEP);
  const candidates = cells.map((cell) => (isBare(cell) ? lightOn(cell) : 0));

  const light = new Float32Array(cells.length);
  const reached = candidates.flatMap((value, index) =>
    value >= WELL_LIT.from && value <= WELL_LIT.to ? [index] : [],
  );
  for (let next = 0; next < reached.length; next++) {
    const index = reached[next];
    if (light[index] > 0 || candidates[index] < DEEPEST_SHADOW) continue;
    light[index] = candidates[index];
    reached.push(...neighboursOf(index));
  }
  return light;
}

/** Carries the light smoothly across the cells where it is unknown, and evens out the paper's grain. */
function spreadLight(light: Float32Array): void {
  'worklet';
  const around = Array.from(light, (_, index) => neighboursOf(index));
  const every = around.map((_, index) => index);
  const reached = every.filter((index) => light[index] > 0);
  const known = reached.length;
  if (known === 0) light.fill(1);
  for (let next = 0; next < reached.length; next++) {
    for (const neighbour of around[reached[next]]) {
      if (light[neighbour] > 0) continue;
      light[neighbour] = light[reached[next]];
      reached.push(neighbour);
    }
  }
  const relax = (index: number): void => {
    const near = around[index];
    light[index] = (light[near[0]] + light[near[1]] + light[near[2]] + light[near[3]]) / 4;
  };
  const guessed = reached.slice(known);
  for (let pass = 0; pass < 30; pass++) guessed.forEach(relax);
  every.forEach(relax);
  every.reverse().forEach(relax);
}

/** Whether white paper could have this colour in daylight or under a lamp. Those lights lie along one line. */
function isWhiteInSomeLight([red, green, blue]: Colour): boolean {
  'worklet';
  const warmth = Math.log(red / blue);
  const offTheLine = Math.log(red / green) - 0.4 * warmth;
  return Math.max(red, blue) >= 130 && warmth > -0.11 && warmth < 0.42 && Math.abs(offTheLine) < 0.05;
}

/** Nothing drawn is brighter than white paper. If much is, the "paper" is grey card or grey paint. */
function isOutshone(cells: (Cell | null)[], paper: Colour, light: Float32Array): boolean {
  'worklet';
  const limit = 1.2 * Math.max(...paper);
  const brighter = cells.filter((cell) => cell && Math.max(...cell.colour) > limit * light[cell.index]);
  return brighter.length > MAX_GLARE * cells.length;
}

/** Surveys a straightened sheet, given as CELLS × CELLS pixels. */
export function surveyPaper(sheet: Pixels): PaperSurvey {
  'worklet';
  const cells = cellsOf(sheet);
  const paper = barePaper(cells);
  const colour: Colour = paper?.colour ?? [WHITE, WHITE, WHITE];
  const light = paper ? lightOnBarePaper(cells, paper) : new Float32Array(cells.length);
  spreadLight(light);
  return { colour, light, white: isWhiteInSomeLight(colour) && !isOutshone(cells, colour, light) };
}

/** The blank sheet under its light, with `shade` applied to each channel. */
function blankPixels({ colour, light }: PaperSurvey, shade: (value: number) => number): Pixels {
  'worklet';
  const data = new Uint8ClampedArray(4 * light.length).fill(255);
  light.forEach((level, index) => {
    for (let channel = 0; channel < 3; channel++) data[4 * index + channel] = shade(colour[channel] * level);
  });
  return { data: new Uint8Array(data.buffer), width: CELLS, height: CELLS };
}

/** The sheet as it would look with nothing drawn on it. */
export function blankSheet(paper: PaperSurvey): Pixels {
  'worklet';
  return blankPixels(paper, (value) => value);
}

/** A colour dodge, which divides by one less its value, that takes the bare paper to white. */
export function whiteningDodge(paper: PaperSurvey): Pixels {
  'worklet';
  const white = Math.max(WHITE, ...paper.colour);
  return blankPixels(paper, (value) => 255 * (1 - value / white));
}
