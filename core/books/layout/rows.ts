import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';

import { fitInside } from '../../base/geometry';
import { aspectOf, type BookPiece } from '../contents';
import { centredIn, surfaceOf, type Box } from '../page';

/** A longer, thinner piece lies within a place of these proportions, so that it can't flatten its row. */
const LONGEST = 3;

export interface Spacing {
  gap: number;
  tallest?: number;
}

/** Divides the widths, in order, into rows that are about as long as each other. */
function inRows(widths: number[], count: number): number[][] {
  const length = sum(widths) / count;
  const rows: number[][] = range(count).map(() => []);
  let reached = 0;
  for (const width of widths) {
    rows[Math.floor((reached + width / 2) / length)].push(width);
    reached += width;
  }
  return rows.filter((row) => row.length > 0);
}

function placesOf(rows: number[][], room: Box, { gap, tallest = Infinity }: Spacing): Box[] {
  const gapsIn = (row: number[]): number => (row.length - 1) * gap;
  const slope = sumBy(rows, (row) => 1 / sum(row));
  const fixed = (rows.length - 1) * gap - sumBy(rows, (row) => gapsIn(row) / sum(row));
  const width = Math.min(
    room.width,
    (room.height - fixed) / slope,
    ...rows.map((row) => tallest * sum(row) + gapsIn(row)),
  );
  const block = centredIn(room, { width, height: slope * width + fixed });

  const places: Box[] = [];
  let { y } = block;
  for (const row of rows) {
    const height = Math.max(0, width - gapsIn(row)) / sum(row);
    let { x } = block;
    for (const aspect of row) {
      places.push({ x, y, width: aspect * height, height });
      x += aspect * height + gap;
    }
    y += height + gap;
  }
  return places;
}

/** Any number of pieces, whole and in order, in rows of one length that fill the room as well as they can. */
export function justified(pieces: BookPiece[], room: Box, spacing: Spacing): Box[] {
  const aspects = pieces.map((piece) => clamp(aspectOf(piece), 1 / LONGEST, LONGEST));
  const likely = Math.round(Math.sqrt((sum(aspects) * room.height) / room.width));
  const ways = range(Math.max(1, likely - 3), likely + 2).map((count) =>
    placesOf(inRows(aspects, count), room, spacing),
  );
  const places = maxBy(ways, (way) => sumBy(way, (place) => Math.sqrt(surfaceOf(place)))) ?? [];
  return places.map((place, at) => centredIn(place, fitInside(pieces[at].pixels, place)));
}
