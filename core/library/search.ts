import memoize from 'lodash/memoize';

import { formatMadeOn, type MadeOn } from '../base/made-on';
import type { Album, Artwork, Child } from '../storage/records';
import type { Snapshot } from '../storage/snapshot';
import { albumPieceIds } from './albums';
import { fold } from './fold';

type Searchable = Artwork | Child | Album;
type Tables = Pick<Snapshot, 'children' | 'albums' | 'albumItems' | 'pictures'>;
type Test = (piece: Artwork) => boolean;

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

function hasText(tables: Tables, word: string): Test {
  const named = (records: Iterable<Child | Album>): string[] =>
    [...records].flatMap((record) => (textOf(record).includes(word) ? record.id : []));
  const childIds = new Set<string | null>(named(tables.children.values()));
  const inAlbums = new Set(named(tables.albums.values()).flatMap((id) => albumPieceIds(tables, id)));
  return (piece) => childIds.has(piece.childId) || inAlbums.has(piece.id) || textOf(piece).includes(word);
}

const dateWords = memoize((madeOn: MadeOn) => formatMadeOn(madeOn).toLowerCase().split(' '));

/** A day, a month from its first three letters, a year, or `2024-03`. */
function hasDate(word: string): Test {
  if (/^\d{4}-/.test(word)) return ({ madeOn }) => madeOn.startsWith(word);
  const matches = (part: string): boolean => (word.length < 3 ? part === word : part.startsWith(word));
  return ({ madeOn }) => dateWords(madeOn).some(matches);
}

/** Without the signs that people type around a word: `#crayon`, `zoe's`, `"dragon"`. */
const bare = (word: string): string => word.replace(/^[#@"'(]+|('s)?["').!?:]*$/g, '') || word;

/**
 * The pieces that have every word of `text` in their title, note, tags, child or albums. A word that no piece has
 * is tried without its signs, and then as a date.
 */
export function search(tables: Tables, pieces: Artwork[], text: string): Artwork[] {
  let found = pieces;
  for (const word of new Set(fold(text).match(/[^\s,;、،]+/g))) {
    const readings = [...new Set([word, bare(word)])].map((each) => hasText(tables, each));
    found = found.filter(readings.find((test) => pieces.some(test)) ?? hasDate(bare(word)));
  }
  return found;
}
