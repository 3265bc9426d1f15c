import type { Patches } from './patches';
import { cheapestWalks, FAR, groupsOf, perBorder } from './walks';

const SHARP_EDGE = 25;

/** The largest thing that can't be reached from the frame without crossing a sharp edge. */
export function chooseCraft(patches: Patches): { chosen: Uint8Array; sure: boolean } {
  'worklet';
  const { grain, onFrame, count } = patches;
  const tolls = perBorder(patches, (a, b, slope) => Math.max(0, slope - 2 * Math.min(grain[a], grain[b])));
  const starts = onFrame.map((length) => (length ? 0 : FAR));
  const { cost } = cheapestWalks(patches, starts, tolls, 'highest');
  const fenced = Uint8Array.from(cost, (toll) => (toll > SHARP_EDGE ? 1 : 0));
  const parts = groupsOf(patches, fenced).filter(([patch]) => fenced[patch]);
  const chosen = new Uint8Array(count);
  for (const patch of parts.sort((a, b) => b.length - a.length)[0] ?? []) chosen[patch] = 1;
  return { chosen, sure: parts.length > 0 };
}
