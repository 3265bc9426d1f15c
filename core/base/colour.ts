import { z } from 'zod';

export const colourChoiceSchema = z.enum(['auto', 'white', 'coloured', 'asShot']);

/** The colour of the light that neighbouring sheets were shot under, as red, green and blue. */
export const lightHintSchema = z.tuple([z.number(), z.number(), z.number()]);

export type ColourChoice = z.infer<typeof colourChoiceSchema>;
export type LightHint = z.infer<typeof lightHintSchema>;
