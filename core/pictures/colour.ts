import type { ColourChoice, LightReport } from '../base/colour';
import { cropKeyOf } from '../base/recipe';
import type { Snapshot } from '../storage/snapshot';
import type { Storage } from '../storage/storage';
import { recipeOf } from './picture-maker';

const TABLES = ['artworks', 'drafts', 'shots'] as const;

/** Each piece's choice, by its id. */
export type Colours = Map<string, ColourChoice>;

/** Resolves with the choices that were replaced. Setting those undoes it. */
export function setColours({ store }: Storage, colours: Colours): Promise<Colours> {
  return store.write(
    (tx) => {
      const replaced: Colours = new Map();
      for (const [id, colour] of colours) {
        for (const table of TABLES) {
          const before = tx.get(table, id)?.colour;
          if (!before || before === colour) continue;
          replaced.set(id, before);
          tx.update(table, id, { colour });
        }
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
export function needsColourCheck(records: Snapshot, id: string): boolean {
  const recipe = recipeOf(records, id);
  const picture: { cropKey: string; light?: LightReport | null } | undefined = records.pictures.get(id);
  return recipe?.colour === 'auto' && picture?.cropKey === cropKeyOf(recipe) && !!picture.light?.unsure;
}
