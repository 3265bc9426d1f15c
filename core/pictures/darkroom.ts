import type { Storage } from '../pegline';
import { createQueue } from '../queue';
import type { Picture, Recipe, Rotation } from '../storage/records';
import type { Snapshot } from '../storage/transaction';
import { createWorker } from '../worker';
import { turned } from './geometry';

/** Keeps every draft's and artwork's picture in step with its recipe, always starting from the original. */
export interface Darkroom {
  /** The up-to-date picture, made now if need be, ahead of the background work. Null if the piece is gone. */
  finish(id: string): Promise<Picture | null>;
  /** Resolves once nothing is left to do. */
  settled(): Promise<void>;
}

export const recipeOf = ({ artworks, drafts }: Snapshot, id: string): Recipe | undefined =>
  artworks.get(id) ?? drafts.get(id);

const cropKeys = new WeakMap<Recipe, string>();

export function cropKeyOf(recipe: Recipe): string {
  const { originalPath, cropQuad, brighten } = recipe;
  const key =
    cropKeys.get(recipe) ?? [originalPath, ...cropQuad.flatMap(({ x, y }) => [x, y]), brighten].join(' ');
  cropKeys.set(recipe, key);
  return key;
}

/** How far a picture's files must be turned on screen or on paper until they are rewritten. */
export const pendingTurn = (recipe: Recipe, picture: Picture): Rotation =>
  turned(recipe.rotation, -picture.rotation);

const isCurrent = (recipe: Recipe, picture: Picture | undefined): boolean =>
  picture?.rotation === recipe.rotation && picture.cropKey === cropKeyOf(recipe);

export function createDarkroom({ services, store, vault }: Storage): Darkroom {
  const enqueue = createQueue();
  /** Recipes that failed in the background. An edit, `finish` or the next start tries them again. */
  const failed = new WeakSet<Recipe>();

  async function render(id: string, recipe: Recipe): Promise<void> {
    const { cropQuad, rotation } = recipe;
    const original = await services.files.read(recipe.originalPath);
    const { image, thumb } = await services.pixels.run('render', { original, cropQuad, rotation });
    await vault.withNewFiles(async (newFiles) => {
      const imagePath = await newFiles.write('pictures', 'jpg', image.bytes);
      const thumbPath = await newFiles.write('thumbs', 'jpg', thumb.bytes);
      const picture = {
        imagePath,
        thumbPath,
        width: image.width,
        height: image.height,
        rotation,
        cropKey: cropKeyOf(recipe),
      };
      const kept = await store.write((tx) => recipeOf(tx.before, id) && tx.put('pictures', id, picture));
      if (!kept) await vault.discard([imagePath, thumbPath]);
    });
  }

  const finish: Darkroom['finish'] = async (id) => {
    const outdated = (): Recipe | undefined => {
      const recipe = recipeOf(store.getState(), id);
      return recipe && !isCurrent(recipe, store.getState().pictures.get(id)) ? recipe : undefined;
    };
    while (outdated()) {
      await enqueue(async () => {
        const recipe = outdated();
        if (recipe) await render(id, recipe);
      });
    }
    return store.getState().pictures.get(id) ?? null;
  };

  const settled = createWorker(async () => {
    const { drafts, artworks, pictures } = store.getState();
    const next = [...drafts.values(), ...artworks.values()].find(
      (piece) => !isCurrent(piece, pictures.get(piece.id)) && !failed.has(piece),
    );
    if (next) await finish(next.id).catch(() => failed.add(next));
    return !!next;
  });

  store.subscribe((now, before) => {
    if (now.artworks !== before.artworks || now.drafts !== before.drafts) void settled();
  });
  return { finish, settled };
}
