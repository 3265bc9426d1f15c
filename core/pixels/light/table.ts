import type { Pixels } from '../skia';
import { stepsOf } from './grid';
import { TEXTURE, type Shade } from './shade';
import { medianTone, toneAt, toneLess, toneOf, type Tone } from './tone';

/** The table is looked at this far past each side, as a share of the sheet. */
export const TABLE_REACH = 0.1;
/** It is sampled at these distances, clear of the sheet's own shadow. */
const DISTANCES = [0.03, 0.05, 0.07, 0.09];
/** A table darker than this shows no shadow. */
const DARKEST_LEVEL = Math.log(42);
/** One place on the rim stands for this many cells of it. */
export const PLACE_WIDTH = 2;
/** The outermost cells may hold a sliver of table. */
const INSET = 2;
/** A shadow is followed in from the rim across paint of up to this share of the sheet. */
const DEEPEST_BORDER = 0.3;
/** Paper that has lost less than this is in full light. */
const FULL_LIGHT = 0.035;
/** The table in full light is taken from this many places each way. */
const LIT_PLACES = 12;
/** Paper that lies further in than this many cells may be lit where the table beside it isn't, or the reverse. */
const NEAR_RIM = 5;
/** The share of the sheet's loss that the table shows: above the first it is shadow, and below the second, paint. */
const SHARED = 0.45;
const NOT_SHARED = 0.3;

/** A place on the sheet's rim. */
export interface Place {
  side: number;
  cell: number;
  /** The first cell from there inwards that could be bare paper. */
  paper: number;
  isNearRim: boolean;
  /** The table beside it, if that can be seen. */
  table: Tone | null;
}

/** For each cell: how many places on the rim lead to it, and what the table says at those. */
export interface Votes {
  places: Uint8Array;
  seen: Uint8Array;
  shadow: Uint8Array;
  paint: Uint8Array;
}

function tableAt({ data, width, height }: Pixels, x: number, y: number, inwards: number): Tone | null {
  'worklet';
  const tones: Tone[] = [];
  const pixel = (share: number, size: number): number =>
    Math.floor(((share + TABLE_REACH) / (1 + 2 * TABLE_REACH)) * size);
  for (const distance of DISTANCES) {
    const past = inwards < 2 ? -distance : 1 + distance;
    const at =
      4 *
      (inwards % 2
        ? pixel(past, height) * width + pixel(x, width)
        : pixel(y, height) * width + pixel(past, width));
    if (data[at + 3] === 255) tones.push(toneOf([data[at], data[at + 1], data[at + 2]]));
  }
  return tones.sort((a, b) => a[0] - b[0])[tones.length >> 1] ?? null;
}

/** Goes round the sheet. `around` is the photo flattened like the sheet, and reaching past it. */
export function placesOf(shade: Shade, around: Pixels): Place[] {
  'worklet';
  const { columns, rows, seen, tinted, texture } = shade;
  return stepsOf(shade).flatMap((step, inwards) => {
    const [length, breadth] = inwards % 2 ? [columns, rows] : [rows, columns];
    const inset = Math.min(INSET, breadth - 1);
    const across = inwards < 2 ? inset : breadth - 1 - inset;
    const places: Place[] = [];
    for (let along = INSET; along < length - INSET; along += PLACE_WIDTH) {
      const cell = inwards % 2 ? across * columns + along : along * columns + across;
      let paper = cell;
      for (let depth = inset, at = cell; depth < DEEPEST_BORDER * breadth; depth++, at += step) {
        if (!seen[at] || tinted[at] || texture[at] !== TEXTURE.clean) continue;
        paper = at;
        break;
      }
      const share = (along + 0.5) / length;
      places.push({
        side: inwards,
        cell,
        paper,
        isNearRim: (paper - cell) / step <= NEAR_RIM,
        table: tableAt(around, share, share, inwards),
      });
    }
    return inwards === 0 || inwards === 3 ? places.reverse() : places;
  });
}

/** A shadow carries on across the table, and paint stops at the edge. */
export function votesOf({ loss, lit, tinted, seen }: Shade, places: Place[]): Votes {
  'worklet';
  const none = (): Uint8Array => new Uint8Array(seen.length);
  const votes = { places: none(), seen: none(), shadow: none(), paint: none() };
  const gaps = places.map(({ cell, table }) =>
    table && table[0] > DARKEST_LEVEL ? toneLess(toneAt(lit, cell), table) : null,
  );
  const inFullLight = places.flatMap(({ paper, isNearRim }, index) => {
    const gap = gaps[index];
    return gap && isNearRim && !tinted[paper] && Math.abs(loss[0][paper]) < FULL_LIGHT
      ? [{ index, gap }]
      : [];
  });
  let passed = 0;
  let usualGap: Tone | null = null;
  places.forEach((place, index) => {
    const gap = gaps[index];
    const isLit = inFullLight[passed]?.index === index;
    if (isLit) {
      passed++;
      usualGap = null;
    } else if (inFullLight.length >= LIT_PLACES / 2) {
      usualGap ??= medianTone(
        Array.from(
          { length: 2 * LIT_PLACES },
          (_, at) =>
            inFullLight[(passed + at - LIT_PLACES + 2 * inFullLight.length) % inFullLight.length].gap,
        ),
      );
    }
    for (const cell of place.cell === place.paper ? [place.cell] : [place.cell, place.paper]) {
      votes.places[cell]++;
      if (!gap || !usualGap) continue;
      const [level, warmth, tint] = toneAt(loss, cell);
      const onTable = toneLess(gap, usualGap);
      const shared = tinted[cell]
        ? (onTable[1] * warmth + onTable[2] * tint) / (warmth * warmth + tint * tint)
        : onTable[0] / level;
      if (shared <= SHARED && cell !== place.cell && !place.isNearRim) continue;
      votes.seen[cell]++;
      if (shared > SHARED) votes.shadow[cell]++;
      else if (Math.abs(shared) < NOT_SHARED) votes.paint[cell]++;
    }
  });
  return votes;
}
