import type { Album, Artwork, Child } from '../storage/records';
import type { Snapshot } from '../storage/snapshot';
import { albumPieceIds } from './albums';
import { fold } from './fold';

type Searchable = Artwork | Child | Album;

// An edit replaces its record, so only that one is folded again.
const foldedTexts = new WeakMap<Searchable, string>();

function textOf(record: Searchable): string {
  let text = foldedTexts.get(record);
  if (text === undefined) {
    text = fold('name' in record ? record.name : [record.title, record.note, ...record.tags].join('\n'));
    foldedTexts.set(record, text);
  }
  return text;
}

/** The pieces that have every word of `text` somewhere in their title, note, tags, child or albums. */
export function search(
  snapshot: Pick<Snapshot, 'children' | 'albums' | 'albumItems' | 'pictures'>,
  pieces: Artwork[],
  text: string,
): Artwork[] {
  let found = pieces;
  for (const word of new Set(fold(text).match(/\S+/g))) {
    const named = (records: Iterable<Child | Album>): string[] =>
      [...records].flatMap((record) => (textOf(record).includes(word) ? record.id : []));
    const childIds = new Set<string | null>(named(snapshot.children.values()));
    const inAlbums = new Set(named(snapshot.albums.values()).flatMap((id) => albumPieceIds(snapshot, id)));
    found = found.filter(
      (piece) => childIds.has(piece.childId) || inAlbums.has(piece.id) || textOf(piece).includes(word),
    );
  }
  return found;
}
