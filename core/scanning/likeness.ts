import mean from 'lodash/mean';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { marksIn, PATCH_VALUES, patchesIn } from '../pixels/checks/fingerprint';
import { matchMarks } from '../pixels/checks/match-marks';
import { colourChange, resemblance } from '../pixels/checks/match-patches';
import type { Sighting } from '../pixels/viewfinder-jobs';

/** The level to which each channel's mean is brought, which evens out exposure and white balance. */
const LEVEL = 200;
/** How far into the next cell the drawing may slip, as the outline wavers from frame to frame. */
const SLIP = 0.5;
/** Two drawings on white paper differ in few places, so only the most changed cells are counted. */
const CELLS_COUNTED = 8;
const CHANGED_BY = 12;

/** Whether two frames show the same sheet. */
export function looksAlike({ glance: a }: Sighting, { glance: b }: Sighting): boolean {
  const side = Math.sqrt(a.length / 4);
  // The rim is left out, since the table shows there.
  const cells = range(1, side - 1).flatMap((row) =>
    range(1, side - 1).map((column) => 4 * (row * side + column)),
  );
  const neighbours = [-4, 4, -4 * side, 4 * side];

  const changesIn = (channel: number): number[] => {
    const places = cells.map((cell) => cell + channel);
    const [gainA, gainB] = [a, b].map((glance) => LEVEL / (mean(places.map((at) => glance[at])) || 1));
    return places.map((at) => {
      const change = gainB * b[at] - gainA * a[at];
      const slopes = neighbours.map((step) => Math.sign(change) * gainA * (a[at + step] - a[at]));
      return Math.abs(change) - SLIP * Math.max(0, ...slopes);
    });
  };
  const [red, green, blue] = range(3).map(changesIn);
  const changes = red.map((change, index) => Math.max(change, green[index], blue[index]));
  return mean(changes.sort((x, y) => y - x).slice(0, CELLS_COUNTED)) < CHANGED_BY;
}

/** Two views of one piece differ by less than this share of their marks, and by less than this in colour. */
const MISSING_MARKS = 0.12;
const COLOUR_CHANGE = 0.14;
/** Counted as found, so that a few specks don't tell two views of a nearly blank sheet apart. */
const SPARE_MARKS = 40;
/** How many of the likeliest repeats are compared mark by mark. */
const SHORTLIST = 4;

interface Appearance {
  patches: Int8Array;
  marks: Int8Array;
}

const appearanceOf = (fingerprint: string): Appearance => ({
  patches: patchesIn(fingerprint),
  marks: marksIn(fingerprint),
});

function isSamePiece(a: Appearance, b: Appearance): boolean {
  return (
    colourChange(a.patches, b.patches) < COLOUR_CHANGE &&
    matchMarks(a.marks, b.marks).every(
      ({ sought, missing }) => missing < MISSING_MARKS * (sought + SPARE_MARKS),
    )
  );
}

/** A square grid with `depth` values to a cell, after so many quarter turns. */
function turnGrid(grid: Int8Array, depth: number, turns: number): Int8Array {
  if (turns === 0) return grid;
  const side = Math.sqrt(grid.length / depth);
  const turned = grid.map((_, at) => {
    const cell = Math.floor(at / depth);
    return grid[depth * ((side - 1 - (cell % side)) * side + Math.floor(cell / side)) + (at % depth)];
  });
  return turnGrid(turned, depth, turns - 1);
}

/** The card that shows the same piece, whichever way up. */
export function findRepeat(
  fingerprint: string,
  cards: { id: string; fingerprint: string | null }[],
): string | null {
  const { patches, marks } = appearanceOf(fingerprint);
  const ways = range(4).map((turns) => turnGrid(patches, PATCH_VALUES, turns));
  const guesses = cards.flatMap(({ id, fingerprint: other }) => {
    if (!other) return [];
    const theirs = patchesIn(other);
    return ways.map((way, turns) => ({ id, other, turns, likeness: resemblance(way, theirs) }));
  });
  const repeat = sortBy(guesses, ({ likeness }) => -likeness)
    .slice(0, SHORTLIST)
    .find(({ other, turns }) =>
      isSamePiece({ patches: ways[turns], marks: turnGrid(marks, 1, turns) }, appearanceOf(other)),
    );
  return repeat?.id ?? null;
}
