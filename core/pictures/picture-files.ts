import { cropKeyOf, type Recipe } from '../base/recipe';
import type { Rendered } from '../pixels/render';
import type { NewFiles } from '../storage/file-keeper';
import type { Picture } from '../storage/local-records';

type NewPicture = Omit<Picture, 'id'>;

/** Writes a picture's two files, and gives the record that names them. */
export async function writePicture(
  newFiles: NewFiles,
  recipe: Recipe,
  { image, thumb, light }: Rendered,
): Promise<NewPicture> {
  return {
    imagePath: await newFiles.write('pictures', 'jpg', image.bytes),
    thumbPath: await newFiles.write('thumbs', 'jpg', thumb.bytes),
    width: image.width,
    height: image.height,
    rotation: recipe.rotation,
    cropKey: cropKeyOf(recipe),
    light,
    preview: false,
  };
}

/** The same for a card's small first picture, which the picture maker will replace. */
export async function writePreview(newFiles: NewFiles, recipe: Recipe, small: Rendered): Promise<NewPicture> {
  return { ...(await writePicture(newFiles, recipe, small)), preview: true };
}
