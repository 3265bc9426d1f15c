import { distance } from '../pictures/geometry';
import type { Sighting } from '../pictures/jobs';
import { looksAlike } from './likeness';

/** `none`: no sheet in view. `taken`: the sheet in view is the one that was shot last. */
export type Aim = 'none' | 'moving' | 'steady' | 'taken';

/** How far a corner may drift, as a fraction of the frame, in a hand that is holding still. */
const TREMOR = 0.025;
const STEADY_MS = 700;
/** A sheet that is out of view this long was taken away, so the next is new however alike it looks. */
const GONE_MS = 1200;

function holdsStill(before: Sighting, now: Sighting): boolean {
  const [from, to] = [before.finding.quad, now.finding.quad];
  if (!from || !to) return false;
  return from.every((corner, index) => distance(corner, to[index]) <= TREMOR) && looksAlike(before, now);
}

export interface AutoShutter {
  /** Judges the next frame, seen at the given time. `steady` is the moment to shoot. */
  see(sighting: Sighting, at: number): Aim;
  /** Notes that the sheet last seen has been shot, by hand or not. */
  noteShot(): void;
}

export function createAutoShutter(): AutoShutter {
  /** The first frame since the view last changed. */
  let anchor: { sighting: Sighting; at: number } | null = null;
  let latest: Sighting | null = null;
  let taken: Sighting | null = null;
  return {
    see(sighting, at) {
      const { quad } = sighting.finding;
      latest = quad && sighting;
      if (!anchor || (quad ? !holdsStill(anchor.sighting, sighting) : anchor.sighting.finding.quad))
        anchor = { sighting, at };
      if (!quad) {
        if (at - anchor.at >= GONE_MS) taken = null;
        return 'none';
      }
      if (taken && looksAlike(taken, sighting)) return 'taken';
      return at - anchor.at >= STEADY_MS ? 'steady' : 'moving';
    },
    noteShot() {
      taken = latest;
    },
  };
}
