import type { Snapshot } from '../storage/transaction';
import { counted } from '../words';
import { COLLECTIONS } from './collections';

const NOUNS = { albums: 'album', books: 'book', exhibitions: 'exhibition' };

const listed = (parts: string[]): string =>
  parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts[0];

/** What goes along with these pieces, for the question before they are deleted. */
export function describeLoss(snapshot: Snapshot, ids: string[]): string {
  const doomed = new Set(ids);
  const places = COLLECTIONS.flatMap((kind) => {
    const items = [...snapshot[kind.table].values()].filter((item) => doomed.has(item.artworkId));
    const owners = new Set(items.map(kind.ownerIdOf));
    return owners.size > 0 ? counted(owners.size, NOUNS[kind.owners]) : [];
  });
  const notes = ids.filter((id) => snapshot.voiceNotes.has(id)).length;
  const [they, are, have] = ids.length === 1 ? ['It', 'is', 'has'] : ['They', 'are', 'have'];
  const facts = [
    ...(places.length > 0 ? [`${are} in ${listed(places)}`] : []),
    ...(notes > 0 ? [`${have} ${notes === 1 ? 'a voice note' : counted(notes, 'voice note')}`] : []),
  ];
  return `${facts.length > 0 ? `${they} ${facts.join(', and ')}. ` : ''}This can’t be undone.`;
}
