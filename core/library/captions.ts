import { formatMadeOn, yearOf } from '../base/made-on';
import type { Artwork, Child } from '../storage/records';
import type { Snapshot } from '../storage/snapshot';

export const childOf = (
  { children }: Pick<Snapshot, 'children'>,
  { childId }: { childId: string | null },
): Child | undefined => (childId ? children.get(childId) : undefined);

/** "Name, about 4 · March 2024". Missing parts are left out. */
export function bylineOf({ madeOn }: Artwork, child: Child | undefined): string {
  if (!child) return formatMadeOn(madeOn);
  const age = child.birthYear === null ? 0 : yearOf(madeOn) - child.birthYear;
  return `${child.name}${age > 0 ? `, about ${age}` : ''} · ${formatMadeOn(madeOn)}`;
}

/** Names a piece in a message or to a screen reader. */
export const describeArtwork = (artwork: Artwork, child: Child | undefined): string =>
  `${artwork.title || 'Untitled'}, ${bylineOf(artwork, child)}`;
