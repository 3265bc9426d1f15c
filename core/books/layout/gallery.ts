import minBy from 'lodash/minBy';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';

import type { Size } from '../../base/geometry';
import { aspectOf, type BookPiece } from '../contents';
import { centredIn, HAIRLINE, moved, surfaceOf, type Box, type Page } from '../page';
import { remembered } from '../remembered';
import { addStack, type Stack } from '../typeset';
import { pictureOf } from './frame';
import { depthOf, isLegible, labelOf, SMALL_LABEL } from './label';

/** How a page's pieces, counted from 0, stand beside and above each other. */
export type Pattern = number | { row: Pattern[] } | { column: Pattern[] };

const row = (...parts: Pattern[]): Pattern => ({ row: parts });
const column = (...parts: Pattern[]): Pattern => ({ column: parts });

/** By the number of pieces. Each reads from left to right and from the top down. */
const PATTERNS: Record<number, Pattern[]> = {
  2: [row(0, 1), column(0, 1)],
  3: [
    row(0, 1, 2),
    column(0, 1, 2),
    column(0, row(1, 2)),
    column(row(0, 1), 2),
    row(0, column(1, 2)),
    row(column(0, 1), 2),
  ],
  4: [
    column(row(0, 1), row(2, 3)),
    column(0, row(1, 2, 3)),
    column(row(0, 1, 2), 3),
    row(0, column(1, 2, 3)),
    row(0, 1, 2, 3),
  ],
};

export const GALLERY_GAP = 16;
const UNDER_PICTURE = 6;
const LABEL = { ...SMALL_LABEL, align: 'left' } as const;
/** A picture any narrower or lower is too small to enjoy, and its caption too cramped to read. */
const SMALLEST = { width: 120, height: 80 };
const MOST_TRIES = 6;

/** A part's height is `slope × width + fixed`, down to the foot of its last picture. Its last labels hang below. */
interface Shape {
  slope: number;
  fixed: number;
  below: number;
  place(x: number, y: number, width: number, boxes: Box[]): void;
}

const heightAt = ({ slope, fixed }: Pick<Shape, 'slope' | 'fixed'>, width: number): number =>
  slope * width + fixed;

/** Parts of one width. */
const columnOf = (parts: Shape[]): Shape => ({
  slope: sumBy(parts, ({ slope }) => slope),
  fixed: sumBy(parts, ({ fixed }) => fixed) + sumBy(parts.slice(0, -1), ({ below }) => below + GALLERY_GAP),
  below: parts[parts.length - 1].below,
  place(x, top, width, boxes) {
    let y = top;
    for (const part of parts) {
      part.place(x, y, width, boxes);
      y += heightAt(part, width) + part.below + GALLERY_GAP;
    }
  },
});

/** Parts of one height. */
function rowOf(parts: Shape[]): Shape {
  const slope = 1 / sumBy(parts, (part) => 1 / part.slope);
  const fixed = slope * (sumBy(parts, (part) => part.fixed / part.slope) - (parts.length - 1) * GALLERY_GAP);
  return {
    slope,
    fixed,
    below: Math.max(...parts.map(({ below }) => below)),
    place(left, y, width, boxes) {
      let x = left;
      for (const part of parts) {
        const share = (heightAt({ slope, fixed }, width) - part.fixed) / part.slope;
        part.place(x, y, share, boxes);
        x += share + GALLERY_GAP;
      }
    },
  };
}

function shapeOf(pattern: Pattern, pieces: BookPiece[], depths: number[]): Shape {
  const shapesOf = (parts: Pattern[]): Shape[] => parts.map((part) => shapeOf(part, pieces, depths));
  if (typeof pattern !== 'number')
    return 'row' in pattern ? rowOf(shapesOf(pattern.row)) : columnOf(shapesOf(pattern.column));
  const slope = 1 / aspectOf(pieces[pattern]);
  return {
    slope,
    fixed: 0,
    below: depths[pattern],
    place: (x, y, width, boxes) => void (boxes[pattern] = { x, y, width, height: width * slope }),
  };
}

/** Labels are set at multiples of this width, so that the many patterns tried can share them. */
const LABEL_STEP = 10;
const labelsByWidth = remembered((_: BookPiece): Stack[] => []);

function galleryLabel(piece: BookPiece, width: number): Stack {
  const steps = Math.floor(width / LABEL_STEP);
  return (labelsByWidth(piece)[steps] ??= labelOf(piece, LABEL, steps * LABEL_STEP));
}

interface Block extends Size {
  boxes: Box[];
  labels: Stack[];
}

/**
 * The largest block of that pattern in the area. A label's height depends on its picture's width, and that on all
 * the labels' heights, so the room kept for them grows until each fits. Null if a picture gets too small.
 */
function blockOf(pattern: Pattern, pieces: BookPiece[], area: Size): Block | null {
  const room = { width: area.width - 2 * HAIRLINE, height: area.height - 2 * HAIRLINE };
  let depths = pieces.map((piece) => depthOf(galleryLabel(piece, room.width), UNDER_PICTURE));
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const shape = shapeOf(pattern, pieces, depths);
    const width = Math.min(room.width, (room.height - shape.below - shape.fixed) / shape.slope);
    const boxes: Box[] = [];
    shape.place(0, 0, width, boxes);
    if (boxes.some((box) => box.width < SMALLEST.width || box.height < SMALLEST.height)) return null;

    const labels = pieces.map((piece, at) => galleryLabel(piece, boxes[at].width));
    const needed = labels.map((label, at) => Math.max(depths[at], depthOf(label, UNDER_PICTURE)));
    if (needed.every((depth, at) => depth === depths[at]))
      return labels.every(isLegible)
        ? { width, height: heightAt(shape, width) + shape.below, boxes, labels }
        : null;
    depths = needed;
  }
  return null;
}

export interface Composition {
  pattern: Pattern;
  /** The share of the page that is art. */
  filled: number;
  /** How poor a page it makes, for each of its pieces: 0 is perfect. */
  cost: number;
}

/** A picture with less of the page than this begins to look like an afterthought. */
const FAIR_SHARE = 0.15;

export function judge(pattern: Pattern, boxes: Box[], area: Size): Composition {
  const shares = boxes.map((box) => surfaceOf(box) / surfaceOf(area));
  const filled = sum(shares);
  const slighted = sumBy(shares, (share) => Math.max(0, 1 - share / FAIR_SHARE) ** 2) / shares.length;
  return { pattern, filled, cost: (1 - filled) ** 2 + slighted };
}

/** The best page that two to four pieces make together, if they can share one. */
export function compose(pieces: BookPiece[], area: Size): Composition | undefined {
  const ways = PATTERNS[pieces.length].flatMap((pattern) => {
    const block = blockOf(pattern, pieces, area);
    if (!block) return [];
    const page = judge(pattern, block.boxes, area);
    const heights = block.labels.map(({ height }) => height);
    // One long story among short captions leaves a hole beside it.
    return { ...page, cost: page.cost + (Math.max(...heights) - Math.min(...heights)) / area.height };
  });
  return minBy(ways, 'cost');
}

/** `planned` is the area that the pattern was chosen for, which is no larger. */
export function addGallery(
  page: Page,
  pattern: Pattern,
  pieces: BookPiece[],
  area: Box,
  planned: Size,
): void {
  const block = blockOf(pattern, pieces, area) ?? blockOf(pattern, pieces, planned);
  if (!block) throw new Error('These pieces were planned for a page that they don’t fit.');
  const { x, y } = centredIn(area, block);
  block.boxes.forEach((box, at) => {
    page.pictures.push(moved(pictureOf(pieces[at], box), x, y));
    addStack(page, block.labels[at], x + box.x, y + box.y + box.height + UNDER_PICTURE);
  });
}
