import debounce from 'lodash/debounce';
import partition from 'lodash/partition';

import { turned, type Rotation } from '../base/geometry';
import { createQueue } from '../base/queue';
import { cropKeyOf, type Recipe } from '../base/recipe';
import { createWorker } from '../base/worker';
import { isWholeJpeg } from '../pixels/jpeg';
import type { Picture } from '../storage/local-records';
import type { Snapshot } from '../storage/snapshot';
import type { Storage } from '../storage/storage';
import { renderRecipe, writePicture } from './picture-files';

/** A turn shows at once without its rewrite, so that waits this long for further taps. */
const TURN_REST_MS = 400;

/** Keeps every draft's and artwork's picture in step with its recipe, always starting from the original. */
export interface PictureMaker {
  /** The up-to-date picture, made now if need be, ahead of the background work. Null if the piece is gone. */
  finish(id: string): Promise<Picture | null>;
  /** As `finish`, but reads the picture's files too, and makes them again if one is missing or cut off. */
  repair(id: string): Promise<Picture | null>;
  /** Resolves once nothing is left to do. */
  settled(): Promise<void>;
}

export type WithPictures = Storage & { pictureMaker: PictureMaker };

export const recipeOf = ({ artworks, drafts }: Snapshot, id: string): Recipe | undefined =>
  artworks.get(id) ?? drafts.get(id);

/** How far a picture's files must be turned on screen or on paper until they are rewritten. */
export const pendingTurn = (recipe: Recipe, picture: Picture): Rotation =>
  turned(recipe.rotation, -picture.rotation);

type Made = Pick<Picture, 'cropKey' | 'rotation' | 'preview'>;

const hasCrop = (recipe: Recipe, picture: Made | undefined): boolean =>
  picture?.cropKey === cropKeyOf(recipe) && !picture.preview;

const isCurrent = (recipe: Recipe, picture: Made | undefined): boolean =>
  picture?.rotation === recipe.rotation && hasCrop(recipe, picture);

/** The piece's recipe, if its picture doesn't follow it yet. */
function outdatedRecipe(records: Snapshot, id: string): Recipe | undefined {
  const recipe = recipeOf(records, id);
  return recipe && !isCurrent(recipe, records.pictures.get(id)) ? recipe : undefined;
}

/** The pieces that need work, the most urgent last: new arrivals, then edited pieces, then the cards in Review. */
function backlogOf({ artworks, drafts, pictures }: Snapshot): string[] {
  const outdated = (pieces: Iterable<Recipe & { id: string }>): string[] =>
    [...pieces].filter((piece) => !isCurrent(piece, pictures.get(piece.id))).map(({ id }) => id);
  const [edited, arrived] = partition(outdated(artworks.values()), (id) => pictures.has(id));
  return [...arrived, ...edited, ...outdated(drafts.values()).reverse()];
}

export function createPictureMaker({ services, store, fileKeeper }: Storage): PictureMaker {
  const { files } = services;
  const enqueue = createQueue();
  /** Recipes that failed in the background. An edit, `finish` or the next start tries them again. */
  let failed = new WeakSet<Recipe>();
  /** Null once a piece has changed. A long backlog is thus listed once, and not once a picture. */
  let backlog: string[] | null = null;
  let stillTapping = false;

  const pictureOf = (id: string): Picture | undefined => store.getState().pictures.get(id);

  async function render(id: string, recipe: Recipe): Promise<void> {
    const rendered = await renderRecipe(services, recipe);
    const made = { rotation: recipe.rotation, cropKey: cropKeyOf(recipe), preview: false };

    const latest = recipeOf(store.getState(), id);
    const overtaken = !latest || (!isCurrent(latest, made) && hasCrop(latest, pictureOf(id)));
    if (overtaken) return;
    await fileKeeper.withNewFiles(async (newFiles) => {
      const picture = await writePicture(newFiles, recipe, rendered);
      const kept = await store.write((tx) => recipeOf(tx.before, id) && tx.put('pictures', id, picture));
      if (!kept) await fileKeeper.discard([picture.imagePath, picture.thumbPath]);
    });
  }

  /** One attempt, at the recipe as it is when its turn comes. */
  const update = (id: string): Promise<void> =>
    enqueue(async () => {
      const recipe = outdatedRecipe(store.getState(), id);
      if (!recipe) return;
      await render(id, recipe).catch((error: unknown) => {
        // A piece deleted meanwhile took its original along.
        if (recipeOf(store.getState(), id)?.originalPath === recipe.originalPath) throw error;
      });
    });

  const finish: PictureMaker['finish'] = async (id) => {
    while (outdatedRecipe(store.getState(), id)) await update(id);
    return (recipeOf(store.getState(), id) && pictureOf(id)) ?? null;
  };

  const repair: PictureMaker['repair'] = async (id) => {
    const isSound = (path: string): Promise<boolean> => files.read(path).then(isWholeJpeg, () => false);
    await enqueue(async () => {
      const picture = pictureOf(id);
      if (!picture || ((await isSound(picture.imagePath)) && (await isSound(picture.thumbPath)))) return;
      const recipe = recipeOf(store.getState(), id);
      if (recipe) await render(id, recipe);
    });
    return finish(id);
  };

  const wake = createWorker(async () => {
    const id = (backlog ??= backlogOf(store.getState())).pop();
    if (id === undefined) return false;
    const recipe = outdatedRecipe(store.getState(), id);
    const due = recipe && !failed.has(recipe) && !(stillTapping && hasCrop(recipe, pictureOf(id)));
    if (due) await update(id).catch(() => failed.add(recipe));
    return true;
  });

  function review(tapping: boolean): void {
    stillTapping = tapping;
    backlog = null;
    void wake();
  }
  const afterLastTap = debounce(() => review(false), TURN_REST_MS);

  store.subscribe((now, before) => {
    const lostPicture = now.pictures.size < before.pictures.size;
    const gotOriginal = now.lostFiles.size < before.lostFiles.size;
    if (gotOriginal) failed = new WeakSet();
    if (now.artworks === before.artworks && now.drafts === before.drafts && !lostPicture && !gotOriginal)
      return;
    review(true);
    afterLastTap();
  });

  async function settled(): Promise<void> {
    do {
      afterLastTap.flush();
      await wake();
    } while (stillTapping);
  }

  return { finish, repair, settled };
}
