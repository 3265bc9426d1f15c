import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import { formatMadeOn, yearOf } from '../base/made-on';
import type { Artwork, Child } from '../storage/records';
import type { Snapshot } from '../storage/snapshot';

export const childOf = (
  { children }: Pick<Snapshot, 'children'>,
  { childId }: { childId: string | null },
): Child | undefined => (childId ? children.get(childId) : undefined);

/** "Name, about 4". */
export function makerOf({ madeOn }: Pick<Artwork, 'madeOn'>, { name, birthYear }: Child): string {
  const age = birthYear === null ? 0 : yearOf(madeOn) - birthYear;
  return age > 0 ? `${name}, about ${age}` : name;
}

/** "Name, about 4 · March 2024". Missing parts are left out. */
export const bylineOf = (artwork: Pick<Artwork, 'madeOn'>, child: Child | undefined): string =>
  `${child ? `${makerOf(artwork, child)} · ` : ''}${formatMadeOn(artwork.madeOn)}`;

/** "Name & Name · 2022–2025": who made these pieces, and when. */
export function creditFor(records: Pick<Snapshot, 'artworks' | 'children'>, ids: string[]): string {
  const artworks = ids.flatMap((id) => records.artworks.get(id) ?? []);
  const years = uniq(artworks.map(({ madeOn }) => yearOf(madeOn))).sort();
  const names = uniq(artworks.flatMap((artwork) => childOf(records, artwork)?.name ?? []));
  const makers = compact([names.slice(0, -1).join(', '), names.at(-1)]).join(' & ');
  return compact([makers, uniq([years[0], years.at(-1)]).join('–')]).join(' · ');
}

/** Names a piece in a message or to a screen reader. */
export const describeArtwork = (artwork: Artwork, child: Child | undefined): string =>
  `${artwork.title || 'Untitled'}, ${bylineOf(artwork, child)}`;
