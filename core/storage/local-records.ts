import { z } from 'zod';

import { lightReportSchema } from '../base/colour';
import { cropSchema, lookSchema, pixelCount, quadSchema, recipeSchema } from '../base/recipe';
import { sourceSchema } from './records';

const local = z.object({ id: z.string() });
const optionalText = z.string().nullable().default(null);
const off = z.boolean().default(false);
const { rotation, colour } = lookSchema.shape;

/** What a card has from the start, so that a label or a command also reaches a photo that is still waiting. */
export const cardSchema = z.object({
  position: z.number(),
  source: sourceSchema,
  /** The draft that this is a retake of, which is kept so that the retake can be undone. */
  replaces: optionalText,
  rotation,
  colour,
  /** The user chose the colour, so nothing automatic changes it. */
  colourChosen: off,
  title: z.string().default(''),
  /** The card has `childId`, be it null, in place of the batch's child. */
  ownChild: off,
  childId: optionalText,
  /** Null follows the batch. */
  madeOn: optionalText,
});

/** The records that stay on this device, and that screens follow. */
export const localSchemas = {
  /** A photo as it came from the camera or the picker, not yet looked at. */
  shots: local.extend({
    ...cardSchema.shape,
    /** What the user knows it by, should it turn out unreadable. */
    name: z.string(),
    rawPath: z.string(),
    /** Where the picker left the photo, until it has been moved to `rawPath`. */
    pickedUri: optionalText,
    /** The system's scanner has cropped it already. */
    precropped: off,
    /** It is to be cropped, and split if it shows several pieces. */
    autoCrop: off,
  }),
  /** A piece in Review. The first from a shot keeps the shot's id. Each hands its id and files on to its artwork. */
  drafts: local.extend({
    ...recipeSchema.shape,
    ...cardSchema.shape,
    /** The edge finder's outline, or null where it saw no sheet. */
    foundQuad: quadSchema.nullable(),
    foundBends: cropSchema.shape.bends,
    /** Every piece in its photo, in reading order, if there are several. */
    foundPieces: z.array(cropSchema).default([]),
    /** The user chose the crop, so nothing automatic changes it. */
    cropChosen: off,
    doubtful: off,
    blurred: off,
    glare: off,
    /** What it looks like, for telling repeats. */
    fingerprint: optionalText,
    /** The earlier draft that seems to show the same sheet. */
    repeatOf: optionalText,
    /** An original from version 1 with the same content. Later ones are known by the checksum in their names. */
    sameAsOriginal: optionalText,
    /** The day that the photo's metadata gave. */
    takenOn: optionalText,
    /** Deleted or retaken, and kept for now so that this can be undone. */
    binned: off,
  }),
  /** What was chosen for the whole batch. There is at most one. */
  batchChoices: local.extend({
    childId: optionalText,
    albumId: optionalText,
    /** It starts as the day on which the batch was begun. Version 1 left that null. */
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
    light: lightReportSchema.nullable().default(null),
    /** A small first picture, which the picture maker replaces. */
    preview: off,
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
export type Card = Shot | Draft;
export type CardFields = z.infer<typeof cardSchema>;
export type BatchChoices = z.infer<typeof localSchemas.batchChoices>;
export type Picture = z.infer<typeof localSchemas.pictures>;
