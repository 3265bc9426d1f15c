import { turnedSize, type Quad, type Rotation, type Size } from '../base/geometry';
import type { PixelRunner } from '../pixels/jobs';
import type { Sighting } from '../pixels/viewfinder-jobs';
import type { CoreServices } from '../services';
import { turnQuad } from './corners';
import { isSameView } from './likeness';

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
const IDLE = { afterMs: 3000, restMs: 400 };
/** Between searches the outlines are only followed. */
const SEARCH_EVERY_MS = 600;

/** The pieces' outlines in fractions of the live view, which shows the middle of a frame of another shape. */
function outlinesInView(sighting: Sighting, turn: Rotation): Quad[] {
  const { width, height } = turnedSize(sighting, turn);
  const wider = width / height / (VIEW_SHAPE.width / VIEW_SHAPE.height);
  return sighting.pieces.map(
    ({ quad }) =>
      turnQuad(quad, turn).map(({ x, y }) => ({
        x: 0.5 + (x - 0.5) * Math.max(1, wider),
        y: 0.5 + (y - 0.5) * Math.max(1, 1 / wider),
      })) as Quad,
  );
}

/** Returns a function that looks at each frame in turn, knowing where the pieces last were. */
export function createLooker(pixels: PixelRunner): (photo: Uint8Array, at: number) => Promise<Sighting> {
  let earlier: Quad[] = [];
  let searchedAt = -Infinity;
  return async (photo, at) => {
    const track = at - searchedAt < SEARCH_EVERY_MS;
    const sighting = await pixels.run('look', { photo, effort: 'live', earlier, track });
    if (!track) searchedAt = at;
    if (sighting.pieces.length > 0) earlier = sighting.pieces.map(({ quad }) => quad);
    else searchedAt = -Infinity;
    return sighting;
  };
}

interface Watcher {
  /** Null while the camera is needed for a shot. */
  sample(): Promise<Frame> | null;
  onSighting(sighting: Sighting, outlines: Quad[]): void;
}

/** Looks for pieces in one frame after another, until the returned function is called. */
export function watchLiveView(
  { pixels, now }: Pick<CoreServices, 'pixels' | 'now'>,
  { sample, onSighting }: Watcher,
): () => void {
  const lookAt = createLooker(pixels);
  let stopped = false;
  let unchanged: { sighting: Sighting; since: number } | undefined;
  let timer = setTimeout(next);

  async function look(): Promise<void> {
    const frame = await sample();
    if (!frame || stopped) return;
    const sighting = await lookAt(frame.photo, now());
    if (stopped) return;
    if (!unchanged || !isSameView(unchanged.sighting, sighting)) unchanged = { sighting, since: now() };
    onSighting(sighting, outlinesInView(sighting, frame.turn));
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
