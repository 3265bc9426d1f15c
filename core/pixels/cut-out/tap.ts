import type { Point } from '../../base/geometry';
import type { Patches } from './patches';
import { sharpnessOf } from './survey';
import { cheapestWalks, FAR, groupsOf } from './walks';

/** How much edge a tap may spread over in all, and how far the hue may stray from the tapped one. */
const MOST_TOLL = 45;
const MOST_STRAY = 22;
/** A patch is already as the tap wants it when so much of it is. */
const SETTLED = 0.9;
/** What a step costs where there is no edge at all. */
const STEP_TOLL = 0.5;

/**
 * The patches that a tap means: those like the tapped one, up to the first clear edge or the present outline.
 * `kept` is how much of each patch is kept so far.
 */
export function tappedPatches(patches: Patches, kept: Float32Array, point: Point, keep: boolean): Uint8Array {
  'worklet';
  const { labels, width, height, red, yellow, onFrame, borders } = patches;
  const pixel = (share: number, length: number): number => Math.min(length - 1, Math.floor(share * length));
  const tapped = labels[pixel(point.y, height) * width + pixel(point.x, width)];
  const isBarred = (patch: number): boolean =>
    (keep ? kept[patch] : 1 - kept[patch]) > SETTLED ||
    Math.hypot(red[patch] - red[tapped], yellow[patch] - yellow[tapped]) > MOST_STRAY;
  if (isBarred(tapped)) return new Uint8Array(patches.count);

  const tolls = sharpnessOf(patches).map((sharpness) => sharpness + STEP_TOLL);
  const fromTap = cheapestWalks(
    patches,
    kept.map((_, patch) => (patch === tapped ? 1 : 0)),
    tolls.map((toll, border) => (isBarred(borders.to[border]) ? FAR : toll)),
    'sum',
  );
  const reached = Uint8Array.from(fromTap, (cost) => (cost < MOST_TOLL ? 1 : 0));
  if (!keep) return reached;

  if (reached.some((isReached, patch) => isReached && onFrame[patch])) {
    // It has leaked onto the table through a faint edge, so it takes only what is nearer to it than to the frame.
    const fromFrame = cheapestWalks(patches, onFrame, tolls, 'sum');
    fromFrame.forEach((cost, patch) => (reached[patch] = cost < fromTap[patch] ? 0 : reached[patch]));
  }
  // Keeping a plate keeps the face that is painted on it.
  for (const group of groupsOf(patches, reached))
    if (!group.some((patch) => onFrame[patch])) for (const patch of group) reached[patch] = 1;
  return reached;
}
