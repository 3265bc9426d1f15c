import { counted, listed } from '../base/words';
import type { Snapshot } from '../storage/snapshot';
import { voiceNoteOf } from './artworks';
import { COLLECTIONS } from './collections';
import { DAYS_KEPT } from './countdown';

const NOUNS = { albums: 'album', books: 'book', exhibitions: 'exhibition' };

/** What goes along with these pieces, for the question before they are deleted. */
export function describeLoss(snapshot: Snapshot, ids: string[]): string {
  const doomed = new Set(ids);
  const places = COLLECTIONS.flatMap((kind) => {
    const items = [...snapshot[kind.table].values()].filter((item) => doomed.has(item.artworkId));
    const owners = new Set(items.map(kind.ownerIdOf));
    return owners.size > 0 ? counted(owners.size, NOUNS[kind.owners]) : [];
  });
  const notes = ids.filter((id) => voiceNoteOf(snapshot, id)).length;
  const [they, are, have] = ids.length === 1 ? ['It', 'is', 'has'] : ['They', 'are', 'have'];
  const facts = [
    ...(places.length > 0 ? [`${are} in ${listed(places)}`] : []),
    ...(notes > 0 ? [`${have} ${notes === 1 ? 'a voice note' : counted(notes, 'voice note')}`] : []),
  ];
  return `${facts.length > 0 ? `${they} ${facts.join(', and ')}. ` : ''}You can restore ${ids.length === 1 ? 'it' : 'them'} from Recently Deleted for ${DAYS_KEPT} days.`;
}
