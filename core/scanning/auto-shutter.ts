import mean from 'lodash/mean';
import range from 'lodash/range';

import { distance } from '../pictures/geometry';
import type { Sighting } from '../pictures/jobs';

/** `none`: no sheet in view. `taken`: the sheet in view is the one that was shot last. */
export type Aim = 'none' | 'moving' | 'steady' | 'taken';

/** How far a corner may drift, as a fraction of the frame, in a hand that is holding still. */
const TREMOR = 0.025;
const STEADY_MS = 700;
/** A sheet that is out of view this long was taken away, so the next is new however alike it looks. */
const GONE_MS = 1200;
/** Of 255. Two drawings on white paper differ in few places, so only the most changed cells are counted. */
const CHANGED_BY = 16;
const CELLS_COUNTED = 12;

/** The glance's cells, with exposure and white balance evened out. */
function levelled(glance: Uint8Array): number[][] {
  const cells = range(0, glance.length, 4);
  const levels = range(3).map((channel) => mean(cells.map((at) => glance[at + channel])) || 1);
  return cells.map((at) => levels.map((level, channel) => (200 * glance[at + channel]) / level));
}

export function looksAlike(a: Sighting, b: Sighting): boolean {
  const others = levelled(b.glance);
  const changes = levelled(a.glance).map((cell, index) =>
    Math.max(...cell.map((value, channel) => Math.abs(value - others[index][channel]))),
  );
  return mean(changes.sort((x, y) => y - x).slice(0, CELLS_COUNTED)) < CHANGED_BY;
}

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
