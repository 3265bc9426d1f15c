import type { ColourChoice } from '../base/colour';
import type { Snapshot } from '../storage/snapshot';
import type { Storage } from '../storage/storage';
import { recipeOf } from './picture-maker';

/** Each piece's choice, by its id. */
export type Colours = Map<string, ColourChoice>;

/** Resolves with the choices that were replaced. Setting those undoes it. */
export function setColours({ store }: Storage, colours: Colours): Promise<Colours> {
  return store.write(
    (tx) => {
      const replaced: Colours = new Map();
      for (const [id, colour] of colours) {
        const before = (tx.get('artworks', id) ?? tx.get('drafts', id) ?? tx.get('shots', id))?.colour;
        if (before && before !== colour) replaced.set(id, before);
        tx.update('artworks', id, { colour });
        for (const table of ['drafts', 'shots'] as const)
          tx.update(table, id, { colour, colourChosen: true });
        // A picture from version 1's Brighten paper passes for Auto until Auto is asked for.
        if (before === 'auto' && colour === 'auto' && tx.get('pictures', id)?.light === null)
          tx.update('pictures', id, { cropKey: '' });
      }
      return replaced;
    },
    { showAtOnce: true },
  );
}

/** Gives saved pieces, drafts or waiting shots one choice. The picture maker remakes their pictures afterwards. */
export const setColour = (storage: Storage, ids: string[], colour: ColourChoice): Promise<Colours> =>
  setColours(storage, new Map(ids.map((id) => [id, colour])));

/** The choice that all these pieces have, or null if they differ. */
export function sharedColour(records: Snapshot, ids: string[]): ColourChoice | null {
  const colours = new Set(
    ids.flatMap((id) => (recipeOf(records, id) ?? records.shots.get(id))?.colour ?? []),
  );
  return colours.size === 1 ? [...colours][0] : null;
}

/** Auto could not tell tinted paper from tinted light, and the user hasn't said which it is. */
export function needsColourCheck({ drafts, pictures }: Snapshot, id: string): boolean {
  const draft = drafts.get(id);
  return draft?.colour === 'auto' && !draft.colourChosen && !!pictures.get(id)?.light?.unsure;
}
