import sortBy from 'lodash/sortBy';

import { textRule } from '../base/rules';
import { singleSpaced } from '../base/words';
import type { Transaction } from '../storage/transaction';

export const albumNameRule = textRule(60, 'Enter a name.').overwrite(singleSpaced);

/** Two album names are the same if their keys are. */
export const albumNameKey = (name: string): string => singleSpaced(name).normalize().toLowerCase();

/** "Name (2)", with the name cut short if the whole would be too long. */
function numbered(name: string, number: number): string {
  for (const letters = [...name]; ; letters.pop()) {
    const candidate = `${letters.join('').trim()} (${number})`;
    if (albumNameRule.safeParse(candidate).success) return candidate;
  }
}

/** Of albums with one name, the oldest keeps it. */
export function numberTwinAlbums(tx: Transaction): void {
  const albums = sortBy(tx.all('albums'), 'createdAt', 'id');
  const taken = new Set(albums.map(({ name }) => albumNameKey(name)));
  const seen = new Set<string>();
  for (const album of albums) {
    if (seen.has(albumNameKey(album.name))) {
      let number = 2;
      while (taken.has(albumNameKey(numbered(album.name, number)))) number++;
      const name = numbered(album.name, number);
      taken.add(albumNameKey(name));
      tx.repair('albums', album.id, `name${number}`, { name });
    }
    seen.add(albumNameKey(album.name));
  }
}
