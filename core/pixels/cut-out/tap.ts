import type { Point } from '../../base/geometry';
import type { Patches } from './patches';
import type { Mask } from './rings';
import { cheapestWalks, FAR, perBorder } from './walks';

/** How much edge a tap may spread over in all, and how far the hue may stray from the tapped one. */
const MOST_TOLL = 45;
const MOST_STRAY = 22;
/** A patch is already as the tap wants it when so much of it is. */
const SETTLED = 0.9;

/** How much of each patch a mask of the same size covers, from 0 to 1. */
export function coverOf({ labels, area }: Patches, { cover }: Mask): Float32Array {
  'worklet';
  const sums = new Float32Array(area.length);
  for (let at = 0, end = labels.length; at < end; at++) sums[labels[at]] += cover[at];
  return sums.map((sum, patch) => sum / 255 / area[patch]);
}

/** The patches that a tap means: those like the tapped one, up to the first clear edge or the present outline. */
export function tappedPatches(patches: Patches, kept: Mask, point: Point, keep: boolean): Uint8Array {
  'worklet';
  const { labels, width, height, grain, red, yellow, onFrame } = patches;
  const pixel = (share: number, length: number): number => Math.min(length - 1, Math.floor(share * length));
  const tapped = labels[pixel(point.y, height) * width + pixel(point.x, width)];
  const settled = coverOf(patches, kept).map((share) => ((keep ? share : 1 - share) > SETTLED ? 1 : 0));
  if (settled[tapped]) return new Uint8Array(patches.count);

  const edges = perBorder(patches, (a, b, slope) => Math.max(0, slope - 2.2 * Math.min(grain[a], grain[b])));
  const tolls = edges.map((edge, border) => {
    const to = patches.borders.to[border];
    return settled[to] || Math.hypot(red[to] - red[tapped], yellow[to] - yellow[tapped]) > MOST_STRAY
      ? FAR
      : edge;
  });
  const fromTap = cheapestWalks(
    patches,
    grain.map((_, patch) => (patch === tapped ? 0 : FAR)),
    tolls,
    'sum',
  );
  const reached = Uint8Array.from(fromTap.cost, (cost) => (cost < MOST_TOLL ? 1 : 0));
  if (!keep || !reached.some((isReached, patch) => isReached && onFrame[patch])) return reached;

  // It has leaked onto the table through a faint edge, so it takes only what is nearer to it than to the frame.
  const paced = (starts: Float32Array, base: Float32Array): Float32Array =>
    cheapestWalks(
      patches,
      starts,
      base.map((toll) => toll + 1),
      'sum',
    ).cost;
  const toTap = paced(
    grain.map((_, patch) => (patch === tapped ? 0 : FAR)),
    tolls,
  );
  const toFrame = paced(
    onFrame.map((length) => (length ? 0 : FAR)),
    edges,
  );
  return reached.map((isReached, patch) => (toTap[patch] <= toFrame[patch] ? isReached : 0));
}
