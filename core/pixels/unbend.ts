import { BEND_STEPS, bendAt, type Bend, type Bends } from '../base/bends';
import { project, squareToQuad, WHOLE_PHOTO, type Point, type Quad, type Size } from '../base/geometry';
import type { Mesh } from './mesh';
import { sheetSize, viewpointOf } from './proportions';
import type { Rim } from './rim';

/** Paper rises no more steeply than this. A sharper step in the outline is a tear. */
const MAX_SLOPE = 0.9;

/** Lines across the sheet, from one side to the opposite one. */
interface Lines {
  /** Where each is seen, as a fraction of the way between the corners. */
  seen: number[];
  /** Where each belongs, as a fraction of the flat sheet. */
  flat: number[];
  /** The flat sheet's length, where the distance between its corners is 1. */
  length: number;
}

/**
 * A line that looks longer than the sheet's ends is nearer to the camera. That gives its height, and so its true
 * place and the length of paper up to it. `camera` is measured in the distance between the corners.
 */
function unroll(
  [first, opposite]: [Bend, Bend],
  [start, end]: [number, number],
  camera: { along: number; above: number },
): Lines {
  'worklet';
  const seen = Array.from({ length: BEND_STEPS + 1 }, (_, line) =>
    Math.min(end, Math.max(start, line / BEND_STEPS)),
  );
  const places = seen.map((along) => {
    const away = 1 / (1 + bendAt(first, along) + bendAt(opposite, 1 - along));
    return { x: (along - camera.along) * away, y: camera.above * away };
  });
  const lengths = [0];
  for (let line = 1; line <= BEND_STEPS; line++) {
    const step = seen[line] - seen[line - 1];
    const run = Math.min(2 * step, Math.max(step / 2, places[line].x - places[line - 1].x));
    const rise = Math.min(MAX_SLOPE * run, Math.abs(places[line].y - places[line - 1].y));
    lengths.push(lengths[line - 1] + Math.hypot(run, rise));
  }
  const length = lengths[BEND_STEPS];
  return { seen, flat: lengths.map((upTo) => upTo / length), length };
}

/**
 * The mesh from a photo's pixels to fractions of the flat sheet, and that sheet's size. It is a Coons patch in the
 * plane of the corners.
 */
export function unbend(corners: Quad, bends: Bends, rim: Rim, photo: Size): { mesh: Mesh; size: Size } {
  'worklet';
  const [top, right, bottom, left] = bends;
  const { foot, widths, heights } = viewpointOf(corners, photo);
  const across = unroll([top, bottom], [rim.sides[3], 1 - rim.sides[1]], { along: foot.x, above: widths });
  const down = unroll([right, left], [rim.sides[0], 1 - rim.sides[2]], { along: foot.y, above: heights });

  const toPhoto = squareToQuad(corners);
  const seenAt = (x: number, y: number): Point =>
    project(toPhoto, {
      x: x + x * bendAt(right, y) - (1 - x) * bendAt(left, 1 - y),
      y: y + y * bendAt(bottom, 1 - x) - (1 - y) * bendAt(top, x),
    });
  const from = down.seen.flatMap((y) => across.seen.map((x) => seenAt(x, y)));
  WHOLE_PHOTO.forEach(({ x, y }, corner) => {
    const inside = (end: number, { seen }: Lines): number =>
      end ? Math.min(seen[BEND_STEPS], 1 - rim.corners[corner]) : Math.max(seen[0], rim.corners[corner]);
    from[BEND_STEPS * (x + y * (BEND_STEPS + 1))] = seenAt(inside(x, across), inside(y, down));
  });
  const to = down.flat.flatMap((y) => across.flat.map((x) => ({ x, y })));
  const { width, height } = sheetSize(corners, photo);
  return {
    mesh: { columns: BEND_STEPS + 1, from, to },
    size: { width: width * across.length, height: height * down.length },
  };
}
