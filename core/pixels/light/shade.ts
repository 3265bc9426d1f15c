import type { Cells } from './cells';
import { innerSides } from './grid';
import { quantileAt, type Tones } from './tone';

/** What a cell's pixels are like. Between inked lines the paper shows clean; under pencil and crayon it is dulled. */
export const TEXTURE = { clean: 0, grainy: 1, inked: 2 };

/** A sheet beside its lit paper. Whatever differs is either paint or shadow. */
export interface Shade extends Cells {
  lit: Tones;
  /** The lit paper's tone less the ground's, so that its level is how much darker the cell is. */
  loss: Tones;
  /** 1 where the hue differs by more than a shadow of that depth explains. */
  tinted: Uint8Array;
  texture: Uint8Array;
  inner: Uint8Array;
  smooth: Uint8Array;
}

/** Bare paper's grain is at most this many times that of its smoothest quarter, and within these bounds. */
const CLEAN = { times: 2.5, least: 1.3, most: 4 };
/** Grain, as a share of the ground's brightness. */
const INKED = 0.06;
/** How far paper's hue wanders in full light, and how much further for each unit of a shadow's depth. */
const WARMTH_PLAY = { lit: 0.045, shaded: 0.55 };
const TINT_PLAY = { lit: 0.025, shaded: 0.14 };

export function shadeOf(cells: Cells, smooth: Uint8Array, paper: number[], lit: Tones): Shade {
  'worklet';
  const { ground, grain, grainNear } = cells;
  const loss = lit.map((values, part) => values.map((value, cell) => value - ground[part][cell])) as Tones;
  const clean = Math.min(CLEAN.most, Math.max(CLEAN.least, CLEAN.times * quantileAt(grain, paper, 0.25)));
  const tinted = new Uint8Array(grain.length);
  const texture = new Uint8Array(grain.length);
  for (let cell = 0; cell < grain.length; cell++) {
    const warmth = Math.abs(loss[1][cell]);
    const tint = Math.abs(loss[2][cell]);
    // A shadow darkens every channel, and a pale colour leaves one as it was.
    const depth = Math.max(0, loss[0][cell] - warmth / 3);
    if (
      warmth > WARMTH_PLAY.lit + WARMTH_PLAY.shaded * depth ||
      tint > TINT_PLAY.lit + TINT_PLAY.shaded * depth
    )
      tinted[cell] = 1;
    if (grain[cell] > clean)
      texture[cell] = grainNear[cell] > INKED * Math.exp(ground[0][cell]) ? TEXTURE.inked : TEXTURE.grainy;
  }
  return { ...cells, lit, loss, tinted, texture, inner: innerSides(cells), smooth };
}
