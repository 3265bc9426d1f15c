import { z } from 'zod';

export const colourChoiceSchema = z.enum(['auto', 'white', 'coloured', 'asShot']);

/** Red, green and blue as the camera saw them, from 0 to 255. */
const rgbSchema = z.tuple([z.number(), z.number(), z.number()]);

/** How white paper looked on the sheets that were shot just before and after. */
export const lightHintSchema = rgbSchema;

/** What measuring a photo's light found out, apart from the correction itself. */
export const lightReportSchema = z.object({
  /** Auto could not tell tinted paper from tinted light. */
  unsure: z.boolean(),
  /** The well-lit bare paper, if this photo alone suggests that it is white. */
  white: rgbSchema.nullable(),
  /** What lies round the sheet, if the photo shows it. */
  table: rgbSchema.nullable(),
});

export const COLOUR_CHOICES = colourChoiceSchema.options;

export type Rgb = z.infer<typeof rgbSchema>;
export type ColourChoice = z.infer<typeof colourChoiceSchema>;
export type LightHint = z.infer<typeof lightHintSchema>;
export type LightReport = z.infer<typeof lightReportSchema>;
