import { staysWithin, type Seen, type Sighting } from '../pixels/viewfinder-jobs';
import { followPieces, isHeld, type Follower } from './follow-pieces';
import { findAlike, isSameView, type Fingerprinted } from './likeness';

/**
 * `none`: no sheet in view, and `edgeless` once that has lasted. `steady` is the moment to shoot. `taken`: this has
 * just been shot. `known`: it looks like something that was shot before.
 */
export type Aim = 'none' | 'edgeless' | 'moving' | 'fingers' | 'steady' | 'taken' | 'known';

/** How far a corner may stray, as a fraction of the frame. The hand trembles, and the quick search wavers. */
const TREMOR = 0.05;
const STEADY_MS = 700;
const EDGELESS_MS = 3000;

/** The frames since the view last moved, or a hand let go. */
interface SteadyRun {
  first: Sighting;
  since: number;
  /** It has been compared with what was scanned before. */
  provedNew: boolean;
}

/** On a pile the outline may jump from sheet to sheet while nothing moves. */
function holdsStill(from: Sighting, to: Sighting): boolean {
  if (from.pieces.length === 0 || to.pieces.length === 0) return from.pieces.length === to.pieces.length;
  const stayed = (old: Seen): boolean => to.pieces.some(({ quad }) => staysWithin(old.quad, quad, TREMOR));
  return (from.pieces.length === to.pieces.length && from.pieces.every(stayed)) || isSameView(from, to);
}

export interface AutoShutter {
  /** Judges the next frame, seen at the given time. */
  see(sighting: Sighting, at: number): Aim;
  /** Notes that the pieces last seen have been shot, by hand or not, and returns them. */
  noteShot(): Seen[];
}

/** `scannedBefore` gives the pieces that may still be lying under the camera when it starts. */
export function createAutoShutter(scannedBefore: () => Fingerprinted[] = () => []): AutoShutter {
  let run: SteadyRun | null = null;
  let latest: Sighting | null = null;
  let follower: Follower | null = null;
  let followsShot = false;
  /** The same pieces were seen before the last shot and after it. Otherwise only its card can tell what it was of. */
  let sawShot = false;

  function wereScannedBefore(pieces: Seen[]): boolean {
    const scanned = sawShot ? [] : scannedBefore();
    return pieces.every(({ fingerprint }) => findAlike(fingerprint, scanned));
  }

  return {
    see(sighting, at) {
      const { pieces } = sighting;
      const letGo = !!latest && isHeld(latest.pieces) && !isHeld(pieces);
      latest = sighting;
      const whereabouts = follower?.(sighting, at);
      if (whereabouts === 'gone') follower = null;
      if (whereabouts === 'there' || whereabouts === 'touched') {
        // The next sheet must look new for a whole run of its own, so one odd frame sets nothing off.
        run = null;
        sawShot = followsShot;
        return sawShot && whereabouts === 'there' ? 'taken' : 'known';
      }

      if (!run || letGo || !holdsStill(run.first, sighting))
        run = { first: sighting, since: at, provedNew: false };
      if (pieces.length === 0) return at - run.since >= EDGELESS_MS ? 'edgeless' : 'none';
      if (at - run.since < STEADY_MS) return 'moving';
      if (isHeld(pieces)) return 'fingers';
      run.provedNew ||= !wereScannedBefore(pieces);
      if (run.provedNew) return 'steady';
      follower = followPieces(sighting);
      followsShot = false;
      return 'known';
    },
    noteShot() {
      sawShot = false;
      follower = latest?.pieces.length ? followPieces(latest) : null;
      followsShot = !!follower;
      run = null;
      return latest?.pieces ?? [];
    },
  };
}
