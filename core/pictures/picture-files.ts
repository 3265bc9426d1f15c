import { UserError } from '../base/errors';
import { cropKeyOf, lookOf, type Recipe } from '../base/recipe';
import { isWholeJpeg } from '../pixels/jpeg';
import type { Light } from '../pixels/light/measure';
import type { Rendered } from '../pixels/render';
import type { CoreServices } from '../services';
import { checksumIn, checksumOf } from '../storage/checksums';
import type { NewFiles } from '../storage/file-keeper';
import type { Picture } from '../storage/local-records';

type NewPicture = Omit<Picture, 'id'>;

/** Without a JIT, measuring the light is most of a picture's time. A card's serves its full picture, and any turn. */
const lights = new Map<string, Light>();
const LIGHTS_KEPT = 24;

function remember(recipe: Recipe, light: Light): void {
  lights.set(cropKeyOf(recipe), light);
  for (const key of [...lights.keys()].slice(0, -LIGHTS_KEPT)) lights.delete(key);
}

export async function renderRecipe(services: CoreServices, recipe: Recipe): Promise<Rendered> {
  const original = await services.files.read(recipe.originalPath);
  const expected = checksumIn(recipe.originalPath);
  // Half an original must never replace a whole picture.
  if (expected ? expected !== (await checksumOf(services, original)) : !isWholeJpeg(original))
    throw new UserError('The original photo of this piece is damaged.');
  return services.pixels.run('render', { original, ...lookOf(recipe), light: lights.get(cropKeyOf(recipe)) });
}

/** Writes a picture's two files, and gives the record that names them. */
export async function writePicture(
  newFiles: NewFiles,
  recipe: Recipe,
  { image, thumb, light }: Rendered,
): Promise<NewPicture> {
  if (light) remember(recipe, light);
  return {
    imagePath: await newFiles.write('pictures', 'jpg', image.bytes),
    thumbPath: await newFiles.write('thumbs', 'jpg', thumb.bytes),
    width: image.width,
    height: image.height,
    rotation: recipe.rotation,
    cropKey: cropKeyOf(recipe),
    light: light?.report ?? null,
    preview: false,
  };
}

/** The same for a card's small first picture, which the picture maker will replace. */
export async function writePreview(newFiles: NewFiles, recipe: Recipe, small: Rendered): Promise<NewPicture> {
  return { ...(await writePicture(newFiles, recipe, small)), preview: true };
}
