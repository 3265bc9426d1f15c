import maxBy from 'lodash/maxBy';
import pick from 'lodash/pick';
import { z } from 'zod';

import { bendsSchema } from './bends';
import { colourChoiceSchema, lightHintSchema } from './colour';
import { cutOutSchema } from './cut-out';
import { quadArea, WHOLE_PHOTO } from './geometry';

const point = z.object({ x: z.number(), y: z.number() });

export const pixelCount = z.int().positive();
export const quadSchema = z.tuple([point, point, point, point]);

/** Which part of the photo is the piece. These fields make sense only together. */
export const cropSchema = z.object({
  cropQuad: quadSchema.default(WHOLE_PHOTO),
  bends: bendsSchema.nullable().default(null),
  cutOut: cutOutSchema.nullable().default(null),
});

/** How a picture is made from its photo. Every default leaves the photo untouched. */
export const lookSchema = cropSchema.extend({
  rotation: z.literal([0, 90, 180, 270]).default(0),
  colour: colourChoiceSchema.default('asShot'),
  lightHint: lightHintSchema.nullable().default(null),
});

/** The uncropped photo, which never changes. Several pieces may share one. */
export const photoSchema = z.object({
  originalPath: z.string(),
  originalWidth: pixelCount,
  originalHeight: pixelCount,
  /** The real original was lost, and this is the piece's last picture. The real one replaces it if it turns up. */
  standIn: z.boolean().default(false),
});

export const recipeSchema = photoSchema.extend(lookSchema.shape);

export type Crop = z.infer<typeof cropSchema>;
export type Look = z.infer<typeof lookSchema>;
export type Recipe = z.infer<typeof recipeSchema>;

export const UNCROPPED: Crop = cropSchema.parse({});
export const UNTOUCHED: Look = lookSchema.parse({});

const LOOK_FIELDS = lookSchema.keyof().options;
export const RECIPE_FIELDS = recipeSchema.keyof().options;

export const cropOf = ({ cropQuad, bends, cutOut }: Crop): Crop => ({ cropQuad, bends, cutOut });
export const lookOf = (piece: Look): Look => pick(piece, LOOK_FIELDS);
export const recipeIn = (piece: Recipe): Recipe => pick(piece, RECIPE_FIELDS);

export const largestOf = (crops: Crop[]): Crop | null =>
  maxBy(crops, ({ cropQuad }) => quadArea(cropQuad)) ?? null;

const cropKeys = new WeakMap<Recipe, string>();

/**
 * All of a recipe but its turn, as the text that a picture is labelled with. A field at its default adds nothing,
 * so a new field outdates no picture.
 */
export function cropKeyOf(recipe: Recipe): string {
  let key = cropKeys.get(recipe);
  if (key === undefined) {
    key = `${recipe.originalPath} ${recipe.cropQuad.map(({ x, y }) => `${x} ${y}`).join(' ')}`;
    for (const field of LOOK_FIELDS) {
      if (field !== 'cropQuad' && field !== 'rotation' && recipe[field] !== UNTOUCHED[field])
        key += ` ${field}=${JSON.stringify(recipe[field])}`;
    }
    cropKeys.set(recipe, key);
  }
  return key;
}
