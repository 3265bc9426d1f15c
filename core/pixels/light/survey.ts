import type { Rgb } from '../../base/colour';
import type { Pixels } from '../skia';
import type { Cells } from './cells';
import { cellsWhere } from './grid';
import { litPaper } from './lit-paper';
import { findPaint } from './paint';
import { shadeOf, TEXTURE, type Shade } from './shade';
import { spread } from './spread';
import { placesOf, votesOf, type Place } from './table';
import { channelsOf, colourOf, medianTone, quantileAt, type Channels, type Tone, type Tones } from './tone';

/** A sheet, with its paper told from what is drawn on it. */
export interface Survey extends Shade {
  places: Place[];
  paint: Uint8Array;
  /** 1 for each cell in which bare paper shows. */
  isBare: Uint8Array;
  bare: number[];
  /** The sheet as the camera would have seen it with nothing drawn on it. */
  blank: Tones;
  /** The same, as colours. */
  paper: Channels;
  /** The bare paper where it is well lit. */
  colour: Rgb;
  table: Rgb | null;
}

/** A cell that is darker than the ground by more than this lies under a thin mark. */
const UNDER_A_MARK = 0.025;
const WELL_LIT = 0.9;

export function surveySheet(cells: Cells, smooth: Uint8Array, likely: number[], around: Pixels): Survey {
  'worklet';
  const shade = shadeOf(cells, smooth, likely, litPaper(cells, likely));
  const places = placesOf(shade, around);
  const paint = findPaint(shade, votesOf(shade, places), likely);
  const { tones, ground, texture } = shade;
  const isBare = paint.map((painted, cell) =>
    !painted &&
    cells.seen[cell] &&
    texture[cell] !== TEXTURE.grainy &&
    ground[0][cell] - tones[0][cell] + Math.abs(ground[1][cell] - tones[1][cell]) / 2 < UNDER_A_MARK
      ? 1
      : 0,
  );
  const blank = tones.map((values) => values.slice()) as Tones;
  spread(cells, blank, isBare);
  const paper = channelsOf(blank);
  const bare = cellsWhere(cells, (cell) => isBare[cell] === 1);
  const colour = colourOf(
    blank.map((values, part) => quantileAt(values, bare, part === 0 ? WELL_LIT : 0.5)) as Tone,
  ).map(Math.round) as Rgb;
  const beside = places.flatMap(({ table }) => (table ? [table] : []));
  const table =
    beside.length > places.length / 4 ? (colourOf(medianTone(beside)).map(Math.round) as Rgb) : null;
  return { ...shade, places, paint, isBare, bare, blank, paper, colour, table };
}
