import { turnedSize, type Quad, type Rotation, type Size } from '../base/geometry';
import type { Sighting } from '../pixels/viewfinder-jobs';
import type { CoreServices } from '../services';
import { turnQuad } from './corners';
import { looksAlike } from './likeness';

/** The shape of the live view, which is also the shape of a phone's photo. */
export const VIEW_SHAPE: Size = { width: 3, height: 4 };

/** What the camera sees, as an encoded picture. */
export interface Frame {
  photo: Uint8Array;
  /** The clockwise turn from that picture to the live view. */
  turn: Rotation;
}

const REST_MS = 80;
/** Sampling costs battery, so it slows down once the view has stayed the same for a while. */
const IDLE = { afterMs: 3000, restMs: 600 };

/** The sheet's outline in fractions of the live view, which shows the middle of a frame of another shape. */
function outlineInView(sighting: Sighting, turn: Rotation): Quad | null {
  if (!sighting.finding.quad) return null;
  const { width, height } = turnedSize(sighting, turn);
  const wider = width / height / (VIEW_SHAPE.width / VIEW_SHAPE.height);
  return turnQuad(sighting.finding.quad, turn).map(({ x, y }) => ({
    x: 0.5 + (x - 0.5) * Math.max(1, wider),
    y: 0.5 + (y - 0.5) * Math.max(1, 1 / wider),
  })) as Quad;
}

interface Watcher {
  /** Null while the camera is needed for a shot. */
  sample(): Promise<Frame> | null;
  onSighting(sighting: Sighting, outline: Quad | null): void;
}

/** Looks for the sheet in one frame after another, until the returned function is called. */
export function watchLiveView(
  { pixels, now }: Pick<CoreServices, 'pixels' | 'now'>,
  { sample, onSighting }: Watcher,
): () => void {
  let stopped = false;
  let unchanged: { sighting: Sighting; since: number } | undefined;
  let timer = setTimeout(next);

  async function look(): Promise<void> {
    const frame = await sample();
    if (!frame || stopped) return;
    const sighting = await pixels.run('look', { photo: frame.photo, effort: 'live' });
    if (stopped) return;
    if (!unchanged || !looksAlike(unchanged.sighting, sighting)) unchanged = { sighting, since: now() };
    onSighting(sighting, outlineInView(sighting, frame.turn));
  }

  async function next(): Promise<void> {
    // A failed sample only lets the outline go stale. The saved photo is always searched again.
    const idle = await look().then(
      () => !!unchanged && now() - unchanged.since > IDLE.afterMs,
      () => true,
    );
    if (!stopped) timer = setTimeout(next, idle ? IDLE.restMs : REST_MS);
  }

  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}
