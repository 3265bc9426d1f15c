import { z } from 'zod';

/** A tap or a brush stroke, in fractions of the photo. */
const stroke = z.object({
  keep: z.boolean(),
  radius: z.number(),
  points: z.array(z.object({ x: z.number(), y: z.number() })),
});

/** A craft is lifted off its ground, with the user's corrections. */
export const cutOutSchema = z.object({ strokes: z.array(stroke) });

export type CutOut = z.infer<typeof cutOutSchema>;
