import orderBy from 'lodash/orderBy';

import { derived } from '../storage/derived';
import type { Snapshot } from '../storage/snapshot';
import { artworkRule, LONGEST_TAG } from './artworks';
import { fold } from './fold';

const MAX_SUGGESTIONS = 4;

/** "sea, summer" is two tags. */
export const splitTags = (text: string): string[] =>
  text.split(/[,，、،]/).flatMap((tag) => tag.trim() || []);

export const TAG_HINT = `Keep it to ${LONGEST_TAG} characters. Commas separate tags.`;

export const isSoundTag = (tag: string): boolean => artworkRule.shape.tags.safeParse([tag]).success;

const tagsByUse = derived(['artworks'], ({ artworks }) => {
  const uses = new Map<string, number>();
  for (const { tags } of artworks.values()) {
    for (const tag of tags) uses.set(tag, (uses.get(tag) ?? 0) + 1);
  }
  return orderBy([...uses], [1, 0], ['desc', 'asc']).map(([tag]) => tag);
});

/** The library's most used tags with a word that starts as `typed` does, other than those `taken`. */
export function suggestTags(snapshot: Pick<Snapshot, 'artworks'>, typed: string, taken: string[]): string[] {
  const wanted = ` ${fold(typed)}`;
  const seen = new Set(taken.map((tag) => tag.toLowerCase()));
  const suggestions: string[] = [];
  for (const tag of tagsByUse(snapshot)) {
    if (suggestions.length === MAX_SUGGESTIONS) break;
    if (!seen.has(tag.toLowerCase()) && ` ${fold(tag)}`.includes(wanted)) suggestions.push(tag);
    seen.add(tag.toLowerCase());
  }
  return suggestions;
}
