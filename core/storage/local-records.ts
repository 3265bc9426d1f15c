import { z } from 'zod';

import { lookSchema, pixelCount, quadSchema, recipeSchema } from '../base/recipe';
import { sourceSchema } from './records';

const local = z.object({ id: z.string() });
const optionalText = z.string().nullable().default(null);
const off = z.boolean().default(false);
const { rotation, colour } = lookSchema.shape;

/** The records that stay on this device, and that screens follow. */
export const localSchemas = {
  /** A photo as it came from the camera or the picker: safe on disk, not yet looked at. */
  shots: local.extend({
    position: z.number(),
    source: sourceSchema,
    /** What the user knows it by, should it turn out unreadable. */
    name: z.string(),
    rawPath: z.string(),
    /** The system's scanner has cropped it already. */
    precropped: off,
    /** The draft that this retake replaces. That draft is kept until the retake has proved readable. */
    replaces: optionalText,
    /** How its draft will start, so that a command for the whole batch also reaches the shots still waiting. */
    autoCrop: off,
    rotation,
    colour,
  }),
  /** A shot in Review. It keeps the shot's id, and hands that id and its files on to the artwork. */
  drafts: local.extend({
    ...recipeSchema.shape,
    position: z.number(),
    source: sourceSchema,
    /** The edge finder's outline, or null where it saw no sheet. */
    foundQuad: quadSchema.nullable(),
    doubtful: off,
    /** The day that the photo's metadata gave. */
    takenOn: optionalText,
    /** Deleted in Review, and kept for now so that this can be undone. */
    binned: off,
  }),
  /** What was chosen in Review for the whole batch. There is at most one. */
  batchChoices: local.extend({
    childId: optionalText,
    albumId: optionalText,
    /** Null stands for the day of saving. */
    madeOn: optionalText,
    /** A photo that says when it was taken gets that date. */
    ownDates: off,
  }),
  /** The straightened picture and thumbnail of the draft or artwork with the same id. */
  pictures: local.extend({
    imagePath: z.string(),
    thumbPath: z.string(),
    width: pixelCount,
    height: pixelCount,
    /** The turn that the files already hold. */
    rotation,
    /** The rest of the recipe that they were made by. */
    cropKey: z.string(),
  }),
  /** The path of an original or recording that a record names, and that is missing or damaged here. */
  lostFiles: local,
};

/** Bookkeeping, committed together with the records it concerns. No screen follows it, so writing it is cheap. */
export const bookkeepingSchemas = {
  /** What sync must remember across restarts. */
  syncMarks: local.extend({ value: z.string() }),
  /** By path, for the files from version 1 that have been proved whole. Newer files carry theirs in their name. */
  checksums: local.extend({ value: z.string() }),
  /** The path of a file that lost its last record: the proof that it may be deleted. */
  leftovers: local,
  /** How long each deleted record has waited: see `library/countdown.ts`. */
  countdowns: local.extend({ deletion: z.number(), since: z.number(), dueSince: z.number().nullable() }),
  clock: local.extend({ counted: z.number(), lastSeen: z.number(), latestSeen: z.number() }),
};

export type Shot = z.infer<typeof localSchemas.shots>;
export type Draft = z.infer<typeof localSchemas.drafts>;
export type BatchChoices = z.infer<typeof localSchemas.batchChoices>;
export type Picture = z.infer<typeof localSchemas.pictures>;
