import { distance } from '../base/geometry';
import type { Sighting } from '../pixels/viewfinder-jobs';
import { looksAlike } from './likeness';

/** `none`: no sheet in view. `taken`: the sheet in view is the one that was shot last. */
export type Aim = 'none' | 'moving' | 'steady' | 'taken';

/** How far a corner may stray, as a fraction of the frame. The hand trembles, and the quick search wavers. */
const TREMOR = 0.05;
const STEADY_MS = 700;
/** A sheet that is out of view this long was taken away, so the next is new however alike it looks. */
const GONE_MS = 1200;
/** A sheet looks a little different as its outline wavers, so it is known by several views. */
const VIEWS_KEPT = 6;

/** The frames since the view last changed. */
interface SteadyRun {
  first: Sighting;
  since: number;
  views: Sighting[];
}

function holdsStill({ finding: { quad: from } }: Sighting, { finding: { quad: to } }: Sighting): boolean {
  return from && to ? from.every((corner, index) => distance(corner, to[index]) <= TREMOR) : from === to;
}

export interface AutoShutter {
  /** Judges the next frame, seen at the given time. `steady` is the moment to shoot. */
  see(sighting: Sighting, at: number): Aim;
  /** Notes that the sheet last seen has been shot, by hand or not. */
  noteShot(): void;
}

export function createAutoShutter(): AutoShutter {
  let run: SteadyRun | null = null;
  let taken: Sighting[] = [];
  return {
    see(sighting, at) {
      if (!run || !holdsStill(run.first, sighting)) run = { first: sighting, since: at, views: [] };
      if (!sighting.finding.quad) {
        if (at - run.since >= GONE_MS) taken = [];
        return 'none';
      }
      if (taken.some((view) => looksAlike(view, sighting))) {
        // The next sheet must look new for a whole run of its own, so one odd frame sets nothing off.
        run = null;
        return 'taken';
      }
      run.views = [...run.views, sighting].slice(-VIEWS_KEPT);
      return at - run.since >= STEADY_MS ? 'steady' : 'moving';
    },
    noteShot() {
      if (run) taken = run.views;
      run = null;
    },
  };
}
