import { z } from 'zod';

/** What the sample camera sees. It travels to the dev server in a photo's address. */
export const tableSceneSchema = z.object({
  kind: z.enum(['drawing', 'pencil', 'several', 'craft', 'nothing']).default('drawing'),
  /** How far the piece is pushed aside, in widths of the view. */
  slid: z.number().min(-1).max(1).default(0),
  /** How far a hand has reached in: at 1 it rests on the piece's corner. */
  hand: z.number().min(0).max(1).default(0),
  /** How far a soft shadow has crossed the view. */
  shadow: z.number().min(0).max(1).nullable().default(null),
  shaken: z.boolean().default(false),
  glare: z.boolean().default(false),
});

export type TableScene = z.infer<typeof tableSceneSchema>;

export const CLEAR_VIEW: TableScene = tableSceneSchema.parse({});
