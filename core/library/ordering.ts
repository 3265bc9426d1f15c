import { derived } from '../storage/derived';
import type { Artwork } from '../storage/records';
import type { Snapshot } from '../storage/snapshot';

type Compare = (a: Artwork, b: Artwork) => number;
export type Ordering = (snapshot: Pick<Snapshot, 'artworks' | 'pictures'>) => Artwork[];

export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

export const byCapture: Compare = (a, b) => a.createdAt - b.createdAt || compareText(a.id, b.id);

function merged(sorted: Artwork[], arrivals: Artwork[], compare: Compare): Artwork[] {
  const all: Artwork[] = [];
  let next = 0;
  for (const arrival of arrivals.sort(compare)) {
    while (next < sorted.length && compare(sorted[next], arrival) < 0) all.push(sorted[next++]);
    all.push(arrival);
  }
  return all.concat(sorted.slice(next));
}

/** The pieces that have a picture to show, in an order. After an edit, only the edited ones are sorted again. */
export function ordering(compare: Compare): Ordering {
  let order: Artwork[] = [];
  const placed = new Set<Artwork>();
  return derived(['artworks', 'pictures'], ({ artworks, pictures }) => {
    const unchanged = order.filter((piece) => {
      const stays = artworks.get(piece.id) === piece && pictures.has(piece.id);
      if (!stays) placed.delete(piece);
      return stays;
    });
    const arrivals = [...artworks.values()].filter((piece) => !placed.has(piece) && pictures.has(piece.id));
    for (const piece of arrivals) placed.add(piece);
    if (arrivals.length > 0 || unchanged.length < order.length) order = merged(unchanged, arrivals, compare);
    return order;
  });
}
