import orderBy from 'lodash/orderBy';
import { z } from 'zod';

import { derived } from '../storage/derived';
import type { Snapshot } from '../storage/snapshot';
import { artworkRule } from './artworks';
import { fold } from './fold';

const MAX_SUGGESTIONS = 4;

/** "sea, summer" is two tags. */
export const splitTags = (text: string): string[] =>
  text.split(/[,，、،]/).flatMap((tag) => tag.trim() || []);

/** The rule for a piece's tags, applied to the text that they are typed as. */
export const typedTagsRule = z.string().superRefine((text, context) => {
  const { error } = artworkRule.shape.tags.safeParse(splitTags(text));
  if (error) context.addIssue(error.issues[0].message);
});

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
